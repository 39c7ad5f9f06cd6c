import { dateAt, PLAIN_LOCALE, wordDate, wordTime, type LocalDate } from '@wellness/core';

export const wordDay = (date: LocalDate): string => wordDate(date, PLAIN_LOCALE);

export const dayAt = (instant: number, timeZone: string): string => wordDay(dateAt(instant, timeZone));

export function momentAt(instant: number, timeZone: string): string {
  return `${dayAt(instant, timeZone)}, ${wordTime(instant, { timeZone, locale: PLAIN_LOCALE })}`;
}
