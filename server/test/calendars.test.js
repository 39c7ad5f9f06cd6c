import { DAY_MS, MINUTE_MS } from '@wellness/core';
import { expect, test, vi } from 'vitest';
import { refreshDueCalendars } from '../src/outsideCalendars/refresh';
import { newPractice, PASSWORD } from './support/apiClient';
import { eventAt, icsOf } from './support/calendarHost';
import { startWithHost } from './support/calendarPractice';
import { csv } from './support/importing';
import { everyRow, monday } from './support/testServer';

const event = (from, to, ...lines) => eventAt(monday(from), monday(to), ...lines);
const span = (from, to) => [monday(from), monday(to)];
const DENTIST = event('10:00', '11:00', 'SUMMARY:Dentist', 'LOCATION:Molar Street');
const NEVER = new AbortController().signal;

/** Moves the clock on, and runs the job that reads calendars. */
function after(minutes, { clock, server }) {
  clock.now += minutes * MINUTE_MS;
  return refreshDueCalendars(server.context, NEVER);
}

const signInAgain = async ({ anonymous, email }) =>
  anonymous.as(await anonymous.login({ email, password: PASSWORD }));

test('busy time removes slots for the practitioner, for clients and for moves, and every slot left saves', async () => {
  const { api, anonymous, add, slug, service, book, bookOnline } = await startWithHost({
    service: { bookableOnline: true, bufferMin: 15 },
  });
  const { manageToken } = await bookOnline('2030-06-11T09:00:00Z');
  await add(DENTIST, event('12:10', '16:00'));
  const day = { serviceId: service.id, date: '2030-06-10' };
  const offered = ['09:00', '11:00', '16:00'].map(monday);
  for (const { items } of [
    await api.listSlots(day),
    await anonymous.listPublicSlots({ ...day, slug }),
    await anonymous.listMoveSlots({ ...day, manageToken }),
  ])
    expect(items.map(({ startsAt }) => startsAt)).toEqual(offered);

  expect((await bookOnline(monday('10:30'))).status).toBe(409);
  expect((await anonymous.moveBooking({ manageToken, startsAt: monday('10:30') })).status).toBe(409);
  for (const start of offered) expect((await book(start)).status).toBe('confirmed');
});

test('the practitioner is warned, and can book a visit, a series or a class over it', async () => {
  const { api, add, book, client, service } = await startWithHost();
  await add(event('10:00', '16:00', 'RRULE:FREQ=WEEKLY;INTERVAL=2'));
  const yoga = await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 0, capacity: 8 });
  const repeat = { unit: 'week', every: 1, count: 3 };
  for (const save of [
    (fields) => book(monday('10:00'), fields),
    (fields) => api.createClass({ serviceId: yoga.id, startsAt: monday('12:00'), ...fields }),
    (fields) =>
      api.createSeries({
        clientId: client.id,
        serviceId: service.id,
        startsAt: monday('14:00'),
        repeat,
        ...fields,
      }),
  ]) {
    expect(await save()).toMatchObject({
      code: 'outside_availability',
      message: expect.stringContaining('another calendar'),
    });
    expect((await save({ overrideAvailability: true })).id).toBeDefined();
  }
});

test('no title is kept, and the address reaches no device, export or log', async () => {
  const lines = [];
  const server = { env: { LOG_LEVEL: 'debug' }, logStream: { write: (line) => lines.push(line) } };
  const { api, add, db, host } = await startWithHost({ server });
  const calendar = await add(DENTIST);
  host.serve('/secret-path.ics', (request) => request.destroy());
  const failed = await api.refreshCalendar(calendar);
  expect(JSON.stringify(await everyRow(db))).not.toMatch(/Dentist|Molar/);
  const shown = [
    calendar,
    failed,
    await api.listCalendars(),
    await api.syncPages(),
    await api.exportAccount(),
    lines,
  ];
  expect(lines.length).toBeGreaterThan(0);
  expect(JSON.stringify(shown)).not.toContain('secret-path');
});

test('a calendar is read every 15 minutes, and a reading that finds nothing new syncs nothing', async () => {
  const practice = await startWithHost();
  const { api, add, publish, busy, host, db } = practice;
  const calendar = await add(DENTIST);
  const counter = () => db.selectFrom('practitioners').select('changeCounter').execute();
  const before = await counter();
  await api.refreshCalendar(calendar);
  publish(event('10:00', '11:00', 'SUMMARY:Renamed'));
  await after(14, practice);
  expect(host.requests).toHaveLength(2);
  await after(1, practice);
  expect(host.requests).toHaveLength(3);
  expect(await counter()).toEqual(before);

  publish(event('13:00', '14:00'));
  await after(15, practice);
  expect(await busy(await signInAgain(practice))).toEqual([span('13:00', '14:00')]);
});

