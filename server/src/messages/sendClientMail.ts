import { DAY_MS, HOUR_MS, isWorthTelling } from '@wellness/core';
import { mayUseEmail } from '../accounts/practitioners';
import { waitAfterAttempt } from '../base/limits/rateLimits';
import { Deferral } from '../base/outbox/deferral';
import type { MessageKind } from '../base/outbox/messageKind';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import type { Mail } from '../base/transports/mailer';
import { loadBooking, type LoadedBooking } from '../bookingLinks/bookingView';
import { issueLink } from '../bookingLinks/links';
import { clients, wantsMail, type ClientRow } from '../clients/clients';
import { readStatement, type Statement } from '../documents/statement';
import { formsToAsk } from '../forms/formsToAsk';
import { payments } from '../money/payments';
import type { SteppedScope } from '../reports/batches';
import { clientMails, mailsAbout, type ClientMailRow } from './clientMails';
import { composeReceiptMail, composeStatementMail } from './composeDocumentMail';
import { composeVisitMail, type MailedVisit } from './composeVisitMail';
import { currentNewsOf, type CurrentNews } from './currentNews';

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

/** Whom the entries of one mail go to. Gives nothing if they are closed instead, and a deferral if they must wait. */
async function admit(
  write: Write,
  first: ClientMailRow,
  ids: string[],
): Promise<{ client: ClientRow; to: string } | Deferral | void> {
  const client = await clients.get(write, first.clientId);
  if (!client.email || !(wantsMail(client) || first.despiteOptOut)) {
    // The practitioner asked for a document, and must hear that it did not go.
    const status = first.appointmentId ? 'skipped' : 'failed';
    return void (await clientMails.updateAll(write, ids, { status, reason: 'not_wanted', dismissed: 0 }));
  }
  const holdUp = await holdUpOf(write, first, client.email);
  await clientMails.updateAll(write, ids, holdUp ? { reason: holdUp.reason } : { counted: 1 });
  return holdUp ? new Deferral(holdUp.waitMs) : { client, to: client.email };
}

type Prepared = Mail | Deferral | void;

type Due = CurrentNews & { mail: ClientMailRow; booking: LoadedBooking };

/** What an entry has to say now. One that has nothing is closed, with the reason. */
async function dueOf(write: Write, mailId: string): Promise<Due | void> {
  const mail = await clientMails.find(write, mailId);
  if (mail?.status !== 'waiting' || !mail.appointmentId) return;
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

async function prepareVisits(write: Write, mailIds: string[], publicUrl: string): Promise<Prepared> {
  const due: Due[] = [];
  for (const mailId of mailIds) {
    const each = await dueOf(write, mailId);
    if (each) due.push(each);
  }
  const first = due[0]?.mail;
  if (!first) return;
  const ids = due.map(({ mail }) => mail.id);
  const recipient = await admit(write, first, ids);
  if (!recipient || recipient instanceof Deferral) return recipient;
  const { client, to } = recipient;
  const visits: MailedVisit[] = [];
  for (const each of due.sort((a, b) => a.visit.startsAt.localeCompare(b.visit.startsAt))) {
    const link = {
      appointmentId: each.booking.appointment.id,
      clientId: client.id,
      channel: 'mail',
    } as const;
    visits.push({ ...each, token: await issueLink(write, link) });
  }
  const forms = await formsToAsk(write, client, visits);
  const envelope = { client, to, message: first.message, forms, publicUrl, now: write.now };
  return composeVisitMail(envelope, visits as [MailedVisit, ...MailedVisit[]]);
}

async function prepareDocument(write: Write, mailId: string, statement?: Statement): Promise<Prepared> {
  const mail = await clientMails.find(write, mailId);
  if (mail?.status !== 'waiting') return;
  // A merge has come between reading the statement and now.
  if (statement && statement.client.id !== mail.clientId) return new Deferral(0);
  const payment = mail.paymentId ? await payments.get(write, mail.paymentId) : undefined;
  // It was voided after the mail was asked for.
  if (payment?.voidedAt && payment.stamp > mail.sequence)
    return void (await clientMails.update(write, mail, { status: 'skipped', reason: 'outdated' }));
  const recipient = await admit(write, mail, [mail.id]);
  if (!recipient || recipient instanceof Deferral) return recipient;
  const document = payment
    ? composeReceiptMail(write.practitioner, recipient.client, payment)
    : composeStatementMail(statement as Statement);
  return { ...document, to: recipient.to };
}

/** Decides under the practice's lock, so that the address, the links and the facts are all of one moment. */
async function prepare(context: Context, { practitionerId, mailIds }: Details): Promise<Prepared> {
  const scope: SteppedScope = {
    db: context.db,
    practitionerId,
    heavy: (work) => context.heavyWork.step(practitionerId, work),
  };
  const first = await clientMails.find(scope, mailIds[0] ?? '');
  // A statement can take several steps to read, which no lock may span.
  const statement = first?.periodTo
    ? await readStatement(scope, {
        clientId: first.clientId,
        from: first.periodFrom,
        to: first.periodTo,
        now: context.now(),
      })
    : undefined;
  return writePractice({ context, practitionerId, evenIfClosed: true, quietly: true }, (write) =>
    first?.appointmentId === null
      ? prepareDocument(write, first.id, statement)
      : prepareVisits(write, mailIds, context.publicUrl()),
  );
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
    const prepared = await prepare(context, details);
    // Otherwise devices hear of it when the outcome is recorded.
    if (!prepared || prepared instanceof Deferral) context.changes.announce(details.practitionerId);
    if (prepared instanceof Deferral) throw prepared;
    if (!prepared) return;
    const { practitionerId, mailIds } = details;
    const clientId = (await clientMails.find({ db: context.db, practitionerId }, mailIds[0] ?? ''))?.clientId;
    if (clientId) await context.mailer({ ...prepared, erasedWith: [practitionerId, clientId] });
    // The client has been deleted. A file would reach nobody, and would still name them.
    else if (context.settings.smtpUrl) await context.mailer({ ...prepared, erasedWith: [practitionerId] });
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
