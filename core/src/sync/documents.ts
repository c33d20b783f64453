import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';
import {
  setAside,
  unwrap,
  wrap,
  type StorageReader,
  type StoredFormat,
  type Writes,
} from './storage';

export const RECORDS_PREFIX = prefixOf(DEVICE_STORES.records);

/** The stored values that one transaction has read, each parsed once and written back once. */
export class Documents {
  private readonly loaded = new Map<string, unknown>();
  private readonly changed = new Map<string, StoredFormat<unknown>>();
  /** The text of each name that could not be read. `flush` sets it aside. */
  readonly unreadable = new Map<string, string>();

  constructor(
    private readonly reader: StorageReader,
    private readonly writes: Writes,
    private readonly now: number
  ) {}

  /** Undefined stands for a name that holds nothing. */
  async read<T>(names: string[], format: StoredFormat<T>): Promise<(T | undefined)[]> {
    const missing = [...new Set(names)].filter((name) => !this.loaded.has(name));
    const texts = missing.length
      ? await this.reader.get(missing.map((name) => RECORDS_PREFIX + name))
      : [];
    missing.forEach((name, index) => {
      const text = texts[index] ?? null;
      const value = text === null ? undefined : unwrap(text, format);
      if (text !== null && value === undefined) this.unreadable.set(name, text);
      this.loaded.set(name, value);
    });
    return names.map((name) => this.loaded.get(name) as T | undefined);
  }

  /** Undefined removes the name. */
  write<T>(name: string, value: T | undefined, format: StoredFormat<T>): void {
    this.loaded.set(name, value);
    this.changed.set(name, format);
  }

  async names(): Promise<string[]> {
    const keys = await this.reader.keys();
    return keys
      .filter((key) => key.startsWith(RECORDS_PREFIX))
      .map((key) => key.slice(RECORDS_PREFIX.length));
  }

  /** Forgets every write so far. */
  rollBack(): void {
    for (const name of this.changed.keys()) this.loaded.delete(name);
    this.changed.clear();
    this.writes.clear();
  }

  flush(): void {
    for (const [name, text] of this.unreadable)
      setAside(this.writes, RECORDS_PREFIX + name, text, this.now);
    for (const [name, format] of this.changed) {
      const value = this.loaded.get(name);
      this.writes.set(RECORDS_PREFIX + name, value === undefined ? null : wrap(value, format));
    }
  }
}
