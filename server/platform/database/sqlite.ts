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
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '../durations';
import { codeOf } from '../log';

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
  readonly sqlite: Sqlite.Database;
  private readonly statements = new LRUCache<string, Sqlite.Statement>({ max: CACHED_STATEMENTS });

  constructor(file: string, pragmas: string[]) {
    this.sqlite = new Sqlite(file);
    for (const pragma of [...pragmas, 'busy_timeout = 0']) this.sqlite.pragma(pragma);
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
  private lastTurn: Promise<void> = Promise.resolve();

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
  async withWritesPaused<T>(work: () => Promise<T>): Promise<T> {
    const endTurn = await this.takeTurn();
    try {
      return await work();
    } finally {
      endTurn();
    }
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

  private async takeTurn(): Promise<() => void> {
    const earlier = this.lastTurn;
    let endTurn = (): void => undefined;
    this.lastTurn = new Promise((resolve) => (endTurn = resolve));
    await earlier;
    return endTurn;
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
        transactions.set(connection, await this.takeTurn());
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
