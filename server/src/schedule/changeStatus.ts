import { statusChangeFault, type Parsed } from '@wellness/core';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { appointments, type AppointmentChange, type AppointmentRow } from './appointments';

function changeOf(before: AppointmentRow, { status, cancelledBy }: AppointmentRow): AppointmentChange {
  if (status === 'cancelled')
    return before.status === 'requested' && cancelledBy === 'practitioner' ? 'declined' : 'cancelled';
  return status === 'completed' || status === 'no_show' ? status : 'accepted';
}

async function recordVisit(write: Write, { clientId, startsAt }: AppointmentRow): Promise<void> {
  const client = clientId && (await clients.get(write, clientId));
  if (client && startsAt > (client.lastVisitAt ?? -Infinity))
    await clients.update(write, client, { lastVisitAt: startsAt });
}

export async function changeStatus(
  write: Write,
  appointment: AppointmentRow,
  request: Omit<Parsed<'setAppointmentStatus', 'body'>, 'version'>,
): Promise<AppointmentRow> {
  const { status, cancelReason, cancelledBy = 'practitioner' } = request;
  const fault = statusChangeFault(
    { status: appointment.status, start: appointment.startsAt },
    status,
    write.now,
  );
  if (fault) throw new Refusal('invalid_transition', fault);
  const changed = await appointments.revise(write, appointment, {
    status,
    ...(status === 'cancelled' && { cancelledBy, cancelReason }),
  });
  if (status === 'completed') await recordVisit(write, changed);
  write.events.push({
    type: 'appointment',
    change: changeOf(appointment, changed),
    appointment: changed,
    before: appointment,
  });
  return changed;
}
