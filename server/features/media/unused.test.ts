import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { change } from '../sync/testing/changes';
import { fetchPhoto, uploadPhoto } from './testing/pictures';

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
