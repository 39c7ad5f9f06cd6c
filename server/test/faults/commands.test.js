import { DAY_MS, isoOf } from '@wellness/core';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { newPractice, ONLINE, PASSWORD } from '../support/apiClient';
import { newDatabaseOn, postgresProgram, startPostgres } from '../support/postgresCluster';
import { addFormerClient, furnishPractice } from '../support/routeExamples';
import { BUILT_SERVER, command, spawnServer } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { everyRow, startServer, temporaryFolder } from '../support/testServer';

const soon = isoOf((Math.floor(Date.now() / DAY_MS) + 2) * DAY_MS);

let cluster;
beforeAll(async () => void (cluster = await startPostgres({ durable: false })));
afterAll(() => cluster.remove());

const onPostgres = async (options) => ({
  DATA_DIR: temporaryFolder(),
  DATABASE_URL: await newDatabaseOn(cluster.url, options),
});

async function serve(env) {
  const server = await spawnServer(env);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('a second server on one SQLite folder is refused, but not after the first was killed', async () => {
  const env = { DATA_DIR: temporaryFolder() };
  const first = await serve(env);
  const { api, client } = await newPractice(first.anonymous);
  expect(() => command(env, 'serve')).toThrow(/is in use by a server/);
  const backup = /verified (.+)/.exec(command(env, 'backup'))[1];
  expect(() => command(env, 'restore', backup)).toThrow(/Stop the server/);
  await first.stop('SIGKILL');
  expect(await (await serve(env)).anonymous.as(api.tokens).getClient(client)).toEqual(client);
});

test('no server starts during a restore, and a restore that is killed harms nothing', async () => {
  const env = { DATA_DIR: temporaryFolder() };
  const before = await startServer({ env });
  const elsewhere = temporaryFolder();
  const backup = join(elsewhere, 'backup.sqlite');
  command(env, 'backup', backup);
  const { email } = await newPractice(before.anonymous);
  await before.stop();
  const staged = () => readdirSync(env.DATA_DIR).filter((name) => name.includes('restoring'));

  // A pipe that nobody writes to holds the restore up halfway.
  const pipe = join(elsewhere, 'erased-records.txt');
  execFileSync('mkfifo', [pipe]);
  const restoring = spawn(process.execPath, [BUILT_SERVER, 'restore', backup], { env });
  onTestFinished(() => restoring.kill('SIGKILL'));
  await expect.poll(staged).toContain('practice.sqlite.restoring-wal');
  expect(() => command(env, 'serve')).toThrow(/is in use by a server, a restore/);
  restoring.kill('SIGKILL');
  await once(restoring, 'exit');
  rmSync(pipe);

  const server = await serve(env);
  expect(await server.anonymous.login({ email, password: PASSWORD })).toHaveProperty('accessToken');
  expect(staged()).toEqual([]);
  await server.stop();
  expect(command(env, 'restore', backup)).toContain('Practitioners to tell: 1.');
});

test('a SQLite practice moves into an empty PostgreSQL whole, and its old file is then refused', async () => {
  const env = await onPostgres();
  const old = { DATA_DIR: env.DATA_DIR };
  const before = await startServer({ env: old });
  const { api } = await furnishPractice(before.anonymous, 'Zoë 💪');
  const [{ cursor }, rows] = [await api.sync(), await everyRow(before.db)];
  expect(() => command(env, 'move-to-postgres')).toThrow(/Stop the server/);
  await before.stop();
  expect(command(env, 'move-to-postgres')).toMatch(/^Copied \d+ rows/);
  for (const args of [['serve'], ['backup'], ['restore', 'any.sqlite']])
    expect(() => command(old, ...args)).toThrow(/was moved to PostgreSQL/);
  expect(() => command(env, 'move-to-postgres')).toThrow(/was moved to PostgreSQL/);

  const other = await startServer();
  await other.stop();
  const DATA_DIR = other.settings.dataDir;
  expect(() => command({ ...env, DATA_DIR }, 'move-to-postgres')).toThrow(/already holds accounts/);
  expect(command({ DATA_DIR }, 'backup')).toContain('verified');

  const after = await startServer({ env });
  expect(await everyRow(after.db)).toEqual(rows);
  expect((await after.anonymous.as(api.tokens).sync({ cursor })).reset).toBe(false);
});

test('after pg_restore, what was erased stays erased, and only the right DATA_DIR is taken', async () => {
  const env = await onPostgres();
  const server = await serve(env);
  const writer = await startServer({ env });
  const practice = await newPractice(writer.anonymous, ONLINE);
  const former = await addFormerClient(practice, 'Quillon');
  const api = server.anonymous.as(
    await server.anonymous.login({ email: practice.email, password: PASSWORD }),
  );
  await practice.book(soon, { clientId: former.clientId, overrideAvailability: true });
  const note = await api.createNote({ clientId: practice.client.id, body: 'Sciatica' });
  const leaving = await newPractice(server.anonymous);
  const dump = join(temporaryFolder(), 'dump');
  execFileSync(postgresProgram('pg_dump'), ['-Fc', '-f', dump, env.DATABASE_URL]);
  const { items } = await api.listAppointments({ clientId: former.clientId });
  await api.cancelAppointments({ items: items.filter(({ status }) => status === 'confirmed') });
  expect(await api.deleteClient({ id: former.clientId })).toEqual({ status: 204 });
  await api.deleteNote(note);
  await leaving.api.deleteAccount({ email: leaving.email });
  await server.stop('SIGKILL');

  const restored = { ...env, DATABASE_URL: await newDatabaseOn(cluster.url) };
  expect(() => command(restored, 'after-restore')).toThrow(/Run pg_restore first/);
  execFileSync(postgresProgram('pg_restore'), ['-d', restored.DATABASE_URL, dump]);
  const anotherServers = await onPostgres();
  await serve(anotherServers);
  for (const DATA_DIR of [temporaryFolder(), anotherServers.DATA_DIR])
    expect(() => command({ ...restored, DATA_DIR }, 'after-restore')).toThrow(/DATA_DIR: no server has used/);
  const after = await startServer({ env: restored });
  expect((await everyRow(after.db)).sessions).not.toEqual([]);
  command({ ...restored, DATA_DIR: temporaryFolder() }, 'after-restore', '--force');
  expect((await everyRow(after.db)).sessions).toEqual([]);

  command(restored, 'after-restore');
  const rows = { ...(await everyRow(after.db)), deletions: [] };
  for (const trace of [former.traces, 'Sciatica', leaving.email])
    expect(JSON.stringify(Object.values(rows))).not.toMatch(trace);
  expect(rows).toMatchObject({ outbox: [], clients: [{ id: practice.client.id, noteCount: 0 }] });
  expect(rows.appointments.map(({ status }) => status).sort()).toEqual([
    ...Array(3).fill('cancelled'),
    'completed',
  ]);
});

test('a LATIN1 database is refused, and SQL_ASCII keeps every name', async () => {
  const latin = await onPostgres("encoding 'LATIN1' template template0");
  expect(() => command(latin, 'serve')).toThrow(/encoding is LATIN1, and must be UTF8/);
  const { anonymous } = await serve(await onPostgres("encoding 'SQL_ASCII' template template0"));
  const { api } = await newPractice(anonymous);
  const fullName = `💪${'肩'.repeat(90)}`;
  expect(await api.getClient(await api.createClient({ fullName }))).toMatchObject({ fullName });
});

test('without SMTP, the server says at its start that no mail is sent', async () => {
  const DATA_DIR = temporaryFolder();
  const { printed } = await serve({ DATA_DIR });
  await expect.poll(printed).toMatch(new RegExp(`No mail is sent.*${DATA_DIR}/mail`));
});

test('a mail server with a private certificate that acknowledges after 20 seconds gets a mail once', async () => {
  const smtp = await startSmtpServer({ tls: 'starttls', signIn: true });
  smtp.beforeAcknowledging = () => sleep(20_000);
  const NODE_EXTRA_CA_CERTS = join(temporaryFolder(), 'mail.pem');
  writeFileSync(NODE_EXTRA_CA_CERTS, smtp.certificate);
  const store = await onPostgres();
  const server = await serve({
    ...store,
    ...smtp.env,
    SMTP_URL: smtp.env.SMTP_URL.split('?')[0],
    NODE_EXTRA_CA_CERTS,
    PUBLIC_URL: 'http://practice.test',
  });
  // Signing up sends one mail, the code that confirms the address.
  await newPractice(server.anonymous);
  const { db } = await startServer({ env: store });
  await expect.poll(() => db.selectFrom('outbox').select('id').execute(), { timeout: 90_000 }).toEqual([]);
  expect(smtp.received).toHaveLength(1);
  expect(server.printed()).not.toContain('No mail is sent');
});
