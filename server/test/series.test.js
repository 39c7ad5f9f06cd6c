import { expect, test } from 'vitest';
import { everyDay } from './support/apiClient';
import { calendarsIn, headlines, linksIn, startWithJo, TUESDAY } from './support/clientMail';
import { everyRow, startPractice } from './support/testServer';

const weekly = (count, fields) => ({ unit: 'week', every: 1, count, ...fields });

async function startRegular(options, start = startPractice) {
  const practice = await start(options);
  const { api, service } = practice;
  const clientId = (practice.jo ?? practice.client).id;
  const visits = async () => (await api.listAppointments({ clientId })).items;
  return {
    ...practice,
    visits,
    repeat: (startsAt, repeat, fields) =>
      api.createSeries({ clientId, serviceId: service.id, startsAt, repeat, ...fields }),
    starts: async () =>
      (await visits())
        .filter(({ status }) => status !== 'cancelled')
        .map(({ startsAt }) => startsAt.slice(5, 16)),
  };
}

test('a series keeps to the wall clock, and sending it again changes nothing', async () => {
  const { repeat, visits, starts, api } = await startRegular({
    profile: { timeZone: 'America/New_York' },
    server: { now: '2030-03-01T00:00:00Z' },
  });
  const id = crypto.randomUUID();
  const made = await repeat('2030-03-05T15:00:00Z', weekly(3), { id });
  expect(await repeat('2030-03-05T15:00:00Z', weekly(3), { id })).toMatchObject({
    id,
    length: 3,
    version: 1,
  });
  expect(await starts()).toEqual(['03-05T15:00', '03-12T14:00', '03-19T14:00']);
  expect(made.changes.appointments).toEqual(await visits());
  expect((await visits()).map(({ seriesId, seriesPosition }) => [seriesId, seriesPosition])).toEqual([
    [id, 1],
    [id, 2],
    [id, 3],
  ]);
  expect((await api.listActivity()).items.filter(({ kind }) => kind === 'booked')).toHaveLength(1);
});

test('every refused date is named and nothing is half made, until each is skipped or moved', async () => {
  const rules = everyDay('09:00', '17:00').filter(({ weekday }) => weekday !== 6);
  const { repeat, book, starts, db } = await startRegular({ rules });
  await book('2030-06-20T09:30:00Z');
  const send = (fields) =>
    repeat('2030-06-13T09:00:00Z', { unit: 'week', every: 1, weekdays: [6, 4], until: '2030-06-27' }, fields);
  const before = await everyRow(db);
  expect(await send()).toMatchObject({ code: 'overlap', dates: ['2030-06-15', '2030-06-20', '2030-06-22'] });
  expect(await send({ overrideAvailability: true })).toMatchObject({
    code: 'overlap',
    dates: ['2030-06-20'],
  });
  expect(await send({ skip: ['2030-06-20'] })).toMatchObject({ code: 'outside_availability' });
  const skip = ['2030-06-15', '2030-06-22'];
  const ontoItself = [{ date: '2030-06-20', startsAt: '2030-06-27T09:00:00Z' }];
  expect(await send({ skip, moves: ontoItself })).toMatchObject({ code: 'overlap' });
  expect(await everyRow(db)).toEqual(before);
  await send({ skip, moves: [{ date: '2030-06-20', startsAt: '2030-06-21T12:00:00Z' }] });
  expect(await starts()).toEqual(['06-13T09:00', '06-20T09:30', '06-21T12:00', '06-27T09:00']);
});

test.each([
  [{ repeat: weekly(105) }, 'repeat.count'],
  [{ repeat: weekly(undefined) }, 'repeat.count'],
  [{ repeat: weekly(2, { until: '2030-07-01' }) }, 'repeat.count'],
  [{ repeat: weekly(undefined, { until: '2033-01-01' }) }, 'repeat.until'],
  [{ repeat: weekly(undefined, { until: '2030-06-01' }) }, 'repeat.until'],
  [{ skip: ['2030-06-12'] }, 'skip'],
  [{ skip: ['2030-06-11', '2030-06-18'] }, 'skip'],
])('%j is refused at %s', async (fields, field) => {
  const { repeat } = await startRegular();
  expect(Object.keys((await repeat(TUESDAY, weekly(2), fields)).fields)).toEqual([field]);
});

test('this and following can take each other’s times, leaves earlier visits alone, and extends from there', async () => {
  const { api, repeat, visits, starts } = await startRegular();
  const { id } = await repeat(TUESDAY, weekly(4));
  const [, second, third] = await visits();
  await api.updateAppointment({ ...third, startsAt: '2030-06-26T14:00:00Z', priceMinor: 100 });
  const move = { id: second.id, version: 1, startsAt: '2030-06-25T09:30:00Z', practitionerNote: 'Hip' };
  await api.updateAppointment({ ...move, scope: 'following', include: [third.id] });
  expect(await starts()).toEqual(['06-11T09:00', '06-25T09:30', '07-02T09:30', '07-09T09:30']);
  const extend = { id, version: (await api.getSeries({ id })).version, count: 1 };
  expect(await api.extendSeries(extend)).toMatchObject({ length: 5, lastDate: '2030-07-16' });
  expect((await api.extendSeries(extend)).code).toBe('version_conflict');
  expect(
    (await visits()).map((each) => [
      each.seriesPosition,
      each.status,
      each.priceMinor,
      each.practitionerNote,
    ]),
  ).toEqual([
    [1, 'confirmed', 6500, null],
    [2, 'confirmed', 6500, 'Hip'],
    [3, 'confirmed', 100, null],
    [4, 'confirmed', 6500, null],
    [5, 'confirmed', 6500, null],
  ]);
  expect((await starts()).at(-1)).toBe('07-16T09:30');
});

