import { dateOfDayNumber, PLAIN_LOCALE, wordMoment, type Resource } from '@wellness/core';
import { sql } from 'kysely';
import type { PractitionerRow } from '../../base/database/practitioners';
import type { Database } from '../../base/database/tables';
import type { ClientRow } from '../../clients/clients';
import { wordMoney } from '../../documents/words';

export type Row = Record<string, unknown>;

export interface Difference {
  /** As the replaced file has it. Absent if it was removed after the backup. */
  was?: Row;
  /** As it is restored. Absent if it was added after the backup. */
  now?: Row;
  /** The later of those two. */
  row: Row;
  /** The columns that differ, if there are both. */
  fields: string[];
}

/** "timeOff" becomes "time off", and "chargeMinor" becomes "charge". */
export const wordsOf = (name: string): string =>
  name.replace(/(Minor|Id)$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

type Wording = (value: never, row: Row, timeZone: string) => string;

const asItIs: Wording = (value) => value;
const moment: Wording = (value, _, timeZone) => wordMoment(value, { timeZone, locale: PLAIN_LOCALE });
const money =
  (name: string): Wording =>
  (value, { currency }) =>
    value && currency ? `${name} ${wordMoney(value, currency as string)}`.trim() : '';

/**
 * The columns by which its owner knows a record, in the order in which they are written. No free text is among them,
 * since the host reads the report.
 */
const SHOWN: Record<string, Wording> = {
  receiptNumber: (value) => `Receipt ${value}`,
  startsAt: moment,
  endsAt: (value, row, timeZone) => ('serviceId' in row ? '' : `until ${moment(value, row, timeZone)}`),
  day: dateOfDayNumber,
  paidDay: dateOfDayNumber,
  status: asItIs,
  voidedAt: () => 'void',
  name: asItIs,
  title: asItIs,
  serviceName: asItIs,
  item: asItIs,
  method: asItIs,
  amountMinor: money(''),
  tipMinor: money('tip'),
  chargeMinor: money('charged'),
  fullName: asItIs,
  phone: asItIs,
  email: asItIs,
};

async function clientIn(db: Database, file: string, id: unknown): Promise<ClientRow | undefined> {
  return (await sql<ClientRow>`select * from ${sql.id(file, 'clients')} where id = ${id}`.execute(db))
    .rows[0];
}

/** A row in a few words, with its client as the same file has them. */
async function summaryOf(db: Database, file: string, row: Row, timeZone: string): Promise<string> {
  const client = row.clientId ? await clientIn(db, file, row.clientId) : undefined;
  const shown: Row = { fullName: client?.fullName, phone: client?.phone, email: client?.email, ...row };
  const parts = Object.entries(SHOWN).map(
    ([column, word]) => (shown[column] ?? null) !== null && word(shown[column] as never, row, timeZone),
  );
  const fallback = row.createdAt
    ? `made ${moment(row.createdAt as never, row, timeZone)}`
    : `id ${String(row.id)}`;
  return parts.filter(Boolean).join(', ') || fallback;
}

/** A visit that was made and cancelled since, at no charge, is no loss. Nor is a deleted client's, which ended with them. */
function isLostVisit({ row, now }: Difference): boolean {
  if (row.chargeMinor && row.chargeMinor !== now?.chargeMinor) return true;
  return row.clientId !== null && !(row.status === 'cancelled' && !now);
}

/** The report's line for a record that the restore changes, or nothing if that is no loss. */
export async function describeDifference(
  db: Database,
  { timeZone }: PractitionerRow,
  resource: Resource,
  difference: Difference,
): Promise<string | undefined> {
  if (resource === 'appointments' && !isLostVisit(difference)) return undefined;
  const was = difference.was && (await summaryOf(db, 'main', difference.was, timeZone));
  const now = difference.now && (await summaryOf(db, 'restored', difference.now, timeZone));
  if (!now) return `Missing: ${was}`;
  if (!was) return `Was removed, and is back: ${now}`;
  const changed = `Changed back (${difference.fields.map(wordsOf).join(', ')}): ${was}`;
  return was === now ? changed : `${changed}\n  Now: ${now}`;
}
