import { afterAll, expect, test, vi } from 'vitest';

import { lobbyOf } from './features/groups/testing/lobby';
import { fetchPhoto, keysIn, uploadPhoto } from './features/media/testing/pictures';
import { s3Store } from './platform/files/s3';
import { readSettings } from './platform/settings';
import { accountAt, PASSWORD } from './testing/client';
import { serverForTest, storageForTest } from './testing/fixtures';
import { spawnServer } from './testing/process';
import { createBucket } from './testing/s3';
import { createStorage } from './testing/storage';

const [storage, bucket] = [await createStorage(), await createBucket()];
// Both start at once on an empty database, and share no folder.
const [first, second] = await Promise.all(
  ['first', 'second'].map((name) =>
    spawnServer({ ...storage.env, ...bucket, DATA_DIR: `${storage.dataDir}/${name}` })
  )
);
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await storage.remove();
});

test('a spin on one server wakes a member who waits on the other', async () => {
  const [host, guest] = [await first.signUp(), await second.signUp()];
  const { at, state } = await lobbyOf([host, guest], ['Tacos', 'Sushi']);
  const held = guest.get(`${at}?after=${state.version}`);
  await guest.get(at);
  const spun = (await host.post(`${at}/spin`)).body;
  const seen = (await held).body;
  expect(seen).toMatchObject({
    status: 'spun',
    resultPickId: spun.resultPickId,
    revealAt: spun.revealAt,
  });
});

test('a token that is ended on one server is dead on the other at once', async () => {
  const here = await first.signUp();
  const there = accountAt(second.url, here);
  expect((await there.get('/account')).status).toBe(200);
  await here.post('/auth/logout');
  expect((await there.get('/account')).status).toBe(401);
});

test('wrong passwords are counted across both', async () => {
  const { email } = await first.signUp();
  const guesses = await Promise.all(
    Array.from({ length: 16 }, (_, n) =>
      [first, second][n % 2].post('/auth/login', { email, password: 'a guess' })
    )
  );
  expect(guesses.filter(({ status }) => status === 403)).toHaveLength(10);
});

test('a photo is served by both, and deletion empties the bucket of it', async () => {
  const files = s3Store(readSettings(bucket).s3!);
  const here = await first.signUp();
  const url = await uploadPhoto(here);
  expect((await fetchPhoto(second, url)).status).toBe(200);
  expect(await keysIn(files, 'photos')).toHaveLength(2);

  const { receiptId } = (await second.as(here.token).delete('/account', { password: PASSWORD }))
    .body;
  expect((await fetchPhoto(first, url)).status).toBe(404);
  expect((await here.get('/account')).body.code).toBe('account_deleted');
  await expect
    .poll(async () => (await first.get(`/deletions/${receiptId}`)).body.status)
    .toBe('erased');
  expect(await keysIn(files, '')).toEqual([expect.stringMatching(/^ledger\//), 'store-id']);
});

test('each job runs once, and an event reaches the other server without a poll', async () => {
  // A chore waits until both servers have one, so that the quicker cannot take them all.
  const workers = new Set();
  const run = async (platform, _payload) => {
    workers.add(platform);
    await vi.waitUntil(() => workers.size === 2, 15_000);
  };
  const job = { kind: 'chore', run: vi.fn(run) };
  const options = { storage: await storageForTest(), features: [{ name: 'chores', jobs: [job] }] };
  const [one, other] = [await serverForTest(options), await serverForTest(options)];
  const heard = new Promise<void>((resolve) => other.platform.events.subscribe('queued', resolve));
  const numbers = Array.from({ length: 60 }, (_, n) => n);
  await one.platform.transact(async (trx) => {
    for (const n of numbers) await one.platform.jobs.enqueue(trx, job, n);
    await one.platform.events.publish(trx, 'queued');
  });
  await heard;

  await expect
    .poll(() => one.db.selectFrom('jobs').select('id').where('kind', '=', 'chore').execute())
    .toEqual([]);
  expect(job.run.mock.calls.map(([, n]) => n).sort((a, b) => a - b)).toEqual(numbers);
  expect(workers.size).toBe(2);
});
