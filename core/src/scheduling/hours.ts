import {
  DAY_MS,
  MINUTE_MS,
  dayNumberOf,
  minutesOfTime,
  weekdayOfDayNumber,
  type LocalDate,
} from '../time/calendar';
import { dayNumberAt, instantOfWallClock } from '../time/wallClock';
import { offsetAt } from '../time/zones';
import { commonIntervals, intersects, mergeIntervals, type Interval } from './intervals';

export interface HoursRange {
  startLocal: string;
  endLocal: string;
}

export interface HoursRule extends HoursRange {
  weekday: number;
}

export interface WorkingHours {
  timeZone: string;
  rules: readonly HoursRule[];
  /** Each replaces the weekly hours on its date. */
  dateHours?: readonly { date: LocalDate; ranges: readonly HoursRange[] }[];
  /** A service's own hours, which narrow both. */
  serviceHours?: readonly HoursRule[] | null;
  timeOff: readonly Interval[];
  /** From outside calendars. The rules treat it as time off, and only messages tell the two apart. */
  busy?: readonly Interval[];
}

/** The time off and the busy time that touch a span. */
export function awayDuring({ timeOff, busy = [] }: WorkingHours, span: Interval): Interval[] {
  const touches = (away: Interval): boolean => intersects(away, span);
  return timeOff.filter(touches).concat(busy.filter(touches));
}

/** The same dates in another zone, if an interval is whole days in its own. */
export function wholeDaysIn(interval: Interval, ownZone: string, otherZone: string): Interval | undefined {
  const midnightsIn = (zone: string): Interval => ({
    start: instantOfWallClock(dayNumberAt(interval.start, ownZone) * DAY_MS, zone),
    end: instantOfWallClock(dayNumberAt(interval.end, ownZone) * DAY_MS, zone),
  });
  const { start, end } = midnightsIn(ownZone);
  return start === interval.start && end === interval.end ? midnightsIn(otherZone) : undefined;
}

export function isBusyDuring({ busy = [] }: WorkingHours, span: Interval): boolean {
  return busy.some((time) => intersects(time, span));
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** As milliseconds on the wall clock since midnight. */
function wallRangesOf(ranges: readonly HoursRange[]): Interval[] {
  return mergeIntervals(
    ranges.map(({ startLocal, endLocal }) => ({
      start: minutesOfTime(startLocal) * MINUTE_MS,
      end: minutesOfTime(endLocal) * MINUTE_MS,
    })),
  );
}

/** Monday first. */
function rangesByWeekday(rules: readonly HoursRule[]): Interval[][] {
  return WEEKDAYS.map((weekday) => wallRangesOf(rules.filter((rule) => rule.weekday === weekday)));
}

/** The hours as instants, in order. Ranges of different days stay apart, even where they touch. */
export function workingRanges(
  { rules, dateHours = [], serviceHours, timeZone }: Omit<WorkingHours, 'timeOff'>,
  firstDayNumber: number,
  days: number,
): Interval[] {
  const week = rangesByWeekday(rules);
  const serviceWeek = serviceHours && rangesByWeekday(serviceHours);
  const byDay = new Map(dateHours.map(({ date, ranges }) => [dayNumberOf(date), ranges]));
  const ranges: Interval[] = [];
  for (let day = firstDayNumber; day < firstDayNumber + days; day++) {
    const weekdayIndex = weekdayOfDayNumber(day) - 1;
    const own = byDay.get(day);
    const open = own ? wallRangesOf(own) : (week[weekdayIndex] ?? []);
    const wallRanges = serviceWeek ? commonIntervals(open, serviceWeek[weekdayIndex] ?? []) : open;
    if (wallRanges.length === 0) continue;
    const midnight = day * DAY_MS;
    const offset = offsetAt(midnight - DAY_MS, timeZone);
    // With no clock change near, the ranges only shift, and stay apart and in order.
    if (offset === offsetAt(midnight + 2 * DAY_MS, timeZone)) {
      for (const { start, end } of wallRanges)
        ranges.push({ start: midnight + start - offset, end: midnight + end - offset });
      continue;
    }
    // An edge that a clock change pushes forward can run into the next range or the next day.
    const dayEnd = instantOfWallClock(midnight + DAY_MS, timeZone);
    const placed = wallRanges.map(({ start, end }) => ({
      start: instantOfWallClock(midnight + start, timeZone),
      end: Math.min(instantOfWallClock(midnight + end, timeZone), dayEnd),
    }));
    ranges.push(...mergeIntervals(placed));
  }
  return ranges;
}

/** Whether a visit lies inside one working range, and misses time off and busy time. Its buffer need not. */
export function isWithinHours(visit: Interval, hours: WorkingHours): boolean {
  const ranges = workingRanges(hours, dayNumberAt(visit.start, hours.timeZone), 1);
  return (
    ranges.some((range) => range.start <= visit.start && visit.end <= range.end) &&
    awayDuring(hours, visit).length === 0
  );
}
