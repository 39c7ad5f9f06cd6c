import { DAY_MS, HOUR_MS, isoOf } from '@wellness/core';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { Random } from '../../../scripts/sample/random';
import { MAX_POLLS_PER_PRACTICE } from '../../src/base/limits/sizes';
import { everyDay, newPractice, ONLINE, PASSWORD } from '../support/apiClient';
import { freePort, newDatabaseOn, startPostgres } from '../support/postgresCluster';
import { spawnServer } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { temporaryFolder } from '../support/testServer';

const ALWAYS_OPEN = { ...ONLINE, rules: everyDay('00:00', '24:00'), profile: { timeZone: 'UTC' } };
// Read once, or midnight would shift every hour in the middle of a test.
const FIRST_HOUR = (Math.floor(Date.now() / DAY_MS) + 2) * DAY_MS;
const hourAhead = (index) => isoOf(FIRST_HOUR + index * HOUR_MS);

let cluster;
// Only processes die here. On a slow disk, 200 synced commits in a row outlast a call's wait for a connection.
beforeAll(async () => void (cluster = await startPostgres({ durable: false })));
afterAll(() => cluster.remove());

async function storeOn(engine) {
  return {
    DATA_DIR: temporaryFolder(),
    ...(engine === 'PostgreSQL' && { DATABASE_URL: await newDatabaseOn(cluster.url) }),
  };
}

async function query({ DATABASE_URL }, text) {
  const database = new pg.Client(DATABASE_URL);
  await database.connect();
  return (await database.query(text).finally(() => database.end())).rows;
}

async function startProcesses(count, env) {
  const servers = await Promise.all(Array.from({ length: count }, () => spawnServer(env)));
  onTestFinished(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));
  return servers;
}

