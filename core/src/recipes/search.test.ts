import { expect, test } from 'vitest';

import { tierAllows } from '../billing/tier';
import { recipeQuerySchema } from './api';
import { filterWish, fitSearch, NO_FILTER } from './filter';
import { searcherOf } from './search';
import { SEED_RECIPES } from './seed';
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
  ['tomoto', ['Tomato soup', 'Fattoush']],
  ['gluten free french', ['Crème brûlée']],
  ['vegetarian british', ['Tomato soup']],
])('searching %j', (q, found) => expect(titles({ q })).toEqual(found));

const searchSeed = searcherOf(SEED_RECIPES);
const seedFor = (q) => searchSeed({ ...NO_FILTER, q });

test.each([
  ['eggplant', 'aubergine'],
  ['shrimp', 'prawns'],
  ['zucchini', 'courgette'],
  ['cilantro', 'coriander'],
  ['ground beef', 'beef mince'],
  ['lasagna', 'lasagne'],
  ['chili', 'chilli'],
  ['yogurt', 'yoghurt'],
  ['mac and cheese', 'macaroni cheese'],
  ['Mac ’n’ cheese', 'macaroni cheese'],
  ['brocoli', 'broccoli'],
])('%j finds the built-in recipes that %j does', (typed, asWritten) => {
  expect(seedFor(typed).length).toBeGreaterThan(0);
  expect(seedFor(typed)).toEqual(seedFor(asWritten));
});

test('a typed diet finds exactly the recipes that have it', () => {
  const having = (diet) => SEED_RECIPES.filter(({ dietTags }) => dietTags.includes(diet));
  expect(new Set(seedFor('Gluten-free'))).toEqual(new Set(having('gluten-free')));
  const thai = having('vegan').filter(({ cuisine }) => cuisine === 'thai');
  expect(thai.length).toBeGreaterThan(0);
  expect(seedFor('vegan thai')).toEqual(expect.arrayContaining(thai));
});

test('what is vegan is listed under Vegetarian', () => {
  expect(titles({ diets: ['vegetarian'] })).toEqual(['Fattoush', 'Tomato soup']);
});

test('the free tier is told what was left out of a search', () => {
  const wanted = { q: 'vegan soup', cuisines: [], diets: ['gluten-free'], maxMinutes: 30 };
  expect(fitSearch(wanted, 'free')).toEqual({
    search: { ...wanted, q: 'soup', maxMinutes: null },
    leftOut: { cuisines: [], diets: ['vegan'], maxMinutes: 30 },
  });
  expect(fitSearch(wanted, 'premium')).toEqual({ search: wanted, leftOut: NO_FILTER });
});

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
  [{ q: 'vegan thai', diets: ['vegan'] }, true],
  [{ q: 'vegan gluten free' }, false],
])('%j is free: %j', (filter, free) => {
  expect(tierAllows('free', filterWish({ ...NO_FILTER, q: '', ...filter }))).toBe(free);
});

test('a query’s lists are read in either spelling, and repeats count once', () => {
  expect(recipeQuerySchema.parse({ cuisine: ['Thai', 'thai '], diet: 'Vegan, low carb' })).toEqual({
    cuisine: ['thai'],
    diet: ['vegan', 'low-carb'],
  });
});
