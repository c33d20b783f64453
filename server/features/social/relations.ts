import type { Person } from '@meal-decider/core/accounts/user';
import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_FOLLOWING } from '@meal-decider/core/social/people';
import { sql } from 'kysely';

import type { Db, Trx } from '../../platform/database/tables';
import { accountDeleted, lockAccount } from '../../platform/database/transactions';
import type { Platform } from '../../platform/platform';
import { findPerson } from '../accounts/users';
import type { FollowRow } from './tables';

export type RelationChange = (trx: Trx, userId: string, otherId: string) => Promise<void>;

export const unknownPerson = (): Refusal =>
  new Refusal(404, 'person_not_found', 'Nobody has that handle.');

export async function personNamed(db: Db, handle: string): Promise<Person> {
  const person = await findPerson(db, handle);
  if (!person) throw unknownPerson();
  return person;
}

export function findFollow(
  db: Db,
  userId: string,
  otherId: string
): Promise<FollowRow | undefined> {
  return db
    .selectFrom('follows')
    .selectAll()
    .where((eb) => eb.and({ follower_id: userId, followee_id: otherId }))
    .executeTakeFirst();
}

export async function hasBlocked(db: Db, userId: string, otherId: string): Promise<boolean> {
  const row = await db
    .selectFrom('blocks')
    .select('created_at')
    .where((eb) => eb.and({ blocker_id: userId, blocked_id: otherId }))
    .executeTakeFirst();
  return row !== undefined;
}

/** The time of the oldest post that a row of `follows` opens. */
export const OPEN_SINCE = sql<number>`case when accepted_at is null then follows.created_at else 0 end`;

/** From when a viewer may see an account's posts, if at all. A block ends the follows both ways. */
export async function postsOpenSince(
  db: Db,
  viewerId: string,
  ownerId: string
): Promise<number | undefined> {
  if (viewerId === ownerId) return 0;
  const follow = await db
    .selectFrom('follows')
    .select(OPEN_SINCE.as('since'))
    .where((eb) => eb.and({ follower_id: viewerId, followee_id: ownerId }))
    .executeTakeFirst();
  return follow?.since;
}

/** Holds both accounts, so that no follow slips past a block or the other's deletion. */
export async function changeRelation(
  platform: Platform,
  userId: string,
  handle: string,
  change: RelationChange
): Promise<void> {
  const other = await personNamed(platform.db, handle);
  if (other.id === userId) throw new Refusal(400, 'own_handle', 'That is your own handle.');
  await platform.transact(async (trx) => {
    for (const id of [userId, other.id].sort()) {
      if (!(await lockAccount(trx, id))) throw id === userId ? accountDeleted() : unknownPerson();
    }
    await change(trx, userId, other.id);
  });
}

export const acceptFollower: RelationChange = async (trx, userId, otherId) => {
  await trx
    .updateTable('follows')
    .set({ accepted_at: Date.now() })
    .where((eb) => eb.and({ follower_id: otherId, followee_id: userId }))
    .where('accepted_at', 'is', null)
    .execute();
};

/** People who follow each other have accepted each other. */
export const follow: RelationChange = async (trx, userId, otherId) => {
  if (await findFollow(trx, userId, otherId)) return;
  if (await hasBlocked(trx, otherId, userId)) throw unknownPerson();
  if (await hasBlocked(trx, userId, otherId)) {
    throw new Refusal(409, 'blocked_by_you', 'Unblock this person to follow them.');
  }
  const { total } = await trx
    .selectFrom('follows')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('follower_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (total >= MAX_FOLLOWING) {
    const message = `You can follow at most ${MAX_FOLLOWING} people. Unfollow someone first.`;
    throw new Refusal(409, 'too_many_follows', message);
  }
  await trx
    .insertInto('follows')
    .values({ follower_id: userId, followee_id: otherId, created_at: Date.now() })
    .execute();
  if (!(await findFollow(trx, otherId, userId))) return;
  await acceptFollower(trx, userId, otherId);
  await acceptFollower(trx, otherId, userId);
};

export const unfollow: RelationChange = async (trx, userId, otherId) => {
  await trx
    .deleteFrom('follows')
    .where((eb) => eb.and({ follower_id: userId, followee_id: otherId }))
    .execute();
};

export const removeFollower: RelationChange = (trx, userId, otherId) =>
  unfollow(trx, otherId, userId);

export const block: RelationChange = async (trx, userId, otherId) => {
  await unfollow(trx, userId, otherId);
  await removeFollower(trx, userId, otherId);
  await trx
    .insertInto('blocks')
    .values({ blocker_id: userId, blocked_id: otherId, created_at: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

export const unblock: RelationChange = async (trx, userId, otherId) => {
  await trx
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blocker_id: userId, blocked_id: otherId }))
    .execute();
};
