import { DAY_MS, HOUR_MS, isoOf } from '@wellness/core';
import { expect, test } from 'vitest';
import { everyDay, ONLINE } from './support/apiClient';
import { monday, startPractice, toClients } from './support/testServer';

const LIMITED = { ...ONLINE, server: { env: { RATE_LIMITS: 'on' } } };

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
  expect((await api.getAppointment(known)).bookedPhone).toBe('07700 900999');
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
  expect([second.id, (await api.listAppointments()).items.length, toClients(await newMail()).length]).toEqual(
    [first.id, 1, 1],
  );
  const other = { requestId, fullName: 'Omar Haddad', email: 'omar@example.com' };
  expect((await bookOnline(monday('10:00'), other)).code).toBe('overlap');
});

test('the same request books again after its client has cancelled, but not after a refusal', async () => {
  const { api, anonymous, bookOnline } = await startPractice(ONLINE);
  const requestId = crypto.randomUUID();
  const send = () => bookOnline(monday('10:00'), { requestId });
  const first = await send();
  await anonymous.cancelBooking(first);
  const second = await send();
  expect([second.id === first.id, second.status]).toEqual([false, 'requested']);
  await api.setAppointmentStatus({ id: second.id, version: 1, status: 'cancelled' });
  expect(await send()).toMatchObject({ id: second.id, status: 'cancelled' });
});

test('a price that has changed since it was shown is not charged', async () => {
  const { api, service, bookOnline } = await startPractice(ONLINE);
  await api.updateService({ id: service.id, priceMinor: 7000 });
  expect((await bookOnline(monday('10:00'), { priceMinor: 6500 })).fields.priceMinor).toContain('£70.00');
  const inEuros = await bookOnline(monday('10:00'), { priceMinor: 7000, currency: 'EUR' });
  expect(inEuros.fields.priceMinor).toContain('£70.00');
  expect((await bookOnline(monday('10:00'), { priceMinor: 7000, currency: 'gbp' })).priceMinor).toBe(7000);
});

test('a request whose time has passed is accepted only on purpose, and nobody is mailed', async () => {
  const { api, bookOnline, clock, newMail } = await startPractice(ONLINE);
  const { id } = await bookOnline(monday('10:00'));
  await newMail();
  clock.now = Date.parse(monday('10:00'));
  const later = api.as(await api.refresh(api.tokens));
  const accept = (notifyClient) =>
    later.setAppointmentStatus({ id, version: 1, status: 'confirmed', notifyClient });
  expect([(await accept()).code, (await accept(false)).status, await newMail()]).toEqual([
    'invalid_transition',
    'confirmed',
    [],
  ]);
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
  await api.updatePractitioner({ autoConfirm: true });
  await bookOnline(monday('10:00'));
  await newMail();
  await api.deleteAccount({ email });
  expect((await anonymous.getPublicPractice({ slug })).status).toBe(404);
  expect(await newMail()).toMatchObject([
    {
      subject: expect.stringContaining('Your booking is cancelled'),
      text: expect.stringContaining('no longer takes bookings'),
      replyTo: { value: [{ address: email }] },
    },
  ]);
});

const hourly = (index) =>
  isoOf(Date.parse('2030-06-11T08:00Z') + Math.floor(index / 8) * DAY_MS + (index % 8) * HOUR_MS);

function bookFrom({ server, slug, service }, remoteAddress, index, email = `visitor${index}@example.com`) {
  const body = { serviceId: service.id, startsAt: hourly(index), fullName: 'A visitor', email };
  return server
    .inject({ method: 'POST', url: `/api/platform/${slug}/bookings`, remoteAddress, body })
    .then((reply) => reply.json());
}

test('one network holds at most 24 upcoming bookings, whatever address of its /64 it uses, and is told just that', async () => {
  const practice = await startPractice(LIMITED);
  const replies = [];
  for (let index = 0; index < 25; index++)
    replies.push(await bookFrom(practice, `2001:db8::${index + 1}`, index));
  expect(replies.findIndex(({ code }) => code)).toBe(24);
  expect(replies[24].message).toMatch(/^24 upcoming visits .* from this network, perhaps by other people/);
  expect((await bookFrom(practice, '192.0.2.1', 25, replies[0].email)).status).toBe('requested');
  await practice.anonymous.cancelBooking(replies[0]);
  expect((await bookFrom(practice, '2001:db8::1', 24)).status).toBe('requested');
});

test('only bookings that stand count towards a day’s 200, so booking and cancelling closes nothing', async () => {
  const practice = await startPractice(LIMITED);
  const from = (index) => `192.0.2.${1 + (index % 20)}`;
  for (let index = 0; index < 210; index++)
    await practice.anonymous.cancelBooking(await bookFrom(practice, from(index), 0));
  const replies = [];
  for (let index = 0; index < 201; index++) replies.push(await bookFrom(practice, from(index), index));
  expect(replies.findIndex(({ code }) => code)).toBe(200);
});
