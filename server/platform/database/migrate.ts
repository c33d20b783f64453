import { sql } from 'kysely';

import { OperatorError } from '../settings';
import type { Db } from './tables';
import { transact } from './transactions';

export type Engine = 'sqlite' | 'postgres';

export interface Migration {
  /** Unique within its feature, and never changed once released. */
  name: string;
  up(db: Db, engine: Engine): Promise<void>;
}

interface MigrationOwner {
  name: string;
  migrations?: readonly Migration[];
}

const MIGRATION_LOCK = 0x6d65616c;

/** Applies what is missing, in the order given, all or nothing. */
export function migrate(
  db: Db,
  engine: Engine,
  owners: readonly MigrationOwner[],
  beforeUpgrade?: () => Promise<void>
): Promise<void> {
  const known = new Map<string, Migration>(
    owners.flatMap(({ name, migrations = [] }) =>
      migrations.map((migration) => [`${name}/${migration.name}`, migration] as const)
    )
  );
  return transact(db, async (trx) => {
    const missing = new Map(known);
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    }
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = await trx.selectFrom('migrations').select('name').execute();
    for (const { name } of applied) {
      if (!missing.delete(name)) {
        throw new OperatorError(`The database is from a newer release (it has ${name}).`);
      }
    }
    if (applied.length > 0 && missing.size > 0) await beforeUpgrade?.();
    for (const [name, migration] of missing) {
      await migration.up(trx, engine);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
