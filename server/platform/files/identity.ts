import { randomUUID } from 'node:crypto';

import type { Migration } from '../database/migrate';
import type { Db } from '../database/tables';
import { transact } from '../database/transactions';
import { OperatorError } from '../settings';
import type { FileStore } from './file-store';

// A database and its file store hold the same random id. With another store, an erasure would find
// no photos to remove, and report them erased.
export const STORE_ID_KEY = 'store-id';

declare module '../database/tables' {
  interface Tables {
    /** One row, whose id is null until a server has started. */
    file_store: { id: string | null };
  }
}

export const fileStoreMigration: Migration = {
  name: 'file-store',
  async up(db: Db): Promise<void> {
    await db.schema.createTable('file_store').addColumn('id', 'text').execute();
    await db.insertInto('file_store').values({ id: null }).execute();
  },
};

const idIn = async (files: FileStore): Promise<string | undefined> =>
  (await files.get(STORE_ID_KEY))?.toString().trim() || undefined;

/** Makes this the database's store. With `unlessBound`, only if it has none yet. */
export function adoptFileStore(
  db: Db,
  files: FileStore,
  { unlessBound = false } = {}
): Promise<void> {
  return transact(db, async (trx) => {
    // Holding the row makes servers that start together take turns.
    const bound = await trx
      .updateTable('file_store')
      .set(({ ref }) => ({ id: ref('id') }))
      .returning('id')
      .executeTakeFirstOrThrow();
    if (bound.id && unlessBound) return;
    let id = await idIn(files);
    if (!id) await files.put(STORE_ID_KEY, Buffer.from((id = randomUUID())), 'text/plain');
    await trx.updateTable('file_store').set({ id }).execute();
  });
}

async function boundId(db: Db): Promise<string | null> {
  return (await db.selectFrom('file_store').select('id').executeTakeFirstOrThrow()).id;
}

export async function isOwnFileStore(db: Db, files: FileStore): Promise<boolean> {
  return (await boundId(db)) === (await idIn(files));
}

export async function refuseOtherFileStore(db: Db, files: FileStore): Promise<void> {
  if (!(await boundId(db)) || (await isOwnFileStore(db, files))) return;
  throw new OperatorError(
    'This file store is not the one that the database belongs to. Check DATA_DIR and the S3_* ' +
      'settings: servers that share a database must share its files. If the old store is lost, ' +
      'run `meal-decider resync` to adopt this one.'
  );
}
