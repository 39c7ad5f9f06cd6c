import { isoOf, MINUTE_MS } from '@wellness/core';
import { describe, expect, test } from 'vitest';
import { eraseAgain } from '../src/hosting/backups/eraseAgain';
import { Hindsight } from '../src/hosting/backups/hindsight';
import { newPractice } from './support/apiClient';
import { everyRow, monday, startPractice } from './support/testServer';

const pain = (value) => ({ name: 'Pain', value, unit: '/10' });

async function startWithNote(fields) {
  const practice = await startPractice();
  const { api, client } = practice;
  const { id } = await api.createNote({ clientId: client.id, ...fields });
  return {
    ...practice,
    id,
    correct: (changes) => api.updateNote({ id, ...changes }),
    earlier: async () => (await api.listNoteRevisions({ id })).items,
  };
}

describe('measures', () => {
  test('a note of measures alone states them, and goes on doing so', async () => {
    const { api, id, correct, earlier } = await startWithNote({ measures: [pain(7)] });
    expect((await api.getNote({ id })).body).toBe('Pain: 7/10');
    expect((await correct({ measures: [pain(6)] })).body).toBe('Pain: 6/10');
    // A caller that sends back the body which it read, and then sends all that again.
    for (let tries = 0; tries < 2; tries++)
      expect((await correct({ body: 'Pain: 6/10', measures: [pain(5)] })).body).toBe('Pain: 5/10');
    expect(await earlier()).toHaveLength(2);
    expect((await correct({ measures: [] })).fields).toEqual({ body: 'Write a note first.' });
    await correct({ body: 'Easier' });
    expect((await correct({ measures: [pain(4)] })).body).toBe('Easier');
    expect((await correct({ body: ' ' })).body).toBe('Pain: 4/10');
  });

  test.each([
    [[], 'body'],
    [[pain(11)], 'measures.0.value'],
    [[pain('6')], 'measures.0.value'],
    [[{ name: ' ', value: 1 }], 'measures.0.name'],
    [[pain(6), { name: 'PAIN', value: 5, unit: '/ 10' }], 'measures.1.name'],
    [Array.from({ length: 21 }, (_, value) => ({ name: `M${value}`, value })), 'measures'],
  ])('%j is refused at %s', async (measures, field) => {
    const { api, client } = await startPractice();
    expect(Object.keys((await api.createNote({ clientId: client.id, measures })).fields)).toEqual([field]);
  });

  test('a client’s are listed over all their history, a late write-up at its visit', async () => {
    const { api, client, book } = await startPractice();
    const add = (fields) => api.createNote({ clientId: client.id, ...fields });
    const visit = await book('2029-06-04T09:00:00Z');
    await add({ measures: [pain(8), { name: 'Steps', value: 900 }], createdAt: '2020-01-01T09:00:00Z' });
    await add({ measures: [pain(3)], createdAt: '2030-01-01T09:00:00Z' });
    await add({ measures: [pain(5)], appointmentId: visit.id });
    await add({ body: 'No measures' });
    await api.deleteNote(await add({ measures: [pain(0)] }));
    expect((await api.listMeasures(client)).items).toMatchObject([
      { ...pain(8), at: '2020-01-01T09:00:00.000Z' },
      { name: 'Steps', value: 900, unit: null },
      { ...pain(5), at: visit.startsAt },
      pain(3),
    ]);
  });

  test('a long history comes in pages that miss nothing', async () => {
    const { api, db, id, client } = await startWithNote({ measures: [pain(1)] });
    const row = await db.selectFrom('progressNotes').selectAll().where('id', '=', id).executeTakeFirst();
    const copies = Array.from({ length: 600 }, () => ({ ...row, id: crypto.randomUUID() }));
    await db.insertInto('progressNotes').values(copies).execute();
    const first = await api.listMeasures(client);
    const second = await api.listMeasures({ id: client.id, cursor: first.nextCursor });
    expect(new Set([...first.items, ...second.items].map(({ noteId }) => noteId)).size).toBe(601);
    expect(second.nextCursor).toBeUndefined();
  });
});

