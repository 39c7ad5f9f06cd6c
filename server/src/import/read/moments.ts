import {
  dateOfDayNumber,
  DAY_MS,
  foldText,
  MINUTE_MS,
  plainText,
  type DateOrder,
  type LocalDate,
} from '@wellness/core';

/** What one cell says of a date and a time. */
export interface Moment {
  /** As written, so it may have two digits. */
  year?: number;
  month?: number;
  day?: number;
  /** The month and day were two bare numbers, and are given here as if the day came first. */
  isUnordered?: boolean;
  minutes?: number;
  /** The end of a span such as 2–3 pm. */
  endMinutes?: number;
  /** Written like 2:30, with nothing to say which half of the day is meant. */
  isBareHour?: boolean;
  offsetMin?: number;
  /** Such as est. */
  zoneWord?: string;
}

const LANGUAGES = [
  'en',
  'de',
  'de-AT',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'sv',
  'da',
  'nb',
  'pl',
  'tr',
  'ru',
  'el',
];

function monthsByName(): Map<string, number> {
  const months = new Map([
    ['sept', 9],
    ['mrz', 3],
  ]);
  for (const language of LANGUAGES)
    for (const month of ['long', 'short'] as const) {
      // With a day, since several languages then change the month's ending.
      const format = new Intl.DateTimeFormat(language, { month, day: 'numeric', timeZone: 'UTC' });
      for (let index = 0; index < 12; index++) {
        const part = format.formatToParts(Date.UTC(2000, index)).find(({ type }) => type === 'month');
        const name = foldText(part?.value ?? '');
        if (/^\p{L}{3,}$/u.test(name) && !months.has(name)) months.set(name, index + 1);
      }
    }
  return months;
}

let months: Map<string, number> | undefined;
const monthOfWord = new Map<string, number | undefined>();

function monthNamed(word: string): number | undefined {
  if (!monthOfWord.has(word)) monthOfWord.set(word, (months ??= monthsByName()).get(foldText(word)));
  return monthOfWord.get(word);
}

