import { expect, test, vi } from 'vitest';

import { FEATURES } from '../../features';
import { serverForFile, serverForTest, storageForTest } from '../../testing/fixtures';
import { gate } from '../../testing/gate';
import { batchReads } from './batch-reads';

const server = await serverForFile();
const { platform, db } = server;

const rename = (on, id, display_name) =>
  on.updateTable('users').set({ display_name }).where('id', '=', id).execute();
const nameOf = async (on, id) =>
  (await on.selectFrom('users').select('display_name').where('id', '=', id).executeTakeFirst())
    .display_name;

test('writes on behalf of one account take turns', async () => {
  const { id } = await server.signUp({ displayName: '0' });
  const addOne = () =>
    platform.writeAs(id, async (trx) => rename(trx, id, String(Number(await nameOf(trx, id)) + 1)));
  await Promise.all(Array.from({ length: 30 }, addOne));
  expect(await nameOf(db, id)).toBe('30');
});

test('a write that waits behind the start of a deletion is refused', async () => {
  const { id } = await server.signUp();
  const held = gate();
  const deletion = platform.writeAs(id, async (trx) => {
    await trx.updateTable('users').set({ deleting_at: 1 }).where('id', '=', id).execute();
    await held.pass();
  });
  await held.reached;
  const work = vi.fn();
  const late = platform.writeAs(id, work).catch((error) => error);
  held.open();
  await deletion;
  expect(await late).toMatchObject({ status: 401, code: 'account_deleted' });
  expect(work).not.toHaveBeenCalled();
});

test('a failed transaction is never seen, and sends no event', async () => {
  const { id } = await server.signUp({ displayName: 'Before' });
  const heard = vi.fn();
  platform.events.subscribe('renamed', heard);
  const failing = platform.transact(async (trx) => {
    await rename(trx, id, 'During');
    await platform.events.publish(trx, 'renamed');
    throw new Error(await nameOf(db, id));
  });
  await expect(failing).rejects.toThrow('Before');
  expect([await nameOf(db, id), heard.mock.calls.length]).toEqual(['Before', 0]);
  await platform.transact((trx) => platform.events.publish(trx, 'renamed'));
  expect(heard).toHaveBeenCalled();
});

test('transactions that lock in opposite orders both finish', async () => {
  const [a, b] = [await server.signUp(), await server.signUp()];
  const cross = (first, second) =>
    platform.writeAs(first.id, async (trx) => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      await rename(trx, second.id, 'Crossed');
    });
  await Promise.all([cross(a, b), cross(b, a)]);
  expect([await nameOf(db, a.id), await nameOf(db, b.id)]).toEqual(['Crossed', 'Crossed']);
});

test('a failed migration leaves nothing, and a database from a newer release is refused', async () => {
  const storage = await storageForTest();
  const create = {
    name: 'create',
    up: ({ schema }) => schema.createTable('extra').addColumn('id', 'text').execute(),
  };
  const broken = { name: 'broken', up: () => Promise.reject(new Error('broken')) };
  const start = (...migrations) =>
    serverForTest({ storage, features: [...FEATURES, { name: 'extra', migrations }] });

  await expect(start(create, broken)).rejects.toThrow('broken');
  await (await start(create)).stop();
  await expect(start()).rejects.toThrow(
    'The database is from a newer release (it has extra/create).'
  );
});

test('batched look-ups share a query, but never one that began before they asked', async () => {
  const held = gate();
  const batches = [];
  const read = batchReads(async (keys) => {
    const turn = batches.push(keys);
    await held.pass();
    return new Map(keys.map((key) => [key, `${key}${turn}`]));
  });
  const early = [read('a'), read('b'), read('a')];
  await held.reached;
  const late = read('a');
  held.open();
  expect(await Promise.all([...early, late])).toEqual(['a1', 'b1', 'a1', 'a2']);
});
