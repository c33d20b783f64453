import { memberFor, statusOf } from '@meal-decider/core/groups/group';
import { OPEN_FOR_MS } from '@meal-decider/core/groups/limits';
import type { GroupList, GroupSummary } from '@meal-decider/core/groups/state';
import { summaryOf } from '@meal-decider/core/groups/view';
import { sql } from 'kysely';

import type { Db } from '../../platform/database/tables';
import { blockedAmong } from '../social/blocks';
import { loadGroups, type LoadedGroup } from './store';

const PAST_PAGE = 20;
const MAX_OPEN = 50;

/** Someone's invitations and open groups, then their past groups a page at a time, newest first. */
export async function listGroups(db: Db, userId: string, cursor?: string): Promise<GroupList> {
  const now = Date.now();
  const mine = db
    .selectFrom('group_accounts as mine')
    .innerJoin('group_sessions as session', 'session.code', 'mine.code')
    .select(['document', 'mine.code', 'mine.created_at'])
    .where('user_id', '=', userId)
    .orderBy('mine.created_at', 'desc')
    .orderBy('mine.code', 'desc');
  const isOpen = sql<boolean>`(reveal_at is null and closes_at > ${now})`;

  const openAs = async (standing: 'invited' | 'joined'): Promise<LoadedGroup[]> => {
    if (cursor) return [];
    const recent = mine.where('mine.created_at', '>', now - OPEN_FOR_MS).where(isOpen);
    const rows = await recent.where('standing', '=', standing).limit(MAX_OPEN).execute();
    return (await loadGroups(db, rows)).filter(
      ({ group }) =>
        statusOf(group, now) === 'open' && memberFor(group, userId)?.standing === standing
    );
  };
  const summaries = (loaded: LoadedGroup[]): GroupSummary[] =>
    loaded.map(({ group, ...around }) => summaryOf(group, around, userId));

  const [createdAt, code] = cursor?.split('-') ?? [];
  const past = await mine
    .where('standing', '=', 'joined')
    .where(sql<boolean>`not ${isOpen}`)
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(mine.created_at, mine.code) < (${Number(createdAt)}, ${code})`)
    )
    .limit(PAST_PAGE + 1)
    .execute();
  const last = past.length > PAST_PAGE ? past[PAST_PAGE - 1] : undefined;

  const invitations = await openAs('invited');
  const hosts = invitations.flatMap(({ group }) => group.hostId ?? []);
  const blocked = await blockedAmong(db, userId, hosts);
  return {
    invitations: summaries(invitations.filter(({ group }) => !blocked.has(group.hostId ?? ''))),
    open: summaries(await openAs('joined')),
    past: summaries(await loadGroups(db, past.slice(0, PAST_PAGE))),
    cursor: last ? `${last.created_at}-${last.code}` : null,
  };
}
