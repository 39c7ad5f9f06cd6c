import { DAY_MS, intervalsOfEdges, mergeIntervals, type Interval } from '@wellness/core';
import { integer, text, type RowOf } from '../base/database/columns';
import type { Scope } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  calendarId: text(),
  /** The start of the period in which the row's times start. */
  startsAt: integer(),
  /** The end of the last of them. */
  endsAt: integer(),
  /** JSON. */
  edges: text(),
};
type BusyTimesRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    busyTimes: BusyTimesRow;
  }
}

/** A row holds four weeks, so a booking reads a few rows, and a changed event syncs one. */
export const busyTimes = new SyncedTable({
  name: 'busyTimes',
  noun: 'busy time',
  columns,
  // After a leap of the clock, the times of several spans are kept.
  limit: { rows: 1000 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: ({ id, stamp, calendarId, edges }) => ({ id, stamp, calendarId, edges: JSON.parse(edges) }),
});

export const PERIOD_MS = 28 * DAY_MS;
const PERIODS_AHEAD = 28;

const periodOf = (instant: number): number => Math.floor(instant / PERIOD_MS) * PERIOD_MS;

/**
 * What is kept of a calendar. It reaches past the longest booking horizon, 730 days, so a change of horizon needs
 * no new reading. It moves a whole period at a time, so that time passing is seldom a change.
 */
export function keptSpan(now: number): Interval {
  return { start: periodOf(now) - PERIOD_MS, end: periodOf(now) + PERIODS_AHEAD * PERIOD_MS };
}

export const timesIn = ({ edges }: { edges: string }): Interval[] => intervalsOfEdges(JSON.parse(edges));

/** `times` are merged. */
export function inPeriods(calendarId: string, times: Interval[]): RowOf<typeof columns>[] {
  const periods = new Map<number, number[]>();
  for (const { start, end } of times)
    if (!periods.get(periodOf(start))?.push(start, end)) periods.set(periodOf(start), [start, end]);
  return [...periods].map(([startsAt, edges]) => ({
    calendarId,
    startsAt,
    endsAt: edges.at(-1) as number,
    edges: JSON.stringify(edges),
  }));
}

const rowsOf = (scope: Scope, calendarId: string): Promise<BusyTimesRow[]> =>
  busyTimes.select(scope).where('calendarId', '=', calendarId).orderBy('startsAt').execute();

export async function timesOfCalendar(scope: Scope, calendarId: string): Promise<Interval[]> {
  return (await rowsOf(scope, calendarId)).flatMap(timesIn);
}

/** Writes only the periods that differ. */
export async function replaceTimes(write: Write, calendarId: string, times: Interval[]): Promise<void> {
  const stale = new Map((await rowsOf(write, calendarId)).map((row) => [row.startsAt, row]));
  for (const period of inPeriods(calendarId, times)) {
    const stored = stale.get(period.startsAt);
    stale.delete(period.startsAt);
    if (!stored) await busyTimes.insert(write, period);
    else if (stored.edges !== period.edges) await busyTimes.update(write, stored, period);
  }
  if (stale.size > 0)
    await busyTimes.removeAll(
      write,
      [...stale.values()].map(({ id }) => id),
    );
}

/** All calendars together. */
export async function busyAround(scope: Scope, { start, end }: Interval): Promise<Interval[]> {
  const rows = await busyTimes
    .select(scope)
    .where('endsAt', '>', start)
    .where('startsAt', '<', end)
    .execute();
  return mergeIntervals(rows.flatMap(timesIn));
}
