import * as firebase from '@react-native-firebase/messaging';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import Constants from 'expo-constants';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { newEmail, newPractice, ONLINE, PASSWORD } from '../../../server/test/support/apiClient';
import { dayFromNow, londonTime } from '../support/days';
import {
  anonymous,
  choose,
  control,
  launch,
  sees,
  startWorking,
  submitSignIn,
  tab,
  tap,
  type,
} from '../support/phone';

jest.mock('@react-native-firebase/messaging', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  getMessaging: () => ({}),
  getToken: jest.fn(),
  hasPermission: jest.fn(),
  requestPermission: jest.fn(async () => 1),
  getInitialNotification: jest.fn(async () => null),
  onTokenRefresh: jest.fn(() => () => {}),
  onMessage: jest.fn(() => () => {}),
  onNotificationOpenedApp: jest.fn(() => () => {}),
}));

const emit = (event, message) => firebase[event].mock.lastCall[1](message);
const newToken = () => firebase.getToken.mockResolvedValue(`token-${newEmail()}`);

beforeEach(() => {
  Constants.expoConfig.extra.push = { ios: true, android: true };
  firebase.hasPermission.mockResolvedValue(1);
  firebase.requestPermission.mockClear();
  newToken();
});

/** Books on the client's page until a push for this phone's token has reached FCM, and gives that very message. */
async function pushFromBooking({ slug, service }) {
  const token = await firebase.getToken();
  let day = 1;
  const received = async () =>
    (await axios(`${process.env.TEST_FCM}/received`)).data.find((message) => message.token === token);
  // The app uploads its token in its own time, so an early booking may find none.
  while (!(await received())) {
    const form = {
      startsAt: londonTime(dayFromNow(++day), '10:00'),
      fullName: 'Mara Lind',
      email: 'lind@example.com',
      clientNote: 'Stiff neck',
    };
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    await axios.post(
      `${process.env.TEST_SERVER}/book/${slug}/${service.id}/details`,
      String(new URLSearchParams(form)),
      { headers },
    );
    await new Promise((resolve) => setTimeout(resolve, 400));
  }
  return received();
}

test('tapping the push of a booking made on the page opens it, from the background and from cold (acceptance 6)', async () => {
  const practice = await startWorking(ONLINE);
  const message = await pushFromBooking(practice);
  emit('onNotificationOpenedApp', message);
  await sees('Stiff neck');
  await tap('Accept');
  await sees('Confirmed');
  expect((await practice.api.getAppointment({ id: message.data.appointmentId })).status).toBe('confirmed');

  screen.unmount();
  firebase.getInitialNotification.mockResolvedValueOnce(message);
  launch();
  await sees('Stiff neck');
  await sees('Confirmed');
});

test('a tap waits for sign-in', async () => {
  const { email, bookOnline } = await newPractice(anonymous, ONLINE);
  const { id } = await bookOnline(londonTime(dayFromNow(2), '10:00'), { clientNote: 'Stiff neck' });
  firebase.getInitialNotification.mockResolvedValueOnce({ data: { type: 'booked', appointmentId: id } });
  launch();
  await submitSignIn(email);
  expect(await sees('Stiff neck')).toHaveLength(1);
});

test('a refreshed token gets the pushes, which show as a banner in the foreground', async () => {
  const practice = await startWorking(ONLINE);
  newToken();
  emit('onTokenRefresh');
  const { data } = await pushFromBooking(practice);
  await control('button', /^New request|^News about/);
  emit('onMessage', { data: { ...data, type: 'reminder' } });
  await tap(/Appointment coming up/);
  await sees('Stiff neck');
  await waitFor(async () =>
    expect(
      (await practice.api.listActivity()).items.find((item) => item.appointmentId === data.appointmentId)
        .read,
    ).toBe(true),
  );

  await tap('Back');
  await tab('Settings');
  await tap(/Notifications/);
  await choose('15 min');
  await tap('Back');
  await tap(/Online booking/);
  await sees(`${process.env.TEST_SERVER}/book/${practice.slug}`);
  await tap('Confirm automatically', 'switch');
  await waitFor(async () =>
    expect((await practice.api.sync()).changes).toMatchObject({
      practitioner: [{ autoConfirm: true }],
      notificationPrefs: [{ reminderMinutes: 15 }],
    }),
  );
});

test('a push and the sync of the same alert give one banner, whichever comes first', async () => {
  const { api, bookOnline } = await startWorking(ONLINE);
  const { id } = await bookOnline(londonTime(dayFromNow(2), '10:00'));
  const push = { data: { type: 'booked', appointmentId: id } };
  emit('onMessage', push);
  expect(await screen.findAllByRole('button', { name: /^New request/ })).toHaveLength(1);
  await tap('Dismiss');
  emit('onMessage', push);
  await api.createClient({ fullName: 'Theo Lind' });
  await sees('New client: Theo Lind');
  expect(screen.queryByRole('button', { name: /^New (request|booking)/ })).toBeNull();

  screen.unmount();
  const missed = await bookOnline(londonTime(dayFromNow(2), '12:00'), { clientNote: 'Stiff neck' });
  firebase.getInitialNotification.mockResolvedValueOnce({
    data: { type: 'booked', appointmentId: missed.id },
  });
  launch();
  await sees('Stiff neck');
  await api.updateAppointment({ id: missed.id, version: missed.version, practitionerNote: 'Synced' });
  await sees('Synced');
  expect(screen.queryByRole('button', { name: /^New (request|booking)/ })).toBeNull();
});

test('onboarding really asks for permission, and a refusal leads to the system settings', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const askAndroid = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  firebase.hasPermission.mockResolvedValue(0);
  firebase.getToken.mockRejectedValue(new Error('APNs has not answered'));
  const email = newEmail();
  await anonymous.register({ email, password: PASSWORD });
  launch();
  await submitSignIn(email);
  await type('Your name', 'Maya');
  await choose('Yoga');
  await tap('Continue');
  await tap('Finish');
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  // Sync can end onboarding before the reply that leads to the question.
  await waitFor(() =>
    expect([askAndroid.mock.calls, firebase.requestPermission.mock.calls.length]).toEqual(
      Platform.OS === 'android' ? [[['android.permission.POST_NOTIFICATIONS']], 0] : [[], 1],
    ),
  );
});
