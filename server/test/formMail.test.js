import { DAY_MS } from '@wellness/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FRIDAY, headlines, startWithJo, TUESDAY } from './support/clientMail';
import { startFcmStandIn } from './support/fcmStandIn';
import { withForm } from './support/forms';
import { visitorOf } from './support/pageVisitor';
import { everyRow, temporaryFolder } from './support/testServer';

const THURSDAY = '2030-06-13T09:00:00.000Z';

const formLinksIn = ({ text }) =>
  [...text.matchAll(/^http:\/\/practice.test\/book\/f\/([\w-]+)$/gm)].map(([, formToken]) => ({ formToken }));

async function start(options) {
  const practice = await withForm(await startWithJo(options));
  return {
    ...practice,
    works: async (link) => (await practice.anonymous.getPublicForm(link)).status !== 404,
    /** Books a visit for Jo, and gives the links to forms in its confirmation. */
    async linksOnBooking(startsAt, fields) {
      await practice.bookJo(startsAt, fields);
      return formLinksIn((await practice.mailAt()).at(-1));
    },
  };
}

test('the link is in the confirmation, and in the reminder while the form is open', async () => {
  const { bookJo, mailAt, answer, responses, jo } = await start();
  await bookJo(FRIDAY);
  await bookJo('2030-06-17T09:00:00Z');
  const [confirmation] = await mailAt();
  const [link] = formLinksIn(confirmation);
  expect(confirmation.text).toContain('Please fill in “Massage intake”.');
  expect(confirmation.html).toContain(`href="http://practice.test/book/f/${link.formToken}"`);
  // A calendar is often shared.
  expect(String(confirmation.attachments[0].content)).not.toContain('/book/f/');

  const reminders = await mailAt(THURSDAY);
  expect(headlines(reminders)).toEqual(['Your visit is coming up']);
  expect(formLinksIn(reminders[0])).toHaveLength(1);
  await answer(link);
  expect(await responses()).toMatchObject([{ clientId: jo.id }]);
  expect((await mailAt('2030-06-16T09:00:00Z')).map(formLinksIn)).toEqual([[]]);
});

test('a series gets one link, and a cancellation none', async () => {
  const { api, jo, service, mailAt, mark } = await start();
  const repeat = { unit: 'week', every: 1, count: 4 };
  await api.createSeries({ clientId: jo.id, serviceId: service.id, startsAt: FRIDAY, repeat });
  expect((await mailAt()).flatMap(formLinksIn)).toHaveLength(1);
  await mark((await api.listAppointments()).items[0], 'cancelled');
  expect((await mailAt()).map(formLinksIn)).toEqual([[]]);
});

test('a form is asked for again after a year only if the service says so', async () => {
  const { api, service, answer, linksOnBooking, mailAt, clock } = await start();
  await answer((await linksOnBooking(TUESDAY))[0]);
  for (let month = 0; month < 12; month++) await mailAt(29 * DAY_MS);
  const inDays = (days) => new Date(clock.now + days * DAY_MS + 4 * 3_600_000).toISOString();
  expect(await linksOnBooking(inDays(20))).toEqual([]);
  await api.updateService({ id: service.id, formYearly: true });
  expect(await linksOnBooking(inDays(10))).toEqual([]);
  expect(await linksOnBooking(inDays(21))).toHaveLength(1);
});

test('the link for a visit months ahead lasts until after it', async () => {
  const { linksOnBooking, works, clock } = await start();
  const startsAt = '2030-12-10T10:00:00Z';
  const [link] = await linksOnBooking(startsAt);
  clock.now = Date.parse(startsAt) + 29 * DAY_MS;
  expect(await works(link)).toBe(true);
  clock.now += DAY_MS;
  expect(await works(link)).toBe(false);
});

test('a mailed link ends when the client’s email is corrected', async () => {
  const { api, jo, linksOnBooking, works, answer } = await start();
  const [link] = await linksOnBooking(FRIDAY);
  await api.updateClient({ id: jo.id, email: 'JO@example.com', phone: '07700 900123' });
  expect(await works(link)).toBe(true);
  await api.updateClient({ id: jo.id, email: 'joanne@example.com' });
  expect([await works(link), (await answer(link)).status]).toEqual([false, 404]);
});

test.each([
  [null, true],
  ['jo@example.com', true],
  ['joanne@example.com', false],
])('after a merge into a client whose email is %s, the mailed link works: %s', async (email, expected) => {
  const { api, jo, linksOnBooking, works, answer, responses } = await start();
  const [link] = await linksOnBooking(FRIDAY);
  await answer(link);
  const joanne = await api.createClient({ fullName: 'Joanne Smith', email });
  await api.mergeClient({ id: jo.id, intoId: joanne.id });
  expect(await works(link)).toBe(expected);
  await answer(link, { pain: 3 });
  expect((await responses()).map(({ clientId }) => clientId)).toEqual(
    Array(expected ? 2 : 1).fill(joanne.id),
  );
});

