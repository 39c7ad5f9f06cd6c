import * as z from 'zod';
import { stamped } from './fields';

/** One mail to a client, about an appointment or with a document, and what became of it. */
export const clientMailRecord = stamped.extend({
  appointmentId: z.guid().nullable().describe('Null for a receipt or a statement.'),
  paymentId: z.guid().nullable().describe('Set for a receipt.'),
  period: z
    .object({ from: z.iso.date().nullable(), to: z.iso.date() })
    .nullable()
    .describe('Set for a statement.'),
  clientId: z.guid(),
  about: z.enum(['confirmation', 'request', 'change', 'cancellation', 'reminder', 'receipt', 'statement']),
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
  startsAt: z.iso
    .datetime()
    .describe('The appointment’s start when the mail was queued. Without one, `createdAt`.'),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
  dismissed: z.boolean().describe('The practitioner has dealt with its failure.'),
});
export type ClientMail = z.infer<typeof clientMailRecord>;

/** A statement's days, both included. Without a first, it starts with the client's first entry. */
export type StatementPeriod = NonNullable<ClientMail['period']>;
