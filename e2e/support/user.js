import { PASSWORD } from '../../server/test/support/apiClient';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', hasTouch: true };

/** What a person can do with a page: find things by their role and name, as a screen reader would. */
export function userOf(page) {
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
    /** Closes the page without warning, as when the app is killed, and opens a new one. */
    async reopen() {
      const next = await page.context().newPage();
      await next.goto('/');
      await page.close();
      await next.reload();
      return userOf(next);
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
  return context;
}
