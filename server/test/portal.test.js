import { DAY_MS, HOUR_MS, isoOf } from '@wellness/core';
import { expect, test } from 'vitest';
import { everyDay, ONLINE } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

const LIMITED = { ...ONLINE, server: { env: { RATE_LIMITS: 'on' } } };
const subjects = (mails) => mails.map((mail) => mail.subject);

test('nothing is public until a service is marked bookable', async () => {
  const { anonymous, api, slug, service, bookOnline } = await startPractice();
  expect(slug).toMatch(/^maya-okafor-[0-9a-f]{10}$/);
  expect((await anonymous.getPublicPractice({ slug })).services).toEqual([]);
  expect((await bookOnline(monday('10:00'))).fields).toHaveProperty('serviceId');
  await api.updateService({ id: service.id, bookableOnline: true });
  expect((await api.updatePractitioner({ displayName: 'Maya Lind' })).bookingSlug).toBe(slug);
  expect((await anonymous.getPublicPractice({ slug })).services).toMatchObject([
    { name: 'Deep tissue', priceMinor: 6500 },
  ]);
});

test('a client can book only an offered slot, from two hours to a year ahead', async () => {
  const { anonymous, slug, service, bookOnline, book } = await startPractice({
    ...ONLINE,
    rules: everyDay('07:00', '17:00'),
  });
  expect(
    (await anonymous.listPublicSlots({ slug, serviceId: service.id, date: '2030-06-10' })).items[0].startsAt,
  ).toBe(monday('09:00'));
  for (const startsAt of [monday('08:45'), monday('10:05'), monday('18:00'), '2031-06-10T09:00:00Z']) {
    expect((await bookOnline(startsAt, { overrideAvailability: true })).code).toBe('outside_availability');
  }
  await book(monday('12:00'));
  expect((await bookOnline(monday('12:30'))).code).toBe('overlap');
  expect((await bookOnline('2031-06-09T09:00:00Z')).status).toBe('requested');
});

test('a booking joins a client only by email and name, and reveals and changes nothing of them', async () => {
  const { api, bookOnline } = await startPractice(ONLINE);
  const mara = await api.createClient({
    fullName: 'Mára Lind',
    email: 'lind@example.com',
    phone: '07700 900123',
    preferences: 'Secret',
  });
  const known = await bookOnline(monday('10:00'), {
    fullName: ' mara  LIND',
    email: 'Lind@Example.com',
    phone: '07700 900999',
  });
  const unknown = await bookOnline(monday('11:00'), { fullName: 'Theo Lind' });
  expect(await api.getClient(mara)).toEqual(mara);
  expect(Object.keys(known)).toEqual(Object.keys(unknown));
  expect(JSON.stringify(known)).not.toMatch(new RegExp(`Mára|Secret|900123|${mara.id}`));

  const [first, second] = (await api.listAppointments()).items;
  expect(first.clientId).toBe(mara.id);
  expect(await api.getClient({ id: second.clientId })).toMatchObject({
    fullName: 'Theo Lind',
    platformClientId: expect.any(String),
  });
});

test('a repeated request is one booking', async () => {
  const { api, bookOnline, newMail } = await startPractice(ONLINE);
  const requestId = crypto.randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => bookOnline(monday('10:00'), { requestId })));
  expect([second.id, (await api.listAppointments()).items.length, (await newMail()).length]).toEqual([
    first.id,
    1,
    1,
  ]);
  expect((await bookOnline(monday('10:00'), { requestId, email: 'other@example.com' })).code).toBe('overlap');
});

test('the client is mailed at each step, with a calendar file and a working link, and nothing private', async () => {
  const { anonymous, api, bookOnline, newMail } = await startPractice(ONLINE);
  const { id } = await bookOnline(monday('10:00'), { fullName: 'Buy pills', clientNote: 'at spam.example' });
  const mails = await newMail();
  await api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
  mails.push(...(await newMail()));
  await api.updateAppointment({ id, version: 2, startsAt: monday('14:00'), practitionerNote: 'Private' });
  mails.push(...(await newMail()));
  await api.updateAppointment({ id, version: 3, practitionerNote: 'Private too' });
  await api.setAppointmentStatus({ id, version: 4, status: 'cancelled', cancelReason: 'Private' });
  mails.push(...(await newMail()));

  expect(subjects(mails)).toEqual([
    'Your request has been sent',
    'Your booking is confirmed',
    'Your booking has moved',
    'Your booking is cancelled',
  ]);
  expect(mails[2].text).toMatch(/Monday,? 10 June 2030 at 14:00 \(Europe\/London time\)/);
  expect(String(mails[2].attachments[0].content)).toMatch(
    new RegExp(`UID:${id}.*SEQUENCE:3.*DTSTART:20300610T130000Z`, 's'),
  );
  expect(String(mails[3].attachments[0].content)).toContain('STATUS:CANCELLED');
  expect(mails.map((mail) => mail.text + mail.attachments[0].content).join()).not.toMatch(
    /Private|pills|spam/,
  );
  const manageToken = /book\/manage\/(\S+)/.exec(mails[0].text)[1];
  expect(JSON.stringify(await anonymous.getBooking({ manageToken }))).toMatch(/^(?!.*Private).*"cancelled"/);
});

