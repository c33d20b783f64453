import { sql } from 'kysely';

import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { OperatorError } from '../../platform/settings';
import { updateDeletion } from './receipts';

const WAL_FILES = `select name from pg_ls_waldir() where name ~ '^[0-9A-F]{24}$'`;

async function valueOf<T>(db: Db, query: string): Promise<T> {
  const { rows } = await sql<{ value: T }>`select (${sql.raw(query)}) as value`.execute(db);
  return rows[0]?.value as T;
}

/** A rewrite keeps the deleted rows that an older transaction, or a replica, can still see. */
async function refuseOlderReaders(db: Db, erasedAt: number): Promise<void> {
  const holders = await valueOf<number>(
    db,
    `(select count(*) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
        and backend_type = 'client backend' and xact_start < to_timestamp(${erasedAt / 1000}))
    + (select count(*) from pg_replication_slots where not active)`
  );
  if (holders === 0) return;
  throw new OperatorError(
    'An older transaction, or an idle replication slot, would keep erased rows. End it, and run this again.'
  );
}

async function rewriteTablesAndLog(db: Db): Promise<string> {
  const run = (statement: string): Promise<unknown> => sql.raw(statement).execute(db);
  // A recycled WAL file keeps its old bytes under a new name.
  await run('alter system set wal_recycle = off');
  try {
    await run('select pg_reload_conf()');
    // ANALYZE would keep the old samples of a table that is now empty.
    await run('delete from pg_statistic');
    await run('vacuum full analyze');
    await run('vacuum full pg_statistic');
    const newest = await valueOf<string>(db, `select max(name) from (${WAL_FILES}) as files`);
    while ((await valueOf<string>(db, 'pg_walfile_name(pg_current_wal_insert_lsn())')) <= newest) {
      await run(`select pg_logical_emit_message(false, 'wipe', ''), pg_switch_wal()`);
    }
    await run('checkpoint');
    return newest;
  } finally {
    await run('alter system reset wal_recycle');
    await run('select pg_reload_conf()');
  }
}

/** Clears erased bytes from PostgreSQL's tables, statistics and WAL. Gives the receipts it ended. */
export async function wipePostgres({ db }: Platform): Promise<number> {
  if ((await valueOf(db, `current_setting('is_superuser')`)) !== 'on') {
    throw new OperatorError('This needs a superuser. Give it a DATABASE_URL that names one.');
  }
  const startedAt = Date.now();
  const waiting = await db
    .selectFrom('deletions')
    .select('receipt_id')
    .where('erased_at', 'is not', null)
    .where('email', 'is', null)
    .where('wiped_at', 'is', null)
    .execute();
  await refuseOlderReaders(db, startedAt - 1000);

  const newest = await rewriteTablesAndLog(db);
  const oldest = await valueOf<string>(db, `select min(name) from (${WAL_FILES}) as files`);
  if (oldest <= newest) {
    throw new OperatorError(
      'The tables are clear, but older WAL files were kept. Check wal_keep_size, replication slots and archiving, and run this again.'
    );
  }
  for (const { receipt_id } of waiting) {
    await updateDeletion(db, receipt_id).set({ wiped_at: Date.now() }).execute();
  }
  return waiting.length;
}
