import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { fetchPhoto, uploadPhoto } from '../media/testing/pictures';
import { change } from '../sync/testing/changes';

const server = await serverForFile();

describe('the catalogue', () => {
  test('its pages hold every recipe once, for a stranger too', async () => {
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await server.get(`/recipes?cursor=${cursor}`);
      expect(body.total).toBe(SEED_RECIPES.length);
      ids.push(...body.recipes.map(({ id }) => id));
      cursor = body.cursor;
    }
    expect(ids.sort()).toEqual(SEED_RECIPES.map(({ id }) => id).sort());
  });

  test('a search with one cuisine and one diet is free, and ignores case and accents', async () => {
    const { body } = await server.get('/recipes?q=CHÍCKPEA+curry&cuisine=Indian&diet=vegan');
    expect(body.recipes[0].id).toBe('chickpea-curry');
    expect(body.recipes.every(({ dietTags }) => dietTags.includes('vegan'))).toBe(true);
  });

  test.each(['cuisine=indian,italian', 'diet=vegan&diet=gluten-free', 'maxMinutes=30'])(
    '%s needs Premium',
    async (query) => {
      const ana = await server.signUp();
      for (const caller of [server, ana]) {
        expect(await caller.get(`/recipes?${query}`)).toMatchObject({
          status: 403,
          body: { code: 'premium_required' },
        });
      }
    }
  );

  test.each([
    ['diet=carnivore', 'Choose a diet'],
    ['maxMinutes=soon', 'Minutes must be'],
    ['cursor=-1', 'not a page'],
  ])('%s is refused with its cause', async (query, cause) => {
    const { status, body } = await server.get(`/recipes?${query}`);
    expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
  });
});

describe('an own recipe', () => {
  const write = async (author, id, changes) => {
    const data = changes && sampleRecipe(changes);
    const { body } = await author.post('/sync', { changes: [change(ownRecipes, data, id)] });
    return body.results[0].status;
  };
  /** Its title as a stranger sees it, by both routes. */
  async function seen(id) {
    const one = await server.get(`/recipes/${id}`);
    const many = await server.post('/recipes/lookup', { ids: [id, 'no-such-recipe'] });
    expect(many.body.recipes).toEqual(one.status === 200 ? [one.body] : []);
    return one.body.title ?? one.status;
  }

  test('is private until shared, follows edits, and goes when unshared or deleted', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    await write(ana, id, { title: 'Secret', isPublic: undefined });
    expect(await seen(id)).toBe(404);
    expect((await ana.get(`/recipes/${id}`)).body).toMatchObject({
      title: 'Secret',
      authorId: ana.id,
    });
    expect((await (await server.signUp()).get(`/recipes/${id}`)).status).toBe(404);

    await write(ana, id, { title: 'Zzzoup', isPublic: true });
    expect(await seen(id)).toBe('Zzzoup');
    expect((await server.get('/recipes?q=zzzoup')).body.total).toBe(0);
    await write(ana, id, { isPublic: false });
    expect(await seen(id)).toBe(404);
    await write(ana, id, { title: 'Back', isPublic: true });
    expect(await seen(id)).toBe('Back');
    await write(ana, id, null);
    expect(await seen(id)).toBe(404);
  });

  test('is shared without the fields that the server does not know', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    const recipe = sampleRecipe({ isPublic: true });
    const data = { ...recipe, privateNote: 'From my diary', pictures: 7 };
    await ana.post('/sync', { changes: [change(ownRecipes, data, id)] });

    expect(await seen(id)).toBe(recipe.title);
    expect((await server.get(`/recipes/${id}`)).body).toEqual({ ...recipe, id, authorId: ana.id });
    expect((await ana.get('/sync')).body.changes[0].data).toEqual(data);
  });

  test('cannot be replaced by another account, even after unsharing', async () => {
    const [ana, ben, id] = [await server.signUp(), await server.signUp(), randomUUID()];
    await write(ana, id, { isPublic: true });
    await write(ana, id, { isPublic: false });
    expect(await write(ben, id, { isPublic: true })).toBe('refused');
    expect(await seen(id)).toBe(404);
  });

  test('takes its photos with it', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    const urls = [await uploadPhoto(ana), await uploadPhoto(ana)];
    const statuses = () =>
      Promise.all(urls.map(async (url) => (await fetchPhoto(server, url)).status));
    await write(ana, id, { photoUrls: urls });
    await write(ana, id, { steps: [{ order: 1, text: 'Look.', photoUrl: urls[1] }] });
    expect(await statuses()).toEqual([404, 200]);
    await write(ana, id, null);
    expect(await statuses()).toEqual([404, 404]);
  });

  test('goes as soon as its author asks to be deleted', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    await write(ana, id, { isPublic: true });
    expect((await ana.delete('/account', { password: ana.password })).status).toBe(202);
    expect(await seen(id)).toBe(404);
  });
});
