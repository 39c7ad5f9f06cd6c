import { DAY_MS } from '@wellness/core';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp } from '../src/operations/backups/backUp';
import { restore } from '../src/operations/backups/restore';
import { newPractice, ONLINE, PASSWORD } from './support/apiClient';
import { monday, SQLITE, startPractice, startServer } from './support/testServer';

const start = () => startPractice({ ...ONLINE, server: { env: SQLITE } });
const restart = ({ dataDir }) => startServer({ env: { ...SQLITE, DATA_DIR: dataDir } });
const filesIn = ({ dataDir }, kind) =>
  readdirSync(join(dataDir, 'backups')).filter((name) => name.startsWith(kind));

test('a private backup is made each day and kept for 14', async () => {
  const { server, settings, clock } = await start();
  for (let halfDays = 0; halfDays <= 32; halfDays++) {
    await server.jobs.runAll();
    clock.now += DAY_MS / 2;
  }
  const backups = filesIn(settings, 'backup');
  expect([backups.length, backups[0]]).toEqual([14, 'backup-2030-06-13T06.00.00.000Z.sqlite']);
  expect(statSync(join(settings.dataDir, 'backups', backups[0])).mode & 0o777).toBe(0o600);
});

test('a restore brings back the records, and not sign-ins, old passwords or sent mail', async () => {
  const { api, settings, clock, bookOnline, newMail, email, stop } = await start();
  const kept = await bookOnline(monday('10:00'));
  const backup = await backUp(settings, clock.now);
  const { cursor } = await api.sync();
  await bookOnline(monday('12:00'));
  await api.changePassword({ currentPassword: PASSWORD, password: 'cedar and sage' });
  await newMail();
  await expect(restore(settings, clock.now, backup)).rejects.toThrow(/Stop the server/);
  await stop();
  await restore(settings, clock.now, backup);

  const after = await restart(settings);
  expect(await after.newMail()).toEqual([]);
  expect((await after.anonymous.as(api.tokens).sync()).status).toBe(401);
  expect((await after.anonymous.login({ email, password: PASSWORD })).status).toBe(401);
  const again = after.anonymous.as(await after.anonymous.login({ email, password: 'cedar and sage' }));
  expect(await again.sync({ cursor })).toMatchObject({
    reset: true,
    changes: { appointments: [{ id: kept.id }] },
  });

  await after.stop();
  await restore(settings, clock.now + 1, join(settings.dataDir, 'backups', filesIn(settings, 'replaced')[0]));
  expect(await (await restart(settings)).db.selectFrom('appointments').select('id').execute()).toHaveLength(
    2,
  );
});

test('a deleted account stays deleted, even when the database was destroyed', async () => {
  const { api, anonymous, settings, clock, email, stop } = await start();
  const staying = await newPractice(anonymous);
  const backup = await backUp(settings, clock.now);
  await api.deleteAccount({ email });
  await stop();
  const live = join(settings.dataDir, 'practice.sqlite');
  writeFileSync(live, 'wreckage '.repeat(1000));
  await restore(settings, clock.now, backup);
  expect(readFileSync(live).includes(email)).toBe(false);
  expect(await (await restart(settings)).db.selectFrom('practitioners').select('email').execute()).toEqual([
    { email: staying.email },
  ]);
});

test.each([
  ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['empty', () => ''],
])('a backup that is %s is refused, and nothing changes', async (_, spoil) => {
  const { api, settings, clock, stop, client } = await start();
  const backup = await backUp(settings, clock.now);
  await stop();
  writeFileSync(backup, spoil(readFileSync(backup)));
  await expect(restore(settings, clock.now, backup)).rejects.toThrow(/could not be copied/);
  expect(await (await restart(settings)).anonymous.as(api.tokens).getClient(client)).toEqual(client);
});
