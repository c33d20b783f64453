import { recipeChoice } from '@meal-decider/core/food/choice';
import { planSlots } from '@meal-decider/core/planner/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import { wheelOptions } from '@meal-decider/core/wheel/collections';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { serverForTest } from '../../testing/fixtures';
import { change } from '../sync/testing/changes';
import { newDevice } from '../sync/testing/device';
import {
  expectOnlyLedgerKnows,
  leave,
  newMarker,
  runJobsNow,
  signUpLeaver,
} from './testing/leaver';
import { exportOf } from './testing/traces';

test('of a deleted author’s shared recipe, others’ slices and slots keep only the title', async () => {
  const server = await serverForTest({ runJobs: false });
  const [author, ben] = [await signUpLeaver(server), await server.signUp()];
  const [id, title] = [randomUUID(), `${newMarker()} pie`];
  const steps = [{ order: 1, text: `Bake the ${author.marker}.` }];
  const recipe = sampleRecipe({ title, steps, photoUrls: author.photos, isPublic: true });
  await author.post('/sync', { changes: [change(ownRecipes, recipe, id)] });

  const choice = recipeChoice((await ben.get(`/recipes/${id}`)).body);
  const slice = { ...choice, wheelId: randomUUID(), position: 0 };
  const slot = { ...choice, date: '2026-03-02', meal: 'dinner', servings: 2 };
  await ben.post('/sync', { changes: [change(wheelOptions, slice), change(planSlots, slot)] });
  const before = await exportOf(ben);

  await leave(author);
  await runJobsNow(server);

  const phone = newDevice();
  await phone.sync(ben);
  expect(await phone.replica.list(wheelOptions)).toMatchObject([{ data: { label: title } }]);
  expect(await phone.replica.list(planSlots)).toMatchObject([{ data: { label: title } }]);
  expect(await exportOf(ben)).toEqual(before);
  // This answer is what makes the app show them as plain text.
  expect((await ben.get(`/recipes/${id}`)).body.code).toBe('recipe_gone');
  await expectOnlyLedgerKnows(server, author);
});
