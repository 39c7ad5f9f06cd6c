import { expect } from 'vitest';
import { ONLINE, PASSWORD } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { addressOpenedBy, startMailed } from './support/mailedProduct';
import { holdCall, loseReply } from './support/network';

const weekly = (count) => ({ repeat: { unit: 'week', every: 1, count } });

async function withYoga(product) {
  const { api } = product;
  const { id: serviceId } = await api.createService({
    name: 'Yoga',
    durationMin: 60,
    priceMinor: 1400,
    capacity: 12,
  });
  return {
    ...product,
    schedule: (startsAt, fields) => api.createClass({ serviceId, startsAt, ...fields }),
    seat: ({ startsAt }, { id }) => api.createAppointment({ serviceId, startsAt, clientId: id }),
    statuses: async () => (await api.listAppointments()).items.map(({ status }) => status).sort(),
  };
}

test('a class is one entry, empty or not, and counts once', async ({ startWorking }) => {
  const { user, api, client, book, schedule, seat } = await withYoga(await startWorking());
  const first = await schedule(monday('10:00'));
  await schedule(monday('12:00'));
  const off = await schedule(monday('14:00'));
  const ben = await api.createClient({ fullName: 'Ben Ode' });
  for (const each of [first, off]) for (const who of [client, ben]) await seat(each, who);
  await api.cancelClass({ id: off.id, version: off.version });
  await book(monday('16:00'));
  await user.sees('1 appointment and 2 classes today');
  await user.sees('3 h booked this week');
  await user.control('button', /^Next.*Yoga.*2 of 12/).waitFor();

  await user.tab('Schedule');
  await user.control('button', /^Free.*11:00 – 12:00/).waitFor();
  await user.control('button', /^Free.*13:00 – 16:00/).waitFor();
  await user.sees('14:00 – 15:00 · Class cancelled');
  await user.choose('Month');
  await user.sees('12:00 – 13:00 · 0 of 12');
  await user.choose('Week');
  await user.tap(/^Yoga, 10:00 – 11:00 · 2 of 12/);
  await user.tap(/^Ben Ode/);
  await user.control('heading', 'Appointment').waitFor();
});

test('the register points out one person who holds several places', async ({ startWorking }) => {
  const { user, api, client, schedule, seat, bookOnline } = await withYoga(await startWorking(ONLINE));
  const yoga = await schedule(monday('15:00'));
  const { serviceId } = yoga;
  await api.updateService({ id: serviceId, bookableOnline: true });
  await seat(yoga, client);
  await bookOnline(monday('15:00'), { serviceId, fullName: 'Mara Lind' });
  await user.page.goto(`/classes/${yoga.id}`);
  await user.sees('2 of 12 booked');
  await user.seesNo(/\d places/);
  for (const fullName of ['mara lind', 'Theo Lind'])
    await bookOnline(monday('15:00'), { serviceId, fullName });
  await user.sees('Mara Lind has 2 places.');
  await user.sees('3 places were booked online by lind@example.com.');
});

test('a term of a weekly class is run through the register', async ({ startWorking }) => {
  const { user, api, client, schedule, seat, anonymous, signedIn, email, clock } = await withYoga(
    await startWorking(),
  );
  await schedule(monday('10:00'), weekly(3));
  const term = (await api.listClasses()).items;
  const ben = await api.createClient({ fullName: 'Ben Ode' });
  for (const each of term) await seat(each, ben);
  for (const each of term.slice(1)) await seat(each, client);
  await user.page.goto(`/classes/${term[0].id}`);
  await user.sees('1 of 12 booked');
  await user.seesNo(/^Mark /);
  await user.tap('Add client');
  await user.type('Search by name or phone', 'ben');
  await user.sees('Already in this class');
  await user.type('Search by name or phone', 'zoe');
  await user.tap(/^Zoë/);
  await loseReply(user, '/appointments');
  await user.tap('Add to class');
  await user.sees('2 of 12 booked');
  await user.page.context().close();

  for (const [week, each] of term.entries()) {
    clock.now = Date.parse(each.startsAt) + 300_000;
    const teacher = await signedIn(email);
    await teacher.tap(/^Now.*Yoga/);
    await teacher.sees(`Class ${week + 1} of 3`);
    if (week === 0) {
      await teacher.tap('Walk-in');
      await teacher.page.getByRole('textbox', { name: /^Full name/ }).fill('Wanda Walker');
      await loseReply(teacher, '/clients');
      await teacher.tap('Add to class');
      await teacher.sees(/Can.t reach|may or may not|it was saved/);
      await loseReply(teacher, '/appointments');
      await teacher.tap('Add to class');
      await teacher.tap('Mark 3 attended');
    } else if (week === 1) {
      await teacher.tap('No-show: Ben Ode', 'checkbox');
      await teacher.tap('Mark 1 attended, 1 no-show');
    } else {
      await teacher.tap('Remove Ben Ode');
      await teacher.tap('Yes, remove');
      await teacher.tap('Mark 1 attended');
    }
    await teacher.control('button', /^Zoë Álvarez.*Attended/).waitFor();
    await teacher.seesNo('Cancel class');
    await teacher.page.context().close();
  }
  // The first sign-in has run out by now.
  const after = anonymous.as(await anonymous.login({ email, password: PASSWORD }));
  const { items } = await after.listAppointments();
  expect(items.map(({ status }) => status).sort()).toEqual([
    'cancelled',
    ...Array(5).fill('completed'),
    'no_show',
  ]);
  expect((await after.listClients()).items).toHaveLength(3);
});

