import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { addressOpenedBy, startMailed } from './support/mailedProduct';

const tuesday = (time) => monday(time).replace('06-10', '06-11');

async function askToMove({ bookOnline, api, anonymous }, from, to) {
  const { id, version, manageToken } = await bookOnline(from);
  await api.setAppointmentStatus({ id, version, status: 'confirmed' });
  await anonymous.moveBooking({ manageToken, startsAt: to });
  return id;
}

test('booking, editing, giving away and cancelling each mail whom they said they would', async ({
  startWorking,
}) => {
  const { user, api, newSubjects } = await startMailed(startWorking);
  await api.createClient({ fullName: 'Theo Lind', email: 'theo@example.com' });
  await user.tap('New appointment');
  await user.tap(/^Zoë Álvarez/);
  await user.choose('10:00');
  expect(await user.control('switch', 'Email Zoë Álvarez').isChecked()).toBe(true);
  await user.tap('Save');
  await user.sees('Confirmation sent');
  expect(await newSubjects()).toEqual(['zoe@example.com Your booking is confirmed']);

  await user.tap('Edit');
  await user.type('Note', 'Left shoulder');
  await user.seesNo('Email Zoë');
  await user.choose('11:00');
  await user.tap('Email Zoë Álvarez', 'switch');
  await user.sees('No email is sent this time');
  await user.tap('Save');
  await user.sees('Your note');
  expect(await newSubjects()).toEqual([]);

  await user.tap('Edit');
  await user.tap('Change');
  await user.tap(/^Theo Lind/);
  await user.sees('A cancellation goes to zoe@example.com. The booking goes to theo@example.com.');
  await user.tap('Save');
  await user.sees('For Zoë Álvarez');
  expect(await newSubjects()).toEqual([
    'theo@example.com Your booking is confirmed',
    'zoe@example.com Your booking is cancelled',
  ]);

  await user.tap('Cancel appointment');
  await user.tap('Email Theo Lind', 'switch');
  await user.tap('Yes, cancel it');
  await user.sees('Cancelled by you');
  expect(await newSubjects()).toEqual([]);
});

test('no mail is promised that would not leave', async ({ startWorking }) => {
  const { user, api, client, book } = await startWorking();
  const { id } = await book(monday('10:00'));
  await user.page.goto(`/appointments/${id}`);
  await user.tap('Edit');
  await user.choose('11:00');
  await user.sees('Zoë Álvarez is not emailed: no email on record');
  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  await user.sees('Zoë Álvarez is not emailed: this server sends no email');
  await user.tap('Save');
  await user.sees('Change not sent');
  await user.sees('This server is not set up to send email');
  await user.seesNo('Send again');
});

test('mail waits for the practitioner’s own email, with one row for all of it', async ({ startWorking }) => {
  const { user, api, code, book } = await startMailed(startWorking, { confirmed: false });
  const { id } = await book(monday('10:00'));
  await user.page.goto(`/appointments/${id}`);
  await user.sees('It goes out once you have confirmed your own email');
  await user.tap('Cancel appointment');
  await user.sees('It waits until you confirm your own email');
  await user.page.goto('/');
  await user.sees('Is this your email?');
  await user.seesNo('Confirmation waiting');
  await api.confirmEmail({ code });
  await user.seesNo('Needs you');
});

test('a refused mail reaches Needs you, and is sent again or dismissed', async ({ startWorking }) => {
  const { user, book, smtp, newSubjects } = await startMailed(startWorking);
  smtp.refuseWith = 550;
  await book(monday('10:00'));
  await user.sees('Confirmation not sent: Zoë Álvarez');
  await user.sees('The address was refused');
  await user.tap('Dismiss');
  await user.seesNo('Needs you');

  await book(monday('12:00'));
  await user.sees('Confirmation not sent: Zoë Álvarez');
  smtp.refuseWith = undefined;
  await user.tap('Send again');
  await user.seesNo('Needs you');
  expect(await newSubjects()).toEqual(['zoe@example.com Your booking is confirmed']);
});

