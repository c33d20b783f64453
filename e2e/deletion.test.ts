import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { storageOf } from './support/storage';
import { accessFaults, expect, signIn, test } from './support/test';
import { addOptions } from './support/wheel';

const MARKER = 'Zanzibarquiche';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const goneHeading = (page) => page.getByRole('heading', { name: 'Your account is gone' });

const tracesOf = ({ user, token, email }) =>
  new RegExp([MARKER, user.id, token, email].join('|'), 'i');

async function eaterWithWheels(signUp) {
  const account = await signUp(MARKER);
  const changes = [1, 2, 3].map((number) => ({
    collection: 'wheels',
    id: crypto.randomUUID(),
    updatedAt: new Date().toISOString(),
    data: { name: `${MARKER} ${number}` },
  }));
  const options = changes.map(({ id, updatedAt }) => ({
    collection: 'wheelOptions',
    id: crypto.randomUUID(),
    updatedAt,
    data: { wheelId: id, kind: 'text', label: 'Soup', position: 0 },
  }));
  await account.call('POST', '/sync', { changes: [...changes, ...options] });
  return account;
}

async function fillConfirmation(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('checkbox', { name: 'I understand that this is permanent' }).check();
}

test('a person downloads their data, deletes their account and leaves no trace', async ({
  page,
  signUp,
  newDevice,
}) => {
  const ana = await eaterWithWheels(signUp);
  await page.goto('/delete-account');
  await expect(page.getByText('Sign in to the account that you want to delete')).toBeVisible();
  await signIn(page, ana);
  await page.goto('/delete-account');

  await expect(page.getByText('3 wheels · 3 wheel options')).toBeVisible();
  const [records] = /\d+ records/.exec(await page.getByText(/^In all/).innerText());
  await expect(button(page, 'Delete my account')).toBeDisabled();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'See everything, and what stays').click();
  await expect(page.getByText(/a former member/)).toBeVisible();
  await button(page, 'Close').click();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data first').click();
  const zip = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(Buffer.from(zip['wheels.json']).toString())).toHaveLength(3);

  await fillConfirmation(page, 'not the password');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('That password is not right.')).toBeVisible();
  expect(await storageOf(page)).toContain(ana.user.id);

  await fillConfirmation(page, ana.password);
  await button(page, 'Delete my account').click();
  await expect(goneHeading(page)).toBeVisible();
  await expect(page.getByText(`${records} erased`)).toBeVisible();
  await expect(page.getByText('Storage wiped clean')).toBeVisible();
  await expect(page.getByText('Nothing of it is left on this device.')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  expect(await storageOf(page)).not.toMatch(tracesOf(ana));

  const link = page.url();
  const stranger = await newDevice();
  await stranger.goto(link);
  await expect(stranger.getByText(/^It was deleted on/)).toBeVisible();

  await page.reload();
  await expect(goneHeading(page)).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  expect(await storageOf(page)).not.toContain(link.split('/').at(-1));
});

test('offline nothing is deleted, and a lost answer still ends on the receipt', async ({
  page,
  context,
  signUp,
}) => {
  const ana = await signUp(MARKER);
  await signIn(page, ana);
  await page.goto('/delete-account');
  await fillConfirmation(page, ana.password);

  await context.setOffline(true);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('No connection, so nothing was deleted.')).toBeVisible();
  await context.setOffline(false);
  expect((await ana.call('GET', '/account')).id).toBe(ana.user.id);

  // The request arrives, and then the connection is gone until the app is opened again.
  await page.route('**/api/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await page.route('**/api/**', (later) => later.abort());
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Delete my account').click();
  await expect(page.getByText(/we can’t tell yet/)).toBeVisible();
  await page.unrouteAll();
  await page.goto('/');

  await expect(page.getByText('Nothing of it is left on this device.')).toBeVisible();
  expect(await storageOf(page)).not.toMatch(tracesOf(ana));
});

test('a device that was offline with queued edits wipes itself and uploads nothing', async ({
  page,
  context,
  signUp,
}) => {
  const ana = await eaterWithWheels(signUp);
  await signIn(page, ana);
  await expect.poll(() => storageOf(page)).toContain(`${MARKER} 3`);
  await button(page, 'Add options').click();
  await page.getByRole('textbox', { name: 'Option' }).waitFor();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Option' }).fill(`${MARKER} queued`);
  await page.keyboard.press('Enter');
  await expect.poll(() => storageOf(page)).toContain(`${MARKER} queued`);

  await ana.call('DELETE', '/account', { password: ana.password });
  await context.setOffline(false);

  await expect(page.getByText('This account was deleted')).toBeVisible();
  await button(page, 'OK').click();
  await expect(page.getByText(MARKER)).toHaveCount(0);
  expect(await storageOf(page)).not.toMatch(tracesOf(ana));

  const ben = await signUp('Ben');
  const synced = page.waitForResponse(/\/api\/sync/);
  await signIn(page, ben);
  await synced;
  expect((await ben.call('GET', '/sync')).changes).toEqual([]);
});

test('parked edits outlast another account’s deletion, and go with their own', async ({
  page,
  signUp,
}) => {
  const [ana, ben] = [await signUp(MARKER), await signUp('Ben')];
  await signIn(page, ana);
  await page.route('**/api/sync*', (route) => route.abort());
  await addOptions(page, [MARKER]);
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  await page.request.post('/api/auth/logout', { headers: { authorization: `Bearer ${token}` } });
  await page.reload();
  await expect.poll(() => storageOf(page)).not.toContain(token);
  await page.unrouteAll();
  await signIn(page, ben);

  // An open page could hear of it first, and the notice is shown once.
  await page.goto('about:blank');
  await ben.call('DELETE', '/account', { password: ben.password });
  await page.goto('/');
  await expect(page.getByText('This account was deleted')).toBeVisible();
  expect(await storageOf(page)).toContain(MARKER);
  expect(await storageOf(page)).not.toContain(ben.user.id);

  await ana.call('DELETE', '/account', { password: ana.password });
  await page.reload();
  await expect.poll(() => storageOf(page)).not.toMatch(tracesOf(ana));
});

test('anyone can read the privacy notice', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByText(/^Your email address, name, handle/)).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await page.goto('/deletions/no-such-receipt');
  await expect(page.getByText('No such receipt')).toBeVisible();
});

test('someone signed out erases this device’s data', async ({ page }) => {
  await page.goto('/');
  await addOptions(page, [MARKER]);
  expect(await storageOf(page)).toContain(MARKER);

  await page.goto('/settings');
  await button(page, 'Erase this device’s data').click();
  await button(page, 'Erase').click();

  await expect(page.getByText('This device’s data is erased.')).toBeVisible();
  expect(await storageOf(page)).not.toContain(MARKER);
});