test('a client’s move is a request again, unless bookings confirm themselves', async () => {
  const { anonymous, api, bookOnline } = await startPractice(ONLINE);
  const { id, manageToken } = await bookOnline(monday('10:00'));
  await api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
  expect((await anonymous.listMoveSlots({ manageToken, date: '2030-06-10' })).items).toHaveLength(29);
  expect((await anonymous.moveBooking({ manageToken, startsAt: monday('10:15') })).status).toBe('requested');
  await api.updatePractitioner({ autoConfirm: true });
  expect((await anonymous.moveBooking({ manageToken, startsAt: monday('10:30') })).status).toBe('confirmed');
  await anonymous.cancelBooking({ manageToken });
  expect(await api.getAppointment({ id })).toMatchObject({ status: 'cancelled', cancelledBy: 'client' });
  expect((await bookOnline(monday('10:00'))).status).toBe('confirmed');
});

test('a link changes nothing once the visit has started, and dies when the booking changes hands', async () => {
  const { anonymous, api, bookOnline, clock, client } = await startPractice(ONLINE);
  const given = await bookOnline(monday('14:00'), { clientNote: 'Mine' });
  expect(
    (await api.updateAppointment({ id: given.id, version: 1, clientId: client.id })).clientNote,
  ).toBeNull();
  expect((await anonymous.getBooking(given)).status).toBe(404);

  const { manageToken } = await bookOnline(monday('10:00'));
  clock.now = Date.parse(monday('10:00'));
  expect((await anonymous.cancelBooking({ manageToken })).code).toBe('invalid_transition');
  expect((await anonymous.moveBooking({ manageToken, startsAt: monday('16:00') })).code).toBe(
    'invalid_transition',
  );
});

test('deleting the account closes the page and tells booked clients', async () => {
  const { anonymous, api, bookOnline, newMail, email, slug } = await startPractice(ONLINE);
  await bookOnline(monday('10:00'));
  await newMail();
  await api.deleteAccount({ email });
  expect((await anonymous.getPublicPractice({ slug })).status).toBe(404);
  expect(await newMail()).toMatchObject([
    { subject: 'Your booking is cancelled', text: expect.stringContaining('no longer takes bookings') },
  ]);
});

const hourly = (index) =>
  isoOf(Date.parse('2030-06-11T08:00Z') + Math.floor(index / 8) * DAY_MS + (index % 8) * HOUR_MS);

function bookFrom({ server, slug, service }, remoteAddress, index, email = `visitor${index}@example.com`) {
  const body = { serviceId: service.id, startsAt: hourly(index), fullName: 'A visitor', email };
  return server
    .inject({ method: 'POST', url: `/api/platform/${slug}/bookings`, remoteAddress, body })
    .then((reply) => reply.statusCode);
}

test('one visitor holds at most six upcoming bookings, whatever address of their /64 they use', async () => {
  const practice = await startPractice(LIMITED);
  const statuses = [];
  for (let index = 0; index < 7; index++)
    statuses.push(await bookFrom(practice, `2001:db8::${index + 1}`, index));
  expect(statuses).toEqual([201, 201, 201, 201, 201, 201, 429]);
  expect(await bookFrom(practice, '192.0.2.1', 7)).toBe(201);
});

test('many visitors cannot fill the calendar or flood one inbox, and cancellations still go out', async () => {
  const practice = await startPractice(LIMITED);
  const statuses = [];
  for (let index = 0; index < 51; index++)
    statuses.push(await bookFrom(practice, `192.0.2.${index + 1}`, index, 'victim@example.com'));
  expect(statuses.lastIndexOf(201)).toBe(49);
  expect(await practice.newMail()).toHaveLength(20);
  await practice.api.deleteAccount({ email: practice.email });
  expect(await practice.newMail()).toHaveLength(50);
});

test('a practice sends at most 150 mails a day for its own changes', async () => {
  const practice = await startPractice(LIMITED);
  for (let index = 0; index < 10; index++) await bookFrom(practice, `192.0.2.${index + 1}`, index * 2);
  await practice.newMail();
  for (const { id, startsAt } of (await practice.api.listAppointments()).items) {
    for (let version = 1; version <= 16; version++)
      await practice.api.updateAppointment({
        id,
        version,
        startsAt: isoOf(Date.parse(startsAt) + version * 60_000),
      });
  }
  expect(await practice.newMail()).toHaveLength(150);
});
