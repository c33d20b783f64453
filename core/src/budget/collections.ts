import type { AnyCollection } from '../sync/collection';

export const BUDGET_COLLECTIONS: AnyCollection[] = [];
