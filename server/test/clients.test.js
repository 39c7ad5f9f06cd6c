import Sqlite from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writePractice } from '../src/base/runtime/writePractice';
import { recountClients } from '../src/clients/totals';
import { ONLINE } from './support/apiClient';
import { addLongHistory } from './support/longHistory';
import { everyRow, monday, SQLITE, startPractice, startServer, temporaryFolder } from './support/testServer';

const textOf = (page) =>
  page.text
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('the counts follow each outcome, and agree with counting anew', async () => {
  const { api, book, client, server, practitioner } = await startPractice();
  const late = { cancelledBy: 'client', lateCancellation: true };
  const outcomes = [['completed'], ['completed'], ['no_show'], ['cancelled', late], ['cancelled']];
  for (const [index, [status, fields]] of outcomes.entries()) {
    const { id } = await book(`2028-06-0${9 - index}T09:00:00Z`);
    await api.setAppointmentStatus({ id, version: 1, status, ...fields });
  }
  const totals = {
    visitCount: 2,
    noShowCount: 1,
    lateCancellationCount: 1,
    lastVisitAt: '2028-06-09T09:00:00.000Z',
  };
  expect(await api.getClient(client)).toMatchObject({ ...totals, version: 1 });
  await writePractice({ context: server.context, practitionerId: practitioner.id }, (write) =>
    recountClients(write, [client.id]),
  );
  expect(await api.getClient(client)).toMatchObject(totals);
});

test('visits that were stored before there were counts are counted', async () => {
  const DATA_DIR = temporaryFolder();
  const file = join(DATA_DIR, 'practice.sqlite');
  copyFileSync(join(import.meta.dirname, 'fixtures/0.2.0.sqlite'), file);
  const old = new Sqlite(file);
  const visits = old.prepare(`update appointments set status = 'completed' returning "clientId"`).all();
  old.close();
  const { clients } = await everyRow((await startServer({ env: { DATA_DIR, ...SQLITE } })).db);
  expect(visits.length).toBeGreaterThan(0);
  for (const { id, visitCount, noShowCount } of clients)
    expect([visitCount, noShowCount]).toEqual([visits.filter(({ clientId }) => clientId === id).length, 0]);
});

test('an archived client returns when the practitioner books or accepts them, and by nothing else', async () => {
  const { api, book, bookOnline, client, service } = await startPractice(ONLINE);
  const { id, ...mara } = await api.createClient({ fullName: 'Mara Lind', email: 'lind@example.com' });
  const [hers, others] = [await book(monday('09:00'), { clientId: id }), await book(monday('10:00'))];
  const repeat = { unit: 'week', every: 1, count: 2 };
  let request;
  for (const [archived, act] of [
    [true, () => api.updateAppointment({ id: hers.id, version: 1, startsAt: monday('11:00') })],
    [true, () => api.createNote({ clientId: id, body: 'Moved away' })],
    [false, () => book(monday('12:00'), { clientId: id })],
    [true, async () => (request = await bookOnline(monday('13:00'), mara))],
    [false, () => api.setAppointmentStatus({ id: request.id, version: 1, status: 'confirmed' })],
    [false, () => api.updateAppointment({ id: others.id, version: 1, clientId: id })],
    [
      false,
      () => api.createSeries({ clientId: id, serviceId: service.id, startsAt: monday('14:00'), repeat }),
    ],
  ]) {
    await api.updateClient({ id, archived: true });
    expect((await act()).code).toBeUndefined();
    expect((await api.getClient({ id })).archived, String(act)).toBe(archived);
  }
  expect((await api.listClients()).items.map((each) => each.id).sort()).toEqual([id, client.id].sort());
});

async function startWithJoanne() {
  const practice = await startPractice(ONLINE);
  const { api, bookOnline } = practice;
  const joanne = await api.createClient({
    fullName: 'Joanne Smith',
    email: 'smith@example.com',
    phone: '(07700) 900-123',
  });
  const bookAs = async (typed) => {
    const { id, ...shown } = await bookOnline(monday('10:00'), typed);
    expect(JSON.stringify(shown)).not.toMatch(new RegExp(`Joanne|${joanne.id}`));
    return api.getClient({ id: (await api.getAppointment({ id })).clientId });
  };
  return { ...practice, joanne, bookAs };
}

test.each([
  [{ fullName: 'Jo Smith', email: 'Smith@example.com' }, true],
  [{ fullName: 'Jo Smith', email: 'jo@example.com', phone: '+44 7700 900 123' }, true],
  [{ fullName: 'Theo Smith', email: 'smith@example.com', phone: '07700 900123' }, false],
  [{ fullName: 'Jo Smith', email: 'jo@example.com', phone: '07711 900123' }, false],
])('booking online as %o is taken for Joanne Smith: %s', async (typed, isTaken) => {
  const { joanne, bookAs } = await startWithJoanne();
  expect(await bookAs(typed)).toMatchObject({
    fullName: typed.fullName,
    duplicateOfId: isTaken ? joanne.id : null,
  });
});

