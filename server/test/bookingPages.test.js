import { addDays, isoOf, MINUTE_MS } from '@wellness/core';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { Random } from '../../scripts/sample/random';
import { nextOffers } from '../src/portal/nextOffers';
import { offered } from '../src/portal/offers';
import { getPractitionerBySlug } from '../src/practice/slug';
import { findSlots } from '../src/schedule/findSlots';
import { everyDay } from './support/apiClient';
import { visitorOf } from './support/pageVisitor';
import { monday, startPractice } from './support/testServer';

const MARA = { fullName: 'Mara Lind', email: 'lind@example.com', phone: '07700 900123', clientNote: 'Neck' };
const CONTACT = { phone: '07700 900100', contactEmail: 'hello@example.com' };
const CONTACT_LINKS = expect.arrayContaining(Object.values(CONTACT));

async function startSite({ profile, service, ...options } = {}) {
  const practice = await startPractice({
    ...options,
    profile: { ...CONTACT, ...profile },
    service: { bookableOnline: true, ...service },
  });
  const open = visitorOf(practice.server);
  const home = `/book/${practice.slug}`;
  const times = `${home}/${practice.service.id}`;
  return { ...practice, open, home, times, formAt: async (time) => (await open(times)).press(time) };
}

describe('the first page', () => {
  test('says who, where, how to get in touch and on what terms, and withholds what is private', async () => {
    const { api, open, home, service, email } = await startSite({
      profile: { about: 'Calm hands.', policy: 'Late is charged.', cancelCutoffHours: 24 },
    });
    const studio = await api.createPlace({ name: 'Studio', address: '1 Lane\nBath', directions: 'Ring' });
    await api.updateService({ id: service.id, placeId: studio.id });
    for (const place of [
      { name: 'Home', address: 'secret street', directions: 'secret gate', private: true },
      { name: 'Online', videoUrl: 'https://meet.example.com/secret', directions: 'secret code' },
    ]) {
      const { id: placeId } = await api.createPlace(place);
      const chat = { name: `Chat ${place.name}`, durationMin: 15, priceMinor: 0, bookableOnline: true };
      const { id } = await api.createService({ ...chat, placeId });
      for (const path of [id, `${id}/details?startsAt=${monday('10:00')}`])
        expect((await open(`${home}/${path}`)).html).not.toContain('secret');
    }
    const page = await open(home);
    for (const words of [
      'Massage therapy Maya Okafor Calm hands.',
      'Chat Home 15 min · Free',
      'Studio 1 Lane Bath Ring',
      'until 24 hours before your visit. Late is charged.',
    ])
      expect(page.text).toContain(words);
    expect(page.all('a').map(({ href }) => href)).toEqual(
      expect.arrayContaining([
        'tel:07700900100',
        'mailto:hello@example.com',
        'https://www.google.com/maps/search/?api=1&query=1%20Lane%2C%20Bath',
      ]),
    );
    expect(page.html).not.toContain('secret');
    expect(page.html).not.toContain(email);
  });

  test('gives a service’s next free times, and one leads straight to the details', async () => {
    const { open, home, book } = await startSite();
    await book(monday('09:00'));
    const page = await open(home);
    expect(page.times).toEqual(['Mon 10 Jun 10:00', 'Tue 11 Jun 09:00', 'Wed 12 Jun 09:00']);
    const booked = await (await page.press('Tue 11 Jun 09:00')).press('Request booking', MARA);
    expect(booked.text).toContain('Tuesday, 11 June 2030 at 09:00');
  });

  test('looks past a long absence, and with nothing free it shows how to get in touch', async () => {
    const { api, open, home, times } = await startSite();
    const { id } = await api.createTimeOff({ startsAt: monday('00:00'), endsAt: '2031-02-01T00:00:00Z' });
    expect((await open(home)).times[0]).toBe('Sat 1 Feb 09:00');
    expect((await open(times)).text).toContain('Saturday, 1 February 2031');
    await api.updateTimeOff({ id, endsAt: '2031-06-11T00:00:00Z' });
    for (const path of [home, times])
      expect(await open(path)).toMatchObject({ status: 200, times: [], links: CONTACT_LINKS });
  });

  test('stays under 15 KB with 200 services, and its next times are each service’s own', async () => {
    const { api, db, clock, server, slug, home, book } = await startSite();
    const random = new Random('services');
    for (let count = 1; count < 200; count++) {
      await api.createService({
        name: `Treatment ${random.id().slice(0, 8)}`,
        durationMin: 5 * (1 + random.below(96)),
        bufferMin: random.below(121),
        priceMinor: random.below(200) * 100,
        instructions: Array.from({ length: 20 }, () => random.id()).join(' '),
        bookableOnline: true,
      });
    }
    for (let day = 0; day < 45; day++)
      await book(
        isoOf(Date.parse(`${addDays('2030-06-10', day)}T09:00Z`) + random.below(20) * 15 * MINUTE_MS),
      );
    const { body } = await server.inject(home);
    expect(body.match(/name="startsAt"/g)).toHaveLength(600);
    expect(gzipSync(body).length).toBeLessThan(15_000);

    const practitioner = await getPractitionerBySlug(db, slug);
    const { items } = await api.listServices();
    const timesOf = await nextOffers(db, practitioner, items, { count: 3 }, clock.now);
    for (const service of items) {
      const every = await findSlots(
        db,
        practitioner,
        offered({ service, date: '2030-06-10', days: 62 }, practitioner, clock.now),
      );
      expect(timesOf(service)).toEqual(every.slice(0, 3));
    }
  });

  test('opens by an earlier link name', async () => {
    const { api, open, home, formAt } = await startSite();
    const form = await formAt('10:00');
    await api.updatePractitioner({ bookingSlug: 'maya' });
    expect((await open(home)).times).toHaveLength(3);
    expect((await form.press('Request booking', MARA)).title).toBe('Your request has been sent');
  });
});

