import * as z from 'zod';
import { stamped } from './fields';

/** One mail to a client about an appointment, and what became of it. */
export const clientMailRecord = stamped.extend({
  appointmentId: z.guid(),
  clientId: z.guid(),
  about: z.enum(['confirmation', 'request', 'change', 'cancellation', 'reminder']),
  status: z.enum(['waiting', 'sent', 'failed', 'skipped']),
  reason: z
    .enum([
      'daily_limit',
      'email_unconfirmed',
      'mail_server',
      'address_refused',
      'no_mail_server',
      'outdated',
      'not_wanted',
      'restored',
    ])
    .nullable()
    .describe('Why it waits, failed or was skipped.'),
  startsAt: z.iso.datetime().describe('The appointment’s start when the mail was queued.'),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
  dismissed: z.boolean().describe('The practitioner has dealt with its failure.'),
});
export type ClientMail = z.infer<typeof clientMailRecord>;