test('a changed event syncs only its own four weeks', async () => {
  const { api, add, publish } = await startWithHost();
  const daily = event('07:00', '08:00', 'RRULE:FREQ=DAILY');
  const calendar = await add(daily);
  publish(daily, DENTIST);
  expect((await api.refreshCalendar(calendar)).changes.busyTimes).toHaveLength(1);
});

test('a slow reading does not undo one that began after it', async () => {
  const { api, add, publish, host, clock, busy } = await startWithHost();
  const calendar = await add();
  const asked = new Promise((resolve) => host.serve('/secret-path.ics', (_, response) => resolve(response)));
  const slow = api.refreshCalendar(calendar);
  const response = await asked;
  clock.now += 1000;
  publish(DENTIST);
  await api.refreshCalendar(calendar);
  response.end(icsOf(event('13:00', '14:00')));
  await slow;
  expect(await busy()).toEqual([span('10:00', '11:00')]);
});

test('two processes read a due calendar once between them', async () => {
  const practice = await startWithHost();
  await practice.add(DENTIST);
  await Promise.all([after(15, practice), after(0, practice), after(0, practice)]);
  expect(practice.host.requests).toHaveLength(2);
});

test('a host that hangs holds up neither another practice nor shutdown, and stopping is no fault of the calendar', async () => {
  const practice = await startWithHost();
  const { add, anonymous, host, server, clock, db } = practice;
  await add(DENTIST);
  const other = await newPractice(anonymous);
  await other.api.createCalendar({ url: host.serve('/other.ics', icsOf()) });
  host.serve('/secret-path.ics', () => {});
  host.serve('/other.ics', icsOf(DENTIST));
  clock.now += 15 * MINUTE_MS;
  const round = server.jobs.runAll();
  await vi.waitFor(
    async () => expect(await db.selectFrom('busyTimes').select('id').execute()).toHaveLength(2),
    15_000,
  );
  await server.jobs.stop();
  await round;
  expect(await db.selectFrom('calendars').select('problem').execute()).toEqual([
    { problem: null },
    { problem: null },
  ]);
});

test.each([
  ['gone', undefined],
  ['refused', (_, response) => response.writeHead(401).end()],
  ['server_error', (_, response) => response.writeHead(503).end(icsOf())],
  ['not_a_calendar', '<html>Sign in</html>'],
  ['cut_short', 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\n'],
  ['unreachable', (request) => request.destroy()],
  ['too_many_events', icsOf(event('09:00', '09:10', 'RRULE:FREQ=HOURLY'))],
])('a calendar that is %s keeps its times, says so, and recovers', async (problem, answer) => {
  const { api, add, publish, host, busy } = await startWithHost();
  const calendar = await add(DENTIST);
  host.serve('/secret-path.ics', answer);
  expect(await api.refreshCalendar(calendar)).toMatchObject({ problem, problemSince: monday('07:00') });
  expect(await busy()).toEqual([span('10:00', '11:00')]);
  publish(DENTIST);
  expect(await api.refreshCalendar(calendar)).toMatchObject({ problem: null, problemSince: null });
});

test('an event that becomes unreadable frees no time until that is accepted', async () => {
  const { api, add, publish, busy } = await startWithHost();
  const calendar = await add(DENTIST);
  publish(['DTSTART:soon'], event('13:00', '14:00'));
  expect(await api.refreshCalendar(calendar)).toMatchObject({ problem: 'broken_events', brokenEvents: 1 });
  expect(await busy()).toEqual([span('10:00', '11:00'), span('13:00', '14:00')]);

  await api.dismissCalendarWarnings({ id: calendar.id, brokenEvents: true });
  expect(await api.refreshCalendar(calendar)).toMatchObject({ problem: null, brokenEvents: 1 });
  expect(await busy()).toEqual([span('13:00', '14:00')]);
});

test('an event that was broken from the start is counted, and does not stop the others from changing', async () => {
  const { api, add, publish, busy } = await startWithHost();
  const calendar = await add(['DTSTART:soon'], DENTIST);
  expect(calendar).toMatchObject({ problem: null, brokenEvents: 1 });
  publish(['DTSTART:soon']);
  await api.refreshCalendar(calendar);
  expect(await busy()).toEqual([]);
});

test('a booking that a new event covers is named until dismissed, and one booked over an event is not', async () => {
  const { api, add, publish, book } = await startWithHost();
  const calendar = await add(DENTIST);
  await book(monday('10:00'), { overrideAvailability: true });
  const [touching, covered, cancelled] = [
    await book(monday('12:00')),
    await book(monday('13:30')),
    await book(monday('14:30')),
  ];
  await api.setAppointmentStatus({ ...cancelled, status: 'cancelled', cancelledBy: 'client' });
  const yoga = await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 0, capacity: 8 });
  const group = await api.createClass({ serviceId: yoga.id, startsAt: monday('16:00') });
  await book(monday('16:00'), { serviceId: yoga.id });
  const coveredAfter = async (...events) => {
    publish(...events);
    return (await api.refreshCalendar(calendar)).covered.map(({ id }) => id);
  };
  const afternoon = event('13:00', '16:30');
  expect(await coveredAfter(event('09:00', '11:30'), afternoon)).toEqual([covered.id, group.id]);

  await api.dismissCalendarWarnings({ id: calendar.id, bookings: [covered.id] });
  expect(await coveredAfter(DENTIST, afternoon, event('12:15', '12:30'))).toEqual([touching.id, group.id]);
  expect(await coveredAfter(DENTIST)).toEqual([]);
});

