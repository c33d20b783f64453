import type { Person } from '@meal-decider/core/accounts/user';
import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_FOLLOWING } from '@meal-decider/core/social/people';

import type { Db, Trx } from '../../platform/database/tables';
import { accountDeleted, lockAccount } from '../../platform/database/transactions';
import type { Platform } from '../../platform/platform';
import { findPerson } from '../accounts/users';

export type TieChange = (trx: Trx, userId: string, otherId: string) => Promise<void>;

export const unknownPerson = (): Refusal =>
  new Refusal(404, 'person_not_found', 'Nobody has that handle.');

export async function personNamed(db: Db, handle: string): Promise<Person> {
  const person = await findPerson(db, handle);
  if (!person) throw unknownPerson();
  return person;
}

export async function isFollowing(db: Db, userId: string, otherId: string): Promise<boolean> {
  const row = await db
    .selectFrom('follows')
    .select('created_at')
    .where((eb) => eb.and({ follower_id: userId, followee_id: otherId }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function hasBlocked(db: Db, userId: string, otherId: string): Promise<boolean> {
  const row = await db
    .selectFrom('blocks')
    .select('created_at')
    .where((eb) => eb.and({ blocker_id: userId, blocked_id: otherId }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Whether someone may see an account's posts and places. A block ends the follows both ways. */
export async function maySee(db: Db, viewerId: string, ownerId: string): Promise<boolean> {
  return viewerId === ownerId || isFollowing(db, viewerId, ownerId);
}

/** Holds both accounts, so that no follow slips past a block or the other's deletion. */
export async function changeTie(
  platform: Platform,
  userId: string,
  handle: string,
  change: TieChange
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

export const follow: TieChange = async (trx, userId, otherId) => {
  if (await isFollowing(trx, userId, otherId)) return;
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
};

export const unfollow: TieChange = async (trx, userId, otherId) => {
  await trx
    .deleteFrom('follows')
    .where((eb) => eb.and({ follower_id: userId, followee_id: otherId }))
    .execute();
};

export const removeFollower: TieChange = (trx, userId, otherId) => unfollow(trx, otherId, userId);

export const block: TieChange = async (trx, userId, otherId) => {
  await unfollow(trx, userId, otherId);
  await removeFollower(trx, userId, otherId);
  await trx
    .insertInto('blocks')
    .values({ blocker_id: userId, blocked_id: otherId, created_at: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

export const unblock: TieChange = async (trx, userId, otherId) => {
  await trx
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blocker_id: userId, blocked_id: otherId }))
    .execute();
};
