import { DAY_MS, STARTER_FORMS } from '@wellness/core';
import { expect, test } from 'vitest';
import { addSamplePractice, SAMPLE_PASSWORD } from '../../scripts/sample/samplePractice';
import { formResponses } from '../src/forms/formResponses';
import { newPractice } from './support/apiClient';
import { valuesOf, withForm } from './support/forms';
import { copyAfter } from './support/syncedCopy';
import { everyRow, startPractice, startServer } from './support/testServer';

async function start(options) {
  const practice = await withForm(await startPractice(options));
  const { api, anonymous, clock } = practice;
  return {
    ...practice,
    works: async ({ formToken }) => (await anonymous.getPublicForm({ formToken })).status !== 404,
    async wait(days) {
      clock.now += days * DAY_MS;
      Object.assign(api.tokens, await api.refresh(api.tokens));
    },
  };
}

test('a response keeps the wording that its client saw, when the question goes and when the form does', async () => {
  const { api, db, form, service, newLink, answer, responses, works } = await start();
  const link = await newLink();
  expect(await answer(link)).toEqual({ status: 204 });
  const [response] = await responses();
  expect(response.answers.find(({ id }) => id === 'pregnant')).toMatchObject({
    label: 'Are you pregnant, or could you be?',
    flagged: true,
    values: ['yes'],
  });
  const questions = form.questions.filter(({ id }) => id !== 'pregnant');
  await api.updateForm({ id: form.id, name: 'Shorter', questions });
  for (let edit = 0; edit < 25; edit++) await api.updateForm({ id: form.id, intro: `Edit ${edit}` });
  expect((await everyRow(db)).formWordings).toHaveLength(1 + 21);
  await api.deleteForm(form);
  expect((await everyRow(db)).formWordings).toMatchObject([{ id: response.wordingId }]);
  expect(await responses()).toEqual([response]);
  expect((await api.listServices()).items).toMatchObject([{ id: service.id, formId: null }]);
  expect(await works(link)).toBe(false);
});

test('answers to a form that was edited meanwhile are taken under the wording that was shown', async () => {
  const { api, form, newLink, answer, responses } = await start();
  const link = await newLink();
  await api.updateForm({ id: form.id, ...STARTER_FORMS.yoga });
  await answer(link);
  expect(await responses()).toMatchObject([{ formName: 'Massage intake', answers: form.questions }]);

  // A link cannot sign words that were replaced before it was made.
  expect((await answer(await newLink())).code).toBe('version_conflict');
  expect((await answer(link, {}, { version: 3 })).code).toBe('version_conflict');
});

test('sending twice makes one response, and other answers make another, up to five a link', async () => {
  const { newLink, answer, responses } = await start();
  const link = await newLink();
  expect(await Promise.all([answer(link), answer(link)])).toEqual([{ status: 204 }, { status: 204 }]);
  const [first, ...others] = await responses();
  expect(others).toEqual([]);
  for (const pain of [1, 2, 3, 4, 4]) expect(await answer(link, { pain })).toEqual({ status: 204 });
  expect((await answer(link, { pain: 5 })).message).toMatch(/used 5 times/);
  const all = await responses();
  expect(all.flatMap((response) => valuesOf(response, 'pain'))).toEqual(['4', '3', '2', '1']);
  expect(all.at(-1)).toEqual(first);
});

test('going back to earlier answers makes them the latest again', async () => {
  const { newLink, answer, responses } = await start();
  const [first, second] = [await newLink(), await newLink()];
  await answer(first, { pain: 1 });
  await answer(second, { pain: 2 });
  await answer(first, { pain: 1 });
  expect((await responses()).flatMap((response) => valuesOf(response, 'pain'))).toEqual(['1', '2', '1']);
});

test('every fault is named at once, and nothing is stored', async () => {
  const { newLink, answer, responses } = await start();
  const faulty = { reason: '', born: '1/2/1990', consent: false, unknown: 'x' };
  const { fields } = await answer(await newLink(), faulty, { signature: null });
  expect(Object.keys(fields).sort()).toEqual([
    'answers',
    'answers.born',
    'answers.consent',
    'answers.reason',
    'signature.date',
    'signature.name',
  ]);
  expect(await responses()).toEqual([]);
});

test('a link gives the questions, and neither answers nor flags, and is not stored', async () => {
  const { anonymous, db, newLink, answer, wait } = await start();
  const link = await newLink();
  expect(link.url).toBe(`http://practice.test/book/f/${link.formToken}`);
  await answer(link);
  const shown = await anonymous.getPublicForm(link);
  expect(shown).toMatchObject({ fullName: 'Zoë Álvarez', answeredAt: '2030-06-10T06:00:00.000Z' });
  expect(JSON.stringify(shown)).not.toMatch(/Sciatica|Almond|Signer|flagged|values/);
  expect(JSON.stringify(await everyRow(db))).not.toContain(link.formToken);
  await wait(1);
  expect((await anonymous.getPublicForm(await newLink())).answeredAt).toBeNull();
});

