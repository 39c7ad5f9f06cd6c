import { dayNumberOf, DAY_MINUTES, instantOf, type DayRange, type Interval } from '@wellness/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { LIST_END, LIST_START, rowsAfter, type Position } from '../base/database/paging';
import { untyped, type Scope } from '../base/database/tables';
import type { SignedInCall } from '../base/http/handler';
import { READ_BATCH } from '../base/synced/syncedRecord';

const ROWS_PER_SLICE = 3000;

export const ALL_TIME: Interval = { start: LIST_START.time, end: LIST_END.time };

export type SteppedScope = Scope & Pick<SignedInCall, 'heavy'>;

/** A missing day leaves that side open. */
export function dayNumbersOf({ from, to }: Partial<DayRange>): Interval {
  return { start: from ? dayNumberOf(from) : ALL_TIME.start, end: to ? dayNumberOf(to) + 1 : ALL_TIME.end };
}

export function instantsOf({ from, to }: Partial<DayRange>, timeZone: string): Interval {
  return {
    start: from ? instantOf(from, 0, timeZone) : ALL_TIME.start,
    end: to ? instantOf(to, DAY_MINUTES, timeZone) : ALL_TIME.end,
  };
}

/** The rows whose `column` lies within a span, in order. Each batch is one step of heavy work. */
export async function* batchesOf<Schema, Name extends keyof Schema, Row extends { id: string }>(
  { heavy }: Pick<SignedInCall, 'heavy'>,
  query: SelectQueryBuilder<Schema, Name, Row>,
  column: keyof Row & string,
  { start, end }: Interval,
  after: Position = { time: start, id: '' },
): AsyncGenerator<Row[]> {
  const within = query.where(sql.ref(column), '<', end);
  for (;;) {
    const rows = await heavy(() => rowsAfter(within, column, after, READ_BATCH).execute());
    yield rows;
    const last = rows[READ_BATCH - 1];
    if (!last) return;
    after = { time: Number(last[column]), id: last.id };
  }
}

/**
 * Has the database total the caller's rows within a span, which is several times faster than reading them.
 * `total` runs once for each slice of the span, as one step of heavy work, and is given that slice's condition.
 */
export async function totalInSlices(
  { db, heavy, practitionerId }: SignedInCall,
  table: 'payments' | 'appointments' | 'classes',
  column: 'paidDay' | 'startsAt',
  { start, end }: Interval,
  total: (isInSlice: RawBuilder<boolean>, sliceStart: number) => Promise<void>,
): Promise<void> {
  const time = sql.ref(column);
  const between = (after: Position, upTo: Position): RawBuilder<boolean> =>
    sql`"practitionerId" = ${practitionerId}
      and (${time}, id) > (${after.time}, ${after.id}) and (${time}, id) <= (${upTo.time}, ${upTo.id})`;
  const last = { time: end, id: '' };
  const positions = untyped(db)
    .selectFrom<string>(table)
    .select([time.as('time'), 'id'])
    .where('practitionerId', '=', practitionerId)
    .where(time, '<', end);
  const step = async (after: Position): Promise<Position | undefined> => {
    const cut = await rowsAfter(positions, column, after, 1)
      .offset(ROWS_PER_SLICE)
      .$castTo<Position>()
      .executeTakeFirst();
    await total(between(after, cut ?? last), after.time);
    return cut;
  };
  for (let next: Position | undefined = { time: start, id: '' }; next;)
    next = await heavy(step.bind(null, next));
}

/** A whole number on both engines, and 0 where there are no rows. */
export const sumOf = (value: RawBuilder<unknown>): RawBuilder<number> =>
  sql`cast(coalesce(sum(${value}), 0) as bigint)`;
