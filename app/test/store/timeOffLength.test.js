import { expect, test } from 'vitest';
import { lastDayFor } from '../../src/utils/schedule/timeOffLength';

const in2030 = (day) => day && `2030-${day}`;

test.each([
  ['one day moves earlier', ['07-10', '07-10'], '06-10', undefined, '06-10'],
  ['one day moves by a day', ['07-10', '07-10'], '07-09', undefined, '07-09'],
  ['a holiday in the wrong month moves whole', ['07-10', '07-14'], '06-10', undefined, '06-14'],
  ['a holiday begins sooner', ['07-10', '07-14'], '07-08', undefined, '07-14'],
  ['a holiday shrinks to its last day', ['07-10', '07-14'], '07-14', undefined, '07-14'],
  ['a holiday moves past its end', ['07-10', '07-14'], '07-17', undefined, '07-21'],
  ['a night moves whole', ['07-10', '07-11', false], '07-09', undefined, '07-10'],
  ['a chosen last day stays', ['06-10', '06-10'], '08-01', ['06-10', '08-20'], '08-20'],
  ['a chosen last day stays for a sooner start', ['06-10', '06-10'], '08-01', ['08-12', '08-16'], '08-16'],
  ['chosen days in the wrong month move whole', ['06-10', '06-10'], '07-12', ['08-12', '08-16'], '07-16'],
  ['a chosen last day is never before the first', ['06-10', '06-10'], '09-01', ['06-10', '08-20'], '09-01'],
  ['a half-typed first day changes nothing', ['07-10', '07-14'], '', undefined, '07-14'],
])('%s', (_, [first, last, wholeDays = true], newFirst, chosen, expected) => {
  const opened = { firstDay: in2030(first), lastDay: in2030(last), wholeDays };
  const whenChosen = chosen && { firstDay: in2030(chosen[0]), lastDay: in2030(chosen[1]), wholeDays };
  expect(lastDayFor(in2030(newFirst), opened, whenChosen)).toBe(in2030(expected));
});
