import { expect, test } from 'vitest';
import { ONLINE } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

async function startLedger(options) {
  const practice = await startPractice(options);
  const { api, client } = practice;
  const now = ({ id }) => api.getAppointment({ id });
  return {
    ...practice,
    now,
    pay: (paidFor, amountMinor, fields) =>
      api.createPayment({
        ['visits' in paidFor ? 'packId' : 'appointmentId']: paidFor.id,
        amountMinor,
        method: 'cash',
        ...fields,
      }),
    charge: async (visit, fields) =>
      api.setCharge({ id: visit.id, version: (await now(visit)).version, ...fields }),
    change: async (visit, fields) =>
      api.updateAppointment({ id: visit.id, version: (await now(visit)).version, ...fields }),
    cancel: async (visit, fields) =>
      api.setAppointmentStatus({
        id: visit.id,
        version: (await now(visit)).version,
        status: 'cancelled',
        ...fields,
      }),
    sell: (fields) =>
      api.createPack({ clientId: client.id, name: 'Five', visits: 5, priceMinor: 30_000, ...fields }),
    packNow: async ({ id }) => (await api.listPacks()).items.find((pack) => pack.id === id),
    owed: async ({ id } = client) => (await api.getBalance({ id })).items.map(({ owedMinor }) => owedMinor),
  };
}

test('history is no debt, a part payment leaves the rest owed, and a void stays visible', async () => {
  const { api, book, pay, owed, now } = await startLedger();
  const visit = await book('2030-06-03T09:00:00Z');
  await api.setAppointmentStatus({ id: visit.id, version: 1, status: 'completed' });
  expect(await owed()).toEqual([]);

  const payment = await pay(visit, 1500, { tipMinor: 200 });
  expect(payment).toMatchObject({
    receiptNumber: 1,
    currency: 'GBP',
    paidOn: '2030-06-10',
    visitOn: '2030-06-03',
  });
  expect(payment.changes.appointments).toMatchObject([{ chargeMinor: 6500, paidMinor: 1500 }]);
  expect(await owed()).toEqual([5000]);
  expect((await pay(visit, 1500, { id: payment.id })).receiptNumber).toBe(1);

  for (let tries = 0; tries < 2; tries++) await api.voidPayment(payment);
  expect([await owed(), (await now(visit)).paidMinor]).toEqual([[6500], 0]);
  expect((await api.listPayments()).items).toMatchObject([{ id: payment.id, voidedAt: expect.any(String) }]);
});

test('a refund returns credit, then lowers the charge, and never passes what was paid', async () => {
  const { api, book, pay, owed, now } = await startLedger();
  const visit = await book(monday('10:00'));
  const payment = await pay(visit, 7000);
  const refund = await pay(visit, -2000);
  expect([await owed(), await now(visit)]).toMatchObject([[], { chargeMinor: 5000, paidMinor: 5000 }]);
  expect((await pay(visit, -5001)).fields.amountMinor).toContain('£50.00');
  expect((await pay(visit, 0, { tipMinor: -1 })).fields).toHaveProperty('tipMinor');
  expect((await api.voidPayment(payment)).code).toBe('invalid_transition');
  await api.voidPayment(refund);
  expect([await owed(), (await now(visit)).chargeMinor]).toEqual([[-500], 6500]);
});

test('the rest of a pack can be refunded, which leaves nothing owed and no visit', async () => {
  const { api, book, pay, sell, charge, owed, packNow } = await startLedger();
  const pack = await sell();
  expect(await owed()).toEqual([30_000]);
  await pay(pack, 30_000);
  for (const time of ['10:00', '11:00']) await charge(await book(monday(time)), { packId: pack.id });
  const refund = await pay(pack, -18_000);
  expect([refund.receiptNumber, await owed(), await packNow(pack)]).toMatchObject([
    2,
    [],
    { visitsLeft: 0, priceMinor: 12_000 },
  ]);
  await api.voidPayment(refund);
  expect(await packNow(pack)).toMatchObject({ visitsLeft: 3, priceMinor: 30_000 });
  await pay(pack, -6000, { visitsReturned: 0 });
  expect(await packNow(pack)).toMatchObject({ visitsLeft: 3, priceMinor: 24_000 });
});

test('an editor that was open during a refund cannot put the pack’s old price back', async () => {
  const { api, pay, sell, packNow } = await startLedger();
  const pack = await sell();
  await pay(pack, 30_000);
  const { id, version } = await packNow(pack);
  await pay(pack, -6000);
  const saved = await api.updatePack({ id, version, name: 'Winter', priceMinor: 30_000 });
  expect([saved.code, await packNow(pack)]).toMatchObject(['version_conflict', { priceMinor: 24_000 }]);
});

test('a pack is taxed if any service that it pays for is', async () => {
  const { api, sell, service } = await startLedger();
  const exempt = await api.createService({ name: 'Physio', durationMin: 30, priceMinor: 100, taxed: false });
  const packs = [
    await sell({ serviceIds: [exempt.id] }),
    await sell({ serviceIds: [exempt.id, service.id] }),
    await sell(),
  ];
  expect(packs.map(({ taxed }) => taxed)).toEqual([false, true, true]);
});

