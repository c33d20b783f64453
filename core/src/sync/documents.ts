import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';
import type * as z from '../z';
import { setAside, unwrap, wrap, type StorageReader, type Writes } from './storage';

const PREFIX = prefixOf(DEVICE_STORES.records);
const FORMAT = 1;

/** The stored values that one transaction has read, each parsed once and written back once. */
export class Documents {
  private readonly loaded = new Map<string, unknown>();
  private readonly changed = new Set<string>();
  /** The text of each name that could not be read. `flush` sets it aside. */
  readonly unreadable = new Map<string, string>();

  constructor(
    private readonly reader: StorageReader,
    private readonly writes: Writes,
    private readonly now: number
  ) {}

  /** Undefined stands for a name that holds nothing. */
  async read<T>(names: string[], schema: z.ZodMiniType<T>): Promise<(T | undefined)[]> {
    const missing = [...new Set(names)].filter((name) => !this.loaded.has(name));
    const texts = missing.length ? await this.reader.get(missing.map((name) => PREFIX + name)) : [];
    missing.forEach((name, index) => {
      const text = texts[index] ?? null;
      const value = text === null ? undefined : unwrap(text, FORMAT, schema);
      if (text !== null && value === undefined) this.unreadable.set(name, text);
      this.loaded.set(name, value);
    });
    return names.map((name) => this.loaded.get(name) as T | undefined);
  }

  /** Undefined removes the name. */
  write(name: string, value: unknown): void {
    this.loaded.set(name, value);
    this.changed.add(name);
  }

  async names(): Promise<string[]> {
    const keys = await this.reader.keys();
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  }

  /** Forgets every write so far. */
  rollBack(): void {
    for (const name of this.changed) this.loaded.delete(name);
    this.changed.clear();
    this.writes.clear();
  }

  flush(): void {
    for (const [name, text] of this.unreadable)
      setAside(this.writes, PREFIX + name, text, this.now);
    for (const name of this.changed) {
      const value = this.loaded.get(name);
      this.writes.set(PREFIX + name, value === undefined ? null : wrap(value, FORMAT));
    }
  }
}
