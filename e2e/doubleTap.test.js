import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { holdCall } from './support/network';

/** A finger over a control. The page's clock stands still, so only `waits` lets time pass. */
async function fingerOver({ page }, control, across = 0.5) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const point = [x + width * across, y + height / 2];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  return {
    isOver: (other) =>
      other.evaluate((element, at) => element.contains(document.elementFromPoint(...at)), point),
    taps: () => page.touchscreen.tap(...point),
    waits: (ms) => page.clock.runFor(ms),
  };
}

test('a tap on what replaces a slow button is ignored, until there was time to see it', async ({
  startWorking,
}) => {
  const { user, book } = await startWorking();
  await book(monday('10:00'));
  await user.page.goto('/schedule/2030-06-10/cancel');
  const cancel = user.control('button', 'Yes, cancel 1 appointment');
  await cancel.waitFor();
  const letThrough = await holdCall(user, '/time-off');
  const finger = await fingerOver(user, cancel);
  await finger.taps();
  await finger.waits(900);
  await letThrough();
  const done = user.control('button', 'Done');
  await expect.poll(() => finger.waits(1).then(() => done.isVisible())).toBe(true);
  await finger.taps();
  await finger.waits(400);
  expect(await done.isVisible()).toBe(true);
  await finger.taps();
  await done.waitFor({ state: 'hidden' });
});

test('a double tap neither closes the sheet that it opens, nor goes back twice', async ({ startWorking }) => {
  const { user } = await startWorking();
  await user.tab('Clients');
  await user.tap(/Zoë Álvarez/);
  await user.tap('Print, merge or archive');
  await user.tap('Close');
  const opener = await fingerOver(user, user.control('button', 'Print, merge or archive'));
  await opener.taps();
  await opener.waits(150);
  await opener.taps();
  await opener.waits(500);
  expect(await user.control('button', 'Archive').isVisible()).toBe(true);
  await user.page.clock.resume();
  await user.tap('Close');

  await user.tap('Edit');
  await user.field('Full name').waitFor();
  const back = await fingerOver(user, user.control('button', 'Back'));
  await back.taps();
  await back.waits(150);
  await back.taps();
  await back.waits(500);
  expect(await user.control('button', 'Edit').isVisible()).toBe(true);
});

test('quick taps on one control all count, and so do keys', async ({ startWorking }) => {
  const { user } = await startWorking();
  await user.tab('Schedule');
  await user.choose('Week');
  const finger = await fingerOver(user, user.control('button', 'Next week'));
  for (let taps = 0; taps < 3; taps++) await finger.taps();
  await user.sees('1 Jul – 7 Jul');
  await user.control('button', 'Today').press('Enter');
  await user.control('button', 'Previous week').press('Enter');
  await user.sees('3 Jun – 9 Jun');
});

test('a double tap on a register’s payment does not undo it', async ({ startWorking }) => {
  const { user, api, book, service } = await startWorking({
    service: { capacity: 5 },
    server: { now: monday('12:00') },
  });
  const { id } = await api.createClass({ serviceId: service.id, startsAt: monday('11:00') });
  await book(monday('11:00'));
  await user.catchesUp();
  await user.page.goto(`/classes/${id}`);
  await user.tap('Take payments');
  const finger = await fingerOver(user, user.control('button', /^Transfer: Zoë/), 0.9);
  await finger.taps();
  const undo = user.control('button', /^Undo “Transfer”/);
  await expect.poll(() => finger.waits(1).then(() => undo.isVisible())).toBe(true);
  expect(await finger.isOver(undo)).toBe(true);
  await finger.taps();
  await finger.waits(1000);
  expect(await undo.isEnabled()).toBe(true);
  expect((await api.listPayments()).items).toMatchObject([{ method: 'transfer', voidedAt: null }]);
});
