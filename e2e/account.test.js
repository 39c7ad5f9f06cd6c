import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { newPractice, PASSWORD } from '../server/test/support/apiClient';
import { startSmtpServer } from '../server/test/support/smtpServer';
import { test } from './support/browserTest';

test('a reset looks the same for every email, and its link sets a new password (acceptance 11)', async ({
  startProduct,
}) => {
  const smtp = await startSmtpServer();
  const { anonymous, open, address } = await startProduct({
    env: { ...smtp.env, PUBLIC_URL: 'http://practice.test' },
  });
  const { email } = await newPractice(anonymous);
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
  await user.page.goto(address + /practice\.test(\S+)/.exec(smtp.received[0].text)[1]);
  await user.type('New password', 'cedar and sage');
  await user.tap('Set password');
  await user.sees('Password changed');
  await user.tap('Go to sign in');
  await user.signIn(email, 'cedar and sage');
  await user.sees('No appointments today');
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
  await other.sees('Welcome back');
});

test('deleting the account offers the data, asks for the email and signs out (acceptance 12)', async ({
  startWorking,
}) => {
  const { user, email, db, clock } = await startWorking();
  await user.tab('Settings');
  await user.tap('Delete my account');
  const download = user.page.waitForEvent('download');
  await user.tap('Download my data');
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).clients).toMatchObject([
    { fullName: 'Zoë Álvarez' },
  ]);

  await user.type('Your email', 'other@example.com');
  await user.tap('Delete my account for good');
  await user.sees('not the email of this account');
  await user.type('Your email', email);
  await user.tap('Delete my account for good');
  await user.sees('Welcome back');
  expect(await db.selectFrom('practitioners').select('deletionRequestedAt').execute()).toEqual([
    { deletionRequestedAt: clock.now },
  ]);
});
