import {
  addDays,
  addMonths,
  dayNumberOf,
  minutesOfTime,
  startOfMonth,
  startOfWeek,
  timeOfMinutes,
  weekdayOfDayNumber,
  type LocalDate,
} from '../time/calendar';
import { weekStartOf } from '../time/countries';
import { dateAt, instantOf, minutesAt } from '../time/wallClock';

export const MAX_SERIES_VISITS = 104;

/** Room for a full series, and a full extension made before it ends. It bounds "this and following". */
export const MAX_UPCOMING_IN_SERIES = 2 * MAX_SERIES_VISITS;

/** When a series meets, on the wall clock. It has no end: that is given each time that dates are asked for. */
export interface RepeatRule {
  unit: 'week' | 'month';
  every: number;
  /** Weeks are counted from this date's week. A monthly rule keeps its weekday and its place in the month. */
  anchorDate: LocalDate;
  startLocal: string;
  weekdays: number[];
  /** Decides which weekdays share a week, when not every week is taken. */
  weekStart: number;
  /** The weekdays that were moved apart from the others: to a time of their own, or a later week of the period. */
  variations?: { weekday: number; startLocal: string; weeksLater: number }[];
}

export interface RepeatEnd {
  count?: number;
  until?: LocalDate;
}

/** `date` is the rule's own date. It names the occurrence, also after that has been moved to another day. */
export interface Occurrence {
  date: LocalDate;
  start: number;
}

export const weekdayOf = (date: LocalDate): number => weekdayOfDayNumber(dayNumberOf(date));
const monthNumberOf = (date: LocalDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
export const monthsBetween = (from: LocalDate, to: LocalDate): number =>
  monthNumberOf(to) - monthNumberOf(from);

/** 1 for the month's first such weekday. 5 stands for its last. */
export const weekOfMonth = (date: LocalDate): number => Math.ceil(Number(date.slice(8)) / 7);

export function sameWeekdayMonthsOn(anchor: LocalDate, months: number): LocalDate {
  const month = addMonths(startOfMonth(anchor), months);
  const date = addDays(
    month,
    ((weekdayOf(anchor) - weekdayOf(month) + 7) % 7) + 7 * (weekOfMonth(anchor) - 1),
  );
  return startOfMonth(date) === month ? date : addDays(date, -7);
}

export function repeatRuleOf(
  start: number,
  { unit, every, weekdays }: Pick<RepeatRule, 'unit' | 'every'> & { weekdays?: number[] },
  { timeZone, weekStart }: { timeZone: string; weekStart: number | null },
): RepeatRule {
  const anchorDate = dateAt(start, timeZone);
  return {
    unit,
    every,
    anchorDate,
    startLocal: timeOfMinutes(minutesAt(start, timeZone)),
    weekdays: unit === 'week' && weekdays ? [...new Set(weekdays)].sort() : [weekdayOf(anchorDate)],
    weekStart: weekStart ?? weekStartOf(timeZone),
  };
}

const variationOn = (weekday: number, { variations }: RepeatRule) =>
  variations?.find((each) => each.weekday === weekday);

/** Period 0 is the anchor's week or month. */
export function datesOfPeriod(rule: RepeatRule, period: number): LocalDate[] {
  if (rule.unit === 'month') return [sameWeekdayMonthsOn(rule.anchorDate, period * rule.every)];
  const week = addDays(startOfWeek(rule.anchorDate, rule.weekStart), period * rule.every * 7);
  return rule.weekdays
    .map((weekday) =>
      addDays(week, ((weekday - rule.weekStart + 7) % 7) + 7 * (variationOn(weekday, rule)?.weeksLater ?? 0)),
    )
    .sort();
}

/** The rule's dates from its anchor on, or after a date. It stops one past the limit, so that too many can be told. */
export function repeatDates(
  rule: RepeatRule,
  { count = MAX_SERIES_VISITS + 1, until }: RepeatEnd,
  after: LocalDate = addDays(rule.anchorDate, -1),
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let period = 0; ; period++) {
    for (const date of datesOfPeriod(rule, period)) {
      if (dates.length >= count || (until && date > until)) return dates;
      if (date > after) dates.push(date);
    }
  }
}

/** The rule's time on a date's weekday, in minutes since midnight. */
export function minutesOn(date: LocalDate, rule: RepeatRule): number {
  return minutesOfTime((variationOn(weekdayOf(date), rule) ?? rule).startLocal);
}

export function startOn(date: LocalDate, rule: RepeatRule, timeZone: string): number {
  return instantOf(date, minutesOn(date, rule), timeZone);
}

/** `first` is the chosen start, which the wall clock cannot name if it is in the second of a repeated hour. */
export function occurrencesOn(
  dates: LocalDate[],
  rule: RepeatRule,
  timeZone: string,
  first?: number,
): Occurrence[] {
  return dates.map((date) => ({
    date,
    start: first !== undefined && date === rule.anchorDate ? first : startOn(date, rule, timeZone),
  }));
}
