import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { expenses } from '../budget/collections';
import { journalled } from './journal';
import { claimFor, clearAccountData } from './ownership';
import { summariseQueue } from './queue';
import { Replica, updating } from './replica';

const coffee = { amount: 5, category: 'coffee' as const, date: '2026-01-05', note: '' };
const spend = () => [updating(expenses, randomUUID(), () => coffee)];

/** A disk that writes key by key, and stops for good after `writesLeft` of them. */
function tearingDisk() {
  const disk = { values: new Map<string, string>(), writesLeft: Infinity };
  const start = () => {
    const storage = journalled(
      {
        get: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
        keys: async () => [...disk.values.keys()],
      },
      async (writes) => {
        for (const [key, value] of writes) {
          if (disk.writesLeft-- <= 0) throw new Error('stopped');
          if (value === null) disk.values.delete(key);
          else disk.values.set(key, value);
        }
      }
    );
    return new Replica({ storage, now: Date.now, onChange() {} });
  };
  return { disk, start };
}

const heldBy = async (replica: Replica) => ({
  listed: (await replica.list(expenses)).length,
  waiting: (await summariseQueue(replica)).waiting,
});

it.each([0, 1, 2, 3, 4, 5, 6])('keeps an edit whole or not at all after %i writes', async (n) => {
  const { disk, start } = tearingDisk();
  const replica = start();
  await claimFor(replica, 'ana');
  disk.writesLeft = n;
  const [outcome] = await Promise.allSettled([replica.edit(spend())]);
  const saved = n === 0 ? 0 : 1;

  expect(outcome.status).toBe(saved ? 'fulfilled' : 'rejected');
  expect(await heldBy(replica)).toEqual({ listed: saved, waiting: saved });
  disk.writesLeft = Infinity;
  expect(await heldBy(start())).toEqual({ listed: saved, waiting: saved });
  expect(disk.values.has('journal')).toBe(false);
});

it('finishes an interrupted sign-out, and leaves nothing', async () => {
  const { disk, start } = tearingDisk();
  const replica = start();
  await claimFor(replica, 'ana');
  await replica.edit(spend());
  disk.writesLeft = 2;
  await clearAccountData(replica);
  disk.writesLeft = Infinity;

  expect(await heldBy(start())).toEqual({ listed: 0, waiting: 0 });
  expect([...disk.values.keys()]).toEqual([]);
});
