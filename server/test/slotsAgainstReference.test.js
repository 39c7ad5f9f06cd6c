import { isoOf, MINUTE_MS } from '@wellness/core';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { newPractice } from './support/apiClient';
import { startServer } from './support/testServer';

const STEP_MS = 15 * MINUTE_MS;
const DAYS = 3;

// Each date is the eve of a clock change: of half an hour, of two hours, at midnight, and at odd offsets.
const CHANGES = [
  ['Australia/Lord_Howe', '2030-10-05'],
  ['Antarctica/Troll', '2030-10-26'],
  ['America/Havana', '2030-11-02'],
  ['America/Santiago', '2030-09-07'],
  ['Pacific/Chatham', '2030-09-28'],
  ['America/St_Johns', '2030-11-02'],
];

const timeOf = (quarter) => (quarter === 96 ? '24:00' : moment.utc(quarter * STEP_MS).format('HH:mm'));
const ranges = fc
  .uniqueArray(fc.integer({ min: 0, max: 96 }), { minLength: 4, maxLength: 4 })
  .map((edges) => edges.sort((a, b) => a - b).map(timeOf))
  .map(([a, b, c, d]) => [
    { startLocal: a, endLocal: b },
    { startLocal: c, endLocal: d },
  ]);
const week = fc
  .array(ranges, { minLength: 7, maxLength: 7 })
  .map((days) => days.flatMap((day, index) => day.map((range) => ({ ...range, weekday: index + 1 }))));

/** Looks at every quarter of an hour in turn. */
function referenceSlots({ timeZone, dates, rules, hours, ownDay, ownRanges, classes, quarters, bufferMin }) {
  const instant = (date, time) =>
    time === '24:00'
      ? +moment.tz(moment.utc(date).add(1, 'day').format('YYYY-MM-DD'), timeZone)
      : +moment.tz(`${date} ${time}`, timeZone);
  return dates.flatMap((date, day) => {
    const ofWeekday = (all) => all.filter(({ weekday }) => weekday === moment.utc(date).isoWeekday());
    const open = day === ownDay ? ownRanges : ofWeekday(rules);
    const both = open.flatMap((a) =>
      (hours ? ofWeekday(hours) : [a]).map((b) => [
        [a.startLocal, b.startLocal].sort()[1],
        [a.endLocal, b.endLocal].sort()[0],
      ]),
    );
    const isOpen = (at) =>
      both.some(([from, to]) => from < to && instant(date, from) <= at && at < instant(date, to));
    const found = [];
    for (
      let start = instant(date, '00:00');
      start + quarters * STEP_MS <= instant(date, '24:00');
      start += STEP_MS
    ) {
      const heldUntil = start + quarters * STEP_MS + bufferMin * MINUTE_MS;
      const fits = Array.from({ length: quarters }).every((_, index) => isOpen(start + index * STEP_MS));
      if (fits && !classes.some((each) => each < heldUntil && start < each + 70 * MINUTE_MS))
        found.push(isoOf(start));
    }
    return found;
  });
}

test('with classes and both kinds of hours, the slots are a simple reference’s, and each can be booked', async () => {
  const { anonymous } = await startServer();
  let booked = 0;
  const scene = fc.record({
    change: fc.constantFrom(...CHANGES),
    rules: week,
    hours: fc.option(week, { freq: 4 }),
    ownDay: fc.nat(DAYS),
    ownRanges: ranges,
    classQuarters: fc.array(fc.nat(DAYS * 96), { maxLength: 6 }),
    quarters: fc.integer({ min: 1, max: 6 }),
    bufferMin: fc.constantFrom(0, 10, 45),
  });
  await fc.assert(
    fc.asyncProperty(scene, async ({ change: [timeZone, date], classQuarters, ...given }) => {
      const { rules, hours, quarters, bufferMin, ownDay, ownRanges } = given;
      const { api, service, book } = await newPractice(anonymous, {
        profile: { timeZone },
        rules,
        service: { hours, bufferMin, durationMin: quarters * 15 },
      });
      const dates = Array.from({ length: DAYS }, (_, day) =>
        moment.utc(date).add(day, 'days').format('YYYY-MM-DD'),
      );
      if (dates[ownDay]) await api.setDateHours({ date: dates[ownDay], ranges: ownRanges });
      const yoga = await api.createService({
        name: 'Yoga',
        durationMin: 60,
        bufferMin: 10,
        priceMinor: 0,
        capacity: 2,
      });
      const classes = [];
      for (const quarter of classQuarters) {
        const start = +moment.tz(date, timeZone) + quarter * STEP_MS;
        const made = await api.createClass({
          serviceId: yoga.id,
          startsAt: isoOf(start),
          overrideAvailability: true,
        });
        expect(made.code).toBe(
          classes.some((other) => Math.abs(other - start) < 70 * MINUTE_MS) ? 'overlap' : undefined,
        );
        if (!made.code) classes.push(start);
        if (!made.code && quarter % 2) await book(made.startsAt, { serviceId: yoga.id });
      }
      const slots = (await api.listSlots({ serviceId: service.id, date, days: DAYS })).items.map(
        ({ startsAt }) => startsAt,
      );
      expect(slots).toEqual(referenceSlots({ ...given, timeZone, dates, classes }));
      if (slots.length === 0) return;
      expect((await book(slots[Math.floor(slots.length / 2)])).status).toBe('confirmed');
      booked++;
    }),
    { seed: 13, numRuns: 60 },
  );
  expect(booked).toBeGreaterThan(40);
});
