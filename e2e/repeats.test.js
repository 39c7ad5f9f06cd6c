import { expect } from 'vitest';
import { test } from './support/browserTest';
import { interceptNext, loseReply } from './support/network';

/** In summer the practice is an hour ahead of UTC. */
const at = (day, hour) => `2030-${day}T${String(hour - 1).padStart(2, '0')}:00:00.000Z`;
const weekly = (count) => ({ unit: 'week', every: 1, count });
const visits = async (api) => (await api.listAppointments()).items;
const starts = (items) => items.map(({ startsAt }) => startsAt);
const YOGA = { name: 'Yoga', durationMin: 60, priceMinor: 1200, capacity: 2 };

async function startRepeat({ user, client, service }, count) {
  await user.page.goto(
    `/appointments/new?date=2030-06-11&time=10:00&clientId=${client.id}&serviceId=${service.id}`,
  );
  await user.tap('Repeat', 'switch');
  await user.type('Number of visits', String(count));
}

test('every date is listed, and a clash is moved and a day off skipped', async ({ startWorking }) => {
  const practice = await startWorking();
  const { user, api, book } = practice;
  await book(at('06-18', 10));
  await api.createTimeOff({ startsAt: at('06-25', 9), endsAt: at('06-25', 17) });
  await startRepeat(practice, 4);
  await user.choose('Monthly');
  await user.sees('Every month on the second Tuesday');
  await user.choose('Weekly');
  await user.sees('2 to check');
  await user.tap('Save');
  await user.sees('Nothing was saved, because of 18 Jun 2030, 25 Jun 2030.');
  await user.tap(/^Skip Tue,? 25 Jun/);
  await user.tap(/^Move Tue,? 18 Jun/);
  await user.choose('14:00');
  await user.seesNo('to check');
  await user.tap('Save');
  await user.sees('Confirmed');
  const made = (await visits(api)).filter(({ seriesId }) => seriesId);
  expect(starts(made)).toEqual([at('06-11', 10), at('06-18', 14), at('07-02', 10)]);
});

test('a date that only the server refuses is marked', async ({ startWorking }) => {
  const practice = await startWorking();
  const { user } = practice;
  await startRepeat(practice, 3);
  const json = { code: 'overlap', message: 'Nothing was saved.', dates: ['2030-06-18'] };
  await user.page.route('**/api/series', (route) => route.fulfill({ status: 409, json }));
  await user.tap('Save');
  await user.sees('Not free');
  await user.sees('1 to check');
});

test('after a lost reply and a change, the series is made once and shown as it was saved', async ({
  startWorking,
}) => {
  const practice = await startWorking();
  const { user, api } = practice;
  await startRepeat(practice, 3);
  let arrived;
  const held = new Promise((resolve) => (arrived = resolve));
  await interceptNext(user, '**/api/series', arrived);
  await user.tap('Save');
  await user.type('Number of visits', '5');
  await user.type('Note', 'Bring oil');
  const route = await held;
  await route.fetch();
  await route.abort();
  await user.sees(/3 visits · Zoë/);
  await user.tap('Done');
  await user.sees('Confirmed');
  expect((await visits(api)).map(({ practitionerNote }) => practitionerNote)).toEqual([
    'Bring oil',
    null,
    null,
  ]);
});

test('an edit changes one visit’s price and length, or moves the following too', async ({ startWorking }) => {
  const { user, api, client, service } = await startWorking();
  await api.createSeries({
    clientId: client.id,
    serviceId: service.id,
    startsAt: at('06-11', 10),
    repeat: weekly(3),
  });
  const [first, second] = await visits(api);
  await user.page.goto(`/appointments/${first.id}/edit`);
  await user.tap('Change price or length');
  await user.type('Price (GBP)', '£42,50');
  await user.type('Duration (minutes)', '90 min');
  await user.sees('Only this visit changes');
  await user.tap('Save');
  await user.seesNo('Edit appointment');
  await user.page.goto(`/appointments/${second.id}/edit`);
  await user.choose('14:00');
  await user.choose('This and following');
  await user.sees('This and 1 later visit move');
  await user.tap('Save');
  await user.seesNo('Edit appointment');
  expect(await visits(api)).toMatchObject([
    { startsAt: at('06-11', 10), priceMinor: 4250, durationMin: 90 },
    { startsAt: at('06-18', 14), priceMinor: 6500, durationMin: 60 },
    { startsAt: at('06-25', 14) },
  ]);
});

