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
  android: { package: appId, allowBackup: false },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
