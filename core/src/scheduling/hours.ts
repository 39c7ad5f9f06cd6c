import { DAY_MS, MINUTE_MS, minutesOfTime, weekdayOfDayNumber } from '../time/calendar';
import { dayNumberAt, instantOfWallClock } from '../time/wallClock';
import { offsetAt } from '../time/zones';
import { intersects, mergeIntervals, type Interval } from './intervals';

export interface HoursRule {
  weekday: number;
  startLocal: string;
  endLocal: string;
}

export interface WorkingHours {
  timeZone: string;
  rules: readonly HoursRule[];
  timeOff: readonly Interval[];
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** Each weekday's ranges as milliseconds on the wall clock since midnight, Monday first. */
function rangesByWeekday(rules: readonly HoursRule[]): Interval[][] {
  const week: Interval[][] = WEEKDAYS.map(() => []);
  for (const rule of rules) {
    const start = minutesOfTime(rule.startLocal) * MINUTE_MS;
    week[rule.weekday - 1]?.push({ start, end: minutesOfTime(rule.endLocal) * MINUTE_MS });
  }
  return week.map(mergeIntervals);
}

/** The weekly hours as instants, in order. Ranges of different days stay apart, even where they touch. */
export function workingRanges(
  { rules, timeZone }: Pick<WorkingHours, 'rules' | 'timeZone'>,
  firstDayNumber: number,
  days: number,
): Interval[] {
  const week = rangesByWeekday(rules);
  const ranges: Interval[] = [];
  for (let day = firstDayNumber; day < firstDayNumber + days; day++) {
    const wallRanges = week[weekdayOfDayNumber(day) - 1];
    if (!wallRanges?.length) continue;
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

/** Whether a visit lies inside one working range and misses time off. Its buffer need not. */
export function isWithinHours(visit: Interval, hours: WorkingHours): boolean {
  const ranges = workingRanges(hours, dayNumberAt(visit.start, hours.timeZone), 1);
  return (
    ranges.some((range) => range.start <= visit.start && visit.end <= range.end) &&
    !hours.timeOff.some((off) => intersects(off, visit))
  );
}
