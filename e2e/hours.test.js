import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { addressOpenedBy, startMailed } from './support/mailedProduct';
import { loseReply } from './support/network';

const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();
const range = (startLocal, endLocal) => ({ startLocal, endLocal });
const MONDAYS = [{ weekday: 1, ...range('09:00', '17:00') }];

async function bookWeekly({ api, client, service }, startsAt, count) {
  const series = await api.createSeries({
    clientId: client.id,
    serviceId: service.id,
    startsAt,
    repeat: { unit: 'week', every: 1, count },
  });
  const { items } = await api.listAppointments({ clientId: client.id });
  return { series, visits: items.filter(({ seriesId }) => seriesId === series.id) };
}

test('a new class is offered its scheduling, and a booked service cannot become one', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking();
  await book(monday('10:00'));
  await user.tab('Services');
  await user.tap('New service');
  await user.type('Name', 'Yoga');
  await user.type('Price (GBP)', '14');
  await user.tap('Group class', 'switch');
  await user.tap('Save');
  await user.sees('Check the marked fields');
  await user.type('Capacity', '12 people');
  await user.tap('Save');
  await user.sees('Class of 12');
  await user.sees('Nobody can book it until a class is scheduled');
  await user.control('button', 'Schedule a class: Yoga').waitFor();
  const yoga = (await api.listServices()).items.find(({ name }) => name === 'Yoga');
  await api.createClass({ serviceId: yoga.id, startsAt: monday('14:00') });
  await user.seesNo('Nobody can book it');

  await user.tap(/^Deep tissue/);
  await user.tap('Group class', 'switch');
  await user.type('Capacity', '4');
  await user.tap('Save');
  await user.sees('has upcoming appointments, so it cannot become a class');
});

test('a service gets hours of its own, and loses them', async ({ startWorking }) => {
  const { user, api } = await startWorking({ rules: MONDAYS });
  const hours = async () => (await api.listServices()).items[0].hours;
  await user.tab('Services');
  await user.tap(/^Deep tissue/);
  await user.tap('Hours of its own', 'switch');
  await user.tap('Monday', 'switch');
  await user.tap('Save');
  await user.sees('Choose at least one day');
  await user.tap('Monday', 'switch');
  await user.type('Monday until', '08:00');
  await user.sees('End after the start');
  await user.type('Monday until', '12:00');
  await user.tap('Save');
  await user.sees('· Own hours');
  expect(await hours()).toEqual([{ weekday: 1, ...range('09:00', '12:00') }]);
  await user.tap(/^Deep tissue/);
  await user.tap('Hours of its own', 'switch');
  await user.tap('Save');
  await expect.poll(hours).toBe(null);
});

test('a Saturday is opened despite a lost reply, and put back', async ({ startWorking }) => {
  const { user, api } = await startWorking({ rules: MONDAYS });
  await user.page.goto('/settings/hours');
  await user.tap(/^Hours for one date/);
  await user.type('Date', '2030-06-15');
  await user.tap('Set its hours');
  await user.sees('Saturday is usually off');
  await user.tap('Open', 'switch');
  await loseReply(user, '/date-hours/2030-06-15');
  await user.tap('Save');
  await user.sees('but it was saved');
  await user.type('Saturday until', '13:00');
  await user.tap('Save');
  await user.sees('Coming dates');
  expect((await api.listDateHours({})).items).toMatchObject([
    { date: '2030-06-15', ranges: [range('09:00', '13:00')] },
  ]);
  await user.tap(/15 June.*09:00 – 13:00/);
  await user.tap('Back to weekly hours');
  await user.sees('Set its hours');
  await user.seesNo('Coming dates');
  expect((await api.listDateHours({})).items).toEqual([]);
});

test('closing a date names its visits, cancels none, and is told of a second device', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking();
  const { id } = await book(june(11, '10:00'));
  await user.page.goto('/settings/hours/dates?date=2030-06-11');
  await user.tap('Open', 'switch');
  await user.sees('1 booking falls outside these hours');
  await user.sees('Zoë Álvarez');
  await api.setDateHours({ date: '2030-06-11', ranges: [range('08:00', '12:00')] });
  await user.tap('Save');
  await user.sees('changed elsewhere: it is now 08:00 – 12:00');
  await user.tap('Save');
  await expect.poll(async () => (await api.listDateHours({})).items[0].ranges).toEqual([]);
  expect((await api.getAppointment({ id })).status).toBe('confirmed');
});

