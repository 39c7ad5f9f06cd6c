import {
  RECORDS,
  SYNCED_RESOURCES,
  type KeptOfClient,
  type RecordChanges,
  type Resource,
} from '@wellness/core';
import { LIST_START, type Position } from '../base/database/paging';
import { precompiled } from '../base/database/precompiled';
import { untyped } from '../base/database/tables';
import { deletions, deletionsAfter } from '../base/synced/deletions';
import type { ReadBatch, Reading } from '../base/synced/syncedRecord';
import type { Progress } from './cursor';
import { READ_KEPT_OF_CLIENTS } from './latestOfEachClient';
import { SYNCED, SYNCED_TABLES, type AnySyncedTable } from './syncedRecords';

const selectLatestStamps = precompiled((db, args: { practitionerId: string }) =>
  untyped(db).selectNoFrom(({ selectFrom }) =>
    [...SYNCED_TABLES.filter(({ reachesDevices }) => reachesDevices), deletions].map(({ name }) =>
      selectFrom(name)
        .select(({ fn }) => fn.max<number | null>('stamp').as('stamp'))
        .where('practitionerId', '=', args.practitionerId)
        .as(name),
    ),
  ),
);

/** A write touches few sources, so a delta asks once which those are, in place of asking each. */
export async function changedSince(
  { db, practitionerId, practitioner }: Reading,
  stamp: number,
): Promise<(source: Source) => boolean> {
  const [latest] = await selectLatestStamps(db, { practitionerId });
  return ({ table }) => {
    const column = table !== 'deletions' && SYNCED[table].stampColumn;
    return ((column ? practitioner[column] : latest?.[table]) ?? -1) >= stamp;
  };
}

/** Reads one batch into a page. Gives what it cost, in characters, and where to continue. */
type Read = (
  reading: Reading,
  progress: Progress,
  page: RecordChanges,
) => Promise<{ size: number; next?: Position }>;

export interface Source {
  table: Resource | 'deletions';
  read: Read;
}

const CHARACTERS_PER_FIELD = 20;
// What walking a batch of clients counts for, so that a page is bounded even if it finds nothing.
const CHARACTERS_PER_WALK = 20_000;

function sizeOf(value: unknown): number {
  if (typeof value === 'string') return value.length;
  if (typeof value !== 'object' || value === null) return 0;
  let size = 0;
  for (const key in value) size += CHARACTERS_PER_FIELD + sizeOf(value[key as keyof object]);
  return size;
}

function add(page: RecordChanges, resource: Resource, records: object[]): number {
  ((page.changes[resource] ??= []) as object[]).push(...records);
  return sizeOf(records);
}

function recordsFrom(resource: Resource, read: ReadBatch<object>, start: 'from' | 'beginning'): Source {
  return {
    table: resource,
    async read(reading, { from, after }, page) {
      const first = start === 'from' ? { time: from, id: '' } : LIST_START;
      const { items, next } = await read(reading, after ?? first);
      return { size: add(page, resource, items), next };
    },
  };
}

/** What is kept of each client from before the window. */
function oldOfEachClient(table: AnySyncedTable, kept: KeptOfClient, datedBy: string): Source {
  return {
    table: table.name,
    async read(reading, { from, after = LIST_START }, page) {
      const { items, next } = await READ_KEPT_OF_CLIENTS[kept](reading, table, after);
      const old = items.filter((record) => Date.parse(record[datedBy as keyof object]) < from);
      return { size: CHARACTERS_PER_WALK + add(page, table.name, old), next };
    },
  };
}

const readDeletedIds: Read = async (reading, { from, after }, page) => {
  const { items, next } = await deletionsAfter(reading, after ?? { time: from, id: '' });
  for (const { resource, id } of items) (page.deleted[resource] ??= []).push(id);
  return { size: sizeOf(items), next };
};

function snapshotSources(resource: Resource): Source[] {
  const { kept } = RECORDS[resource];
  const table = SYNCED_TABLES.find(({ name }) => name === resource);
  if (typeof kept === 'string' || !table)
    return [recordsFrom(resource, SYNCED[resource].readAll, 'beginning')];
  const { datedBy, andOfEachClient } = kept;
  const recent = recordsFrom(resource, table.readBy(datedBy), 'from');
  return andOfEachClient ? [recent, oldOfEachClient(table, andOfEachClient, datedBy)] : [recent];
}

/** What a snapshot and a delta are made of, in the order in which they are read. */
export const SOURCES: Record<Progress['kind'], Source[]> = {
  snapshot: SYNCED_RESOURCES.flatMap(snapshotSources),
  delta: [
    ...SYNCED_RESOURCES.map((resource) => recordsFrom(resource, SYNCED[resource].readChanged, 'from')),
    { table: 'deletions', read: readDeletedIds },
  ],
};
