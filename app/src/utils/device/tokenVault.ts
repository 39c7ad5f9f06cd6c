import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../../types/device';

const KEY = 'sign-in';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  // A phone runs one copy of the app.
  exclusively: (work) => work(),
  watch: () => () => {},
};
