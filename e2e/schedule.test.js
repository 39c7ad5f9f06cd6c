import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

const HOUR_HEIGHT = 72;

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Taps the free stretch with that name, so many hours after its start. */
const tapFree = (user, name, hours) =>
  user.control('button', name).click({ position: { x: 100, y: hours * HOUR_HEIGHT + 5 } });

test('time off is named in every view and in the editor', async ({ startWorking }) => {
  const { user, api } = await startWorking();
  await api.createTimeOff({ startsAt: monday('12:00'), endsAt: monday('14:00'), reason: 'Dentist' });
  await api.createTimeOff({
    startsAt: '2030-06-10T23:00:00Z',
    endsAt: '2030-06-12T23:00:00Z',
    reason: 'Holiday',
  });
  await user.tab('Schedule');
  await user.sees('Time off: Dentist');
  await user.choose(/11 June, Time off: Holiday/);
  await user.sees('Time off: Holiday. You can still book');
  await user.seesNo('No working hours');
  await user.choose('Week');
  await expect.poll(() => user.page.getByText('Holiday', { exact: true }).count()).toBe(2);
  await user.choose('Month');
  await user.sees('Time off: Holiday · 11 Jun 2030 – 12 Jun 2030');
  await user.tap('New appointment');
  await user.sees('No free times on this day');
  await user.sees('Time off: Holiday');
});

test('ten-minute visits do not cover each other', async ({ startWorking }) => {
  const { user, book } = await startWorking({ service: { durationMin: 10 } });
  for (const time of ['10:00', '10:10', '10:20', '10:30']) await book(monday(time));
  await user.tab('Schedule');
  for (const view of ['Day', 'Week']) {
    await user.choose(view);
    const blocks = user.page.getByRole('button', { name: /Zoë Álvarez.*10:\d0 –/ });
    await expect.poll(() => blocks.count()).toBe(4);
    const boxes = await Promise.all((await blocks.all()).map((block) => block.boundingBox()));
    expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
  }
});

test('a cancelled visit leaves its time free and the live one whole, and can still be opened', async ({
  startWorking,
}) => {
  const { user, book, api } = await startWorking();
  const { id, version } = await book(monday('10:00'));
  await api.setAppointmentStatus({ id, version, status: 'cancelled' });
  await user.tab('Schedule');
  await user.control('heading', 'Cancelled').waitFor();
  await tapFree(user, /^Free Mon.*09:00 – 17:00/, 1);
  await user.tap(/Zoë Álvarez/);
  await user.tap('Save');
  await user.sees('Confirmed');
  await user.tap('Back');
  const live = await user.control('button', /Confirmed.*Zoë Álvarez.*10:00 – 11:00/).boundingBox();
  const column = await user.control('button', /^Free Mon/).boundingBox();
  expect(live.width).toBeCloseTo(column.width - 2);
  await user.tap(/Zoë Álvarez.*Cancelled/);
  await user.sees('Cancelled by you');
});

test('tapped free time opens on a start at which the service fits, whichever is chosen', async ({
  startWorking,
}) => {
  const { user, book, api } = await startWorking();
  await api.createService({ name: 'Quick', durationMin: 30, priceMinor: 0 });
  await api.createService({ name: 'Ritual', durationMin: 180, priceMinor: 0 });
  await book(monday('11:00'));
  await user.tab('Schedule');
  await tapFree(user, /^Free Mon.*09:00 – 11:00/, 1.5);
  await user.sees('· 10:00 – 11:00');
  // Nothing was changed, so nothing is asked.
  await user.tap('Back');
  await tapFree(user, /^Free Mon.*09:00 – 11:00/, 1.5);
  await user.choose(/Ritual/);
  await user.sees('This service does not fit at 10:30');
  await user.choose(/Quick/);
  await user.sees('· 10:30 – 11:00');

  // A time that is lost to another device, or was chosen by hand, is never moved unasked.
  await book(monday('10:00'));
  await user.sees('This time is taken');
  await user.choose('14:00');
  await user.choose(/Deep tissue/);
  await user.sees('· 14:00 – 15:00');
});

test('a gap that starts between two quarter hours is still used', async ({ startWorking }) => {
  const { user, book } = await startWorking();
  for (const time of ['09:10', '11:10']) await book(monday(time));
  await user.tab('Schedule');
  await tapFree(user, /^Free Mon.*10:10 – 11:10/, 0.5);
  await user.sees('· 10:10 – 11:10');
});

test('a weekday keeps its split hours when it is switched off and on', async ({ startWorking }) => {
  const rules = [
    { weekday: 1, startLocal: '08:00', endLocal: '12:00' },
    { weekday: 1, startLocal: '14:00', endLocal: '19:00' },
  ];
  const { user, api } = await startWorking({ rules });
  await user.tab('Settings');
  await user.tap('Weekly hours');
  for (const day of ['Monday', 'Tuesday', 'Monday']) await user.tap(day, 'switch');
  await user.tap('Save');
  await expect
    .poll(async () => (await api.getAvailability()).rules)
    .toEqual([...rules, { weekday: 2, startLocal: '09:00', endLocal: '17:00' }]);
});

test('looking at another day in Edit keeps the time', async ({ startWorking }) => {
  const { user, book, api } = await startWorking();
  const { id } = await book(monday('10:00'));
  await user.tap(/Next · Today/);
  await user.tap('Edit');
  await user.tap('Next week');
  await user.sees(/Still set for Mon,? 10 Jun, 10:00/);
  await user.type('Note', 'Stays put');
  await user.tap('Save');
  await user.sees('Your note');
  expect(await api.getAppointment({ id })).toMatchObject({
    startsAt: monday('10:00'),
    practitionerNote: 'Stays put',
  });
});

test('the day strip follows a move that another device made', async ({ startWorking }) => {
  const { user, book, api } = await startWorking();
  const { id, version } = await book(monday('10:00'));
  await user.tap(/Next · Today/);
  await user.tap('Edit');
  await user.type('Note', 'Mine');
  await api.updateAppointment({ id, version, startsAt: '2030-06-20T13:00:00Z', practitionerNote: 'Theirs' });
  await user.tap('Save');
  await expect.poll(() => user.control('radio', /Thursday,? 20 June/).isChecked()).toBe(true);
  expect(await user.control('radio', '14:00').isChecked()).toBe(true);
});

test('another time over a completed visit is warned of', async ({ startWorking }) => {
  const { user, book, api } = await startWorking({ server: { now: monday('10:30') } });
  const { id, version } = await book(monday('10:00'));
  await api.setAppointmentStatus({ id, version, status: 'completed' });
  await user.tap('New appointment');
  await user.tap('Other time');
  await user.type('Start time', '10:45');
  await user.sees('This time overlaps a completed visit.');
});

test('a client whose visit was never marked is not said to have had none', async ({ startWorking }) => {
  const { user, book, api } = await startWorking();
  await user.tab('Clients');
  await user.choose('By last visit');
  await user.sees('No completed visits');
  const { id, version } = await book('2030-06-09T09:00:00Z');
  await user.sees('Visit not marked: Yesterday');
  await api.setAppointmentStatus({ id, version, status: 'completed' });
  await user.sees(/^Last visit: Yesterday$/);
});
