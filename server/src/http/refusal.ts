import { fieldErrorsOf, type ErrorCode, type FieldErrors } from '@wellness/core';
import type * as z from 'zod';

/** An answer of "no" that the caller can act on, as opposed to a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { fields?: FieldErrors; retryAfterS?: number } = {},
  ) {
    super(message);
  }
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal('invalid', Object.values(fields)[0] ?? 'Check the marked fields.', { fields });
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `This ${what} does not exist.`);
}

export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new Refusal('malformed', 'Send a JSON object.');
  }
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalid(fieldErrorsOf(parsed.error));
  return parsed.data;
}
