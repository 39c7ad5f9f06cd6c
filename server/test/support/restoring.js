import { execFileSync } from 'node:child_process';
import {
  closeSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import { isoOf } from '@wellness/core';
import { inject } from 'vitest';
import { afterPostgresRestore, markFolderAsServing } from '../../src/hosting/backups/afterPostgresRestore';
import { backUp } from '../../src/hosting/backups/backUp';
import { restore } from '../../src/hosting/backups/restore';
import { ONLINE, PASSWORD } from './apiClient';
import { postgresProgram } from './postgresCluster';
import { SQLITE, startPractice, startServer, temporaryFolder } from './testServer';

export const start = (env) => startPractice({ ...ONLINE, server: { env: { ...SQLITE, ...env } } });

/** What can have become of the database before a restore, on the engine that the project provides. */
export const ENGINES_FATES = inject('postgres') ? ['overwritten by pg_restore'] : ['readable', 'destroyed'];

export const startOnEngine = () => startPractice(ONLINE);

export const restart = ({ dataDir, databaseUrl = '' }, now, env) =>
  startServer({ env: { DATABASE_URL: databaseUrl, DATA_DIR: dataDir, ...env }, now: now && isoOf(now) });

export const liveFile = ({ dataDir }) => join(dataDir, 'practice.sqlite');

/** The paths in the folder of backups whose names begin so, oldest first. */
export const filesIn = ({ dataDir }, kind) =>
  readdirSync(join(dataDir, 'backups'))
    .filter((name) => name.startsWith(kind))
    .sort()
    .map((name) => join(dataDir, 'backups', name));

export const lossReport = (settings) => readFileSync(filesIn(settings, 'lost-bookings').at(-1), 'utf8');

/** Overwrites the page on which a text is first found. */
export function damagePageWith(file, text) {
  const pageSize = 2048;
  const handle = openSync(file, 'r+');
  const offset = readFileSync(file).indexOf(text);
  writeSync(handle, Buffer.alloc(pageSize, 0xee), 0, pageSize, offset - (offset % pageSize));
  closeSync(handle);
}

export const FATES = {
  readable: () => {},
  missing: (settings) => rmSync(liveFile(settings)),
  destroyed: (settings) => writeFileSync(liveFile(settings), 'wreckage '.repeat(1000)),
};

/** Every file under a folder, as text. */
export const textUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .map((path) => readFileSync(path, 'latin1'))
    .join('\n');

export async function backUpNow({ db, settings, clock }) {
  // A little after the clock's time, so that it is not named like the server's own.
  if (!settings.databaseUrl) return backUp(settings, ++clock.now + 1000);
  await markFolderAsServing(db, settings);
  const dump = join(temporaryFolder(), 'dump');
  execFileSync(postgresProgram('pg_dump'), ['-Fc', '-f', dump, settings.databaseUrl]);
  return dump;
}

function restoreOnEngine(settings, now, backup, fate) {
  if (settings.databaseUrl) {
    execFileSync(postgresProgram('pg_restore'), ['--clean', '-1', '-d', settings.databaseUrl, backup]);
    return afterPostgresRestore(settings, now);
  }
  FATES[fate](settings);
  return restore(settings, now, backup);
}

/** Stops a practice's server, does something to its database, restores, and signs in to a new server. */
export async function restored(practice, backup, fate = 'readable') {
  const { settings, clock, email } = practice;
  await practice.stop();
  const printed = await restoreOnEngine(settings, ++clock.now, backup, fate);
  const after = await restart(settings, clock.now);
  const api = after.anonymous.as(await after.anonymous.login({ email, password: PASSWORD }));
  return { ...after, api, email, printed };
}
