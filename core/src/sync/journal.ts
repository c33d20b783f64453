import { takingTurns, type DeviceStorage, type StorageReader, type Writes } from './storage';

const JOURNAL = 'journal';

/**
 * Builds a `DeviceStorage` on a store that writes only one key atomically. A transaction counts as
 * saved once all of its writes are in the journal, from which an interrupted one is finished.
 */
export function journalled(
  reader: StorageReader,
  write: (writes: Writes) => Promise<void>
): DeviceStorage {
  /** What the stored journal holds; undefined until it has been read. */
  let journal: Writes | undefined;

  /** Tries to empty the journal, and gives what is still in it, as on a full disk. */
  async function settle(): Promise<Writes> {
    if (!journal) {
      const [text] = await reader.get([JOURNAL]);
      journal = new Map(JSON.parse(text ?? '[]') as [string, string | null][]);
    }
    if (journal.size === 0) return journal;
    try {
      await write(journal);
      await write(new Map([[JOURNAL, null]]));
      journal = new Map();
    } catch {
      // Nothing is lost: reads look in the journal first, and the next one tries again.
    }
    return journal;
  }

  return takingTurns(
    {
      async get(keys) {
        const left = await settle();
        const stored = await reader.get(keys);
        return keys.map((key, index) => (left.has(key) ? left.get(key) : stored[index]) ?? null);
      },
      async keys() {
        const left = await settle();
        const keys = new Set([...(await reader.keys()), ...left.keys()]);
        return [...keys].filter((key) => key !== JOURNAL && left.get(key) !== null);
      },
    },
    async (writes) => {
      const all = new Map([...(await settle()), ...writes]);
      await write(new Map([[JOURNAL, JSON.stringify([...all])]]));
      journal = all;
      await settle();
    }
  );
}