test('a series visit is cancelled with those following, and its text says so', async ({ startWorking }) => {
  const product = await startWorking();
  const { user, api, client } = product;
  const { visits } = await bookWeekly(product, june(11, '10:00'), 6);
  await user.page.goto(`/appointments/${visits[2].id}`);
  await user.sees('3 of 6');
  await user.sees('Every week on Tuesday at 10:00');
  await user.tap('Cancel appointment');
  await user.choose(/This and following/);
  await user.tap('Yes, cancel 4 visits');
  await user.sees('Cancelled by you');
  const { items } = await api.listAppointments({ clientId: client.id });
  expect(items.map(({ status }) => status)).toEqual([
    'confirmed',
    'confirmed',
    ...Array(4).fill('cancelled'),
  ]);
  expect(await addressOpenedBy(user, 'Write it as a text')).toMatch(/Also cancelled: .*2 Jul.*9 Jul.*16 Jul/);
});

test('Book again keeps a visit’s own terms and wall clock, or offers the nearest free time', async ({
  startWorking,
}) => {
  const { user, api, book, client } = await startWorking();
  const other = await api.createClient({ fullName: 'Ben Ito' });
  const own = {
    placeId: (await api.createPlace({ name: 'Garden room' })).id,
    durationMin: 45,
    priceMinor: 4000,
  };
  const { id } = await book('2030-10-15T09:00:00Z', own);
  await book('2030-10-22T08:30:00Z', { clientId: other.id });
  await book('2030-11-12T10:00:00Z');
  await user.page.goto(`/appointments/${id}`);
  await user.tap('Book again');
  await user.control('button', /22 Oct, 10:30.*1 week later · Nearest free time/).waitFor();
  await user.sees('4 weeks later · Already booked');
  await user.tap(/29 Oct, 10:00.*2 weeks later · Same time/);
  await user.tap('Save');
  await expect
    .poll(async () => (await api.listAppointments({ clientId: client.id })).items)
    .toContainEqual(expect.objectContaining({ startsAt: '2030-10-29T10:00:00.000Z', ...own }));
});

test('a seat names its class, is rebooked in one with room, and waits to be marked as one row', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking({ service: { name: 'Yoga', capacity: 2 } });
  const serviceId = (await api.listServices()).items[0].id;
  const other = await api.createClient({ fullName: 'Ben Ito' });
  for (const day of ['07', 14, 15])
    await api.createClass({ serviceId, startsAt: june(day, '10:00'), capacity: day === 14 ? 1 : 2 });
  const seat = await book(june('07', '10:00'));
  await book(june('07', '10:00'), { clientId: other.id });
  await book(june(14, '10:00'), { clientId: other.id });
  await user.sees('2 clients not marked yet');
  await user.seesNo('· Not marked');
  await user.page.goto(`/appointments/${seat.id}`);
  await user.sees('Open the class');
  await user.tap('Book again');
  await user.control('button', /15 Jun, 10:00.*Nearest free time/).waitFor();
  await user.sees('2 weeks later · Nothing free around then');
});

test('a series near its end needs you until it is let go, but not when just booked', async ({
  startWorking,
}) => {
  const product = await startWorking();
  const { user, api, signedIn, email } = product;
  const { series } = await bookWeekly(product, june(11, '10:00'), 2);
  await user.sees(/Next · Tomorrow/);
  await user.seesNo('Series ending');
  const later = await signedIn(email, { now: Date.parse(june(12, '08:00')) });
  await later.sees('Series ending: Zoë Álvarez');
  await later.control('button', 'Extend: Zoë Álvarez').waitFor();
  await later.tap('Let go: Zoë Álvarez');
  await later.seesNo('Series ending');
  expect((await api.getSeries({ id: series.id })).ended).toBe(true);
});

test('a failed mail about a series is one row', async ({ startWorking }) => {
  const product = await startMailed(startWorking);
  const { user, smtp, server } = product;
  smtp.refuseWith = 550;
  await bookWeekly(product, june(11, '10:00'), 6);
  await server.jobs.runAll();
  await user.sees('visit and 5 more');
  expect(await user.page.getByText('Confirmation not sent').count()).toBe(1);
  await user.tap('Dismiss');
  await user.seesNo('Confirmation not sent');
});

test('a year of weekly visits does not bury a client’s others', async ({ startWorking }) => {
  const product = await startWorking();
  const { user, book, client } = product;
  await bookWeekly(product, june(11, '10:00'), 52);
  await book('2030-12-05T14:00:00Z');
  await user.page.goto(`/clients/${client.id}`);
  await user.sees('5 Dec, 14:00');
  await user.tap(/51 more in this series/);
  await user.sees('2 of 52');
});
