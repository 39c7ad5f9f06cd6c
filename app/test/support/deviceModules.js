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
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
  }
  class Directory extends Entry {
    paths() {
      return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      const names = new Set(this.paths().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]));
      return [...names].map((name) => new (files.has(`${this.uri}/${name}`) ? File : Directory)(this, name));
    }
    delete() {
      for (const uri of this.paths()) files.delete(uri);
    }
  }
  class File extends Entry {
    get size() {
      return files.get(this.uri).length;
    }
    async bytes() {
      return files.get(this.uri);
    }
    async move({ uri }) {
      files.set(uri, files.get(this.uri)).delete(this.uri);
    }
    async upload(url, { httpMethod: method, headers, signal, onProgress }) {
      const data = Buffer.from(files.get(this.uri));
      const request = { url, method, headers, data, signal, responseType: 'text', validateStatus: null };
      const { status, data: body } = await require('axios').request(request);
      onProgress({ bytesSent: data.length, totalBytes: data.length });
      return { status, body, headers: {} };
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
  return { files, File, Directory, Paths: { cache: new Directory('cache') } };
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
    BottomSheetTextInput: (props) => <TextInput testID="sheet-input" {...props} />,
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
