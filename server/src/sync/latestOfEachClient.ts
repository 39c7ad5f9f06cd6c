import type { Columns } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import { untyped } from '../base/database/tables';
import { batchOf, READ_BATCH, type Batch, type Reading } from '../base/synced/syncedRecord';
import type { SyncedRow } from '../base/synced/syncedTable';
import type { AnySyncedTable } from './syncedRecords';

export interface Dated {
  datedBy: string;
  per?: string;
}

/** Each client's latest record, where it is from before the window. It walks the clients, so a batch is bounded. */
export async function readOldLatest(
  reading: Reading,
  table: AnySyncedTable,
  { datedBy }: Dated,
  windowStart: number,
  after: Position,
): Promise<Batch<object>> {
  const db = untyped(reading.db);
  const latest = db
    .selectFrom(`${table.name} as latest`)
    .select('latest.id')
    .whereRef('latest.clientId', '=', 'clients.id')
    .orderBy(`latest.${datedBy}`, 'desc')
    .orderBy('latest.id', 'desc')
    .limit(1);
  const ofPractice = db
    .selectFrom('clients')
    .select(['id', 'createdAt', latest.as('latestId')])
    .where('practitionerId', '=', reading.practitionerId);
  const { items, next } = batchOf(
    await rowsAfter(ofPractice, 'createdAt', after, READ_BATCH).execute(),
    (last) => ({ time: Number(last.createdAt), id: String(last.id) }),
  );
  const ids = items.flatMap(({ latestId }) => latestId ?? []);
  const rows =
    ids.length > 0
      ? await db.selectFrom<string>(table.name).selectAll().where('id', 'in', ids).execute()
      : [];
  const old = (rows as SyncedRow<Columns>[]).filter((row) => Number(row[datedBy]) < windowStart);
  return { items: old.map(table.recordOf), next };
}
