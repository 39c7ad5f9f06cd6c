import { DAY_MS, RESOURCES } from '@wellness/core';
import { expect, test, vi } from 'vitest';
import { Random } from '../../scripts/sample/random';
import { addSamplePractice, SAMPLE_PASSWORD } from '../../scripts/sample/samplePractice';
import { newPractice, ONLINE } from './support/apiClient';
import { copyAfter } from './support/syncedCopy';
import { everyRow, monday, startPractice, startServer } from './support/testServer';

const EMAIL = 'large@example.com';

async function startLargePractice() {
  const started = await startServer();
  const size = { clients: 900, appointments: 2500, daysAhead: 60 };
  const practitionerId = await addSamplePractice(started.db, EMAIL, 'large', started.clock.now, size);
  const api = started.anonymous.as(
    await started.anonymous.login({ email: EMAIL, password: SAMPLE_PASSWORD }),
  );
  return { ...started, api, practitionerId };
}

async function addLongNotes({ db, clock, practitioner, client }, count) {
  const note = { practitionerId: practitioner.id, clientId: client.id, body: 'é'.repeat(4000), version: 1 };
  const { changeCounter: stamp } = await db
    .updateTable('practitioners')
    .set((column) => ({ changeCounter: column('changeCounter', '+', 1) }))
    .returning('changeCounter')
    .executeTakeFirst();
  const rows = Array.from({ length: count }, () => ({
    ...note,
    id: crypto.randomUUID(),
    stamp,
    createdAt: clock.now,
  }));
  await db.insertInto('progressNotes').values(rows).execute();
}

test('a snapshot comes in pages that hold the window and each client’s latest records, once each', async () => {
  const { api, clock } = await startLargePractice();
  const pages = await api.syncPages();
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.map(({ reset }) => reset)).toEqual(pages.map((_, index) => index === 0));
  expect(pages[0].changes.practitioner).toHaveLength(1);

  const all = await api.exportAccount();
  const recent = (time) => Date.parse(time) >= clock.now - 90 * DAY_MS;
  const recentOrLatest = (records, keyOf = ({ clientId }) => clientId) => {
    const latest = new Map(records.map((record) => [keyOf(record), record]));
    return records.filter((record) => recent(record.createdAt) || latest.get(keyOf(record)) === record);
  };
  const expected = {
    ...all,
    appointments: all.appointments.filter(({ startsAt }) => recent(startsAt)),
    clientMails: all.clientMails.filter(({ startsAt }) => recent(startsAt)),
    activity: all.activity.filter(({ at }) => recent(at)),
    progressNotes: recentOrLatest(all.progressNotes),
    payments: recentOrLatest(all.payments),
    formResponses: recentOrLatest(all.formResponses, ({ clientId, formId }) => clientId + formId),
    noteRevisions: [],
    deletedNotes: [],
  };
  for (const resource of RESOURCES) {
    const ids = pages.flatMap(({ changes }) => changes[resource] ?? []).map(({ id }) => id);
    expect(ids.sort()).toEqual(expected[resource].map(({ id }) => id).sort());
  }
});

test.each([1, 2, 3])(
  'seed %i: whatever is written between pages, the last page completes one moment',
  async (seed) => {
    const { api } = await startLargePractice();
    const random = new Random(`pages ${seed}`);
    const { clients, appointments, progressNotes } = copyAfter(await api.syncPages());
    const any = (records) => random.pick(Object.values(records));
    const writes = [
      () => api.updateClient({ id: any(clients).id, preferences: random.id() }),
      () => api.deleteClient(any(clients)),
      () => api.deleteNote(any(progressNotes)),
      () => api.createClient({ fullName: 'New' }),
      () =>
        api.updateAppointment({
          id: any(appointments).id,
          version: 1,
          startsAt: `2030-03-2${random.below(9)}T22:00:00Z`,
          overrideAvailability: true,
        }),
    ];
    const pages = [await api.sync()];
    while (pages.at(-1).hasMore) {
      for (let count = pages.length < 6 ? 15 : 0; count > 0; count--) await random.pick(writes)();
      // A call with more to give never waits, or this would take minutes.
      pages.push(await api.sync({ cursor: pages.at(-1).cursor, wait: 25 }));
    }
    const [paged, fresh, all] = [
      copyAfter(pages),
      copyAfter(await api.syncPages()),
      await api.exportAccount(),
    ];
    expect(paged).toMatchObject(fresh);
    // A delta also brings old records, so there can be more than a snapshot holds. Each is current.
    const current = copyAfter([{ reset: true, changes: all, deleted: {} }]);
    expect(current).toMatchObject(paged);
  },
);

