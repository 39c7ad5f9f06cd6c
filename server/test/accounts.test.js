import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { PASSWORD } from './support/apiClient';
import { startPractice, startServer } from './support/testServer';

test('an email ignores case and outer spaces, and an account is new until onboarded', async () => {
  const { anonymous } = await startServer();
  const api = anonymous.as(await anonymous.register({ email: ' Maya@Example.com ', password: PASSWORD }));
  const login = () => anonymous.login({ email: 'MAYA@example.com', password: PASSWORD });
  expect((await login()).isNew).toBe(true);
  await api.updatePractitioner({ displayName: 'Maya' });
  expect((await login()).isNew).toBe(false);
  expect((await anonymous.register({ email: 'maya@example.com', password: PASSWORD })).fields).toHaveProperty(
    'email',
  );
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { anonymous, email } = await startPractice();
  const refusal = { status: 401, code: 'unauthorized', message: 'Wrong email or password' };
  expect(await anonymous.login({ email, password: 'not the one' })).toEqual(refusal);
  expect(await anonymous.login({ email: 'nobody@example.com', password: PASSWORD })).toEqual(refusal);
});

test('passwords and tokens are stored only as hashes', async () => {
  const { db, api } = await startPractice();
  const stored = JSON.stringify([
    await db.selectFrom('practitioners').selectAll().execute(),
    await db.selectFrom('tokens').selectAll().execute(),
  ]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, api.tokens.accessToken, api.tokens.refreshToken])
    expect(stored).not.toContain(secret);
});

test('an access token lasts an hour and a refresh token 90 days', async () => {
  const { api, clock } = await startPractice();
  clock.now += HOUR_MS;
  expect((await api.sync()).status).toBe(401);
  const renewed = await api.refresh(api.tokens);
  expect((await api.as(renewed).sync()).reset).toBe(true);
  clock.now += 90 * DAY_MS;
  expect((await api.refresh(renewed)).status).toBe(401);
});

test('a refresh token works until its successor is used, and reuse after that ends the sign-in', async () => {
  const { api } = await startPractice();
  await api.refresh(api.tokens);
  const afterLostReply = await api.refresh(api.tokens);
  const latest = await api.refresh(afterLostReply);
  expect((await api.as(latest).sync()).reset).toBe(true);

  expect((await api.refresh(api.tokens)).status).toBe(401);
  expect((await api.as(latest).sync()).status).toBe(401);
  expect((await api.refresh(latest)).status).toBe(401);
});

test('signing out ends that sign-in and its held poll, and no other', async () => {
  const { api, email } = await startPractice();
  const other = api.as(await api.login({ email, password: PASSWORD }));
  const { cursor } = await api.sync();
  const held = api.sync({ cursor, wait: 25 });
  await other.sync();
  await api.logout(api.tokens);
  expect((await held).status).toBe(401);
  expect((await other.sync()).reset).toBe(true);
});

test('the eleventh guess at a password is refused for a quarter of an hour', async () => {
  const { server, anonymous, email, clock } = await startPractice({ server: { env: { RATE_LIMITS: 'on' } } });
  for (let guess = 0; guess < 10; guess++)
    expect((await anonymous.login({ email, password: 'guess' })).status).toBe(401);
  const refused = await server.inject({
    method: 'POST',
    url: '/api/auth/login',
    body: { email, password: PASSWORD },
  });
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900']);
  clock.now += 15 * MINUTE_MS;
  expect(await anonymous.login({ email, password: PASSWORD })).toHaveProperty('accessToken');
});
