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

export const appointmentFields = z.object({
  clientId: recordId('Choose a client.'),
  serviceId: recordId('Choose a service.'),
  startsAt: wholeMinuteInstant('Choose a time.'),
  practitionerNote: clearable(paragraphs(2000)),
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
});

export const appointmentRecord = stamped.extend({
  clientId: z.guid().nullable().describe('Null once the client has been deleted.'),
  serviceId: z.guid(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  status: z.enum(APPOINTMENT_STATUSES),
  // Copied when booked, so that later changes to the service or the currency leave the appointment alone.
  serviceName: z.string(),
  durationMin: z.int(),
  bufferMin: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
  source: z.enum(['platform', 'practitioner']),
  clientNote: z.string().nullable(),
  practitionerNote: z.string().nullable(),
  cancelledBy: party.nullable(),
  cancelReason: z.string().nullable(),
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
