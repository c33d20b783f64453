import { afterEach, expect, test, vi } from 'vitest';

import { serverForFile } from '../../../testing/fixtures';
import { gate } from '../../../testing/gate';
import { fetchPhoto } from '../../media/testing/pictures';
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
