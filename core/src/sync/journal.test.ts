import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { journalled } from './journal';
import { UNREADABLE_PREFIX, type DeviceStorage, type Writes } from './storage';

/** A disk that stops after `stepsLeft` steps: whole calls as on Android, or single keys as on iOS. */
function tearingDisk(hasAtomicBatches: boolean) {
  const disk = { values: new Map<string, string>(), stepsLeft: Infinity };
  async function write(pairs: [string, string | null][]) {
    for (const step of hasAtomicBatches ? [pairs] : pairs.map((pair) => [pair])) {
      if (disk.stepsLeft-- <= 0) throw new Error('stopped');
      for (const [key, value] of step) {
        if (value === null) disk.values.delete(key);
        else disk.values.set(key, value);
      }
    }
  }
  const start = () =>
    journalled({
      hasAtomicBatches,
      get: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
      keys: async () => [...disk.values.keys()],
      set: write,
      remove: (keys) => write(keys.map((key) => [key, null])),
    });
  return { disk, start };
}

const store = (storage: DeviceStorage, wanted: Iterable<[string, string | null]>) =>
  storage.transact(async (_reader, writes: Writes) => {
    for (const [key, value] of wanted) writes.set(key, value);
  });

const contentsOf = (storage: DeviceStorage) =>
  storage.transact(async (reader) => {
    const keys = await reader.keys();
    const texts = await reader.get(keys);
    return new Map(keys.map((key, index) => [key, texts[index]]));
  });

const attempts = fc.array(
  fc.record({
    writes: fc.array(fc.tuple(fc.constantFrom(...'abcd'), fc.option(fc.string(), { freq: 2 }))),
    steps: fc.nat(6),
    restarts: fc.boolean(),
  }),
  { minLength: 1 }
);

describe.each([
  ['whole batches', true],
  ['one key at a time', false],
])('on a store that writes %s', (_name, hasAtomicBatches) => {
  it('keeps each acknowledged transaction whole, and nothing of a failed one', async () => {
    const property = fc.asyncProperty(attempts, async (run) => {
      const { disk, start } = tearingDisk(hasAtomicBatches);
      const expected = new Map<string, string>();
      let storage = start();
      for (const { writes, steps, restarts } of run) {
        disk.stepsLeft = steps;
        const [{ status }] = await Promise.allSettled([store(storage, writes)]);
        for (const [key, value] of status === 'fulfilled' ? writes : []) {
          if (value === null) expected.delete(key);
          else expected.set(key, value);
        }
        if (restarts) storage = start();
        expect(await contentsOf(storage)).toEqual(expected);
      }
      disk.stepsLeft = Infinity;
      expect(await contentsOf(start())).toEqual(expected);
      expect(disk.values).toEqual(expected);
    });
    await fc.assert(property, { seed: 4, numRuns: 500 });
  });

  it('sets a damaged journal aside, and goes on', async () => {
    const { disk, start } = tearingDisk(hasAtomicBatches);
    disk.values.set('journal', '{"format":1,"val');
    await store(start(), [['a', 'kept']]);

    expect([...disk.values]).toEqual([
      [expect.stringContaining(UNREADABLE_PREFIX), '{"format":1,"val'],
      ['a', 'kept'],
    ]);
  });
});

it('keeps values out of the journal where batches are atomic', async () => {
  const { disk, start } = tearingDisk(true);
  disk.stepsLeft = 1;
  await store(start(), [
    ['new', 'a large value'],
    ['old', null],
  ]);

  expect(disk.values.get('journal')).toContain('old');
  expect(disk.values.get('journal')).not.toContain('a large value');
});
