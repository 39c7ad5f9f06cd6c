import { confirmedStartOf, statusChangeFault, type Parsed } from '@wellness/core';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { clients, clientToBook } from '../clients/clients';
import type { CLIENT_TOTALS } from '../clients/totals';
import {
  appointments,
  type AppointmentChange,
  type AppointmentEvent,
  type AppointmentRow,
} from './appointments';
import { seatIn } from './claims';
import { classes } from './classes';
import { backAtOldTime, hasLapsed } from './waitingMoves';

function changeOf(before: AppointmentRow, { status, cancelledBy }: AppointmentRow): AppointmentChange {
  if (status === 'cancelled')
    return confirmedStartOf(before) === null && cancelledBy === 'practitioner' ? 'declined' : 'cancelled';
  return status === 'completed' || status === 'no_show' ? status : 'accepted';
}

function counterOf({ status, lateCancellation }: AppointmentRow): keyof typeof CLIENT_TOTALS | undefined {
  if (status === 'completed') return 'visitCount';
  if (status === 'no_show') return 'noShowCount';
  return lateCancellation ? 'lateCancellationCount' : undefined;
}

/** A final status is reached once, so adding to the totals keeps them right. */
async function addToTotals(write: Write, visit: AppointmentRow): Promise<void> {
  const counter = counterOf(visit);
  if (!counter || !visit.clientId) return;
  const client = await clients.get(write, visit.clientId);
  const isLatest = visit.status === 'completed' && visit.startsAt > (client.lastVisitAt ?? -Infinity);
  await clients.update(write, client, {
    [counter]: Number(client[counter]) + 1,
    ...(isLatest && { lastVisitAt: visit.startsAt }),
  });
}

function requireAcceptable(appointment: AppointmentRow, now: number, notifyClient?: boolean): void {
  if (hasLapsed(appointment, now))
    throw new Refusal('invalid_transition', 'This move was not answered in time, so the old time stands.');
  // The client may have come all the same, so it can be recorded, but nobody should think that they were told.
  if (appointment.startsAt <= now && notifyClient !== false)
    throw new Refusal(
      'invalid_transition',
      'This request’s time has passed. It can be accepted only without telling the client.',
    );
}

export async function changeStatus(
  write: Write,
  appointment: AppointmentRow,
  request: Omit<Parsed<'setAppointmentStatus', 'body'>, 'version' | 'scope'> &
    Pick<AppointmentEvent, 'message' | 'isLaterInBatch'>,
): Promise<AppointmentRow> {
  const {
    status,
    cancelReason,
    cancelledBy = 'practitioner',
    lateCancellation,
    notifyClient,
    message,
    isLaterInBatch,
    chargeMinor,
    packId,
  } = request;
  const fault = statusChangeFault(
    { status: appointment.status, start: appointment.startsAt },
    status,
    write.now,
  );
  if (fault) throw new Refusal('invalid_transition', fault);
  if (status === 'confirmed') requireAcceptable(appointment, write.now, notifyClient);
  const changed = await appointments.revise(write, appointment, {
    status,
    movedFrom: null,
    movedFromClassId: null,
    ...(appointment.movedFromClassId &&
      appointment.classId &&
      seatIn(await classes.get(write, appointment.classId))),
    // What is cancelled is the visit that the client held, not a time that they had only asked for.
    ...(status === 'cancelled' && {
      ...(await backAtOldTime(write, appointment)),
      cancelledBy,
      cancelReason,
      lateCancellation,
    }),
  });
  // An online booking brings an archived client back only once the practitioner has accepted it or seen them.
  if (changed.source === 'platform' && changed.clientId && (status === 'confirmed' || status === 'completed'))
    await clientToBook(write, changed.clientId);
  await addToTotals(write, changed);
  write.events.push({
    type: 'appointment',
    change: changeOf(appointment, changed),
    appointment: changed,
    before: appointment,
    notifyClient,
    message,
    isLaterInBatch,
    charge: chargeMinor === undefined && packId === undefined ? undefined : { chargeMinor, packId },
  });
  return changed;
}
