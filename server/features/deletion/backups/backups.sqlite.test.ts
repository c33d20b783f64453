import { sql } from 'kysely';
import { cpSync } from 'node:fs';
import { cp, mkdir, open, readdir, rename, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { DAY, HOUR } from '../../../platform/durations';
import { replaceFile } from '../../../platform/files/replace';
import { sqlitePathIn } from '../../../platform/platform';
import { PASSWORD } from '../../../testing/client';
import { skipAhead } from '../../../testing/clock';
import { serverForTest, storageForTest } from '../../../testing/fixtures';
import { bodyOf } from '../../../testing/household';
import { runCommand } from '../../../testing/process';
import { fetchPhoto } from '../../media/testing/pictures';
import { filesHolding, restoreAndServe, serverWithTwo, signInAgain } from '../testing/backups';
import {
  expectOnlyLedgerKnows,
  leave,
  receiptOf,
  runJobsNow,
  wheelsNamed,
} from '../testing/leaver';
import { ledgerEntryOf } from '../testing/traces';
import { listUnfinished } from '../unfinished';
import { nameForTime, partialOf } from './copy';
import { listCopiesOutOfReach } from './report';
import { backUp, SMALL_COPY_BYTES } from './tend';

vi.mock('../../../platform/files/replace', { spy: true });

const RELEASED = path.resolve(import.meta.dirname, '../../../fixtures/0.1.0/data');

async function expectErasedFrom(copy: string, { id, marker }) {
  expect(await filesHolding(copy, marker)).toEqual([]);
  expect(await filesHolding(copy, id)).toEqual([ledgerEntryOf(id)]);
}

test('a deletion reaches every backup, so a new disk does not bring the account back', async () => {
  const { server, ana, ben, backUpNow } = await serverWithTwo();
  const before = await backUpNow();
  const receiptId = await leave(ana);
  const midway = await backUpNow();
  await runJobsNow(server);

  expect(await receiptOf(server, receiptId)).toMatchObject({
    status: 'wiped',
    backups: { erased: 2, outOfReach: 0, doneAt: expect.any(String) },
  });
  for (const copy of [before, midway]) await expectErasedFrom(copy, ana);
  expect(await readdir(before)).toEqual(['files', 'meal-decider.sqlite']);

  const { restored } = await restoreAndServe(before);
  await expectOnlyLedgerKnows(restored, ana);
  expect((await restored.as(ana.token).get('/sync')).body.code).toBe('account_deleted');
  expect((await fetchPhoto(restored, ben.photos[0])).status).toBe(200);
  expect((await (await signInAgain(restored, ben)).get('/sync')).body.changes).toHaveLength(3);
});

test('an erased part leaves the backups with its photos, and the rest stays', async () => {
  const { server, ana, backUpNow } = await serverWithTwo();
  const [photoUrl, unrelated] = ana.photos;
  await bodyOf(ana.post('/posts', { photoUrl, caption: 'a-caption-to-forget' }));
  const older = await backUpNow();
  const { receiptId } = await bodyOf(ana.delete('/account/data/social', { password: PASSWORD }));
  await runJobsNow(server);

  expect(await receiptOf(server, receiptId)).toMatchObject({
    status: 'wiped',
    backups: { erased: 1 },
  });
  for (const text of ['a-caption-to-forget', path.basename(photoUrl, '.jpg')]) {
    expect(await filesHolding(older, text)).toEqual([]);
  }
  const { restored } = await restoreAndServe(older);
  expect((await fetchPhoto(restored, unrelated)).status).toBe(200);
  expect((await (await signInAgain(restored, ana)).get('/sync')).body.changes).toHaveLength(3);
});

test('a backup that was made after a part’s erasure keeps what was made since', async () => {
  const { server, ana, ben, backUpNow } = await serverWithTwo();
  await bodyOf(ana.delete('/account/data/wheels', { password: PASSWORD }));
  await bodyOf(ana.post('/sync', wheelsNamed('made-afterwards', 1)));
  const copy = await backUpNow();
  await leave(ben);
  await runJobsNow(server);

  const { restored } = await restoreAndServe(copy);
  const { changes } = (await (await signInAgain(restored, ana)).get('/sync')).body;
  expect(changes).toMatchObject([{ data: { name: 'made-afterwards' } }]);
});

test('a backup out of reach is told of, and erased from when it is back', async () => {
  const { storage, folder, server, ana, backUpNow } = await serverWithTwo();
  const copy = await backUpNow();
  const unplugged = path.join((await storageForTest()).dataDir, 'away');
  await rename(folder, unplugged);
  const receiptId = await leave(ana);
  await runJobsNow(server);

  expect(await receiptOf(server, receiptId)).toMatchObject({
    status: 'wiped',
    backups: { erased: 0, outOfReach: 1 },
  });
  expect(await runCommand(['deletions'], storage.env)).toEqual({
    code: 0,
    output: `Backup out of reach: ${copy}  It is not there.  erasures it lacks: 1\n`,
  });
  skipAhead(2 * DAY);
  expect(await listCopiesOutOfReach(server.db)).toMatchObject([{ overdue: true }]);

  await rename(unplugged, folder);
  await server.platform.jobs.runDue();
  expect((await receiptOf(server, receiptId)).backups).toMatchObject({ erased: 1, outOfReach: 0 });
  await expectErasedFrom(copy, ana);

  await rm(copy, { recursive: true });
  await runJobsNow(server);
  expect(await listCopiesOutOfReach(server.db)).toHaveLength(1);
  expect((await runCommand(['backup', '--forget', folder], storage.env)).code).toBe(0);
  expect(await listCopiesOutOfReach(server.db)).toEqual([]);
});

test('a large backup gets the ledger at once and is erased from within a day', async () => {
  const { server, ana, backUpNow } = await serverWithTwo();
  const copy = await backUpNow();
  // SQLite ignores what follows its last page.
  await truncate(sqlitePathIn(copy), SMALL_COPY_BYTES + 4096);
  const receiptId = await leave(ana);
  await runJobsNow(server);

  expect(await receiptOf(server, receiptId)).toMatchObject({
    status: 'erased',
    backups: { doneAt: null },
  });
  expect(await listUnfinished(server.platform)).toMatchObject([{ waitsFor: 'backups' }]);
  expect(await filesHolding(copy, ana.id)).toContain(ledgerEntryOf(ana.id));

  skipAhead(DAY - 2 * HOUR);
  await server.platform.jobs.runDue();
  expect((await receiptOf(server, receiptId)).status).toBe('wiped');
  await expectErasedFrom(copy, ana);
});

test('a backup whose erasure stops just before the swap still restores, without the account', async () => {
  const { server, ana, ben, backUpNow } = await serverWithTwo();
  const copy = await backUpNow();
  const crashed = path.join((await storageForTest()).dataDir, path.basename(copy));
  vi.mocked(replaceFile).mockImplementationOnce(() => {
    cpSync(copy, crashed, { recursive: true });
    throw new Error('killed');
  });
  await leave(ana);
  await runJobsNow(server);

  const { restored } = await restoreAndServe(crashed);
  await expectOnlyLedgerKnows(restored, ana);
  expect((await (await signInAgain(restored, ben)).get('/sync')).body.changes).toHaveLength(3);
  await expectErasedFrom(crashed, ana);
});

test('a backup by 0.1.0 restores, and is erased from once its folder is known', async () => {
  const [storage, { dataDir: folder }] = [await storageForTest(), await storageForTest()];
  const copy = path.join(folder, nameForTime(Date.now() - DAY));
  await cp(RELEASED, copy, { recursive: true });
  await cp(RELEASED, storage.dataDir, { recursive: true });
  const server = await serverForTest({ storage, runJobs: false });
  const [aino, sam] = ['aino', 'sam'].map((name) => ({
    email: `${name}@example.com`,
    password: PASSWORD,
  }));

  const elsewhere = path.join((await storageForTest()).dataDir, path.basename(copy));
  await cp(copy, elsewhere, { recursive: true });
  const { restored } = await restoreAndServe(elsewhere);
  const { posts } = await bodyOf((await signInAgain(restored, sam)).get('/feed'));
  expect((await fetchPhoto(restored, posts[0].photoUrl)).status).toBe(200);

  const leaver = await signInAgain(server, aino);
  const receiptId = await leave(leaver);
  await runJobsNow(server);
  await backUp(server.platform, folder);
  await expectErasedFrom(copy, { id: leaver.id, marker: aino.email });
  expect(await receiptOf(server, receiptId)).toMatchObject({
    status: 'wiped',
    backups: { erased: 1 },
  });
});

test('the server removes a copy after 28 days, and nothing else in its folder', async () => {
  const { folder, server, backUpNow } = await serverWithTwo();
  const neighbour = await serverForTest({ runJobs: false });
  const others = (await backUp(neighbour.platform, folder)).made;
  await mkdir(path.join(folder, 'holiday-2001-01-01'));
  const old = await backUpNow();
  await mkdir(partialOf(path.join(folder, nameForTime(Date.now() - DAY))));
  skipAhead(27 * DAY);
  const recent = await backUpNow();
  const listing = (...copies) => [
    'holiday-2001-01-01',
    ...copies.map((copy) => path.basename(copy)),
  ];
  expect(await readdir(folder)).toEqual(listing(others, old, recent));

  skipAhead(DAY);
  await server.platform.jobs.runDue();
  expect(await readdir(folder)).toEqual(listing(others, recent));
});

test('the last good copy goes only once a new one has been made', async () => {
  const { folder, server, ben, backUpNow } = await serverWithTwo();
  const good = await backUpNow();
  skipAhead(DAY);
  const damaged = await backUpNow();
  await writeFile(sqlitePathIn(damaged), 'not a database, and long enough to be read');
  skipAhead(27 * DAY);

  const outage = vi.spyOn(server.platform.files, 'get').mockRejectedValue(new Error('down'));
  await server.platform.jobs.runDue();
  expect(await readdir(folder)).toEqual([good, damaged].map((copy) => path.basename(copy)));
  expect(await listCopiesOutOfReach(server.db)).toMatchObject([
    { line: expect.stringContaining('past its days') },
  ]);

  outage.mockRestore();
  await runJobsNow(server);
  const [kept, renewed] = await readdir(folder);
  expect(kept).toBe(path.basename(damaged));
  const { restored } = await restoreAndServe(path.join(folder, renewed));
  expect((await fetchPhoto(restored, ben.photos[0])).status).toBe(200);
});

test('`backup` removes nothing where the data is missing or damaged', async () => {
  const { storage, folder, server, backUpNow } = await serverWithTwo();
  await expect(backUp(server.platform, path.join(storage.dataDir, 'x'))).rejects.toThrow('outside');
  vi.setSystemTime(Date.now() - 40 * DAY);
  onTestFinished(() => void vi.useRealTimers());
  const only = [path.basename(await backUpNow())];
  vi.useRealTimers();
  const { rows } = await sql<{
    rootpage: number;
  }>`select rootpage from sqlite_schema where name = 'sync_records'`.execute(server.db);
  await server.stop();

  const elsewhere = { DATA_DIR: path.join(folder, 'data') };
  expect(await runCommand(['backup', folder], elsewhere)).toMatchObject({ code: 1 });
  expect(await readdir(folder)).toEqual(only);

  const file = await open(sqlitePathIn(storage.dataDir), 'r+');
  await file
    .write(Buffer.alloc(4096, 7), 0, 4096, (rows[0].rootpage - 1) * 4096)
    .finally(() => file.close());
  expect(await runCommand(['backup', folder], storage.env)).toEqual({
    code: 1,
    output: expect.stringContaining('The database is damaged'),
  });
  expect(await readdir(folder)).toEqual(only);
});
