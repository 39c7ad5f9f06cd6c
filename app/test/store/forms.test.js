import { DAY_MS, isoOf } from '@wellness/core';
import { expect, test } from 'vitest';
import { recordsToKeep } from '../../src/redux/cache/prune';

test('a device keeps each client’s latest answer to each question, however old', () => {
  const now = Date.parse('2030-06-10');
  const responses = [
    ['kept: latest intake', 'jo', 'intake', 900, { pain: ['2'] }],
    ['dropped: earlier intake', 'jo', 'intake', 1000, { pain: ['5'] }],
    ['kept: the only word on medicines', 'jo', 'intake', 1100, { medication: ['Warfarin'] }],
    ['kept: latest consent', 'jo', 'consent', 1],
    ['kept: recent consent', 'jo', 'consent', 80],
    ['dropped: old consent', 'jo', 'consent', 100],
    ['kept: another client’s', 'theo', 'intake', 2000],
  ].map(([id, clientId, formId, days, answers = {}]) => {
    return { id, clientId, formId, wordingId: formId, answers, createdAt: isoOf(now - days * DAY_MS) };
  });
  const formResponses = Object.fromEntries(responses.map((response) => [response.id, response]));
  expect(recordsToKeep({ formResponses }, 'formResponses', now)).toEqual(
    responses.filter(({ id }) => id.startsWith('kept')),
  );
});
