import { DAY_MS } from '@wellness/core';
import { describe, expect, test } from 'vitest';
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

test('an email that was mistyped at sign-up is replaced at once, and its owner is told nothing', async () => {
  const { anonymous, api, email: typo, newMail } = await startMailedPractice({ confirmed: false });
  const strangersCode = codeIn((await newMail())[0]);
  const email = newEmail();
  expect(await api.changeEmail({ email, password: PASSWORD })).toMatchObject({
    email,
    emailConfirmed: false,
    pendingEmail: null,
  });
  expect((await api.confirmEmail({ code: strangersCode })).fields).toHaveProperty('code');
  expect((await anonymous.login({ email: typo, password: PASSWORD })).status).toBe(401);
  await api.requestEmailCode();
  const mails = await newMail();
  expect(recipients(mails)).toEqual([email, email]);
  expect((await api.confirmEmail({ code: codeIn(mails[0]) })).emailConfirmed).toBe(true);
  expect(await newMail()).toEqual([]);
});

describe('a change of a confirmed email', () => {
  async function startChange() {
    const practice = await startMailedPractice(ONLINE);
    const { anonymous, api, newMail, email: old } = practice;
    const email = newEmail();
    const asked = await api.changeEmail({ email, password: PASSWORD });
    const mails = await newMail();
    const mailTo = (address) => mails.find(({ to }) => to.text === address);
    const resetToken = async () => {
      await anonymous.requestPasswordReset({ email: old });
      return /token=(\S+)/.exec((await newMail())[0].text)[1];
    };
    const signsIn = (...emails) =>
      Promise.all(
        emails.map(
          async (each) => 'accessToken' in (await anonymous.login({ email: each, password: PASSWORD })),
        ),
      );
    return {
      ...practice,
      old,
      email,
      asked,
      code: codeIn(mailTo(email)),
      notice: mailTo(old),
      resetToken,
      signsIn,
    };
  }

  test('changes nothing before its code is given, and the old address is told once', async () => {
    const { anonymous, api, old, email, asked, notice, signsIn, newMail, bookOnline } = await startChange();
    expect(asked).toMatchObject({ email: old, emailConfirmed: true, pendingEmail: email });
    expect(notice.text).toContain(`asked to change your account’s email to ${email}`);
    expect(await signsIn(old, email)).toEqual([true, false]);
    await anonymous.requestPasswordReset({ email });
    await bookOnline(monday('15:00'));
    expect(recipients(await newMail()).sort()).toEqual([old, 'lind@example.com'].sort());
    await api.changeEmail({ email, password: PASSWORD });
    await api.requestEmailCode();
    expect(recipients(await newMail())).toEqual([email, email]);
  });

  test('is made by its code, also if that is sent twice, and ends what went to the old address', async () => {
    const { anonymous, api, old, email, code, signsIn, newMail, resetToken } = await startChange();
    const token = await resetToken();
    for (let attempt = 0; attempt < 2; attempt++)
      expect(await api.confirmEmail({ code })).toMatchObject({
        email,
        emailConfirmed: true,
        pendingEmail: null,
      });
    expect(await newMail()).toMatchObject([
      { to: { text: old }, text: expect.stringContaining(`is now ${email}`) },
    ]);
    expect(await signsIn(old, email)).toEqual([false, true]);
    expect((await anonymous.checkResetLink({ token })).fields).toHaveProperty('token');
  });

  test.each([
    ['cancelling', ({ api }) => api.cancelEmailChange()],
    ['asking for the old one', ({ api, old }) => api.changeEmail({ email: old, password: PASSWORD })],
    ['asking for a third', ({ api }) => api.changeEmail({ email: newEmail(), password: PASSWORD })],
    [
      'another account taking it',
      ({ anonymous, email }) => anonymous.register({ email, password: PASSWORD }),
    ],
    [
      'a reset of the password',
      async ({ anonymous, resetToken }) =>
        anonymous.resetPassword({ token: await resetToken(), password: PASSWORD }),
    ],
  ])('is stopped by %s', async (_, stop) => {
    const change = await startChange();
    const { anonymous, old, code } = change;
    await stop(change);
    const api = anonymous.as(await anonymous.login({ email: old, password: PASSWORD }));
    await api.confirmEmail({ code });
    expect(await api.getPractitioner()).toMatchObject({ email: old, emailConfirmed: true });
  });

  test('needs the password, and an address with no account', async () => {
    const { anonymous, api } = await startMailedPractice();
    const { email } = await newPractice(anonymous);
    expect(
      (await api.changeEmail({ email: newEmail(), password: 'not the password' })).fields,
    ).toHaveProperty('password');
    expect((await api.changeEmail({ email, password: PASSWORD })).fields).toHaveProperty('email');
  });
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
