import { budgetHeadsUps, budgets, expenses } from '@meal-decider/core/budget/collections';
import { DATA_PARTS } from '@meal-decider/core/deletion/parts';
import { favourites } from '@meal-decider/core/places/collections';
import { groceryItems, menus, planSlots } from '@meal-decider/core/planner/collections';
import { ownRecipes, savedRecipes } from '@meal-decider/core/recipes/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { collectionNamed, COLLECTIONS } from '@meal-decider/core/sync/registry';
import { spinResults, wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import type { FillMarker } from '../../deletion/testing/marker-shape';
import { change } from './changes';
import { favourite, ownRecipe } from './records';

function oneOfEach(marker: string, n: number) {
  const [wheelId, optionId, now] = [randomUUID(), randomUUID(), new Date().toISOString()];
  const [month, date] = [`2026-0${n}`, `2026-0${n}-05`];
  const choice = { kind: 'text', label: marker } as const;
  const meal = { ...choice, meal: 'dinner', servings: 2 } as const;
  return [
    change(wheels, { name: marker }, wheelId),
    change(wheelOptions, { ...choice, wheelId, position: n }, optionId),
    change(spinResults, { wheelId, optionId, choice, spunAt: now }),
    change(ownRecipes, ownRecipe(marker)),
    change(savedRecipes, { recipeId: `${marker}-${n}`, title: marker, savedAt: now }),
    change(favourites, favourite(`${marker}-${n}`)),
    change(favourites, null, `${marker}-removed-${n}`),
    change(savedRecipes, null, `${marker}-removed-${n}`),
    change(planSlots, { ...meal, date }),
    change(menus, { name: marker, slots: [{ ...meal, dayIndex: n }] }),
    change(groceryItems, {
      ...{ weekStart: '2026-01-05', name: `${marker} ${n}`, quantity: 1, unit: marker },
      ...({ aisle: 'other', action: 'checked' } as const),
    }),
    change(budgets, { month, limit: 300 }),
    change(budgetHeadsUps, { month, limit: 300 }),
    change(expenses, { amount: 5, category: 'coffee', date, placeName: marker, note: marker }),
  ];
}

export const fill: FillMarker = async ({ person, call }) => {
  const changes = [
    change(settings, { key: 'diets', value: ['vegan'] }),
    change(settings, { key: 'currency', value: 'EUR' }),
    change(settings, { key: 'units', value: 'metric' }),
    ...[1, 2, 3].flatMap((n) =>
      DATA_PARTS.flatMap((part) =>
        oneOfEach(person.markerOf(part), n).filter(
          ({ collection }) => collectionNamed(collection)?.part === part
        )
      )
    ),
  ];
  const filled = new Set(changes.map(({ collection }) => collection));
  expect(filled).toEqual(new Set(COLLECTIONS.map(({ name }) => name)));
  const { results } = await call(person, 'POST', '/sync', { changes });
  expect(results).toEqual(changes.map(() => ({ status: 'applied' })));
};
