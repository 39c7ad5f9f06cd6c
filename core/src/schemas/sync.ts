import * as z from 'zod';
import { activityRecord } from './activity';
import { notificationPrefsRecord } from './alerts';
import { appointmentRecord } from './appointment';
import { availabilityRecord } from './availability';
import { clientRecord } from './client';
import { wholeNumber } from './fields';
import { practitionerRecord } from './practitioner';
import { noteRecord } from './progressNote';
import { serviceRecord } from './service';
import { timeOffRecord } from './timeOff';

/** A snapshot reaches this far back. */
export const SYNC_WINDOW_DAYS = 90;
export const MAX_SYNC_WAIT_S = 25;

export const recordLists = z.object({
  practitioner: z.array(practitionerRecord),
  availability: z.array(availabilityRecord),
  notificationPrefs: z.array(notificationPrefsRecord),
  timeOff: z.array(timeOffRecord),
  services: z.array(serviceRecord),
  clients: z.array(clientRecord),
  progressNotes: z.array(noteRecord),
  appointments: z.array(appointmentRecord),
  activity: z.array(activityRecord),
});

export const RESOURCES = recordLists.keyof().options;
export type Resource = (typeof RESOURCES)[number];
export type RecordOf<R extends Resource> = z.infer<typeof recordLists>[R][number];

export const syncQuery = z.object({
  cursor: z.string().max(200).optional(),
  wait: z.coerce
    .number()
    .pipe(wholeNumber(0, MAX_SYNC_WAIT_S, 'seconds'))
    .optional(),
});

export const syncReply = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
  changes: recordLists.partial(),
  deleted: z.partialRecord(recordLists.keyof(), z.array(z.guid())),
});
export type SyncReply = z.infer<typeof syncReply>;
