import type { Columns } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import { untyped } from '../base/database/tables';
import { READ_BATCH, type Batch, type Reading } from '../base/synced/syncedRecord';
import type { SyncedRow } from '../base/synced/syncedTable';
import type { AnySyncedTable } from './syncedRecords';

export interface Dated {
  datedBy: string;
  per?: string;
}

/** A client, and one of their latest records if they have any. */
interface Found extends Position {
  latestId: string | null;
}

/** For a batch of clients, in order. With `per`, a client comes once for each value of that column. */
function findLatest(
  reading: Reading,
  table: string,
  { datedBy, per }: Dated,
  after: Position,
): Promise<Found[]> {
  const db = untyped(reading.db);
  const ofPractice = db
    .selectFrom('clients')
    .select(['id', 'createdAt'])
    .where('practitionerId', '=', reading.practitionerId);
  const batch = db.selectFrom(rowsAfter(ofPractice, 'createdAt', after, READ_BATCH).as('client'));
  const latest = db
    .selectFrom(`${table} as latest`)
    .select('latest.id')
    .whereRef('latest.clientId', '=', db.dynamic.ref('client.id'))
    .$if(!!per, (query) => query.whereRef(`latest.${per}`, '=', db.dynamic.ref(`theirs.${per}`)))
    .orderBy(`latest.${datedBy}`, 'desc')
    .orderBy('latest.id', 'desc')
    .limit(1);
  return batch
    .select(['client.id', 'client.createdAt as time', latest.as('latestId')])
    .$if(!!per, (query) => query.leftJoin(`${table} as theirs`, 'theirs.clientId', 'client.id').distinct())
    .orderBy('time')
    .orderBy('client.id')
    .$castTo<Found>()
    .execute();
}

/** Each client's latest records, where they are from before the window. It walks the clients, so a batch is bounded. */
export async function readOldLatest(
  reading: Reading,
  table: AnySyncedTable,
  kept: Dated,
  windowStart: number,
  after: Position,
): Promise<Batch<object>> {
  const found = await findLatest(reading, table.name, kept, after);
  // A full batch ends with all the records of one client.
  const last = found[READ_BATCH - 1];
  const taken = found.filter(({ id }, index) => index < READ_BATCH || id === last?.id);
  const ids = taken.flatMap(({ latestId }) => latestId ?? []);
  const rows =
    ids.length > 0
      ? await untyped(reading.db).selectFrom<string>(table.name).selectAll().where('id', 'in', ids).execute()
      : [];
  const old = (rows as SyncedRow<Columns>[]).filter((row) => Number(row[kept.datedBy]) < windowStart);
  return { items: old.map(table.recordOf), next: last && { time: Number(last.time), id: last.id } };
}
