import { describe, expect, test } from 'vitest';
import { newPractice, ONLINE } from './support/apiClient';
import { linkIn } from './support/clientMail';
import { startMailedPractice } from './support/mailedPractice';
import { visitorOf } from './support/pageVisitor';
import { monday, startPractice, toClients } from './support/testServer';

const PHONE = '07700 900100';
const friday = (time) => new Date(`2030-06-14T${time}+01:00`).toISOString();

/** A booking made online for Friday at 10:00. */
async function startBooked({ start = startPractice, confirmed = true, profile, place, ...options } = {}) {
  const practice = await start({ ...ONLINE, ...options, profile: { phone: PHONE, ...profile } });
  const { api, service, server, bookOnline } = practice;
  if (place) await api.updateService({ id: service.id, placeId: (await api.createPlace(place)).id });
  const { id, manageToken } = await bookOnline(friday('10:00'));
  const accept = () => api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
  if (confirmed) await accept();
  const stored = () => api.getAppointment({ id });
  return { ...practice, accept, stored, open: visitorOf(server), path: `/book/manage/${manageToken}` };
}

describe('moving', () => {
  test('opens on the booked day, confirms first, and shows both times until it is answered', async () => {
    const { open, path, stored } = await startBooked();
    const times = await (await open(path)).follow('Move');
    expect(times.all('h2').map(({ text }) => text)).toContain('Friday, 14 June 2030');
    const question = await times.press('14:00');
    expect(question.text).toMatch(/From Friday, 14 June 2030 at 10:00.*To Friday, 14 June 2030 at 14:00/);
    expect(await stored()).toMatchObject({ startsAt: friday('10:00'), version: 2 });

    const waiting = await question.press('Yes, move it');
    expect(waiting.text).toContain('your booking on Friday, 14 June 2030 at 10:00 stands');
    expect(waiting.text).toContain('Asked for Friday, 14 June 2030 at 14:00');
    expect((await open(question.url)).title).toBe('You have asked for another time');
    expect((await open(`${path}/booking.ics`)).html).toContain('DTSTART:20300614T090000Z');

    const kept = await (await (await waiting.follow('Move')).press('10:00')).press('Yes, keep it');
    expect(kept.title).toBe('Your booking is confirmed');
  });

  test('opens on the booked day also when nothing else is free on it', async () => {
    const { api, open, path } = await startBooked();
    await api.createTimeOff({ startsAt: friday('00:00'), endsAt: friday('23:00') });
    expect((await open(`${path}/move`)).text).toContain(
      'Friday, 14 June 2030 There are no free times on this day',
    );
  });

  test('to a time that has just gone returns to that day', async () => {
    const { open, path, book, stored } = await startBooked();
    const question = await (await open(`${path}/move?date=2030-07-02`)).press('14:00');
    await book('2030-07-02T13:00:00Z');
    for (const page of [await question.press('Yes, move it'), await open(question.url)]) {
      expect(page.text).toMatch(/Choose another\..*Tuesday, 2 July 2030/);
      expect(page.times).not.toContain('14:00');
    }
    expect((await stored()).startsAt).toBe(friday('10:00'));
  });

  test('into the cut-off warns first, and sent twice is not called a failure', async () => {
    const { open, path } = await startBooked({ confirmed: false, profile: { cancelCutoffHours: 24 } });
    const question = await (await open(`${path}/move?date=2030-06-10`)).press('14:00');
    expect(question.text).toContain('within 24 hours');
    await question.press('Yes, move it');
    expect((await question.press('Yes, move it')).status).toBe(200);
  });
});

