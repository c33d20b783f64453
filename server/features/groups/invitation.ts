import { openSpinOf } from '@meal-decider/core/circles/circle';
import type { Choice } from '@meal-decider/core/food/choice';
import { presentIn, statusOf } from '@meal-decider/core/groups/group';
import { OPEN_FOR_MS } from '@meal-decider/core/groups/limits';
import { resultOf, type People } from '@meal-decider/core/groups/view';

import type { Db } from '../../platform/database/tables';
import { digest } from '../../platform/secrets';
import { findCircle } from '../circles/store';
import { withoutDeparted } from './departed';
import { GROUPS } from './store';

/** All that a link's key shows to someone who has not signed in. */
export interface PublicInvitation {
  title: string;
  inviter: string | null;
  people: number;
  spinAt: number | null;
  result: { choice: Choice; erased: boolean; revealAt: number } | null;
}

const KEY = /^[0-9a-f]{32}$/;

const nameOf = (people: People, userId: string | null): string | null =>
  people.get(userId ?? '')?.displayName ?? null;

/** Nothing for a wrong key, a locked or closed group, or a result that is over a day old. */
export async function spinInvitation(
  db: Db,
  code: string,
  key: string
): Promise<PublicInvitation | undefined> {
  if (!KEY.test(key)) return undefined;
  const rows = await db
    .selectFrom('group_sessions')
    .select('document')
    .where('code', '=', code)
    .execute();
  const { documents, people } = await withoutDeparted(db, GROUPS, rows);
  const [group] = documents;
  // Compared as digests, so that the time it takes tells nothing of the key.
  if (!group || digest(group.key) !== digest(key) || group.locked) return undefined;

  const { revealAt } = group;
  const now = Date.now();
  if (revealAt === null ? statusOf(group, now) !== 'open' : now >= revealAt + OPEN_FOR_MS)
    return undefined;
  const pick = resultOf(group);
  return {
    title: group.title,
    inviter: nameOf(people, group.hostId),
    people: presentIn(group).length,
    spinAt: group.spinAt,
    result:
      pick && revealAt ? { choice: pick.choice, erased: pick.authorId === null, revealAt } : null,
  };
}

export async function circleInvitation(db: Db, key: string): Promise<PublicInvitation | undefined> {
  const found = KEY.test(key) ? await findCircle(db, 'invite_key', key) : undefined;
  if (!found) return undefined;
  const { circle, people } = found;
  return {
    title: circle.name,
    inviter: nameOf(people, circle.ownerId),
    people: circle.members.filter(({ standing }) => standing === 'joined').length,
    spinAt: openSpinOf(circle, Date.now())?.spinAt ?? null,
    result: null,
  };
}
