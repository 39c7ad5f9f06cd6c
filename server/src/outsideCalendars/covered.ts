import {
  isoOf,
  MAX_COVERED_BOOKINGS,
  OPEN_STATUSES,
  LONGEST_HOLD_MS,
  touchesAny,
  type Interval,
  type OutsideCalendar,
} from '@wellness/core';
import { sql } from 'kysely';
import { untyped } from '../base/database/tables';
import type { Write } from '../base/runtime/write';

type Covered = OutsideCalendar['covered'];

/** The parts of `times` that are not in `before`. Both are merged. */
function addedTimes(times: Interval[], before: Interval[]): Interval[] {
  const added: Interval[] = [];
  let next = 0;
  for (const time of times) {
    let { start } = time;
    for (let old = before[next]; old && old.start < time.end; old = before[++next]) {
      if (old.start > start) added.push({ start, end: old.start });
      start = Math.max(start, old.end);
      if (old.end > time.end) break;
    }
    if (start < time.end) added.push({ start, end: time.end });
  }
  return added;
}

/** The open bookings that have not ended. A class stands for its seats, and a move that waits has both its times. */
function bookingsUntil(
  { db, practitionerId, now }: Write,
  end: number,
): Promise<(Interval & { id: string })[]> {
  const starting = (table: string, column: string, statuses: readonly string[]) =>
    untyped(db)
      .selectFrom(table)
      .select(['id', sql.ref(column).as('start'), sql`${sql.ref(column)} + "endsAt" - "startsAt"`.as('end')])
      .where('practitionerId', '=', practitionerId)
      .where(column, '>', now - LONGEST_HOLD_MS)
      .where(column, '<', end)
      .where('status', 'in', statuses);
  const visits = (column: string) =>
    starting('appointments', column, OPEN_STATUSES).where('classId', 'is', null);
  return visits('startsAt')
    .unionAll(visits('movedFrom'))
    .unionAll(starting('classes', 'startsAt', ['scheduled']))
    .$castTo<Interval & { id: string }>()
    .execute();
}

/**
 * The bookings to warn of once a calendar's times have changed, soonest first. Only time that is new adds any:
 * a booking over older busy time was made after a warning.
 */
export async function coveredAfterChange(
  write: Write,
  covered: Covered,
  before: Interval[],
  times: Interval[],
): Promise<Covered> {
  const added = addedTimes(times, before);
  const ends = [added.at(-1)?.end, ...covered.map(({ startsAt }) => Date.parse(startsAt) + 1)];
  const known = new Set(covered.map(({ id, startsAt }) => id + startsAt));
  return (await bookingsUntil(write, Math.max(...ends.map((end) => end ?? 0))))
    .filter((booking) => booking.end > write.now)
    .filter((booking) => touchesAny(known.has(booking.id + isoOf(booking.start)) ? times : added, booking))
    .sort((a, b) => a.start - b.start)
    .slice(0, MAX_COVERED_BOOKINGS)
    .map(({ id, start }) => ({ id, startsAt: isoOf(start) }));
}