test('a booking’s pages keep the clock that it was made with', async () => {
  const { server, bookOnline } = await startPractice(ONLINE);
  const { manageToken } = await bookOnline(friday('10:00'), {
    timeZone: 'Pacific/Honolulu',
    locale: 'en-US',
  });
  const page = await visitorOf(server, { 'accept-language': 'de-DE' })(`/book/manage/${manageToken}`);
  expect(page.text).toContain('Thursday, June 13, 2030 at 11:00 PM Pacific/Honolulu time');
  const times = await page.follow('Move');
  expect(times.text).toContain('Thursday, June 13, 2030 Times are in Pacific/Honolulu time');
  const zones = await times.follow('Change time zone');
  const question = await (await zones.press('Show times', { timeZone: 'Europe/London' })).press('2:00 PM');
  expect(question.text).toContain('To Thursday, June 13, 2030 at 2:00 PM Europe/London time');
});

test('inside the cut-off nothing can be changed, and every way in shows how to get in touch', async () => {
  const { open, path, clock } = await startBooked({ profile: { cancelCutoffHours: 24 } });
  expect((await open(path)).text).toContain('move or cancel online until Thu 13 Jun at 10:00');
  const [move, cancel] = [await (await open(`${path}/move`)).press('14:00'), await open(`${path}/cancel`)];
  clock.now = Date.parse('2030-06-13T09:00:00Z');
  const stale = [await move.press('Yes, move it'), await cancel.press('Yes, cancel it')];
  expect(stale.map(({ status }) => status)).toEqual([409, 409]);
  for (const page of [
    ...stale,
    ...(await Promise.all([path, move.url, cancel.url].map((url) => open(url)))),
  ]) {
    expect(page.text).toContain(`too close to the visit to move or cancel online. ${PHONE}`);
    expect(page.links.filter((link) => /Move|Cancel|calendar/.test(link))).toEqual(['Add to calendar']);
  }
  expect((await open(path)).text).toMatch(/Your booking is confirmed.*Friday, 14 June 2030 at 10:00/);
});

test('cancelling asks first, and may be sent twice', async () => {
  const { open, path, stored } = await startBooked();
  const question = await (await open(path)).follow('Cancel');
  expect((await stored()).status).toBe('confirmed');
  for (let times = 0; times < 2; times++)
    expect(await question.press('Yes, cancel it')).toMatchObject({
      status: 200,
      title: 'Your booking is cancelled',
    });
});

test.each([
  { name: 'Online', videoUrl: 'https://meet.example.com/secret', directions: 'secret code' },
  { name: 'Home', address: '1 secret street', private: true },
])(
  'the place $name is given only by a mailed link, while the booking is confirmed and not over',
  async (place) => {
    const { open, path, accept, clock, newMail } = await startBooked({
      start: startMailedPractice,
      confirmed: false,
      place,
    });
    const mailed = `/book/manage/${linkIn(toClients(await newMail())[0]).manageToken}`;
    const shownBy = (link) =>
      Promise.all(
        [
          link,
          `${link}/booking.ics`,
          `${link}/cancel`,
          link.replace('/book/manage', '/api/platform/bookings'),
        ].map(async (url) => (await open(url)).html.replaceAll('\r\n ', '').includes('secret')),
      );
    const [nowhere, everywhere] = [Array(4).fill(false), Array(4).fill(true)];
    expect([await shownBy(path), await shownBy(mailed)]).toEqual([nowhere, nowhere]);
    await accept();
    expect([await shownBy(path), await shownBy(mailed)]).toEqual([nowhere, everywhere]);
    expect((await open(path)).text).toContain('it comes by email and is not shown here');
    expect(toClients(await newMail())[0].text).toContain('secret');
    const file = (await open(`${mailed}/booking.ics`)).html.replaceAll('\r\n ', '');
    expect(file).toMatch(/^LOCATION:.*secret/m);
    expect(file).toContain(`URL;VALUE=URI:http://practice.test${mailed}`);
    clock.now = Date.parse(friday('11:00'));
    expect(await shownBy(mailed)).toEqual(nowhere);
    expect((await open(path)).title).toBe('This booking is in the past');
  },
);

test('a booking that confirms itself is not given the private place, and without mail is promised none', async () => {
  const place = { name: 'Home', address: '1 secret street', directions: 'secret code', private: true };
  const { open, path, bookOnline } = await startBooked({
    confirmed: false,
    place,
    profile: { autoConfirm: true },
  });
  const reply = await bookOnline(friday('12:00'));
  expect(reply).toMatchObject({
    status: 'confirmed',
    place: { address: null, directions: null, withheld: true },
  });
  expect((await open(path)).text).toContain('not shown here. The practice will give it to you.');
});

