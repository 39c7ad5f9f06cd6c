import { formatPrice } from '../money/prices';
import type { LocalDate } from '../time/calendar';
import { countryOfTimeZone } from '../time/countries';
import { wallClockAt } from '../time/wallClock';
import { offsetAt, repeatedTimeMark } from '../time/zones';
import { visitWordsIn } from '../words/ofVisits';

/** How a client reads times. The locale decides the words, the clock and the order of a date. */
export interface Clock {
  timeZone: string;
  locale: string;
}

// Spelt-out months and a 24-hour clock read the same to all.
export const PLAIN_LOCALE = 'en-GB';
const TWELVE_HOUR_REGIONS = ['US', 'CA', 'AU', 'NZ', 'IN', 'PH'];

/** One of a few known locales, so that nothing of what a visitor sent is passed on. Takes a language tag or a country. */
export function englishLocaleFor(tag: string | null | undefined): string {
  const [, inTag, country] = /^[a-zA-Z]{2,3}[-_]([a-zA-Z]{2})\b|^([A-Z]{2})$/.exec(tag ?? '') ?? [];
  const region = inTag?.toUpperCase() ?? country;
  return region && TWELVE_HOUR_REGIONS.includes(region) ? `en-${region}` : PLAIN_LOCALE;
}

/** The practice's own clock, for a client whose zone and locale are not known. */
export function practiceClock(timeZone: string): Clock {
  return { timeZone, locale: englishLocaleFor(countryOfTimeZone(timeZone)) };
}

const STYLES = {
  day: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
const TWELVE_HOUR = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;

// Making a format costs far more than using one.
const formats = new Map<string, Intl.DateTimeFormat>();

/** Words a wall-clock reading. Intl is never asked for a zone's offset, since its data can be stale. */
export function wordWallClock(wallClock: number, style: keyof typeof STYLES, locale: string): string {
  let format = formats.get(style + locale);
  if (!format) {
    const options = style === 'time' && locale !== PLAIN_LOCALE ? TWELVE_HOUR : STYLES[style];
    formats.set(style + locale, (format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })));
  }
  return format.format(wallClock);
}

export function wordDate(date: LocalDate, locale: string): string {
  return wordWallClock(Date.parse(date), 'date', locale);
}

export function wordTime(instant: number, { timeZone, locale }: Clock): string {
  const time = wordWallClock(wallClockAt(instant, timeZone), 'time', locale);
  const mark = repeatedTimeMark(instant, timeZone);
  return mark ? `${time} ${mark}` : time;
}

export function wordMoment(instant: number, clock: Clock, style: 'day' | 'shortDay' = 'day'): string {
  const day = wordWallClock(wallClockAt(instant, clock.timeZone), style, clock.locale);
  return visitWordsIn(clock.locale)('visit.moment', { day, time: wordTime(instant, clock) });
}

export const zoneName = (timeZone: string): string => timeZone.replace(/_/g, ' ');

export function wordZone({ timeZone, locale }: Clock): string {
  return visitWordsIn(locale)('visit.zone', { zone: zoneName(timeZone) });
}

/** The same moment on the practice's clock, if that reads differently from the client's. */
export function wordAtPractice(instant: number, clock: Clock, practiceZone: string): string | null {
  if (offsetAt(instant, clock.timeZone) === offsetAt(instant, practiceZone)) return null;
  const moment = wordMoment(instant, { ...clock, timeZone: practiceZone }, 'shortDay');
  return visitWordsIn(clock.locale)('visit.atPractice', { moment });
}

export function wordPrice(priceMinor: number, currency: string, locale: string): string {
  return priceMinor === 0 ? visitWordsIn(locale)('visit.free') : formatPrice(priceMinor, currency, locale);
}
