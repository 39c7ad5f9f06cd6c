import { expect } from 'vitest';
import { everyDay } from '../server/test/support/apiClient';
import { test } from './support/browserTest';

test('clients are found by a phone in either form, a reversed name or an email', async ({ startWorking }) => {
  const { user, api } = await startWorking();
  await api.createClient({ fullName: 'John Smith', phone: '07700 900123' });
  await api.createClient({
    fullName: 'Mary Jane O’Brien',
    phone: '+44 7800 900456',
    email: 'mj@example.com',
  });
  await user.tab('Clients');
  const shown = async () =>
    (await user.page.getByRole('button', { name: /900|555/ }).allInnerTexts()).map(
      (row) => /John|Mary|Zoë/.exec(row)[0],
    );
  for (const [query, name] of [
    ['+44 7700 900123', 'John'],
    ['0780', 'Mary'],
    ['0044 7700', 'John'],
    ['maryjane', 'Mary'],
    ['Smith, John', 'John'],
    ['O‘Brien', 'Mary'],
    ['001 202', 'Zoë'],
    ['MJ@example.com', 'Mary'],
  ]) {
    await user.type('Search by name or phone', query);
    await expect.poll(shown, { message: query }).toEqual([name]);
  }

  await user.tap('New client');
  await user.type('Phone', '+44 (0)7700 900123 x12');
  await user.sees('John Smith has the same');
});

async function openZones(user) {
  await user.tab('Settings');
  await user.tap(/Time zone and currency/);
  await user.tap(/^Time zone:/);
  // The list reuses its rows, so their order in the document says nothing.
  return () =>
    user.page.getByRole('button', { name: /UTC[+−]/ }).evaluateAll((rows) => {
      const topOf = (row) => row.getBoundingClientRect().top;
      return rows.sort((a, b) => topOf(a) - topOf(b))[0]?.innerText.split('\n')[0];
    });
}

test('a zone is found by its common name, a city or a country, from data that loads only then', async ({
  startWorking,
}) => {
  const { user } = await startWorking();
  const loads = [];
  user.page.on('request', (request) => /zoneSearch/.test(request.url()) && loads.push(request));
  await user.page.reload();
  await user.sees('booked this week');
  expect(loads).toHaveLength(0);
  const firstZone = await openZones(user);
  for (const [query, zone] of [
    ['Eastern', 'America/New York'],
    ['Seattle', 'America/Los Angeles'],
    ['Delhi', 'Asia/Kolkata'],
    ['Detroit', 'America/Detroit'],
    ['india', 'Asia/Kolkata'],
    ['Germany', 'Europe/Berlin'],
    ['Kiev', 'Europe/Kyiv'],
    ['pst', 'America/Los Angeles'],
    ['bengal', 'Asia/Kolkata'],
  ]) {
    await user.type('Search', query);
    await expect.poll(firstZone, { message: query }).toBe(zone);
  }
  expect(loads).toHaveLength(1);
});

test('a zone is still found by its own name when that data cannot load', async ({ startWorking }) => {
  const { user } = await startWorking();
  await user.page.route(/zoneSearch/, (route) => route.abort());
  const firstZone = await openZones(user);
  await user.type('Search', 'new york');
  await expect.poll(firstZone).toBe('America/New York');
});

test('weeks start on Sunday for a practice in the United States', async ({ startWorking }) => {
  const { user, book } = await startWorking({ profile: { timeZone: 'America/New_York' } });
  await book('2030-06-09T14:00:00Z');
  await user.sees('1 h booked this week');
  const firstDay = () =>
    user.control('radiogroup', 'Day').getByRole('radio').first().getAttribute('aria-label');
  await user.tab('Schedule');
  await user.choose('Week');
  await user.sees('9 Jun – 15 Jun');
  expect(await firstDay()).toMatch(/Sunday,? 9 June/);
  await user.choose('Month');
  await expect.poll(firstDay).toMatch(/Sunday,? 26 May/);
  await user.tap('New appointment');
  await expect.poll(firstDay).toMatch(/Sunday,? 9 June/);
  await user.tap('Back');
  await user.tab('Settings');
  await user.tap('Weekly hours');
  await expect(user.page.getByRole('switch').first().ariaSnapshot()).resolves.toContain('Sunday');
});

test('the two halves of a repeated hour are told apart', async ({ startWorking }) => {
  const { user, api } = await startWorking({
    profile: { timeZone: 'America/New_York' },
    rules: everyDay('00:00', '03:00'),
  });
  await user.tap('New appointment');
  await user.tap(/Zoë Álvarez/);
  await user.type('Go to date', '2030-11-03');
  await user.choose('01:30 EST');
  expect((await user.freeTimes()).filter((time) => /:30/.test(time))).toEqual([
    '00:30',
    '01:30 EDT',
    '01:30 EST',
  ]);
  await user.tap('Save');
  await user.sees('Confirmed');
  await user.sees('01:30 EST – 02:30');
  expect((await api.listAppointments()).items).toMatchObject([{ startsAt: '2030-11-03T06:30:00.000Z' }]);
});

test('in Persian the Gregorian days have Gregorian months and Persian digits', async ({ startWorking }) => {
  const { user } = await startWorking({ device: { locale: 'fa-IR' } });
  await user.tab('Schedule');
  await user.sees('ژوئن ۲۰۳۰');
  expect(await user.control('radio', /۱۰ ژوئن/).innerText()).toContain('۱۰');
});
