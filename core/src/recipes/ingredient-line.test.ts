import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readIngredientLine, UnreadableLine } from './ingredient-line';

test.each([
  ['200g rice', 200, 'g', 'rice'],
  ['  200 Grams of  rice ', 200, 'g', 'rice'],
  ['1,5 kg potatoes', 1.5, 'kg', 'potatoes'],
  ['1,500 g potatoes', 1500, 'g', 'potatoes'],
  ['1 000 ml stock', 1000, 'ml', 'stock'],
  ['1.250 kg potatoes', 1.25, 'kg', 'potatoes'],
  ['1 1/2 cups oats', 1.5, 'cup', 'oats'],
  ['1-1/2 Tbsp. honey', 1.5, 'tbsp', 'honey'],
  ['▢ 1½ tsp salt', 1.5, 'tsp', 'salt'],
  ['1lb 8oz mince', 1.5, 'lb', 'mince'],
  ['650g/1lb7oz leeks, sliced', 650, 'g', 'leeks', 'sliced'],
  ['30g (2 tablespoons) lard (soft)', 30, 'g', 'lard', 'soft'],
  ['2 large eggs', 2, null, 'large eggs'],
  ['2 heaped tsp cumin', 2, 'tsp', 'cumin', 'heaped'],
  ['2-3 limes', 3, null, 'limes', '2–3 as written'],
  ['2 x 400g/14oz tins black beans', 2, 'can', 'black beans', '400g each'],
  ['1 (15-ounce) can hominy', 1, 'can', 'hominy', '15 ounce each'],
  ['1 15- ounce can of hominy', 1, 'can', 'hominy', '15 ounce each'],
  ['1 cup plus 2 tbsp rye flour', 1, 'cup', 'rye flour', 'plus 2 tbsp'],
  ['3 garlic cloves, crushed', 3, 'clove', 'garlic', 'crushed'],
  ['4 cloves', 4, null, 'cloves'],
  ['4 skinless, boneless thighs', 4, null, 'skinless, boneless thighs'],
  ['2 red, green or yellow peppers', 2, null, 'red, green or yellow peppers'],
  ['half a lime', 0.5, null, 'lime'],
  ['pinch of saffron', null, 'pinch', 'saffron'],
  ['leaf gelatine', null, null, 'leaf gelatine'],
  ['a few capers', null, null, 'a few capers'],
  ['salt to taste', null, null, 'salt', 'to taste'],
  ['70% chocolate', null, null, '70% chocolate'],
  ['5-spice powder', null, null, '5-spice powder'],
  ...[
    '00 flour',
    'half and half',
    'half & half',
    'half fat milk',
    '7 grain bread',
    'five spice powder',
    'four cheese pizza',
    'flour type 550',
    'cold, unsalted butter',
    'lean, minced beef',
    'salt, pepper',
    'salt, ground pepper',
    'sumac, dukkah',
  ].map((name) => [name, null, null, name]),
  ['1 cup half and half', 1, 'cup', 'half and half'],
  ['2 cheese slices', 2, null, 'cheese slices'],
  ['100 g cold, unsalted butter, diced', 100, 'g', 'cold, unsalted butter', 'diced'],
  ['1 can (400g) tomatoes', 1, 'can', 'tomatoes', '400g each'],
  ['1 and 1/2 cups flour', 1.5, 'cup', 'flour'],
  ['one and a half cups flour', 1.5, 'cup', 'flour'],
  ['100g-150g sugar', 150, 'g', 'sugar', '100–150 g as written'],
  ['500 g - 1 kg plums', 1, 'kg', 'plums', '500 g–1 kg as written'],
  ['1 cup to 1 1/2 cups water', 1.5, 'cup', 'water', '1–1½ cups as written'],
  ['1 dozen eggs', 12, null, 'eggs'],
  ['half a dozen eggs', 6, null, 'eggs'],
  ['Two eggs', 2, null, 'eggs'],
  ['Juice of 2 limes', 2, null, 'limes', 'juice'],
  ['grated zest and juice of half a lemon', 0.5, null, 'lemon', 'grated zest and juice'],
  ['Flour 200 g', 200, 'g', 'Flour'],
  ['Butter: 50g, melted', 50, 'g', 'Butter', 'melted'],
  ['Eggs 2', 2, null, 'Eggs'],
  ['A generous ½ teaspoon salt', 0.5, 'tsp', 'salt', 'generous'],
  ["2 c. à soupe d'huile", 2, null, "c. à soupe d'huile"],
  ['2 c sugar', 2, 'cup', 'sugar'],
])('reads %j', (line, quantity, unit, name, note = undefined) => {
  expect(readIngredientLine(line)).toEqual({ quantity, unit, name, note });
});

test('a heading is not an ingredient', () => {
  expect(readIngredientLine('For the sauce:')).toBeNull();
});

test('an amount that nothing settles is refused with both readings', () => {
  expect(() => readIngredientLine('1,250 peas')).toThrow('Write 1250 or 1.25.');
});

test('any line gives a named ingredient with a usable quantity, or a reason', () => {
  const pieces = fc.constantFrom(...'1 0 ½ / - , . ( ) x g lb oz cup of a rice'.split(' '), ' ');
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 14 }), (parts) => {
      try {
        const read = readIngredientLine(parts.join(''));
        return !read || (read.name !== '' && (read.quantity === null || read.quantity > 0));
      } catch (error) {
        return error instanceof UnreadableLine;
      }
    }),
    { seed: 6, numRuns: 2000 }
  );
});