test('copies of the practice’s own bookings are not busy time, so a cancelled one’s slot returns', async () => {
  const { api, add, book, busy, service } = await startWithHost();
  const [mailed, onPhone] = [await book(monday('10:00')), await book(monday('12:00'))];
  const calendar = await add(
    event('10:00', '11:00', `UID:${mailed.id}`),
    event('12:00', '13:00', 'UID:made-by-the-phone', `DESCRIPTION:Booking ref. ${onPhone.id}`),
    event('15:00', '16:00', `UID:${crypto.randomUUID()}`),
  );
  expect(calendar.covered).toEqual([]);
  expect(await busy()).toEqual([span('15:00', '16:00')]);
  await api.setAppointmentStatus({ ...mailed, status: 'cancelled', cancelledBy: 'client' });
  const { items } = await api.listSlots({ serviceId: service.id, date: '2030-06-10' });
  expect(items.map(({ startsAt }) => startsAt)).toContain(monday('10:00'));
});

test('on a feed that shows only busy times, a booking’s copy is no clash, but any other event at its time is', async () => {
  const { api, add, publish, book, busy } = await startWithHost();
  const hidden = (from, to) => event(from, to, 'SUMMARY:Busy', 'X-MICROSOFT-CDO-BUSYSTATUS:BUSY');
  const [first, second, third] = [
    await book(monday('10:00')),
    await book(monday('12:00')),
    await book(monday('15:00')),
  ];
  const copies = [hidden('10:00', '11:00'), hidden('12:00', '13:00'), hidden('15:00', '16:00')];
  const calendar = await add(...copies, hidden('13:00', '14:00'));
  expect(calendar.covered).toEqual([]);
  expect(await busy()).toEqual([span('10:00', '11:00'), span('12:00', '14:00'), span('15:00', '16:00')]);
  const coveredAfter = async (...events) => {
    publish(...copies, hidden('13:00', '14:00'), ...events);
    return (await api.refreshCalendar(calendar)).covered.map(({ id }) => id);
  };
  expect(await coveredAfter(hidden('18:00', '19:00'))).toEqual([]);
  expect(await coveredAfter(hidden('18:00', '19:00'), hidden('12:15', '12:30'))).toEqual([second.id]);
  expect(await coveredAfter(DENTIST, hidden('15:00', '16:00'))).toEqual([first.id, third.id]);
});

test('a visit or a class that is imported onto busy time is a clash, also after the next reading', async () => {
  const { api, add, publish, book } = await startWithHost();
  const events = [event('10:00', '11:00', 'SUMMARY:Busy'), event('14:00', '17:00')];
  const calendar = await add(...events);
  await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 0, capacity: 8 });
  await book(monday('16:00'), { overrideAvailability: true });
  const rows = [
    ['10:00', 'Reiki'],
    ['12:00', 'Reiki'],
    ['14:00', 'Yoga'],
  ].map(([time, service]) => `Ada,${monday(time)},${service}`);
  await api.createImport({ kind: 'appointments', file: csv('Client,Start,Service', ...rows) });
  const covered = [{ startsAt: monday('10:00') }, { startsAt: monday('14:00') }];
  expect((await api.listCalendars()).items).toMatchObject([{ covered }]);
  publish(...events, event('19:00', '20:00'));
  expect(await api.refreshCalendar(calendar)).toMatchObject({ covered });
});

