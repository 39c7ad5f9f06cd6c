import { RESOURCES, type Resource } from '@wellness/core';
import { sql } from 'kysely';
import { LIST_START } from '../../base/database/paging';
import type { PractitionerRow } from '../../base/database/practitioners';
import type { Database, Tables } from '../../base/database/tables';
import { SYNCED, SYNCED_TABLES, type AnySyncedTable } from '../../sync/syncedRecords';
import { describeDifference, wordsOf, type Difference, type Row } from './describeLoss';
import type { Comparison, Loss } from './lossReport';

// Every declared record and column is compared but these, so that a new one is reported without being listed.
const BOOKKEEPING = ['stamp', 'version', 'updatedAt', 'editedAt'];
/** What only repeats another record, or is worked out again. True stands for the whole table. */
const DERIVED: { [R in Resource & keyof Tables]?: true | (keyof Tables[R] & string)[] } = {
  activity: true,
  busyTimes: true,
  deletedNotes: true,
  formWordings: true,
  noteRevisions: true,
  calendars: [
    'problem',
    'problemSince',
    'brokenEvents',
    'covered',
    'dueAt',
    'readAt',
    'digest',
    'acceptedBroken',
    'copiedTimes',
    'clockLeaptAt',
  ],
  imports: ['lastStartsAt'],
  clients: [
    'balances',
    'lastVisitAt',
    'visitCount',
    'noShowCount',
    'lateCancellationCount',
    'noteCount',
    'optedOut',
  ],
  appointments: ['remindedFor', 'clientRemindedFor', 'paidMinor'],
  packs: ['paidMinor'],
};

/** The rows of one file that the other lacks, or has with other values. */
async function rowsOnlyIn(
  db: Database,
  files: [string, string],
  table: string,
  columns: string[],
): Promise<Row[]> {
  const [own, other] = files.map((file) => sql.id(file, table));
  const valuesIn = (alias: string) => sql.join(columns.map((column) => sql.id(alias, column)));
  const query = sql<Row>`select own.* from ${own} own left join ${other} other using (id)
    where (${valuesIn('own')}) is not (${valuesIn('other')})`;
  return (await query.execute(db)).rows;
}

async function differencesIn(db: Database, { name, columns }: AnySyncedTable): Promise<Difference[]> {
  const derived: true | string[] = DERIVED[name as keyof typeof DERIVED] ?? [];
  if (derived === true) return [];
  // A file from an older release lacks some tables and columns.
  const { rows: present } = await sql<{
    name: string;
  }>`select name from pragma_table_info(${name}, 'main')`.execute(db);
  const compared = present
    .map((column) => column.name)
    .filter((column) => column in columns && !BOOKKEEPING.includes(column) && !derived.includes(column));
  if (compared.length === 0) return [];
  const byId = (rows: Row[]): Map<unknown, Row> => new Map(rows.map((row) => [row.id, row]));
  const latest = byId(await rowsOnlyIn(db, ['main', 'restored'], name, compared));
  const restored = byId(await rowsOnlyIn(db, ['restored', 'main'], name, compared));
  const timeOf = ({ row }: Difference): number => Number(row.startsAt ?? row.receiptNumber ?? row.stamp);
  return [...new Map([...restored, ...latest])]
    .map(([id, row]) => {
      const [was, now] = [latest.get(id), restored.get(id)];
      const fields = was && now ? compared.filter((column) => was[column] !== now[column]) : [];
      return { row, was, now, fields };
    })
    .sort((a, b) => timeOf(a) - timeOf(b));
}

/** For the records that live in the practitioner's own row. */
async function lostSettings(db: Database, was: PractitionerRow, now: PractitionerRow): Promise<Loss[]> {
  const losses = [];
  for (const resource of RESOURCES.filter((each) => SYNCED[each].stampColumn)) {
    const recordOf = async (practitioner: PractitionerRow): Promise<Row> =>
      (await SYNCED[resource].readAll({ db, practitionerId: now.id, practitioner }, LIST_START)).items[0] ??
      {};
    const [latest, restored] = [await recordOf({ ...now, ...was }), await recordOf(now)];
    const fields = Object.keys(latest).filter(
      (field) =>
        !BOOKKEEPING.includes(field) && JSON.stringify(latest[field]) !== JSON.stringify(restored[field]),
    );
    const line = `Changed back: ${wordsOf(resource)} (${fields.map(wordsOf).join(', ')})`;
    if (fields.length > 0) losses.push({ practitionerId: now.id, of: 'settings', line });
  }
  return losses;
}

async function accountsIn(db: Database, file: string): Promise<Map<unknown, PractitionerRow>> {
  const { rows } = await sql<PractitionerRow>`select * from ${sql.id(file, 'practitioners')}
    where "deletionRequestedAt" is null order by email`.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Compares the file that is being replaced with the one that takes its place, record by declared record. */
export async function compareFiles(replaced: Database, restoredFile: string): Promise<Comparison> {
  await sql`attach ${restoredFile} as restored`.execute(replaced);
  const [latest, restored] = [await accountsIn(replaced, 'main'), await accountsIn(replaced, 'restored')];
  const newAccounts = [...latest.values()].filter(({ id }) => !restored.has(id));
  const comparison: Comparison = { losses: [], newAccounts, uncompared: [] };
  for (const table of SYNCED_TABLES.toReversed()) {
    const of = wordsOf(table.name);
    try {
      for (const difference of await differencesIn(replaced, table)) {
        const account = latest.get(difference.row.practitionerId);
        const line = account && (await describeDifference(replaced, account, table.name, difference));
        if (line) comparison.losses.push({ practitionerId: account.id, of, line });
      }
    } catch {
      comparison.uncompared.push(of);
    }
  }
  for (const [id, was] of latest) {
    const now = restored.get(id);
    if (now) comparison.losses.push(...(await lostSettings(replaced, was, now)));
  }
  return comparison;
}
