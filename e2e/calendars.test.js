import { expect } from 'vitest';
import { eventAt, icsOf } from '../server/test/support/calendarHost';
import { hostForTest } from '../server/test/support/calendarPractice';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { loseReply } from './support/network';

const server = { env: { CALENDAR_HOSTS: '127.0.0.1' } };
const event = (from, to) => eventAt(monday(from), monday(to), 'SUMMARY:Dentist');

async function openCalendars(user) {
  await user.tab('Settings');
  await user.tap(/^Other calendars/);
}

test('a calendar is added, shows as Busy offline too, warns in the editor, and is removed', async ({
  startWorking,
}) => {
  const { user, api } = await startWorking({ server });
  const host = await hostForTest();
  await openCalendars(user);
  await user.tap('Add a calendar');
  await user.type('Calendar address', host.serve('/page', '<html>Sign in</html>'));
  await user.tap('Add');
  await user.sees(/gives a web page/);
  await user.type('Calendar address', host.serve('/family.ics', icsOf(event('10:00', '15:00'))));
  await user.type('Name', 'Family');
  await user.tap('Add');
  await user.sees('Today, 10:00');

  await user.page.goto('/schedule');
  await user.sees(/^Busy$/);
  await user.page.context().setOffline(true);
  await user.sees(/offline/i);
  await user.sees(/^Busy$/);
  await user.page.context().setOffline(false);
  await user.seesNo(/offline/i);

  await user.tap(/^New appointment/);
  await user.tap(/Zoë/);
  await user.sees('Busy · 10:00 – 15:00');
  expect(await user.freeTimes()).toEqual(['09:00', '15:00', '15:15', '15:30', '15:45', '16:00']);
  await user.tap('Other time');
  await user.type('Start time', '11:00');
  await user.sees('You are busy at this time in another calendar.');
  await user.tap('Save');
  await user.tap('Book anyway');
  await user.sees('Confirmed');

  const [calendar] = (await api.listCalendars()).items;
  expect((await api.refreshCalendar(calendar)).covered).toEqual([]);
  await user.page.goto(`/settings/calendars/${calendar.id}`);
  await user.tap('Remove calendar');
  await user.tap('Remove');
  await user.tab('Schedule');
  await user.sees(/Zoë/);
  await user.seesNo(/^Busy$/);
});

test('Needs you has a covered booking until it is kept or moved, and a calendar until it can be read', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking({ server });
  const host = await hostForTest();
  const publish = (answer) => host.serve('/family.ics', answer);
  const calendar = await api.createCalendar({ url: publish(icsOf()), name: 'Family' });
  await book(monday('10:00'));
  await book(monday('11:00'));
  publish(icsOf(event('10:30', '11:30')));
  await api.refreshCalendar(calendar);
  await user.sees('Today, 11:00 · You are busy then in Family');
  await user.tap(/^Keep it/);
  await user.seesNo('Today, 11:00 · You are busy then in Family');
  await user.tap(/^Move/);
  await user.choose('14:00');
  await user.tap('Save');
  await user.control('tab', 'Dashboard').waitFor();
  await user.seesNo(/^Clash/);

  publish(undefined);
  await api.refreshCalendar(calendar);
  await user.sees('Cannot be read: Family');
  await user.sees(/Nothing is at its address/);
  await user.tap('Try again: Family');
  await user.sees('Checked just now, with the same result.');
  publish(icsOf());
  await user.tap('Try again: Family');
  await user.seesNo('Cannot be read: Family');
});

test('adding again after a lost reply gives one calendar', async ({ startWorking }) => {
  const { user, api } = await startWorking({ server });
  const host = await hostForTest();
  await loseReply(user, '/calendars');
  await user.page.goto('/settings/calendars/new');
  await user.type('Calendar address', host.serve('/family.ics', icsOf()));
  await user.tap('Add');
  await user.sees(/may or may not have gone through/);
  await user.tap('Add');
  await user.sees('Next busy time');
  expect((await api.listCalendars()).items).toHaveLength(1);
});

test('the subscription address is made, names clients on request, and is turned off', async ({
  startWorking,
}) => {
  const { user, book } = await startWorking();
  await book(monday('10:00'));
  await openCalendars(user);
  await user.tap(/^Subscription address/);
  await user.tap('Make an address');
  const url = await user.page.getByText(/schedule\.ics$/).innerText();
  const feed = async () => (await fetch(url)).text();
  expect(await feed()).toContain('SUMMARY:Deep tissue');
  await user.tap('Show clients’ names', 'switch');
  await expect.poll(feed, { timeout: 15_000 }).toContain('Zoë');
  await user.sees(url);

  await user.page.reload();
  await user.sees(/it is not shown again/);
  await user.tap('Turn off');
  await user.tap('Yes, turn it off');
  await user.control('button', 'Make an address').waitFor();
  expect((await fetch(url)).status).toBe(404);
});