describe('the times', () => {
  const partsOf = (page) => page.all('fieldset').map(({ text }) => text);
  const daysOf = (page) => page.all('a').flatMap(({ href, text }) => (href.endsWith('#times') ? text : []));

  test('follow the notice, the step and the horizon, in morning, afternoon and evening', async () => {
    const { open, times } = await startSite({
      rules: everyDay('08:00', '20:00'),
      profile: { noticeHours: 3, slotStepMin: 60, horizonDays: 3 },
    });
    for (const query of ['', '?date=1999-01-01', '?date=2150-01-01', '?date=soon']) {
      const page = await open(times + query);
      expect(partsOf(page)).toEqual([
        'Morning 10:00 11:00',
        'Afternoon 12:00 13:00 14:00 15:00 16:00',
        'Evening 17:00 18:00 19:00',
      ]);
      expect(daysOf(page)).toEqual(['10', '11', '12']);
      expect(page.html).not.toMatch(/(Next|Previous) month/);
    }
  });

  test.each([
    [{}, undefined, 'Mon', '09:00'],
    [{ weekStart: 6 }, 'en-US,en;q=0.9', 'Sat', '9:00 AM'],
    [{ timeZone: 'America/Chicago' }, undefined, 'Sun', '9:00 AM'],
    [{ timeZone: 'America/Chicago' }, 'en', 'Sun', '9:00 AM'],
    [{ timeZone: 'America/Chicago' }, 'de-DE', 'Sun', '09:00'],
  ])('of %o, for the language %s, start the week on %s and read %s', async (profile, tag, weekday, time) => {
    const { server, times } = await startSite({ profile });
    const page = await visitorOf(server, tag && { 'accept-language': tag })(times);
    expect([page.all('abbr')[0].text, page.times[0]]).toEqual([weekday, time]);
  });

  test('of an hour that happens twice are told apart', async () => {
    const { open, times } = await startSite({
      rules: everyDay('00:00', '03:00'),
      profile: { slotStepMin: 60 },
    });
    expect((await open(`${times}?date=2030-10-27`)).times).toEqual([
      '00:00',
      '01:00 BST',
      '01:00 GMT',
      '02:00',
    ]);
  });

  test('are regrouped in the visitor’s zone, which stays with them into the booking and its mail', async () => {
    const { server, home, newMail } = await startSite({ profile: { slotStepMin: 120 } });
    const zones = await (
      await visitorOf(server, { 'accept-language': 'en-GB' })(home)
    ).follow('Change time zone');
    expect(zones.all('option')).toContainEqual(expect.objectContaining({ value: 'Pacific/Auckland' }));
    const first = await zones.press('Show times', { timeZone: 'Pacific/Auckland' });
    expect(first.times).toEqual(['Mon 10 Jun 20:00', 'Tue 11 Jun 00:00', 'Wed 12 Jun 00:00']);

    // The first two are still 30 June at the practice.
    const july = await (await first.follow('All times')).follow('Next month');
    expect(july.text).toContain('Monday, 1 July 2030 Times are in Pacific/Auckland time');
    expect(partsOf(july)).toEqual(['Morning 00:00 02:00', 'Evening 20:00 22:00']);
    const form = await july.press('02:00');
    expect((await form.follow('← Times')).times).toEqual(july.times);
    const refused = await form.press('Request booking', { ...MARA, email: 'lind' });
    const booked = await refused.press('Request booking', MARA);
    expect(booked.text).toContain(
      'Monday, 1 July 2030 at 02:00 Pacific/Auckland time · Sun 30 Jun at 15:00 at the practice',
    );
    const mail = (await newMail()).find(({ to }) => to.text === MARA.email);
    expect(mail.subject).toContain('Mon 1 Jul at 02:00');
  });

  test('are the practice’s when the zone asked for is unknown', async () => {
    const { open, times } = await startSite();
    expect((await open(`${times}?timeZone=Mars/Olympus`)).text).toContain('Times are in Europe/London time');
  });
});

