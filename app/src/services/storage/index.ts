import { prefixOf, type DeclaredStore } from '@meal-decider/core/deletion/device-stores';
import { keysIn, setAside, unwrap, wrap, type StoredFormat } from '@meal-decider/core/sync/storage';

import { announce } from './changes';
import { scopeStorage } from './scoped';

export { onStorageChange } from './changes';

/** An entry of `DEVICE_STORES`, with the shape of its values. */
export type StoreDeclaration<T> = DeclaredStore & StoredFormat<T>;

/** Values kept on this device only. A store with one value leaves `key` out. */
export interface Store<T> {
  storageKey(key?: string): string;
  get(key?: string): Promise<T | null>;
  set(value: T, key?: string): Promise<void>;
  /** Reads and writes in one step, so that two tabs cannot undo each other. Null removes. */
  update(next: (current: T | null) => T | null, key?: string): Promise<T | null>;
  remove(key?: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** A store that is kept until signing out is each scope's own. The others are the device's. */
export function defineStore<T>(declaration: StoreDeclaration<T>, storage = scopeStorage): Store<T> {
  const storageKey = (key = ''): string => prefixOf(declaration) + key;

  async function update(next: (current: T | null) => T | null, key?: string): Promise<T | null> {
    const at = storageKey(key);
    const outcome = await storage.transact(async (reader, writes) => {
      const [text = null] = await reader.get([at]);
      const current = text === null ? null : unwrap(text, declaration);
      if (text !== null && current === undefined) setAside(writes, at, text, Date.now());
      const value = next(current ?? null);
      const changed = value !== (current ?? null);
      if (changed) writes.set(at, value === null ? null : wrap(value, declaration));
      return { value, changed, unreadable: current === undefined };
    });
    if (outcome.unreadable) void announce({ type: 'unreadable' });
    if (outcome.changed) await announce({ type: 'value', key: at });
    return outcome.value;
  }

  return {
    storageKey,
    update,
    get: (key) => update((current) => current, key),
    set: async (value, key) => void (await update(() => value, key)),
    remove: async (key) => void (await update(() => null, key)),
    keys: async () =>
      (await keysIn(storage))
        .filter((key) => key.startsWith(storageKey()))
        .map((key) => key.slice(storageKey().length)),
  };
}
