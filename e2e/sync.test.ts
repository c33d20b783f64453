import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';

import { storageOf } from './support/storage';
import { accessFaults, expect, signIn, test } from './support/test';
import { addOptions, sliceLabels } from './support/wheel';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const SOON = { timeout: 15_000 };

/** Goes to a screen as a person does, since a page that is offline cannot be loaded again. */
async function openFromMore(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, new RegExp(`^${name}`)).click();
}

test('a wheel edited offline reaches another browser after reconnecting', async ({
  signUp,
  newDevice,
}) => {
  const sam = await signUp();
  const [phone, laptop] = [await newDevice(sam), await newDevice(sam)];
  await addOptions(phone, ['Tacos']);
  await expect.poll(() => sliceLabels(laptop), SOON).toEqual(['Tacos']);
  await phone.context().setOffline(true);
  await addOptions(phone, ['Sushi']);
  await addOptions(laptop, ['Pizza']);
  expect(await sliceLabels(phone)).toEqual(['Tacos', 'Sushi']);

  await phone.context().setOffline(false);
  for (const device of [phone, laptop]) {
    await expect
      .poll(async () => (await sliceLabels(device)).sort(), SOON)
      .toEqual(['Pizza', 'Sushi', 'Tacos']);
  }
});

test('the records of an account that a restore lost join the next one', async ({
  page,
  server,
  signUp,
  newDevice,
}, testInfo) => {
  const { stdout } = server.admin('backup', testInfo.outputPath('backups'));
  const sam = await signUp();
  await signIn(page, sam);
  await addOptions(page, ['Tacos']);
  await expect.poll(async () => (await sam.call('GET', '/sync')).changes).toHaveLength(1);

  await server.stop();
  expect(server.admin('restore', /Backed up to (.*)/.exec(stdout)[1]).status).toBe(0);
  await server.start();
  await page.reload();
  await expect(page.getByText('The server has lost your account')).toBeVisible();

  const again = await signUp();
  await signIn(page, again);
  const laptop = await newDevice(again);
  await expect.poll(() => sliceLabels(laptop), SOON).toEqual(['Tacos']);
});

test('a budget entry and a plan slot made in airplane mode reach a second device', async ({
  signUp,
  newDevice,
}) => {
  const sam = await signUp();
  const [phone, laptop] = [await newDevice(sam), await newDevice(sam)];
  // Both screens are opened first, so that their code is there whatever has been fetched ahead.
  await openFromMore(phone, 'Budget');
  await button(phone, 'Add entry').waitFor();
  await button(phone, 'Back').click();
  await phone.getByRole('tab', { name: 'Planner' }).click();
  await button(phone, /^Add Dinner, Monday/).click();
  await phone.getByRole('dialog').getByRole('tab').nth(1).click();

  await phone.context().setOffline(true);
  await phone.getByRole('dialog').getByRole('textbox').fill('Leftovers');
  await phone.keyboard.press('Enter');
  await openFromMore(phone, 'Budget');
  await button(phone, 'Add entry').click();
  await phone.getByRole('textbox', { name: 'Amount' }).fill('12.40');
  await button(phone, 'Save').click();
  await expect(phone.getByText('£12.40 · Dining out')).toBeVisible();

  await phone.context().setOffline(false);
  await laptop.goto('/budget');
  await expect(laptop.getByText('£12.40 · Dining out')).toBeVisible(SOON);
  await laptop.goto('/planner');
  await expect(laptop.getByText('Leftovers')).toBeVisible(SOON);
});

test('signing in keeps the account’s setting and offers the device’s back', async ({
  page,
  signUp,
}) => {
  const sam = await signUp();
  const data = { key: 'currency', value: 'SEK' };
  const updatedAt = new Date().toISOString();
  await sam.call('POST', '/sync', {
    changes: [{ collection: 'settings', id: 'currency', updatedAt, data }],
  });

  await page.goto('/settings');
  await button(page, 'Vegan').click();
  await button(page, /^Currency/).click();
  await expect(page.getByText('It does not convert them.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search currencies' }).fill(' Won');
  await button(page, /^KRW/).click();
  await expect(button(page, /^Currency.*KRW/)).toBeVisible();

  await signIn(page, sam);
  await page.goto('/settings');
  await expect(button(page, /^Currency.*SEK/)).toBeVisible();
  await expect(page.getByText('Your account already had its own version')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, /^Retry Setting/).click();
  await expect
    .poll(
      () => sam.call('GET', '/sync').then(({ changes }) => changes.map(({ data }) => data.value)),
      SOON
    )
    .toEqual(expect.arrayContaining([['vegan'], 'KRW']));
});

