import type { SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';

/** A query for everyone who has blocked the account, or whom it has blocked. */
export function blockedEitherWay(
  db: Db,
  userId: string
): SelectQueryBuilder<Tables, 'blocks', { id: string }> {
  const blocks = db.selectFrom('blocks');
  return blocks
    .select('blocked_id as id')
    .where('blocker_id', '=', userId)
    .unionAll(blocks.select('blocker_id as id').where('blocked_id', '=', userId));
}

/** Those of `otherIds` who have blocked the account, or whom it has blocked. */
export async function blockedAmong(
  db: Db,
  userId: string,
  otherIds: readonly string[]
): Promise<Set<string>> {
  if (otherIds.length === 0) return new Set();
  const rows = await db
    .selectFrom(blockedEitherWay(db, userId).as('blocked'))
    .select('id')
    .where('id', 'in', otherIds)
    .execute();
  return new Set(rows.map(({ id }) => id));
}
