import { journalled } from '@meal-decider/core/sync/journal';
import { takingTurns, type DeviceStorage } from '@meal-decider/core/sync/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// iOS writes a multiSet key by key. Android's is one SQLite transaction, and could not read back
// a journal of over 2 MB.
const withTransactions = Platform.OS === 'ios' ? journalled : takingTurns;

export const backend: DeviceStorage = withTransactions(
  {
    get: async (keys) => {
      const found = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => found.get(key) ?? null);
    },
    keys: async () => [...(await AsyncStorage.getAllKeys())],
  },
  async (writes) => {
    const kept = [...writes].filter((write): write is [string, string] => write[1] !== null);
    const removed = [...writes.keys()].filter((key) => writes.get(key) === null);
    // In this order, an interruption can leave a moved value in both places but never in neither.
    if (kept.length > 0) await AsyncStorage.multiSet(kept);
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  }
);

/** A phone runs one copy of the app, so there is nobody to tell or to hear from. */
export const otherTabs = {
  tell(_message: unknown): void {},
  listen(_listener: (message: unknown) => void): void {},
};
