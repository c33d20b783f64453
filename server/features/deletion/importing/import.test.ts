import { expenses } from '@meal-decider/core/budget/collections';
import { photoFileOf } from '@meal-decider/core/media/photo';
import { favourites } from '@meal-decider/core/places/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';
import { wheels } from '@meal-decider/core/wheel/collections';
import { BUILT_IN_WHEELS } from '@meal-decider/core/wheel/wheel-list';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { serverForFile, serverForTest } from '../../../testing/fixtures';
import { bodyOf } from '../../../testing/household';
import { fetchPhoto, plainPicture } from '../../media/testing/pictures';
import { change } from '../../sync/testing/changes';
import { favourite } from '../../sync/testing/records';
import { busyServer } from '../testing/busy-server';
import { erase, runJobsNow } from '../testing/leaver';
import { exportOf } from '../testing/traces';
import { EXPORT_0_1_0, sendImport } from '../testing/zips';

const server = await serverForFile({ runJobs: false });
const FILES = unzipSync(EXPORT_0_1_0);
const COUNTS = {
  ...{ photos: 2, settings: 2, wheels: 1, wheelOptions: 2, spinResults: 1, savedRecipes: 1 },
  ...{
    ownRecipes: 1,
    favourites: 1,
    planSlots: 1,
    menus: 1,
    groceryItems: 1,
    budgets: 1,
    expenses: 1,
  },
};

const listIn = (name: string) => JSON.parse(strFromU8(FILES[name]));
const json = (value: unknown) => strToU8(JSON.stringify(value));
const zipWith = (files: Record<string, Uint8Array>) => zipSync({ ...FILES, ...files });
const renamed = (rename: (name: string) => string) =>
  Object.fromEntries(Object.entries(FILES).map(([name, bytes]) => [rename(name), bytes]));
const countsOf = ({ imported }) =>
  Object.fromEntries(imported.map(({ key, count }) => [key, count]));
const importInto = (account, zip: Uint8Array = EXPORT_0_1_0, query = '') =>
  bodyOf(sendImport(account, zip, query));
const save = (account, ...changes) => bodyOf(account.post('/sync', { changes }));
const download = (account) => bodyOf(account.get('/account/export'));

async function expectEmpty(account) {
  expect((await account.get('/sync')).body.changes).toEqual([]);
  const photos = server.db.selectFrom('photos').select('id').where('owner_id', '=', account.id);
  expect(await photos.where('state', '!=', 'released').execute()).toEqual([]);
}

test('an export of 0.1.0 is counted first, then comes in whole, and only once', async () => {
  const ana = await server.signUp();
  const preview = await importInto(ana, EXPORT_0_1_0, '?preview=1');
  await expectEmpty(ana);
  expect(countsOf(preview)).toEqual(COUNTS);
  expect(preview.leftOut.map(({ what }) => what)).toEqual([
    '1 sign-in, 1 profile',
    '1 tip, 1 post, 1 person you follow, 1 spin',
  ]);

  expect(await importInto(ana)).toEqual(preview);

  const held = await exportOf(ana);
  for (const name of Object.keys(COUNTS).filter((key) => !/photos|wheels|ownRecipes/.test(key))) {
    expect(held[`${name}.json`], name).toEqual(listIn(`${name}.json`));
  }
  const [recipe] = held['ownRecipes.json'];
  expect(recipe).toMatchObject({ title: 'Pea soup', isPublic: false });
  const photosOf = (files, { photoUrls, steps }) =>
    [...photoUrls, steps[0].photoUrl].map((url) => [...files[photoFileOf(url)]]);
  expect(photosOf(held, recipe)).toEqual(photosOf(FILES, listIn('ownRecipes.json')[0]));

  expect((await importInto(ana)).imported).toEqual([]);
  expect((await importInto(ana, await download(ana))).imported).toEqual([]);
  expect(await exportOf(ana)).toEqual(held);
  expect(await readdir(server.dataDir)).not.toContainEqual(expect.stringMatching(/^import/));
});