test('an opening balance is neither owed nor payable, and a pack that was never touched can be deleted', async () => {
  const { api, book, pay, sell, charge, owed } = await startLedger();
  const [opening, mistake] = [await sell({ opening: true, visits: 1 }), await sell()];
  await api.deletePack(mistake);
  expect(await owed()).toEqual([]);
  expect((await pay(opening, 100)).fields).toHaveProperty('amountMinor');
  const visit = await charge(await book(monday('10:00')), { packId: opening.id });
  expect(visit.changes.packs).toMatchObject([{ visitsLeft: 0 }]);
  expect((await charge(await book(monday('11:00')), { packId: opening.id })).message).toContain(
    'no visit left',
  );
  expect((await api.deletePack(opening)).code).toBe('invalid_transition');
  expect((await api.updatePack({ id: opening.id, visits: 0 })).fields).toHaveProperty('visits');
  expect((await pay(visit, 6500)).fields).toHaveProperty('amountMinor');
  expect((await pay(visit, 0, { tipMinor: 500 })).tipMinor).toBe(500);
  expect(await owed()).toEqual([]);
});

test('a pack serves only its client, its services and its days', async () => {
  const { api, book, sell, charge, change, packNow, service } = await startLedger();
  const other = await api.createService({ name: 'Stones', durationMin: 60, priceMinor: 9000 });
  const theo = await api.createClient({ fullName: 'Theo Lind' });
  const pack = await sell({ visits: 2, serviceIds: [service.id], expiresOn: '2030-06-11' });
  const changes = [{ serviceId: other.id }, { clientId: theo.id }, { startsAt: '2030-06-12T09:00:00Z' }];
  for (const [index, fields] of changes.entries()) {
    const visit = await charge(await book(`2030-06-11T1${index}:00:00Z`), { packId: pack.id });
    expect(visit.packId).toBe(pack.id);
    expect(await change(visit, fields)).toMatchObject({
      packId: null,
      changes: { packs: [{ visitsLeft: 2 }] },
    });
    expect((await charge(visit, { packId: pack.id })).fields).toHaveProperty('packId');
  }
  expect((await packNow(pack)).visitsLeft).toBe(2);
});

test('a visit keeps its use of a pack whose terms were narrowed later', async () => {
  const { api, book, sell, charge } = await startLedger();
  const other = await api.createService({ name: 'Stones', durationMin: 60, priceMinor: 9000 });
  const pack = await sell();
  const { id, version } = await charge(await book('2030-06-03T09:00:00Z'), { packId: pack.id });
  await api.updatePack({ id: pack.id, serviceIds: [other.id] });
  expect((await api.setAppointmentStatus({ id, version, status: 'completed' })).packId).toBe(pack.id);
  expect((await api.listPacks()).items).toMatchObject([{ visitsLeft: 4 }]);
});

test('deleting a client takes their name out of a pack’s name on receipts, and changes no other', async () => {
  const { api, client, sell, pay } = await startLedger();
  const names = ['Zoë’s summer pack', 'Five (ALVAREZ)', 'Five for Quillon', 'Zoetrope course'];
  const former = await api.createClient({ fullName: 'Jo Quillon' });
  for (const name of names)
    await pay(await sell({ name, clientId: name.includes('Quillon') ? former.id : client.id }), 1000);
  await api.mergeClient({ id: former.id, intoId: client.id });
  await api.deleteClient(client);
  const { items } = await api.listPayments();
  expect(items.sort((a, b) => a.receiptNumber - b.receiptNumber).map(({ item }) => item)).toEqual([
    ...['Pack', 'Pack', 'Pack'],
    'Zoetrope course',
  ]);
});

test('cancelling clears the charge and returns a pack’s visit, unless a fee is chosen', async () => {
  const { book, pay, sell, charge, cancel, owed, packNow } = await startLedger();
  const [prepaid, packed, late] = [
    await book(monday('10:00')),
    await book(monday('11:00')),
    await book(monday('12:00')),
  ];
  const pack = await sell({ opening: true });
  await pay(prepaid, 6500);
  await charge(packed, { packId: pack.id });
  expect(await cancel(prepaid)).toMatchObject({ chargeMinor: null, paidMinor: 6500 });
  expect(await cancel(packed)).toMatchObject({ packId: null });
  expect([await owed(), (await packNow(pack)).visitsLeft]).toEqual([[-6500], 5]);
  expect(await cancel(late, { chargeMinor: 2000, lateCancellation: true })).toMatchObject({
    chargeMinor: 2000,
  });
  expect(await owed()).toEqual([-4500]);
});

