import { Kysely } from 'kysely';
import { setMaxListeners } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { migrate, type Engine } from './database/migrate';
import { platformMigrations } from './database/migrations';
import { postgresDialect } from './database/postgres';
import { SqliteFile } from './database/sqlite';
import { copyDatabase, removeDatabase } from './database/sqlite-thread';
import type { Db, Trx } from './database/tables';
import { transact, writeAs } from './database/transactions';
import { ChangeEvents } from './events';
import type { Feature } from './feature';
import { diskStore } from './files/disk';
import type { FileStore } from './files/file-store';
import { fileStoreMigration } from './files/identity';
import { s3Store } from './files/s3';
import { housekeeping } from './jobs/housekeeping';
import { Jobs } from './jobs/runner';
import { createLog, type DestinationStream, type Logger } from './log';
import { Mail } from './mail';
import { RateLimits } from './rate-limits';
import { Sessions } from './sessions';
import { OperatorError, type Settings } from './settings';

export const sqlitePathIn = (dataDir: string): string => path.join(dataDir, 'meal-decider.sqlite');
export const filesPathIn = (dataDir: string): string => path.join(dataDir, 'files');

export interface OpenOptions {
  /** Refuses where there is no database yet, in place of making an empty one. */
  mustExist?: boolean;
  /** A SQLite file to open in place of DATA_DIR's: a scratch copy, which the caller then keeps or drops. */
  scratchFile?: string;
}

const noData = ({ databaseUrl, dataDir }: Settings): OperatorError =>
  new OperatorError(
    databaseUrl
      ? 'The database at DATABASE_URL holds no Meal Decider data. Give this command the server’s settings.'
      : `There is no Meal Decider data in ${dataDir}. Set DATA_DIR to the server’s folder.`
  );

/** What every feature stands on. */
export class Platform {
  readonly log: Logger;
  readonly engine: Engine;
  readonly db: Db;
  /** Unset on PostgreSQL. */
  readonly sqlite?: SqliteFile;
  readonly events: ChangeEvents;
  readonly jobs: Jobs;
  readonly mail: Mail;
  readonly files: FileStore;
  readonly limits: RateLimits;
  readonly sessions: Sessions;
  /** Where links point, with no slash at the end. */
  publicUrl: string;
  /** False in an admin command, and until the server answers. */
  serving = false;

  private readonly shutdown = new AbortController();
  /** Aborts when the server begins to stop. Held requests answer then. */
  readonly stopping = this.shutdown.signal;

  private constructor(
    readonly settings: Settings,
    readonly features: readonly Feature[],
    logTo?: DestinationStream,
    sqliteFile = sqlitePathIn(settings.dataDir)
  ) {
    const { dataDir, databaseUrl, s3 } = settings;
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    setMaxListeners(0, this.stopping);
    this.log = createLog(settings, logTo);
    this.publicUrl = settings.publicUrl ?? `http://localhost:${settings.port}`;
    this.engine = databaseUrl ? 'postgres' : 'sqlite';
    this.db = new Kysely({
      dialect: databaseUrl
        ? postgresDialect(databaseUrl, this.log, () => this.serving)
        : (this.sqlite = new SqliteFile(sqliteFile)),
    });
    this.events = new ChangeEvents(databaseUrl, this.log);
    this.jobs = new Jobs(this, [housekeeping, ...features.flatMap(({ jobs = [] }) => jobs)]);
    this.mail = new Mail(settings, this.log);
    this.files = s3 ? s3Store(s3) : diskStore(filesPathIn(dataDir));
    this.limits = new RateLimits(this.db);
    this.sessions = new Sessions(this.db, this.log);
  }

  /** Connects and migrates. It neither serves nor runs jobs. */
  static async open(
    settings: Settings,
    features: readonly Feature[],
    logTo?: DestinationStream,
    { mustExist, scratchFile }: OpenOptions = {}
  ): Promise<Platform> {
    if (mustExist && !settings.databaseUrl && !existsSync(sqlitePathIn(settings.dataDir))) {
      throw noData(settings);
    }
    const platform = new Platform(settings, features, logTo, scratchFile);
    try {
      const tables = mustExist && (await platform.db.introspection.getTables());
      if (tables && !tables.some(({ name }) => name === 'migrations')) throw noData(settings);
      await platform.upgrade(scratchFile ? undefined : platform.sqlite?.path);
      return platform;
    } catch (error) {
      await platform.close();
      throw error;
    }
  }

  /** The file is copied first, and the copy stays only while the upgrade has not succeeded. */
  private async upgrade(fileToCopy: string | undefined): Promise<void> {
    const own = { name: 'platform', migrations: [...platformMigrations, fileStoreMigration] };
    const owners = [own, ...this.features];
    if (!fileToCopy) return migrate(this.db, this.engine, owners);

    const copy = `${fileToCopy}.before-upgrade`;
    await migrate(this.db, this.engine, owners, async () => {
      this.log.info(`Upgrading the database. Until that succeeds, a copy is kept at ${copy}`);
      await copyDatabase(fileToCopy, copy);
    });
    await removeDatabase(copy);
  }

  /** A transaction that is on nobody's behalf. Inside, use only `trx`. */
  transact<T>(work: (trx: Trx) => Promise<T>): Promise<T> {
    return transact(this.db, work);
  }

  /** A transaction that holds the account's row, and is refused if the account is being deleted. */
  writeAs<T>(userId: string, work: (trx: Trx) => Promise<T>): Promise<T> {
    return writeAs(this.db, userId, work);
  }

  beginStopping(): void {
    this.shutdown.abort();
  }

  async close(): Promise<void> {
    this.beginStopping();
    await this.jobs.stop();
    await this.events.close();
    await this.db.destroy();
  }
}
