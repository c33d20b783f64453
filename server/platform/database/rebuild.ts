import type Sqlite from 'better-sqlite3';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { MINUTE } from '../durations';
import type { SqliteFile } from './sqlite';
import { copyDatabase, onOwnThread, removeDatabase } from './sqlite-thread';

const ROWS_PER_STEP = 200;
/** The longest that one round of catching up holds writes, give or take a step. */
const ROUND_MS = 150;
const CATCH_UP_LIMIT_MS = 10 * MINUTE;

interface WatchedTable {
  table: string;
  /** A temporary table of the keys of the rows that changed. */
  changes: string;
  /** The primary key's columns. A table without one has a constant, and so is copied whole. */
  key: string;
}

const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

export const rebuildPathOf = ({ path }: SqliteFile): string => `${path}.rebuild`;

/** Temporary triggers see this connection's writes only, and last until it is reopened. */
function watchChanges(writer: Sqlite.Database): WatchedTable[] {
  const names = writer
    .prepare(`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`)
    .pluck()
    .all() as string[];
  const keyColumns = writer.prepare('select name from pragma_table_info(?) where pk order by pk');

  return names.map((name, index) => {
    const [table, changes] = [quoted(name), `changes_${index}`];
    const columns = (keyColumns.pluck().all(name) as string[]).map(quoted);
    const keyOf = (row: string): string => columns.map((column) => row + column).join() || '0';
    writer.exec(`create temp table ${changes} as select ${keyOf('')} from main.${table} limit 0`);
    const rowsOf = { insert: ['new.'], update: ['old.', 'new.'], delete: ['old.'] };
    for (const [event, rows] of Object.entries(rowsOf)) {
      writer.exec(`
        create temp trigger ${changes}_${event} after ${event} on main.${table} begin
          insert into ${changes} values ${rows.map((row) => `(${keyOf(row)})`).join()};
        end`);
    }
    return { table, changes, key: keyOf('') };
  });
}

/** Copies the next changed rows as they are now, and says whether there were any. */
function copyChanged(writer: Sqlite.Database, { table, changes, key }: WatchedTable): boolean {
  const first = writer.prepare(`select min(rowid) from ${changes}`).pluck().get();
  if (first === null) return false;
  const step = `from ${changes} where rowid < ${Number(first) + ROWS_PER_STEP}`;
  const changed = `where (${key}) in (select * ${step})`;
  // A row that `replace` pushes out has changed too, and so is copied by a later step.
  writer.exec(`
    delete from rebuilt.${table} ${changed};
    insert or replace into rebuilt.${table} select * from main.${table} ${changed};
    delete ${step}`);
  return true;
}

/** One round of bringing the copy up to date. True once nothing is left. */
function catchUp(writer: Sqlite.Database, copy: string, tables: WatchedTable[]): boolean {
  const deadline = performance.now() + ROUND_MS;
  writer.prepare('attach ? as rebuilt').run(copy);
  try {
    // Between rounds, a row may be in the copy before the one that it refers to.
    writer.exec('pragma foreign_keys = off; pragma rebuilt.journal_mode = memory');
    // Attaching makes an empty file if somebody has removed the copy, and that must not be swapped in.
    for (const { table } of tables) writer.prepare(`select 1 from rebuilt.${table}`);
    return writer.transaction(() => {
      for (const table of tables) {
        while (copyChanged(writer, table)) if (performance.now() > deadline) return false;
      }
      return true;
    })();
  } finally {
    writer.exec('pragma foreign_keys = on; detach rebuilt');
  }
}

/**
 * Rewrites a SQLite file from its live rows while writes go on: it copies a snapshot on another
 * thread, adds what was written meanwhile, and swaps the files. Until the swap, the old file is the
 * database, so a crash loses nothing. False if another process wrote to it or has it open.
 */
export async function rebuild(sqlite: SqliteFile, stopping: AbortSignal): Promise<boolean> {
  const copy = rebuildPathOf(sqlite);
  // This number changes when any other connection commits.
  const outsideWrites = (writer: Sqlite.Database): unknown =>
    writer.pragma('data_version', { simple: true });
  let swapped: boolean | undefined;
  try {
    const { tables, before } = await sqlite.withWriter((writer) => ({
      before: outsideWrites(writer),
      tables: watchChanges(writer),
    }));
    await sqlite.withoutCheckpoints(async () => {
      await copyDatabase(sqlite.path, copy);
      await onOwnThread(sqlite.path, (run) => run('pragma wal_checkpoint(PASSIVE)'));
    });

    const giveUpAt = performance.now() + CATCH_UP_LIMIT_MS;
    while (swapped === undefined && performance.now() < giveUpAt) {
      await nextTurn();
      stopping.throwIfAborted();
      swapped = await sqlite.withWriter((writer) => {
        if (!catchUp(writer, copy, tables)) return undefined;
        return sqlite.swapIn(copy, () => outsideWrites(writer) === before);
      });
    }
    return swapped ?? false;
  } finally {
    if (!swapped) await sqlite.withWriter(() => sqlite.reopen());
    await removeDatabase(copy);
  }
}
