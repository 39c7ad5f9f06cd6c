import { DAY_MS, isoOf } from '@wellness/core';
import { afterEach, expect, test, vi } from 'vitest';
import { withForm } from '../../../server/test/support/forms';
import { startPractice } from '../../../server/test/support/testServer';
import { recordsToKeep } from '../../src/redux/cache/prune';
import { selectLatestAnswersOf } from '../../src/redux/forms/selectors';
import { withChoices } from '../../src/utils/forms/withChoices';
import { pass, signInOn, SimulatedDevice, startFakeClock } from './simulatedDevice';

afterEach(() => vi.useRealTimers());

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

test('a new device shows an old answer that a later, reworded form left blank, also offline', async () => {
  const { api, server, email, client, clock, form, newLink, answer } = await withForm(await startPractice());
  const link = await newLink();
  const firstAt = isoOf(clock.now);
  await answer(link, { medication: 'Warfarin', allergies: 'Nuts' });
  const questions = form.questions.map((each) =>
    each.id === 'medication' ? { ...each, label: 'Pills?' } : each,
  );
  await api.updateForm({ id: form.id, questions });
  clock.now += DAY_MS;
  await answer(link, { allergies: 'Latex' }, { version: 2 });

  clock.now += 200 * DAY_MS;
  startFakeClock(clock.now);
  const device = await signInOn(new SimulatedDevice(server).start(), email);
  await pass(1000, 10);
  Object.assign(device, { signal: false }).restart();
  await pass(200);
  const [{ flagged }] = selectLatestAnswersOf(device.state, client.id);
  expect(flagged.filter(({ id }) => ['medication', 'allergies'].includes(id))).toEqual([
    expect.objectContaining({
      label: expect.stringMatching(/^Which medicines/),
      values: ['Warfarin'],
      earlierAt: firstAt,
    }),
    expect.objectContaining({ values: ['Latex'] }),
  ]);
});

test('a choice keeps its part while it is reworded, and a new one is watched for', () => {
  const question = { choices: ['Asthma', 'Vegan', 'None'], watchFor: ['Asthma'], noneChoice: 'None' };
  expect(withChoices(question, ['Asthma, severe', 'Vegan', 'Nichts'])).toMatchObject({
    watchFor: ['Asthma, severe'],
    noneChoice: 'Nichts',
  });
  expect(withChoices(question, ['Asthma', 'Gout', 'Vegan', 'None']).watchFor).toEqual(['Asthma', 'Gout']);
});
