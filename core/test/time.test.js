import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateAt, findTimeZone, instantOf, isoOf, minutesAt, startOfWeek } from '../src';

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

test('a week starts on Monday', () => {
  expect(['2030-06-10', '2030-06-16'].map(startOfWeek)).toEqual(['2030-06-10', '2030-06-10']);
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
