import {
  removeKeys,
  setAside,
  unwrap,
  wrap,
  type KeptUntil,
} from '@meal-decider/core/sync/storage';
import type * as z from '@meal-decider/core/z';

import { announce, deviceStorage } from './device';

export { onStorageEvent } from './device';

export interface StoreDeclaration<T> {
  name: string;
  /** What it holds and why, in words for the privacy notice. */
  holds: string;
  /**
   * `signOut` for anything about a person; `wipe` for what is about the device and outlives an
   * account; `removed` only for what must outlive even a wipe.
   */
  keptUntil: KeptUntil;
  schema: z.ZodMiniType<T>;
  /** Raise it when the schema stops reading older values; those are then set aside. */
  format?: number;
}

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
  const { name, keptUntil, schema, format = 1 } = declaration;
  const storageKey = (key = ''): string => `${keptUntil}/${name}/${key}`;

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

/** Removes every record, the queue and every store but those kept until `removed`. */
export async function wipeStorage(): Promise<void> {
  await deviceStorage.transact((reader, writes) =>
    removeKeys(reader, writes, ['signOut/', 'wipe/'])
  );
  await announce({ type: 'cleared' });
}