describe('what was asked for and not given', () => {
  const REFUSED = 'Your request to move to Friday, 14 June 2030 at 09:00 was not accepted.';

  async function startMoving() {
    const practice = await startBooked();
    const moveTo = (time) => practice.open(`${practice.path}/move`, { startsAt: friday(time) });
    await moveTo('09:00');
    return { ...practice, moveTo };
  }

  test('a declined request is not called cancelled, and a cancelled booking not declined', async () => {
    const titles = [];
    for (const [confirmed, cancelledBy] of [
      [false, 'practitioner'],
      [false, 'client'],
      [true, 'practitioner'],
    ]) {
      const { api, open, path, stored } = await startBooked({ confirmed });
      const { id, version } = await stored();
      await api.setAppointmentStatus({ id, version, status: 'cancelled', cancelledBy });
      titles.push((await open(path)).title);
    }
    expect(titles).toEqual([
      'Your request was declined',
      'Your booking is cancelled',
      'Your booking is cancelled',
    ]);
  });

  test('a refused move is told until the booking next moves, and leaves a cancellation a cancellation', async () => {
    const { api, open, path, stored, moveTo } = await startMoving();
    await api.keepOldTime(await stored());
    expect((await open(path)).text).toContain(`${REFUSED} Your booking is on Friday, 14 June 2030 at 10:00.`);
    await moveTo('15:00');
    await api.setAppointmentStatus({
      id: (await stored()).id,
      version: (await stored()).version,
      status: 'confirmed',
    });
    expect((await open(path)).text).not.toContain('not accepted');
    await moveTo('09:00');
    await api.keepOldTime(await stored());
    expect((await open(`${path}/cancel`, {})).title).toBe('Your booking is cancelled');
  });

  test('so is one that is answered with another time, but not one that the client takes back', async () => {
    const { api, open, path, stored, moveTo } = await startMoving();
    expect((await moveTo('10:00')).text).not.toContain('not accepted');
    await moveTo('09:00');
    const { id, version } = await stored();
    await api.updateAppointment({ id, version, startsAt: friday('16:00') });
    expect((await open(path)).text).toContain(`${REFUSED} Your booking is on Friday, 14 June 2030 at 16:00.`);
  });

  test('so is one that has lapsed, before and after that is stored', async () => {
    const { open, path, clock, server } = await startMoving();
    clock.now = Date.parse(friday('09:00'));
    expect((await open(path)).text).toContain(REFUSED);
    await server.jobs.runAll();
    expect((await open(path)).text).toContain(REFUSED);
  });
});

describe('a request', () => {
  test.each([
    ['no mail server', startPractice],
    ['an unconfirmed email', (options) => startMailedPractice({ ...options, confirmed: false })],
  ])('is promised no mail by a practice with %s, and its link is stressed', async (_, start) => {
    const { open, path } = await startBooked({ start, confirmed: false });
    const { text } = await open(path);
    expect(text).toContain('Save your private link');
    // The link's random token can spell any word.
    expect(text.replaceAll(path, '')).not.toMatch(/mail/i);
  });

  test('is promised a mail only until its time has passed', async () => {
    const { open, path, clock } = await startBooked({ start: startMailedPractice, confirmed: false });
    expect((await open(path)).text).toContain('We will email you when Maya Okafor answers');
    clock.now = Date.parse(friday('10:00'));
    const passed = await open(path);
    expect(passed.title).toBe('This request’s time has passed');
    expect(passed.text.replaceAll(path, '')).not.toMatch(/mail|answers|\bwill\b/i);
    expect(passed.links).toEqual(expect.arrayContaining(['Book another visit', PHONE]));
  });
});

