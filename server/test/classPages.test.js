import { addDays, instantOf, isoOf } from '@wellness/core';
import { describe, expect, test } from 'vitest';
import { everyDay, ONLINE } from './support/apiClient';
import { startMailedPractice } from './support/mailedPractice';
import { visitorOf } from './support/pageVisitor';
import { startPractice, toClients } from './support/testServer';

const MARA = { fullName: 'Mara Lind', email: 'lind@example.com' };
const OMAR = { fullName: 'Omar Haddad', email: 'omar@example.com' };
const HOME = { name: 'At home', address: '9 Secret Row', directions: 'Code 4711', private: true };
const week = (index) => isoOf(instantOf(addDays('2030-06-11', 7 * index), 600, 'Europe/London'));
const weeks = (count) => Array.from({ length: count }, (_, index) => week(index));
const rowsOf = (page) => page.all('label').flatMap((label) => (label.class === 'class' ? label.text : []));
const ownLinksOf = (page) => page.all('a').flatMap((link) => (link.class === 'own' ? link.href : []));

/** A class for two, on Tuesdays at 10:00. */
async function startTerm({ start = startPractice, count = 3, capacity = 2, ...options } = {}) {
  const practice = await start({ ...options, service: { name: 'Yoga', bookableOnline: true, capacity } });
  const { api, service, slug, server } = practice;
  const schedule = (startsAt, fields) => api.createClass({ serviceId: service.id, startsAt, ...fields });
  if (count)
    await schedule(week(0), { repeat: { unit: 'week', every: 1, count }, overrideAvailability: true });
  const open = visitorOf(server);
  const path = `/book/${slug}/${service.id}`;
  return {
    ...practice,
    schedule,
    open,
    path,
    fill: async (startsAt) => [await practice.book(startsAt), await practice.book(startsAt)],
    formFor: async (startsAt) => (await open(path)).press('Continue', { startsAt }),
    seats: async () => (await api.listAppointments()).items.filter(({ source }) => source === 'platform'),
  };
}

describe('the first page', () => {
  test('offers the next classes that have room, and books one without approval', async () => {
    const { open, slug, fill, book } = await startTerm();
    await fill(week(0));
    await book(week(1));
    const home = await open(`/book/${slug}`);
    expect(home.times).toEqual([
      expect.stringMatching(/18 Jun 10:00 1 place left/),
      expect.stringMatching(/25 Jun 10:00 2 places left/),
    ]);
    const booked = await (await home.press(home.times[0])).press('Book', MARA);
    expect(booked.title).toBe('Your booking is confirmed');
  });

  test('says when there are no classes, and when all are full', async () => {
    const { open, slug, path, schedule, fill } = await startTerm({ count: 0 });
    for (const url of [`/book/${slug}`, path])
      expect((await open(url)).text).toContain('No classes are open');
    await schedule(week(0));
    await fill(week(0));
    for (const url of [`/book/${slug}`, path])
      expect((await open(url)).text).toContain('Every class is full');
  });

  test('keeps to a service’s own hours and to a date’s', async () => {
    const { api, server, slug } = await startPractice({ ...ONLINE, rules: everyDay('09:00', '17:00') });
    const hours = [{ weekday: 3, startLocal: '14:00', endLocal: '16:00' }];
    await api.createService({ name: 'Reiki', durationMin: 60, priceMinor: 0, bookableOnline: true, hours });
    await api.setDateHours({ date: '2030-06-12', ranges: [{ startLocal: '15:00', endLocal: '18:00' }] });
    const { times } = await visitorOf(server)(`/book/${slug}`);
    expect(times.slice(1).map((time) => time.replace(/^\D+/, ''))).toEqual([
      '11 Jun 09:00',
      '12 Jun 15:00',
      '12 Jun 15:00',
      '19 Jun 14:00',
      '26 Jun 14:00',
    ]);
  });
});

describe('the timetable', () => {
  test('is in the visitor’s zone, with what is public of another place', async () => {
    const { api, open, path, fill, schedule, formFor } = await startTerm({ count: 1 });
    await fill(week(0));
    await schedule(week(1), { placeId: (await api.createPlace(HOME)).id });
    const page = await open(`${path}?timeZone=Pacific/Honolulu`);
    expect(rowsOf(page)).toEqual([
      expect.stringMatching(/10 Jun 23:00 – 00:00 Full/),
      expect.stringMatching(/17 Jun 23:00 – 00:00 · At home 2 places left/),
    ]);
    expect(page.html + (await formFor(week(1))).html).not.toMatch(/Secret|(?<![\w-])4711(?![\w-])/);
  });

  test('comes in pages, and asks for at least one date and at most 26', async () => {
    const { open, path, formFor } = await startTerm({ count: 33, profile: { horizonDays: 365 } });
    expect(rowsOf(await (await open(path)).follow('Later dates'))).toHaveLength(3);
    expect((await formFor([])).text).toContain('Tick at least one date.');
    const tooMany = await formFor(weeks(27));
    expect(tooMany.text).toContain('at most 26 dates');
    expect(tooMany.fields.startsAt).toEqual(weeks(27));
    expect((await (await formFor([week(0), week(32)])).follow('← Timetable')).fields.startsAt).toHaveLength(
      2,
    );
  });
});

