import { DAY_MS, isoOf } from '@wellness/core';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { addSamplePractice, SAMPLE_PASSWORD } from '../../scripts/sample/samplePractice';
import { newPractice } from './support/apiClient';
import { startWithHost } from './support/calendarPractice';
import { everyRow, monday } from './support/testServer';

/** The feed is written by ical-generator, so ical.js is a second opinion on it. */
function eventsIn(text) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, sequence, startDate, endDate, location } = new ICAL.Event(component);
    const [startsAt, endsAt] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return {
      uid,
      summary,
      sequence,
      startsAt,
      endsAt,
      location,
      status: component.getFirstPropertyValue('status'),
    };
  });
}

async function startWithFeed(server) {
  const practice = await startWithHost({ server: { ...server, env: { PUBLIC_URL: '', ...server?.env } } });
  await practice.server.listen({ host: '127.0.0.1', port: 0 });
  const { url } = await practice.api.createCalendarFeed();
  const text = async (address = url) => (await fetch(address)).text();
  return { ...practice, url, text, events: async (address) => eventsIn(await text(address)) };
}

async function addClass({ api }, startsAt) {
  const yoga = await api.createService({
    name: 'Yoga; gentle, slow',
    durationMin: 75,
    priceMinor: 0,
    capacity: 8,
  });
  return api.createClass({ serviceId: yoga.id, startsAt });
}

test('the feed holds visits and classes from 90 days back, and no cancelled visit or seat', async () => {
  const practice = await startWithFeed();
  const { api, book, bookOnline, events, url } = practice;
  expect((await fetch(url, { method: 'HEAD' })).headers.get('content-type')).toBe(
    'text/calendar; charset=utf-8',
  );
  const daysAgo = (days) => isoOf(Date.parse(monday('10:00')) - days * DAY_MS);
  const [, old] = [await book(daysAgo(91)), await book(daysAgo(89))];
  await api.setAppointmentStatus({
    ...(await book(monday('09:00'))),
    status: 'cancelled',
    cancelledBy: 'client',
  });
  const request = await bookOnline(monday('12:00'));
  const group = await addClass(practice, monday('14:00'));
  await book(monday('14:00'), { serviceId: group.serviceId });
  expect(await events()).toMatchObject([
    { uid: old.id, summary: 'Deep tissue', startsAt: old.startsAt, endsAt: old.endsAt, status: 'CONFIRMED' },
    { uid: request.id, summary: 'Request: Deep tissue', status: 'TENTATIVE' },
    { uid: group.id, summary: 'Yoga; gentle, slow', endsAt: monday('15:15') },
  ]);
});

test('a move keeps every UID, and raises the SEQUENCE of that event alone', async () => {
  const practice = await startWithFeed();
  const { api, book, events } = practice;
  const [, visit, group] = [
    await book(monday('09:00')),
    await book(monday('11:00')),
    await addClass(practice, monday('14:00')),
  ];
  const before = await events();
  await api.updateAppointment({ id: visit.id, version: 1, startsAt: monday('12:00') });
  await api.updateClass({ id: group.id, version: 1, startsAt: monday('15:00') });
  const after = await events();
  expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
  expect(after.map(({ sequence }, index) => sequence - before[index].sequence)).toEqual([0, 1, 1]);
});

test('it names a client only if that is chosen, and never holds a note or a private address', async () => {
  const { api, book, text, events, client } = await startWithFeed();
  const place = await api.createPlace({ name: 'Studio', address: '4 Hidden Lane', private: true });
  const visit = await book(monday('10:00'), { practitionerNote: 'Sciatica', placeId: place.id });
  await api.createNote({ clientId: client.id, appointmentId: visit.id, body: 'Sciatica' });
  expect(await text()).not.toMatch(/Zoë|Sciatica|Hidden/);
  await api.updateCalendarFeed({ namesClients: true });
  expect(await events()).toMatchObject([{ summary: 'Zoë Álvarez · Deep tissue', location: 'Studio' }]);
  expect(await text()).not.toMatch(/Sciatica|Hidden/);
});

test('the address is stored and logged nowhere, and ends when replaced, revoked or the account is closed', async () => {
  const lines = [];
  const logStream = { write: (line) => lines.push(line) };
  const { api, email, url, db } = await startWithFeed({ env: { LOG_LEVEL: 'debug' }, logStream });
  const statusOf = (address) =>
    fetch(address).then((response) => response.text().then(() => response.status));
  expect(await statusOf(url)).toBe(200);
  expect(JSON.stringify([await everyRow(db), await api.getCalendarFeed(), lines])).not.toContain(
    url.split('/').at(-2),
  );

  const second = await api.createCalendarFeed();
  expect([await statusOf(url), await statusOf(second.url)]).toEqual([404, 200]);
  await api.deleteCalendarFeed();
  expect(await statusOf(second.url)).toBe(404);
  expect(await api.getCalendarFeed()).toEqual({ createdAt: null, namesClients: false });
  const third = await api.createCalendarFeed();
  await api.deleteAccount({ email });
  expect(await statusOf(third.url)).toBe(404);
});

test('a second practice that subscribes is busy at exactly those times, and the practice itself at none', async () => {
  const practice = await startWithFeed();
  const { api, anonymous, book, bookOnline, url, busy } = practice;
  await book(monday('09:00'));
  await addClass(practice, monday('10:30'));
  const { id, manageToken } = await bookOnline(monday('13:00'));
  await api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
  await anonymous.moveBooking({ manageToken, startsAt: monday('15:00') });

  const other = await newPractice(anonymous, { profile: { timeZone: 'Asia/Kathmandu' } });
  await other.api.createCalendar({ url });
  expect(await busy(other.api)).toEqual(
    ['09:00 10:00', '10:30 11:45', '13:00 14:00', '15:00 16:00'].map((times) => times.split(' ').map(monday)),
  );
  expect(await api.createCalendar({ url })).toMatchObject({ problem: null, covered: [] });
  expect(await busy()).toEqual([]);
});

test('a feed of many batches holds each booking once', async () => {
  const { db, clock, anonymous, events } = await startWithFeed();
  const size = { clients: 20, appointments: 700, daysAhead: 60 };
  const practitionerId = await addSamplePractice(db, 'large@example.com', 'feed', clock.now, size);
  const api = anonymous.as(await anonymous.login({ email: 'large@example.com', password: SAMPLE_PASSWORD }));
  const expected = (await everyRow(db)).appointments.filter(
    (row) =>
      row.practitionerId === practitionerId &&
      row.status !== 'cancelled' &&
      row.startsAt >= clock.now - 90 * DAY_MS,
  );
  expect(expected.length).toBeGreaterThan(400);
  const uids = (await events((await api.createCalendarFeed()).url)).map(({ uid }) => uid);
  expect(uids.sort()).toEqual(expected.map(({ id }) => id).sort());
});
