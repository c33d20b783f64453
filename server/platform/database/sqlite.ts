import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type Kysely,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { closeSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '../durations';
import { replaceFile } from '../files/replace';
import { codeOf } from '../log';
import { retire } from './retire';

const CACHED_STATEMENTS = 500;
/** A log of 32 MB lets many large transactions share the copying of the pages that they touch. */
const CHECKPOINTS = 'wal_autocheckpoint = 8000';
const BUSY_PAUSE_MS = 5;
const BUSY_PATIENCE_MS = 2 * MINUTE;

/** Waits for another process's lock without blocking the event loop, as `busy_timeout` would. */
async function whenFree<T>(attempt: () => T): Promise<T> {
  for (let waited = 0; ; waited += BUSY_PAUSE_MS) {
    try {
      return attempt();
    } catch (error) {
      if (!codeOf(error)?.startsWith('SQLITE_BUSY') || waited >= BUSY_PATIENCE_MS) throw error;
      await sleep(BUSY_PAUSE_MS);
    }
  }
}

/** One open handle on the file, with its prepared statements. */
class Handle {
  sqlite: Sqlite.Database;
  private readonly statements = new LRUCache<string, Sqlite.Statement>({ max: CACHED_STATEMENTS });

  constructor(
    private readonly file: string,
    private readonly pragmas: string[]
  ) {
    this.sqlite = this.open();
  }

  /** The caller closes the handle that this replaces. */
  open(): Sqlite.Database {
    this.statements.clear();
    this.sqlite = new Sqlite(this.file);
    for (const pragma of [...this.pragmas, 'busy_timeout = 0']) this.sqlite.pragma(pragma);
    return this.sqlite;
  }

  run<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return whenFree(() => {
      let statement = this.statements.get(sql);
      if (!statement) this.statements.set(sql, (statement = this.sqlite.prepare(sql)));
      if (statement.reader) return { rows: statement.all(parameters) as Row[] };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    });
  }
}

/**
 * Kysely's own SQLite driver queues reads behind every write. This one reads on a second handle,
 * so only writers take turns.
 */
export class SqliteFile implements Dialect {
  private readonly writer: Handle;
  private readonly reader: Handle;
  private readonly writeLock = new Mutex();

  constructor(readonly path: string) {
    this.writer = new Handle(path, [
      'journal_mode = WAL',
      'synchronous = FULL',
      'foreign_keys = ON',
      // Otherwise a statement that changes many pages first copies each to a temporary file.
      'temp_store = MEMORY',
      CHECKPOINTS,
    ]);
    this.reader = new Handle(path, ['query_only = ON']);
  }

  /** Runs `work` with no write of this process under way. Reads go on, and writes queue up. */
  withWritesPaused<T>(work: () => Promise<T>): Promise<T> {
    return this.writeLock.runExclusive(work);
  }

  /** Lends out the handle that writes, between two transactions. */
  withWriter<T>(work: (writer: Sqlite.Database) => T): Promise<T> {
    return this.writeLock.runExclusive(() => work(this.writer.sqlite));
  }

  /** Runs `work`, which copies the write-ahead log back itself, so that this thread does not. */
  async withoutCheckpoints<T>(work: () => Promise<T>): Promise<T> {
    this.writer.sqlite.pragma('wal_autocheckpoint = 0');
    try {
      return await work();
    } finally {
      this.writer.sqlite.pragma(CHECKPOINTS);
    }
  }

  /** Call it within `withWriter`. */
  reopen(): void {
    for (const { sqlite } of [this.reader, this.writer]) sqlite.close();
    for (const handle of [this.writer, this.reader]) handle.open();
  }

  /**
   * Makes another file the database, unless some other process has this one open or `isCurrent`
   * then says no. Call it within `withWriter`.
   */
  swapIn(file: string, isCurrent: () => boolean): boolean {
    const old = this.writer.sqlite;
    let descriptor: number | undefined;
    this.reader.sqlite.close();
    try {
      old.exec('pragma locking_mode = exclusive; begin exclusive; commit');
      // Leaving WAL mode removes the log, which must not be applied to the new file.
      if (isCurrent() && old.pragma('journal_mode = memory', { simple: true }) === 'memory') {
        descriptor = openSync(this.path, 'r+');
        replaceFile(file, this.path);
      }
    } catch (error) {
      if (descriptor !== undefined) closeSync(descriptor);
      this.reopen();
      if (codeOf(error)?.startsWith('SQLITE_BUSY')) return false;
      throw error;
    }
    if (descriptor === undefined) {
      this.reopen();
      return false;
    }
    for (const handle of [this.writer, this.reader]) handle.open();
    void retire(old, descriptor);
    return true;
  }

  createDriver(): Driver {
    const { reader, writer } = this;
    const transactions = new Map<DatabaseConnection, () => void>();

    const connect = (): DatabaseConnection => {
      const connection: DatabaseConnection = {
        executeQuery: <Row>(query: CompiledQuery) => {
          if (transactions.has(connection)) return writer.run<Row>(query);
          if (onlyReads(query)) return reader.run<Row>(query);
          return this.withWritesPaused(() => writer.run<Row>(query));
        },
        streamQuery: () => {
          throw new Error('Read large results in pages');
        },
      };
      return connection;
    };

    return {
      init: async () => undefined,
      acquireConnection: async () => connect(),
      beginTransaction: async (connection) => {
        transactions.set(connection, await this.writeLock.acquire());
        await whenFree(() => writer.sqlite.exec('begin immediate'));
      },
      commitTransaction: async () => void writer.sqlite.exec('commit'),
      rollbackTransaction: async () => {
        if (writer.sqlite.inTransaction) writer.sqlite.exec('rollback');
      },
      releaseConnection: async (connection) => {
        transactions.get(connection)?.();
        transactions.delete(connection);
      },
      destroy: () =>
        this.withWritesPaused(async () => {
          reader.sqlite.close();
          writer.sqlite.close();
        }),
    };
  }

  createQueryCompiler = (): SqliteQueryCompiler => new SqliteQueryCompiler();
  createAdapter = (): SqliteAdapter => new SqliteAdapter();
  createIntrospector = (db: Kysely<unknown>): SqliteIntrospector => new SqliteIntrospector(db);
}

function onlyReads({ query, sql }: CompiledQuery): boolean {
  return query.kind === 'SelectQueryNode' || /^\s*(select|explain)\b/i.test(sql);
}
