import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { newPractice } from '../support/apiClient';
import { allOf, csv, xlsx } from '../support/importing';
import { filesOf, practiceToMove } from '../support/largeFiles';
import { newDatabaseOn, startPostgres } from '../support/postgresCluster';
import { spawnServer } from '../support/serverProcess';
import { temporaryFolder } from '../support/testServer';

const SIZE = { clients: 1000, appointments: 20_000 };
const { appointments: file } = filesOf(practiceToMove(SIZE, Date.now()));
const PATIENTLY = { interval: 10, timeout: 200_000 };

let cluster;
beforeAll(async () => void (cluster = await startPostgres()), 60_000);
afterAll(() => cluster.remove());

async function startImport(engine) {
  const env = {
    DATA_DIR: temporaryFolder(),
    ...(engine === 'PostgreSQL' && { DATABASE_URL: await newDatabaseOn(cluster.url) }),
  };
  const start = async () => {
    const server = await spawnServer(env);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  };
  const server = await start();
  const { api, client, service } = await newPractice(server.anonymous, { profile: { timeZone: 'UTC' } });
  const upload = { kind: 'appointments', id: crypto.randomUUID(), file };
  const reply = api.createImport(upload).catch(() => 'lost');
  const read = (through) => through.getImport({ id: upload.id });
  await expect.poll(async () => (await read(api)).percent > 10, PATIENTLY).toBe(true);
  const another = async () => (await start()).anonymous.as(api.tokens);
  return { server, another, upload, reply, read, own: [[client.id], [service.id], []] };
}

const idsIn = async (api) =>
  Promise.all(
    [api.listClients, api.listServices, api.listAppointments].map(async (list) =>
      (await allOf(list)).map(({ id }) => id),
    ),
  );

describe.each(['SQLite', 'PostgreSQL'])('%s', (engine) => {
  test.each(['SIGKILL', 'SIGTERM'])(
    'an import cut short by %s is undone at the next start',
    async (signal) => {
      const { server, another, upload, reply, read, own } = await startImport(engine);
      await server.stop(signal);
      expect((await reply).state).toBeUndefined();
      const api = await another();
      await expect.poll(async () => (await read(api)).state, PATIENTLY).toBe('failed');
      expect(await idsIn(api)).toEqual(own);
      expect(await api.createImport(upload)).toMatchObject({ state: 'done', added: SIZE.appointments });
    },
  );
});

test('a second PostgreSQL process leaves a running import alone, and its upload waits and adds nothing', async () => {
  const { server, another, upload, reply, read } = await startImport('PostgreSQL');
  // Held still, so that it is surely under way when the other starts and looks for dead imports.
  process.kill(server.pid, 'SIGSTOP');
  const api = await another();
  await sleep(500);
  expect((await read(api)).state).toBe('running');
  const second = api.createImport({ ...upload, id: undefined });
  process.kill(server.pid, 'SIGCONT');
  expect(await reply).toMatchObject({ state: 'done', added: SIZE.appointments });
  expect(await second).toMatchObject({ added: 0, existing: SIZE.appointments });
});

test('a small file that fills a reader’s heap at one stroke is refused, and the server carries on', async () => {
  const server = await spawnServer({ DATA_DIR: temporaryFolder(), NODE_OPTIONS: '--max-old-space-size=128' });
  onTestFinished(() => server.stop('SIGKILL'));
  const { api } = await newPractice(server.anonymous);
  const swelling = xlsx({ rows: [[`Ω${' '.repeat(120_000_000)}`]] });
  expect(await api.createImport({ kind: 'clients', file: swelling })).toMatchObject({ status: 413 });
  expect(await api.createImport({ kind: 'clients', file: csv('Name', 'Ada') })).toMatchObject({ added: 1 });
});
