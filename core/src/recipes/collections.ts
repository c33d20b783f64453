import type { AnyCollection } from '../sync/collection';

export const RECIPE_COLLECTIONS: AnyCollection[] = [];
