import * as z from 'zod';
import { appointmentRecord } from './appointment';
import { stamped } from './fields';

/** What a client can know of a visit. */
export const visitFacts = appointmentRecord.pick({
  status: true,
  startsAt: true,
  endsAt: true,
  movedFrom: true,
  serviceName: true,
  priceMinor: true,
  currency: true,
  placeId: true,
  cancelledBy: true,
});
export type VisitFacts = z.infer<typeof visitFacts>;

/** One message that a client was to get, about an appointment or with a document, and what became of it. */
export const clientMailRecord = stamped.extend({
  appointmentId: z.guid().nullable().describe('Null for a receipt, a statement or a form.'),
  paymentId: z.guid().nullable().describe('Set for a receipt.'),
  formId: z.guid().nullable().describe('Set for a link to a form, which may have been deleted since.'),
  period: z
    .object({ from: z.iso.date().nullable(), to: z.iso.date() })
    .nullable()
    .describe('Set for a statement.'),
  clientId: z
    .guid()
    .nullable()
    .describe('Null for a cancellation that was still waiting when its client was deleted.'),
  about: z.enum([
    'confirmation',
    'request',
    'change',
    'cancellation',
    'reminder',
    'receipt',
    'statement',
    'form',
  ]),
  status: z
    .enum(['waiting', 'sent', 'failed', 'skipped'])
    .describe('`sent` means that the mail server took it.'),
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
      'no_email',
      'off_for_practice',
      'off_this_time',
    ])
    .nullable()
    .describe('Why it waits, failed or was skipped.'),
  mustBeTold: z
    .boolean()
    .describe(
      'The client has no other way to know this. Unless it is sent, the practitioner must tell them.',
    ),
  known: visitFacts.nullable().describe('The appointment as the client knew it before.'),
  message: z.string().nullable().describe('The practitioner’s words.'),
  startsAt: z.iso
    .datetime()
    .describe('The appointment’s start when the mail was queued. Without one, `createdAt`.'),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
  dismissed: z.boolean().describe('The practitioner has dealt with it, as by telling the client herself.'),
});
export type ClientMail = z.infer<typeof clientMailRecord>;

/** A statement's days, both included. Without a first, it starts with the client's first entry. */
export type StatementPeriod = NonNullable<ClientMail['period']>;
