import {
  dateAt,
  DAY_MINUTES,
  DAY_MS,
  dayNumberOf,
  MINUTE_MS,
  minutesAt,
  repeatedTimeMark,
  type LocalDate,
} from '@wellness/core';
import memoize from 'lodash/memoize';
import { deviceLocale } from '../device/locale';
import { formatCount } from './amounts';

// Intl only words a wall-clock reading, given to it as UTC. The zone's offset always comes from core.
// The grids are Gregorian, so a language's own calendar, such as Persian's, would name the wrong months.
const intlFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(deviceLocale.languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' });

function dateFormat(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
  const format = memoize(() => intlFormat(options));
  return memoize((date: LocalDate) => format().format(dayNumberOf(date) * DAY_MS));
}

function clockFormat(options: Intl.DateTimeFormatOptions): (minutes: number) => string {
  const format = memoize(() => intlFormat(options));
  return memoize((minutes: number) => format().format(minutes * MINUTE_MS));
}

export const formatLongDay = dateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
export const formatFullDay = dateFormat({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
export const formatShortDay = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatDate = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatMonth = dateFormat({ month: 'long', year: 'numeric' });
export const formatShortWeekday = dateFormat({ weekday: 'short' });

// A date format would add a sign in some languages, as in 10日.
const numberFormat = memoize(() => new Intl.NumberFormat(deviceLocale.languageTag));
const formatNumber = memoize((value: number) => numberFormat().format(value));
export const formatDayOfMonth = (date: LocalDate): string => formatNumber(Number(date.slice(8)));

const longWeekday = dateFormat({ weekday: 'long' });
// 1 January 2024 was a Monday.
export const formatWeekday = (weekday: number): string => longWeekday(`2024-01-0${weekday}`);

const TWENTY_FOUR_HOUR = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
// A browser has no such setting, so its language decides.
const uses24hourClock =
  deviceLocale.uses24hourClock ?? !intlFormat({ hour: 'numeric' }).resolvedOptions().hour12;

export const formatMinutes = clockFormat(
  uses24hourClock ? TWENTY_FOUR_HOUR : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
);
export const formatHourMark = clockFormat(
  uses24hourClock ? TWENTY_FOUR_HOUR : { hour: 'numeric', hourCycle: 'h12' },
);

export function formatTime(instant: number, timeZone: string): string {
  const time = formatMinutes(minutesAt(instant, timeZone));
  const mark = repeatedTimeMark(instant, timeZone);
  return mark ? `${time} ${mark}` : time;
}

export function formatTimeRange(
  { startsAt, endsAt }: { startsAt: string; endsAt: string },
  timeZone: string,
): string {
  return `${formatTime(Date.parse(startsAt), timeZone)} – ${formatTime(Date.parse(endsAt), timeZone)}`;
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    NEAR_DAYS[dayNumberOf(date) - dayNumberOf(today)] ?? (sameYear ? formatShortDay(date) : formatDate(date))
  );
}

export function formatMoment(instant: number, timeZone: string, today: LocalDate): string {
  return `${formatRelativeDay(dateAt(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;
}

export const formatShortMonth = dateFormat({ month: 'short', year: 'numeric' });
export const formatDayAndMonth = dateFormat({ day: 'numeric', month: 'short' });

export const formatDayAndLongMonth = dateFormat({ day: 'numeric', month: 'long' });

export function formatAgo(instant: number, now: number): string {
  const minutes = Math.floor((now - instant) / MINUTE_MS);
  if (minutes < 60) return minutes < 1 ? 'just now' : `${minutes} min ago`;
  return minutes < DAY_MINUTES
    ? `${Math.floor(minutes / 60)} h ago`
    : `${formatCount(Math.floor(minutes / DAY_MINUTES), 'day')} ago`;
}
