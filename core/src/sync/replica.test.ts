import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { budgets, expenses } from '../budget/collections';
import { countUnreadable, summariseQueue } from './queue';
import { deleting, updating } from './replica';
import { memoryReplica } from './testing/replica';
import { compareVersions } from './version';

const expense = (date: string, amount = 5) => ({
  amount,
  category: 'coffee' as const,
  date,
  note: '',
});
const spend = (id: string, date: string, amount?: number) =>
  updating(expenses, id, () => expense(date, amount));

describe('a replica', () => {
  it('agrees with a plain map through edits, moves between partitions and restarts', async () => {
    const ids = Array.from({ length: 6 }, () => randomUUID());
    const dates = ['2026-01-05', '2026-02-05', '2026-03-05'];
    const step = fc.tuple(fc.constantFrom(...ids), fc.option(fc.constantFrom(...dates)));
    const property = fc.asyncProperty(
      fc.array(fc.array(step)),
      fc.boolean(),
      async (batches, owned) => {
        const { reopen } = memoryReplica(owned);
        const model = new Map<string, string>();
        for (const batch of batches) {
          await reopen().edit(
            batch.map(([id, date]) => (date ? spend(id, date) : deleting(expenses, id)))
          );
          for (const [id, date] of batch) {
            if (date) model.set(id, date);
            else model.delete(id);
          }
        }
        const replica = reopen();
        const inMonth = (month: string) =>
          ids.filter((id) => model.get(id)?.startsWith(month)).sort();
        const months = ['2026-01', '2026-02', '2026-03'];
        for (const month of months) {
          expect((await replica.list(expenses, [month])).map(({ id }) => id)).toEqual(
            inMonth(month)
          );
        }
        for (const id of ids) expect((await replica.get(expenses, id))?.date).toBe(model.get(id));
        expect(await replica.partitions(expenses)).toEqual(months.filter((m) => inMonth(m).length));
        if (!owned) expect((await summariseQueue(replica)).waiting).toBe(model.size);
      }
    );
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });

  it('stores none of a batch that holds an invalid record', async () => {
    const { replica, disk } = memoryReplica();
    const batch = [spend(randomUUID(), '2026-01-05'), spend(randomUUID(), '2026-02-30')];
    await expect(replica.edit(batch)).rejects.toThrow('Enter a real date.');
    const twin = updating(budgets, '2026-02', () => ({ month: '2026-01', limit: 5 }));
    await expect(replica.edit([twin])).rejects.toThrow('must be “2026-01”');
    expect(disk.values.size).toBe(0);
  });

  it('reports a full disk and keeps what it had', async () => {
    const { replica, disk } = memoryReplica();
    const id = randomUUID();
    await replica.edit([spend(id, '2026-01-05', 1)]);
    disk.full = true;
    await expect(replica.edit([spend(id, '2026-01-05', 2)])).rejects.toThrow('full');
    expect((await replica.get(expenses, id))?.amount).toBe(1);
  });

  it.each([
    ['cut short', '{"format":1,"value":[["a'],
    ['of a later format', '{"format":2,"value":[]}'],
    ['of another shape', '{"format":1,"value":{"a":1}}'],
  ])('sets aside and reports a bucket that is %s', async (_, text) => {
    const { replica, disk, changes } = memoryReplica();
    await replica.edit([spend(randomUUID(), '2026-01-05'), spend(randomUUID(), '2026-02-05')]);
    disk.values.set('signOut/records/expenses/@2026-01', text);

    await replica.edit([spend(randomUUID(), '2026-01-06')]);
    expect([...disk.values.values()]).toContain(text);
    expect(changes.filter(({ unreadable }) => unreadable)).toHaveLength(1);
    expect(await countUnreadable(replica)).toBe(1);
    expect(await replica.list(expenses)).toHaveLength(2);
    expect((await summariseQueue(replica)).waiting).toBe(2);
  });

  it('rebuilds its queue and indexes from the records when they are unreadable', async () => {
    const { replica, disk } = memoryReplica();
    const id = randomUUID();
    await replica.edit([spend(id, '2026-01-05')]);
    for (const key of disk.values.keys()) if (!key.includes('@')) disk.values.set(key, 'junk');

    expect(await replica.get(expenses, id)).toEqual(expense('2026-01-05'));
    expect(await replica.partitions(expenses)).toEqual(['2026-01']);
    expect((await summariseQueue(replica)).waiting).toBe(1);
  });
});

describe('the order of versions', () => {
  const version = fc.record({ updatedAt: fc.nat(1), data: fc.jsonValue({ maxDepth: 1 }) });

  it('picks the same winner in any order of arrival', () => {
    const winner = (versions: { updatedAt: number; data: unknown }[]) =>
      versions.reduce((held, next) => (compareVersions(next, held) > 0 ? next : held));
    fc.assert(
      fc.property(fc.array(version, { minLength: 1 }), (versions) => {
        expect(compareVersions(winner(versions), winner([...versions].reverse()))).toBe(0);
      }),
      { seed: 4 }
    );
  });

  it('ignores the order of keys, and lets a deletion win a tie', () => {
    const at = (data: unknown) => ({ updatedAt: 1, data });
    expect(compareVersions(at({ a: 1, b: 2 }), at({ b: 2, a: 1 }))).toBe(0);
    expect(compareVersions(at(null), at({ z: 9 }))).toBeGreaterThan(0);
  });
});
