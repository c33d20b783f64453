import type { Collection } from '@meal-decider/core/sync/collection';
import { randomUUID } from 'node:crypto';

/** One change for `POST /sync`, made now. Null data deletes. */
export function change<Data>(
  collection: Collection<Data>,
  data: Data | null,
  id = (data && collection.idOf?.(data)) || randomUUID(),
  updatedAt = nextTime()
) {
  return { collection: collection.name, id, updatedAt: new Date(updatedAt).toISOString(), data };
}

let last = 0;

// Two changes in one millisecond would tie. The steps never run far enough ahead to be turned back.
function nextTime() {
  const now = Date.now();
  return (last = last >= now && last < now + 1000 ? last + 1 : now);
}
