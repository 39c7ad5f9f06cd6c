import { addDays, dayNumberOf, localDate, type LocalDate } from '@wellness/core';
import type { TimeOffDays } from './timeOffDays';

const isDate = (text: string): boolean => localDate.safeParse(text).success;

/** How many dates it touches. Zero unless both days are given, and in order. */
export function countDays({ firstDay, lastDay }: TimeOffDays): number {
  if (!isDate(firstDay) || !isDate(lastDay)) return 0;
  return Math.max(0, dayNumberOf(lastDay) - dayNumberOf(firstDay) + 1);
}

/**
 * The last day that goes with a new first day. One that was chosen stays while it can. Otherwise the time off moves
 * whole, unless the first day is only nudged. It goes by what the form `opened` with, and not by its last change, so
 * that a wrong first day leaves nothing behind once it is corrected.
 */
export function lastDayFor(firstDay: string, opened: TimeOffDays, chosenLastDay?: LocalDate): LocalDate {
  if (!isDate(firstDay)) return chosenLastDay ?? opened.lastDay;
  if (chosenLastDay) return chosenLastDay < firstDay ? firstDay : chosenLastDay;
  const days = countDays(opened);
  const shift = dayNumberOf(firstDay) - dayNumberOf(opened.firstDay);
  // Time off from an evening to the next morning touches two dates, and is still less than a day.
  const isNudge = Math.abs(shift) < (opened.wholeDays ? days : days - 1);
  return isNudge ? opened.lastDay : addDays(opened.lastDay, shift);
}
