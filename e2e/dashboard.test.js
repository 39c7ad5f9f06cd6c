import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { startMailed } from './support/mailedProduct';

test('visits of the last two weeks wait to be marked, and a new practice is pointed to its page', async ({
  startWorking,
}) => {
  const { user, book, api } = await startWorking();
  await book('2030-05-26T09:00:00Z');
  const { id } = await book('2030-05-28T09:00:00Z');
  await user.tap(/^Complete: Zoë Álvarez, Tue 28 May/);
  await user.tap('Complete visit');
  await user.seesNo('Needs you');
  expect((await api.getAppointment({ id })).status).toBe('completed');

  await user.tap(/^Let clients book themselves/);
  await user.tap('Deep tissue', 'switch');
  await user.tap('Back');
  await user.sees('No appointments today');
  await user.seesNo('Let clients book themselves');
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
    await user.seesNo('Needs you');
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
