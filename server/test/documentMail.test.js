import { DAY_MS, HOUR_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { FRIDAY, startWithJo, TUESDAY } from './support/clientMail';
import { PAYMENT_SETTINGS } from './support/documents';
import { codeIn } from './support/mailedPractice';
import { everyRow, startPractice } from './support/testServer';

async function startWithPayment(options, amountMinor = 6500) {
  const practice = await startWithJo(options);
  const { api, jo, bookJo } = practice;
  await api.updatePaymentSettings(PAYMENT_SETTINGS);
  const visit = await bookJo('2030-06-07T09:00:00Z');
  const payment = await api.createPayment({ appointmentId: visit.id, amountMinor, method: 'cash' });
  return {
    ...practice,
    payment,
    mailReceipt: (fields) => api.mailReceipt({ paymentId: payment.id, ...fields }),
    mailStatement: (fields) => api.mailStatement({ clientId: jo.id, from: '2030-06-01', ...fields }),
  };
}

test('a mailed receipt is the whole receipt, also from a practice that mails nobody unasked', async () => {
  const { api, email, payment, mailReceipt, mailAt, log } = await startWithPayment();
  await api.updatePractitioner({ messageClients: false });
  expect(await mailReceipt()).toMatchObject({ about: 'receipt', paymentId: payment.id, status: 'waiting' });
  const [mail] = await mailAt();
  expect([mail.to.text, mail.replyTo.value[0].address, mail.subject]).toEqual([
    'jo@example.com',
    email,
    'Receipt 1 from Calm Hands',
  ]);
  for (const fact of [
    'Jo Smith',
    'Visit on 7 June 2030, 60 min',
    '£65.00',
    '£10.83',
    'Cash',
    'CNHC 004512',
    'Mill Lane',
  ])
    for (const part of [mail.text, mail.html]) expect(part).toContain(fact);
  expect(mail.text).not.toMatch(/owed|Sort code/);
  expect(await log()).toMatchObject([{ status: 'sent', appointmentId: null, sentAt: expect.any(String) }]);
});

test('mail about what is owed says how to pay, as things stand when it leaves', async () => {
  const { api, payment, mailReceipt, mailStatement, mailAt } = await startWithPayment({}, 1500);
  await mailReceipt();
  expect(await mailStatement()).toMatchObject({ period: { from: '2030-06-01', to: '2030-06-10' } });
  const mails = await mailAt();
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Receipt 1 from Calm Hands',
    'Your statement from Calm Hands',
  ]);
  for (const { text, html } of mails) {
    expect(text).toMatch(/£50.00 is owed|Still owed on your account: £50.00/);
    expect(text).toContain(PAYMENT_SETTINGS.instructions);
    expect(html).toContain('<a href="https://pay.example.com/maya?ref=1"');
  }
  expect(mails[1].text).toContain('Closing balance (£65.00 charged, £15.00 paid): £50.00');

  await mailStatement();
  await api.createPayment({ appointmentId: payment.appointmentId, amountMinor: 5000, method: 'card' });
  const [settled] = await mailAt();
  expect(settled.text).toContain('nothing is owed');
  expect(settled.text).not.toContain('Sort code');
});

test('a cancellation says how to pay only if it leaves a fee owed', async () => {
  const { bookJo, mark, mailAt } = await startWithPayment();
  const [free, charged] = [await bookJo(TUESDAY), await bookJo(FRIDAY)];
  await mailAt();
  await mark(free, 'cancelled');
  await mark(charged, 'cancelled', { cancelledBy: 'client', chargeMinor: 2000 });
  const [withoutFee, withFee] = await mailAt();
  expect(withoutFee.text).not.toMatch(/owed|Sort code/);
  expect(withFee.text).toMatch(/£20.00 is owed.*How to pay:\nSort code/s);
});

test('a repeated request sends one mail, while it waits and after it has left', async () => {
  const { mailReceipt, mailStatement, mailAt, log } = await startWithPayment();
  for (const ask of [mailReceipt, mailStatement]) {
    const id = crypto.randomUUID();
    await ask({ id });
    expect(await Promise.all([ask({ id }), ask(), ask()])).toMatchObject([{ id }, { id }, { id }]);
    expect(await mailAt()).toHaveLength(1);
    expect(await ask({ id })).toMatchObject({ id, status: 'sent' });
    expect(await mailAt()).toEqual([]);
    await ask();
    expect(await mailAt()).toHaveLength(1);
  }
  await Promise.all([mailStatement(), mailStatement({ from: '2030-05-01' })]);
  expect(await mailAt()).toHaveLength(2);
  expect(await log()).toHaveLength(6);
});

test('a client whose emails are off gets a document only if the practitioner insists', async () => {
  const { api, jo, mailReceipt, mailStatement, mailAt, log } = await startWithPayment();
  await mailStatement();
  await api.updateClient({ id: jo.id, messages: false });
  expect(await mailAt()).toEqual([]);
  expect(await log()).toMatchObject([{ status: 'failed', reason: 'not_wanted' }]);
  expect(await mailReceipt()).toMatchObject({
    status: 409,
    message: 'Emails are turned off for this client.',
  });
  await mailReceipt({ despiteOptOut: true });
  expect(await mailAt()).toHaveLength(1);
  expect((await api.getClient(jo)).messages).toBe(false);
});

