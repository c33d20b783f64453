import { foldText } from '../common/text';

/** The cuisines that the app offers. Recipes and places may carry others. */
export const CUISINES = [
  'american',
  'british',
  'burger',
  'caribbean',
  'chinese',
  'coffee',
  'ethiopian',
  'french',
  'german',
  'greek',
  'indian',
  'italian',
  'japanese',
  'kebab',
  'korean',
  'mexican',
  'middle-eastern',
  'moroccan',
  'nordic',
  'pizza',
  'seafood',
  'spanish',
  'sushi',
  'thai',
  'turkish',
  'vietnamese',
] as const;

export type Cuisine = (typeof CUISINES)[number];

/** A cuisine as it is stored and compared: "Middle_Eastern " gives "middle-eastern". */
export function cuisineKey(name: string): string {
  return foldText(name.replace(/[_-]/g, ' ')).replace(/ /g, '-');
}

const isOffered = (key: string): boolean => CUISINES.some((cuisine) => cuisine === key);

/** An offered cuisine's key, or else the name as it was typed. */
export function storedCuisine(typed: string): string {
  return isOffered(cuisineKey(typed)) ? cuisineKey(typed) : typed;
}

/** A key in words. A name that was typed stays as it is. */
export function cuisineName(stored: string): string {
  if (stored !== cuisineKey(stored)) return stored;
  return stored
    .split('-')
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
