import { dateAt, weekdaysFrom, weekOfMonth, type LocalDate, type RepeatRule } from '@wellness/core';
import { formatShortDay, formatTime, formatWeekday } from './dates';
import { formatLocalTime } from './hours';

const PLACES = ['first', 'second', 'third', 'fourth', 'last'];

/** "Every 2 weeks on Monday and Thursday", or "Every month on the second Tuesday". */
export function describeRule(
  { unit, every, anchorDate, weekdays, weekStart }: RepeatRule,
  nameDay = formatWeekday,
): string {
  const days = weekdaysFrom(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => nameDay(weekday));
  const named = [days.slice(0, -1).join(', '), days.at(-1)].filter(Boolean).join(' and ');
  const place = unit === 'month' ? `the ${PLACES[weekOfMonth(anchorDate) - 1]} ` : '';
  return `Every ${every === 1 ? unit : `${every} ${unit}s`} on ${place}${named}`;
}

/** The rule with its time, or with each weekday's where they differ. */
export function describeRuleAndTime(rule: RepeatRule): string {
  const timeOn = (weekday: number): string =>
    formatLocalTime((rule.variations?.find((each) => each.weekday === weekday) ?? rule).startLocal);
  return new Set(rule.weekdays.map(timeOn)).size > 1
    ? describeRule(rule, (weekday) => `${formatWeekday(weekday)} at ${timeOn(weekday)}`)
    : `${describeRule(rule)} at ${formatLocalTime(rule.startLocal)}`;
}

/** A date in a list of a series' dates. Its year is named unless it is this one. */
export function nameOfDate(date: LocalDate, today: LocalDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatShortDay(date) : `${formatShortDay(date)} ${year}`;
}

export function nameOfStart(start: number, timeZone: string, today: LocalDate): string {
  return `${nameOfDate(dateAt(start, timeZone), today)}, ${formatTime(start, timeZone)}`;
}

export type Noun = 'visit' | 'class';

export function countOf(count: number, noun: Noun): string {
  return `${count} ${count === 1 ? noun : noun === 'class' ? 'classes' : 'visits'}`;
}
