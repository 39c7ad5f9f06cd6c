import { DAY_MS } from '@wellness/core';
import { afterEach, expect, test, vi } from 'vitest';
import { addSamplePractice, SAMPLE_PASSWORD } from '../../../scripts/sample/samplePractice';
import { newPractice, ONLINE, PASSWORD } from '../../../server/test/support/apiClient';
import { addFormerClient } from '../../../server/test/support/routeExamples';
import { copyAfter } from '../../../server/test/support/syncedCopy';
import { startServer } from '../../../server/test/support/testServer';
import { STORAGE_MB } from '../../plugins/withLargerStorage';
import { callApi } from '../../src/redux/api';
import { typeDraft, writeDraft, writeNote } from '../../src/redux/notes/thunks';
import { signOut } from '../../src/redux/signIn/thunks';
import { foregroundChanged, syncRequested } from '../../src/redux/sync/connection';
import { pass, settle, signInOn, SimulatedDevice, startDevice, startFakeClock } from './simulatedDevice';

const MB = 1024 * 1024;

afterEach(() => vi.useRealTimers());

async function restartWithoutSignal(device) {
  Object.assign(device, { signal: false }).restart();
  await pass(200);
}

const onDisk = (device) => [...device.disk.values()].join();

test('a large practice round-trips within Android’s limits, and one note rewrites little', async () => {
  const { server, db, clock } = await startServer();
  await addSamplePractice(db, 'large@example.com', 'large', clock.now, {
    clients: 2000,
    appointments: 5000,
    daysAhead: 5000,
  });
  const clients = await db.selectFrom('clients').select(['id as clientId', 'practitionerId']).execute();
  const longNotes = clients.map((client) => ({
    ...client,
    id: crypto.randomUUID(),
    stamp: 1,
    body: '肩'.repeat(4000),
    version: 1,
    createdAt: clock.now,
  }));
  await db.insertInto('progressNotes').values(longNotes).execute();

  startFakeClock(clock.now);
  const device = new SimulatedDevice(server);
  const sizes = new Map();
  let written = 0;
  device.checkWrite = (key, text) => {
    const size = Buffer.byteLength(text);
    const used = [...device.disk.keys()].reduce((sum, stored) => sum + sizes.get(stored), 0);
    if (size > 2 * MB || used + size > STORAGE_MB * MB) throw new Error('database or disk is full');
    sizes.set(key, size);
    written += size;
  };
  await signInOn(device.start(), 'large@example.com', SAMPLE_PASSWORD);
  await pass(1000, 20);
  const counts = ['clients', 'appointments', 'progressNotes'].map(
    (resource) => Object.keys(device.state.records[resource]).length,
  );
  expect(counts.map((count, index) => count >= [2000, 5000, 2000][index])).toEqual([true, true, true]);

  const whole = written;
  await settle(device.dispatch(writeNote({ clientId: clients[0].clientId, body: 'One more' })));
  await pass(200);
  expect(written - whole).toBeLessThan(whole / 20);
  const { records } = device.state;
  await restartWithoutSignal(device);
  expect(device.state.records).toEqual(records);
  expect(onDisk(device).includes('One more')).toBe(true);
});

test('history that was looked at is pruned, but for each client’s latest note', async () => {
  const { device, api, book, client } = await startDevice();
  await book('2029-06-11T10:00:00Z');
  for (const year of [2028, 2029])
    await api.createNote({ clientId: client.id, body: `In ${year}`, createdAt: `${year}-06-10T10:00:00Z` });
  await pass(200);
  expect(Object.keys(device.state.records.progressNotes)).toHaveLength(2);
  await restartWithoutSignal(device);
  expect(device.state.records.appointments).toEqual({});
  expect(Object.values(device.state.records.progressNotes)).toMatchObject([{ body: 'In 2029' }]);
});

test('what a clock set far ahead pruned comes back', async () => {
  const { device, book, clock } = await startDevice();
  vi.setSystemTime(clock.now + 400 * DAY_MS);
  const { id } = await book('2030-06-11T10:00:00Z');
  await pass(200);
  expect(onDisk(device)).not.toContain('2030-06-11T10:00');
  vi.setSystemTime(clock.now);
  device.restart();
  await pass(200);
  expect(device.state.records.appointments).toHaveProperty(id);
});

test.each([
  ['format', (manifest) => ({ ...manifest, format: 99 })],
  [
    'data model',
    (manifest) => ({ ...manifest, model: 'older', chunks: { ...manifest.chunks, services: undefined } }),
  ],
])('a cache of another %s is shown as it is, until a snapshot completes it', async (_, change) => {
  const { device, api, client } = await startDevice();
  device.kill();
  device.disk.set('cache.manifest', JSON.stringify(change(JSON.parse(device.disk.get('cache.manifest')))));
  for (const [key, text] of device.disk) device.disk.set(key, text.replace('"noteCount":0,', ''));
  await restartWithoutSignal(device);
  expect(device.state.records.clients[client.id]).toEqual({ ...client, noteCount: undefined });
  device.signal = true;
  await pass(15_000, 20);
  expect(device.state.records).toMatchObject(copyAfter(await api.syncPages()));
});

