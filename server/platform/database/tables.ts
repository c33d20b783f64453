import type { Generated, Kysely, Transaction } from 'kysely';

/**
 * Every table, by name. A feature adds its own by declaration merging.
 *
 * Columns use the types that both engines read alike: `text` (ids, days, JSON), `integer` (flags as
 * 0 or 1), `bigint` (times, in milliseconds since 1970) and `double precision`.
 */
export interface Tables {
  migrations: { name: string };
  users: UsersTable;
  sessions: SessionsTable;
  /** Tokens of devices that were signed out from another, kept so that each can be told. */
  revoked_sessions: { token_hash: string; user_id: string; expires_at: number };
  jobs: JobsTable;
  rate_limits: { key_hash: string; subject_hash: string | null; spent: number; resets_at: number };
  /** One row: the key of `signatures.ts`. */
  seal_key: { secret: string };
}

export interface UsersTable {
  id: string;
  email: string;
  email_proven_at: number | null;
  password_hash: string | null;
  handle: string;
  /** The handle in lower case. Look people up by this. */
  handle_key: string;
  display_name: string;
  avatar_url: string | null;
  created_at: number;
  /** Set from the moment deletion is asked for. Such an account must appear nowhere. */
  deleting_at: number | null;
  /** Raised by every write on the account's behalf. */
  version: Generated<number>;
}

export interface SessionsTable {
  token_hash: string;
  user_id: string;
  method: 'password' | 'mail';
  /** The kind of device, such as "Safari on iOS". */
  device_name: string | null;
  created_at: number;
  expires_at: number;
}

export interface JobsTable {
  id: string;
  kind: string;
  user_id: string | null;
  payload: string;
  created_at: number;
  run_at: number;
  failures: number;
  last_error: string | null;
  /** Raised when the job is queued again, so that a run in progress does not count for it. */
  generation: number;
  lease: string | null;
  leased_until: number;
}

/** Runs queries: the database itself, or a transaction. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
