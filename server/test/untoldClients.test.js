import { HOUR_MS, isoOf, MINUTE_MS, unsettledOf } from '@wellness/core';
import { expect, test } from 'vitest';
import { everyDay, ONLINE } from './support/apiClient';
import { FRIDAY, headlines, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';
import { everyRow, monday, startPractice } from './support/testServer';

const QUIET = { server: { env: { LOG_LEVEL: 'silent' } } };

/** What a device that syncs now would have to deal with. */
async function untoldIn({ api, server }) {
  await server.jobs.runAll();
  const all = (await api.syncPages()).flatMap(({ changes }) => changes.clientMails ?? []);
  const inOrder = all.sort((a, b) => a.createdAt.localeCompare(b.createdAt) || a.stamp - b.stamp);
  return [...new Set(inOrder.map(({ appointmentId }) => appointmentId))]
    .flatMap((id) => unsettledOf(inOrder.filter(({ appointmentId }) => appointmentId === id)))
    .filter(({ mustBeTold }) => mustBeTold);
}

const cancelAll = (api, visits, fields) =>
  api.cancelAppointments({ items: visits.map(({ id, version }) => ({ id, version })), ...fields });

test.for([
  ['no_email', ({ api, jo }) => api.updateClient({ id: jo.id, email: null })],
  ['not_wanted', ({ api, jo }) => api.updateClient({ id: jo.id, messages: false })],
  ['off_for_practice', ({ api }) => api.updatePractitioner({ messageClients: false })],
  ['off_this_time', () => {}, { notifyClient: false }],
  ['mail_server', ({ smtp }) => (smtp.refuseWith = 451)],
  ['address_refused', ({ smtp }) => (smtp.refuseWith = '550 5.1.1 No such user')],
])(
  'a sick day’s client stays untold for the reason %s, until dismissed',
  async ([reason, arrange, fields]) => {
    const practice = await startWithJo(QUIET);
    const { api, jo, bookJo, mailAt } = practice;
    const visits = [await bookJo(monday('10:00')), await bookJo(monday('14:00'))];
    await mailAt();
    await arrange(practice);
    await cancelAll(api, visits, { message: 'I am ill.', ...fields });
    const untold = await untoldIn(practice);
    const entry = { clientId: jo.id, about: 'cancellation', reason, message: 'I am ill.' };
    expect(untold).toMatchObject([entry, entry]);
    await api.dismissClientMail({ id: untold[0].id });
    expect(await untoldIn(practice)).toEqual([]);
    // By now a mail that waited has failed for good.
    await mailAt(FRIDAY);
    expect(await untoldIn(practice)).toEqual([]);
  },
);

test('without SMTP, a moved and then cancelled class leaves its client untold, with the time they knew', async () => {
  const practice = await startPractice({ service: { capacity: 3 } });
  const { api, service, book, client } = practice;
  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  const { id } = await api.createClass({ serviceId: service.id, startsAt: TUESDAY });
  await book(TUESDAY);
  expect(await untoldIn(practice)).toEqual([]);
  const moved = await api.updateClass({
    id,
    version: (await api.getClass({ id })).version,
    startsAt: FRIDAY,
  });
  const known = { startsAt: TUESDAY };
  expect(await untoldIn(practice)).toMatchObject([{ about: 'change', reason: 'no_mail_server', known }]);
  await api.cancelClass({ id, version: moved.version });
  expect(await untoldIn(practice)).toMatchObject([{ about: 'cancellation', known }]);
});

test('nobody is untold of a booking, a note, or a change that was agreed with them', async () => {
  const practice = await startWithJo();
  const { book, edit } = practice;
  const visit = await book(TUESDAY);
  await edit(visit, { notes: 'Bring a towel' });
  await edit(visit, { startsAt: FRIDAY, notifyClient: false });
  expect(await untoldIn(practice)).toEqual([]);
});

test('without SMTP, accepting a request leaves its client untold only if its place is private', async () => {
  const practice = await startPractice(ONLINE);
  const { api, service, bookOnline } = practice;
  const accept = ({ id, version }) => api.setAppointmentStatus({ id, version, status: 'confirmed' });
  await accept(await bookOnline(TUESDAY));
  expect(await untoldIn(practice)).toEqual([]);
  const place = await api.createPlace({ name: 'Home', address: '1 Mill Lane', private: true });
  await api.updateService({ id: service.id, placeId: place.id });
  const { id } = await accept(await bookOnline(FRIDAY));
  expect(await untoldIn(practice)).toMatchObject([{ appointmentId: id, about: 'confirmation' }]);
});

test('a request at a private place that its client’s move confirms is untold without a mail', async () => {
  const practice = await startPractice(ONLINE);
  const { api, anonymous, service, bookOnline } = practice;
  const place = await api.createPlace({ name: 'Home', address: '1 Mill Lane', private: true });
  await api.updateService({ id: service.id, placeId: place.id });
  const { id, manageToken } = await bookOnline(TUESDAY);
  await api.updatePractitioner({ autoConfirm: true });
  expect((await anonymous.moveBooking({ manageToken, startsAt: FRIDAY })).status).toBe('confirmed');
  expect(await untoldIn(practice)).toMatchObject([{ appointmentId: id }]);
});

test('a mail to an address that was added since tells the move, and settles it', async () => {
  const practice = await startWithJo();
  const { api, client, book, edit, mailAt } = practice;
  const visit = await edit(await book(TUESDAY), { startsAt: FRIDAY });
  expect(await untoldIn(practice)).toHaveLength(1);
  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  await api.mailAppointment({ id: visit.id });
  const [mail] = await mailAt();
  expect([mail.text, await untoldIn(practice)]).toEqual([expect.stringMatching(/moved from Tuesday/), []]);
});

test('a client who is confirmed at a private place, and cannot be mailed it, is untold', async () => {
  const practice = await startWithJo(QUIET);
  const { api, service, smtp, bookOnline } = practice;
  const place = await api.createPlace({ name: 'Call', videoUrl: 'https://meet.example.com/maya' });
  await api.updateService({ id: service.id, version: service.version, placeId: place.id });
  await api.updatePractitioner({ autoConfirm: true });
  smtp.refuseWith = '550 5.1.1 No such user';
  await bookOnline(FRIDAY);
  expect(await untoldIn(practice)).toMatchObject([{ about: 'confirmation', reason: 'address_refused' }]);
});

test('after an outage, a phoned booking’s move is told from the time that was agreed', async () => {
  const { smtp, bookJo, edit, mailAt } = await startWithJo(QUIET);
  smtp.refuseWith = 451;
  const visit = await bookJo(WEDNESDAY);
  await mailAt();
  await edit(visit, { startsAt: FRIDAY });
  smtp.refuseWith = undefined;
  expect(await mailAt(HOUR_MS)).toMatchObject([{ text: expect.stringMatching(/moved from Wednesday/) }]);
});

test('a cancellation outlasts its deleted client, and their address goes with it', async () => {
  const { api, db, jo, smtp, bookJo, mailAt } = await startWithJo(QUIET);
  smtp.refuseWith = 451;
  await cancelAll(api, [await bookJo(FRIDAY)], { message: 'Sorry, Jo.' });
  await mailAt();
  await api.deleteClient({ id: jo.id });
  await mailAt(MINUTE_MS);
  smtp.refuseWith = undefined;
  const mails = await mailAt(HOUR_MS);
  mails.push(...(await mailAt(HOUR_MS)));
  expect(headlines(mails)).toEqual(['Your booking is cancelled']);
  expect([mails[0].to.text, mails[0].text]).toEqual([
    'jo@example.com',
    expect.stringContaining('Sorry, Jo.'),
  ]);
  expect(mails[0].text).not.toContain('/book/manage/');
  expect(JSON.stringify(await everyRow(db))).not.toMatch(/jo@example|Jo Smith|Sorry, Jo/);
});

test('past the daily cap, a move of today’s visit goes at once, and a later one’s waits as untold', async () => {
  const practice = await startWithJo({
    server: { env: { RATE_LIMITS: 'on' } },
    rules: everyDay('00:00', '24:00'),
    smtp: {},
  });
  const { bookJo, edit, mailAt } = practice;
  const hourly = (index) => isoOf(Date.parse('2030-07-01T00:00Z') + index * HOUR_MS);
  const [today, later] = [await bookJo(monday('15:00')), await bookJo(hourly(0))];
  for (let index = 1; index < 49; index++) await bookJo(hourly(index));
  expect(await mailAt()).toHaveLength(50);
  await edit(later, { startsAt: hourly(60) });
  await edit(today, { startsAt: monday('17:00') });
  expect(headlines(await mailAt())).toEqual(['Your booking has moved']);
  expect(await untoldIn(practice)).toMatchObject([{ appointmentId: later.id, reason: 'daily_limit' }]);
});
