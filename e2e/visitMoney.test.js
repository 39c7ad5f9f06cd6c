import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { holdCall, loseReply } from './support/network';
import { listPayments } from './support/payments';

const NOON = { server: { now: monday('12:00') } };
const TOMORROW = '2030-06-11T09:00:00.000Z';

async function show(user, { id }) {
  await user.catchesUp();
  await user.page.goto(`/appointments/${id}`);
}

const sellPack = ({ api, client }, fields) =>
  api.createPack({ clientId: client.id, name: 'Five', visits: 3, priceMinor: 0, ...fields });

test('a visit is paid in advance and in parts, discounted and refunded', async ({ startWorking }) => {
  const { user, api, book, client } = await startWorking(NOON);
  const visit = await book(TOMORROW);
  await show(user, visit);
  await user.tap('Payment');
  await user.tap('Record payment');
  await user.type('Amount (GBP)', '15');
  await user.tap('Save payment');
  await user.sees('Choose cash, card, transfer or other.');
  await user.choose('Transfer');
  await loseReply(user, '/payments');
  await user.tap('Save payment');
  await user.sees('An earlier try got through');
  await user.tap('Done');
  await user.sees('Owes £50.00');

  await user.tap('Change charge');
  await user.type('Charge (GBP)', '60');
  await user.tap('Save charge');
  await user.sees('£5.00 off');
  await user.tap('Record payment');
  expect(await user.field('Amount (GBP)').inputValue()).toBe('45.00');
  await user.tap('Save payment');
  await user.sees('Paid £60.00');

  await user.tap('Refund');
  await user.type('Amount (GBP)', '61');
  await user.tap('Save refund');
  await user.sees('At most £60.00 can be given back.');
  await user.type('Amount (GBP)', '20');
  await user.sees('It lowers the charge to £40.00.');
  await user.tap('Save refund');
  await user.sees('Paid £40.00');
  expect(await listPayments(api)).toMatchObject([1500, 4500, -2000].map((amountMinor) => ({ amountMinor })));
  expect((await api.getBalance(client)).items).toEqual([]);
});

test('a pack is used and given back, and an expired one is named', async ({ startWorking }) => {
  const product = await startWorking(NOON);
  const { user, api, book } = product;
  await sellPack(product, { expiresOn: '2030-06-11' });
  await show(user, await book(TOMORROW));
  await user.tap('Use the pack');
  await user.sees('Pack · 2 left');
  await user.tap('Undo the use of the pack');
  await user.sees('3 of 3 left');
  expect((await api.listPacks()).items).toMatchObject([{ visitsLeft: 3 }]);

  await show(user, await book('2030-06-12T09:00:00.000Z'));
  await user.sees('“Five” ends on 11 Jun 2030, before this visit, with 3 unused.');
  expect(await user.page.getByRole('button', { name: 'Use the pack' }).count()).toBe(0);
});

test('a no-show is charged a fee, which the next visit shows', async ({ startWorking }) => {
  const { user, api, book } = await startWorking(NOON);
  const visit = await book(monday('10:00'));
  await show(user, visit);
  await user.tap('Mark no-show');
  await user.choose('A fee');
  await user.type('Fee (GBP)', 'half');
  await user.tap('Yes, a no-show');
  await user.sees('Enter the amount as a number');
  await user.type('Fee (GBP)', '32,50');
  await user.seesNo('Check the marked fields');
  await loseReply(user, `/appointments/${visit.id}/status`);
  await user.tap('Yes, a no-show');
  await user.sees('Owes £32.50');
  expect(await api.getAppointment(visit)).toMatchObject({ status: 'no_show', chargeMinor: 3250 });
  await show(user, await book(TOMORROW));
  await user.control('button', /^Owes £32.50/).waitFor();
});

test('cancelling says what becomes of a prepayment, and a late one can cost a fee or a pack’s visit', async ({
  startWorking,
}) => {
  const product = await startWorking({ ...NOON, profile: { cancelCutoffHours: 48 } });
  const { user, api, book, client } = product;
  const prepaid = await book(TOMORROW);
  await api.createPayment({ appointmentId: prepaid.id, amountMinor: 6500, method: 'card' });
  await show(user, prepaid);
  await user.tap('Cancel appointment');
  await user.sees('£65.00 that was paid is kept as credit');
  await user.choose('The client');
  await user.choose('A fee');
  await user.type('Fee (GBP)', '20');
  await user.sees('£45.00 is kept as credit.');
  await user.tap('Yes, cancel it');
  await user.sees('£45.00 in credit');
  expect((await api.getBalance(client)).items).toEqual([{ currency: 'GBP', owedMinor: -4500 }]);

  const owing = await book(monday('10:00'));
  await api.setCharge({ id: owing.id, version: owing.version, chargeMinor: 4500 });
  await user.sees('Paid, and credit used');
  await user.tap('Refund');
  await user.sees('That credit counts against £45.00 owed for other visits or packs.');

  const pack = await sellPack(product);
  const { id, version } = await book('2030-06-11T13:00:00.000Z');
  await show(user, await api.setCharge({ id, version, packId: pack.id }));
  await user.tap('Cancel appointment');
  await user.sees('1 pack visit is given back.');
  await user.choose('The client');
  await user.sees('Its visit goes back to “Five”.');
  await user.choose('A pack’s visit');
  await user.tap('Yes, cancel it');
  await user.sees('Cancelled by the client');
  expect((await api.listPacks()).items).toMatchObject([{ visitsLeft: 2 }]);
});

