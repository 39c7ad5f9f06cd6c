import { addDays, AMOUNT_IN, dayNumberOf } from '@wellness/core';
import sumBy from 'lodash/sumBy';
import { expect, test, vi } from 'vitest';
import { HeavyWork } from '../src/base/runtime/heavyWork';
import { newPractice } from './support/apiClient';
import { fillMay, takingsOf } from './support/takings';
import { startPractice } from './support/testServer';

const MAY = { from: '2030-05-01', to: '2030-05-31' };

async function everyPage(list, query) {
  const { items, nextCursor } = await list(query);
  return nextCursor ? [...items, ...(await everyPage(list, { ...query, cursor: nextCursor }))] : items;
}

test('a month is totalled by day, service, pack and method, with tips, tax and refunds apart and voids left out', async () => {
  const practice = await startPractice();
  await fillMay(practice);
  await fillMay(await newPractice(practice.anonymous));
  const { items, visits } = await practice.api.getIncome(MAY);
  expect(items).toMatchObject([
    {
      currency: 'GBP',
      receivedMinor: 40_000,
      tipsMinor: 500,
      taxMinor: 8000,
      refundedMinor: 2000,
      byService: [
        { name: 'Deep tissue', receivedMinor: 11_000 },
        { name: 'Hot stones', receivedMinor: 5500 },
      ],
      byPack: [{ name: 'Five visits', receivedMinor: 23_500 }],
      byMethod: [
        { method: 'transfer', receivedMinor: 23_500 },
        { method: 'cash', receivedMinor: 12_000 },
        { method: 'card', receivedMinor: 4500 },
      ],
    },
  ]);
  expect(items[0].byPeriod).toHaveLength(31);
  expect(
    items[0].byPeriod
      .filter((day) => day.receivedMinor)
      .map(({ from, receivedMinor }) => [from, receivedMinor]),
  ).toEqual([
    ['2030-05-06', 6500],
    ['2030-05-07', 6500],
    ['2030-05-08', 5500],
    ['2030-05-09', -2000],
    ['2030-05-31', 23_500],
  ]);
  expect(visits).toEqual({
    completed: 4,
    noShows: 1,
    cancelled: 1,
    bookedMinutes: 330,
    openMinutes: 26 * 480,
  });
});

test('the rows behind each figure add up to it', async () => {
  const practice = await startPractice();
  const { api } = practice;
  await fillMay(practice);
  const { items, visits } = await api.getIncome(MAY);
  const [income] = items;
  const figures = [
    [income.receivedMinor, {}],
    [income.tipsMinor, { part: 'tips' }],
    [income.taxMinor, { part: 'tax' }],
    [income.refundedMinor, { part: 'refunds' }],
    ...income.byPeriod.map(({ receivedMinor, ...days }) => [receivedMinor, days]),
    ...income.byService.map(({ receivedMinor, name }) => [receivedMinor, { service: name }]),
    ...income.byPack.map(({ receivedMinor, name }) => [receivedMinor, { pack: name }]),
    ...income.byMethod.map(({ receivedMinor, method }) => [receivedMinor, { method }]),
    [0, { service: 'Five visits' }],
    [0, { currency: 'eur' }],
  ];
  for (const [figure, narrowed] of figures) {
    const filter = { ...MAY, part: 'received', ...narrowed };
    expect(sumBy((await api.listReportPayments(filter)).items, AMOUNT_IN[filter.part])).toBe(figure);
  }
  expect((await api.listReportPayments(MAY)).items.filter(({ voidedAt }) => voidedAt)).toHaveLength(2);
  const rowsOf = async (status) => (await api.listReportVisits({ ...MAY, status })).items;
  expect(await rowsOf('completed')).toHaveLength(visits.completed);
  expect(await rowsOf('no_show')).toHaveLength(visits.noShows);
  expect(sumBy(await rowsOf('booked'), 'durationMin')).toBe(visits.bookedMinutes);
});

test('currencies stay apart, the practice’s own first, and a deleted client’s payments stay in', async () => {
  const practice = await startPractice({ profile: { currency: 'EUR' } });
  const { api, client } = practice;
  const { visit, pay } = takingsOf(practice);
  await pay(await visit('2030-05-06T09:00:00Z'), '2030-05-06', 6500);
  await api.updatePractitioner({ currency: 'JPY' });
  await pay(await visit('2030-05-07T09:00:00Z'), '2030-05-07', 65);
  expect(await api.deleteClient({ id: client.id })).toEqual({ status: 204 });
  expect((await api.getIncome(MAY)).items).toMatchObject([
    { currency: 'JPY', receivedMinor: 65, byService: [{ receivedMinor: 65 }] },
    { currency: 'EUR', receivedMinor: 6500, byService: [{ receivedMinor: 6500 }] },
  ]);
});

