import { expect } from 'vitest';
import { PASSWORD } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

test('from sign-up to a booked appointment (acceptance 1 and 2)', async ({ startProduct }) => {
  const user = await (await startProduct()).open();
  await user.tap('Create account');
  await user.type('Email', 'maya@example');
  await user.type('Password', PASSWORD);
  await user.sees('Strength: Strong');
  await user.tap('Create account');
  await user.sees('Enter an email address like');
  await user.type('Email', ' Maya@Example.com ');
  await user.tap('Create account');

  await user.sees('Step 1 of 2');
  await user.page.reload();
  await user.type('Your name', 'Maya Okafor');
  await user.choose('Massage');
  await user.tap('Time zone: America/Los Angeles');
  await user.type('Search', 'lond');
  await user.tap(/Europe\/London/);
  await user.tap('Continue');
  await user.type('Monday until', '12:00');
  await user.tap('Finish');

  await user.sees('No appointments today');
  await user.tap('Add service');
  await user.type('Name', 'Deep tissue');
  await user.type('Price (GBP)', '1,250');
  await user.type('Buffer (minutes)', '15');
  await user.tap('Save');
  await user.sees('can be read in two ways');
  await user.type('Price (GBP)', '65,50');
  await user.tap('Save');

  await user.tab('Schedule');
  await user.tap('New appointment');
  await user.tap('New client');
  await user.type('Full name', 'Zoë Álvarez');
  await user.tap('Add client');
  await user.choose('09:00');
  await user.type('Note', 'Left shoulder');
  await user.tap('Save');
  for (const detail of ['Confirmed', '09:00 – 10:00', '£65.50', 'Left shoulder']) await user.sees(detail);

  await user.tap('Back');
  await user.control('button', /Zoë Álvarez,? 09:00 – 10:00/).waitFor();
  await user.tap('New appointment');
  expect(await user.freeTimes()).toEqual(['10:15', '10:30', '10:45', '11:00']);
});

test('a slot taken meanwhile is refused, and what was typed stays (acceptance 3)', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking();
  await user.tap('New appointment');
  await user.type('Search by name or phone', 'alv');
  await user.tap(/Zoë Álvarez/);
  await user.choose('10:30');
  await user.type('Note', 'Bring the report');
  const taken = await book(monday('10:00'));
  await user.tap('Save');
  await user.sees('overlaps another appointment');
  expect((await api.sync()).changes.appointments).toEqual([taken]);
  expect(await user.field('Note').inputValue()).toBe('Bring the report');

  await user.tap('Back');
  await user.tap('Keep editing');
  await user.choose('11:00');
  await user.tap('Save');
  await user.sees('Confirmed');
});

test('cancelling with a reason shows in the activity (acceptance 4)', async ({ startWorking }) => {
  const { user, book } = await startWorking();
  await book(monday('10:00'));
  await user.sees('1 appointment today');
  await user.tap(/Next · Today/);
  await user.tap('Cancel appointment');
  await user.choose('The client');
  await user.type('Reason', 'Has a cold');
  await user.tap('Yes, cancel it');
  await user.sees('Cancelled by the client');
  await user.sees('Has a cold');
  expect(await user.control('button', 'Edit').isDisabled()).toBe(true);
  await user.tap('Back');
  await user.sees('Cancelled: Zoë Álvarez');
  await user.sees('Today, 10:00 visit');
  await user.sees('No appointments today');
});

test('an appointment keeps its price (acceptance 7)', async ({ startWorking }) => {
  const { user, book } = await startWorking();
  const { id } = await book(monday('10:00'));
  await user.tab('Services');
  await user.tap(/Deep tissue/);
  await user.type('Price (GBP)', '70');
  await user.tap('Save');
  await user.sees('£70.00');
  await user.page.goto(`/appointments/${id}`);
  await user.sees('£65.00');
});

test('a sign-in outlives its access token, and signing out reaches every tab', async ({ startWorking }) => {
  const { user, clock, email } = await startWorking();
  clock.now += 2 * 3_600_000;
  const otherTab = await user.page.context().newPage();
  await Promise.all([otherTab.goto('/'), user.page.reload()]);
  await otherTab.getByText('No appointments today').waitFor();
  await user.tab('Settings');
  await user.tap('Sign out');
  await otherTab.getByText('Welcome back').waitFor();
  await user.signIn(email, 'wrong password');
  await user.sees('Wrong email or password');
  await user.page.context().setOffline(true);
  await user.signIn(email);
  await user.sees('No connection');
});

test('changed hours and a client added from the list reach the editor', async ({ startWorking }) => {
  const { user } = await startWorking();
  await user.tab('Clients');
  await user.tap('New client');
  await user.type('Full name', 'Theo Lind');
  await user.type('Phone', 'call me');
  await user.tap('Save');
  await user.sees('7 to 15 digits');
  await user.type('Phone', '07700 900123');
  await user.tap('Save');
  await user.sees('No past appointments.');
  await user.tap('Back');
  await user.tab('Settings');
  await user.tap(/Weekly hours/);
  await user.type('Monday from', '22:00');
  await user.type('Monday until', '02:00');
  await user.tap('Save');
  await user.sees('End after the start');
  await user.type('Monday until', '00:00');
  await user.tap('Save');
  await user.tab('Schedule');
  await user.tap('New appointment');
  await user.sees('Theo Lind');
  expect(await user.freeTimes()).toEqual(['22:00', '22:15', '22:30', '22:45', '23:00']);
});
