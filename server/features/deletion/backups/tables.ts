import type { Migration } from '../../../platform/database/migrate';
import { primaryKey, required } from '../../../platform/database/migrations';
import type { Db } from '../../../platform/database/tables';
import { impersonalTable } from '../../../platform/personal-data';

/** A backup that the server knows of. */
export interface CopyRow {
  path: string;
  made_at: number;
  /** Set while it may hold something that the ledger lists, from the time that this became so. */
  behind_since: number | null;
  /** Why it could not be erased from or removed at the last try, in words for the operator. */
  problem: string | null;
}

/** One request's progress in one backup. */
export interface CopyErasureRow {
  path: string;
  receipt_id: string;
  state: 'owed' | 'out-of-reach' | 'erased';
  /** When it was erased, and until then when it became owed. */
  at: number;
}

/** The time that a restore skipped. What was made then is missing, though nobody deleted it. */
export interface GapRow {
  from_at: number;
  to_at: number;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    backup_copies: CopyRow;
    backup_erasures: CopyErasureRow;
    restore_gaps: GapRow;
  }
}

export const backupMigrations: Migration[] = [
  {
    name: 'backups',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('backup_copies')
        .addColumn('path', 'text', primaryKey)
        .addColumn('made_at', 'bigint', required)
        .addColumn('behind_since', 'bigint')
        .addColumn('problem', 'text')
        .execute();
      await schema
        .createTable('backup_erasures')
        .addColumn('receipt_id', 'text', required)
        .addColumn('path', 'text', (column) =>
          column.notNull().references('backup_copies.path').onDelete('cascade')
        )
        .addColumn('state', 'text', required)
        .addColumn('at', 'bigint', required)
        .addPrimaryKeyConstraint('backup_erasures_key', ['receipt_id', 'path'])
        .execute();
      await schema
        .createTable('restore_gaps')
        .addColumn('from_at', 'bigint', required)
        .addColumn('to_at', 'bigint', required)
        .execute();
    },
  },
];

export const backupTables = [
  impersonalTable('backup_copies', 'Where the backups are'),
  impersonalTable('backup_erasures', 'Which backups each receipt’s erasure has reached'),
  impersonalTable('restore_gaps', 'The times that restores skipped'),
];
