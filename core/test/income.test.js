import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, guardCell, periodsOf, taxYearOf, unguardCell } from '../src';

test.each([
  ['2030-04-05', '04-06', '2029-04-06', '2030-04-05'],
  ['2030-04-06', '04-06', '2030-04-06', '2031-04-05'],
  ['2030-12-31', '01-01', '2030-01-01', '2030-12-31'],
  ['2028-02-29', '03-01', '2027-03-01', '2028-02-29'],
  ['2030-01-01', '12-31', '2029-12-31', '2030-12-30'],
])('%s is in the tax year from %s that runs from %s to %s', (date, firstDay, from, to) => {
  expect(taxYearOf(date, firstDay)).toEqual({ from, to });
});

test('a range is cut into few enough periods, which leave no day out', () => {
  const cutsWell = fc.property(fc.nat(20_000), fc.nat(5000), (first, more) => {
    const from = addDays('1970-01-01', first);
    const range = { from, to: addDays(from, more) };
    const periods = periodsOf(range);
    expect(periods.length).toBeLessThanOrEqual(62);
    expect(periods.map((period) => period.from)).toEqual([
      from,
      ...periods.slice(0, -1).map(({ to }) => addDays(to, 1)),
    ]);
    expect(periods.at(-1).to).toBe(range.to);
  });
  fc.assert(cutsWell, { seed: 1 });
});

test.each([
  ['=1+1', "'=1+1"],
  ['+44 7700 900123', "'+44 7700 900123"],
  ['-stiff', "'-stiff"],
  ['@home', "'@home"],
  ['07700900123', "'07700900123"],
  ['447700900123', "'447700900123"],
  ["'=1", "''=1"],
  ["'t Hart", "'t Hart"],
  ['07700 900123', '07700 900123'],
  ['09:00', '09:00'],
])('%s is written as %s', (text, cell) => {
  expect(guardCell(text)).toBe(cell);
});

test('any text comes back from its cell as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@\t01a ") });
  fc.assert(
    fc.property(text, (typed) => unguardCell(guardCell(typed)) === typed),
    { seed: 1, numRuns: 2000 },
  );
});
