import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { expenses } from '../budget/collections';
import { ownRecipes } from '../recipes/collections';
import { sampleRecipe } from '../recipes/testing/sample-recipe';
import { wheels } from '../wheel/collections';
import * as z from '../z';
import { changedFields } from './changed-fields';
import { checkData } from './collection';
import { applyPage } from './pages';
import { unknownCollection } from './registry';
import { deleting, updating } from './replica';
import { unwrap, wrap } from './storage';
import { memoryReplica } from './testing/replica';
import { undoable } from './undo';

const NOW = new Date().toISOString();

async function replicaHolding(collection: string, id: string, data: unknown) {
  const { replica, disk } = memoryReplica(true);
  const changes = [{ collection, id, updatedAt: NOW, data }];
  const page = { changes, cursor: 'one', more: false, fromStart: true, serverTime: NOW };
  await replica.transact((transaction) => applyPage(transaction, { page, since: null }, 0));
  return { replica, disk };
}

describe('fields of a later release', () => {
  const id = randomUUID();

  it('outlast an edit, and follow the rows that they are in', async () => {
    const [eggs, salt] = ['Eggs', 'Salt'].map((name) => ({ name, aisle: 'other' as const }));
    const known = checkData(ownRecipes, sampleRecipe({ ingredients: [eggs, salt] }));
    const later = { ...known, rating: 5, ingredients: [{ ...eggs, brand: 'Hen' }, salt] };
    const { replica } = await replicaHolding('ownRecipes', id, later);

    const edited = { ...known, title: 'Omelette', ingredients: [salt, eggs], stray: true };
    await replica.edit([updating(ownRecipes, id, () => edited)]);

    expect(await replica.get(ownRecipes, id)).toEqual({
      ...{ ...known, title: 'Omelette', rating: 5 },
      ingredients: [salt, { ...eggs, brand: 'Hen' }],
    });
  });

  it('do not bring back a known field that was emptied', async () => {
    const known = { amount: 5, category: 'coffee', date: '2026-01-05', note: '' } as const;
    const { replica } = await replicaHolding('expenses', id, {
      ...known,
      placeName: 'Bar',
      tip: 1,
    });
    await replica.edit([updating(expenses, id, () => known)]);
    expect(await replica.get(expenses, id)).toEqual({ ...known, tip: 1 });
  });

  it.each([
    ['an edit', updating(wheels, id, () => ({ name: 'Other' }))],
    ['a deletion', deleting(wheels, id)],
  ])('come back when %s is undone', async (_, edit) => {
    const { replica } = await replicaHolding('wheels', id, { name: 'Lunch', icon: 'star' });
    const { edits, inverse } = undoable([edit]);
    await replica.edit(edits);
    await replica.edit(inverse(() => expect.unreachable()));
    expect(await replica.get(wheels, id)).toEqual({ name: 'Lunch', icon: 'star' });
  });
});

it('keeps the records of an unknown collection, and files them once the app knows it', async () => {
  const [id, data] = [randomUUID(), { amount: 5, category: 'coffee', date: '2026-01-05' }];
  const { replica, disk } = await replicaHolding('pantry', id, data);
  expect(await replica.list(unknownCollection('pantry'))).toEqual([{ id, data }]);

  // The update: the collection turns out to be one that this release has, and partitions.
  const before = [...disk.values];
  disk.values.clear();
  for (const pair of before) {
    disk.values.set(...(pair.map((text) => text.replace('pantry', 'expenses')) as typeof pair));
  }
  expect(await replica.list(expenses, ['2026-01'])).toEqual([{ id, data }]);
  await replica.edit([deleting(expenses, id)]);
  expect(await replica.list(expenses)).toEqual([]);
});

it('upgrades a stored value through each format, and reads none of a later one', () => {
  const first = { schema: z.number() };
  const third = {
    schema: z.array(z.string()),
    upgrades: [(count: number) => String(count), (text: string) => [text]],
  };
  expect(unwrap(wrap(7, first), third)).toEqual(['7']);
  expect(unwrap(wrap(['8'], third), third)).toEqual(['8']);
  expect(unwrap(wrap(['8'], third), { schema: third.schema })).toBeUndefined();
});

it('a form’s changes win for the fields that it changed, and for no others', () => {
  const field = fc.option(fc.array(fc.nat(1), { maxLength: 1 }), { nil: undefined });
  const record = fc.record({ a: field, b: field }, { requiredKeys: [] });
  const property = fc.property(record, record, record, (opened, edited, latest) => {
    const saved = { ...latest, ...changedFields(opened, edited) };
    for (const name of ['a', 'b'] as const) {
      const isUntouched = JSON.stringify(opened[name]) === JSON.stringify(edited[name]);
      expect(saved[name]).toEqual((isUntouched ? latest : edited)[name]);
    }
  });
  fc.assert(property, { seed: 13 });
});
