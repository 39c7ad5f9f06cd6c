import { DAY_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { newEmail, newPractice, ONLINE, PASSWORD } from './support/apiClient';
import { codeIn, startMailedPractice } from './support/mailedPractice';
import { monday, startPractice } from './support/testServer';

const recipients = (mails) => mails.map(({ to }) => to.text);

test('until its email is confirmed, an account gets no reset link and its clients’ mail waits', async () => {
  const { anonymous, api, email, newMail, bookOnline, practitioner } = await startMailedPractice({
    ...ONLINE,
    confirmed: false,
  });
  const [codeMail] = await newMail();
  expect([codeMail.to.text, practitioner.emailConfirmed]).toEqual([email, false]);
  await anonymous.requestPasswordReset({ email });
  await bookOnline(monday('15:00'));
  expect(await newMail()).toEqual([]);

  const code = codeIn(codeMail);
  expect((await api.confirmEmail({ code: code === '000000' ? '000001' : '000000' })).fields).toHaveProperty(
    'code',
  );
  expect((await api.confirmEmail({ code: ` ${code.slice(0, 3)} ${code.slice(3)}` })).emailConfirmed).toBe(
    true,
  );
  expect(recipients(await newMail())).toContain('lind@example.com');
});

test('a mistyped email can be changed, and what went to the old address stops working', async () => {
  const { anonymous, api, email: old, newMail } = await startMailedPractice();
  const [email, neighbour] = [newEmail(), await newPractice(anonymous)];
  await newMail();
  await anonymous.requestPasswordReset({ email: old });
  const token = /token=(\S+)/.exec((await newMail())[0].text)[1];

  expect((await api.changeEmail({ email, password: 'not the password' })).fields).toHaveProperty('password');
  expect((await api.changeEmail({ email: neighbour.email, password: PASSWORD })).fields).toHaveProperty(
    'email',
  );
  await api.changeEmail({ email: 'typo@example.com', password: PASSWORD });
  const strangersCode = codeIn((await newMail())[0]);
  expect(await api.changeEmail({ email, password: PASSWORD })).toMatchObject({
    email,
    emailConfirmed: false,
  });
  expect((await api.confirmEmail({ code: strangersCode })).fields).toHaveProperty('code');
  expect((await anonymous.resetPassword({ token, password: 'cedar and sage' })).fields).toHaveProperty(
    'token',
  );
  expect((await anonymous.login({ email: old, password: PASSWORD })).status).toBe(401);

  await api.requestEmailCode();
  const mails = await newMail();
  expect(recipients(mails)).toEqual([email, email]);
  expect((await api.confirmEmail({ code: codeIn(mails[0]) })).emailConfirmed).toBe(true);
});

test('a code lasts a day, and cannot be guessed at or asked for without end', async () => {
  const { api, newMail, clock } = await startMailedPractice({
    confirmed: false,
    server: { env: { RATE_LIMITS: 'on' } },
  });
  const code = codeIn((await newMail())[0]);
  clock.now += DAY_MS;
  const later = api.as(await api.refresh(api.tokens));
  const codes = async (count, call) => {
    const replies = [];
    while (replies.length < count) replies.push((await call()).code);
    return replies.slice(-2);
  };
  expect(await codes(21, () => later.confirmEmail({ code }))).toEqual(['invalid', 'rate_limited']);
  expect(await codes(11, () => later.requestEmailCode())).toEqual([undefined, 'rate_limited']);
});

test('a deleted account frees its email at once, and its devices learn of it even after the erasure', async () => {
  const { anonymous, api, email, clock, newMail } = await startPractice();
  const away = await anonymous.login({ email, password: PASSWORD });
  await api.deleteAccount({ email });
  expect((await anonymous.register({ email, password: 'cedar and sage' })).isNew).toBe(true);
  clock.now += 30 * DAY_MS;
  expect(await newMail()).toMatchObject([{ subject: 'Your account has been erased' }]);
  expect(await anonymous.refresh(away)).toMatchObject({ status: 401, reason: 'account_deleted' });
  expect(await anonymous.login({ email, password: 'cedar and sage' })).toHaveProperty('accessToken');
});

test('the server says whether it sends mail', async () => {
  const servers = [await startPractice(), await startMailedPractice()];
  expect(await Promise.all(servers.map(({ anonymous }) => anonymous.describeServer()))).toEqual([
    { sendsMail: false },
    { sendsMail: true },
  ]);
});
