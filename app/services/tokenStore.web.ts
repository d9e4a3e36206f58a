import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

/** A browser has no keychain. */
export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
