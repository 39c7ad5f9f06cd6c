import { DAY_MS, HOUR_MS, isWorthTelling } from '@wellness/core';
import { mayUseEmail } from '../accounts/practitioners';
import { waitAfterAttempt } from '../base/limits/rateLimits';
import { Deferral } from '../base/outbox/deferral';
import type { MessageKind } from '../base/outbox/messageKind';
import type { Context } from '../base/runtime/context';
import { writePractice, type Write } from '../base/runtime/writePractice';
import type { Mail } from '../base/transports/mailer';
import { clients } from '../clients/clients';
import { loadBooking, type LoadedBooking } from './bookingView';
import { clientMails, mailsAbout, type ClientMailRow } from './clientMails';
import { composeVisitMail, type MailedVisit } from './composeVisitMail';
import { currentNewsOf, type CurrentNews } from './currentNews';
import { issueLink } from './links';

type Reason = NonNullable<ClientMailRow['reason']>;

interface Details {
  practitionerId: string;
  /** The log's entries that go out as one mail, to one client. */
  mailIds: string[];
}

/** Calling a visit off is never held back from someone who was told that it is on. Each is called off only once. */
async function mustArrive(write: Write, mail: ClientMailRow): Promise<boolean> {
  if (mail.about !== 'cancellation' || mail.actor !== 'practitioner') return false;
  if ((await mailsAbout(write, mail)).some(({ about, counted }) => about === 'cancellation' && counted))
    return false;
  const mailed = write.db
    .selectFrom('manageTokens')
    .select('channel')
    .where('appointmentId', '=', mail.appointmentId)
    .where('channel', '<>', 'screen');
  return !!(await mailed.limit(1).executeTakeFirst());
}

/** Why the mail cannot go yet, and for how long. */
async function holdUpOf(
  write: Write,
  mail: ClientMailRow,
  to: string,
): Promise<{ reason: Reason; waitMs: number } | undefined> {
  // Confirming the email releases it sooner.
  if (!mayUseEmail(write.settings, write.practitioner))
    return { reason: 'email_unconfirmed', waitMs: HOUR_MS };
  if (mail.counted || (await mustArrive(write, mail))) return undefined;
  const cause = mail.actor === 'client' ? 'visitor' : 'practice';
  const waitMs =
    (await waitAfterAttempt(write, `${cause}MailByRecipient`, `${write.practitionerId} ${to}`)) ||
    (await waitAfterAttempt(write, `${cause}MailByPractice`, write.practitionerId));
  return waitMs > 0 ? { reason: 'daily_limit', waitMs } : undefined;
}

type Due = CurrentNews & { mail: ClientMailRow; booking: LoadedBooking };

/** What an entry has to say now. One that has nothing is closed, with the reason. */
async function dueOf(write: Write, mailId: string): Promise<Due | void> {
  const mail = await clientMails.find(write, mailId);
  if (mail?.status !== 'waiting') return;
  const end = async (status: 'skipped' | 'failed', reason: Reason): Promise<void> =>
    void (await clientMails.update(write, mail, { status, reason, dismissed: false }));
  const booking = await loadBooking(write, mail.appointmentId);
  const current = await currentNewsOf(write, mail, booking.appointment);
  const isTooLate = current
    ? current.news !== 'reminder' && !isWorthTelling(current.visit, write.now)
    : mail.about === 'reminder' && mail.startsAt <= write.now;
  if (isTooLate) return end('failed', mail.reason ?? 'mail_server');
  return current ? { ...current, mail, booking } : end('skipped', 'outdated');
}

/** Decides under the practice's lock, so that the address, the links and the facts are all of one moment. */
async function prepare(write: Write, mailIds: string[], publicUrl: string): Promise<Mail | Deferral | void> {
  const due: Due[] = [];
  for (const mailId of mailIds) {
    const each = await dueOf(write, mailId);
    if (each) due.push(each);
  }
  const first = due[0]?.mail;
  if (!first) return;
  const ids = due.map(({ mail }) => mail.id);
  const client = await clients.get(write, first.clientId);
  if (!client.email || !client.messages)
    return void (await clientMails.updateAll(write, ids, { status: 'skipped', reason: 'not_wanted' }));
  const holdUp = await holdUpOf(write, first, client.email);
  await clientMails.updateAll(write, ids, holdUp ? { reason: holdUp.reason } : { counted: 1 });
  if (holdUp) return new Deferral(holdUp.waitMs);
  const visits: MailedVisit[] = [];
  for (const each of due.sort((a, b) => a.visit.startsAt.localeCompare(b.visit.startsAt))) {
    const link = { appointmentId: each.mail.appointmentId, clientId: client.id, channel: 'mail' } as const;
    visits.push({ ...each, token: await issueLink(write, link) });
  }
  const envelope = { client, to: client.email, message: first.message, publicUrl, now: write.now };
  return composeVisitMail(envelope, visits as [MailedVisit, ...MailedVisit[]]);
}

function record(
  context: Context,
  { practitionerId, mailIds }: Details,
  outcome: Partial<Pick<ClientMailRow, 'status' | 'reason' | 'sentAt'>>,
): Promise<void> {
  return writePractice({ context, practitionerId, evenIfClosed: true }, async (write) => {
    const waiting = await clientMails
      .select(write)
      .where('id', 'in', mailIds)
      .where('status', '=', 'waiting')
      .execute();
    if (waiting.length > 0)
      await clientMails.updateAll(
        write,
        waiting.map(({ id }) => id),
        // It may have been dismissed while it waited, but a failure is news.
        { ...outcome, ...(outcome.status === 'failed' && { dismissed: 0 }) },
      );
  });
}

export const clientMail: MessageKind<Details> = {
  name: 'clientMail',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,

  async send(context, details) {
    const writer = { context, practitionerId: details.practitionerId, evenIfClosed: true, quietly: true };
    const prepared = await writePractice(writer, (write) =>
      prepare(write, details.mailIds, context.publicUrl()),
    );
    // Otherwise devices hear of it when the outcome is recorded.
    if (!prepared || prepared instanceof Deferral) context.changes.announce(details.practitionerId);
    if (prepared instanceof Deferral) throw prepared;
    if (!prepared) return;
    await context.mailer(prepared);
    // Without SMTP it has only been written to a file.
    await record(
      context,
      details,
      context.settings.smtpUrl
        ? { status: 'sent', reason: null, sentAt: context.now() }
        : { status: 'skipped', reason: 'no_mail_server' },
    );
  },

  onFailure: (context, details, { permanent, recipientRefused }) =>
    record(context, details, {
      status: permanent ? 'failed' : 'waiting',
      reason: recipientRefused ? 'address_refused' : 'mail_server',
    }),
};
