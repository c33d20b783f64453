import { BUDGET_COLLECTIONS } from '../budget/collections';
import { PLACE_COLLECTIONS } from '../places/collections';
import { PLANNER_COLLECTIONS } from '../planner/collections';
import { RECIPE_COLLECTIONS } from '../recipes/collections';
import { SETTINGS_COLLECTIONS } from '../settings/collections';
import { WHEEL_COLLECTIONS } from '../wheel/collections';
import * as z from '../z';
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

/** Stands in for a collection of a later release, so that a device can keep its records unread. */
export function unknownCollection(name: string): AnyCollection {
  return { name, noun: [name, name], part: 'account', schema: z.unknown(), describe: () => '' };
}
