import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { everyDay, newPractice } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { loseReply } from './support/network';

const TOMORROW = '2030-06-11T09:00:00.000Z';

test('a visit can be completed only once it has started (acceptance 5)', async ({ startWorking }) => {
  const { user, book, clock, api } = await startWorking();
  const other = await api.createService({ name: 'Back', durationMin: 30, priceMinor: 0 });
  const { id } = await book(monday('07:30'), { overrideAvailability: true });
  await user.page.goto(`/appointments/${(await book(TOMORROW, { serviceId: other.id })).id}`);
  await user.sees('Confirmed');
  await user.seesNo('Mark completed');

  await user.page.goto(`/appointments/${id}`);
  await user.sees('Confirmed');
  await user.seesNo('No-show');
  clock.now = Date.parse(monday('07:30'));
  await user.page.clock.fastForward('30:00');
  await user.tap('Mark completed');
  await user.tap('Complete visit');
  await user.tap('Book again');
  await user.tap('Another time');
  expect(await user.control('radio', /Deep tissue/).isChecked()).toBe(true);
  expect((await api.getAppointment({ id })).status).toBe('completed');
});

test('the second of two saves is told of the first, and keeps what was typed (acceptance 9)', async ({
  startWorking,
}) => {
  const { user, signedIn, email, book, api } = await startWorking();
  const { id } = await book(monday('10:00'));
  const other = await signedIn(email, { timezoneId: 'Pacific/Auckland' });
  for (const device of [user, other]) {
    await device.tap(/Next · Today/);
    await device.tap('Edit');
  }
  await user.choose('11:00');
  await user.type('Note', 'From the phone');
  await user.tap('Save');
  await user.sees('Your note');
  await other.type('Note', 'From the tablet');
  await other.tap('Save');
  await other.sees('This appointment changed elsewhere');
  await other.sees('Saved elsewhere: “From the phone”');
  await other.tap('Save');
  await other.sees('Your note');
  expect(await api.getAppointment({ id })).toMatchObject({
    startsAt: monday('11:00'),
    practitionerNote: 'From the tablet',
  });
});

test('a returning client is booked in five taps or fewer, and moved in four', async ({ startWorking }) => {
  const { user, book, api, client } = await startWorking();
  const stones = await api.createService({ name: 'Hot stones', durationMin: 90, priceMinor: 9000 });
  await book('2030-06-03T09:00:00Z', { serviceId: stones.id });
  await user.catchesUp();
  await user.tab('Schedule');
  user.taps = 1;
  await user.control('button', /^Free Mon/).click({ position: { x: 100, y: 2 * 72 + 10 } });
  await user.tap(/Zoë Álvarez/);
  await user.tap('Save');
  await user.sees('Confirmed');
  await user.sees('11:00 – 12:30');
  expect(user.taps).toBeLessThanOrEqual(5);

  user.taps = 0;
  await user.tap('Edit');
  await user.choose(/Wednesday,? 12 June/);
  await user.choose('14:00');
  await user.tap('Save');
  await user.sees('12 June 2030');
  expect(user.taps).toBeLessThanOrEqual(4);
  expect((await api.listAppointments({ clientId: client.id })).items[1]).toMatchObject({
    startsAt: '2030-06-12T13:00:00.000Z',
    serviceId: stones.id,
  });
});

test.for([
  ['Europe/Berlin', '2030-06-10', '10:00', '2030-06-10T08:00:00.000Z', '10 June 2030'],
  ['America/New_York', '2030-11-04', '09:00', '2030-11-04T14:00:00.000Z', '4 November 2030'],
])(
  'a date picked in Los Angeles for a practice in %s is that date',
  async ([timeZone, date, time, stored, shown], { startWorking }) => {
    const { user, api } = await startWorking({
      profile: { timeZone },
      server: { now: '2030-06-05T02:00:00Z' },
    });
    await user.tap('New appointment');
    await user.tap(/Zoë Álvarez/);
    await user.type('Go to date', date);
    await user.choose(time);
    await user.tap('Save');
    await user.sees(shown);
    await user.sees(`${time} –`);
    expect((await api.listAppointments()).items).toMatchObject([{ startsAt: stored }]);
  },
);

test('another time warns, and can be booked anyway', async ({ startWorking }) => {
  const { user } = await startWorking({ rules: everyDay('09:00', '12:00') });
  await user.tap('New appointment');
  await user.tap(/Zoë Álvarez/);
  await user.tap('Other time');
  await user.type('Start time', '23:00');
  await user.sees('Outside your working hours');
  await user.tap('Save');
  await user.tap('Book anyway');
  await user.sees('Confirmed');
  await user.page.goto('/schedule');
  await user.choose('Week');
  await expect
    .poll(() => user.page.getByRole('button', { name: /Zoë Álvarez,? 23:00 – 00:00/ }).count())
    .toBe(1);
});

test('a create whose reply was lost is neither doubled nor stale', async ({ startWorking }) => {
  const { user, api } = await startWorking();
  await loseReply(user, '/appointments');
  await user.tap('New appointment');
  await user.tap(/Zoë Álvarez/);
  await user.choose('10:00');
  await user.tap('Save');
  await user.sees('No connection');
  await user.choose('10:30');
  await user.tap('Save');
  await user.sees('Confirmed');
  expect((await api.listAppointments()).items).toMatchObject([{ startsAt: monday('10:30') }]);
});

test('requests wait on the Dashboard, to be accepted or declined', async ({ startWorking }) => {
  const { user, book, db, api } = await startWorking();
  for (const time of ['10:00', '14:00']) await book(monday(time));
  await db
    .updateTable('appointments')
    .set({ status: 'requested', stamp: 99, clientNote: 'Stiff neck' })
    .execute();
  await db.updateTable('practitioners').set({ changeCounter: 99 }).execute();
  await user.page.reload();
  await user.sees('Needs you');
  await user.tap(/Today, 10:00 ·.*Answer/);
  await user.sees('Stiff neck');
  await user.tap('Accept');
  await user.sees('Confirmed');

  const download = user.page.waitForEvent('download');
  await user.tap('Add to device calendar');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('DTSTART:20300610T090000Z');

  await user.tap('Back');
  await user.tap(/Today, 14:00 ·.*Answer/);
  await user.tap('Decline');
  await user.tap('Yes, decline it');
  await user.sees('Cancelled by you');
  expect((await api.listAppointments()).items.map(({ status }) => status)).toEqual([
    'confirmed',
    'cancelled',
  ]);
});

test('history older than the cache loads when it is looked at', async ({ startProduct }) => {
  const { anonymous, signedIn } = await startProduct();
  const { email, book } = await newPractice(anonymous);
  await book('2029-02-14T10:00:00Z');
  const user = await signedIn(email);
  await user.tab('Schedule');
  await user.choose('Month');
  await user.type('Go to date', '2029-01-14');
  await user.tap('Next month');
  await user.tap(/Zoë Álvarez/);
  await user.page.reload();
  await user.sees('14 February 2029');
  await user.tap('Back');
  await user.sees('No appointments today');
});
