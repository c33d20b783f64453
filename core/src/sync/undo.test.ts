import fc from 'fast-check';
import { expect, it } from 'vitest';

import { planSlots } from '../planner/collections';
import { deleting, updating } from './replica';
import { memoryReplica } from './testing/replica';
import { undoable } from './undo';

const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
const idOf = (meal) => `2027-01-04:${meal}`;
const planning = ([meal, label]) =>
  label === null
    ? deleting(planSlots, idOf(meal))
    : updating(planSlots, idOf(meal), () => ({
        date: '2027-01-04',
        meal,
        kind: 'text' as const,
        label,
        servings: 2,
      }));
const labels = (replica) =>
  Promise.all(MEALS.map(async (meal) => (await replica.get(planSlots, idOf(meal)))?.label));

it('does not put an old meal over a newer one, and says so', async () => {
  const { replica } = memoryReplica();
  await replica.edit([planning(['lunch', 'Soup']), planning(['dinner', 'Tacos'])]);
  const change = undoable([planning(['lunch', null]), planning(['dinner', null])]);
  await replica.edit(change.edits);
  await replica.edit([planning(['dinner', 'Sushi'])]);

  let newer = 0;
  await replica.edit(change.inverse(() => newer++));
  expect(await labels(replica)).toEqual([undefined, 'Soup', 'Sushi']);
  expect(newer).toBe(1);
});

it('has nothing to undo when the record had already gone', async () => {
  const change = undoable([planning(['lunch', null])]);
  await memoryReplica().replica.edit(change.edits);
  expect(change.changedAnything()).toBe(false);
});

it('puts back every record that was left alone since, and only those', async () => {
  const batch = (...names) =>
    fc.array(fc.tuple(fc.constantFrom(...MEALS), fc.constantFrom(...names)), { maxLength: 5 });
  const property = fc.asyncProperty(
    batch('Soup', 'Tacos'),
    batch(null, 'Soup', '  Pizza '),
    batch('Sushi'),
    async (first, undone, later) => {
      const { replica } = memoryReplica();
      await replica.edit(first.map(planning));
      const before = await labels(replica);
      const change = undoable(undone.map(planning));
      await replica.edit(change.edits);
      await replica.edit(later.map(planning));
      await replica.edit(change.inverse(() => {}));
      expect(await labels(replica)).toEqual(
        MEALS.map((meal, nth) => (later.some(([other]) => other === meal) ? 'Sushi' : before[nth]))
      );
    }
  );
  await fc.assert(property, { seed: 13 });
});
