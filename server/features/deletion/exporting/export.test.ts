import { expenses } from '@meal-decider/core/budget/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { wheelOptions } from '@meal-decider/core/wheel/collections';
import { BUILT_IN_WHEELS } from '@meal-decider/core/wheel/wheel-list';
import { afterEach, expect, test, vi } from 'vitest';

import { serverForFile } from '../../../testing/fixtures';
import { gate } from '../../../testing/gate';
import { fetchPhoto } from '../../media/testing/pictures';
import { change } from '../../sync/testing/changes';
import { ownRecipe } from '../../sync/testing/records';
import { leave, signUpLeaver, wheelsNamed } from '../testing/leaver';
import { exportOf } from '../testing/traces';

const server = await serverForFile({ runJobs: false });
const { files } = server.platform;

afterEach(() => vi.restoreAllMocks());

test('the export holds every counted record and photo, and no secret', async () => {
  const ana = await signUpLeaver(server);
  for (let batch = 0; batch < 6; batch += 1)
    await ana.post('/sync', wheelsNamed('Tacos 🌮 "x"', 200));

  const zip = await exportOf(ana);

  for (const { key, count } of (await ana.get('/account/deletion-preview')).body.erased) {
    expect(zip[`${key}.json`], key).toHaveLength(count);
  }
  expect(new Set(zip['wheels.json'].map(({ id }) => id)).size).toBe(1203);
  expect(zip['wheels.json']).toContainEqual(expect.objectContaining({ name: 'Tacos 🌮 "x"' }));
  expect(zip['photos.json'].map(({ url }) => url).sort()).toEqual(ana.photos.toSorted());
  for (const { url, file } of zip['photos.json']) {
    expect(zip[file]).toEqual((await fetchPhoto(server, url)).body);
  }
  expect(JSON.stringify(zip)).toContain(ana.email);
  expect(JSON.stringify(zip)).not.toMatch(/argon2|hash/i);
});

test('a person can read it, and nothing that they typed runs in a browser or a spreadsheet', async () => {
  const [ana, ben] = [await signUpLeaver(server, 0), await server.signUp({ handle: 'ben_b' })];
  const [placeId, hostile] = ['sample-corner-canteen', '<script>alert("x")</script>'];
  const { name: placeName } = (await ana.get(`/places/${placeId}`)).body;
  const spent = (date, amount, note) =>
    change(expenses, { date, amount, note, category: 'dining_out' });
  await ana.post('/sync', {
    changes: [
      change(settings, { key: 'currency', value: 'EUR' }),
      change(wheelOptions, {
        kind: 'text',
        label: hostile,
        wheelId: BUILT_IN_WHEELS.first,
        position: 1,
      }),
      change(ownRecipes, ownRecipe('Pea soup', [ana.photos[0]])),
      spent('2026-06-02', 1200.5, '=HYPERLINK("http://example.com")'),
      spent('2026-06-01', 4, 'Crème, "brûlée"'),
    ],
  });
  await ana.put(`/places/${placeId}/tip`, { text: hostile, rating: 8, price: 2, photoUrl: null });
  await ana.post('/posts', { photoUrl: ana.photos[1], caption: 'Thursday', placeId });
  await ana.put(`/follows/${ben.user.handle}`);

  const zip = await exportOf(ana);

  expect(zip['expenses.csv'].toString().split('\r\n')).toEqual([
    '\uFEFF"Date","Amount","Currency","Category","Place","Note"',
    '"2026-06-01",4,"EUR","Dining out","","Crème, ""brûlée"""',
    `"2026-06-02",1200.5,"EUR","Dining out","","'=HYPERLINK(""http://example.com"")"`,
    '',
  ]);
  const page = zip['index.html'].toString();
  expect(page).not.toContain('<script');
  for (const words of [
    '&lt;script&gt;',
    'My wheel',
    'Pea soup',
    '1,200.50 EUR',
    placeName,
    'ben_b',
  ]) {
    expect(page).toContain(words);
  }
  const linked = [...page.matchAll(/(?:src|href)="([^#].*?)"/g)].map(([, file]) => file);
  expect(linked).toEqual(expect.arrayContaining(zip['photos.json'].map(({ file }) => file)));
  expect(Object.keys(zip)).toEqual(expect.arrayContaining([...new Set(linked)]));
  expect(zip['wheels.json']).toMatchObject([{ id: BUILT_IN_WHEELS.first, name: 'My wheel' }]);
  expect([...zip['tips.json'], ...zip['posts.json']]).toMatchObject([{ placeName }, { placeName }]);
  expect(Date.now() - Date.parse(zip['following.json'][0].since)).toBeLessThan(60_000);
});

test('a failure breaks the download off, so that a part never passes for the whole', async () => {
  const ana = await signUpLeaver(server);
  vi.spyOn(files, 'get').mockRejectedValue(new Error('down'));
  await expect(exportOf(ana)).rejects.toThrow();
});

test('so does a deletion that begins meanwhile', async () => {
  const ana = await signUpLeaver(server);
  const slowStore = gate();
  vi.spyOn(files, 'get').mockImplementationOnce(async () => void (await slowStore.pass()));
  const download = exportOf(ana);
  await slowStore.reached;
  await leave(ana);
  slowStore.open();
  await expect(download).rejects.toThrow();
});
