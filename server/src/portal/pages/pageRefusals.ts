import { faultOfText, MAX_DATES_AT_ONCE } from '@wellness/core';
import type { Phrase, Words } from '@wellness/core/words';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { refusalFor } from '../../base/http/sendError';
import { ClientRefusal, faulty, Refusal } from '../../base/refusal';

function wordCode(say: Words, { code, details }: Refusal): string {
  const minutes = Math.ceil((details.retryAfterS ?? 0) / 60);
  switch (code) {
    case 'not_found':
      return say('refusal.noPage');
    case 'overlap':
    case 'outside_availability':
      return say('refusal.timeGone');
    case 'rate_limited':
      return minutes > 90
        ? say('refusal.waitHours', { hours: Math.ceil(minutes / 60) })
        : say('refusal.waitMinutes', { minutes });
    case 'malformed':
    case 'invalid':
      return say('refusal.unreadable');
    case 'unavailable':
      return say('refusal.unavailable');
    case 'internal':
      return say('refusal.internal');
    default:
      return say('refusal.askPractice');
  }
}

/** An error in the reader's words. One that was written for the practitioner or a program is told by its code alone. */
export function refusalIn(say: Words, error: unknown, request: FastifyRequest): Refusal {
  const refusal = refusalFor(error as Refusal, request);
  if (refusal instanceof ClientRefusal) return refusal.inWords(say);
  // A practice's full list has the same code as a request that is too large, which is the only one a visitor can mend.
  const message =
    refusal.code === 'too_large' && !(error instanceof Refusal)
      ? say('refusal.tooLarge', { size: request.routeOptions.bodyLimit / 1024 })
      : wordCode(say, refusal);
  return new Refusal(refusal.code, message, { ...refusal.details, fields: undefined });
}

const WHEN_FAULTY: Partial<Record<string, (issue: z.core.$ZodIssue) => Phrase>> = {
  fullName: () => (say) => say('field.name'),
  email:
    ({ code }) =>
    (say) =>
      say(code === 'invalid_format' ? 'field.emailShape' : 'field.email'),
  phone: () => (say) => say('field.phone'),
  startsAt: () => (say) => say('field.time'),
  alsoAt: () => (say) => say('field.dates', { most: MAX_DATES_AT_ONCE }),
};

/** Reads a form by the API's schema, whose own messages are English. */
export function parseForm<Schema extends z.ZodType>(schema: Schema, sent: object): z.output<Schema> {
  const parsed = schema.safeParse(sent);
  if (parsed.success) return parsed.data;
  const faults: Record<string, Phrase> = {};
  for (const issue of parsed.error.issues) {
    const field = String(issue.path[0]);
    faults[field] ??= faultOfText(issue, WHEN_FAULTY[field]?.(issue) ?? ((say) => say('refusal.unreadable')));
  }
  throw faulty(faults);
}
