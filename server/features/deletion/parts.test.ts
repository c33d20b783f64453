import { budgets } from '@meal-decider/core/budget/collections';
import { DATA_PARTS } from '@meal-decider/core/deletion/parts';
import { photoIdOf } from '@meal-decider/core/media/photo';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { wheels } from '@meal-decider/core/wheel/collections';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { FEATURES } from '..';
import { MINUTE } from '../../platform/durations';
import { serverForFile, serverForTest } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { fetchPhoto } from '../media/testing/pictures';
import { change } from '../sync/testing/changes';
import { ownRecipe } from '../sync/testing/records';
import { holdingsOf } from './declarations';
import { eraseFrom } from './erase';
import { applyLedger } from './hide';
import { addToLedger } from './ledger';
import { busyServer } from './testing/busy-server';
import {
  erase,
  expectOnlyLedgerKnows,
  FINAL_STATUS,
  leave,
  receiptOf,
  runJobsNow,
  signUpLeaver,
} from './testing/leaver';
import { exportOf, tracesOf } from './testing/traces';

const PLACE = '/places/sample-corner-canteen';
const server = await serverForFile({ runJobs: false });

const previewOf = async (account) => (await account.get('/account/deletion-preview')).body.erased;
const synced = async (account) => (await account.get('/sync')).body;
const namesIn = ({ changes }) => changes.map(({ data }) => data.name ?? data.title ?? data.month);

test(
  'each part of a busy account goes without a trace, and takes nothing else with it',
  async () => {
    const { server, people } = await busyServer(10);
    const [ana, stranger] = [people[0], people[5]];
    const strangersExport = await exportOf(stranger);

    for (const part of DATA_PARTS) {
      const marker = ana.markerOf(part);
      const [before, preview] = [await exportOf(ana), await previewOf(ana)];
      const counted = preview.filter((holding) => holding.part === part);
      expect(await tracesOf(server, [marker]), part).not.toEqual([]);

      const receiptId = await erase(ana, part);
      await runJobsNow(server);

      const records = counted.reduce((sum, { count }) => sum + count, 0);
      expect(await receiptOf(server, receiptId)).toMatchObject({
        status: FINAL_STATUS,
        part,
        records,
      });
      expect(await tracesOf(server, [marker]), part).toEqual([]);
      const after = await exportOf(ana);
      for (const holding of holdingsOf(FEATURES).filter(({ key }) => key !== 'photos')) {
        const file = `${holding.key}.json`;
        expect(after[file], `${file} after ${part}`).toEqual(
          holding.part === part ? [] : before[file]
        );
      }
      const otherPhotos = before['photos.json'].filter(
        ({ file }) => !before[file].includes(marker)
      );
      expect(after['photos.json'], `photos after ${part}`).toEqual(otherPhotos);
    }
    expect(await exportOf(stranger)).toEqual(strangersExport);

    await leave(ana);
    await runJobsNow(server);
    await expectOnlyLedgerKnows(server, ana);
  },
  5 * MINUTE
);

test('an offline device cannot bring the part back, and what is made afterwards stays', async () => {
  const ana = await signUpLeaver(server, 0);
  const ahead = change(wheels, { name: 'From a fast clock' }, randomUUID(), Date.now() + 1500);
  const [old, recipeId] = [
    change(wheels, { name: 'Old' }, randomUUID(), Date.now() - 1),
    randomUUID(),
  ];
  const unsentLimit = change(budgets, { month: '2026-06', limit: 300 });
  await ana.post('/sync', { changes: [old, ahead] });
  const receipts = [
    await erase(ana, 'wheels'),
    await erase(ana, 'recipes'),
    await erase(ana, 'social'),
  ];
  const { hiddenAt } = await receiptOf(server, receipts[0]);
  expect(namesIn(await synced(ana))).not.toContain('Old');

  // All of this arrives before the job has run.
  const joined = change(wheels, { name: 'Joined' }, randomUUID(), Date.parse(hiddenAt));
  const shared = change(
    ownRecipes,
    { ...ownRecipe('New', [ana.photos[0]]), isPublic: true },
    recipeId
  );
  const { results } = await bodyOf(
    ana.post('/sync', { changes: [old, unsentLimit, joined, shared] })
  );
  await bodyOf(ana.post('/posts', { photoUrl: ana.photos[1], caption: 'Afterwards' }));
  await runJobsNow(server);

  expect(results).toMatchObject([
    { status: 'refused', code: 'part_erased', erasedAt: hiddenAt },
    ...Array(3).fill({ status: 'applied' }),
  ]);
  const page = await synced(ana);
  expect(namesIn(page)).toEqual(['2026-06', 'Joined', 'New']);
  expect(page.erased.wheels).toBe(hiddenAt);
  expect((await server.get(`/recipes/${recipeId}`)).status).toBe(200);
  expect((await exportOf(ana))['posts.json']).toMatchObject([{ caption: 'Afterwards' }]);
  const totals = server.db
    .selectFrom('sync_totals')
    .select('records')
    .where('user_id', '=', ana.id);
  expect(await totals.execute()).toEqual([{ records: 3 }]);
});

