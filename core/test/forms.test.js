import { expect, test } from 'vitest';
import {
  checkAnswers,
  DAY_MS,
  fieldErrorsOf,
  formFields,
  inWording,
  isFormDue,
  PRACTICE_TYPES,
  readingsOfDate,
  STARTER_FORMS,
  wordAnswer,
} from '../src';
import { inEnglish } from '../src/words';

const TODAY = '2030-06-10';

test.each([
  '1990-03-27',
  '1990/3/27',
  '19900327',
  '27031990',
  '27/03/1990',
  '27.3.1990',
  '27. 3. 90',
  '3/27/90',
  ' 27 - 03 - 1990 ',
  '27 MARCH 1990',
  '27mar1990',
  'Mar. 27th, 1990',
  'Tuesday, the 27th of March 1990',
  '27. März 1990',
  '27 mars 1990',
  '27 de marzo de 1990',
  '1990年3月27日',
  '1990년 3월 27일',
  '٢٧/٠٣/١٩٩٠',
  '２７／３／１９９０',
])('%s is 27 March 1990', (typed) => {
  expect(readingsOfDate(typed, TODAY)).toEqual(['1990-03-27']);
});

test.each([
  ['03/04/1990', ['1990-03-04', '1990-04-03']],
  ['4/4/1990', ['1990-04-04']],
  ['1 May 31', ['1931-05-01', '2031-05-01']],
  ['1 Sept 15', ['2015-09-01']],
  ['29 Feb 2000', ['2000-02-29']],
  ...['29 Feb 1990', '31/4/1990', '0/0/1990', '13/13/1990', 'March 1990', '1990', '1 jui 1990'].map(
    (typed) => [typed, []],
  ),
  ...['27/3/990', '27/3/0090', '1/2/3/4', 'last spring', ''].map((typed) => [typed, []]),
])('“%s” can be %j', (typed, readings) => {
  expect(readingsOfDate(typed, TODAY)).toEqual(readings);
});

test.each(PRACTICE_TYPES)('the starter form for %s saves as it is, with flags and a consent', (type) => {
  const starter = STARTER_FORMS[type];
  expect(formFields.parse(starter)).toEqual(starter);
  expect(starter.questions.some(({ flagged }) => flagged)).toBe(true);
  expect(starter.questions.some(({ kind, required }) => kind === 'consent' && required)).toBe(true);
});

const many = (count, fields) => Array.from({ length: count }, (_, index) => ({ id: `q${index}`, ...fields }));

test.each([
  [[], 'questions', /Add a question/],
  [many(51, { kind: 'text', label: 'Why?' }), 'questions', /at most 50/],
  [many(5, { kind: 'consent', label: 'x'.repeat(3000) }), 'questions', /12,000/],
  [many(2, { id: 'same', kind: 'text', label: 'Why?' }), 'questions', /same id/],
  [many(1, { kind: 'text', label: ' ' }), 'questions.0.label', /Enter the wording/],
  [many(1, { kind: 'text', label: 'x'.repeat(301) }), 'questions.0.label', /at most 300/],
  [many(1, { kind: 'oneOf', label: 'Which?', choices: ['One', ' '] }), 'questions.0.choices', /two/],
  [many(1, { kind: 'anyOf', label: 'Which?', choices: ['One', 'ONE '] }), 'questions.0.choices', /same/],
  [[null], 'questions.0', /Give a question/],
])('a form with faulty questions is refused, with the cause (%#)', (questions, field, message) => {
  const { error } = formFields.safeParse({ name: 'Intake', questions });
  expect(fieldErrorsOf(error)).toEqual({ [field]: expect.stringMatching(message) });
});

test('blank lines among the choices count for nothing, not even towards their limit', () => {
  const choices = Array.from({ length: 20 }, (_, index) => `Choice ${index}`);
  const spaced = choices.flatMap((choice) => [` ${choice}`, '']);
  const questions = many(1, { kind: 'oneOf', label: 'Which?', choices: spaced });
  expect(formFields.parse({ name: 'Intake', questions }).questions[0].choices).toEqual(choices);
});

