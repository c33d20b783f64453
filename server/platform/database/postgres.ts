import { CompiledQuery, PostgresDialect, type DatabaseConnection } from 'kysely';
import type { Socket } from 'node:net';
import pg from 'pg';

import { SECOND } from '../durations';
import type { Logger } from '../log';

const POOL_SIZE = 10;
/** A database that says nothing for this long is taken to be down. Hanging up rolls back. */
const SILENCE_MS = 10 * SECOND;

// PostgreSQL enforces these itself, so they also hold for a process that has frozen with a row locked.
const TIMEOUTS_OF_A_SERVER = `set lock_timeout = '4s'; set statement_timeout = '9s';
  set idle_in_transaction_session_timeout = '10s'`;
const TIMEOUTS_OF_A_COMMAND = `set idle_in_transaction_session_timeout = '10min'`;

const socketOf = (client: pg.PoolClient): Socket => client.connection.stream as Socket;

export function postgresConfig(url: string): pg.ClientConfig {
  // Counts and times are bigints, which SQLite gives as numbers and pg would give as text.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return {
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    types,
  };
}

export function postgresDialect(
  url: string,
  log: Logger,
  isServing: () => boolean
): PostgresDialect {
  const pool = new pg.Pool({ ...postgresConfig(url), max: POOL_SIZE });
  // Unheard, a lost connection would end the process. Its query fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'a database connection was lost'));
  pool.on('connect', (client) => {
    client.on('error', () => undefined);
    socketOf(client).on('timeout', () => socketOf(client).destroy());
  });
  // Migrations and admin commands may take as long as they need.
  pool.on('acquire', (client) => socketOf(client).setTimeout(isServing() ? SILENCE_MS : 0));
  pool.on('release', (_error, client) => socketOf(client).setTimeout(0));

  const timeoutsSet = new WeakMap<DatabaseConnection, string>();
  return new PostgresDialect({
    pool,
    async onReserveConnection(connection) {
      const timeouts = isServing() ? TIMEOUTS_OF_A_SERVER : TIMEOUTS_OF_A_COMMAND;
      if (timeoutsSet.get(connection) === timeouts) return;
      // Throwing here would keep the connection from the pool. The query that follows fails instead.
      await connection.executeQuery(CompiledQuery.raw(timeouts)).then(
        () => timeoutsSet.set(connection, timeouts),
        (err: unknown) => log.warn({ err }, 'cannot set the database’s timeouts')
      );
    },
  });
}
