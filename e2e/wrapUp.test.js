import { expect } from 'vitest';
import { PASSWORD } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { startMailed } from './support/mailedProduct';
import { holdCall, interceptNext, loseReply } from './support/network';
import { listPayments } from './support/payments';

const NOON = { server: { now: monday('12:00') } };
const NEXT_MONDAY = '2030-06-17T09:00:00.000Z';
const BUSY = { code: 'unavailable', message: 'The server is busy.' };

/** A visit at 10:00 today, open on the screen. `before` furnishes the practice first. */
async function withVisit(product, before) {
  const { api, book, user, client } = product;
  const visit = await book(monday('10:00'));
  await before?.({ ...product, visit });
  await user.catchesUp();
  await user.page.goto(`/appointments/${visit.id}`);
  return {
    ...product,
    visit,
    stored: () => api.getAppointment(visit),
    payments: () => listPayments(api, { appointmentId: visit.id }),
    starts: async () =>
      (await api.listAppointments({ clientId: client.id })).items.map(({ startsAt }) => startsAt),
    notes: async () => (await api.listNotes({ clientId: client.id })).items,
    balance: async () => (await api.getBalance(client)).items,
  };
}

async function finish(user, label = 'Complete visit') {
  await user.tap(label);
  await user.seesNo('Finish this visit');
}

test('whoever records no payments completes in two taps, on a small phone too', async ({ startWorking }) => {
  const device = { viewport: { width: 320, height: 568 } };
  const { user, stored, payments, starts } = await withVisit(await startWorking({ ...NOON, device }));
  await user.seesNo('Record payment');
  await user.tap('Mark completed');
  const button = await user.control('button', 'Complete visit').boundingBox();
  expect(button.y + button.height).toBeLessThanOrEqual(568);
  await finish(user);
  expect(await stored()).toMatchObject({ status: 'completed', chargeMinor: null });
  expect([await payments(), await starts()]).toEqual([[], [monday('10:00')]]);
});

test('completing, cash and rebooking take four taps, and two the next time', async ({ startWorking }) => {
  const product = await withVisit(await startMailed(startWorking));
  const { clock, signedIn, email } = product;
  await product.user.page.context().close();
  clock.now = Date.parse(monday('12:00'));
  const user = await signedIn(email);
  user.taps = 0;
  await user.tap(/^Complete: Zoë/);
  await user.choose('Cash');
  await user.choose(/^1 week/);
  await user.sees('zoe@example.com');
  await user.sees(/£65.00 in cash. Books Mon 17 Jun, 10:00, and emails the client/);
  await finish(user);
  expect(user.taps).toBe(4);
  await user.page.context().close();

  clock.now = Date.parse(NEXT_MONDAY) + 2 * 3_600_000;
  const later = await signedIn(email);
  later.taps = 0;
  await later.tap(/^Complete: Zoë/);
  await finish(later);
  expect(later.taps).toBe(2);
  const after = product.anonymous.as(await product.anonymous.login({ email, password: PASSWORD }));
  expect((await after.listAppointments()).items).toMatchObject([
    { status: 'completed', chargeMinor: 6500, paidMinor: 6500 },
    { status: 'completed', chargeMinor: 6500, paidMinor: 6500, startsAt: NEXT_MONDAY },
    { status: 'confirmed', chargeMinor: null, startsAt: '2030-06-24T09:00:00.000Z' },
  ]);
  expect((await after.listPayments()).items).toMatchObject([
    { method: 'cash', paidOn: '2030-06-10' },
    { method: 'cash', paidOn: '2030-06-17' },
  ]);
});

test.for([
  ['Still owed', 6500, [{ currency: 'GBP', owedMinor: 4950 }]],
  ['A discount', 1550, []],
])(
  'paying less than the price, where the rest is “%s”',
  async ([rest, chargeMinor, owed], { startWorking }) => {
    const { user, stored, balance } = await withVisit(await startWorking(NOON));
    await user.tap('Mark completed');
    await user.choose('Card');
    await user.type('Amount (GBP)', '1,550');
    await user.tap('Complete visit');
    await user.sees('can be read in two ways');
    expect((await stored()).status).toBe('confirmed');
    await user.type('Amount (GBP)', ' £15,50');
    await user.sees('The other £49.50 is');
    await user.choose(rest);
    await finish(user);
    expect(await stored()).toMatchObject({ chargeMinor, paidMinor: 1550 });
    expect(await balance()).toEqual(owed);
  },
);

