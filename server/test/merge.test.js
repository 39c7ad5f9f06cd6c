import { expect, test, vi } from 'vitest';
import { listedErasures } from '../src/hosting/backups/erasedRecords';
import { ALL_TABLES } from '../src/sync/allTables';
import { ONLINE } from './support/apiClient';
import { FRIDAY, headlines, linkIn, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';
import { addLongHistory } from './support/longHistory';
import { furnishPractice } from './support/routeExamples';
import { copyAfter } from './support/syncedCopy';
import { everyRow, monday, startPractice, startServer } from './support/testServer';

const merge = (api, from, into, fields) => api.mergeClient({ id: from.id, intoId: into.id, ...fields });
const add = (api, ...names) => Promise.all(names.map((fullName) => api.createClient({ fullName })));
const namesIn = async (api) => (await api.listClients()).items.map(({ fullName }) => fullName).sort();

/** Begins a merge of several steps, and fails after the first as a killed process would. */
async function cutShort({ server, api }, from, into) {
  const { heavyWork } = server.context;
  const step = heavyWork.step.bind(heavyWork);
  const spy = vi
    .spyOn(heavyWork, 'step')
    .mockImplementationOnce(step)
    .mockRejectedValueOnce(new Error('Cut short'));
  expect((await merge(api, from, into)).status).toBe(500);
  spy.mockRestore();
}
const QUIET = { server: { env: { LOG_LEVEL: 'silent' } } };

test('every row that names a client goes to the other as it is, and no other row changes', async () => {
  const { anonymous, db } = await startServer();
  const { api, former } = await furnishPractice(anonymous, 'Mine');
  const { fullName, email } = await api.getClient({ id: former.clientId });
  const into = await api.createClient({ fullName, email });
  const before = await everyRow(db);
  await merge(api, { id: former.clientId }, into);

  const { deletions, clientMerges, lastingFacts, clients, ...others } = await everyRow(db);
  const after = {
    ...others,
    clientMerges: clientMerges.filter(({ formerId }) => formerId !== former.clientId),
    // The merge adds facts of its own, for a restore.
    lastingFacts: lastingFacts.filter(({ kind, subject }) =>
      before.lastingFacts.some((fact) => fact.kind === kind && fact.subject === subject),
    ),
  };
  const comparable = (rows) => rows.map((row) => JSON.stringify({ ...row, stamp: undefined })).sort();
  for (const { name } of ALL_TABLES.filter(({ columns }) => 'clientId' in columns)) {
    const isTheirs = ({ clientId }) => clientId === former.clientId;
    expect(before[name].some(isTheirs), `the former client needs a row in ${name}`).toBe(true);
    const moved = before[name].map((row) => (isTheirs(row) ? { ...row, clientId: into.id } : row));
    expect(comparable(after[name]), name).toEqual(comparable(moved));
  }
  // An import's sources remember whom the file meant, so that a newer file is not taken to name someone else.
  const withoutSources = (key, value) => (['firstClientId', 'namedClientId'].includes(key) ? null : value);
  expect(
    JSON.stringify(others, withoutSources),
    'a client is named only in columns called clientId',
  ).not.toContain(former.clientId);
  expect(clients.map(({ id }) => id)).not.toContain(former.clientId);
  expect(deletions.map(({ id }) => id)).toContain(former.clientId);
});

test('the client who remains has the details, totals and balance of both, and receipts stay as issued', async () => {
  const { api, book, client } = await startPractice();
  const twin = await api.createClient({
    fullName: 'Zo Alvarez',
    email: 'zo@example.com',
    alert: 'Latex',
    messages: false,
  });
  const visit = async (clientId, day, status, fields) => {
    const { id } = await book(`2030-06-0${day}T09:00:00Z`, { clientId });
    return api.setAppointmentStatus({ id, version: 1, status, ...fields });
  };
  await visit(client.id, 1, 'completed', { chargeMinor: 1000 });
  const latest = await visit(twin.id, 2, 'completed', { chargeMinor: 6500 });
  await visit(twin.id, 3, 'no_show');
  await visit(twin.id, 4, 'cancelled', { cancelledBy: 'client', lateCancellation: true });
  const payment = await api.createPayment({ appointmentId: latest.id, amountMinor: 1500, method: 'cash' });
  await api.createNote({ clientId: twin.id, body: 'Stiff' });

  expect(await merge(api, twin, client)).toMatchObject({
    ...{ fullName: client.fullName, phone: client.phone, email: twin.email, alert: 'Latex', messages: false },
    ...{
      visitCount: 2,
      noShowCount: 1,
      lateCancellationCount: 1,
      noteCount: 2,
      lastVisitAt: latest.startsAt,
    },
    balances: [{ currency: 'GBP', owedMinor: 6000 }],
    mergedIds: [twin.id],
  });
  const notes = (await api.listNotes({ clientId: client.id })).items;
  expect(notes.map(({ body }) => body)).toContainEqual(expect.stringContaining('Name: Zo Alvarez'));
  expect(await api.getPayment(payment)).toMatchObject({ clientId: client.id, clientName: 'Zo Alvarez' });
});

test('a repeat, and the same merge from the other side, change nothing', async () => {
  const { api, db } = await startPractice();
  const [jo, joanne] = await add(api, 'Jo', 'Joanne');
  const versions = { version: 1, intoVersion: 1 };
  const replies = await Promise.all([merge(api, jo, joanne, versions), merge(api, joanne, jo, versions)]);
  const { id } = replies[0];
  expect(replies[1].id).toBe(id);
  const { clients, progressNotes } = await everyRow(db);
  expect([clients.length, progressNotes.length]).toEqual([2, 1]);
  for (const pair of [
    [jo, joanne],
    [joanne, jo],
  ])
    expect(await merge(api, ...pair, versions)).toMatchObject({
      id,
      deleted: { clients: [id === jo.id ? joanne.id : jo.id] },
    });
  expect(await everyRow(db)).toMatchObject({ clients, progressNotes });
});

test('a merge that is not the one previewed is refused', async () => {
  const { api } = await startPractice();
  const [a, b, c] = await add(api, 'A', 'B', 'C');
  expect((await merge(api, a, a)).fields).toHaveProperty('intoId');
  await api.updateClient({ id: a.id, alert: 'Latex' });
  expect((await merge(api, a, b, { version: 1 })).code).toBe('version_conflict');
  expect((await merge(api, b, a, { intoVersion: 1 })).code).toBe('version_conflict');
  await merge(api, a, b);
  expect((await merge(api, c, a, { intoVersion: 2 })).code).toBe('version_conflict');
  for (const refusal of [await merge(api, a, c), await api.deleteClient(a)])
    expect(refusal).toMatchObject({ status: 409, message: 'This client has been merged into B.' });
  expect(await namesIn(api)).toEqual(['B', 'C', 'Zoë Álvarez']);
});

test('after a chain of merges, notes and online bookings find the last client, who is erased whole', async () => {
  const { api, bookOnline, db, server, settings } = await startPractice(ONLINE);
  const jo = await api.createClient({ fullName: 'Jo Quillon', email: 'jo.quillon@example.com' });
  const joey = await api.createClient({ fullName: 'Joey Quillon' });
  const joanne = await api.createClient({ fullName: 'Joanne Quillon', email: 'quillon@example.com' });
  await merge(api, jo, joey);
  expect((await merge(api, joey, joanne)).mergedIds).toEqual([jo.id, joey.id]);
  expect((await api.createNote({ clientId: jo.id, body: 'Queued' })).clientId).toBe(joanne.id);
  for (const [time, fullName, email] of [
    ['10:00', 'jo quillon', jo.email],
    ['11:00', 'Joey Quillon', joanne.email],
    ['12:00', 'Joanne Quillon', jo.email],
  ]) {
    const { id, ...shown } = await bookOnline(monday(time), { fullName, email });
    expect(shown).toMatchObject({ fullName, email });
    expect((await api.setAppointmentStatus({ id, version: 1, status: 'cancelled' })).clientId).toBe(
      joanne.id,
    );
  }
  const erased = async () => (await listedErasures(`${settings.dataDir}/backups`)).map(({ id }) => id).sort();
  await server.jobs.runAll();
  expect(await erased()).toEqual([]);

  await api.deleteClient(joanne);
  const ids = [jo.id, joey.id, joanne.id];
  expect(await erased()).toEqual(ids.sort());
  const left = JSON.stringify({ ...(await everyRow(db)), deletions: [] });
  expect(left).not.toMatch(new RegExp(['quillon', ...ids].join('|'), 'i'));
});

test.each([
  ['another address', 'joanne@example.com', 404],
  ['the same address', 'jo@example.com', undefined],
  ['no address', null, undefined],
])('links that were mailed work only if their address is kept: merged into %s', async (_, email, status) => {
  const { api, anonymous, jo, bookJo, bookOnline, mailAt } = await startWithJo();
  await bookJo(TUESDAY);
  const mailed = linkIn((await mailAt())[0]);
  const onScreen = await bookOnline(FRIDAY, { fullName: jo.fullName, email: jo.email });
  const form = await api.createForm({
    name: 'Intake',
    questions: [{ id: 'a', kind: 'text', label: 'Why?' }],
  });
  const formLink = await api.createFormLink({ clientId: jo.id, formId: form.id });
  await merge(api, jo, await api.createClient({ fullName: 'Joanne Smith', email }));

  expect(await anonymous.getBooking(mailed)).toMatchObject(
    status ? { status } : { fullName: 'Joanne Smith' },
  );
  expect(await anonymous.getBooking(onScreen)).toMatchObject({ fullName: jo.fullName, email: jo.email });
  expect((await anonymous.getPublicForm(formLink)).name).toBe('Intake');
});

test('mail that waits goes once, in order, to the address that is kept, even in mid-merge', async () => {
  const practice = await startWithJo(QUIET);
  const { api, jo, book, bookJo, mark, mailAt } = practice;
  const joanne = await api.createClient({ fullName: 'Joanne Smith', email: 'joanne@example.com' });
  await addLongHistory(practice, jo, 250);
  const calledOff = await bookJo(WEDNESDAY);
  await mailAt();
  await book(FRIDAY, { clientId: joanne.id });
  await mark(calledOff, 'cancelled');
  await bookJo('2030-06-13T09:00:00Z');
  await cutShort(practice, jo, joanne);
  vi.spyOn(practice.server.context.heavyWork, 'repeat').mockResolvedValue();

  const mails = await mailAt();
  expect(await namesIn(api)).toContain(jo.fullName);
  expect(mails.map(({ to }) => to.text)).toEqual(Array(3).fill(joanne.email));
  expect(headlines(mails).map((headline) => /cancelled/i.test(headline))).toEqual([false, true, false]);
  expect((await practice.anonymous.getBooking(linkIn(mails[2]))).startsAt).toBe('2030-06-13T09:00:00.000Z');
});

test.each([
  ['a repeat', ({ api }, from, into) => merge(api, from, into)],
  ['the opposite merge', ({ api }, from, into) => merge(api, into, from)],
  ['the server by itself', ({ server }) => server.jobs.runAll()],
])('a huge merge that was cut short is finished by %s, and devices follow', async (_, resume) => {
  const practice = await startPractice(QUIET);
  const { api, client } = practice;
  const [twin] = await add(api, 'Zoe Alvarez');
  await addLongHistory(practice, twin, 450);
  const pages = await api.syncPages();
  await cutShort(practice, twin, client);
  await api.updateClient({ id: twin.id, alert: 'Added meanwhile' });
  await resume(practice, twin, client);

  expect(await namesIn(api)).toEqual([client.fullName]);
  expect(await api.getClient(client)).toMatchObject({
    alert: 'Added meanwhile',
    visitCount: 450,
    noteCount: 450,
  });
  const { appointments, progressNotes } = copyAfter([
    ...pages,
    ...(await api.syncPages(pages.at(-1).cursor)),
  ]);
  for (const table of [appointments, progressNotes])
    expect(Object.values(table).map(({ clientId }) => clientId)).toEqual(Array(450).fill(client.id));
});

test('deleting the client who remains in mid-merge erases the other too', async () => {
  const practice = await startPractice(QUIET);
  const { api, client, db } = practice;
  const [twin] = await add(api, 'Zoe Alvarez');
  await addLongHistory(practice, twin, 450);
  await cutShort(practice, twin, client);
  expect(await api.deleteClient(client)).toEqual({ status: 204 });
  expect(await everyRow(db)).toMatchObject({ clients: [], progressNotes: [], clientMerges: [] });
});
