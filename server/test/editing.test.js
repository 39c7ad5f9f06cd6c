import { expect, test } from 'vitest';
import { everyDay } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

const mark = (api, { id, version }, status) => api.setAppointmentStatus({ id, version, status });

test('a booking does not block its own move', async () => {
  const { api, book, service } = await startPractice({ rules: everyDay('11:00', '13:00') });
  const { id } = await book(monday('11:30'));
  const { items } = await api.listSlots({
    serviceId: service.id,
    date: '2030-06-10',
    excludeAppointmentId: id,
  });
  expect(items.map((slot) => slot.startsAt)).toEqual(
    ['11:00', '11:15', '11:30', '11:45', '12:00'].map(monday),
  );
  expect(await api.updateAppointment({ id, version: 1, startsAt: monday('11:45') })).toMatchObject({
    endsAt: monday('12:45'),
    version: 2,
  });
  await api.replaceAvailability({ rules: [] });
  expect(
    (await api.updateAppointment({ id, version: 2, startsAt: monday('11:45'), practitionerNote: 'Late' }))
      .practitionerNote,
  ).toBe('Late');
  expect((await api.listActivity()).items.map(({ kind }) => kind)).toEqual([
    'changed',
    'booked',
    'client_added',
  ]);
});

test('an edit keeps the booked terms unless it changes the service', async () => {
  const { api, book, service } = await startPractice();
  const { id } = await book(monday('10:00'));
  await api.updateService({ id: service.id, priceMinor: 7000, durationMin: 90, archived: true });
  expect(
    await api.updateAppointment({ id, version: 1, serviceId: service.id, startsAt: monday('11:00') }),
  ).toMatchObject({ priceMinor: 6500, durationMin: 60 });
  const other = await api.createService({ name: 'Back', durationMin: 30, priceMinor: 4000, bufferMin: 10 });
  expect(await api.updateAppointment({ id, version: 2, serviceId: other.id })).toMatchObject({
    priceMinor: 4000,
    endsAt: monday('11:30'),
    bufferMin: 10,
  });
  expect((await book(monday('14:00'))).fields).toEqual({ serviceId: 'This service is archived.' });
});

test('hours and time off can be overridden, a clash never', async () => {
  const { api, book } = await startPractice();
  await api.createTimeOff({ startsAt: monday('12:00'), endsAt: monday('14:00') });
  expect((await book(monday('11:30'))).code).toBe('outside_availability');
  await book(monday('11:30'), { overrideAvailability: true });
  const { id } = await book(monday('15:00'));
  expect(
    (await api.updateAppointment({ id, version: 1, startsAt: monday('12:00'), overrideAvailability: true }))
      .code,
  ).toBe('overlap');
});

test('completed and no-show are possible from the very start of a visit, in any zone', async () => {
  const { api, book, clock, client } = await startPractice({ profile: { timeZone: 'America/Chicago' } });
  const appointment = await book('2030-06-10T19:00:00Z');
  clock.now = Date.parse('2030-06-10T18:59:59Z');
  const later = api.as(await api.refresh(api.tokens));
  for (const status of ['completed', 'no_show'])
    expect((await mark(later, appointment, status)).code).toBe('invalid_transition');
  clock.now += 1000;
  expect((await mark(later, appointment, 'completed')).status).toBe('completed');
  expect(await later.getClient(client)).toMatchObject({ lastVisitAt: appointment.startsAt, version: 1 });
});

test('a finished appointment takes only a note, and a cancelled one nothing', async () => {
  const { api, book } = await startPractice();
  const { id, version } = await mark(api, await book('2030-06-09T09:00:00Z'), 'no_show');
  expect((await api.updateAppointment({ id, version, startsAt: monday('10:00') })).code).toBe(
    'invalid_transition',
  );
  expect((await api.updateAppointment({ id, version, practitionerNote: 'Rang later' })).version).toBe(3);
  const cancelled = await mark(api, await book(monday('10:00')), 'cancelled');
  expect((await api.updateAppointment({ id: cancelled.id, version: 2, practitionerNote: 'x' })).code).toBe(
    'invalid_transition',
  );
});

test('appointments come in pages that miss and repeat nothing', async () => {
  const { api, db, book, client } = await startPractice();
  await mark(api, await book(monday('10:00')), 'cancelled');
  const row = await db.selectFrom('appointments').selectAll().executeTakeFirst();
  await db
    .insertInto('appointments')
    .values(Array.from({ length: 600 }, () => ({ ...row, id: crypto.randomUUID() })))
    .execute();
  for (const query of [{ from: monday('10:00'), to: monday('10:01') }, { clientId: client.id }]) {
    const first = await api.listAppointments(query);
    const second = await api.listAppointments({ ...query, cursor: first.nextCursor });
    expect([
      new Set([...first.items, ...second.items].map(({ id }) => id)).size,
      second.items.length,
      second.nextCursor,
    ]).toEqual([601, 101, undefined]);
  }
  expect((await api.listAppointments({ to: monday('10:00') })).items).toEqual([]);
});
