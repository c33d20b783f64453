import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { lobbyOf, ok, signUpAll } from './testing/lobby';

const server = await serverForFile();
const [sam, jo] = await signUpAll(server, 'Sam', 'Jo');
const beefDish = SEED_RECIPES.find(({ ingredients }) =>
  ingredients.some(({ name }) => /beef/.test(name))
)!;

/** Sam's pick, as Jo sees it after telling the group that she is vegan. */
async function asJoSees(pick: object) {
  const { at } = await lobbyOf([sam, jo]);
  await ok(sam.put(`${at}/pick`, pick));
  expect((await ok(jo.get(at))).picks[0].clashes).toEqual([]);
  return (await ok(jo.put(`${at}/diets`, { diets: ['vegan'] }))).picks[0];
}

it('flags a recipe or a place that is known to clash with a shared diet', async () => {
  expect(await asJoSees({ label: 'Beef', recipeId: beefDish.id })).toMatchObject({
    kind: 'recipe',
    recipeId: beefDish.id,
    clashes: ['vegan'],
  });
  expect(await asJoSees({ label: 'Nine Seats', placeId: 'sample-nine-seats' })).toMatchObject({
    kind: 'place',
    placeId: 'sample-nine-seats',
    place: { lat: expect.any(Number), lng: expect.any(Number) },
    clashes: ['vegan'],
  });
});

it.each([
  [{ label: 'Beef stew' }, 'text'],
  [{ label: 'Korean', cuisine: 'korean' }, 'cuisine'],
  [{ label: 'Chickpea curry', recipeId: 'chickpea-curry' }, 'recipe'],
  [{ label: 'Closed down', placeId: 'gone' }, 'text'],
])('claims nothing about %j', async (pick, kind) => {
  expect(await asJoSees(pick)).toMatchObject({ kind, label: pick.label, clashes: [] });
});

it('shows only the title of a private recipe, and opens a shared one', async () => {
  async function pickOwn(isPublic: boolean) {
    const id = randomUUID();
    const { title, cuisine, dietTags, cookMinutes, servings, ingredients, steps } = beefDish;
    const data = {
      title,
      cuisine,
      dietTags,
      cookMinutes,
      servings,
      ingredients,
      steps,
      photoUrls: [],
      isPublic,
    };
    const change = { collection: 'ownRecipes', id, updatedAt: new Date().toISOString(), data };
    const { body } = await sam.post('/sync', { changes: [change] });
    expect(body.results).toMatchObject([{ status: 'applied' }]);
    return asJoSees({ label: 'Sam’s special', recipeId: id });
  }
  expect(await pickOwn(false)).toMatchObject({
    kind: 'text',
    refId: null,
    recipeId: null,
    clashes: [],
  });
  expect(await pickOwn(true)).toMatchObject({ kind: 'recipe', clashes: ['vegan'] });
});