describe('the details', () => {
  test('sent again after Back show the same booking, even once the service is off', async () => {
    const { api, open, service, formAt } = await startSite();
    const form = await formAt('10:00');
    await form.press('Request booking', MARA);
    const again = await open(form.url);
    expect(again.html).toBe(form.html);
    expect((await again.press('Request booking', MARA)).title).toBe('Your request has been sent');
    await api.updateService({ id: service.id, bookableOnline: false });
    expect((await again.press('Request booking', MARA)).title).toBe('Your request has been sent');
    expect((await api.listAppointments()).items).toHaveLength(1);
  });

  test('from another form never open a booking, whatever name and email they give', async () => {
    const { formAt } = await startSite();
    const [mine, theirs] = [await formAt('10:00'), await formAt('10:00')];
    await mine.press('Request booking', MARA);
    const refused = await theirs.press('Request booking', MARA);
    expect(refused).toMatchObject({ status: 409, fields: MARA });
    expect(refused.html).not.toContain('/manage/');
  });

  test.each([MARA, { ...MARA, phone: 'call me' }])(
    'show a changed price before it is charged, and keep what was typed (phone: $phone)',
    async (typed) => {
      const { api, service, formAt } = await startSite();
      const form = await formAt('10:00');
      await api.updateService({ id: service.id, priceMinor: 7000 });
      const refused = await form.press('Request booking', typed);
      expect(refused).toMatchObject({ status: 422, fields: typed });
      expect(refused.text).toContain('The price is now £70.00.');
      expect((await api.listAppointments()).items).toEqual([]);
      await refused.press('Request booking', MARA);
      expect((await api.listAppointments()).items).toMatchObject([{ priceMinor: 7000 }]);
    },
  );

  test('of a service that was switched off lead to the others and the contact details', async () => {
    const { api, open, times, service, formAt } = await startSite();
    await api.createService({ name: 'Reiki', durationMin: 30, priceMinor: 100, bookableOnline: true });
    const form = await formAt('10:00');
    await api.updateService({ id: service.id, archived: true });
    for (const page of [await form.press('Request booking', MARA), await open(form.url), await open(times)]) {
      expect(page.text).toContain('can no longer be booked online');
      expect(page.links).toEqual(expect.arrayContaining(['Reiki', CONTACT.phone]));
    }
  });

  test('never offer an empty list of other times', async () => {
    const { api, open, times } = await startSite();
    const form = await (await open(`${times}?date=2030-06-20`)).press('10:00');
    const offered = async () => (await form.press('Request booking', MARA)).all('option')[1].text;
    const { id } = await api.createTimeOff({
      startsAt: '2030-06-20T00:00:00Z',
      endsAt: '2030-12-01T00:00:00Z',
    });
    expect(await offered()).toBe('Sun 1 Dec at 09:00');
    await api.updateTimeOff({ id, endsAt: '2031-06-11T00:00:00Z' });
    expect(await offered()).toBe('Mon 10 Jun at 09:00');
    await api.updateTimeOff({ id, startsAt: monday('00:00') });
    const none = await form.press('Request booking', MARA);
    expect([none.all('select'), none.links]).toEqual([[], CONTACT_LINKS]);
    expect(none.text).toContain('Nothing is booked');
  });

  test('refused by a cap say why, with the contact details before the form', async () => {
    const { bookOnline, formAt } = await startSite({ server: { env: { RATE_LIMITS: 'on' } } });
    for (let day = 1; day <= 24; day++) await bookOnline(`${addDays('2030-06-10', day)}T10:00:00Z`);
    const refused = await (await formAt('10:00')).press('Request booking', MARA);
    expect(refused).toMatchObject({ status: 429, fields: MARA });
    expect(refused.text).toMatch(/from this network.*07700 900100.*Your name/);
  });
});

test('a visitor is sent to a practice whose list of clients is full, and not told to type less', async () => {
  const { db, practitioner, formAt } = await startSite();
  await db
    .updateTable('practitioners')
    .set({ recordCounts: JSON.stringify({ clients: 100_000 }) })
    .where('id', '=', practitioner.id)
    .execute();
  const send = async (typed) => (await (await formAt('10:00')).press('Request booking', typed)).text;
  expect(await send(MARA)).toContain('This cannot be done online just now. Contact the practice.');
  expect(await send({ ...MARA, clientNote: 'x'.repeat(70_000) })).toContain('may be at most 64 KB');
});
