import { statusChangeFault, type Parsed } from '@wellness/core';
import { clients } from '../clients/store';
import type { AppointmentRow } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { Write } from '../sync/writePractice';
import { announce, type AppointmentEvent } from './announce';
import { revise } from './booking';

function eventOf(before: AppointmentRow, { status, cancelledBy }: AppointmentRow): AppointmentEvent {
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
  const changed = await revise(write, appointment, {
    status,
    ...(status === 'cancelled' && { cancelledBy, cancelReason }),
  });
  if (status === 'completed') await recordVisit(write, changed);
  await announce(write, eventOf(appointment, changed), changed);
  return changed;
}
