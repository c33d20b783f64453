import { membersWho, type Group } from '@meal-decider/core/groups/group';
import { sql } from 'kysely';

import type { Db } from '../../platform/database/tables';

/** How far back to look, in groups, so that a change costs the same however many someone has. */
const GROUPS_SEARCHED = 200;

/** Differs whenever `findSamePeople` could give another answer. */
export function companyOf(group: Group): string {
  const people = membersWho(group, 'joined', 'invited').map(({ id }) => id);
  return [group.revealAt, ...people].join();
}

async function hasSpun(db: Db, circleId: string): Promise<boolean> {
  const spin = await db
    .selectFrom('group_sessions')
    .select('code')
    .where('circle_id', '=', circleId)
    .where('reveal_at', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return spin !== undefined;
}

/**
 * The circle of the latest spin that every account here took part in, and made up most of. As all
 * of them were there, it tells nobody of a spin that they did not see.
 */
async function findSamePeople(db: Db, group: Group): Promise<string | undefined> {
  const people = membersWho(group, 'joined', 'invited');
  const accounts = people.flatMap(({ userId }) => userId ?? []);
  const [someone] = accounts;
  if (!someone || people.length < 2 || (await hasSpun(db, group.circleId))) return undefined;

  const theirGroups = db
    .selectFrom('group_accounts')
    .select('code')
    .where('user_id', '=', someone)
    .orderBy('created_at', 'desc')
    .limit(GROUPS_SEARCHED);
  const alsoHere = sql`count(case when user_id in (${sql.join(accounts)}) then 1 end)`;
  const latest = await db
    .selectFrom('group_sessions as session')
    .innerJoin('group_accounts as there', 'there.code', 'session.code')
    .select('circle_id')
    .where('session.code', 'in', theirGroups)
    .where('reveal_at', 'is not', null)
    .where('standing', '=', 'joined')
    .groupBy('session.code')
    .having(alsoHere, '=', accounts.length)
    .having(sql`count(*)`, '<', accounts.length * 2)
    .orderBy('reveal_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.circle_id;
}

/**
 * Lets a group made afresh carry on its people's tally and count of spins, so that a new code
 * hides no re-roll. It enters their circle only by spinning, since until then others may join.
 */
export async function recogniseSamePeople(db: Db, group: Group): Promise<void> {
  const circleId = await findSamePeople(db, group);
  if (group.revealAt === null) {
    group.recognisedCircleId = circleId;
  } else {
    group.circleId = circleId ?? group.circleId;
    group.recognisedCircleId = undefined;
  }
}
