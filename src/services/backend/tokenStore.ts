import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'sessionToken';

/** A token that the keystore can no longer decrypt is as good as none: the user signs in again. */
export const readToken = (): Promise<string | null> => getItemAsync(KEY).catch(() => null);

export const saveToken = (token: string): Promise<void> =>
  setItemAsync(KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });

export const clearToken = (): Promise<void> => deleteItemAsync(KEY);
