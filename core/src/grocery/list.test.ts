import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { groceryItems } from '../planner/collections';
import { MONDAY, slot } from '../planner/testing/slots';
import { formatAmount } from '../recipes/amounts';
import type { Ingredient } from '../recipes/recipe';
import { checkData, checkId } from '../sync/collection';
import { memoryReplica } from '../sync/testing/replica';
import {
  adding,
  carryingOver,
  editsOf,
  regenerating,
  removing,
  ticking,
  unticking,
  type ListChange,
} from './changes';
import { groceryItemId, manualItemSchema } from './item';
import {
  byAisle,
  groceryLines,
  isChecked,
  isRemoved,
  plannedIngredients,
  shownAmount,
  type GroceryLine,
} from './list';

function need(name: string, quantity?: number, unit?: string): Ingredient {
  return { name, quantity, unit, aisle: 'pantry' };
}

function show(line: GroceryLine) {
  return `${isChecked(line) ? '✓ ' : ''}${line.name} ${formatAmount(shownAmount(line), line.unit)}`.trim();
}

/** One device's list, over a real record store. */
function device(...plan: Ingredient[]) {
  const { replica } = memoryReplica();
  const records = () => replica.list(groceryItems, [MONDAY]);
  const items = async () => (await records()).map(({ data }) => data);
  const lines = async () => groceryLines(plan, await items());
  const line = async (name: string) =>
    (await lines()).findLast((each) => each.name === name || show(each) === name)!;
  const apply = (change: ListChange) => replica.edit(editsOf(change));
  return {
    records,
    shown: async () => (await lines()).filter((each) => !isRemoved(each)).map(show),
    async leftNextWeek() {
      await replica.edit(carryingOver('2027-01-11', await items()));
      expect(carryingOver('2027-01-11', await items())).toEqual([]);
      const moved = await replica.list(groceryItems, ['2027-01-11']);
      return groceryLines(
        [],
        moved.map(({ data }) => data)
      ).map(show);
    },
    apply,
    replan: (...next: Ingredient[]) => void (plan = next),
    tick: async (name: string) => apply(ticking(MONDAY, await line(name))),
    untick: async (name: string) => apply(unticking(await line(name))),
    remove: async (name: string) => apply(removing(MONDAY, await line(name))),
    regenerate: async () => apply(regenerating(await items())),
    async add(name: string, quantity = '', unit = '') {
      const typed = manualItemSchema.parse({ name, quantity, unit });
      await apply(adding(MONDAY, await lines(), typed, crypto.randomUUID()));
    },
  };
}

