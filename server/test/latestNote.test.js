import { DAY_MS, isoOf } from '@wellness/core';
import { expect, test } from 'vitest';
import { monday, startPractice } from './support/testServer';

async function start() {
  const practice = await startPractice();
  const { api, book, client } = practice;
  const ago = (days) => isoOf(Date.parse(monday('10:00')) - days * DAY_MS);
  return {
    ...practice,
    ago,
    async writeUp(body, visitDaysAgo, writtenDaysAgo) {
      const visit = await book(ago(visitDaysAgo));
      const about = { clientId: client.id, appointmentId: visit.id };
      await api.createNote({ ...about, body, createdAt: ago(writtenDaysAgo) });
      return visit;
    },
  };
}

test('a note that is written up late is not the latest, in a snapshot or in the printed record', async () => {
  const { api, client, writeUp } = await start();
  await writeUp('Cleared to run', 210, 209);
  await writeUp('Do not run', 217, 208);
  expect((await api.sync()).changes.progressNotes).toMatchObject([{ body: 'Cleared to run' }]);
  expect((await api.getClientRecord(client)).text).toMatch(/Do not run.*Cleared to run/s);
});

test('moving a visit sends devices the old note that has become the latest', async () => {
  const { api, ago, writeUp } = await start();
  await writeUp('Second', 217, 200);
  const visit = await writeUp('First', 210, 200);
  const { cursor } = await api.sync();
  await api.updateAppointment({ id: visit.id, version: visit.version, startsAt: ago(224) });
  expect((await api.sync({ cursor })).changes.progressNotes.map(({ body }) => body)).toContain('Second');
});

test('a merge’s note does not displace the last real one', async () => {
  const { api, client, writeUp } = await start();
  await writeUp('Cleared to run', 210, 209);
  await api.updateClient({ id: client.id, address: '1 High Street' });
  const twin = await api.createClient({ fullName: client.fullName, address: '2 Low Road' });
  await api.mergeClient({ id: twin.id, intoId: client.id });
  const { progressNotes } = (await api.sync()).changes;
  expect(progressNotes.map(({ kind }) => kind).sort()).toEqual(['details', 'written']);
});

test('a withdrawn note cannot arrive late, and leaves no mark', async () => {
  const { api, client } = await start();
  const arrived = await api.createNote({ clientId: client.id, body: 'Arrived' });
  const id = crypto.randomUUID();
  for (let tries = 0; tries < 2; tries++)
    expect((await api.withdrawNotes({ ids: [id, arrived.id] })).arrivedIds).toEqual([arrived.id]);
  expect((await api.createNote({ id, clientId: client.id, body: 'Late' })).fields).toHaveProperty('id');
  expect(await api.exportAccount()).toMatchObject({ progressNotes: [{ body: 'Arrived' }], deletedNotes: [] });
});
