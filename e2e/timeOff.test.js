import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();

test('an evening’s blocked time is drawn, and opens from a day, a week and a month', async ({
  startWorking,
}) => {
  const { user, api } = await startWorking();
  await api.createTimeOff({ startsAt: monday('20:00'), endsAt: monday('21:30'), reason: 'Choir' });
  await api.createTimeOff({ startsAt: june(11, '22:00'), endsAt: june(12, '00:00'), reason: 'Flight' });
  await user.tab('Schedule');
  for (const [view, control, reason] of [
    ['Day', /^Time off: Choir.*20:00 – 21:30/, 'Choir'],
    ['Week', /^Time off: Flight/, 'Flight'],
    ['Month', 'Edit time off', 'Choir'],
  ]) {
    await user.choose(view);
    await user.tap(control);
    expect(await user.field('Reason').inputValue()).toBe(reason);
    await user.tap('Back');
  }
});

test('a first day that was a month out leaves one day off once it is corrected', async ({ startWorking }) => {
  const { user, api } = await startWorking();
  await user.page.goto('/settings/time-off/new');
  await user.type('First day', '2030-07-14');
  await user.type('First day', '2030-06-14');
  await user.sees('1 day off');
  await user.type('First day', '2030-07-14');
  await user.type('Last day', '2030-07-14');
  await user.type('First day', '2030-06-14');
  await user.tap('Save');
  await expect
    .poll(async () => (await api.listTimeOff()).items)
    .toMatchObject([{ startsAt: june(14, '00:00'), endsAt: june(15, '00:00') }]);
});
