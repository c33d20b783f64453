import type { DeviceStorage, Writes } from '@meal-decider/core/sync/storage';
import { createStore, promisifyRequest } from 'idb-keyval';

const NAME = 'meal-decider';
const withStore = createStore(NAME, 'values');

// IndexedDB runs read-write transactions one at a time across tabs. Web Locks would too, but
// browsers withhold them on plain-HTTP addresses.
export const backend: DeviceStorage = {
  transact: (work) =>
    withStore('readwrite', async (store) => {
      const writes: Writes = new Map();
      const read = async (key: string): Promise<string | null> =>
        (await promisifyRequest<string | undefined>(store.get(key))) ?? null;
      const result = await work(
        {
          get: (keys) => Promise.all(keys.map(read)),
          keys: async () => (await promisifyRequest(store.getAllKeys())).map(String),
        },
        writes
      );
      for (const [key, value] of writes) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      if (writes.size > 0) await promisifyRequest(store.transaction);
      return result;
    }),
};

const channel = new BroadcastChannel(NAME);

export const otherTabs = {
  tell(message: unknown): void {
    channel.postMessage(message);
  },
  listen(listener: (message: unknown) => void): void {
    channel.addEventListener('message', (event) => listener(event.data));
  },
};
