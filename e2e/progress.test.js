import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { loseReply } from './support/network';

const pain = (value) => ({ name: 'Pain', value, unit: '/10' });
const notesOf = async (api, client) => (await api.listNotes({ clientId: client.id })).items;

test('a plain note is one field and one tap, with nothing else until it is touched', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  await user.page.goto(`/clients/${client.id}`);
  await user.field('New note').waitFor();
  expect(await user.page.getByRole('button', { name: /Template|measure|Search notes/ }).count()).toBe(0);
  await user.type('New note', 'Easier');
  await user.tap('Add note');
  await expect.poll(() => notesOf(api, client)).toMatchObject([{ body: 'Easier', measures: [] }]);
});

test('notes start from a template or the last one, and their measures are charted', async ({
  startWorking,
}) => {
  const { user, api, client, clock } = await startWorking();
  await user.page.goto(`/clients/${client.id}`);
  await user.field('New note').click();
  for (const name of ['First assessment', 'SOAP']) {
    await user.tap('Template');
    await user.tap(name);
  }
  expect(await user.field('New note').inputValue()).toBe('Subjective: \nObjective: \nAssessment: \nPlan: ');
  await user.type('New note', 'Subjective: sore');
  await user.tap('Add a measure');
  await user.tap('Pain (0–10)');
  await user.type('Pain (0–10)', '75');
  await user.sees('Enter a number from 0 to 10.');
  await user.type('Pain (0–10)', '7,5');
  await user.tap('Add a measure');
  await user.tap('Another measure');
  await user.type('Measure', 'Grip');
  await user.type('Unit', 'kg');
  await user.type('Value', '1,234');
  await user.sees('“1,234” can be read in two ways');
  await user.type('Value', '31');
  await user.tap('Add note');
  await user.control('button', 'Edit note').waitFor();

  clock.now += 60_000;
  await user.tap('Template');
  await user.tap('Start from the last note');
  await user.sees('Last: 7.5/10 (Today)');
  expect(await user.field('Pain (0–10)').inputValue()).toBe('');
  await user.type('Pain (0–10)', '4');
  await user.tap('Add note');
  await user.sees('Down 3.5 since the first (7.5/10)');
  await user.tap('Show table of Pain (0–10)');
  expect(await user.page.getByRole('cell', { name: '/10' }).allInnerTexts()).toEqual(['4/10', '7.5/10']);
  await expect
    .poll(() => notesOf(api, client))
    .toEqual(
      expect.arrayContaining([expect.objectContaining({ body: 'Subjective: sore', measures: [pain(4)] })]),
    );
});

test('charts and search cover notes that the device does not keep, and say when they cannot', async ({
  startWorking,
}) => {
  const { api, client, signedIn, email } = await startWorking();
  for (const [day, body, measure] of [
    ['2021-03-01', 'Épaule bloquée', pain(9)],
    ['2030-05-01', 'Shoulder easier', { name: 'pain', value: 5, unit: '/ 10' }],
    ['2030-05-15', 'Tired', { name: 'Pain', value: 40, unit: '/100' }],
    ['2030-06-01', 'Shoulder free', pain(2)],
  ])
    await api.createNote({ clientId: client.id, body, measures: [measure], createdAt: `${day}T10:00:00Z` });
  const user = await signedIn(email);
  await user.tab('Clients');
  await user.sees('Zoë Álvarez');
  await user.page.context().setOffline(true);
  await user.tap(/Zoë Álvarez/);
  await user.sees('Down 3 since 1 May 2030');
  await user.sees('Older measures are not saved on this device');
  await user.tap('Search notes');
  await user.type('Words in a note', 'BLOQUEE epaule');
  await user.sees('Found in none of 3 notes on this device');

  await user.page.context().setOffline(false);
  await user.sees('Found in 1 of 4 notes');
  await user.sees('Épaule bloquée');
  await user.seesNo('Shoulder free');
  await user
    .control('img', 'Chart of Pain (0–10): 3 values, from 9/10 on 1 Mar 2021 to 2/10 on 1 Jun 2030')
    .waitFor();
  await user.sees('Down 7 since the first (9/10)');
});

test('a late write-up shows both dates, and a correction whose reply is lost is kept once', async ({
  startWorking,
}) => {
  const { user, api, client, book } = await startWorking();
  const visit = await book('2030-06-03T09:00:00Z');
  const note = await api.createNote({ clientId: client.id, appointmentId: visit.id, measures: [pain(7)] });
  await user.page.goto(`/clients/${client.id}`);
  await user.sees(/Visit: Mon,? 3 Jun/);
  await user.sees('Written: Today');
  await user.tap('Edit note');
  expect(await user.field('Note').inputValue()).toBe('');
  await user.type('Pain (0–10)', '6');
  await loseReply(user, `/progress-notes/${note.id}`);
  await user.tap('Save');
  await user.sees('but it was saved');
  await user.tap('Save');
  await user.tap('Edited: show earlier versions');
  await user.sees('Pain: 7/10');
  expect((await api.getNote(note)).body).toBe('Pain: 6/10');
  expect((await api.listNoteRevisions(note)).items).toHaveLength(1);
});

