import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { DAY } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForTest } from '../../testing/fixtures';
import {
  expectOnlyLedgerKnows,
  leave,
  receiptOf,
  runJobsNow,
  signUpLeaver,
  wheelsNamed,
} from './testing/leaver';
import { SMALL_DATABASE_BYTES, wipeTimeFor } from './wipe';

test('a small database is wiped at once, and a large one within a day', () => {
  const property = fc.property(fc.integer({ min: 0, max: 4e12 }), (now) => {
    expect(wipeTimeFor(SMALL_DATABASE_BYTES, now)).toBe(now);
    const later = wipeTimeFor(SMALL_DATABASE_BYTES + 1, now) - now;
    expect(later >= 0 && later < DAY).toBe(true);
  });
  fc.assert(property, { seed: 5 });
});

test('a large database waits for the night, and no call fails during its wipe', async () => {
  skipAhead(DAY - (Date.now() % DAY) + DAY / 2);
  const server = await serverForTest({ runJobs: false });
  await sql`create table ballast as select zeroblob(${SMALL_DATABASE_BYTES})`.execute(server.db);
  await sql`pragma wal_checkpoint`.execute(server.db);
  const [ana, ben] = [await signUpLeaver(server), await server.signUp()];
  const receiptId = await leave(ana);
  await server.platform.jobs.runDue();

  const waiting = await receiptOf(server, receiptId);
  expect(waiting.status).toBe('erased');
  expect(Date.parse(waiting.wipeBy) - Date.parse(waiting.erasedAt)).toBe(DAY);

  skipAhead(DAY * 0.75);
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
  const { erased } = (await ben.get('/account/deletion-preview')).body;
  expect(erased).toContainEqual({ key: 'wheels', label: 'Wheels', count: written });
});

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
