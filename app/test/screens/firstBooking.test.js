import { screen } from '@testing-library/react-native';
import { addDays, startOfWeek } from '@wellness/core';
import * as SecureStore from 'expo-secure-store';
import { newEmail, PASSWORD } from '../../../server/test/support/apiClient';
import { dayFromNow, londonTime } from '../support/days';
import { choose, control, launch, pick, sees, startWorking, tab, tap, type } from '../support/phone';

test('from sign-up to a booked and cancelled appointment', async () => {
  launch();
  await tap('Create account');
  await type('Email', newEmail());
  await type('Password', PASSWORD);
  await sees('Strength: Strong');
  await tap('Create account');
  await type('Your name', 'Maya Okafor');
  await choose('Yoga');
  await tap('Continue');
  await pick('Monday until', '2024-01-15T12:00');
  await tap('Finish');

  await sees('No appointments today');
  await tap('Add service');
  await type('Name', 'Private class');
  await type('Price (GBP)', '65');
  await type('Buffer (minutes)', '15');
  await tap('Save');

  await tab('Schedule');
  await pick('Go to date', `${addDays(startOfWeek(dayFromNow(0)), 7)}T23:30`);
  await tap('New appointment');
  await tap('New client');
  await type('Full name', 'Zoë Álvarez');
  await tap('Add client');
  await control('button', 'Change');
  await choose('09:00');
  await tap('Save');
  await sees('Confirmed');
  await sees('60 min · £65.00');

  await tap('Cancel appointment');
  await type('Reason', 'Has a cold');
  await tap('Yes, cancel it');
  await sees('Cancelled by you');
  expect(screen.queryByRole('button', { name: 'Cancel appointment' })).toBeNull();
});

test('the sign-in survives a restart and a locked keychain, until signing out', async () => {
  const { book } = await startWorking();
  await book(londonTime(dayFromNow(1), '10:00'));
  screen.unmount();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  launch();
  await tap('Try again');
  await sees('Next · Tomorrow');

  await tab('Settings');
  await tap('Sign out');
  await sees('Welcome back');
  screen.unmount();
  launch();
  expect(await sees('Welcome back')).toHaveLength(1);
});
