import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../../types/device';
import { tabLock } from './tabLock';

export const storage: DeviceStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text),
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  exclusively: tabLock('storage'),
};
