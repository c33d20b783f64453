import type { DataPart } from '@meal-decider/core/deletion/parts';
import { sql } from 'kysely';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

/** One request, which is also its receipt. */
export interface DeletionRow {
  receipt_id: string;
  /** Cleared when the erasure ends. */
  user_id: string | null;
  /** Null when the whole account goes. */
  part: DataPart | null;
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
  {
    name: 'erasures-of-parts',
    // An account can now have several requests under way, and SQLite cannot drop a constraint.
    async up(db: Db): Promise<void> {
      await db.schema
        .createTable('deletions_with_parts')
        .addColumn('receipt_id', 'text', primaryKey)
        .addColumn('user_id', 'text')
        .addColumn('email', 'text')
        .addColumn('hidden_at', 'bigint', required)
        .addColumn('photos', 'integer')
        .addColumn('records', 'integer', required)
        .addColumn('photos_erased_at', 'bigint')
        .addColumn('erased_at', 'bigint')
        .addColumn('wipe_by', 'bigint')
        .addColumn('wiped_at', 'bigint')
        .addColumn('part', 'text')
        .execute();
      await sql`insert into deletions_with_parts select *, null from deletions`.execute(db);
      await db.schema.dropTable('deletions').execute();
      await db.schema.alterTable('deletions_with_parts').renameTo('deletions').execute();
    },
  },
];
