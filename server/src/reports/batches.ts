import { dayNumberOf, DAY_MINUTES, instantOf, type DayRange, type Interval } from '@wellness/core';
import type { SelectQueryBuilder } from 'kysely';
import { LIST_END, LIST_START, rowsAfter, type Position } from '../base/database/paging';
import type { SignedInCall } from '../base/http/handler';
import { READ_BATCH } from '../base/synced/syncedRecord';

/** A missing day leaves that side open. */
export function dayNumbersOf({ from, to }: Partial<DayRange>): Interval {
  return { start: from ? dayNumberOf(from) : LIST_START.time, end: to ? dayNumberOf(to) + 1 : LIST_END.time };
}

export function instantsOf({ from, to }: Partial<DayRange>, timeZone: string): Interval {
  return {
    start: from ? instantOf(from, 0, timeZone) : LIST_START.time,
    end: to ? instantOf(to, DAY_MINUTES, timeZone) : LIST_END.time,
  };
}

/** The rows whose `column` lies within a span, in order. Each batch is one step of heavy work. */
export async function* batchesOf<Schema, Name extends keyof Schema, Row extends { id: string }>(
  { heavy }: SignedInCall,
  query: SelectQueryBuilder<Schema, Name, Row>,
  column: keyof Row & string,
  { start, end }: Interval,
  { size = READ_BATCH, after = { time: start, id: '' } }: { size?: number; after?: Position } = {},
): AsyncGenerator<Row[]> {
  const within = query.where(column as never, '<', end as never);
  for (;;) {
    const rows = await heavy(() => rowsAfter(within, column, after, size).execute());
    yield rows;
    const last = rows[size - 1];
    if (!last) return;
    after = { time: Number(last[column]), id: last.id };
  }
}
