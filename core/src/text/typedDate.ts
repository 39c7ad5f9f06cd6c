import type { LocalDate } from '../time/calendar';
import { foldText } from './search';
import { plainText } from './tidy';

const MONTH_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'pl'];
// "the 3rd of May", "le 1er mai", "3 de mayo de 1990" and "1990年5月3日".
const FILLERS = /^(the|of|st|nd|rd|th|le|er|de|del|o|r|年|月|日|년|월|일)$/u;
const WEEKDAYS = /^(mon|tue|tues|wed|wednes|thu|thur|thurs|fri|sat|satur|sun)(day)?$/;
const YEARS_AHEAD = 10;

let monthNames: { name: string; month: number }[] | undefined;

/** The month whose name starts with a word, if just one does. */
function monthOf(word: string): number | undefined {
  monthNames ??= MONTH_LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index) => ({
      name: /\p{L}{3,}/u.exec(foldText(format.format(Date.UTC(2001, index))))?.[0] ?? '',
      month: index + 1,
    }));
  });
  const months = new Set(monthNames.filter(({ name }) => name.startsWith(word)).map(({ month }) => month));
  return word.length >= 3 && months.size === 1 ? [...months][0] : undefined;
}

function yearsOf(digits: string, today: LocalDate): number[] {
  if (/^\d{4}$/.test(digits)) return [Number(digits)];
  if (!/^\d\d$/.test(digits)) return [];
  const now = Number(today.slice(0, 4));
  const inThisCentury = now - (now % 100) + Number(digits);
  return [-100, 0, 100]
    .map((shift) => inThisCentury + shift)
    .filter((year) => year >= now - 100 && year <= now + YEARS_AHEAD);
}

function datesOf([year = '', month = '', day = '']: (string | undefined)[], today: LocalDate): LocalDate[] {
  const monthNumber = /^\d\d?$/.test(month) ? Number(month) : monthOf(month);
  if (!monthNumber || monthNumber > 12 || !/^\d\d?$/.test(day)) return [];
  return yearsOf(year, today)
    .filter((each) => each >= 1900 && each < 2200)
    .map((each) => new Date(Date.UTC(each, monthNumber - 1, Number(day))))
    .filter((date) => date.getUTCDate() === Number(day))
    .map((date) => date.toISOString().slice(0, 10));
}

/** Every date that typed text can mean, in order. 03/04/1990 has two, and nothing here guesses between them. */
export function readingsOfDate(typed: string, today: LocalDate): LocalDate[] {
  const parts = (plainText(typed).match(/\d+|\p{L}+/gu) ?? [])
    .map((part) => foldText(part).normalize('NFC'))
    .filter((part) => !FILLERS.test(part) && !WEEKDAYS.test(part));
  const [only = ''] = parts;
  const splits =
    parts.length === 1
      ? [/^(\d{4})(\d\d)(\d\d)$/, /^(\d\d)(\d\d)(\d{4}|\d\d)$/].map((shape) => shape.exec(only)?.slice(1))
      : [parts];
  const readings = splits.flatMap((split) => {
    if (split?.length !== 3) return [];
    const [first = '', second, third] = split;
    const orders = /^\d{4}$/.test(first)
      ? [split]
      : [
          [third, second, first],
          [third, first, second],
        ];
    return orders.flatMap((order) => datesOf(order, today));
  });
  return [...new Set(readings)].sort();
}
