import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wellness/core';
import Sqlite from 'better-sqlite3';
import { copyFileSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import fs, { statfs } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { watched } from '../src/hosting/backups/backupHealth';
import { PASSWORD } from './support/apiClient';
import { SQLITE, startPractice, startServer, temporaryFolder } from './support/testServer';

// Only the disk's free space is made up.
beforeEach(() => {
  const spy = vi.spyOn(fs, 'statfs');
  syncBuiltinESMExports();
  return () => {
    spy.mockRestore();
    syncBuiltinESMExports();
  };
});
const freeBytes = (bavail) => ({ bavail, bsize: 1 });

const backupsIn = (dataDir) =>
  readdirSync(join(dataDir, 'backups')).filter((name) => name.startsWith('backup'));

async function start() {
  const practice = await startPractice({ server: { env: { ...SQLITE, LOG_LEVEL: 'silent' } } });
  const { server, clock, anonymous, email, client, settings } = practice;
  await server.jobs.runAll();
  const writeNote = async () =>
    anonymous
      .as(await anonymous.login({ email, password: PASSWORD }))
      .createNote({ clientId: client.id, body: 'Better' });
  /** Gives the backups that there are after the next round. */
  const roundAfter = async (ms) => {
    clock.now += ms;
    await server.jobs.runAll();
    return backupsIn(settings.dataDir);
  };
  return { ...practice, writeNote, roundAfter };
}

test('a private backup is made each day and kept for 14', async () => {
  const { settings, roundAfter } = await start();
  for (let halfDays = 0; halfDays < 32; halfDays++) await roundAfter(DAY_MS / 2);
  const backups = backupsIn(settings.dataDir);
  expect([backups.length, backups[0]]).toEqual([14, 'backup-2030-06-13T06.00.00.000Z.sqlite']);
  expect(statSync(join(settings.dataDir, 'backups', backups[0])).mode & 0o777).toBe(0o600);
});

test('each hour of the last day has one backup, if anything changed', async () => {
  const { settings, writeNote, roundAfter } = await start();
  for (let halfHours = 0; halfHours < 60; halfHours++) {
    await writeNote();
    await roundAfter(30 * MINUTE_MS);
  }
  const backups = backupsIn(settings.dataDir);
  expect([backups.length, ...backups.slice(0, 2)]).toEqual([
    25,
    'backup-2030-06-10T06.00.00.000Z.sqlite',
    'backup-2030-06-10T13.00.00.000Z.hourly.sqlite',
  ]);
  const latest = new Sqlite(join(settings.dataDir, 'backups', backups.at(-1)), { readonly: true });
  expect(latest.prepare('select count(*) from progressNotes').pluck().get()).toBe(60);
  expect((await roundAfter(3 * HOUR_MS)).at(-1)).toBe(backups.at(-1));
});

test('a copy that a crash left unfinished is removed, and a host’s own file is not', async () => {
  const { settings, roundAfter } = await start();
  for (const name of ['backup-2030-06-10T05.30.00.000Z.hourly.sqlite.part', 'backup-of-mine.sqlite'])
    writeFileSync(join(settings.dataDir, 'backups', name), '');
  expect(await roundAfter(HOUR_MS)).toEqual([
    'backup-2030-06-10T06.00.00.000Z.sqlite',
    'backup-of-mine.sqlite',
  ]);
});

test('on a nearly full disk the oldest hourly backup gives way', async () => {
  const { settings, writeNote, roundAfter } = await start();
  for (let hours = 0; hours < 3; hours++) await writeNote().then(() => roundAfter(HOUR_MS));
  statfs.mockImplementation(async () => freeBytes(backupsIn(settings.dataDir).length < 4 ? 1e9 : 0));
  await writeNote();
  expect((await roundAfter(HOUR_MS)).map((name) => name.slice(18, 20))).toEqual(['06', '08', '09', '10']);
});

test('a failing backup shows on its own route until one succeeds, and the last good one is kept', async () => {
  const { anonymous, writeNote, roundAfter } = await start();
  expect(await anonymous.backupHealth()).toEqual({ status: 'ok' });
  await writeNote();
  statfs.mockResolvedValue(freeBytes(1000));
  expect(await roundAfter(HOUR_MS)).toHaveLength(1);
  expect(await anonymous.backupHealth()).toMatchObject({ status: 503, code: 'unavailable' });
  expect(await anonymous.health()).toEqual({ status: 'ok' });
  expect(await roundAfter(20 * DAY_MS)).toHaveLength(1);
  statfs.mockReset();
  await roundAfter(MINUTE_MS);
  expect(await anonymous.backupHealth()).toEqual({ status: 'ok' });
});

test('a backup that hangs counts as failing after an hour', async () => {
  const { server, anonymous, clock, settings } = await startServer();
  void watched(() => new Promise(() => {}))(server.context);
  expect(await anonymous.backupHealth()).toEqual({ status: settings.databaseUrl ? 'external' : 'ok' });
  clock.now += HOUR_MS;
  expect((await anonymous.backupHealth()).status).toBe(503);
});

test('on either engine, a list of erasures that cannot be written shows as failing', async () => {
  const { server, api, client, settings } = await startPractice({ server: { env: { LOG_LEVEL: 'silent' } } });
  mkdirSync(join(settings.dataDir, 'backups', 'erased-records.txt'), { recursive: true });
  expect(await api.deleteClient(client)).toEqual({ status: 204 });
  await server.jobs.runAll();
  expect((await api.backupHealth()).status).toBe(503);
});

function folderOfRelease(release) {
  const DATA_DIR = temporaryFolder();
  const live = join(DATA_DIR, 'practice.sqlite');
  copyFileSync(join(import.meta.dirname, 'fixtures', `${release}.sqlite`), live);
  return { DATA_DIR, live, env: { ...SQLITE, DATA_DIR } };
}

function lastMigrationIn(file) {
  const connection = new Sqlite(file);
  const name = connection.prepare('select max(name) from kysely_migration').pluck().get();
  connection.close();
  return name;
}

test('a database is backed up before it is migrated, and not at other starts', async () => {
  const { DATA_DIR, env } = folderOfRelease('0.2.0');
  await (await startServer({ env })).stop();
  await startServer({ env, now: '2030-06-11T06:00:00Z' });
  const backups = backupsIn(DATA_DIR);
  expect(backups).toEqual(['backup-2030-06-10T06.00.00.000Z.before-upgrade.sqlite']);
  expect(lastMigrationIn(join(DATA_DIR, 'backups', backups[0]))).toBe('0003-platform');
});

test('a database that cannot be backed up is not migrated', async () => {
  const { live, env } = folderOfRelease('0.2.0');
  statfs.mockResolvedValue(freeBytes(0));
  await expect(startServer({ env })).rejects.toThrow(/not upgraded.*free disk space/);
  expect(lastMigrationIn(live)).toBe('0003-platform');
});

test('a migration that fails at every start leaves one backup', async () => {
  const { DATA_DIR, live, env } = folderOfRelease('0.2.0');
  new Sqlite(live).exec('create table recordCounts (x)').close();
  for (const now of ['2030-06-10T06:00:00Z', '2030-06-10T06:01:00Z'])
    await expect(startServer({ env, now })).rejects.toThrow(/already exists/);
  expect(backupsIn(DATA_DIR)).toHaveLength(1);
});
