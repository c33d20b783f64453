import { journalled } from '@meal-decider/core/sync/journal';
import type { DeviceStorage } from '@meal-decider/core/sync/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

export interface Backend extends DeviceStorage {
  tellOtherTabs(message: unknown): void;
  /** `onMissed` says that messages may have been lost. Returns the function that stops it. */
  hearOtherTabs(listener: (message: never) => void, onMissed: () => void): () => void;
}

export function openBackend(): Backend {
  return {
    ...journalled({
      // Android runs each call as one SQLite transaction, and could not read back a journal of
      // whole values past 2 MB. iOS writes a file for each long value.
      hasAtomicBatches: Platform.OS === 'android',
      async get(keys) {
        const found = new Map(await AsyncStorage.multiGet(keys));
        return keys.map((key) => found.get(key) ?? null);
      },
      keys: async () => [...(await AsyncStorage.getAllKeys())],
      set: (pairs) => AsyncStorage.multiSet(pairs),
      remove: (keys) => AsyncStorage.multiRemove(keys),
    }),
    // A phone runs one copy of the app, so there is nobody to tell or to hear from.
    tellOtherTabs: () => {},
    hearOtherTabs: () => () => {},
  };
}