test('an amount is offered with the device’s decimal comma', async ({ startWorking }) => {
  const { user, stored } = await withVisit(await startWorking({ ...NOON, device: { locale: 'de-DE' } }));
  await user.tap('Mark completed');
  await user.choose('Cash');
  expect(await user.field('Amount (GBP)').inputValue()).toBe('65,00');
  await finish(user);
  expect((await stored()).paidMinor).toBe(6500);
});

test('a pack that has run out is not taken for a payment', async ({ startWorking }) => {
  const { user, payments, balance } = await withVisit(
    await startWorking(NOON),
    async ({ api, book, client }) => {
      const { id: packId } = await api.createPack({
        clientId: client.id,
        name: 'One',
        visits: 1,
        priceMinor: 6000,
      });
      await api.createPayment({ packId, amountMinor: 6000, method: 'card' });
      const { id } = await book('2030-06-04T09:00:00Z');
      const { version } = await api.setCharge({ id, version: 1, packId });
      await api.setAppointmentStatus({ id, version, status: 'completed' });
    },
  );
  await user.tap('Mark completed');
  await user.sees('“One” is used up.');
  await finish(user);
  expect([await payments(), await balance()]).toEqual([[], [{ currency: 'GBP', owedMinor: 6500 }]]);
});

test('earlier debts are paid with a visit, and are not listed beside a later one', async ({
  startWorking,
}) => {
  const product = await startWorking(NOON);
  const charge = async (startsAt, chargeMinor) =>
    product.api.setCharge({ id: (await product.book(startsAt)).id, version: 1, chargeMinor });
  const { user, client, balance } = await withVisit(product, () => charge('2030-06-04T09:00:00Z', 3000));
  await user.tap('Mark completed');
  await user.choose('Cash');
  await user.tap('Add what they owe');
  await user.sees('£95.00 in cash. £30.00 goes towards what they owe.');
  await finish(user);
  expect(await balance()).toEqual([]);
  await charge(NEXT_MONDAY, 2000);
  await user.page.goto(`/clients/${client.id}/money`);
  await user.control('button', /^Settle: Mon 17 Jun/).waitFor();
  expect(await user.page.getByRole('button', { name: /^Settle/ }).count()).toBe(1);
});

test('two methods and a tip are each recorded once, though every reply is lost', async ({ startWorking }) => {
  const { user, visit, payments, starts, notes, stored } = await withVisit(await startWorking(NOON));
  await user.type('New note', 'Shoulder easier');
  await user.tap('Mark completed');
  expect(await user.field('Note').inputValue()).toBe('Shoulder easier');
  await user.choose('Cash');
  await user.type('Amount (GBP)', '40');
  await user.tap('Add a second method');
  await user.tap('Add a tip');
  await user.type('Tip (GBP)', '5');
  await user.choose(/^1 week/);
  for (const path of [`/appointments/${visit.id}/status`, '/payments', '/appointments'])
    await loseReply(user, path);
  await user.tap('Complete visit');
  await user.sees('Recorded: £40.00 in cash, with a tip of £5.00.');
  await user.sees('Booked: Mon 17 Jun, 10:00.');
  await user.sees('£25.00 by card is still to be recorded.');
  await loseReply(user, '/payments');
  await user.tap('Save the rest');
  await user.sees('Recorded: £25.00 by card.');
  await user.seesNo('may or may not');
  await finish(user, 'Done');
  expect(await payments()).toMatchObject([
    { amountMinor: 4000, tipMinor: 500, method: 'cash' },
    { amountMinor: 2500, tipMinor: 0, method: 'card' },
  ]);
  expect(await stored()).toMatchObject({ status: 'completed', chargeMinor: 6500, paidMinor: 6500 });
  expect(await starts()).toEqual([monday('10:00'), NEXT_MONDAY]);
  await expect.poll(notes).toMatchObject([{ body: 'Shoulder easier', appointmentId: visit.id }]);
});

test('from Needs you, a time taken at the last moment fails alone, after the sheet was closed', async ({
  startWorking,
}) => {
  const { user, api, book, payments, starts } = await withVisit(await startWorking(NOON));
  await user.page.goto('/');
  await user.tap(/^Complete: Zoë/);
  await user.choose('Cash');
  await user.choose(/^1 week/);
  const release = await holdCall(user, '/appointments');
  await user.tap('Complete visit');
  await user.tap('Close');
  await user.seesNo('Needs you');
  await book(NEXT_MONDAY, { clientId: (await api.createClient({ fullName: 'Ben Ode' })).id });
  await release();
  await user.sees('The next visit was not booked');
  await user.sees('Recorded: £65.00 in cash.');
  await user.choose(/^1 week.*Not free/s);
  await user.sees('This books the nearest time: Mon 17 Jun, 09:00.');
  await finish(user, 'Save the rest');
  expect(await payments()).toHaveLength(1);
  expect(await starts()).toEqual([monday('10:00'), '2030-06-17T08:00:00.000Z']);
});

