import { checkData, type Collection } from '@meal-decider/core/sync/collection';
import { recordIdAt } from '@meal-decider/core/sync/record-id';
import { Replica, updating, type RecordEdit } from '@meal-decider/core/sync/replica';
import { getRandomValues } from 'expo-crypto';

import { announce, deviceStorage } from '~/services/storage/device';

/** This device's records. Outside React, read them with `list`, `get` and `partitions`. */
export const replica = new Replica({
  storage: deviceStorage,
  now: () => Date.now(),
  async onChange({ collections, queue, unreadable, cleared }) {
    // Not awaited: the read that met the damage may itself be one of the views that this reloads.
    if (unreadable) return void announce({ type: 'unreadable' });
    await announce(cleared ? { type: 'cleared' } : { type: 'records', collections, queue });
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
