import { HOUR_MS, MINUTE_MS } from '@wellness/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CLAIM_MS, claimDue } from '../src/base/outbox/store';
import { readSettings } from '../src/base/settings';
import { createMailer } from '../src/base/transports/mailer';
import { smtpOptionsOf } from '../src/base/transports/smtp';
import { ONLINE } from './support/apiClient';
import { startFcmStandIn } from './support/fcmStandIn';
import { SIGN_IN, startSmtpServer } from './support/smtpServer';
import { monday, startPractice, temporaryFolder } from './support/testServer';

/** Sends one mail, and gives its failure, if any. */
function send({ env }, changeUrl = (url) => url) {
  const variables = { ...env, SMTP_URL: changeUrl(env.SMTP_URL), PUBLIC_URL: 'http://practice.test' };
  const mail = { to: 'lind@example.com', subject: 'Hello', text: 'Hello' };
  return createMailer(readSettings(variables))(mail).catch((failure) => failure);
}

/** With SMTP set, signing up leaves one mail in the outbox: the code that confirms the address. */
async function startLogging(env) {
  const lines = [];
  const logStream = { write: (line) => lines.push(line) };
  const server = { env: { ...env, LOG_LEVEL: 'warn' }, logStream };
  return { ...(await startPractice({ ...ONLINE, server })), log: () => lines.join('') };
}

test.each(['starttls', 'implicit'])('with %s TLS, the password and the mail are encrypted', async (tls) => {
  const smtp = await startSmtpServer({ tls, signIn: true });
  expect(await send(smtp)).toBeUndefined();
  expect(smtp).toMatchObject({
    signIns: [{ username: SIGN_IN.user, secure: true }],
    received: [{ secure: true }],
  });
});

test.each(['starttls', 'implicit'])('with %s TLS, an unknown certificate gets nothing', async (tls) => {
  const smtp = await startSmtpServer({ tls, signIn: true });
  expect(await send(smtp, (url) => url.split('?')[0])).toMatchObject({
    message: expect.stringContaining('certificate'),
    advice: { permanent: false },
  });
  expect(smtp).toMatchObject({ signIns: [], received: [] });
});

test('a server without STARTTLS gets neither password nor mail, unless the URL opts out', async () => {
  const smtp = await startSmtpServer({ signIn: true });
  expect(await send(smtp)).toMatchObject({
    message: expect.stringContaining('requireTLS=false'),
    advice: { permanent: false },
  });
  expect(smtp).toMatchObject({ signIns: [], received: [] });
  expect(await send(smtp, (url) => `${url}?requireTLS=false`)).toBeUndefined();
  expect(smtp).toMatchObject({ signIns: [{ secure: false }], received: [{ secure: false }] });
});

test.each([
  ['smtp://mail.example.com', true],
  ['smtp://10.0.0.5:25', true],
  ['smtp://127.0.0.1.example.com', true],
  ['smtp://user:password@localhost', true],
  ['smtp://localhost?requireTLS=true', true],
  ['smtp://LocalHost:25', false],
  ['smtp://127.0.0.1', false],
  ['smtp://[::1]:25', false],
  ['smtp://mail.example.com?requireTLS=false', false],
  ['smtp://mail.example.com?ignoreTLS=true', false],
])('for %s, requireTLS is %s', (url, requireTLS) => {
  expect(smtpOptionsOf(url)).toMatchObject({ requireTLS });
});

test('mail waits for a wrong password to be corrected', async () => {
  const smtp = await startSmtpServer({ tls: 'starttls', signIn: true });
  expect(await send(smtp, (url) => url.replace('word', 'wort'))).toMatchObject({
    message: expect.stringContaining('535 5.7.8'),
    advice: { permanent: false },
  });
});

test.each([
  ['refuseWith', '550 5.1.1 No such user', true, true],
  ['refuseWith', '550 5.2.1 Mailbox disabled', true, true],
  ['refuseWith', '550 Unknown user', true, true],
  ['refuseWith', '554 5.7.1 Relay access denied', false, false],
  ['refuseWith', '550 relay not permitted', false, false],
  ['refuseWith', '553 5.1.8 Domain does not exist', false, false],
  ['refuseWith', '552 5.2.2 Mailbox full', false, false],
  ['refuseWith', '450 4.1.1 Not verified yet', false, false],
  ['refuseDataWith', '554 5.7.1 Looks like spam', true, false],
  ['refuseDataWith', '552 Too large', true, false],
  ['refuseDataWith', '550 5.1.1 No such user', true, true],
  ['refuseDataWith', '451 4.3.0 Try later', false, false],
])('%s "%s": permanent %s, recipient refused %s', async (stage, reply, permanent, recipientRefused) => {
  const smtp = Object.assign(await startSmtpServer(), { [stage]: reply });
  expect((await send(smtp)).advice).toEqual({ permanent, recipientRefused });
});

test.each([
  ['refuseWith', 1],
  ['refuseDataWith', 0],
])('after %s 554 5.7.1, the log has the status and %i mail arrives later', async (stage, arriving) => {
  const smtp = await startSmtpServer();
  const { server, clock, log } = await startLogging(smtp.env);
  smtp[stage] = '554 5.7.1 <lind@example.com> denied';
  await server.jobs.runAll();
  smtp[stage] = undefined;
  clock.now += HOUR_MS;
  await server.jobs.runAll();
  expect(smtp.received).toHaveLength(arriving);
  expect(log()).toContain('554 5.7.1');
  expect(log()).not.toContain('lind@');
});

test('no other process takes over a mail whose acknowledgement is slow', async () => {
  const smtp = await startSmtpServer();
  const { server, db, clock } = await startLogging(smtp.env);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  let acknowledge;
  smtp.beforeAcknowledging = () => new Promise((resolve) => (acknowledge = resolve));
  const sending = server.jobs.runAll();
  await expect.poll(() => acknowledge).toBeDefined();
  onTestFinished(acknowledge);
  for (let minutes = 0; minutes < 9; minutes++) {
    clock.now += MINUTE_MS;
    vi.advanceTimersByTime(MINUTE_MS);
    // This minute took no time, so the renewal may still be on its way to the database.
    await expect
      .poll(() => db.selectFrom('outbox').select('dueAt').execute())
      .toEqual([{ dueAt: clock.now + CLAIM_MS }]);
    expect(await claimDue(db, 'mail', clock.now, { total: 1, perPractice: 1, taken: [] })).toEqual([]);
  }
  acknowledge();
  await sending;
  expect(smtp.received).toHaveLength(1);
  expect(await db.selectFrom('outbox').select('id').execute()).toEqual([]);
});

test('the log has FCM’s errorCode', async () => {
  const fcm = await startFcmStandIn(temporaryFolder());
  onTestFinished(fcm.close);
  const { server, api, bookOnline, log } = await startLogging(fcm.env);
  await api.saveDeviceToken({ token: 'phone', platform: 'android' });
  fcm.failures.push({ errorCode: 'INVALID_ARGUMENT' });
  await bookOnline(monday('10:00'));
  await server.jobs.runAll();
  expect(log()).toContain('status 400 INVALID_ARGUMENT');
});
