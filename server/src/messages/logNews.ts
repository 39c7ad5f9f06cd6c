import { confirmedStartOf, isMailed, isWorthTelling, newsOf, publicPlaceOf } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { clients, wantsMail, type ClientRow } from '../clients/clients';
import { places } from '../practice/places';
import { appointments, type AppointmentEvent } from '../schedule/appointments';
import { atOldTime } from '../schedule/waitingMoves';
import type { ClientMailRow } from './clientMails';
import { aboutOf, knownAs, logMail, queueClientMails } from './queueClientMail';

type Change = Pick<AppointmentEvent, 'appointment' | 'before' | 'notifyClient' | 'message'>;

/** A write can change a visit in steps, as when it ends a waiting move and then cancels. Its client hears of the whole. */
function changesIn({ events }: Write): Change[] {
  const byVisit = new Map<string, Change>();
  for (const event of events) {
    if (event.type !== 'appointment') continue;
    const { before } = byVisit.get(event.appointment.id) ?? event;
    byVisit.set(event.appointment.id, { ...event, before });
  }
  return [...byVisit.values()].flatMap(forEachClient);
}

/** A visit that is given to another client is cancelled for the first, and new to the second. */
function forEachClient(change: Change): Change[] {
  const { appointment, before, notifyClient } = change;
  if (!before || before.clientId === appointment.clientId) return [change];
  return [
    { appointment: { ...before, ...atOldTime(before), status: 'cancelled' }, before, notifyClient },
    { appointment, notifyClient },
  ];
}

/** Only a mail gives someone who booked online a private address or a video link. */
async function needsPlaceMailed(write: Write, { appointment, before }: Change): Promise<boolean> {
  const { status, placeId } = appointment;
  const wasGiven = before?.placeId === placeId && confirmedStartOf(before) !== null;
  if (status !== 'confirmed' || !placeId || wasGiven) return false;
  return publicPlaceOf(places.recordOf(await places.get(write, placeId)), false).withheld;
}

/** Without a mail server, a request's page says to come back for the answer, so accepting it leaves nothing to tell. */
function isAcceptedOnPage({ settings }: Write, { appointment, before }: Change): boolean {
  const isAccepted =
    aboutOf(appointment, before) === 'confirmation' && before?.startsAt === appointment.startsAt;
  return isAccepted && !settings.smtpUrl;
}

/**
 * Whether the client has no other way to know. They know what they did themselves, and a booking that the practitioner
 * enters was arranged with them. So was a change to their own visit for which she turns the mail off.
 */
function mustBeTold(write: Write, change: Change): boolean | Promise<boolean> {
  const { appointment, before, notifyClient } = change;
  if (write.actor === 'client') return needsPlaceMailed(write, change);
  if (!before || appointment.cancelledBy === 'client') return false;
  if (notifyClient === false && !write.events.some(({ type }) => type === 'changedForAll')) return false;
  if (isAcceptedOnPage(write, change)) return needsPlaceMailed(write, change);
  return !!newsOf(appointments.recordOf(before), appointments.recordOf(appointment));
}

function whyNoMail({ practitioner }: Write, client: ClientRow, change: Change): ClientMailRow['reason'] {
  if (!client.email) return 'no_email';
  if (!wantsMail(client)) return 'not_wanted';
  if (!isMailed(practitioner, clients.recordOf(client), change.appointment.source)) return 'off_for_practice';
  return change.notifyClient === false ? 'off_this_time' : null;
}

/** `found` holds the clients that have been read, since all the visits of a series have the same one. */
async function logChange(
  write: Write,
  change: Change,
  found: Map<string, ClientRow>,
): Promise<ClientMailRow | undefined> {
  const { appointment, before, notifyClient, message } = change;
  const { clientId } = appointment;
  if (!clientId || !isWorthTelling(appointments.recordOf(appointment), write.now)) return undefined;
  const isOwed = await mustBeTold(write, change);
  if (notifyClient === false && !isOwed) return undefined;
  // A record that a visitor made by a typing mistake is erased by the write that corrects it.
  const client = found.get(clientId) ?? (await clients.find(write, clientId));
  if (!client) return undefined;
  found.set(clientId, client);
  const reason = whyNoMail(write, client, change);
  if (reason && !isOwed) return undefined;
  return logMail(write, appointment, {
    clientId,
    about: aboutOf(appointment, before),
    known: before && knownAs(before),
    message,
    mustBeTold: isOwed,
    status: reason ? 'skipped' : 'waiting',
    reason,
  });
}

/** Logs what a write's changes mean for clients, and queues the mails. News that no mail can carry is logged too. */
export async function logNews(write: Write): Promise<void> {
  const waiting: ClientMailRow[] = [];
  const found = new Map<string, ClientRow>();
  for (const change of changesIn(write)) {
    const mail = await logChange(write, change, found);
    if (mail?.status === 'waiting') waiting.push(mail);
  }
  await queueClientMails(write, waiting);
}
