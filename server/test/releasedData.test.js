import Sqlite from 'better-sqlite3';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hashPassword, hashToken } from '../src/base/secrets';
import { PASSWORD } from './support/apiClient';
import { monday, SQLITE, startServer, temporaryFolder } from './support/testServer';

const fixture = (name) => join(import.meta.dirname, 'fixtures', name);

const readFixture = (name) => JSON.parse(readFileSync(fixture(name), 'utf8'));
const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

// Each fixture is a database written by that release, with the snapshot that the release gave for it.
async function openRelease(release) {
  const DATA_DIR = temporaryFolder();
  copyFileSync(fixture(`${release}.sqlite`), join(DATA_DIR, 'practice.sqlite'));
  const { anonymous } = await startServer({ env: { DATA_DIR, ...SQLITE } });
  const api = anonymous.as(await anonymous.login({ email: 'maya@example.com', password: PASSWORD }));
  return { api, before: readFixture(`${release}.snapshot.json`) };
}

function expectWhole(now, before) {
  for (const [resource, records] of Object.entries(before))
    expect(byId(now[resource]), resource).toMatchObject(byId(records));
}

test('a database written by 0.3.0 opens whole, and numbers its receipts on', async () => {
  const { api, before } = await openRelease('0.3.0');
  expectWhole((await api.sync()).changes, before.changes);
  const { noteRevisions, deletedNotes, payments } = await api.exportAccount();
  expect([noteRevisions.length, deletedNotes.length]).not.toContain(0);
  const { appointmentId } = payments.find((payment) => payment.appointmentId);
  const next = await api.createPayment({ appointmentId, amountMinor: 100, method: 'cash' });
  expect(next.receiptNumber).toBe(payments.length + 1);
});

test.each(['0.1.0', '0.2.0'])('a database written by %s opens whole', async (release) => {
  const { api, before } = await openRelease(release);
  const now = await api.sync();
  expectWhole(now.changes, before.changes);
  expect(now.changes.practitioner).toMatchObject([
    { emailConfirmed: true, messageClients: false, askAboutMessages: true },
  ]);
  const nameOf = Object.fromEntries(now.changes.services.map(({ id, name }) => [id, name]));
  for (const { serviceId, serviceName } of now.changes.appointments)
    expect(serviceName).toBe(nameOf[serviceId]);
  expect(now.changes.activity.filter(({ startsAt }) => startsAt).length).toBeGreaterThan(0);
  expect(now.changes.practitioner[0].bookingSlug).toMatch(/^maya-okafor-/);
  // Its records have gained fields, which only a snapshot brings.
  expect(await api.sync({ cursor: before.cursor })).toEqual(now);

  const book = (time) =>
    api.createAppointment({
      clientId: now.changes.clients[0].id,
      serviceId: now.changes.services[0].id,
      startsAt: monday(time),
    });
  expect((await book('11:00')).code).toBe('overlap');
  expect((await book('11:15')).status).toBe('confirmed');
});

test('two accounts of 0.2.0 whose emails differ only in how an accent is stored can both sign in', async () => {
  const file = join(temporaryFolder(), 'practice.sqlite');
  copyFileSync(fixture('0.2.0.sqlite'), file);
  const old = new Sqlite(file);
  const accounts = [
    ['josé@example.com'.normalize('NFC'), 'the first password'],
    ['josé@example.com'.normalize('NFD'), 'the second password'],
    ['zoë@example.com'.normalize('NFD'), 'the third password'],
  ];
  for (const [email, password] of accounts) {
    const row = {
      ...old.prepare('select * from practitioners').get(),
      id: crypto.randomUUID(),
      email,
      bookingSlug: null,
    };
    const values = Object.values({ ...row, passwordHash: await hashPassword(password) });
    old.prepare(`insert into practitioners values (${values.map(() => '?')})`).run(values);
  }
  old.close();
  const { anonymous } = await startServer({ env: { DATA_DIR: join(file, '..'), ...SQLITE } });
  const signIns = await Promise.all(
    accounts.map(([email, password]) => anonymous.login({ email, password })),
  );
  expect(new Set(signIns.map(({ practitionerId }) => practitionerId).filter(Boolean)).size).toBe(3);
  expect((await anonymous.register({ email: 'zoë@example.com', password: PASSWORD })).fields).toHaveProperty(
    'email',
  );
});

test('the links and the waiting mail of 0.2.0 go on working', async () => {
  const DATA_DIR = temporaryFolder();
  copyFileSync(fixture('0.2.0.sqlite'), join(DATA_DIR, 'practice.sqlite'));
  const old = new Sqlite(join(DATA_DIR, 'practice.sqlite'));
  const { appointmentId, practitionerId, email } = old.prepare('select * from onlineBookings').get();
  old.prepare('insert into manageTokens values (?, ?)').run(hashToken('old-link'), appointmentId);
  const message = JSON.stringify({ kind: 'bookingMail', appointmentId, about: 'status' });
  old
    .prepare(`insert into outbox values (?, ?, 'mail', ?, 1, 0, 9e12)`)
    .run(crypto.randomUUID(), practitionerId, message);
  old.close();
  const { anonymous, newMail } = await startServer({ env: { DATA_DIR, ...SQLITE } });
  expect(await anonymous.getBooking({ manageToken: 'old-link' })).toMatchObject({ id: appointmentId, email });
  expect((await newMail()).map(({ to }) => to.text)).toEqual([email]);
});
