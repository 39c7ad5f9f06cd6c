import { DAY_MS, HOUR_MS, MINUTE_MS, type Interval } from '@wellness/core';
import ICAL from 'ical.js';
import { dayMeantBy, instantOfTime, timeOf, type Time, type Zones } from './times';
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

const listOf = (part: unknown): number[] => [part].flat() as number[];

/** A start just before `from` that gives the same repeats, so that an old rule need not be walked from its beginning. */
function laterStart({ freq = '', interval = 1, count }: Rule, start: number, from: number): number {
  const period = (PERIODS[freq] ?? 0) * interval;
  if (!period || count) return start;
  return start + Math.max(0, Math.floor((from - start) / period) - 1) * period;
}

/** In a year without it, ical.js turns 29 February into 1 March. */
function isOverflow(rule: Rule, first: ICAL.Time, { day }: ICAL.Time): boolean {
  if (rule.freq !== 'YEARLY' || rule.byday || rule.byyearday) return false;
  return listOf(rule.bymonthday ?? first.day).every((wanted) => wanted > 0 && wanted !== day);
}

/** ical.js gets BYWEEKNO wrong, so it is asked for every such weekday, and the weeks are picked here. */
function* repeatsOf({ byweekno, ...rule }: Rule, first: ICAL.Time, lastYear: number): Generator<ICAL.Time> {
  if (listOf(byweekno).some((week) => week < 0)) throw new RangeError('Weeks are counted from the start.');
  if (byweekno) rule.byday ??= ICAL.Recur.numericDayToIcalDay(first.dayOfWeek());
  const recur = ICAL.Recur.fromData(rule as never);
  const repeats = recur.iterator(first);
  for (let next = repeats.next(); next && next.year <= lastYear; next = repeats.next()) {
    const isInWeek = !byweekno || listOf(byweekno).includes(next.weekNumber(recur.wkst));
    if (isInWeek && !isOverflow(rule, first, next)) yield next;
  }
}

const wallOf = ({ year, month, day, hour, minute, second }: ICAL.Time): number =>
  Date.UTC(year, month - 1, day, hour, minute, second);

const PERIOD_NAMES: Record<string, ((time: ICAL.Time, rule: Rule) => unknown) | undefined> = {
  WEEKLY: (time, { wkst = ICAL.Time.MONDAY }) => time.startOfWeek(wkst as never).toString(),
  MONTHLY: ({ year, month }) => `${year}-${month}`,
  YEARLY: ({ year }) => year,
};

/**
 * ical.js heeds BYSETPOS only among the weekdays of a month. Outlook also uses it for "the 30th, or else the
 * month's last day", so there the positions are picked here.
 */
function* wallsOf(rule: Rule, first: ICAL.Time, lastYear: number): Generator<number> {
  const { bysetpos, ...unpicked } = rule;
  const periodOf = PERIOD_NAMES[rule.freq ?? ''];
  if (!bysetpos || !periodOf || (rule.byday && !rule.bymonthday && rule.freq !== 'WEEKLY')) {
    for (const time of repeatsOf(rule, first, lastYear)) yield wallOf(time);
    return;
  }
  const isPicked = (_: number, index: number, { length }: number[]): boolean =>
    listOf(bysetpos).some((position) => position === index + 1 || position === index - length);
  let [period, walls]: [unknown, number[]] = [undefined, []];
  for (const time of repeatsOf(unpicked, first, lastYear)) {
    if (periodOf(time, rule) !== period) {
      yield* walls.filter(isPicked);
      [period, walls] = [periodOf(time, rule), []];
    }
    walls.push(wallOf(time));
  }
  yield* walls.filter(isPicked);
}

/** UNTIL is an instant if it is in UTC, and otherwise on the event's own clocks. A date includes its whole day. */
function lastInstantOf(until: string, start: Time, zones: Zones): number {
  const last = timeOf(until, start.zone, zones);
  if (last.isDate) return start.zone(last.wall + DAY_MS) - 1;
  return start.isDate ? start.zone(dayMeantBy(last, start.zone)) : instantOfTime(last);
}

/** The starts that a rule gives within `walls`, a span of readings on the event's clocks. */
export function* startsByRule(rule: Rule, start: Time, walls: Interval, zones: Zones): Generator<Time> {
  const { until, count = 0, ...pattern } = rule;
  if (!rule.freq) throw new RangeError('This rule has no frequency.');
  const last = until ? lastInstantOf(until, start, zones) : Infinity;
  if (last < walls.start - DAY_MS || start.wall > walls.end) return;

  const first = icalTimeOf(laterStart(rule, start.wall, walls.start));
  let left = count > 0 ? count : Infinity;
  for (const wall of wallsOf(pattern, first, icalTimeOf(walls.end).year + 1)) {
    if (wall > walls.end || left-- === 0) return;
    if (wall < walls.start) continue;
    if (start.zone(wall) > last) return;
    yield { ...start, wall };
  }
}
