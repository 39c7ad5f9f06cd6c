import type { Activity } from '@wellness/core';
import { recordActivity } from '../activity/store';
import type { AppointmentRow } from '../database/tables';
import type { Write } from '../sync/writePractice';

const ACTIVITY_OF = {
  booked: { kind: 'booked', detail: null },
  moved: { kind: 'changed', detail: 'moved' },
  changed: { kind: 'changed', detail: null },
  accepted: { kind: 'changed', detail: 'accepted' },
  declined: { kind: 'cancelled', detail: 'declined' },
  cancelled: { kind: 'cancelled', detail: null },
  completed: { kind: 'completed', detail: null },
  no_show: { kind: 'changed', detail: 'no_show' },
} satisfies Record<string, Pick<Activity, 'kind' | 'detail'>>;

export type AppointmentEvent = keyof typeof ACTIVITY_OF;

/** Tells everyone who should know of an event, in the transaction that made it happen. */
export async function announce(
  write: Write,
  event: AppointmentEvent,
  appointment: AppointmentRow,
): Promise<void> {
  await recordActivity(write, {
    ...ACTIVITY_OF[event],
    appointmentId: appointment.id,
    clientId: appointment.clientId,
  });
}
