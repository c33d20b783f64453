import type { Db } from '../../platform/database/tables';

/** Those of `otherIds` who have blocked the account, or whom it has blocked. */
export async function blockedAmong(
  db: Db,
  userId: string,
  otherIds: readonly string[]
): Promise<Set<string>> {
  if (otherIds.length === 0) return new Set();
  const either = (own: 'blocker_id' | 'blocked_id', other: 'blocker_id' | 'blocked_id') =>
    db
      .selectFrom('blocks')
      .select(`${other} as id`)
      .where(own, '=', userId)
      .where(other, 'in', otherIds);
  const rows = await either('blocker_id', 'blocked_id')
    .unionAll(either('blocked_id', 'blocker_id'))
    .execute();
  return new Set(rows.map(({ id }) => id));
}
