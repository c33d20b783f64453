import { favourites } from '@meal-decider/core/places/collections';
import { savedRecipes } from '@meal-decider/core/recipes/collections';
import { expect, it } from 'vitest';

import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';
import { change } from '../sync/testing/changes';
import { favourite } from '../sync/testing/records';

const DAY_MS = 86_400_000;
const server = await serverForFile();

const buy = (account, offerId) => account.post('/entitlement', { offerId });
const held = async (account) => (await account.get('/entitlement')).body;
const daysLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS);

/** In two steps, so that the session stays in use. */
async function letMonthLapse(account) {
  skipAhead(16 * DAY_MS);
  await held(account);
  skipAhead(16 * DAY_MS);
}

it('gives the buyer alone a month or a year, and never shortens it', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await buy(ana, 'monthly');
  await buy(ana, 'monthly');
  expect([28, 29, 30, 31]).toContain(daysLeft(await held(ana)));

  const { body: year } = await buy(ana, 'yearly');
  expect([365, 366]).toContain(daysLeft(year));
  await buy(ana, 'monthly');
  expect(await held(ana)).toEqual({ premium: true, expiresAt: year.expiresAt, source: 'local' });
  expect(await held(ben)).toEqual({ premium: false, expiresAt: null, source: 'none' });
});

it('leaves the free tier after an unknown offer, and after Premium is ended', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  expect((await buy(ana, 'forever')).status).toBe(400);
  expect((await held(ana)).premium).toBe(false);

  await buy(ana, 'yearly');
  await buy(ben, 'yearly');
  await ana.call('DELETE', '/entitlement');
  expect([(await held(ana)).premium, (await held(ben)).premium]).toEqual([false, true]);
});

it.each([
  ['favourites', (id) => change(favourites, favourite(id))],
  [
    'saved recipes',
    (id) => change(savedRecipes, { recipeId: id, title: id, savedAt: new Date().toISOString() }),
  ],
])('lifts the limit of 25 %s, and keeps them after a lapse', async (_name, adding) => {
  const ana = await server.signUp();
  const add = async (...ids) =>
    (await ana.post('/sync', { changes: ids.map(adding) })).body.results.map((r) => r.status);

  const first = await add(...Array.from({ length: 26 }, (_, n) => `item-${n}`));
  expect(first).toEqual([...Array(25).fill('applied'), 'refused']);

  await buy(ana, 'monthly');
  expect(await add('extra')).toEqual(['applied']);

  await letMonthLapse(ana);
  expect(await add('late')).toEqual(['refused']);
  expect((await ana.get('/sync')).body.changes).toHaveLength(26);
});

it.each([
  '/recipes?maxMinutes=30',
  '/recipes?diet=vegan,vegetarian',
  '/recipes?cuisine=italian,thai',
  '/places?lat=0&lng=0&radius=2&openNow=true',
  '/places?lat=0&lng=0&radius=2&cuisine=italian,thai',
])('answers %s only while Premium lasts', async (search) => {
  const ana = await server.signUp();
  expect((await server.get(search)).status).toBe(403);
  expect((await ana.get(search)).status).toBe(403);

  await buy(ana, 'monthly');
  expect((await ana.get(search)).status).toBe(200);

  await letMonthLapse(ana);
  expect(await ana.get(search)).toMatchObject({ status: 403, body: { code: 'premium_required' } });
});