test('this and following lists every date, with a clash and one that was moved alone on top', async ({
  startWorking,
}) => {
  const { user, api, book, client, service } = await startWorking();
  const terms = { clientId: client.id, serviceId: service.id, priceMinor: 5000, durationMin: 45 };
  const { id } = await api.createSeries({ ...terms, startsAt: at('06-11', 10), repeat: weekly(5) });
  const standing = async () =>
    starts((await visits(api)).filter(({ seriesId, status }) => seriesId && status !== 'cancelled'));
  const [first, second, third] = await visits(api);
  await api.updateAppointment({ id: third.id, version: 1, startsAt: at('06-27', 10) });
  await book(at('07-02', 14));
  await user.page.goto(`/appointments/${first.id}/edit`);
  await user.choose('14:00');
  await user.choose('This and following');
  await user.sees('This and 3 later visits move, and 1 stays · 1 to check');
  await user.sees('Keeps its time, as it was moved alone');
  await user.sees(/From Tue,? 9 Jul, 10:00/);
  await user.tap(/^Move Tue,? 2 Jul/);
  await user.choose('16:00');
  await user.tap(/^Skip Tue,? 18 Jun/);
  await user.seesNo('to check');
  await user.tap('Save');
  await user.seesNo('Edit appointment');
  expect(await standing()).toEqual([
    at('06-11', 14),
    at('06-18', 10),
    at('06-27', 10),
    at('07-02', 16),
    at('07-09', 14),
  ]);

  await user.page.goto(`/series/${id}/extend`);
  await user.sees('45 min · £50');
  await user.sees('Every week on Tuesday at 14:00');
  await user.page.goto('/');
  await user.sees('Series moved: Zoë');

  await user.page.goto(`/appointments/${second.id}`);
  await user.tap('Cancel appointment');
  await user.choose(/This and following/);
  await user.tap(/^Keep Thu,? 27 Jun/);
  await user.tap('Yes, cancel 3 visits');
  await expect.poll(standing).toEqual([at('06-11', 14), at('06-27', 10)]);
});

test('a new price for the following points out a visit that has its own, which can be skipped', async ({
  startWorking,
}) => {
  const { user, api, client, service } = await startWorking();
  await api.createSeries({
    clientId: client.id,
    serviceId: service.id,
    startsAt: at('06-11', 10),
    repeat: weekly(3),
  });
  const [first, second] = await visits(api);
  await api.updateAppointment({ id: second.id, version: 1, priceMinor: 3000, durationMin: 30 });
  await user.catchesUp();
  await user.page.goto(`/appointments/${first.id}/edit`);
  await user.tap('Change price or length');
  await user.type('Price (GBP)', '70');
  await user.control('radio', /60 min · £70/).waitFor();
  await user.choose('This and following');
  await user.sees('Check these first');
  await user.sees(/^Keeps its time · Loses its own price$/);
  await user.tap(/^Skip Tue,? 18 Jun/);
  await user.tap('Save');
  await user.seesNo('Edit appointment');
  expect((await visits(api)).map(({ priceMinor }) => priceMinor)).toEqual([7000, 3000, 7000]);
});

test('a visit from before its series moved says that it has', async ({ startWorking }) => {
  const { user, api, client, service } = await startWorking();
  await api.createSeries({
    clientId: client.id,
    serviceId: service.id,
    startsAt: at('06-11', 10),
    repeat: weekly(3),
  });
  const [first, second] = await visits(api);
  await api.updateAppointment({ id: second.id, version: 1, startsAt: at('06-18', 14), scope: 'following' });
  await user.catchesUp();
  await user.page.goto(`/appointments/${first.id}`);
  await user.sees('The series has moved to every week on Tuesday at 14:00');
  await user.page.goto(`/appointments/${second.id}`);
  await user.sees(/^Every week on Tuesday at 14:00/);
});