test('every collection makes the trip to another server', async () => {
  const [ana] = (await busyServer(7)).people;
  const moved = await server.signUp();
  await importInto(moved, await download(ana));

  const [from, to] = [await exportOf(ana), await exportOf(moved)];
  const comparable = (list) =>
    list.map(({ isPublic, photoUrls, ...rest }) => [rest, photoUrls?.length]);
  for (const { name } of COLLECTIONS) {
    expect(comparable(to[`${name}.json`]), name).toEqual(comparable(from[`${name}.json`]));
  }
});

test.each(
  Object.entries({
    'by macOS': {
      ...renamed((name) => `meal-decider-data 2/${name}`),
      ...renamed((name) => `__MACOSX/meal-decider-data 2/${name}`.replace(/[^/]+$/, '._$&')),
      'meal-decider-data 2/.DS_Store': strToU8('Bud1'),
      'meal-decider-data 2/photos/': new Uint8Array(),
    },
    'by Windows': {
      ...renamed((name) => `Données\\data\\${name.replace('/', '\\')}`),
      'Données\\desktop.ini': strToU8(''),
    },
    'after Notepad saved a list': {
      ...FILES,
      'wheels.json': strToU8(`\uFEFF${strFromU8(FILES['wheels.json']).replaceAll('\n', '\r\n')}`),
    },
  })
)('an export that was zipped again %s imports the same', async (_, files) => {
  expect(countsOf(await importInto(await server.signUp(), zipSync(files)))).toEqual(COUNTS);
});

test('what is newer in the account stays, and what is older is brought up to date', async () => {
  const ana = await server.signUp();
  const [[wheel], [expense]] = [listIn('wheels.json'), listIn('expenses.json')];
  await save(
    ana,
    change(wheels, { name: 'Renamed' }, wheel.id),
    change(expenses, null, expense.id),
    change(settings, { key: 'diets', value: ['vegan'] }, 'diets', Date.parse('2020-01-01'))
  );

  const { leftOut } = await importInto(ana);

  expect(leftOut).toContainEqual({
    what: '1 wheel, 1 expense',
    why: expect.stringMatching(/^Changed or deleted/),
  });
  const held = await exportOf(ana);
  expect(held['wheels.json'].map(({ name }) => name)).toEqual(['My wheel', 'Renamed']);
  expect(held['expenses.json']).toEqual([]);
  expect(held['settings.json']).toContainEqual(expect.objectContaining({ value: ['vegetarian'] }));
});

test('the first wheel’s stand-in never replaces a name that a person gave', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await importInto(ana);
  await save(
    ben,
    change(wheels, { name: 'Ours' }, BUILT_IN_WHEELS.first, Date.parse('2020-01-01'))
  );
  await importInto(ben, await download(ana));
  expect((await exportOf(ben))['wheels.json'][0].name).toBe('Ours');
});

test.each([
  ['has chosen another currency', 'USD', false],
  ['has amounts in another currency', 'USD', true],
  ['has amounts in no stated currency', undefined, true],
])(
  'the budget stays out of an account that %s, until it chooses the file’s',
  async (_, currency, hasAmounts) => {
    const ana = await server.signUp();
    const longAgo = Date.parse('2020-01-01');
    if (currency)
      await save(
        ana,
        change(settings, { key: 'amountsIn', value: currency }, 'amountsIn', longAgo)
      );
    if (hasAmounts)
      await save(
        ana,
        change(expenses, { amount: 1, category: 'other', date: '2026-01-01', note: '' })
      );

    const { leftOut } = await importInto(ana);

    expect(leftOut).toContainEqual({
      what: '1 setting, 1 monthly budget, 1 expense',
      why: expect.stringContaining('choose EUR in Settings'),
    });
    const held = await exportOf(ana);
    expect(held['settings.json'].find(({ key }) => key === 'amountsIn')?.value).toBe(currency);
    expect(held['expenses.json']).toHaveLength(Number(hasAmounts));

    await save(ana, change(settings, { key: 'currency', value: 'EUR' }));
    expect(countsOf(await importInto(ana))).toMatchObject({ budgets: 1, expenses: 1 });
  }
);

