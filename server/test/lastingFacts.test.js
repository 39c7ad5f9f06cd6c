import { DAY_MS } from '@wellness/core';
import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { calendarIn, FRIDAY, linkIn, WEDNESDAY } from './support/clientMail';
import { withForm } from './support/forms';
import {
  backUpNow,
  ENGINES_FATES,
  liveFile,
  lossReport,
  restored,
  start,
  startOnEngine,
  textUnder,
} from './support/restoring';
import { monday, startPractice, toClients } from './support/testServer';

const factFolder = ({ dataDir }) => join(dataDir, 'backups', 'lasting-facts');

/** A client with a visit on Friday, and the mail that told them. */
async function addMailedClient({ api, book, newMail }, fields, startsAt = FRIDAY) {
  const client = await api.createClient({ fullName: 'Jo Smith', email: 'jo@example.com', ...fields });
  const visit = await book(startsAt, { clientId: client.id });
  const [mail] = toClients(await newMail());
  return { client, visit, mail, link: linkIn(mail) };
}

const chooseMail = ({ server }, { manageToken }, messages) =>
  server.inject({
    method: 'POST',
    url: `/book/manage/${manageToken}/emails`,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `messages=${messages}`,
  });

describe.each(ENGINES_FATES)('when the database is %s', (fate) => {
  test('no receipt number is given twice, also by a second restore of the same backup', async () => {
    let practice = await startOnEngine();
    const { id: appointmentId } = await practice.book(monday('10:00'));
    const pay = async ({ api }) =>
      (await api.createPayment({ appointmentId, amountMinor: 1000, method: 'cash' })).receiptNumber;
    await pay(practice);
    const backup = await backUpNow(practice);
    expect(await pay(practice)).toBe(2);
    for (const next of [3, 4]) {
      practice = await restored(practice, backup, fate);
      expect(await pay(practice)).toBe(next);
    }
    expect(practice.printed).not.toContain('given again');
  });

  test('revoked links stay revoked, and others still work', async () => {
    const practice = await startOnEngine();
    const { api, client, bookOnline } = practice;
    const [reassigned, working] = [await bookOnline(monday('10:00')), await bookOnline(monday('12:00'))];
    await practice.newMail();
    const jo = await addMailedClient(practice);
    const backup = await backUpNow(practice);
    await api.updateAppointment({ id: reassigned.id, version: 1, clientId: client.id });
    for (const email of ['other@example.com', jo.client.email])
      await api.updateClient({ id: jo.client.id, email });
    const { anonymous } = await restored(practice, backup, fate);
    const opened = await Promise.all([reassigned, jo.link, working].map(anonymous.getBooking));
    expect(opened.map(({ status }) => status)).toEqual([404, 404, 'requested']);
  });

  test('an opt-out stays, and so does taking one back', async () => {
    const practice = await startOnEngine();
    const jo = await addMailedClient(practice);
    const al = await addMailedClient(practice, { email: 'al@example.com' }, WEDNESDAY);
    const silenced = await practice.api.createClient({ fullName: 'Cy', email: 'cy@example.com' });
    await chooseMail(practice, al.link, 'off');
    const backup = await backUpNow(practice);
    await chooseMail(practice, jo.link, 'off');
    await chooseMail(practice, al.link, 'on');
    await practice.api.updateClient({ id: silenced.id, messages: false });
    const { api } = await restored(practice, backup, fate);
    const now = await Promise.all([jo.client, al.client, silenced].map(api.getClient));
    expect(now.map(({ messages }) => messages)).toEqual([false, true, false]);
  });

  test('a replaced address does not come back, and nor do the forms sent to it', async () => {
    const practice = await withForm(await startOnEngine());
    const { client } = await addMailedClient(practice, { phone: '020 7946 0001' });
    const texted = await practice.newLink({ channel: 'text', clientId: client.id });
    const backup = await backUpNow(practice);
    const corrected = { email: 'jo@corrected.example', phone: '020 7946 0002' };
    await practice.api.updateClient({ id: client.id, ...corrected });
    expect(textUnder(factFolder(practice.settings))).not.toMatch(/@|corrected|7946 ?0002/);
    const { api, anonymous, settings } = await restored(practice, backup, fate);
    expect(await api.getClient(client)).toMatchObject(
      fate === 'readable' ? corrected : { email: null, phone: null },
    );
    expect((await anonymous.getPublicForm(texted)).status).toBe(404);
    if (fate !== 'readable')
      expect(lossReport(settings)).toContain('Jo Smith has no email now, since jo@example.com was replaced');
  });

  test('a cancellation has a higher SEQUENCE than any that the client holds, after each restore', async () => {
    let practice = await startOnEngine();
    const { visit } = await addMailedClient(practice);
    const backup = await backUpNow(practice);
    const sequenceAfter = async (route, fields) => {
      await practice.api[route]({
        ...fields,
        id: visit.id,
        version: (await practice.api.getAppointment(visit)).version,
      });
      return calendarIn(toClients(await practice.newMail())[0]).sequence;
    };
    let held;
    for (const hour of [10, 11, 12, 13])
      held = await sequenceAfter('updateAppointment', { startsAt: `2030-06-14T${hour}:00:00Z` });
    for (let restores = 0; restores < 2; restores++) {
      practice = await restored(practice, backup, fate);
      const cancelled = await sequenceAfter('setAppointmentStatus', { status: 'cancelled' });
      expect(cancelled).toBeGreaterThan(held);
      held = cancelled;
    }
  });
});

