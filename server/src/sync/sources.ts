import { RECORDS, RESOURCES, type RecordChanges, type Resource } from '@wellness/core';
import type { Columns } from '../base/database/columns';
import { LIST_START, rowsAfter, type Position } from '../base/database/paging';
import { precompiled } from '../base/database/precompiled';
import { untyped } from '../base/database/tables';
import { deletions, deletionsAfter } from '../base/synced/deletions';
import { batchOf, READ_BATCH, type ReadBatch, type Reading } from '../base/synced/syncedRecord';
import type { SyncedRow } from '../base/synced/syncedTable';
import type { Progress } from './cursor';
import { SYNCED, SYNCED_TABLES, type AnySyncedTable } from './syncedRecords';

/** By table. Null for one without rows. */
type LatestStamps = Record<string, number | null>;

const selectLatestStamps = precompiled((db, args: { practitionerId: string }) =>
  untyped(db).selectNoFrom(({ selectFrom }) =>
    [...SYNCED_TABLES, deletions].map(({ name }) =>
      selectFrom(name)
        .select(({ fn }) => fn.max('stamp').as('stamp'))
        .where('practitionerId', '=', args.practitionerId)
        .as(name),
    ),
  ),
);

/** A write touches few tables, so a delta asks once which those are, in place of asking each. */
export async function latestStampsOf({ db, practitionerId }: Reading): Promise<LatestStamps> {
  return (await selectLatestStamps(db, { practitionerId }))[0] as LatestStamps;
}

/** Reads one batch into a page. Gives what it cost, in characters, and where to continue. */
export type Source = (
  reading: Reading & { latestStamps?: LatestStamps },
  progress: Progress,
  page: RecordChanges,
) => Promise<{ size: number; next?: Position }>;

const CHARACTERS_PER_FIELD = 20;

function sizeOf(items: object[]): number {
  let size = 0;
  for (const item of items)
    for (const value of Object.values(item))
      size += CHARACTERS_PER_FIELD + (typeof value === 'string' ? value.length : 0);
  return size;
}

function add(page: RecordChanges, resource: Resource, records: object[]): number {
  ((page.changes[resource] ??= []) as object[]).push(...records);
  return sizeOf(records);
}

function recordsFrom(resource: Resource, read: ReadBatch<object>, start: 'from' | 'beginning'): Source {
  return async (reading, { from, after }, page) => {
    const { items, next } = await read(
      reading,
      after ?? (start === 'from' ? { time: from, id: '' } : LIST_START),
    );
    return { size: add(page, resource, items), next };
  };
}

/** Each client's latest row, where it is too old for the window. It walks the clients, so a batch is bounded. */
function latestOfEachClient(table: AnySyncedTable, datedBy: string): Source {
  return async (reading, { from, after = LIST_START }, page) => {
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
      (last) => ({
        time: Number(last.createdAt),
        id: String(last.id),
      }),
    );
    const ids = items.flatMap(({ latestId }) => latestId ?? []);
    const rows =
      ids.length > 0
        ? await db.selectFrom<string>(table.name).selectAll().where('id', 'in', ids).execute()
        : [];
    const old = (rows as SyncedRow<Columns>[]).filter((row) => Number(row[datedBy]) < from);
    return { size: sizeOf(items) + add(page, table.name, old.map(table.recordOf)), next };
  };
}

const deletedIds: Source = async (reading, { from, after }, page) => {
  const { items, next } = await deletionsAfter(reading, after ?? { time: from, id: '' });
  for (const { resource, id } of items) (page.deleted[resource] ??= []).push(id);
  return { size: sizeOf(items), next };
};

function unlessUnchanged(table: Resource | 'deletions', source: Source): Source {
  return async (reading, progress, page) => {
    const latest = reading.latestStamps?.[table];
    if (latest !== null && (latest ?? Infinity) >= progress.from) return source(reading, progress, page);
    return { size: table === 'deletions' ? 0 : add(page, table, []) };
  };
}

function snapshotSources(resource: Resource): Source[] {
  const { kept } = RECORDS[resource];
  const table = SYNCED_TABLES.find(({ name }) => name === resource);
  if (kept === 'all' || !table) return [recordsFrom(resource, SYNCED[resource].readAll, 'beginning')];
  const recent = recordsFrom(resource, table.readBy(kept.datedBy), 'from');
  return kept.andLatestOfEachClient ? [recent, latestOfEachClient(table, kept.datedBy)] : [recent];
}

/** What a snapshot and a delta are made of, in the order in which they are read. */
export const SOURCES: Record<Progress['kind'], Source[]> = {
  snapshot: RESOURCES.flatMap(snapshotSources),
  delta: [
    ...RESOURCES.map((resource) =>
      unlessUnchanged(resource, recordsFrom(resource, SYNCED[resource].readChanged, 'from')),
    ),
    unlessUnchanged('deletions', deletedIds),
  ],
};