test('the old records stay, in the app and on its disk, until a snapshot’s last page has arrived', async () => {
  const { server, db, clock } = await startServer();
  await addSamplePractice(db, 'large@example.com', 'large', clock.now, {
    clients: 2000,
    appointments: 500,
    daysAhead: 9,
  });
  startFakeClock(clock.now);
  const device = await signInOn(new SimulatedDevice(server).start(), 'large@example.com', SAMPLE_PASSWORD);
  await pass(1000, 20);
  const [{ records }, stored] = [device.state, onDisk(device)];
  expect(Object.keys(records.clients)).toHaveLength(2000);

  await db
    .updateTable('practitioners')
    .set({ epoch: crypto.randomUUID(), displayName: 'Restored' })
    .execute();
  let pages = 0;
  device.faulty = (kind) => kind === 'dropReply' && ++pages > 2;
  device.dispatch(syncRequested());
  await pass(3000, 20);
  expect([
    device.state.connection.offline,
    device.state.records === records,
    onDisk(device) === stored,
  ]).toEqual([true, true, true]);

  device.faulty = () => false;
  await pass(15_000, 20);
  expect(Object.values(device.state.records.practitioner)).toMatchObject([{ displayName: 'Restored' }]);
  expect(device.state.records.clients).toEqual(records.clients);
});

test('a write’s reply brings every record that it changed, with no sync', async () => {
  const { device, service, practitioner } = await startDevice();
  device.dispatch(foregroundChanged(false));
  await settle(device.dispatch(callApi('updatePractitioner', { currency: 'JPY' })));
  expect(device.state.records.services[service.id].priceMinor).toBe(65);
  expect(Object.keys(device.state.records.practitioner[practitioner.id]).sort()).toEqual(
    Object.keys(practitioner).sort(),
  );
});

test('a deleted client leaves no trace on a device that watched, nor on one that was away', async () => {
  const practice = await startDevice(ONLINE);
  const { clientId, traces } = await addFormerClient(practice, 'Former');
  const devices = [
    practice.device,
    await signInOn(new SimulatedDevice(practice.server).start(), practice.email),
  ];
  for (const device of devices) expect(onDisk(device)).toMatch(traces);
  devices[1].kill();
  await settle(practice.device.dispatch(callApi('deleteClient', { id: clientId })));
  devices[1].start();
  await pass(1000, 10);
  for (const device of devices) expect(onDisk(device) + JSON.stringify(device.state)).not.toMatch(traces);
});

test('a damaged cache is rebuilt, and the note queue is untouched', async () => {
  const { device, api, client } = await startDevice();
  device.signal = false;
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Precious' })));
  device.kill();
  for (const [key, text] of device.disk)
    if (key.startsWith('cache.')) device.disk.set(key, text.slice(0, -5));
  await restartWithoutSignal(device);
  expect([device.state.records.clients, device.state.unsent.queue.length]).toEqual([{}, 1]);
  device.signal = true;
  await pass(15_000, 20);
  expect(device.state.records.clients).toHaveProperty(client.id);
  expect((await api.listNotes({ clientId: client.id })).items).toMatchObject([{ body: 'Precious' }]);
});

test('a note is called queued only once it is stored', async () => {
  const { device, client } = await startDevice();
  device.faulty = (kind) => kind === 'disk';
  device.dispatch(typeDraft({ clientId: client.id }, { body: 'Precious' }));
  await expect(settle(device.dispatch(writeDraft({ clientId: client.id })))).rejects.toThrow(
    /could not be stored/,
  );
  expect(device.state.unsent).toMatchObject({ queue: [], drafts: { [client.id]: { body: 'Precious' } } });
});

test('signing out offline empties the device, drops replies in flight, and tells the server later', async () => {
  const { device, db, client } = await startDevice();
  device.dispatch(typeDraft({ clientId: client.id }, { body: 'Half' }));
  device.faulty = (kind) => kind === 'delay';
  const inFlight = device.dispatch(callApi('getClient', { id: client.id })).then(
    () => 'kept',
    () => 'dropped',
  );
  await pass(100);
  device.faulty = (kind) => kind === 'dropRequest';
  await settle(device.dispatch(signOut()));
  expect(await settle(inFlight)).toBe('dropped');
  await pass(3000);
  expect([device.disk.size, device.state.records.clients]).toEqual([0, {}]);

  const sessions = async () => (await db.selectFrom('sessions').selectAll().execute()).length;
  expect(await sessions()).toBe(2);
  Object.assign(device, { faulty: () => false }).restart();
  await pass(200);
  expect(await sessions()).toBe(1);
});

test('after a forced sign-out, unsent notes wait for that same account', async () => {
  const { device, api, anonymous, client, email } = await startDevice();
  device.signal = false;
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Precious' })));
  await api.changePassword({ currentPassword: PASSWORD, password: 'cedar and sage' });
  device.signal = true;
  await pass(15_000, 20);
  expect(device.state.session.status).toBe('signedOut');
  expect(onDisk(device)).not.toContain('555-0143');

  await signInOn(device, (await newPractice(anonymous)).email);
  expect(device.state.unsent.queue).toEqual([]);
  await settle(device.dispatch(signOut()));
  await signInOn(device, email, 'cedar and sage');
  await pass(3000);
  expect((await api.listNotes({ clientId: client.id })).items).toMatchObject([{ body: 'Precious' }]);
});

test('a sync that brings nothing leaves the state as it is', async () => {
  const { device } = await startDevice();
  const [before, requests] = [device.state, device.requests.length];
  await pass(30_000, 10);
  expect(device.requests.length).toBe(requests + 1);
  expect(device.state).toBe(before);
});
