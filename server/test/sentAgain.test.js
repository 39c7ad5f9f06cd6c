import { describe, expect, test } from 'vitest';
import { hashToken } from '../src/base/secrets';
import { ONLINE } from './support/apiClient';
import { headlines, linkIn, TUESDAY, WEDNESDAY } from './support/clientMail';
import { startMailedPractice } from './support/mailedPractice';
import { visitorOf } from './support/pageVisitor';
import { everyRow, toClients } from './support/testServer';

const MARA = { fullName: 'Mara Lind', email: 'lind@example.com' };
const TYPO = { ...MARA, email: 'lnid@example.com' };
const THEO = { ...MARA, fullName: 'Theo Lind' };
const PREGNANT = 'I am 20 weeks pregnant';

/** `send` sends one and the same form, as after Back. With a capacity, it is for a class. */
async function startForm({ capacity, dates = [TUESDAY], profile } = {}) {
  const practice = await startMailedPractice({ profile, service: { ...ONLINE.service, capacity } });
  const { api, server, slug, service, client, newMail } = practice;
  if (capacity) for (const startsAt of dates) await api.createClass({ serviceId: service.id, startsAt });
  const open = visitorOf(server);
  const query = dates.map((date) => `startsAt=${date}`).join('&');
  const newForm = async () => {
    const form = await open(`/book/${slug}/${service.id}/details?${query}&requestId=${crypto.randomUUID()}`);
    return (typed) => form.press(form.all('button')[0].text, typed);
  };
  const people = async () => (await api.listClients()).items.filter(({ id }) => id !== client.id);
  /** Every appointment, with its client's name and email. */
  const booked = async () => {
    const byId = new Map((await people()).map(({ id, fullName, email }) => [id, { fullName, email }]));
    return (await api.listAppointments()).items
      .map((visit) => ({ ...visit, ...byId.get(visit.clientId) }))
      .sort((a, b) => a.fullName.localeCompare(b.fullName));
  };
  const clientMail = async () => toClients(await newMail());
  return { ...practice, open, newForm, send: await newForm(), people, booked, clientMail };
}

describe.each([
  ['a visit', undefined],
  ['a class', 4],
])('the form for %s, sent again', (_, capacity) => {
  test('unchanged, however it is typed, changes nothing and tells nobody', async () => {
    const { api, send, booked, newMail } = await startForm({ capacity });
    await Promise.all([1, 2].map(() => send({ ...MARA, clientNote: PREGNANT })));
    await newMail();
    const before = await api.listActivity();
    await send({ fullName: ' mara  LIND', email: 'Lind@Example.com ', clientNote: ` ${PREGNANT}\r\n` });
    await send(MARA);
    expect(await booked()).toMatchObject([{ ...MARA, clientNote: PREGNANT, version: 1 }]);
    expect([await newMail(), await api.listActivity()]).toEqual([[], before]);
  });

  test('stores an added note and phone, shows it, and alerts the practitioner once', async () => {
    const { api, send, booked, newMail, email } = await startForm({ capacity });
    await send(MARA);
    await newMail();
    const added = { ...MARA, clientNote: PREGNANT, phone: '07700 900123' };
    await send(added);
    expect((await send(added)).text).toContain(`Your note ${PREGNANT}`);
    expect(await booked()).toMatchObject([{ clientNote: PREGNANT, bookedPhone: '07700 900123' }]);
    const { items } = await api.listActivity();
    expect(items.filter(({ detail }) => detail === 'details_added')).toMatchObject([{ read: false }]);
    expect(await newMail()).toMatchObject([
      { to: { text: email }, subject: expect.stringContaining('A client added to their booking') },
    ]);
  });

  test('with a corrected email is one booking of one client, which the wrong address cannot open', async () => {
    const { anonymous, api, open, send, booked, people, clientMail, db } = await startForm({ capacity });
    const first = await send({ ...TYPO, clientNote: PREGNANT });
    const strangers = linkIn((await clientMail())[0]);
    await send(MARA);
    expect(await send(MARA)).toMatchObject({ status: 200, text: expect.stringContaining(MARA.email) });
    expect([await booked(), await people()]).toMatchObject([[{ ...MARA, clientNote: PREGNANT }], [MARA]]);
    expect((await clientMail()).map(({ to }) => to.text)).toEqual([MARA.email]);
    expect((await anonymous.getBooking(strangers)).status).toBe(404);
    expect((await open(first.url)).text).toContain(MARA.email);
    expect(JSON.stringify(await everyRow(db))).not.toContain(TYPO.email);
    expect((await api.listActivity()).items.filter(({ clientId }) => !clientId)).toEqual([]);
  });

  test('with a regular’s corrected email joins their record, and changes nothing of it', async () => {
    const { api, send, booked, people } = await startForm({ capacity });
    const regular = await api.createClient({ ...MARA, phone: '07700 900111' });
    await send({ ...TYPO, phone: '07700 900222' });
    await send({ ...MARA, phone: '07700 900222' });
    expect([await booked(), await people()]).toMatchObject([[{ clientId: regular.id }], [regular]]);
  });
});

