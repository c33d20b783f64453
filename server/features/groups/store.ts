import { SPINS_REMEMBERED } from '@meal-decider/core/circles/limits';
import { forgetAccount } from '@meal-decider/core/groups/forget';
import { accountsIn, distinctIds, memberFor, type Group } from '@meal-decider/core/groups/group';
import { dueAt } from '@meal-decider/core/groups/timer';
import type { Surroundings } from '@meal-decider/core/groups/view';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';
import { everyoneIn, withoutDeparted, type DocumentKind, type Stored } from './departed';
import type { GroupAccountsTable, GroupSessionsTable } from './tables';

export interface LoadedGroup extends Surroundings {
  group: Group;
}

export const GROUPS: DocumentKind<Group> = { accountsIn, forget: forgetAccount };

export const topicOf = (code: string): string => `group:${code}`;

export const isOpenAt = (now: number): RawBuilder<boolean> =>
  sql`(reveal_at is null and closes_at > ${now})`;

export function groupRowOf(group: Group): GroupSessionsTable {
  return {
    code: group.code,
    id: group.id,
    circle_id: group.circleId,
    version: group.version,
    created_at: group.createdAt,
    closes_at: group.closesAt,
    reveal_at: group.revealAt,
    due_at: dueAt(group),
    document: JSON.stringify(group),
  };
}

export function groupAccountRowsOf(group: Group): GroupAccountsTable[] {
  return everyoneIn(GROUPS, group).map((userId) => ({
    user_id: userId,
    code: group.code,
    standing: memberFor(group, userId)?.standing ?? null,
    created_at: group.createdAt,
    named_since: group.namedSince[userId] ?? null,
  }));
}

/** Groups, newest first. `listed` is the table whose index gives that order. */
export type GroupQuery = SelectQueryBuilder<
  Tables & { listed: GroupAccountsTable | GroupSessionsTable },
  'listed' | 'group_sessions',
  Stored & { code: string; created_at: number }
>;

export function groupsOf(
  db: Db,
  userId: string,
  ...standings: ('joined' | 'invited')[]
): GroupQuery {
  return db
    .selectFrom('group_accounts as listed')
    .innerJoin('group_sessions', 'group_sessions.code', 'listed.code')
    .select(['document', 'listed.code', 'listed.created_at'])
    .where('user_id', '=', userId)
    .where('standing', 'in', standings)
    .orderBy('listed.created_at', 'desc')
    .orderBy('listed.code', 'desc');
}

export function spinsOfCircle(db: Db, circleId: string): GroupQuery {
  return db
    .selectFrom('group_sessions as listed')
    .select(['document', 'listed.code', 'listed.created_at'])
    .where('circle_id', '=', circleId)
    .orderBy('listed.created_at', 'desc')
    .orderBy('listed.code', 'desc');
}

/** The latest of these that are over, which usuals are learnt from. */
export async function finishedAmong(db: Db, groups: GroupQuery): Promise<Group[]> {
  const over = groups.where(sql<boolean>`not ${isOpenAt(Date.now())}`).limit(SPINS_REMEMBERED);
  return (await withoutDeparted(db, GROUPS, await over.execute())).documents;
}

/** Stored groups with all that it takes to show them, in two queries however many they are. */
export async function loadGroups(db: Db, rows: Stored[]): Promise<LoadedGroup[]> {
  const { documents, people } = await withoutDeparted(db, GROUPS, rows);
  const ids = distinctIds(documents.map(({ circleId }) => circleId));
  const circles = ids.length
    ? await db.selectFrom('circles').select(['id', 'open_until']).where('id', 'in', ids).execute()
    : [];
  const now = Date.now();
  return documents.map((group) => {
    const row = circles.find(({ id }) => id === group.circleId);
    return { group, people, now, circle: row && { id: row.id, hasOpenSpin: row.open_until > now } };
  });
}
