import type { Activity } from '@wellness/core';
import { recordActivity } from '../activity/store';
import { queueAlert } from '../alerts/pushes';
import { skipPassedReminders } from '../alerts/reminders';
import type { AppointmentRow } from '../database/tables';
import { queueBookingMail } from '../platform/bookingMail';
import type { Write } from '../sync/writePractice';

const ACTIVITY_OF = {
  booked: { kind: 'booked', detail: null },
  requested: { kind: 'booked', detail: 'requested' },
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
  const activity = ACTIVITY_OF[event];
  await recordActivity(write, { ...activity, appointmentId: appointment.id, clientId: appointment.clientId });
  if (activity.kind === 'completed' || event === 'no_show') return;
  if (activity.kind !== 'cancelled')
    await skipPassedReminders(write, write.practitioner.reminderMinutes, appointment.id);
  if (write.actor === 'client') await queueAlert(write, activity.kind, appointment.id);
  if (appointment.source === 'platform')
    await queueBookingMail(
      write,
      activity.kind === 'cancelled' ? 'cancelled' : event === 'moved' ? 'moved' : 'status',
      appointment,
    );
}
