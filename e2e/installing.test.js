import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { buildServiceWorker } from '../scripts/buildServiceWorker';
import { monday, temporaryFolder } from '../server/test/support/testServer';
import { test } from './support/browserTest';

const device = { serviceWorkers: 'allow' };

const untilStored = ({ page }) =>
  page.evaluate(async () => {
    const { active } = await navigator.serviceWorker.ready;
    if (active.state !== 'activated') await new Promise((resolve) => (active.onstatechange = resolve));
  });

test('the web build can be installed, and starts signed in with its cache while the server is down', async ({
  startWorking,
}) => {
  const { user, book, slug, server } = await startWorking({ device, service: { bookableOnline: true } });
  await book(monday('10:00'));
  await user.sees('Zoë Álvarez');
  await untilStored(user);
  const devtools = await user.page.context().newCDPSession(user.page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await user.page.goto(`/book/${slug}`);
  await user.page.getByRole('link', { name: /Deep tissue/ }).waitFor();

  server.server.close();
  server.server.closeAllConnections();
  await user.page.goto('/clients');
  await user.sees('Offline — showing saved data');
  await user.sees('Zoë Álvarez');
});

test('an update waits until it is asked for, and a draft outlasts it', async ({ startWorking }) => {
  const webRoot = temporaryFolder();
  cpSync(join(import.meta.dirname, '../dist/web'), webRoot, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const { user, client } = await startWorking({ device, server: { webRoot } });
  await untilStored(user);
  await user.page.goto(`/clients/${client.id}`);
  await user.type('New note', 'Half a thou');

  const page = join(webRoot, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', '<title>Newer '));
  rmSync(join(webRoot, 'service-worker.js'));
  await buildServiceWorker(webRoot);
  await user.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const isWaiting = async () => !!(await navigator.serviceWorker.ready).waiting;
  await expect.poll(() => user.page.evaluate(isWaiting)).toBe(true);
  expect(await user.page.title()).toBe('Client · Wellness');
  await user.tap('Back');
  await user.tap('Update');
  await expect.poll(() => user.page.title().catch(String)).toBe('Dashboard · Newer Wellness');
  await user.tap(/New client: Zoë/);
  await expect.poll(() => user.field('New note').inputValue()).toBe('Half a thou');
});
