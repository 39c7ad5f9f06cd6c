import { LONG_NAME } from './everyScreen';

export async function furnishLedgerScreens({ api, book, client, service }) {
  await api.updateClient({ id: client.id, fullName: LONG_NAME, email: 'max@example.com' });
  await api.updatePaymentSettings({ taxName: 'VAT', taxRate: 20 });
  const terms = { clientId: client.id, visits: 5, priceMinor: 30_000 };
  await api.createPack({ ...terms, name: 'Last winter', opening: true, expiresOn: '2030-03-31' });
  const name = 'Five deep tissue massages with hot stones';
  const pack = await api.createPack({ ...terms, name, serviceIds: [service.id], expiresOn: '2030-12-31' });
  await api.createPayment({ packId: pack.id, amountMinor: 20_000, method: 'transfer' });
  await api.setCharge({ id: (await book('2030-06-03T09:00:00Z')).id, version: 1, packId: pack.id });
  const appointmentId = (await book('2030-06-04T09:00:00Z')).id;
  const pay = () => api.createPayment({ appointmentId, amountMinor: 1500, tipMinor: 500, method: 'cash' });
  const [payment, mistake] = [await pay(), await api.voidPayment(await pay())];
  return [
    ['payments and packs', `/clients/${client.id}/money`],
    ['pack', `/packs/${pack.id}`],
    ['refund of a pack', `/packs/${pack.id}`, ['Refund']],
    ['edit a pack', `/packs/${pack.id}/edit`],
    ['sell a pack', `/clients/${client.id}/packs/new`, ['Save']],
    ['payment', `/payments/${payment.id}`],
    ['void payment', `/payments/${mistake.id}`],
  ];
}
