import { lockedStorage } from '../storage';

/** A device's disk. Set `full` to make writes fail. */
export function memoryStorage() {
  const disk = { values: new Map<string, string>(), full: false };
  const storage = lockedStorage(
    {
      get: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
      keys: async () => [...disk.values.keys()],
    },
    async (writes) => {
      if (disk.full) throw new Error('database or disk is full');
      for (const [key, value] of writes) {
        if (value === null) disk.values.delete(key);
        else disk.values.set(key, value);
      }
    }
  );
  return { storage, disk };
}
