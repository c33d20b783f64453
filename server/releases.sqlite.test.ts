import { budgets, expenses } from '@meal-decider/core/budget/collections';
import { favourites } from '@meal-decider/core/places/collections';
import { groceryItems, planSlots } from '@meal-decider/core/planner/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { spinResults, wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { sendImport } from './features/deletion/testing/zips';
import { labelsOf, namesOf } from './features/groups/testing/lobby';
import { fetchPhoto } from './features/media/testing/pictures';
import { newDevice } from './features/sync/testing/device';
import { HOUR } from './platform/durations';
import { accountAt, PASSWORD } from './testing/client';
import { serverForTest, storageForTest } from './testing/fixtures';
import { bodyOf } from './testing/household';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

async function expectHousehold({ replica }: ReturnType<typeof newDevice>, wheelNames: string[]) {
  const held = async (collection) =>
    (await replica.list<Record<string, unknown>>(collection)).map(({ data }) => data);
  const valuesOf = async (collection, field) =>
    (await held(collection)).map((data) => data[field]).sort();
  expect(await valuesOf(wheels, 'name')).toEqual(wheelNames);
  expect(await valuesOf(wheelOptions, 'label')).toEqual(['Crème brûlée']);
  expect(await valuesOf(spinResults, 'spunAt')).toEqual(['2026-06-01T17:00:00.000Z']);
  expect(await valuesOf(planSlots, 'meal')).toEqual(['breakfast', 'dinner', 'lunch']);
  expect(await valuesOf(groceryItems, 'name')).toEqual([
    'Apples',
    'Coffee',
    'Eggs',
    'Milk',
    'Rye bread',
  ]);
  expect(await valuesOf(ownRecipes, 'title')).toEqual(['Pea soup']);
  expect(await held(favourites)).toMatchObject([{ placeSnapshot: { name: 'Corner café' } }]);
  expect(await held(expenses)).toMatchObject([{ amount: 12.5, date: '2026-06-01' }]);
  expect(await held(budgets)).toMatchObject([{ month: '2026-06', limit: 300 }]);
  expect(await held(settings)).toMatchObject([{ key: 'currency', value: 'EUR' }]);
}

describe.each(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const read = (name: string) =>
    JSON.parse(readFileSync(path.join(FIXTURES, release, name), 'utf8'));
  const { madeAt, groupCode, placeId, circleId } = read('facts.json');

  // The clock stays on the fixture's own day, so that Premium and the group never run out.
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(madeAt) + HOUR, shouldAdvanceTime: true });
  });
  afterEach(() => void vi.useRealTimers());

  async function openServer() {
    const storage = await storageForTest();
    await cp(path.join(FIXTURES, release, 'data'), storage.dataDir, { recursive: true });
    const server = await serverForTest({ storage, runJobs: false });
    const signIn = async (email: string) =>
      accountAt(
        server.url,
        await bodyOf(server.post('/auth/login', { email, password: PASSWORD }))
      );
    return { aino: await signIn('aino@example.com'), sam: await signIn('sam@example.com') };
  }

  function openDevice() {
    const device = newDevice();
    for (const [key, text] of Object.entries<string>(read('device.json')))
      device.disk.values.set(key, text);
    return device;
  }

  test('the database keeps its accounts, Premium, group, tip, post and photo', async () => {
    const { aino, sam } = await openServer();
    expect(aino.user).toMatchObject({ displayName: 'Aino Mäkelä', handle: 'aino' });
    expect(await bodyOf(aino.get('/entitlement'))).toMatchObject({ premium: true });
    const group = await bodyOf(sam.get(`/groups/${groupCode}`));
    expect(namesOf(group)).toEqual(['Aino Mäkelä', 'Sam']);
    expect(labelsOf(group).sort()).toEqual(['Ramen', 'Tacos']);
    const { tips } = await bodyOf(sam.get(`/places/${placeId}/tips`));
    expect(tips).toContainEqual(expect.objectContaining({ text: 'Good soup', rating: 8 }));
    const { posts } = await bodyOf(sam.get('/feed'));
    expect(posts).toMatchObject([{ caption: 'Thursday’s soup', placeId }]);
    const photo = await bodyOf(fetchPhoto(sam, posts[0].photoUrl));
    expect(await sharp(photo).metadata()).toMatchObject({ width: 8, height: 8 });
  });

  if (circleId)
    test('the database keeps its circle and its erased part, and the export imports', async () => {
      const { sam } = await openServer();
      const circle = await bodyOf(sam.get(`/circles/${circleId}`));
      expect(circle).toMatchObject({ name: 'Home', members: [{ wins: 1 }, { wins: 1 }] });
      expect(circle.nextSpinAt).not.toBeNull();
      expect(await bodyOf(sam.get(`/circles/${circleId}/usuals`))).toMatchObject({ standIn: true });
      expect(Object.keys((await bodyOf(sam.get('/sync'))).erased)).toEqual(['budget']);

      await bodyOf(sendImport(sam, readFileSync(path.join(FIXTURES, release, 'export.zip'))));
      const device = newDevice();
      await device.sync(sam);
      expect(await device.replica.list(ownRecipes)).toMatchObject([
        { data: { title: 'Pea soup' } },
      ]);
    });

  test('the device keeps its records and its unsent edit', async () => {
    const device = openDevice();
    await device.signIn((await openServer()).aino.id);
    await expectHousehold(device, ['Made offline', 'Weeknights']);
  });

  if (release === '0.1.0')
    test('the device fetches again what that release’s cursor had passed over', async () => {
      const { aino } = await openServer();
      const device = openDevice();
      for (const key of device.disk.values.keys()) {
        if (key.includes('/favourites/')) device.disk.values.delete(key);
      }
      const sent: unknown[] = [];
      await device.sync(aino, (real) => ({
        push: (changes) => (sent.push(...changes), real.push(changes)),
      }));
      await expectHousehold(device, ['Made offline', 'Weeknights']);
      expect(sent).toMatchObject([{ data: { name: 'Made offline' } }]);
    });

  test('the device sends that edit, and a new device then receives everything', async () => {
    const { aino } = await openServer();
    await openDevice().sync(aino);
    const fresh = newDevice();
    await fresh.sync(aino);
    await expectHousehold(fresh, ['Made offline', 'Weeknights']);
  });
});
