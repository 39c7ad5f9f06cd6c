export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** A calendar date as YYYY-MM-DD. It belongs to no zone and is never an instant. */
export type LocalDate = string;

/** Days since 1970-01-01. */
export function dayNumberOf(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

const dates = new Map<number, LocalDate>();

export function dateOfDayNumber(dayNumber: number): LocalDate {
  let date = dates.get(dayNumber);
  if (!date) dates.set(dayNumber, (date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10)));
  return date;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumberOf(date) + days);
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOfDayNumber(dayNumber: number): number {
  return ((((dayNumber + 3) % 7) + 7) % 7) + 1;
}

/** The first day of a date's week. */
export function startOfWeek(date: LocalDate, firstWeekday = 1): LocalDate {
  return addDays(date, -((weekdayOfDayNumber(dayNumberOf(date)) - firstWeekday + 7) % 7));
}

/** The seven weekdays in the order of a week that starts on `firstWeekday`. */
export function weekdaysFrom(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

/** Minutes since midnight of an HH:MM time; 24:00 gives 1440. */
export function minutesOfTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function timeOfMinutes(minutes: number): string {
  const pad = (value: number): string => String(value).padStart(2, '0');
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

export function daysFrom(first: LocalDate, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

export function startOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  return dateOfDayNumber(
    Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)) / DAY_MS,
  );
}
