import { afterEach, expect, test, vi } from 'vitest';
import { withForm } from '../../../server/test/support/forms';
import { copyAfter } from '../../../server/test/support/syncedCopy';
import { monday, startPractice } from '../../../server/test/support/testServer';
import { callApi } from '../../src/redux/api';
import { signOut } from '../../src/redux/signIn/thunks';
import { pass, settle, signInOn, SimulatedDevice, startFakeClock } from './simulatedDevice';

afterEach(() => vi.useRealTimers());

const dormantKeys = ({ disk }) => JSON.parse(disk.get('cache.manifest')).dormant;
const namesOn = ({ state }) =>
  Object.values(state.records.clients)
    .map(({ fullName }) => fullName)
    .sort();

async function startWithDormantClient() {
  const practice = await withForm(await startPractice());
  const { api, db, book, answer, newLink, server, email, clock } = practice;
  const [dormant, answered, original, duplicate] = await Promise.all(
    ['Dormant', 'Answered', 'Original', 'Duplicate'].map((fullName) => api.createClient({ fullName })),
  );
  await api.createNote({ clientId: dormant.id, body: 'Long ago', createdAt: '2028-06-10T10:00:00Z' });
  await answer(await newLink({ clientId: answered.id }));
  await db
    .updateTable('clients')
    .set({ duplicateOfId: original.id })
    .where('id', '=', duplicate.id)
    .execute();
  await book(monday('10:00'));
  await db.deleteFrom('activity').execute();
  startFakeClock(clock.now);
  return { ...practice, dormant, device: await signInOn(new SimulatedDevice(server).start(), email) };
}

/** Gives the function that lets the start finish. */
async function restartHalfway(device) {
  const held = dormantKeys(device);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  device.beforeRead = (keys) => keys.some((key) => held.includes(key)) && released;
  device.requests = [];
  device.restart();
  await pass(200);
  return async () => {
    release();
    await pass(1000, 10);
  };
}

test('a start gives whom the Dashboard names first, and neither syncs nor saves until it has the rest', async () => {
  const { device } = await startWithDormantClient();
  const [{ records }, disk] = [device.state, new Map(device.disk)];
  const finish = await restartHalfway(device);
  expect(device.state.session.status).toBe('signedIn');
  expect(namesOn(device)).toEqual(['Answered', 'Duplicate', 'Original', 'Zoë Álvarez']);
  expect(device.state.records).toMatchObject({ isPartial: true, cursor: null });
  expect([device.state.records.progressNotes, device.requests, device.disk]).toEqual([{}, [], disk]);

  device.signal = false;
  await finish();
  expect(device.state.records).toEqual(records);
});

test('a dormant client who is booked again comes first, with their latest note', async () => {
  const { device, book, dormant } = await startWithDormantClient();
  await book(monday('14:00'), { clientId: dormant.id });
  await pass(1000, 10);
  await restartHalfway(device);
  expect(namesOn(device)).toContain('Dormant');
  expect(Object.values(device.state.records.progressNotes)).toMatchObject([{ body: 'Long ago' }]);
});

test('a change that is made halfway through a start is kept', async () => {
  const { device, client } = await startWithDormantClient();
  const finish = await restartHalfway(device);
  device.disconnect();
  const saving = device.dispatch(callApi('updateClient', { id: client.id, fullName: 'Renamed' }));
  await pass(200);
  await finish();
  await settle(saving);
  expect(namesOn(device)).toEqual(['Answered', 'Dormant', 'Duplicate', 'Original', 'Renamed']);
});

test('damaged records of dormant clients are fetched again', async () => {
  const { device, api } = await startWithDormantClient();
  const finish = await restartHalfway(device);
  device.disk.set(dormantKeys(device)[0], '[{');
  await finish();
  expect(device.state.records).toMatchObject(copyAfter(await api.syncPages()));
});

test('signing out halfway through a start leaves nothing', async () => {
  const { device } = await startWithDormantClient();
  const finish = await restartHalfway(device);
  const signingOut = device.dispatch(signOut());
  await finish();
  await settle(signingOut);
  expect([device.disk.size, namesOn(device)]).toEqual([0, []]);
});