test('a photo that another part shows stays until that part goes too', async () => {
  const ana = await signUpLeaver(server, 0);
  const [photoUrl] = ana.photos;
  await ana.post('/sync', { changes: [change(ownRecipes, ownRecipe('Pie', [photoUrl]))] });
  await ana.post('/posts', { photoUrl, caption: 'Pie' });

  for (const [part, status] of [
    ['social', 200],
    ['recipes', 404],
  ] as const) {
    await erase(ana, part);
    await runJobsNow(server);
    expect((await fetchPhoto(server, photoUrl)).status, part).toBe(status);
  }
});

test('an erasure that fails half-way says so, and resumes without taking what is new', async () => {
  const ana = await signUpLeaver(server, 0);
  const [oldPhoto, newPhoto] = ana.photos;
  await ana.post('/sync', {
    changes: [change(ownRecipes, ownRecipe(`${ana.marker} pie`, [oldPhoto]))],
  });
  const outage = vi.spyOn(server.platform.files, 'delete').mockRejectedValue(new Error('down'));
  const receiptId = await erase(ana, 'recipes');
  await runJobsNow(server);
  expect((await receiptOf(server, receiptId)).status).toBe('hidden');
  await ana.post('/sync', { changes: [change(ownRecipes, ownRecipe('New', [newPhoto]))] });

  outage.mockRestore();
  await runJobsNow(server);

  expect(await receiptOf(server, receiptId)).toMatchObject({ status: FINAL_STATUS, records: 1 });
  expect(await tracesOf(server, [`${ana.marker} pie`, photoIdOf(oldPhoto)])).toEqual([]);
  expect(namesIn(await synced(ana))).toEqual(['New']);
  expect((await fetchPhoto(server, newPhoto)).status).toBe(200);
});

test('erasing every part lifts no block and no moderation hold', async () => {
  const [ana, blocker, blocked, third] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const tip = await bodyOf(ana.put(`${PLACE}/tip`, { text: 'Rude' }));
  for (const reporter of [blocker, blocked, third])
    await bodyOf(reporter.post('/reports', { kind: 'tip', id: tip.id }));
  await bodyOf(blocker.put(`/blocks/${ana.user.handle}`));
  await bodyOf(ana.put(`/blocks/${blocked.user.handle}`));

  for (const part of DATA_PARTS) await erase(ana, part);
  await runJobsNow(server);

  expect((await ana.put(`/follows/${blocker.user.handle}`)).status).toBe(404);
  expect((await blocked.put(`/follows/${ana.user.handle}`)).status).toBe(404);
  expect(await bodyOf(ana.put(`${PLACE}/tip`, { text: 'Rude' }))).toMatchObject({ hidden: true });
});

test.each([
  ['wheels', { password: 'not the password' }, 403],
  ['wheels', {}, 400],
  ['account', { password: 'correct horse battery' }, 400],
])('erasing %s with %o answers %i and erases nothing', async (part, proof, status) => {
  const ana = await signUpLeaver(server);
  expect((await ana.delete(`/account/data/${part}`, proof)).status).toBe(status);
  await runJobsNow(server);
  expect((await synced(ana)).changes).toHaveLength(3);
});

test('a database that has not heard of an erasure in the ledger carries it out, once', async () => {
  const server = await serverForTest({ runJobs: false });
  const ana = await signUpLeaver(server);
  const erasure = { userId: ana.id, only: { part: 'wheels', at: Date.now() } } as const;
  await addToLedger(server.platform.files, erasure);

  await applyLedger(server.platform);
  await runJobsNow(server);
  await ana.post('/sync', { changes: [change(wheels, { name: 'New' })] });
  await applyLedger(server.platform);
  await eraseFrom(server.platform, erasure);
  await runJobsNow(server);

  expect(namesIn(await synced(ana))).toEqual(['New']);
  expect(await server.db.selectFrom('deletions').select('part').execute()).toEqual([
    { part: 'wheels' },
  ]);
});