describe('corrections', () => {
  test('each keeps the earlier text and measures, with when they stood', async () => {
    const { clock, correct, earlier } = await startWithNote({ body: 'Left knee', measures: [pain(7)] });
    const times = [0, 1, 2].map((minutes) => isoOf(clock.now + minutes * MINUTE_MS));
    clock.now += MINUTE_MS;
    // An app that knows no measures sends none.
    expect(await correct({ body: 'Right knee' })).toMatchObject({ measures: [pain(7)], editedAt: times[1] });
    clock.now += MINUTE_MS;
    expect(await correct({ measures: [] })).toMatchObject({ body: 'Right knee', createdAt: times[0] });
    expect(await earlier()).toMatchObject([
      { body: 'Right knee', measures: [pain(7)], writtenAt: times[1], replacedAt: times[2] },
      { body: 'Left knee', measures: [pain(7)], writtenAt: times[0], replacedAt: times[1] },
    ]);
  });

  test('an unchanged save or a retry makes no revision', async () => {
    const { correct, earlier } = await startWithNote({ body: 'Knee', measures: [pain(7)] });
    expect(await correct({ body: ' Knee\n', measures: [pain(7)] })).toMatchObject({ editedAt: null });
    expect(await earlier()).toEqual([]);
    for (const version of [2, 2, undefined]) await correct({ body: 'Hip', version });
    expect(await earlier()).toMatchObject([{ body: 'Knee' }]);
  });

  test('a note takes 200, and can still be deleted', async () => {
    const { api, id, correct } = await startWithNote({ body: 'First' });
    for (let count = 0; count < 200; count++) await correct({ body: `Try ${count}` });
    expect(await correct({ body: 'One more' })).toMatchObject({ code: 'too_large' });
    expect(await api.deleteNote({ id })).toEqual({ status: 204 });
  });

  test('a deleted note takes its revisions along, and leaves only when it went', async () => {
    const { api, db, clock, id, client, correct } = await startWithNote({
      body: 'Secret',
      measures: [{ name: 'Secret score', value: 1 }],
    });
    await correct({ body: 'Another secret' });
    expect((await api.exportAccount()).noteRevisions).toMatchObject([{ noteId: id, body: 'Secret' }]);
    clock.now += MINUTE_MS;
    await api.deleteNote({ id });
    expect(JSON.stringify(await everyRow(db))).not.toMatch(/secret (score|"|$)|"Secret"|Another secret/i);
    expect((await api.listNoteRevisions({ id })).status).toBe(404);
    expect((await api.exportAccount()).deletedNotes).toEqual([
      { id, stamp: expect.any(Number), clientId: client.id, deletedAt: isoOf(clock.now) },
    ]);
  });

  test('a restore erases a corrected note again, as of when it was deleted', async () => {
    const { api, server, clock, practitioner, id, correct } = await startWithNote({ body: 'Left' });
    await correct({ body: 'Right' });
    const erasure = { resource: 'progressNotes', id, practitionerId: practitioner.id, at: clock.now };
    clock.now += MINUTE_MS;
    const hindsight = Object.assign(new Hindsight([]), { erasures: async () => [erasure, erasure] });
    await eraseAgain(server.context, hindsight);
    expect(await api.exportAccount()).toMatchObject({
      progressNotes: [],
      noteRevisions: [],
      deletedNotes: [{ id, deletedAt: isoOf(erasure.at) }],
    });
  });
});

test('a note has its visit’s date for as long as it is that visit’s, which is no correction', async () => {
  const { api, client, book } = await startPractice();
  const { id } = await book(monday('10:00'));
  const note = await api.createNote({ clientId: client.id, appointmentId: id, body: 'Knee' });
  const moved = await api.updateAppointment({ id, version: 1, startsAt: monday('14:00') });
  expect(await api.getNote(note)).toMatchObject({ visitAt: moved.startsAt, editedAt: null, version: 1 });
  const theo = await api.createClient({ fullName: 'Theo' });
  await api.updateAppointment({ id, version: 2, clientId: theo.id });
  expect(await api.getNote(note)).toMatchObject({ clientId: client.id, appointmentId: null, visitAt: null });
});

test('a note sent after its client was merged away lands on the one who remains, with its visit', async () => {
  const { api, client, book } = await startPractice();
  const visit = await book(monday('10:00'));
  const remaining = await api.createClient({ fullName: 'Zoe Alvarez' });
  await api.mergeClient({ id: client.id, intoId: remaining.id });
  const note = { id: crypto.randomUUID(), clientId: client.id, appointmentId: visit.id, measures: [pain(4)] };
  for (let tries = 0; tries < 2; tries++)
    expect(await api.createNote(note)).toMatchObject({ ...note, clientId: remaining.id });
  expect((await api.listMeasures(remaining)).items).toMatchObject([pain(4)]);
});

describe('templates', () => {
  const names = async (api) => (await api.listNoteTemplates()).items.map(({ name }) => name);

  test('presets follow the type of practice, and have no rows until they are edited', async () => {
    const { api, db, anonymous } = await startPractice();
    await api.updatePractitioner({ practiceType: 'physiotherapy' });
    const soap = (await api.listNoteTemplates()).items.find(({ name }) => name === 'SOAP');
    expect(soap.body).toBe('Subjective:\nObjective:\nAssessment:\nPlan:');
    expect((await everyRow(db)).noteTemplates).toEqual([]);
    const stranger = (await newPractice(anonymous)).api;
    expect((await stranger.updateNoteTemplate({ id: soap.id, name: 'Theirs' })).status).toBe(404);

    expect(await api.updateNoteTemplate({ ...soap, name: 'My SOAP' })).toMatchObject({ body: soap.body });
    expect((await api.updateNoteTemplate({ ...soap, name: 'Other SOAP' })).code).toBe('version_conflict');
    expect(await names(api)).toEqual(['First assessment', 'My SOAP']);
    await api.updatePractitioner({ practiceType: 'yoga' });
    expect(await names(api)).toEqual(['My SOAP', 'Practice']);
  });

  test('a preset is hidden, and the practice’s own template deleted', async () => {
    const { api } = await startPractice();
    const { items } = await api.listNoteTemplates();
    expect((await api.deleteNoteTemplate(items[0])).message).toMatch(/Hide it/);
    await api.updateNoteTemplate({ id: items[0].id, hidden: true });
    await api.deleteNoteTemplate(await api.createNoteTemplate({ name: 'Mine', body: 'Seen:' }));
    expect((await api.listNoteTemplates()).items.map(({ hidden }) => hidden)).toEqual([true, false]);
  });
});
