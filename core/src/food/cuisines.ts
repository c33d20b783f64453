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

export function cuisineName(key: string): string {
  return key
    .split('-')
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
