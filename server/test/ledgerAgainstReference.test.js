import { addDays, formatPrice, HOUR_MS, isoOf, PAYMENT_METHODS, PLAIN_LOCALE } from '@wellness/core';
import pick from 'lodash/pick';
import { expect, test } from 'vitest';
import { Random } from '../../scripts/sample/random';
import { LedgerReference } from './support/ledgerReference';
import { startPractice } from './support/testServer';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 6) }, (_, index) => index);
const STEPS = 250;
const dayOf = (daysAgo) => addDays('2030-06-10', -daysAgo);

/** Things that a practitioner does. Each gives the server's reply and whether the reference allowed it. */
function actionsOn({ api, service }, random, reference, clientIds) {
  let [hour, taxRate] = [0, 0];
  const chosen = (isWanted) => {
    const wanted = reference.items.filter(isWanted);
    return wanted.length > 0 ? random.pick(wanted.slice(-12)) : undefined;
  };
  const versionOf = async ({ id }) => ({ id, version: (await api.getAppointment({ id })).version });
  const send = (item, amountMinor, fields) =>
    api.createPayment({
      ['visits' in item ? 'packId' : 'appointmentId']: item.id,
      amountMinor,
      method: random.pick(PAYMENT_METHODS),
      ...fields,
    });
  const anyVisit = () => chosen((item) => !('visits' in item));
  return {
    async book() {
      const startsAt = isoOf(Date.parse('2030-01-01T00:00:00Z') + hour++ * HOUR_MS);
      const request = { clientId: random.pick(clientIds), serviceId: service.id, overrideAvailability: true };
      const visit = await api.createAppointment({ ...request, startsAt });
      reference.items.push({
        ...pick(visit, 'id', 'clientId', 'currency'),
        price: visit.priceMinor,
        charge: null,
      });
      return [visit, true];
    },
    async sell() {
      const terms = {
        visits: 1 + random.below(4),
        priceMinor: 1 + random.below(30_000),
        opening: random.chance(20),
      };
      const pack = await api.createPack({ clientId: random.pick(clientIds), name: 'Pack', ...terms });
      reference.items.push({
        ...pick(pack, 'id', 'clientId', 'currency', 'visits', 'opening'),
        charge: pack.priceMinor,
      });
      return [pack, true];
    },
    async charge(visit = anyVisit()) {
      const chargeMinor = random.chance(20) ? null : random.below(8000);
      return [
        await api.setCharge({ ...(await versionOf(visit)), chargeMinor }),
        reference.charge(visit, chargeMinor),
      ];
    },
    async usePack(visit = anyVisit()) {
      const pack = chosen(
        (item) => 'visits' in item && (item.clientId === visit.clientId || random.chance(10)),
      );
      return (
        pack && [
          await api.setCharge({ ...(await versionOf(visit)), packId: pack.id }),
          reference.charge(visit, null, pack),
        ]
      );
    },
    async pay(item = chosen(Boolean)) {
      const [amount, tipMinor, paidOn] = [
        1 + random.below(9000),
        random.chance(30) ? 250 : 0,
        dayOf(random.below(40)),
      ];
      return [
        await send(item, amount, { tipMinor, paidOn }),
        reference.pay(item, amount, tipMinor, paidOn, taxRate),
      ];
    },
    async refund(item = chosen((each) => reference.paid(each) > 0)) {
      if (!item) return undefined;
      const paid = reference.paid(item);
      const [amount, paidOn] = [
        random.chance(25) ? paid : 1 + random.below(paid + 500),
        dayOf(random.below(40)),
      ];
      return [await send(item, -amount, { paidOn }), reference.refund(item, amount, paidOn)];
    },
    async void() {
      if (reference.entries.length === 0) return undefined;
      const number = Math.max(1, reference.entries.length - random.below(8));
      const payment = (await api.listPayments()).items.find(({ receiptNumber }) => receiptNumber === number);
      return [await api.voidPayment(payment), reference.void(reference.entries[number - 1])];
    },
    async cancel(visit = chosen((item) => !('visits' in item) && !item.cancelled)) {
      if (!visit) return undefined;
      const fee = random.chance(40) ? { chargeMinor: 2000 } : {};
      visit.cancelled = true;
      const reply = await api.setAppointmentStatus({
        ...(await versionOf(visit)),
        status: 'cancelled',
        ...fee,
      });
      return [reply, reference.charge(visit, fee.chargeMinor ?? null)];
    },
    async replaceClient(index = random.below(clientIds.length)) {
      const reply = await api.deleteClient({ id: clientIds[index] });
      reference.deleteClient(clientIds[index]);
      clientIds[index] = (await api.createClient({ fullName: `Client ${hour}` })).id;
      return [reply, true];
    },
    changeCurrency: async () => [
      await api.updatePractitioner({ currency: random.pick(['GBP', 'JPY', 'KWD']) }),
      true,
    ],
    async changeTax() {
      taxRate = random.pick([0, 5, 20]);
      return [await api.updatePaymentSettings({ taxName: 'VAT', taxRate: taxRate || null }), true];
    },
  };
}