test('a payment and a visit count on their day in the practice’s zone, and a tax year has its short months', async () => {
  // Already 6 April in Auckland.
  const practice = await startPractice({
    profile: { timeZone: 'Pacific/Auckland' },
    server: { now: '2030-04-05T13:00:00Z' },
  });
  const { visit, pay } = takingsOf(practice);
  await pay(await visit('2030-04-05T11:00:00Z'), undefined, 6500);
  expect(await practice.api.getIncome({ from: '2029-04-06', to: '2030-04-05' })).toMatchObject({
    items: [],
    visits: { completed: 0, openMinutes: 0 },
  });
  const { items, visits } = await practice.api.getIncome({ from: '2030-04-06', to: '2031-04-05' });
  expect(items[0].byPeriod).toHaveLength(13);
  expect(items[0].byPeriod[0]).toEqual({ from: '2030-04-06', to: '2030-04-30', receivedMinor: 6500 });
  expect(items[0].byPeriod[12]).toEqual({ from: '2031-04-01', to: '2031-04-05', receivedMinor: 0 });
  expect(visits).toMatchObject({ completed: 1, openMinutes: 480 });
});

test('a class takes its time once, and time off, a day’s own hours and days to come are not open', async () => {
  const practice = await startPractice();
  const { api } = practice;
  const { visit } = takingsOf(practice);
  const serviceId = (
    await api.createService({ name: 'Yoga', durationMin: 75, priceMinor: 1400, capacity: 5 })
  ).id;
  const classAt = (startsAt) => api.createClass({ serviceId, startsAt });
  await classAt('2030-06-06T09:00:00Z');
  for (const fullName of ['Ada', 'Bea', 'Cy'])
    await visit('2030-06-06T09:00:00Z', 'completed', {
      serviceId,
      clientId: (await api.createClient({ fullName })).id,
    });
  await classAt('2030-06-07T09:00:00Z');
  const { id, version } = await classAt('2030-06-10T09:00:00Z');
  await api.cancelClass({ id, version });
  await visit('2030-06-11T09:00:00Z', 'confirmed');
  await api.setDateHours({ date: '2030-06-08', ranges: [{ startLocal: '10:00', endLocal: '12:00' }] });
  for (const endsAt of ['2030-06-09T10:00:00Z', '2030-06-09T11:00:00Z'])
    await api.createTimeOff({ startsAt: '2030-06-09T00:00:00Z', endsAt });
  expect((await api.getIncome({ from: '2030-06-01', to: '2030-06-30' })).visits).toEqual({
    completed: 3,
    noShows: 0,
    cancelled: 0,
    bookedMinutes: 150,
    openMinutes: (8 + 8 + 2 + 5 + 8) * 60,
  });
});

test('an empty practice has zeros, and a range that is wrong is named', async () => {
  const { api } = await startPractice();
  expect(await api.getIncome({ from: '1970-01-01', to: '2199-12-31' })).toEqual({
    items: [],
    visits: { completed: 0, noShows: 0, cancelled: 0, bookedMinutes: 0, openMinutes: 0 },
  });
  const backwards = { from: MAY.to, to: MAY.from };
  for (const route of ['getIncome', 'listReportPayments', 'listReportVisits', 'exportPayments'])
    expect((await api[route](backwards)).fields).toEqual({ to: 'The last day is before the first.' });
  expect((await api.getIncome({ from: MAY.from })).fields).toHaveProperty('to');
});

test('thousands of rows that share their day or start are each counted once, in several steps', async () => {
  const practice = await startPractice();
  const { api, db } = practice;
  const { visit, pay } = takingsOf(practice);
  await pay(await visit('2030-05-06T09:00:00Z'), '2030-05-06', 100);
  const copy = async (table, changesOf) => {
    const row = await db.selectFrom(table).selectAll().executeTakeFirst();
    for (let first = 1; first < 7000; first += 500) {
      const copies = Array.from({ length: 500 }, (_, index) => ({
        ...row,
        id: crypto.randomUUID(),
        ...changesOf(first + index),
      }));
      await db.insertInto(table).values(copies).execute();
    }
  };
  await copy('payments', (index) => ({
    receiptNumber: index + 1,
    paidDay: dayNumberOf(addDays('2030-05-06', index % 7 === 0 ? 1 : 0)),
    tipMinor: index % 10 === 0 ? 1 : 0,
  }));
  await copy('appointments', () => ({}));

  const step = vi.spyOn(HeavyWork.prototype, 'step');
  const { items, visits } = await api.getIncome({ from: '2030-05-06', to: '2030-05-07' });
  expect(items).toMatchObject([
    { receivedMinor: 700_100, byPeriod: [{ receivedMinor: 600_100 }, { receivedMinor: 100_000 }] },
  ]);
  expect(visits.completed).toBe(7001);
  expect(step.mock.calls.length).toBeGreaterThanOrEqual(7);
  step.mockRestore();

  const tipped = await everyPage(api.listReportPayments, { ...MAY, part: 'tips' });
  expect(new Set(tipped.map(({ id }) => id)).size).toBe(700);
  expect(tipped).toHaveLength(700);
});
