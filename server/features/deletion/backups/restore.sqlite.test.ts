import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import Sqlite from 'better-sqlite3';
import { copyFile, cp, open, readdir, readFile, rename, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, vi } from 'vitest';

import { replaceFile } from '../../../platform/files/replace';
import { sqlitePathIn } from '../../../platform/platform';
import { serverForTest, storageForTest } from '../../../testing/fixtures';
import { bodyOf } from '../../../testing/household';
import { runCommand } from '../../../testing/process';
import { circleOf } from '../../circles/testing/home';
import { assertUsablePhotos } from '../../media/photos';
import { fetchPhoto, uploadPhoto } from '../../media/testing/pictures';
import { change } from '../../sync/testing/changes';
import { fateOf } from '../hide';
import { restoreAndServe, restoreInto, serverWithTwo, signInAgain } from '../testing/backups';
import {
  expectOnlyLedgerKnows,
  leave,
  receiptOf,
  runJobsNow,
  signUpLeaver,
} from '../testing/leaver';
import { tracesOf } from '../testing/traces';

vi.mock('node:fs/promises', { spy: true });
vi.mock('../../../platform/files/replace', { spy: true });

const TIP = '/places/sample-first-pour/tip';

/** A copy of a backup that no erasure will reach. */
async function setAside(backup: string) {
  const aside = path.join((await storageForTest()).dataDir, path.basename(backup));
  await cp(backup, aside, { recursive: true });
  return aside;
}

const captionsIn = async ({ db }) =>
  (await db.selectFrom('posts').select('caption').orderBy('caption').execute()).map(
    (post) => post.caption
  );

test('restoring an older backup brings back everything but the people who left', async () => {
  const { storage, folder, server, ana, ben } = await serverWithTwo();
  const { cursor } = (await ben.get('/sync')).body;
  const { output } = await runCommand(['backup', folder], storage.env);
  const backup = await setAside(/Backed up to (.*)/.exec(output)![1]);
  const newerPhoto = await uploadPhoto(ben);
  const newcomer = await signUpLeaver(server);
  const receiptId = await leave(ana);
  await runJobsNow(server);

  await expect(restoreInto(storage, backup)).rejects.toThrow('server is running');
  await server.stop();
  expect(await runCommand(['restore', backup], storage.env)).toEqual({
    code: 0,
    output: expect.stringMatching(/stay erased[^]*Carried over[^]*since the backup \(1\)/),
  });

  const restored = await serverForTest({ storage, runJobs: false });
  await expectOnlyLedgerKnows(restored, ana);
  expect((await restored.as(ana.token).get('/sync')).body.code).toBe('account_deleted');
  expect((await receiptOf(restored, receiptId)).status).toBe('wiped');
  expect((await restored.as(ben.token).get('/sync')).body.code).toBe('session_ended');
  const synced = (await (await signInAgain(restored, ben)).get('/sync')).body;
  expect(synced.changes).toHaveLength(3);
  expect(synced.cursor).not.toBe(cursor);
  await assertUsablePhotos(restored.db, ben.id, [...ben.photos, newerPhoto]);
  expect(await tracesOf(restored, [newcomer.id, newcomer.marker])).toEqual([]);
  expect(await fateOf(restored.platform, newcomer.id)).toEqual({ deleted: false, lost: true });
});

