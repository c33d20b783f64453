import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  amountForEditing,
  formatAmount,
  parseAmount,
  scaleIngredients,
  typedAmountSchema,
} from './amounts';
import { normaliseUnit } from './units';

const seeded = { seed: 6 };
const quantities = fc.double({ min: 0.001, max: 100_000, noNaN: true });

const scaled = (quantity, unit, from, to) => {
  const ingredients = [{ name: 'rice', quantity, unit, aisle: 'pantry' }];
  const [result] = scaleIngredients({ servings: from, ingredients }, to);
  return formatAmount(result.quantity, result.unit);
};

describe('typed amounts', () => {
  test.each([
    '1,5',
    '1.5',
    '1 1/2',
    '1½',
    '1 ½',
    ' 1-1/2 ',
    '3/2',
    '1 1⁄2',
    '１．５',
    '١٫٥',
    '1,50',
  ])('%j is one and a half', (typed) => expect(parseAmount(typed)).toBe(1.5));

  test.each([
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1 000', 1000],
    ['11½', 11.5],
    ['', null],
    ['  ', null],
  ])('a form reads %j as %j', (typed, quantity) => {
    expect(typedAmountSchema.parse(typed)).toBe(quantity);
  });

  test.each([
    ['1,500', 'Write 1500 or 1.5.'],
    ['1.234', 'Write 1234 or 1.2340.'],
    ['some', 'as a number'],
    ['1/0', 'as a number'],
    ['-1', 'as a number'],
    ['1e3', 'as a number'],
    ['1 2', 'as a number'],
    ['0', 'above 0'],
    ['200000', 'at most'],
  ])('a form refuses %j and says why', (typed, message) => {
    expect(typedAmountSchema.safeParse(typed).error.issues[0].message).toContain(message);
  });

  test('an amount survives being opened in a form and saved again', () => {
    expect([1 / 3, 1.125, 2.5, 400].map(amountForEditing)).toEqual(['1/3', '1 1/8', '2.5', '400']);
    fc.assert(
      fc.property(quantities, (quantity) => {
        expect(parseAmount(amountForEditing(quantity))).toBeCloseTo(quantity, 7);
      }),
      seeded
    );
  });
});

describe('units', () => {
  test.each([
    [' Grams ', 'g'],
    ['gr.', 'g'],
    ['Tablespoons', 'tbsp'],
    ['T', 'tbsp'],
    ['t', 'tsp'],
    ['fl. oz.', 'fl oz'],
    ['tins', 'can'],
    ['Pinches', 'pinch'],
    ['Löffel', 'löffel'],
    ['constructor', 'constructor'],
    [' ', null],
  ])('%j is stored as %j', (typed, unit) => expect(normaliseUnit(typed)).toBe(unit));
});

describe('scaling', () => {
  test.each([
    [1 / 3, 'cup', 1, 3, '1 cup'],
    [0.333, 'cup', 1, 3, '1 cup'],
    [0.5, 'tsp', 16, 1, '0.031 tsp'],
    [400, 'g', 3, 2, '267 g'],
    [1, 'cups', 2, 5, '2½ cups'],
    [1.5, 'kg', 4, 3, '1.13 kg'],
    [1, null, 4, 1, '¼'],
    [1, null, 5, 1, '0.2'],
    [null, null, 2, 5, ''],
    [null, 'pinch', 2, 5, 'pinch'],
  ])('%j %s for %i, cooked for %i, is %j', (quantity, unit, from, to, shown) => {
    expect(scaled(quantity, unit, from, to)).toBe(shown);
  });

  test('what is shown is never 0 and within 5% of the true amount', () => {
    fc.assert(
      fc.property(quantities, fc.constantFrom('g', 'kg', 'tsp', null), (quantity, unit) => {
        const number = formatAmount(quantity, unit).split(' ')[0];
        const shown = /^[\d.]+$/.test(number) ? Number(number) : parseAmount(number);
        expect(Math.abs(shown - quantity)).toBeLessThanOrEqual(quantity * 0.05);
      }),
      seeded
    );
  });
});