test('every way of cancelling returns a pack’s visit, and a fee is for one visit of a series', async () => {
  const { api, anonymous, bookOnline, charge, cancel, packNow, service, client } = await startLedger(ONLINE);
  const { id, manageToken } = await bookOnline(monday('14:00'));
  const { clientId } = await api.getAppointment({ id });
  const pack = await api.createPack({ clientId, name: 'Five', visits: 5, priceMinor: 0 });
  const yoga = await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 1400, capacity: 3 });
  const held = await api.createClass({ serviceId: yoga.id, startsAt: monday('16:00') });
  const seat = await api.createAppointment({ clientId, serviceId: yoga.id, startsAt: held.startsAt });
  for (const visit of [{ id }, seat]) await charge(visit, { packId: pack.id });
  await anonymous.cancelBooking({ manageToken });
  await api.cancelClass({ id: held.id, version: held.version });
  expect((await packNow(pack)).visitsLeft).toBe(5);

  const repeat = { unit: 'week', every: 1, count: 3 };
  await api.createSeries({ clientId: client.id, serviceId: service.id, startsAt: monday('09:00'), repeat });
  const visits = async () => (await api.listAppointments({ clientId: client.id })).items;
  const [first, second] = await visits();
  await charge(second, { chargeMinor: 5000 });
  await api.updateAppointment({ id: first.id, version: 1, startsAt: monday('10:00'), scope: 'following' });
  expect((await visits()).map(({ chargeMinor }) => chargeMinor)).toEqual([null, 5000, null]);
  await cancel(first, { chargeMinor: 2000, scope: 'following' });
  expect((await visits()).map(({ chargeMinor }) => chargeMinor)).toEqual([2000, null, null]);
});

test('a visit with payments keeps its client and its currency, and its charge follows its price', async () => {
  const { api, book, pay, change, owed } = await startLedger();
  const theo = await api.createClient({ fullName: 'Theo Lind' });
  const stones = await api.createService({ name: 'Stones', durationMin: 60, priceMinor: 9000 });
  const visit = await book(monday('10:00'));
  const payment = await pay(visit, 6500);
  expect((await change(visit, { clientId: theo.id })).code).toBe('invalid_transition');
  expect(await change(visit, { serviceId: stones.id })).toMatchObject({ chargeMinor: 9000 });
  await api.updatePractitioner({ currency: 'JPY' });
  expect((await change(visit, { serviceId: visit.serviceId })).message).toContain('JPY');
  await api.voidPayment(payment);
  await change(visit, { clientId: theo.id });
  expect([await owed(), await owed(theo)]).toEqual([[], [9000]]);
});

test('a stale charge is refused, and a repeated one is not', async () => {
  const { api, book } = await startLedger();
  const { id } = await book(monday('10:00'));
  const charge = (chargeMinor) => api.setCharge({ id, version: 1, chargeMinor });
  expect([await charge(5000), await charge(5000), await charge(4000)]).toMatchObject([
    { version: 2 },
    { version: 2 },
    { code: 'version_conflict' },
  ]);
});

test('tax is included and copied, can be off for a service, and is refunded as it was paid', async () => {
  const { api, book, pay, service } = await startLedger();
  expect((await api.updatePaymentSettings({ taxRate: 20 })).fields).toHaveProperty('taxName');
  await api.updatePaymentSettings({ taxName: 'VAT', taxRate: 20 });
  const visit = await book(monday('10:00'));
  expect(await pay(visit, 6500, { tipMinor: 500 })).toMatchObject({
    taxMinor: 1083,
    taxName: 'VAT',
    taxRate: 20,
  });
  await api.updatePaymentSettings({ taxRate: 8.875 });
  expect([await pay(visit, -1000), await pay(visit, -5500)]).toMatchObject([
    { taxMinor: -167, taxRate: 20 },
    { taxMinor: -916, taxRate: 20 },
  ]);
  expect(await pay(visit, 10_000)).toMatchObject({ taxMinor: 815, taxRate: 8.875 });
  await api.updateService({ id: service.id, taxed: false });
  expect(await pay(visit, 1000)).toMatchObject({ taxMinor: 0, taxName: null });
});

test('a payment counts on the practice’s day, which cannot be still to come', async () => {
  const { api, book, pay } = await startLedger({ profile: { timeZone: 'America/Los_Angeles' } });
  const visit = await book('2030-06-10T18:00:00Z');
  expect((await pay(visit, 100)).paidOn).toBe('2030-06-09');
  expect((await pay(visit, 100, { paidOn: '2030-06-10' })).fields).toHaveProperty('paidOn');
  await pay(visit, 200, { paidOn: '2030-05-31' });
  const amounts = async (range) =>
    (await api.listPayments(range)).items.map(({ amountMinor }) => amountMinor);
  expect([
    await amounts({}),
    await amounts({ to: '2030-05-31' }),
    await amounts({ from: '2030-06-01' }),
  ]).toEqual([[200, 100], [200], [100]]);
});

test('two devices that saw the same sum record it once, and the first can try again', async () => {
  const { book, pay, owed } = await startLedger();
  const visit = await book(monday('10:00'));
  const { id } = await pay(visit, 6500, { paidBefore: 0 });
  expect((await pay(visit, 6500, { paidBefore: 0 })).code).toBe('version_conflict');
  expect([(await pay(visit, 6500, { id, paidBefore: 0 })).id, await owed()]).toEqual([id, []]);
});
