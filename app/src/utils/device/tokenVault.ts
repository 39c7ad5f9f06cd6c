import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../../types/device';
import { tabLock } from './tabLock';

const KEY = 'sign-in';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  exclusively: tabLock(KEY),
  watch: () => () => {},
};
