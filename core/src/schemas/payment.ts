import * as z from 'zod';
import { MAX_PRICE_MINOR } from '../money/prices';
import { localDate, pageQuery, recordId, stamped, wholeNumber } from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentMethod = z.enum(PAYMENT_METHODS, 'Choose cash, card, transfer or other.');

const signedAmount = wholeNumber(-MAX_PRICE_MINOR, MAX_PRICE_MINOR, 'minor units');

export const paymentInput = z
  .object({
    id: recordId().optional(),
    appointmentId: recordId().nullish(),
    packId: recordId().nullish(),
    amountMinor: signedAmount.describe('Without the tip. Negative is a refund.'),
    tipMinor: signedAmount.optional().describe('Negative in a refund.'),
    method: paymentMethod,
    paidOn: localDate.optional().describe('Left out, it is today in the practice’s zone.'),
    paidBefore: signedAmount
      .optional()
      .describe(
        'The `paidMinor` that the caller saw. It keeps two devices from each recording the same money.',
      ),
    visitsReturned: wholeNumber(0, 1000, 'visits')
      .optional()
      .describe('The unused visits that a refund takes off a pack. Left out, as many as it pays for.'),
  })
  .refine(({ appointmentId, packId }) => !appointmentId !== !packId, {
    path: ['appointmentId'],
    error: 'Name either an appointment or a pack.',
  })
  .refine(({ amountMinor, tipMinor }) => amountMinor !== 0 || !!tipMinor, {
    path: ['amountMinor'],
    error: 'Enter an amount above zero.',
  })
  .refine(({ amountMinor, tipMinor = 0 }) => amountMinor * tipMinor >= 0, {
    path: ['tipMinor'],
    error: 'A tip is paid with a payment, and given back with a refund.',
  });

export const paymentsQuery = pageQuery.extend({
  from: localDate.optional(),
  to: localDate.optional().describe('Included.'),
  clientId: recordId().optional(),
  appointmentId: recordId().optional(),
  packId: recordId().optional(),
});

/** One entry of the ledger, with all that its receipt says of it. Only a void changes it. */
export const paymentRecord = stamped.extend({
  receiptNumber: z.int(),
  clientId: z.guid().nullable().describe('Null once the client has been deleted.'),
  clientName: z.string().nullable().describe('As it was when paid.'),
  appointmentId: z.guid().nullable(),
  packId: z.guid().nullable(),
  item: z.string().describe('The name of the service or the pack.'),
  visitOn: z.iso.date().nullable(),
  durationMin: z.int().nullable(),
  feeFor: z.enum(['no_show', 'cancelled']).nullable().describe('Set if the visit did not take place.'),
  packVisits: z.int().nullable(),
  amountMinor: z.int().describe('With its tax, and without the tip. Negative is a refund.'),
  tipMinor: z.int(),
  taxMinor: z.int(),
  taxName: z.string().nullable(),
  taxRate: z.number().nullable().describe('In percent.'),
  currency: z.string(),
  method: paymentMethod,
  paidOn: z.iso.date(),
  voidedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Payment = z.infer<typeof paymentRecord>;
