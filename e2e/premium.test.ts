import { accessFaults, expect, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name });
const banner = (page) => button(page, 'Go Premium');

test('a purchase removes ads and unlocks filters without a restart', async ({ page, signUp }) => {
  await signIn(page, await signUp('Ana'));
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await banner(page).click();
  await expect(page.getByText('This version charges nothing')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Monthly').click();
  await button(page, 'Start Premium').click();
  await expect(page.getByText('You have Premium')).toBeVisible();
  await button(page, 'Done').click();

  await expect(button(page, 'Filters')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await button(page, 'Filters').click();
  const search = page.waitForResponse(/maxMinutes=15/);
  await button(page, '15 min').click();
  expect((await search).status()).toBe(200);
  await expect(button(page, /^15 min$/)).toHaveAttribute('aria-pressed', 'true');
});

test('cancelling leaves the free tier, and Restore brings a purchase made elsewhere', async ({
  page,
  signUp,
}) => {
  const ana = await signUp('Ana');
  await signIn(page, ana);
  await page.goto('/premium');
  await button(page, 'Yearly').click();
  await button(page, 'Cancel').click();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no Premium to restore')).toBeVisible();

  await ana.call('POST', '/entitlement', { offerId: 'yearly' });
  await button(page, 'Restore purchases').click();
  await button(page, 'End Premium').click();
  await button(page, 'End now').click();
  await expect(button(page, 'Yearly')).toBeVisible();
  expect(await ana.call('GET', '/entitlement')).toMatchObject({ premium: false });
});

test('a second device has Premium, and loses it at expiry', async ({ page, signUp }) => {
  const ana = await signUp('Ana');
  const { expiresAt } = await ana.call('POST', '/entitlement', { offerId: 'monthly' });
  await page.clock.install();
  await signIn(page, ana);
  await page.goto('/delete-account');
  const warning = page.getByText('Paying for Premium?');
  await expect(warning).toBeVisible();

  await page.clock.setSystemTime(expiresAt);
  await page.clock.fastForward('01:00');
  await expect(warning).toBeHidden();
});
