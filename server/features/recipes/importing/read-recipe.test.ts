import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readRecipes } from './read-recipe';

const DAL = {
  '@type': 'Recipe',
  name: 'Dal',
  totalTime: 'PT30M',
  recipeYield: '2',
  recipeIngredient: ['200 g red lentils, rinsed'],
  recipeInstructions: 'Simmer.',
};
const readAll = (document) => readRecipes(JSON.stringify(document), 'dal.jsonld');
const read = (changes) => readAll({ ...DAL, ...changes })[0];
const stepsOf = (recipeInstructions) =>
  read({ recipeInstructions }).recipe.steps.map(({ text }) => text);

test('a recipe is found in a graph, and its picture through a reference', () => {
  const found = readAll({
    '@graph': [
      { '@type': 'WebPage', mainEntity: { '@type': 'Recipe', '@id': '#dal' } },
      { '@type': 'ImageObject', '@id': '#photo', url: 'dal.jpg' },
      { ...DAL, '@id': '#dal', '@type': ['Article', 'Recipe'], image: { '@id': '#photo' } },
    ],
  });
  expect(found).toMatchObject([
    {
      notes: [],
      recipe: {
        title: 'Dal',
        cookMinutes: 30,
        servings: 2,
        photoUrls: ['dal.jpg'],
        ingredients: [
          { name: 'red lentils', quantity: 200, unit: 'g', note: 'rinsed', aisle: 'pantry' },
        ],
      },
    },
  ]);
});

test('an edited recipe keeps its id, and a namesake from elsewhere gets another', () => {
  const idOf = (changes) => read(changes).recipe.id;
  expect(idOf({ url: 'a', recipeYield: 9 })).toBe(idOf({ url: 'a' }));
  expect(idOf({ url: 'b' })).not.toBe(idOf({ url: 'a' }));
});

describe('instructions', () => {
  test('text is split into steps, which lose their numbers and markup', () => {
    expect(stepsOf('1. Rinse.\r\n\r\nTarka:\n2) Fry at < 200 °C.')).toEqual([
      'Rinse.',
      'Tarka:\nFry at < 200 °C.',
    ]);
    expect(stepsOf('<ol><li>It&amp;#39;s <b>hot</b>.</li><li>1.5 l goes in.</li></ol>')).toEqual([
      "It's hot.",
      '1.5 l goes in.',
    ]);
  });

  test('a section’s name opens its first step', () => {
    const section = { '@type': 'HowToSection', name: 'Tarka', itemListElement: ['Fry.', 'Pour.'] };
    expect(stepsOf([{ '@type': 'HowToStep', name: 'First', text: 'Boil.' }, section])).toEqual([
      'Boil.',
      'Tarka:\nFry.',
      'Pour.',
    ]);
  });
});

test.each([
  [{ totalTime: 'P1DT2H5M' }, 1565],
  [{ totalTime: 'P0Y0M0DT1H30M0.000S' }, 90],
  [{ totalTime: '1 hr 15 mins' }, 75],
  [{ totalTime: 45 }, 45],
  [{ totalTime: 'PT0S', prepTime: 'PT10M', cookTime: 'PT0,5H' }, 40],
  [{ totalTime: null, prepTime: 'overnight', cookTime: 'PT5M' }, null],
])('%j takes %j minutes', (times, minutes) => expect(read(times).recipe.cookMinutes).toBe(minutes));

test.each([
  [6, 6],
  ['4–6', 4],
  ['Makes a 20cm cake, serves 8', 8],
  [['24 biscuits', '12 servings'], 12],
  ['2 dozen', 24],
  [{ '@type': 'QuantitativeValue', value: 3 }, 3],
])('the yield %j serves %i', (recipeYield, servings) => {
  expect(read({ recipeYield })).toMatchObject({ recipe: { servings }, notes: [] });
});

test('what is assumed is said', () => {
  expect(read({ recipeYield: 'plenty' }).notes).toEqual([expect.stringContaining('4 are assumed')]);
});

test('diets are told from cuisines, and one that an ingredient breaks is dropped', () => {
  const { recipe, notes } = read({
    recipeCuisine: 'Vegan, Easy, Middle Eastern',
    suitableForDiet: 'https://schema.org/GlutenFreeDiet',
    recipeIngredient: ['2 tbsp soy sauce'],
  });
  expect(recipe).toMatchObject({
    cuisine: 'middle-eastern',
    dietTags: ['vegan', 'vegetarian', 'dairy-free'],
  });
  expect(notes).toEqual([expect.stringContaining('not tagged gluten-free')]);
});

test.each([
  [{ name: ' ' }, 'it has no name'],
  [{ recipeInstructions: [] }, 'it has no instructions'],
  [{ recipeIngredient: ['1,250 peas'] }, 'Write 1250 or 1.25.'],
  [{ recipeYield: 400 }, 'from 1 to 100'],
])('%j is skipped with its reason', (changes, reason) => {
  expect(read(changes).reason).toContain(reason);
});

test('any value in any property gives a recipe or a reason', () => {
  const properties = [...Object.keys(DAL).slice(1), 'image', 'author', 'suitableForDiet', '@id'];
  fc.assert(
    fc.property(fc.constantFrom(...properties), fc.jsonValue(), (property, value) => {
      const result = read({ [property]: value });
      return Boolean(result.recipe ?? result.reason);
    }),
    { seed: 6, numRuns: 500 }
  );
});
