import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readSettings } from '../src/base/settings';
import { ONLINE, PASSWORD } from './support/apiClient';
import { monday, SQLITE, startPractice, startServer } from './support/testServer';

test.each([
  [{ SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: 'a@example.com' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://book.example.com' }, 'TRUST_PROXY'],
  [{ PUBLIC_URL: 'book.example.com' }, 'PUBLIC_URL'],
  [{ DATABASE_URL: 'mysql://x' }, 'DATABASE_URL'],
  [{ REGISTRATION: 'maybe' }, 'REGISTRATION'],
])('the settings %j are refused, naming %s', (variables, name) => {
  expect(() => readSettings(variables)).toThrow(new RegExp(`^${name}: `));
});

test('registration can be closed', async () => {
  const { anonymous } = await startServer({ env: { REGISTRATION: 'Closed' } });
  expect((await anonymous.register({ email: 'a@example.com', password: PASSWORD })).message).toMatch(
    /not taking new accounts/,
  );
});

test('logs hold no token, password, private link or client, even of a failed request', async () => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const { server, api, db, bookOnline, email } = await startPractice({
    ...ONLINE,
    server: { env: { LOG_LEVEL: 'debug' }, logStream },
  });
  const { manageToken } = await bookOnline(monday('10:00'));
  for (const url of [
    `/book/manage/${manageToken}`,
    `/reset-password?token=${manageToken}`,
    `/x/${manageToken}%`,
  ])
    await server.inject(url);
  await sql`create unique index one_name on clients ("fullName")`.execute(db);
  expect((await api.createClient({ fullName: 'Mara Lind' })).status).toBe(500);

  expect(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: '/book/manage/:manageToken', status: 200 }),
      expect.objectContaining({ msg: 'A request failed' }),
    ]),
  );
  for (const secret of [manageToken, api.tokens.accessToken, PASSWORD, email, 'Lind', 'lind@'])
    expect(log).not.toContain(secret);
});

test('an address gets 1,200 requests a minute, and cannot pass as another through the proxy', async () => {
  const { server } = await startServer({ env: { RATE_LIMITS: 'on', TRUST_PROXY: 'on' } });
  const from = (forwarded) =>
    server.inject({ url: '/api/health', headers: { 'x-forwarded-for': forwarded } });
  for (let count = 0; count < 1200; count++)
    expect((await from(`198.51.100.${count % 250}, 192.0.2.1`)).statusCode).toBe(200);
  const refused = await from('192.0.2.1');
  expect([refused.json().code, Number(refused.headers['retry-after']) > 0]).toEqual(['rate_limited', true]);
  expect((await from('192.0.2.2')).statusCode).toBe(200);
});

test('a practice holds at most 20 polls and 200 services', async () => {
  const { api } = await startPractice();
  const { cursor } = await api.sync();
  const polls = Array.from({ length: 21 }, () => api.sync({ cursor, wait: 25 }));
  expect((await Promise.race(polls)).code).toBe('rate_limited');
  const add = () => api.createService({ name: 'More', durationMin: 30, priceMinor: 0 });
  for (let count = 1; count < 200; count++) await add();
  expect((await Promise.all(polls)).filter((reply) => reply.cursor)).toHaveLength(20);
  expect(await add()).toMatchObject({ code: 'too_large', message: expect.stringContaining('200') });
});

test('a full disk gives a clear error, leaves reading alone, and passes', async () => {
  const { api, db, client } = await startPractice({ server: { env: { ...SQLITE, LOG_LEVEL: 'silent' } } });
  await sql`pragma max_page_count = 1`.execute(db);
  const write = () => api.createNote({ clientId: client.id, body: '肩'.repeat(4000) });
  expect(await write()).toMatchObject({ status: 503, message: expect.stringContaining('disk') });
  expect((await api.getClient(client)).noteCount).toBe(0);
  await sql`pragma max_page_count = 1000000`.execute(db);
  expect((await write()).version).toBe(1);
});

test('a database from a newer release is refused', async () => {
  const { db, settings, stop } = await startServer();
  await db
    .insertInto('kysely_migration')
    .values({ name: '9999-future', timestamp: '2099-01-01T00:00:00.000Z' })
    .execute();
  await stop();
  await expect(
    startServer({ env: { DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl } }),
  ).rejects.toThrow(/newer release/);
});
