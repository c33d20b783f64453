import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';

import { pickPhoto, postAs } from './support/photos';
import { accessFaults, expect, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const posts = (page) => page.getByRole('article');

async function addPhoto(page) {
  await pickPhoto(page);
  await expect(button(page, 'Change photo')).toBeVisible();
}

test('a post tops a follower’s feed, and a non-follower does not see it', async ({
  page,
  signUp,
  newDevice,
}) => {
  const [ana, ben, cy] = [await signUp('Ana'), await signUp('Ben'), await signUp('Cyril')];
  const [place] = SAMPLE_PLACES;
  await postAs(ana, 'Yesterday’s soup');
  await signIn(page, ana);
  await page.goto('/feed');
  await page.getByRole('textbox', { name: 'Find people by handle' }).fill(' @BEN');
  await button(page, 'Follow @ben').click();
  await expect(button(page, 'Unfollow @ben')).toBeVisible();

  const author = await newDevice(ben);
  await author.goto(`/places/${place.id}`);
  await button(author, 'Share to feed').click();
  await button(author, 'Remove the place').click();
  await button(author, 'Link a place').waitFor();
  await button(author, 'Undo').click();
  await expect(button(author, 'Remove the place')).toBeVisible();
  await author.getByRole('textbox', { name: 'Caption' }).fill('<b>Lunch</b> & more');
  await button(author, 'Post').click();
  await expect(author.getByText('Add a photo to post.')).toBeVisible();
  await button(author, 'Back').click();
  await button(author, 'Keep editing').click();
  await addPhoto(author);
  expect(await accessFaults(author)).toEqual([]);
  await button(author, 'Post').click();
  await expect(author.getByText('Posted to your feed')).toBeVisible();

  await page.reload();
  await expect(posts(page)).toContainText(['<b>Lunch</b> & more', 'Yesterday’s soup']);
  await expect(button(posts(page).first(), `${place.name} (Sample)`)).toBeVisible();
  await expect(page.getByAltText('Photo by Ben')).toHaveJSProperty('naturalWidth', 64);
  expect(await accessFaults(page)).toEqual([]);

  await expect(posts(author)).toContainText(['<b>Lunch</b> & more']);
  await author.getByRole('button', { name: '1 new follower' }).click();
  await button(author, 'Accept @ana').click();
  await expect(author.getByText('Nobody is waiting.')).toBeVisible();
  await author.goto(`/places/${place.id}`);
  await button(author, `Add ${place.name} to favourites`).click();
  await expect.poll(async () => (await ana.call('GET', '/users/ben')).favourites).toHaveLength(1);
  await page.getByRole('button', { name: /^Ben/ }).click();
  await button(page, 'Favourite places').click();
  await expect(button(page, `Add ${place.name} to favourites`)).toBeVisible();
  await button(page, 'Back').click();

  const stranger = await newDevice(cy);
  await stranger.goto('/feed');
  await expect(stranger.getByText('No posts yet')).toBeVisible();
  await stranger.goto('/people/ben');
  await expect(stranger.getByText('For followers only')).toBeVisible();
  await expect(posts(stranger)).toHaveCount(0);

  await author.goto('/people');
  await button(author, 'Delete post').waitFor();
  await button(author, 'Delete post').click();
  await button(author, 'Delete').click();
  await expect(author.getByText('No posts yet')).toBeVisible();
  await author.reload();
  await expect.poll(async () => (await ben.call('GET', '/feed')).posts).toEqual([]);
  await page.reload();
  await expect(posts(page)).toHaveText([/Yesterday’s soup/]);
});

test('a post with a picked place is made once, though its answer is lost', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/feed');
  await button(page, 'New post').click();
  await addPhoto(page);
  await button(page, 'Link a place').click();
  await button(page, 'Try the sample area').click();
  await page.getByRole('textbox', { name: 'Search places by name' }).fill('ember');
  await page.getByRole('button', { name: /Ember & Crust/ }).click();

  await page.route('**/api/posts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Post').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByText('Posted to your feed')).toBeVisible();
  await expect(button(posts(page), 'Ember & Crust (Sample)')).toHaveCount(1);
  expect((await ana.call('GET', '/feed')).posts).toHaveLength(1);

  await button(page, 'Photo by Ana').click();
  await expect(page.getByRole('dialog').getByAltText('Photo by Ana')).toHaveCSS(
    'object-fit',
    'contain'
  );
});

