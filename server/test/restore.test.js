import { DAY_MS, routes } from '@wellness/core';
import { appendFileSync, cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp } from '../src/hosting/backups/backUp';
import { listedErasures, settleAllErasures } from '../src/hosting/backups/erasedRecords';
import { restore } from '../src/hosting/backups/restore';
import { newPractice, PASSWORD } from './support/apiClient';
import { linkIn } from './support/clientMail';
import { withForm } from './support/forms';
import { filesIn, liveFile, restart, start } from './support/restoring';
import { addFormerClient, furnishPractice } from './support/routeExamples';
import { sharedServer } from './support/sharedServer';
import { everyRow, monday, startPractice, temporaryFolder } from './support/testServer';

const erasedList = ({ dataDir }) => join(dataDir, 'backups', 'erased-records.txt');

test('a restore brings back the records, and not sign-ins, old passwords or sent mail', async () => {
  const { api, settings, clock, bookOnline, newMail, email, stop } = await start();
  const kept = await bookOnline(monday('10:00'));
  const backup = await backUp(settings, clock.now);
  const { cursor } = await api.sync();
  await bookOnline(monday('12:00'));
  await api.changePassword({ currentPassword: PASSWORD, password: 'cedar and sage' });
  await newMail();
  await expect(restore(settings, clock.now, backup)).rejects.toThrow(/Stop the server/);
  await stop();
  await restore(settings, clock.now, backup);

  const after = await restart(settings);
  expect(await after.newMail()).toEqual([]);
  expect((await after.anonymous.as(api.tokens).sync()).status).toBe(401);
  expect((await after.anonymous.login({ email, password: PASSWORD })).status).toBe(401);
  const again = after.anonymous.as(await after.anonymous.login({ email, password: 'cedar and sage' }));
  expect(await again.sync({ cursor })).toMatchObject({
    reset: true,
    changes: { appointments: [{ id: kept.id }] },
  });

  await after.stop();
  await restore(settings, clock.now + 1, filesIn(settings, 'replaced')[0]);
  expect(await (await restart(settings)).db.selectFrom('appointments').select('id').execute()).toHaveLength(
    2,
  );
});

test('a deleted account stays deleted, even when the database was destroyed', async () => {
  const { api, anonymous, settings, clock, email, stop } = await start();
  const staying = await newPractice(anonymous);
  const backup = await backUp(settings, clock.now);
  await api.deleteAccount({ email });
  await stop();
  const live = liveFile(settings);
  writeFileSync(live, 'wreckage '.repeat(1000));
  await restore(settings, clock.now, backup);
  expect(readFileSync(live).includes(email)).toBe(false);
  expect(await (await restart(settings)).db.selectFrom('practitioners').select('email').execute()).toEqual([
    { email: staying.email },
  ]);
});

test.each([
  ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['empty', () => ''],
])('a backup that is %s is refused, and nothing changes', async (_, spoil) => {
  const { api, settings, clock, stop, client } = await start();
  const backup = await backUp(settings, clock.now);
  await stop();
  writeFileSync(backup, spoil(readFileSync(backup)));
  await expect(restore(settings, clock.now, backup)).rejects.toThrow(/could not be copied/);
  expect(await (await restart(settings)).anonymous.as(api.tokens).getClient(client)).toEqual(client);
});

test.each([
  ['the database is destroyed', (settings) => writeFileSync(liveFile(settings), 'wreckage '.repeat(1000))],
  ['the database is missing', (settings) => rmSync(liveFile(settings))],
  ['the list of erasures is missing', (settings) => rmSync(erasedList(settings))],
])('deleted clients and notes stay deleted when %s', async (_, damage) => {
  const practice = await start();
  const { api, client, settings, clock, email, book, stop } = practice;
  const former = await addFormerClient(practice, 'Quillon');
  const upcoming = await book('2030-06-20T09:00:00Z', {
    clientId: former.clientId,
    practitionerNote: 'Quillon',
  });
  const write = (body, id) => ({ id, clientId: client.id, body });
  const [kept, deleted] = [await api.createNote(write('Kept')), await api.createNote(write('Sciatica'))];
  const backup = await backUp(settings, clock.now);
  const newer = await api.createNote(write('Newer than the backup'));
  for (const note of [deleted, newer]) await api.deleteNote(note);
  await api.setAppointmentStatus({ id: upcoming.id, version: 1, status: 'cancelled' });
  await api.deleteClient({ id: former.clientId });
  await stop();
  expect(readFileSync(erasedList(settings), 'utf8')).toMatch(/^(\n\w+ [\da-f-]{36} [\da-f-]{36}( \d+)?)+$/);
  damage(settings);
  await restore(settings, clock.now + DAY_MS, backup);

  expect(readFileSync(liveFile(settings), 'latin1')).not.toMatch(/Quillon|Sciatica/i);
  const after = await restart(settings);
  expect(JSON.stringify(Object.values({ ...(await everyRow(after.db)), deletions: [] }))).not.toMatch(
    former.traces,
  );
  expect(await after.newMail()).toEqual([]);
  const again = after.anonymous.as(await after.anonymous.login({ email, password: PASSWORD }));
  expect(await again.getAppointment(upcoming)).toMatchObject({ status: 'cancelled', clientId: null });
  expect((await again.createNote(write('Sent again', newer.id))).fields).toHaveProperty('id');
  expect((await again.listNotes({ clientId: client.id })).items).toMatchObject([{ id: kept.id }]);
  expect((await again.getClient(client)).noteCount).toBe(1);
  expect((await again.getClientRecord(client)).text).toContain('A note was deleted on 10 June 2030.');
});

