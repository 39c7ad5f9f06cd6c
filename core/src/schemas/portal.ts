import * as z from 'zod';
import { appointmentFields, appointmentRecord, slotsQuery } from './appointment';
import { clearable, email, line, paragraphs, phone, recordId, requiredLine } from './fields';
import { practitionerRecord } from './practitioner';
import { serviceRecord } from './service';

export const slugParams = z.object({ slug: line(100).toLowerCase() });
export const manageParams = z.object({ manageToken: line(100) });

export const moveInput = appointmentFields.pick({ startsAt: true });
export const publicSlotsQuery = slotsQuery.omit({ excludeAppointmentId: true });
export const moveSlotsQuery = publicSlotsQuery.omit({ serviceId: true });

export const bookingInput = appointmentFields.pick({ serviceId: true, startsAt: true }).extend({
  fullName: requiredLine(100, 'Enter your name.'),
  email,
  phone: clearable(phone),
  clientNote: clearable(paragraphs(2000)),
  requestId: recordId()
    .optional()
    .describe('A random id. Repeating a request with it returns the same booking.'),
});

const publicService = serviceRecord.pick({
  id: true,
  name: true,
  category: true,
  durationMin: true,
  priceMinor: true,
  instructions: true,
});
export type PublicService = z.infer<typeof publicService>;

const publicProfile = practitionerRecord.pick({ displayName: true, timeZone: true });

export const publicPractice = practitionerRecord
  .pick({ displayName: true, practiceType: true, timeZone: true, currency: true, autoConfirm: true })
  .extend({ services: z.array(publicService) });
export type PublicPractice = z.infer<typeof publicPractice>;

/** A booking as its client may see it: nothing from the client's record, and none of the practitioner's notes. */
export const publicBooking = appointmentRecord
  .pick({
    id: true,
    startsAt: true,
    endsAt: true,
    status: true,
    priceMinor: true,
    currency: true,
    clientNote: true,
    version: true,
    updatedAt: true,
  })
  .extend({
    ...publicProfile.shape,
    bookingSlug: z.string().nullable().describe('Null once the practice has closed.'),
    serviceName: z.string(),
    instructions: z.string().nullable(),
    fullName: z.string(),
    email: z.string(),
    canCancel: z.boolean(),
    canMove: z.boolean(),
  });
export type PublicBooking = z.infer<typeof publicBooking>;

export const newBookingReply = publicBooking.extend({ manageToken: z.string() });