test.each([
  ['Bad knee', 'Bad knee, and pregnant', 'Bad knee, and pregnant'],
  ['Bad knee', 'Pregnant', 'Bad knee\n\nPregnant'],
  ['Not pregnant', 'pregnant', 'Not pregnant\n\npregnant'],
])('the note “%s”, and then “%s” twice, loses nothing', async (first, second, stored) => {
  const { send, booked } = await startForm();
  for (const clientNote of [first, second, second]) await send({ ...MARA, clientNote });
  expect(await booked()).toMatchObject([{ clientNote: stored }]);
});

test('a note that cannot be stored is refused, and stays in the form', async () => {
  const { send, booked, clock, api } = await startForm();
  await send({ ...MARA, clientNote: 'a'.repeat(1999) });
  expect(await send({ ...MARA, clientNote: PREGNANT })).toMatchObject({
    status: 422,
    fields: { clientNote: PREGNANT },
  });
  clock.now = Date.parse(TUESDAY);
  const late = await send({ ...MARA, phone: '07700 900123' });
  expect([late.status, late.text]).toEqual([409, expect.stringContaining('can no longer be changed here')]);
  Object.assign(api.tokens, await api.refresh(api.tokens));
  expect(await booked()).toMatchObject([{ version: 1 }]);
});

