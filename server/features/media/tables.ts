import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

export interface PhotoRow {
  /** 128 random bits, which are also its address. */
  id: string;
  /** Null for the catalogue's. */
  owner_id: string | null;
  /** A row is made before its files and dropped after them, so that no file is ever unowned. */
  state: 'storing' | 'ready' | 'released';
  created_at: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    photos: PhotoRow;
  }
}

export const migrations: Migration[] = [
  {
    name: 'photos',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('photos')
        .addColumn('id', 'text', primaryKey)
        .addColumn('owner_id', 'text', (column) => column.references('users.id'))
        .addColumn('state', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .execute();
      await schema
        .createIndex('photos_by_owner')
        .on('photos')
        .columns(['owner_id', 'id'])
        .execute();
      await schema.createIndex('photos_by_state').on('photos').column('state').execute();
    },
  },
];
