import { checkData, type Collection } from '@meal-decider/core/sync/collection';
import { recordIdAt } from '@meal-decider/core/common/random';
import { Replica, updating, type RecordEdit } from '@meal-decider/core/sync/replica';
import { getRandomValues } from 'expo-crypto';

import { announce } from '~/services/storage/changes';
import { scopeStorage } from '~/services/storage/scoped';
import { currentScope } from '~/store/scope';

/** The current scope's records. Outside React, read them with `list`, `get` and `partitions`. */
export const replica = new Replica({
  storage: scopeStorage,
  hasAccount: () => currentScope().session !== null,
  now: () => Date.now(),
  async onChange({ collections, queue, unreadable, erased }) {
    // Not awaited: the read that met the damage may itself be one of the queries that this reloads.
    if (unreadable) return void announce({ type: 'unreadable' });
    await announce(erased ? { type: 'erased' } : { type: 'records', collections, queue });
  },
});

export function newRecordId(): string {
  return recordIdAt(Date.now(), getRandomValues);
}

/** Without `id`, the record takes the one that follows from its data, or else a new one. */
export function saving<Data>(collection: Collection<Data>, data: Data, id?: string): RecordEdit {
  const recordId = id ?? collection.idOf?.(checkData(collection, data)) ?? newRecordId();
  return updating(collection, recordId, () => data);
}
