import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'session-token';

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  erase(): Promise<void>;
}

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  write: (token) =>
    setItemAsync(KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  erase: () => deleteItemAsync(KEY),
};