test('someone who books under a client’s name learns nothing of their forms on screen', async () => {
  const { api, anonymous, server, bookOnline, mailAt, mark, newLink, answer, jo } = await start();
  const { id, manageToken } = await bookOnline(FRIDAY, { fullName: jo.fullName, email: jo.email });
  expect((await mailAt()).map(formLinksIn)).toEqual([[]]);
  await mark({ id }, 'confirmed');
  expect((await mailAt()).flatMap(formLinksIn)).toHaveLength(1);

  const seen = async () => [
    (await visitorOf(server)(`/book/manage/${manageToken}`)).html,
    await anonymous.getBooking({ manageToken }),
  ];
  const whileOpen = await seen();
  await answer(await newLink({ clientId: jo.id }));
  expect((await api.listFormResponses({ clientId: jo.id })).items).toHaveLength(1);
  expect(await seen()).toEqual(whileOpen);
  expect(JSON.stringify(whileOpen)).not.toMatch(/intake|\/book\/f\//);
  expect((await anonymous.getPublicForm({ formToken: manageToken })).status).toBe(404);
});

test('answers reach no mail, push, Activity or log, and a link no log, even when storing fails', async () => {
  const fcm = await startFcmStandIn(temporaryFolder());
  onTestFinished(fcm.close);
  const lines = [];
  const server = {
    env: { ...fcm.env, LOG_LEVEL: 'debug' },
    logStream: { write: (line) => lines.push(line) },
  };
  const { api, db, linksOnBooking, answer, mailAt, ...practice } = await start({ server });
  await api.saveDeviceToken({ token: 'phone', platform: 'android' });
  await api.updateNotificationPrefs({ reminderMinutes: 15 });
  const [link] = await linksOnBooking(FRIDAY);
  const page = await visitorOf(practice.server)(`/book/f/${link.formToken}`);
  await page.press('Send', { 'answers.reason': 'Sciatica', 'answers.born': 'Almond' });
  await answer(link);
  const mails = [...(await mailAt(THURSDAY)), ...(await mailAt('2030-06-14T08:55:00Z'))];
  const { formResponses, ...otherTables } = await everyRow(db);

  await db.schema.alterTable('formResponses').renameColumn('answers', 'broken').execute();
  expect((await answer(link, { pain: 1 })).code).toBe('internal');
  expect(lines.join()).toContain('A request failed');
  expect([mails.length, fcm.received.length]).not.toContain(0);
  const secrets = /Sciatica|Almond|Signer/;
  expect(JSON.stringify(formResponses)).toMatch(secrets);
  for (const place of [mails.map(({ text, html }) => text + html), fcm.received, otherTables, lines])
    expect(JSON.stringify(place)).not.toMatch(secrets);
  expect(lines.join()).not.toContain(link.formToken);
});

test('booking and mailing a service without a form asks nothing about forms', async () => {
  const { api, db, service, linksOnBooking } = await start();
  const queries = vi.spyOn(Object.getPrototypeOf(Object.getPrototypeOf(db.getExecutor())), 'executeQuery');
  onTestFinished(() => queries.mockRestore());
  const askedOnBooking = async (startsAt) => {
    queries.mockClear();
    await linksOnBooking(startsAt);
    return queries.mock.calls.filter(([{ sql }]) => /^(select|insert).* "form(s|Links|Responses)"/.test(sql));
  };
  expect(await askedOnBooking(FRIDAY)).not.toEqual([]);
  await api.updateService({ id: service.id, formId: null });
  expect(await askedOnBooking(THURSDAY)).toEqual([]);
});

test('a form is emailed without a visit, once however often it is asked for', async () => {
  const { api, jo, form, mailAt, answer, responses } = await start();
  const request = { id: crypto.randomUUID(), formId: form.id, clientId: jo.id };
  const mail = await api.mailForm(request);
  expect(mail).toMatchObject({ about: 'form', formId: form.id, appointmentId: null });
  const other = await api.createForm({ name: '<b>Consent</b>', questions: form.questions });
  await api.mailForm({ formId: other.id, clientId: jo.id });
  const mails = await mailAt();
  expect(headlines(mails)).toEqual(Array(2).fill('Please fill in a form for Maya Okafor'));
  expect(mails[1].html).not.toContain('<b>');
  expect(await api.mailForm(request)).toMatchObject({ id: mail.id, status: 'sent' });
  expect(await mailAt()).toEqual([]);
  await answer(formLinksIn(mails[0])[0]);
  expect(await responses()).toMatchObject([{ clientId: jo.id, formId: form.id }]);
});

test('an emailed form needs an address that takes mail, and its link ends with that address', async () => {
  const { api, jo, form, mailAt, works } = await start();
  const send = (fields) => api.mailForm({ formId: form.id, clientId: jo.id, ...fields });
  const { id: clientId } = await api.createClient({ fullName: 'No Address' });
  expect((await send({ clientId })).status).toBe(409);
  await api.updateClient({ id: jo.id, messages: false });
  expect((await send()).status).toBe(409);
  await send({ despiteOptOut: true });
  const [link] = (await mailAt()).flatMap(formLinksIn);
  expect(await works(link)).toBe(true);
  await api.updateClient({ id: jo.id, email: 'right@example.com' });
  expect(await works(link)).toBe(false);
});

test.each([
  ['deleted', ({ api, form }) => api.deleteForm(form)],
  ['filled in', async ({ answer, newLink, jo }) => answer(await newLink({ clientId: jo.id }))],
])('a form that is %s while its mail waits is not asked for', async (_, overtake) => {
  const practice = await start();
  const { api, jo, form, clock, mailAt } = practice;
  await api.mailForm({ formId: form.id, clientId: jo.id });
  clock.now += 1000;
  await overtake(practice);
  expect(await mailAt()).toEqual([]);
  expect((await api.sync()).changes.clientMails).toMatchObject([{ status: 'skipped', reason: 'outdated' }]);
});