test('a move of the following that clashes names only that date, and changes nothing', async () => {
  const { api, db, repeat, visits, book } = await startRegular();
  await repeat(TUESDAY, weekly(3));
  await book('2030-07-02T09:00:00Z');
  const before = await everyRow(db);
  const { id } = (await visits())[0];
  expect(
    await api.updateAppointment({ id, version: 1, startsAt: '2030-06-18T09:00:00Z', scope: 'following' }),
  ).toMatchObject({
    code: 'overlap',
    dates: ['2030-07-02'],
  });
  expect(await everyRow(db)).toEqual(before);
});

test('a new service or a cancellation from the first on leaves no ghost, and no finished visit changes', async () => {
  const { api, repeat, visits } = await startRegular();
  const { id } = await repeat('2030-05-28T09:00:00Z', weekly(4));
  const [first, second] = await visits();
  await api.setAppointmentStatus({ id: second.id, version: 1, status: 'completed' });
  const stones = await api.createService({ name: 'Stones', durationMin: 90, priceMinor: 8000 });
  await api.updateAppointment({ id: first.id, version: 1, serviceId: stones.id, scope: 'following' });
  expect((await visits()).map(({ durationMin }) => durationMin)).toEqual([90, 60, 90, 90]);
  await api.setAppointmentStatus({
    id: first.id,
    version: 2,
    status: 'cancelled',
    lateCancellation: true,
    scope: 'following',
  });
  expect((await visits()).map(({ status, lateCancellation }) => `${status} ${lateCancellation}`)).toEqual([
    'cancelled true',
    'completed false',
    'cancelled false',
    'cancelled false',
  ]);
  expect(await api.getSeries({ id })).toMatchObject({ ended: true, serviceId: stones.id });
});

test('a monthly series moves to its new weekday in each month', async () => {
  const { api, repeat, visits, starts } = await startRegular();
  await repeat('2030-07-30T09:00:00Z', { unit: 'month', every: 1, count: 3 });
  expect(await starts()).toEqual(['07-30T09:00', '08-27T09:00', '09-24T09:00']);
  const { id } = (await visits())[1];
  await api.updateAppointment({ id, version: 1, startsAt: '2030-08-08T10:00:00Z', scope: 'following' });
  expect(await starts()).toEqual(['07-30T09:00', '08-08T10:00', '09-12T10:00']);
});

test('a visit’s own length is checked for clashes, and its price stays its own', async () => {
  const { api, book } = await startPractice();
  const { id } = await book(TUESDAY, { durationMin: 30, priceMinor: 0 });
  await book('2030-06-11T09:45:00Z');
  expect((await api.updateAppointment({ id, version: 1, durationMin: 50 })).code).toBe('overlap');
  expect(await api.updateAppointment({ id, version: 1, durationMin: 45 })).toMatchObject({
    endsAt: '2030-06-11T09:45:00.000Z',
    priceMinor: 0,
  });
});

test('each action on a series is one mail, in which a link acts on one visit', async () => {
  const { anonymous, repeat, visits, starts, mailAt, edit, mark } = await startRegular({}, startWithJo);
  await repeat(TUESDAY, weekly(4));
  const mails = await mailAt();
  expect(calendarsIn(mails[0])).toMatchObject(
    (await visits()).map(({ id, startsAt }) => ({ uid: id, start: startsAt, method: 'PUBLISH' })),
  );
  await anonymous.cancelBooking(linksIn(mails[0])[2]);
  expect(await starts()).toEqual(['06-11T09:00', '06-18T09:00', '07-02T09:00']);
  mails.push(...(await mailAt(1)));
  const [first] = await visits();
  await edit(first, { startsAt: '2030-06-12T10:00:00Z', scope: 'following' });
  mails.push(...(await mailAt(1)));
  await mark(first, 'cancelled', { scope: 'following' });
  mails.push(...(await mailAt(1)));
  expect(headlines(mails)).toEqual([
    'Your 4 bookings are confirmed',
    'Your booking is cancelled',
    '3 of your bookings have moved',
    '3 of your bookings are cancelled',
  ]);
  expect(mails[2].text).toMatch(/3 July 2030 at 11:00.*\n.*moved from Tuesday,? 2 July/);
  expect(calendarsIn(mails[3]).map(({ method, status }) => method + status)).toEqual(
    Array(3).fill('CANCELCANCELLED'),
  );
});

test('a series’ mail that failed is sent again whole', async () => {
  const { api, repeat, visits, mailAt, log, smtp } = await startRegular({}, startWithJo);
  smtp.refuseWith = '550 5.1.1 No such user';
  await repeat(TUESDAY, weekly(3));
  await mailAt();
  smtp.refuseWith = undefined;
  await api.mailAppointment((await visits())[1]);
  expect(headlines(await mailAt(1))).toEqual(['Your 3 bookings are confirmed']);
  expect((await log()).map(({ status, dismissed }) => `${status} ${dismissed}`).sort()).toEqual([
    ...Array(3).fill('failed true'),
    ...Array(3).fill('sent false'),
  ]);
});
