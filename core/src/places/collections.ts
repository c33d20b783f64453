import type { AnyCollection } from '../sync/collection';

export const PLACE_COLLECTIONS: AnyCollection[] = [];
