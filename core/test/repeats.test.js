import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import {
  addDays,
  minutesOn,
  movedRule,
  moveWithFollowing,
  occurrencesOn,
  repeatDates,
  repeatRuleOf,
  weekdayOf,
} from '../src';

const ODD_ZONES = [
  'Australia/Lord_Howe',
  'Antarctica/Troll',
  'America/Havana',
  'America/Santiago',
  'Pacific/Chatham',
  'America/New_York',
];
const DATE = 'YYYY-MM-DD';

/** Walks the calendar a day at a time. */
function referenceStarts(first, timeZone, { unit, every, weekdays, count }, weekStart) {
  const local = moment.tz(first, timeZone);
  const anchor = moment.utc(local.format(DATE));
  const nth = Math.ceil(anchor.date() / 7);
  const starts = [];
  for (let day = anchor.clone(), [weeks, months] = [0, 0]; starts.length < count;) {
    const isNth = nth === 5 ? day.date() + 7 > day.daysInMonth() : Math.ceil(day.date() / 7) === nth;
    const meets =
      unit === 'week'
        ? weeks % every === 0 && (weekdays ?? [anchor.isoWeekday()]).includes(day.isoWeekday())
        : months % every === 0 && day.isoWeekday() === anchor.isoWeekday() && isNth;
    if (meets)
      starts.push(
        day.isSame(anchor) ? first : +moment.tz(`${day.format(DATE)} ${local.format('HH:mm')}`, timeZone),
      );
    day.add(1, 'day');
    weeks += Number(day.isoWeekday() === weekStart);
    months += Number(day.date() === 1);
  }
  return starts;
}

const weekday = fc.integer({ min: 1, max: 7 });
const series = fc.record({
  timeZone: fc.constantFrom(...ODD_ZONES),
  day: fc.nat(730),
  // Clocks change in the small hours.
  quarter: fc.oneof(fc.nat(14), fc.nat(95)),
  weekStart: weekday,
  repeat: fc.record({
    unit: fc.constantFrom('week', 'month'),
    every: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 12 })),
    weekdays: fc.option(fc.uniqueArray(weekday, { minLength: 1 }), { nil: undefined }),
    count: fc.integer({ min: 1, max: 40 }),
  }),
});

const firstOf = ({ timeZone, day, quarter }) =>
  +moment.tz('2030-01-01', timeZone).add(day, 'days') + quarter * 900_000;

test('repeats agree with a walk through the calendar, and an extension continues where they stop', () => {
  fc.assert(
    fc.property(series, (given) => {
      const { timeZone, repeat, weekStart } = given;
      const first = firstOf(given);
      const rule = repeatRuleOf(first, repeat, given);
      const dates = repeatDates(rule, repeat);
      expect(occurrencesOn(dates, rule, timeZone, first).map(({ start }) => start)).toEqual(
        referenceStarts(first, timeZone, repeat, weekStart),
      );
      expect(repeatDates(rule, { until: dates.at(-1) }, dates[0])).toEqual(dates.slice(1));
    }),
    { seed: 13, numRuns: 300 },
  );
});

test('after moves, the rule goes on as the dates of a longer series would have moved', () => {
  const move = fc.record({ index: fc.nat(), days: fc.integer({ min: -20, max: 20 }), minutes: fc.nat(1439) });
  fc.assert(
    fc.property(series, fc.array(move, { minLength: 1, maxLength: 3 }), (given, moves) => {
      const rule = repeatRuleOf(firstOf(given), given.repeat, given);
      const count = given.repeat.count + 7;
      const timesOf = (by, ...range) =>
        repeatDates(by, ...range).map((date) => ({ date, minutes: minutesOn(date, by) }));
      let longer = timesOf(rule, { count: count + 60 });
      let soFar = { rule, lastDate: longer[count - 1].date };
      for (const { index, days, minutes } of moves) {
        const from = longer[index % count];
        const to = { date: addDays(from.date, days), minutes };
        // A rule meets once a day.
        if (days % 7 !== 0 && soFar.rule.weekdays.includes(weekdayOf(to.date))) continue;
        const made = moveWithFollowing(soFar.rule, { usual: from, from, to });
        expect(made.apply(from)).toEqual(to);
        [longer, soFar] = [longer.map(made.apply), movedRule(soFar, made)];
      }
      const inOrder = (times) => times.toSorted((a, b) => a.date.localeCompare(b.date));
      // An extension must never make a date that exists already.
      expect(longer.slice(0, count).filter(({ date }) => date > soFar.lastDate)).toEqual([]);
      if (moves.length === 1) expect(soFar.lastDate).toBe(inOrder(longer.slice(0, count)).at(-1).date);
      expect(timesOf(soFar.rule, { count: 8 }, soFar.lastDate)).toEqual(
        inOrder(longer.filter(({ date }) => date > soFar.lastDate)).slice(0, 8),
      );
    }),
    { seed: 13, numRuns: 300 },
  );
});
