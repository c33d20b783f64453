import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { serverForTest } from '../../../testing/fixtures';
import { fetchPhoto } from '../../media/testing/pictures';
import { importRecipes } from './import-recipes';

const recipe = (name, changes = {}) =>
  JSON.stringify({
    '@type': 'Recipe',
    ...{ name, recipeYield: 2, totalTime: 'PT20M', recipeCuisine: 'Georgian' },
    ...{ recipeIngredient: ['1 quince'], recipeInstructions: ['Bake.'], ...changes },
  });
const picture = (background) =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();

async function folderOf(files) {
  const root = await mkdtemp(path.join(tmpdir(), 'recipes-'));
  onTestFinished(() => rm(root, { recursive: true }));
  await mkdir(path.join(root, 'book'));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(root, 'book', name), content);
  }
  return path.join(root, 'book');
}

async function run(server, target) {
  const lines = [];
  return { ...(await importRecipes(server.platform, target, (line) => lines.push(line))), lines };
}
const quinces = async (server) => (await server.get('/recipes?cuisine=georgian')).body;

test('a folder is imported with its pictures, and what is skipped is named', async () => {
  const server = await serverForTest();
  expect((await quinces(server)).total).toBe(0);
  const step = { '@type': 'HowToStep', text: 'Bake.', image: 'oven.png' };
  const folder = await folderOf({
    'a.jsonld': `\ufeff${recipe('Baked quince', {
      image: ['https://example.com/img/Baked%20quince.PNG?w=80', 'torn.jpg'],
      recipeInstructions: [step],
    })}`,
    'b.json': recipe('Quince jam', { image: '../outside.png' }),
    'c.jsonld': recipe('Quince tea', { recipeInstructions: null }),
    'd.jsonld': '{"name": ',
    'e.jsonld': recipe('Quince tart'),
    'e.png': await picture('green'),
    'baked quince.png': await picture('red'),
    'oven.png': await picture('blue'),
    'torn.jpg': 'no picture',
    '../outside.png': await picture('black'),
  });

  expect(await run(server, folder)).toMatchObject({
    ...{ added: 3, updated: 0, skipped: 2 },
    lines: [
      expect.stringContaining('torn.jpg is left out'),
      expect.stringContaining('“Quince jam” in b.json: none of its pictures lies beside'),
      'Skipped “Quince tea” in c.jsonld: it has no instructions',
      expect.stringContaining('Skipped d.jsonld: it cannot be read'),
    ],
  });
  const { recipes, cuisines } = await quinces(server);
  expect(cuisines).toContain('georgian');
  expect(recipes.map(({ title, photoUrls }) => [title, photoUrls.length])).toEqual([
    ['Baked quince', 1],
    ['Quince jam', 0],
    ['Quince tart', 1],
  ]);
  for (const url of [recipes[0].photoUrls[0], recipes[0].steps[0].photoUrl]) {
    expect((await fetchPhoto(server, url)).status).toBe(200);
  }
});

test('importing again updates a recipe in place', async () => {
  const server = await serverForTest();
  const folder = await folderOf({ 'jam.jsonld': recipe('Quince jam') });
  await run(server, folder);
  const [{ id }] = (await quinces(server)).recipes;

  await writeFile(path.join(folder, 'jam.jsonld'), recipe('Quince jam', { recipeYield: 9 }));
  expect(await run(server, path.join(folder, 'jam.jsonld'))).toMatchObject({
    added: 0,
    updated: 1,
  });
  expect((await quinces(server)).recipes).toMatchObject([{ id, servings: 9 }]);
});

test('a path with nothing to import is an error', async () => {
  const server = await serverForTest();
  const folder = await folderOf({});
  await expect(run(server, folder)).rejects.toThrow('holds no .jsonld');
  await expect(run(server, path.join(folder, 'absent'))).rejects.toThrow('cannot be opened');
});
