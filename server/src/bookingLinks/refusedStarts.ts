import type { Write } from '../base/runtime/write';
import type { AppointmentEvent } from '../schedule/appointments';

/** Undefined if the change has no bearing on it. */
function refusedStartAfter({ actor }: Write, event: AppointmentEvent): number | null | undefined {
  const { change, appointment, before } = event;
  if (!before) return undefined;
  if (change === 'declined') return appointment.startsAt;
  if (appointment.status === 'cancelled' || appointment.clientId !== before.clientId) return null;
  if (appointment.startsAt === before.startsAt) return undefined;
  const endsWaitingMove = before.movedFrom !== null && appointment.movedFrom === null;
  return endsWaitingMove && actor === 'practitioner' ? before.startsAt : null;
}

/** Keeps what a client asked for and did not get, until their booking next moves. Devices do not hold it. */
export async function recordRefusedStart(write: Write, event: AppointmentEvent): Promise<void> {
  const refusedStart = refusedStartAfter(write, event);
  if (refusedStart === undefined || refusedStart === event.appointment.refusedStart) return;
  await write.db
    .updateTable('appointments')
    .set({ refusedStart })
    .where('id', '=', event.appointment.id)
    .execute();
}