test('the queue outlasts a restart, and signing out warns before clearing it', async ({
  page,
  signUp,
}) => {
  await signIn(page, await signUp());
  await page.route('**/api/sync*', (route) => route.abort());
  await page.goto('/settings');
  await button(page, 'Keto').click();
  await expect(page.getByText('1 edit is waiting to be sent')).toBeVisible();
  await page.reload();

  await button(page, 'Sign out').click();
  await expect(page.getByText('1 edit has not been sent')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await expect(button(page, 'Keto')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByText('Kept on this device only')).toBeVisible();
  await expect(button(page, 'Keto')).toHaveAttribute('aria-pressed', 'false');
});

test('a full disk is reported, and what was typed can be saved once there is room', async ({
  page,
  server,
}) => {
  const devtools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await page.goto('/api/health');
  await setQuota(1);
  await page.goto('/');
  await button(page, 'Add options').click();
  await page.getByRole('textbox', { name: 'Option' }).fill('Tacos');
  await page.keyboard.press('Enter');

  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: /out of space/ })
      .first()
  ).toBeVisible();
  expect(await sliceLabels(page)).toEqual([]);
  await setQuota();
  await page.keyboard.press('Enter');
  await expect.poll(() => sliceLabels(page)).toEqual(['Tacos']);
});

test('damaged data is set aside, reported and fetched again', async ({ page, signUp }) => {
  const sam = await signUp();
  await signIn(page, sam);
  const sent = page.waitForResponse((answer) => answer.request().postData()?.includes('Tacos'));
  await addOptions(page, ['Tacos']);
  await sent;
  await page.goto('/api/health');
  await page.evaluate(`new Promise((resolve) => {
    indexedDB.open('meal-decider').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('values', 'readwrite');
      transaction.oncomplete = resolve;
      transaction.objectStore('values').openCursor().onsuccess = ({ target: { result } }) => {
        if (result?.value.includes('Tacos')) result.update('{"torn');
        result?.continue();
      };
    };
  })`);

  await page.goto('/');
  await button(page, 'Review').click();
  await expect(page.getByText('your account’s copy is fetched again')).toBeInViewport();
  expect(await storageOf(page)).toContain('torn');
  await button(page, 'Discard the unreadable data').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storageOf(page)).not.toContain('torn');
  await button(page, 'Back').click();
  await expect.poll(() => sliceLabels(page), SOON).toEqual(['Tacos']);
});

test('after a restore, a device sends its later records back at the next sign-in', async ({
  page,
  server,
  signUp,
  newDevice,
}, testInfo) => {
  const sam = await signUp();
  const { stdout } = server.admin('backup', testInfo.outputPath('backups'));
  await signIn(page, sam);
  await addOptions(page, ['Tacos']);
  await expect.poll(async () => (await sam.call('GET', '/sync')).changes).toHaveLength(1);

  await server.stop();
  expect(server.admin('restore', /Backed up to (.*)/.exec(stdout)[1]).status).toBe(0);
  await server.start();
  await page.reload();
  await expect(page.getByText('You were signed out')).toBeVisible();

  await signIn(page, sam);
  const laptop = await newDevice(sam);
  await expect.poll(() => sliceLabels(laptop), SOON).toEqual(['Tacos']);
});

test('an editor left open saves only its own changes, and asks when the recipe has gone', async ({
  page,
  signUp,
}) => {
  const [sam, id] = [await signUp(), crypto.randomUUID()];
  const elsewhere = (data) =>
    sam.call('POST', '/sync', {
      changes: [{ collection: 'ownRecipes', id, updatedAt: new Date().toISOString(), data }],
    });
  const onServer = async () => (await sam.call('GET', '/sync')).changes[0].data;
  const recipe = sampleRecipe({ title: 'Soup', servings: 2, isPublic: true });
  const title = page.getByRole('textbox', { name: 'Title' });
  await elsewhere(recipe);
  await signIn(page, sam);
  await expect.poll(() => storageOf(page)).toContain(id);

  await page.goto(`/recipe-editor?id=${id}`);
  await title.fill('Pea soup');
  await elsewhere({ ...recipe, servings: 6, isPublic: false, laterField: 1 });
  await button(page, 'Save recipe').click();
  await expect
    .poll(onServer)
    .toMatchObject({ title: 'Pea soup', servings: 6, isPublic: false, laterField: 1 });

  await page.goto(`/recipe-editor?id=${id}`);
  await title.fill('Lentil soup');
  await elsewhere(null);
  await button(page, 'Save recipe').click();
  await expect(page.getByText('This was deleted on another device')).toBeVisible();
  await button(page, 'Don’t save').click();
  await expect(title).toHaveValue('Lentil soup');
  expect(await onServer()).toBeNull();
  await button(page, 'Save recipe').click();
  await button(page, 'Bring it back').click();
  await expect.poll(onServer).toMatchObject({ title: 'Lentil soup' });
});
