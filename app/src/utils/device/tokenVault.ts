import * as SecureStore from 'expo-secure-store';
import noop from 'lodash/noop';
import type { TokenVault } from '../../types/device';
import { storage } from './storage';
import { tabLock } from './tabLock';

const KEY = 'sign-in';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the app's storage from ever being empty again. */
const INSTALLED = 'installed';

/** iOS keeps the keychain through an uninstall. Whoever installs the app next must not find themselves signed in. */
async function forgetEarlierInstall(): Promise<void> {
  const keys = await storage.keys();
  if (keys.length === 0) await SecureStore.deleteItemAsync(KEY, options);
  if (!keys.includes(INSTALLED)) await storage.write([[INSTALLED, 'yes']]).catch(noop);
}

export const tokenVault: TokenVault = {
  read: () => forgetEarlierInstall().then(() => SecureStore.getItemAsync(KEY, options)),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  exclusively: tabLock(KEY),
  watch: () => () => {},
};
