import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';

import { accessFaults, expect, test } from './support/test';
import { addOptions, labelUnderPointer, sliceLabels } from './support/wheel';

const DINNERS = ['Tacos', 'Sushi', 'Pizza'];

const button = (page, name) => page.getByRole('button', { name, exact: true });
const expectSlices = (page, labels) => expect.poll(() => sliceLabels(page)).toEqual(labels);
const turnOf = (page) =>
  page
    .getByTestId('wheel-face')
    .evaluate((face) => parseFloat(face.style.transform.replace('rotate(', '')));

async function expectPointerOnResult(page) {
  const label = await page.getByTestId('spin-result').innerText();
  expect(await labelUnderPointer(page)).toBe(label);
  return label;
}

test.beforeEach(({ page }) => page.goto('/'));

test('one option cannot be spun', async ({ page }) => {
  expect(await accessFaults(page)).toEqual([]);
  await addOptions(page, ['Tacos']);
  await expect(button(page, 'Spin')).toBeDisabled();
  await expect(page.getByText('Add at least 2 options to spin')).toBeVisible();
});

test('thirty spins each name the slice under the pointer', async ({ page }) => {
  test.setTimeout(240_000);
  await addOptions(page, DINNERS);
  await button(page, 'Spin').click();
  const results = [await expectPointerOnResult(page)];
  while (results.length < 30) {
    await button(page, 'Spin again').click();
    await expect(page.getByTestId('spin-result')).toBeHidden();
    results.push(await expectPointerOnResult(page));
  }
  expect(DINNERS).toEqual(expect.arrayContaining(results));
  expect(new Set(results).size).toBeGreaterThan(1);
});

test('Quick idea gives an answer in two taps, and leaves the person’s wheel alone', async ({
  page,
}) => {
  await button(page, 'Quick idea').click();
  await button(page, 'Spin').click();
  const title = await expectPointerOnResult(page);
  await expect(page.getByTestId('wheel-slice')).toHaveCount(8);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'View recipe').click();
  await expect(page).toHaveURL(/recipe/);
  await expect(page.getByRole('heading', { name: title.replace('…', '') })).toBeVisible();

  await page.goto('/');
  await addOptions(page, ['Leftovers']);
  await button(page, 'Quick idea').click();
  await expect.poll(async () => (await sliceLabels(page))[0]).toBe('Leftovers');
  await expect(page.getByTestId('wheel-slice')).toHaveCount(9);
});

test('typing and pasting add options, and bad input loses nothing', async ({ page }) => {
  await button(page, 'Add options').click();
  const field = page.getByRole('textbox', { name: 'Option' });
  await expect(field).toBeFocused();
  await page.keyboard.type('Tacos\nPad Thai\n\n');
  await expect(page.getByRole('alert')).toHaveText('Type something to eat first.');
  await page.keyboard.insertText('1. Soup\n2. Ham, egg and chips');
  await expectSlices(page, ['Tacos', 'Pad Thai', 'Soup', 'Ham, egg and chips']);
  expect(await accessFaults(page)).toEqual([]);

  await field.fill('x'.repeat(41));
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Use at most 40 characters');
  await expect(field).toHaveValue('x'.repeat(41));

  await field.fill(Array.from({ length: 17 }, (_, n) => `Dish ${n + 5}`).join(', '));
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('no room for Dish 21');
  await expect(field).toHaveValue('Dish 21');
  await page.reload();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(20);
});

test('a flick spins the wheel its own way, and nothing can be edited meanwhile', async ({
  page,
}) => {
  await addOptions(page, DINNERS);
  const { x, y, width } = await page.getByTestId('wheel-face').boundingBox();
  // The events carry their own times, so the flick is as fast on a busy machine.
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const types = ['mousePressed', ...Array(5).fill('mouseMoved'), 'mouseReleased'];
  for (const [step, type] of types.entries()) {
    await input.send('Input.dispatchMouseEvent', {
      type,
      x: x + width * 0.12,
      y: y + width * (0.3 + 0.12 * Math.min(step, 5)),
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      timestamp: start + step * 0.012,
    });
  }

  await expect(button(page, 'Spinning…')).toBeVisible();
  const editors = page.getByRole('button', {
    name: /^(Edit |Not tonight|Add options|Quick idea)|manage wheels/,
    disabled: false,
  });
  expect(await editors.count()).toBe(0);
  await expect.poll(() => turnOf(page)).toBeLessThan(-360);
  await expectPointerOnResult(page);
  await expect(page.getByTestId('confetti')).toBeAttached();
});