test('what was deleted, blocked, unshared or signed out since stays so', async () => {
  const { storage, server, ana, ben, backUpNow } = await serverWithTwo();
  const [forgiven, lostPhone] = [await server.signUp(), await signInAgain(server, ana)];
  const [postPhoto, tipPhoto] = ana.photos;
  const [avatar, keptPhoto] = [await uploadPhoto(ana), await uploadPhoto(ana)];
  const recipe = change(ownRecipes, sampleRecipe({ isPublic: true }));
  await bodyOf(ben.put(`/follows/${ana.user.handle}`));
  const post = await bodyOf(ana.post('/posts', { photoUrl: postPhoto, caption: 'regretted' }));
  await bodyOf(ana.post('/posts', { photoUrl: keptPhoto, caption: 'kept' }));
  await bodyOf(ana.put(TIP, { text: 'regretted', photoUrl: tipPhoto }));
  await bodyOf(ana.patch('/account', { avatarUrl: avatar }));
  await bodyOf(ana.post('/sync', { changes: [recipe] }));
  await bodyOf(ana.put(`/blocks/${forgiven.user.handle}`));
  const backup = await backUpNow();

  await bodyOf(ana.delete(`/posts/${post.id}`));
  await runJobsNow(server);
  await bodyOf(ana.delete(TIP));
  await bodyOf(ana.patch('/account', { avatarUrl: null }));
  const unshared = change(ownRecipes, { ...recipe.data!, isPublic: false }, recipe.id);
  await bodyOf(ana.post('/sync', { changes: [unshared] }));
  await bodyOf(ana.delete(`/blocks/${forgiven.user.handle}`));
  await bodyOf(ana.put(`/blocks/${ben.user.handle}`));
  const { devices } = await bodyOf(ana.get('/account/devices'));
  await bodyOf(ana.delete(`/account/devices/${devices.find(({ current }) => !current).id}`));
  const password = 'a newer password';
  await bodyOf(ana.put('/account/password', { currentPassword: ana.password, password }));
  await server.stop();

  const { restored, said } = await restoreAndServe(backup, storage);

  expect(said).not.toContain('Could not');
  expect(await captionsIn(restored)).toEqual(['kept']);
  expect(await tracesOf(restored, ['regretted'])).not.toContain('table tips');
  const statuses = [postPhoto, tipPhoto, avatar, keptPhoto].map(
    async (url) => (await fetchPhoto(restored, url)).status
  );
  expect(await Promise.all(statuses)).toEqual([404, 404, 404, 200]);
  expect((await signInAgain(restored, { ...ana, password })).user.avatarUrl).toBeNull();
  const blocked = await signInAgain(restored, ben);
  expect((await bodyOf(blocked.get('/feed'))).posts).toEqual([]);
  expect((await blocked.put(`/follows/${ana.user.handle}`)).status).toBe(404);
  const friend = await signInAgain(restored, forgiven);
  await bodyOf(friend.put(`/follows/${ana.user.handle}`));
  expect((await friend.get(`/recipes/${recipe.id}`)).status).toBe(404);
  expect((await restored.as(lostPhone.token).get('/account')).body.code).toBe('device_signed_out');
});

test('someone who was removed from a circle stays out, and its old link stays dead', async () => {
  const { storage, server, ana, ben, backUpNow } = await serverWithTwo();
  const { home, circle, read } = await circleOf([ana, ben, await server.signUp()]);
  const backup = await backUpNow();
  await bodyOf(ana.post(`${home}/remove`, { memberId: ben.id }));
  await server.stop();

  const { restored } = await restoreAndServe(backup, storage);

  expect((await read(await signInAgain(restored, ana))).members).toHaveLength(2);
  expect((await (await signInAgain(restored, ben)).get(home)).body.code).toBe(
    'removed_from_circle'
  );
  const stranger = await restored.signUp();
  expect((await stranger.post('/circles/join', { inviteUrl: circle.inviteUrl })).status).toBe(404);
});

test('what a database never saw is not taken for deleted', async () => {
  const { storage, server, ana, backUpNow } = await serverWithTwo();
  const post = (caption) => bodyOf(ana.post('/posts', { photoUrl: ana.photos[0], caption }));
  const deleted = await post('deleted');
  const older = await backUpNow();
  await post('between');
  const newer = await backUpNow();
  await bodyOf(ana.delete(`/posts/${deleted.id}`));
  await server.stop();

  await restoreInto(storage, older);
  expect(await captionsIn((await restoreAndServe(newer, storage)).restored)).toEqual(['between']);

  const [stale, fresh] = [await storageForTest(), await storageForTest()];
  await cp(older, stale.dataDir, { recursive: true });
  await (await serverForTest({ storage: fresh })).stop();
  for (const [target, why] of [
    [stale, 'older than the backup'],
    [fresh, 'another installation'],
  ] as const) {
    const { restored, said } = await restoreAndServe(newer, target);
    expect(await captionsIn(restored)).toEqual(['between', 'deleted']);
    expect(said).toContain(why);
  }
});

test('of a damaged database, what can be read is carried over, and the rest is named', async () => {
  const { storage, server, ana, ben, backUpNow } = await serverWithTwo();
  await bodyOf(ana.post('/posts', { photoUrl: ana.photos[0], caption: 'saved' }));
  const backup = await backUpNow();
  await bodyOf(ana.put(`/blocks/${ben.user.handle}`));
  await server.stop();
  const old = new Sqlite(sqlitePathIn(storage.dataDir));
  const page = old.prepare(`select rootpage from sqlite_schema where name = 'posts'`).pluck().get();
  old.close();
  const file = await open(sqlitePathIn(storage.dataDir), 'r+');
  await file
    .write(Buffer.alloc(4096, 7), 0, 4096, (Number(page) - 1) * 4096)
    .finally(() => file.close());

  const { restored, said } = await restoreAndServe(backup, storage);

  expect(said).toMatch(/Could not carry over.*: deleted and hidden posts\. /);
  expect(await captionsIn(restored)).toEqual(['saved']);
  expect(await restored.db.selectFrom('blocks').selectAll().execute()).toHaveLength(1);
});

