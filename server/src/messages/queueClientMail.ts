import {
  confirmedStartOf,
  factsOf,
  isStuck,
  isWorthTelling,
  newsOf,
  unsettledOf,
  type Parsed,
} from '@wellness/core';
import { enqueue } from '../base/outbox/store';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';
import { clients, wantsMail, type ClientRow } from '../clients/clients';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { clientMails, knownBefore, mailsAbout, markHeldUp, type ClientMailRow } from './clientMails';
import { clientMail } from './sendClientMail';

export const knownAs = (visit: AppointmentRow): string =>
  JSON.stringify(factsOf(appointments.recordOf(visit)));

export function logMail(
  write: Write,
  { id: appointmentId, startsAt }: AppointmentRow,
  mail: Pick<ClientMailRow, 'clientId' | 'about'> &
    Partial<Pick<ClientMailRow, 'known' | 'message' | 'status' | 'reason'> & { mustBeTold: boolean }>,
): Promise<ClientMailRow> {
  const { actor, stamp: sequence, now: createdAt } = write;
  return clientMails.insert(write, { ...mail, appointmentId, actor, sequence, startsAt, createdAt });
}

/** One client's mails go out one after another, in the order of what happened. The lane must not name them, since it outlives their deletion. */
export const laneOf = (clientId: string): string => hashToken(clientId);

/** What one write has logged for a client goes out as one mail, so that a series does not send one for each visit. */
export async function queueClientMails(write: Write, logged: ClientMailRow[]): Promise<void> {
  for (const clientId of new Set(logged.flatMap((mail) => mail.clientId ?? []))) {
    const theirs = logged.filter((mail) => mail.clientId === clientId);
    const details = { practitionerId: write.practitionerId, mailIds: theirs.map(({ id }) => id) };
    await enqueue(write, clientMail, details, laneOf(clientId));
    if (theirs.some(({ mustBeTold }) => mustBeTold)) await markHeldUp(write, clientId);
  }
}

export function aboutOf(
  { status, movedFrom }: AppointmentRow,
  before?: AppointmentRow,
): ClientMailRow['about'] {
  if (status === 'cancelled') return 'cancellation';
  if (status === 'requested' && (!before || movedFrom !== null)) return 'request';
  return !before || (status === 'confirmed' && confirmedStartOf(before) === null) ? 'confirmation' : 'change';
}

/** Marks a message that did not go as dealt with, for every visit that it was about. Gives those entries. */
export async function dismissFailure(write: Write, mail: ClientMailRow): Promise<ClientMailRow[]> {
  const together = await write.db
    .selectFrom('clientMails')
    .selectAll()
    .where('sequence', '=', mail.sequence)
    .where('clientId', mail.clientId ? '=' : 'is', mail.clientId)
    .execute();
  return clientMails.updateAll(write, [mail.id, ...together.filter(isStuck).map(({ id }) => id)], {
    dismissed: 1,
  });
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

type MailedDocument = Pick<ClientMailRow, 'about'> & { clientId: string } & Partial<
    Pick<ClientMailRow, 'paymentId' | 'formId' | 'periodFrom' | 'periodTo'>
  >;

/** Queues a receipt, a statement or a form, unless the same one is waiting. It settles earlier failures to send it. */
export async function mailDocument(
  write: Write,
  document: MailedDocument,
  { id, despiteOptOut }: Parsed<'mailReceipt', 'body'>,
): Promise<ClientMailRow> {
  const { clientId, about, paymentId = null, formId = null, periodFrom = null, periodTo = null } = document;
  await getRecipient(write, clientId, despiteOptOut);
  const unsent = await write.db
    .selectFrom('clientMails')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('about', '=', about)
    .where('status', 'in', ['waiting', 'failed'])
    .execute();
  const same = unsent.filter(
    (mail) =>
      mail.paymentId === paymentId &&
      mail.formId === formId &&
      mail.periodFrom === periodFrom &&
      mail.periodTo === periodTo,
  );
  const { actor, stamp: sequence, now } = write;
  const waiting = same.find(({ status }) => status === 'waiting');
  // The waiting mail takes this request's stamp, so that a receipt which was voided in between still goes, marked void.
  if (waiting)
    return clientMails.update(write, waiting, { sequence, despiteOptOut: despiteOptOut || undefined });
  for (const failed of same.filter(({ dismissed }) => !dismissed)) await dismissFailure(write, failed);
  const fields = { ...document, despiteOptOut, actor, sequence, startsAt: now, createdAt: now };
  const mail = await clientMails.insert(write, fields, id);
  await queueClientMails(write, [mail]);
  return mail;
}

/** Tells the client how a visit stands, from what they last knew of it. */
function logAgain(
  write: Write,
  visit: AppointmentRow,
  clientId: string,
  { untold, message }: { untold?: ClientMailRow; message?: string | null },
): Promise<ClientMailRow> {
  const isNews = !!untold && !!newsOf(knownBefore(untold), appointments.recordOf(visit));
  const about = aboutOf(visit);
  return logMail(write, visit, {
    clientId,
    about: isNews && about === 'confirmation' && untold.about === 'change' ? 'change' : about,
    known: isNews ? untold.known : null,
    message,
    mustBeTold: !!untold,
  });
}

export async function mailAgain(write: Write, appointment: AppointmentRow): Promise<ClientMailRow> {
  const client = await getRecipient(write, appointment.clientId);
  if (!isWorthTelling(appointments.recordOf(appointment), write.now))
    throw new Refusal('invalid_transition', 'This appointment’s time has passed.');
  const earlier = await mailsAbout(write, { appointmentId: appointment.id, clientId: client.id });
  const waiting = earlier.findLast(({ status }) => status === 'waiting');
  const unsent = earlier.filter((mail) => mail.status !== 'waiting' && isStuck(mail) && !mail.dismissed);
  // The other visits of a mail that did not go are told again with it.
  const others = new Map<string, ClientMailRow>();
  for (const mail of unsent.toReversed())
    for (const other of await dismissFailure(write, mail))
      if (other.appointmentId && other.appointmentId !== appointment.id)
        others.set(other.appointmentId, other);

  const untold = unsettledOf(earlier).find(({ mustBeTold }) => mustBeTold);
  const message = earlier.at(-1)?.message;
  const own = waiting ?? (await logAgain(write, appointment, client.id, { untold, message }));
  const logged = waiting ? [] : [own];
  for (const [id, mail] of others) {
    const other = await appointments.get(write, id);
    if (other.clientId === client.id && isWorthTelling(appointments.recordOf(other), write.now))
      logged.push(
        await logAgain(write, other, client.id, { untold: mail.mustBeTold ? mail : undefined, message }),
      );
  }
  await queueClientMails(write, logged);
  return own;
}
