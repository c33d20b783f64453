import { PostgresDialect } from 'kysely';
import type { Socket } from 'node:net';
import pg from 'pg';

import { SECOND } from '../durations';
import type { Logger } from '../log';

const POOL_SIZE = 10;
/** A database that says nothing for this long is taken to be down. Hanging up rolls back. */
const SILENCE_MS = 10 * SECOND;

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
  return new PostgresDialect({ pool });
}
