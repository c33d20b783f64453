import { accountsInCircle, isInCircle, requireInCircle } from '@meal-decider/core/circles/circle';
import type { Circle } from '@meal-decider/core/circles/circle';
import { MAX_CIRCLES } from '@meal-decider/core/circles/limits';
import { forgetInCircle } from '@meal-decider/core/circles/membership';
import { circleRefusal } from '@meal-decider/core/circles/refusals';
import { opensAt } from '@meal-decider/core/circles/schedule';
import { distinctIds, memberFor } from '@meal-decider/core/groups/group';
import type { People } from '@meal-decider/core/groups/view';

import type { Db } from '../../platform/database/tables';
import { everyoneIn, withoutDeparted, type DocumentKind } from '../groups/departed';
import { blockedAmong } from '../social/blocks';
import type { CircleAccountsTable, CirclesTable } from './tables';

export const CIRCLES: DocumentKind<Circle> = {
  accountsIn: accountsInCircle,
  forget: forgetInCircle,
};

export function circleRowOf(circle: Circle): CirclesTable {
  return {
    id: circle.id,
    invite_key: circle.key,
    version: circle.version,
    used_at: circle.usedAt,
    open_until: circle.latestSpin?.openUntil ?? 0,
    due_at: opensAt(circle),
    document: JSON.stringify(circle),
  };
}

export function circleAccountRowsOf(circle: Circle): CircleAccountsTable[] {
  return everyoneIn(CIRCLES, circle).map((userId) => ({
    user_id: userId,
    circle_id: circle.id,
    standing: memberFor(circle, userId)?.standing ?? null,
    named_since: circle.namedSince[userId] ?? null,
  }));
}

export interface LoadedCircle {
  circle: Circle;
  people: People;
}

export async function findCircle(
  db: Db,
  column: 'id' | 'invite_key',
  value: string
): Promise<LoadedCircle | undefined> {
  const rows = await db
    .selectFrom('circles')
    .select('document')
    .where(column, '=', value)
    .execute();
  const { documents, people } = await withoutDeparted(db, CIRCLES, rows);
  const [circle] = documents;
  return circle?.ownerId ? { circle, people } : undefined;
}

export async function readOwnCircle(db: Db, userId: string, id: string): Promise<LoadedCircle> {
  const found = await findCircle(db, 'id', id);
  if (!found) throw circleRefusal('circle_not_found');
  requireInCircle(found.circle, userId);
  return found;
}

/** The latest used first. */
export async function circlesOf(db: Db, userId: string): Promise<LoadedCircle[]> {
  const rows = await db
    .selectFrom('circle_accounts')
    .innerJoin('circles', 'circles.id', 'circle_accounts.circle_id')
    .select('document')
    .where('user_id', '=', userId)
    .where('standing', '=', 'joined')
    .orderBy('used_at', 'desc')
    .limit(MAX_CIRCLES)
    .execute();
  const { documents, people } = await withoutDeparted(db, CIRCLES, rows);
  return documents
    .filter((circle) => isInCircle(circle, userId))
    .map((circle) => ({ circle, people }));
}

/** Those in the circle who have blocked the account, or whom it has blocked. */
export function blockedIn(db: Db, circle: Circle, userId: string): Promise<Set<string>> {
  return blockedAmong(db, userId, distinctIds(circle.members.map((member) => member.userId)));
}