test('what a release without facts changed since the backup is taken from the replaced file', async () => {
  const practice = await start();
  const { api, client, bookOnline, settings } = practice;
  const reassigned = await bookOnline(monday('10:00'));
  await practice.newMail();
  const jo = await addMailedClient(practice);
  const anna = await api.createClient({ fullName: 'Anna' });
  const anne = await api.createClient({ fullName: 'Anne', email: 'anne@example.com' });
  const payment = { appointmentId: jo.visit.id, amountMinor: 1000, method: 'cash' };
  const backup = await backUpNow(practice);
  await api.updateAppointment({ id: reassigned.id, version: 1, clientId: client.id });
  await api.updateClient({ id: jo.client.id, email: 'jo@corrected.example', messages: false });
  await api.mergeClient({ id: anne.id, intoId: anna.id });
  await api.createPayment(payment);
  await practice.stop();
  new Sqlite(liveFile(settings)).exec('drop table "lastingFacts"').close();
  rmSync(factFolder(settings), { recursive: true });

  const after = await restored(practice, backup);
  expect(await Promise.all([jo.client, anna, anne].map(after.api.getClient))).toMatchObject([
    { email: 'jo@corrected.example', messages: false },
    { email: null },
    { email: anne.email },
  ]);
  for (const link of [reassigned, jo.link]) expect((await after.anonymous.getBooking(link)).status).toBe(404);
  expect((await after.api.createPayment(payment)).receiptNumber).toBe(2);
});

test('a restore without the facts or the database says what may come back', async () => {
  const practice = await start();
  const backup = await backUpNow(practice);
  const { printed } = await restored(practice, backup, 'missing');
  expect(printed).toContain('Receipt numbers given since will be given again');
});

test('a fact that a crash cut short is listed by the next round, and the file goes with its account', async () => {
  const { api, server, book, settings, practitioner, email, clock } = await startPractice();
  await api.createPayment({
    appointmentId: (await book(monday('10:00'))).id,
    amountMinor: 1000,
    method: 'cash',
  });
  const file = join(factFolder(settings), practitioner.id);
  const whole = readFileSync(file, 'utf8');
  writeFileSync(file, whole.slice(0, -3));
  for (let round = 0; round < 2; round++) await server.jobs.runAll();
  expect(readFileSync(file, 'utf8')).toBe(whole.slice(0, -3) + whole.slice(whole.lastIndexOf('\n')));
  await api.deleteAccount({ email });
  clock.now += DAY_MS;
  await server.jobs.runAll();
  expect(readdirSync(factFolder(settings))).toEqual([]);
});