test('under Reduce Motion a keyboard gets a calm result, and Not tonight lasts a day', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await addOptions(page, DINNERS);
  await page.getByTestId('wheel-face').evaluate((face) => {
    globalThis.turns = new Set();
    new MutationObserver(() => globalThis.turns.add(face.style.transform)).observe(face, {
      attributes: true,
    });
  });
  await button(page, 'Spin').press('Enter');
  const winner = await expectPointerOnResult(page);
  expect(await page.evaluate(() => globalThis.turns.size)).toBeLessThanOrEqual(2);
  await expect(page.getByTestId('confetti')).toHaveCount(0);

  await button(page, 'Not tonight').press('Enter');
  await expectSlices(
    page,
    DINNERS.filter((label) => label !== winner)
  );
  await expect(button(page, 'Spin')).toBeFocused();

  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();
  await expectSlices(page, DINNERS);

  await button(page, 'History').press('Enter');
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(
    new RegExp(`Yesterday${winner}`)
  );
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Clear history').press('Enter');
  await button(page, 'Clear').press('Enter');
  await expect(page.getByText('No spins yet')).toBeVisible();
});

test('options are reordered by drag and by buttons, reworded, deleted and restored', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await addOptions(page, DINNERS);
  await expect(async () => {
    const from = await page
      .getByTestId('wheel-option')
      .filter({ hasText: 'Tacos' })
      .getByTestId('option-grip')
      .boundingBox();
    await page.mouse.move(from.x + 20, from.y + 20);
    await page.mouse.down();
    await page.waitForTimeout(200);
    await page.mouse.move(from.x + 20, from.y + 150, { steps: 20 });
    await page.mouse.up();
    await expect
      .poll(() => sliceLabels(page), { timeout: 1500 })
      .toEqual(['Sushi', 'Pizza', 'Tacos']);
  }).toPass();

  await button(page, 'Edit Pizza').press('Enter');
  await button(page, 'Move up').press('Enter');
  await expect(page.getByText('Number 1 of 3')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await page.getByRole('textbox', { name: 'Label' }).fill(' Calzone ');
  await page.keyboard.press('Enter');
  await expectSlices(page, ['Calzone', 'Sushi', 'Tacos']);

  await button(page, 'Edit Sushi').click();
  await button(page, 'Delete').click();
  await expectSlices(page, ['Calzone', 'Tacos']);
  await button(page, 'Undo').click();
  await expectSlices(page, ['Calzone', 'Sushi', 'Tacos']);
});

test('wheels are renamed, duplicated, made, switched and deleted, offline', async ({
  page,
  context,
}) => {
  const openWheels = (name) => button(page, `${name}. Switch or manage wheels`).click();
  async function giveName(action, name) {
    await button(page, action).click();
    const field = page.getByRole('textbox', { name: 'Name' });
    await expect(field).toBeFocused();
    await field.fill(name);
    await page.keyboard.press('Enter');
  }
  await addOptions(page, DINNERS);
  await context.setOffline(true);

  await openWheels('My wheel');
  await giveName('Rename', 'Weeknights');
  await openWheels('Weeknights');
  await button(page, 'Duplicate').click();
  await openWheels('Weeknights copy');
  await expectSlices(page, DINNERS);
  expect(await accessFaults(page)).toEqual([]);
  await giveName('New wheel', 'Lunch');
  await expectSlices(page, []);

  await openWheels('Lunch');
  await button(page, 'Weeknights').click();
  await openWheels('Weeknights');
  await button(page, 'Delete').click();
  await expectSlices(page, []);
  await button(page, 'Undo').click();
  await expectSlices(page, DINNERS);

  await context.setOffline(false);
  await page.reload();
  await openWheels('Weeknights');
});

test('a cuisine leads to its recipes, a place to directions, and either to the planner', async ({
  page,
  context,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await button(page, 'Cuisines').click();
  await button(page, 'Spin').click();
  const cuisine = await expectPointerOnResult(page);
  await button(page, 'Recipes').click();
  await expect(page).toHaveURL(/recipes/);
  await expect(button(page, cuisine)).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: SAMPLE_AREA.lat, longitude: SAMPLE_AREA.lng });
  await page.goto('/');
  await button(page, 'Near me').click();
  await button(page, 'Near me. Switch or manage wheels').waitFor();
  await button(page, 'Spin').click();
  const place = await expectPointerOnResult(page);
  await page.evaluate(() => (window.open = (url) => void (globalThis.opened = url)));
  await button(page, 'Directions').click();
  const { lat, lng } = SAMPLE_PLACES.find(({ name }) => `${name} (Sample)` === place);
  expect(decodeURIComponent(await page.evaluate(() => globalThis.opened))).toContain(
    `${lat},${lng}`
  );

  await button(page, 'Add to planner').click();
  await expect(page.getByRole('dialog', { name: 'Add to planner' })).toContainText(place);
});
