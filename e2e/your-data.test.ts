import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { storageOf } from './support/storage';
import { accessFaults, expect, signIn, test } from './support/test';
import { addOptions, sliceLabels } from './support/wheel';

const OLD_EXPORT = path.resolve(
  import.meta.dirname,
  '../server/features/deletion/testing/export-0.1.0.zip'
);

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function chooseZip(page, files, label = 'Import') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await choosing).setFiles(files);
}

test('a person imports their data, erases a part on every device, and imports it back', async ({
  page,
  signUp,
  newDevice,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/settings');
  await button(page, 'Your data').click();
  await expect(page.getByText('Nothing stored')).toHaveCount(7);

  await chooseZip(page, {
    name: 'holiday.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('Hello'),
  });
  await expect(page.getByText(/That file is not a zip/)).toBeVisible();
  await chooseZip(page, OLD_EXPORT, 'Choose another file');
  await expect(page.getByText('1 wheel, 2 wheel options and 1 spin result')).toBeVisible();
  await expect(page.getByText(/1 tip, 1 post/)).toBeVisible();
  expect((await ana.call('GET', '/sync')).changes).toEqual([]);
  await button(page, 'Import these').dblclick();
  await expect(page.getByText('Now in your account')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('2 wheels · 1 spin')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  const phone = await newDevice(ana);
  await expect.poll(() => storageOf(phone)).toContain('Weeknights');
  await phone.route('**/api/sync*', (route) => route.abort());
  await addOptions(phone, ['Made offline']);

  await button(page, /^Wheels and history/).click();
  await expect(page.getByText('Seen only by you')).toBeVisible();
  await button(page, 'Erase this part…').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download my data first').click();
  const buffer = await readFile(await (await download).path());
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await button(page, 'Erase wheels and history').click();
  await expect(page.getByText('That password is not right.')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await page.route('**/api/account/data/wheels', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await button(page, 'Erase wheels and history').click();
  await expect(page.getByText('Wheels and history erased')).toBeVisible();
  await expect(page.getByText('5 records erased')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Wheels and history/)).toContainText('Nothing stored');

  await phone.unrouteAll();
  await phone.reload();
  for (const device of [page, phone]) {
    await expect.poll(() => storageOf(device)).not.toMatch(/Weeknights|Made offline/);
    expect(await storageOf(device)).toContain('Kahvila');
  }

  await chooseZip(page, { name: 'mine.zip', mimeType: 'application/zip', buffer });
  await button(page, 'Import these').click();
  await expect(page.getByText('Now in your account')).toBeVisible();
  await phone.reload();
  await expect.poll(() => sliceLabels(phone)).toEqual(['Crème brûlée']);
});

test('a download says which edits it lacks, and can be cancelled', async ({ page, signUp }) => {
  await signIn(page, await signUp('Ana'));
  await page.route('**/api/sync*', (route) => route.abort());
  await addOptions(page, ['Tacos', 'Ramen']);
  await page.goto('/your-data');
  await expect(page.getByText(/^2 edits on this device have not reached/)).toBeVisible();

  await page.route('**/api/account/export', () => {});
  await button(page, 'Download').click();
  await expect(page.getByText('2 edits would be missing')).toBeVisible();
  const asked = page.waitForRequest('**/api/account/export');
  await button(page, 'Download anyway').click();
  await asked;
  const stopped = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/export')
  );
  await button(page, 'Cancel').click();
  await stopped;

  await page.unrouteAll();
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  await download;
  await page.reload();
  await expect(page.getByText('1 wheel · 2 wheel options')).toBeVisible();
});
