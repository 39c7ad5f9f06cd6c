import * as z from 'zod';
import type { LocalDate } from '../time/calendar';
import { balance } from './balance';
import {
  clearable,
  email,
  flag,
  line,
  paragraphs,
  phone,
  recordId,
  requiredLine,
  stamped,
  version,
} from './fields';

export const MAX_ALERT_LENGTH = 200;
export const MAX_PREFERENCES_LENGTH = 4000;

export const clientFields = z.object({
  fullName: requiredLine(100, 'Enter the client’s name.'),
  phone: clearable(phone),
  email: clearable(email),
  birthDate: clearable(
    z.iso
      .date('Choose a date, as YYYY-MM-DD.')
      .refine((date) => date >= '1900' && date < '2200', 'Check the year of birth.'),
  ),
  preferences: clearable(paragraphs(MAX_PREFERENCES_LENGTH)),
  alert: clearable(line(MAX_ALERT_LENGTH)).describe('What must not be missed, such as an allergy.'),
  address: clearable(paragraphs(300)),
  emergencyContact: clearable(line(200)),
  messages: flag.optional().describe('Turning it on also takes back the opt-out of their email.'),
  archived: flag.optional().describe('Left out of the app’s lists, until they are booked again.'),
});

/** Why a birth date cannot be right, or null if it can. The schema cannot tell, since it has no clock. */
export function birthDateFault(birthDate: LocalDate | null | undefined, today: LocalDate): string | null {
  return birthDate && birthDate > today ? 'This date is in the future. Check the year of birth.' : null;
}

export const clientInput = clientFields.extend({ id: recordId().optional() });

export const clientPatch = clientFields.partial().extend({
  version: version.optional(),
  duplicateOfId: z.null('This can only be cleared.').optional().describe('Says that they are two people.'),
});

export const mergeInput = z.object({
  intoId: recordId('Choose the client to keep.'),
  version: version.optional(),
  intoVersion: version.optional(),
});

export const clientRecord = stamped.extend({
  fullName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  preferences: z.string().nullable(),
  alert: z.string().nullable(),
  address: z.string().nullable(),
  emergencyContact: z.string().nullable(),
  archived: z.boolean(),
  balances: z.array(balance).describe('One for each currency in which they owe or have credit.'),
  messages: z
    .boolean()
    .describe('Whether they are mailed about their appointments. They can turn it off too.'),
  optedOut: z.boolean().describe('`messages` is off only because their email address asked for that.'),
  lastVisitAt: z.iso.datetime().nullable().describe('The start of the latest completed appointment.'),
  visitCount: z.int().describe('Completed appointments.'),
  noShowCount: z.int(),
  lateCancellationCount: z.int(),
  noteCount: z.int(),
  duplicateOfId: z.guid().nullable().describe('An older client who may be the person who booked online.'),
  mergedIds: z.array(z.guid()).describe('The latest clients who were merged into this one.'),
  platformClientId: z
    .guid()
    .nullable()
    .describe('Set if the client was created by their own online booking.'),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
export type Client = z.infer<typeof clientRecord>;
