import { addDays, DAY_MS } from '@wellness/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readStatement } from '../src/documents/statement';
import { PAYMENT_SETTINGS, rowsOf, textOf } from './support/documents';
import { startPractice } from './support/testServer';

async function startLedger(options) {
  const practice = await startPractice(options);
  const { api, book, client } = practice;
  await api.updatePaymentSettings(PAYMENT_SETTINGS);
  const visitOn = async (date, status, charge) => {
    const visit = await book(`${date}T09:00:00Z`, { overrideAvailability: true });
    return status ? api.setAppointmentStatus({ id: visit.id, version: 1, status, ...charge }) : visit;
  };
  const pay = (subject, amountMinor, paidOn, fields) =>
    api.createPayment({
      [subject.visits ? 'packId' : 'appointmentId']: subject.id,
      amountMinor,
      paidOn,
      method: 'cash',
      ...fields,
    });
  const statement = (from, to) => api.getStatement({ id: client.id, from, to });
  return { ...practice, visitOn, pay, statement };
}

test('a statement lists a period’s charges, packs, payments, refunds and voids between two balances', async () => {
  const { api, client, visitOn, pay, statement } = await startLedger();
  await visitOn('2030-03-01', 'completed');
  await pay(await visitOn('2030-04-30', 'completed'), 1500, '2030-04-30');
  const pack = await api.createPack({ clientId: client.id, name: 'Spring', visits: 5, priceMinor: 30_000 });
  await pay(pack, 30_000, '2030-05-01', { method: 'card', tipMinor: 500 });
  await visitOn('2030-05-02', 'completed', { packId: pack.id });
  const missed = await visitOn('2030-05-09', 'no_show', { chargeMinor: 2000 });
  await api.voidPayment(await pay(missed, 2000, '2030-05-10'));
  await pay(pack, -24_000, '2030-05-31', { method: 'transfer' });
  await pay(missed, 2000, '2030-06-01');

  const page = await statement('2030-05-01', '2030-05-31');
  expect(rowsOf(page)).toEqual([
    ['Opening balance', '£50.00'],
    ['1 May 2030', 'Spring Pack of 5 visits', '£300.00', '', '£350.00'],
    ['1 May 2030', 'Payment, receipt 2 Card · Spring · Tip of £5.00, not counted', '', '£300.00', '£50.00'],
    ['2 May 2030', 'Deep tissue Visit, 60 min · Uses a visit of Spring', '', '', '£50.00'],
    ['9 May 2030', 'Deep tissue Fee for a missed visit, 60 min', '£20.00', '', '£70.00'],
    ['10 May 2030', 'Void: receipt 3 Payment of £20.00, not counted', '', '', '£70.00'],
    ['31 May 2030', 'Charge lowered Spring · 4 visits returned', '−£240.00', '', '£170.00 credit'],
    ['31 May 2030', 'Refund, receipt 4 Transfer · Spring', '', '−£240.00', '£70.00'],
    ['Totals and closing balance', '£80.00', '£60.00', '£70.00'],
  ]);
  expect(textOf(page)).toMatch(/^Statement 1 May 2030 to 31 May 2030 Calm Hands .* Client Zoë Álvarez/);
  expect(textOf(page)).toContain('As of 10 June 2030, £50.00 is owed. How to pay Sort code 12-34-56');
});

test('a later refund leaves an earlier period as it was, and a debt paid since is not asked for', async () => {
  const { visitOn, pay, statement } = await startLedger();
  const visit = await visitOn('2030-04-10', 'completed', { chargeMinor: 6500 });
  const april = await statement('2030-04-01', '2030-04-30');
  await pay(visit, 6500, '2030-05-02');
  await pay(visit, -2000, '2030-05-03');
  const again = await statement('2030-04-01', '2030-04-30');
  expect(rowsOf(again)).toEqual(rowsOf(april));
  expect(textOf(april)).toContain('How to pay');
  expect(textOf(again)).toContain('nothing is owed');
  expect(textOf(again)).not.toContain('How to pay');
});