describe('generating', () => {
  function planned(ingredient: Ingredient, serves: number, ...servings: number[]) {
    const slots = servings.map((each) => slot({ kind: 'recipe', refId: 'r', servings: each }));
    const recipe = { servings: serves, ingredients: [ingredient] };
    return groceryLines(
      plannedIngredients(slots, () => recipe),
      []
    ).map(show);
  }

  it.each([
    [need('pasta', 400, 'g'), 4, [4, 4], 'pasta 800 g'],
    [need('rice', 100, 'g'), 2, [5], 'rice 250 g'],
    [need('milk', 1 / 3, 'cup'), 1, [1, 1, 1], 'milk 1 cup'],
    [need('mace', 0.5, 'tsp'), 16, [1], 'mace 0.031 tsp'],
    [need('flour', 400, 'g'), 3, [2], 'flour 267 g'],
  ])('scales %o for %i to %o', (ingredient, serves, servings, line) => {
    expect(planned(ingredient, serves, ...servings)).toEqual([line]);
  });

  it('leaves tap water off', () => {
    expect(planned(need('ice-cold water', 100, 'ml'), 1, 1)).toEqual([]);
    expect(planned(need('rose water', 5, 'ml'), 1, 1)).toEqual(['rose water 5 ml']);
  });

  it('takes nothing from text, places or deleted recipes', () => {
    const slots = [
      slot(),
      slot({ kind: 'place', refId: 'r' }),
      slot({ kind: 'recipe', refId: 'x' }),
    ];
    const recipe = { servings: 1, ingredients: [need('salt')] };
    expect(plannedIngredients(slots, (id) => (id === 'r' ? recipe : undefined))).toEqual([]);
  });

  it.each([
    [[need('lemon', 1), need('Lemon', 2)], ['lemon 3']],
    [[need('egg', 1), need('Eggs', 2)], ['egg 3']],
    [[need('rice', 200, 'g'), need('rice', 100, 'grams')], ['rice 300 g']],
    [[need('olive oil', 1, 'tbsp'), need(' Olive  oil', 2, 'Tablespoons')], ['olive oil 3 tbsp']],
    [
      [need('rice', 200, 'g'), need('rice', 1, 'cup')],
      ['rice 1 cup', 'rice 200 g'],
    ],
    [[need('salt'), need('Salt'), need('salt', undefined, 'pinch')], ['salt']],
  ])('merges %j into %j', (ingredients, lines) => {
    expect(groceryLines(ingredients, []).map(show)).toEqual(lines);
  });

  it('groups by aisle, in the order of a shop', () => {
    const lines = groceryLines([need('rice'), { name: 'zucchini', aisle: 'produce' }], []);
    expect(byAisle(lines).map(({ aisle }) => aisle)).toEqual(['produce', 'pantry']);
  });

  it('loses no amount, and stays ticked in whatever order amounts are summed', () => {
    const anyNeed = fc
      .tuple(fc.constantFrom('rice', 'Rice', 'oats'), fc.integer({ min: 1, max: 999 }))
      .map(([name, thirds]) => need(name, thirds / 3, 'g'));
    const total = (all: { quantity?: number | null }[]) =>
      all.reduce((sum, each) => sum + each.quantity!, 0);
    fc.assert(
      fc.property(fc.array(anyNeed), (needs) => {
        const lines = groceryLines(needs, []);
        const ticks = lines.flatMap((line) => ticking(MONDAY, line).save);
        expect(total(lines)).toBeCloseTo(total(needs));
        expect(
          groceryLines([...needs].reverse(), ticks).filter((line) => !isChecked(line))
        ).toEqual([]);
      }),
      { seed: 6 }
    );
  });
});

