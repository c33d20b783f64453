import { expect, test } from 'vitest';

import { cuisineChoice, type Choice } from '../food/choice';
import type { Diet } from '../food/diets';
import { cuisinesOf, searcherOf } from '../recipes/search';
import { SEED_RECIPES } from '../recipes/seed/index';
import { placeSearchFor, recipeSearchFor } from './leads';

const text = (label: string): Choice => ({ kind: 'text', label });
const search = searcherOf(SEED_RECIPES);
function recipesFor(choice: Choice, diets: Diet[] = []) {
  const wanted = recipeSearchFor(choice, diets, cuisinesOf(SEED_RECIPES));
  return wanted ? search(wanted) : [];
}

test('words find their recipes, however they are dressed up', () => {
  const curries = recipesFor(text('Curry'));
  expect(curries.length).toBeGreaterThan(4);
  expect(recipesFor(text('curry night! 🍛'))).toEqual(curries);
  for (const label of ['Wagamama', '🎉', '???', 'Takeaway']) {
    expect(recipesFor(text(label))).toEqual([]);
  }
});

test('every diet applies at once', () => {
  const diets: Diet[] = ['vegan', 'gluten-free'];
  const suitable = recipesFor(text('Curry'), diets);
  expect(suitable.length).toBeGreaterThan(0);
  expect(suitable).toEqual(
    recipesFor(text('Curry')).filter(({ dietTags }) => diets.every((d) => dietTags.includes(d)))
  );
});

test('a cuisine finds its own recipes, or where it has none, those named after it', () => {
  const thai = recipesFor(cuisineChoice('thai'));
  expect(thai).toHaveLength(SEED_RECIPES.filter(({ cuisine }) => cuisine === 'thai').length);
  expect(recipesFor(cuisineChoice('burger'))[0]?.title).toMatch(/burger/i);
});

test.each([
  [cuisineChoice('greek'), { cuisine: 'greek' }],
  [text('Burgers'), { cuisine: 'burger' }],
  [text('Curry night'), { cuisine: 'indian' }],
  [text('middle eastern food'), { cuisine: 'middle-eastern' }],
  [text('Burger King'), { name: 'Burger King' }],
])('places for %j are found by %j', (choice, wanted) => {
  expect(placeSearchFor(choice)).toEqual(wanted);
});
