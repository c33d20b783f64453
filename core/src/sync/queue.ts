import { isLocalPhoto } from '../media/photo';
import { photosOf } from './collection';
import { withEdit } from './entry';
import type { Replica } from './replica';
import type { Address, Held } from './entry-store';
import { keysIn, removeKeys, UNREADABLE_PREFIX } from './storage';

export interface QueueSummary {
  waiting: number;
  refused: number;
  syncedAt: number | null;
}

export interface RefusedEdit extends Address {
  /** The record that it is about; null for the deletion of one that is not held. */
  data: unknown;
  isDeletion: boolean;
  message: string;
}

export function summariseQueue(replica: Replica): Promise<QueueSummary> {
  return replica.transact(async ({ store, state: { syncedAt } }) => ({
    ...(await store.counts()),
    syncedAt,
  }));
}

export async function listRefused(replica: Replica): Promise<RefusedEdit[]> {
  const held = await replica.transact(({ store }) => store.queued('refused'));
  return held.flatMap(({ collection, id, entry: { refused, saved } }) => {
    if (!refused) return [];
    const data = refused.data ?? saved?.data ?? null;
    return [{ collection, id, data, isDeletion: !refused.data, message: refused.message }];
  });
}

/** Makes each refused edit again, as if the person had just made it. */
export function retryRefused(replica: Replica, addresses: Address[]): Promise<void> {
  return replica.transact(({ store }) =>
    store.update(addresses, ({ refused, ...rest }) =>
      refused ? withEdit(rest, refused.data, replica.parts.now(), replica.parts.hasAccount()) : rest
    )
  );
}

export function discardRefused(replica: Replica, addresses: Address[]): Promise<void> {
  return replica.transact(({ store }) =>
    store.update(addresses, ({ saved, edit }) => ({ saved, edit }))
  );
}

const isSetAside = (key: string): boolean => key.startsWith(UNREADABLE_PREFIX);

/** How many stored values could not be read and were set aside. */
export async function countUnreadable(replica: Replica): Promise<number> {
  const keys = await keysIn(replica.parts.storage);
  return keys.filter(isSetAside).length;
}

export function discardUnreadable(replica: Replica): Promise<void> {
  return removeKeys(replica.parts.storage, isSetAside);
}

/** The photos in these entries' waiting and refused edits that are still only on the device. */
export function unsentPhotosIn(held: Held[]): string[] {
  return held
    .flatMap(({ collection, entry: { edit, refused } }) =>
      [edit?.data, refused?.data].flatMap((data) => (data ? photosOf(collection, data) : []))
    )
    .filter(isLocalPhoto);
}
