import { DAY_MS, isWorthTelling } from '@wellness/core';
import { Deferral } from '../base/outbox/deferral';
import type { MessageKind } from '../base/outbox/messageKind';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import type { Mail } from '../base/transports/mailer';
import { loadBooking, type LoadedBooking } from '../bookingLinks/bookingView';
import { issueLink } from '../bookingLinks/links';
import { countSeatsOfClient } from '../bookingLinks/seatsOfClient';
import { clients, wantsMail, type ClientRow } from '../clients/clients';
import { readStatement, type Statement } from '../documents/statement';
import { formPathOf, issueFormLink } from '../forms/formLinks';
import { lastAnsweredAt } from '../forms/formResponses';
import { forms } from '../forms/forms';
import { formsToAsk } from '../forms/formsToAsk';
import { payments } from '../money/payments';
import type { SteppedScope } from '../reports/batches';
import { clientMails, markHeldUp, type ClientMailRow } from './clientMails';
import { composeReceiptMail, composeStatementMail } from './composeDocumentMail';
import { composeFormMail } from './composeFormMail';
import { composeVisitMail, type MailedVisit } from './composeVisitMail';
import { currentNewsOf, type CurrentNews } from './currentNews';
import { holdUpOf } from './mailCaps';
import { rebookingPathOf } from './rebooking';

const idsOf = (mails: ClientMailRow[]): string[] => mails.map(({ id }) => id);

interface Details {
  practitionerId: string;
  /** The log's entries that go out as one mail, to one client. */
  mailIds: string[];
  /** All that is left of a client who was deleted while this waited. */
  deleted?: { to: string; message: string | null };
}

/** Closes entries unsent. One that was dismissed while it waited returns to Needs you, unless it was marked as told. */
async function giveUp(
  write: Write,
  mails: ClientMailRow[],
  outcome: Partial<Pick<ClientMailRow, 'status' | 'reason'>>,
): Promise<void> {
  await clientMails.updateAll(write, idsOf(mails), outcome);
  const dismissed = mails.filter((mail) => mail.dismissed && !mail.mustBeTold);
  if (dismissed.length > 0) await clientMails.updateAll(write, idsOf(dismissed), { dismissed: 0 });
}

/** Whom the entries of one mail go to. Gives nothing if they are closed instead, and a deferral if they must wait. */
async function admit(
  write: Write,
  mails: [ClientMailRow, ...ClientMailRow[]],
  deleted?: Details['deleted'],
): Promise<{ client?: ClientRow; to: string } | Deferral | void> {
  const [{ clientId, appointmentId, despiteOptOut }] = mails;
  const client = clientId ? await clients.get(write, clientId) : undefined;
  const to = client ? client.email : deleted?.to;
  if (!to || (client && !wantsMail(client) && !despiteOptOut)) {
    // The practitioner asked for a document, and must hear that it did not go.
    const status = appointmentId ? 'skipped' : 'failed';
    return giveUp(write, mails, { status, reason: 'not_wanted' });
  }
  const holdUp = await holdUpOf(write, mails, to);
  await clientMails.updateAll(write, idsOf(mails), holdUp ? { reason: holdUp.reason } : { counted: 1 });
  return holdUp ? new Deferral(holdUp.waitMs) : { client, to };
}

type Prepared = Mail | Deferral | void;

type Due = CurrentNews & { booking: LoadedBooking };

/** What an entry has to say now. One that has nothing is closed, with the reason. */
async function dueOf(write: Write, mailId: string): Promise<Due | void> {
  const mail = await clientMails.find(write, mailId);
  if (mail?.status !== 'waiting' || !mail.appointmentId) return;
  const booking = await loadBooking(write, mail.appointmentId);
  const current = await currentNewsOf(write, mail, booking.appointment);
  const isTooLate = current
    ? current.news !== 'reminder' && !isWorthTelling(current.visit, write.now)
    : mail.about === 'reminder' && mail.startsAt <= write.now;
  if (isTooLate) return giveUp(write, [mail], { status: 'failed', reason: mail.reason ?? 'mail_server' });
  return current ? { ...current, booking } : giveUp(write, [mail], { status: 'skipped', reason: 'outdated' });
}

