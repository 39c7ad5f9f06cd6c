import { addDays, startOfMonth, type DayRange } from '@wellness/core';
import { formatDate, formatDayAndMonth, formatMonth } from './dates';

/** A whole month or year goes by its name. */
export function formatDayRange({ from, to }: DayRange): string {
  if (from === to) return formatDate(from);
  const year = from.slice(0, 4);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return year;
  if (from === startOfMonth(to) && addDays(to, 1).endsWith('-01')) return formatMonth(from);
  return `${to.startsWith(year) ? formatDayAndMonth(from) : formatDate(from)} – ${formatDate(to)}`;
}
