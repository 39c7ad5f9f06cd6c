import { expect, test } from 'vitest';
import { ONLINE } from './support/apiClient';
import { startMailedPractice } from './support/mailedPractice';
import { visitorOf } from './support/pageVisitor';
import { toClients } from './support/testServer';

/** A London practice with a video place, and a client in New York who has asked for a visit. */
async function start() {
  const practice = await startMailedPractice({ ...ONLINE, server: { now: '2030-10-21T06:00:00Z' } });
  const { api, book, bookOnline, newMail } = practice;
  const call = await api.createPlace({ name: 'Video', videoUrl: 'https://meet.example.com/abc' });
  const request = await bookOnline('2030-10-22T14:00:00Z', { timeZone: 'America/New_York' });
  const { clientId } = await api.getAppointment(request);
  const mailOnBooking = async (startsAt, placeId) => {
    await newMail();
    await book(startsAt, { clientId, placeId });
    return toClients(await newMail())[0];
  };
  const accept = () => api.setAppointmentStatus({ id: request.id, version: 1, status: 'confirmed' });
  return { ...practice, call, accept, mailOnBooking };
}

test('a call that the practitioner books is told in the zone that the client last booked in', async () => {
  const { call, accept, mailOnBooking, server } = await start();
  await accept();
  // London's clocks have gone back by then, and New York's have not.
  const { subject, text } = await mailOnBooking('2030-10-29T15:00:00Z', call.id);
  expect(subject).toMatch(/Oct 29 at 11:00\sAM \(America\/New York time\)$/);
  expect(text).toMatch(/America\/New York time\)\n.*3:00\sPM at the practice/);
  const page = await visitorOf(server)(/\/book\/manage\/[\w-]+/.exec(text)[0]);
  expect(page.text).toMatch(/11:00\sAM America\/New York time/);
});

test('the practice’s zone stays after a request that was never accepted, and for a visit in person', async () => {
  const { call, accept, mailOnBooking } = await start();
  expect((await mailOnBooking('2030-10-29T15:00:00Z', call.id)).subject).toMatch(
    /15:00 \(Europe\/London time\)$/,
  );
  await accept();
  expect((await mailOnBooking('2030-10-30T15:00:00Z')).subject).toMatch(/30 Oct at 15:00$/);
});

test('a booking that confirms itself under a known client’s name does not change their zone', async () => {
  const { api, bookOnline, call, accept, mailOnBooking } = await start();
  await accept();
  await api.updatePractitioner({ autoConfirm: true });
  await bookOnline('2030-10-23T14:00:00Z', { timeZone: 'Asia/Tokyo' });
  expect((await mailOnBooking('2030-10-29T15:00:00Z', call.id)).subject).toContain('America/New York time');
});
