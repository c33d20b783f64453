import { budgets } from '@meal-decider/core/budget/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import { wheels } from '@meal-decider/core/wheel/collections';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';

import { accountAt, type Account } from '../../testing/client';
import { serverForFile, serverForTest, storageForTest } from '../../testing/fixtures';
import { spawnServer } from '../../testing/process';
import { change } from './testing/changes';
import { ownRecipe } from './testing/records';

const server = await serverForFile();
const push = async (account: Account, ...changes: unknown[]) =>
  (await account.post('/sync', { changes })).body.results;
const manyWheels = (count: number) =>
  Array.from({ length: count }, () => change(wheels, { name: 'W' }));

async function pages(account: Account) {
  const all = [];
  for (let since = '', more = true; more;) {
    const { body } = await account.get(`/sync?since=${since}`);
    all.push(body);
    ({ cursor: since, more } = body);
  }
  return all;
}

describe('POST /sync', () => {
  it('lets the last write win, and takes a replay without a new change', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    const newer = change(wheels, { name: '  Newer ' }, id, 2000);
    expect(await push(ana, newer, change(wheels, { name: 'Older' }, id, 1000))).toEqual([
      { status: 'applied' },
      { status: 'stale', current: { updatedAt: newer.updatedAt, data: { name: 'Newer' } } },
    ]);
    const { cursor } = (await ana.get('/sync')).body;
    expect(await push(ana, newer)).toEqual([{ status: 'applied' }]);
    expect((await ana.get(`/sync?since=${cursor}`)).body).toMatchObject({ changes: [], cursor });
  });

  it('keeps a deletion as an empty marker that an older edit cannot undo', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    await push(ana, change(wheels, { name: 'Secret' }, id, 1000), change(wheels, null, id, 3000));
    expect(await push(ana, change(wheels, { name: 'Back' }, id, 2000))).toMatchObject([
      { status: 'stale' },
    ]);
    expect((await ana.get('/sync')).body.changes).toEqual([change(wheels, null, id, 3000)]);
  });

  it('keeps each account’s records apart, even under one id', async () => {
    const [ana, ben, id] = [await server.signUp(), await server.signUp(), randomUUID()];
    await push(ana, change(wheels, { name: 'Ana’s' }, id));
    expect((await ben.get('/sync')).body.changes).toEqual([]);
    await push(ben, change(wheels, null, id));
    expect((await ana.get('/sync')).body.changes).toMatchObject([{ data: { name: 'Ana’s' } }]);
    expect((await server.get('/sync')).status).toBe(401);
  });

  const good = change(wheels, { name: 'Good' });
  const longSteps = Array.from({ length: 60 }, (_, n) => ({
    order: n + 1,
    text: '食'.repeat(2000),
  }));
  it.each([
    [{ ...good, collection: 'constructor' }, 'does not keep'],
    [{ ...good, id: 'one' }, 'must be a UUID'],
    [{ ...good, updatedAt: 'yesterday' }, 'ISO 8601'],
    [{ ...good, data: undefined }, 'Check “data”'],
    [change(wheels, { name: 'x'.repeat(41) }), 'at most 40 characters'],
    [change(wheels, { name: 'Fast' }, randomUUID(), Date.now() + 3_600_000), 'in the future'],
    [change(budgets, { month: '2026-03', limit: 5 }, '2026-04'), 'must be “2026-03”'],
    [change(ownRecipes, { ...ownRecipe('Long'), steps: longSteps }), '256 kB'],
  ])('refuses bad change %# alone, and says why', async (bad, message) => {
    expect(await push(await server.signUp(), bad, good)).toMatchObject([
      { status: 'refused', message: expect.stringContaining(message) },
      { status: 'applied' },
    ]);
  });

  it('refuses too long a batch', async () => {
    const answer = await (await server.signUp()).post('/sync', { changes: manyWheels(501) });
    expect(answer).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('500') },
    });
  });

  it('takes no new record into a full account, but still edits and deletions', async () => {
    const ana = await server.signUp();
    await push(ana, good);
    const full = { records: SYNC_LIMITS.accountRecords };
    await server.db.updateTable('sync_totals').set(full).where('user_id', '=', ana.id).execute();
    const results = await push(ana, ...manyWheels(1), change(wheels, null, good.id));
    expect(results).toMatchObject([{ code: 'account_full' }, { status: 'applied' }]);
  });
});

describe('GET /sync', () => {
  it('pages through batches that were sent at the same time, missing none', async () => {
    const ana = await server.signUp();
    await Promise.all([500, 500, 100].map((count) => push(ana, ...manyWheels(count))));
    expect((await pages(ana)).map(({ changes }) => changes.length)).toEqual([1000, 100]);
  });

  it('ends a page early when its records are large', async () => {
    const ana = await server.signUp();
    const steps = Array.from({ length: 40 }, (_, n) => ({ order: n + 1, text: '食'.repeat(2000) }));
    for (let n = 0; n < 5; n++)
      await push(ana, change(ownRecipes, { ...ownRecipe('Long'), steps }));
    expect((await pages(ana)).map(({ changes }) => changes.length)).toEqual([4, 1]);
  });

  it('starts again for a cursor that is ahead of the account, and refuses a malformed one', async () => {
    const ana = await server.signUp();
    const { cursor } = (await ana.get('/sync')).body;
    expect((await ana.get(`/sync?since=${cursor}`)).body.fromStart).toBe(false);
    expect((await ana.get(`/sync?since=${cursor}9`)).body.fromStart).toBe(true);
    expect((await ana.get('/sync?since=soon')).status).toBe(400);
  });
});

it('will not serve records of another format', async () => {
  const storage = await storageForTest();
  const first = await serverForTest({ storage });
  await first.db.updateTable('sync_state').set({ format: 2 }).execute();
  await first.stop();
  await expect(spawnServer(storage.env)).rejects.toThrow('The records are in format 2');
}, 60_000);

it('loses nothing that it acknowledged when it is killed mid-sync', async () => {
  const storage = await storageForTest();
  const doomed = await spawnServer(storage.env);
  onTestFinished(async () => void (await doomed.stop('SIGKILL')));
  const ana = await doomed.signUp();
  const acknowledged: string[] = [];
  async function sendUntilItDies() {
    for (;;) {
      const changes = manyWheels(50);
      expect(await push(ana, ...changes)).toEqual(changes.map(() => ({ status: 'applied' })));
      if (acknowledged.push(...changes.map(({ id }) => id)) >= 500) void doomed.stop('SIGKILL');
    }
  }
  await Promise.allSettled([1, 2, 3, 4].map(sendUntilItDies));
  expect(acknowledged.length).toBeGreaterThanOrEqual(500);
  await doomed.exited;

  const { url } = await serverForTest({ storage });
  const held = (await pages(accountAt(url, ana))).flatMap(({ changes }) => changes);
  expect(held.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
}, 60_000);
