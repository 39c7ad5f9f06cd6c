import { DAY_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { newPractice, ONLINE } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

test('a chosen link name works beside the earlier ones, and nobody else can ever take one', async () => {
  const { anonymous, api, slug, email, clock, newMail } = await startPractice();
  const { api: rival } = await newPractice(anonymous);
  expect((await api.updatePractitioner({ bookingSlug: ' Máya’s  Room ' })).bookingSlug).toBe('mayas-room');
  await api.updatePractitioner({ bookingSlug: 'maya' });
  const names = [slug, 'mayas-room', 'maya'];
  for (const name of names)
    expect((await anonymous.getPublicPractice({ slug: name })).displayName).toBe('Maya Okafor');
  expect((await api.updatePractitioner({ bookingSlug: slug })).bookingSlug).toBe(slug);

  const refused = async () => {
    for (const bookingSlug of [...names, 'Manage', 'ab', 'a/b/c'])
      expect((await rival.updatePractitioner({ bookingSlug })).fields).toHaveProperty('bookingSlug');
  };
  await refused();
  await api.deleteAccount({ email });
  clock.now += DAY_MS;
  await newMail();
  Object.assign(rival.tokens, await rival.refresh(rival.tokens));
  await refused();
  expect((await anonymous.getPublicPractice({ slug: 'maya' })).status).toBe(404);
});

test('the booking rules decide what clients are offered, and leave the practitioner’s own times alone', async () => {
  const { anonymous, api, slug, service, bookOnline } = await startPractice({
    ...ONLINE,
    profile: { noticeHours: 6, horizonDays: 1, slotStepMin: 60 },
  });
  const days = { slug, serviceId: service.id, date: '2030-06-10', days: 3 };
  expect((await anonymous.listPublicSlots(days)).items.map(({ startsAt }) => startsAt)).toEqual(
    ['13:00', '14:00', '15:00', '16:00'].map(monday),
  );
  expect((await bookOnline(monday('13:30'))).code).toBe('outside_availability');
  expect((await api.listSlots(days)).items[1].startsAt).toBe(monday('09:15'));
  expect((await api.updatePractitioner({ noticeHours: 24 })).fields).toHaveProperty('noticeHours');
});

test('inside the cut-off only the practitioner can cancel, and can mark it as late', async () => {
  const { anonymous, api, bookOnline } = await startPractice({
    ...ONLINE,
    profile: { cancelCutoffHours: 24, phone: '07700 900100' },
  });
  const booking = await bookOnline(monday('15:00'));
  expect(booking).toMatchObject({ canCancel: false, canMove: false, phone: '07700 900100' });
  expect((await anonymous.cancelBooking(booking)).code).toBe('invalid_transition');
  const cancelled = await api.setAppointmentStatus({
    id: booking.id,
    version: 1,
    status: 'cancelled',
    cancelledBy: 'client',
    lateCancellation: true,
  });
  expect(cancelled.lateCancellation).toBe(true);
});

test.each([
  [{ address: 'Alder Lane', directions: 'Gate' }, true],
  [{ address: 'Alder Lane', directions: 'Gate', private: true }, false],
  [{ videoUrl: 'https://meet.example.com/alder', directions: 'Gate' }, false],
])('the place %j is shown to whoever typed a booking: %s', async (fields, isPublic) => {
  const { anonymous, api, slug, service, bookOnline } = await startPractice(ONLINE);
  await api.updateService({
    id: service.id,
    placeId: (await api.createPlace({ name: 'Studio', ...fields })).id,
  });
  const booking = await bookOnline(monday('15:00'));
  const shown = (reply) => [/alder/i, /Gate/].map((secret) => secret.test(JSON.stringify(reply)));
  expect([shown(await anonymous.getPublicPractice({ slug })), shown(booking)].flat()).toEqual(
    Array(4).fill(isPublic),
  );
  await api.setAppointmentStatus({ id: booking.id, version: 1, status: 'confirmed' });
  expect(shown(await anonymous.getBooking(booking))).toEqual([isPublic, isPublic]);
  await anonymous.cancelBooking(booking);
  expect(shown(await anonymous.getBooking(booking))).toEqual([isPublic, isPublic]);
});

test('a visit keeps its place or takes another, and a place goes only once no visit is coming there', async () => {
  const { api, book, service } = await startPractice();
  const [studio, home] = [await api.createPlace({ name: 'Studio' }), await api.createPlace({ name: 'Home' })];
  await api.updateService({ id: service.id, placeId: studio.id });
  const [past, coming] = [await book('2030-06-09T09:00:00Z'), await book(monday('10:00'))];
  expect((await api.deletePlace(studio)).code).toBe('has_upcoming');
  expect((await api.updateAppointment({ id: coming.id, version: 1, placeId: home.id })).placeId).toBe(
    home.id,
  );
  expect((await api.deletePlace(studio)).status).toBe(204);
  expect([
    past.placeId,
    (await api.getAppointment(past)).placeId,
    (await api.listServices()).items[0].placeId,
  ]).toEqual([studio.id, null, null]);
  for (const videoUrl of ['javascript:alert(1)', 'http://meet.example.com', 'call me'])
    expect((await api.updatePlace({ id: home.id, videoUrl })).fields).toHaveProperty('videoUrl');
});

test('a change to a date’s hours is refused if they were removed and set anew meanwhile', async () => {
  const { api } = await startPractice();
  const date = '2030-06-15';
  const ranges = [{ startLocal: '11:00', endLocal: '15:00' }];
  const { version } = await api.setDateHours({ date, ranges });
  await api.deleteDateHours({ date });
  const anew = await api.setDateHours({ date, ranges: [] });
  expect((await api.setDateHours({ date, ranges, version })).code).toBe('version_conflict');
  expect(await api.setDateHours({ date, ranges, version: anew.version })).toMatchObject({ ranges });
});
