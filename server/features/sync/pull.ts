import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import { collectionNamed } from '@meal-decider/core/sync/registry';
import { sql } from 'kysely';

import type { Db } from '../../platform/database/tables';
import { tonightHint } from '../circles/hint';
import { erasedAtOf, erasureTimes, type ErasureTimes } from './erasure';

/** Where a page that starts after `from` ends, by count or by size. Undefined if it is empty. */
async function pageEnd(db: Db, userId: string, from: number): Promise<number | undefined> {
  const next = db
    .selectFrom('sync_records')
    .select(['seq', 'bytes'])
    .where('user_id', '=', userId)
    .where('seq', '>', from)
    .orderBy('seq')
    .limit(SYNC_LIMITS.pageChanges);
  const { rows } = await sql<{ last: number | null }>`
    select max(seq) as last
    from (select seq, sum(bytes) over (order by seq) as total from ${next} as sizes) as sums
    where total <= ${SYNC_LIMITS.pageBytes}
  `.execute(db);
  return rows[0]?.last ?? undefined;
}

async function changesBetween(
  db: Db,
  userId: string,
  from: number,
  to: number,
  erased: ErasureTimes
): Promise<string[]> {
  const rows = await db
    .selectFrom('sync_records')
    .select(['collection', 'id', 'updated_at', 'data'])
    .where('user_id', '=', userId)
    .where('seq', '>', from)
    .where('seq', '<=', to)
    .orderBy('seq')
    .execute();
  // An erased part's rows are still there until the job reaches them.
  const kept = rows.filter(
    (row) => row.updated_at >= erasedAtOf(collectionNamed(row.collection), erased)
  );
  return kept.map(({ collection, id, updated_at, data }) =>
    withJson(
      { collection, id, updatedAt: new Date(updated_at).toISOString() },
      'data',
      data ?? 'null'
    )
  );
}

/** Stored data is JSON already, so it is spliced in and not parsed to be written again. */
const withJson = (fields: object, name: string, json: string): string =>
  `${JSON.stringify(fields).slice(0, -1)},"${name}":${json}}`;

interface Progress {
  epoch: string;
  latest: number;
  expiredSeq: number;
  expiredUntil: number;
}

async function progressOf(db: Db, userId: string): Promise<Progress> {
  const row = await db
    .selectFrom('sync_state')
    .leftJoin('sync_totals', (join) => join.on('user_id', '=', userId))
    .select(['epoch', 'seq', 'expired_seq', 'expired_until'])
    .executeTakeFirstOrThrow();
  return {
    ...{ epoch: row.epoch, latest: row.seq ?? 0 },
    ...{ expiredSeq: row.expired_seq ?? 0, expiredUntil: row.expired_until ?? 0 },
  };
}

/**
 * The JSON text of the page after `cursor`. An account's writes take turns on its row, so its
 * counter's values commit in order and a page never skips one.
 *
 * A cursor is `<epoch>.<counter>`. One that is on its way past expired markers adds how far they
 * went when it set out, since it has missed none of those.
 */
export async function pageSince(db: Db, userId: string, cursor = ''): Promise<string> {
  const { epoch, latest, expiredSeq, expiredUntil } = await progressOf(db, userId);
  const [cursorEpoch, cursorSeq, knownExpired = cursorSeq] = cursor.split('.');
  // A cursor that is ahead of the counter also shows a restore, one made without a new epoch.
  const fromStart = cursorEpoch !== epoch || Number(cursorSeq) > latest;
  const cursorExpired = !fromStart && Number(knownExpired) < expiredSeq;
  const from = fromStart || cursorExpired ? 0 : Number(cursorSeq);

  const to = from < latest ? ((await pageEnd(db, userId, from)) ?? latest) : from;
  const erasedAt = await erasureTimes(db, userId);
  const changes = to > from ? await changesBetween(db, userId, from, to, erasedAt) : [];
  // Markers that expired while this page was read would be missed.
  if (to > from && (await progressOf(db, userId)).expiredSeq !== expiredSeq) {
    return pageSince(db, userId, cursor);
  }
  return withJson(
    {
      cursor: [epoch, to, ...(to < expiredSeq ? [expiredSeq] : [])].join('.'),
      more: to < latest,
      fromStart,
      cursorExpired: cursorExpired || undefined,
      markersSince: expiredSeq > 0 ? new Date(expiredUntil) : undefined,
      erased: Object.fromEntries([...erasedAt].map(([part, at]) => [part, new Date(at)])),
      tonight: await tonightHint(db, userId),
      serverTime: new Date(),
    },
    'changes',
    `[${changes.join(',')}]`
  );
}
