import { confirmedStartOf, factsOf, isMailed, isWorthTelling, type Parsed } from '@wellness/core';
import { enqueue } from '../base/outbox/store';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';
import { clients, wantsMail, type ClientRow } from '../clients/clients';
import { appointments, type AppointmentEvent, type AppointmentRow } from '../schedule/appointments';
import { atOldTime } from '../schedule/waitingMoves';
import { clientMails, mailsAbout, type ClientMailRow } from './clientMails';
import { clientMail } from './sendClientMail';

export function logMail(
  write: Write,
  { id: appointmentId, startsAt }: AppointmentRow,
  mail: Pick<ClientMailRow, 'clientId' | 'about'> & { before?: AppointmentRow; message?: string | null },
): Promise<ClientMailRow> {
  const { actor, stamp: sequence, now: createdAt } = write;
  const known = mail.before && JSON.stringify(factsOf(appointments.recordOf(mail.before)));
  return clientMails.insert(write, {
    ...mail,
    appointmentId,
    known,
    actor,
    sequence,
    startsAt,
    createdAt,
  });
}

/** What one write has logged for a client goes out as one mail, so a series of 52 is not 52. */
export async function queueClientMails(write: Write, logged: ClientMailRow[]): Promise<void> {
  for (const clientId of new Set(logged.map((mail) => mail.clientId))) {
    const mailIds = logged.filter((mail) => mail.clientId === clientId).map(({ id }) => id);
    // One client's mails go out one after another, in the order of what happened. The lane must not name them,
    // since it outlives their deletion.
    await enqueue(write, clientMail, { practitionerId: write.practitionerId, mailIds }, hashToken(clientId));
  }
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
): Promise<ClientMailRow[]> {
  const { clientId, source } = appointment;
  if (!clientId || !isWorthTelling(appointments.recordOf(appointment), write.now)) return [];
  const client = await clients.find(write, clientId);
  if (!isMailed(write.practitioner, client && clients.recordOf(client), source)) return [];
  return [
    await logMail(write, appointment, { clientId, about: aboutOf(appointment, before), before, message }),
  ];
}

export async function logMailsOf(
  write: Write,
  { appointment, before, notifyClient = true, message }: AppointmentEvent,
): Promise<ClientMailRow[]> {
  if (!notifyClient) return [];
  if (!before || before.clientId === appointment.clientId)
    return tellClient(write, appointment, before, message);
  // Given to another client: for the first it is cancelled, and for the second it is new.
  return [
    ...(await tellClient(write, { ...before, ...atOldTime(before), status: 'cancelled' }, before)),
    ...(await tellClient(write, appointment)),
  ];
}

/** Marks a failure as dealt with, for every visit that the same mail was about. Gives those entries. */
export async function dismissFailure(write: Write, mail: ClientMailRow): Promise<ClientMailRow[]> {
  const together = await write.db
    .selectFrom('clientMails')
    .select('id')
    .where('clientId', '=', mail.clientId)
    .where('sequence', '=', mail.sequence)
    .where('status', '=', 'failed')
    .execute();
  return clientMails.updateAll(write, [mail.id, ...together.map(({ id }) => id)], { dismissed: 1 });
}

/** For mail at the practitioner's wish, which goes out also in a practice that does not mail unasked. */
async function getRecipient(
  write: Write,
  clientId: string | null,
  despiteOptOut = false,
): Promise<ClientRow> {
  const client = await clients.find(write, clientId ?? '');
  if (!client?.email) throw new Refusal('invalid_transition', 'This client has no email.');
  if (!wantsMail(client) && !despiteOptOut)
    throw new Refusal('invalid_transition', 'Emails are turned off for this client.');
  return client;
}

type MailedDocument = Pick<ClientMailRow, 'about' | 'clientId'> &
  Partial<Pick<ClientMailRow, 'paymentId' | 'periodFrom' | 'periodTo'>>;

/** Queues a receipt or a statement, unless the same one is waiting. It settles earlier failures to send it. */
export async function mailDocument(
  write: Write,
  document: MailedDocument,
  { id, despiteOptOut }: Parsed<'mailReceipt', 'body'>,
): Promise<ClientMailRow> {
  const { clientId, about, paymentId = null, periodFrom = null, periodTo = null } = document;
  await getRecipient(write, clientId, despiteOptOut);
  const unsent = await write.db
    .selectFrom('clientMails')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('about', '=', about)
    .where('status', 'in', ['waiting', 'failed'])
    .execute();
  const same = unsent.filter(
    (mail) => mail.paymentId === paymentId && mail.periodFrom === periodFrom && mail.periodTo === periodTo,
  );
  const { actor, stamp: sequence, now } = write;
  const waiting = same.find(({ status }) => status === 'waiting');
  // It now stands for this request, so a receipt that was voided before it is sent as void.
  if (waiting)
    return clientMails.update(write, waiting, { sequence, despiteOptOut: despiteOptOut || undefined });
  for (const failed of same.filter(({ dismissed }) => !dismissed)) await dismissFailure(write, failed);
  const fields = { ...document, despiteOptOut, actor, sequence, startsAt: now, createdAt: now };
  const mail = await clientMails.insert(write, fields, id);
  await queueClientMails(write, [mail]);
  return mail;
}

export async function mailAgain(write: Write, appointment: AppointmentRow): Promise<ClientMailRow> {
  const client = await getRecipient(write, appointment.clientId);
  if (!isWorthTelling(appointments.recordOf(appointment), write.now))
    throw new Refusal('invalid_transition', 'This appointment’s time has passed.');
  const earlier = await mailsAbout(write, { appointmentId: appointment.id, clientId: client.id });
  const others = new Set<string>();
  for (const failed of earlier.filter(({ status, dismissed }) => status === 'failed' && !dismissed))
    for (const { appointmentId } of await dismissFailure(write, failed))
      if (appointmentId) others.add(appointmentId);
  const waiting = earlier.findLast(({ status }) => status === 'waiting');
  const message = earlier.at(-1)?.message;
  const log = (visit: AppointmentRow): Promise<ClientMailRow> =>
    logMail(write, visit, { clientId: client.id, about: aboutOf(visit), message });
  const own = waiting ?? (await log(appointment));
  const logged = waiting ? [] : [own];
  // The other visits of a mail that failed are told again with it.
  others.delete(appointment.id);
  for (const id of others) {
    const other = await appointments.get(write, id);
    if (other.clientId === client.id && isWorthTelling(appointments.recordOf(other), write.now))
      logged.push(await log(other));
  }
  await queueClientMails(write, logged);
  return own;
}
