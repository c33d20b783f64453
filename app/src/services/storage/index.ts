import { prefixOf, type DeclaredStore } from '@meal-decider/core/deletion/device-stores';
import { PARKED_PREFIX } from '@meal-decider/core/sync/parked';
import { removeKeys, setAside, unwrap, wrap } from '@meal-decider/core/sync/storage';
import type * as z from '@meal-decider/core/z';

import { announce, deviceStorage } from './device';

export { onStorageEvent } from './device';

/** An entry of `DEVICE_STORES`, with the shape of its values. */
export type StoreDeclaration<T> = DeclaredStore & {
  schema: z.ZodMiniType<T>;
  /** Raise it when the schema stops reading older values; those are then set aside. */
  format?: number;
};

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

export function defineStore<T>(declaration: StoreDeclaration<T>): Store<T> {
  const { schema, format = 1 } = declaration;
  const storageKey = (key = ''): string => prefixOf(declaration) + key;

  async function update(next: (current: T | null) => T | null, key?: string): Promise<T | null> {
    const at = storageKey(key);
    const outcome = await deviceStorage.transact(async (reader, writes) => {
      const [text = null] = await reader.get([at]);
      const current = text === null ? null : unwrap(text, format, schema);
      if (text !== null && current === undefined) setAside(writes, at, text, Date.now());
      const value = next(current ?? null);
      const changed = value !== (current ?? null);
      if (changed) writes.set(at, value === null ? null : wrap(value, format));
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
      (await deviceStorage.transact((reader) => reader.keys()))
        .filter((key) => key.startsWith(storageKey()))
        .map((key) => key.slice(storageKey().length)),
  };
}

/** Removes every record, the queue and every store but for parked edits and those kept until `removed`. */
export async function wipeStorage(): Promise<void> {
  await deviceStorage.transact((reader, writes) =>
    removeKeys(
      reader,
      writes,
      (key) => !key.startsWith('removed/') && !key.startsWith(PARKED_PREFIX)
    )
  );
  await announce({ type: 'cleared' });
}
