import * as z from 'zod';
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

export const party = z.enum(['client', 'practitioner'], 'Say who cancelled.');
export type Party = z.infer<typeof party>;

const notifyClient = flag.optional().describe('False sends the client no mail about this change.');

export const appointmentFields = z.object({
  clientId: recordId('Choose a client.'),
  serviceId: recordId('Choose a service.'),
  startsAt: wholeMinuteInstant('Choose a time.'),
  placeId: recordId().nullish().describe('Left out or null, it is the service’s place.'),
  practitionerNote: clearable(paragraphs(2000)),
  notifyClient,
  overrideAvailability: flag
    .optional()
    .describe('Allows a time outside the hours, in time off or over a completed visit, never a clash.'),
});

export const appointmentInput = appointmentFields.extend({ id: recordId().optional() });

export const appointmentPatch = appointmentFields.partial().extend({ version });

export const appointmentsQuery = pageQuery.extend({
  from: instant().optional().describe('The earliest start.'),
  to: instant().optional().describe('Starts from here on are left out.'),
  clientId: recordId().optional(),
});

export const statusInput = z.object({
  version,
  status: z.enum(APPOINTMENT_STATUSES, 'Choose a status.'),
  cancelReason: clearable(paragraphs(500)),
  cancelledBy: party.optional(),
  lateCancellation: flag.optional(),
  notifyClient: notifyClient.describe(
    'False sends the client no mail. Only so can a request whose time has passed be accepted.',
  ),
});

export const keepOldTimeInput = z.object({ version, notifyClient });

export const MAX_CANCELLED_AT_ONCE = 200;

export const cancelManyInput = z.object({
  items: z
    .array(z.object({ id: recordId(), version }), 'List the appointments to cancel.')
    .min(1, 'List the appointments to cancel.')
    .max(MAX_CANCELLED_AT_ONCE, `Cancel at most ${MAX_CANCELLED_AT_ONCE} at once.`),
  message: clearable(paragraphs(500)).describe('Goes into each client’s mail.'),
  notifyClient,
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
  placeId: z.guid().nullable().describe('Null means the service’s place, if it has one.'),
  // Copied when booked, so that later changes to the service or the currency leave the appointment alone.
  serviceName: z.string(),
  durationMin: z.int(),
  bufferMin: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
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
  items: z.array(z.object({ startsAt: z.iso.datetime(), endsAt: z.iso.datetime() })),
});
