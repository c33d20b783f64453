import { Mutex } from 'async-mutex';

import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';

/** A write of null removes the key. */
export type Writes = Map<string, string | null>;

export interface StorageReader {
  get(keys: string[]): Promise<(string | null)[]>;
  keys(): Promise<string[]>;
}

/** Text by key, as a phone or a browser keeps it. */
export interface DeviceStorage {
  /**
   * Runs `work` while nothing else, in any tab, reads or writes, and then stores what it put in
   * `writes`. `work` may await only the reader: IndexedDB ends a transaction that waits for more.
   */
  transact<T>(work: (reader: StorageReader, writes: Writes) => Promise<T>): Promise<T>;
}

/** Builds a `DeviceStorage` on a store that has no transactions and only one process. */
export function lockedStorage(
  reader: StorageReader,
  write: (writes: Writes) => Promise<void>
): DeviceStorage {
  const lock = new Mutex();
  return {
    transact: (work) =>
      lock.runExclusive(async () => {
        const writes: Writes = new Map();
        const result = await work(reader, writes);
        if (writes.size > 0) await write(writes);
        return result;
      }),
  };
}

export const UNREADABLE_PREFIX = prefixOf(DEVICE_STORES.unreadable);

export interface StoredFormat<T> {
  schema: { safeParse(value: unknown): { data?: T } };
  /**
   * The migrations: the first turns a value of format 1 into format 2, and so on. Add one whenever
   * the schema stops reading what a release stored, and never change one that was released.
   */
  upgrades?: readonly ((older: never) => unknown)[];
}

/** The value in stored text, or undefined if the text is damaged or of a later format. */
export function unwrap<T>(text: string, { schema, upgrades = [] }: StoredFormat<T>): T | undefined {
  try {
    const { format, value } = JSON.parse(text) as { format: number; value: unknown };
    if (!(format >= 1 && format <= upgrades.length + 1)) return undefined;
    const current = upgrades.slice(format - 1).reduce((older, up) => up(older as never), value);
    return schema.safeParse(current).data;
  } catch {
    return undefined;
  }
}

export function wrap<T>(value: T, { upgrades = [] }: StoredFormat<T>): string {
  return JSON.stringify({ format: upgrades.length + 1, value });
}

/** Moves text that cannot be read to a key of its own, where no later write lands on it. */
export function setAside(writes: Writes, key: string, text: string, now: number): void {
  writes.set(`${UNREADABLE_PREFIX}${now}/${key}`, text);
  writes.set(key, null);
}

export function keysIn(storage: DeviceStorage): Promise<string[]> {
  return storage.transact((reader) => reader.keys());
}

export function removeKeys(storage: DeviceStorage, goes: (key: string) => boolean): Promise<void> {
  return storage.transact(async (reader, writes) => {
    for (const key of await reader.keys()) if (goes(key)) writes.set(key, null);
  });
}

/** Runs several transactions as one: all of them are stored, or none. */
export function together<T>(
  storage: DeviceStorage,
  work: (inner: DeviceStorage) => Promise<T>
): Promise<T> {
  return storage.transact((reader, writes) => {
    const pending: StorageReader = {
      async get(keys) {
        const stored = await reader.get(keys);
        return keys.map((key, at) => (writes.has(key) ? writes.get(key) : stored[at]) ?? null);
      },
      async keys() {
        const keys = new Set([...(await reader.keys()), ...writes.keys()]);
        return [...keys].filter((key) => writes.get(key) !== null);
      },
    };
    return work({
      async transact(step) {
        const own: Writes = new Map();
        const result = await step(pending, own);
        for (const [key, text] of own) writes.set(key, text);
        return result;
      },
    });
  });
}

/** Renames each key for which `rename` gives a name, over whatever has that name. */
export function moveKeys(
  storage: DeviceStorage,
  rename: (key: string) => string | undefined
): Promise<void> {
  return storage.transact(async (reader, writes) => {
    const keys = (await reader.keys()).filter(rename);
    const texts = keys.length > 0 ? await reader.get(keys) : [];
    keys.forEach((key, at) => writes.set(key, null).set(rename(key) ?? key, texts[at] ?? null));
  });
}
