import { expect, test } from 'vitest';
import { READ_BATCH } from '../src/base/synced/syncedRecord';
import { PAYMENT_SETTINGS, rowsOf, textOf } from './support/documents';
import { startPractice } from './support/testServer';

const FRIDAY = '2030-06-07T09:00:00Z';

async function startPaidPractice(options) {
  const practice = await startPractice(options);
  const { api, book } = practice;
  await api.updatePaymentSettings(PAYMENT_SETTINGS);
  await api.updatePractitioner({ phone: '01225 496000', contactEmail: 'hello@calm.example.com' });
  const visit = await book(FRIDAY);
  const pay = (fields) => api.createPayment({ appointmentId: visit.id, method: 'card', ...fields });
  return { ...practice, visit, pay, receiptOf: ({ id }) => api.getReceipt({ id }) };
}

test('a receipt has all that an insurer asks for', async () => {
  const { pay, receiptOf } = await startPaidPractice();
  const receipt = await receiptOf(await pay({ amountMinor: 6500, tipMinor: 500 }));
  expect(textOf(receipt)).toContain(
    'Receipt 1 Calm Hands Maya Okafor 12 Mill Lane Bath BA1 1AA 01225 496000 hello@calm.example.com ' +
      'Registration: CNHC 004512 Tax number: GB 123 4567 89 Client Zoë Álvarez Date paid 10 June 2030 Method Card',
  );
  expect(rowsOf(receipt)).toEqual([
    ['Deep tissue Visit on 7 June 2030, 60 min', '£65.00'],
    ['Tip', '£5.00'],
    ['Total paid (GBP)', '£70.00'],
    ['VAT at 20%, included', '£10.83'],
    ['Amount without VAT or tip', '£54.17'],
  ]);
});

test('the export has the practice’s details as each receipt states them', async () => {
  const { api, pay } = await startPaidPractice();
  for (let count = 0; count < READ_BATCH; count++) await pay({ amountMinor: 10 });
  for (const registration of ['CNHC 9', PAYMENT_SETTINGS.registration]) {
    await api.updatePaymentSettings({ registration });
    for (let count = 0; count < 2; count++) await pay({ amountMinor: 10 });
  }
  expect((await api.exportAccount()).receiptIssuers).toMatchObject([
    { fromReceiptNumber: 1, name: 'Calm Hands', registration: 'CNHC 004512' },
    { fromReceiptNumber: READ_BATCH + 1, registration: 'CNHC 9' },
    { fromReceiptNumber: READ_BATCH + 3, registration: 'CNHC 004512' },
  ]);
});

test('a receipt stays the same to the byte, until its client’s deletion blanks their name', async () => {
  const { api, client, service, visit, clock, pay, receiptOf } = await startPaidPractice();
  const payment = await pay({ amountMinor: 1500 });
  const issued = await receiptOf(payment);

  clock.now += 60_000;
  const other = await api.createClient({ fullName: 'Zoe Byrne' });
  const changes = [
    () =>
      api.updatePractitioner({
        displayName: 'M. Lind',
        timeZone: 'America/Los_Angeles',
        currency: 'JPY',
        phone: '',
      }),
    () =>
      api.updatePaymentSettings({
        businessName: 'New',
        registration: 'X',
        taxName: 'GST',
        taxRate: 5,
        taxNumber: '',
      }),
    () => api.updateService({ id: service.id, name: 'Reiki', durationMin: 30, taxed: false }),
    () =>
      api.updateAppointment({
        id: visit.id,
        version: 1,
        startsAt: '2030-06-05T18:00:00Z',
        overrideAvailability: true,
      }),
    () => pay({ amountMinor: -500 }),
    () => api.updateClient({ id: client.id, fullName: 'Zoë Byrne' }),
    () => api.mergeClient({ id: client.id, intoId: other.id }),
  ];
  for (const change of changes) {
    expect((await change()).code).toBeUndefined();
    expect(await receiptOf(payment)).toEqual(issued);
  }
  expect(await api.deleteClient(other)).toEqual({ status: 204 });
  expect((await receiptOf(payment)).text).toBe(issued.text.replace('Zoë Álvarez', ''));
});

