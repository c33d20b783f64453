import { photosOf } from '@meal-decider/core/sync/collection';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';

import type { Db } from '../../platform/database/tables';
import { readRecords } from '../sync/queries';
import { releasePhoto } from './photos';

/** Each table column that can show one of an account's photos. */
const PHOTO_COLUMNS = [
  { table: 'users', owner: 'id', column: 'avatar_url' },
  { table: 'posts', owner: 'author_id', column: 'photo_url' },
  { table: 'tips', owner: 'author_id', column: 'photo_url' },
] as const;

/**
 * Releases those of the photos that nothing of the account's shows any more. One upload may serve
 * several things, so call it after the write that dropped them.
 */
export async function releaseUnusedPhotos(
  trx: Db,
  userId: string,
  urls: readonly string[]
): Promise<void> {
  if (urls.length === 0) return;
  const unused = new Set(urls);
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
