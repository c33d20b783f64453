import { savedRecipes } from '@meal-decider/core/recipes/collections';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import { randomUUID } from 'node:crypto';

import { pickPhoto } from './support/photos';
import { storageOf } from './support/storage';
import { accessFaults, expect, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const card = (page, title) => page.getByTestId('recipe-card').filter({ hasText: title });
const write = (account, collection, records) =>
  account.call('POST', '/sync', {
    changes: records.map(([id, data]) => ({
      collection,
      id,
      data,
      updatedAt: new Date().toISOString(),
    })),
  });
const saved = ({ id, title }) => [id, { recipeId: id, title, savedAt: new Date().toISOString() }];

test('the 26th saved recipe opens the paywall, and is saved on buying', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await write(ana, savedRecipes.name, SEED_RECIPES.slice(0, 24).map(saved));
  await signIn(page, ana);
  await page.goto(`/recipes/${SEED_RECIPES[0].id}`);
  await expect(button(page, 'Remove from book')).toBeVisible();

  await page.goto(`/recipes/${SEED_RECIPES[24].id}`);
  await button(page, 'Save to book').click();
  await expect(button(page, 'Remove from book')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await page.goto(`/recipes/${SEED_RECIPES[25].id}`);
  await button(page, 'Save to book').click();
  await expect(page.getByText('The free tier saves 25 recipes')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Save to book').click();
  await page.getByRole('button', { name: 'Monthly' }).click();
  await button(page, 'Start Premium').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Remove from book')).toBeVisible();
});

test('search and single filters are free, and a time limit opens the paywall', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/recipes');
  await field(page, 'Search recipes').fill('CHÍCKPEA curry');
  await expect(page.getByTestId('recipe-card').first()).toContainText('Chickpea curry');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Clear the search').click();

  await button(page, 'Filters').click();
  await button(page, 'Keto').click();
  await button(page, 'Vegan').click();
  await expect(button(page, 'Keto')).toHaveAttribute('aria-pressed', 'false');
  await button(page, '15 min').click();
  await page.getByRole('button', { name: 'Monthly' }).click();
  await button(page, 'Start Premium').click();
  await button(page, 'Done').click();
  await expect(button(page, '15 min')).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Gluten-free').click();
  await button(page, 'Show recipes').click();
  await ana.call('DELETE', '/entitlement');
  await expect(page.getByText('Not applied without Premium: Vegan, 15 min')).toBeVisible();
});

test('a recipe written offline scales, and its photo uploads later', async ({
  page,
  context,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/recipes');
  await button(page, 'New recipe').click();
  await field(page, 'Title').fill('Rice for two');
  await expect.poll(() => storageOf(page)).toContain('Rice for two');
  const recipePageCode = page.waitForResponse(/RecipeScreen/);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Rice for two');
  await (await recipePageCode).finished();

  for (const leaving of ['Back', 'Discard it']) {
    await button(page, leaving).click();
    await button(page, 'Keep editing').click();
  }
  await field(page, 'Minutes').fill('20');
  await field(page, 'Servings').fill('2');
  await field(page, 'Ingredient 1').fill('rice, rinsed');
  await field(page, 'Amount 1').fill('1,500');
  await field(page, 'Unit 1').fill('Cups');
  await field(page, 'Step 1').fill('Boil it.');
  await button(page, 'Save recipe').click();
  await expect(page.getByText('Write 1500 or 1.5.')).toBeVisible();
  await field(page, 'Amount 1').fill('1½');
  await expect(page.getByText('Read as: 1½ cups · rice · rinsed')).toBeVisible();

  // Picking once online makes sure that the picker's code has arrived.
  await pickPhoto(page);
  await button(page, 'Remove photo 1').click();
  await context.setOffline(true);
  await pickPhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save recipe').click();

  await expect(page.getByText('1½ cups rice, rinsed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1 of Rice for two' })).toHaveJSProperty(
    'naturalWidth',
    64
  );
  for (let taps = 0; taps < 3; taps++) await button(page, 'More servings').click();
  await expect(page.getByText('3¾ cups rice')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await ana.call('GET', '/sync')).changes.map(({ data }) => data))
    .toMatchObject([
      {
        title: 'Rice for two',
        isPublic: false,
        photoUrls: [expect.stringMatching(/^\/api\/media\//)],
      },
    ]);

  await expect.poll(() => storageOf(page)).toContain('recipePhotos');
  expect(await storageOf(page)).not.toContain('recipeDrafts');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('img', { name: 'Photo 1 of Rice for two' })).toHaveJSProperty(
    'naturalWidth',
    64
  );
  await button(page, 'Share to feed').click();
  await expect(button(page, 'Change photo')).toBeVisible();
});

test('a saved recipe opens offline, and keeps only its title once unshared', async ({
  page,
  signUp,
}) => {
  const [ana, ben, id] = [await signUp('Ana'), await signUp('Ben'), randomUUID()];
  const soup = sampleRecipe({ id, title: 'Ben’s soup', isPublic: true });
  await write(ben, 'ownRecipes', [[id, soup]]);
  await write(ana, savedRecipes.name, [saved(soup)]);
  const copied = page.waitForResponse('**/api/recipes/lookup');
  await signIn(page, ana);
  await copied;

  async function openFromBook() {
    await page.goto('/recipes');
    await button(page, 'My book').click();
    await card(page, soup.title).click();
  }
  await page.route('**/api/**', (route) => route.abort());
  await openFromBook();
  await expect(page.getByText('400 g pasta')).toBeVisible();

  await page.unroute('**/api/**');
  await write(ben, 'ownRecipes', [[id, { ...soup, isPublic: false }]]);
  await openFromBook();
  await expect(page.getByText('It was deleted, or is not shared any more.')).toBeVisible();
  await expect(page.getByRole('heading', { name: soup.title })).toBeVisible();
});