test('a voided receipt keeps its number and its amounts, and says that it is void', async () => {
  const { api, pay, receiptOf } = await startPaidPractice();
  const payment = await pay({ amountMinor: 6500 });
  const issued = await receiptOf(payment);
  await api.voidPayment(payment);
  const voided = await receiptOf(payment);
  expect(textOf(issued)).not.toMatch(/void/i);
  expect(textOf(voided)).toMatch(/^Receipt 1 \(void\).* no proof that anything was paid/);
  expect(rowsOf(voided)).toEqual(rowsOf(issued));
});

test('a pack and its refund each have a receipt', async () => {
  const { api, client, receiptOf } = await startPaidPractice();
  const pack = await api.createPack({ clientId: client.id, name: 'Spring', visits: 5, priceMinor: 30_000 });
  const pay = (amountMinor) => api.createPayment({ packId: pack.id, amountMinor, method: 'transfer' });
  const [sale, refund] = [await pay(30_000), await receiptOf(await pay(-18_000))];
  expect(rowsOf(await receiptOf(sale))[0]).toEqual(['Spring Pack of 5 visits', '£300.00']);
  expect(textOf(refund)).toMatch(/^Refund receipt 2 .* Date refunded 10 June 2030 Method Transfer/);
  expect(rowsOf(refund).slice(1)).toEqual([
    ['Total refunded (GBP)', '£180.00'],
    ['VAT at 20%, included', '£30.00'],
    ['Amount without VAT', '£150.00'],
  ]);
});

test('a fee or an advance does not read as a treatment given', async () => {
  const { api, book, visit, pay, receiptOf } = await startPaidPractice();
  await api.setAppointmentStatus({ id: visit.id, version: 1, status: 'no_show', chargeMinor: 2000 });
  const coming = await book('2030-06-20T09:00:00Z');
  const firstLine = async (fields) =>
    rowsOf(await receiptOf(await pay({ amountMinor: 2000, ...fields })))[0][0];
  expect(await firstLine()).toBe('Deep tissue Fee for a missed visit on 7 June 2030, 60 min');
  expect(await firstLine({ appointmentId: coming.id })).toBe(
    'Deep tissue In advance of a visit on 20 June 2030, 60 min',
  );
});

test.each([
  ['JPY', 8000, 'JP¥8,000'],
  ['KWD', 12_750, 'KWD 12.750'],
  ['CAD', 6500, 'CA$65.00'],
])('a practice without tax or details gets a plain receipt in %s', async (currency, amountMinor, shown) => {
  const { api, book } = await startPractice({ profile: { currency } });
  const { id } = await api.createPayment({
    appointmentId: (await book(FRIDAY)).id,
    amountMinor,
    method: 'cash',
  });
  const receipt = await api.getReceipt({ id });
  expect(textOf(receipt)).toMatch(/^Receipt 1 Maya Okafor Client/);
  expect(rowsOf(receipt).slice(1)).toEqual([[`Total paid (${currency})`, shown]]);
});

test('what users typed stays text on a receipt and a statement', async () => {
  const typed = '</title><img src=x>&"';
  const { api, book, client } = await startPractice({
    profile: { displayName: typed },
    service: { name: typed },
  });
  const texts = ['businessName', 'address', 'registration', 'taxName', 'taxNumber', 'instructions'];
  await api.updatePaymentSettings({
    ...Object.fromEntries(texts.map((field) => [field, typed])),
    taxRate: 7.7,
  });
  await api.updateClient({ id: client.id, fullName: typed });
  await api.createPack({ clientId: client.id, name: typed, visits: 1, priceMinor: 1 });
  const payment = await api.createPayment({
    appointmentId: (await book(FRIDAY)).id,
    amountMinor: 1,
    method: 'cash',
  });
  for (const page of [await api.getReceipt({ id: payment.id }), await api.getStatement({ id: client.id })]) {
    expect(page.text).not.toContain('<img');
    expect(textOf(page)).toContain(`Client ${typed}`);
  }
});
