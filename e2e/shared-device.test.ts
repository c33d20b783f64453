import { storageOf } from './support/storage';
import { expect, signIn, test } from './support/test';
import { addOptions, sliceLabels } from './support/wheel';

const SOON = { timeout: 15_000 };
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const tokenOn = (page) => page.evaluate(() => localStorage.getItem('session-token'));
const savedBy = async (account) => JSON.stringify((await account.call('GET', '/sync')).changes);

/** Without loading the page again, which would hide what stays in memory. */
async function signInHere(page, { email, password }) {
  await button(page, 'Sign in with a password').click();
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Email')).toHaveCount(0);
}

async function openSettings(page) {
  await tab(page, 'More').click();
  await button(page, /^Settings/).click();
}

function changePassword(account) {
  const [currentPassword, password] = [account.password, `${account.password}, changed`];
  account.password = password;
  return account.call('PUT', '/account/password', { currentPassword, password });
}

test('an account that was signed out is out of sight, and its deletion takes only its own', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await addOptions(page, ['Ana’s soup']);
  await changePassword(ana);
  await expect(page.getByText('You were signed out')).toBeVisible(SOON);
  await button(page, 'Back').click();
  await button(page, 'Add options').waitFor();
  expect(await sliceLabels(page)).toEqual([]);
  await addOptions(page, ['Ben’s pie']);
  expect(await storageOf(page)).toContain('Ana’s soup');

  await ana.call('DELETE', '/account', { password: ana.password });
  await page.reload();
  await expect.poll(() => storageOf(page)).not.toMatch(new RegExp(`Ana’s soup|${ana.user.id}`));
  await expect.poll(() => sliceLabels(page)).toEqual(['Ben’s pie']);
});

test('the next person finds no draft or search, in either tab, and a sign-out made offline counts', async ({
  page,
  context,
  signUp,
}) => {
  const [ana, ben] = [await signUp('Ana'), await signUp('Ben')];
  await signIn(page, ana);
  const other = await context.newPage();
  await other.goto('/recipe-editor');
  await field(other, 'Title').fill('Ana’s secret');
  await page.goto('/compose');
  await field(page, 'Caption').fill('Ana’s secret');

  await changePassword(ana);
  await signInHere(page, ben);
  await expect(field(page, 'Caption')).toHaveValue('');
  await other.bringToFront();
  await expect(other.getByText('Ana’s secret')).toHaveCount(0);
  await other.goto('/recipe-editor');
  await expect(field(other, 'Title')).toHaveValue('');
  await other.close();

  await page.goto('/recipes');
  await field(page, 'Search recipes').fill('Ben’s craving');
  await openSettings(page);
  const headers = { authorization: `Bearer ${await tokenOn(page)}` };
  const status = async () => (await fetch(new URL('/api/account', page.url()), { headers })).status;
  await button(page, 'Sign out').waitFor();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(page.getByText('Kept on this device only')).toBeVisible();
  expect(await status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(status).toBe(401);
  await expect.poll(() => storageOf(page)).not.toContain(ben.user.id);

  await button(page, 'Sign in').click();
  await signInHere(page, ana);
  await button(page, 'Back').click();
  await tab(page, 'Recipes').click();
  await expect(field(page, 'Search recipes')).toHaveValue('');
  expect(await savedBy(ben)).not.toContain('secret');
});

test('signing in to delete an account leaves the device’s own data, and links open afterwards', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await page.goto('/');
  await addOptions(page, ['Ben’s pie']);
  await page.goto('/delete-account');
  await button(page, 'Sign in').click();
  const synced = page.waitForResponse(/\/api\/sync/);
  await signInHere(page, ana);
  await synced;
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await page.getByRole('checkbox', { name: 'I understand that this is permanent' }).check();
  expect(await savedBy(ana)).toBe('[]');
  await button(page, 'Delete my account').click();
  const gone = page.getByRole('heading', { name: 'Your account is gone' });
  await expect(gone).toBeVisible();

  await page.goto('/privacy');
  await expect(page.getByText(/^Your email address, name, handle/)).toBeVisible();
  await page.goto('/');
  await expect.poll(() => sliceLabels(page)).toEqual(['Ben’s pie']);
  await expect(gone).toHaveCount(0);
});

test('a device signed out from elsewhere keeps only its unsent edits, and sends them on return', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await addOptions(page, ['Sent soup']);
  await expect.poll(() => savedBy(ana)).toContain('Sent soup');
  await expect.poll(() => storageOf(page)).not.toContain('madeAt');
  await page.route('**/api/sync*', (route) => route.abort());
  await addOptions(page, ['Unsent pie']);

  const { devices } = await ana.call('GET', '/account/devices');
  await page.goto('about:blank');
  await ana.call('DELETE', `/account/devices/${devices.find(({ current }) => !current).id}`);
  await page.goto('/');
  await expect(page.getByText('This device was signed out from another one.')).toBeVisible();
  await page.unrouteAll();
  expect(await storageOf(page)).not.toContain('Sent soup');

  await signInHere(page, ana);
  await expect.poll(() => sliceLabels(page), SOON).toEqual(['Sent soup', 'Unsent pie']);
  await expect.poll(() => savedBy(ana), SOON).toContain('Unsent pie');
});
