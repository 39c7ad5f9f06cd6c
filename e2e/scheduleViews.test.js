import { expect } from 'vitest';
import { newPractice, ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

/** Drags a real finger, so that the browser decides between scrolling, tapping and the app's swipe. */
async function drag({ page }, [x, y], [dx, dy]) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= 8; step++)
    await touch('touchMove', { x: x + (dx * step) / 8, y: y + (dy * step) / 8 });
  await touch('touchEnd');
}

const middleOf = async (control) => {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
};

test('a sideways swipe pages each view, and opens nothing that it started on', async ({ startWorking }) => {
  const { user, book } = await startWorking();
  await book(monday('10:00'));
  await user.tab('Schedule');
  await drag(user, await middleOf(user.control('button', /Zoë/)), [-150, 10]);
  await user.sees('Tuesday 11 June');
  await drag(user, await middleOf(user.control('radio', /12 June/)), [150, 0]);
  await user.sees('Tuesday 4 June');
  await user.choose('Week');
  await drag(user, [300, 500], [-150, 0]);
  await user.sees('10 Jun – 16 Jun');
  await user.choose('Month');
  await drag(user, await middleOf(user.control('radio', /12 June/)), [150, 0]);
  await user.control('heading', 'May 2030').waitFor();
});

test('scrolling, a short drag and a shaky tap page nothing', async ({ startWorking }) => {
  const { user, book } = await startWorking({ device: { viewport: { width: 390, height: 640 } } });
  await book(monday('12:00'));
  await user.tab('Schedule');
  const block = user.control('button', /Zoë/);
  const [, before] = await middleOf(block);
  await drag(user, [250, 400], [-30, 0]);
  await drag(user, [250, 450], [-70, -120]);
  await expect.poll(async () => (await middleOf(block))[1]).toBeLessThan(before - 50);
  await user.sees('Monday 10 June');
  // A touch on a view that still glides would only stop it.
  await block.hover();
  await drag(user, await middleOf(block), [5, 2]);
  await user.control('heading', 'Appointment').waitFor();
});

test('a service’s colour marks its blocks, whose ground still follows the status', async ({
  startWorking,
}) => {
  const { user, api, book, bookOnline } = await startWorking(ONLINE);
  await book(monday('10:00'));
  await bookOnline(monday('14:00'));
  await user.tab('Services');
  await user.tap(/^Deep tissue/);
  await user.choose('Purple');
  await user.tap('Save');
  await user.tab('Schedule');
  const lookOf = (name) =>
    user.control('button', name).evaluate((block) => {
      const { borderLeftColor, backgroundColor } = getComputedStyle(block);
      return { mark: borderLeftColor, ground: backgroundColor };
    });
  // The request's banner names Mara and 14:00 too, but not the end.
  const [confirmed, requested] = [await lookOf(/Zoë.*10:00/), await lookOf(/Mara.*14:00 – 15:00/)];
  expect([confirmed.mark, requested.mark]).toEqual(['rgb(131, 72, 209)', 'rgb(131, 72, 209)']);
  expect(confirmed.ground).not.toBe(requested.ground);

  await user.tab('Services');
  await user.tap(/^Deep tissue/);
  await user.choose('No colour');
  await user.tap('Save');
  await expect.poll(async () => (await api.listServices()).items[0].color).toBeNull();
});

test('a day that looks empty points to its evening', async ({ startWorking }) => {
  const { user, book } = await startWorking();
  await book(monday('10:00'));
  await book(monday('20:00'), { overrideAvailability: true });
  await book('2030-06-11T18:00:00Z', { overrideAvailability: true });
  await user.tab('Schedule');
  await user.choose('Week');
  await user.tap('1 later');
  await user.seesNo(/^\d later/);
  await expect
    .poll(async () => (await middleOf(user.control('button', /19:00 – 20:00/)))[1])
    .toBeLessThan(760);
});

