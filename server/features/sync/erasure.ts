import type { PartOrAccount } from '@meal-decider/core/deletion/parts';
import { photosOf, type AnyCollection } from '@meal-decider/core/sync/collection';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';
import type { SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';
import { eraseOwned, type Subject } from '../../platform/personal-data';
import { releaseUnusedPhotos } from '../media/unused';

export type ErasureTimes = Map<PartOrAccount, number>;

export async function erasureTimes(db: Db, userId: string): Promise<ErasureTimes> {
  const rows = await db
    .selectFrom('erased_parts')
    .select(['part', 'erased_at'])
    .where('user_id', '=', userId)
    .execute();
  return new Map(rows.map(({ part, erased_at }) => [part, erased_at]));
}

/** The earliest `updatedAt` that a collection's records may have. */
export const erasedAtOf = (collection: AnyCollection | undefined, times: ErasureTimes): number =>
  (collection && times.get(collection.part)) ?? 0;

/** From this moment the part's older changes are refused, and devices are told to drop theirs. */
export async function recordErasure({ db, userId, only }: Subject): Promise<void> {
  if (!only) return;
  const totals = await db
    .selectFrom('sync_totals')
    .select('seq')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const latest = { erased_at: only.at, through_seq: totals?.seq ?? 0, finished: 0 as const };
  await db
    .insertInto('erased_parts')
    .values({ user_id: userId, part: only.part, ...latest })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'part'])
        .doUpdateSet(latest)
        .where('erased_parts.erased_at', '<=', only.at)
    )
    .execute();
}

const recordsBesideErasure = (db: Db, userId: string, { name, part }: AnyCollection) =>
  db
    .selectFrom('sync_records as record')
    .innerJoin('erased_parts as erasure', (join) =>
      join.on('erasure.user_id', '=', userId).on('erasure.part', '=', part)
    )
    .select('record.id')
    .where('record.user_id', '=', userId)
    .where('record.collection', '=', name);

/** For a table that refers to records: those that were written after their part's erasure. */
export const idsThatOutliveErasure = (
  { db, userId }: Subject,
  collection: AnyCollection
): SelectQueryBuilder<Tables, never, { id: string }> =>
  recordsBesideErasure(db, userId, collection).whereRef('record.seq', '>', 'erasure.through_seq');

/** Deletion markers go too, since an id can tell which place or recipe it was. */
async function eraseBatchOf(
  collection: AnyCollection,
  { db, userId }: Subject,
  limit: number
): Promise<number> {
  const batch = recordsBesideErasure(db, userId, collection)
    // The sum keeps the planner on the collection's own rows, and off the index of all changes.
    .where((eb) => eb(eb('record.seq', '+', 0), '<=', eb.ref('erasure.through_seq')))
    .limit(limit);
  const rows = await db
    .deleteFrom('sync_records')
    .where('user_id', '=', userId)
    .where('collection', '=', collection.name)
    .where('id', 'in', batch)
    .returning(['bytes', 'data'])
    .execute();
  if (rows.length === 0) return 0;

  const bytes = rows.reduce((sum, row) => sum + row.bytes, 0);
  await db
    .updateTable('sync_totals')
    .set((eb) => ({ records: eb('records', '-', rows.length), bytes: eb('bytes', '-', bytes) }))
    .where('user_id', '=', userId)
    .execute();
  const photos = rows.flatMap(({ data }) => (data ? photosOf(collection, JSON.parse(data)) : []));
  await releaseUnusedPhotos(db, userId, photos);
  return rows.length;
}

export async function eraseRecords(subject: Subject, limit: number): Promise<number> {
  const { only } = subject;
  if (!only) {
    return eraseOwned({ name: 'sync_records', owner: 'user_id', orderBy: ['seq'] }, subject, limit);
  }
  for (const collection of COLLECTIONS.filter(({ part }) => part === only.part)) {
    const erased = await eraseBatchOf(collection, subject, limit);
    if (erased > 0) return erased;
  }
  return 0;
}