test('a client with only a phone gets the same words as a text, which is never said to be sent', async ({
  startWorking,
}) => {
  const { user, api, book, slug } = await startWorking(ONLINE);
  const { id, version } = await book(tuesday('10:00'));
  await user.tap(/^Remind for tomorrow/);
  expect(await addressOpenedBy(user, 'Text Zoë Álvarez')).toMatch(
    /^sms:\+12025550143\?&body=Your visit is coming up.*11 June 2030 at 10:00/s,
  );

  await api.updateAppointment({ id, version, startsAt: tuesday('14:00') });
  await user.tap(/Next · Tomorrow.*14:00/);
  expect(await addressOpenedBy(user, 'Write it as a text')).toMatch(
    /has moved from Tuesday.*at 10:00.*at 14:00/s,
  );
  await user.sees('Change not sent');
  await user.seesNo(/(?<!not )\bsent\b/);

  const theo = await api.createClient({ fullName: 'Theo Lind', phone: '07700 900123' });
  await api.updateAppointment({ id, version: version + 1, clientId: theo.id });
  expect(await addressOpenedBy(user, 'Text Zoë Álvarez that it is off')).toMatch(
    new RegExp(`^sms:\\+12025550143.*Your booking is cancelled.*/book/${slug}$`, 's'),
  );
  expect(await addressOpenedBy(user, 'Write it as a text')).toMatch(/^sms:07700900123.*is confirmed/);
});

test('a visit takes its service’s place, can differ, and keeps a chosen place through a change of service', async ({
  startWorking,
}) => {
  const { user, api, service } = await startWorking();
  const studio = await api.createPlace({ name: 'Studio', address: '1 Mill Lane' });
  const call = await api.createPlace({ name: 'Online', videoUrl: 'https://calls.example.com/maya' });
  await api.updateService({ id: service.id, placeId: studio.id });
  await api.createService({ name: 'Stones', durationMin: 60, priceMinor: 0, placeId: studio.id });
  await user.tap('New appointment');
  await user.tap(/^Zoë Álvarez/);
  await user.choose('10:00');
  await expect.poll(() => user.control('radio', 'Studio').isChecked()).toBe(true);
  await user.choose('Online');
  await user.tap('Save');
  expect(await addressOpenedBy(user, 'Join the call')).toBe('https://calls.example.com/maya');

  await user.tap('Edit');
  await user.choose(/Stones/);
  expect(await user.control('radio', 'Studio').isChecked()).toBe(true);
  await user.choose('Online');
  await user.tap('Save');
  const download = user.page.waitForEvent('download');
  await user.tap('Add to device calendar');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'LOCATION:https://calls.example.com/maya',
  );
  expect((await api.listAppointments()).items).toMatchObject([{ serviceName: 'Stones', placeId: call.id }]);
});

test('a waiting move keeps its old time everywhere, until that is kept', async ({ startWorking }) => {
  const product = await startMailed(startWorking, ONLINE);
  const { user, api, newSubjects } = product;
  const id = await askToMove(product, monday('12:00'), tuesday('14:00'));
  await user.tap(/^A client asks for another time/);
  await user.tap('Back');
  await user.control('button', /Next · Today.*Mara Lind.*12:00 – 13:00/).waitFor();
  await user.sees('1 appointment today');
  await user.sees('1 h booked this week');

  await user.tap('New appointment');
  await user.tap(/^Zoë Álvarez/);
  expect(await user.freeTimes()).toEqual(expect.arrayContaining(['11:00', '13:00']));
  expect(await user.freeTimes()).not.toContain('12:00');
  await user.page.goto('/schedule');
  await user.control('button', /^Free Mon.*09:00 – 12:00/).waitFor();
  await user.tap(/Reserved until you answer/);
  await user.sees('14:00 – 15:00');
  await user.sees('Old time, reserved until you answer');
  await user.control('button', 'Cancel appointment').waitFor();
  await user.seesNo('Decline');
  await newSubjects();
  await user.tap('Keep the old time');
  await user.seesNo('14:00 – 15:00');
  expect(await api.getAppointment({ id })).toMatchObject({ status: 'confirmed', startsAt: monday('12:00') });
  expect(await newSubjects()).toEqual(['lind@example.com Your booking stays at its old time']);
  await user.page.goto('/');
  await user.sees('Old time kept: Mara Lind');
  await user.seesNo('Needs you');
});

