import { memberFor, statusOf } from '@meal-decider/core/groups/group';
import { OPEN_FOR_MS } from '@meal-decider/core/groups/limits';
import type { GroupList, GroupSummary, ResultList } from '@meal-decider/core/groups/state';
import { summaryOf } from '@meal-decider/core/groups/view';
import { sql } from 'kysely';

import type { Db } from '../../platform/database/tables';
import { blockedAmong } from '../social/blocks';
import { groupsOf, isOpenAt, loadGroups, spinsOfCircle } from './store';
import type { GroupQuery, LoadedGroup } from './store';

const PAGE = 20;
const MAX_OPEN = 50;

const summaries = (loaded: LoadedGroup[], userId: string): GroupSummary[] =>
  loaded.map(({ group, ...around }) => summaryOf(group, around, userId));

async function pageOf(
  db: Db,
  groups: GroupQuery,
  userId: string,
  cursor?: string
): Promise<ResultList> {
  const [createdAt, code] = cursor?.split('-') ?? [];
  const older = sql<boolean>`(listed.created_at, listed.code) < (${Number(createdAt)}, ${code})`;
  const rows = await (cursor ? groups.where(older) : groups).limit(PAGE + 1).execute();
  const last = rows.length > PAGE ? rows[PAGE - 1] : undefined;
  return {
    results: summaries(await loadGroups(db, rows.slice(0, PAGE)), userId),
    cursor: last ? `${last.created_at}-${last.code}` : null,
  };
}

/** Someone's own past groups. Those that they have just erased wait for their rows to go. */
async function ownPageOf(
  db: Db,
  groups: GroupQuery,
  userId: string,
  cursor?: string
): Promise<ResultList> {
  const page = await pageOf(db, groups, userId, cursor);
  return { ...page, results: page.results.filter(({ attended }) => attended) };
}

/** The open groups that someone is in or invited to. No invitation passes a block. */
export async function openGroupsOf(db: Db, userId: string): Promise<LoadedGroup[]> {
  const now = Date.now();
  const rows = await groupsOf(db, userId, 'joined', 'invited')
    .where('listed.created_at', '>', now - OPEN_FOR_MS)
    .where(isOpenAt(now))
    .limit(MAX_OPEN)
    .execute();
  const open = (await loadGroups(db, rows)).filter(
    ({ group }) => statusOf(group, now) === 'open' && memberFor(group, userId)
  );
  const invitations = open.filter((loaded) => isInvitation(loaded, userId));
  const hosts = invitations.flatMap(({ group }) => group.hostId ?? []);
  const blocked = await blockedAmong(db, userId, hosts);
  return open.filter(
    (loaded) => !invitations.includes(loaded) || !blocked.has(loaded.group.hostId ?? '')
  );
}

const isInvitation = ({ group }: LoadedGroup, userId: string): boolean =>
  memberFor(group, userId)?.standing === 'invited';

/** Someone's invitations and open groups, then their past groups a page at a time, newest first. */
export async function listGroups(db: Db, userId: string, cursor?: string): Promise<GroupList> {
  const open = cursor ? [] : await openGroupsOf(db, userId);
  const over = groupsOf(db, userId, 'joined').where(sql<boolean>`not ${isOpenAt(Date.now())}`);
  const page = await ownPageOf(db, over, userId, cursor);
  return {
    invitations: summaries(
      open.filter((loaded) => isInvitation(loaded, userId)),
      userId
    ),
    open: summaries(
      open.filter((loaded) => !isInvitation(loaded, userId)),
      userId
    ),
    past: page.results,
    cursor: page.cursor,
  };
}

const revealed = (groups: GroupQuery): GroupQuery => groups.where('reveal_at', '<=', Date.now());

export function listOwnResults(db: Db, userId: string, cursor?: string): Promise<ResultList> {
  return ownPageOf(db, revealed(groupsOf(db, userId, 'joined')), userId, cursor);
}

export function listCircleResults(
  db: Db,
  circleId: string,
  userId: string,
  cursor?: string
): Promise<ResultList> {
  return pageOf(db, revealed(spinsOfCircle(db, circleId)), userId, cursor);
}
