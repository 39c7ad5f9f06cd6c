import { expect, test } from 'vitest';
import { canOverride, whyNotBookable } from '../src';

const at = (time) => Date.parse(`2030-06-11T${time}:00Z`);
const span = (from, to) => ({ start: at(from), end: at(to) });
const tuesday = (startLocal, endLocal) => [{ weekday: 2, startLocal, endLocal }];
const LENGTH = { durationMin: 45, bufferMin: 15 };

const diary = {
  held: [span('10:00', '11:00'), { ...span('11:00', '12:00'), completed: true }],
  hours: {
    timeZone: 'UTC',
    rules: tuesday('09:00', '18:00'),
    serviceHours: tuesday('09:00', '17:00'),
    timeOff: [span('13:00', '14:00')],
    busy: [span('15:00', '16:00')],
  },
};

test.each([
  ['09:00', undefined],
  ['09:05', 'taken', false],
  ['10:30', 'taken', false],
  ['11:00', 'completed', true],
  // A buffer may run into time off.
  ['12:15', undefined],
  ['12:30', 'timeOff', true],
  ['15:00', 'busy', true],
  ['17:00', 'outsideServiceHours', true],
  ['17:30', 'outsideHours', true],
])('a visit at %s: %s', (time, problem, overridable) => {
  const found = whyNotBookable(at(time), LENGTH, diary);
  expect([found, found && canOverride(found)]).toEqual([problem, overridable]);
});

test('a seat needs a class with room, which cannot be overridden', () => {
  const classes = [
    { start: at('09:00'), placesLeft: 1 },
    { start: at('10:00'), placesLeft: 0 },
  ];
  const problems = ['09:00', '10:00', '11:00'].map((time) => whyNotBookable(at(time), LENGTH, { classes }));
  expect(problems).toEqual([undefined, 'full', 'noClass']);
  expect(problems.slice(1).map(canOverride)).toEqual([false, false]);
});
