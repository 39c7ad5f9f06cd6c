import { expect, test } from 'vitest';
import { newPractice } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

test('a snapshot reaches 90 days back, and a delta holds all that changed', async () => {
  const { api, book } = await startPractice();
  const { cursor } = await api.sync();
  const old = await book('2030-03-11T10:00:00Z');
  const recent = await book('2030-03-13T10:00:00Z');
  expect((await api.sync()).changes.appointments).toEqual([recent]);
  const delta = await api.sync({ cursor });
  expect(delta).toMatchObject({ reset: false, changes: { appointments: [old, recent] } });
  expect(Object.keys(delta.changes)).toEqual(['appointments', 'activity']);
});

test('a cursor that cannot be continued gives a snapshot', async () => {
  const { api, anonymous, client } = await startPractice();
  const theirs = await (await newPractice(anonymous)).api.sync();
  const fromTheFuture = `${(await api.sync()).cursor}0`;
  for (const cursor of ['nonsense', theirs.cursor, fromTheFuture]) {
    expect(await api.sync({ cursor })).toMatchObject({ reset: true, changes: { clients: [client] } });
  }
});

test('a held poll answers when something changes', async () => {
  const { api, book } = await startPractice();
  const held = api.sync({ cursor: (await api.sync()).cursor, wait: 25 });
  await api.health();
  const appointment = await book(monday('10:00'));
  expect((await held).changes.appointments).toEqual([appointment]);
});

test('a held poll answers when the server closes', async () => {
  const { api, server } = await startPractice();
  const { cursor } = await api.sync();
  const held = api.sync({ cursor, wait: 25 });
  await api.sync();
  await server.close();
  expect((await held).cursor).toBe(cursor);
});
