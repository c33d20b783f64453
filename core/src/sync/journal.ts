import * as z from '../z';
import {
  setAside,
  lockedStorage,
  unwrap,
  wrap,
  type DeviceStorage,
  type StorageReader,
  type Writes,
} from './storage';

const JOURNAL = 'journal';
const FORMAT = { schema: z.array(z.tuple([z.string(), z.nullable(z.string())])) };

type Pair = [key: string, text: string];

/** A store that sets and removes in separate calls, and may be killed between them. */
export interface BatchStore extends StorageReader {
  /** Whether a call takes effect for all of its keys or for none, rather than key by key. */
  hasAtomicBatches: boolean;
  set(pairs: Pair[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

const pairsIn = (writes: Writes): Pair[] =>
  [...writes].filter((write): write is Pair => write[1] !== null);
const removalsIn = (writes: Writes): Writes =>
  new Map([...writes].filter(([, text]) => text === null));

async function readJournal(store: StorageReader): Promise<Writes | null> {
  const [text = null] = await store.get([JOURNAL]);
  if (text === null) return null;
  const entries = unwrap(text, FORMAT);
  const writes: Writes = new Map(entries);
  if (!entries) setAside(writes, JOURNAL, text, Date.now());
  return writes;
}

/**
 * Gives a `BatchStore` transactions. One `set` commits each: it stores a journal of the writes
 * that it cannot make itself, from which an interrupted transaction is finished.
 */
export function journalled(store: BatchStore): DeviceStorage {
  /** What the stored journal holds: null if there is none, and undefined until it has been read. */
  let journal: Writes | null | undefined;

  async function apply(writes: Writes): Promise<void> {
    const [pairs, keys] = [pairsIn(writes), [...removalsIn(writes).keys()]];
    if (pairs.length > 0) await store.set(pairs);
    if (keys.length > 0) await store.remove(keys);
  }

  /** Tries to empty the journal, and gives what is still in it, as on a full disk. */
  async function settle(): Promise<Writes> {
    if (journal === undefined) journal = await readJournal(store);
    if (!journal) return new Map();
    try {
      await apply(journal);
      await store.remove([JOURNAL]);
      journal = null;
    } catch {
      // Nothing is lost: reads look in the journal first, and the next one tries again.
    }
    return journal ?? new Map();
  }

  async function commit(writes: Writes): Promise<void> {
    const all = new Map([...(await settle()), ...writes]);
    const now = store.hasAtomicBatches ? pairsIn(all) : [];
    const later = store.hasAtomicBatches ? removalsIn(all) : all;
    const isOneCall = store.hasAtomicBatches && (now.length === 0 || later.size === 0);
    if (isOneCall && !journal) return apply(all);
    await store.set([...now, [JOURNAL, wrap([...later], FORMAT)]]);
    journal = later;
    await settle();
  }

  return lockedStorage(
    {
      async get(keys) {
        const left = await settle();
        const stored = await store.get(keys);
        return keys.map((key, index) => (left.has(key) ? left.get(key) : stored[index]) ?? null);
      },
      async keys() {
        const left = await settle();
        const keys = new Set([...(await store.keys()), ...left.keys()]);
        return [...keys].filter((key) => key !== JOURNAL && left.get(key) !== null);
      },
    },
    commit
  );
}
