import { expect } from 'vitest';
import { startPractice } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { pageRoutes, routeOf, screenRoutes } from './support/routes';
import { SCREEN_GROUPS } from './support/screenGroups';

test('every screen and every page is among those that axe reads', async () => {
  const routes = [...screenRoutes(), ...(await pageRoutes())];
  const listed = [];
  for (const furnish of Object.values(SCREEN_GROUPS)) listed.push(...(await furnish(await startPractice())));
  const reached = listed.map(([, path]) => routeOf(path, routes));
  expect(reached).not.toContain(undefined);
  expect(routes.filter((route) => !reached.includes(route))).toEqual([]);
});

/** Tabs to a control by its name, and checks on the way that focus never lands on a hidden screen. */
async function tabTo({ page }, name) {
  for (let presses = 0; presses < 120; presses++) {
    await page.keyboard.press('Tab');
    const { label, hidden } = await page.evaluate(() => {
      const element = document.activeElement;
      return {
        label: element === document.body ? '' : (element.ariaLabel ?? element.innerText),
        hidden: !!element.closest('[aria-hidden="true"]'),
      };
    });
    expect(hidden, `focus on hidden "${label}"`).toBe(false);
    if (name.test(label)) return;
  }
  throw new Error(`The keyboard never reached ${name}`);
}

test('an appointment is booked and cancelled by keyboard alone', async ({ startWorking }) => {
  const { user, api } = await startWorking();
  const steps = [
    [/Schedule$/, 'Enter'],
    [/^New appointment/, 'Space'],
    [/Zoë/, 'Enter'],
    [/^10:00$/, 'Space'],
    [/^Save$/, 'Enter'],
  ];
  for (const [name, key] of steps) {
    await tabTo(user, name);
    await user.page.keyboard.press(key);
  }
  await user.sees('Confirmed');
  await tabTo(user, /Cancel appointment/);
  await user.page.keyboard.press('Enter');
  await user.sees('Who cancelled?');
  await user.page.keyboard.press('Escape');
  await user.seesNo('Who cancelled?');
  await user.page.keyboard.press('Enter');
  await tabTo(user, /^Yes, cancel it/);
  await user.page.keyboard.press('Enter');
  await user.sees('Cancelled by you');
  expect((await api.listAppointments()).items).toMatchObject([{ status: 'cancelled' }]);
});

test('the browser’s Back, Forward and reload keep their place, and typed text is not lost unasked', async ({
  startWorking,
}) => {
  const { user } = await startWorking();
  const { page } = user;
  await user.tab('Schedule');
  await user.choose('Week');
  await user.tap('Next week');
  await user.sees('17 Jun – 23 Jun');
  await page.waitForURL(/date=2030-06-17/);
  await page.reload();
  await user.sees('17 Jun – 23 Jun');

  await user.tab('Clients');
  await user.tap(/Zoë Álvarez/);
  await user.sees('Progress notes');
  await page.goBack();
  await user.sees('By last visit');
  await page.goForward();
  await user.tap('Edit');
  await user.type('Preferences', 'Firm pressure');
  await page.goBack();
  await user.tap('Keep editing');
  expect(await user.field('Preferences').inputValue()).toBe('Firm pressure');

  const asked = new Promise((resolve) =>
    page.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.type()))),
  );
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');
  await user.tap('Save');
  await user.sees('Progress notes');
  expect(new URL(page.url()).pathname).toMatch(/^\/clients\/[\w-]+$/);
});
