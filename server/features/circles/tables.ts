import type { CircleMember } from '@meal-decider/core/circles/circle';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';
import { convertChains } from './convert-chains';

/** One document, as a group is. The other columns repeat what queries search by. */
export interface CirclesTable {
  id: string;
  invite_key: string;
  version: number;
  used_at: number;
  /** When its open spin closes. In the past if it has none. */
  open_until: number;
  /** When its schedule next opens a spin. */
  due_at: number | null;
  document: string;
}

/** Every account that a circle's document names, as `group_accounts` is for groups. */
export interface CircleAccountsTable {
  user_id: string;
  circle_id: string;
  standing: CircleMember['standing'] | null;
  named_since: number | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    circles: CirclesTable;
    circle_accounts: CircleAccountsTable;
  }
}

export const migrations: Migration[] = [
  {
    name: 'circles',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('circles')
        .addColumn('id', 'text', primaryKey)
        .addColumn('invite_key', 'text', (column) => column.notNull().unique())
        .addColumn('version', 'integer', required)
        .addColumn('used_at', 'bigint', required)
        .addColumn('open_until', 'bigint', required)
        .addColumn('due_at', 'bigint')
        .addColumn('document', 'text', required)
        .execute();
      await schema.createIndex('circles_by_use').on('circles').column('used_at').execute();
      await schema.createIndex('circles_by_due').on('circles').column('due_at').execute();
      await schema
        .createTable('circle_accounts')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('circle_id', 'text', (column) =>
          column.notNull().references('circles.id').onDelete('cascade')
        )
        .addColumn('standing', 'text')
        .addColumn('named_since', 'bigint')
        .addPrimaryKeyConstraint('circle_accounts_key', ['circle_id', 'user_id'])
        .execute();
      await schema
        .createIndex('circle_accounts_by_user')
        .on('circle_accounts')
        .column('user_id')
        .execute();
    },
  },
  { name: 'chains-become-circles', up: convertChains },
];
