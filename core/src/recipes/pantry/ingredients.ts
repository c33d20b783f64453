import type { Aisle } from '../recipe';
import { BOTTLES, DRINKS, SPICES, STAPLES } from './cupboard';
import { BAKERY, DAIRY, FROZEN, MEAT, PRODUCE } from './fresh';
import type { Measure, IngredientTable, Trait } from './row';

const TABLES = [
  ['produce', PRODUCE],
  ['dairy', DAIRY],
  ['meat', MEAT],
  ['bakery', BAKERY],
  ['frozen', FROZEN],
  ['pantry', STAPLES],
  ['pantry', BOTTLES],
  ['pantry', SPICES],
  ['other', DRINKS],
] as const satisfies [Aisle, IngredientTable][];

export type AnyTable = (typeof TABLES)[number][1];

export interface KnownIngredient {
  name: string;
  aisle: Aisle;
  measure: Measure;
  carbs: number;
  protein: number;
  traits: readonly Trait[];
}

function readTable(aisle: Aisle, table: IngredientTable): KnownIngredient[] {
  return Object.entries(table).map(([name, [measure, carbs, protein, ...traits]]) => {
    return { name, aisle, measure, carbs, protein, traits };
  });
}

export const INGREDIENTS: ReadonlyMap<string, KnownIngredient> = new Map(
  TABLES.flatMap(([aisle, table]) => readTable(aisle, table)).map((known) => [known.name, known])
);
