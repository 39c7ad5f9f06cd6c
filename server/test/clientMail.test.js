import { DAY_MS, HOUR_MS, isoOf, MINUTE_MS } from '@wellness/core';
import { expect, onTestFinished, test } from 'vitest';
import { everyDay, newPractice, ONLINE } from './support/apiClient';
import { calendarIn, FRIDAY, headlines, linkIn, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';
import { codeIn } from './support/mailedPractice';
import { monday, startPractice } from './support/testServer';

const LIMITED = { server: { env: { RATE_LIMITS: 'on' } }, rules: everyDay('00:00', '24:00'), smtp: {} };
const hourly = (index) => isoOf(Date.parse('2030-07-01T00:00Z') + index * HOUR_MS);

test('a client is told of a booking, each change and its cancellation, and their calendar follows', async () => {
  const { anonymous, api, bookJo, edit, mark, mailAt, log, service, email } = await startWithJo({
    profile: { displayName: 'Maya "Oak" Okafor', phone: '07700 900100' },
  });
  const place = await api.createPlace({
    name: 'Garden studio',
    address: '14 Alder Lane\nBristol',
    directions: 'Green gate',
    private: true,
  });
  await api.updateService({ id: service.id, placeId: place.id });
  const stones = await api.createService({
    name: 'Hot stones',
    durationMin: 90,
    priceMinor: 0,
    placeId: place.id,
  });
  const visit = await bookJo(WEDNESDAY, { practitionerNote: 'Secret' });
  const mails = await mailAt();
  for (const step of [
    () => edit(visit, { startsAt: FRIDAY }),
    () => edit(visit, { practitionerNote: 'Secret too' }),
    () => edit(visit, { serviceId: stones.id }),
    () => mark(visit, 'cancelled', { cancelReason: 'Secret reason' }),
  ]) {
    await step();
    mails.push(...(await mailAt(1)));
  }

  expect(mails.map(({ subject }) => subject.replace(',', ''))).toEqual([
    'Your booking is confirmed: Wed 12 Jun at 10:00',
    'Your booking has moved: Fri 14 Jun at 10:00',
    'Your booking has changed: Fri 14 Jun at 10:00',
    'Your booking is cancelled: Fri 14 Jun at 10:00',
  ]);
  for (const mail of mails) {
    expect(mail).toMatchObject({
      secure: true,
      to: { text: 'jo@example.com' },
      html: expect.stringContaining('07700 900100'),
    });
    expect([mail.from.value, mail.replyTo.value[0].address]).toEqual([
      [{ name: 'Maya "Oak" Okafor', address: 'practice@example.com' }],
      email,
    ]);
    expect(mail.text + mail.html + mail.attachments[0].content).not.toContain('Secret');
  }
  expect(mails[0].text).toMatch(/14 Alder Lane.*Green gate.*£65\.00/s);
  expect(mails[1].text).toMatch(/moved from Wednesday,? 12 June 2030 at 10:00/);
  expect(mails[2].text).toContain(
    'It is now Hot stones, and no longer Deep tissue. It now takes 90 min. The price is now free. It was £65.00.',
  );
  expect(mails.map(calendarIn)).toMatchObject([
    {
      uid: visit.id,
      method: 'REQUEST',
      sequence: 1,
      start: WEDNESDAY,
      location: 'Garden studio, 14 Alder Lane, Bristol',
      organizer: `mailto:${email}`,
      url: expect.stringContaining(linkIn(mails[0]).manageToken),
    },
    { uid: visit.id, method: 'REQUEST', sequence: 2, start: FRIDAY },
    { uid: visit.id, method: 'REQUEST', sequence: 4, summary: expect.stringContaining('Hot stones') },
    { uid: visit.id, method: 'CANCEL', sequence: 5, status: 'CANCELLED' },
  ]);
  expect(await anonymous.getBooking(linkIn(mails[0]))).toMatchObject({
    status: 'cancelled',
    fullName: 'Jo Smith',
  });
  expect((await log()).map(({ about, status }) => `${about} ${status}`)).toEqual([
    'confirmation sent',
    'change sent',
    'change sent',
    'cancellation sent',
  ]);
});

test('a visitor’s mail is on their own clock, holds nothing that they typed, and gives a video link only once confirmed', async () => {
  const { api, bookOnline, mark, mailAt, service } = await startWithJo({
    profile: { contactEmail: 'hello@example.com' },
  });
  const place = await api.createPlace({
    name: 'Video',
    videoUrl: 'meet.example.com/maya',
    directions: 'Passcode 4711',
  });
  await api.updateService({ id: service.id, placeId: place.id });
  const typed = {
    fullName: 'Buy pills',
    clientNote: 'at spam.example',
    phone: '07700 900666',
    locale: 'en-US-x-pills',
    timeZone: 'america/new_york',
  };
  const [accepted, declined] = [await bookOnline(WEDNESDAY, typed), await bookOnline(FRIDAY, typed)];
  const mails = await mailAt();
  await mark(accepted, 'confirmed');
  await mark(declined, 'cancelled');
  mails.push(...(await mailAt()));

  expect(headlines(mails)).toEqual([
    'Your request has been sent',
    'Your request has been sent',
    'Your booking is confirmed',
    'Your request was declined',
  ]);
  const whole = mails.map((mail) =>
    JSON.stringify([mail.headerLines, mail.text, mail.html, calendarIn(mail)]),
  );
  expect(whole.join()).not.toMatch(/pills|spam\.|900666/);
  expect(whole.map((text) => /meet\.example|Passcode/.test(text))).toEqual([false, false, true, false]);
  expect(mails[2].text).toMatch(
    /Wednesday, June 12, 2030 at 5:00.AM \(America\/New York time\)\nWed, Jun 12 at 10:00.AM at the practice/,
  );
  expect(mails.map((mail) => calendarIn(mail).status)).toEqual([
    'TENTATIVE',
    'TENTATIVE',
    'CONFIRMED',
    'CANCELLED',
  ]);
  expect(mails[2].replyTo.value[0].address).toBe('hello@example.com');
});

test('nothing is sent for a past entry, for one action, for a client or for a practice that turned it off', async () => {
  const { api, jo, bookJo, bookOnline, edit, mailAt } = await startWithJo();
  await bookJo('2030-06-09T09:00:00Z');
  await edit(await bookJo(FRIDAY, { notifyClient: false }), { startsAt: WEDNESDAY, notifyClient: false });
  await api.updateClient({ id: jo.id, messages: false });
  await bookJo(monday('12:00'));
  await api.updateClient({ id: jo.id, messages: true });
  await api.updatePractitioner({ messageClients: false });
  await bookJo(monday('14:00'));
  expect(await mailAt()).toEqual([]);
  await bookOnline(monday('16:00'));
  expect(headlines(await mailAt(TUESDAY))).toEqual([]);
  await bookOnline(FRIDAY);
  expect(headlines(await mailAt())).toEqual(['Your request has been sent']);
});

test('mail follows a corrected address, and the links sent to the old one stop working', async () => {
  const { anonymous, api, bookOnline, mark, mailAt } = await startWithJo();
  const booking = await bookOnline(FRIDAY, { email: 'jo@gmial.example' });
  const [misdirected] = await mailAt();
  await mark(booking, 'confirmed');
  await api.updateClient({ id: (await api.getAppointment(booking)).clientId, email: 'jo@gmail.example' });
  const [corrected, ...others] = await mailAt();
  expect([corrected.to.text, others]).toEqual(['jo@gmail.example', []]);
  expect((await anonymous.getBooking(linkIn(misdirected))).status).toBe(404);
  expect((await anonymous.getBooking(linkIn(corrected))).email).toBe('jo@gmail.example');
  expect((await anonymous.getBooking(booking)).email).toBe('jo@gmial.example');
});

test('a booking given to another client is cancelled for the first, who learns nothing of the second’s', async () => {
  const { anonymous, api, bookJo, edit, mailAt } = await startWithJo();
  const visit = await bookJo(WEDNESDAY);
  const [first] = await mailAt();
  const theo = await api.createClient({ fullName: 'Theo Lind', email: 'theo@example.com' });
  const other = await api.createService({
    name: 'Pelvic health',
    durationMin: 30,
    priceMinor: 100,
    bookableOnline: true,
  });
  await edit(visit, { clientId: theo.id, startsAt: FRIDAY, serviceId: other.id });
  const mails = (await mailAt()).sort((a, b) => a.to.text.localeCompare(b.to.text));
  expect(headlines(mails)).toEqual(['Your booking is cancelled', 'Your booking is confirmed']);
  expect(calendarIn(mails[0])).toMatchObject({ method: 'CANCEL', start: WEDNESDAY, sequence: 2 });
  expect(mails[0].text + mails[0].attachments[0].content).not.toMatch(
    new RegExp(`Theo|Pelvic|14 June|20300614|${other.id}`),
  );
  for (const mail of [first, mails[0]]) expect((await anonymous.getBooking(linkIn(mail))).status).toBe(404);
});

test('after an outage only what is still true is sent, in order', async () => {
  const { anonymous, smtp, bookJo, bookOnline, edit, mark, change, mailAt, log } = await startWithJo({
    server: { env: { LOG_LEVEL: 'silent' } },
  });
  const [moved, movedBack] = [await bookJo(hourly(9)), await bookJo(hourly(10))];
  const asking = await mark(
    await bookOnline(hourly(33), { fullName: 'Jo Smith', email: 'jo@example.com' }),
    'confirmed',
  );
  const link = linkIn((await mailAt()).at(-1));

  smtp.refuseWith = 451;
  const steps = [
    () => edit(moved, { startsAt: hourly(11) }),
    async () => mark(await bookJo(hourly(12)), 'cancelled'),
    () => edit(movedBack, { startsAt: hourly(13) }),
    () => edit(movedBack, { startsAt: hourly(10) }),
    () => edit(moved, { startsAt: hourly(14) }),
    () => anonymous.moveBooking({ ...link, startsAt: hourly(35) }),
    () => change(asking, 'keepOldTime'),
    () => bookJo(hourly(15)),
  ];
  for (const step of steps) {
    await step();
    expect(await mailAt(MINUTE_MS)).toEqual([]);
  }
  expect(await log()).toContainEqual(expect.objectContaining({ status: 'waiting', reason: 'mail_server' }));
  smtp.refuseWith = undefined;
  const mails = await mailAt(2 * HOUR_MS);
  expect(headlines(mails)).toEqual([
    'Your booking is cancelled',
    'Your booking has moved',
    'Your booking stays at its old time',
    'Your booking is confirmed',
  ]);
  expect(mails[1].text).toMatch(/moved from Monday,? 1 July 2030 at 10:00.*at 15:00/s);
  expect((await log()).filter(({ status }) => status === 'waiting' || status === 'failed')).toEqual([]);
});

test('a refused address, and a mail that could not go in time, are recorded as failed, and can be sent again', async () => {
  const { api, smtp, bookJo, mailAt, log } = await startWithJo({ server: { env: { LOG_LEVEL: 'silent' } } });
  smtp.refuseWith = '550 5.1.1 No such user';
  const visit = await bookJo(FRIDAY);
  await mailAt();
  smtp.refuseWith = 451;
  await mailAt(1);
  await bookJo(monday('09:00'));
  await mailAt();
  smtp.refuseWith = undefined;
  expect(await mailAt(monday('09:01'))).toEqual([]);
  expect(await log()).toMatchObject([
    { status: 'failed', reason: 'address_refused', dismissed: false },
    { status: 'failed', reason: 'mail_server' },
  ]);
  const again = [await api.mailAppointment(visit), await api.mailAppointment(visit)];
  expect([again[1].id, headlines(await mailAt())]).toEqual([again[0].id, ['Your booking is confirmed']]);
  expect((await log())[0].dismissed).toBe(true);
});

test('without SMTP a mail is not called sent, and with an unconfirmed email it waits', async () => {
  const filed = await startPractice(ONLINE);
  await filed.bookOnline(FRIDAY);
  await filed.newMail();
  expect((await filed.api.exportAccount()).clientMails).toMatchObject([
    { status: 'skipped', reason: 'no_mail_server', sentAt: null },
  ]);

  const { api, bookJo, newMail, mailAt, log } = await startWithJo({ confirmed: false });
  await bookJo(FRIDAY);
  const [codeMail, ...others] = await newMail();
  expect([others, await log()]).toMatchObject([[], [{ status: 'waiting', reason: 'email_unconfirmed' }]]);
  await api.confirmEmail({ code: codeIn(codeMail) });
  expect(headlines(await mailAt())).toEqual(['Your booking is confirmed']);
});

test('mail past a recipient’s cap waits a day, but not a cancellation, and not another practice’s mail', async () => {
  const { anonymous, bookJo, mark, mailAt, log, newMail } = await startWithJo(LIMITED);
  const visits = [];
  for (let index = 0; index < 53; index++) visits.push(await bookJo(hourly(index)));
  expect(await mailAt()).toHaveLength(50);
  expect((await log()).filter(({ reason }) => reason === 'daily_limit')).toHaveLength(3);
  await mark(visits[0], 'cancelled');
  expect(headlines(await mailAt())).toEqual(['Your booking is cancelled']);

  const neighbour = await newPractice(anonymous, ONLINE);
  await neighbour.api.confirmEmail({ code: codeIn((await newMail())[0]) });
  await neighbour.bookOnline(FRIDAY, { email: 'jo@example.com' });
  expect(await mailAt()).toHaveLength(1);
  expect((await mailAt(DAY_MS)).map((mail) => calendarIn(mail).start)).toEqual([50, 51, 52].map(hourly));
});

test('visitors cannot flood an inbox or use up the practice’s mail, and the practice’s own is capped too', async () => {
  const { api, book, bookOnline, bookJo, mailAt } = await startWithJo(LIMITED);
  for (let index = 0; index < 22; index++)
    await bookOnline(hourly(index), { fullName: 'Jo Smith', email: 'jo@example.com' });
  expect(await mailAt()).toHaveLength(20);
  await bookJo(hourly(30));
  for (let index = 0; index < 301; index++) {
    const { id: clientId } = await api.createClient({ fullName: 'Someone', email: `to${index}@example.com` });
    await book(hourly(31 + index), { clientId });
  }
  expect(await mailAt()).toHaveLength(300);
  expect(await mailAt(DAY_MS)).toHaveLength(2 + 2);
});

test('a sick day is cancelled all or nothing, and each client gets the message and a link to rebook', async () => {
  const { api, book, bookJo, mailAt, slug, service } = await startWithJo();
  const visits = [await bookJo(monday('10:00')), await book(monday('12:00'))];
  await mailAt();
  const cancel = (versions) =>
    api.cancelAppointments({
      items: visits.map(({ id }, index) => ({ id, version: versions[index] })),
      message: 'I have <flu>.',
    });
  expect((await cancel([1, 2])).code).toBe('version_conflict');
  expect([(await api.getAppointment(visits[0])).status, await mailAt()]).toEqual(['confirmed', []]);
  expect((await cancel([1, 1])).items).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  const [mail, ...others] = await mailAt();
  expect([mail.text, mail.html, others]).toEqual([
    expect.stringContaining('I have <flu>.'),
    expect.stringContaining('I have &lt;flu'),
    [],
  ]);
  expect(mail.text).toContain(`http://practice.test/book/${slug}/${service.id}`);
});

test('a practitioner whom no push reaches is mailed about requests and cancellations', async () => {
  const { anonymous, api, bookOnline, newMail, email } = await startWithJo();
  const own = async () => (await newMail()).filter(({ to }) => to.text === email);
  const booking = await bookOnline(FRIDAY, { fullName: 'Buy pills' });
  const mails = await own();
  await anonymous.cancelBooking(booking);
  mails.push(...(await own()));
  expect(headlines(mails)).toEqual(['New request', 'A booking was cancelled']);
  expect(mails[0].text).toContain(`/appointments/${booking.id}`);
  expect(mails[0].text).not.toContain('pills');
  await api.updateNotificationPrefs({ newBooking: false });
  await bookOnline(FRIDAY);
  expect(await own()).toEqual([]);
});

test('mails whose answers are slow hold up no other practice’s', async () => {
  const { anonymous, api, server, smtp, book, newMail } = await startWithJo({ smtp: {} });
  const neighbour = await newPractice(anonymous, ONLINE);
  await neighbour.api.confirmEmail({ code: codeIn((await newMail())[0]) });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  onTestFinished(answer);
  smtp.beforeAcknowledging = () => smtp.received.at(-1).to.text.startsWith('slow') && answered;
  for (let index = 0; index < 14; index++) {
    const client = await api.createClient({ fullName: 'Slow', email: `slow${index}@example.com` });
    await book(hourly(index), { clientId: client.id, overrideAvailability: true });
  }
  const sending = [server.jobs.runAll()];
  await expect.poll(() => smtp.received.length).toBeGreaterThan(0);
  await neighbour.bookOnline(FRIDAY, { email: 'quick@example.com' });
  sending.push(server.jobs.runAll());
  await expect.poll(() => smtp.received.map(({ to }) => to.text)).toContain('quick@example.com');
  answer();
  await Promise.all(sending);
  expect(smtp.received.filter(({ to }) => to.text.startsWith('slow'))).toHaveLength(14);
});

test('someone who takes a second place in a class is told how many they have', async () => {
  const { api, service, bookJo, mailAt } = await startWithJo({ service: { capacity: 3 } });
  await api.createClass({ serviceId: service.id, startsAt: FRIDAY });
  await bookJo(FRIDAY);
  expect((await mailAt())[0].text).not.toContain('places');
  await bookJo(FRIDAY);
  expect((await mailAt())[0].text).toContain('You have 2 places in this class.');
});
