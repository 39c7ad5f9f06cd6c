import { addDays, dayNumberOf, localDate, type LocalDate } from '@wellness/core';
import type { TimeOffDays } from './timeOffDays';

const SHORTEST_MONTH = 28;

const daysBetween = (from: LocalDate, to: LocalDate): number => dayNumberOf(to) - dayNumberOf(from);
const isDate = (text: string): boolean => localDate.safeParse(text).success;

/** How many dates it touches. Zero unless both days are given, and in order. */
export function countDays({ firstDay, lastDay }: TimeOffDays): number {
  if (!isDate(firstDay) || !isDate(lastDay)) return 0;
  return Math.max(0, daysBetween(firstDay, lastDay) + 1);
}

/** A last day that she chose stays while it can, unless the first day shows that both were in the wrong month. */
function chosenLastDayFor(firstDay: LocalDate, chosen: TimeOffDays): LocalDate {
  const days = countDays(chosen);
  const shift = days > 0 ? daysBetween(chosen.firstDay, firstDay) : 0;
  if (shift <= -SHORTEST_MONTH && days < SHORTEST_MONTH) return addDays(chosen.lastDay, shift);
  return chosen.lastDay < firstDay ? firstDay : chosen.lastDay;
}

/**
 * The last day that goes with a new first day: the time off moves whole, unless the first day is only nudged. It goes
 * by the days that the form `opened` with, or had when the last was `chosen`, and not by its last change, so that a
 * wrong first day leaves nothing behind once it is corrected.
 */
export function lastDayFor(firstDay: string, opened: TimeOffDays, chosen?: TimeOffDays): LocalDate {
  if (!isDate(firstDay)) return (chosen ?? opened).lastDay;
  if (chosen?.lastDay) return chosenLastDayFor(firstDay, chosen);
  const days = countDays(opened);
  const shift = daysBetween(opened.firstDay, firstDay);
  // Time off from an evening to the next morning touches two dates, and is still less than a day.
  const isNudge = Math.abs(shift) < (opened.wholeDays ? days : days - 1);
  return isNudge ? opened.lastDay : addDays(opened.lastDay, shift);
}
