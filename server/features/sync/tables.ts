import type { PartOrAccount } from '@meal-decider/core/deletion/parts';
import { sql, type Generated } from 'kysely';
import { randomBytes } from 'node:crypto';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

/** The format of what `sync_records.data` holds. A migration that changes it raises this. */
export const RECORD_FORMAT = 1;

export interface RecordRow {
  user_id: string;
  collection: string;
  id: string;
  /** The account's counter at the record's last change. */
  seq: number;
  updated_at: number;
  /** JSON, or null for a deletion marker. */
  data: string | null;
  bytes: number;
}

export interface Totals {
  seq: number;
  records: number;
  bytes: number;
}

/** The highest counter, and the latest time, among an account's deletion markers that have expired. */
interface ExpiredMarkers {
  expired_seq: Generated<number>;
  expired_until: Generated<number>;
}

/** An account's latest erasure of one part. */
export interface ErasedPartRow {
  user_id: string;
  part: PartOrAccount;
  erased_at: number;
  /** The account's counter at that moment. Records that changed later stay. */
  through_seq: number;
  finished: 0 | 1;
}

declare module '../../platform/database/tables' {
  interface Tables {
    sync_records: RecordRow;
    sync_totals: Totals & ExpiredMarkers & { user_id: string };
    erased_parts: ErasedPartRow;
    /** One row. */
    sync_state: { epoch: string; format: number };
  }
}

export const newEpoch = (): string => randomBytes(8).toString('hex');

export const migrations: Migration[] = [
  {
    name: 'records',
    async up(db: Db): Promise<void> {
      await db.schema
        .createTable('sync_records')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('collection', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('seq', 'bigint', required)
        .addColumn('updated_at', 'bigint', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('data', 'text')
        .addPrimaryKeyConstraint('sync_records_key', ['user_id', 'collection', 'id'])
        .execute();
      await db.schema
        .createIndex('sync_records_by_seq')
        .on('sync_records')
        .columns(['user_id', 'seq'])
        .execute();
      await db.schema
        .createTable('sync_totals')
        .addColumn('user_id', 'text', (column) => primaryKey(column).references('users.id'))
        .addColumn('seq', 'bigint', required)
        .addColumn('records', 'integer', required)
        .addColumn('bytes', 'bigint', required)
        .execute();
      await db.schema
        .createTable('sync_state')
        .addColumn('epoch', 'text', primaryKey)
        .addColumn('format', 'integer', required)
        .execute();
      await db.insertInto('sync_state').values({ epoch: newEpoch(), format: 1 }).execute();
    },
  },
  {
    name: 'live-records-index',
    async up({ schema }: Db): Promise<void> {
      // Counts a collection without reading its rows.
      await schema
        .createIndex('sync_records_live')
        .on('sync_records')
        .columns(['user_id', 'collection'])
        .where(sql.ref('data'), 'is not', null)
        .execute();
    },
  },
  {
    name: 'erased-parts',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('erased_parts')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('part', 'text', required)
        .addColumn('erased_at', 'bigint', required)
        .addColumn('through_seq', 'bigint', required)
        .addColumn('finished', 'integer', required)
        .addPrimaryKeyConstraint('erased_parts_key', ['user_id', 'part'])
        .execute();
    },
  },
  {
    name: 'marker-expiry',
    async up({ schema }: Db): Promise<void> {
      for (const name of ['expired_seq', 'expired_until']) {
        await schema
          .alterTable('sync_totals')
          .addColumn(name, 'bigint', (column) => column.notNull().defaultTo(0))
          .execute();
      }
      await schema
        .createIndex('sync_markers_by_age')
        .on('sync_records')
        .column('updated_at')
        .where(sql.ref('data'), 'is', null)
        .execute();
    },
  },
];
