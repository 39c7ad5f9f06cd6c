import { simpleParser } from 'mailparser';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import { readSettings } from '../../src/base/settings';
import { createPushSender } from '../../src/base/transports/fcm';
import { createMailer } from '../../src/base/transports/mailer';
import { createServer } from '../../src/createServer';
import { openLiveDatabase } from '../../src/hosting/openLiveDatabase';
import { apiClient, newPractice } from './apiClient';
import { whenFinished } from './lifetime';
import { copySqliteTemplate } from './migratedDatabase';
import { dropDatabase, newDatabaseOn } from './postgresCluster';

/** 07:00 in London on a Monday. */
export const MONDAY_MORNING = '2030-06-10T06:00:00.000Z';

/** The instant of a London time on that Monday. */
export const monday = (time) => new Date(`2030-06-10T${time}+01:00`).toISOString();

const DIST = join(import.meta.dirname, '../../../dist');

/** For tests of the SQLite file itself. The others run on whichever engine the project provides. */
export const SQLITE = { DATABASE_URL: '' };

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'wellness-'));
  whenFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** It goes with its test. Removing a whole run's databases at the end takes longer than Vitest waits. */
async function temporaryDatabase() {
  const url = await newDatabaseOn(inject('postgres'), `template ${inject('postgresTemplate')}`);
  whenFinished(() => dropDatabase(url));
  return url;
}

/** The whole server on a real database, with a clock that the test moves. It closes when the test ends. */
export async function startServer({ env, now = MONDAY_MORNING, ...parts } = {}) {
  const clock = { now: Date.parse(now) };
  const DATABASE_URL = env?.DATABASE_URL ?? (inject('postgres') && (await temporaryDatabase()));
  const settings = readSettings({
    DATABASE_URL,
    LOG_LEVEL: 'error',
    DATA_DIR: temporaryFolder(),
    RATE_LIMITS: 'off',
    PUBLIC_URL: 'http://practice.test',
    CALENDAR_HOSTS: '127.0.0.1',
    ...env,
  });
  if (!DATABASE_URL && !env?.DATA_DIR) await copySqliteTemplate(settings.dataDir);
  const db = await openLiveDatabase(settings, clock.now);
  const server = await createServer({
    db,
    settings,
    now: () => clock.now,
    webRoot: join(DIST, 'web'),
    readerScript: join(DIST, 'reader.js'),
    mailer: createMailer(settings),
    pushSender: createPushSender(settings),
    ...parts,
  });
  const stop = () => server.close().then(() => db.destroy());
  whenFinished(stop);
  const anonymous = apiClient(async (request) => {
    const response = await server.inject(request);
    return { status: response.statusCode, text: response.body };
  });
  /** Sends what is due, and gives the mails that were not there at the last call. */
  const newMail = async () => {
    await server.jobs.runAll();
    const folder = join(settings.dataDir, 'mail');
    const files = readdirSync(folder)
      .sort()
      .map((name) => join(folder, name));
    const mails = await Promise.all(files.map((file) => simpleParser(readFileSync(file))));
    for (const file of files) rmSync(file);
    return mails;
  };
  return { server, db, settings, clock, anonymous, newMail, stop };
}

/** Leaves out the mail to practitioners, whose addresses come from `newEmail`. */
export const toClients = (mails) => mails.filter(({ to }) => !to.text.startsWith('maya.'));

export async function startPractice(options = {}) {
  const started = await startServer(options.server);
  return { ...started, ...(await newPractice(started.anonymous, options)) };
}

/** The content of every table, by name. */
export async function everyRow(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables())
    rows[name] = (await db.selectFrom(name).selectAll().execute()).sort((a, b) =>
      JSON.stringify(a).localeCompare(JSON.stringify(b)),
    );
  return rows;
}
