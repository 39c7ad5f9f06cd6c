import type { Interval } from '../scheduling/intervals';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, dateOfDayNumber, dayNumberOf, type LocalDate } from './calendar';
import { offsetAt } from './zones';

/** What the zone's clocks read at an instant, as if that reading were UTC. */
export function wallClockAt(instant: number, timeZone: string): number {
  return instant + offsetAt(instant, timeZone);
}

/**
 * The instant at which the zone's clocks show a reading. A skipped reading moves forward by the gap, and a
 * repeated one takes the earlier instant. One offset look-up is wrong near a change, so both sides are tried.
 */
export function instantOfWallClock(wallClock: number, timeZone: string): number {
  const before = offsetAt(wallClock - DAY_MS, timeZone);
  const after = offsetAt(wallClock + DAY_MS, timeZone);
  if (before === after || offsetAt(wallClock - before, timeZone) === before) return wallClock - before;
  return offsetAt(wallClock - after, timeZone) === after ? wallClock - after : wallClock - before;
}

export function instantOf(date: LocalDate, minutes: number, timeZone: string): number {
  return instantOfWallClock(dayNumberOf(date) * DAY_MS + minutes * MINUTE_MS, timeZone);
}

export function dayNumberAt(instant: number, timeZone: string): number {
  return Math.floor(wallClockAt(instant, timeZone) / DAY_MS);
}

export function dateAt(instant: number, timeZone: string): LocalDate {
  return dateOfDayNumber(dayNumberAt(instant, timeZone));
}

/** Minutes since midnight on the zone's clocks. */
export function minutesAt(instant: number, timeZone: string): number {
  const minutes = Math.floor(wallClockAt(instant, timeZone) / MINUTE_MS);
  return ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

/** The instants that a run of whole days covers in a zone. */
export function spanOfDays(date: LocalDate, days: number, timeZone: string): Interval {
  return { start: instantOf(date, 0, timeZone), end: instantOf(date, days * DAY_MINUTES, timeZone) };
}
