import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';

import { accessFaults, expect, signIn, test } from './support/test';
import {
  addOptions,
  button,
  catchMapsLinks,
  expectPointerOnResult,
  expectSlices,
  sliceLabels,
} from './support/wheel';

const DINNERS = ['Tacos', 'Sushi', 'Pizza'];

/** The angles that the wheel in front is set to pass through. */
const turnsOf = (page) =>
  page.getByTestId('wheel-face').evaluate((face) =>
    face
      .getAnimations()
      .flatMap(({ effect }) => effect.getKeyframes())
      .map(({ transform }) => parseFloat(transform.replace('rotate(', '')))
  );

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
  await page.getByRole('tab', { name: 'Cuisine' }).click();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('no room for Dish 21');
  await page.reload();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(20);
});

test('a list is read as people type it, and one tap takes the reading back', async ({ page }) => {
  await button(page, 'Add options').click();
  const field = page.getByRole('textbox', { name: 'Option' });
  await field.pressSequentially('Tacos');
  await page.keyboard.insertText('Sushi\nPizza');
  await expectSlices(page, DINNERS);

  await field.pressSequentially('pho or dal\n');
  await expect(page.getByText(/^Added 2: pho.+dal$/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(field).toHaveValue('pho or dal');
  await expectSlices(page, DINNERS);

  await field.fill('Chicken, leek and ham pie');
  await button(page, 'Done').click();
  await button(page, 'Keep as one').click();
  await expectSlices(page, [...DINNERS, 'Chicken, leek and ham pie']);
});

test('Not tonight holds through refills, and on every wheel', async ({ page }) => {
  await button(page, 'Cuisines').click();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(8);
  const [unwanted] = await sliceLabels(page);
  await button(page, /Switch or manage wheels/).click();
  await button(page, 'My wheel').click();
  await addOptions(page, ['Soup', unwanted.toLowerCase(), 'Stew', unwanted.toUpperCase()]);
  await button(page, `Not tonight: ${unwanted.toUpperCase()}`).click();
  await expectSlices(page, ['Soup', 'Stew']);

  let earlier = ['Soup', 'Stew'];
  for (let refill = 0; refill < 6; refill += 1) {
    await button(page, 'Cuisines').press('Enter');
    await expect.poll(() => sliceLabels(page)).not.toEqual(earlier);
    earlier = await sliceLabels(page);
    expect(earlier).toHaveLength(8);
    expect(earlier).not.toContain(unwanted);
  }
  await button(page, `Bring back ${unwanted}`).click();
  await expect.poll(() => sliceLabels(page)).toContain(unwanted);
});

test('suggestions follow the diet, stay when added, and do not double at sign-in', async ({
  page,
  signUp,
  newDevice,
}) => {
  const sam = await signUp();
  const stored = async () =>
    (await sam.call('GET', '/sync')).changes
      .filter(({ collection, data }) => collection === 'wheelOptions' && data)
      .map(({ data }) => data);
  const other = await newDevice(sam);
  await button(other, 'Quick idea').click();
  await expect.poll(stored).toHaveLength(8);

  await button(page, 'Quick idea').click();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(8);
  const newer = await sliceLabels(page);
  await signIn(page, sam);
  await expectSlices(other, newer);
  await expect.poll(stored).toHaveLength(8);
  await other.close();

  const data = { key: 'diets', value: ['vegan'] };
  const updatedAt = new Date().toISOString();
  await sam.call('POST', '/sync', {
    changes: [{ collection: 'settings', id: 'diets', updatedAt, data }],
  });
  const isVegan = ({ refId }) =>
    SEED_RECIPES.find(({ id }) => id === refId).dietTags.includes('vegan');
  await expect.poll(async () => (await stored()).filter(isVegan)).toHaveLength(8);

  const [{ refId, label }] = await stored();
  await page.goto(`/recipes/${refId}`);
  await button(page, 'Add to wheel').click();
  await button(page, 'Show').click();
  await button(page, 'Quick idea').click();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(9);
  expect((await sliceLabels(page))[0]).toBe(label);
});

test('a slow position locks nothing, and a place that is given up on never comes', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: SAMPLE_AREA.lat, longitude: SAMPLE_AREA.lng });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await addOptions(page, DINNERS);
  await page.evaluate(() => {
    const { geolocation } = navigator;
    const ask = geolocation.getCurrentPosition.bind(geolocation);
    const arrival = new Promise((resolve) => (globalThis.arrive = resolve));
    geolocation.getCurrentPosition = (...args) => void arrival.then(() => ask(...args));
  });
  const waiting = page.getByText('Finding places near you…');

  await button(page, 'Near me').click();
  await button(page, 'Cancel').click();
  await expect(waiting).toBeHidden();
  await button(page, 'Near me').click();
  await expect(waiting).toBeVisible();
  await button(page, 'Spin').click();
  await page.evaluate(() => globalThis.arrive());
  expect(DINNERS).toContain(await expectPointerOnResult(page));
  await button(page, 'Close').click();
  await expectSlices(page, DINNERS);
});