async function prepareVisits(
  write: Write,
  { mailIds, deleted }: Details,
  publicUrl: string,
): Promise<Prepared> {
  const due: Due[] = [];
  for (const mailId of mailIds) {
    const each = await dueOf(write, mailId);
    // The entries of a client who has been deleted since belong to the last mail, which was queued then.
    if (each && (each.mail.clientId || deleted)) due.push(each);
  }
  const [first, ...others] = due.map(({ mail }) => mail);
  if (!first) return;
  const recipient = await admit(write, [first, ...others], deleted);
  if (!recipient || recipient instanceof Deferral) return recipient;
  const { client, to } = recipient;
  const visits: MailedVisit[] = [];
  for (const each of due.sort((a, b) => a.visit.startsAt.localeCompare(b.visit.startsAt))) {
    const { id: appointmentId, clientId } = each.booking.appointment;
    const token = client && (await issueLink(write, { appointmentId, clientId: client.id, channel: 'mail' }));
    const isOwn = clientId === each.mail.clientId;
    const seats = isOwn ? await countSeatsOfClient(write.db, each.booking.appointment) : 0;
    visits.push({ ...each, token, isOwn, seats });
  }
  const lost = visits.filter(({ visit }) => visit.status === 'cancelled');
  const lostServiceIds = lost.filter(({ isOwn }) => isOwn).map(({ booking }) => booking.service.id);
  const envelope = {
    client,
    to,
    message: deleted?.message ?? due.find(({ mail }) => mail.message)?.mail.message ?? null,
    forms: client ? await formsToAsk(write, client, visits) : [],
    rebookingPath: lost.length > 0 ? await rebookingPathOf(write, lostServiceIds) : undefined,
    publicUrl,
    now: write.now,
  };
  return composeVisitMail(envelope, visits as [MailedVisit, ...MailedVisit[]]);
}

async function prepareDocument(write: Write, mailId: string, statement?: Statement): Promise<Prepared> {
  const mail = await clientMails.find(write, mailId);
  if (mail?.status !== 'waiting' || !mail.clientId) return;
  // A merge has come between reading the statement and now.
  if (statement && statement.client.id !== mail.clientId) return new Deferral(0);
  const payment = mail.paymentId ? await payments.get(write, mail.paymentId) : undefined;
  // The payment was voided after the mail was asked for.
  if (payment?.voidedAt && payment.stamp > mail.sequence)
    return void (await clientMails.update(write, mail, { status: 'skipped', reason: 'outdated' }));
  const recipient = await admit(write, [mail]);
  if (!recipient || recipient instanceof Deferral) return recipient;
  const document = payment
    ? composeReceiptMail(write.practitioner, recipient.client as ClientRow, payment)
    : composeStatementMail(statement as Statement);
  return { ...document, to: recipient.to };
}

async function prepareForm(write: Write, mailId: string, publicUrl: string): Promise<Prepared> {
  const mail = await clientMails.find(write, mailId);
  if (mail?.status !== 'waiting' || !mail.clientId || !mail.formId) return;
  const form = await forms.find(write, mail.formId);
  const answeredAt = await lastAnsweredAt(write.db, { clientId: mail.clientId, formId: mail.formId });
  if (!form || (answeredAt ?? 0) > mail.createdAt)
    return void (await clientMails.update(write, mail, { status: 'skipped', reason: 'outdated' }));
  const recipient = await admit(write, [mail]);
  if (!recipient || recipient instanceof Deferral) return recipient;
  const client = recipient.client as ClientRow;
  const { formToken } = await issueFormLink(write, { client, form, channel: 'mail' });
  const request = composeFormMail(write.practitioner, client, form, publicUrl + formPathOf(formToken));
  return { ...request, to: recipient.to };
}

/** Decides under the practice's lock, so that the address, the links and the facts are all of one moment. */
async function prepare(context: Context, details: Details): Promise<Prepared> {
  const { practitionerId, mailIds } = details;
  const scope: SteppedScope = {
    db: context.db,
    practitionerId,
    heavy: (work) => context.heavyWork.step(practitionerId, work),
  };
  const first = await clientMails.find(scope, mailIds[0] ?? '');
  // A statement can take several steps to read, which no lock may span.
  const statement =
    first?.periodTo && first.clientId
      ? await readStatement(scope, {
          clientId: first.clientId,
          from: first.periodFrom,
          to: first.periodTo,
          now: context.now(),
        })
      : undefined;
  return writePractice({ context, practitionerId, evenIfClosed: true, quietly: true }, (write) => {
    if (first?.formId) return prepareForm(write, first.id, context.publicUrl());
    return first?.appointmentId === null
      ? prepareDocument(write, first.id, statement)
      : prepareVisits(write, details, context.publicUrl());
  });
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
    if (waiting.length === 0) return;
    if (outcome.status === 'failed') await giveUp(write, waiting, outcome);
    else await clientMails.updateAll(write, idsOf(waiting), outcome);
    const clientId = waiting[0]?.clientId;
    if (clientId && outcome.status === 'waiting') await markHeldUp(write, clientId);
  });
}

export const clientMail: MessageKind<Details> = {
  name: 'clientMail',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,

  async send(context, details) {
    const prepared = await prepare(context, details);
    // Preparing wakes no device. For a mail that goes out, recording its outcome does.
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