test('the free tier’s limit holds, in the preview too, and Premium takes the rest', async () => {
  const ana = await server.signUp();
  await save(ana, change(favourites, favourite('held')));
  const updatedAt = '2026-01-01T00:00:00.000Z';
  const many = Array.from({ length: 30 }, (_, n) => ({
    id: `place-${n}`,
    updatedAt,
    ...favourite(`place-${n}`),
  }));
  const zip = zipWith({ 'favourites.json': json(many) });

  for (const query of ['?preview=1', '']) {
    const report = await importInto(ana, zip, query);
    expect(countsOf(report).favourites).toBe(24);
    expect(report.leftOut).toContainEqual({
      what: '6 favourite places',
      why: expect.stringContaining('free tier'),
    });
  }
  await bodyOf(ana.post('/entitlement', { offerId: 'yearly' }));
  expect(countsOf(await importInto(ana, zip))).toEqual({ favourites: 6 });
});

test('an import after an erasure stays, even before the erasure has ended', async () => {
  const ana = await server.signUp();
  await importInto(ana);
  for (const part of ['recipes', 'wheels']) await erase(ana, part);

  await importInto(ana);
  await runJobsNow(server);

  const held = await exportOf(ana);
  expect(held['wheelOptions.json']).toHaveLength(2);
  expect((await fetchPhoto(server, held['ownRecipes.json'][0].photoUrls[0])).status).toBe(200);
  expect(held['photos.json']).toHaveLength(2);
  expect((await importInto(ana)).imported).toEqual([]);
});

test('a copy of a recipe that its author shares gets its own id, which plans follow', async () => {
  const server = await serverForTest({ runJobs: false });
  const [author, ana] = [await server.signUp(), await server.signUp()];
  const [{ id, updatedAt: _, ...original }] = listIn('ownRecipes.json');
  const shared = { ...original, photoUrls: [], steps: [{ order: 1, text: 'Stir.' }] };
  await save(author, change(ownRecipes, shared, id));

  await importInto(ana);
  await erase(author, 'recipes');
  await runJobsNow(server);
  await importInto(ana);

  const held = await exportOf(ana);
  const ids = held['ownRecipes.json'].map((recipe) => recipe.id);
  expect(ids).toHaveLength(1);
  expect(ids).not.toContain(id);
  expect([held['planSlots.json'][0].refId, held['savedRecipes.json'][0].id]).toEqual([
    ids[0],
    ids[0],
  ]);
});

test('a bad record or photo is named and left out, and the rest comes in', async () => {
  const ana = await server.signUp();
  const [[expense], [{ photoUrls, steps }]] = [listIn('expenses.json'), listIn('ownRecipes.json')];
  const { [photoFileOf(steps[0].photoUrl)]: _lost, ...files } = FILES;
  const zip = zipSync({
    ...files,
    [photoFileOf(photoUrls[0])]: strToU8('not a picture'),
    'expenses.json': json([{ ...expense, amount: -1 }, null, expense]),
  });

  const report = await importInto(ana, zip);

  expect(countsOf(report)).toEqual({ ...COUNTS, photos: undefined });
  expect(report.leftOut).toEqual(
    expect.arrayContaining([
      { what: '1 expense', why: 'Could not be read. Enter an amount above 0.' },
      { what: '1 photo', why: 'Not in the zip.' },
      { what: '1 photo', why: expect.stringContaining('JPEG') },
    ])
  );
});

test('a record with a field nested beyond reason is left out', async () => {
  const nested = `${'['.repeat(1e5)}${']'.repeat(1e5)}`;
  const list = strFromU8(FILES['wheels.json']).replace('"name"', `"extra": ${nested}, "name"`);
  const report = await importInto(await server.signUp(), zipWith({ 'wheels.json': strToU8(list) }));
  expect(report.leftOut).toContainEqual({
    what: '1 wheel',
    why: expect.stringMatching(/^Could not be read/),
  });
});