test('a visit belongs to its day in the practice’s zone, and currencies stay apart', async () => {
  const { api, book, visitOn, pay, statement } = await startLedger({
    profile: { timeZone: 'Pacific/Auckland' },
  });
  const late = await book('2030-05-31T22:00:00Z');
  await api.setCharge({ id: late.id, version: 1, chargeMinor: 6500 });
  await api.updatePractitioner({ currency: 'JPY' });
  await pay(await visitOn('2030-06-20'), 100, '2030-06-05');
  expect(rowsOf(await statement('2030-05-01', '2030-05-31')).map((row) => row.at(-1))).toEqual([
    '£0.00',
    '£0.00',
    'JP¥0',
    'JP¥0',
  ]);
  const june = await statement('2030-06-01');
  expect(textOf(june)).toContain('£65.00 is owed, and JP¥35 is in credit.');
  expect(rowsOf(june).slice(4)).toEqual([
    ['5 Jun 2030', 'Deep tissue Booking on 20 Jun 2030, 60 min', 'JP¥65', '', 'JP¥65'],
    ['5 Jun 2030', 'Payment, receipt 1 Cash · Deep tissue, 20 Jun 2030', '', 'JP¥100', 'JP¥35 credit'],
    ['Totals and closing balance', 'JP¥65', 'JP¥100', 'JP¥35 credit'],
  ]);
});

test('an empty period says so, and one that ends before it starts is refused', async () => {
  const { statement } = await startLedger();
  expect(textOf(await statement())).toMatch(/Up to 10 June 2030 .* no charges or payments in this period/);
  for (const period of [['2030-06-02', '2030-06-01'], ['2030-06-11']])
    expect(await statement(...period)).toMatchObject({
      status: 422,
      fields: { to: expect.stringContaining('before') },
    });
});

test.each([
  ['Pay at https://pay.example.com/a?b=1&c=2.', ['https://pay.example.com/a?b=1&amp;c=2']],
  ['(HTTPS://a.example.com), or http://b.example.com/é', ['HTTPS://a.example.com', 'http://b.example.com/é']],
  ['https://a.example.com/"onclick="x', ['https://a.example.com/']],
  ['https://pay.example.com/@maya', ['https://pay.example.com/@maya']],
  ['javascript:alert(1) data:text/html,x https://bank.example.com@other.example.com/', []],
])('the instructions “%s” link only to plain web addresses', async (instructions, links) => {
  const { api, visitOn, statement } = await startLedger();
  await api.updatePaymentSettings({ instructions });
  await visitOn('2030-06-03', 'completed', { chargeMinor: 1 });
  const anchors = [...(await statement()).text.matchAll(/<a href="([^"]*)">([^<]*)/g)];
  expect(anchors.map(([, href, shown]) => [href, shown])).toEqual(links.map((link) => [link, link]));
});

