import { isLocalPhoto } from '../media/photo';
import { photosOf } from './collection';
import { withEdit } from './entry';
import type { Replica } from './replica';
import type { Address, Held } from './shelves';
import { removeKeys, UNREADABLE_PREFIX } from './storage';

export interface QueueSummary {
  waiting: number;
  refused: number;
  /** The account that the records belong to, even after its token has expired. */
  owner: string | null;
  syncedAt: number | null;
}

export interface RefusedEdit extends Address {
  /** Tells the record from others; empty for the deletion of a record that is not held. */
  description: string;
  isDeletion: boolean;
  message: string;
}

export function summariseQueue(replica: Replica): Promise<QueueSummary> {
  return replica.transact(async ({ shelves, state: { owner, syncedAt } }) => ({
    ...(await shelves.counts()),
    owner,
    syncedAt,
  }));
}

export async function listRefused(replica: Replica): Promise<RefusedEdit[]> {
  const held = await replica.transact(({ shelves }) => shelves.queued('refused'));
  return held.flatMap(({ collection, id, entry: { refused, saved } }) => {
    if (!refused) return [];
    const data = refused.data ?? saved?.data;
    const description = data ? collection.describe(data) : '';
    return [{ collection, id, description, isDeletion: !refused.data, message: refused.message }];
  });
}

/** Makes each refused edit again, as if the person had just made it. */
export function retryRefused(replica: Replica, addresses: Address[]): Promise<void> {
  return replica.transact(({ shelves, state }) =>
    shelves.update(addresses, ({ refused, ...rest }) =>
      refused ? withEdit(rest, refused.data, replica.parts.now(), state.owner !== null) : rest
    )
  );
}

export function discardRefused(replica: Replica, addresses: Address[]): Promise<void> {
  return replica.transact(({ shelves }) =>
    shelves.update(addresses, ({ saved, edit }) => ({ saved, edit }))
  );
}

const isSetAside = (key: string): boolean => key.startsWith(UNREADABLE_PREFIX);

/** How many stored values could not be read and were set aside. */
export async function countUnreadable(replica: Replica): Promise<number> {
  const keys = await replica.parts.storage.transact((reader) => reader.keys());
  return keys.filter(isSetAside).length;
}

export function discardUnreadable(replica: Replica): Promise<void> {
  return replica.parts.storage.transact((reader, writes) => removeKeys(reader, writes, isSetAside));
}

/** The photos in these entries' waiting and refused edits that are still only on the device. */
export function unsentPhotosIn(held: Held[]): string[] {
  return held
    .flatMap(({ collection, entry: { edit, refused } }) =>
      [edit?.data, refused?.data].flatMap((data) => (data ? photosOf(collection, data) : []))
    )
    .filter(isLocalPhoto);
}
