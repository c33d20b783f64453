import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';

import { fill, press } from './support/forms';
import { postAs, uploadAs } from './support/photos';
import { storageOf } from './support/storage';
import { expect, signIn, test } from './support/test';

const TIP = '/places/sample-corner-canteen/tip';
const PAST_UNDO_MS = 9000;
const PAST_WAITING_MS = 60_000;

test.beforeEach(({ page }) => page.clock.install());

async function deleteBy(page, name) {
  await press(page, name);
  await press(page, 'Delete');
}

/** Resolves once a whole sync has run, which would have sent anything that was not held back. */
async function afterSync(page) {
  for (let round = 0; round < 2; round++) {
    const pulled = page.waitForResponse(/\/api\/sync/);
    await page.evaluate(() => ['offline', 'online'].map((type) => dispatchEvent(new Event(type))));
    await pulled;
  }
}

async function recipeOf(account) {
  const [id, photo] = [crypto.randomUUID(), await uploadAs(account)];
  const data = sampleRecipe({ id, title: 'Pea soup', photoUrls: [photo] });
  const change = { collection: 'ownRecipes', id, updatedAt: new Date().toISOString(), data };
  await account.call('POST', '/sync', { changes: [change] });
  const stored = async () => (await account.call('GET', '/sync')).changes.at(-1);
  return { ...change, photo, stored };
}

test('a deleted recipe comes back with its photo, which goes once Undo has', async ({
  page,
  request,
  signUp,
}) => {
  const ana = await signUp('Ana');
  const { photo, updatedAt, stored } = await recipeOf(ana);
  await signIn(page, ana);
  await page.goto('/recipes');
  await press(page, 'My book');
  const card = page.getByTestId('recipe-card').filter({ hasText: 'Pea soup' });

  await card.click();
  await deleteBy(page, 'Delete recipe');
  await expect(card).toHaveCount(0);
  await afterSync(page);
  await press(page, 'Undo');
  await expect.poll(async () => (await stored()).updatedAt).not.toBe(updatedAt);
  expect((await stored()).data.photoUrls).toEqual([photo]);
  expect((await request.get(photo)).status()).toBe(200);

  await card.click();
  await deleteBy(page, 'Delete recipe');
  await page.getByText('Recipe deleted').waitFor();
  await page.clock.fastForward(PAST_UNDO_MS);
  await expect.poll(async () => (await stored()).data).toBeNull();
  expect((await request.get(photo)).status()).toBe(404);
});

test('a recipe deleted just before the page is closed leaves the server', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  const { id, stored } = await recipeOf(ana);
  await signIn(page, ana);
  await page.goto(`/recipes/${id}`);
  await deleteBy(page, 'Delete recipe');
  await page.getByText('Recipe deleted').waitFor();
  await page.close();
  await expect.poll(async () => (await stored()).data).toBeNull();
});

test('deleted posts come back together, and go when the page is closed', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  const made = [await postAs(ana, 'Soup'), await postAs(ana, 'Pie')].reverse();
  const onServer = async () => (await ana.call('GET', '/feed')).posts;
  const posts = page.getByRole('article');
  const deletePost = async (caption) => {
    await press(posts.filter({ hasText: caption }), 'Delete post');
    await press(page, 'Delete');
    await expect(posts.filter({ hasText: caption })).toHaveCount(0);
  };
  await signIn(page, ana);
  await page.goto('/feed');

  await deletePost('Pie');
  await deletePost('Soup');
  await page.getByText('2 removed').waitFor();
  await press(page, 'Undo');
  await expect(posts).toHaveCount(2);
  await page.clock.fastForward(PAST_WAITING_MS);
  await afterSync(page);
  expect(await onServer()).toEqual(made);

  await deletePost('Pie');
  await deletePost('Soup');
  await page.close();
  await expect.poll(onServer).toEqual([]);
});

