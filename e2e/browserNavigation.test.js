import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

async function isAt({ page }, address, title) {
  await expect.poll(() => page.url().replace(/^http:\/\/[^/]+/, '')).toBe(address);
  await expect.poll(() => page.title()).toBe(`${title} · Wellness`);
}

test('Back and Forward retrace visits and tabs, under titles that name nobody', async ({ startWorking }) => {
  const { user, book, client } = await startWorking({ device: LAPTOP });
  const { id } = await book(monday('10:00'));
  const steps = [
    ['/', 'Dashboard'],
    [`/appointments/${id}`, 'Appointment', () => user.tap(/^Booked: Zoë/)],
    ['/services', 'Services', () => user.tab('Services')],
    ['/', 'Dashboard', () => user.tab('Dashboard')],
    ['/clients', 'Clients', () => user.tab('Clients')],
    [`/clients/${client.id}`, 'Client', () => user.tap(/^Zoë Álvarez/)],
    [`/clients/${client.id}/edit`, 'Edit client', () => user.tap('Edit')],
    ['/settings', 'Settings', () => user.tab('Settings')],
    ['/settings/places', 'Places', () => user.tap(/^Places/)],
  ];
  const retrace = async (entries, move) => {
    for (const [address, title, act] of entries) {
      await (move ?? act)?.();
      await isAt(user, address, title);
    }
  };
  await retrace(steps);
  await retrace(steps.slice(0, -1).reverse(), () => user.page.goBack());
  await retrace(steps.slice(1), () => user.page.goForward());

  await user.tap('Back');
  await isAt(user, '/settings', 'Settings');
  await user.page.goBack();
  await user.field('Full name').waitFor();
  await user.tap('Back');
  await isAt(user, `/clients/${client.id}`, 'Client');
});

test('a tab that is opened from a bookmarked screen leaves a way back', async ({ startWorking }) => {
  const { user, client } = await startWorking({ device: LAPTOP });
  await user.page.goto(`/clients/${client.id}`);
  await user.tab('Schedule');
  await isAt(user, '/schedule', 'Schedule');
  await user.page.goBack();
  await isAt(user, `/clients/${client.id}`, 'Client');
  await user.sees('Progress notes');
});

test('the Schedule keeps its week through reloads, and Back returns to the one that was left', async ({
  startWorking,
}) => {
  const { user } = await startWorking({ device: LAPTOP });
  const weekOf = (day) => `/schedule?view=week&date=2030-06-${day}`;
  await user.page.goto(weekOf(17));
  await user.sees('17 Jun – 23 Jun');
  // The tabs that are drawn ahead of time have been by then.
  await user.page.clock.runFor(2000);
  await isAt(user, weekOf(17), 'Schedule');
  await user.page.reload();
  await user.sees('17 Jun – 23 Jun');

  await user.tab('Services');
  await user.tab('Schedule');
  await user.tap('Next week');
  await isAt(user, weekOf(24), 'Schedule');
  await user.page.goBack();
  await isAt(user, '/services', 'Services');
  await user.page.goBack();
  await isAt(user, weekOf(17), 'Schedule');
  await user.sees('17 Jun – 23 Jun');
});

test('an address is kept through signing in, but not through signing out', async ({ startWorking }) => {
  const { open, email, client } = await startWorking();
  const user = await open({ ...LAPTOP, path: `/clients/${client.id}` });
  await isAt(user, '/sign-in', 'Sign in');
  await user.page.reload();
  await user.signIn(email);
  await user.sees('Progress notes');
  await isAt(user, `/clients/${client.id}`, 'Client');

  await user.tab('Settings');
  await user.tap('Sign out');
  await user.signIn(email);
  await isAt(user, '/', 'Dashboard');
});

test('rows, blocks and tabs are links that open in a new tab', async ({ startWorking }) => {
  const { user, book, client } = await startWorking({ device: LAPTOP });
  const { id } = await book(monday('10:00'));
  const opensBeside = async (control, click, address, title) => {
    const here = user.page.url();
    const [page] = await Promise.all([user.page.context().waitForEvent('page'), control.click(click)]);
    await page.waitForURL(`**${address}`);
    await isAt({ page }, address, title);
    await page.close();
    expect(user.page.url()).toBe(here);
  };
  const withKey = { modifiers: ['ControlOrMeta'] };
  await opensBeside(user.control('tab', 'Services'), { button: 'middle' }, '/services', 'Services');
  await user.tab('Schedule');
  await isAt(user, '/schedule', 'Schedule');
  await opensBeside(user.control('button', /10:00 – 11:00/), withKey, `/appointments/${id}`, 'Appointment');
  await user.tab('Clients');
  await isAt(user, '/clients', 'Clients');
  await opensBeside(user.control('button', /^Zoë Álvarez/), withKey, `/clients/${client.id}`, 'Client');
});
