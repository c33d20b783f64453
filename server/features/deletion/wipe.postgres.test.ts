import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { serverForTest } from '../../testing/fixtures';
import { runCommand } from '../../testing/process';
import { leave, receiptOf, runJobsNow, signUpLeaver } from './testing/leaver';

/** The files of this database, and the WAL, that hold the text. */
async function filesHolding(db, text: string) {
  await sql`checkpoint`.execute(db);
  const { rows } = await sql<{ file: string }>`
    with folders(folder) as (
      select 'pg_wal' union all
      select 'base/' || oid from pg_database where datname = current_database()
    ), files(file) as materialized (
      select folder || '/' || name from folders, pg_ls_dir(folder) as name where name ~ '^[0-9]'
    )
    select file from files
    where position(${Buffer.from(text)} in pg_read_binary_file(file, 0, 1 << 29, true)) > 0
  `.execute(db);
  return rows.map(({ file }) => file);
}

test('`wipe` clears what PostgreSQL keeps of an erased account, as the notice says', async () => {
  const server = await serverForTest({ runJobs: false });
  const [ana, ben] = [await signUpLeaver(server), await signUpLeaver(server)];
  await sql`analyze`.execute(server.db);
  const receiptId = await leave(ana);
  await runJobsNow(server);
  expect((await server.get('/privacy')).body.stays.join()).toContain('the database’s files');
  expect(await filesHolding(server.db, ana.marker)).not.toEqual([]);

  expect(await runCommand(['wipe'], server.storage.env)).toEqual({
    code: 0,
    output: 'Wiped. Receipts that now say so: 1.\n',
  });

  for (const text of [ana.marker, ana.id]) expect(await filesHolding(server.db, text)).toEqual([]);
  expect(await receiptOf(server, receiptId)).toMatchObject({ status: 'wiped', wipes: true });
  expect((await ben.get('/sync')).body.changes).toHaveLength(3);
}, 180_000);
