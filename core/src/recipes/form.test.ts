import { expect, test } from 'vitest';

import { checkData } from '../sync/collection';
import { ownRecipes } from './collections';
import { EMPTY_INGREDIENT, EMPTY_STEP, formOfRecipe, recipeFormSchema, recipeOfForm } from './form';

const typed = {
  ...formOfRecipe(null),
  title: '  Gran’s  stew ',
  cuisine: 'Middle Eastern',
  minutes: ' 90',
  ingredients: [
    { amount: '1,5', unit: 'Kilos', name: 'Potatoes, peeled' },
    EMPTY_INGREDIENT,
    { amount: '1/3', unit: 'cups', name: 'milk' },
    { amount: '', unit: '', name: '5 spice powder' },
  ],
  steps: [EMPTY_STEP, { text: 'Simmer.', photoUrl: null }],
};
const save = (form) => checkData(ownRecipes, recipeOfForm(recipeFormSchema.parse(form)));
const errors = (form) =>
  recipeFormSchema.safeParse(form).error.issues.map(({ path }) => path.join('.'));

test('what was typed becomes a private recipe, without its empty rows', () => {
  expect(save(typed)).toMatchObject({
    title: 'Gran’s stew',
    cuisine: 'middle-eastern',
    cookMinutes: 90,
    servings: 4,
    isPublic: false,
    ingredients: [
      { quantity: 1.5, unit: 'kg', name: 'Potatoes', note: 'peeled', aisle: 'produce' },
      { quantity: 1 / 3, unit: 'cup', name: 'milk', aisle: 'dairy' },
      { quantity: null, unit: null, name: '5 spice powder' },
    ],
    steps: [{ order: 1, text: 'Simmer.' }],
  });
});

test('a whole line in the name field scales like one in three fields, or is refused', () => {
  const withLines = (...names) => ({
    ...typed,
    ingredients: names.map((name) => ({ ...EMPTY_INGREDIENT, name })),
  });
  const saved = save(withLines('2 eggs, boiled', '1,5 kg potatoes', '00 flour', '7 Up', 'salt'));
  expect(saved.ingredients).toMatchObject([
    { quantity: 2, unit: null, name: 'eggs', note: 'boiled', aisle: 'dairy' },
    { quantity: 1.5, unit: 'kg', name: 'potatoes' },
    { quantity: null, name: '00 flour' },
    { quantity: null, name: '7 Up' },
    { quantity: null, name: 'salt' },
  ]);
  expect(save(formOfRecipe(saved))).toEqual(saved);
  expect(errors(withLines('1,500 almonds'))).toEqual(['ingredients.0.name']);
});

test('the editor shows again what was typed', () => {
  const ingredients = [
    { amount: '1,5', unit: 'Kilos', name: 'Potatoes (waxy), peeled' },
    { ...EMPTY_INGREDIENT, name: '1 can (400g) tomatoes' },
    { ...EMPTY_INGREDIENT, name: 'Juice of 2 limes' },
  ];
  const form = { ...typed, cuisine: 'Tex-Mex BBQ', ingredients };
  expect(formOfRecipe(save(form))).toMatchObject({ cuisine: 'Tex-Mex BBQ', ingredients });
});

test('opening a recipe and saving it changes nothing', () => {
  expect(save(formOfRecipe(save(typed)))).toEqual(save(typed));
});

test('each error lies at the field that can fix it', () => {
  expect(errors(formOfRecipe(null))).toEqual([
    'title',
    'minutes',
    'ingredients.0.name',
    'steps.0.text',
  ]);
  const halfFilled = {
    ...typed,
    servings: '2.5',
    ingredients: [...typed.ingredients, { amount: '2', unit: 'g', name: ' ' }],
    steps: [...typed.steps, { text: '', photoUrl: 'photo' }],
  };
  expect(errors(halfFilled)).toEqual(['servings', 'ingredients.4.name', 'steps.2.text']);
});
