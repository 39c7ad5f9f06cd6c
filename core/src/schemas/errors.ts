import * as z from 'zod';

export const ERROR_STATUS = {
  malformed: 400,
  unauthorized: 401,
  not_found: 404,
  overlap: 409,
  outside_availability: 409,
  version_conflict: 409,
  invalid_transition: 409,
  has_upcoming: 409,
  has_appointments: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
export type FieldErrors = Record<string, string>;

export const errorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  dates: z.array(z.iso.date()).optional().describe('Of several dates, those that were refused.'),
  reason: z
    .string()
    .optional()
    .describe('Why a sign-in ended: password_changed, account_deleted or token_reused.'),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** The first complaint about each field, keyed by its dotted path. */
export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}