const NOT_A_TIME = String.raw`(?![\d:]|\.\d|h\d| ?[ap]\.?m)`;
const YEAR = String.raw`'?(?<year>\d{4}|\d\d${NOT_A_TIME})`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er|º)?`;
const NAME = String.raw`(?<name>\p{L}{3,})\.?`;
const GAP = '(?:[ ,./-]|de |of )*';

/** Tried in order, and the first pattern that matches wins. */
const DATE_SPELLINGS = [
  String.raw`(?<year>\d{4}) ?[-/.年년] ?(?<month>\d\d?) ?[-/.月월] ?(?<day>\d\d?)[日일]?`,
  String.raw`(?<![\d:])(?<first>\d\d?) ?(?<mark>[-/.]) ?(?<second>\d\d?) ?\k<mark> ?${YEAR}`,
  String.raw`(?<year>\d{4})[ ./-]+${NAME}[ ./-]+${DAY}${NOT_A_TIME}`,
  String.raw`(?<![\d:])${DAY}${GAP}${NAME}${GAP}${YEAR}`,
  String.raw`${NAME}${GAP}${DAY}[ ,./-]+${YEAR}`,
  String.raw`^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(?!\d)`,
  String.raw`^(?<first>\d\d?) (?<second>\d\d?) (?<year>\d{4})`,
  String.raw`^--(?<month>\d\d)-?(?<day>\d\d)$`,
  String.raw`(?<![\d:])${DAY}${GAP}${NAME}`,
  String.raw`${NAME}${GAP}${DAY}${NOT_A_TIME}`,
  String.raw`^(?<first>\d\d?)(?:/(?<second>\d\d?)|\.(?<month>\d\d?)\.)(?![\d/])`,
].map((spelling) => new RegExp(spelling, 'gu'));

/** Takes the date out of the text, and gives what is left. */
function takeDate(text: string, moment: Moment): string {
  for (const spelling of DATE_SPELLINGS) {
    spelling.lastIndex = 0;
    for (let match; (match = spelling.exec(text));) {
      const { year, month, day, first, second, name } = match.groups!;
      moment.month = name ? monthNamed(name) : Number(month ?? second);
      if (moment.month === undefined) continue;
      moment.day = Number(day ?? first);
      moment.year = year === undefined ? undefined : Number(year);
      moment.isUnordered = second !== undefined;
      return `${text.slice(0, match.index)} ${text.slice(spelling.lastIndex)}`;
    }
  }
  return text;
}

// A bare -05:00 is an offset only after seconds or a T. Otherwise it ends a span.
const OFFSET =
  /(?:(?<=utc|gmt)|(?=\+)|(?<=\d:\d\d\D*)(?=-\d{4})|(?<=:\d\d:\d\d(?:\.\d+)? ?|t\d\d:\d\d))([+-])(\d\d?):?(\d\d)?(?: \(.*\))?\s*$/;
const TIME = /(\d\d?)(?:[:.h時]?(\d\d)(?::?\d\d(?:[.,]\d+)?)?)?(?: ?([ap])(?:\.? ?m\b\.?|\b))?/g;
const ZONE_WORD = /(?<![a-z])(z|utc|gmt|[a-z]{1,3}t)\W*$/;

function minutesOf([, hours, minutes = '0']: RegExpMatchArray, half: string | undefined): number {
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return Number(minutes) < 60 ? hour * 60 + Number(minutes) : NaN;
}

/** Says whether the text could be read. */
function takeTime(rest: string, moment: Moment): boolean {
  const offset = OFFSET.exec(rest);
  if (offset) moment.offsetMin = Number(`${offset[1]}1`) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0));
  const text = rest
    .slice(0, offset?.index)
    .replace(/\bnoon\b/, '12pm')
    .replace('12 12pm', '12pm');
  const [start, end, ...more] = [...text.matchAll(TIME)];
  if (!start) return true;
  if (!offset) moment.zoneWord = ZONE_WORD.exec(text)?.[1];
  const half = start[3] ?? (/午後|下午|오후/.test(text) ? 'p' : undefined);
  moment.minutes = minutesOf(start, half ?? end?.[3]);
  moment.isBareHour = !half && !end?.[3] && start[1]?.length === 1;
  if (end) {
    moment.endMinutes = minutesOf(end, end[3]);
    // In "11–1 pm" the pm is the end's alone.
    if (!half && end[3] && moment.minutes > moment.endMinutes) moment.minutes = minutesOf(start, undefined);
  }
  return more.length === 0 && moment.minutes <= 1440 && !Number.isNaN(moment.endMinutes);
}

const FIRST_SERIAL_DAY = Date.UTC(1899, 11, 30);

/** A spreadsheet's count of days, in a cell that has lost its format. */
function serialMoment(days: number): Moment {
  const minutes = Math.round(days * 1440);
  const date = new Date(FIRST_SERIAL_DAY + minutes * MINUTE_MS);
  return {
    ...(days >= 1 && { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() }),
    minutes: minutes % 1440 || undefined,
  };
}

/** Null if the cell is no date or time. */
export function momentIn(cell: string): Moment | null {
  if (cell.length > 80) return null;
  const plain = /^[ -~]*$/.test(cell) ? cell : plainText(cell).replace(/[\u2010-\u2015\u2212]/g, '-');
  const text = plain.toLowerCase().replace(/\s+/g, ' ');
  if (/^(?:[1-7]\d{4}(?:[.,]\d+)?|0[.,]\d+)$/.test(text)) return serialMoment(Number(text.replace(',', '.')));
  const moment: Moment = {};
  if (!takeTime(takeDate(text, moment), moment)) return null;
  // Spreadsheets and databases put a time that stands alone on their calendar's first day.
  if (moment.year === 1899 || (moment.year === 1900 && moment.minutes)) moment.day = undefined;
  return moment.day === undefined && moment.minutes === undefined ? null : moment;
}

export const hasDate = (moment: Moment | null | undefined): moment is Moment => moment?.day !== undefined;

function dateOf(year: number, month: number, day: number): LocalDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = year >= 1000 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? dateOfDayNumber(date.getTime() / DAY_MS) : null;
}

/** What a date says of its file's order: `either` if it is two dates, and null if it says nothing. */
export function orderShownBy({ year, month = 0, day = 0, isUnordered }: Moment): DateOrder | 'either' | null {
  if (!isUnordered || year === undefined || day === month) return null;
  const [dayFirst, monthFirst] = [dateOf(2000, month, day), dateOf(2000, day, month)];
  if (dayFirst && monthFirst) return 'either';
  return (dayFirst && 'dmy') || (monthFirst && 'mdy') || null;
}

/** Null for a day that does not exist or has no year. A year of two digits is the last one up to `latest`. */
export function localDateOf(
  moment: Moment,
  order: DateOrder | undefined,
  latest: LocalDate,
): LocalDate | null {
  const { year, month = 0, day = 0 } = moment;
  if (year === undefined) return null;
  const shown = orderShownBy(moment);
  const inYear = (whole: number): LocalDate | null =>
    (shown === 'either' ? order : shown) === 'mdy' ? dateOf(whole, day, month) : dateOf(whole, month, day);
  if (year >= 100) return inYear(year);
  const recent = inYear(2000 + year);
  return recent && recent <= latest ? recent : inYear(1900 + year);
}
