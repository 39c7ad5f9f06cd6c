import { confirmedStartOf, factsOf, isMailed, isWorthTelling } from '@wellness/core';
import { enqueue } from '../base/outbox/store';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { hashToken } from '../base/secrets';
import { clients } from '../clients/clients';
import { appointments, type AppointmentEvent, type AppointmentRow } from '../schedule/appointments';
import { atOldTime } from '../schedule/waitingMoves';
import { clientMails, mailsAbout, type ClientMailRow } from './clientMails';
import { clientMail } from './sendClientMail';

export async function queueClientMail(
  write: Write,
  { id: appointmentId, startsAt }: AppointmentRow,
  mail: Pick<ClientMailRow, 'clientId' | 'about'> & { before?: AppointmentRow; message?: string | null },
): Promise<ClientMailRow> {
  const { practitionerId, actor, stamp: sequence, now: createdAt } = write;
  const known = mail.before && JSON.stringify(factsOf(appointments.recordOf(mail.before)));
  const row = await clientMails.insert(write, {
    ...mail,
    appointmentId,
    known,
    actor,
    sequence,
    startsAt,
    createdAt,
  });
  // One client's mails go out one after another, in the order of what happened. The lane must not name them,
  // since it outlives their deletion.
  await enqueue(write, clientMail, { practitionerId, mailId: row.id }, hashToken(mail.clientId));
  return row;
}

function aboutOf({ status, movedFrom }: AppointmentRow, before?: AppointmentRow): ClientMailRow['about'] {
  if (status === 'cancelled') return 'cancellation';
  if (status === 'requested' && (!before || movedFrom !== null)) return 'request';
  return !before || (status === 'confirmed' && confirmedStartOf(before) === null) ? 'confirmation' : 'change';
}

async function tellClient(
  write: Write,
  appointment: AppointmentRow,
  before?: AppointmentRow,
  message?: string | null,
): Promise<void> {
  const { clientId, source } = appointment;
  if (!clientId || !isWorthTelling(appointments.recordOf(appointment), write.now)) return;
  if (!isMailed(write.practitioner, await clients.find(write, clientId), source)) return;
  await queueClientMail(write, appointment, {
    clientId,
    about: aboutOf(appointment, before),
    before,
    message,
  });
}

export async function mailClientsOf(
  write: Write,
  { appointment, before, notifyClient = true, message }: AppointmentEvent,
): Promise<void> {
  if (!notifyClient) return;
  if (!before || before.clientId === appointment.clientId)
    return tellClient(write, appointment, before, message);
  // Given to another client: for the first it is cancelled, and for the second it is new.
  await tellClient(write, { ...before, ...atOldTime(before), status: 'cancelled' }, before);
  await tellClient(write, appointment);
}

/** At the practitioner's wish, so also in a practice that does not mail unasked. */
export async function mailAgain(write: Write, appointment: AppointmentRow): Promise<ClientMailRow> {
  const client = await clients.find(write, appointment.clientId ?? '');
  if (!client?.email) throw new Refusal('invalid_transition', 'This client has no email.');
  if (!client.messages) throw new Refusal('invalid_transition', 'Emails are turned off for this client.');
  if (!isWorthTelling(appointments.recordOf(appointment), write.now))
    throw new Refusal('invalid_transition', 'This appointment’s time has passed.');
  const earlier = await mailsAbout(write, { appointmentId: appointment.id, clientId: client.id });
  for (const failed of earlier.filter(({ status, dismissed }) => status === 'failed' && !dismissed))
    await clientMails.update(write, failed, { dismissed: true });
  return (
    earlier.findLast(({ status }) => status === 'waiting') ??
    queueClientMail(write, appointment, {
      clientId: client.id,
      about: aboutOf(appointment),
      message: earlier.at(-1)?.message,
    })
  );
}
