import { expect } from 'vitest';
import { test } from './support/browserTest';
import { loseReply } from './support/network';

async function fillPack(user, price) {
  await user.tap('Sell a pack');
  await user.type('Name', 'Five massages');
  await user.type('Visits', '5');
  await user.type('Price (GBP)', price);
}

test('a pack is sold once after a lost reply, paid, used, and its rest refunded', async ({
  startWorking,
}) => {
  const { user, api, client, book } = await startWorking();
  await user.page.goto(`/clients/${client.id}`);
  await user.tap(/^Payments and packs/);
  await fillPack(user, '250');
  await loseReply(user, '/packs');
  await user.tap('Save');
  await user.sees(/No connection/);
  await user.type('Price (GBP)', '300,00');
  await user.tap('Save');
  await user.sees('£300.00 · Owes £300.00');
  await user.tap('Record payment');
  await user.choose('Card');
  await user.tap('Save payment');
  await user.sees('£300.00 · Nothing owed');

  const [pack, ...others] = (await api.listPacks()).items;
  expect(others).toEqual([]);
  for (const day of ['03', '04'])
    await api.setCharge({ id: (await book(`2030-06-${day}T09:00:00Z`)).id, version: 1, packId: pack.id });
  await user.sees('3 of 5 left');
  await user.tap('Refund');
  expect(await user.field('Amount (GBP)').inputValue()).toBe('180.00');
  await user.tap('Save refund');
  await user.sees('No visits left');
  await user.tap('Back');
  await user.sees('Nothing owed');
  expect((await api.listPayments()).items.map(({ amountMinor }) => amountMinor).sort()).toEqual([
    -18_000, 30_000,
  ]);
});

test('a pack that lapses says so, and an edit keeps what another device changed', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  const terms = { name: 'Winter', visits: 2, priceMinor: 0, opening: true, expiresOn: '2030-06-09' };
  const pack = await api.createPack({ clientId: client.id, ...terms });
  await user.page.goto(`/clients/${client.id}/money`);
  await user.tap(/Expired after 9 Jun 2030, with 2 unused/);
  await user.tap('Edit');
  await user.tap('Clear last day');
  await api.updatePack({ id: pack.id, visits: 3 });
  await user.tap('Save');
  await user.sees('This pack changed elsewhere');
  await user.tap('Save');
  await user.sees('3 of 3 left');
  await user.tap('Delete pack');
  await user.tap('Delete');
  await user.sees('Sell a pack');
  expect((await api.listPacks()).items).toEqual([]);
});

test('a debt is settled from the client’s list of visits', async ({ startWorking }) => {
  const { user, api, client, book } = await startWorking();
  const { id } = await book('2030-06-03T09:00:00Z');
  await api.setCharge({ id, version: 1, chargeMinor: 3000 });
  await user.page.goto(`/clients/${client.id}/money`);
  await user.tap(/^Settle: Mon 3 Jun/);
  await user.choose('Transfer');
  await user.tap('Save payment');
  await user.sees('Nothing owed');
  await user.seesNo('Record a payment');
  expect((await api.listPayments()).items).toMatchObject([{ appointmentId: id, amountMinor: 3000 }]);
});

test('voiding a payment from long ago makes it owed again on every screen', async ({ startWorking }) => {
  const { user, api, client, book } = await startWorking();
  const visit = await book('2029-06-04T09:00:00Z');
  await api.createPayment({
    appointmentId: visit.id,
    amountMinor: 6500,
    method: 'cash',
    paidOn: '2029-06-04',
  });
  await user.page.goto(`/clients/${client.id}`);
  await user.tap(/^Payments and packs/);
  await user.tap(/^Deep tissue.*Cash/);
  await user.tap('Void this payment');
  await user.tap('Yes, void it');
  await user.sees('Voided on 10 Jun 2030');
  await user.tap('Back');
  await user.control('button', /Deep tissue · Owes £65.00/).waitFor();
  await user.tap('Back');
  await user.control('button', /Payments and packs.*Owes £65.00/).waitFor();
});
