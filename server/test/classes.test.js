import { HOUR_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { calendarIn, FRIDAY, headlines, linkIn, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';
import { startFcmStandIn } from './support/fcmStandIn';
import { everyRow, startPractice, temporaryFolder, toClients } from './support/testServer';

const yoga = (capacity) => ({ service: { name: 'Yoga', bookableOnline: true, capacity } });

async function startStudio(options, start = startPractice) {
  const practice = await start(options);
  const { api, service } = practice;
  const slots = async () =>
    (await api.listSlots({ serviceId: service.id, date: '2030-06-10', days: 30 })).items;
  return {
    ...practice,
    schedule: (startsAt, fields) => api.createClass({ serviceId: service.id, startsAt, ...fields }),
    placesLeft: async () => (await slots()).map(({ placesLeft }) => placesLeft),
    visitor: (name, startsAt = TUESDAY, fields) =>
      practice.bookOnline(startsAt, { fullName: name, email: `${name}@example.com`, ...fields }),
  };
}

test('an empty class blocks its time, and its service is offered only then', async () => {
  const { api, schedule, book, placesLeft } = await startStudio(yoga(2));
  const massage = await api.createService({ name: 'Massage', durationMin: 60, priceMinor: 1 });
  const made = await schedule(TUESDAY);
  const during = { serviceId: massage.id, overrideAvailability: true };
  expect((await book('2030-06-11T09:30:00Z', during)).code).toBe('overlap');
  expect((await schedule('2030-06-11T09:30:00Z', { overrideAvailability: true })).code).toBe('overlap');
  expect((await book(WEDNESDAY, { overrideAvailability: true })).code).toBe('outside_availability');
  expect((await api.createClass({ serviceId: massage.id, startsAt: FRIDAY })).fields).toHaveProperty(
    'serviceId',
  );
  const free = (await api.listSlots({ serviceId: massage.id, date: '2030-06-11' })).items;
  expect(free.slice(0, 2).map(({ startsAt }) => startsAt.slice(11, 16))).toEqual(['08:00', '10:00']);
  expect(await placesLeft()).toEqual([2]);
  await api.cancelClass(made);
  expect([await placesLeft(), (await book(TUESDAY, during)).classId]).toEqual([[], null]);
});

test('capacity counts every seat that is not cancelled, and cannot drop below them', async () => {
  const { api, anonymous, service, schedule, book, visitor, placesLeft } = await startStudio(yoga(2));
  const { id } = await schedule(TUESDAY);
  await schedule(FRIDAY, { capacity: 5 });
  const [, ann] = [await book(TUESDAY), await visitor('ann')];
  expect(ann).toMatchObject({ status: 'confirmed', classId: id });
  expect([(await book(TUESDAY)).code, (await visitor('bo')).code, await placesLeft()]).toEqual([
    'overlap',
    'overlap',
    [5],
  ]);
  expect((await api.updateClass({ id, version: 1, capacity: 1 })).fields).toHaveProperty('capacity');
  expect(await api.updateClass({ id, version: 1, capacity: 2 })).toMatchObject({ capacity: 2 });
  expect((await api.updateService({ id: service.id, capacity: 1 })).fields).toHaveProperty('capacity');
  await api.updateService({ id: service.id, capacity: 3 });
  expect(await placesLeft()).toEqual([1, 5]);
  await anonymous.cancelBooking(ann);
  expect((await api.setAppointmentStatus({ ...ann, status: 'cancelled' })).status).toBe(409);
  expect(await placesLeft()).toEqual([2, 5]);
});

test('the database lets seats overlap only within their class', async () => {
  const { db, schedule, book } = await startStudio(yoga(2));
  const [{ id }, other] = [await schedule(TUESDAY), await schedule(FRIDAY)];
  await book(TUESDAY);
  const seat = await db.selectFrom('appointments').selectAll().executeTakeFirst();
  const insert = (fields) =>
    db
      .insertInto('appointments')
      .values({ ...seat, id: crypto.randomUUID(), ...fields })
      .execute();
  await insert({});
  for (const fields of [{ classId: other.id }, { classId: null, id }])
    await expect(insert(fields)).rejects.toThrow(/overlap/);
  const { startsAt, heldUntil } = seat;
  await expect(db.updateTable('classes').set({ startsAt, heldUntil }).execute()).rejects.toThrow(/overlap/);
});

test('moving and cancelling a class tells each attendee separately, and nothing of the others', async () => {
  const { api, schedule, visitor, mailAt } = await startStudio(yoga(3), startWithJo);
  const { id } = await schedule(WEDNESDAY);
  for (const name of ['ann', 'bob']) await visitor(name, WEDNESDAY);
  await mailAt();
  await api.updateClass({ id, version: 1, startsAt: '2030-06-12T09:30:00Z' });
  const mails = await mailAt(1);
  await api.cancelClass({ id, version: 2, message: 'The hall is flooded.' });
  mails.push(...(await mailAt(1)));
  for (const [name, other] of [
    ['ann', 'bob@'],
    ['bob', 'ann@'],
  ]) {
    const own = mails.filter(({ to }) => to.text === `${name}@example.com`);
    expect(headlines(own)).toEqual(['Your booking has moved', 'Your booking is cancelled']);
    expect(calendarIn(own[0]).start).toBe('2030-06-12T09:30:00.000Z');
    expect(own[1].text).toContain('The hall is flooded.');
    for (const { text, html, attachments } of own)
      expect(text + html + attachments[0].content).not.toContain(other);
  }
});

test('a term moves onto its own times with its seats, and ends from one class on', async () => {
  const { api, schedule, visitor, mailAt } = await startStudio(yoga(3), startWithJo);
  const first = await schedule(WEDNESDAY, { repeat: { unit: 'week', every: 1, count: 3 } });
  const booked = await visitor('ann', WEDNESDAY, {
    alsoAt: ['2030-06-19T09:00:00Z', '2030-06-26T09:00:00Z'],
  });
  expect([booked.others.length, headlines(await mailAt())]).toEqual([2, ['Your 3 bookings are confirmed']]);
  await api.updateClass({ id: first.id, version: 1, startsAt: '2030-06-19T09:30:00Z', scope: 'following' });
  const [classes, seats] = [(await api.listClasses()).items, (await api.listAppointments()).items];
  expect(classes.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    '06-19T09:30',
    '06-26T09:30',
    '07-03T09:30',
  ]);
  expect(seats).toMatchObject(
    classes.map(({ id, startsAt }) => ({ classId: id, startsAt, status: 'confirmed' })),
  );
  expect(headlines(await mailAt(1))).toEqual(['3 of your bookings have moved']);

  await api.cancelClass({ ...classes[1], scope: 'following' });
  expect((await api.listAppointments()).items.map(({ status }) => status)).toEqual([
    'confirmed',
    'cancelled',
    'cancelled',
  ]);
  const series = await api.getSeries({ id: first.seriesId });
  expect(series.ended).toBe(true);
  expect((await api.extendSeries({ ...series, count: 1 })).changes.classes).toMatchObject([
    { startsAt: '2030-07-10T09:30:00.000Z', seriesPosition: 4, capacity: 3 },
  ]);
  expect((await api.getSeries(series)).ended).toBe(false);
});

test('several dates are booked all or none', async () => {
  const { api, schedule, visitor } = await startStudio(yoga(1));
  for (const startsAt of [TUESDAY, WEDNESDAY]) await schedule(startsAt);
  await visitor('ann', WEDNESDAY);
  expect(await visitor('bo', TUESDAY, { alsoAt: [WEDNESDAY, FRIDAY] })).toMatchObject({
    code: 'overlap',
    dates: ['2030-06-12', '2030-06-14'],
  });
  expect((await api.listAppointments()).items).toHaveLength(1);
});

test('a seat at a private place is a request, and a move to one keeps the old seat and hides the address', async () => {
  const { newMail, api, anonymous, schedule, visitor, placesLeft } = await startStudio(yoga(2));
  const home = await api.createPlace({ name: 'Home', address: '1 Secret Lane', private: true });
  const [hall] = [
    await schedule(TUESDAY),
    await schedule(WEDNESDAY),
    await schedule(FRIDAY, { placeId: home.id }),
  ];
  expect(await visitor('bo', FRIDAY)).toMatchObject({ status: 'requested', place: { address: null } });
  const { id, manageToken } = await visitor('ann', WEDNESDAY);
  const move = (startsAt) => anonymous.moveBooking({ manageToken, startsAt });
  expect(await move(TUESDAY)).toMatchObject({ status: 'confirmed', classId: hall.id });
  const asked = await move(FRIDAY);
  expect([asked.status, asked.movedFrom, asked.place, await placesLeft()]).toEqual([
    'requested',
    TUESDAY,
    null,
    [1, 2],
  ]);
  expect(await api.keepOldTime(asked)).toMatchObject({
    classId: hall.id,
    startsAt: TUESDAY,
    movedFromClassId: null,
  });

  await move(FRIDAY);
  await api.updateClass({ ...hall, startsAt: '2030-06-11T12:00:00Z' });
  expect(await api.getAppointment({ id })).toMatchObject({
    status: 'confirmed',
    startsAt: '2030-06-11T12:00:00.000Z',
  });
  await api.setAppointmentStatus({ ...(await move(FRIDAY)), status: 'confirmed' });
  const mailed = linkIn(toClients(await newMail()).at(-1));
  expect([(await anonymous.getBooking(mailed)).place.address, await placesLeft()]).toEqual([
    '1 Secret Lane',
    [2, 2],
  ]);
});

test('the register is marked all or none, once, and then the class has taken place', async () => {
  const { api, db, schedule, book } = await startStudio(yoga(3));
  const [past, coming] = [await schedule('2030-06-07T09:00:00Z'), await schedule(TUESDAY)];
  const [came, missed, early] = [await book(past.startsAt), await book(past.startsAt), await book(TUESDAY)];
  const elsewhere = await book((await schedule('2030-06-06T09:00:00Z')).startsAt);
  const before = await everyRow(db);
  for (const request of [
    { id: past.id, attended: [came.id, elsewhere.id] },
    { id: past.id, attended: [came.id, early.id] },
    { id: coming.id, attended: [early.id] },
  ])
    expect((await api.markAttendance(request)).code).toBe('invalid_transition');
  expect(await everyRow(db)).toEqual(before);
  const mark = () => api.markAttendance({ id: past.id, attended: [came.id], absent: [missed.id] });
  expect((await mark()).changes.appointments.map(({ status }) => status)).toEqual(['completed', 'no_show']);
  expect(await mark()).toEqual(past);
  expect((await api.cancelClass(past)).code).toBe('invalid_transition');
  expect((await api.updateClass({ ...past, startsAt: FRIDAY })).code).toBe('invalid_transition');
});

test('what is upcoming keeps a service’s kind, and keeps it and its place from being deleted', async () => {
  const { api, service, schedule, book } = await startStudio(yoga(3));
  const place = await api.createPlace({ name: 'Hall' });
  const made = await schedule(TUESDAY, { placeId: place.id, repeat: { unit: 'week', every: 1, count: 1 } });
  const setCapacity = async (capacity) => (await api.updateService({ id: service.id, capacity })).code;
  expect([
    await setCapacity(null),
    (await api.deletePlace(place)).code,
    (await api.deleteService(service)).code,
  ]).toEqual(['has_upcoming', 'has_upcoming', 'has_appointments']);
  await api.cancelAppointments({ items: [], classes: [made] });
  expect([await setCapacity(null), (await api.deletePlace(place)).status]).toEqual([undefined, 204]);
  await book(TUESDAY);
  expect(await setCapacity(3)).toBe('has_upcoming');
});

test('a class is one reminder for the practitioner', async ({ onTestFinished }) => {
  const fcm = await startFcmStandIn(temporaryFolder());
  onTestFinished(fcm.close);
  const { api, server, clock, schedule, book } = await startStudio({ ...yoga(3), server: { env: fcm.env } });
  await api.saveDeviceToken({ token: 'phone', platform: 'ios' });
  await api.updateNotificationPrefs({ reminderMinutes: 60 });
  await schedule(TUESDAY);
  for (let seat = 0; seat < 3; seat++) await book(TUESDAY);
  clock.now = Date.parse(TUESDAY) - HOUR_MS;
  await server.jobs.runAll();
  expect(fcm.received).toHaveLength(1);
});

test('a date’s hours replace the weekly ones, and a service’s hours narrow both', async () => {
  const hours = [2, 6].map((weekday) => ({ weekday, startLocal: '10:10', endLocal: '12:00' }));
  const rules = [2, 3].map((weekday) => ({ weekday, startLocal: '09:00', endLocal: '11:30' }));
  const { api, anonymous, slug, service, book } = await startPractice({
    rules,
    service: { hours, bookableOnline: true },
  });
  const offers = async () =>
    (await anonymous.listPublicSlots({ slug, serviceId: service.id, date: '2030-06-11', days: 5 })).items.map(
      ({ startsAt }) => startsAt.slice(8, 16),
    );
  const saturday = { date: '2030-06-15', ranges: [{ startLocal: '11:00', endLocal: '15:00' }], version: 0 };
  await api.setDateHours(saturday);
  expect((await api.setDateHours(saturday)).code).toBe('version_conflict');
  expect(await offers()).toEqual(['11T09:10', '11T09:25', '15T10:00']);
  expect(await book(WEDNESDAY)).toMatchObject({
    code: 'outside_availability',
    message: expect.stringContaining('service’s hours'),
  });
  await api.setDateHours({ date: '2030-06-11', ranges: [] });
  await api.deleteDateHours(saturday);
  expect(await offers()).toEqual([]);
});
