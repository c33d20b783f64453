import type { DeviceStorage, Writes } from '@meal-decider/core/sync/storage';
import { createStore, promisifyRequest } from 'idb-keyval';

import type { Backend } from './backend';

const NAME = 'meal-decider';

/** The page was put away under a transaction that had written nothing yet. */
class Interrupted extends Error {}

/**
 * IndexedDB runs read-write transactions one at a time across tabs. Web Locks would too, but
 * browsers withhold them on plain-HTTP addresses.
 *
 * WebKit freezes a page that is left, and a transaction that it has open then blocks every later
 * tab for good. So none is open between `pagehide` and `pageshow`: work waits, or runs again.
 */
function openDatabase(): DeviceStorage {
  let withStore = createStore(NAME, 'values');
  let shownAgain: Promise<unknown> | undefined;
  const reading = new Set<IDBTransaction>();

  addEventListener('pagehide', ({ persisted }) => {
    shownAgain = new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
    if (!persisted) return;
    for (const transaction of reading) transaction.abort();
    reading.clear();
  });
  addEventListener('pageshow', () => (shownAgain = undefined));

  const attempt: DeviceStorage['transact'] = (work) =>
    withStore('readwrite', async (store) => {
      const { transaction } = store;
      // The page may have gone while the database was being opened.
      if (shownAgain) transaction.abort();
      else reading.add(transaction);
      const writes: Writes = new Map();
      const read = async (key: string): Promise<string | null> =>
        (await promisifyRequest<string | undefined>(store.get(key))) ?? null;
      const keys = async (): Promise<string[]> =>
        (await promisifyRequest(store.getAllKeys())).map(String);
      const result = await work({ get: (all) => Promise.all(all.map(read)), keys }, writes).finally(
        () => {
          if (!reading.delete(transaction)) throw new Interrupted();
        }
      );
      for (const [key, value] of writes) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      // Left to itself, it would commit only once this page had heard of each write.
      transaction.commit();
      if (writes.size > 0) await promisifyRequest(transaction);
      return result;
    });

  return {
    async transact(work) {
      for (;;) {
        while (shownAgain) await shownAgain;
        try {
          return await attempt(work);
        } catch (error) {
          if (error instanceof Interrupted) continue;
          // The library would answer every later call with the failure of its first opening.
          if (error instanceof DOMException) withStore = createStore(NAME, 'values');
          throw error;
        }
      }
    },
  };
}

export function openBackend(): Backend {
  const channel = new BroadcastChannel(NAME);
  return {
    ...openDatabase(),
    tellOtherTabs: (message) => channel.postMessage(message),
    hearOtherTabs(listener, onMissed) {
      const stopped = new AbortController();
      const { signal } = stopped;
      channel.addEventListener('message', ({ data }) => listener(data as never), { signal });
      addEventListener('pageshow', ({ persisted }) => persisted && onMissed(), { signal });
      return () => stopped.abort();
    },
  };
}