test('it waits for the practitioner’s email to be confirmed, and goes to the client’s address as it is then', async () => {
  const { api, jo, mailReceipt, mailStatement, newMail, mailAt, log } = await startWithPayment({
    confirmed: false,
  });
  const code = codeIn((await newMail())[0]);
  await Promise.all([mailReceipt(), mailStatement()]);
  expect(await mailAt()).toEqual([]);
  expect((await log()).map(({ reason }) => reason)).toEqual(['email_unconfirmed', 'email_unconfirmed']);
  await api.updateClient({ id: jo.id, email: 'joanna@example.com' });
  await api.confirmEmail({ code });
  expect((await mailAt()).map(({ to }) => to.text)).toEqual(['joanna@example.com', 'joanna@example.com']);
});

test('without an address it is refused, and one that is removed meanwhile makes it fail', async () => {
  const { api, jo, mailReceipt, mailAt, log } = await startWithPayment();
  await mailReceipt();
  await api.updateClient({ id: jo.id, email: null });
  expect(await mailAt()).toEqual([]);
  expect(await log()).toMatchObject([{ status: 'failed', dismissed: false }]);
  expect(await mailReceipt({ despiteOptOut: true })).toMatchObject({ message: 'This client has no email.' });
});

test('deleting the client while it waits sends nothing and leaves nothing', async () => {
  const { api, db, jo, mailReceipt, mailStatement, mailAt } = await startWithPayment();
  await Promise.all([mailReceipt(), mailStatement()]);
  await api.deleteClient(jo);
  const { deletions: _, ...rows } = await everyRow(db);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Jo Smith|jo@|${jo.id}`));
  expect(await mailAt()).toEqual([]);
  expect((await everyRow(db)).outbox).toEqual([]);
  expect(await mailReceipt()).toMatchObject({ status: 409, message: expect.stringContaining('deleted') });
});

test('after a merge it goes to the address that was kept', async () => {
  const { api, jo, mailReceipt, mailStatement, mailAt } = await startWithPayment();
  await mailReceipt();
  await mailStatement();
  const kept = await api.createClient({ fullName: 'Joanna Smith', email: 'joanna@example.com' });
  await api.mergeClient({ id: jo.id, intoId: kept.id });
  const mails = await mailAt();
  expect(mails.map(({ to }) => to.text)).toEqual(['joanna@example.com', 'joanna@example.com']);
  expect(mails[1].text).toMatch(/Joanna Smith.*Payment, receipt 1/s);
});

test('a receipt that is voided while it waits is not sent, and one asked for after that says void', async () => {
  const { api, payment, mailReceipt, mailAt, log } = await startWithPayment();
  await mailReceipt();
  await api.voidPayment(payment);
  expect(await mailAt()).toEqual([]);
  expect(await log()).toMatchObject([{ status: 'skipped', reason: 'outdated' }]);
  await mailReceipt();
  expect(await mailAt()).toMatchObject([{ subject: 'Receipt 1 (void) from Calm Hands' }]);
});

test('an outage is tried again, a refused address fails, and sending again settles the failure', async () => {
  const { smtp, mailReceipt, mailAt, log } = await startWithPayment();
  await mailReceipt();
  smtp.refuseWith = 451;
  expect(await mailAt()).toEqual([]);
  expect(await log()).toMatchObject([{ status: 'waiting', reason: 'mail_server', sentAt: null }]);
  smtp.refuseWith = 550;
  await mailAt(HOUR_MS);
  expect(await log()).toMatchObject([{ status: 'failed', reason: 'address_refused', dismissed: false }]);
  smtp.refuseWith = undefined;
  await mailReceipt();
  expect(await mailAt()).toHaveLength(1);
  expect(await log()).toMatchObject([{ status: 'failed', dismissed: true }, { status: 'sent' }]);
});

test('documents count towards the day’s cap for one recipient', async () => {
  const { mailStatement, mailAt, log } = await startWithPayment({ server: { env: { RATE_LIMITS: 'on' } } });
  for (let year = 1980; year <= 2030; year++) await mailStatement({ from: `${year}-01-01` });
  expect(await mailAt()).toHaveLength(50);
  expect((await log()).filter(({ status }) => status === 'waiting')).toMatchObject([
    { reason: 'daily_limit' },
  ]);
  expect(await mailAt(DAY_MS)).toHaveLength(1);
});

test('a server without a mail server does not say that it was sent', async () => {
  const { api, client, newMail } = await startPractice();
  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  await api.mailStatement({ clientId: client.id });
  await newMail();
  expect((await api.exportAccount()).clientMails).toMatchObject([
    { status: 'skipped', reason: 'no_mail_server' },
  ]);
});
