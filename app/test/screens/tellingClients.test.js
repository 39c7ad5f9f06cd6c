import { waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import { ONLINE } from '../../../server/test/support/apiClient';
import { dayFromNow, londonTime } from '../support/days';
import { anonymous, pick, sees, startWorking, tab, tap, type } from '../support/phone';

const TO_ZOE = `sms:+12025550143${Platform.OS === 'ios' ? '&' : '?'}body=`;

async function textOpenedBy(name) {
  Linking.openURL.mockClear();
  await tap(name);
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const [address] = Linking.openURL.mock.lastCall;
  expect(address.slice(0, TO_ZOE.length)).toBe(TO_ZOE);
  const body = address.slice(TO_ZOE.length);
  expect(body).not.toMatch(/[\s&?#]/);
  return decodeURIComponent(body);
}

test('a client without email is reminded by text, and told by text of a sick day', async () => {
  const { api, book, slug } = await startWorking(ONLINE);
  const place = await api.createPlace({ name: 'Studio', address: '1 Mill Lane' });
  const { id } = await book(londonTime(dayFromNow(1), '10:00'), { placeId: place.id });
  await tap(/Remind for tomorrow/);
  expect(await textOpenedBy('Text Zoë Álvarez')).toMatch(/^Your visit is coming up.*1 Mill Lane/s);
  await tap(/Booked: Zoë/);
  await tap('Add to device calendar');
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ location: 'Studio, 1 Mill Lane' }),
    ),
  );
  await tap('Back');

  await tab('Schedule');
  await pick('Go to date', `${dayFromNow(1)}T12:00`);
  await tap('Cancel this day');
  await type('Message', 'Ill & sorry. Next week?');
  await tap('Yes, cancel 1 appointment');
  await sees('Tell them yourself');
  const text = await textOpenedBy('Text Zoë Álvarez');
  expect(text).toContain('Ill & sorry. Next week?');
  expect(text).toContain(`/book/${slug}`);
  expect((await api.getAppointment({ id })).status).toBe('cancelled');
  expect((await api.listTimeOff()).items).toMatchObject([{ startsAt: londonTime(dayFromNow(1), '00:00') }]);
});

test('a moved class names who gets no email, and they wait in Needs you until marked as told', async () => {
  const { api, book, service } = await startWorking({ service: { name: 'Yoga', capacity: 5 } });
  const startsAt = londonTime(dayFromNow(3), '10:00');
  const { id } = await api.createClass({ serviceId: service.id, startsAt });
  await book(startsAt);
  for (const fullName of ['Ann Lee', 'Bo Chen'])
    await book(startsAt, { clientId: (await api.createClient({ fullName })).id });
  const { version } = await api.getClass({ id });
  await api.updateClass({ id, version, startsAt: londonTime(dayFromNow(3), '14:00') });
  await tap(/3 clients have not been told/);
  expect(await textOpenedBy('Text Zoë Álvarez')).toMatch(/^Your booking has moved.*moved from.*10:00/s);
  await tap('Mark as told: Zoë Álvarez');
  await sees('2 clients have not been told');

  await tab('Schedule');
  await pick('Go to date', `${dayFromNow(3)}T12:00`);
  await tap(/Yoga/);
  await sees('Tell Ann Lee');
  await tap('Cancel class');
  await sees(/3 clients will get no email: .*Bo Chen/);
});

test('a client’s move is answered from Needs you by keeping the old time', async () => {
  const { api, bookOnline } = await startWorking(ONLINE);
  const startsAt = londonTime(dayFromNow(3), '10:00');
  const { id, version, manageToken } = await bookOnline(startsAt);
  await api.setAppointmentStatus({ id, version, status: 'confirmed' });
  await anonymous.moveBooking({ manageToken, startsAt: londonTime(dayFromNow(4), '14:00') });
  await sees(/Asks to move from/);
  await tap(/Answer/);
  await sees('Old time, reserved until you answer');
  await sees('Mara Lind is not emailed: this server sends no email.');
  await tap('Keep the old time');
  await sees('Confirmed');
  expect(await api.getAppointment({ id })).toMatchObject({ status: 'confirmed', startsAt });
});
