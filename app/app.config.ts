import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.wellness';
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

// Firebase's plugins fail without its files, so a build without them has no push.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/messaging']
    : [];

const config: ExpoConfig = {
  name: 'Wellness',
  slug: 'wellness',
  scheme: 'wellness',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    ...(GOOGLE_SERVICES_PLIST && {
      googleServicesFile: GOOGLE_SERVICES_PLIST,
      entitlements: { 'aps-environment': process.env.APS_ENVIRONMENT ?? 'development' },
      infoPlist: { UIBackgroundModes: ['remote-notification'] },
    }),
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // What the app stores is about clients' health, and must stay out of Google's backups.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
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
    // Firebase's pods are linked even when it is not configured, and need this.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    './plugins/withLargerStorage',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ...firebasePlugins,
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    push: { android: !!GOOGLE_SERVICES_JSON, ios: !!GOOGLE_SERVICES_PLIST },
  },
};

export default config;
