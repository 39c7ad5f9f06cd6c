import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { newPractice } from '../../../server/test/support/apiClient';
import { anonymous, control, launch, sees } from '../support/phone';

const signInOf = ({ tokens }) => JSON.stringify({ format: 1, tokens, toRevoke: [] });

test('a new install is not signed in by the keychain that an earlier one left', async () => {
  const { api } = await newPractice(anonymous);
  await SecureStore.setItemAsync('sign-in', signInOf(api));
  launch();
  await sees('Welcome back');
  expect(SecureStore.values.size).toBe(0);
});

test('an upgrade, which finds something in its storage, stays signed in', async () => {
  const { api } = await newPractice(anonymous);
  await SecureStore.setItemAsync('sign-in', signInOf(api));
  await AsyncStorage.setItem('cache.chunk', '[]');
  launch();
  expect(await control('tab', 'Dashboard')).toBeTruthy();
});
