import * as z from 'zod';
import { findTimeZone } from '../time/zones';
import { appointmentFields, appointmentRecord, slotsQuery } from './appointment';
import { clearable, email, line, paragraphs, phone, recordId, requiredLine } from './fields';
import { publicPlace } from './place';
import { practitionerRecord } from './practitioner';
import { serviceRecord } from './service';

export const slugParams = z.object({ slug: line(100).toLowerCase() });
export const manageParams = z.object({ manageToken: line(100) });

export const moveInput = appointmentFields.pick({ startsAt: true });
export const publicSlotsQuery = slotsQuery.omit({ excludeAppointmentId: true });
export const moveSlotsQuery = publicSlotsQuery.omit({ serviceId: true });

export const MAX_DATES_AT_ONCE = 26;
export const MAX_CLIENT_NOTE = 2000;

export const bookingInput = appointmentFields.pick({ serviceId: true, startsAt: true }).extend({
  alsoAt: z
    .array(appointmentFields.shape.startsAt, 'List the other classes’ starts.')
    .max(MAX_DATES_AT_ONCE - 1, `Book at most ${MAX_DATES_AT_ONCE} dates at once.`)
    .optional()
    .describe('Further classes of the service. All are booked, or none.'),
  fullName: requiredLine(100, 'Enter your name.'),
  email,
  phone: clearable(phone),
  clientNote: clearable(paragraphs(MAX_CLIENT_NOTE)),
  timeZone: clearable(
    line(60)
      .overwrite((name) => findTimeZone(name) ?? '')
      .min(1, 'Give a time zone such as Europe/London.'),
  ).describe('The zone in which this booking’s mails give times.'),
  locale: clearable(line(35)).describe(
    'A language tag. Its region decides the clock and the order of a date.',
  ),
  priceMinor: z
    .int('Give the price that was shown.')
    .optional()
    .describe('The price that was shown. Any other is refused.'),
  currency: line(10).toUpperCase().optional().describe('Of the price that was shown.'),
  requestId: recordId()
    .optional()
    .describe(
      'A random id. Repeating a request with it returns the same booking, with any correction stored.',
    ),
});

const publicService = serviceRecord
  .pick({
    id: true,
    name: true,
    category: true,
    durationMin: true,
    priceMinor: true,
    capacity: true,
    instructions: true,
  })
  .extend({ place: publicPlace.nullable() });

const publicProfile = practitionerRecord.pick({
  displayName: true,
  timeZone: true,
  phone: true,
  contactEmail: true,
  cancelCutoffHours: true,
  policy: true,
});
export type PublicProfile = z.infer<typeof publicProfile>;

export const publicPractice = practitionerRecord
  .pick({
    practiceType: true,
    currency: true,
    autoConfirm: true,
    about: true,
    noticeHours: true,
    horizonDays: true,
  })
  .extend({ ...publicProfile.shape, services: z.array(publicService) });
export type PublicPractice = z.infer<typeof publicPractice>;

export const publicVisit = appointmentRecord.pick({
  id: true,
  startsAt: true,
  endsAt: true,
  status: true,
  movedFrom: true,
  classId: true,
  serviceId: true,
  serviceName: true,
  priceMinor: true,
  currency: true,
  clientNote: true,
  version: true,
  updatedAt: true,
});

/** A booking as its client may see it: none of the practitioner's notes, and by the link shown on screen no private place and nothing from the client's record. */
export const publicBooking = publicVisit.extend({
  ...publicProfile.shape,
  bookingSlug: z.string().nullable().describe('Null once the practice has closed.'),
  refusedStartsAt: z.iso
    .datetime()
    .nullable()
    .describe('A start that was asked for and not given: of a declined request, or of the last move.'),
  place: publicPlace.nullable(),
  instructions: z.string().nullable(),
  fullName: z.string(),
  email: z.string(),
  canCancel: z.boolean(),
  canMove: z.boolean(),
});
export type PublicBooking = z.infer<typeof publicBooking>;

export const newBookingReply = publicBooking.extend({
  manageToken: z.string(),
  others: z
    .array(z.object({ startsAt: z.iso.datetime(), manageToken: z.string() }))
    .optional()
    .describe('The bookings of `alsoAt`.'),
  otherPlaces: z
    .array(z.object({ startsAt: z.iso.datetime(), fullName: z.string(), manageToken: z.string() }))
    .optional()
    .describe('Places in the same classes that this `requestId` and email have booked under other names.'),
});