describe('another person for a visit', () => {
  test('under the same email gets it, and a regular who had it is told', async () => {
    const { api, send, booked, people, clientMail } = await startForm({ profile: { autoConfirm: true } });
    await api.createClient(MARA);
    await send(MARA);
    await clientMail();
    expect((await send(THEO)).text).toContain('For Theo Lind');
    expect([await booked(), (await people()).length]).toMatchObject([[{ ...THEO, status: 'confirmed' }], 2]);
    expect(headlines(await clientMail()).sort()).toEqual([
      'Your booking is cancelled',
      'Your booking is confirmed',
    ]);
  });

  test('under another email too does not take it over, and is told why', async () => {
    const { send, booked } = await startForm();
    await send(MARA);
    const refused = await send({ fullName: 'Omar Haddad', email: 'omar@example.com' });
    expect(refused.text).toContain('This form has already booked this time');
    expect(refused.html).not.toMatch(/Someone else|Mara|lind@|\/manage\//);
    expect(await booked()).toMatchObject([MARA]);
  });

  test('does not inherit an acceptance, and so not the private address', async () => {
    const { api, service, send, booked, clientMail } = await startForm();
    const home = await api.createPlace({ name: 'Home', address: '9 Secret Row', private: true });
    await api.updateService({ id: service.id, placeId: home.id });
    await api.createClient(MARA);
    await send(MARA);
    await api.setAppointmentStatus({ id: (await booked())[0].id, version: 1, status: 'confirmed' });
    await clientMail();
    expect((await send({ ...MARA, email: 'typist@example.com' })).title).toBe('Your request has been sent');
    const typists = (await clientMail()).filter(({ to }) => to.text === 'typist@example.com');
    expect(typists).toMatchObject([{ text: expect.not.stringContaining('Secret Row') }]);
  });

  test.each([
    ['a price', () => ({ priceMinor: 100 })],
    ['a note', () => ({ practitionerNote: 'Her left hip' })],
    ['a place', async (api) => ({ placeId: (await api.createPlace({ name: 'Hers', private: true })).id })],
  ])('is refused once the practitioner has given it %s', async (_, changeWith) => {
    const { api, send, booked } = await startForm({ profile: { autoConfirm: true } });
    await send(MARA);
    await api.updateAppointment({ id: (await booked())[0].id, version: 1, ...(await changeWith(api)) });
    expect((await send(TYPO)).status).toBe(409);
    expect(await booked()).toMatchObject([MARA]);
  });

  test.each([
    ['edited', (api, id) => api.updateClient({ id, preferences: 'Firm' })],
    ['written about', (api, clientId) => api.createNote({ clientId, body: 'Rang her' })],
  ])('leaves the first one’s record, if it has been %s', async (_, touch) => {
    const { api, send, people } = await startForm();
    await send(TYPO);
    await touch(api, (await people())[0].id);
    await send(MARA);
    expect((await people()).map(({ email }) => email).sort()).toEqual([MARA.email, TYPO.email]);
  });
});

describe('in a class', () => {
  test('another name takes another place, once, and the page lists both', async () => {
    const { open, send, booked } = await startForm({ capacity: 4 });
    await send(MARA);
    await send(THEO);
    const page = await send(THEO);
    expect(page.text).toMatch(/more than one place in a class.*Theo Lind.*Mara Lind/);
    expect(await booked()).toMatchObject([MARA, THEO]);
    const maras = page.all('a').findLast((link) => link.class === 'own').href;
    await open(`${maras}/cancel`, {});
    expect((await booked()).map(({ status }) => status)).toEqual(['cancelled', 'confirmed']);
  });

  test('another name with no room left is told that the first place stands', async () => {
    const { send, booked, book } = await startForm({ capacity: 2 });
    await send(MARA);
    await book(TUESDAY, { clientId: (await booked())[0].clientId });
    const refused = await send(THEO);
    expect(refused).toMatchObject({ status: 409, fields: THEO });
    expect(refused.text).toContain('The place that this form booked before stands');
    expect(refused.text).not.toContain('Nothing is booked');
  });

  test('a corrected email keeps every date, also in a class that is now full', async () => {
    const { send, newForm, booked, people, clientMail } = await startForm({
      capacity: 2,
      dates: [TUESDAY, WEDNESDAY],
    });
    await send(TYPO);
    await (
      await newForm()
    )({ fullName: 'Omar Haddad', email: 'omar@example.com' });
    await clientMail();
    expect((await send(MARA)).title).toBe('Your 2 dates are confirmed');
    expect((await booked()).filter(({ fullName }) => fullName === MARA.fullName)).toMatchObject([MARA, MARA]);
    expect([(await people()).length, (await clientMail()).length]).toEqual([2, 1]);
  });

  test('someone who books twice is warned by the form, and told by the mailed link', async () => {
    const { open, slug, service, send, newForm, clientMail } = await startForm({ capacity: 4 });
    const form = await open(`/book/${slug}/${service.id}/details?startsAt=${TUESDAY}`);
    expect(form.text).toContain('booking it again takes another place');
    await send(MARA);
    const own = `/book/manage/${linkIn((await clientMail())[0]).manageToken}`;
    expect((await open(own)).text).not.toContain('places in this class');
    const second = await (await newForm())(MARA);
    expect((await open(own)).text).toContain('You have 2 places in this class');
    await open(`${second.url}/cancel`, {});
    expect((await open(own)).text).not.toContain('places in this class');
  });

  test('a stranger who types an attendee’s name sees the same as for anyone', async () => {
    const seenAfter = async (attendee) => {
      const { send, newForm } = await startForm({ capacity: 4 });
      await send(attendee);
      const { text, url } = await (await newForm())(MARA);
      return text.replace(url, '');
    };
    expect(await seenAfter(MARA)).toBe(
      await seenAfter({ fullName: 'Omar Haddad', email: 'omar@example.com' }),
    );
  });
});

test('a request that release 0.3.0 stored is known when it is repeated', async () => {
  const { bookOnline, db, service, practitioner } = await startForm();
  const requestId = crypto.randomUUID();
  const { id } = await bookOnline(TUESDAY, { requestId });
  const hashed = JSON.stringify([requestId, service.id, Date.parse(TUESDAY), MARA.email, practitioner.id]);
  await db
    .updateTable('onlineBookings')
    .set({ requestHash: hashToken(hashed) })
    .execute();
  expect((await bookOnline(TUESDAY, { requestId })).id).toBe(id);
});
