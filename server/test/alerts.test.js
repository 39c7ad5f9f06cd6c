import { HOUR_MS, MINUTE_MS } from '@wellness/core';
import { expect, onTestFinished, test } from 'vitest';
import { newPractice, ONLINE } from './support/apiClient';
import { startFcmStandIn } from './support/fcmStandIn';
import { monday, startPractice, startServer, temporaryFolder } from './support/testServer';

async function startWithPhone() {
  const fcm = await startFcmStandIn(temporaryFolder());
  const practice = await startPractice({ ...ONLINE, server: { env: fcm.env } });
  onTestFinished(fcm.close);
  await practice.api.saveDeviceToken({ token: 'phone', platform: 'android' });
  /** The types of the pushes that arrive within `ms`. */
  const pushesAfter = async (ms = 0) => {
    practice.clock.now += ms;
    await practice.server.jobs.runAll();
    return fcm.received.splice(0).map(({ data }) => data.type);
  };
  return { ...practice, fcm, pushesAfter };
}

test('a push can be shown and tapped, and names no client or service', async () => {
  const { fcm, bookOnline, newMail } = await startWithPhone();
  const { id } = await bookOnline(monday('10:00'));
  expect((await newMail()).map(({ to }) => to.text)).toEqual(['lind@example.com']);
  expect(fcm.received).toMatchObject([
    {
      token: 'phone',
      notification: { title: 'New request' },
      data: { type: 'booked', appointmentId: id },
      android: { priority: 'HIGH' },
    },
  ]);
  expect(JSON.stringify(fcm.received)).not.toMatch(/Mara|Lind|Deep/);
});

test.each([
  [undefined, ['booked', 'changed', 'cancelled']],
  ['newBooking', ['changed', 'cancelled']],
  ['change', ['booked', 'cancelled']],
  ['cancellation', ['booked', 'changed']],
])('with %s off, a client’s steps push %j', async (toggle, expected) => {
  const { api, anonymous, book, bookOnline, pushesAfter } = await startWithPhone();
  if (toggle) await api.updateNotificationPrefs({ [toggle]: false });
  await book(monday('15:00'));
  const { manageToken } = await bookOnline(monday('10:00'));
  const pushes = await pushesAfter();
  await anonymous.moveBooking({ manageToken, startsAt: monday('11:00') });
  pushes.push(...(await pushesAfter()));
  await anonymous.cancelBooking({ manageToken });
  expect([...pushes, ...(await pushesAfter())]).toEqual(expected);

  const unread = async () => (await api.listActivity()).items.filter(({ read }) => !read);
  await api.markActivityRead({ ids: [(await unread())[0].id] });
  expect(await unread()).toHaveLength(2);
  await api.markActivityRead({});
  expect(await unread()).toEqual([]);
});

test('a reminder comes once, and follows moves and cancellations', async () => {
  const { api, book, pushesAfter, fcm, server, clock } = await startWithPhone();
  await api.updateNotificationPrefs({ reminderMinutes: 60 });
  await book(monday('07:30'), { overrideAvailability: true });
  const [moved, cancelled] = [await book(monday('09:00')), await book(monday('12:00'))];
  await api.updateAppointment({ id: moved.id, version: 1, startsAt: monday('10:00') });
  await api.setAppointmentStatus({ id: cancelled.id, version: 1, status: 'cancelled' });
  expect([await pushesAfter(), await pushesAfter(2 * HOUR_MS - 1)]).toEqual([[], []]);
  clock.now += 1;
  await server.jobs.runAll();
  expect(fcm.received.splice(0)).toMatchObject([
    { data: { type: 'reminder', appointmentId: moved.id }, android: { ttl: '3600s' } },
  ]);
  expect([await pushesAfter(MINUTE_MS), await pushesAfter(2 * HOUR_MS)]).toEqual([[], []]);
});

test.each([
  ['UNAVAILABLE', {}, 9999, 5001],
  ['QUOTA_EXCEEDED', {}, 59_999, 1],
  ['QUOTA_EXCEEDED', { 'retry-after': '120' }, 119_999, 1],
])('after %s %j a push waits, then arrives', async (errorCode, headers, tooSoon, rest) => {
  const { fcm, bookOnline, pushesAfter } = await startWithPhone();
  fcm.failures.push({ errorCode, headers });
  await bookOnline(monday('10:00'));
  expect([await pushesAfter(), await pushesAfter(tooSoon), await pushesAfter(rest)]).toEqual([
    [],
    [],
    ['booked'],
  ]);
});

test.each([
  ['UNREGISTERED', []],
  ['INVALID_ARGUMENT', ['booked']],
])('%s is not retried, and the next booking pushes %j', async (errorCode, next) => {
  const { fcm, bookOnline, pushesAfter } = await startWithPhone();
  fcm.failures.push({ errorCode });
  await bookOnline(monday('10:00'));
  expect([await pushesAfter(), await pushesAfter(10 * MINUTE_MS)]).toEqual([[], []]);
  await bookOnline(monday('11:00'));
  expect(await pushesAfter()).toEqual(next);
});

test('Google’s access token is reused, and renewed when it is refused', async () => {
  const { fcm, bookOnline, pushesAfter } = await startWithPhone();
  for (const time of ['10:00', '11:00']) await bookOnline(monday(time));
  expect([(await pushesAfter()).length, fcm.accessTokens.size]).toEqual([2, 1]);
  fcm.accessTokens.clear();
  await bookOnline(monday('12:00'));
  expect(await pushesAfter()).toEqual(['booked']);
});