/** Backs up two records of one person, each with a note, and then merges them. */
async function mergeAfterBackup() {
  const practice = await start();
  const { api, book, newMail, settings, clock } = practice;
  const jo = await api.createClient({ fullName: 'Jo Quillon', email: 'jo@example.com' });
  const joanne = await api.createClient({ fullName: 'Joanne Quillon', email: 'joanne@example.com' });
  for (const { id } of [jo, joanne]) await api.createNote({ clientId: id, body: 'Quillon’s knee' });
  const visit = await book(monday('15:00'), { clientId: jo.id });
  const mailed = linkIn((await newMail()).find(({ to }) => to.text === jo.email));
  const backup = await backUp(settings, clock.now + 1);
  await api.updateClient({ id: jo.id, messages: false });
  await api.mergeClient({ id: jo.id, intoId: joanne.id });
  await practice.server.jobs.runAll();
  return { ...practice, jo, joanne, visit, mailed, backup };
}

test('a merge is no erasure: both come back, with the opt-out and without the revoked link', async () => {
  const { jo, joanne, mailed, backup, settings, clock, email, stop } = await mergeAfterBackup();
  await stop();
  await restore(settings, clock.now, backup);
  const { anonymous } = await restart(settings);
  const again = anonymous.as(await anonymous.login({ email, password: PASSWORD }));
  for (const client of [jo, joanne])
    expect(await again.getClient(client)).toMatchObject({ noteCount: 1, messages: false });
  expect((await anonymous.getBooking(mailed)).status).toBe(404);
});

test.each([
  ['the database', liveFile],
  ['the list of erasures', erasedList],
])('deleting a merged client erases both from an older backup, without %s', async (_, lost) => {
  const { api, joanne, visit, backup, settings, clock, stop } = await mergeAfterBackup();
  await api.setAppointmentStatus({ id: visit.id, version: 1, status: 'cancelled' });
  expect(await api.deleteClient(joanne)).toEqual({ status: 204 });
  await stop();
  rmSync(lost(settings));
  await restore(settings, clock.now, backup);
  expect(readFileSync(liveFile(settings), 'latin1')).not.toMatch(/Quillon/);
});

test.each([
  ['readable', () => {}, 200],
  ['missing', (settings) => rmSync(liveFile(settings)), 404],
])('a calendar feed’s old address stays revoked when the database is %s', async (_, damage, statusOfNew) => {
  const { api, settings, clock, stop } = await start();
  const revoked = await api.createCalendarFeed();
  const backup = await backUp(settings, clock.now);
  const current = await api.createCalendarFeed();
  await stop();
  damage(settings);
  expect((await restore(settings, clock.now, backup)).includes('feeds have ended')).toBe(statusOfNew === 404);
  const { server } = await restart(settings);
  const statusOf = async ({ url }) => (await server.inject(new URL(url).pathname)).statusCode;
  expect([await statusOf(revoked), await statusOf(current)]).toEqual([404, statusOfNew]);
});

test('a form’s link that a corrected phone or a merge had ended stays ended, and others still work', async () => {
  const { api, client, newLink, settings, clock, stop } = await withForm(await start());
  const jo = await api.createClient({
    fullName: 'Jo Quillon',
    email: 'jo@example.com',
    phone: '020 7946 0001',
  });
  const joanne = await api.createClient({ fullName: 'Joanne Quillon', phone: '020 7946 0002' });
  const links = [
    await newLink({ channel: 'text' }),
    await newLink({ channel: 'text', clientId: jo.id }),
    await newLink({ channel: 'text', clientId: joanne.id }),
    await newLink(),
  ];
  const backup = await backUp(settings, clock.now);
  await api.updateClient({ id: client.id, phone: '020 7946 0003' });
  await api.mergeClient({ id: jo.id, intoId: joanne.id });
  await stop();
  await restore(settings, clock.now, backup);
  const { anonymous } = await restart(settings);
  const opened = await Promise.all(links.map(anonymous.getPublicForm));
  expect(opened.map(({ fullName, status }) => fullName ?? status)).toEqual([
    ...[404, 404],
    ...[joanne.fullName, client.fullName],
  ]);
});

