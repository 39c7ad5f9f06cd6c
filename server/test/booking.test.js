import { expect, test } from 'vitest';
import { everyDay, newPractice } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

const startsOn = async ({ api, service }, query) =>
  (await api.listSlots({ serviceId: service.id, date: '2030-06-10', ...query })).items.map(
    (slot) => slot.startsAt,
  );

test('slots leave out the past, bookings and their buffers', async () => {
  const practice = await startPractice({ rules: everyDay('06:00', '12:00'), service: { bufferMin: 15 } });
  await practice.book(monday('09:00'));
  expect(await startsOn(practice)).toEqual(
    ['07:00', '07:15', '07:30', '07:45', '10:15', '10:30', '10:45', '11:00'].map(monday),
  );
});

test('a buffer that would run into tomorrow’s first booking rules a slot out', async () => {
  const practice = await startPractice({ rules: everyDay('00:00', '24:00'), service: { bufferMin: 30 } });
  await practice.book('2030-06-10T23:00:00Z');
  expect((await startsOn(practice)).at(-1)).toBe(monday('22:30'));
});

test('an overlap is refused before hours are considered, and nothing is stored', async () => {
  const { api, book } = await startPractice();
  await book(monday('16:00'));
  expect((await book(monday('16:30'))).code).toBe('overlap');
  expect((await book(monday('17:00'))).code).toBe('outside_availability');
  expect((await api.sync()).changes.appointments).toHaveLength(1);
});

test('each side of a clash uses its own buffer', async () => {
  const { api, book } = await startPractice({ service: { bufferMin: 30 } });
  const quick = {
    serviceId: (await api.createService({ name: 'Check-in', durationMin: 30, priceMinor: 0 })).id,
  };
  await book(monday('10:00'));
  expect((await book(monday('11:15'), quick)).code).toBe('overlap');
  expect((await book(monday('09:30'), quick)).status).toBe('confirmed');
  expect((await book(monday('11:30'), quick)).status).toBe('confirmed');
});

test('100 simultaneous bookings of one slot store exactly one', async () => {
  const { api, book } = await startPractice();
  const replies = await Promise.all(Array.from({ length: 100 }, () => book(monday('10:00'))));
  expect(replies.filter((reply) => reply.code === 'overlap')).toHaveLength(99);
  expect((await api.sync()).changes.appointments).toHaveLength(1);
});

test('the database itself refuses an overlap', async () => {
  const { db, book } = await startPractice();
  await book(monday('10:00'));
  const row = await db.selectFrom('appointments').selectAll().executeTakeFirst();
  await expect(
    db
      .insertInto('appointments')
      .values({ ...row, id: crypto.randomUUID() })
      .execute(),
  ).rejects.toThrow(/overlap/);
});

test('the database itself refuses a move or a revival that overlaps', async () => {
  const { api, db, book } = await startPractice();
  const cancelled = await api.setAppointmentStatus({
    id: (await book(monday('10:00'))).id,
    version: 1,
    status: 'cancelled',
  });
  const [first, second] = [await book(monday('10:00')), await book(monday('11:00'))];
  const update = ({ id }, values) =>
    db.updateTable('appointments').set(values).where('id', '=', id).execute();
  await expect(update(second, { startsAt: Date.parse(first.startsAt) + 60_000 })).rejects.toThrow(/overlap/);
  await expect(update(cancelled, { status: 'confirmed' })).rejects.toThrow(/overlap/);
});

test.each([
  ['completed', '08:00'],
  ['no_show', '07:00'],
])('after a visit under way is marked %s, the first slot is at %s', async (status, first) => {
  const practice = await startPractice({ rules: everyDay('07:00', '12:00') });
  await practice.api.setAppointmentStatus({
    id: (await practice.book(monday('07:00'))).id,
    version: 1,
    status,
  });
  expect((await startsOn(practice))[0]).toBe(monday(first));
});

test('a repeated create returns the stored appointment', async () => {
  const { api, book } = await startPractice();
  const id = crypto.randomUUID();
  const first = await book(monday('10:00'), { id });
  expect(await book(monday('10:00'), { id })).toEqual(first);
  expect((await api.sync()).changes.activity.filter(({ kind }) => kind === 'booked')).toHaveLength(1);
});

test('an appointment keeps its price and length when the service changes', async () => {
  const { api, book, service } = await startPractice();
  const booked = await book(monday('10:00'));
  await api.updateService({ id: service.id, priceMinor: 7000, durationMin: 90 });
  expect((await api.sync()).changes.appointments).toEqual([{ ...booked, priceMinor: 6500, durationMin: 60 }]);
});

test('cancelling needs the current version, is final, and frees the time', async () => {
  const { api, book } = await startPractice();
  const { id } = await book(monday('10:00'));
  const cancel = (version) =>
    api.setAppointmentStatus({
      id,
      version,
      status: 'cancelled',
      cancelReason: ' Flu ',
      cancelledBy: 'client',
    });
  expect((await cancel(2)).code).toBe('version_conflict');
  expect(await cancel(1)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Flu',
    cancelledBy: 'client',
    version: 2,
  });
  expect((await cancel(2)).code).toBe('invalid_transition');
  expect((await book(monday('10:00'))).status).toBe('confirmed');
});

test('another practitioner’s records do not exist, and their time is their own', async () => {
  const mine = await startPractice();
  const theirs = await newPractice(mine.anonymous);
  const { id } = await theirs.book(monday('10:00'));
  expect((await mine.api.setAppointmentStatus({ id, version: 1, status: 'cancelled' })).status).toBe(404);
  expect((await mine.api.updateService({ id: theirs.service.id, name: 'Mine' })).status).toBe(404);
  expect((await mine.book(monday('10:00'), { clientId: theirs.client.id })).fields).toHaveProperty(
    'clientId',
  );
  expect((await mine.book(monday('10:00'), { id })).fields).toHaveProperty('id');
  expect((await mine.book(monday('10:00'))).status).toBe('confirmed');
});
