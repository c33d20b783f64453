import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeServiceWorker } from '../scripts/build/service-worker';
import { filesUnder } from '../scripts/build/stale';
import { plainPicture } from '../server/features/media/testing/pictures';
import { expect, signIn, test } from './support/test';
import { addOptions, sliceLabels } from './support/wheel';

const BUILT = path.resolve(import.meta.dirname, '../dist/web');
const DINNERS = ['Tacos', 'Sushi', 'Pizza'];

const button = (page, name) => page.getByRole('button', { name, exact: true });
const isInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const releaseOf = (page) =>
  page.locator('script[src*="/index-"]').evaluate(({ src }) => /index-(\w)/.exec(src)[1]);

/** Turns a build into the next release: the same code, with every script under a new name. */
async function release(web, letter) {
  const folder = path.join(web, '_expo/static/js/web');
  for (const file of filesUnder(web)) if (/\.(br|gz)$/.test(file)) rmSync(file);
  const renamed = (text) => text.replace(/-[\da-f]([\da-f]{31}\.js)/g, `-${letter}$1`);
  for (const name of readdirSync(folder))
    renameSync(path.join(folder, name), path.join(folder, renamed(name)));
  for (const file of [path.join(web, 'index.html'), ...filesUnder(folder)])
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
  await writeServiceWorker(web);
}

const withReleases = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  web: async ({}, use) => {
    const web = mkdtempSync(path.join(tmpdir(), 'meal-decider-web-'));
    cpSync(BUILT, web, { recursive: true });
    await release(web, 'a');
    await use(web);
    rmSync(web, { recursive: true });
  },
  serverSettings: ({ web }, use) => use({ WEB_DIR: web }),
});

const withTouch = test.extend({ hasTouch: true });

test.describe('with its worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it installs, stores nothing personal, and spins with no server', async ({
    page,
    server,
    signUp,
  }) => {
    const ana = await signUp('Ana');
    const photo = new FormData();
    photo.append('file', new Blob([await plainPicture().png().toBuffer()]), 'ana.png');
    const { url: photoUrl } = await ana.call('POST', '/media', photo);
    const { code } = await ana.call('POST', '/groups', { title: 'Supper' });
    await signIn(page, ana);
    await isInstalled(page);

    const devtools = await page.context().newCDPSession(page);
    const { errors, data } = await devtools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({ name: 'Meal Decider', display: 'standalone' });
    for (const { src } of JSON.parse(data).icons)
      expect((await fetch(server.url + src)).headers.get('content-type')).toBe('image/png');

    await page.goto(`/join/${code}`);
    await page.getByRole('heading', { name: 'Supper' }).waitFor();
    await page.evaluate((url) => fetch(url), photoUrl);
    expect((await page.goto('/api/health')).headers()['content-type']).toContain('json');
    const stored = await page.evaluate(async () => {
      const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(opened.map((cache) => cache.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    const built = filesUnder(BUILT).map((file) => file.slice(BUILT.length));
    expect(stored).toContain('/index.html');
    expect(stored.filter((name) => !built.includes(decodeURI(name)))).toEqual([]);

    await server.stop();
    await page.goto('/');
    await addOptions(page, DINNERS);
    await button(page, 'Spin').click();
    expect(DINNERS).toContain(await page.getByTestId('spin-result').innerText());
    await page.goto('/recipes/chickpea-curry');
    await expect(button(page, 'Save to book')).toBeVisible();
  });

  withReleases(
    'a new release waits for a form and a spin, and keeps unsent edits',
    async ({ page, web, signUp }) => {
      const ana = await signUp('Ana');
      await page.clock.install();
      await signIn(page, ana);
      await isInstalled(page);
      await page.route('**/api/sync*', (route) => route.abort());
      await addOptions(page, DINNERS);
      await button(page, 'Add options').click();
      await page.getByRole('textbox', { name: 'Option' }).fill('Curry');

      await release(web, 'b');
      await page.evaluate(() => dispatchEvent(new Event('online')));
      await expect
        .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
        .toBe(true);
      await page.clock.runFor(10_000);
      await page.keyboard.press('Enter');
      await button(page, 'Done').click();
      await button(page, 'Spin').click();
      await page.clock.runFor(10_000);
      expect(await releaseOf(page)).toBe('a');

      const reloaded = page.waitForEvent('load');
      await button(page, 'Close').click();
      await reloaded;
      expect(await releaseOf(page)).toBe('b');
      await expect.poll(() => sliceLabels(page)).toEqual([...DINNERS, 'Curry']);
      await page.unrouteAll();
      await page.reload();
      await expect
        .poll(async () => JSON.stringify(await ana.call('GET', '/sync')))
        .toMatch(/Curry/);
    }
  );
});

withReleases(
  'with no worker, a tab whose code has gone loads the new one',
  async ({ page, web }) => {
    await page.route('**/RecipesScreen-a*', (route) => route.abort());
    await page.goto('/');
    await addOptions(page, DINNERS);
    await release(web, 'b');
    await page.getByRole('tab', { name: 'Recipes' }).click();
    await expect(page.getByTestId('recipe-card').first()).toBeVisible();
    expect(await releaseOf(page)).toBe('b');
  }
);

test('the wheel spins with only its first script, which holds no gesture library', async ({
  page,
}) => {
  await page.route(/\/js\/web\/(?!index-|__expo-metro-runtime)/, (route) => route.abort());
  await page.goto('/');
  await addOptions(page, DINNERS);
  await button(page, 'Spin').click();
  expect(DINNERS).toContain(await page.getByTestId('spin-result').innerText());
  const script = await page.locator('script[src*="/index-"]').getAttribute('src');
  const code = readFileSync(path.join(BUILT, script), 'utf8');
  expect(/\[Reanimated\]|\[react-native-gesture-handler\]/.exec(code)?.[0]).toBeUndefined();
});

withTouch(
  'a sheet stays above a keyboard that covers the page, and is dragged away',
  async ({ page, signUp }) => {
    const sheet = page.getByRole('dialog');
    const devtools = await page.context().newCDPSession(page);
    async function dragDown(from) {
      await from.hover();
      const { x, y } = await from.boundingBox();
      const touch = (type, ...drops) =>
        devtools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: drops.map((drop) => ({ x: x + 10, y: y + 10 + drop })),
        });
      await touch('touchStart', 0);
      for (const drop of [20, 40, 100, 200]) await touch('touchMove', drop);
      await touch('touchEnd');
    }
    await signIn(page, await signUp());
    await page.goto('/budget');
    await button(page, 'Add entry').click();
    const amount = page.getByRole('textbox', { name: 'Amount' });
    await expect(amount).toBeFocused();
    const sizes = await sheet
      .getByRole('textbox')
      .evaluateAll((fields) => fields.map((field) => parseFloat(getComputedStyle(field).fontSize)));
    expect(Math.min(...sizes)).toBe(16);

    // As Safari does it: the page keeps its size, and less of it is in view.
    const leaveInView = (height) =>
      page.evaluate((value) => {
        Object.defineProperty(visualViewport, 'height', { value, configurable: true });
        visualViewport.dispatchEvent(new Event('resize'));
      }, height);
    await leaveInView(500);
    await expect
      .poll(() => button(page, 'Save').evaluate((save) => save.getBoundingClientRect().bottom))
      .toBeLessThan(500);

    await leaveInView(page.viewportSize().height);
    await amount.fill('12');
    await dragDown(sheet.getByRole('heading'));
    await button(page, 'Keep editing').click();
    await amount.fill('');
    await dragDown(sheet.getByText('Amount', { exact: true }));
    await expect(sheet).toHaveCount(0);
  }
);