test('one write of many long notes comes in bounded pages, and so does its deletion', async () => {
  const practice = await startPractice();
  const { api, client } = practice;
  const snapshot = await api.syncPages();
  await addLongNotes(practice, 1100);
  const added = await api.syncPages(snapshot.at(-1).cursor);
  expect(Math.max(...added.map((page) => JSON.stringify(page).length))).toBeLessThan(1_300_000);
  expect(Object.keys(copyAfter([...snapshot, ...added]).progressNotes)).toHaveLength(1100);

  await api.deleteClient(client);
  const removed = await api.syncPages(added.at(-1).cursor);
  expect(copyAfter([...snapshot, ...added, ...removed])).toMatchObject({ clients: {} });
  expect(removed.flatMap(({ deleted }) => deleted.progressNotes ?? [])).toHaveLength(1100);
  expect((await api.exportAccount()).progressNotes).toEqual([]);
});

test('a cursor from another data model gives a snapshot', async () => {
  const { api } = await startPractice();
  const [epoch, , stamp] = (await api.sync()).cursor.split('.');
  for (const cursor of [`${epoch}.${stamp}`, `${epoch}.0badf00d.${stamp}`])
    expect((await api.sync({ cursor })).reset).toBe(true);
});

test('an export is a download in many pieces, which holds each record once while others change', async () => {
  const { server, api, db } = await startLargePractice();
  const headers = { authorization: `Bearer ${api.tokens.accessToken}` };
  const download = server.inject({ url: '/api/account/export', headers });
  const open = await db
    .selectFrom('appointments')
    .select('id')
    .where('status', '=', 'confirmed')
    .limit(20)
    .execute();
  for (const [day, { id }] of open.entries())
    await api.updateAppointment({
      id,
      version: 1,
      startsAt: `2001-03-${10 + day}T22:00:00Z`,
      overrideAvailability: true,
    });
  const reply = await download;
  expect(reply.headers).toMatchObject({ 'content-disposition': 'attachment; filename="my-practice.json"' });
  expect(reply.headers).not.toHaveProperty('content-length');
  const ids = (rows) => rows.map(({ id }) => id).sort();
  const rows = await everyRow(db);
  for (const table of ['clients', 'appointments', 'progressNotes'])
    expect(ids(reply.json()[table])).toEqual(ids(rows[table]));
});

test('a practice’s heavy calls take turns and are limited, while another practice is answered', async () => {
  const { server, anonymous, api, practitioner } = await startPractice();
  const neighbour = await newPractice(anonymous);
  let finish;
  const running = server.context.heavyWork.step(
    practitioner.id,
    () => new Promise((resolve) => (finish = resolve)),
  );
  const calls = Array.from({ length: 101 }, (_, index) => (index % 2 ? api.sync() : api.listClients()));
  expect((await Promise.race(calls)).code).toBe('rate_limited');
  expect((await neighbour.api.sync()).reset).toBe(true);
  finish();
  await running;
  expect((await Promise.all(calls)).filter(({ code }) => !code)).toHaveLength(100);
  expect((await api.sync()).reset).toBe(true);
});

test('a large account is erased in batches, and an erasure that was stopped is taken up again', async () => {
  const { server, api, db, clock, settings, practitionerId } = await startLargePractice();
  await api.deleteAccount({ email: EMAIL });
  const count = async (query = db.selectFrom('appointments')) => (await query.select('id').execute()).length;
  const upcoming = db
    .selectFrom('appointments')
    .where('endsAt', '>', clock.now)
    .where('status', '<>', 'cancelled');
  expect(await count(upcoming)).toBe(0);

  clock.now += DAY_MS;
  const whole = await count(db.selectFrom('activity'));
  const { heavyWork } = server.context;
  const step = heavyWork.step.bind(heavyWork);
  const stopJobs = vi.spyOn(server.jobs, 'stop');
  let closing;
  // The erasure waits after its first batch of activity, or it could be over before the server has closed.
  heavyWork.step = async (...args) => {
    const result = await step(...args);
    if ((await count(db.selectFrom('activity'))) < whole) {
      closing ??= server.close();
      await expect.poll(() => stopJobs).toHaveBeenCalled();
    }
    return result;
  };
  await server.jobs.runAll();
  await closing;
  expect(await count()).toBeGreaterThan(0);
  await db.destroy();

  const env = { DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl };
  const restarted = await startServer({ env, now: new Date(clock.now).toISOString() });
  expect(await restarted.newMail()).toMatchObject([{ subject: 'Your account has been erased' }]);
  expect(JSON.stringify(await everyRow(restarted.db))).not.toContain(practitionerId);
});

test('what nothing reads any more is pruned, and the records stay', async () => {
  const { anonymous, server, db, clock, bookOnline, email } = await startPractice({
    ...ONLINE,
    server: { env: { RATE_LIMITS: 'on' } },
  });
  const [past, coming] = [await bookOnline(monday('10:00')), await bookOnline('2030-12-10T10:00:00Z')];
  await anonymous.requestPasswordReset({ email });
  await server.jobs.runAll();
  clock.now += 91 * DAY_MS;
  await server.jobs.runAll();
  const rows = await everyRow(db);
  expect(rows).toMatchObject({ sessions: [], tokens: [], passwordResets: [], rateLimits: [], outbox: [] });
  expect(rows.appointments).toHaveLength(2);
  expect([(await anonymous.getBooking(past)).status, (await anonymous.getBooking(coming)).status]).toEqual([
    404,
    'requested',
  ]);
});
