import { sealedIdIn } from '@meal-decider/core/deletion/sealed-id';
import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';

import { FEATURES } from '../..';
import { DAY } from '../../../platform/durations';
import { Platform, sqlitePathIn } from '../../../platform/platform';
import { readSettings } from '../../../platform/settings';
import { skipAhead } from '../../../testing/clock';
import { serverForTest, storageForTest } from '../../../testing/fixtures';
import { runCommand } from '../../../testing/process';
import { assertUsablePhotos } from '../../media/photos';
import { fetchPhoto, uploadPhoto } from '../../media/testing/pictures';
import {
  expectOnlyLedgerKnows,
  leave,
  receiptOf,
  runJobsNow,
  signUpLeaver,
} from '../testing/leaver';
import { tracesOf } from '../testing/traces';
import { makeBackup, removeOldBackups } from './backup';
import { restoreBackup } from './restore';

async function serverWithTwo() {
  const storage = await storageForTest();
  const folder = (await storageForTest()).dataDir;
  const server = await serverForTest({ storage, runJobs: false });
  const [ana, ben] = [await signUpLeaver(server), await signUpLeaver(server)];
  return { storage, folder, server, ana, ben };
}

function restoreInto({ env }, backup: string) {
  const settings = () => readSettings(env);
  async function withPlatform(work) {
    const platform = await Platform.open(settings(), FEATURES);
    return work(platform).finally(() => platform.close());
  }
  return restoreBackup({ settings, withPlatform }, backup);
}

test('restoring an older backup brings back everything but the people who left', async () => {
  const { storage, folder, server, ana, ben } = await serverWithTwo();
  const { cursor } = (await ben.get('/sync')).body;
  const { output } = await runCommand(['backup', folder], storage.env);
  const backup = /Backed up to (.*)/.exec(output)![1];
  const newerPhoto = await uploadPhoto(ben);
  const newcomer = await signUpLeaver(server);
  const receiptId = await leave(ana);
  await runJobsNow(server);

  const refused = await runCommand(['restore', backup], storage.env);
  expect(refused).toMatchObject({ code: 1, output: expect.stringContaining('server is running') });
  await server.stop();
  expect(await runCommand(['restore', backup], storage.env)).toMatchObject({ code: 0 });

  const restored = await serverForTest({ storage, runJobs: false });
  await expectOnlyLedgerKnows(restored, ana);
  expect((await restored.as(ana.token).get('/sync')).body.code).toBe('account_deleted');
  expect((await receiptOf(restored, receiptId)).status).toBe('wiped');
  const synced = (await restored.as(ben.token).get('/sync')).body;
  expect(synced.changes).toHaveLength(3);
  expect(synced.cursor).not.toBe(cursor);
  await assertUsablePhotos(restored.db, ben.id, [...ben.photos, newerPhoto]);
  expect(await tracesOf(restored, [newcomer.id, newcomer.marker])).toEqual([]);
  expect((await restored.as(newcomer.token).get('/sync')).body.code).toBe('session_ended');
  const lookup = await restored.post('/deletions/lookup', { sealedId: sealedIdIn(newcomer.token) });
  expect(lookup.body).toEqual({ deleted: false, lost: true });
});

test('a deletion that was under way keeps its receipt and ends', async () => {
  const { storage, folder, server, ana } = await serverWithTwo();
  const backup = await makeBackup(server.platform, folder);
  const receiptId = await leave(ana);
  await server.stop();

  await restoreInto(storage, backup);

  const restored = await serverForTest({ storage, runJobs: false });
  expect((await receiptOf(restored, receiptId)).status).toBe('wiped');
  await expectOnlyLedgerKnows(restored, ana);
});

test('a backup that still owed a confirmation mail is wiped again', async () => {
  const { storage, folder, server, ana } = await serverWithTwo();
  const receiptId = await leave(ana);
  await runJobsNow(server);
  const finished = await server.db.selectFrom('deletions').selectAll().executeTakeFirstOrThrow();
  const owed = { email: ana.email, wipe_by: null, wiped_at: null };
  await server.db.updateTable('deletions').set(owed).execute();
  const backup = await makeBackup(server.platform, folder);
  await server.db.updateTable('deletions').set(finished).execute();
  await server.stop();

  await restoreInto(storage, backup);

  const restored = await serverForTest({ storage, runJobs: false });
  expect((await receiptOf(restored, receiptId)).status).toBe('wiped');
  await expectOnlyLedgerKnows(restored, ana);
});

test('a database copied back by hand is corrected before the server answers', async () => {
  const { storage, folder, server, ana } = await serverWithTwo();
  const backup = await makeBackup(server.platform, folder);
  await leave(ana);
  await runJobsNow(server);
  await server.stop();
  await copyFile(sqlitePathIn(backup), sqlitePathIn(storage.dataDir));

  const restored = await serverForTest({ storage, runJobs: false });

  expect((await restored.as(ana.token).get('/account')).body.code).toBe('account_deleted');
  await runJobsNow(restored);
  await expectOnlyLedgerKnows(restored, ana);
});

test('over a ruined database, a backup restores records, photos and the ledger', async () => {
  const { folder, server, ana, ben } = await serverWithTwo();
  await leave(ana);
  const backup = await makeBackup(server.platform, folder);
  const storage = await storageForTest();
  await writeFile(sqlitePathIn(storage.dataDir), 'not a database, and long enough to be read');

  await restoreInto(storage, backup);

  const restored = await serverForTest({ storage, runJobs: false });
  expect((await fetchPhoto(restored, ben.photos[0])).status).toBe(200);
  expect((await restored.as(ben.token).get('/sync')).body.changes).toHaveLength(3);
  await expectOnlyLedgerKnows(restored, ana);
});

test('what is not a backup changes nothing, and a half-done restore is not served', async () => {
  const { storage, folder, server, ben } = await serverWithTwo();
  await expect(makeBackup(server.platform, path.join(storage.dataDir, 'x'))).rejects.toThrow(
    'outside'
  );
  await expect(restoreInto(storage, folder)).rejects.toThrow('not a whole backup');
  expect((await ben.get('/sync')).body.changes).toHaveLength(3);

  const backup = await makeBackup(server.platform, folder);
  await server.stop();
  const interrupted = {
    settings: () => readSettings(storage.env),
    withPlatform: () => Promise.reject(new Error('interrupted')),
  };
  await expect(restoreBackup(interrupted, backup)).rejects.toThrow('interrupted');
  await expect(serverForTest({ storage })).rejects.toThrow('restore did not finish');
});

test('copies go after 28 days, and nothing else in their folder does', async () => {
  const { folder, server } = await serverWithTwo();
  await mkdir(path.join(folder, 'holiday-2001-01-01'));
  const old = path.basename(await makeBackup(server.platform, folder));
  skipAhead(27 * DAY);
  const recent = path.basename(await makeBackup(server.platform, folder));
  expect(await removeOldBackups(folder)).toEqual([]);

  skipAhead(DAY);
  expect(await removeOldBackups(folder)).toEqual([old]);
  expect((await readdir(folder)).sort()).toEqual(['holiday-2001-01-01', recent]);
});
