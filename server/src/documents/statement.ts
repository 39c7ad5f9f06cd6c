import {
  dateAt,
  dayNumberAt,
  dayNumberOf,
  statementQuery,
  type LocalDate,
  type StatementPeriod,
} from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Scope } from '../base/database/tables';
import { parseOrRefuse, Refusal } from '../base/refusal';
import { clients, type ClientRow } from '../clients/clients';
import type { SteppedScope } from '../reports/batches';
import { readEntries, type Entry } from './statementEntries';

const MAX_PRINTED_ENTRIES = 10_000;
const TRIES = 5;

/** A client's dealings in one currency. Owed is positive, and credit negative. */
export interface Account {
  currency: string;
  openingMinor: number;
  /** In order, each with the balance after it. */
  entries: (Entry & { balanceMinor: number })[];
  chargedMinor: number;
  paidMinor: number;
  closingMinor: number;
  /** The balance today, which includes all that came after the period. */
  todayMinor: number;
}

export interface Statement {
  practitioner: PractitionerRow;
  client: ClientRow;
  period: StatementPeriod;
  today: LocalDate;
  accounts: Account[];
}

interface Request {
  clientId: string;
  from?: LocalDate | null;
  to?: LocalDate;
  now: number;
  maxEntries?: number;
}

interface Sums {
  openingMinor: number;
  todayMinor: number;
  entries: Entry[];
}

function accountOf(currency: string, { openingMinor, todayMinor, entries }: Sums): Account {
  let [chargedMinor, paidMinor] = [0, 0];
  const balanced = entries
    .sort((a, b) => a.day - b.day || a.rank - b.rank || a.position - b.position)
    .map((entry) => {
      chargedMinor += entry.chargedMinor;
      paidMinor += entry.paidMinor;
      return Object.assign(entry, { balanceMinor: openingMinor + chargedMinor - paidMinor });
    });
  const closingMinor = openingMinor + chargedMinor - paidMinor;
  return { currency, openingMinor, entries: balanced, chargedMinor, paidMinor, closingMinor, todayMinor };
}

async function readAccounts(
  scope: SteppedScope,
  { clientId, now, maxEntries = MAX_PRINTED_ENTRIES }: Request,
  { from, to }: StatementPeriod,
  timeZone: string,
): Promise<Account[]> {
  const [first, last] = [from ? dayNumberOf(from) : -Infinity, dayNumberOf(to)];
  const byCurrency = new Map<string, Sums>();
  let listed = 0;
  await readEntries(scope, { clientId, timeZone, today: dayNumberAt(now, timeZone) }, (entry) => {
    const sums = byCurrency.get(entry.currency) ?? { openingMinor: 0, todayMinor: 0, entries: [] };
    byCurrency.set(entry.currency, sums);
    const owedMinor = entry.chargedMinor - entry.paidMinor;
    sums.todayMinor += owedMinor;
    if (entry.day < first) sums.openingMinor += owedMinor;
    if (entry.day < first || entry.day > last) return;
    sums.entries.push(entry);
    if (++listed > maxEntries)
      throw new Refusal(
        'too_large',
        `This period has more than ${maxEntries.toLocaleString('en')} entries. Choose a shorter one.`,
      );
  });
  return [...byCurrency]
    .filter(([, sums]) => sums.entries.length > 0 || sums.openingMinor !== 0 || sums.todayMinor !== 0)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([currency, sums]) => accountOf(currency, sums));
}

async function changedSince(scope: Scope, clientId: string, stamp: number): Promise<boolean> {
  if ((await getPractitioner(scope)).changeCounter === stamp) return false;
  for (const table of ['payments', 'packs', 'appointments'] as const) {
    const changed = scope.db
      .selectFrom(table)
      .select('id')
      .where('practitionerId', '=', scope.practitionerId)
      .where('stamp', '>', stamp)
      .where('clientId', '=', clientId);
    if (await changed.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** It is read in steps and under no lock, so a write to the client's ledger meanwhile makes it start again. */
export async function readStatement(scope: SteppedScope, request: Request): Promise<Statement> {
  const { clientId, from = null, now } = request;
  await clients.get(scope, clientId);
  for (let tries = 0; tries < TRIES; tries++) {
    const practitioner = await getPractitioner(scope);
    const today = dateAt(now, practitioner.timeZone);
    const period = { from, to: request.to ?? today };
    // Checked here, since the period's last day may be today in the practice's zone.
    parseOrRefuse(statementQuery, period);
    const accounts = await readAccounts(scope, request, period, practitioner.timeZone);
    if (await changedSince(scope, clientId, practitioner.changeCounter)) continue;
    return { practitioner, client: await clients.get(scope, clientId), period, today, accounts };
  }
  throw new Refusal('unavailable', 'This client’s payments are being changed. Try again in a moment.');
}
