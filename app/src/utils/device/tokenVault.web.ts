import type { TokenVault } from '../../types/device';
import { tabLock } from './tabLock';

const KEY = 'sign-in';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  exclusively: tabLock(KEY),
  watch(listener) {
    const onStorage = (event: StorageEvent): void => void (event.key === KEY && listener());
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};
