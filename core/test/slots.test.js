import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';
import {
  MINUTE_MS,
  freeSlots,
  heldInterval,
  isWithinHours,
  isoOf,
  timeOfMinutes,
  visitInterval,
} from '../src';

const hours = (weekday, startLocal, endLocal) => ({ weekday, startLocal, endLocal });

function slots({
  timeZone = 'Europe/London',
  date = '2030-06-10',
  durationMin = 60,
  bufferMin = 0,
  ...rest
}) {
  const query = {
    timeZone,
    date,
    days: 1,
    service: { durationMin, bufferMin },
    held: [],
    timeOff: [],
    notBefore: 0,
  };
  return freeSlots({ ...query, ...rest }).map((start) => isoOf(start).slice(11, 16));
}

describe('free slots', () => {
  test('the next offer follows a booking and its buffer', () => {
    const held = [heldInterval(Date.parse('2030-06-10T08:00Z'), { durationMin: 60, bufferMin: 15 })];
    expect(slots({ rules: [hours(1, '09:00', '12:00')], bufferMin: 15, held })).toEqual([
      '09:15',
      '09:30',
      '09:45',
      '10:00',
    ]);
  });

  test('hours stay on the wall clock on the day that clocks change', () => {
    const sunday = { timeZone: 'America/Chicago', rules: [hours(7, '15:00', '16:30')], durationMin: 90 };
    expect(slots({ ...sunday, date: '2030-03-03' })).toEqual(['21:00']);
    expect(slots({ ...sunday, date: '2030-03-10' })).toEqual(['20:00']);
  });

  test('slots step from the start of the range, not from a UTC hour', () => {
    expect(slots({ timeZone: 'Asia/Kathmandu', rules: [hours(1, '07:30', '09:00')] })).toEqual([
      '01:45',
      '02:00',
      '02:15',
    ]);
  });

  test('hours can end at midnight', () => {
    const rules = [hours(1, '22:00', '24:00')];
    expect(slots({ rules })).toEqual(['21:00', '21:15', '21:30', '21:45', '22:00']);
    expect(slots({ rules, date: '2030-06-11' })).toEqual([]);
  });

  test('the last slot ends by closing time', () => {
    expect(slots({ rules: [hours(1, '16:00', '18:00')], durationMin: 50 })).toEqual([
      '15:00',
      '15:15',
      '15:30',
      '15:45',
      '16:00',
    ]);
  });
});

// Half-hour and two-hour changes, changes at midnight and at 23:00, and offsets of 45 minutes.
const ODD_ZONES = [
  'Australia/Lord_Howe',
  'Antarctica/Troll',
  'America/Havana',
  'America/Santiago',
  'America/Nuuk',
  'Pacific/Chatham',
  'America/St_Johns',
  'Africa/Cairo',
  'Asia/Beirut',
  'Europe/London',
  'America/New_York',
];

/** Walks the day minute by minute, with moment doing all the zone work. */
function referenceSlots({ timeZone, date, rules, service, held, timeOff, notBefore }) {
  const nextDate = moment.utc(date).add(1, 'day').format('YYYY-MM-DD');
  const dayEnd = +moment.tz(`${nextDate} 00:00`, timeZone);
  const at = (minute) =>
    minute === 1440 ? dayEnd : +moment.tz(`${date} ${timeOfMinutes(minute)}`, timeZone);
  const today = rules.filter((rule) => rule.weekday === moment.utc(date).isoWeekday());
  const onTheClock = (minute) =>
    today.some((rule) => rule.startLocal <= timeOfMinutes(minute) && timeOfMinutes(minute) < rule.endLocal);

  const open = new Set();
  for (let first = 0; first < 1440; first++) {
    if (!onTheClock(first) || (first > 0 && onTheClock(first - 1))) continue;
    let last = first;
    while (onTheClock(last)) last++;
    for (let time = at(first), end = Math.min(at(last), dayEnd); time < end; time += MINUTE_MS)
      open.add(time);
  }

  const minutes = (start, count) => Array.from({ length: count }, (_, index) => start + index * MINUTE_MS);
  const inAny = (intervals, time) => intervals.some(({ start, end }) => start <= time && time < end);
  let sinceOpening = 0;
  return [...open]
    .sort((a, b) => a - b)
    .filter((start) => {
      sinceOpening = open.has(start - MINUTE_MS) ? sinceOpening + 1 : 0;
      return (
        sinceOpening % 15 === 0 &&
        start >= notBefore &&
        minutes(start, service.durationMin).every((time) => open.has(time) && !inAny(timeOff, time)) &&
        minutes(start, service.durationMin + service.bufferMin).every((time) => !inAny(held, time))
      );
    });
}

const minuteOfDay = fc
  .oneof(
    fc.integer({ min: 0, max: 288 }),
    fc.integer({ min: 0, max: 48 }),
    fc.integer({ min: 270, max: 288 }),
  )
  .map((step) => step * 5);
const span = fc.tuple(fc.integer({ min: -900, max: 3000 }), fc.integer({ min: 1, max: 240 }));
const scenario = fc.record({
  timeZone: fc.constantFrom(...ODD_ZONES),
  change: fc.nat(7),
  daysBefore: fc.nat(1),
  edges: fc.array(minuteOfDay, { minLength: 6, maxLength: 6 }),
  service: fc.record({
    durationMin: fc.integer({ min: 1, max: 24 }).map((step) => step * 5),
    bufferMin: fc.nat(40),
  }),
  held: fc.array(span, { maxLength: 5 }),
  timeOff: fc.array(span, { maxLength: 2 }),
  now: fc.integer({ min: -2000, max: 600 }),
});

test('the engine agrees with a minute-by-minute reference around clock changes, and every slot is within hours', () => {
  let offered = 0;
  const property = fc.property(
    scenario,
    ({ timeZone, change, daysBefore, edges, service, held, timeOff, now }) => {
      const changeAt = moment.tz.zone(timeZone).untils.filter((until) => until > Date.UTC(2028, 0))[change];
      const date = moment.tz(changeAt, timeZone).subtract(daysBefore, 'day').format('YYYY-MM-DD');
      const midnight = +moment.tz(date, timeZone);
      const interval = ([offset, length]) => ({
        start: midnight + offset * MINUTE_MS,
        end: midnight + (offset + length) * MINUTE_MS,
      });
      const times = edges.toSorted((a, b) => a - b).map(timeOfMinutes);
      const rules = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
        [0, 2, 4].map((index) => hours(weekday, times[index], times[index + 1])),
      );
      const query = {
        timeZone,
        date,
        days: 1,
        rules,
        service,
        held: held.map(interval),
        timeOff: timeOff.map(interval),
        notBefore: midnight + now * MINUTE_MS,
      };

      const starts = freeSlots(query);
      expect(starts).toEqual(referenceSlots(query));
      expect(starts.filter((start) => !isWithinHours(visitInterval(start, service), query))).toEqual([]);
      offered += starts.length;
    },
  );
  fc.assert(property, { seed: 20300610, numRuns: 600 });
  expect(offered).toBeGreaterThan(3000);
});
