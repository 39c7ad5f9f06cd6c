import type * as Messaging from '@react-native-firebase/messaging';
import Constants from 'expo-constants';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Push } from '../../types/device';

const ANDROID_13 = 33;

function loadFirebase(): typeof Messaging | undefined {
  if (!Constants.expoConfig?.extra?.push?.[Platform.OS]) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws when Firebase is not configured, so it cannot be imported
  return require('@react-native-firebase/messaging');
}

/** The system shows the push itself, so there is nothing to do. Firebase still wants a handler, set in the entry file. */
export function handlePushInBackground(): void {
  const firebase = loadFirebase();
  firebase?.setBackgroundMessageHandler(firebase.getMessaging(), async () => {});
}

export function createPush(): Push | undefined {
  const firebase = loadFirebase();
  if (!firebase) return undefined;
  const messaging = firebase.getMessaging();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    async permission() {
      const status = await firebase.hasPermission(messaging);
      if (status === firebase.AuthorizationStatus.NOT_DETERMINED) return 'unasked';
      return status === firebase.AuthorizationStatus.DENIED ? 'refused' : 'granted';
    },
    async ask() {
      // On Android, Firebase answers "authorised" without asking.
      if (Platform.OS === 'android' && Platform.Version >= ANDROID_13)
        await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      else await firebase.requestPermission(messaging);
    },
    token: () => firebase.getToken(messaging),
    watch({ onToken, onMessage, onOpened }) {
      void firebase.getInitialNotification(messaging).then((message) => message && onOpened(message.data));
      const subscriptions = [
        firebase.onTokenRefresh(messaging, onToken),
        firebase.onMessage(messaging, ({ data }) => onMessage(data)),
        firebase.onNotificationOpenedApp(messaging, ({ data }) => onOpened(data)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
