import type { ColumnDefinitionBuilder } from 'kysely';

import { newSecret } from '../secrets';
import type { Migration } from './migrate';
import type { Db } from './tables';

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

export const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();

export const platformMigrations: Migration[] = [
  {
    name: 'users-and-sessions',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('users')
        .addColumn('id', 'text', primaryKey)
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('email_proven_at', 'bigint')
        .addColumn('password_hash', 'text')
        .addColumn('handle', 'text', required)
        .addColumn('handle_key', 'text', (column) => column.notNull().unique())
        .addColumn('display_name', 'text', required)
        .addColumn('avatar_url', 'text')
        .addColumn('created_at', 'bigint', required)
        .addColumn('deleting_at', 'bigint')
        .addColumn('version', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
      await schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', primaryKey)
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('method', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('expires_at', 'bigint', required)
        .execute();
      await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
      await schema.createIndex('sessions_by_expiry').on('sessions').column('expires_at').execute();
    },
  },
  {
    name: 'jobs-and-rate-limits',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('jobs')
        .addColumn('id', 'text', primaryKey)
        .addColumn('kind', 'text', required)
        .addColumn('user_id', 'text')
        .addColumn('payload', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('run_at', 'bigint', required)
        .addColumn('failures', 'integer', required)
        .addColumn('last_error', 'text')
        .addColumn('generation', 'integer', required)
        .addColumn('lease', 'text')
        .addColumn('leased_until', 'bigint', required)
        .execute();
      await schema.createIndex('jobs_by_time').on('jobs').column('run_at').execute();
      await schema.createIndex('jobs_by_user').on('jobs').column('user_id').execute();
      await schema
        .createTable('rate_limits')
        .addColumn('key_hash', 'text', primaryKey)
        .addColumn('spent', 'integer', required)
        .addColumn('resets_at', 'bigint', required)
        .execute();
    },
  },
  {
    name: 'seal-key',
    async up(db: Db): Promise<void> {
      await db.schema.createTable('seal_key').addColumn('secret', 'text', primaryKey).execute();
      await db.insertInto('seal_key').values({ secret: newSecret() }).execute();
    },
  },
  {
    name: 'rate-limit-subjects',
    async up({ schema }: Db): Promise<void> {
      await schema.alterTable('rate_limits').addColumn('subject_hash', 'text').execute();
      await schema
        .createIndex('rate_limits_by_subject')
        .on('rate_limits')
        .column('subject_hash')
        .execute();
    },
  },
  {
    name: 'devices',
    async up({ schema }: Db): Promise<void> {
      await schema.alterTable('sessions').addColumn('device_name', 'text').execute();
      await schema
        .createTable('revoked_sessions')
        .addColumn('token_hash', 'text', primaryKey)
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('expires_at', 'bigint', required)
        .execute();
      await schema
        .createIndex('revoked_sessions_by_user')
        .on('revoked_sessions')
        .column('user_id')
        .execute();
    },
  },
];
