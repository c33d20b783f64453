import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { existsSync, rmSync, statSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';

import { rebuild, rebuildPathOf } from '../../platform/database/rebuild';
import { isSound } from '../../platform/database/sqlite-thread';
import { DAY, HOUR } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForTest } from '../../testing/fixtures';
import { runCommand } from '../../testing/process';
import {
  expectOnlyLedgerKnows,
  leave,
  receiptOf,
  runJobsNow,
  signUpLeaver,
  wheelsNamed,
} from './testing/leaver';
import { SMALL_DATABASE_BYTES } from './wipe';

vi.mock('node:fs/promises', { spy: true });

async function largeServer() {
  const server = await serverForTest({ runJobs: false });
  await sql`create table ballast as select zeroblob(${SMALL_DATABASE_BYTES})`.execute(server.db);
  // Searching the ballast for traces would take long.
  const dropBallast = () => sql`drop table ballast`.execute(server.db);
  return { server, dropBallast };
}

test('a large database is wiped while it is written to, and at most once an hour', async () => {
  const { server, dropBallast } = await largeServer();
  const [ana, ben, cai] = [
    await signUpLeaver(server),
    await server.signUp(),
    await server.signUp(),
  ];
  const { ino } = statSync(server.platform.sqlite!.path);
  const receiptId = await leave(ana);

  let isWiping = true;
  const wipe = server.platform.jobs.runDue().finally(() => (isWiping = false));
  let written = 0;
  while (isWiping) {
    const answers = await Promise.all([
      ben.post('/sync', wheelsNamed('Busy', 1)),
      ben.get('/account'),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200]);
    written += 1;
  }
  await wipe;

  expect((await receiptOf(server, receiptId)).status).toBe('wiped');
  expect(statSync(server.platform.sqlite!.path).ino).not.toBe(ino);
  expect((await ben.get('/sync')).body.changes).toHaveLength(written);

  const next = await leave(cai);
  await server.platform.jobs.runDue();
  expect((await receiptOf(server, next)).status).toBe('erased');
  await dropBallast();
  await expectOnlyLedgerKnows(server, ana);
  skipAhead(HOUR);
  await server.platform.jobs.runDue();
  expect((await receiptOf(server, next)).status).toBe('wiped');
});

test('a rebuild keeps every kind of write that arrives meanwhile', async () => {
  const { db, platform } = await serverForTest({ runJobs: false });
  const model = new Sqlite(':memory:');
  async function both(statement: string) {
    model.exec(statement);
    await sql.raw(statement).execute(db);
  }
  await both(
    'create table seats (hall int, seat int, guest text unique, primary key (hall, seat))'
  );
  await both('create table notes (text text)');
  const n = fc.nat(30);
  const statements = fc.sample(
    fc.oneof(
      fc.tuple(n, n).map(([a, b]) => `insert or ignore into seats values (${a % 3}, ${a}, ${b})`),
      fc
        .tuple(n, n)
        .map(
          ([a, b]) =>
            `update or ignore seats set guest = ${b} where (hall, seat) = (${a % 3}, ${a})`
        ),
      fc
        .tuple(n, n)
        .map(
          ([a, b]) => `update or ignore seats set seat = ${b} where (hall, seat) = (${a % 3}, ${a})`
        ),
      n.map((a) => `delete from seats where seat % 9 = ${a}`),
      n.map((a) => `insert into notes values (${a})`),
      n.map((a) => `delete from notes where text = '${a}'`),
      n.map(
        (a) => `with recursive i(n) as (select 100 union all select n + 1 from i where n < 700)
          insert into seats select ${a}, n, null from i where true on conflict do nothing`
      )
    ),
    { seed: 7, numRuns: 400 }
  );

  for (let next = 0; next < statements.length;) {
    let isRebuilding = true;
    const done = rebuild(platform.sqlite!, platform.stopping).finally(() => (isRebuilding = false));
    while (isRebuilding && next < statements.length) {
      await both(statements[next++]);
      await new Promise(setImmediate);
    }
    expect(await done).toBe(true);
    for (const query of ['select * from seats order by 1, 2', 'select * from notes order by 1']) {
      expect((await sql.raw(query).execute(db)).rows).toEqual(model.prepare(query).all());
    }
  }
  expect(await isSound(platform.sqlite!.path)).toBe(true);
  expect((await sql`pragma foreign_keys`.execute(db)).rows).toEqual([{ foreign_keys: 1 }]);
});

