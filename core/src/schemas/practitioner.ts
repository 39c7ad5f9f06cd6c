import * as z from 'zod';
import { isCurrency } from '../money/currencies';
import { WEEKDAYS } from '../scheduling/hours';
import { foldText } from '../text/search';
import { findTimeZone } from '../time/zones';
import {
  clearable,
  email,
  flag,
  line,
  paragraphs,
  phone,
  requiredLine,
  stamped,
  version,
  wholeNumber,
} from './fields';

export const PRACTICE_TYPES = [
  'massage',
  'yoga',
  'nutrition',
  'physiotherapy',
  'alternative',
  'other',
] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];

const practiceType = z.enum(PRACTICE_TYPES, 'Choose a type of practice.');

export const profileInput = z.object({
  displayName: requiredLine(100, 'Enter your name.'),
  practiceType,
  timeZone: line(60, 'Choose a time zone.')
    .overwrite((name) => findTimeZone(name) ?? '')
    .min(1, 'Choose a time zone from the list, such as Europe/London.'),
  currency: line(10, 'Choose a currency.')
    .toUpperCase()
    .refine(isCurrency, 'Choose a currency from the list, such as EUR.'),
});

export const contactFields = z.object({
  phone: clearable(phone),
  contactEmail: clearable(email),
  about: clearable(paragraphs(1000)),
});

const SLUG_RULE = 'Use 3 to 60 letters from a to z, digits and hyphens.';

export const bookingLinkFields = z.object({
  bookingSlug: line(200, SLUG_RULE)
    .overwrite((typed) => foldText(typed).replaceAll(' ', '-'))
    .regex(/^[a-z\d][a-z\d-]{1,58}[a-z\d]$/, SLUG_RULE)
    .refine((slug) => slug !== 'manage', 'This name is taken. Choose another.'),
});

export const bookingRuleFields = z.object({
  noticeHours: wholeNumber(0, 720, 'hours'),
  horizonDays: wholeNumber(1, 730, 'days'),
  slotStepMin: wholeNumber(5, 240, 'minutes').multipleOf(5, 'Use steps of 5 minutes.'),
  cancelCutoffHours: wholeNumber(0, 720, 'hours'),
  policy: clearable(paragraphs(2000)),
});

export const practitionerPatch = profileInput
  .extend({
    ...contactFields.shape,
    ...bookingLinkFields.shape,
    ...bookingRuleFields.shape,
    weekStart: z.literal(WEEKDAYS, 'Choose a weekday from 1 to 7.').nullable(),
    autoConfirm: flag,
    messageClients: flag,
    clientReminderHours: wholeNumber(0, 168, 'hours'),
    version,
  })
  .partial();

export const practitionerRecord = stamped.extend({
  email: z.string(),
  emailConfirmed: z
    .boolean()
    .describe('Until it is, a server that sends mail sends no reset link, and none to clients.'),
  pendingEmail: z
    .string()
    .nullable()
    .describe('Replaces `email` once the code that was mailed to it is given.'),
  displayName: z.string(),
  practiceType,
  timeZone: z.string(),
  currency: z.string(),
  weekStart: z.int().nullable().describe('1 is Monday. Null follows the country of the time zone.'),
  phone: z.string().nullable(),
  contactEmail: z
    .string()
    .nullable()
    .describe('Public, and where replies go. Without it they go to `email`.'),
  about: z.string().nullable(),
  noticeHours: z.int(),
  horizonDays: z.int(),
  slotStepMin: z.int().describe('Between the times that clients are offered.'),
  cancelCutoffHours: z.int(),
  policy: z.string().nullable(),
  messageClients: z
    .boolean()
    .describe('Off, only those who booked online are mailed, and nobody is reminded.'),
  askAboutMessages: z
    .boolean()
    .describe('True for a practice from before client mail, until it sets `messageClients`.'),
  clientReminderHours: z.int().describe('0 is off.'),
  autoConfirm: z.boolean().describe('Online bookings start confirmed, not requested.'),
  bookingSlug: z.string().nullable().describe('The booking page is /book/<slug>. Null until onboarded.'),
  isNew: z.boolean().describe('True until onboarding has saved a display name.'),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
export type Practitioner = z.infer<typeof practitionerRecord>;