test('the payment and the booking stand when completing fails', async ({ startWorking }) => {
  const { user, visit, payments, starts, stored } = await withVisit(await startWorking(NOON));
  await user.tap('Mark completed');
  await user.choose('Transfer');
  await user.type('Amount (GBP)', '50');
  await user.choose('A discount');
  await user.choose(/^1 week/);
  const release = await holdCall(user, `/appointments/${visit.id}/status`);
  await user.tap('Complete visit');
  await release(BUSY);
  await user.sees('Completing the visit: The server is busy.');
  await finish(user);
  expect(await stored()).toMatchObject({ status: 'completed', chargeMinor: 5000, paidMinor: 5000 });
  expect([(await payments()).length, (await starts()).length]).toEqual([1, 2]);
});

test('a payment that arrives after it was changed is named, and not doubled', async ({ startWorking }) => {
  const { user, api, payments } = await withVisit(await startWorking(NOON));
  await user.tap('Mark completed');
  await user.choose('Cash');
  let late;
  const delay = (route) => ((late = route.request().postDataJSON()), route.abort());
  await interceptNext(user, '**/api/payments', delay);
  await user.tap('Complete visit');
  await user.sees('may or may not have gone through');
  await user.choose('Card');
  const release = await holdCall(user, '/payments');
  await user.tap('Save the rest');
  await api.createPayment(late);
  await release();
  await user.sees('An earlier try got through first: £65.00 in cash.');
  await finish(user, 'Done');
  expect(await payments()).toMatchObject([{ method: 'cash' }]);
});

test('two devices that finish one visit together take its money once', async ({ startWorking }) => {
  const { user, signedIn, email, visit, payments, starts, notes } = await withVisit(await startWorking(NOON));
  const other = await signedIn(email);
  await other.page.goto(`/appointments/${visit.id}`);
  for (const device of [user, other]) {
    await device.tap('Mark completed');
    await device.choose('Cash');
    await device.choose(/^1 week/);
  }
  await other.type('Note', 'From the tablet');
  const release = await holdCall(other, `/appointments/${visit.id}/status`);
  await other.tap('Complete visit');
  await finish(user);
  await release();
  await other.sees('This visit changed on another device');
  await other.sees('£65.00 is paid already.');
  await other.sees('Their next visit is booked');
  await finish(other, 'Done');
  expect([(await payments()).length, (await starts()).length]).toEqual([1, 2]);
  await expect.poll(notes).toMatchObject([{ body: 'From the tablet' }]);
});

test('money taken elsewhere while the visit is being completed is not taken again', async ({
  startWorking,
}) => {
  const { user, api, visit, payments } = await withVisit(await startWorking(NOON));
  await user.tap('Mark completed');
  await user.choose('Cash');
  const release = await holdCall(user, `/appointments/${visit.id}/status`);
  await user.tap('Complete visit');
  await api.createPayment({ appointmentId: visit.id, amountMinor: 2000, method: 'card' });
  await release();
  await user.sees('What is paid or owed has just changed');
  await finish(user, 'Save the rest');
  expect(await payments()).toMatchObject([{ amountMinor: 2000 }, { amountMinor: 4500 }]);
});

test('a note typed in the sheet outlives the app, and a visit cancelled elsewhere', async ({
  startWorking,
}) => {
  const { user, api, visit, notes } = await withVisit(await startWorking(NOON));
  await user.tap('Mark completed');
  await user.type('Note', 'Half a thought');
  await api.setAppointmentStatus({ id: visit.id, version: visit.version, status: 'cancelled' });
  await user.sees('This changed on another device');
  const again = await user.reopen();
  await again.page.goto(`/appointments/${visit.id}`);
  await again.tap('Add note');
  await expect.poll(notes).toMatchObject([{ body: 'Half a thought' }]);
});

