import Constants from 'expo-constants';

// An Android emulator or a phone on USB reaches the default through `adb reverse`.
export const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? 'http://127.0.0.1:4000/api';
