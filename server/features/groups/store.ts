import { forgetAccount } from '@meal-decider/core/groups/forget';
import { accountsIn, memberFor, type Group } from '@meal-decider/core/groups/group';
import { winnerKeyOf, type CircleSpin } from '@meal-decider/core/groups/repeat';
import type { Surroundings } from '@meal-decider/core/groups/view';

import type { Db } from '../../platform/database/tables';
import type { ChangeEvents } from '../../platform/events';
import type { GroupAccountsTable, GroupSessionsTable } from './tables';

type StoredGroup = Pick<GroupSessionsTable, 'document'>;

export interface LoadedGroup extends Surroundings {
  group: Group;
}

const circleOf = (group: Group): string => group.recognisedCircleId ?? group.circleId;

export const topicOf = (code: string): string => `group:${code}`;

function rowOf(group: Group): GroupSessionsTable {
  return {
    code: group.code,
    id: group.id,
    circle_id: group.circleId,
    version: group.version,
    created_at: group.createdAt,
    closes_at: group.closesAt,
    reveal_at: group.revealAt,
    winner_key: winnerKeyOf(group),
    document: JSON.stringify(group),
  };
}

function accountRowsOf(group: Group): GroupAccountsTable[] {
  return accountsIn(group).map((userId) => ({
    user_id: userId,
    code: group.code,
    standing: memberFor(group, userId)?.standing ?? null,
    created_at: group.createdAt,
  }));
}

export const parseGroup = ({ document }: StoredGroup): Group => JSON.parse(document) as Group;

/**
 * Stored groups as anyone may see them. An account that is being deleted is forgotten here, on
 * every read, which is why a deletion request has no group to rewrite however many there are.
 */
export async function withPeople(
  db: Db,
  rows: StoredGroup[],
  now: number
): Promise<{ groups: Group[]; people: Surroundings['people'] }> {
  const groups = rows.map(parseGroup);
  const ids = [...new Set(groups.flatMap(accountsIn))];
  const accounts = ids.length
    ? await db
        .selectFrom('users')
        .select(['id', 'display_name as displayName', 'avatar_url as avatarUrl'])
        .where('id', 'in', ids)
        .where('deleting_at', 'is', null)
        .execute()
    : [];
  const people = new Map(accounts.map((account) => [account.id, account]));
  for (const group of groups) {
    for (const gone of accountsIn(group).filter((id) => !people.has(id))) {
      forgetAccount(group, gone, now);
      group.version += 1;
    }
  }
  return { groups, people };
}

/** Stored groups with all that it takes to show them, in three queries however many they are. */
export async function loadGroups(db: Db, rows: StoredGroup[]): Promise<LoadedGroup[]> {
  if (rows.length === 0) return [];
  const now = Date.now();
  const { groups, people } = await withPeople(db, rows, now);
  const circles = groups.flatMap((group) => [group.circleId, circleOf(group)]);
  const spins = new Map(circles.map((id): [string, CircleSpin[]] => [id, []]));
  const related = await db
    .selectFrom('group_sessions')
    .select(['id', 'circle_id', 'closes_at', 'reveal_at', 'winner_key'])
    .where('circle_id', 'in', [...spins.keys()])
    .execute();

  const open = new Set<string>();
  for (const { id, circle_id, closes_at, reveal_at, winner_key } of related) {
    if (reveal_at !== null) {
      spins.get(circle_id)?.push({ groupId: id, revealAt: reveal_at, winnerKey: winner_key });
    } else if (closes_at > now) open.add(circle_id);
  }
  return groups.map((group) => ({
    group,
    people,
    now,
    circle: spins.get(circleOf(group)) ?? [],
    circleOpen: open.has(group.circleId),
  }));
}

/** Holds a group's row until the transaction ends. */
export function lockGroup(trx: Db, code: string): Promise<StoredGroup | undefined> {
  return trx
    .updateTable('group_sessions')
    .set((row) => ({ version: row.ref('version') }))
    .where('code', '=', code)
    .returning('document')
    .executeTakeFirst();
}

/** False if its code is taken. */
export async function insertGroup(trx: Db, group: Group): Promise<boolean> {
  const inserted = await trx
    .insertInto('group_sessions')
    .values(rowOf(group))
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  if (inserted) await trx.insertInto('group_accounts').values(accountRowsOf(group)).execute();
  return inserted !== undefined;
}

/** Stores a locked group as its next version, and wakes whoever waits for one. */
export async function saveGroup(
  trx: Db,
  events: ChangeEvents,
  group: Group,
  stored: StoredGroup
): Promise<void> {
  group.version += 1;
  const { code, ...columns } = rowOf(group);
  await trx.updateTable('group_sessions').set(columns).where('code', '=', code).execute();

  const accounts = accountRowsOf(group);
  if (JSON.stringify(accounts) !== JSON.stringify(accountRowsOf(parseGroup(stored)))) {
    await trx.deleteFrom('group_accounts').where('code', '=', code).execute();
    if (accounts.length > 0) await trx.insertInto('group_accounts').values(accounts).execute();
  }
  await events.publish(trx, topicOf(code));
}
