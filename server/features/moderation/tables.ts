import type { ReportKind } from '@meal-decider/core/moderation/report';

import type { Migration } from '../../platform/database/migrate';
import { required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

export interface ReportRow {
  reporter_id: string;
  kind: ReportKind;
  /** A random id, which says nothing once the thing that it named is gone. */
  target_id: string;
  created_at: number;
  /** Set when a review restored the thing. The row stays, so that this report never counts again. */
  dismissed_at: number | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    reports: ReportRow;
  }
}

export const migrations: Migration[] = [
  {
    name: 'reports',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('reports')
        .addColumn('reporter_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('kind', 'text', required)
        .addColumn('target_id', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('dismissed_at', 'bigint')
        .addPrimaryKeyConstraint('reports_key', ['reporter_id', 'target_id'])
        .execute();
      await schema.createIndex('reports_by_target').on('reports').column('target_id').execute();
    },
  },
];