describe('a client’s mail', () => {
  async function startMailed() {
    const practice = await startBooked();
    const mail = (await practice.newMail()).find(({ to }) => to.text === 'lind@example.com');
    const { clientId: id } = await practice.stored();
    const isOn = async () => (await practice.api.getClient({ id })).messages;
    return { ...practice, isOn, emails: /\/book\/manage\/[\w-]+\/emails/.exec(mail.text)[0] };
  }

  test('is turned off after a question, and on again', async () => {
    const { open, emails, isOn } = await startMailed();
    const question = await open(emails);
    expect(await isOn()).toBe(true);
    const stopped = await question.press('Stop these emails');
    expect([stopped.title, await isOn()]).toEqual(['Emails are turned off', false]);
    const resumed = await (await open(emails)).press('Turn emails on again');
    expect([resumed.title, await isOn()]).toEqual(['Emails are turned on', true]);
  });

  test.each([
    ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--\r\n',
    ],
  ])('is turned off by a mail program’s one click, as %s', async (type, body) => {
    const { server, emails, isOn } = await startMailed();
    for (let times = 0; times < 2; times++) {
      const reply = await server.inject({
        method: 'POST',
        url: emails,
        headers: { 'content-type': type },
        body,
      });
      expect([reply.statusCode, reply.headers.location, await isOn()]).toEqual([200, undefined, false]);
    }
  });

  test('cannot be turned off by the link shown on screen', async () => {
    const { open, path, isOn } = await startMailed();
    expect([(await open(`${path}/emails`, { messages: 'off' })).status, await isOn()]).toEqual([404, true]);
  });
});

test('the link shown on screen reveals nothing from a client’s record, not even that there is one', async () => {
  const { server, anonymous, db } = await startMailedPractice();
  const typed = { fullName: 'mara lind', email: 'lind@example.com' };
  const record = {
    ...typed,
    fullName: 'Mara LIND',
    phone: '07700 900777',
    preferences: 'Firm',
    birthDate: '1961-07-23',
  };

  /** All that the visitor is given, from booking to cancelling, with only the random ids left out. */
  async function seenWith(client) {
    const { api, slug, service, book, bookOnline } = await newPractice(anonymous, ONLINE);
    await db.updateTable('practitioners').set({ emailConfirmed: 1 }).execute();
    const known = client && (await api.createClient(client));
    await book(monday('12:00'), known && { clientId: known.id, practitionerNote: 'Owes money' });
    if (known) await api.createNote({ clientId: known.id, body: 'Slipped disc' });

    const reply = await bookOnline(friday('10:00'), typed);
    const { id, manageToken } = reply;
    const { clientId } = await api.getAppointment({ id });
    if (known) expect(clientId).toBe(known.id);
    const seen = [JSON.stringify(reply)];
    const look = async () => {
      await server.jobs.runAll();
      seen.push(JSON.stringify(await anonymous.getBooking({ manageToken })));
      for (const page of [
        '',
        'booking.ics',
        'move',
        `move/confirm?startsAt=${friday('15:00')}`,
        'cancel',
        'emails',
      ]) {
        const { statusCode, headers, body } = await server.inject(`/book/manage/${manageToken}/${page}`);
        seen.push(`${statusCode} ${headers.location} ${body.replaceAll('\r\n ', '')}`);
      }
    };
    await look();
    await api.setAppointmentStatus({ id, version: 1, status: 'confirmed' });
    if (known) await api.updateClient({ id: clientId, fullName: 'Mara Berg', email: 'berg@example.com' });
    await look();
    await anonymous.moveBooking({ manageToken, startsAt: friday('14:00') });
    await look();
    await anonymous.cancelBooking({ manageToken });
    await look();
    return seen.map((text) =>
      text.replace(new RegExp([manageToken, id, slug, service.id].join('|'), 'g'), '*'),
    );
  }

  const stranger = await seenWith(undefined);
  expect(stranger.join()).toMatch(/We will email you.*mara lind.*BEGIN:VEVENT/s);
  expect(await seenWith(record)).toEqual(stranger);
  expect(await seenWith({ ...record, messages: false })).toEqual(stranger);
});
