import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    /** `entry` is a `SearchEntry` and `recipe` a `Recipe`, as JSON. */
    imported_recipes: { id: string; entry: string; recipe: string };
    /** One row, raised by each import, so that running servers know to read the catalogue again. */
    catalogue_state: { version: number };
    /** Whose record each shared id is. A row outlives unsharing, so nobody can take the id over. */
    shared_recipes: { id: string; author_id: string };
  }
}

export const migrations: Migration[] = [
  {
    name: 'catalogue-and-sharing',
    async up(db: Db): Promise<void> {
      await db.schema
        .createTable('imported_recipes')
        .addColumn('id', 'text', primaryKey)
        .addColumn('entry', 'text', required)
        .addColumn('recipe', 'text', required)
        .execute();
      await db.schema
        .createTable('catalogue_state')
        .addColumn('version', 'bigint', required)
        .execute();
      await db.insertInto('catalogue_state').values({ version: 0 }).execute();
      await db.schema
        .createTable('shared_recipes')
        .addColumn('id', 'text', primaryKey)
        .addColumn('author_id', 'text', (column) => column.notNull().references('users.id'))
        .execute();
      await db.schema
        .createIndex('shared_recipes_by_author')
        .on('shared_recipes')
        .columns(['author_id', 'id'])
        .execute();
    },
  },
];
