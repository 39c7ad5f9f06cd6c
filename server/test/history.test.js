import { HOUR_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { queueDueReminders } from '../src/messages/reminders';
import { everyDay, ONLINE } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

test('a visit keeps the name that its service had when it was booked', async () => {
  const { anonymous, api, service, bookOnline } = await startPractice(ONLINE);
  const booking = await bookOnline(monday('10:00'));
  await api.updateService({ id: service.id, name: 'Sports massage' });
  const moved = await api.updateAppointment({ id: booking.id, version: 1, startsAt: monday('11:00') });
  expect([moved.serviceName, (await anonymous.getBooking(booking)).serviceName]).toEqual([
    'Deep tissue',
    'Deep tissue',
  ]);
  expect((await bookOnline(monday('14:00'))).serviceName).toBe('Sports massage');
});

test('Activity keeps the times as they were', async () => {
  const { api, book } = await startPractice();
  const { id } = await book(monday('10:00'));
  await api.updateAppointment({ id, version: 1, startsAt: monday('11:00') });
  await api.updateAppointment({ id, version: 2, startsAt: monday('15:00') });
  expect(
    (await api.listActivity()).items.map(({ previousStartsAt, startsAt }) => [previousStartsAt, startsAt]),
  ).toEqual([
    [monday('11:00'), monday('15:00')],
    [monday('10:00'), monday('11:00')],
    [null, monday('10:00')],
    [null, null],
  ]);
});

test('a new time zone keeps whole days off on their dates, and part of a day at its moment', async () => {
  const { api } = await startPractice();
  await api.createTimeOff({ startsAt: '2030-10-26T00:00:00+01:00', endsAt: '2030-10-29T00:00:00Z' });
  const dentist = await api.createTimeOff({ startsAt: monday('10:00'), endsAt: monday('11:00') });
  await api.updatePractitioner({ timeZone: 'America/Los_Angeles' });
  expect((await api.listTimeOff()).items).toMatchObject([
    dentist,
    { startsAt: '2030-10-26T07:00:00.000Z', endsAt: '2030-10-29T07:00:00.000Z' },
  ]);
});

test('a time over a completed visit is booked only on purpose', async () => {
  const { api, book } = await startPractice();
  const { id } = await book('2030-06-09T10:00:00Z');
  await api.setAppointmentStatus({ id, version: 1, status: 'completed' });
  expect(await book('2030-06-09T10:30:00Z')).toMatchObject({
    code: 'outside_availability',
    message: expect.stringContaining('completed'),
  });
  expect((await book('2030-06-09T10:30:00Z', { overrideAvailability: true })).status).toBe('confirmed');
});

test('a note is never attached to another client’s appointment', async () => {
  const { api, book, client } = await startPractice();
  const { id } = await book(monday('10:00'));
  const theo = await api.createClient({ fullName: 'Theo Lind' });
  const write = (clientId) => api.createNote({ clientId, appointmentId: id, body: 'Knee' });
  expect((await write(theo.id)).fields).toHaveProperty('appointmentId');
  const note = await write(client.id);
  await api.updateAppointment({ id, version: 1, clientId: theo.id });
  expect(await api.getNote(note)).toMatchObject({ clientId: client.id, appointmentId: null, body: 'Knee' });
});

test('a visit that is moved after its reminder was found due is reminded of at its new time only', async () => {
  const { api, server, db, book, clock } = await startPractice();
  await api.saveDeviceToken({ token: 'phone', platform: 'ios' });
  await api.updateNotificationPrefs({ reminderMinutes: 1440 });
  const { id } = await book('2030-06-11T08:00:00Z');
  clock.now += 2 * HOUR_MS;
  const later = api.as(await api.refresh(api.tokens));
  const moveFirst = () => ({
    execute: (work) =>
      later
        .updateAppointment({ id, version: 1, startsAt: '2030-06-14T08:00:00Z' })
        .then(() => db.transaction().execute(work)),
  });
  const racing = new Proxy(db, {
    get: (_, name) => (name === 'transaction' ? moveFirst : db[name].bind(db)),
  });
  const pushes = () => db.selectFrom('outbox').select('id').where('channel', '=', 'push').execute();
  await queueDueReminders({ ...server.context, db: racing });
  expect([(await later.getAppointment({ id })).version, await pushes()]).toEqual([2, []]);
  clock.now = Date.parse('2030-06-13T08:00:00Z');
  await queueDueReminders(server.context);
  expect(await pushes()).toHaveLength(1);
});

test('hours, services, time off and the profile are not overwritten from an old version', async () => {
  const { api, service, practitioner } = await startPractice();
  const away = await api.createTimeOff({ startsAt: monday('10:00'), endsAt: monday('11:00') });
  for (const [route, { id, version }, changes] of [
    ['replaceAvailability', await api.getAvailability(), { rules: everyDay('10:00', '12:00') }],
    ['updateService', service, { name: 'New' }],
    ['updateTimeOff', away, { reason: 'New' }],
    ['updatePractitioner', practitioner, { displayName: 'New' }],
  ]) {
    expect((await api[route]({ id, version, ...changes })).version).toBe(version + 1);
    expect((await api[route]({ id, version, ...changes })).code).toBe('version_conflict');
    expect((await api[route]({ id, ...changes })).version).toBe(version + 2);
  }
});

test('a birth date cannot be in the future', async () => {
  const { api, client } = await startPractice();
  expect((await api.createClient({ fullName: 'Ada', birthDate: '2084-01-01' })).fields).toHaveProperty(
    'birthDate',
  );
  expect((await api.updateClient({ id: client.id, birthDate: '2030-06-11' })).fields).toHaveProperty(
    'birthDate',
  );
  expect((await api.updateClient({ id: client.id, birthDate: '2030-06-10' })).birthDate).toBe('2030-06-10');
});
