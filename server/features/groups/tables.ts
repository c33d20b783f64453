import type { Member } from '@meal-decider/core/groups/group';
import { sql } from 'kysely';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

/**
 * A group is small and always used whole, so it is one document: one read is a consistent view,
 * and one row lock orders every change. The other columns repeat what queries search by.
 */
export interface GroupSessionsTable {
  code: string;
  id: string;
  /** Stays when the circle is deleted, and then names none. */
  circle_id: string | null;
  version: number;
  created_at: number;
  closes_at: number;
  reveal_at: number | null;
  /** When the server draws, if a timer is set. */
  due_at: number | null;
  document: string;
}

/** Every account that a group's document names, for lists, exports and erasure. */
export interface GroupAccountsTable {
  user_id: string;
  code: string;
  /** Null for someone who is only named, as the author of a title or a seat that was carried over. */
  standing: Member['standing'] | null;
  created_at: number;
  /** Null for an account of which the group holds only that it was removed. */
  named_since: number | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    group_sessions: GroupSessionsTable;
    group_accounts: GroupAccountsTable;
  }
}

export const migrations: Migration[] = [
  {
    name: 'groups',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('group_sessions')
        .addColumn('code', 'text', primaryKey)
        .addColumn('id', 'text', required)
        .addColumn('circle_id', 'text', required)
        .addColumn('version', 'integer', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('closes_at', 'bigint', required)
        .addColumn('reveal_at', 'bigint')
        .addColumn('winner_key', 'text')
        .addColumn('document', 'text', required)
        .execute();
      await schema
        .createIndex('groups_by_circle')
        .on('group_sessions')
        .column('circle_id')
        .execute();
      await schema
        .createIndex('groups_by_closing')
        .on('group_sessions')
        .column('closes_at')
        .execute();
      await schema
        .createTable('group_accounts')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('code', 'text', (column) =>
          column.notNull().references('group_sessions.code').onDelete('cascade')
        )
        .addColumn('standing', 'text')
        .addColumn('created_at', 'bigint', required)
        .addPrimaryKeyConstraint('group_accounts_key', ['code', 'user_id'])
        .execute();
      await schema
        .createIndex('group_accounts_by_user')
        .on('group_accounts')
        .columns(['user_id', 'created_at', 'code'])
        .execute();
    },
  },
  {
    // The circles' own migration then turns the chains into circles, and drops `chain_id`.
    name: 'circles-and-timers',
    async up(db: Db): Promise<void> {
      const groups = db.schema.alterTable('group_sessions');
      await groups.renameColumn('circle_id', 'chain_id').execute();
      await groups.dropColumn('winner_key').execute();
      await groups.addColumn('circle_id', 'text').execute();
      await groups.addColumn('due_at', 'bigint').execute();
      await db.schema
        .createIndex('spins_of_circle')
        .on('group_sessions')
        .columns(['circle_id', 'created_at', 'code'])
        .execute();
      await db.schema.createIndex('groups_by_due').on('group_sessions').column('due_at').execute();
      await db.schema.alterTable('group_accounts').addColumn('named_since', 'bigint').execute();
      await sql`update group_accounts set named_since = created_at`.execute(db);
    },
  },
];
