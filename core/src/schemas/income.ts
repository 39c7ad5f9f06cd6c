import * as z from 'zod';
import { localDate, pageQuery, requiredLine } from './fields';
import { paymentMethod } from './payment';

export const daysInOrder = z.refine<{ from?: string | null; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  {
    path: ['to'],
    error: 'The last day is before the first.',
  },
);

const days = z.object({
  from: localDate.describe('The first day, in the practice’s zone.'),
  to: localDate.describe('Included.'),
});

export const incomeQuery = days.check(daysInOrder);

const PAYMENT_PARTS = ['received', 'tips', 'tax', 'refunds'] as const;
export type PaymentPart = (typeof PAYMENT_PARTS)[number];

const paymentFilter = z.object({
  part: z
    .enum(PAYMENT_PARTS, 'Choose received, tips, tax or refunds.')
    .optional()
    .describe('Only the payments that add to this figure, which a void does not.'),
  currency: requiredLine(3, 'Give a currency’s code.').toUpperCase().optional(),
  method: paymentMethod.optional(),
  service: requiredLine(200, 'Give a service’s name.').optional().describe('Its name in the report.'),
  pack: requiredLine(200, 'Give a pack’s name.').optional().describe('Its name in the report.'),
});
export type PaymentFilter = z.infer<typeof paymentFilter>;

const visitFilter = z.object({
  status: z
    .enum(['completed', 'no_show', 'cancelled', 'booked'], 'Choose completed, no_show, cancelled or booked.')
    .optional()
    .describe('`booked` is any but cancelled.'),
});
export type VisitFilter = z.infer<typeof visitFilter>;

export const reportPaymentsQuery = days
  .extend({ ...paymentFilter.shape, ...pageQuery.shape })
  .check(daysInOrder);
export const reportVisitsQuery = days.extend({ ...visitFilter.shape, ...pageQuery.shape }).check(daysInOrder);

export const balancesCsvQuery = z.object({
  separator: z
    .enum(['comma', 'semicolon'], 'Choose comma or semicolon.')
    .optional()
    .describe('`semicolon` also writes decimal commas, as Excel expects where those are used.'),
});

const file = days.partial().extend(balancesCsvQuery.shape);

export const csvQuery = file.check(daysInOrder);
export type CsvQuery = z.infer<typeof csvQuery>;
export const paymentsCsvQuery = file.extend(paymentFilter.shape).check(daysInOrder);
export const appointmentsCsvQuery = file.extend(visitFilter.shape).check(daysInOrder);

const receivedMinor = z.int().describe('With its tax, less refunds, and without tips.');
const byName = z.array(z.object({ name: z.string(), receivedMinor }));

const income = z.object({
  currency: z.string(),
  receivedMinor,
  tipsMinor: z.int().describe('Less those given back.'),
  taxMinor: z.int().describe('Included in `receivedMinor`.'),
  refundedMinor: z.int().describe('Already taken off `receivedMinor`.'),
  byPeriod: z
    .array(z.object({ from: z.iso.date(), to: z.iso.date(), receivedMinor }))
    .describe('Every day, month or year of the range, in order.'),
  byService: byName.describe('By the name on the receipt, largest first. With `byPack` it makes the total.'),
  byPack: byName,
  byMethod: z.array(z.object({ method: paymentMethod, receivedMinor })),
});
export type Income = z.infer<typeof income>;

const visitTotals = z
  .object({
    completed: z.int().describe('Each seat in a class counts.'),
    noShows: z.int(),
    cancelled: z.int(),
    bookedMinutes: z.int().describe('Of visits and classes that were not cancelled, without buffers.'),
    openMinutes: z
      .int()
      .describe('The hours as they are set now, less time off, from the day of the first visit on.'),
  })
  .describe('Of the days up to today.');
export type VisitTotals = z.infer<typeof visitTotals>;

export const incomeReport = z.object({
  items: z.array(income).describe('One for each currency that has a payment, the practice’s own first.'),
  visits: visitTotals,
});
export type IncomeReport = z.infer<typeof incomeReport>;
