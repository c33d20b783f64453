import type { AnyCollection } from '../sync/collection';

export const PLANNER_COLLECTIONS: AnyCollection[] = [];
