import { fieldErrorsOf, MINUTE_MS, type ErrorCode, type FieldErrors, type LocalDate } from '@wellness/core';
import { inEnglish, type Phrase, type Words } from '@wellness/core/words';
import type * as z from 'zod';

/** An answer of "no" that the caller can act on, as opposed to a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: {
      fields?: FieldErrors;
      retryAfterS?: number;
      reason?: string;
      dates?: LocalDate[];
    } = {},
  ) {
    super(message);
  }
}

/** A refusal that a client can meet. The API gives it in English, and a page in its reader's language. */
export class ClientRefusal extends Refusal {
  constructor(
    code: ErrorCode,
    private readonly phrase: Phrase,
    private readonly given: { faults?: Record<string, Phrase>; retryAfterS?: number } = {},
  ) {
    super(code, phrase(inEnglish), detailsIn(inEnglish, given));
  }

  inWords(say: Words): Refusal {
    return new Refusal(this.code, this.phrase(say), { ...this.details, ...detailsIn(say, this.given) });
  }
}

function detailsIn(say: Words, { faults, retryAfterS }: ClientRefusal['given']): Refusal['details'] {
  const fields = faults && Object.entries(faults).map(([field, fault]) => [field, fault(say)]);
  return { retryAfterS, ...(fields && { fields: Object.fromEntries(fields) }) };
}

/** As `invalid`, for what a client has sent. */
export function faulty(faults: Record<string, Phrase>): ClientRefusal {
  return new ClientRefusal('invalid', (say) => Object.values(faults)[0]?.(say) ?? '', { faults });
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal('invalid', Object.values(fields)[0] ?? 'Check the marked fields.', { fields });
}

export function rateLimited(waitMs: number, cause = 'Too many attempts.'): Refusal {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  return new Refusal('rate_limited', `${cause} Try again in ${wait}.`, {
    retryAfterS: Math.ceil(waitMs / 1000),
  });
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `This ${what} does not exist.`);
}

/** Refuses a change that names a version other than the stored one. */
export function requireVersion(sent: number | undefined, stored: unknown, subject: string): void {
  if (sent !== undefined && sent !== stored)
    throw new Refusal('version_conflict', `${subject} changed elsewhere`);
}

export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new Refusal('malformed', 'Send a JSON object.');
  }
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalid(fieldErrorsOf(parsed.error));
  return parsed.data;
}
