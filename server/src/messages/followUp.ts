import type { Activity } from '@wellness/core';
import type { Write } from '../base/runtime/writePractice';
import { detachNotes } from '../records/notes';
import type { AppointmentChange, AppointmentEvent } from '../schedule/appointments';
import { recordActivity } from './activity';
import { queueBookingMail } from './bookingMail';
import { revokeOnlineBooking } from './onlineBookings';
import { queueAlert } from './pushes';
import { skipPassedReminders } from './reminders';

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
} satisfies Record<AppointmentChange, Pick<Activity, 'kind' | 'detail'>>;

async function followAppointment(
  write: Write,
  { change, appointment, before }: AppointmentEvent,
): Promise<void> {
  const { kind, detail } = ACTIVITY_OF[change];
  const { id: appointmentId, clientId, startsAt } = appointment;
  const previousStartsAt = change === 'moved' ? before?.startsAt : null;
  await recordActivity(write, { kind, detail, appointmentId, clientId, startsAt, previousStartsAt });
  if (before && before.clientId !== clientId) {
    await revokeOnlineBooking(write, appointmentId);
    await detachNotes(write, before);
  }
  if (kind === 'completed' || change === 'no_show') return;
  if (kind !== 'cancelled')
    await skipPassedReminders(write, write.practitioner.reminderMinutes, appointment.id);
  if (write.actor === 'client') await queueAlert(write, kind, appointment.id);
  if (appointment.source === 'platform')
    await queueBookingMail(
      write,
      kind === 'cancelled' ? kind : change === 'moved' ? change : 'status',
      appointment,
    );
}

/** Tells everyone who should know of a write's events, in the transaction that made them happen. */
export async function followUp(write: Write): Promise<void> {
  for (const event of write.events) {
    if (event.type === 'appointment') await followAppointment(write, event);
    else await recordActivity(write, { kind: 'client_added', clientId: event.clientId });
  }
}
