import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { DeviceStorage } from '../../types/device';
import { tabLock } from './tabLock';

// AsyncStorage would use localStorage here, which is too small for the cache.
export const storage: DeviceStorage = {
  keys: () => keys<string>(),
  read: (names) => getMany<string>(names),
  write: (entries) => setMany(entries),
  remove: (names) => delMany(names),
  exclusively: tabLock('storage'),
};
