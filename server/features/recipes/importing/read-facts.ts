import { CUISINES, cuisineKey } from '@meal-decider/core/food/cuisines';
import { DIETS, type Diet } from '@meal-decider/core/food/diets';

import { isNode, textsOf, valuesOf, type JsonNode } from './json-ld';

const DECIMAL = String.raw`(\d+(?:[.,]\d+)?)`;
const ISO_DURATION = new RegExp(
  `^P(?:0+Y)?(?:0+M)?(?:${DECIMAL}D)?T?(?:${DECIMAL}H)?(?:${DECIMAL}M)?(?:${DECIMAL}S)?$`,
  'i'
);
const WORDED_DURATION = new RegExp(
  `^(?:${DECIMAL} ?days?,? ?)?(?:${DECIMAL} ?h(?:ou)?r?s?,? ?(?:and )?)?(?:${DECIMAL} ?(?:m(?:in(?:ute)?s?)?\\.?)?)?$`,
  'i'
);
const MINUTES_PER_PART = [1440, 60, 1, 1 / 60];
const IMPLIED: Partial<Record<Diet, Diet[]>> = {
  vegan: ['vegetarian', 'dairy-free'],
  keto: ['low-carb'],
};

/** 0 when the property is absent, and NaN when it cannot be read. */
function minutesOf(property: unknown): number {
  const [text = ''] = textsOf(property);
  const parts = (ISO_DURATION.exec(text) ?? WORDED_DURATION.exec(text))?.slice(1);
  if (!parts) return NaN;
  return MINUTES_PER_PART.reduce(
    (sum, minutes, index) => sum + minutes * Number(parts[index]?.replace(',', '.') ?? 0),
    0
  );
}

export function readMinutes(recipe: JsonNode): number | null {
  const minutes =
    minutesOf(recipe.totalTime) || minutesOf(recipe.prepTime) + minutesOf(recipe.cookTime);
  return minutes ? Math.ceil(minutes) : null;
}

/** "Serves 4", "4–6" and "12 buns" give their first number, unless another says who is served. */
export function readServings(recipe: JsonNode): number | null {
  const amounts = valuesOf(recipe.recipeYield ?? recipe.yield).map((amount) =>
    isNode(amount) ? (amount.value ?? amount) : amount
  );
  const text = textsOf(amounts).join('; ').slice(0, 500);
  const [, ...numbers] =
    /serves:? (\d+)|(\d+)(?: ?(?:-|–|to) ?\d+)? (?:servings|portions|people)/i.exec(text) ??
    /(?<![\d.,/])(\d+)(?![\d/]|[.,]\d|[- ]?(?:cm|in|inch|g|ml)\b)/.exec(text) ??
    [];
  const servings = Number(numbers.find(Boolean)) * (/\bdozen\b/i.test(text) ? 12 : 1);
  return servings || null;
}

function keysOf(...properties: unknown[]): string[] {
  return properties
    .flatMap(textsOf)
    .flatMap((text) => text.split(/[,;]/))
    .map(cuisineKey)
    .filter(Boolean);
}

/** A cuisine that the app offers if one is named, else the first that is not a diet. */
export function readCuisine(recipe: JsonNode): string {
  const keys = keysOf(recipe.recipeCuisine).filter((key) => !DIETS.some((diet) => diet === key));
  return keys.find((key) => CUISINES.some((known) => known === key)) ?? keys[0] ?? '';
}

/** The diets that the publisher claims. Keywords are left out: they are written for search engines. */
export function readDiets(recipe: JsonNode): Diet[] {
  const named = valuesOf(recipe.suitableForDiet).map((diet) =>
    isNode(diet) ? (diet['@id'] ?? diet) : diet
  );
  const claims = keysOf(named, recipe.recipeCuisine, recipe.recipeCategory).map((key) =>
    key.replace(/^.*[/:]|-|diet$/g, '')
  );
  const claimed = DIETS.filter((diet) => claims.includes(diet.replace('-', '')));
  const all = claimed.flatMap((diet) => [diet, ...(IMPLIED[diet] ?? [])]);
  return DIETS.filter((diet) => all.includes(diet));
}

export function isBreakfast(recipe: JsonNode): boolean {
  return keysOf(recipe.recipeCategory).some((key) => /breakfast|brunch/.test(key));
}
