import * as z from 'zod';
import {
  appointmentFields,
  appointmentsQuery,
  cancelChoices,
  cancelMessage,
  followingChoices,
  notifyClient,
  seriesMemberFields,
  seriesScope,
} from './appointment';
import { recordId, stamped, version } from './fields';
import { exceptionFields, repeatInput } from './series';
import { classCapacity, MAX_CAPACITY } from './service';

export const classFields = appointmentFields
  .pick({ serviceId: true, startsAt: true, placeId: true, overrideAvailability: true })
  .extend({ capacity: classCapacity.optional().describe('Left out, it is the service’s.') });

export const classInput = classFields.extend({
  id: recordId().optional(),
  repeat: repeatInput.optional(),
  ...exceptionFields.shape,
});

export const classPatch = classFields
  .omit({ serviceId: true })
  .partial()
  .extend({ version, scope: seriesScope, ...followingChoices.shape, notifyClient });

export const cancelClassInput = z.object({
  version,
  scope: seriesScope,
  ...cancelChoices.shape,
  message: cancelMessage,
  notifyClient,
});

const seatIds = z.array(recordId(), 'List the seats.').max(MAX_CAPACITY, 'This is more than a class holds.');

/** It names each seat, so that one booked meanwhile is not marked unseen. */
export const attendanceInput = z.object({ attended: seatIds, absent: seatIds.optional() });

export const classesQuery = appointmentsQuery.omit({ clientId: true });

/** One meeting of a service that has a capacity. Its seats are the appointments that name it. */
export const classRecord = stamped.extend({
  serviceId: z.guid(),
  serviceName: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  durationMin: z.int(),
  bufferMin: z.int(),
  capacity: z.int(),
  placeId: z.guid().nullable().describe('Null if it has none, whatever its service has now.'),
  status: z.enum(['scheduled', 'cancelled']),
  ...seriesMemberFields,
  version: z.int(),
});
export type GroupClass = z.infer<typeof classRecord>;