describe('what a person does', () => {
  it('shows what is still to buy when a checked amount grows', async () => {
    const list = device(need('pasta', 400, 'g'));
    await list.tick('pasta');
    list.replan(need('pasta', 1000, 'g'));
    expect(await list.shown()).toEqual(['pasta 600 g']);
    await list.tick('pasta');
    expect(await list.shown()).toEqual(['✓ pasta 1000 g']);
    await list.untick('pasta');
    expect(await list.shown()).toEqual(['pasta 600 g']);
  });

  it('keeps an unticked line whose meal has left, and counts it once if the meal returns', async () => {
    const list = device(need('pasta', 400, 'g'));
    await list.tick('pasta');
    list.replan();
    await list.untick('pasta');
    expect(await list.shown()).toEqual(['pasta 400 g']);
    list.replan(need('pasta', 400, 'g'));
    expect(await list.shown()).toEqual(['pasta 400 g']);
  });

  it('shows the new need of a removed line', async () => {
    const list = device(need('pasta', 400, 'g'));
    await list.remove('pasta');
    list.replan(need('pasta', 1000, 'g'));
    expect(await list.shown()).toEqual(['pasta 600 g']);
    await list.remove('pasta');
    expect(await list.shown()).toEqual([]);
  });

  it('keeps an item without an amount, and its tick, apart from a counted one', async () => {
    const list = device(need('egg', 2));
    await list.tick('egg');
    await list.add('egg');
    await list.add('lime');
    await list.tick('lime');
    list.replan(need('egg', 2), need('lime', 1));
    expect(await list.shown()).toEqual(['egg', '✓ egg 2', '✓ lime', 'lime 1']);
    await list.tick('lime 1');
    expect(await list.shown()).toEqual(['egg', '✓ egg 2', '✓ lime', '✓ lime 1']);
  });

  it('carries over the manual items that were neither bought nor removed', async () => {
    const list = device(need('egg', 2), need('lime', 1), need('rice', 1));
    await list.tick('egg');
    for (const name of ['egg', 'lime', 'rice']) await list.add(name, '6');
    for (const name of ['soap', 'foil']) await list.add(name);
    await list.tick('lime');
    await list.tick('foil');
    await list.remove('rice');
    expect(await list.leftNextWeek()).toEqual(['egg 6', 'soap']);
  });

  it('reads the ticks that 0.1.0 stored apart for a singular and a plural', async () => {
    const list = device(need('egg', 2), need('eggs', 3));
    const tick = { weekStart: MONDAY, action: 'checked', unit: null, aisle: 'dairy' } as const;
    const save = [
      { ...tick, name: 'egg', quantity: 2 },
      { ...tick, name: 'eggs', quantity: 3 },
    ];
    await list.apply({ save, drop: [] });
    expect(await list.shown()).toEqual(['✓ egg 5']);
    await list.untick('egg');
    expect([await list.shown(), await list.records()]).toEqual([['egg 5'], []]);
  });

  it('regenerates removed items, and keeps manual and checked ones', async () => {
    const list = device(need('oil'), need('pasta', 400, 'g'), need('salt'));
    await list.add('soap');
    await list.tick('pasta');
    await list.remove('salt');
    expect(await list.shown()).toEqual(['oil', '✓ pasta 400 g', 'soap']);
    list.replan(need('salt'));
    await list.regenerate();
    expect(await list.shown()).toEqual(['✓ pasta 400 g', 'salt', 'soap']);
  });

  it('merges a manual item with the plan, and brings both back', async () => {
    const list = device(need('lemon', 1));
    await list.add('Lemon', '2');
    expect(await list.shown()).toEqual(['lemon 3']);
    await list.remove('lemon');
    await list.regenerate();
    expect(await list.shown()).toEqual(['lemon 3']);
  });

  it('never hides a new manual item behind an earlier tick or removal', async () => {
    const list = device(need('egg', 6), need('lime', 4), need('milk'), need('salt'));
    for (const name of ['egg', 'lime', 'milk']) await list.tick(name);
    await list.remove('salt');
    list.replan(need('egg', 2), need('milk'), need('salt'));
    await list.add('egg', '3');
    await list.add('lime', '1');
    await list.add('milk');
    await list.add('salt');
    expect(await list.shown()).toEqual(['egg 3', 'lime 1', 'milk', 'salt']);
  });

  it.each(['1,5', '1 1/2', '1½'])('reads the amount %s, and the name as typed', async (amount) => {
    const list = device();
    await list.add('5 spice powder', amount, 'KG');
    expect(await list.shown()).toEqual(['5 spice powder 1.5 kg']);
  });

  it('refuses a unit with no amount rather than drop it', () => {
    const { error } = manualItemSchema.safeParse({ name: 'rice', quantity: '', unit: 'kg' });
    expect(error?.issues[0]?.message).toBe('Enter an amount, or leave the unit empty.');
  });

  it('stores nothing to generate, and one record when two devices tick one line', async () => {
    const [a, b] = [device(need('rice', 1, 'g')), device(need('Rice', 1, 'grams'))];
    await a.regenerate();
    expect(await a.records()).toEqual([]);
    await a.tick('rice');
    await b.tick('Rice');
    const ids = [...(await a.records()), ...(await b.records())].map(({ id }) => id);
    expect(ids).toEqual([ids[0], ids[0]]);
  });

  it('gives every name a valid id of its own', () => {
    const tick = (name: string) => ticking(MONDAY, groceryLines([need(name)], [])[0]!).save[0]!;
    const ids = ['寿司', '豆腐', 'a/b', 'a:b', '🍋'.repeat(200)].map((name) =>
      groceryItemId(tick(name))
    );
    expect(new Set(ids.map((id) => checkId(groceryItems, id))).size).toBe(5);
    expect(() => checkData(groceryItems, { ...tick('a'), weekStart: '2027-01-05' })).toThrow(
      'Monday'
    );
  });
});
