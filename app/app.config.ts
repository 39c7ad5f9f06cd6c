import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const appId = process.env.APP_ID ?? 'com.example.wellness';

const config: ExpoConfig = {
  name: 'Wellness',
  slug: 'wellness',
  scheme: 'wellness',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  // What the app stores is about clients' health, and must stay out of Google's backups.
  android: {
    package: appId,
    allowBackup: false,
    // The calendar's own editor adds the event, so the app needs no access to it.
    blockedPermissions: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Wellness adds an appointment to your calendar when you ask it to.',
        remindersPermission: false,
      },
    ],
    './plugins/withLargerStorage',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
