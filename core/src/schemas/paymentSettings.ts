import * as z from 'zod';
import { clearable, line, paragraphs, stamped, version } from './fields';

const RATE = 'Enter a rate above 0 and up to 100, with at most three decimals.';

export const paymentSettingsFields = z.object({
  businessName: clearable(line(100)).describe('On receipts, in place of the display name.'),
  address: clearable(paragraphs(300)),
  registration: clearable(line(120)).describe('With a professional body, as insurers ask for it.'),
  taxName: clearable(line(30)),
  taxRate: z
    .number(RATE)
    .gt(0, RATE)
    .max(100, RATE)
    .multipleOf(0.001, RATE)
    .nullish()
    .describe('In percent.'),
  taxNumber: clearable(line(60)),
  instructions: clearable(paragraphs(1000)).describe(
    'How to pay. Shown where a client is told what they owe.',
  ),
  taxYearStart: z
    .string('Give a month and day, as MM-DD.')
    .refine((day) => z.iso.date().safeParse(`2001-${day}`).success, 'Choose a day that every year has.')
    .optional(),
});

export const paymentSettingsPatch = paymentSettingsFields.extend({ version: version.optional() });

export const paymentSettingsRecord = stamped.extend({
  businessName: z.string().nullable(),
  address: z.string().nullable(),
  registration: z.string().nullable(),
  taxName: z.string().nullable(),
  taxRate: z.number().nullable().describe('In percent, and included in prices. Null is no tax.'),
  taxNumber: z.string().nullable(),
  instructions: z.string().nullable(),
  taxYearStart: z.string().describe('MM-DD.'),
  version: z.int(),
});
export type PaymentSettings = z.infer<typeof paymentSettingsRecord>;

const detail = z.string().nullable();

/** The practice, as a receipt or a statement names it. */
const issuer = z.object({
  name: z.string(),
  practitionerName: z.string(),
  address: detail,
  phone: detail,
  email: detail,
  registration: detail,
  taxNumber: detail,
});
export type Issuer = z.infer<typeof issuer>;

export const receiptIssuer = issuer.extend({
  fromReceiptNumber: z
    .int()
    .describe('Receipts name the practice so from this one on, until the next entry.'),
});
export type ReceiptIssuer = z.infer<typeof receiptIssuer>;
