import { HOUR_MS, isoOf, MINUTE_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { calendarIn, FRIDAY, headlines, linkIn, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';
import { monday, startServer } from './support/testServer';

const REMINDER = ['Your visit is coming up'];
const dayBefore = (time, ms = 0) => isoOf(Date.parse(time) - 24 * HOUR_MS + ms);

test('a reminder comes a day ahead, once, with a working link, and follows a move', async () => {
  const { anonymous, bookJo, edit, mailAt } = await startWithJo();
  const visit = await bookJo(TUESDAY);
  await bookJo(monday('15:00'));
  await edit(visit, { startsAt: FRIDAY });
  expect(headlines(await mailAt())).not.toContain(REMINDER[0]);
  expect([await mailAt(dayBefore(TUESDAY)), await mailAt(dayBefore(FRIDAY, -1))]).toEqual([[], []]);
  const mails = await mailAt(1);
  expect([headlines(mails), calendarIn(mails[0]).start]).toEqual([REMINDER, FRIDAY]);
  expect((await anonymous.getBooking(linkIn(mails[0]))).canCancel).toBe(true);
  expect([await mailAt(MINUTE_MS), await mailAt(FRIDAY)]).toEqual([[], []]);
});

test('no reminder goes for a request, for a cancelled visit, or where they are off', async () => {
  const { anonymous, api, bookJo, bookOnline, mark, mailAt } = await startWithJo();
  await bookOnline(WEDNESDAY);
  await mark(await bookJo('2030-06-12T10:00:00Z'), 'cancelled');
  const byLink = await bookOnline('2030-06-12T11:00:00Z');
  await mark(byLink, 'confirmed');
  await anonymous.cancelBooking(byLink);
  await bookJo(FRIDAY);
  await mailAt();
  expect(await mailAt('2030-06-11T20:00:00Z')).toEqual([]);
  await api.updatePractitioner({ clientReminderHours: 0 });
  expect(await mailAt(dayBefore(FRIDAY))).toEqual([]);
  await api.updatePractitioner({ clientReminderHours: 2 });
  expect([await mailAt(22 * HOUR_MS - 1), headlines(await mailAt(1))]).toEqual([[], REMINDER]);
});

test('a reminder held up by an outage is dropped if its visit is moved meanwhile', async () => {
  const { smtp, bookJo, edit, mailAt } = await startWithJo({ server: { env: { LOG_LEVEL: 'silent' } } });
  const visit = await bookJo(WEDNESDAY);
  await mailAt();
  smtp.refuseWith = 451;
  await mailAt(dayBefore(WEDNESDAY));
  await edit(visit, { startsAt: FRIDAY });
  smtp.refuseWith = undefined;
  expect(headlines(await mailAt(HOUR_MS))).toEqual(['Your booking has moved']);
});

test('while a move waits, the old time is the one reminded of, and only once', async () => {
  const { anonymous, bookOnline, mark, change, mailAt } = await startWithJo();
  const booking = await bookOnline(WEDNESDAY);
  await mark(booking, 'confirmed');
  await anonymous.moveBooking({ ...booking, startsAt: FRIDAY });
  await mailAt();
  const mails = await mailAt(dayBefore(WEDNESDAY));
  expect([headlines(mails), calendarIn(mails[0])]).toMatchObject([
    REMINDER,
    { start: WEDNESDAY, status: 'CONFIRMED' },
  ]);
  expect(mails[0].subject).toMatch(/12 Jun/);
  await change(booking, 'keepOldTime');
  expect(headlines(await mailAt())).toEqual(['Your booking stays at its old time']);
  expect(await mailAt(HOUR_MS)).toEqual([]);
});

test('each reminder is sent once across a restart, and by two servers that run at once', async () => {
  const { api, book, smtp, settings, mailAt, stop } = await startWithJo();
  for (let hour = 0; hour < 7; hour++) {
    const { id: clientId } = await api.createClient({ fullName: 'Someone', email: `to${hour}@example.com` });
    await book(isoOf(Date.parse(WEDNESDAY) + hour * HOUR_MS), { clientId });
  }
  await mailAt();
  const mails = await mailAt(dayBefore(WEDNESDAY, HOUR_MS));
  await stop();

  // SQLite has one server at a time.
  const env = { ...smtp.env, DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl };
  const restart = () => startServer({ env, now: dayBefore(WEDNESDAY, 12 * HOUR_MS) });
  const servers = [await restart(), ...(settings.databaseUrl ? [await restart()] : [])];
  for (let round = 0; round < 2; round++)
    await Promise.all(servers.map(({ server }) => server.jobs.runAll()));
  expect(mails).toHaveLength(2);
  expect([...mails, ...smtp.received].map(({ to }) => to.text).sort()).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((hour) => `to${hour}@example.com`),
  );
});

test.for([
  [24, 24, 48],
  [24, 48, 72],
  [24, 12, 24],
  [48, 24, 48],
  [2, 2, 4],
  [2, 24, 2],
])('a reminder of %i hours with a cut-off of %i comes %i hours ahead', async ([chosen, cutoff, hours]) => {
  const { api, bookJo, mailAt } = await startWithJo();
  await bookJo(FRIDAY);
  await api.updatePractitioner({ clientReminderHours: chosen });
  await api.updatePractitioner({ cancelCutoffHours: cutoff });
  await mailAt();
  expect(await mailAt(isoOf(Date.parse(FRIDAY) - hours * HOUR_MS - 1))).toEqual([]);
  const mails = await mailAt(1);
  expect(headlines(mails)).toEqual(REMINDER);
  expect(mails[0].text.includes('You can move or cancel online until')).toBe(hours > cutoff);
});
