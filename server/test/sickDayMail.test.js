import { expect, test } from 'vitest';
import { FRIDAY, headlines, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';

const AS_JO = { fullName: 'Jo Smith', email: 'jo@example.com' };

async function cancelAll(api, visits) {
  const current = await Promise.all(visits.map(({ id }) => api.getAppointment({ id })));
  return api.cancelAppointments({ items: current.map(({ id, version }) => ({ id, version })) });
}

test('a booking and a request that are called off together are said to be cancelled', async () => {
  const { api, bookJo, bookOnline, mailAt } = await startWithJo();
  const visits = [await bookJo(FRIDAY), await bookOnline('2030-06-14T13:00:00Z', AS_JO)];
  await mailAt();
  await cancelAll(api, visits);
  expect(headlines(await mailAt())).toEqual(['2 of your bookings are cancelled']);
});

test('the link to book again leads only to what can be booked', async () => {
  const { api, service, slug, bookJo, mailAt } = await startWithJo();
  const other = await api.createService({
    name: 'Facial',
    durationMin: 30,
    priceMinor: 1,
    bookableOnline: true,
  });
  const visits = [await bookJo(TUESDAY), await bookJo(WEDNESDAY), await bookJo(FRIDAY)];
  await mailAt();
  const linkAfter = async (visit) => {
    await cancelAll(api, [visit]);
    return /Book another time:\nhttp:\/\/practice.test(\S+)/.exec((await mailAt())[0].text)?.[1];
  };
  const takeOffline = ({ id, version }) => api.updateService({ id, version, bookableOnline: false });
  expect(await linkAfter(visits[0])).toBe(`/book/${slug}/${service.id}`);
  await takeOffline(service);
  expect(await linkAfter(visits[1])).toBe(`/book/${slug}`);
  await takeOffline(other);
  expect(await linkAfter(visits[2])).toBeUndefined();
});

test('a cancellation says that a move which was asked for is off too', async () => {
  const { api, anonymous, bookOnline, mark, mailAt } = await startWithJo();
  const booking = await bookOnline(TUESDAY, AS_JO);
  await mark(booking, 'confirmed');
  await anonymous.moveBooking({ manageToken: booking.manageToken, startsAt: FRIDAY });
  await mailAt();
  await cancelAll(api, [booking]);
  const mails = await mailAt();
  expect(headlines(mails)).toEqual(['Your booking is cancelled']);
  expect(mails[0].text).toMatch(/asked to move it to Friday.*not booked either.*When: Tuesday/s);
});