test('a copy of the backups folder carries the erasures to a new machine', async () => {
  const { api, client, settings, clock } = await start();
  await backUp(settings, clock.now);
  await api.deleteClient(client);
  const [copy, fresh] = [temporaryFolder(), { ...settings, dataDir: join(temporaryFolder(), 'data') }];
  cpSync(join(settings.dataDir, 'backups'), copy, { recursive: true });
  expect(await restore(fresh, clock.now, join(copy, basename(filesIn(settings, 'backup')[0])))).toMatch(
    /cannot be listed/,
  );
  expect((await everyRow((await restart(fresh)).db)).clients).toEqual([]);
});

test('an erasure whose line a crash cut short is listed by the next round, once', async () => {
  const { server, api, client, settings, practitioner } = await startPractice();
  await api.deleteClient(client);
  writeFileSync(erasedList(settings), readFileSync(erasedList(settings), 'utf8').slice(0, -5));
  for (let round = 0; round < 2; round++) await server.jobs.runAll();
  expect(await listedErasures(join(settings.dataDir, 'backups'))).toEqual([
    { resource: 'clients', id: client.id, practitionerId: practitioner.id },
  ]);
  expect(readFileSync(erasedList(settings), 'utf8').split(practitioner.id)).toHaveLength(2);
});

const furnished = sharedServer(({ anonymous }) => furnishPractice(anonymous, 'Mine'));

// A restore would erase a client that was only merged away, with all their notes.
test.each(Object.keys(routes).filter((name) => routes[name].method !== 'GET'))(
  '%s is listed as an erasure only if it is one',
  async (name) => {
    const { server, settings, api, examples } = await furnished();
    rmSync(erasedList(settings), { force: true });
    const countListed = async () => {
      await settleAllErasures(server.context, new AbortController().signal);
      return (await listedErasures(join(settings.dataDir, 'backups'))).length;
    };
    const before = await countListed();
    await api[name](examples[name]);
    expect((await countListed()) > before).toBe(['deleteClient', 'deleteNote'].includes(name));
  },
);

test('the files of an interrupted restore do not reach the next', async () => {
  const { api, settings, clock, stop, client } = await start();
  const backup = await backUp(settings, clock.now);
  await api.updateClient({ id: client.id, fullName: 'From another restore' });
  for (const suffix of ['', '-wal', '-shm'])
    cpSync(liveFile(settings) + suffix, `${liveFile(settings)}.restoring${suffix}`);
  for (const suffix of ['.part', '.part-journal'])
    appendFileSync(`${liveFile(settings)}.restoring${suffix}`, 'half');
  await stop();
  expect(await restore(settings, clock.now, backup)).toContain('Bookings lost or changed back: 0.');
  expect(readdirSync(settings.dataDir).sort()).toEqual(['backups', 'lock', 'practice.sqlite']);
  expect((await everyRow((await restart(settings)).db)).clients).toMatchObject([
    { fullName: client.fullName },
  ]);
});

test('a restore keeps corrected emails and opt-outs, and repeats no mail or reminder', async () => {
  const { api, book, bookOnline, settings, clock, newMail, stop } = await start();
  const addClient = async (email, startsAt) => {
    const client = await api.createClient({ fullName: 'Someone', email });
    await book(startsAt, { clientId: client.id });
    return client;
  };
  const mistyped = await addClient('jo@gmial.example', '2030-06-20T09:00:00Z');
  const optingOut = await addClient('theo@example.com', '2030-06-20T10:00:00Z');
  await addClient('reminded@example.com', '2030-06-11T08:00:00Z');
  const misdirected = linkIn((await newMail()).find(({ to }) => to.text === mistyped.email));
  await bookOnline('2030-06-21T09:00:00Z');
  const backup = await backUp(settings, clock.now + 1);
  await api.updateClient({ id: mistyped.id, email: 'jo@gmail.example' });
  await api.updateClient({ id: optingOut.id, messages: false });
  await api.changeEmail({ email: 'maya.new@example.com', password: PASSWORD });
  await stop();
  await restore(settings, Date.parse(monday('10:00')), backup);

  const after = await restart(settings);
  after.clock.now = Date.parse(monday('10:00'));
  expect(await after.newMail()).toEqual([]);
  expect((await after.anonymous.getBooking(misdirected)).status).toBe(404);
  const again = after.anonymous.as(
    await after.anonymous.login({ email: 'maya.new@example.com', password: PASSWORD }),
  );
  expect((await again.exportAccount()).clientMails).toContainEqual(
    expect.objectContaining({ status: 'failed', reason: 'restored' }),
  );
  after.clock.now = Date.parse('2030-06-19T12:00:00Z');
  expect((await after.newMail()).map(({ to }) => to.text)).toEqual(['jo@gmail.example']);
});
