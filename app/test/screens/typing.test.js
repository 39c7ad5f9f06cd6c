import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { dayFromNow, londonTime } from '../support/days';
import { control, pick, sees, startWorking, tab, tap, type } from '../support/phone';

test('a number is found in its international form, and its extension is not dialled as part of it', async () => {
  const { api } = await startWorking();
  await api.createClient({ fullName: 'Theo Lind', phone: '020 7946 0018 ext. 12' });
  await tab('Clients');
  await type('Search by name or phone', '+44 20 7946');
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /Zoë Álvarez.*555/ })).not.toBeOnTheScreen(),
  );
  await tap(/Theo Lind/);
  await tap('Call');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:02079460018,12'));
  await tap('Text');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('sms:02079460018'));
});

test('a zone is found by a city that it is not named after', async () => {
  await startWorking();
  await tab('Settings');
  await tap(/Time zone and currency/);
  await tap(/^Time zone:/);
  await type('Search', 'Seattle');
  await tap(/America\/Los Angeles/);
  expect(await control('button', 'Time zone: America/Los Angeles')).toBeOnTheScreen();
});

test('a day names its time off and lists its cancelled visit', async () => {
  const { api, book } = await startWorking();
  const date = dayFromNow(3);
  const { id, version } = await book(londonTime(date, '10:00'));
  await api.setAppointmentStatus({ id, version, status: 'cancelled' });
  await api.createTimeOff({
    startsAt: londonTime(date, '13:00'),
    endsAt: londonTime(date, '17:00'),
    reason: 'Course',
  });
  await tab('Schedule');
  await pick('Go to date', `${date}T12:00`);
  await sees('Time off: Course');
  await control('button', /10:00 – 11:00.*Cancelled/);
  fireEvent.press(await control('button', /^Free .*09:00 – 13:00/), { nativeEvent: { locationY: 260 } });
  expect(await sees(/· 12:00 – 13:00/)).toHaveLength(1);
});
