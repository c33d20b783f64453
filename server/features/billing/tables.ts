import type { Migration } from '../../platform/database/migrate';
import { required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

export interface EntitlementRow {
  user_id: string;
  expires_at: number;
  /** Who sold it. */
  source: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    entitlements: EntitlementRow;
  }
}

export const migrations: Migration[] = [
  {
    name: 'entitlements',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('entitlements')
        .addColumn('user_id', 'text', (column) => column.primaryKey().references('users.id'))
        .addColumn('expires_at', 'bigint', required)
        .addColumn('source', 'text', required)
        .execute();
    },
  },
];
