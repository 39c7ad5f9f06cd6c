import { expect } from 'vitest';
import { test } from './support/browserTest';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const SEARCH = 'Search by name or phone';

async function startWithClients(startWorking) {
  const practice = await startWorking({ device: LAPTOP });
  const ids = {};
  for (let number = 10; number < 50; number++)
    ids[number] = (await practice.api.createClient({ fullName: `Guest ${number}` })).id;
  const { user } = practice;
  await user.catchesUp();
  const row = (number) => user.control('button', new RegExp(`^Guest ${number}`));
  const showsClient = async (number) => {
    await user.page.waitForURL(`**/clients/${ids[number]}`);
    await row(number).and(user.page.locator('[aria-current]')).waitFor();
    await user.control('button', 'Book').waitFor();
  };
  return { ...practice, ids, row, showsClient };
}

test('the client list stands beside the open client, and keeps its search and its place', async ({
  startWorking,
}) => {
  const { user, row, showsClient } = await startWithClients(startWorking);
  await user.tab('Clients');
  await user.sees('No client is open');
  await user.type(SEARCH, 'guest');
  await row(10).hover();
  await user.page.mouse.wheel(0, 1200);
  await row(34).click();
  await showsClient(34);
  const place = await row(34).boundingBox();
  await row(35).click();
  await showsClient(35);

  await user.page.goBack();
  await user.sees('No client is open');
  await user.tab('Schedule');
  await user.field(SEARCH).waitFor({ state: 'hidden' });
  await user.tab('Clients');
  expect(await user.field(SEARCH).inputValue()).toBe('guest');
  await expect.poll(() => row(34).boundingBox()).toEqual(place);
});

test('a client’s address opens both panes, and a narrow window only the client', async ({ startWorking }) => {
  const { user, ids, showsClient } = await startWithClients(startWorking);
  await user.page.goto(`/clients/${ids[11]}`);
  await showsClient(11);
  await user.type('New note', 'Half a thought');
  await user.page.setViewportSize({ width: 390, height: 844 });
  await user.field(SEARCH).waitFor({ state: 'hidden' });
  expect(await user.field('New note').inputValue()).toBe('Half a thought');
});

test('leaving a changed form by the list or the sidebar asks first', async ({ startWorking }) => {
  const { user, row, showsClient } = await startWithClients(startWorking);
  const change = async () => {
    await user.tap('Edit');
    await user.type('Full name', 'Someone Else');
  };
  await user.tab('Clients');
  await row(10).click();
  await change();
  await row(11).click();
  await user.tap('Keep editing');
  expect(await user.field('Full name').inputValue()).toBe('Someone Else');
  await row(11).click();
  await user.tap('Discard');
  await showsClient(11);

  await change();
  await user.tab('Services');
  await user.tap('Keep editing');
  expect(await user.field('Full name').inputValue()).toBe('Someone Else');
  await user.tab('Services');
  await user.tap('Discard');
  await user.page.waitForURL('**/services');
  await user.control('heading', 'Services').waitFor();
});

test('a sheet is a dialog in the middle of the window', async ({ startWorking }) => {
  const { user, client } = await startWorking({ device: LAPTOP });
  await user.page.goto(`/clients/${client.id}`);
  await user.tap('Print, merge or archive');
  const [first, last] = await Promise.all(
    ['Close', 'Archive'].map((name) => user.control('button', name).boundingBox()),
  );
  expect(Math.abs((first.y + last.y + last.height) / 2 - LAPTOP.viewport.height / 2)).toBeLessThan(20);
});

test('the sidebar marks the tab that an address is under', async ({ startWorking }) => {
  const { user } = await startWorking({ device: LAPTOP });
  await user.page.goto('/settings/places');
  // By then the tabs beneath have mounted, on the Dashboard.
  await user.tap('Add place');
  await user.sees('Private address');
  await user.page.getByRole('tab', { name: 'Settings', selected: true }).waitFor();
});