test('a tip’s removal takes neither the next tip nor another device’s edit', async ({
  page,
  context,
  signUp,
}) => {
  const ana = await signUp('Ana');
  const onServer = async () => (await ana.call('GET', `${TIP}s`)).mine?.text;
  await ana.call('PUT', TIP, { text: 'Try the soup' });
  await signIn(page, ana);
  await page.goto('/places/sample-corner-canteen');

  await deleteBy(page, 'Delete your tip');
  await page.getByText('No tips yet').waitFor();
  await press(page, 'Undo');
  await page.getByText('Try the soup').waitFor();

  await deleteBy(page, 'Delete your tip');
  await press(page, 'Write a tip');
  await fill(page, { 'Your tip': 'Try the pie' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.clock.fastForward(PAST_WAITING_MS);
  await afterSync(page);
  expect(await onServer()).toBe('Try the pie');

  await deleteBy(page, 'Delete your tip');
  await page.getByText('Your tip is deleted.').waitFor();
  await ana.call('PUT', TIP, { text: 'Try the tart' });
  await page.clock.fastForward(PAST_UNDO_MS);
  await page.getByText('Try the tart').waitFor();

  async function deleteOffline(meanwhile?) {
    await context.setOffline(true);
    await deleteBy(page, 'Delete your tip');
    await page.getByText('Your tip is deleted.').waitFor();
    const failed = page.waitForEvent('requestfailed', (call) => call.url().includes(TIP));
    await page.clock.fastForward(PAST_WAITING_MS);
    await failed;
    await meanwhile?.();
    await context.setOffline(false);
  }
  await deleteOffline(() => ana.call('PUT', TIP, { text: 'Try the buns' }));
  await page.getByText('Try the buns').waitFor();
  await deleteOffline();
  await expect.poll(onServer).toBeUndefined();
});

test('a removed picture comes back, and signing out sends its removal', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await ana.call('PATCH', '/account', { avatarUrl: await uploadAs(ana) });
  await signIn(page, ana);
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Your details/ }).click();
  await press(page, 'Remove picture');
  await page.getByRole('button', { name: 'Add a picture' }).waitFor();
  await press(page, 'Undo');
  await press(page, 'Remove picture');
  await press(page, 'Back');
  await expect(page.locator('img[src*="/api/media/"]')).toHaveCount(0);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByText('Kept on this device only').waitFor();
  expect((await ana.call('GET', '/account')).avatarUrl).toBeNull();
});

test('a stopped schedule comes back, unless somebody has set another', async ({ page, signUp }) => {
  const ana = await signUp('Ana');
  const { id } = await ana.call('POST', '/circles', { name: 'Home', timeZone: 'Europe/Helsinki' });
  const setFor = (time) => ana.call('PUT', `/circles/${id}/schedule`, { weekdays: [5], time });
  const onServer = async () => (await ana.call('GET', `/circles/${id}`)).schedule;
  async function stop() {
    await page.getByRole('button', { name: /^Spins itself/ }).click();
    await press(page, 'Stop the schedule');
    await page.getByRole('button', { name: /^Set a schedule/ }).waitFor();
    expect(await onServer()).toBeNull();
  }
  await setFor('18:00');
  await signIn(page, ana);
  await page.goto(`/circles/${id}`);

  await stop();
  await press(page, 'Undo');
  await expect.poll(onServer).toMatchObject({ weekdays: [5], time: '18:00' });
  await stop();
  await setFor('19:30');
  await press(page, 'Undo');
  await page.getByText(/the newer version was kept/).waitFor();
  expect((await onServer()).time).toBe('19:30');
});

test('an expense’s place comes back', async ({ page, signUp }) => {
  const ana = await signUp('Ana');
  const place = { placeId: 'sample-corner-canteen', placeName: 'Corner Canteen' };
  const updatedAt = new Date().toISOString();
  const data = { amount: 5, category: 'coffee', date: updatedAt.slice(0, 10), note: '', ...place };
  const change = { collection: 'expenses', id: crypto.randomUUID(), updatedAt, data };
  await ana.call('POST', '/sync', { changes: [change] });
  await page.clock.setSystemTime(`${data.date}T12:00:00Z`);
  await signIn(page, ana);
  await page.goto('/budget');
  await page.getByText('Corner Canteen').click();
  await press(page, 'Remove the place');
  await press(page, 'Undo');
  await fill(page, { Amount: '6' });
  await press(page, 'Save');
  await expect
    .poll(async () => (await ana.call('GET', '/sync')).changes.find(({ id }) => id === change.id))
    .toMatchObject({ data: { amount: 6, ...place } });
});

test('a removal that still waits leaves the device with its account', async ({
  page,
  context,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await ana.call('PUT', TIP, { text: 'Zanzibarquiche' });
  await signIn(page, ana);
  await page.goto('/places/sample-corner-canteen');
  await page.getByText('Zanzibarquiche').waitFor();
  await context.setOffline(true);
  await deleteBy(page, 'Delete your tip');
  await expect.poll(() => storageOf(page)).toContain('Zanzibarquiche');

  await ana.call('DELETE', '/account', { password: ana.password });
  await context.setOffline(false);
  await expect.poll(() => storageOf(page)).not.toMatch(/Zanzibarquiche|postponedRemovals/);
});
