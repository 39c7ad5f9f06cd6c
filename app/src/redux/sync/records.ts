import { createAction, weakMapMemoize, type UnknownAction } from '@reduxjs/toolkit';
import { RESOURCES, type RecordChanges, type RecordOf, type Resource, type SyncReply } from '@wellness/core';
import { signedIn, signedOut } from '../session/slice';

export type Table<R extends Resource> = Readonly<Record<string, RecordOf<R>>>;

/** A table's records. Listing a large one takes much longer than searching the list, so it is done once for all. */
export const rowsOf: <Row>(table: Readonly<Record<string, Row>>) => readonly Row[] = weakMapMemoize(
  Object.values,
);

/** The entity slices. */
export type Tables = { readonly [R in Resource]: Table<R> };

export interface Records extends Tables {
  /** The tables are complete up to here. */
  readonly cursor: string | null;
  /** The server never reuses these, so a late reply that still holds one is ignored. */
  readonly deletedIds: ReadonlySet<string>;
  /** Just after a start, while the cache has yet to give the dormant clients and their records. */
  readonly isPartial?: true;
}

/** A whole snapshot or delta, with its pages joined. */
export const synced = createAction<SyncReply>('records/synced');
export const recordsChanged = createAction<Partial<RecordChanges>>('records/changed');
/** The records stay on show until the snapshot has arrived. */
export const snapshotRequested = createAction('records/snapshotRequested');

export const wholeCacheRead = createAction<Records>('records/wholeCacheRead');

export const NO_RECORDS = {
  ...Object.fromEntries(RESOURCES.map((resource) => [resource, {}])),
  cursor: null,
  deletedIds: new Set(),
} as unknown as Records;

type Stamped = { id: string; stamp: number };

/** Replies can arrive in any order, so the higher stamp wins. A table with nothing new keeps its identity. */
function merge(
  table: Record<string, Stamped>,
  incoming: Stamped[],
  removed: string[],
): Record<string, Stamped> {
  const newer = incoming.filter(({ id, stamp }) => stamp > (table[id]?.stamp ?? -1));
  if (newer.length === 0 && !removed.some((id) => table[id])) return table;
  const merged = { ...table };
  for (const record of newer) merged[record.id] = record;
  for (const id of removed) delete merged[id];
  return merged;
}

function withChanges(records: Records, { changes = {}, deleted = {} }: Partial<RecordChanges>): Records {
  const gone = Object.values(deleted).flat();
  let next =
    gone.length > 0 ? { ...records, deletedIds: new Set([...records.deletedIds, ...gone]) } : records;
  for (const resource of RESOURCES) {
    const incoming: Stamped[] = changes[resource] ?? [];
    const table = merge(
      records[resource],
      incoming.filter(({ id }) => !records.deletedIds.has(id)),
      deleted[resource] ?? [],
    );
    if (table !== records[resource]) next = { ...next, [resource]: table };
  }
  return next;
}

// Written without Immer, which would walk and freeze thousands of records on each snapshot.
export function recordsReducer(records = NO_RECORDS, action: UnknownAction): Records {
  if (signedOut.match(action)) return NO_RECORDS;
  // The cache belongs to one account.
  if (signedIn.match(action)) return records.practitioner[action.payload] ? records : NO_RECORDS;
  if (wholeCacheRead.match(action)) return records.isPartial ? action.payload : records;
  if (recordsChanged.match(action)) return withChanges(records, action.payload);
  if (snapshotRequested.match(action)) return { ...records, cursor: null };
  if (!synced.match(action)) return records;
  const { cursor, reset } = action.payload;
  const next = withChanges(reset ? NO_RECORDS : records, action.payload);
  return next.cursor === cursor ? next : { ...next, cursor };
}
