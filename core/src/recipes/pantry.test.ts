import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DIETS } from '../food/diets';
import { aisleOf, clashesWithDiets } from './pantry';
import { INGREDIENTS } from './pantry/ingredients';
import { AISLES } from './recipe';

describe('aisleOf', () => {
  it('agrees with the table on every ingredient in it', () => {
    expect([...INGREDIENTS.values()].filter(({ name, aisle }) => aisleOf(name) !== aisle)).toEqual(
      []
    );
  });

  it.each([
    ['  Tomatoes ', 'produce'],
    ['large EGGS, beaten', 'dairy'],
    ['creme fraiche', 'dairy'],
    ['boneless chicken thighs', 'meat'],
    ['low-sodium chicken broth', 'pantry'],
    ['peanut butter', 'pantry'],
    ['5 spice powder', 'pantry'],
    ['dried thyme', 'pantry'],
    ['ground beef', 'meat'],
    ['tuna in olive oil', 'meat'],
    ['frozen spinach', 'frozen'],
    ['vanilla ice cream', 'frozen'],
    ['toilet paper', 'other'],
    ['constructor', 'other'],
    ['', 'other'],
  ])('puts "%s" in %s', (name, aisle) => {
    expect(aisleOf(name)).toBe(aisle);
  });

  it('answers for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (name) => AISLES.includes(aisleOf(name))),
      { seed: 6 }
    );
  });
});

describe('clashesWithDiets', () => {
  it.each([
    ['soy sauce', ['gluten-free']],
    ['Grated Parmesan', ['vegan', 'vegetarian', 'pescatarian', 'dairy-free']],
    ['large eggs', ['vegan']],
    ['honey', ['vegan', 'keto']],
    ['fish sauce', ['vegan', 'vegetarian']],
    ['ground beef', ['vegan', 'vegetarian', 'pescatarian', 'mediterranean']],
    ['spaghetti', ['keto', 'low-carb', 'gluten-free']],
  ])('knows what %s breaks', (name, broken) => {
    expect(clashesWithDiets([{ name }], DIETS)).toEqual(broken);
  });

  it.each(['vegan sausage', 'gluten-free pasta', 'almond milk', 'cauliflower rice', 'eggplant'])(
    'claims nothing about %s',
    (name) => expect(clashesWithDiets([{ name }], DIETS)).toEqual([])
  );

  it('names only the diets asked about', () => {
    expect(clashesWithDiets([{ name: 'bacon' }], ['gluten-free', 'vegan'])).toEqual(['vegan']);
  });
});
