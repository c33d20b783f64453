import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';

import { expect, signIn, test } from './support/test';
import { addOptions, sliceLabels } from './support/wheel';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/**
 * Taps, lets the screen answer, and taps the same place again. The page's clock stands still in
 * between, so the two are a double tap however slow the machine is.
 */
async function doubleTap(control, answer) {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await control.hover();
  const tap = () => page.mouse.down().then(() => page.mouse.up());
  await tap();
  await answer.waitFor();
  await tap();
  await page.clock.resume();
}

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: SAMPLE_AREA.lat, longitude: SAMPLE_AREA.lng },
});
test.beforeEach(({ page }) => page.clock.install());

test('on the wheel, a double tap deletes once, and Undo outlasts a spin', async ({ page }) => {
  const slices = () => expect.poll(() => sliceLabels(page));
  const undo = button(page, 'Undo');
  await page.goto('/');
  await addOptions(page, ['Tacos', 'Sushi', 'Pizza', 'Curry']);

  await button(page, 'Add options').click();
  await doubleTap(button(page, 'Delete Sushi'), undo);
  await doubleTap(button(page, 'Delete Pizza'), page.getByText('2 removed'));
  await doubleTap(button(page, 'Done'), page.locator('body:not(:has([role=dialog]))'));
  await slices().toEqual(['Tacos', 'Curry']);
  await expect(page).toHaveURL('/');

  await button(page, 'Spin').click();
  await page.getByTestId('stage').waitFor();
  await page.clock.fastForward(9000);
  await button(page, 'Close').click();
  await undo.click();
  await slices().toEqual(['Tacos', 'Sushi', 'Pizza', 'Curry']);

  await button(page, 'Quick idea').click();
  await button(page, /^Quick idea.*Switch or manage wheels$/).click();
  await doubleTap(button(page, 'Delete'), undo);
  await slices().toEqual(['Tacos', 'Sushi', 'Pizza', 'Curry']);
  await expect(undo).toBeEnabled();
});

test('a recipe is saved once, its steps go one at a time, and Undo covers no button', async ({
  page,
}) => {
  await page.goto('/recipes/chickpea-curry');
  await doubleTap(button(page, 'Save to book'), button(page, 'Remove from book'));
  await button(page, 'Remove from book').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Remove from book')).toBeVisible();

  await page.goto('/recipes');
  await button(page, 'New recipe').click();
  for (const step of [1, 2, 3]) {
    if (step > 1) await button(page, 'Add a step').click();
    await field(page, `Step ${step}`).fill(`Part ${step}`);
  }
  await doubleTap(button(page, 'Remove step 1'), button(page, 'Undo'));
  await expect(field(page, 'Step 2')).toHaveValue('Part 3');
  const bar = await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
  expect(bar.y + bar.height).toBeLessThan((await button(page, 'Save recipe').boundingBox()).y);
  await button(page, 'Undo').click();
  await expect(field(page, 'Step 1')).toHaveValue('Part 1');
});

test('a double tap spares the week, a grocery line, an expense and a favourite', async ({
  page,
  signUp,
}) => {
  await signIn(page, await signUp());
  const undo = button(page, 'Undo');
  async function removesOne(bins) {
    await bins.nth(1).waitFor();
    const count = await bins.count();
    await doubleTap(bins.first(), undo);
    await expect(bins).toHaveCount(count - 1);
    await undo.click();
    await expect(bins).toHaveCount(count);
  }

  await page.goto('/recipes/chickpea-curry');
  await button(page, 'Add to planner').click();
  await button(page.getByRole('dialog'), 'Add to planner').click();
  await page.getByText(/^Planned: /).waitFor();
  await page.goto('/planner');
  await button(page, 'Save week as menu').click();
  await field(page, 'Menu name').fill('Usual');
  await button(page, 'Save').click();
  await button(page, 'Apply saved menu').click();
  await doubleTap(button(page, /^Usual/), button(page, /^Overwrite/));
  await button(page, 'Close').click();
  await button(page, 'Grocery').click();
  await removesOne(button(page, /^Remove /));

  await page.goto('/budget');
  for (const amount of ['5', '5', '7']) {
    await button(page, 'Add entry').click();
    await field(page, 'Amount').fill(amount);
    await button(page, 'Coffee').click();
    await button(page, 'Save').dblclick();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(button(page, /^Delete £/)).toHaveCount(3);
  await removesOne(button(page, /^Delete £/));

  await page.goto('/nearby');
  const hearts = button(page, /^Remove .* from favourites$/);
  for (const count of [1, 2]) {
    await button(page, /^Add .* to favourites$/)
      .first()
      .click();
    await expect(hearts).toHaveCount(count);
  }
  await page.goto('/favourites');
  await removesOne(hearts);
});

test('a double tap on Delete my account sends one request, and shows its receipt', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/delete-account');
  const receipts = new Set();
  page.on('request', (request) => {
    const id = /[\da-f]{32}$/.exec(request.url());
    if (id) receipts.add(id[0]);
  });
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await page.getByRole('checkbox', { name: 'I understand that this is permanent' }).check();
  await button(page, 'Delete my account').dblclick();
  await expect(page.getByRole('heading', { name: 'Your account is gone' })).toBeVisible();
  expect(receipts.size).toBe(1);
});
