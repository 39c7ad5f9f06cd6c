import { expect, test } from 'vitest';
import { calendarIn, FRIDAY, headlines, linkIn, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';

/** Confirmed for Wednesday, and asking for `wanted`. */
async function startAsking(wanted = FRIDAY, options) {
  const practice = await startWithJo({ smtp: {}, ...options });
  const { anonymous, api, bookOnline, mark, mailAt } = practice;
  const booking = await bookOnline(WEDNESDAY);
  await mark(booking, 'confirmed');
  await mailAt();
  const move = (startsAt) => anonymous.moveBooking({ manageToken: booking.manageToken, startsAt });
  await move(wanted);
  return { ...practice, booking, move, asked: await mailAt(), stored: () => api.getAppointment(booking) };
}

test('both times are held until the answer, and the client’s calendar keeps the old one', async () => {
  const { api, book, bookOnline, service, asked, stored } = await startAsking();
  expect(await stored()).toMatchObject({ status: 'requested', startsAt: FRIDAY, movedFrom: WEDNESDAY });
  expect([headlines(asked), calendarIn(asked[0])]).toMatchObject([
    ['You have asked for another time'],
    { start: WEDNESDAY, status: 'CONFIRMED' },
  ]);
  for (const time of [WEDNESDAY, '2030-06-12T09:45:00Z', FRIDAY])
    expect([(await book(time, { overrideAvailability: true })).code, (await bookOnline(time)).code]).toEqual([
      'overlap',
      'overlap',
    ]);
  const { items } = await api.listSlots({ serviceId: service.id, date: '2030-06-12' });
  expect(items.slice(0, 2).map(({ startsAt }) => startsAt)).toEqual([
    '2030-06-12T08:00:00.000Z',
    '2030-06-12T10:00:00.000Z',
  ]);
});

test('a second move keeps the first old time, and moving back to it needs no answer', async () => {
  const { move, book } = await startAsking();
  expect(await move('2030-06-12T09:30:00.000Z')).toMatchObject({ status: 'requested', movedFrom: WEDNESDAY });
  expect((await book(FRIDAY)).status).toBe('confirmed');
  expect(await move(WEDNESDAY)).toMatchObject({ status: 'confirmed', startsAt: WEDNESDAY, movedFrom: null });
});

test.each([
  ['keepOldTime', {}, 'confirmed', WEDNESDAY, 'Your booking stays at its old time'],
  ['setAppointmentStatus', { status: 'confirmed' }, 'confirmed', FRIDAY, 'Your booking has moved'],
  ['setAppointmentStatus', { status: 'cancelled' }, 'cancelled', WEDNESDAY, 'Your booking is cancelled'],
  ['updateAppointment', { startsAt: TUESDAY }, 'confirmed', TUESDAY, 'Your booking has moved'],
])('%s %j answers it, and frees the other time', async (route, fields, status, startsAt, headline) => {
  const { booking, change, book, mailAt } = await startAsking();
  expect(await change(booking, route, fields)).toMatchObject({ status, startsAt, movedFrom: null });
  expect(headlines(await mailAt())).toEqual([headline]);
  expect((await book(startsAt === FRIDAY ? WEDNESDAY : FRIDAY)).status).toBe('confirmed');
  expect((await change(booking, 'keepOldTime')).code).toBe('invalid_transition');
});

test.each([
  ['the old', FRIDAY, WEDNESDAY, []],
  ['the new', TUESDAY, TUESDAY, ['Your booking stays at its old time']],
])('if %s time arrives unanswered, the old one stands', async (_, wanted, arrives, mailed) => {
  const { anonymous, api, booking, clock, mark, mailAt, stored } = await startAsking(wanted, {
    profile: { clientReminderHours: 0 },
  });
  clock.now = Date.parse(arrives);
  Object.assign(api.tokens, await api.refresh(api.tokens));
  expect((await mark(booking, 'confirmed', { notifyClient: false })).code).toBe('invalid_transition');
  expect(await anonymous.getBooking(booking)).toMatchObject({ status: 'confirmed', startsAt: WEDNESDAY });
  expect(headlines(await mailAt())).toEqual(mailed);
  expect(await stored()).toMatchObject({ status: 'confirmed', startsAt: WEDNESDAY, movedFrom: null });
});

test('the old time decides the cut-off and shows the private place', async () => {
  const { anonymous, api, booking, edit, asked, clock, move } = await startAsking(FRIDAY, {
    profile: { cancelCutoffHours: 24 },
  });
  const place = await api.createPlace({ name: 'Home', address: '14 Alder Lane', private: true });
  await edit(booking, { placeId: place.id });
  clock.now = Date.parse(TUESDAY) - 1;
  expect(await anonymous.getBooking(linkIn(asked[0]))).toMatchObject({
    canCancel: true,
    movedFrom: WEDNESDAY,
    place: { address: '14 Alder Lane' },
  });
  clock.now++;
  expect([(await move('2030-06-21T09:00:00Z')).code, (await anonymous.cancelBooking(booking)).code]).toEqual([
    'invalid_transition',
    'invalid_transition',
  ]);
});
