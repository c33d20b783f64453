import { outboxOf } from '../server/testing/mail';
import { PASSWORD } from './support/browser';
import { field, fill, press } from './support/forms';
import { withMail } from './support/mail';
import { pickPhoto } from './support/photos';
import { accessFaults, expect, signIn, test } from './support/test';

const NEW_PASSWORD = 'a whole new password';

async function lastMail(server, email) {
  await expect.poll(() => outboxOf(server.dataDir, email)).not.toEqual([]);
  return (await outboxOf(server.dataDir, email)).at(-1);
}

test('a newcomer signs up in one form, lands where they were, and edits their profile', async ({
  page,
  signUp,
}) => {
  const other = await signUp('Taken');
  await page.goto('/account');
  await press(page, 'Sign in');
  await expect(page.getByText('Decide dinner together')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await press(page, 'Create an account');
  await fill(page, { 'Your name': 'Zoë Ray', Email: other.email, Password: 'short' });
  await press(page, 'Create account');
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await press(page, 'Create account');
  await expect(page.getByText('That email address has an account')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await fill(page, { Email: ' Zoe@Example.com ' });
  await press(page, 'Create account');

  await expect(field(page, 'Handle')).toHaveValue('zoeray');
  await fill(page, { Handle: 'TAKEN' });
  await press(page, 'Save');
  await expect(page.getByText('Someone has that handle')).toBeVisible();
  await fill(page, { Handle: '@Zoe_R' });
  await press(page, 'Save');
  await expect(field(page, 'Handle')).toHaveValue('Zoe_R');

  await pickPhoto(page, 'Add a picture');
  await expect(page.getByRole('button', { name: 'Remove picture' })).toBeVisible();

  await page.reload();
  await expect(field(page, 'Handle')).toHaveValue('Zoe_R');
  await expect(page.locator('img[src*="/api/media/"]').last()).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

test('a changed password sends another device to sign-in, and then back', async ({
  page,
  signUp,
  newDevice,
}) => {
  const account = await signUp();
  const laptop = await newDevice(account);
  await laptop.goto('/account');
  await expect(field(laptop, 'Handle')).toBeVisible();

  await signIn(page, account);
  await page.goto('/account');
  await press(page, 'Change password');
  await fill(page, { 'Current password': 'not this one', 'New password': NEW_PASSWORD });
  await press(page, 'Save password');
  await expect(page.getByText('That password is not right.')).toBeVisible();
  await fill(page, { 'Current password': PASSWORD });
  await press(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();

  await expect(laptop).toHaveURL(/sign-in\?next=/);
  await laptop.reload();
  await press(laptop, 'Sign in with a password');
  await fill(laptop, { Email: account.email, Password: NEW_PASSWORD });
  await press(laptop, 'Sign in');
  await expect(field(laptop, 'Handle')).toHaveValue('sam');
});

test('a forgotten password is reset by a link from the outbox, through two reloads', async ({
  page,
  server,
  signUp,
  newDevice,
}) => {
  const { email } = await signUp();
  await page.goto('/sign-in?step=password');
  await fill(page, { Email: email });
  await press(page, 'Forgot your password?');
  await press(page, 'Send link and code');
  await expect(field(page, 'Code')).toBeVisible();
  await page.reload();
  await expect(page.getByText('in the server’s outbox folder')).toBeVisible();

  const { link } = await lastMail(server, email);
  const other = await newDevice();
  await other.goto(link);
  await page.goto(link);
  await press(page, 'Continue');
  await expect(page.getByText('its earlier password no longer works')).toBeVisible();
  await expect(page).toHaveURL(/step=new-password/);
  await page.reload();
  await fill(page, { 'New password': NEW_PASSWORD });
  await press(page, 'Save password');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await press(other, 'Continue');
  await expect(other.getByText('expired or been used')).toBeVisible();
  await signIn(other, { email, password: NEW_PASSWORD });
});

test('a code alone makes an account, which then asks for a name', async ({ page, server }) => {
  await page.goto('/account');
  await press(page, 'Sign in');
  await press(page, 'Email me a link');
  await fill(page, { Email: 'noor@example.com' });
  await press(page, 'Send link and code');
  const { code } = await lastMail(server, 'noor@example.com');
  await fill(page, { Code: code.replace(/.../, '$& ') });
  await expect(page.getByText('What should we call you?')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noor');
  await press(page, 'Continue');

  await expect(field(page, 'Handle')).toHaveValue('noor');
  await press(page, 'Set a password');
  await fill(page, { 'New password': NEW_PASSWORD });
  await press(page, 'Save password');
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
});

test('someone signed in who forgot their password changes it with a code', async ({
  page,
  server,
  signUp,
}) => {
  const account = await signUp();
  await signIn(page, account);
  await page.goto('/account');
  await press(page, 'Change password');
  await press(page, 'Forgot your password?');
  await expect(field(page, 'Code')).toBeVisible();
  await page.reload();
  const { code } = await lastMail(server, account.email);
  await fill(page, { Code: code, 'New password': NEW_PASSWORD });
  await press(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
  await account.call('POST', '/auth/login', { email: account.email, password: NEW_PASSWORD });
});

test('a mailed link leads back to Delete account, and the password lasts for whoever knows it', async ({
  page,
  server,
  signUp,
  newDevice,
}) => {
  const account = await signUp();
  await page.goto('/delete-account');
  await press(page, 'Sign in');
  await expect(page.getByText('Which account?')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Which account?')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create an account' })).toHaveCount(0);
  await press(page, 'Email me a link');
  await fill(page, { Email: 'nobody@example.com' });
  await press(page, 'Send link and code');
  expect((await lastMail(server, 'nobody@example.com')).link).toBeUndefined();
  await press(page, 'Use another address');
  await fill(page, { Email: account.email });
  await press(page, 'Send link and code');

  const other = await newDevice();
  await other.goto((await lastMail(server, account.email)).link);
  await press(other, 'Continue');
  await expect(other.getByText('Did you choose a password?')).toBeVisible();
  await fill(other, { Password: PASSWORD });
  await press(other, 'Keep my password');
  await expect(other).toHaveURL('/delete-account');
  expect((await account.call('GET', '/account')).hasPassword).toBe(true);
});

test('the address is changed across a reload, and another device is signed out', async ({
  page,
  server,
  signUp,
  newDevice,
}) => {
  const account = await signUp();
  const tablet = await newDevice(account, { userAgent: 'Mozilla/5.0 (Android 14) Firefox/128.0' });
  await signIn(page, account);
  await page.goto('/account');
  await page.getByRole('button', { name: /^Change email address/ }).click();
  await fill(page, { 'New email address': 'sam@example.org', 'Current password': PASSWORD });
  await press(page, 'Send code');
  await expect(field(page, 'Code')).toBeVisible();
  await page.reload();
  await fill(page, { Code: (await lastMail(server, 'sam@example.org')).code });
  await expect(page.getByText('Your address is now sam@example.org.')).toBeVisible();
  expect((await lastMail(server, account.email)).text).toContain('has moved');

  await page.getByRole('button', { name: /^Sign out Firefox on Android/ }).click();
  await press(page, 'Sign out');
  await expect(page.getByText('Firefox on Android')).toHaveCount(0);
  expect(await accessFaults(page)).toEqual([]);
  await expect(tablet.getByRole('button', { name: 'Sign in with a password' })).toBeVisible();
});

withMail(
  'a sign-up is mailed over STARTTLS, and a stranger’s newer link sets only my password',
  async ({ page, context, request, smtp }) => {
    const email = 'maija@example.com';
    await page.goto('/account');
    await press(page, 'Sign in');
    await press(page, 'Create an account');
    await fill(page, { 'Your name': 'Maija', Email: email, Password: PASSWORD });
    await press(page, 'Create account');
    await expect(page.getByText('Check your email')).toBeVisible();

    const [{ code }] = smtp.mailsTo(email);
    await fill(page, { Code: code === '000000' ? '111111' : '000000' });
    await expect(page.getByText('That code is not right')).toBeVisible();
    expect(await accessFaults(page)).toEqual([]);

    const data = { email, displayName: 'Stranger', password: NEW_PASSWORD };
    await request.post('/api/auth/register', { data });
    const tab = await context.newPage();
    await tab.goto(smtp.mailsTo(email)[1].link);
    await press(tab, 'Continue');
    await fill(tab, { Password: PASSWORD });
    await press(tab, 'Keep my password');
    await expect(field(page, 'Handle')).toHaveValue('maija');
    await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
    expect((await request.post('/api/auth/login', { data })).status()).toBe(403);
  }
);
