import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { storedTexts, userOf } from './support/user';

const BANNER = 'Offline — showing saved data';

const storedText = async ({ page }) => (await storedTexts(page)).join();

/** The page still loads, but the API does not answer. Returns the function that ends the outage. */
async function cutApi({ page }) {
  await page.context().route('**/api/**', (route) => route.abort());
  await page.reload();
  return () => page.context().unroute('**/api/**');
}

test('the schedule and search work in airplane mode and after a reload (acceptance 8)', async ({
  startWorking,
}) => {
  const { user, book, api } = await startWorking();
  await api.createClient({ fullName: 'Theo Lind' });
  await book(monday('10:00'));
  await user.catchesUp();
  const expectSavedSchedule = async () => {
    await user.tab('Schedule');
    await user.sees(BANNER);
    await user.control('button', /Zoë Álvarez,? 10:00 – 11:00/).waitFor();
    expect(await user.control('button', 'New appointment').isDisabled()).toBe(true);
  };
  await user.page.context().setOffline(true);
  await expectSavedSchedule();
  await user.page.context().setOffline(false);
  await user.seesNo(BANNER);

  const reconnect = await cutApi(user);
  await expectSavedSchedule();
  await user.type('Go to date', '2029-06-10');
  await user.sees('Older appointments are not saved on this device');
  await user.tab('Clients');
  await user.type('Search by name or phone', 'ÁLV');
  await user.seesNo('Theo Lind');
  await user.tap(/Zoë Álvarez/);
  expect(await user.control('button', 'Edit').isDisabled()).toBe(true);
  await reconnect();
  await user.sees('No past appointments.');
  await user.seesNo(BANNER);
});

test('notes from two offline tabs, and a half-typed one, survive reloads and arrive once', async ({
  startWorking,
}) => {
  const { user, api, client, clock } = await startWorking();
  await user.tap(/New client: Zoë/);
  await user.catchesUp();
  const reconnect = await cutApi(user);
  const otherTab = userOf(await user.page.context().newPage());
  await otherTab.page.goto(`/clients/${client.id}`);
  for (const [tab, body] of [
    [user, 'From the first tab'],
    [otherTab, 'From the second tab'],
  ]) {
    await tab.type('New note', body);
    await tab.tap('Add note');
    // The second tab shows the first one's note as pending too. The button goes once its own is stored.
    await tab.control('button', 'Add note').waitFor({ state: 'detached' });
    await tab.sees('Pending');
  }
  await otherTab.page.close();
  await user.type('New note', 'Half a thou');
  await expect.poll(() => storedText(user)).toContain('Half a thou');
  await user.page.reload();
  await user.sees('From the second tab');
  expect(await user.field('New note').inputValue()).toBe('Half a thou');

  const writtenBy = clock.now + 10 * 60_000;
  clock.now += 30 * 60_000;
  await reconnect();
  await user.seesNo('Pending');
  const { items } = await api.listNotes({ clientId: client.id });
  expect(items.map(({ body }) => body).sort()).toEqual(['From the first tab', 'From the second tab']);
  expect(items.every(({ createdAt }) => Date.parse(createdAt) < writtenBy)).toBe(true);
});

test('a refused note stays in view with its reason, and signing out warns of it', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  await user.tap(/New client: Zoë/);
  await user.catchesUp();
  const reconnect = await cutApi(user);
  await user.type('New note', 'Knee much better');
  await user.tap('Add note');
  await user.tap('Back');
  await api.deleteClient(client);
  await reconnect();
  await user.tap(/^1 note not saved/);
  await user.sees('The note on Zoë Álvarez was refused. This client does not exist.');
  await user.sees('Knee much better');

  await user.tab('Settings');
  await user.tap('Sign out');
  await user.sees('1 note not sent yet');
  await user.tap('Sign out and erase');
  await expect.poll(() => storedText(user)).toBe('');
});
