import type { AnyCollection } from '../sync/collection';

export const WHEEL_COLLECTIONS: AnyCollection[] = [];
