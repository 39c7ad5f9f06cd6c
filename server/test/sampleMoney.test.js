import { dateAt, hasExpired } from '@wellness/core';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { expect, test } from 'vitest';
import { addSamplePractice, SAMPLE_PASSWORD } from '../../scripts/sample/samplePractice';
import { startServer } from './support/testServer';

async function startDemo(size) {
  const started = await startServer();
  await addSamplePractice(started.db, 'maya@example.com', 'demo', started.clock.now, {
    daysAhead: 14,
    showcase: true,
    ...size,
  });
  const api = started.anonymous.as(
    await started.anonymous.login({ email: 'maya@example.com', password: SAMPLE_PASSWORD }),
  );
  return { ...started, api, all: await api.exportAccount() };
}

test('the demo has a year of income, with something of every kind', async () => {
  const { api, all } = await startDemo({ clients: 140, appointments: 2100 });
  const [year] = (await api.getIncome({ from: '2029-06-01', to: '2030-05-31' })).items;
  expect(year.byPeriod.filter(({ receivedMinor }) => receivedMinor > 400_000)).toHaveLength(12);
  expect(year.byMethod).toHaveLength(4);
  for (const figure of ['tipsMinor', 'taxMinor', 'refundedMinor']) expect(year[figure]).toBeGreaterThan(0);
  expect(all.payments.some(({ voidedAt }) => voidedAt)).toBe(true);
  const unfinished = all.packs.filter(({ visitsLeft }) => visitsLeft > 0);
  expect(new Set(unfinished.map((pack) => hasExpired(pack, '2030-06-10')))).toEqual(new Set([true, false]));
  const owed = all.clients.flatMap(({ balances }) => balances.map(({ owedMinor }) => Math.sign(owedMinor)));
  expect(new Set(owed)).toEqual(new Set([1, -1]));
});

test('a sample’s money is what the ledger stores when the same is entered through the API', async () => {
  const { api, db, clock, all } = await startDemo({ clients: 36, appointments: 600 });
  const inOrder = all.payments.toSorted((a, b) => a.receiptNumber - b.receiptNumber);
  expect(
    inOrder.every(
      ({ createdAt, paidOn }) =>
        Date.parse(createdAt) <= clock.now && paidOn === dateAt(Date.parse(createdAt), 'Europe/London'),
    ),
  ).toBe(true);
  const storedMoney = async () => ({
    payments: (await db.selectFrom('payments').selectAll().orderBy('receiptNumber').execute()).map((row) => ({
      ...omit(row, 'stamp', 'createdAt'),
      voidedAt: row.voidedAt !== null,
    })),
    packs: await db.selectFrom('packs').select(['used', 'paidMinor', 'priceMinor']).orderBy('id').execute(),
    visits: await db
      .selectFrom('appointments')
      .select(['chargeMinor', 'paidMinor', 'packId'])
      .orderBy('id')
      .execute(),
    clients: await db.selectFrom('clients').select('balances').orderBy('id').execute(),
    practitioner: await db.selectFrom('practitioners').select('lastReceiptNumber').execute(),
  });
  const generated = await storedMoney();

  await db.deleteFrom('payments').execute();
  await db.updateTable('appointments').set({ chargeMinor: null, paidMinor: 0, packId: null }).execute();
  await db.updateTable('packs').set({ used: 0, paidMinor: 0 }).execute();
  await db.updateTable('clients').set({ balances: null }).execute();
  await db.updateTable('practitioners').set({ lastReceiptNumber: 0 }).execute();
  const refunded = new Map(
    inOrder
      .filter(({ amountMinor }) => amountMinor < 0)
      .map((each) => [each.appointmentId, -each.amountMinor]),
  );
  for (const { id, version, packId, chargeMinor } of all.appointments) {
    if (packId) await api.setCharge({ id, version, packId });
    if (chargeMinor) await api.setCharge({ id, version, chargeMinor: chargeMinor + (refunded.get(id) ?? 0) });
  }
  for (const payment of inOrder) {
    await api.createPayment(
      pick(payment, 'id', 'appointmentId', 'packId', 'amountMinor', 'tipMinor', 'method', 'paidOn'),
    );
    if (payment.voidedAt) await api.voidPayment({ id: payment.id });
  }
  expect(refunded.size).toBeGreaterThan(0);
  expect(await storedMoney()).toEqual(generated);
}, 120_000);