test('the third report hides a post, and its author is told', async ({
  page,
  signUp,
  newDevice,
}) => {
  const [ana, ben, ...others] = await Promise.all(['Ana', 'Ben', 'Cyril', 'Dora'].map(signUp));
  for (const follower of [ben, ...others]) await follower.call('PUT', '/follows/ana');
  const { id } = await postAs(ana, 'Buy my pans');
  for (const other of others) await other.call('POST', '/reports', { kind: 'post', id });

  await signIn(page, ben);
  await page.goto('/feed');
  await button(page, 'Report post').click();
  await button(page, 'Report').click();
  await expect(page.getByText('Reported. Thank you.')).toBeVisible();
  await expect(page.getByText('No posts yet')).toBeVisible();

  const author = await newDevice(ana);
  await author.goto('/feed');
  await expect(posts(author)).toContainText('Only you can see it until it is reviewed.');
});

test('an open feed marks a reported post, and drops a deleted account’s', async ({
  page,
  signUp,
}) => {
  const [ana, ben] = [await signUp('Ana'), await signUp('Ben')];
  await ana.call('PUT', '/follows/ben');
  await postAs(ben, 'Soup');
  await signIn(page, ana);
  await page.goto('/feed');
  await button(page, 'Report post').click();
  await button(page, 'Report').click();
  await expect(posts(page)).toContainText(['Reported']);

  await ben.call('DELETE', '/account', { password: ben.password });
  await page.route('**/api/feed*', (route) => route.abort());
  await page.getByRole('button', { name: /^Ben/ }).click();
  await expect(page.getByText('Nobody found')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('followers can be removed, blocked and unblocked', async ({ page, signUp }) => {
  const [ana, ben] = [await signUp('Ana'), await signUp('Ben')];
  const follow = () => ben.call('PUT', '/follows/ana');
  await follow();
  await signIn(page, ana);
  await page.goto('/people');
  await expect(page.getByText('Anyone with an account can follow you')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Followers').click();
  await button(page, 'Remove @ben').waitFor();
  await button(page, 'Remove @ben').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Nobody follows you yet')).toBeVisible();

  await page.goto('/people/ben');
  await button(page, 'Block @ben').click();
  await button(page, 'Block').click();
  await expect(page.getByText('You blocked this person')).toBeVisible();
  await expect(follow()).rejects.toThrow('404');

  await page.goto('/feed');
  await page.getByRole('textbox', { name: 'Find people by handle' }).fill('ben');
  await expect(button(page, 'Unblock @ben')).toBeVisible();

  await page.goto('/people');
  await button(page, 'Blocked').click();
  await button(page, 'Unblock @ben').click();
  await expect(page.getByText('You have blocked nobody.')).toBeVisible();
  await follow();
});

test('the feed says when there is no connection, and pages once there is', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  for (let meal = 1; meal <= 21; meal++) await postAs(ana, `Meal ${meal}.`);
  await signIn(page, ana);
  await page.route('**/api/feed*', (route) => route.abort());
  await page.goto('/feed');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await page.getByText('Meal 21.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Meal 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('linking a private recipe asks first', async ({ page, signUp }) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/recipes');
  await button(page, 'New recipe').click();
  const recipe = {
    Title: 'Gran’s rice',
    Minutes: '20',
    Servings: '2',
    'Ingredient 1': 'rice',
    'Step 1': 'Boil it.',
  };
  for (const [name, value] of Object.entries(recipe))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  await button(page, 'Save recipe').click();
  await button(page, 'Share to feed').waitFor();

  await page.goto('/feed');
  await button(page, 'New post').click();
  await addPhoto(page);
  await button(page, 'Link a recipe').click();
  await page.getByRole('button', { name: /Gran’s rice/ }).click();
  await button(page, 'Post').click();
  await button(page, 'Cancel').click();
  expect((await ana.call('GET', '/feed')).posts).toEqual([]);
  await button(page, 'Post').click();
  await button(page, 'Share it').click();
  await expect(button(posts(page), 'Gran’s rice')).toBeVisible();
});

test('your own profile shows a new name and handle at once', async ({ page, signUp }) => {
  const ana = await signUp('Ana');
  await postAs(ana, 'Soup');
  await signIn(page, ana);
  await page.goto('/feed');
  await page.getByRole('button', { name: /^Ana/ }).click();
  for (const [field, value] of [
    ['Your name', 'Anna'],
    ['Handle', 'soupmaker'],
  ]) {
    await button(page, 'Edit your account').click();
    await page.getByRole('textbox', { name: field }).fill(value);
    const saved = page.waitForResponse((answer) => answer.request().method() === 'PATCH');
    await button(page, 'Save').click();
    await saved;
    await button(page, 'Back').click();
    await expect(posts(page)).toContainText([value]);
  }
});
