import { handleKey } from '@meal-decider/core/accounts/fields';
import { favourites, type Favourite } from '@meal-decider/core/places/collections';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { PEOPLE_PER_PAGE, type PeoplePage, type Profile } from '@meal-decider/core/social/people';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';
import { PERSON_COLUMNS } from '../accounts/users';
import { readRecords } from '../sync/queries';
import { hasBlocked, isFollowing, personNamed, unknownPerson } from './ties';

/** An account's lists of people: `owner` names the account, and `listed` those on its list. */
export const CIRCLES = {
  following: { name: 'follows', owner: 'follower_id', listed: 'followee_id' },
  followers: { name: 'follows', owner: 'followee_id', listed: 'follower_id' },
  blocks: { name: 'blocks', owner: 'blocker_id', listed: 'blocked_id' },
  blockers: { name: 'blocks', owner: 'blocked_id', listed: 'blocker_id' },
} as const;

export type Circle = (typeof CIRCLES)[keyof typeof CIRCLES];
type People = SelectQueryBuilder<Tables, 'users', object>;

const everyone = (db: Db): People => db.selectFrom('users').where('deleting_at', 'is', null);

const idsIn = (db: Db, { name, owner, listed }: Circle, userId: string) =>
  db.selectFrom(name).select(listed).where(owner, '=', userId);

const membersOf = (db: Db, circle: Circle, userId: string): People =>
  everyone(db).where('users.id', 'in', idsIn(db, circle, userId));

export async function countCircle(db: Db, circle: Circle, userId: string): Promise<number> {
  const { total } = await membersOf(db, circle, userId)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

async function pageOf(db: Db, people: People, viewerId: string, cursor = ''): Promise<PeoplePage> {
  const rows = await people
    .select(PERSON_COLUMNS)
    .select((eb) => eb('users.id', 'in', idsIn(db, CIRCLES.following, viewerId)).as('following'))
    .where('handle_key', '>', cursor)
    .orderBy('handle_key')
    .limit(PEOPLE_PER_PAGE + 1)
    .execute();
  const last = rows.length > PEOPLE_PER_PAGE ? rows[PEOPLE_PER_PAGE - 1] : undefined;
  return {
    people: rows.slice(0, PEOPLE_PER_PAGE).map((row) => ({ ...row, following: !!row.following })),
    cursor: last ? handleKey(last.handle) : null,
  };
}

export function listCircle(
  db: Db,
  circle: Circle,
  userId: string,
  cursor?: string
): Promise<PeoplePage> {
  return pageOf(db, membersOf(db, circle, userId), userId, cursor);
}

/** Other people whose handle starts with what was typed, but for those who blocked the viewer. */
export async function searchPeople(
  db: Db,
  viewerId: string,
  typed: string,
  cursor?: string
): Promise<PeoplePage> {
  const start = handleKey(typed);
  if (!/^\w+$/.test(start)) return { people: [], cursor: null };
  const found = everyone(db)
    .where('handle_key', '>=', start)
    .where(sql<boolean>`handle_key like ${`${start.replaceAll('_', '!_')}%`} escape '!'`)
    .where('users.id', '!=', viewerId)
    .where('users.id', 'not in', idsIn(db, CIRCLES.blockers, viewerId));
  return pageOf(db, found, viewerId, cursor);
}

async function favouritePlaces(db: Db, userId: string): Promise<PlaceSnapshot[]> {
  const liked: Favourite[] = [];
  for await (const { data } of readRecords(db, userId, favourites)) liked.push(data);
  return liked
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map(({ placeSnapshot }) => placeSnapshot);
}

export async function profileOf(db: Db, viewerId: string, handle: string): Promise<Profile> {
  const person = await personNamed(db, handle);
  if (await hasBlocked(db, person.id, viewerId)) throw unknownPerson();
  const isSelf = person.id === viewerId;
  const following = await isFollowing(db, viewerId, person.id);
  return {
    ...person,
    isSelf,
    following,
    blocked: await hasBlocked(db, viewerId, person.id),
    followerCount: await countCircle(db, CIRCLES.followers, person.id),
    followingCount: await countCircle(db, CIRCLES.following, person.id),
    favourites: isSelf || following ? await favouritePlaces(db, person.id) : null,
  };
}