test('a rebuild gives up, and loses nothing, if another process wrote meanwhile', async () => {
  const server = await serverForTest({ runJobs: false });
  const { sqlite, stopping } = server.platform;
  const ana = await server.signUp();
  const done = rebuild(sqlite!, stopping);
  await sqlite!.withWritesPaused(async () => {
    new Sqlite(sqlite!.path).exec(`update users set display_name = 'Outside'`).close();
  });

  expect(await done).toBe(false);
  expect(existsSync(rebuildPathOf(sqlite!))).toBe(false);
  expect((await ana.patch('/account', {})).body.displayName).toBe('Outside');
});

test('a rebuild whose copy is removed under it leaves the database whole', async () => {
  const server = await serverForTest({ runJobs: false });
  const sqlite = server.platform.sqlite!;
  const ana = await server.signUp();
  const copying = sqlite.withoutCheckpoints.bind(sqlite);
  vi.spyOn(sqlite, 'withoutCheckpoints').mockImplementationOnce((work) =>
    copying(work).finally(() => rmSync(rebuildPathOf(sqlite)))
  );

  await expect(rebuild(sqlite, server.platform.stopping)).rejects.toThrow('no such table');
  expect((await ana.patch('/account', { displayName: 'Kept' })).body.displayName).toBe('Kept');
});

test('a large file that another process keeps open is wiped in place after a week', async () => {
  const { server, dropBallast } = await largeServer();
  const ana = await signUpLeaver(server);
  const other = new Sqlite(server.platform.sqlite!.path).exec('select count(*) from users');
  const receiptId = await leave(ana);
  await server.platform.jobs.runDue();
  expect((await receiptOf(server, receiptId)).status).toBe('erased');

  skipAhead(7 * DAY);
  await server.platform.jobs.runDue();
  other.close();
  expect((await receiptOf(server, receiptId)).status).toBe('wiped');
  await dropBallast();
  await expectOnlyLedgerKnows(server, ana);
});

test('a command leaves a large wipe to the running server', async () => {
  const { server } = await largeServer();
  const ana = await server.signUp();
  const { output } = await runCommand(['deletions', '--delete', ana.email], server.storage.env);
  expect(output).toContain('waits for the wipe');

  await runJobsNow(server);
  expect((await receiptOf(server, /\/deletions\/(\w+)/.exec(output)![1])).status).toBe('wiped');
});

test.each(['small', 'large'])(
  'without room, the wipe of a %s file does not begin',
  async (size) => {
    const server =
      size === 'large' ? (await largeServer()).server : await serverForTest({ runJobs: false });
    const receiptId = await leave(await server.signUp());
    vi.mocked(statfs).mockResolvedValue({ ...(await statfs(server.dataDir)), bavail: 100 });
    await server.platform.jobs.runDue();
    vi.mocked(statfs).mockReset();

    expect((await receiptOf(server, receiptId)).status).toBe('erased');
    const failed = server.db
      .selectFrom('jobs')
      .select(['kind', 'last_error'])
      .where('failures', '>', 0);
    expect(await failed.execute()).toEqual([{ kind: 'wipe-storage', last_error: 'ENOSPC' }]);
    await runJobsNow(server);
    expect((await receiptOf(server, receiptId)).status).toBe('wiped');
  }
);

test('a wipe that another process’s reader blocks is not reported, and is tried again', async () => {
  const server = await serverForTest({ runJobs: false });
  const ana = await signUpLeaver(server);
  const reader = new Sqlite(server.platform.sqlite!.path, { readonly: true });
  reader.exec('begin; select count(*) from users');
  const receiptId = await leave(ana);
  await runJobsNow(server);
  expect((await receiptOf(server, receiptId)).status).toBe('erased');

  reader.close();
  await runJobsNow(server);
  expect((await receiptOf(server, receiptId)).status).toBe('wiped');
  await expectOnlyLedgerKnows(server, ana);
});
