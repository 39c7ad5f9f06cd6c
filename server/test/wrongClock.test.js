import { DAY_MS, HOUR_MS, isoOf } from '@wellness/core';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PASSWORD } from './support/apiClient';
import { FRIDAY, headlines, linkIn, WEDNESDAY } from './support/clientMail';
import { withForm } from './support/forms';
import { filesIn, restart, start, startOnEngine } from './support/restoring';
import { everyRow, MONDAY_MORNING, monday, startPractice, toClients } from './support/testServer';

const YEAR_MS = 365 * DAY_MS;
const TRUE_TIME = Date.parse(MONDAY_MORNING);

/** Runs one round of jobs on a practice's folder, at some time. */
async function runAt({ settings }, now, env) {
  const running = await restart(settings, now, env);
  await running.server.jobs.runAll();
  return running;
}

test.each([
  ['a year ahead', YEAR_MS],
  ['three months ahead', 92 * DAY_MS],
  ['ten years behind', -10 * YEAR_MS],
])('a start with the clock %s ends no link, sign-in or backup', async (_, error) => {
  const practice = await withForm(await startOnEngine());
  const { api, settings, bookOnline, newLink, newMail } = practice;
  const [booking, form] = [await bookOnline(monday('10:00')), await newLink()];
  const mailed = linkIn(toClients(await newMail())[0]);
  const backups = filesIn(settings, 'backup');
  await practice.stop();
  for (const later of [0, DAY_MS]) await (await runAt(practice, TRUE_TIME + error + later)).stop();

  const { anonymous } = await runAt(practice, TRUE_TIME + HOUR_MS / 2);
  for (const link of [booking, mailed]) expect((await anonymous.getBooking(link)).status).toBe('requested');
  expect(await anonymous.getPublicForm(form)).toHaveProperty('fullName');
  expect(await anonymous.as(api.tokens).sync()).toHaveProperty('cursor');
  expect(filesIn(settings, 'backup')).toEqual(expect.arrayContaining(backups));
  for (const path of filesIn(settings, 'backup')) expect(path).toContain('backup-2030-06-10');
});

test('a wrong clock at the first start after an upgrade is doubted too', async () => {
  const practice = await startOnEngine();
  const booking = await practice.bookOnline(monday('10:00'));
  await practice.stop();
  await (await runAt(practice, TRUE_TIME + YEAR_MS)).stop();
  expect((await (await runAt(practice, TRUE_TIME)).anonymous.getBooking(booking)).status).toBe('requested');
});

test('a clock that leaps while the server runs drops no waiting mail, and lapses no move', async () => {
  const { api, anonymous, bookOnline, clock, server, newMail } = await startPractice({
    service: { bookableOnline: true },
  });
  const booking = await bookOnline(WEDNESDAY);
  await api.setAppointmentStatus({ id: booking.id, version: 1, status: 'confirmed' });
  await newMail();
  await anonymous.moveBooking({ manageToken: booking.manageToken, startsAt: FRIDAY });
  clock.now += YEAR_MS;
  await server.jobs.runAll();
  clock.now -= YEAR_MS;
  expect(toClients(await newMail())).toHaveLength(1);
  expect(await api.getAppointment(booking)).toMatchObject({ status: 'requested', startsAt: FRIDAY });
});

test('after a real pause of months, deletions leave the backups at once, and the rest is pruned in a week', async () => {
  const practice = await start();
  const { api, client, settings, bookOnline, server, clock } = practice;
  const booking = await bookOnline(monday('10:00'));
  await server.jobs.runAll();
  await api.createNote({ clientId: client.id, body: 'Sciatica' });
  clock.now += HOUR_MS;
  await server.jobs.runAll();
  await practice.anonymous.as(await api.refresh(api.tokens)).deleteClient(client);
  await practice.stop();

  const after = await runAt(practice, TRUE_TIME + YEAR_MS);
  expect(filesIn(settings, 'backup-2030')).toHaveLength(1);
  for (const path of filesIn(settings, 'backup'))
    expect(readFileSync(path, 'utf8')).not.toMatch(/Sciatica|Álvarez/);
  for (let days = 0; days < 7; days++) {
    expect((await after.anonymous.getBooking(booking)).status).not.toBe(404);
    after.clock.now += DAY_MS;
    await after.server.jobs.runAll();
  }
  expect((await after.anonymous.getBooking(booking)).status).toBe(404);
  expect(filesIn(settings, 'backup-2030')).toEqual([]);
});

test('once the clock is put right, nothing waits for the year to come', async () => {
  const { api, anonymous, db, book, email, clock, server, newMail } = await startPractice({
    server: { env: { RATE_LIMITS: 'on' } },
  });
  const jo = await api.createClient({ fullName: 'Jo', email: 'jo@example.com' });
  const nextYear = await book(isoOf(TRUE_TIME + YEAR_MS + 5 * HOUR_MS), { clientId: jo.id });
  await newMail();
  clock.now += YEAR_MS;
  await newMail();
  clock.now += HOUR_MS;
  expect(headlines(await newMail())).toEqual(['Your visit is coming up']);
  const early = anonymous.as(await anonymous.login({ email, password: PASSWORD }));
  await early.createAppointment({
    clientId: jo.id,
    serviceId: nextYear.serviceId,
    startsAt: '2031-07-01T09:00:00Z',
  });
  for (let tries = 0; tries < 10; tries++) await anonymous.login({ email, password: 'not the password' });
  expect((await anonymous.login({ email, password: PASSWORD })).status).toBe(429);

  clock.now = TRUE_TIME + HOUR_MS;
  expect(toClients(await newMail())).toHaveLength(1);
  expect(await anonymous.login({ email, password: PASSWORD })).toHaveProperty('accessToken');
  expect((await everyRow(db)).appointments.map((visit) => visit.clientRemindedFor)).toEqual([null, null]);
  clock.now += 2 * HOUR_MS;
  await server.jobs.runAll();
  expect((await early.sync()).status).toBe(401);
});
