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

/** The value in stored text, or undefined if the text is damaged or of another format. */
export function unwrap<T>(
  text: string,
  format: number,
  schema: { safeParse(value: unknown): { data?: T } }
): T | undefined {
  try {
    const stored = JSON.parse(text) as { format?: unknown; value?: unknown };
    return stored.format === format ? schema.safeParse(stored.value).data : undefined;
  } catch {
    return undefined;
  }
}

export function wrap(value: unknown, format: number): string {
  return JSON.stringify({ format, value });
}

/** Moves text that cannot be read to a key of its own, where no later write lands on it. */
export function setAside(writes: Writes, key: string, text: string, now: number): void {
  writes.set(`${UNREADABLE_PREFIX}${now}/${key}`, text);
  writes.set(key, null);
}

export async function removeKeys(
  reader: StorageReader,
  writes: Writes,
  goes: (key: string) => boolean
): Promise<void> {
  for (const key of await reader.keys()) if (goes(key)) writes.set(key, null);
}