test('cancelling the rest of a term tells each client once, also one who booked at the last moment', async ({
  startWorking,
}) => {
  const { user, api, client, schedule, seat, newMail } = await withYoga(await startMailed(startWorking));
  await schedule(monday('10:00'), weekly(3));
  const [, second, third] = (await api.listClasses()).items;
  const ben = await api.createClient({ fullName: 'Ben Ode', phone: '07700 900101' });
  const late = await api.createClient({ fullName: 'Lou Late', phone: '07700 900102' });
  for (const each of [second, third]) for (const who of [client, ben]) await seat(each, who);
  await newMail();
  await user.page.goto(`/classes/${second.id}`);
  await user.tap('Cancel class');
  await user.choose('This and following');
  await user.sees('Email 1 client');
  await user.type('Message', 'The hall is closed.');
  const release = await holdCall(user, `/classes/${second.id}/cancel`);
  await user.tap('Yes, cancel 2 classes');
  await seat(third, late);
  await release();
  await user.sees('2 classes cancelled');
  await user.control('button', 'Text Lou Late').waitFor();
  expect(await addressOpenedBy(user, 'Text Ben Ode')).toMatch(
    /The hall is closed.*Also cancelled: Mon,? 24 Jun/s,
  );
  expect((await newMail()).map(({ text }) => text.includes('The hall is closed.'))).toEqual([true]);
  expect((await api.listClasses()).items.map(({ status }) => status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
  ]);
});

test('a requested seat is accepted, and the register follows another device', async ({ startWorking }) => {
  const { user, api, bookOnline, schedule, statuses } = await withYoga(await startWorking());
  const place = await api.createPlace({ name: 'My studio', address: '1 Lane', private: true });
  const { id, serviceId, startsAt, version } = await schedule('2030-06-13T09:00:00.000Z', {
    placeId: place.id,
  });
  await api.updateService({ id: serviceId, bookableOnline: true });
  await bookOnline(startsAt, { serviceId });
  await user.page.goto(`/classes/${id}`);
  await user.sees('My studio');
  await user.tap('Accept');
  await expect.poll(statuses).toEqual(['confirmed']);
  const moved = await api.updateClass({ id, version, capacity: 1, startsAt: '2030-06-13T11:00:00.000Z' });
  await user.sees('12:00 – 13:00');
  await user.sees('This class is full');
  await api.cancelClass({ id, version: moved.version });
  await user.sees('Cancelled places');
  await user.seesNo('Cancel class');
});

test('an old class opens from a link, and shows in the Schedule', async ({ startWorking }) => {
  const { user, client, schedule, seat, signedIn, email } = await withYoga(await startWorking());
  await user.page.context().close();
  const old = await schedule('2030-01-07T10:00:00.000Z');
  await seat(old, client);
  const later = await signedIn(email);
  await later.page.goto(`/classes/${old.id}`);
  await later.sees('1 of 12 booked');
  await later.page.goto('/schedule?date=2030-01-07');
  await later.sees('10:00 – 11:00 · 1 of 12');
});

test('time off lists classes, and cancels them with the visits, empty ones too', async ({ startWorking }) => {
  const { user, api, client, book, schedule, seat, statuses } = await withYoga(await startWorking());
  await seat(
    await schedule(monday('10:00')),
    await api.createClient({ fullName: 'Ben Ode', phone: '07700 900101' }),
  );
  await schedule(monday('12:00'));
  await book(monday('14:00'));
  await user.page.goto('/settings/time-off/new?date=2030-06-10&time=10:30');
  await user.sees(/^1 class in this time will stay booked/);
  await user.sees('Today, 10:00 · 1 of 12');
  await user.tap('Save');
  await expect
    .poll(async () => (await api.listTimeOff()).items)
    .toMatchObject([{ startsAt: monday('10:30'), endsAt: monday('11:30') }]);

  await user.page.goto('/schedule/2030-06-10/cancel');
  await loseReply(user, '/appointments/cancel');
  await user.tap('Yes, cancel 1 appointment and 2 classes');
  await user.sees('1 appointment and 2 classes cancelled');
  for (const name of ['Ben Ode', client.fullName]) await user.control('button', `Text ${name}`).waitFor();
  expect(await statuses()).toEqual(['cancelled', 'cancelled']);
  expect((await api.listClasses()).items.map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
});
