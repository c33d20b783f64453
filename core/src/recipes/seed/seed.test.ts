import { describe, expect, it } from 'vitest';

import { foldText } from '../../common/text';
import { MAX_LABEL_LENGTH } from '../../food/choice';
import { CUISINES } from '../../food/cuisines';
import { DIETS, type Diet } from '../../food/diets';
import { nameFor } from '../ingredient-name';
import { clashesWithDiets } from '../pantry';
import { SPICES } from '../pantry/cupboard';
import { recipeSchema, type Recipe } from '../recipe';
import { SEED_RECIPES } from './index';

const method = (recipe: Recipe) => foldText(recipe.steps.map((step) => step.text).join(' '));
const names = (recipe: Recipe) => recipe.ingredients.map(({ name }) => foldText(name));
const tagged = (diet: Diet) => SEED_RECIPES.filter((recipe) => recipe.dietTags.includes(diet));
const faults = (recipes: Recipe[], find: (recipe: Recipe) => string[]) =>
  recipes.flatMap((recipe) => find(recipe).map((fault) => `${recipe.id}: ${fault}`));

describe('the seed', () => {
  it('has at least 200 valid recipes with their own ids and titles', () => {
    expect(SEED_RECIPES.length).toBeGreaterThanOrEqual(200);
    expect(new Set(SEED_RECIPES.map(({ id }) => id)).size).toBe(SEED_RECIPES.length);
    expect(new Set(SEED_RECIPES.map(({ title }) => title)).size).toBe(SEED_RECIPES.length);
    for (const recipe of SEED_RECIPES) {
      expect(recipeSchema.parse(recipe)).toEqual(recipe);
      expect(recipe.title.length).toBeLessThanOrEqual(MAX_LABEL_LENGTH);
      expect(recipe.pictures).toHaveLength(3);
    }
  });

  it('covers every cuisine that the app offers, and breakfast', () => {
    expect(new Set(SEED_RECIPES.map(({ cuisine }) => cuisine))).toEqual(new Set(CUISINES));
    expect(SEED_RECIPES.filter(({ course }) => course === 'breakfast').length).toBeGreaterThan(20);
  });

  it.each(DIETS)('has at least 20 %s recipes', (diet) => {
    expect(tagged(diet).length).toBeGreaterThanOrEqual(20);
  });

  it('holds no two recipes that share most of their ingredients', () => {
    const twins = faults(SEED_RECIPES, (recipe) => {
      const own = new Set(names(recipe));
      return SEED_RECIPES.filter((other) => {
        const shared = other.ingredients.filter(({ name }) => own.has(name)).length;
        return other !== recipe && shared / (own.size + other.ingredients.length - shared) > 0.7;
      }).map(({ id }) => id);
    });
    expect(twins).toEqual([]);
  });

  it('uses every listed ingredient in the steps', () => {
    const unused = faults(SEED_RECIPES, (recipe) => {
      const text = method(recipe);
      return names(recipe).filter((name) => {
        if (name in SPICES && text.includes('the spices')) return false;
        return !name.split(' ').some((word) => text.includes(word.replace(/e?s$|y$/, '')));
      });
    });
    expect(unused).toEqual([]);
  });

  it('lists every staple that the steps call for', () => {
    const unlisted = faults(SEED_RECIPES, (recipe) =>
      (method(recipe).match(/\b(salt|oil|butter|flour|sugar|rice|garlic|stock|milk)\b/g) ?? []) //
        .filter((staple) => !names(recipe).some((name) => name.includes(staple)))
    );
    expect(unlisted).toEqual([]);
  });

  it('lists measured water with the ingredients, where it scales', () => {
    const measured = /(\d ?ml|litres?|spoons?|tbsp) (\S+ ){0,3}water/g;
    expect(faults(SEED_RECIPES, (recipe) => method(recipe).match(measured) ?? [])).toEqual([]);
  });

  it.each([
    [2, 'tomato', 'tomatoes'],
    [3, 'lime', 'limes'],
    [2, 'red chilli', 'red chillies'],
    [0.5, 'onion', 'onion'],
    [1, 'bay leaves', 'bay leaf'],
    [2, 'star anise', 'star anise'],
    [2, 'œuf', 'œuf'],
  ])('reads %s %s as %s', (quantity, name, shown) => {
    expect(nameFor({ name, quantity, unit: null })).toBe(shown);
  });

  it('gives the safe temperature for all poultry', () => {
    const poultry = SEED_RECIPES.filter((recipe) =>
      names(recipe).some((name) => /chicken(?! stock)|turkey/.test(name))
    );
    expect(poultry.length).toBeGreaterThan(20);
    expect(poultry.filter((recipe) => !method(recipe).includes('74°c'))).toEqual([]);
  });
});

