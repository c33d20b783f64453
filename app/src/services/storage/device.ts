import { Refusal } from '@meal-decider/core/common/refusal';
import type { DeviceStorage } from '@meal-decider/core/sync/storage';

import { backend, otherTabs } from './backend';

export type StorageEvent =
  | { type: 'records'; collections: string[]; queue: boolean }
  | { type: 'value'; key: string }
  /** Signing out or a wipe emptied the device. */
  | { type: 'cleared' }
  | { type: 'unreadable' }
  | { type: 'failed'; message: string };

type Listener = (event: StorageEvent) => unknown;
const listeners = new Set<Listener>();

/** Hears of changes made in this tab and in others. Returns the function that stops it. */
export function onStorageEvent(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function deliver(event: StorageEvent): Promise<void> {
  await Promise.all([...listeners].map((listener) => listener(event)));
}

/** Resolves once this tab's listeners have caught up. */
export function announce(event: StorageEvent): Promise<void> {
  otherTabs.tell(event);
  return deliver(event);
}

otherTabs.listen((event) => void deliver(event as StorageEvent));

const FULL = 'This device is out of space, so that was not saved. Free some space and try again.';
const BROKEN = 'This device’s storage could not be used, so nothing was changed. Try again.';

/** The device's storage. Its failures are announced, and thrown as a `Refusal` fit to show. */
export const deviceStorage: DeviceStorage = {
  async transact(work) {
    try {
      return await backend.transact(work);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      const message = /quota|full|space/i.test(String(error)) ? FULL : BROKEN;
      void deliver({ type: 'failed', message });
      throw Object.assign(new Refusal(507, 'storage_failed', message), { cause: error });
    }
  },
};