test('on a new disk, the other backups’ ledgers count too, and the limit is said', async () => {
  const { folder, server, ana, ben, backUpNow } = await serverWithTwo();
  const backup = await backUpNow();
  const away = path.join((await storageForTest()).dataDir, 'away');
  await rename(backup, away);
  await leave(ana);
  await backUpNow();
  await server.stop();
  await rename(away, backup);
  const storage = await storageForTest();
  await writeFile(sqlitePathIn(storage.dataDir), 'not a database, and long enough to be read');

  const { restored, said } = await restoreAndServe(backup, storage);

  expect(said).toMatch(/an erasure that reached none of them is undone[^]*could not be read/);
  expect((await fetchPhoto(restored, ben.photos[0])).status).toBe(200);
  await expectOnlyLedgerKnows(restored, ana);
  expect(await readdir(folder)).toHaveLength(2);
});

test('a deletion that was under way keeps its receipt and ends', async () => {
  const { storage, server, ana, backUpNow } = await serverWithTwo();
  const backup = await backUpNow();
  const receiptId = await leave(ana);
  await server.stop();

  const { restored } = await restoreAndServe(backup, storage);

  expect(await receiptOf(restored, receiptId)).toMatchObject({
    status: 'wiped',
    backups: { erased: 1 },
  });
  await expectOnlyLedgerKnows(restored, ana);
});

test('a backup that still owed a confirmation mail is wiped again', async () => {
  const { storage, server, ana, backUpNow } = await serverWithTwo();
  const receiptId = await leave(ana);
  await runJobsNow(server);
  const finished = await server.db.selectFrom('deletions').selectAll().executeTakeFirstOrThrow();
  const owed = { email: ana.email, wipe_by: null, wiped_at: null };
  await server.db.updateTable('deletions').set(owed).execute();
  const backup = await backUpNow();
  await server.db.updateTable('deletions').set(finished).execute();
  await server.stop();

  const { restored } = await restoreAndServe(backup, storage);

  expect((await receiptOf(restored, receiptId)).status).toBe('wiped');
  await expectOnlyLedgerKnows(restored, ana);
});

test('a database copied back by hand is corrected before the server answers', async () => {
  const { storage, server, ana, backUpNow } = await serverWithTwo();
  const backup = await setAside(await backUpNow());
  await leave(ana);
  await runJobsNow(server);
  await server.stop();
  await copyFile(sqlitePathIn(backup), sqlitePathIn(storage.dataDir));

  const restored = await serverForTest({ storage, runJobs: false });

  expect((await restored.as(ana.token).get('/account')).body.code).toBe('account_deleted');
  await runJobsNow(restored);
  await expectOnlyLedgerKnows(restored, ana);
});

test('a restore that fails, early or late, leaves the folder as it was', async () => {
  const { storage, folder, server, ben, backUpNow } = await serverWithTwo();
  await bodyOf(ben.patch('/account', { avatarUrl: ben.photos[0] }));
  const backup = await backUpNow();
  await server.stop();
  const state = async () => [
    await readdir(storage.dataDir, { recursive: true }),
    await readFile(sqlitePathIn(storage.dataDir), 'base64'),
  ];
  const before = await state();
  async function expectRefused(what: string, why: string) {
    await expect(restoreInto(storage, what)).rejects.toThrow(why);
    expect(await state()).toEqual(before);
  }

  await expectRefused(folder, 'not a whole backup');

  const future = await setAside(backup);
  new Sqlite(sqlitePathIn(future)).exec(`insert into migrations values ('next/change')`).close();
  await expectRefused(future, 'from a newer release');

  vi.mocked(statfs).mockResolvedValueOnce({ ...(await statfs(folder)), bavail: 10 });
  await expectRefused(backup, 'MB free');

  vi.mocked(replaceFile).mockImplementationOnce(() => {
    throw new Error('the swap failed');
  });
  await expectRefused(backup, 'the swap failed');

  expect((await (await serverForTest({ storage })).as(ben.token).get('/sync')).status).toBe(200);
});