const WEIGHTS = {
  book: 10,
  sell: 4,
  charge: 6,
  usePack: 8,
  pay: 16,
  refund: 9,
  void: 6,
  cancel: 3,
  replaceClient: 1,
  changeCurrency: 1,
  changeTax: 2,
};
const CHOICES = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

test.each(SEEDS)('balances, packs, receipts and reports agree with the reference (seed %i)', async (seed) => {
  const practice = await startPractice();
  const { api } = practice;
  const [random, reference] = [new Random(`ledger ${seed}`), new LedgerReference()];
  const clientIds = [practice.client.id, (await api.createClient({ fullName: 'Theo Lind' })).id];
  const actions = actionsOn(practice, random, reference, clientIds);
  let refused = 0;
  for (let step = 0; step < STEPS; step++) {
    const name = step === 0 ? 'book' : random.pick(CHOICES);
    const [reply = {}, allowed = true] = (await actions[name]()) ?? [];
    expect(!reply.code, `step ${step}, ${name}: ${reply.message}`).toBe(allowed);
    if (!allowed) refused++;
    for (const id of clientIds)
      expect((await api.getBalance({ id })).items, `step ${step}, ${name}`).toEqual(reference.balancesOf(id));
  }
  expect(refused).toBeGreaterThan(0);

  const { payments, packs } = await api.exportAccount();
  expect(Object.fromEntries(packs.map(({ id, visitsLeft }) => [id, visitsLeft]))).toEqual(
    Object.fromEntries(
      reference.items.filter((item) => 'visits' in item).map((pack) => [pack.id, reference.visitsLeft(pack)]),
    ),
  );
  payments.sort((a, b) => a.receiptNumber - b.receiptNumber);
  expect(payments).toMatchObject(
    reference.entries.map(({ item, amount, tax, voided }, index) => ({
      receiptNumber: index + 1,
      ...pick(item, 'clientId', 'currency'),
      clientName: item.clientId && expect.any(String),
      amountMinor: amount,
      taxMinor: tax,
      voidedAt: voided ? expect.any(String) : null,
    })),
  );
  for (const { id, amountMinor, tipMinor, currency } of payments)
    expect((await api.getReceipt({ id })).text).toContain(
      formatPrice(Math.abs(amountMinor + tipMinor), currency, PLAIN_LOCALE),
    );
  for (const [from, to] of [
    [dayOf(400), dayOf(0)],
    [dayOf(20), dayOf(7)],
  ]) {
    const { items } = await api.getIncome({ from, to });
    const totals = items.map((item) => pick(item, 'currency', 'receivedMinor', 'tipsMinor', 'taxMinor'));
    const isSomething = (total) => total.receivedMinor || total.tipsMinor || total.taxMinor;
    expect(totals.filter(isSomething).sort((a, b) => a.currency.localeCompare(b.currency))).toEqual(
      reference.incomeBetween(from, to).filter(isSomething),
    );
  }
});
