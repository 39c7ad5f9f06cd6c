import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { fillMay, rowsOfCsv, takingsOf } from '../server/test/support/takings';
import { test } from './support/browserTest';
import { interceptNext } from './support/network';

async function download(user, button) {
  const started = user.page.waitForEvent('download');
  await user.tap(button);
  const file = await started;
  const bytes = readFileSync(await file.path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes[3]).not.toBe(0xef);
  return { name: file.suggestedFilename(), text: String(bytes) };
}

const shows = (user, name) => user.control('button', name).waitFor();

test('Money appears with the first payment, and each figure opens rows that add up and download', async ({
  startWorking,
}) => {
  const practice = await startWorking();
  const { user } = practice;
  await user.sees('No appointments today');
  expect(await user.page.getByRole('button', { name: /Money/ }).count()).toBe(0);
  await fillMay(practice);
  await user.tap(/^Money\s*Income/);
  await user.sees('Nothing received');
  expect(await user.control('button', 'Next month').isDisabled()).toBe(true);
  await user.tap('Previous month');
  await user.sees('May 2030');
  await user.control('img', /Highest: 31 May 2030, £235.00/).waitFor();

  for (const [figure, total] of [
    [/^Received.*£400.00/, '£400.00 · 5 receipts'],
    [/^Tips.*£5.00/, '£5.00 · 1 receipt'],
    [/^Tax .*£80.00/, '£80.00 · 5 receipts'],
    [/^Refunds.*£20.00/, '£20.00 · 1 receipt'],
    [/^Deep tissue.*£110.00/, '£110.00 · 3 receipts'],
    [/^Five visits.*£235.00/, '£235.00 · 1 receipt'],
    [/^Completed.*4/, '4 visits'],
    [/^Time booked.*5 h 30 min of 208 h open.*3%/, '5 h 30 min · 5 appointments'],
    [/^All receipts/, '£400.00 · 7 receipts'],
  ]) {
    await user.tap(figure);
    await user.sees(total);
    await user.tap('Back');
  }

  await user.tap('List every day');
  await user.tap(/9 May.*-£20.00/);
  await user.sees('-£20.00 · 1 receipt');
  await user.tap('Back');
  await user.tap(/^Card.*£45.00/);
  const { name, text } = await download(user, 'Download as CSV');
  expect(name).toBe('payments-2030-05-01-to-2030-05-31.csv');
  expect(rowsOfCsv(text).map(({ Amount }) => Amount)).toEqual(['65.00', '-20.00']);
  await user.tap('Back');

  await user.tap(/£65.00 owed to you.*£10.00 in credit/);
  await shows(user, /Theo Lind.*£10.00 in credit/);
  await user.tap(/Zoë Álvarez.*Owes £65.00/);
  await user.page.waitForURL(`**/clients/${practice.client.id}/money`);
});

test('a week, a tax year and a range page, and stay through a reload', async ({ startWorking }) => {
  const practice = await startWorking();
  const { user } = practice;
  const { visit, pay } = takingsOf(practice);
  await fillMay(practice);
  await pay(await visit('2029-01-08T09:00:00Z'), '2029-01-08', 6500);
  await user.tap(/^Money\s*Income/);
  await user.choose('Tax year');
  await user.sees('6 Apr 2030 – 5 Apr 2031');
  await shows(user, /^Received.*£400.00/);
  await user.tap('Previous year');
  await user.tap('Previous year');
  await user.page.reload();
  await user.sees('6 Apr 2028 – 5 Apr 2029');
  await user.tap(/^Completed.*1/);
  await shows(user, /Zoë Álvarez.*8 Jan 2029/);
  await user.tap('Back');
  await user.tap('Next year');
  await user.tap('Next year');
  await user.choose('Week');
  await user.sees('10 Jun – 16 Jun 2030');

  await user.choose('Range');
  await user.type('Last day', '2030-05-08');
  await user.sees('The last day is before the first.');
  await user.type('First day', '2030-05-07');
  await shows(user, /^Received.*£120.00/);
  await user.type('First day', '');
  await user.sees('Choose both days.');
  await user.seesNo('Received');
});

test('totals follow another device, and say when they are old or missing', async ({ startWorking }) => {
  const practice = await startWorking();
  const { user, api } = practice;
  const { pay } = takingsOf(practice);
  const { owed } = await fillMay(practice);
  await user.tap(/^Money\s*Income/);
  await user.tap('Previous month');
  await shows(user, /^Received.*£400.00/);
  const payment = await pay(owed, '2030-05-21', 6500);
  await shows(user, /^Received.*£465.00/);
  await user.seesNo('owed to you');

  await user.page.context().setOffline(true);
  await user.tap('Previous month');
  await user.sees('The totals could not be loaded. They load once you are online.');
  await user.tap('Next month');
  await user.sees('These totals may be out of date');
  await user.tap(/^Received.*£465.00/);
  await user.sees('£465.00 · 6 receipts');
  expect(await user.control('button', 'Download as CSV').isDisabled()).toBe(true);

  await api.voidPayment({ id: payment.id });
  await user.page.context().setOffline(false);
  await user.sees('£400.00 · 5 receipts');
  await user.tap('Back');
  await shows(user, /^Received.*£400.00/);
  await user.seesNo('out of date');
});

test('a payment made while the totals are on their way is not missed, and a failure mends itself', async ({
  startWorking,
}) => {
  const practice = await startWorking();
  const { user } = practice;
  const { pay } = takingsOf(practice);
  const { owed } = await fillMay(practice);
  await user.tap(/^Money\s*Income/);
  await user.sees('Nothing received');
  const reports = /reports\/income\?/;
  const late = async (route) => {
    const response = await route.fetch();
    await pay(owed, '2030-05-21', 6500);
    await user.seesNo('owed to you');
    await route.fulfill({ response });
  };
  await interceptNext(user, reports, late);
  await user.tap('Previous month');
  await shows(user, /^Received.*£465.00/);

  await user.page.route(reports, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'No.' } }),
  );
  await user.choose('Tax year');
  await user.sees('The totals could not be loaded. Trying again…');
  await user.page.unroute(reports);
  await shows(user, /^Received.*£465.00/);
});

test('Export saves files for the Excel of the device’s language', async ({ startWorking }) => {
  const practice = await startWorking({ device: { locale: 'de-DE' } });
  const { user } = practice;
  await fillMay(practice, 'Ελένη Νικολάου');
  await user.tab('Settings');
  await user.tap(/^Export/);
  const clients = await download(user, 'Download clients');
  expect(clients.name).toBe('clients.csv');
  expect(
    rowsOfCsv(clients.text, ';')
      .map(({ Name }) => Name)
      .sort(),
  ).toEqual(['Zoë Álvarez', 'Ελένη Νικολάου']);

  await user.choose('Between dates');
  await user.type('First day', '2030-07-01');
  expect(await user.control('button', 'Download payments').isDisabled()).toBe(true);
  await user.type('First day', '2030-05-31');
  expect(rowsOfCsv((await download(user, 'Download payments')).text, ';')).toMatchObject([
    { Amount: '235,00' },
  ]);
});
