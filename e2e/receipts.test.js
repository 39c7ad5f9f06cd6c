import axe from 'axe-core';
import { expect } from 'vitest';
import { PAYMENT_SETTINGS } from '../server/test/support/documents';
import { test } from './support/browserTest';
import { LONG_NAME } from './support/everyScreen';
import { startMailed } from './support/mailedProduct';
import { loseReply } from './support/network';
import { printedBy } from './support/printing';

const PRINT = 'Print or save as PDF';

async function payInPart({ api, book }, date = '2030-06-07') {
  const appointmentId = (await book(`${date}T09:00:00Z`)).id;
  return api.createPayment({ appointmentId, amountMinor: 1500, method: 'cash', paidOn: date });
}

test('details and a tax typed with a decimal comma reach the next printed receipt', async ({
  startWorking,
}) => {
  const product = await startWorking();
  const { user, api } = product;
  await user.tab('Settings');
  await user.tap(/^Receipts and tax/);
  await user.type('Business name', 'Mains Calmes');
  await user.type('Registration number', 'FQM 4512');
  await user.type('Tax name', 'QST');
  await user.tap('Save');
  await user.sees('Enter the rate, or clear the name');
  await user.type('Tax rate (%)', 'ten');
  await user.sees('Enter a rate above 0');
  await user.type('Tax rate (%)', ' 9,975 % ');
  await user.tap(/^Tax year starts on/);
  await user.type('Search', '6 april');
  await user.tap('6 April');
  // Another device saves meanwhile.
  await api.updatePaymentSettings({ taxNumber: '1234 TQ' });
  await user.tap('Save');
  await user.sees('changed elsewhere');
  await user.tap('Save');
  await user.seesNo('On receipts');
  expect(await api.getPaymentSettings()).toMatchObject({
    taxRate: 9.975,
    taxYearStart: '04-06',
    taxNumber: '1234 TQ',
  });

  await user.page.goto(`/payments/${(await payInPart(product)).id}`);
  await user.sees('Zoë Álvarez cannot be emailed');
  const { title, text } = await printedBy(user, PRINT);
  expect(title).toBe('Receipt 1');
  expect(text).toMatch(/Mains Calmes.*FQM 4512.*Zoë Álvarez.*QST at 9.975%, included\s+£1.36/s);
  expect(await user.page.title()).not.toBe(title);
  await user.tap('Back');
  await user.page.locator('iframe').waitFor({ state: 'detached' });
});

test('a receipt is mailed once despite a lost reply, and its failure reaches Needs you', async ({
  startWorking,
}) => {
  const product = await startMailed(startWorking);
  const { user, api, smtp, client, newSubjects } = product;
  const { id } = await payInPart(product);
  await user.page.goto(`/payments/${id}`);
  await user.sees('An email goes to zoe@example.com');
  await loseReply(user, `/payments/${id}/receipt/mail`);
  await user.tap('Send by email');
  await user.sees('Receipt sent');
  await user.seesNo('may or may not');
  expect(await newSubjects()).toEqual(['zoe@example.com Receipt 1 from Maya Okafor']);

  await api.updateClient({ id: client.id, messages: false });
  await user.catchesUp();
  await user.page.reload();
  smtp.refuseWith = 550;
  await user.tap('Send again');
  await user.sees('Emails to Zoë Álvarez are turned off');
  await user.tap('Send this one');
  await user.sees('The address was refused');

  smtp.refuseWith = undefined;
  await api.updateClient({ id: client.id, email: 'zoe@work.example.com', messages: true });
  await user.page.goto('/');
  await user.sees('Receipt not sent: Zoë Álvarez');
  await user.sees('zoe@work.example.com');
  await user.tap('Send again');
  await user.seesNo('Receipt not sent');
  expect(await newSubjects()).toEqual(['zoe@work.example.com Receipt 1 from Maya Okafor']);
});

test('a statement is printed and mailed for the period chosen', async ({ startWorking }) => {
  const product = await startMailed(startWorking, { confirmed: false });
  const { user, api, client, code, newMail } = product;
  await payInPart(product, '2030-05-07');
  await payInPart(product);
  await user.page.goto(`/clients/${client.id}/money`);
  await user.tap('Statement');
  await user.choose('Last month');
  expect((await printedBy(user, PRINT)).text).toMatch(
    /1 May 2030 to 31 May 2030.*£100.00 is owed.*closing balance\s+£65.00\s+£15.00\s+£50.00/s,
  );
  await user.choose('All time');
  expect((await printedBy(user, PRINT)).text).toContain('Up to 10 June 2030');

  await user.choose('Other dates');
  await user.type('First day', '2030-06-20');
  await user.sees('The last day is before the first');
  await user.seesNo(PRINT);
  await user.type('First day', '2030-06-01');
  await user.sees('Once you have confirmed your own email');
  await user.tap('Send by email');
  await user.sees('Statement waiting');
  await user.seesNo('Send by email');
  await api.confirmEmail({ code });
  await user.sees('Statement sent');
  expect((await newMail())[0].text).toMatch(/1 June 2030 to 10 June 2030.*Opening balance: £50.00/s);
});

test('documents and their mails pass axe, and long text stays inside paper and a small phone', async ({
  startWorking,
  browser,
}) => {
  const product = await startMailed(startWorking, { service: { name: 'W'.repeat(80) } });
  const { api, client, newMail } = product;
  await api.updateClient({ id: client.id, fullName: LONG_NAME });
  const instructions = `https://pay.example.com/${'x'.repeat(200)}`;
  await api.updatePaymentSettings({ ...PAYMENT_SETTINGS, businessName: 'W'.repeat(100), instructions });
  const { id } = await payInPart(product);
  await api.mailReceipt({ paymentId: id });
  await api.mailStatement({ clientId: client.id });
  const pages = [await api.getReceipt({ id }), await api.getStatement({ id: client.id })];
  const shown = [
    ...pages.map(({ text }) => [text, 670]),
    ...(await newMail()).map(({ html }) => [html, 320]),
  ];
  expect(shown).toHaveLength(4);
  for (const [html, width] of shown) {
    const page = await browser.newPage({ viewport: { width, height: 700 }, bypassCSP: true });
    await page.setContent(html);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run());
    expect(violations.map((violation) => violation.id)).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
});
