import type { TokenVault } from '../../types/device';

const KEY = 'sign-in';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  // Locks exist only on HTTPS and localhost. Elsewhere two tabs may both refresh, which the server allows.
  exclusively: async (work) => (isSecureContext ? navigator.locks.request(KEY, work) : work()),
  watch(listener) {
    const onStorage = (event: StorageEvent): void => void (event.key === KEY && listener());
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};
