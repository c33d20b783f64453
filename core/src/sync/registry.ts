import { BUDGET_COLLECTIONS } from '../budget/collections';
import { PLACE_COLLECTIONS } from '../places/collections';
import { PLANNER_COLLECTIONS } from '../planner/collections';
import { RECIPE_COLLECTIONS } from '../recipes/collections';
import { SETTINGS_COLLECTIONS } from '../settings/collections';
import { WHEEL_COLLECTIONS } from '../wheel/collections';
import type { AnyCollection } from './collection';

/** Everything that syncs. */
export const COLLECTIONS: readonly AnyCollection[] = [
  ...SETTINGS_COLLECTIONS,
  ...WHEEL_COLLECTIONS,
  ...RECIPE_COLLECTIONS,
  ...PLACE_COLLECTIONS,
  ...PLANNER_COLLECTIONS,
  ...BUDGET_COLLECTIONS,
];

const BY_NAME = new Map(COLLECTIONS.map((collection) => [collection.name, collection]));

export function collectionNamed(name: string): AnyCollection | undefined {
  return BY_NAME.get(name);
}