test('a move is accepted without a mail, and a request whose time has passed only after a question', async ({
  startWorking,
}) => {
  const product = await startMailed(startWorking, ONLINE);
  const { user, api, bookOnline, newSubjects } = product;
  const moved = await askToMove(product, tuesday('12:00'), tuesday('14:00'));
  const { id } = await bookOnline(monday('10:00'));
  await newSubjects();
  await user.catchesUp();
  await user.page.goto(`/appointments/${moved}`);
  await user.tap('Email Mara Lind', 'switch');
  await user.tap('Accept');
  await user.seesNo('Keep the old time');
  expect(await api.getAppointment({ id: moved })).toMatchObject({
    status: 'confirmed',
    startsAt: tuesday('14:00'),
  });

  await user.page.clock.setSystemTime(monday('10:05'));
  await user.page.goto(`/appointments/${id}`);
  await user.sees('This request’s time has passed');
  await user.seesNo('Email Mara Lind');
  await user.tap('Accept');
  await user.tap('Yes, accept it');
  await user.sees('Mark completed');
  expect(await newSubjects()).toEqual([]);
});

test('a new phone is offered for the record, and a cancellation inside the cut-off is marked late', async ({
  startWorking,
}) => {
  const { user, api, bookOnline } = await startWorking({
    ...ONLINE,
    profile: { autoConfirm: true, cancelCutoffHours: 24 },
  });
  const mara = await api.createClient({
    fullName: 'Mara Lind',
    email: 'lind@example.com',
    phone: '+44 7700 900123',
  });
  const same = await bookOnline(tuesday('14:00'), { phone: '07700 900123' });
  const other = await bookOnline(monday('14:00'), { phone: '07700 900456' });
  await user.page.goto(`/appointments/${same.id}`);
  await user.tap('Cancel appointment');
  await user.choose('The client');
  expect(await user.control('switch', 'Late cancellation').isChecked()).toBe(false);
  await user.tap('Close');
  await user.seesNo('Update the record');

  await user.page.goto(`/appointments/${other.id}`);
  await user.tap('Update the record');
  await user.seesNo('Update the record');
  expect((await api.getClient(mara)).phone).toBe('07700 900456');
  await user.tap('Cancel appointment');
  await user.choose('The client');
  await user.tap('Yes, cancel it');
  await user.sees('Cancelled by the client');
  await user.sees('Late cancellation');
  expect((await api.getAppointment(other)).lateCancellation).toBe(true);
});

test('one text about unrelated visits says which of them has moved, and from when', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking();
  const stones = await api.createService({ name: 'Stones', durationMin: 60, priceMinor: 0 });
  const off = await book(monday('10:00'));
  const moved = await book(tuesday('10:00'), { serviceId: stones.id });
  await api.setAppointmentStatus({ id: off.id, version: off.version, status: 'cancelled' });
  await api.updateAppointment({ id: moved.id, version: moved.version, startsAt: tuesday('14:00') });
  await user.sees('Cancelled: Today, 10:00, and 1 other change');
  expect(await addressOpenedBy(user, 'Text Zoë Álvarez')).toMatch(
    /is cancelled.*Deep tissue.*Stones, Tue 11 Jun at 14:00 \(was Tue 11 Jun at 10:00\)/s,
  );
});
