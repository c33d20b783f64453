import { ANSWER_SHOWN_MS, OPEN_FOR_MS } from '@meal-decider/core/groups/limits';
import { sql } from 'kysely';

import type { Db } from '../../platform/database/tables';

/** No group that was made before this can still be open, or be tonight's answer. */
export const RECENT_MS = OPEN_FOR_MS + ANSWER_SHOWN_MS;

/** A short text that changes with any of someone's recent groups and circles. One query. */
export async function tonightHint(db: Db, userId: string): Promise<string> {
  const { rows } = await sql<Record<string, number | null>>`
    select count(*) as total, sum(version) as versions, max(named_since) as latest from (
      select version, named_since
      from group_accounts join group_sessions on group_sessions.code = group_accounts.code
      where user_id = ${userId} and standing in ('joined', 'invited')
        and group_accounts.created_at > ${Date.now() - RECENT_MS}
      union all
      select version, named_since from circle_accounts join circles on id = circle_id
      where user_id = ${userId} and standing = 'joined'
    ) as mine
  `.execute(db);
  return Object.values(rows[0] ?? {})
    .map((value) => Number(value).toString(36))
    .join('.');
}
