// Each edit resolves once it is stored and the record hooks have it. It rejects with a `Refusal`,
// whose message is fit to show, if the data is invalid or the device cannot store it.
import type { Collection } from '@meal-decider/core/sync/collection';
import { deleting, updating, type RecordEdit } from '@meal-decider/core/sync/replica';

import { newRecordId, replica, saving } from '~/services/records/replica';

export { deleting, newRecordId, saving, updating };

/** Applies all of the edits or none. */
export function editRecords(edits: RecordEdit[]): Promise<void> {
  return replica.edit(edits);
}

/** Creates or replaces a record, and gives its id. */
export async function saveRecord<Data>(
  collection: Collection<Data>,
  data: Data,
  id?: string
): Promise<string> {
  const edit = saving(collection, data, id);
  await editRecords([edit]);
  return edit.id;
}

/** Changes some fields of the record as it is stored now. Does nothing if it is gone. */
export function patchRecord<Data extends object>(
  collection: Collection<Data>,
  id: string,
  fields: Partial<Data>
): Promise<void> {
  return editRecords([
    updating(collection, id, (current) => (current ? { ...current, ...fields } : undefined)),
  ]);
}