test('an event in an unknown zone makes its calendar partly read, from the start', async () => {
  const { api, add, busy } = await startWithHost();
  const calendar = await add(DENTIST, ['DTSTART;TZID=Somewhere:20300610T150000', 'DURATION:PT1H']);
  expect(calendar).toMatchObject({ problem: 'broken_events', brokenEvents: 1 });
  expect(await busy()).toEqual([span('10:00', '11:00')]);
  await api.dismissCalendarWarnings({ id: calendar.id, brokenEvents: true });
  expect(await api.refreshCalendar(calendar)).toMatchObject({ problem: null, brokenEvents: 1 });
});

test('a clock that was a year ahead loses no busy time or clash, and reading goes on once it is corrected', async () => {
  const practice = await startWithHost();
  const { add, publish, host, book, busy } = practice;
  const visit = await book(monday('10:00'));
  await add(DENTIST);
  const year = (365 * DAY_MS) / MINUTE_MS;
  await after(year, practice);
  publish(DENTIST, eventAt('2031-07-01T09:00Z', '2031-07-01T10:00Z'));
  await after(15, practice);

  host.serve('/secret-path.ics', undefined);
  await after(-year, practice);
  const api = await signInAgain(practice);
  expect((await busy(api))[0]).toEqual(span('10:00', '11:00'));
  expect((await api.listCalendars()).items).toMatchObject([{ problem: 'gone', covered: [{ id: visit.id }] }]);
  publish(event('13:00', '14:00'));
  await after(15, practice);
  expect(await busy(await signInAgain(practice))).toEqual([span('13:00', '14:00')]);
});

test('after a long outage, the past is dropped once the clock has run on', async () => {
  const practice = await startWithHost();
  await practice.add(DENTIST);
  for (const days of [200, 20, 20, 20]) await after((days * DAY_MS) / MINUTE_MS, practice);
  expect(await practice.busy(await signInAgain(practice))).toEqual([]);
});

test('busy time reaches the horizon as soon as that is raised, and keeps up as time passes', async () => {
  const practice = await startWithHost({ profile: { horizonDays: 10 } });
  const { api, add, busy, clock } = practice;
  await add(event('10:00', '11:00', 'RRULE:FREQ=DAILY'));
  expect(await busy()).toHaveLength(11);
  await api.updatePractitioner({ horizonDays: 730 });
  expect(await busy()).toHaveLength(731);

  await after((100 * DAY_MS) / MINUTE_MS, practice);
  const last = (await busy(await signInAgain(practice))).at(-1);
  expect(Date.parse(last[0])).toBeGreaterThan(clock.now + 730 * DAY_MS);
});

test('after a change of zone, whole days move at once and times without a zone at the next round', async () => {
  const practice = await startWithHost();
  const { api, add, busy } = practice;
  await add(['DTSTART;VALUE=DATE:20300612'], ['DTSTART:20300620T090000', 'DURATION:PT1H']);
  await api.updatePractitioner({ timeZone: 'America/Los_Angeles' });
  const day = ['2030-06-12T07:00:00.000Z', '2030-06-13T07:00:00.000Z'];
  expect((await busy())[0]).toEqual(day);
  await after(0, practice);
  expect(await busy()).toEqual([day, ['2030-06-20T16:00:00.000Z', '2030-06-20T17:00:00.000Z']]);
});

test('five calendars merge, a sixth or a repeated one is refused, and a removed one frees only its own time', async () => {
  const { api, host, busy, db } = await startWithHost();
  const urlOf = (hour) => host.serve(`/${hour}.ics`, icsOf(event(`${hour}:00`, `${hour + 1}:30`)));
  const first = await api.createCalendar({ url: urlOf(10), id: crypto.randomUUID() });
  expect(await api.createCalendar({ url: urlOf(10), id: first.id })).toMatchObject({ stamp: first.stamp });
  expect((await api.createCalendar({ url: ` ${urlOf(10)}\n` })).fields.url).toMatch(/already added/);
  for (const hour of [11, 12, 13]) await api.createCalendar({ url: urlOf(hour) });
  const both = await Promise.all([
    api.createCalendar({ url: urlOf(14) }),
    api.createCalendar({ url: `${urlOf(14)}#2` }),
  ]);
  expect(both.map(({ code }) => code).sort()).toEqual(['too_large', undefined]);
  expect(await busy()).toEqual([span('10:00', '15:30')]);

  await api.deleteCalendar(first);
  expect(await busy()).toEqual([span('11:00', '15:30')]);
  expect(JSON.stringify((await everyRow(db)).calendars)).not.toContain('/10.ics');
});

test('a closed account’s calendars are read no more', async () => {
  const practice = await startWithHost();
  await practice.add(DENTIST);
  await practice.api.deleteAccount({ email: practice.email });
  await after(15, practice);
  expect(practice.host.requests).toHaveLength(1);
});
