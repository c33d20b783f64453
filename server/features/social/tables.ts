import type { ColumnDefinitionBuilder } from 'kysely';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';
import type { ReportableRow } from '../moderation/reportable';

export interface PostRow extends ReportableRow {
  photo_url: string;
  caption: string;
  place_id: string | null;
  recipe_id: string | null;
}

export interface FollowRow {
  follower_id: string;
  followee_id: string;
  created_at: number;
  /** Until it is set, the follower sees only posts made since `created_at`. */
  accepted_at: number | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    posts: PostRow;
    follows: FollowRow;
    blocks: { blocker_id: string; blocked_id: string; created_at: number };
  }
}

const account = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id');

async function createPairs({ schema }: Db, name: string, from: string, to: string): Promise<void> {
  await schema
    .createTable(name)
    .addColumn(from, 'text', account)
    .addColumn(to, 'text', account)
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint(`${name}_key`, [from, to])
    .execute();
  await schema.createIndex(`${name}_reversed`).on(name).columns([to, from]).execute();
}

export const migrations: Migration[] = [
  {
    name: 'follows-blocks-and-posts',
    async up(db: Db): Promise<void> {
      await createPairs(db, 'follows', 'follower_id', 'followee_id');
      await createPairs(db, 'blocks', 'blocker_id', 'blocked_id');
      await db.schema
        .createTable('posts')
        .addColumn('id', 'text', primaryKey)
        .addColumn('author_id', 'text', account)
        .addColumn('photo_url', 'text', required)
        .addColumn('caption', 'text', required)
        .addColumn('place_id', 'text', (column) => column.references('places.id'))
        .addColumn('recipe_id', 'text')
        .addColumn('created_at', 'bigint', required)
        .addColumn('hidden_at', 'bigint')
        .execute();
      // A page of the feed is chosen from this index alone.
      await db.schema
        .createIndex('posts_by_author')
        .on('posts')
        .columns(['author_id', 'created_at', 'id', 'hidden_at'])
        .execute();
    },
  },
  {
    name: 'accepted-follows',
    async up(db: Db): Promise<void> {
      await db.schema.alterTable('follows').addColumn('accepted_at', 'bigint').execute();
      await db
        .updateTable('follows')
        .set((row) => ({ accepted_at: row.ref('created_at') }))
        .execute();
    },
  },
];
