import { DAY_MS, foldText, MAX_CAPACITY } from '@wellness/core';
import type { Remarks, ServiceSketch, VisitEntry } from '../entries';
import { groupBy } from '../groupBy';
import { addRemarks, remarkOn } from '../remarks';
import { remembered } from './values';

const ROWS_PER_BATCH = 250;
/** What is stored within a batch's span is read in one step. */
const LONGEST_SPAN_MS = 92 * DAY_MS;
const MOST_AT_ONE_START = 3 * MAX_CAPACITY;
const USUAL_MIN = 60;
/** With fewer seats among its rows than this, a service is one to one. */
const SHARE_OF_A_CLASS = 0.25;

const isLive = ({ status }: VisitEntry): boolean => status !== 'cancelled';
const fold = remembered(foldText);

/** Marks the rows that share a service and a staff member with another client's. */
function markClasses(atOneStart: VisitEntry[]): void {
  for (const rows of groupBy(atOneStart, (each) => `${fold(each.serviceName)}\n${each.staff}`).values()) {
    const clients = new Set(rows.filter(isLive).map(({ person, row }) => person ?? row)).size;
    if (clients > 1) for (const entry of rows) entry.capacity ??= Math.min(clients, MAX_CAPACITY);
  }
}

/** In order of start. Rows with one start stay together, since they may be a class. */
export function batchesOfVisits(entries: VisitEntry[], skipped: Remarks): VisitEntry[][] {
  entries.sort((a, b) => a.start - b.start || a.row - b.row);
  const starts = [...groupBy(entries, ({ start }) => start).values()];
  let nextStart = Infinity;
  for (const rows of starts.toReversed()) {
    for (const { row, person } of rows.splice(MOST_AT_ONE_START))
      addRemarks(
        skipped,
        remarkOn(row, `More than ${MOST_AT_ONE_START} rows have this start.`, person?.fullName),
      );
    if (rows.length > 1) markClasses(rows);
    for (const entry of rows) entry.nextStart = nextStart;
    nextStart = rows.find(isLive)?.start ?? nextStart;
  }
  const batches: VisitEntry[][] = [];
  for (const rows of starts) {
    const last = batches.at(-1);
    if (last && last.length < ROWS_PER_BATCH && rows[0]!.start - last[0]!.start < LONGEST_SPAN_MS)
      last.push(...rows);
    else batches.push(rows);
  }
  return batches;
}

/** The value that occurs most often. In a tie the later one wins, since it is more likely to be current. */
function usual(values: (number | undefined)[]): number | undefined {
  const counts = new Map<number, number>();
  let best: number | undefined;
  for (const value of values) {
    if (value === undefined) continue;
    counts.set(value, (counts.get(value) ?? 0) + 1);
    if (best === undefined || counts.get(value)! >= counts.get(best)!) best = value;
  }
  return best;
}

const RECENT_ROWS = 30;

/** `entries` are in order of start. The services that were used last come first. */
export function sketchServices(entries: VisitEntry[], currency: string): ServiceSketch[] {
  const byService = [...groupBy(entries, ({ serviceName }) => fold(serviceName)).values()];
  return byService
    .sort((a, b) => b.at(-1)!.start - a.at(-1)!.start)
    .map((rows) => {
      // Prices rise, so the latest rows say what it costs now.
      const recent = rows.slice(-RECENT_ROWS);
      const seats = rows.filter(({ capacity }) => capacity);
      const minutes = usual(recent.map(({ durationMin }) => durationMin)) ?? USUAL_MIN;
      return {
        name: rows.at(-1)!.serviceName,
        durationMin: Math.max(5, Math.round(minutes / 5) * 5),
        priceMinor:
          usual(recent.map((each) => (each.currency === currency && each.priceMinor) || undefined)) ?? 0,
        bufferMin: usual(recent.map(({ bufferMin }) => bufferMin)) ?? 0,
        capacity: seats.reduce((most, { capacity = 0 }) => Math.max(most, capacity), 0) || null,
        isClass: seats.length >= rows.length * SHARE_OF_A_CLASS,
      };
    });
}
