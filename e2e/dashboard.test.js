import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { startMailed } from './support/mailedProduct';

const buttonsOf = ({ page }, name) => page.getByRole('button', { name });

test('visits of the last two weeks wait to be marked', async ({ startWorking }) => {
  const { user, book, api } = await startWorking();
  await book('2030-05-26T09:00:00Z');
  const { id } = await book('2030-05-28T09:00:00Z');
  await user.tap(/^Complete: Zoë Álvarez, Tue 28 May/);
  await user.tap('Complete visit');
  await user.seesNo('Needs you');
  expect((await api.getAppointment({ id })).status).toBe('completed');
});

test('each first step goes once it is taken, and then the list', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  await api.deleteClient(client);
  await user.sees('Bring your clients');
  await user.tap(/^Book your first visit/);
  await user.tap('New client');
  await user.type('Full name', 'Theo Lind');
  await user.tap('Add client');
  await user.choose('10:00');
  await user.tap('Save');
  await user.sees('Confirmed');
  await user.tap('Back');
  await user.sees('First steps');
  expect(await buttonsOf(user, /^(Book your first visit|Bring your clients)/).count()).toBe(0);
  await user.tap(/^Let clients book themselves/);
  await user.tap('Deep tissue', 'switch');
  await user.tap('Back');
  await user.sees('1 appointment today');
  await user.seesNo('First steps');
});

test.for([
  ['a history', ({ book }) => book('2030-06-03T09:00:00Z')],
  ['a history older than the device keeps', ({ book }) => book('2029-06-04T09:00:00Z')],
  ['an account of three weeks', ({ user }) => user.page.clock.fastForward(21 * 86_400_000)],
])('a practice with %s has no first steps, but is asked for a service', async ([, age], { startWorking }) => {
  const practice = await startWorking();
  const { user, api, service } = practice;
  await user.sees('First steps');
  const visit = await age(practice);
  if (visit?.startsAt < '2030') await api.setAppointmentStatus({ ...visit, status: 'completed' });
  await api.updateService({ id: service.id, archived: true });
  await user.sees('Add service');
  await user.seesNo('First steps');
});

test('the last note and a debt show only on request, offline too, and fold again', async ({
  startWorking,
}) => {
  const { user, api, book, client } = await startWorking();
  await api.createNote({ clientId: client.id, body: 'Left hip is tight' });
  await api.setCharge({ id: (await book('2030-05-06T09:00:00Z')).id, version: 1, chargeMinor: 6500 });
  await book(monday('10:00'));
  await user.control('button', /^10:00\s*11:00\s*Zoë Álvarez/).waitFor();
  await user.sees('Last note and balance');
  expect(await user.page.locator('body').innerText()).not.toMatch(/Left hip|£/);
  await user.page.context().setOffline(true);
  await user.tap(/^Last note/);
  await user.sees('Left hip is tight');
  await user.sees('Owes £65.00');
  await user.tab('Services');
  await user.tab('Dashboard');
  await user.control('button', /^Last note.*Show/).waitFor();
  await user.seesNo('Left hip');
});

test('a class’s attendance is one row of Activity, which opens the class', async ({ startWorking }) => {
  const { user, api, book } = await startWorking();
  const yoga = await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 1400, capacity: 12 });
  const { startsAt } = await api.createClass({ serviceId: yoga.id, startsAt: '2030-06-09T09:00:00Z' });
  const seats = [];
  for (const fullName of ['Ana', 'Ben'])
    seats.push(
      await book(startsAt, { serviceId: yoga.id, clientId: (await api.createClient({ fullName })).id }),
    );
  for (const { id, version } of seats) await api.setAppointmentStatus({ id, version, status: 'completed' });
  await user.sees('Completed: Yoga');
  await user.seesNo('Needs you');
  expect(await buttonsOf(user, /^Completed:/).count()).toBe(1);
  await user.tap(/^Completed: Yoga/);
  await user.control('button', /^Ana.*Attended/).waitFor();
});

test('Activity shows three of its last twenty, beside the day in a wide window', async ({ startWorking }) => {
  const { user, api } = await startWorking({ device: { viewport: { width: 1280, height: 800 } } });
  for (let n = 1; n <= 22; n++) await api.createClient({ fullName: `Client ${n}` });
  await user.sees('New client: Client 22');
  expect(await buttonsOf(user, /^New client:/).count()).toBe(3);
  const day = await user.page.getByText('No appointments today').boundingBox();
  expect((await user.control('heading', 'Recent activity').boundingBox()).x).toBeGreaterThan(
    day.x + day.width,
  );
  await user.tap('Show more (17)');
  await expect.poll(() => buttonsOf(user, /^New client:/).count()).toBe(20);
});

test.for([
  ['Yes, email them', true],
  ['No, do not email them', false],
])(
  'an existing practice is asked once, and answers “%s”',
  async ([answer, messageClients], { startWorking }) => {
    const { user, api, db, book } = await startMailed(startWorking);
    await db.updateTable('practitioners').set({ askAboutMessages: 1, messageClients: 0 }).execute();
    await api.updatePractitioner({ about: 'Since 2019' });
    await book('2030-06-11T14:00:00Z');
    await user.sees('Remind for tomorrow');
    await user.tap(answer);
    await user.seesNo('Email your clients?');
    await user[messageClients ? 'seesNo' : 'sees']('Remind for tomorrow');
    expect(await api.getPractitioner()).toMatchObject({ messageClients, askAboutMessages: false });
  },
);

test('two alerts each get a banner on a phone whose clock is fast, and many become one', async ({
  startWorking,
}) => {
  const { user, bookOnline } = await startWorking({ ...ONLINE, device: { now: monday('07:20') } });
  // Banners close by themselves, so the page's time moves only a little at each look.
  await user.page.clock.pauseAt(monday('07:30'));
  const banners = () => user.page.clock.runFor(20).then(() => user.page.getByRole('alert').allInnerTexts());
  await Promise.all([bookOnline(monday('10:00')), bookOnline(monday('11:00'), { fullName: 'Theo Lind' })]);
  await expect
    .poll(banners)
    .toEqual(
      expect.arrayContaining([
        expect.stringMatching(/New request\s+Mara/),
        expect.stringMatching(/New request\s+Theo/),
      ]),
    );
  for (const time of ['12:00', '13:00', '14:00']) await bookOnline(monday(time));
  await expect.poll(banners).toEqual([expect.stringContaining('News about 5 bookings')]);
  await user.tap(/^News about/);
  await expect.poll(banners).toEqual([]);
  await user.sees('Mark all read');
});