test('a photo that was put into the zip loses its location, like any upload', async () => {
  const ana = await server.signUp();
  const [{ photoUrls }] = listIn('ownRecipes.json');
  const located = plainPicture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg();
  await importInto(ana, zipWith({ [photoFileOf(photoUrls[0])]: await located.toBuffer() }));

  const held = await exportOf(ana);
  const stored = held[photoFileOf(held['ownRecipes.json'][0].photoUrls[0])];
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

test('an import that fails half-way keeps no stray photo, and can be run again', async () => {
  const ana = await server.signUp();
  const { files } = server.platform;
  const put = files.put.bind(files);
  const outage = vi
    .spyOn(files, 'put')
    .mockImplementation(put)
    .mockRejectedValueOnce(new Error('down'));
  expect((await sendImport(ana, EXPORT_0_1_0)).status).toBe(500);
  outage.mockRestore();

  await importInto(ana);
  const held = await exportOf(ana);
  expect([held['photos.json'].length, held['wheelOptions.json'].length]).toEqual([2, 2]);
});

describe('a zip that cannot be used is refused by cause, and changes nothing', () => {
  const lastList = (text: string) => zipWith({ 'expenses.json': strToU8(text) });
  const flipped = (zip: Uint8Array, at: number) =>
    Buffer.from(zip).map((byte, index) => (index === at ? ~byte : byte));
  /** Rewrites a field of the first entry in the zip's directory. */
  function declaring(write: (zip: Buffer, entryAt: number) => void) {
    const zip = Buffer.from(zipSync(FILES));
    write(zip, zip.indexOf('PK\x01\x02'));
    return zip;
  }

  test.each([
    ['an empty file', () => new Uint8Array(), 'foreign', /not a zip/],
    ['a JSON file', () => FILES['wheels.json'], 'foreign', /not a zip/],
    [
      'another app’s zip',
      () => zipSync({ 'settings.json': json({}), 'account.json': json({}) }),
      'foreign',
      /not an export/,
    ],
    [
      'two exports',
      () => zipSync({ ...FILES, ...renamed((name) => `old/${name}`) }),
      'foreign',
      /several/,
    ],
    [
      'a locked zip',
      () => declaring((zip, at) => zip.writeUInt16LE(1, at + 8)),
      'foreign',
      /password/,
    ],
    ['half a download', () => EXPORT_0_1_0.subarray(0, 4000), 'damaged', /incomplete/],
    [
      'a changed photo',
      () => flipped(EXPORT_0_1_0, EXPORT_0_1_0.indexOf('ffd8ff', 'hex') + 99),
      'damaged',
      /\.jpg/,
    ],
    ['a path that climbs out', () => zipWith({ '../wheels.json': json([]) }), 'damaged', /damaged/],
    ['a list that breaks off', () => lastList('[{"id": "1"'), 'damaged', /expenses\.json/],
    ['an object for a list', () => lastList('{"a": {}}'), 'damaged', /expenses\.json/],
    [
      'a flood of empty records',
      () => lastList(`[${'{},'.repeat(1e5)}{}]`),
      'damaged',
      /expenses\.json/,
    ],
    ['endless nesting', () => lastList('['.repeat(2e6)), 'too_large', /expenses\.json/],
    [
      'gigabytes when unpacked',
      () => declaring((zip, at) => zip.writeUInt32LE(4e9, at + 24)),
      'too_large',
      /unpacks/,
    ],
    [
      'more than it declares',
      () => declaring((zip, at) => zip.writeUInt32LE(10, at + 24)),
      'damaged',
      /README/,
    ],
  ])('%s', async (_, zip, cause, message) => {
    const ana = await server.signUp();
    const { body } = await sendImport(ana, zip());
    expect(body).toEqual({ code: `import_${cause}`, message: expect.stringMatching(message) });
    await expectEmpty(ana);
  });

  test('one over the size limit, before it has been sent', async () => {
    const ana = await server.signUp();
    const headers = {
      authorization: `Bearer ${ana.token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 3e9,
    };
    const upload = request(`${server.url}/api/account/import`, { method: 'POST', headers });
    upload.write('--x');
    const [answer] = await once(upload, 'response');
    upload.destroy();
    expect(answer.statusCode).toBe(413);
  });

  test('whichever byte is wrong, the answer is a refusal or a full count', async () => {
    const ana = await server.signUp();
    await fc.assert(
      fc.asyncProperty(fc.nat(EXPORT_0_1_0.length - 1), async (at) => {
        const { status, body } = await sendImport(ana, flipped(EXPORT_0_1_0, at), '?preview=1');
        if (status === 200) expect(countsOf(body)).toEqual(COUNTS);
        else expect(body.code).toMatch(/^import_/);
      }),
      { seed: 17, numRuns: 60 }
    );
  });
});
