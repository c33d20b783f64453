import { favourites } from '@meal-decider/core/places/collections';
import { savedRecipes } from '@meal-decider/core/recipes/collections';
import { retryRefused } from '@meal-decider/core/sync/queue';
import { expect, it } from 'vitest';

import { FEATURES } from '..';
import { serverForFile } from '../../testing/fixtures';
import { countRecords } from './queries';
import { tierRules } from './rules';
import { change } from './testing/changes';
import { newDevice } from './testing/device';
import { favourite } from './testing/records';

const subscribers = new Set<string>();
const recordHooks = tierRules(async (_db, userId) =>
  subscribers.has(userId) ? 'premium' : 'free'
);
const server = await serverForFile({
  features: FEATURES.map((feature) =>
    feature.name === 'billing' ? { ...feature, recordHooks } : feature
  ),
});
const places = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, n) => favourite(`${prefix}-${n}`));

it('offers back the signed-out favourites that pass the free limit, until Premium takes them', async () => {
  const ana = await server.signUp();
  await ana.post('/sync', { changes: places('held', 23).map((data) => change(favourites, data)) });
  const phone = newDevice();
  for (const data of places('local', 5)) await phone.save(favourites, data.placeId, data);
  await phone.sync(ana);
  expect(await phone.replica.list(favourites)).toHaveLength(25);
  const refused = await phone.refused();
  expect(refused.map(({ message }) => message)).toEqual(
    Array(3).fill(expect.stringContaining('25 favourite'))
  );

  subscribers.add(ana.id);
  await retryRefused(phone.replica, refused);
  await phone.sync(ana);
  expect(await countRecords(server.db, ana.id, favourites)).toBe(28);

  subscribers.delete(ana.id);
  const saved = { recipeId: 'pie', title: 'Pie', savedAt: new Date().toISOString() };
  const { body } = await ana.post('/sync', {
    changes: [
      change(favourites, favourite('one-more')),
      change(favourites, favourite('held-0', 'Renamed')),
      change(savedRecipes, saved),
    ],
  });
  expect(body.results).toMatchObject([
    { status: 'refused' },
    { status: 'applied' },
    { status: 'applied' },
  ]);
});

it('lets a full account swap one favourite for another while offline', async () => {
  const ana = await server.signUp();
  await ana.post('/sync', { changes: places('held', 25).map((data) => change(favourites, data)) });
  const phone = newDevice();
  await phone.sync(ana);
  await phone.save(favourites, 'new', favourite('new'));
  await phone.remove(favourites, 'held-7');
  await phone.sync(ana);
  expect(await phone.queue()).toMatchObject({ waiting: 0, refused: 0 });
  expect(await countRecords(server.db, ana.id, favourites)).toBe(25);
});