test('late in the day, tomorrow’s morning is in view, and today’s is pointed to', async ({
  startWorking,
}) => {
  const { user, book } = await startWorking({
    device: { viewport: { width: 390, height: 600 }, now: Date.parse(monday('16:20')) },
  });
  await book(monday('10:00'));
  await book('2030-06-11T08:00:00Z');
  await user.catchesUp();
  const isInView = (time) =>
    user.control('button', time).evaluate((block) => {
      const { x, y } = block.getBoundingClientRect();
      return block.contains(document.elementFromPoint(x + 8, y + 8));
    });
  await user.tab('Schedule');
  await user.sees('1 earlier');
  expect(await isInView(/10:00 – 11:00/)).toBe(false);
  await user.tap('Next day');
  await expect.poll(() => isInView(/09:00 – 10:00/)).toBe(true);
  await user.tap('Today');
  await user.tap('1 earlier');
  await expect.poll(() => isInView(/10:00 – 11:00/)).toBe(true);
  await user.choose('Week');
  await expect.poll(() => isInView(/09:00 – 10:00/)).toBe(true);
});

test('a first service is held at the only place, and its class is given an evening time at once', async ({
  startProduct,
}) => {
  const { anonymous, signedIn } = await startProduct();
  const { api, email } = await newPractice(anonymous);
  const hall = await api.createPlace({ name: 'The hall' });
  const user = await signedIn(email);
  await user.tab('Services');
  await user.tap('New service');
  await user.type('Name', 'Yoga');
  await user.type('Price (GBP)', '12');
  await user.tap('Group class', 'switch');
  await user.type('Capacity', '8');
  await user.tap('Save');
  await user.tap('Schedule a class: Yoga');
  await user.type('Start time', '18:30');
  await user.tap('Save');
  await user.tap('Schedule anyway');
  await user.sees('0 of 8 booked');
  expect((await api.listClasses()).items).toMatchObject([{ startsAt: monday('18:30'), placeId: hall.id }]);
});

test('a request shows its neighbours, and whether the client is new', async ({ startWorking }) => {
  const { user, api, book, bookOnline } = await startWorking(ONLINE);
  await bookOnline(monday('14:00'));
  const [request] = (await api.listAppointments()).items;
  await user.page.goto(`/appointments/${request.id}`);
  await user.sees('New client');
  await user.sees('Nothing else is booked that day.');

  await book(monday('10:00'));
  await book(monday('12:30'));
  const { id, version } = await book(monday('15:00'));
  await user.sees(/Before · 30 min gap\s*12:30 – 13:30 · Zoë Álvarez/);
  await user.sees(/After · no gap\s*15:00 – 16:00/);
  await api.setAppointmentStatus({ id, version, status: 'cancelled', cancelledBy: 'practitioner' });
  await user.sees(/After\s*Nothing that day/);

  const past = await book('2030-06-03T09:00:00Z', { clientId: request.clientId, overrideAvailability: true });
  await user.seesNo('New client');
  await api.setAppointmentStatus({ id: past.id, version: past.version, status: 'completed' });
  await user.sees('1 past visit');
});

test('time chips have one width, and line up in columns at any width', async ({ startWorking }) => {
  const { user } = await startWorking({ device: { locale: 'en-US' } });
  await user.tab('Schedule');
  await user.tap('Next day');
  await user.tap('New appointment');
  const chips = user.control('radiogroup', 'Free times').getByRole('radio');
  const grid = () =>
    chips.evaluateAll((all) => {
      const distinct = (side) => new Set(all.map((chip) => chip.getBoundingClientRect()[side])).size;
      return {
        columns: distinct('x'),
        widths: distinct('width'),
        height: Math.max(...all.map((chip) => chip.offsetHeight)),
      };
    });
  for (const [width, columns] of [
    [390, 4],
    [1280, 8],
    [280, 3],
    [195, 2],
  ]) {
    await user.page.setViewportSize({ width, height: 800 });
    await expect.poll(grid).toEqual({ columns, widths: 1, height: 44 });
  }
});

test('a wide window has whole names in the week and the month, and a month beside the day', async ({
  startWorking,
}) => {
  const { user, book } = await startWorking({ device: { viewport: { width: 1280, height: 800 } } });
  await book('2030-06-20T09:00:00Z');
  await user.tab('Schedule');
  await user.choose(/20 June, 1 appointment/);
  await user.control('button', /Zoë Álvarez.*10:00/).waitFor();
  await user.choose('Week');
  const block = user.control('button', /Zoë Álvarez, 10:00/);
  expect(await block.innerText()).toContain('Zoë Álvarez\n10:00 – 11:00');
  expect((await block.boundingBox()).width).toBeGreaterThan(130);
  await user.choose('Month');
  expect(await user.control('radio', /20 June/).innerText()).toContain('Zoë Álvarez');
});
