import type { Collection } from '@meal-decider/core/sync/collection';

import type { Trx } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';

/** A change that won, inside the transaction that holds the account's row. */
export interface RecordWrite<Data> {
  platform: Platform;
  trx: Trx;
  userId: string;
  id: string;
  /** Null when the record is new. */
  before: Data | null;
  /** Null when it is being deleted. */
  after: Data | null;
}

/** A feature lists these as its `recordHooks`. */
export interface RecordHook<Data = unknown> {
  collection: Collection<Data>;
  /** Only reads. Throwing a `Refusal` refuses this one change. */
  check?(write: RecordWrite<Data>): Promise<void>;
  /** Runs once the record is written. Throwing undoes the whole batch. */
  react?(write: RecordWrite<Data>): Promise<void>;
}

export function onWrite<Data>(
  collection: Collection<Data>,
  steps: Omit<RecordHook<Data>, 'collection'>
): RecordHook<Data> {
  return { collection, ...steps };
}

declare module '../../platform/feature' {
  interface Feature {
    recordHooks?: readonly RecordHook[];
  }
}
