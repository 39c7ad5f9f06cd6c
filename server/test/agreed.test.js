import { expect, test } from 'vitest';
import { FRIDAY, TUESDAY, WEDNESDAY } from './support/clientMail';
import { visitorOf } from './support/pageVisitor';
import { startPractice } from './support/testServer';

const MARA = { fullName: 'Mara Lind', email: 'lind@example.com' };

async function startWithHalls(service) {
  const practice = await startPractice({ service: { bookableOnline: true, ...service } });
  const { api } = practice;
  return {
    ...practice,
    oldHall: await api.createPlace({ name: 'Old hall', address: '1 Old Road' }),
    newHall: await api.createPlace({ name: 'New hall', address: '2 New Road' }),
    changeService: (changes) => api.updateService({ id: practice.service.id, ...changes }),
  };
}

test('a visit booked before its service had a place does not follow the service’s places', async () => {
  const { api, anonymous, bookOnline, changeService, oldHall } = await startWithHalls();
  const booked = await bookOnline(TUESDAY);
  await changeService({ placeId: oldHall.id });
  expect((await anonymous.getBooking(booked)).place).toBeNull();
  const moved = await api.updateAppointment({ id: booked.id, version: 1, startsAt: FRIDAY, placeId: null });
  expect(moved.placeId).toBeNull();
});

test('an edit that asks for the service’s place copies it', async () => {
  const { api, book, changeService, oldHall, newHall } = await startWithHalls();
  const { id } = await book(TUESDAY, { placeId: newHall.id });
  await changeService({ placeId: oldHall.id });
  expect((await api.updateAppointment({ id, version: 1, placeId: null })).placeId).toBe(oldHall.id);
});

test('deleting a place leaves its past visits at no other', async () => {
  const { api, anonymous, bookOnline, changeService, oldHall, newHall } = await startWithHalls();
  await changeService({ placeId: oldHall.id });
  const booked = await bookOnline(TUESDAY);
  await changeService({ placeId: newHall.id });
  await api.updateAppointment({ id: booked.id, version: 1, startsAt: '2030-06-04T09:00:00Z' });
  await api.deletePlace(oldHall);
  expect((await anonymous.getBooking(booked)).place).toBeNull();
});

test('after a class’s service changes, each page sells the length and hall that are then confirmed', async () => {
  const { api, server, slug, service, changeService, oldHall, newHall } = await startWithHalls({
    capacity: 5,
  });
  const schedule = (startsAt) => api.createClass({ serviceId: service.id, startsAt });
  await changeService({ placeId: oldHall.id });
  for (const startsAt of [TUESDAY, WEDNESDAY]) await schedule(startsAt);
  await changeService({ placeId: newHall.id, durationMin: 90 });
  const open = visitorOf(server);
  const formFor = async (...starts) =>
    (await open(`/book/${slug}/${service.id}`)).press('Continue', {
      startsAt: starts.map((start) => new Date(start).toISOString()),
    });
  const form = await formFor(TUESDAY);
  for (const { text } of [await open(`/book/${slug}`), await open(`/book/${slug}/${service.id}`), form]) {
    expect(text).toMatch(/60 min.*Old hall/s);
    expect(text).not.toMatch(/90 min|New hall/);
  }
  expect((await form.press('Book', MARA)).text).toContain('Old hall');

  await schedule(FRIDAY);
  expect((await open(`/book/${slug}/${service.id}`)).text).toMatch(/10:00 – 11:30 · New hall/);
  expect((await formFor(FRIDAY)).text).toMatch(/90 min.*New hall/s);
  expect((await formFor(WEDNESDAY, FRIDAY)).text).toMatch(/10:00 – 11:00.*10:00 – 11:30 · New hall/s);
});

test('a series is extended at the place that it was booked at, or the service’s once that is deleted', async () => {
  const { api, client, service, changeService, oldHall, newHall } = await startWithHalls();
  await changeService({ placeId: oldHall.id });
  const repeat = { unit: 'week', every: 1, count: 1 };
  const { id } = await api.createSeries({
    clientId: client.id,
    serviceId: service.id,
    startsAt: '2030-05-21T09:00:00Z',
    repeat,
  });
  const extend = async () =>
    (await api.extendSeries({ ...(await api.getSeries({ id })), count: 1 })).changes?.appointments;
  await changeService({ placeId: newHall.id });
  expect(await extend()).toMatchObject([{ placeId: oldHall.id }]);
  await api.deletePlace(oldHall);
  expect(await extend()).toMatchObject([{ placeId: newHall.id }]);
});
