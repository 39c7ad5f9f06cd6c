import { delMany, getMany, keys, setMany } from 'idb-keyval';
import noop from 'lodash/noop';
import type { DeviceStorage } from '../../types/device';
import { tabLock } from './tabLock';

// Other browsers decide without asking.
const ASKS_THE_USER = /Firefox\//;
let hasAsked = false;

function protect({ mayAsk }: { mayAsk: boolean }): void {
  if (ASKS_THE_USER.test(navigator.userAgent)) {
    if (!mayAsk || hasAsked) return;
    hasAsked = true;
  }
  // A page that is not served over HTTPS has no `navigator.storage`.
  navigator.storage?.persist?.().catch(noop);
}

// AsyncStorage would use localStorage here, which is too small for the cache.
export const storage: DeviceStorage = {
  keys: () => keys<string>(),
  read: (names) => getMany<string>(names),
  write: (entries) => setMany(entries),
  remove: (names) => delMany(names),
  protect,
  exclusively: tabLock('storage'),
};