test('a correction of the text keeps another device’s correction of a measure', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  const note = await api.createNote({ clientId: client.id, body: 'Left knee', measures: [pain(7)] });
  await user.page.goto(`/notes/${note.id}`);
  await user.type('Note', 'Right knee');
  await api.updateNote({ id: note.id, measures: [pain(5)] });
  await user.tap('Save');
  await user.sees('This note changed elsewhere: Pain: 5/10');
  await user.tap('Save');
  await expect.poll(() => api.getNote(note)).toMatchObject({ body: 'Right knee', measures: [pain(5)] });
});

test('an old note and its history open from their addresses', async ({ startWorking }) => {
  const { api, client, signedIn, email } = await startWorking();
  const { id } = await api.createNote({
    clientId: client.id,
    body: 'Left',
    createdAt: '2021-03-01T10:00:00Z',
  });
  await api.updateNote({ id, body: 'Right' });
  await api.createNote({ clientId: client.id, body: 'Lately' });
  const user = await signedIn(email);
  await user.page.goto(`/notes/${id}/history`);
  await user.sees('Left');
  await user.page.goto(`/notes/${id}`);
  expect(await user.field('Note').inputValue()).toBe('Right');
});

test('a measure taken while completing a visit becomes that visit’s note', async ({ startWorking }) => {
  const { user, api, client, book } = await startWorking();
  const { id } = await book(monday('06:00'), { overrideAvailability: true });
  await user.page.goto(`/appointments/${id}`);
  await user.tap('Mark completed');
  await user.field('Note').click();
  await user.tap('Add a measure');
  await user.tap('Pain (0–10)');
  await user.type('Pain (0–10)', '3');
  await user.tap('Complete visit');
  await expect.poll(() => notesOf(api, client)).toMatchObject([{ appointmentId: id, body: 'Pain: 3/10' }]);
});

test('a preset is edited although another device edits it too, and a template is added', async ({
  startWorking,
}) => {
  const { user, api } = await startWorking();
  const templates = async () => (await api.listNoteTemplates()).items;
  const soap = (await templates()).find(({ name }) => name === 'SOAP');
  await user.tab('Settings');
  await user.tap(/Note templates/);
  await user.tap(/^SOAP/);
  await user.type('Text', 'S:\nO:\nA:\nP:');
  await api.updateNoteTemplate({ id: soap.id, name: 'Short SOAP' });
  await user.tap('Save');
  await user.sees('This template changed elsewhere');
  await user.tap('Save');
  await user.sees('S · O · A · P');

  await user.tap('New template');
  await user.type('Name', 'Discharge');
  await user.type('Text', 'Outcome:');
  await user.tap('Save');
  await user.tap(/^First assessment/);
  await user.tap('Offer for new notes', 'switch');
  await user.tap('Save');
  await user.sees('Hidden');
  await user.tap('Back');
  await user.tab('Clients');
  await user.tap(/Zoë Álvarez/);
  await user.field('New note').click();
  await user.tap('Template');
  expect(await user.control('group', 'Templates').getByRole('button').allInnerTexts()).toEqual([
    'Discharge',
    'Short SOAP',
  ]);
});

test('after a merge the last note is still the practitioner’s own, however old', async ({ startWorking }) => {
  const { api, client, book, signedIn, email } = await startWorking();
  await api.createNote({ clientId: client.id, body: 'Back then', createdAt: '2021-03-01T10:00:00Z' });
  await api.mergeClient({ id: (await api.createClient({ fullName: 'Zo Alvarez' })).id, intoId: client.id });
  const { id } = await book(monday('14:00'));
  const user = await signedIn(email);
  await user.page.goto(`/appointments/${id}`);
  await user.sees('Back then');
  await user.field('New note').click();
  await user.tap('Template');
  await user.tap('Start from the last note');
  expect(await user.field('New note').inputValue()).toBe('Back then');
});

test('a half-written note follows its client into a merge on another device', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  const remaining = await api.createClient({ fullName: 'Zoe Alvarez-Lind' });
  await user.page.goto(`/clients/${client.id}`);
  await user.type('New note', 'Half a thou');
  await api.mergeClient({ id: client.id, intoId: remaining.id });
  await user.sees('Zoe Alvarez-Lind');
  await user.tap('Add note');
  await expect
    .poll(async () => (await notesOf(api, remaining)).map(({ body }) => body))
    .toContain('Half a thou');
});