test('an old visit fetches its payments', async ({ startWorking }) => {
  const { user, api, book, db, signedIn, email } = await startWorking(NOON);
  await user.page.context().close();
  const old = await book('2029-02-14T10:00:00Z');
  await api.createPayment({ appointmentId: old.id, amountMinor: 6500, method: 'card', paidOn: '2029-02-14' });
  await db
    .updateTable('payments')
    .set({ createdAt: Date.parse(old.endsAt) })
    .execute();
  await api.createPayment({ appointmentId: (await book(TOMORROW)).id, amountMinor: 100, method: 'cash' });
  const later = await signedIn(email);
  await show(later, old);
  await later.control('button', /^Card.*14 Feb 2029/).waitFor();
});

test.for([
  ['the payment sheet', [['Payment'], ['Record payment'], ['Cash', 'radio'], ['Save payment']]],
  ['the wrap-up', [['Mark completed'], ['Cash', 'radio'], ['Complete visit']]],
])('money that another device records first is not doubled by %s', async ([, taps], { startWorking }) => {
  const { user, api, book } = await startWorking(NOON);
  const visit = await book(monday('10:00'));
  await show(user, visit);
  const release = await holdCall(user, '/payments');
  const sent = user.page.waitForRequest('**/api/payments');
  for (const tap of taps) await user.tap(...tap);
  await sent;
  await api.createPayment({ appointmentId: visit.id, amountMinor: 6500, method: 'card' });
  await release();
  await user.sees('What is paid or owed has just changed');
  await user.sees(/£65.00 (paid so far|is paid already)/);
  expect(await listPayments(api, { appointmentId: visit.id })).toMatchObject([{ method: 'card' }]);
});

test('a register takes each seat’s payment in one tap, and shows alerts', async ({ startWorking }) => {
  const product = await startWorking(NOON);
  const { user, api, book } = product;
  const { id: serviceId } = await api.createService({
    name: 'Yoga',
    durationMin: 60,
    priceMinor: 1400,
    capacity: 12,
  });
  const { id, startsAt } = await api.createClass({ serviceId, startsAt: monday('12:00') });
  await sellPack(product);
  await book(startsAt, { serviceId });
  for (const fields of [{ fullName: 'Ana', alert: 'New hip' }, { fullName: 'Ben' }, { fullName: 'Cy' }])
    await book(startsAt, { serviceId, clientId: (await api.createClient(fields)).id });
  await user.page.goto(`/classes/${id}`);
  await user.sees('New hip');
  await user.seesNo('Cash');
  await user.tap('Take payments');
  await user.tap('Pack: Zoë Álvarez');
  await user.sees('Pack · 2 left');
  await loseReply(user, '/payments');
  await user.tap('Cash: Ana');
  await user.control('button', /^Ana.*Paid £14.00/).waitFor();
  await user.seesNo('may or may not');
  await user.tap('Card: Ben');
  await user.tap('Undo “Card”: Ben');
  await user.control('button', /^Ben.*£14.00 to pay/).waitFor();
  await user.tap('Transfer: Ben');
  await user.control('button', /^Ben.*Paid £14.00/).waitFor();
  await user.tap('Owes: Cy');
  await user.tap('Another amount: Cy');
  await user.type('Amount (GBP)', '10');
  await user.choose('Cash');
  await user.tap('Save payment');
  await user.tap('Mark 4 attended');
  await user.control('button', /^Cy.*Attended · Owes £4.00/).waitFor();
  const { items } = await api.listPayments();
  expect(
    items.map((each) => [each.clientName, each.method, each.amountMinor, !!each.voidedAt]).sort(),
  ).toEqual([
    ['Ana', 'cash', 1400, false],
    ['Ben', 'card', 1400, true],
    ['Ben', 'transfer', 1400, false],
    ['Cy', 'cash', 1000, false],
  ]);
});
