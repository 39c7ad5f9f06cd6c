import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.wellness';
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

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
    [
      'expo-build-properties',
      {
        ios: {
          // Firebase's pods are linked even when it is not configured, and need this.
          useFrameworks: 'dynamic',
          // Without it, an app built with Xcode 27 crashes at launch.
          enableSceneSupport: true,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F8F4EC',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121918' },
      },
    ],
    './plugins/withLargerStorage',
    'expo-localization',
    '@react-native-community/datetimepicker',
    './plugins/withFirebase',
    ['./plugins/withAndroidNotifications', { icon: './assets/notification-icon.png', color: '#0F5C57' }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    push: { android: !!GOOGLE_SERVICES_JSON, ios: !!GOOGLE_SERVICES_PLIST },
  },
};

export default config;
