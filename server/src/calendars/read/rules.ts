import { DAY_MS, HOUR_MS, MINUTE_MS, type Interval } from '@wellness/core';
import ICAL from 'ical.js';
import { instantOfTime, timeOf, type Time, type Zones } from './times';
import { icalTimeOf } from './zones';

/** A repeat rule in jCal's form. */
export interface Rule {
  freq?: string;
  interval?: number;
  count?: number;
  until?: string;
  [part: string]: unknown;
}

const PERIODS: Record<string, number | undefined> = {
  SECONDLY: 1000,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};

/** A start just before `from` that gives the same repeats, so that an old rule need not be walked from its beginning. */
function laterStart({ freq = '', interval = 1, count }: Rule, start: number, from: number): number {
  const period = (PERIODS[freq] ?? 0) * interval;
  if (!period || count) return start;
  return start + Math.max(0, Math.floor((from - start) / period) - 1) * period;
}

/** In a year without it, ical.js turns 29 February into 1 March. */
function isOverflow(rule: Rule, first: ICAL.Time, { day }: ICAL.Time): boolean {
  if (rule.freq !== 'YEARLY' || rule.byday || rule.byyearday || rule.byweekno) return false;
  const days = [rule.bymonthday ?? first.day].flat() as number[];
  return days.every((wanted) => wanted > 0 && wanted !== day);
}

/** UNTIL is an instant if it is in UTC, and otherwise on the event's own clocks. A date includes its whole day. */
function lastInstantOf(until: string, start: Time, zones: Zones): number {
  const last = timeOf(until, start.zone, zones);
  if (last.isDate) return start.zone(last.wall + DAY_MS) - 1;
  // For whole days, programs write either midnight UTC or the UTC time of their own midnight.
  return start.isDate ? Math.max(instantOfTime(last), start.zone(last.wall)) : instantOfTime(last);
}

/** The starts that a rule gives within `walls`, a span of readings on the event's clocks. */
export function* startsByRule(rule: Rule, start: Time, walls: Interval, zones: Zones): Generator<Time> {
  const { until, count = 0, ...pattern } = rule;
  if (!rule.freq) throw new RangeError('This rule has no frequency.');
  const last = until ? lastInstantOf(until, start, zones) : Infinity;
  if (last < walls.start - DAY_MS || start.wall > walls.end) return;

  const first = icalTimeOf(laterStart(rule, start.wall, walls.start));
  const repeats = ICAL.Recur.fromData(pattern as never).iterator(first);
  let left = count > 0 ? count : Infinity;
  for (let next = repeats.next(); next && left > 0; next = repeats.next()) {
    const wall = Date.UTC(next.year, next.month - 1, next.day, next.hour, next.minute, next.second);
    if (wall > walls.end) return;
    if (isOverflow(rule, first, next)) continue;
    left--;
    if (wall < walls.start) continue;
    if (start.zone(wall) > last) return;
    yield { ...start, wall };
  }
}
