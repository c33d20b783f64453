import { handleKey } from '@meal-decider/core/accounts/fields';
import { favourites, type Favourite } from '@meal-decider/core/places/collections';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { PEOPLE_PER_PAGE, type PeoplePage, type Profile } from '@meal-decider/core/social/people';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';
import { PERSON_COLUMNS } from '../accounts/users';
import { readRecords } from '../sync/queries';
import { findFollow, hasBlocked, personNamed, unknownPerson } from './relations';

/** An account's lists of people: `owner` names the account, and `listed` those on its list. */
export const PEOPLE_LISTS = {
  following: { name: 'follows', owner: 'follower_id', listed: 'followee_id' },
  followers: { name: 'follows', owner: 'followee_id', listed: 'follower_id' },
  newFollowers: { name: 'follows', owner: 'followee_id', listed: 'follower_id', isNew: true },
  blocks: { name: 'blocks', owner: 'blocker_id', listed: 'blocked_id' },
  blockers: { name: 'blocks', owner: 'blocked_id', listed: 'blocker_id' },
} as const;

export type PeopleList = (typeof PEOPLE_LISTS)[keyof typeof PEOPLE_LISTS];
type People = SelectQueryBuilder<Tables, 'users', object>;

const everyone = (db: Db): People => db.selectFrom('users').where('deleting_at', 'is', null);

const idsIn = (db: Db, list: PeopleList, userId: string) =>
  db
    .selectFrom(list.name)
    .select(list.listed)
    .where(list.owner, '=', userId)
    .$if('isNew' in list, (query) => query.where(sql.ref('accepted_at'), 'is', null));

const membersOf = (db: Db, list: PeopleList, userId: string): People =>
  everyone(db).where('users.id', 'in', idsIn(db, list, userId));

export async function countListed(db: Db, list: PeopleList, userId: string): Promise<number> {
  const { total } = await membersOf(db, list, userId)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

async function pageOf(db: Db, people: People, viewerId: string, cursor = ''): Promise<PeoplePage> {
  const isOn = (list: PeopleList) => sql<SqlBool>`users.id in ${idsIn(db, list, viewerId)}`;
  const rows = await people
    .select(PERSON_COLUMNS)
    .select([isOn(PEOPLE_LISTS.following).as('following'), isOn(PEOPLE_LISTS.blocks).as('blocked')])
    .where('handle_key', '>', cursor)
    .orderBy('handle_key')
    .limit(PEOPLE_PER_PAGE + 1)
    .execute();
  const last = rows.length > PEOPLE_PER_PAGE ? rows[PEOPLE_PER_PAGE - 1] : undefined;
  return {
    people: rows
      .slice(0, PEOPLE_PER_PAGE)
      .map((row) => ({ ...row, following: !!row.following, blocked: !!row.blocked })),
    cursor: last ? handleKey(last.handle) : null,
  };
}

export function listPeople(
  db: Db,
  list: PeopleList,
  userId: string,
  cursor?: string
): Promise<PeoplePage> {
  return pageOf(db, membersOf(db, list, userId), userId, cursor);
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
    .where('users.id', 'not in', idsIn(db, PEOPLE_LISTS.blockers, viewerId));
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
  const follow = await findFollow(db, viewerId, person.id);
  const followBack = await findFollow(db, person.id, viewerId);
  return {
    ...person,
    isSelf,
    following: follow !== undefined,
    isNewFollower: followBack?.accepted_at === null,
    blocked: await hasBlocked(db, viewerId, person.id),
    followerCount: await countListed(db, PEOPLE_LISTS.followers, person.id),
    followingCount: await countListed(db, PEOPLE_LISTS.following, person.id),
    favourites: isSelf || follow?.accepted_at ? await favouritePlaces(db, person.id) : null,
  };
}
