import { expect, test } from 'vitest';
import {
  asWatchedToday,
  checkAnswers,
  fieldErrorsOf,
  formFields,
  latestAnswersOf,
  STARTER_FORMS,
  watchedIn,
} from '../src';
import { inEnglish } from '../src/words';

const asked = (type, id) => STARTER_FORMS[type].questions.find((question) => question.id === id);
const yesNo = (label, watchFor) => ({ id: 'q', kind: 'yesNo', label, flagged: true, watchFor });
const several = (fields) => ({ id: 'q', kind: 'anyOf', label: 'Any?', ...fields });

test.each([
  [asked('yoga', 'touch'), ['No'], ['No']],
  [asked('yoga', 'touch'), ['Ask me each time'], ['Ask me each time']],
  [asked('yoga', 'touch'), ['Yes'], []],
  [asked('yoga', 'pregnant'), ['yes'], ['yes']],
  [asked('yoga', 'pregnant'), ['no'], []],
  [asked('yoga', 'conditions'), ['Asthma', 'None of these'], ['Asthma']],
  [asked('yoga', 'injuries'), ['N/A.'], []],
  [asked('yoga', 'injuries'), ['No feeling in my left foot'], ['No feeling in my left foot']],
  [yesNo('Has your doctor cleared you?', ['no']), ['no'], ['no']],
  [yesNo('Has your doctor cleared you?', ['no']), [], []],
  [{ kind: 'scale', watchFor: ['0', '1'] }, ['0'], ['0']],
  [several({ choices: ['Asthma', 'Nichts davon'], noneChoice: 'Nichts davon' }), ['Nichts davon'], []],
  [{ kind: 'consent' }, [], ['no']],
])('a question says which answer to watch for (%#)', (question, values, watched) => {
  expect(watchedIn({ ...question, values })).toEqual(watched);
});

test('what is watched for today counts in an earlier answer, unless the question was turned round', () => {
  const refusal = { ...yesNo('May we touch you?'), values: ['no'] };
  expect(watchedIn(asWatchedToday(refusal, yesNo('May we touch you?', ['no'])))).toEqual(['no']);
  const turned = yesNo('Do you mind being touched?', ['yes']);
  expect(watchedIn(asWatchedToday({ ...refusal, watchFor: ['no'] }, turned))).toEqual(['no']);
  expect(watchedIn(asWatchedToday({ ...refusal, watchFor: ['no'], values: ['yes'] }, turned))).toEqual([]);
});

test.each([
  [{ choices: ['Asthma', 'None of these'] }, true],
  [{ choices: ['Asthma', 'NONE of the above.'] }, true],
  [{ choices: ['Asthma', 'Nichts davon'], noneChoice: 'Nichts davon' }, true],
  [{ choices: ['Asthma', 'None'], noneChoice: null }, false],
  [{ choices: ['Asthma', 'No appetite'] }, false],
])('of %j, the last rules out the first: %s', (fields, isRefused) => {
  const check = (q) => checkAnswers([several(fields)], { answers: { q } }, '2030-06-10');
  expect(check(fields.choices).errors?.['answers.q'](inEnglish)).toEqual(
    isRefused ? expect.stringContaining(`“${fields.choices[1]}” cannot go with`) : undefined,
  );
  expect(check([fields.choices[1]]).answers).toEqual({ q: [fields.choices[1]] });
});

test('a question watches only for answers that it can have', () => {
  const parse = (fields) =>
    formFields.safeParse({ name: 'Intake', questions: [several({ choices: ['A ', '', 'B'], ...fields })] });
  expect(parse({ watchFor: ['A ', ''] }).data.questions[0].watchFor).toEqual(['A']);
  expect(Object.keys(fieldErrorsOf(parse({ watchFor: ['C'], noneChoice: 'D' }).error))).toEqual([
    'questions.0.watchFor',
    'questions.0.noneChoice',
  ]);
});

test('a blank leaves the earlier answer standing, and an unticked consent does not', () => {
  const answer = (id, kind, ...values) => ({ id, kind, values });
  const newer = [answer('medicines', 'text'), answer('pain', 'scale', '2'), answer('photos', 'consent')];
  const older = [
    answer('medicines', 'text', 'Warfarin'),
    answer('pain', 'scale', '7'),
    answer('photos', 'consent', 'yes'),
    answer('removed', 'text', 'Latex'),
  ];
  expect(
    latestAnswersOf([
      { answers: newer, createdAt: '2030' },
      { answers: older, createdAt: '2029' },
    ]),
  ).toEqual([{ ...older[0], earlierAt: '2029' }, newer[1], newer[2], { ...older[3], earlierAt: '2029' }]);
});
