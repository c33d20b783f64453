import { photosOf } from '@meal-decider/core/sync/collection';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';

import type { Db } from '../../platform/database/tables';
import { beforeCommit } from '../../platform/database/transactions';
import { readRecords } from '../sync/queries';
import { releasePhoto } from './photos';

/** Each table column that can show one of an account's photos. */
const PHOTO_COLUMNS = [
  { table: 'users', owner: 'id', column: 'avatar_url' },
  { table: 'posts', owner: 'author_id', column: 'photo_url' },
  { table: 'tips', owner: 'author_id', column: 'photo_url' },
] as const;

/** The photos that each open transaction has dropped so far, by account. */
const dropped = new WeakMap<Db, Map<string, Set<string>>>();

/**
 * Releases those of the photos that nothing of the account's shows when the transaction ends. One
 * upload may serve several things, and they are read once, however many photos were dropped.
 */
export async function releaseUnusedPhotos(
  trx: Db,
  userId: string,
  urls: readonly string[]
): Promise<void> {
  if (urls.length === 0) return;
  const earlier = dropped.get(trx);
  const byAccount = earlier ?? new Map<string, Set<string>>();
  const candidates = byAccount.get(userId) ?? new Set();
  for (const url of urls) candidates.add(url);
  dropped.set(trx, byAccount.set(userId, candidates));
  if (earlier) return;
  await beforeCommit(trx, async () => {
    dropped.delete(trx);
    for (const [owner, unused] of byAccount) await releaseUnlessShown(trx, owner, unused);
  });
}

async function releaseUnlessShown(trx: Db, userId: string, unused: Set<string>): Promise<void> {
  const urls = [...unused];
  for (const { table, owner, column } of PHOTO_COLUMNS) {
    const shown = await trx
      .selectFrom(table)
      .select(`${column} as url`)
      .where(owner, '=', userId)
      .where(column, 'in', urls)
      .execute();
    for (const { url } of shown) unused.delete(url ?? '');
  }
  for (const collection of COLLECTIONS.filter(({ mapPhotos }) => mapPhotos)) {
    for await (const { data } of readRecords(trx, userId, collection)) {
      for (const url of photosOf(collection, data)) unused.delete(url);
    }
  }
  for (const url of unused) await releasePhoto(trx, userId, url);
}
