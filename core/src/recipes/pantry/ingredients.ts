import type { Aisle } from '../recipe';
import { BOTTLES, DRINKS, SPICES, STAPLES } from './cupboard';
import { BAKERY, DAIRY, FROZEN, MEAT, PRODUCE } from './fresh';
import type { Measure, Shelf, Trait } from './row';

const SHELVES = [
  ['produce', PRODUCE],
  ['dairy', DAIRY],
  ['meat', MEAT],
  ['bakery', BAKERY],
  ['frozen', FROZEN],
  ['pantry', STAPLES],
  ['pantry', BOTTLES],
  ['pantry', SPICES],
  ['other', DRINKS],
] as const satisfies [Aisle, Shelf][];

export type AnyShelf = (typeof SHELVES)[number][1];

export interface KnownIngredient {
  name: string;
  aisle: Aisle;
  measure: Measure;
  carbs: number;
  protein: number;
  traits: readonly Trait[];
}

function readShelf(aisle: Aisle, shelf: Shelf): KnownIngredient[] {
  return Object.entries(shelf).map(([name, [measure, carbs, protein, ...traits]]) => {
    return { name, aisle, measure, carbs, protein, traits };
  });
}

export const INGREDIENTS: ReadonlyMap<string, KnownIngredient> = new Map(
  SHELVES.flatMap(([aisle, shelf]) => readShelf(aisle, shelf)).map((known) => [known.name, known])
);
