import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

/** One request, which is also its receipt. */
export interface DeletionRow {
  receipt_id: string;
  /** Cleared when the erasure ends. */
  user_id: string | null;
  /** Held only while the confirmation mail is owed. */
  email: string | null;
  hidden_at: number;
  photos: number | null;
  records: number;
  photos_erased_at: number | null;
  erased_at: number | null;
  /** Set once nothing of the person is left in a live row, so that a wipe can finish the job. */
  wipe_by: number | null;
  wiped_at: number | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    deletions: DeletionRow;
  }
}

export const migrations: Migration[] = [
  {
    name: 'deletions',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('deletions')
        .addColumn('receipt_id', 'text', primaryKey)
        .addColumn('user_id', 'text', (column) => column.unique())
        .addColumn('email', 'text')
        .addColumn('hidden_at', 'bigint', required)
        .addColumn('photos', 'integer')
        .addColumn('records', 'integer', required)
        .addColumn('photos_erased_at', 'bigint')
        .addColumn('erased_at', 'bigint')
        .addColumn('wipe_by', 'bigint')
        .addColumn('wiped_at', 'bigint')
        .execute();
    },
  },
];
