import * as z from 'zod';
import { MAX_UPCOMING_IN_SERIES } from '../scheduling/repeats';
import { MAX_SLOT_DAYS } from '../scheduling/slots';
import { APPOINTMENT_STATUSES } from '../scheduling/status';
import {
  clearable,
  flag,
  instant,
  localDate,
  pageQuery,
  paragraphs,
  recordId,
  stamped,
  version,
  wholeMinuteInstant,
  wholeNumber,
} from './fields';
import { visitDuration, visitPrice } from './service';

export const party = z.enum(['client', 'practitioner'], 'Say who cancelled.');
export type Party = z.infer<typeof party>;

export const notifyClient = flag.optional().describe('False sends the client no mail about this change.');

export const seriesScope = z
  .enum(['this', 'following'], 'Choose this one, or this and following.')
  .optional()
  .describe('`following` also changes those of its series that start later and are not over, all or none.');

const ofFollowing = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item, 'List the dates.')
    .max(MAX_UPCOMING_IN_SERIES + 1, 'This is more than a series holds.')
    .optional();
const idAndStart = z.object({ id: recordId(), startsAt: wholeMinuteInstant('Choose a time.') });

/** What is decided about single dates of "this and following". */
export const followingChoices = z.object({
  include: ofFollowing(recordId()).describe('Following ones that were moved alone, and are to move too.'),
  skip: ofFollowing(recordId()).describe('Following ones that are left as they are.'),
  moves: ofFollowing(idAndStart).describe('Following ones that go to another time than the plan’s.'),
  listed: ofFollowing(idAndStart).describe(
    'The plan that was shown. If it no longer holds, nothing changes.',
  ),
});
export type FollowingChoices = z.output<typeof followingChoices>;

export const cancelChoices = followingChoices.pick({ skip: true, listed: true });

/** Where an appointment or a class stands in its series. */
export const seriesMemberFields = {
  seriesId: z.guid().nullable(),
  seriesPosition: z.int().nullable().describe('1 is the first.'),
  seriesDate: z.iso.date().nullable().describe('Its date by the series’ rule, also if it was moved alone.'),
  seriesStartsAt: z.iso
    .datetime()
    .nullable()
    .describe('Where its series puts it. If `startsAt` differs, it was moved alone.'),
};

export const appointmentFields = z.object({
  clientId: recordId('Choose a client.'),
  serviceId: recordId('Choose a service.'),
  startsAt: wholeMinuteInstant('Choose a time.'),
  placeId: recordId().nullish().describe('Left out or null, it is the service’s place.'),
  durationMin: visitDuration.optional().describe('In place of the service’s.'),
  priceMinor: visitPrice.optional().describe('In place of the service’s.'),
  practitionerNote: clearable(paragraphs(2000)),
  notifyClient,
  overrideAvailability: flag
    .optional()
    .describe('Allows a time outside the hours, in time off or over a completed visit, never a clash.'),
});

export const appointmentInput = appointmentFields.extend({ id: recordId().optional() });

export const appointmentPatch = appointmentFields
  .partial()
  .extend({ version, scope: seriesScope, ...followingChoices.shape });

export const appointmentsQuery = pageQuery.extend({
  from: instant().optional().describe('The earliest start.'),
  to: instant().optional().describe('Starts from here on are left out.'),
  clientId: recordId().optional(),
});

const chargeFields = {
  chargeMinor: visitPrice.nullish().describe('Null clears the charge, and returns a pack’s visit.'),
  packId: recordId().nullish().describe('Uses one of its visits, in place of a charge.'),
};

export const chargeInput = z
  .object({ version, ...chargeFields })
  .refine(({ chargeMinor, packId }) => chargeMinor !== undefined || packId !== undefined, {
    path: ['chargeMinor'],
    error: 'Give a charge, a pack, or null for neither.',
  });

export const statusInput = z.object({
  version,
  ...chargeFields,
  status: z.enum(APPOINTMENT_STATUSES, 'Choose a status.'),
  cancelReason: clearable(paragraphs(500)),
  cancelledBy: party.optional(),
  lateCancellation: flag.optional().describe('Of this appointment only, whatever the scope.'),
  scope: seriesScope.describe(
    '`following` also cancels those of its series that start later and are not over.',
  ),
  ...cancelChoices.shape,
  notifyClient: notifyClient.describe(
    'False sends the client no mail. Only so can a request whose time has passed be accepted.',
  ),
});

export const keepOldTimeInput = z.object({ version, notifyClient });

export const MAX_CANCELLED_AT_ONCE = 200;

const versioned = z
  .array(z.object({ id: recordId(), version }), 'List the appointments to cancel.')
  .max(MAX_CANCELLED_AT_ONCE, `Cancel at most ${MAX_CANCELLED_AT_ONCE} at once.`);

export const cancelMessage = clearable(paragraphs(500)).describe('Goes into each client’s mail.');

export const cancelManyInput = z
  .object({
    items: versioned,
    classes: versioned.optional().describe('Each is cancelled with all its seats.'),
    message: cancelMessage,
    notifyClient,
  })
  .refine(({ items, classes = [] }) => items.length + classes.length > 0, {
    path: ['items'],
    error: 'List the appointments to cancel.',
  });

export const appointmentRecord = stamped.extend({
  clientId: z.guid().nullable().describe('Null once the client has been deleted.'),
  serviceId: z.guid(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  status: z.enum(APPOINTMENT_STATUSES),
  movedFrom: z.iso
    .datetime()
    .nullable()
    .describe('While a client’s move waits for an answer: their confirmed start, which stays reserved.'),
  classId: z.guid().nullable().describe('Set for a seat in a class.'),
  movedFromClassId: z
    .guid()
    .nullable()
    .describe('While a seat’s move waits: the class in which it stays reserved.'),
  ...seriesMemberFields,
  placeId: z.guid().nullable().describe('Null if it has none, whatever its service has now.'),
  // Copied when booked, so that later changes to the service or the currency leave the appointment alone.
  serviceName: z.string(),
  durationMin: z.int(),
  bufferMin: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
  chargeMinor: z.int().nullable().describe('What the client is to pay. Without one, nothing is owed.'),
  paidMinor: z.int().describe('Less refunds, and without tips.'),
  packId: z.guid().nullable().describe('The pack of which it uses a visit.'),
  source: z.enum(['platform', 'practitioner']),
  clientNote: z.string().nullable(),
  bookedPhone: z.string().nullable().describe('As typed with an online booking.'),
  practitionerNote: z.string().nullable(),
  cancelledBy: party.nullable(),
  cancelReason: z.string().nullable(),
  lateCancellation: z.boolean(),
  version: z.int(),
  updatedAt: z.iso.datetime(),
});
export type Appointment = z.infer<typeof appointmentRecord>;

export const slotsQuery = z.object({
  serviceId: recordId('Choose a service.'),
  date: localDate,
  excludeAppointmentId: recordId().optional().describe('An appointment that is being moved.'),
  days: z.coerce
    .number()
    .pipe(wholeNumber(1, MAX_SLOT_DAYS, 'days'))
    .optional(),
});

export const slotsReply = z.object({
  items: z.array(
    z.object({
      startsAt: z.iso.datetime(),
      endsAt: z.iso.datetime(),
      placesLeft: z.int().optional().describe('For a class. One that is full is left out.'),
    }),
  ),
});
