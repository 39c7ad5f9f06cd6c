import { DAY_MS, HOUR_MS } from '@wellness/core';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { expect, test, vi } from 'vitest';
import { restore } from '../src/hosting/backups/restore';
import { newPractice } from './support/apiClient';
import { FRIDAY, startWithJo } from './support/clientMail';
import {
  backUpNow,
  damagePageWith,
  FATES,
  filesIn,
  liveFile,
  restart,
  restored,
  start,
} from './support/restoring';
import { SQLITE } from './support/testServer';

async function startBackedUp() {
  const practice = await start({ LOG_LEVEL: 'silent' });
  await practice.api.createNote({ clientId: practice.client.id, body: 'Sciatica' });
  const roundAfter = async (ms) => {
    practice.clock.now += ms;
    await practice.server.jobs.runAll();
    return filesIn(practice.settings, 'backup');
  };
  return { ...practice, roundAfter };
}

test.each([
  ['is missing', FATES.missing],
  ['is empty', (settings) => writeFileSync(liveFile(settings), '')],
  ['is damaged', FATES.destroyed],
  ['is damaged', (settings) => damagePageWith(liveFile(settings), 'Sciatica')],
])(
  'a database that %s is not served a month later, and the restore that is named works',
  async (how, damage) => {
    const { settings, clock, roundAfter, stop } = await startBackedUp();
    await roundAfter(0);
    const backups = await roundAfter(DAY_MS);
    await stop();
    damage(settings);
    damagePageWith(backups[1], 'Sciatica');
    const later = clock.now + 30 * DAY_MS;
    await expect(restart(settings, later)).rejects.toThrow(
      new RegExp(`${how}[^]*wellness-server restore ${backups[0]}`),
    );
    expect(filesIn(settings, 'backup')).toEqual(backups);
    expect(existsSync(liveFile(settings))).toBe(how !== 'is missing');

    await restore(settings, later, backups[0]);
    const { db } = await restart(settings, later);
    expect(await db.selectFrom('progressNotes').select('body').execute()).toEqual([{ body: 'Sciatica' }]);
  },
);

/** Deletes a client, a note and an account after the only backup, and then the database from under the server. */
async function loseAfterDeleting() {
  const practice = await startBackedUp();
  const { api, anonymous, client, settings, roundAfter } = practice;
  const gone = await api.createClient({ fullName: 'Jo Quillon' });
  const note = await api.createNote({ clientId: client.id, body: 'Quillon’s friend' });
  const leaving = await newPractice(anonymous, { profile: { about: 'Quillon’s therapist' } });
  const [backup] = await roundAfter(0);
  await api.deleteClient(gone);
  await api.deleteNote(note);
  await leaving.api.deleteAccount({ email: leaving.email });
  rmSync(liveFile(settings));
  return { ...practice, backup };
}

test('the last good backup outlives its age, with what was deleted erased from it', async () => {
  const practice = await loseAfterDeleting();
  const { backup, roundAfter, anonymous } = practice;
  expect(await roundAfter(15 * DAY_MS)).toEqual([backup]);
  expect(readFileSync(backup, 'latin1')).not.toContain('Quillon');
  expect(await roundAfter(60 * DAY_MS)).toEqual([backup]);
  expect((await anonymous.backupHealth()).status).toBe(503);
  const { api } = await restored(practice, backup);
  expect((await api.listNotes({ clientId: practice.client.id })).items).toMatchObject([{ body: 'Sciatica' }]);
});

test('the last good backup does not keep the address of a deleted client whose cancellation was waiting', async () => {
  const practice = await startWithJo({ server: { env: { ...SQLITE, LOG_LEVEL: 'silent' } } });
  const { api, jo, bookJo, change, mailAt, server, settings, clock } = practice;
  const visit = await bookJo(FRIDAY);
  await mailAt();
  await change(visit, 'setAppointmentStatus', { status: 'cancelled' });
  await api.deleteClient(jo);
  const backup = await backUpNow(practice);
  const holdsAddress = () => readFileSync(backup).includes(jo.email);
  expect(holdsAddress()).toBe(true);
  rmSync(liveFile(settings));
  clock.now += 15 * DAY_MS;
  await server.jobs.runAll();
  expect(holdsAddress()).toBe(false);
});

test('a backup that has been spoiled does not count as the newest good one', async () => {
  const { settings, roundAfter } = await startBackedUp();
  await roundAfter(0);
  const [good, spoiled] = await roundAfter(DAY_MS);
  damagePageWith(spoiled, 'Sciatica');
  rmSync(liveFile(settings));
  expect(await roundAfter(40 * DAY_MS)).toEqual([good]);
});

test('a backup in which erasing fails is kept as it was, and shows as failing though new ones succeed', async () => {
  const { api, client, settings, clock, roundAfter, stop } = await startBackedUp();
  const [backup] = await roundAfter(0);
  await api.deleteClient(client);
  await stop();
  const before = readFileSync(backup);
  const after = await restart(settings, clock.now + 31 * DAY_MS, { LOG_LEVEL: 'silent' });
  const rename = fs.rename;
  const spy = vi
    .spyOn(fs, 'rename')
    .mockImplementation((from, to) => (to === backup ? Promise.reject(new Error('EIO')) : rename(from, to)));
  syncBuiltinESMExports();
  await after.server.jobs.runAll();
  spy.mockRestore();
  syncBuiltinESMExports();
  expect(readFileSync(backup).equals(before)).toBe(true);
  expect(filesIn(settings, 'backup')).toHaveLength(2);
  expect((await after.anonymous.backupHealth()).status).toBe(503);

  after.clock.now += HOUR_MS;
  await after.server.jobs.runAll();
  expect(readFileSync(backup, 'latin1')).not.toContain('Sciatica');
  expect(await after.anonymous.backupHealth()).toEqual({ status: 'ok' });
});
