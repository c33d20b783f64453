import { requeued, unconfirmed, withErasure, withoutUnconfirmed, withSaved } from './entry';
import type { Page } from './protocol';
import { collectionNamed, unknownCollection } from './registry';
import type { ReplicaTransaction } from './replica';
import { versionOf } from './version';

/** A page, with the cursor that it was asked for by. */
interface Pulled {
  page: Page;
  since: string | null;
}

export type NextPull = 'onward' | 'afresh' | 'none';

async function applyErasures(
  { store, state, setState, removeStoresOf }: ReplicaTransaction,
  { erased = {} }: Page,
  offset: number
): Promise<void> {
  for (const [part, time] of Object.entries(erased)) {
    const erasedAt = Date.parse(time);
    if (erasedAt <= (state.erasedAt?.[part] ?? 0)) continue;
    const held = (await store.everything()).filter(({ collection }) => collection.part === part);
    await store.update(held, (entry) => withErasure(entry, erasedAt, offset));
    // Before its first sync, a device's stores hold only what was made while signed out.
    if (state.cursor !== null || state.syncedAt !== null) await removeStoresOf(part);
    // Only the server knows which part a collection of a later release belongs to.
    const refetch = state.refetch || Boolean(state.unknownCollections?.length);
    setState({ erasedAt: { ...state.erasedAt, [part]: erasedAt }, refetch });
  }
}

/**
 * The page starts from the beginning. A restored server may lack what the device holds, which is
 * therefore sent back. Any other absence is a deletion whose marker has expired.
 */
async function startOver(
  { store, setState }: ReplicaTransaction,
  { page, since }: Pulled
): Promise<void> {
  const wasRestored = page.fromStart && since !== null;
  const markersSince = page.markersSince ? Date.parse(page.markersSince) : -1;
  await store.update(await store.everything(), (entry, { collection }) =>
    wasRestored && collectionNamed(collection.name) && (entry.saved?.updatedAt ?? 0) > markersSince
      ? requeued(entry)
      : unconfirmed(entry)
  );
  setState({ confirming: true, refetch: undefined });
}

async function applyChanges(
  { store, state, setState }: ReplicaTransaction,
  page: Page
): Promise<void> {
  const changes = page.changes.map(({ collection: name, id, ...version }) => ({
    collection: collectionNamed(name) ?? unknownCollection(name),
    id,
    version: versionOf(version),
  }));
  await store.update(changes, (entry, { version }) => withSaved(entry, version));

  const unknown = changes
    .map(({ collection }) => collection.name)
    .filter((n) => !collectionNamed(n));
  if (unknown.length === 0) return;
  setState({ unknownCollections: [...new Set([...(state.unknownCollections ?? []), ...unknown])] });
}

/**
 * Takes in the page that follows the replica's cursor, and tells what to fetch next.
 * The server's clock is `offset` ahead of the device's.
 */
export async function applyPage(
  transaction: ReplicaTransaction,
  { page, since }: Pulled,
  offset: number
): Promise<NextPull> {
  const { store, state, setState } = transaction;
  await applyErasures(transaction, page, offset);
  if (page.fromStart || page.cursorExpired) await startOver(transaction, { page, since });
  await applyChanges(transaction, page);
  if (page.cursor !== state.cursor) setState({ cursor: page.cursor });
  if (page.more) return 'onward';

  if (state.confirming) {
    await store.update(await store.everything(), withoutUnconfirmed);
    setState({ confirming: undefined });
  }
  // Only now, and the cursor stays meanwhile, since it shows whether the server has been restored.
  return state.refetch ? 'afresh' : 'none';
}
