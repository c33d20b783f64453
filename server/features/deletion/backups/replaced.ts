// The database that a restore replaces: held until the swap, and read as far as it can be.
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { existsSync } from 'node:fs';

import type { Db, Tables } from '../../../platform/database/tables';
import { codeOf } from '../../../platform/log';
import { OperatorError } from '../../../platform/settings';
import { INSTALLATION_KEY } from './copy';

/** The database that a restore replaces, which may be damaged or from an older release. */
export interface Replaced {
  old: Db;
  /** Whether it ever held what was made at that time. If so, what it lacks was deleted. */
  saw(time: number): boolean;
  backupMadeAt: number;
}

export const OLDER_THAN_THE_BACKUP = 'the database here was older than the backup';

export const serverIsRunning = (): OperatorError =>
  new OperatorError('The server is running, or another command is. Stop it first.');

/** Keeps every other process out of the file until it is closed. Undefined if there is none. */
export function holdDatabase(file: string): Sqlite.Database | undefined {
  if (!existsSync(file)) return undefined;
  const database = new Sqlite(file, { timeout: 0 });
  try {
    // This lock cannot be had while any other process has the file open.
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Damage shows again when it is read.
    if (codeOf(error) !== 'SQLITE_BUSY') return database;
    database.close();
    throw serverIsRunning();
  }
  return database;
}

/** The rows of a table that an older release did not have. */
export async function rowsIfAny<Name extends keyof Tables>(
  old: Db,
  table: Name
): Promise<Tables[Name][]> {
  const found = await sql`select 1 from sqlite_schema where name = ${table}`.execute(old);
  if (found.rows.length === 0) return [];
  return (await sql<Tables[Name]>`select * from ${sql.table(table)}`.execute(old)).rows;
}

/** Without a restore in between, an account's counter only grows. */
async function isOlderThan(old: Db, restored: Db): Promise<boolean> {
  const epochOf = async (db: Db): Promise<string> =>
    (await db.selectFrom('sync_state').select('epoch').executeTakeFirstOrThrow()).epoch;
  if ((await epochOf(old)) !== (await epochOf(restored))) return false;
  const versionsIn = (db: Db) => db.selectFrom('users').select(['id', 'version']).execute();
  const saved = new Map((await versionsIn(restored)).map(({ id, version }) => [id, version]));
  return (await versionsIn(old)).some(({ id, version }) => version < (saved.get(id) ?? 0));
}

/** The old database, if it can say what happened since the backup, and otherwise why it cannot. */
export async function readReplaced(
  database: Sqlite.Database | undefined,
  restored: Db,
  backupMadeAt: number
): Promise<Replaced | string> {
  if (!database) return 'there was no database here';
  const old = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  const installationOf = async (db: Db): Promise<unknown> =>
    (await sql.raw<{ secret: string }>(INSTALLATION_KEY).execute(db)).rows[0]?.secret;
  try {
    if ((await installationOf(old)) !== (await installationOf(restored))) {
      return 'the database here was another installation’s';
    }
    const gaps = await rowsIfAny(old, 'restore_gaps');
    // Damage to these two tables need not keep the others from being read.
    if (await isOlderThan(old, restored).catch(() => false)) {
      return OLDER_THAN_THE_BACKUP;
    }
    const saw = (time: number): boolean =>
      !gaps.some(({ from_at, to_at }) => from_at < time && time <= to_at);
    return { old, saw, backupMadeAt };
  } catch {
    return 'the database here could not be read';
  }
}
