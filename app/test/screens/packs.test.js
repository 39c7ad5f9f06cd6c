import { dayFromNow } from '../support/days';
import { choose, pick, sees, startWorking, tap, type } from '../support/phone';

test('a pack is sold and paid, and the payment voided', async () => {
  const { api, client } = await startWorking();
  await tap(/New client: Zoë/);
  await tap(/Payments and packs/);
  await tap('Sell a pack');
  await type('Name', 'Five massages');
  await type('Visits', '5');
  await type('Price (GBP)', '300');
  await pick(/^Last day/, `${dayFromNow(90)}T12:00`);
  await tap('Save');
  await tap('Record payment');
  await choose('Cash');
  await tap('Save payment');
  await sees('£300.00 · Nothing owed');

  await tap(/^Cash/);
  await tap('Void this payment');
  await tap('Yes, void it');
  await sees(/^Voided on/);
  expect((await api.listPacks()).items).toMatchObject([{ visitsLeft: 5, expiresOn: dayFromNow(90) }]);
  expect((await api.getBalance(client)).items).toEqual([{ currency: 'GBP', owedMinor: 30_000 }]);
});
