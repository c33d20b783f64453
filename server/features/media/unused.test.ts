import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { readRecords } from '../sync/queries';
import { change } from '../sync/testing/changes';
import { fetchPhoto, uploadPhoto } from './testing/pictures';

vi.mock('../sync/queries', { spy: true });

const server = await serverForFile({ runJobs: false });

/** Each puts a photo to use, and gives the call that ends that use. */
const USES = {
  async post(person, photoUrl) {
    const { body } = await person.post('/posts', { photoUrl });
    return () => person.delete(`/posts/${body.id}`);
  },
  async tip(person, photoUrl) {
    await person.put('/places/sample-first-pour/tip', { photoUrl });
    return () => person.delete('/places/sample-first-pour/tip');
  },
  async avatar(person, avatarUrl) {
    await person.patch('/account', { avatarUrl });
    return () => person.patch('/account', { avatarUrl: null });
  },
  async recipe(person, photoUrl) {
    const id = randomUUID();
    const save = (photoUrls) =>
      person.post('/sync', { changes: [change(ownRecipes, sampleRecipe({ photoUrls }), id)] });
    await save([photoUrl]);
    return () => save([]);
  },
};

const kinds = Object.keys(USES);
const pairs = kinds.flatMap((a) => kinds.filter((b) => b !== a).map((b) => [a, b]));

test.each(pairs)('a photo outlives its %s while its %s shows it', async (first, last) => {
  const person = await server.signUp();
  const url = await uploadPhoto(person);
  const [dropFirst, dropLast] = [await USES[first](person, url), await USES[last](person, url)];
  await dropFirst();
  expect((await fetchPhoto(server, url)).status).toBe(200);
  await dropLast();
  expect((await fetchPhoto(server, url)).status).toBe(404);
});

test('deleting many recipes in one sync reads the others once, and spares a shared photo', async () => {
  const person = await server.signUp();
  const [shared, own] = [await uploadPhoto(person), await uploadPhoto(person)];
  const recipeWith = (...photoUrls) => change(ownRecipes, sampleRecipe({ photoUrls }));
  const doomed = Array.from({ length: 20 }, () => recipeWith(shared, own));
  await person.post('/sync', { changes: [...doomed, recipeWith(shared)] });

  vi.mocked(readRecords).mockClear();
  await person.post('/sync', { changes: doomed.map(({ id }) => change(ownRecipes, null, id)) });

  const reads = vi.mocked(readRecords).mock.calls;
  expect(reads.filter(([, , collection]) => collection === ownRecipes)).toHaveLength(1);
  expect((await fetchPhoto(server, shared)).status).toBe(200);
  expect((await fetchPhoto(server, own)).status).toBe(404);
});
