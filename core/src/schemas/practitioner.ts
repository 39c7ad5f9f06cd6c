import * as z from 'zod';
import { isCurrency } from '../money/currencies';
import { findTimeZone } from '../time/zones';
import { flag, line, requiredLine, stamped, version } from './fields';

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

export const practitionerPatch = profileInput.extend({ autoConfirm: flag, version }).partial();

export const practitionerRecord = stamped.extend({
  email: z.string(),
  emailConfirmed: z
    .boolean()
    .describe('Until it is, a server that sends mail sends no reset link, and none to clients.'),
  displayName: z.string(),
  practiceType,
  timeZone: z.string(),
  currency: z.string(),
  autoConfirm: z.boolean().describe('Online bookings start confirmed, not requested.'),
  bookingSlug: z.string().nullable().describe('The booking page is /book/<slug>. Null until onboarded.'),
  isNew: z.boolean().describe('True until onboarding has saved a display name.'),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
export type Practitioner = z.infer<typeof practitionerRecord>;