test('a link lasts 30 days, and is pruned 90 days later', async () => {
  const { db, server, newLink, answer, works, wait } = await start();
  const link = await newLink();
  await wait(29);
  expect(await works(link)).toBe(true);
  await wait(1);
  expect([await works(link), (await answer(link)).status]).toEqual([false, 404]);
  await server.jobs.runAll();
  expect((await everyRow(db)).formLinks).toHaveLength(1);
  await wait(90);
  await server.jobs.runAll();
  expect((await everyRow(db)).formLinks).toEqual([]);
});

test('an eleventh link ends the oldest of its kind', async () => {
  const { newLink, works } = await start();
  const links = [await newLink({ channel: 'text' })];
  for (let count = 0; count < 11; count++) links.push(await newLink());
  expect(await Promise.all(links.map(works))).toEqual([true, false, ...Array(10).fill(true)]);
});

test('a texted link ends with the number that it went to, however that is written', async () => {
  const { api, client, newLink, works } = await start();
  const [texted, shown] = [await newLink({ channel: 'text' }), await newLink()];
  await api.updateClient({ id: client.id, phone: '+12025550143', email: 'zoe@example.com' });
  expect(await works(texted)).toBe(true);
  await api.updateClient({ id: client.id, phone: '+12025550199' });
  expect([await works(texted), await works(shown)]).toEqual([false, true]);
  await api.updateClient({ id: client.id, phone: null });
  expect(await works(texted)).toBe(false);
  expect((await newLink({ channel: 'text' })).message).toBe('This client has no phone number.');
});

test('links end with their client, and with the account', async () => {
  const { api, email, client, newLink, works } = await start();
  const other = await api.createClient({ fullName: 'Theo Lind' });
  const [theirs, others] = [await newLink(), await newLink({ clientId: other.id })];
  await api.deleteClient(client);
  expect([await works(theirs), await works(others)]).toEqual([false, true]);
  await api.deleteAccount({ email });
  expect(await works(others)).toBe(false);
});

test('a service cannot ask for another practice’s form', async () => {
  const { anonymous, form } = await start();
  const { api, service } = await newPractice(anonymous);
  const refusal = { fields: { formId: 'This form does not exist.' } };
  expect(await api.updateService({ id: service.id, formId: form.id })).toMatchObject(refusal);
  expect(await api.createService({ ...service, id: undefined, formId: form.id })).toMatchObject(refusal);
});

test('one address can send answers 60 times an hour', async () => {
  const { newLink, answer } = await start({ server: { env: { RATE_LIMITS: 'on' } } });
  const link = await newLink();
  for (let count = 0; count < 60; count++) expect(await answer(link)).toEqual({ status: 204 });
  expect((await answer(link)).code).toBe('rate_limited');
});

test('a snapshot holds each client’s latest response to each form, however old, and no other old one', async () => {
  const { anonymous, db, clock } = await startServer();
  const email = 'maya@example.com';
  const size = { clients: 450, appointments: 0, daysAhead: 0 };
  const practitionerId = await addSamplePractice(db, email, 'forms', clock.now, size);
  const api = anonymous.as(await anonymous.login({ email, password: SAMPLE_PASSWORD }));
  const formIds = Array.from({ length: 3 }, () => crypto.randomUUID());
  const [{ id: wordingId }] = (await everyRow(db)).formWordings;
  const latest = [];
  // Clients have from none to three forms, so that batches end inside a client's records.
  for (const [index, { id: clientId }] of (await api.listClients()).items.entries()) {
    const rows = formIds.slice(0, index % 4).flatMap((formId) =>
      [400, 800].map((days) => ({
        ...formResponses.wholeRow({ clientId, formId, wordingId, answers: '{}' }),
        ...{ id: crypto.randomUUID(), practitionerId, stamp: 1, createdAt: clock.now - days * DAY_MS },
      })),
    );
    if (rows.length > 0) await db.insertInto('formResponses').values(rows).execute();
    latest.push(...rows.filter((_, position) => position % 2 === 0).map(({ id }) => id));
  }
  const pages = await api.syncPages();
  expect(pages.flatMap(({ changes }) => changes.formResponses ?? [])).toHaveLength(latest.length);
  expect(Object.keys(copyAfter(pages).formResponses).sort()).toEqual(latest.sort());
  expect((await api.exportAccount()).formResponses).toHaveLength(latest.length * 2);
});
