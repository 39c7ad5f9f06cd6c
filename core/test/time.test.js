import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countryOfTimeZone,
  dateAt,
  findTimeZone,
  inhabitedTimeZones,
  instantOf,
  isoOf,
  minutesAt,
  repeatedTimeMark,
  startOfWeek,
  weekdaysFrom,
  weekStartOf,
} from '../src';

test.each([
  ['after clocks go back', '2030-11-04', 9 * 60, '2030-11-04T14:00:00.000Z'],
  ['in a skipped hour', '2030-03-10', 150, '2030-03-10T07:30:00.000Z'],
  ['in a repeated hour', '2030-11-03', 90, '2030-11-03T05:30:00.000Z'],
])('a New York time %s', (_, date, minutes, instant) => {
  expect(isoOf(instantOf(date, minutes, 'America/New_York'))).toBe(instant);
});

test('an instant is read on the clocks of the zone', () => {
  const instant = Date.parse('2030-06-10T18:30Z');
  expect([dateAt(instant, 'Asia/Kathmandu'), minutesAt(instant, 'Asia/Kathmandu')]).toEqual([
    '2030-06-11',
    15,
  ]);
});

test('a week starts on Monday, unless another day is given', () => {
  const dates = ['2030-06-10', '2030-06-15', '2030-06-16'];
  expect(dates.map((date) => startOfWeek(date))).toEqual(['2030-06-10', '2030-06-10', '2030-06-10']);
  expect(dates.map((date) => startOfWeek(date, 7))).toEqual(['2030-06-09', '2030-06-09', '2030-06-16']);
  expect(weekdaysFrom(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});

test.each([
  ['America/Chicago', 'US', 7],
  ['US/Eastern', 'US', 7],
  ['Europe/London', 'GB', 1],
  ['Europe/Oslo', 'NO', 1],
  ['Asia/Tokyo', 'JP', 7],
  ['Asia/Calcutta', 'IN', 7],
  ['Asia/Tehran', 'IR', 6],
  ['UTC', null, 1],
])('%s is in %s, and its weeks start on day %i', (timeZone, country, weekday) => {
  expect([countryOfTimeZone(timeZone), weekStartOf(timeZone)]).toEqual([country, weekday]);
});

test('every zone on offer has a country', () => {
  expect(inhabitedTimeZones().filter((timeZone) => !countryOfTimeZone(timeZone))).toEqual(['UTC']);
});

test.each([
  ['America/New_York', '2030-11-03T06:00Z', 60, 'EDT', 'EST'],
  ['America/Santiago', '2030-04-07T03:00Z', 60, 'UTC−03:00', 'UTC−04:00'],
  ['Australia/Lord_Howe', '2030-04-06T15:00Z', 30, 'UTC+11:00', 'UTC+10:30'],
  ['America/New_York', '2030-03-10T07:00Z', 60, null, null],
])('around the change in %s at %s, only repeated times are marked', (timeZone, at, length, first, second) => {
  const marks = [-length - 1, -length, -1, 0, length - 1, length].map((minutes) =>
    repeatedTimeMark(Date.parse(at) + minutes * 60_000, timeZone),
  );
  expect(marks).toEqual([null, first, first, second, second, null]);
});

test('zone names ignore case, and unknown ones are not found', () => {
  expect(['america/new york', 'Mars/Olympus', 'constructor'].map(findTimeZone)).toEqual([
    'America/New_York',
    null,
    null,
  ]);
});

test('isoOf equals toISOString', () => {
  const property = fc.property(fc.nat(100_000_000), fc.constantFrom(0, 1, 59_999), (minute, rest) => {
    const instant = minute * 60_000 + rest;
    expect(isoOf(instant)).toBe(new Date(instant).toISOString());
  });
  fc.assert(property, { seed: 8601 });
});