describe.each([
  ['SQLite', 1],
  ['PostgreSQL', 2],
])('%s, %i process(es)', (engine, processes) => {
  test('200 simultaneous creates and moves aimed at one slot leave exactly one there', async () => {
    const servers = await startProcesses(processes, await storeOn(engine));
    const { api, book, bookOnline, client, service, slug } = await newPractice(
      servers[0].anonymous,
      ALWAYS_OPEN,
    );
    const startsAt = hourAhead(0);
    const attempts = [];
    for (let index = 1; index <= 50; index++) {
      const [{ id }, { manageToken }] = [
        await book(hourAhead(index * 2)),
        await bookOnline(hourAhead(index * 2 + 1)),
      ];
      const via = servers[index % processes].anonymous.as(api.tokens);
      attempts.push(
        () => via.createAppointment({ clientId: client.id, serviceId: service.id, startsAt }),
        () => via.updateAppointment({ id, version: 1, startsAt }),
        () =>
          via.createBooking({
            slug,
            serviceId: service.id,
            startsAt,
            fullName: `Visitor ${index}`,
            email: 'v@example.com',
          }),
        () => via.moveBooking({ manageToken, startsAt }),
      );
    }
    const replies = await Promise.all(attempts.map((attempt) => attempt()));
    expect(replies.filter(({ code }) => code === 'overlap')).toHaveLength(199);
    expect((await api.listAppointments({ from: startsAt, to: hourAhead(1) })).items).toHaveLength(1);
  });

  test('200 simultaneous bookings for 12 places, from the app and the page, seat exactly 12', async () => {
    const servers = await startProcesses(processes, await storeOn(engine));
    const { api, client, service, slug } = await newPractice(servers[0].anonymous, {
      ...ALWAYS_OPEN,
      service: { bookableOnline: true, capacity: 12 },
    });
    const seat = { serviceId: service.id, startsAt: hourAhead(0) };
    const { id } = await api.createClass(seat);
    const wereSeated = await Promise.all(
      Array.from({ length: 200 }, async (_, index) => {
        const { anonymous, address } = servers[(index >> 1) % processes];
        if (index % 2)
          return !(await anonymous.as(api.tokens).createAppointment({ ...seat, clientId: client.id })).code;
        const body = new URLSearchParams({
          startsAt: seat.startsAt,
          fullName: `Visitor ${index}`,
          email: 'v@example.com',
        });
        const page = await fetch(`${address}/book/${slug}/${service.id}/details`, {
          method: 'POST',
          body,
          redirect: 'manual',
        });
        return page.status === 303;
      }),
    );
    expect(wereSeated.filter(Boolean)).toHaveLength(12);
    expect((await api.listAppointments()).items.map(({ classId }) => classId)).toEqual(Array(12).fill(id));
  });

  test('a series racing single bookings never overlaps, and is never half made', async () => {
    const servers = await startProcesses(processes, await storeOn(engine));
    const { api, client, service } = await newPractice(servers[0].anonymous, ALWAYS_OPEN);
    const random = new Random('series');
    const via = () => random.pick(servers).anonymous.as(api.tokens);
    const visit = (hour) => ({ clientId: client.id, serviceId: service.id, startsAt: hourAhead(hour) });
    const attempts = Array.from({ length: 200 }, (_, index) => {
      const hour = Math.floor(index / 5);
      return random.chance(40)
        ? via().createSeries({ ...visit(hour), repeat: { unit: 'week', every: 1, count: 8 } })
        : via().createAppointment(visit(hour + random.below(8) * 168));
    });
    const replies = await Promise.all(attempts);
    const made = replies.filter(({ code }) => !code);
    const { appointments, series } = await api.exportAccount();
    expect(new Set(replies.map(({ code }) => code))).toEqual(new Set([undefined, 'overlap']));
    expect(series.length).toBeGreaterThan(0);
    expect(replies.some(({ dates }) => dates?.length < 8)).toBe(true);
    for (const { id } of series)
      expect(appointments.filter(({ seriesId }) => seriesId === id)).toHaveLength(8);
    expect(new Set(appointments.map(({ startsAt }) => startsAt)).size).toBe(appointments.length);
    expect(appointments).toHaveLength(made.length + 7 * series.length);
  });

  test('200 simultaneous payments are numbered without gap or repeat, and a pack’s last visit is used once', async () => {
    const servers = await startProcesses(processes, await storeOn(engine));
    const { api, book, client } = await newPractice(servers[0].anonymous, ALWAYS_OPEN);
    const via = (index) => servers[index % processes].anonymous.as(api.tokens);
    const pack = await api.createPack({ clientId: client.id, name: 'One', visits: 1, priceMinor: 0 });
    const visits = [];
    for (let hour = 0; hour <= 40; hour++) visits.push(await book(hourAhead(hour)));
    const paid = visits.pop();
    // Every fifth is a refund that is refused, and must not use up a number.
    const payments = Array.from({ length: 250 }, (_, index) =>
      via(index).createPayment({ appointmentId: paid.id, amountMinor: index % 5 ? 1 : -999, method: 'cash' }),
    );
    const uses = visits.map(({ id }, index) => via(index).setCharge({ id, version: 1, packId: pack.id }));
    const numbers = (await Promise.all(payments)).flatMap(({ receiptNumber }) => receiptNumber ?? []);
    expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
    expect((await Promise.all(uses)).filter(({ packId }) => packId)).toHaveLength(1);
    expect((await api.getBalance(client)).items).toEqual([{ currency: 'GBP', owedMinor: 6300 }]);
  });

  test('100 rounds of kill -9 lose no acknowledged write, and leave no write half made', async () => {
    const env = await storeOn(engine);
    const random = new Random('kill');
    let [server] = await startProcesses(1, env);
    const { api, client, service } = await newPractice(server.anonymous, ALWAYS_OPEN);
    const acknowledged = [];
    let hour = 0;
    for (let round = 0; round < 100; round++) {
      const via = server.anonymous.as(api.tokens);
      const before = acknowledged.length;
      const writeUntilKilled = async () => {
        for (;;) {
          const visit = { clientId: client.id, serviceId: service.id, startsAt: hourAhead(hour++) };
          const { id } = await via.createAppointment(visit);
          acknowledged.push(id);
          acknowledged.push(
            (await via.createPayment({ appointmentId: id, amountMinor: 1500, method: 'cash' })).id,
          );
          acknowledged.push((await via.createNote({ clientId: client.id, body: 'A note' })).id);
        }
      };
      const writers = Promise.allSettled([1, 2, 3, 4].map(writeUntilKilled));
      // Up to three writes from each, or on a slow machine no round would get as far as a payment.
      await expect.poll(() => acknowledged.length - before, { interval: 5 }).toBeGreaterThan(round % 12);
      await sleep(random.below(60));
      await server.stop('SIGKILL');
      await writers;
      [server] = await startProcesses(1, env);
    }
    const { appointments, progressNotes, payments, activity, clients } = await server.anonymous
      .as(api.tokens)
      .exportAccount();
    const stored = new Set([...appointments, ...progressNotes, ...payments].map(({ id }) => id));
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
    expect(activity.flatMap(({ appointmentId }) => appointmentId ?? []).sort()).toEqual(
      appointments.map(({ id }) => id).sort(),
    );
    expect(clients[0]).toMatchObject({
      noteCount: progressNotes.length,
      balances: [{ owedMinor: payments.length * 5000 }],
    });
    expect(payments.map(({ receiptNumber }) => receiptNumber).sort((a, b) => a - b)).toEqual(
      payments.map((_, index) => index + 1),
    );
    expect(appointments.filter(({ paidMinor }) => paidMinor === 1500)).toHaveLength(payments.length);
    console.log(`${engine}: ${acknowledged.length} acknowledged writes, all stored`);
  });

  test('SIGTERM answers held polls and exits cleanly', async () => {
    const [server] = await startProcesses(1, await storeOn(engine));
    const { api } = await newPractice(server.anonymous);
    const { cursor } = await api.sync();
    // One too many is refused only once the others are held.
    const polls = Array.from({ length: MAX_POLLS_PER_PRACTICE + 1 }, () => api.sync({ cursor, wait: 25 }));
    expect((await Promise.race(polls)).code).toBe('rate_limited');
    expect(await server.stop()).toBe(0);
    const answered = (await Promise.all(polls)).filter((reply) => reply.cursor === cursor);
    expect(answered).toHaveLength(MAX_POLLS_PER_PRACTICE);
  });
});