test('a client who gave only a phone is recognised by name when they book online', async () => {
  const { api, bookAs } = await startWithJoanne();
  const known = await api.createClient({ fullName: 'Mara Lind', phone: '07700 900999' });
  expect((await bookAs({ fullName: 'mara lind' })).duplicateOfId).toBe(known.id);
});

test.each([
  ['they are two people', (api, jo) => api.updateClient({ id: jo.id, duplicateOfId: null })],
  ['the older is deleted', (api, _, joanne) => api.deleteClient(joanne)],
  [
    'the older is merged into the newer',
    (api, jo, joanne) => api.mergeClient({ id: joanne.id, intoId: jo.id }),
  ],
])('a likely duplicate is settled when %s', async (_, settle) => {
  const { api, joanne, bookAs } = await startWithJoanne();
  const jo = await bookAs({ fullName: 'Jo Smith', email: joanne.email });
  await settle(api, jo, joanne);
  expect((await api.getClient(jo)).duplicateOfId).toBeNull();
});

test('a likely duplicate follows the older client into a merge', async () => {
  const { api, client, joanne, bookAs } = await startWithJoanne();
  const jo = await bookAs({ fullName: 'Jo Smith', email: joanne.email });
  await api.mergeClient({ id: joanne.id, intoId: client.id });
  expect((await api.getClient(jo)).duplicateOfId).toBe(client.id);
});

test('the record holds all that is kept about one client, and of a deleted note only the day', async () => {
  const { api, anonymous, book, client, clock } = await startPractice();
  const clientId = client.id;
  const details = {
    alert: '<b>Latex</b>',
    address: '1 Lane',
    emergencyContact: 'Sam',
    birthDate: '1990-03-01',
  };
  await api.updateClient({ id: clientId, ...details });
  const visit = await book('2030-06-03T09:00:00Z', { practitionerNote: 'Side door' });
  await api.setAppointmentStatus({ id: visit.id, version: 1, status: 'completed' });
  const pain = (value) => [{ name: 'Pain', value, unit: '/10' }];
  const note = await api.createNote({
    clientId,
    appointmentId: visit.id,
    body: 'Left knee',
    measures: pain(8),
  });
  clock.now += 60_000;
  await api.updateNote({ id: note.id, body: 'Right knee', measures: pain(7) });
  await api.createNote({ clientId, measures: pain(2) });
  await api.deleteNote(await api.createNote({ clientId, body: 'Mistaken' }));
  const question = { id: 'a', kind: 'yesNo', label: 'Are you pregnant?' };
  const form = await api.createForm({ name: 'Intake', questions: [question] });
  const { formToken } = await api.createFormLink({ clientId, formId: form.id });
  await anonymous.answerForm({ formToken, version: 1, answers: { a: true } });
  await api.updateForm({ id: form.id, questions: [{ ...question, label: 'Reworded' }] });
  await api.createNote({ clientId: (await api.createClient({ fullName: 'Stranger' })).id, body: 'Stranger' });

  const page = await api.getClientRecord(client);
  expect(page.text).not.toMatch(/<b>|Mistaken|Reworded|Stranger/);
  for (const words of [
    'Alert: &lt;b>Latex',
    'Date of birth 1 March 1990',
    'Address 1 Lane Emergency contact Sam',
    'Pain 7/10 3 June 2030 2/10 10 June 2030 2',
    '3 June 2030, 10:00 Deep tissue Note: Side door Completed',
    'Visit of 3 June 2030, 10:00 · Written 10 June 2030, 07:00 · Edited 10 June 2030, 07:01 Right knee Pain: 7/10',
    'Earlier text, replaced 10 June 2030, 07:01: Left knee Pain: 8/10 10 June 2030, 07:01 Pain: 2/10 Deleted notes',
    'A note was deleted on 10 June 2030.',
    'Are you pregnant? Yes',
  ])
    expect(textOf(page)).toContain(words);
});

test('a long record has each visit and note once, oldest first', async () => {
  const practice = await startPractice();
  await addLongHistory(practice, practice.client, 400);
  const text = textOf(await practice.api.getClientRecord(practice.client));
  expect(text.match(/Deep tissue Completed/g)).toHaveLength(400);
  expect(text.match(/Finding \d+/g)).toEqual(
    Array.from({ length: 400 }, (_, index) => `Finding ${400 - index}`),
  );
  expect(text).toMatch(/End of the record of Zoë Álvarez\. $/);
});