test('a pack is used unasked, and the visit is completed even if its last visit has just gone', async ({
  startWorking,
}) => {
  const product = await startWorking(NOON);
  const { api, book, client } = product;
  const pack = await api.createPack({ clientId: client.id, name: 'Five', visits: 1, priceMinor: 0 });
  const rival = await book(NEXT_MONDAY);
  const { user, visit, stored } = await withVisit(product);
  await user.tap('Mark completed');
  await user.sees('Uses “Five”, leaving 0.');
  const release = await holdCall(user, `/appointments/${visit.id}/charge`);
  await user.tap('Complete visit');
  await api.setCharge({ id: rival.id, version: rival.version, packId: pack.id });
  await release();
  await user.sees('The payment was not recorded: This pack has no visit left.');
  await user.choose('Owes');
  await finish(user, 'Save the rest');
  expect(await stored()).toMatchObject({ status: 'completed', chargeMinor: 6500, packId: null });
  await user.sees('Owes £65.00');
});

test('a prepaid visit takes only a tip', async ({ startWorking }) => {
  const { user, payments } = await withVisit(await startWorking(NOON), ({ api, visit }) =>
    api.createPayment({ appointmentId: visit.id, amountMinor: 6500, method: 'transfer' }),
  );
  await user.tap('Mark completed');
  expect(await user.control('radio', 'Paid already').isChecked()).toBe(true);
  await user.tap('Add a tip');
  await user.type('Tip (GBP)', '10');
  await finish(user);
  expect(await payments()).toMatchObject([{ amountMinor: 6500 }, { amountMinor: 0, tipMinor: 1000 }]);
});

test.for([
  [6500, 'From credit', []],
  [2000, 'Cash', [{ amountMinor: 4500 }]],
])(
  'credit of %i from a cancelled visit goes towards this one',
  async ([amountMinor, how, paid], { startWorking }) => {
    const { user, payments, balance } = await withVisit(await startWorking(NOON), async ({ api, book }) => {
      const missed = await book(NEXT_MONDAY);
      await api.createPayment({ appointmentId: missed.id, amountMinor, method: 'cash' });
      await api.setAppointmentStatus({ id: missed.id, version: missed.version, status: 'cancelled' });
    });
    await user.sees(`£${amountMinor / 100}.00 in credit`);
    await user.tap('Mark completed');
    expect(await user.control('radio', how).isChecked()).toBe(true);
    await finish(user);
    await user.sees(/[Pp]aid from credit/);
    expect(await payments()).toMatchObject(paid);
    expect(await balance()).toEqual([]);
  },
);

test('Back waits for the save, and stays to show a part that failed', async ({ startWorking }) => {
  const { user, payments } = await withVisit(await startWorking(NOON));
  await user.page.goto('/schedule');
  await user.tap(/Zoë Álvarez/);
  await user.tap('Mark completed');
  await user.choose('Cash');
  await user.tap('Add a second method');
  await user.type('Second amount (GBP)', '25');
  const release = await holdCall(user, '/payments');
  await user.tap('Complete visit');
  await user.sees('The visit is completed.');
  await user.tap('Close');
  await user.tap('Back');
  await release(BUSY);
  await user.sees('The payment: The server is busy.');
  await finish(user, 'Save the rest');
  expect(await payments()).toMatchObject([
    { amountMinor: 4000, method: 'cash' },
    { amountMinor: 2500, method: 'card' },
  ]);
});

test('a refused measure holds the visit back, and an untouched template is no note', async ({
  startWorking,
}) => {
  const { user, stored, notes } = await withVisit(await startWorking(NOON));
  await user.tap('Mark completed');
  await user.type('Note', '');
  await user.tap('Template');
  await user.tap('SOAP');
  await user.sees('This is saved only once you add to it.');
  await user.tap('Add a measure');
  await user.tap(/^Pain/);
  await user.type(/^Pain/, '11');
  await user.tap('Complete visit');
  await user.sees('Check the note.');
  expect((await stored()).status).toBe('confirmed');
  await user.type(/^Pain/, '4');
  await finish(user);
  await expect.poll(notes).toMatchObject([{ body: 'Pain: 4/10' }]);
});

test('a visit that arrives before its client does not call them deleted', async ({ startWorking }) => {
  const { user, api, book } = await startWorking(NOON);
  await user.catchesUp();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await user.page.route('**/api/sync*', (route) => released.then(() => route.continue()));
  await user.page.goto('about:blank');
  const theo = await api.createClient({ fullName: 'Theo Lund' });
  const visit = await book(monday('10:00'), { clientId: theo.id });
  await user.page.goto(`/appointments/${visit.id}`);
  await user.tap('Mark no-show');
  await user.sees(/^Loading… · .*cannot be changed/);
  await user.seesNo('Deleted client');
  release();
  await user.sees(/^Theo Lund · .*cannot be changed/);
});