test('a flick spins the wheel its own way, and nothing can be edited meanwhile', async ({
  page,
}) => {
  await addOptions(page, DINNERS);
  // The gesture code arrives after the first paint.
  await page.locator('[style*="pan-y"]').getByTestId('wheel-face').waitFor();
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

  const stage = page.getByRole('dialog', { name: 'My wheel' });
  await expect(stage.getByText('Spinning…')).toBeVisible();
  expect(await stage.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await page.keyboard.press('Escape');
  const [from, to] = await turnsOf(page);
  expect(to - from).toBeLessThan(-719);
  await expectPointerOnResult(page);
  await expect(page.getByTestId('confetti')).toBeAttached();
});

test('under Reduce Motion a keyboard gets a calm result, and Not tonight lasts a day', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await addOptions(page, DINNERS);
  await page.evaluate(() => {
    const { animate } = Element.prototype;
    globalThis.animations = 0;
    Element.prototype.animate = function (...args) {
      globalThis.animations += 1;
      return animate.apply(this, args);
    };
  });
  await button(page, 'Spin').press('Enter');
  const winner = await expectPointerOnResult(page);
  expect(await page.evaluate(() => globalThis.animations)).toBe(0);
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
  await button(page, 'Undo').press('Enter');
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(winner);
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

  // A loop that runs on every frame would hold the main thread through a spin.
  const framesAskedFor = () =>
    page.evaluate(async () => {
      const request = requestAnimationFrame;
      let asked = 0;
      window.requestAnimationFrame = (callback) => ((asked += 1), request(callback));
      await new Promise((resolve) => request(() => request(resolve)));
      window.requestAnimationFrame = request;
      return asked;
    });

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

  await page.reload();
  await page.waitForLoadState('networkidle');
  await expect.poll(framesAskedFor).toBe(0);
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
  await button(page, 'Duplicate').click();
  await openWheels('Weeknights copy 2');
  await button(page, 'Weeknights copy').click();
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

test('a place leads to directions and the planner, until it is retyped', async ({
  page,
  context,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: SAMPLE_AREA.lat, longitude: SAMPLE_AREA.lng });
  await page.goto('/');
  await button(page, 'Near me').click();
  await button(page, 'Near me. Switch or manage wheels').waitFor();
  await button(page, 'Spin').click();
  const place = await expectPointerOnResult(page);
  const opened = await catchMapsLinks(page);
  await button(page, 'Directions').click();
  const { lat, lng } = SAMPLE_PLACES.find(({ name }) => `${name} (Sample)` === place);
  expect(decodeURIComponent(await opened())).toContain(`${lat},${lng}`);

  await button(page, 'Add to planner').click();
  await expect(page.getByRole('dialog', { name: 'Add to planner' })).toContainText(place);

  await page.reload();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(8);
  const places = await sliceLabels(page);
  for (const [nth, label] of places.entries()) {
    await button(page, `Edit ${label}`).press('Enter');
    await page.getByRole('textbox', { name: 'Label' }).fill(`Burger King ${nth}`);
    await page.keyboard.press('Enter');
    await button(page, `Edit Burger King ${nth}`).waitFor();
  }
  await button(page, 'Spin').click();
  await expect(button(page, /^Go out/)).toBeVisible();
  await expect(button(page, 'Directions')).toBeHidden();
});