describe('diet tags', () => {
  // Written apart from the ingredient table, so that a wrong or missing trait there shows here.
  const RED = 'beef|pork|lamb|bacon|\\bham|chorizo|pancetta|bratwurst|sirloin';
  const MEAT = `${RED}|chicken|turkey`;
  const FISH =
    'fish|cod|salmon|tuna|bass|mackerel|haddock|prawn|squid|clam|mussel|anchov|dashi|oyster|worcester|kimchi|curry paste';
  const RENNET = 'parmesan|pecorino|gruyere';
  const DAIRY = `${RENNET}|^butter$|^milk|buttermilk|cream|creme|chee|cheddar|feta|ghee|yoghurt|halloumi|mascarpone|mozzarella|paneer|ricotta|skyr|shortcrust`;
  const WHEAT =
    'pasta|spaghetti|macaroni|orzo|lasagne|gnocchi|(egg|ramen|soba|udon) noodles|bulgur|couscous|(plain|bread) flour|flour tortilla|bread|panko|bagel|baguette|bun$|pitta|pastry|wrappers|rolled oats';
  const STARCH = `${WHEAT}|rice$|rice paper|noodles|potato|tortilla|lentils|chickpeas|tinned .* beans|split peas|quinoa|flour|plantain|sweetcorn`;
  const FORBIDDEN: Record<Exclude<Diet, 'high-protein'>, string> = {
    vegan: `${MEAT}|${FISH}|${DAIRY}|\\begg|mayonnaise|honey|sponge`,
    vegetarian: `${MEAT}|${FISH}|${RENNET}`,
    pescatarian: MEAT,
    keto: `${STARCH}|sugar|honey|syrup|jam|mirin|hoisin|ketchup|banana|mango|apple|raisins`,
    'low-carb': STARCH,
    'gluten-free': `${WHEAT}|soy sauce|hoisin|oyster sauce|miso|gochujang|bean paste|shaoxing|^ale|worcester|sausages|sponge|oat milk`,
    'dairy-free': DAIRY,
    mediterranean: `${RED}|^butter$|cream|ghee`,
  };

  it.each(Object.entries(FORBIDDEN))('never contradict an ingredient: %s', (diet, words) => {
    const forbidden = new RegExp(words);
    const found = faults(tagged(diet as Diet), (recipe) =>
      names(recipe).filter((name) => forbidden.test(name))
    );
    expect(found).toEqual([]);
  });

  it.each([
    [
      'vegetarian',
      /meat|bacon|poultry|fish|shrimp|oyster|crab|sushi|hot-dog|hamburger|pizza|stuffed/,
    ],
    ['vegan', /^egg$|cooking|steaming-bowl|cheese|honey|pancakes/],
  ])('are not belied by the pictures: %s', (diet, shown) => {
    expect(faults(tagged(diet), (r) => r.pictures.filter((name) => shown.test(name)))).toEqual([]);
  });

  it('agree with clashesWithDiets', () => {
    expect(faults(SEED_RECIPES, (r) => clashesWithDiets(r.ingredients, r.dietTags))).toEqual([]);
  });

  it('call a dish high-protein only when it is built on a protein food', () => {
    const protein = new RegExp(`${MEAT}|${FISH}|${DAIRY}|egg|tofu|lentils|beans|peas`);
    const without = tagged('high-protein').filter((r) => !names(r).some((n) => protein.test(n)));
    expect(without).toEqual([]);
  });

  it.each([
    ['pesto-pasta-with-green-beans', ['dairy-free', 'vegetarian'], ['mediterranean']],
    ['teriyaki-salmon', ['gluten-free', 'keto'], ['pescatarian', 'high-protein']],
    ['tarka-dal', ['low-carb', 'high-protein'], ['vegan', 'gluten-free']],
    ['ratatouille', ['keto', 'high-protein'], ['vegan', 'low-carb', 'mediterranean']],
    ['garlic-prawns', ['vegetarian'], ['keto', 'low-carb', 'high-protein']],
  ])('are right for %s', (id, absent, present) => {
    const tags: string[] = SEED_RECIPES.find((recipe) => recipe.id === id)!.dietTags;
    expect([...absent, ...present].filter((diet) => tags.includes(diet))).toEqual(present);
  });
});
