import { expect, test } from 'vitest';

import { tierAllows } from '../billing/tier';
import { recipeQuerySchema } from './api';
import { filterWish, NO_FILTER, searcherOf } from './search';
import { sampleRecipe } from './testing/sample-recipe';

const dish = (title, cuisine, dietTags, cookMinutes, ...names) =>
  sampleRecipe({
    id: title,
    ...{ title, cuisine, dietTags, cookMinutes },
    ingredients: names.map((name) => ({ name, aisle: 'other' })),
  });

const search = searcherOf([
  dish('Tomato soup', 'british', ['vegan', 'gluten-free'], 30, 'tomato', 'champagne vinegar'),
  dish('Crème brûlée', 'french', ['gluten-free'], 90, 'cream', 'egg'),
  dish('Blueberry crêpes', 'french', [], 20, 'flour', 'egg'),
  dish('Fattoush', 'middle-eastern', ['vegan'], null, 'tomato', 'pitta'),
  dish('Shepherd’s pie', 'british', [], 60, 'lamb', 'ham'),
  dish('味噌ラーメン', 'japanese', [], 25, 'miso'),
]);
const titles = (changes) => search({ ...NO_FILTER, q: '', ...changes }).map(({ title }) => title);

test.each([
  ['CREME  brulee', ['Crème brûlée']],
  ['brûlée, crème', ['Crème brûlée']],
  ['tomatoes', ['Tomato soup', 'Fattoush']],
  ['berries', ['Blueberry crêpes']],
  ['french eggs', ['Blueberry crêpes', 'Crème brûlée']],
  ['shepherds', ['Shepherd’s pie']],
  ['ham', ['Shepherd’s pie']],
  ['ラーメン', ['味噌ラーメン']],
  ['tomato egg', []],
])('searching %j', (q, found) => expect(titles({ q })).toEqual(found));

test('cuisines widen, diets narrow, and an unknown time fails a time limit', () => {
  expect(titles({ cuisines: ['Middle Eastern', 'japanese'] })).toEqual([
    'Fattoush',
    '味噌ラーメン',
  ]);
  expect(titles({ diets: ['vegan', 'gluten-free'] })).toEqual(['Tomato soup']);
  expect(titles({ diets: ['vegan'], maxMinutes: 30 })).toEqual(['Tomato soup']);
});

test.each([
  [{ cuisines: ['thai'], diets: ['vegan'] }, true],
  [{ cuisines: ['thai', 'greek'] }, false],
  [{ diets: ['vegan', 'keto'] }, false],
  [{ maxMinutes: 30 }, false],
])('%j is free: %j', (filter, free) => {
  expect(tierAllows('free', filterWish({ ...NO_FILTER, ...filter }))).toBe(free);
});

test('a query’s lists are read in either spelling, and repeats count once', () => {
  expect(recipeQuerySchema.parse({ cuisine: ['Thai', 'thai '], diet: 'Vegan, low carb' })).toEqual({
    cuisine: ['thai'],
    diet: ['vegan', 'low-carb'],
  });
});
