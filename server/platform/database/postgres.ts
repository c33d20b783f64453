import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { SECOND } from '../durations';
import type { Logger } from '../log';

const POOL_SIZE = 10;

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

export function postgresDialect(url: string, log: Logger): PostgresDialect {
  const pool = new pg.Pool({ ...postgresConfig(url), max: POOL_SIZE });
  // Unheard, a lost connection would end the process. Its query fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'a database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}