describe('booking several dates', () => {
  test('gives each its own link, and books nothing more when sent twice', async () => {
    const { open, formFor, seats } = await startTerm();
    const form = await formFor(weeks(3));
    expect(form.text).toContain('In all £195');
    await form.press('Book 3 dates', MARA);
    const booked = await form.press('Book 3 dates', MARA);
    expect(booked.title).toBe('Your 3 dates are confirmed');
    expect(booked.text).toContain('Save your private links');
    expect(await seats()).toHaveLength(3);
    await (await open(`${ownLinksOf(booked)[1]}/cancel`)).press('Yes, cancel it');
    expect((await open(booked.url)).text).toMatch(
      /11 June.*Confirmed.*18 June.*Cancelled.*25 June.*Confirmed/,
    );
    expect(ownLinksOf(await open(`${booked.url}.ended`))).toHaveLength(3);
    expect((await open('/book/manage/dates?links=ended')).status).toBe(404);
  });

  test('books none if one has filled, names it, and keeps the rest of the form', async () => {
    const { formFor, fill, seats } = await startTerm();
    const form = await formFor(weeks(3));
    await fill(week(1));
    const refused = await form.press('Book 3 dates', MARA);
    expect(refused).toMatchObject({ status: 409, fields: { ...MARA, startsAt: [week(0), week(2)] } });
    expect(refused.text).toMatch(/Nothing is booked\. Tue,? 18 Jun at 10:00 is full\./);
    expect(await seats()).toEqual([]);
    expect((await refused.press('Book', { startsAt: [] })).text).toContain('Tick at least one date.');
    expect((await refused.press('Book')).title).toBe('Your 2 dates are confirmed');
  });

  test('says which dates are requests', async () => {
    const { api, schedule, formFor } = await startTerm({ count: 1 });
    await schedule(week(1), { placeId: (await api.createPlace(HOME)).id });
    expect((await formFor(week(1))).text).toContain('Request booking');
    const form = await formFor(weeks(2));
    expect(form.text).toMatch(
      /has to confirm your place on Tue,? 18 Jun at 10:00\. Other dates are booked at once/,
    );
    const booked = await form.press('Book 2 dates', MARA);
    expect(booked.text).toMatch(/11 June.*Confirmed.*18 June.*Requested · At home/);
    expect(booked.html).not.toMatch(/Secret|(?<![\w-])4711(?![\w-])/);
    await api.updatePractitioner({ autoConfirm: true });
    expect((await formFor(week(1))).text).not.toMatch(/Request|has to confirm/);
  });

  test('past the cap of an address is refused without saying that it was reached', async () => {
    const { bookOnline, formFor, seats } = await startTerm({
      count: 21,
      capacity: 12,
      profile: { horizonDays: 365 },
      server: { env: { RATE_LIMITS: 'on' } },
    });
    for (let pupil = 0; pupil < 7; pupil++)
      await bookOnline(week(0), { alsoAt: weeks(21).slice(1), email: `pupil${pupil}@example.com` });
    const refused = await (await formFor(weeks(4))).press('Book 4 dates', MARA);
    expect(refused).toMatchObject({ status: 429, fields: MARA });
    expect(refused.text).toContain('This would make more than 150 upcoming class places');
    expect(await seats()).toHaveLength(147);
    expect((await (await formFor(weeks(3))).press('Book 3 dates', MARA)).status).toBe(200);
  });
});

describe('moving a seat', () => {
  test('goes to another class with room, at once or as a request', async () => {
    const { api, open, bookOnline, fill, schedule } = await startTerm();
    await schedule(week(3), { placeId: (await api.createPlace(HOME)).id });
    const path = `/book/manage/${(await bookOnline(week(0))).manageToken}`;
    const classes = await open(`${path}/move`);
    expect(classes.times[0]).toContain('Yours');

    const tooLate = await classes.press(classes.times[1]);
    await fill(week(1));
    for (const page of [await tooLate.press('Yes, move it'), await open(tooLate.url)])
      expect(page.text).toContain('This class is full.');

    const question = await classes.press(classes.times[2]);
    expect(question.text).not.toContain('has to confirm');
    expect((await question.press('Yes, move it')).text).toMatch(/is confirmed.*25 June/);

    const request = await classes.press(classes.times[3]);
    expect(request.text).toMatch(/At home.*has to confirm the new time. Until then, your old time stands/);
    const waiting = await request.press('Yes, move it');
    expect(waiting.title).toBe('You have asked for another time');
    expect(request.html + waiting.html).not.toMatch(/Secret|(?<![\w-])4711(?![\w-])/);
    expect((await (await open(question.url)).press('Yes, keep it')).title).toBe('Your booking is confirmed');
  });
});

test('no page, mail or file shows one attendee to another, or a client’s record', async () => {
  const { api, open, slug, path, formFor, newMail } = await startTerm({ start: startMailedPractice });
  await api.createClient({ ...MARA, fullName: 'MARA LIND', phone: '07700 900555', preferences: 'Bad knee' });
  await (await formFor(weeks(2))).press('Book 2 dates', { ...OMAR, clientNote: 'Sore wrist' });
  const booked = await (await formFor(weeks(2))).press('Book 2 dates', MARA);
  const own = ownLinksOf(booked).flatMap((link) =>
    ['', '/move', '/cancel', '/booking.ics'].map((end) => link + end),
  );
  expect(own).toHaveLength(8);
  for (const url of [`/book/${slug}`, path, booked.url, ...own])
    expect((await open(url)).html).not.toMatch(/Omar|omar@|wrist|MARA LIND|900555|knee/);

  const mails = toClients(await newMail());
  const [{ id, version }] = (await api.listClasses()).items;
  await api.cancelClass({ id, version });
  mails.push(...toClients(await newMail()));
  expect(mails).toHaveLength(4);
  for (const { to, text, html, headerLines, attachments } of mails) {
    const whole = [
      text,
      html,
      JSON.stringify(headerLines),
      ...attachments.map(({ content }) => content),
    ].join();
    expect(whole).not.toMatch(to.text.includes(OMAR.email) ? /Mara Lind|lind@/i : /Haddad|omar@|wrist/i);
  }
});
