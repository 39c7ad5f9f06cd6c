import { test as base, expect } from 'vitest';
import { cursorAt } from '../../server/src/sync/cursor';
import { newPractice } from '../../server/test/support/apiClient';
import { startServer } from '../../server/test/support/testServer';
import { chromiumPath, FOR_SHORT_VISITS, launchChromium } from './chromium';
import { openDevice, userOf } from './user';

const withBrowser = base.extend({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
    async ({}, provide) => {
      const browser = await launchChromium(FOR_SHORT_VISITS);
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  /** Starts the real server with the built web app. An uncaught error in any page fails the test. */
  async startProduct({ browser }, provide) {
    const errors = [];
    await provide(async (serverOptions) => {
      const started = await startServer({
        ...serverOptions,
        env: { PUBLIC_URL: '', ...serverOptions?.env },
      });
      const address = await started.server.listen({ host: '127.0.0.1', port: 0 });
      const serverCursors = async () =>
        (await started.db.selectFrom('practitioners').selectAll().execute()).map((row) =>
          cursorAt(row, row.changeCounter),
        );
      const open = async ({ path = '/', ...device } = {}) => {
        const context = await openDevice(browser, { baseURL: address, now: started.clock.now, ...device });
        context.on(
          'console',
          (message) => /Content.Security.Policy/i.test(message.text()) && errors.push(message.text()),
        );
        context.on('weberror', (error) => errors.push(error.error().stack));
        const page = await context.newPage();
        await page.goto(path);
        return userOf(page, serverCursors);
      };
      const signedIn = async (email, device) => {
        const user = await open(device);
        await user.signIn(email);
        await user.control('tab', 'Dashboard').waitFor();
        return user;
      };
      return { ...started, address, open, signedIn };
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** The same, with an onboarded practice and its practitioner signed in. */
  async startWorking({ startProduct }, provide) {
    await provide(async (options = {}) => {
      const product = await startProduct(options.server);
      const practice = await newPractice(product.anonymous, options);
      return { ...product, ...practice, user: await product.signedIn(practice.email, options.device) };
    });
  },
});

export const test = withBrowser.skipIf(!chromiumPath);