describe('two processes on PostgreSQL', () => {
  /** A poll that was not woken would answer only after 25 seconds. */
  async function expectWakeAcross(watching, writing) {
    const held = watching.sync({ cursor: (await watching.sync()).cursor, wait: 25 });
    await sleep(300);
    const client = await writing.createClient({ fullName: 'Theo Lind' });
    expect(await Promise.race([held, sleep(15_000, 'not woken', { ref: false })])).toMatchObject({
      changes: { clients: [client] },
    });
  }

  test('polls wake across processes, also after the database has crashed and come back', async () => {
    const env = await storeOn('PostgreSQL');
    const [first, second] = await startProcesses(2, env);
    const { api } = await newPractice(first.anonymous);
    const other = second.anonymous.as(api.tokens);
    await expectWakeAcross(api, other);
    cluster.crash();
    const duringOutage = await api.createClient({ fullName: 'Nobody' });
    cluster.start();
    expect(duringOutage).toMatchObject({ status: 503, message: expect.stringContaining('database') });
    // A process wakes all its polls when it listens again, which would answer the next one too early.
    const listening = "select pid from pg_stat_activity where query like 'listen %' and state = 'idle'";
    await expect.poll(() => query(env, listening)).toHaveLength(2);
    await expectWakeAcross(other, api);
  });

  test('sign-in limits are shared', async () => {
    const servers = await startProcesses(2, { ...(await storeOn('PostgreSQL')), RATE_LIMITS: 'on' });
    const guesses = Array.from({ length: 16 }, (_, index) =>
      servers[index % 2].anonymous.login({ email: 'a@example.com', password: PASSWORD }),
    );
    expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);
  });

  test('mail outlasts a dead SMTP server, and each mail and reminder is then sent once', async () => {
    const port = await freePort();
    const mail = {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'a@example.com',
      PUBLIC_URL: 'http://practice.test',
    };
    const env = { ...(await storeOn('PostgreSQL')), ...mail };
    const [server] = await startProcesses(2, env);
    const { api, bookOnline } = await newPractice(server.anonymous, ALWAYS_OPEN);
    await api.updatePractitioner({ autoConfirm: true, clientReminderHours: 0 });
    await query(env, 'update practitioners set "emailConfirmed" = 1');
    for (let index = 0; index < 60; index++)
      expect((await bookOnline(hourAhead(index), { email: `v${index}@example.com` })).status).toBe(
        'confirmed',
      );
    const smtp = await startSmtpServer({ port });
    // Each booking is mailed to its client, and to the practitioner, who has no push.
    await expect.poll(() => smtp.received.length, { timeout: 90_000 }).toBeGreaterThanOrEqual(120);
    // Every reminder falls due at once, for both processes to find.
    await api.updatePractitioner({ clientReminderHours: 168 });
    await expect.poll(() => smtp.received.length, { timeout: 90_000 }).toBeGreaterThanOrEqual(180);
    await sleep(22_000);
    expect([
      smtp.received.length,
      new Set(smtp.received.map(({ to, subject }) => to.text + subject)).size,
    ]).toEqual([180, 180]);
  });
});
