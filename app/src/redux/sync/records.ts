import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { RESOURCES, type RecordOf, type Resource, type SyncReply } from '@wellness/core';
import { signedOut } from '../session/slice';

export type Table<R extends Resource> = Readonly<Record<string, RecordOf<R>>>;

/** The entity slices, and the cursor that they are complete up to. */
export type Records = { readonly [R in Resource]: Table<R> } & { readonly cursor: string | null };

export const synced = createAction<SyncReply>('records/synced');
export const recordsReceived = createAction<SyncReply['changes']>('records/received');

const EMPTY = { ...Object.fromEntries(RESOURCES.map((resource) => [resource, {}])), cursor: null } as Records;

type Stamped = { id: string; stamp: number };

/** Replies can arrive in any order, so the higher stamp wins. A table with nothing new keeps its identity. */
function withRecords(table: Record<string, Stamped>, incoming: Stamped[] = []): Record<string, Stamped> {
  const newer = incoming.filter(({ id, stamp }) => stamp > (table[id]?.stamp ?? -1));
  if (newer.length === 0) return table;
  const merged = { ...table };
  for (const record of newer) merged[record.id] = record;
  return merged;
}

function withChanges(records: Records, changes: SyncReply['changes']): Records {
  const tables = RESOURCES.map(
    (resource) => [resource, withRecords(records[resource], changes[resource])] as const,
  );
  const changed = tables.some(([resource, table]) => table !== records[resource]);
  return changed ? { ...records, ...Object.fromEntries(tables) } : records;
}

// Written without Immer, which would walk and freeze thousands of records on each snapshot.
export function recordsReducer(records = EMPTY, action: UnknownAction): Records {
  if (signedOut.match(action)) return EMPTY;
  if (recordsReceived.match(action)) return withChanges(records, action.payload);
  if (!synced.match(action)) return records;
  const { cursor, reset, changes } = action.payload;
  const next = withChanges(reset ? EMPTY : records, changes);
  return next.cursor === cursor ? next : { ...next, cursor };
}
