import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';

import { storageOf } from './support/storage';
import { accessFaults, expect, signIn, test } from './support/test';
import {
  addOptions,
  button,
  catchMapsLinks,
  expectPointerOnResult,
  expectSlices,
} from './support/wheel';

const searchedFor = (link) => new URL(link).searchParams.get('query');

async function spinFor(page, label) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await addOptions(page, [label.toUpperCase(), label]);
  await button(page, 'Spin').click();
  return expectPointerOnResult(page);
}

test('a newcomer reaches a restaurant in three taps, to ticks and a chime that can be muted', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.heard = [];
    HTMLMediaElement.prototype.play = function () {
      globalThis.heard.push(/tick|chime/.exec(this.src)[0]);
      return play.call(this);
    };
  });
  const heard = () => page.evaluate(() => globalThis.heard);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  const opened = await catchMapsLinks(page);

  await button(page, /^Start with/).click();
  await expectSlices(page, ['Tacos', 'Sushi', 'Pizza', 'Ramen', 'Salad', 'Burgers']);
  await button(page, 'Spin').click();
  const label = await expectPointerOnResult(page);
  await expect.poll(async () => (await heard()).at(-1)).toBe('chime');
  expect(await heard()).toContain('tick');
  expect(await opened()).toBeUndefined();
  await button(page, 'Go out Search in Maps').click();
  expect(searchedFor(await opened())).toBe(label);

  const isUncovered = (slice) => {
    const { top, bottom } = slice.getBoundingClientRect();
    const panel = document.querySelector('[data-testid=result-panel]').getBoundingClientRect();
    return top >= 0 && bottom <= panel.top;
  };
  const winner = page.getByTestId('wheel-slice').and(page.getByLabel(label));
  await expect.poll(() => winner.evaluate(isUncovered)).toBe(true);
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Sound on').click();
  await button(page, 'Sound off').waitFor();
  await page.reload();
  await button(page, 'Spin').click();
  await expectPointerOnResult(page);
  await button(page, 'Sound off').waitFor();
  expect(await heard()).toEqual([]);
});

test('words lead to the recipes that suit the diets, and to the places nearby', async ({
  page,
  context,
  signUp,
}) => {
  const sam = await signUp();
  const data = { key: 'diets', value: ['vegan', 'gluten-free'] };
  const change = { collection: 'settings', id: 'diets', updatedAt: new Date().toISOString(), data };
  await sam.call('POST', '/sync', { changes: [change] });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: SAMPLE_AREA.lat, longitude: SAMPLE_AREA.lng });
  await signIn(page, sam);
  await spinFor(page, 'Curry');

  const { recipes } = await sam.call('GET', '/recipes?q=curry&diet=vegan');
  const suitable = recipes.filter(({ dietTags }) => dietTags.includes('gluten-free'));
  await button(page, new RegExp(`^Cook it ${suitable.length} recipe`)).click();
  await button(page, new RegExp(`^${suitable[0].title}`)).click();
  await expect(page.getByRole('heading', { name: suitable[0].title })).toBeVisible();
  await page.goBack();
  await expect(page.getByText(/that suits? your diet/)).toBeVisible();
  await page.goBack();

  const goOut = button(page, /^Go out \d+ places? nearby/);
  const count = Number(/\d+/.exec(await goOut.innerText()));
  await goOut.click();
  await expect(page.getByTestId('place-row')).toHaveCount(count);
});

test('after ordering in, History asks once what it cost', async ({ page, signUp }) => {
  const sam = await signUp();
  await signIn(page, sam);
  const opened = await catchMapsLinks(page);
  const label = await spinFor(page, 'Bo&Co #1?q=x');
  await button(page, /^Order in/).click();
  expect(searchedFor(await opened())).toBe(`${label} delivery`);
  await expect(button(page, /^Cook it/)).toBeHidden();

  await page.keyboard.press('Escape');
  await button(page, 'History').click();
  await button(page, 'Add the cost').click();
  await page.getByRole('textbox', { name: /^Amount/ }).fill('23.50');
  await button(page, 'Save').click();
  const spent = async () =>
    (await sam.call('GET', '/sync')).changes.find(({ collection }) => collection === 'expenses')
      ?.data;
  const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Helsinki' });
  await expect
    .poll(spent)
    .toMatchObject({ amount: 23.5, category: 'delivery', placeName: label, date });

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(label);
  await expect(button(page, 'Add the cost')).toBeHidden();
});

test('one phone goes round in secret, offline, and takes five taps from the second night', async ({
  page,
  context,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await button(page, 'Group spin').click();
  await button(page, /^Pass the phone All in one room/).click();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Samira\n');
  await page.getByRole('checkbox', { name: 'Samira' }).waitFor();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Jolene');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Start picking').click();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await page.getByRole('textbox', { name: /^Something else/ }).fill('Laksa');
  await button(page, 'Pass to Jolene').click();
  await expect(page.getByRole('heading', { name: 'Jolene, your turn' })).toBeVisible();
  await page.getByRole('textbox', { name: /^Something else/ }).fill('La');
  expect(await page.content()).not.toContain('Laksa');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Back').last().click();
  await button(page, 'Carry on').click();
  await button(page, 'Pizza').click();
  await button(page, 'Spin').last().click();
  const label = await expectPointerOnResult(page);
  await expect(page.getByText(label === 'Laksa' ? 'Samira wins' : 'Jolene wins')).toBeVisible();
  await expect(page.getByTestId('slice-owner')).toHaveText(['S', 'J']);

  await context.setOffline(false);
  await page.goto('/');
  for (const name of ['Pass the phone', 'Tacos', 'Pass to Jolene', 'Tacos', 'Spin']) {
    await button(page, name).last().click();
  }
  await expect(page.getByText('You agree!')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'History').click();
  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(
    new RegExp(`TacosPass the phone.*${label}Pass the phone`)
  );

  expect(await storageOf(page)).toContain('Samira');
  await page.goto('/settings');
  await button(page, /^Erase this device/).click();
  await button(page, 'Erase').click();
  await expect.poll(() => storageOf(page)).not.toContain('Samira');
});