test('a token belongs to its latest account, and ends with its sign-in', async () => {
  const { anonymous, bookOnline, pushesAfter } = await startWithPhone();
  const next = await newPractice(anonymous, ONLINE);
  await next.api.saveDeviceToken({ token: 'phone', platform: 'android' });
  await bookOnline(monday('10:00'));
  expect(await pushesAfter()).toEqual([]);
  await next.bookOnline(monday('10:00'));
  expect(await pushesAfter()).toEqual(['booked']);
  await next.api.logout(next.api.tokens);
  await next.bookOnline(monday('11:00'));
  expect(await pushesAfter()).toEqual([]);
});

test('a hanging FCM holds up neither bookings nor mail', async () => {
  const { fcm, server, bookOnline, db } = await startWithPhone();
  fcm.failures.push('hang');
  await server.listen({ host: '127.0.0.1', port: 0 });
  await bookOnline(monday('10:00'));
  await expect.poll(() => fcm.failures).toEqual([]);
  expect((await bookOnline(monday('11:00'))).status).toBe('requested');
  // Only the push that hangs is left.
  await expect.poll(() => db.selectFrom('outbox').select('channel').execute()).toEqual([{ channel: 'push' }]);
});

test('a restart loses no message', async () => {
  const { fcm, server, settings, bookOnline } = await startWithPhone();
  await bookOnline(monday('10:00'));
  await server.close();
  const restarted = await startServer({
    env: { ...fcm.env, DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl },
  });
  expect([(await restarted.newMail()).length, fcm.received.length]).toEqual([1, 1]);
});

test('Activity and a late push keep the words for what a client asked, whatever became of it', async () => {
  const { api, anonymous, bookOnline, fcm, server, clock } = await startWithPhone();
  const { id, manageToken } = await bookOnline(monday('14:00'));
  await api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
  const ask = (time) => anonymous.moveBooking({ manageToken, startsAt: monday(time) });
  await api.keepOldTime(await ask('15:00'));
  await server.jobs.runAll();
  expect(fcm.received.map(({ notification }) => notification.title).sort()).toEqual([
    'A client asks for another time',
    'New request',
  ]);

  for (const time of ['11:00', '12:00', '14:00', '09:00']) await ask(time);
  clock.now = Date.parse(monday('09:00'));
  await server.jobs.runAll();
  const { items } = await api.as(await api.refresh(api.tokens)).listActivity();
  const changes = items.filter(({ kind }) => kind === 'changed').reverse();
  expect(
    changes.map(({ detail, previousStartsAt, startsAt }) => [detail, previousStartsAt, startsAt]),
  ).toEqual([
    ['accepted', null, monday('14:00')],
    ['move_requested', monday('14:00'), monday('15:00')],
    ['declined', null, monday('14:00')],
    ['move_requested', monday('14:00'), monday('11:00')],
    ['move_requested', monday('14:00'), monday('12:00')],
    ['move_withdrawn', null, monday('14:00')],
    ['move_requested', monday('14:00'), monday('09:00')],
    ['move_lapsed', null, monday('14:00')],
  ]);
});

const mailTo = async ({ newMail, email }) => (await newMail()).filter(({ to }) => to.text === email);

test('with no push, a booking and a move that confirm themselves come by mail, unless they are turned off', async () => {
  const practice = await startPractice({ ...ONLINE, profile: { autoConfirm: true } });
  const { api, anonymous, bookOnline } = practice;
  const { manageToken } = await bookOnline(monday('10:00'));
  const [booked] = await mailTo(practice);
  expect(booked.subject).toMatch(/^New booking: .*10:00/);
  expect(booked.text).toContain('It is confirmed, and needs no answer.');
  expect(booked.text).not.toMatch(/Mara|Lind/);

  await anonymous.moveBooking({ manageToken, startsAt: monday('11:00') });
  expect(await mailTo(practice)).toMatchObject([
    {
      subject: expect.stringMatching(/^A booking was moved: .*11:00/),
      text: expect.stringMatching(/Instead of.*10:00/s),
    },
  ]);
  await api.updateNotificationPrefs({ newBooking: false, change: false });
  await anonymous.moveBooking({ manageToken, startsAt: monday('12:00') });
  await bookOnline(monday('14:00'));
  expect(await mailTo(practice)).toEqual([]);
});

test('a move that is refused before its mail has left is not mailed as a move', async () => {
  const practice = await startPractice(ONLINE);
  const { api, anonymous, bookOnline } = practice;
  const { id, manageToken } = await bookOnline(monday('10:00'));
  await api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
  await api.keepOldTime(await anonymous.moveBooking({ manageToken, startsAt: monday('11:00') }));
  expect(await mailTo(practice)).toEqual([]);
});

test.each(['UNREGISTERED', 'INVALID_ARGUMENT'])(
  'an alert whose only push ends in %s comes by mail',
  async (errorCode) => {
    const practice = await startWithPhone();
    practice.fcm.failures.push({ errorCode });
    await practice.bookOnline(monday('10:00'));
    const mails = [...(await mailTo(practice)), ...(await mailTo(practice))];
    expect(mails).toMatchObject([{ subject: expect.stringMatching(/^New request/) }]);
  },
);
