import { budgets, expenses } from '@meal-decider/core/budget/collections';
import { groceryItems, planSlots } from '@meal-decider/core/planner/collections';
import { spinResults } from '@meal-decider/core/wheel/collections';

import { change } from '../features/sync/testing/changes';
import type { Answer } from './client';

/** The answer's body. It throws unless the call succeeded. */
export async function bodyOf(call: Promise<Answer>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status}: ${body.message}`);
  return body;
}

/** What a keen household saves on one day: a spin, three meals, an expense and, at times, more. */
export function changesOfDay(day: Date, wheelId: string, optionId: string) {
  const date = day.toISOString().slice(0, 10);
  const choice = { kind: 'text', label: 'Crème brûlée' } as const;
  const groceries = day.getUTCDay() === 1 ? ['Milk', 'Rye bread', 'Eggs', 'Apples', 'Coffee'] : [];
  return [
    change(spinResults, { wheelId, optionId, choice, spunAt: day.toISOString() }),
    ...(['breakfast', 'lunch', 'dinner'] as const).map((meal) =>
      change(planSlots, { ...choice, meal, servings: 2, date })
    ),
    change(expenses, {
      amount: 12.5,
      category: 'coffee',
      date,
      placeName: 'Kahvila',
      note: 'Buns',
    }),
    ...groceries.map((name) =>
      change(groceryItems, {
        ...{ weekStart: date, name, quantity: 1, unit: 'pack' },
        ...({ aisle: 'other', action: 'checked' } as const),
      })
    ),
    ...(day.getUTCDate() === 1 ? [change(budgets, { month: date.slice(0, 7), limit: 300 })] : []),
  ];
}
