import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { newPractice, PASSWORD } from '../server/test/support/apiClient';
import { codeIn } from '../server/test/support/mailedPractice';
import { startSmtpServer } from '../server/test/support/smtpServer';
import { test } from './support/browserTest';

test('a reset looks the same for every email, and its link sets a new password (acceptance 11)', async ({
  startProduct,
}) => {
  const smtp = await startSmtpServer();
  const { anonymous, open, address } = await startProduct({
    env: { ...smtp.env, PUBLIC_URL: 'http://practice.test' },
  });
  const { email, api } = await newPractice(anonymous);
  await expect.poll(() => smtp.received.length).toBe(1);
  await api.confirmEmail({ code: codeIn(smtp.received.pop()) });
  const user = await open();
  const confirmations = [];
  for (const typed of ['nobody@example.com', email]) {
    await user.tap('Forgot password');
    await user.type('Email', typed);
    await user.tap('Send link');
    await user.sees('Check your email');
    confirmations.push(await user.page.innerText('body'));
    await user.tap('Back to sign in');
  }
  expect(confirmations[0]).toBe(confirmations[1]);

  await expect.poll(() => smtp.received.length).toBe(1);
  const link = address + /practice\.test(\S+)/.exec(smtp.received[0].text)[1];
  await user.page.goto(link);
  await user.type('New password', 'cedar and sage');
  await user.tap('Set password');
  await user.sees('Password changed');
  await user.tap('Go to sign in');
  await user.signIn(email, 'cedar and sage');
  await user.sees('No appointments today');
  await user.page.goto(link);
  await user.sees('This link no longer works');
});

test('without SMTP the reset screen promises no mail', async ({ startProduct }) => {
  const user = await (await startProduct()).open();
  await user.tap('Forgot password');
  await user.sees('This server sends no email');
  await user.type('Email', 'maya@example.com');
  await user.tap('Send link');
  await user.sees('No email was sent');
});

test('a mistyped email is pointed out and corrected, and a confirmed one stays until the next is confirmed', async ({
  startWorking,
}) => {
  const smtp = await startSmtpServer();
  const { user, api } = await startWorking({
    server: { env: { ...smtp.env, PUBLIC_URL: 'http://practice.test' } },
  });
  await user.tap('Confirm email');
  await user.tap('Change email');
  await user.type('New email', 'right@example.com');
  await user.type('Password', PASSWORD);
  await user.tap('Save');
  await expect.poll(() => smtp.received.at(-1)?.to.text).toBe('right@example.com');
  await user.type('Code', codeIn(smtp.received.at(-1)));
  await user.tap('Confirm');
  await user.sees(/^Confirmed/);
  expect(await api.getPractitioner()).toMatchObject({ email: 'right@example.com', emailConfirmed: true });

  const askFor = async (email) => {
    await user.tap('Change email');
    await user.type('New email', email);
    await user.type('Password', PASSWORD);
    await user.tap('Save');
    await user.sees(`To change it to ${email}`);
  };
  await askFor('wrong@example.com');
  await user.sees('right@example.com');
  await user.tap('Keep my present email');
  await user.seesNo('wrong@example.com');
  await askFor('next@example.com');
  const codeMail = () => smtp.received.find(({ to }) => to.text === 'next@example.com');
  await expect.poll(codeMail).toBeDefined();
  await user.type('Code', codeIn(codeMail()));
  await user.tap('Confirm');
  await user.seesNo('right@example.com');
  expect(await api.getPractitioner()).toMatchObject({ email: 'next@example.com', pendingEmail: null });
});

test('changing the password signs other devices out', async ({ startWorking }) => {
  const { user, signedIn, email } = await startWorking();
  const other = await signedIn(email);
  await user.tab('Settings');
  await user.tap('Change password');
  await user.type('Current password', PASSWORD);
  await user.type('New password', 'cedar and sage');
  await user.tap('Save');
  await user.sees('Password changed');
  await other.sees('signed out because your password was changed');
});

test('deleting the account offers the data, asks for the email and signs out (acceptance 12)', async ({
  startWorking,
}) => {
  const { user, email, db, clock } = await startWorking();
  await user.tap(/New client: Zoë/);
  await user.type('New note', 'Half a thou');
  await user.tap('Back');
  await user.tab('Settings');
  await user.tap('Delete my account');
  await user.sees('1 note on this device is not sent yet');
  const download = user.page.waitForEvent('download');
  await user.tap('Download my data');
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8'))).toMatchObject({
    clients: [{ fullName: 'Zoë Álvarez' }],
    unsentNotes: [{ body: 'Half a thou' }],
  });

  await user.type('Your email', 'other@example.com');
  await user.tap('Delete my account for good');
  await user.sees('not the email of this account');
  await user.type('Your email', email);
  await user.tap('Delete my account for good');
  await user.sees('Your account is deleted');
  expect(await db.selectFrom('practitioners').select('deletionRequestedAt').execute()).toEqual([
    { deletionRequestedAt: clock.now },
  ]);
});
