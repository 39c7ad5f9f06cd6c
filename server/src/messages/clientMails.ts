import { isoOf, isoOrNull, type ClientMail, type Party, type VisitFacts } from '@wellness/core';
import { flagColumn, initially, integer, nullable, text } from '../base/database/columns';
import type { Scope } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  // It is about an appointment, or it is a payment's receipt, a link to a form, or the statement of a period.
  appointmentId: nullable(text()),
  paymentId: nullable(text()),
  formId: nullable(text()),
  periodFrom: nullable(text()),
  periodTo: nullable(text()),
  /** Null once they are deleted, which only a cancellation on its way outlasts. */
  clientId: nullable(text()),
  about: text<ClientMail['about']>(),
  status: initially('waiting', text<ClientMail['status']>()),
  reason: nullable(text<NonNullable<ClientMail['reason']>>()),
  /** Who caused it. */
  actor: text<Party>(),
  /** The stamp at which it was queued, which orders an appointment's mails. */
  sequence: integer(),
  /** JSON: the visit as it was before the change. Null if it is new to this client. */
  known: nullable(text()),
  mustBeTold: flagColumn(false),
  /** The practitioner's words. */
  message: nullable(text()),
  startsAt: integer(),
  createdAt: integer(),
  sentAt: nullable(integer()),
  /** It has been let through the daily caps, so another try is not counted again. */
  counted: flagColumn(false),
  dismissed: flagColumn(false),
  /** The practitioner asked for it, knowing that the client's emails are off. */
  despiteOptOut: flagColumn(false),
};
export type ClientMailRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    clientMails: ClientMailRow;
  }
}

export const knownBefore = ({ known }: Pick<ClientMailRow, 'known'>): VisitFacts | null =>
  known ? (JSON.parse(known) as VisitFacts) : null;

export const clientMails = new SyncedTable({
  name: 'clientMails',
  noun: 'mail',
  columns,
  createdAt: 'startsAt',
  limit: { rows: 2_000_000, dropsOldest: true },
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    appointmentId: row.appointmentId,
    paymentId: row.paymentId,
    formId: row.formId,
    period: row.periodTo === null ? null : { from: row.periodFrom, to: row.periodTo },
    clientId: row.clientId,
    about: row.about,
    status: row.status,
    reason: row.reason,
    mustBeTold: !!row.mustBeTold,
    known: knownBefore(row),
    message: row.message,
    startsAt: isoOf(row.startsAt),
    createdAt: isoOf(row.createdAt),
    sentAt: isoOrNull(row.sentAt),
    dismissed: !!row.dismissed,
  }),
});

/** All the mail to one client about one appointment, oldest first. */
export async function mailsAbout(
  { db }: Scope,
  { appointmentId, clientId }: Pick<ClientMailRow, 'appointmentId' | 'clientId'>,
): Promise<ClientMailRow[]> {
  const rows = await db
    .selectFrom('clientMails')
    .selectAll()
    .where('appointmentId', '=', appointmentId)
    .execute();
  return rows.filter((row) => row.clientId === clientId).sort((a, b) => a.sequence - b.sequence);
}

export function waitingMailsTo({ db }: Scope, clientId: string): Promise<ClientMailRow[]> {
  return db
    .selectFrom('clientMails')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('status', '=', 'waiting')
    .execute();
}

/** A client's mails leave in order, so one that the mail server does not take holds up the rest. Their entries say so. */
export async function markHeldUp(write: Write, clientId: string): Promise<void> {
  const waiting = await waitingMailsTo(write, clientId);
  const behind = waiting.filter(({ reason }) => !reason).map(({ id }) => id);
  if (behind.length > 0 && waiting.some(({ reason }) => reason === 'mail_server'))
    await clientMails.updateAll(write, behind, { reason: 'mail_server' });
}
