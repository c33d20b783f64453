import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session-token';

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  erase(): Promise<void>;
}

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  // A read that failed behind the lock screen would open the app signed out.
  write: (token) =>
    setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  erase: () => deleteItemAsync(KEY),
};
