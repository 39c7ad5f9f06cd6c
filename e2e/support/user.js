import { expect } from 'vitest';
import { PASSWORD } from '../../server/test/support/apiClient';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', hasTouch: true };

/** The texts in the device's storage: all of them, or the one under a key. */
export const storedTexts = (page, key) =>
  page.evaluate(async (only) => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await answer(indexedDB.open('keyval-store'));
    return answer(db.transaction('keyval').objectStore('keyval').getAll(only));
  }, key);

/**
 * Runs in the page. A test clicks sooner than a person could, which the app would take for a double tap. So the page's
 * stopwatch skips half a second before each click of the mouse. Touches are left alone, for the tests of double taps.
 */
function takeTimeOverClicks() {
  const now = performance.now.bind(performance);
  let skipped = 0;
  performance.now = () => now() + skipped;
  addEventListener('pointerdown', ({ pointerType }) => (skipped += pointerType === 'mouse' ? 500 : 0), true);
}

/** What a person can do with a page: find things by their role and name, as a screen reader would. */
export function userOf(page, serverCursors) {
  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' }).last();
  const text = (words) =>
    page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const user = {
    page,
    taps: 0,
    control,
    field,
    async tap(name, role = 'button') {
      user.taps++;
      await control(role, name).click();
    },
    choose: (name) => user.tap(name, 'radio'),
    tab: (name) => user.tap(name, 'tab'),
    type: (label, value) => field(label).fill(value),
    sees: (words) => text(words).waitFor(),
    seesNo: (words) => text(words).waitFor({ state: 'detached' }),
    freeTimes: () => control('radiogroup', 'Free times').getByRole('radio').allInnerTexts(),
    /**
     * Waits until the device has stored all that the server has. A start shows the cache before it syncs, and forms
     * and sheets act on what they were opened with.
     */
    async catchesUp() {
      const isCurrent = async () => {
        const [manifest] = await storedTexts(page, 'cache.manifest');
        return (await serverCursors()).includes(manifest && JSON.parse(manifest).cursor);
      };
      await expect.poll(isCurrent, { message: 'the device has caught up' }).toBe(true);
    },
    /** Closes the page without warning, as when the app is killed, and opens a new one. */
    async reopen() {
      const next = await page.context().newPage();
      await next.goto('/');
      await page.close();
      await next.reload();
      return userOf(next, serverCursors);
    },
    async signIn(email, password = PASSWORD) {
      await user.type('Email', email);
      await user.type('Password', password);
      await user.tap('Sign in');
    },
  };
  return user;
}

/** A phone-sized browser whose zone, unless given, is far from the practice's. */
export async function openDevice(browser, { now, ...options }) {
  // Tests that hold or lose requests could not see those that pass through the app's service worker.
  const usual = { ...PHONE, timezoneId: 'America/Los_Angeles', serviceWorkers: 'block' };
  const context = await browser.newContext({ ...usual, ...options });
  context.setDefaultTimeout(30_000);
  if (now) await context.clock.setSystemTime(now);
  await context.addInitScript(takeTimeOverClicks);
  return context;
}
