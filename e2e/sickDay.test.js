import { MAX_CANCELLED_AT_ONCE } from '@wellness/core';
import { expect } from 'vitest';
import { everyDay, ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { addressOpenedBy, startMailed } from './support/mailedProduct';
import { holdCall, loseReply } from './support/network';

const MESSAGE = 'I am ill & very sorry.';
const statusesOf = async (api) => (await api.listAppointments()).items.map(({ status }) => status);

test.for([
  ['the Schedule', [['Schedule', 'tab'], ['Cancel this day']], monday('07:00')],
  [
    'time off',
    [['Settings', 'tab'], ['Time off'], ['New time off'], ['Save, and cancel appointments']],
    monday('00:00'),
  ],
])(
  'seven clients are cancelled from %s in six taps or fewer',
  async ([, path, blockedFrom], { startWorking }) => {
    const { user, api, book, slug, newMail } = await startMailed(startWorking, ONLINE);
    await book(monday('05:00'), { overrideAvailability: true });
    for (let n = 1; n <= 7; n++) {
      const reach = n <= 5 ? { email: `client${n}@example.com` } : { phone: `07700 90010${n}` };
      const { id } = await api.createClient({ fullName: `Client ${n}`, ...reach });
      await book(monday(`${9 + n}:00`), { clientId: id });
    }
    await newMail();
    await user.sees('8 appointments today');

    user.taps = 0;
    for (const step of path) await user.tap(...step);
    await user.sees('Email 5 clients');
    await user.sees('15:00 · Not emailed: no email on record');
    await user.tap('Message', 'textbox');
    await user.type('Message', MESSAGE);
    await user.tap('Yes, cancel 7 appointments');
    await user.sees('7 appointments cancelled');
    expect(user.taps).toBeLessThanOrEqual(6);

    expect(await statusesOf(api)).toEqual(['confirmed', ...Array(7).fill('cancelled')]);
    expect((await api.listTimeOff()).items).toMatchObject([
      { startsAt: blockedFrom, endsAt: monday('24:00') },
    ]);
    const mails = await newMail();
    expect(mails.map(({ text }) => text.includes(MESSAGE) && text.includes(`/book/${slug}`))).toEqual(
      Array(5).fill(true),
    );
    expect(await user.page.getByRole('button', { name: /^Text Client/ }).count()).toBe(2);
    expect(await addressOpenedBy(user, 'Text Client 7')).toMatch(
      new RegExp(`^sms:07700900107.*${MESSAGE}.*/book/${slug}$`, 's'),
    );

    await user.page.goto('/');
    await user.tap(/2 clients have not been told/);
    expect(await addressOpenedBy(user, 'Text Client 6')).toContain(MESSAGE);
    await user.tap('Mark as told: Client 6');
    await user.seesNo('Tell Client 6');
    await user.tap('Mark as told: Client 7');
    await user.seesNo('Tell Client 7');
  },
);

test('lost replies double nothing, and end in the list of those to text', async ({ startWorking }) => {
  const { user, api, book } = await startWorking();
  await book(monday('10:00'));
  await user.page.goto('/schedule/2030-06-10/cancel');
  await loseReply(user, '/time-off');
  await user.tap('Yes, cancel 1 appointment');
  await user.sees('may or may not have gone through');
  await loseReply(user, '/appointments/cancel');
  await user.tap('Yes, cancel 1 appointment');
  await user.control('button', 'Text Zoë Álvarez').waitFor();
  await user.seesNo('may or may not');
  expect((await api.listTimeOff()).items).toHaveLength(1);
  expect(await statusesOf(api)).toEqual(['cancelled']);
});

test('a booking that changes or arrives meanwhile is shown before it is cancelled', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking();
  const { id, version } = await book(monday('10:00'));
  await book(monday('11:00'));
  await user.page.goto('/schedule/2030-06-10/cancel');
  const tapAndHold = async (name) => {
    const letGo = await holdCall(user, '/appointments/cancel');
    await Promise.all([user.page.waitForRequest('**/appointments/cancel'), user.tap(name)]);
    return letGo;
  };
  let release = await tapAndHold('Yes, cancel 2 appointments');
  await api.updateAppointment({ id, version, startsAt: '2030-06-11T09:00:00Z' });
  await release();
  await user.sees('An appointment changed meanwhile');
  expect(await statusesOf(api)).toEqual(['confirmed', 'confirmed']);

  release = await tapAndHold('Yes, cancel 1 appointment');
  await book(monday('15:00'), { overrideAvailability: true });
  await release();
  await user.sees('1 appointment cancelled. 1 more is still booked');
  await user.tap('Yes, cancel 1 appointment');
  await user.sees('2 appointments cancelled');
  expect(await statusesOf(api)).toEqual(['cancelled', 'cancelled', 'confirmed']);
});

test('a waiting move is cancelled by its old time, not by the time that it asks for', async ({
  startWorking,
}) => {
  const { user, api, anonymous, bookOnline } = await startWorking(ONLINE);
  const tuesday = '2030-06-11T09:00:00.000Z';
  for (const [from, startsAt] of [
    [monday('12:00'), '2030-06-12T09:00:00.000Z'],
    [tuesday, monday('14:00')],
  ]) {
    const { id, version, manageToken } = await bookOnline(from);
    await api.setAppointmentStatus({ id, version, status: 'confirmed' });
    await anonymous.moveBooking({ manageToken, startsAt });
  }
  await user.catchesUp();
  await user.page.goto('/schedule/2030-06-10/cancel');
  await user.tap('Yes, cancel 1 appointment');
  await user.sees('1 appointment cancelled');
  await user.tap(/Asks to move from Tomorrow/);
  await user.sees('The time asked for is in your time off');
  expect((await api.listAppointments()).items).toMatchObject([
    { status: 'cancelled', startsAt: monday('12:00') },
    { status: 'requested', movedFrom: tuesday },
  ]);
});

test('more appointments than fit in one call are all cancelled', async ({ startWorking }) => {
  const { user, api, book } = await startWorking({
    rules: everyDay('00:00', '24:00'),
    service: { durationMin: 5 },
  });
  const count = MAX_CANCELLED_AT_ONCE + 1;
  for (let n = 0; n < count; n++)
    await book(new Date(Date.parse('2030-06-11T00:00:00Z') + n * 300_000).toISOString());
  await user.page.goto('/schedule/2030-06-11/cancel');
  await user.tap(`Yes, cancel ${count} appointments`);
  await user.sees(`${count} appointments cancelled`);
  const appointments = (await api.syncPages()).flatMap(({ changes }) => changes.appointments ?? []);
  expect(appointments.map(({ status }) => status)).toEqual(Array(count).fill('cancelled'));
});
