import type { RecordOf, Resource } from '@wellness/core';
import type { Position } from '../database/paging';
import type { PractitionerRow } from '../database/practitioners';
import type { Scope } from '../database/tables';

/** Sync and export read this many rows in one query, however many there are. */
export const READ_BATCH = 200;

export interface Batch<Item> {
  items: Item[];
  /** Where to continue, if more may follow. */
  next?: Position;
}

export function batchOf<Row>(rows: Row[], positionAt: (last: Row) => Position): Batch<Row> {
  const last = rows[READ_BATCH - 1];
  return { items: rows, next: last && positionAt(last) };
}

export interface Reading extends Scope {
  practitioner: PractitionerRow;
}

export type ReadBatch<Item> = (reading: Reading, after: Position) => Promise<Batch<Item>>;

type StampColumn = Extract<keyof PractitionerRow, 'stamp' | `${string}Stamp`>;

/** How sync and export read one of core's records. */
export interface SyncedRecord<R extends Resource> {
  /** Set if the record is in the practitioner's row. */
  stampColumn?: StampColumn;
  /** In order of stamp. */
  readChanged: ReadBatch<RecordOf<R>>;
  /** In an order that no write changes, so that a long read neither misses nor repeats a record. */
  readAll: ReadBatch<RecordOf<R>>;
}

/** A record of which each practice has one, stored in the practitioner's own row. */
export function singleRecord<R extends Resource>(
  stampColumn: StampColumn,
  recordOf: (row: PractitionerRow) => RecordOf<R>,
): SyncedRecord<R> {
  return {
    stampColumn,
    readChanged: async ({ practitioner }, after) => ({
      items: practitioner[stampColumn] >= after.time ? [recordOf(practitioner)] : [],
    }),
    readAll: async ({ practitioner }) => ({ items: [recordOf(practitioner)] }),
  };
}
