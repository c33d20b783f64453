import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';
import * as z from '../z';
import { ACCOUNT_HAS_IT, entrySchema, shownData, withEdit } from './entry';
import { PARKED_FORMAT, parkedPrefix } from './parked';
import { unsentPhotosIn } from './queue';
import { collectionNamed } from './registry';
import { UNKNOWN_OWNER, type Replica, type ReplicaTransaction } from './replica';
import { setAside, UNREADABLE_PREFIX, unwrap, wrap } from './storage';

const parkedSchema = z.object({ collection: z.string(), id: z.string(), entry: entrySchema });
const PHOTO_PREFIX = prefixOf(DEVICE_STORES.photos);

/**
 * Makes the device's records this account's. Signed-out records join it. Another account's are
 * removed, except for its unsent and refused edits and their photos, which are parked out of sight
 * until it returns.
 */
export async function claimFor(
  replica: Replica,
  accountId: string,
  sealedId?: string
): Promise<void> {
  // Removing and adopting are separate transactions, and another tab may act between them.
  for (;;) {
    const claimed = await replica.transact(async (transaction) => {
      const { owner } = transaction.state;
      if (owner === null) await adopt(transaction, accountId, replica.parts.now());
      else if (owner === UNKNOWN_OWNER) await setUnsentAside(transaction, replica.parts.now());
      else if (owner !== accountId) await park(transaction, owner);
      const { state, setState } = transaction;
      if (state.owner !== accountId) return false;
      if (sealedId && state.sealedId !== sealedId) setState({ sealedId });
      return true;
    });
    if (claimed) return;
  }
}

/** The same for a session that is under way, whose records these are even if their owner is unreadable. */
export async function reclaimFor(
  replica: Replica,
  accountId: string,
  sealedId?: string
): Promise<void> {
  await replica.transact(async ({ state, setState }) => {
    if (state.owner === UNKNOWN_OWNER) setState({ owner: accountId });
  });
  await claimFor(replica, accountId, sealedId);
}

/** Turns an account's records into signed-out ones, which join the next account to sign in. */
export function disown(replica: Replica, accountId: string): Promise<void> {
  return replica.transact(async ({ shelves, state, setState }) => {
    if (state.owner !== accountId) return;
    await shelves.update(await shelves.everything(), (entry) => ({
      ...withEdit({}, shownData(entry), replica.parts.now(), false),
      refused: entry.refused,
    }));
    setState({ owner: null, sealedId: undefined, cursor: null, syncedAt: null });
  });
}

/** Removes the records, the queue and every store that is kept until signing out. */
export function clearAccountData(replica: Replica): Promise<void> {
  return replica.transact((transaction) => transaction.clear());
}

/** No account can return for these edits, so they are reported with the rest of the damage. */
async function setUnsentAside(transaction: ReplicaTransaction, now: number): Promise<void> {
  const { shelves, writes } = transaction;
  const held = await shelves.unsent();
  await transaction.clear();
  for (const key of [...writes.keys()]) if (key.startsWith(UNREADABLE_PREFIX)) writes.delete(key);
  for (const { collection, id, entry } of held) {
    setAside(writes, `${collection.name}/${id}`, JSON.stringify(entry), now);
  }
}

async function park(transaction: ReplicaTransaction, owner: string): Promise<void> {
  const { shelves, state, writes } = transaction;
  const held = await shelves.unsent();
  await transaction.clear();
  if (held.length > 0 && state.sealedId) {
    writes.set(parkedPrefix(owner, 'sealedId'), wrap(state.sealedId, PARKED_FORMAT));
  }
  for (const { collection, id, entry } of held) {
    const parked = { collection: collection.name, id, entry: { ...entry, saved: undefined } };
    writes.set(
      `${parkedPrefix(owner, 'edits')}${collection.name}/${id}`,
      wrap(parked, PARKED_FORMAT)
    );
  }
  await move(transaction, unsentPhotosIn(held), PHOTO_PREFIX, parkedPrefix(owner, 'photos'));
}

async function move(
  { reader, writes }: Pick<ReplicaTransaction, 'reader' | 'writes'>,
  names: string[],
  from: string,
  to: string
): Promise<void> {
  if (names.length === 0) return;
  const texts = await reader.get(names.map((name) => from + name));
  names.forEach((name, index) =>
    writes.set(from + name, null).set(to + name, texts[index] ?? null)
  );
}

async function adopt(
  { shelves, reader, writes, setState }: ReplicaTransaction,
  accountId: string,
  now: number
): Promise<void> {
  const stored = await reader.keys();
  const from = parkedPrefix(accountId, 'photos');
  const photos = stored.filter((key) => key.startsWith(from)).map((key) => key.slice(from.length));
  await move({ reader, writes }, photos, from, PHOTO_PREFIX);

  const keys = stored.filter((key) => key.startsWith(parkedPrefix(accountId, 'edits')));
  const texts = await reader.get(keys);
  const returning = keys.flatMap((key, index) => {
    const text = texts[index] ?? '';
    const parked = unwrap(text, PARKED_FORMAT, parkedSchema);
    const collection = parked && collectionNamed(parked.collection);
    writes.set(key, null);
    if (!collection) setAside(writes, key, text, now);
    return collection ? [{ ...parked, collection }] : [];
  });
  await shelves.update(returning, ({ edit }, { entry }) =>
    edit && entry.edit
      ? { edit: entry.edit, refused: { data: edit.data, ...ACCOUNT_HAS_IT } }
      : { edit: entry.edit ?? edit, refused: entry.refused }
  );
  writes.set(parkedPrefix(accountId, 'sealedId'), null);
  setState({ owner: accountId });
}
