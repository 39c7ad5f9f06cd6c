import { HOUR_MS, MINUTE_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { printResetLink } from '../src/hosting/resetLinkCommand';
import { PASSWORD } from './support/apiClient';
import { startMailedPractice } from './support/mailedPractice';
import { startPractice } from './support/testServer';

const tokenIn = (mail) => /http:\/\/practice\.test\/reset-password\?token=(\S+)/.exec(mail.text)[1];

test('a reset link comes by SMTP, works once and ends every sign-in', async () => {
  const { api, anonymous, server, email, smtp } = await startMailedPractice();
  expect(await anonymous.requestPasswordReset({ email: 'nobody@example.com' })).toEqual({ status: 202 });
  expect(await anonymous.requestPasswordReset({ email: email.toUpperCase() })).toEqual({ status: 202 });
  await server.jobs.runAll();
  expect(smtp.received.map((mail) => mail.to.text)).toEqual([email]);

  const reset = (password) => anonymous.resetPassword({ token: tokenIn(smtp.received[0]), password });
  expect((await reset('short')).fields).toHaveProperty('password');
  expect((await reset('cedar and sage')).status).toBe(204);
  expect((await reset('another password')).fields).toHaveProperty('token');
  expect((await api.sync()).status).toBe(401);
  expect((await anonymous.login({ email, password: PASSWORD })).status).toBe(401);
  expect(await anonymous.login({ email, password: 'cedar and sage' })).toHaveProperty('accessToken');
});

test('without SMTP the mail is a file, and its link lasts an hour', async () => {
  const { anonymous, email, newMail, clock } = await startPractice();
  await anonymous.requestPasswordReset({ email });
  const [mail] = await newMail();
  clock.now += HOUR_MS;
  expect(
    (await anonymous.resetPassword({ token: tokenIn(mail), password: 'cedar and sage' })).fields,
  ).toHaveProperty('token');
});

test.each([
  [451, 1],
  [550, 0],
])('after SMTP reply %i, %i mail arrives on the next try', async (replyCode, arriving) => {
  const { anonymous, server, email, clock, smtp } = await startMailedPractice();
  smtp.refuseWith = replyCode;
  await anonymous.requestPasswordReset({ email });
  await server.jobs.runAll();
  smtp.refuseWith = undefined;
  clock.now += MINUTE_MS;
  await server.jobs.runAll();
  expect(smtp.received).toHaveLength(arriving);
});

test('changing the password needs the current one, and ends only the other sign-ins', async () => {
  const { api, email } = await startPractice();
  const other = api.as(await api.login({ email, password: PASSWORD }));
  expect(
    (await api.changePassword({ currentPassword: 'wrong', password: 'cedar and sage' })).fields,
  ).toHaveProperty('currentPassword');
  await api.changePassword({ currentPassword: PASSWORD, password: 'cedar and sage' });
  expect([(await api.sync()).reset, (await other.sync()).status]).toEqual([true, 401]);
});

test('wrong guesses before a reset do not lock the new password out, and a link can be checked unused', async () => {
  const { anonymous, email, newMail } = await startPractice({ server: { env: { RATE_LIMITS: 'on' } } });
  for (let guess = 0; guess < 10; guess++) await anonymous.login({ email, password: `guess ${guess}` });
  expect((await anonymous.login({ email, password: PASSWORD })).code).toBe('rate_limited');
  await anonymous.requestPasswordReset({ email });
  const token = tokenIn((await newMail())[0]);
  expect((await anonymous.checkResetLink({ token })).status).toBe(204);
  await anonymous.resetPassword({ token, password: 'cedar and sage' });
  expect(await anonymous.login({ email, password: 'cedar and sage' })).toHaveProperty('accessToken');
  expect((await anonymous.checkResetLink({ token })).fields).toHaveProperty('token');
});

test('repeating a change of password succeeds, and other devices are told why they are signed out', async () => {
  const { anonymous, api, email } = await startPractice();
  const other = await anonymous.login({ email, password: PASSWORD });
  const change = (currentPassword, password) => api.changePassword({ currentPassword, password });
  for (let attempt = 0; attempt < 2; attempt++)
    expect((await change(PASSWORD, 'cedar and sage')).status).toBe(204);
  expect((await change(PASSWORD, 'a third password')).fields).toHaveProperty('currentPassword');
  expect(await anonymous.refresh(other)).toMatchObject({ status: 401, reason: 'password_changed' });
});

test('a wrong current password is refused, also when the new one is the one in use', async () => {
  const { anonymous, api, email } = await startPractice();
  const other = anonymous.as(await anonymous.login({ email, password: PASSWORD }));
  const faultsOf = async (currentPassword, password) =>
    (await api.changePassword({ currentPassword, password })).fields;
  expect(await faultsOf('not the password', PASSWORD)).toHaveProperty('currentPassword');
  expect((await other.getPractitioner()).email).toBe(email);
  await api.changePassword({ currentPassword: PASSWORD, password: 'cedar and sage' });
  expect(await faultsOf('not the password', 'cedar and sage')).toHaveProperty('currentPassword');
});

test('the host can print a reset link, also for an unconfirmed email', async () => {
  const { anonymous, settings, email, clock } = await startMailedPractice({ confirmed: false });
  const text = await printResetLink(settings, ` ${email.toUpperCase()}`, clock.now);
  await anonymous.resetPassword({ token: tokenIn({ text }), password: 'cedar and sage' });
  expect(await anonymous.login({ email, password: 'cedar and sage' })).toHaveProperty('accessToken');
  await expect(printResetLink(settings, 'nobody@example.com', clock.now)).rejects.toThrow(/No account/);
});
