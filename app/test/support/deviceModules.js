// Only what needs a phone is replaced. The store, the HTTP client and the server are the real ones.

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: `${process.env.TEST_SERVER}/api`, push: {} } },
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get size() {
      return files.get(this.uri).length;
    }
    async bytes() {
      return files.get(this.uri);
    }
    async move({ uri }) {
      files.set(uri, files.get(this.uri)).delete(this.uri);
    }
    get exists() {
      return files.has(this.uri);
    }
    write(content) {
      files.set(this.uri, content);
    }
    delete() {
      files.delete(this.uri);
    }
  }
  return { files, File, Paths: { cache: 'cache' } };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// As the real module does in a build without Firebase. Tests of push replace this.
jest.mock('@react-native-firebase/messaging', () => {
  throw new Error('No Firebase App has been created');
});
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    values,
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-modal-datetime-picker', () => {
  const { View } = require('react-native');
  return function SystemPicker(props) {
    return <View testID="system-picker" {...props} />;
  };
});
jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView, TextInput, View } = require('react-native');
  return {
    __esModule: true,
    default: ({ children, footerComponent: Footer }) => (
      <View>
        {children}
        {Footer && <Footer />}
      </View>
    ),
    BottomSheetFooter: View,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(64),
  };
});

beforeEach(async () => {
  require('expo-secure-store').values.clear();
  await require('@react-native-async-storage/async-storage').clear();
});