function answer(kind, sent, fields) {
  const question = { id: 'constructor', kind, label: '?', choices: ['Light', 'Firm'], ...fields };
  const signature = { name: 'Jo', date: TODAY };
  const given = sent === undefined ? {} : { constructor: sent };
  const { answers, errors } = checkAnswers([question], { answers: given, signature }, TODAY);
  return (
    errors?.['answers.constructor'](inEnglish) ??
    wordAnswer(inWording({ answers }, { questions: [question] }).answers[0], (date) => date)
  );
}

test.each([
  ['text', ' Two\r\nlines ', 'Two\nlines'],
  ['text', undefined, 'Not answered'],
  ['text', 'x'.repeat(2001), 'Use at most 2000 characters.'],
  ['text', { nested: true }, 'Give text, a number, true or false.'],
  ['yesNo', false, 'No'],
  ['yesNo', ' YES', 'Yes'],
  ['yesNo', 'maybe', 'Answer yes or no.'],
  ['oneOf', 'firm', 'Firm'],
  ['oneOf', ['Firm', 'Light'], 'These are too many answers for this question.'],
  ['anyOf', ['Firm', 'Light'], 'Light\nFirm'],
  ['anyOf', ['Hard'], 'Choose from the list.'],
  ['anyOf', [], 'None ticked'],
  ['scale', 0, '0 of 10'],
  ['scale', 11, 'Choose a whole number from 0 to 10.'],
  ['scale', '6,5', 'Choose a whole number from 0 to 10.'],
  ['date', '3/4/90', 'This could be 4 March 1990 or 3 April 1990. Write out the one that you mean.'],
  ['consent', undefined, 'Not agreed'],
  ['consent', true, 'Agreed'],
])('a %s question reads %j (%#)', (kind, sent, shown) => {
  expect(answer(kind, sent)).toBe(shown);
});

test('no and 0 answer a required question, but no is no consent', () => {
  const required = { required: true };
  expect([answer('yesNo', false, required), answer('scale', 0, required)]).toEqual(['No', '0 of 10']);
  expect(answer('text', ' \u200b', required)).toBe('Answer this question.');
  expect(answer('consent', false, required)).toMatch(/^Tick the box/);
});

test('a consent is signed with a name and today’s date, in whichever order that is typed', () => {
  const sign = (agreed, signature) =>
    checkAnswers([{ id: 'c', kind: 'consent', label: '?' }], { answers: { c: agreed }, signature }, TODAY);
  for (const date of ['10/6/30', '06/10/2030', 'June 10, 2030'])
    expect(sign(true, { name: '李明', date }).signature).toEqual({
      name: '李明',
      date: TODAY,
      guardian: false,
    });
  expect(sign(true, { name: 'Jo', date: '9 June 2030' }).signature.date).toBe('2030-06-09');
  const { errors } = sign(true, { name: '-', date: '27 March 1990' });
  expect(Object.entries(errors).map(([field, fault]) => [field, fault(inEnglish)])).toEqual([
    ['signature.name', 'Type your full name.'],
    ['signature.date', 'Enter today’s date, 10 June 2030.'],
  ]);
  expect(sign(false, { name: '', date: TODAY }).signature).toBeNull();
});

test('a yearly form is due if it would be a year old at the visit, from a month before that', () => {
  const isDue = (daysOld, daysAhead, yearly = true) =>
    isFormDue(-daysOld * DAY_MS, { yearly, startsAt: daysAhead * DAY_MS }, 0);
  expect([isDue(360, 4), isDue(360, 5), isDue(0, 400), isDue(340, 400)]).toEqual([false, true, false, true]);
  expect(isDue(4000, 1, false)).toBe(false);
  expect(isFormDue(undefined, { yearly: false, startsAt: 0 }, 0)).toBe(true);
});