test.for([
  { kind: 'appointments', button: 'Cancel appointment', route: 'status', call: 'setAppointmentStatus' },
  { kind: 'classes', button: 'Cancel class', route: 'cancel', call: 'cancelClass' },
])(
  'later $kind that stand, since the first was cancelled elsewhere, are pointed out',
  async ({ kind, button, route, call }, { startWorking }) => {
    const { user, api, client, service } = await startWorking({ service: kind === 'classes' ? YOGA : {} });
    const repeating = {
      clientId: client.id,
      serviceId: service.id,
      startsAt: at('06-11', 10),
      repeat: weekly(3),
    };
    await (kind === 'classes' ? api.createClass : api.createSeries)(repeating);
    const [first, second] = kind === 'classes' ? (await api.listClasses()).items : await visits(api);
    await user.catchesUp();
    await user.page.goto(`/${kind}/${first.id}`);
    await user.tap(button);
    await user.choose(/This and following/);
    await interceptNext(user, `**/api/${kind}/*/${route}`, async (held) => {
      await api[call]({ id: first.id, version: 1, status: 'cancelled' });
      await held.continue();
    });
    await user.tap(/^Yes, cancel 3/);
    await user.sees(/^2 (visits|classes) not cancelled/);
    await user.tap('Open the next one');
    await user.page.waitForURL(`**/${kind}/${second.id}`);
    await user.tap(button);
    await user.choose(/This and following/);
    await user.control('button', /^Yes, cancel 2/).waitFor();
  },
);

test('free times follow classes and a service’s hours, and free time can be blocked', async ({
  startWorking,
}) => {
  const hours = [{ weekday: 2, startLocal: '09:00', endLocal: '12:00' }];
  const { user, api } = await startWorking({ service: { hours } });
  await api.createClass({ serviceId: (await api.createService(YOGA)).id, startsAt: at('06-11', 10) });
  await user.page.goto('/appointments/new?date=2030-06-11&time=09:00');
  await expect.poll(user.freeTimes).toEqual(['09:00', '11:00']);
  await user.tap('Block this time');
  await user.page.waitForURL(/time-off\/new\?date=2030-06-11&time=09/);
});

test('a weekly class is scheduled, given a regular, moved and extended', async ({ startWorking }) => {
  const practice = await startWorking();
  const { user, api, client } = practice;
  const yoga = await api.createService(YOGA);
  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  const classes = async () => (await api.listClasses()).items;
  await user.page.goto(`/appointments/new?date=2030-06-11&time=10:00&serviceId=${yoga.id}`);
  await user.tap('Schedule a class');
  await user.tap('Repeat', 'switch');
  await user.type('Number of classes', '2');
  await user.tap('Save');
  await expect.poll(async () => starts(await classes())).toEqual([at('06-11', 10), at('06-18', 10)]);

  await user.page.goto(`/appointments/new?date=2030-06-11&clientId=${client.id}&serviceId=${yoga.id}`);
  await user.choose(/^10:00.*2 places left/);
  await user.tap('Repeat', 'switch');
  await user.type('Number of visits', '3');
  await user.sees(/^No class$/);
  await user.type('Number of visits', '2');
  await user.tap('Save');
  await user.sees('Confirmed');

  const [{ id, seriesId }] = await classes();
  await user.page.goto(`/classes/${id}/edit`);
  await user.choose('15:00');
  await user.choose('This and following');
  await user.sees(/From Tue,? 18 Jun, 10:00/);
  await user.sees(/Email Zoë|Zoë Álvarez is not emailed/);
  await user.tap('Save');
  await user.seesNo('Edit class');
  expect(starts(await visits(api))).toEqual([at('06-11', 15), at('06-18', 15)]);

  await user.catchesUp();
  await user.page.goto(`/series/${seriesId}/extend`);
  await user.type('Number of classes', '2');
  await loseReply(user, '/series/*/extend');
  await user.tap('Add these dates');
  await user.sees('these dates are saved');
  expect(starts(await classes()).slice(2)).toEqual([at('06-25', 15), at('07-02', 15)]);
});
