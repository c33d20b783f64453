import { Refusal } from '@meal-decider/core/common/refusal';
import { REPORTS_TO_HIDE, type Report } from '@meal-decider/core/moderation/report';
import { sql } from 'kysely';

import type { Db, Trx } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import type { Reportable, ReportableRow } from './reportable';

export interface ReportedThing extends ReportableRow {
  kind: Report['kind'];
  handle: string;
  text: string;
  reports: number;
}

const reportablesOf = ({ features }: Platform): Reportable[] =>
  features.flatMap(({ reportable }) => reportable ?? []);

/** Holds the row until the transaction ends, so that reports made at once are all counted. */
async function lock(
  trx: Trx,
  { table }: Reportable,
  id: string
): Promise<ReportableRow | undefined> {
  const { rows } = await sql<ReportableRow>`
    update ${sql.table(table)} set hidden_at = hidden_at
    where id = ${id}
      and exists (select 1 from users where users.id = author_id and deleting_at is null)
    returning id, author_id, photo_url, created_at, hidden_at
  `.execute(trx);
  return rows[0];
}

async function setHiddenAt(
  trx: Trx,
  reportable: Reportable,
  row: ReportableRow,
  hiddenAt: number | null
): Promise<void> {
  await sql`update ${sql.table(reportable.table)} set hidden_at = ${hiddenAt} where id = ${row.id}`.execute(
    trx
  );
  await reportable.afterHiddenChange?.(trx, row);
}

async function countOpenReports(db: Db, id: string): Promise<number> {
  const { total } = await db
    .selectFrom('reports')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('target_id', '=', id)
    .where('dismissed_at', 'is', null)
    .executeTakeFirstOrThrow();
  return total;
}

/** Counts once for each account, however often it is sent. */
export function fileReport(
  platform: Platform,
  reporterId: string,
  { kind, id }: Report
): Promise<void> {
  const reportable = reportablesOf(platform).find((candidate) => candidate.kind === kind);
  return platform.writeAs(reporterId, async (trx) => {
    const row = reportable && (await lock(trx, reportable, id));
    if (row?.author_id === reporterId) {
      throw new Refusal(403, 'own_content', `You can delete your own ${kind} instead.`);
    }
    if (!row || (await reportable.isVisibleTo?.(trx, reporterId, row)) === false) {
      throw new Refusal(404, 'not_found', `That ${kind} is no longer there.`);
    }
    await trx
      .insertInto('reports')
      .values({ reporter_id: reporterId, kind, target_id: id, created_at: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (row.hidden_at === null && (await countOpenReports(trx, id)) >= REPORTS_TO_HIDE) {
      await setHiddenAt(trx, reportable, row, Date.now());
    }
  });
}

/** Everything that awaits review: hidden things first, longest hidden at the top. */
export async function listReported(platform: Platform): Promise<ReportedThing[]> {
  const lists = reportablesOf(platform).map(async ({ kind, table, textColumn }) => {
    const { rows } = await sql<Omit<ReportedThing, 'kind'>>`
      select thing.id, thing.author_id, thing.photo_url, thing.created_at, thing.hidden_at,
        users.handle, ${sql.ref(`thing.${textColumn}`)} as text, coalesce(tally.total, 0) as reports
      from ${sql.table(table)} as thing
      join users on users.id = thing.author_id and users.deleting_at is null
      left join (
        select target_id, count(*) as total from reports where dismissed_at is null group by target_id
      ) as tally on tally.target_id = thing.id
      where thing.hidden_at is not null or tally.total > 0
    `.execute(platform.db);
    return rows.map((row) => ({ ...row, kind }));
  });
  const waitingSince = ({ hidden_at }: ReportedThing): number =>
    hidden_at ?? Number.MAX_SAFE_INTEGER;
  return (await Promise.all(lists))
    .flat()
    .sort((a, b) => waitingSince(a) - waitingSince(b) || b.reports - a.reports);
}

/** Ends a review, and says what kind of thing it was. */
export function review(
  platform: Platform,
  id: string,
  verdict: 'restore' | 'remove'
): Promise<Report['kind']> {
  return platform.transact(async (trx) => {
    for (const reportable of reportablesOf(platform)) {
      const row = await lock(trx, reportable, id);
      if (!row) continue;
      if (verdict === 'remove') {
        await reportable.remove(trx, row);
      } else {
        await trx
          .updateTable('reports')
          .set({ dismissed_at: Date.now() })
          .where('target_id', '=', id)
          .execute();
        await setHiddenAt(trx, reportable, row, null);
      }
      return reportable.kind;
    }
    throw new Refusal(404, 'not_found', `No post or tip has the id ${id}.`);
  });
}

/** The ids of those things that the account has reported. */
export async function reportedAmong(
  db: Db,
  reporterId: string,
  things: { id: string }[]
): Promise<Set<string>> {
  if (things.length === 0) return new Set();
  const ids = things.map(({ id }) => id);
  const rows = await db
    .selectFrom('reports')
    .select('target_id')
    .where('reporter_id', '=', reporterId)
    .where('target_id', 'in', ids)
    .execute();
  return new Set(rows.map(({ target_id }) => target_id));
}