test('after any dealings, periods join up and the last closes on the client’s balance', async () => {
  const { api, service, pay } = await startLedger();
  const minorOf = (cell) => Number(cell.replace(/\D/g, '')) * (/credit/.test(cell) ? -1 : 1);
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom(
        'visit',
        'pack',
        'charge',
        'use',
        'pay',
        'pay',
        'refund',
        'refund',
        'void',
        'cancel',
      ),
      pick: fc.nat(20),
      amount: fc.integer({ min: 1, max: 9000 }),
      day: fc.nat(59),
    }),
    { minLength: 15, maxLength: 30 },
  );
  let [booked, refunds] = [0, 0];
  const property = fc.asyncProperty(steps, async (dealings) => {
    const { id: clientId } = await api.createClient({ fullName: 'Ada' });
    const [visits, packs, payments] = [[], [], []];
    for (const { action, pick, amount, day } of dealings) {
      const one = (list) => list[pick % list.length] ?? { id: clientId };
      const change = async (route, fields) => {
        const { id, version } = await api.getAppointment(one(visits));
        if (id) await api[route]({ id, version, ...fields });
      };
      const record = async (amountMinor) => {
        const payment = await pay(one([...visits, ...packs]), amountMinor, addDays('2030-04-12', day));
        if (payment.id) payments.push(payment);
        if (payment.amountMinor < 0) refunds++;
      };
      // Some steps are refused, as they would be in life.
      await {
        async visit() {
          const startsAt = `${addDays('2030-04-20', (booked * 7) % 90)}T${10 + Math.floor(booked++ / 90)}:00:00Z`;
          visits.push(
            await api.createAppointment({
              clientId,
              serviceId: service.id,
              startsAt,
              overrideAvailability: true,
            }),
          );
        },
        pack: async () =>
          packs.push(
            await api.createPack({
              clientId,
              name: 'Pack',
              visits: 3,
              priceMinor: amount,
              opening: pick < 4,
            }),
          ),
        charge: () => change('setCharge', { chargeMinor: pick < 4 ? null : amount }),
        use: () => change('setCharge', { packId: one(packs).id }),
        pay: () => record(amount),
        refund: () => record(-Math.ceil(amount / 4)),
        void: () => api.voidPayment({ id: one(payments).id }),
        cancel: () => change('setAppointmentStatus', { status: 'cancelled' }),
      }[action]();
    }
    const balancesIn = async (from, to) => {
      const rows = rowsOf(await api.getStatement({ id: clientId, from, to }));
      return [rows[0], rows.at(-1)].map((row) => minorOf(row?.at(-1) ?? '0'));
    };
    const [early, late] = [await balancesIn(undefined, '2030-05-14'), await balancesIn('2030-05-15')];
    const [balance] = (await api.getBalance({ id: clientId })).items;
    expect([...early, ...late]).toEqual([0, late[0], early[1], balance?.owedMinor ?? 0]);
  });
  await fc.assert(property, { seed: 14, numRuns: 40 });
  expect(refunds).toBeGreaterThan(10);
});

/** Copies a charged visit to each of the days before it. */
async function addHistory({ db, visitOn }, days) {
  const { id } = await visitOn('2030-06-03', 'completed', { chargeMinor: 100 });
  const row = await db.selectFrom('appointments').selectAll().where('id', '=', id).executeTakeFirst();
  const copyOf = (day) => ({
    ...row,
    id: crypto.randomUUID(),
    ...Object.fromEntries(
      ['startsAt', 'endsAt', 'heldUntil'].map((time) => [time, row[time] - day * DAY_MS]),
    ),
  });
  const copies = Array.from({ length: days - 1 }, (_, index) => copyOf(index + 1));
  while (copies.length > 0) await db.insertInto('appointments').values(copies.splice(0, 500)).execute();
}

test('thousands of visits are all listed, and a period past the limit is refused clearly', async () => {
  const practice = await startLedger();
  const { api, client, statement } = practice;
  await addHistory(practice, 10_001);
  const rows = rowsOf(await statement(addDays('2030-06-03', -2999)));
  expect([rows.length, rows[0], rows.at(-1)]).toEqual([
    3002,
    ['Opening balance', '£7,001.00'],
    ['Totals and closing balance', '£3,000.00', '£0.00', '£10,001.00'],
  ]);
  expect(await statement()).toMatchObject({ code: 'too_large', message: expect.stringContaining('10,000') });

  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  const mailFrom = (days) =>
    api.mailStatement({ clientId: client.id, from: addDays('2030-06-03', 1 - days) });
  expect(await mailFrom(251)).toMatchObject({ code: 'too_large', message: expect.stringContaining('250') });
  expect(await mailFrom(250)).toMatchObject({ about: 'statement' });
});

test('a payment between two steps of reading is in the statement with its charge', async () => {
  const { db, practitioner, client, clock, visitOn, pay } = await startLedger();
  const visit = await visitOn('2030-06-03', 'completed');
  let steps = 0;
  const heavy = async (work) => {
    if (++steps === 2) await pay(visit, 6500);
    return work();
  };
  const scope = { db, practitionerId: practitioner.id, heavy };
  const { accounts } = await readStatement(scope, { clientId: client.id, now: clock.now });
  expect(accounts).toMatchObject([{ chargedMinor: 6500, paidMinor: 6500, closingMinor: 0 }]);
});
