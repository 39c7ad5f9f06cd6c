import { screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { PASSWORD } from '../../../server/test/support/apiClient';
import { dayFromNow, londonTime } from '../support/days';
import { choose, control, launch, pick, sees, startWorking, tab, tap, type } from '../support/phone';

test('an appointment is found in the week and the month, moved, and added to the calendar', async () => {
  const { book, api } = await startWorking();
  const date = dayFromNow(3);
  const { id } = await book(londonTime(date, '10:00'));
  await tab('Schedule');
  await pick('Go to date', `${date}T00:10`);
  await choose('Week');
  await control('button', /10:00 – 11:00/);
  await choose('Month');
  await tap(/Zoë Álvarez/);
  await tap('Edit');
  await tap('Other time');
  await pick('Start time', '2024-01-15T20:05');
  await tap('Save');
  await tap('Book anyway');
  await tap('Add to device calendar');
  expect((await api.getAppointment({ id })).startsAt).toBe(londonTime(date, '20:05'));
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ startDate: londonTime(date, '20:05'), timeZone: 'Europe/London' }),
    ),
  );
});

test('a past visit is completed and noted, and its client called and edited', async () => {
  const { book, api, client } = await startWorking();
  await book(londonTime(dayFromNow(-1), '10:00'));
  await tap(/Booked: Zoë/);
  await tap('Mark completed');
  await tap('Complete visit');
  await type('New note', 'Shoulder easier');
  await tap('Add note');
  await control('button', 'Edit note');
  await tap('Call');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550143'));

  await tap('Zoë Álvarez');
  await tap('Edit');
  await pick('Date of birth', '1990-03-01T00:05');
  await tap('Save');
  await sees('1 Mar 1990');
  expect(await api.getClient(client)).toMatchObject({
    birthDate: '1990-03-01',
    noteCount: 1,
    lastVisitAt: londonTime(dayFromNow(-1), '10:00'),
  });
  await tap('Edit note');
  await tap('Delete note');
  await tap('Delete');
  await waitFor(async () => expect((await api.getClient(client)).noteCount).toBe(0));
});

test('every settings screen saves, and the account can be deleted', async () => {
  const { api, email } = await startWorking();
  await tab('Settings');
  await tap('Time off');
  await tap('New time off');
  await pick('First day', `${dayFromNow(5)}T12:00`);
  await type('Reason', 'Course');
  await tap('Save');
  await control('button', /Course/);
  await tap('Back');
  await tap(/Maya Okafor/);
  await type('Your name', 'Maya Lind');
  await tap('Save');
  await tap('Weekly hours');
  await tap('Sunday', 'switch');
  await tap('Save');
  await tap('Change password');
  await type('Current password', PASSWORD);
  await type('New password', 'cedar and sage');
  await tap('Save');
  await tap('Done');
  expect((await api.sync()).status).toBe(401);

  await tap('Delete my account');
  await tap('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const saved = JSON.parse(files.get(shareAsync.mock.calls[0][0]));
  expect(saved).toMatchObject({
    practitioner: [{ displayName: 'Maya Lind' }],
    timeOff: [{ startsAt: londonTime(dayFromNow(5), '00:00') }],
  });
  expect(saved.availability[0].rules).toHaveLength(6);
  await type('Your email', email);
  await tap('Delete my account for good');
  await sees('Welcome back');
  expect(files.size).toBe(0);
});

test('a client is added and found, and a booked service is archived', async () => {
  const { api, book } = await startWorking();
  await book(londonTime(dayFromNow(1), '10:00'));
  await tab('Clients');
  await tap('New client');
  await type('Full name', 'Theo Lind');
  await tap('Save');
  await sees('No past appointments.');
  await tap('Back');
  await choose('By last visit');
  await type('Search by name or phone', 'ALV');
  await waitFor(() => expect(screen.queryByRole('button', { name: /Theo Lind/ })).not.toBeOnTheScreen());
  await control('button', /Zoë Álvarez/);

  await tab('Services');
  await tap(/Deep tissue/);
  await tap('Archive service');
  await sees('Archived');
  expect((await api.listServices()).items).toMatchObject([{ archived: true }]);
});

test('a forgotten password gets the neutral confirmation', async () => {
  launch();
  await tap('Forgot password');
  await type('Email', 'nobody@example.com');
  await tap('Send link');
  expect(await screen.findByText(/If that email has an account/)).toBeOnTheScreen();
});
