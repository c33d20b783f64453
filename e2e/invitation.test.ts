import { outboxOf } from '../server/testing/mail';
import { PASSWORD } from './support/browser';
import { field, fill, press } from './support/forms';
import { withMail } from './support/mail';
import { accessFaults, expect, test } from './support/test';

const APP_CODE = '**/_expo/static/js/**';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const standby = (page) => page.locator('#invitation-standby');
const picksIn = async (host, code) =>
  (await host.call('GET', `/groups/${code}`)).picks.map(({ label }) => label);

/** Holds back the app's code, as a weak signal does, until the returned function is called. */
async function holdApp(page) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(APP_CODE, (route) => held.then(() => route.continue()).catch(() => undefined));
  return release;
}

/** Counts a tap for each button, and for each field that does not have the focus already. */
function tapsOn(page) {
  const counter = {
    count: 0,
    async press(name) {
      counter.count += 1;
      await press(page, name);
    },
    async type(name, text) {
      if (!(await field(page, name).evaluate((input) => input === document.activeElement))) {
        counter.count += 1;
        await field(page, name).click();
      }
      await page.keyboard.type(text);
    },
  };
  return counter;
}

async function hostOf(request, smtp) {
  const email = 'sam@example.com';
  await request.post('/api/auth/register', { data: { email, displayName: 'Sam' } });
  const data = { token: smtp.mailsTo(email)[0].token };
  const { token } = await (await request.post('/api/auth/verify', { data })).json();
  const headers = { authorization: `Bearer ${token}` };
  return {
    call: async (method, path, body?) =>
      (await request.fetch(`/api${path}`, { method, headers, data: body })).json(),
  };
}

withMail(
  'with mail, a newcomer’s pick is placed in 4 taps and no password',
  async ({ page, request, smtp }) => {
    const sam = await hostOf(request, smtp);
    const { code, inviteUrl } = await sam.call('POST', '/groups', { title: 'Friday lunch' });
    const release = await holdApp(page);
    await page.goto(inviteUrl, { waitUntil: 'commit' });
    await expect(page.getByText('Sam invites you to')).toBeVisible();

    const taps = tapsOn(page);
    await taps.press('Sushi');
    await taps.press('Continue');
    const title = await heading(page, 'Friday lunch').boundingBox();
    release();
    await taps.type('Your name', 'Noor');
    const { y, height } = await heading(page, 'Friday lunch').boundingBox();
    expect({ y, height }).toEqual({ y: title.y, height: title.height });
    await taps.type('Email', 'noor@example.com');
    await taps.press('Email me a code');
    await expect(field(page, 'Code')).toBeVisible();
    await taps.type('Code', smtp.mailsTo('noor@example.com')[0].code);

    await expect(page).toHaveURL(`/join/${code}`);
    expect(await picksIn(sam, code)).toEqual(['Sushi']);
    expect(taps.count).toBe(4);
  }
);

withMail(
  'the pick outlives reloads, and a link opened in another browser',
  async ({ page, request, smtp, newDevice }) => {
    const sam = await hostOf(request, smtp);
    const { code, inviteUrl } = await sam.call('POST', '/groups', { title: 'Friday lunch' });
    await page.route(APP_CODE, (route) => route.abort());
    await page.goto(inviteUrl);
    await expect(page.getByRole('alert')).toContainText('The connection dropped');
    await fill(page, { 'Your pick': 'Pho' });
    await page.unroute(APP_CODE);
    await press(page, 'Continue');

    await press(page, 'Change your pick');
    await expect(field(page, 'Your pick')).toHaveValue('Pho');
    await fill(page, { 'Your pick': 'Crème brûlée' });
    await press(page, 'Continue');
    await fill(page, { 'Your name': 'Noor', Email: 'noor@example.com' });
    await press(page, 'Email me a code');
    await expect(field(page, 'Code')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Code')).toBeVisible();
    await expect(page.getByText('Crème brûlée')).toBeVisible();
    expect(await accessFaults(page)).toEqual([]);

    const other = await newDevice();
    await other.goto(smtp.mailsTo('noor@example.com')[0].link);
    await press(other, 'Continue');
    await expect(other).toHaveURL(`/join/${code}`);
    expect(await picksIn(sam, code)).toEqual(['Crème brûlée']);
  }
);

test('the app takes over under the typing, and whoever signs up too late gets the result', async ({
  page,
  signUp,
}) => {
  const [sam, alex] = [await signUp('Sam'), await signUp('Alex')];
  const spinAt = new Date(Date.now() + 3_600_000).toISOString();
  const { code, inviteUrl } = await sam.call('POST', '/groups', { title: 'Friday lunch', spinAt });
  const time = new Date(spinAt).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: 'Europe/Helsinki',
  });
  const release = await holdApp(page);
  await page.goto(inviteUrl, { waitUntil: 'commit' });
  await expect(page.getByText(`1 person is in · spins at ${time}`)).toBeVisible();
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Type a meal, or tap one.');
  await page.keyboard.type('Ram');
  const before = await field(page, 'Your pick').boundingBox();

  release();
  await alex.call('POST', `/groups/${code}/join`);
  await expect(page.getByText('2 people are in')).toBeVisible();
  await page.keyboard.type('en');
  await expect(field(page, 'Your pick')).toHaveValue('Ramen');
  expect(await field(page, 'Your pick').boundingBox()).toEqual(before);
  expect(await accessFaults(page)).toEqual([]);
  await page.keyboard.press('Enter');
  await fill(page, { 'Your name': 'Noor', Email: 'noor@example.com', Password: PASSWORD });

  const { picks } = await alex.call('PUT', `/groups/${code}/pick`, { label: 'Falafel' });
  await sam.call('POST', `/groups/${code}/go-with`, { pickId: picks[0].id });
  await press(page, 'Create account');
  await expect(heading(page, 'Falafel')).toBeVisible();
  await expect(page.getByText(/^Decided at/)).toBeVisible();
  await page.reload();
  await expect(standby(page)).toBeAttached();
  await expect(heading(page, 'Falafel')).toBeVisible();
  await expect(page.getByText('Alex')).toHaveCount(0);
});

test('a circle’s link takes a newcomer in within 5 taps, and a member straight to the spin', async ({
  page,
  server,
  signUp,
  newDevice,
}) => {
  const [sam, alex] = [await signUp('Sam'), await signUp('Alex')];
  const circle = await sam.call('POST', '/circles', { name: 'Home', timeZone: 'Europe/Helsinki' });
  const circleNow = () => sam.call('GET', `/circles/${circle.id}`);

  const alexPhone = await newDevice(alex);
  await alexPhone.goto(circle.inviteUrl);
  await expect(alexPhone.getByText('Next: your name')).toBeHidden();
  expect((await circleNow()).members).toHaveLength(1);
  await press(alexPhone, 'Continue');
  await expect(alexPhone).toHaveURL(`/circles/${circle.id}`);

  await page.goto(circle.inviteUrl);
  await expect(heading(page, 'Home')).toBeVisible();
  const taps = tapsOn(page);
  await taps.press('Pizza');
  await taps.press('Continue');
  await taps.type('Your name', 'Noor');
  await taps.type('Email', 'noor@example.com');
  await taps.type('Password', PASSWORD);
  await taps.press('Create account');
  await expect(page).toHaveURL(/\/join\/\w+$/);
  expect(taps.count).toBe(5);
  const { openCode, members } = await circleNow();
  expect([members.length, await picksIn(sam, openCode)]).toEqual([3, ['Pizza']]);

  await alexPhone.goto(circle.inviteUrl);
  await expect(alexPhone).toHaveURL(`/join/${openCode}`);

  // A guest who has an account, by the spin's own link and a mailed one.
  const jo = await signUp('Jo');
  const joPhone = await newDevice();
  await joPhone.goto((await sam.call('GET', `/groups/${openCode}`)).inviteUrl);
  await press(joPhone, 'Curry');
  await press(joPhone, 'Continue');
  await press(joPhone, 'I have an account');
  await press(joPhone, 'Email me a link');
  await joPhone.getByRole('textbox', { name: 'Email' }).fill(jo.email);
  await press(joPhone, 'Send link and code');
  await expect(field(joPhone, 'Code')).toBeVisible();
  await joPhone.goto((await outboxOf(server.dataDir, jo.email))[0].link);
  await press(joPhone, 'Continue');
  await fill(joPhone, { Password: PASSWORD });
  await press(joPhone, 'Keep my password');
  await expect(joPhone).toHaveURL(`/join/${openCode}`);
  expect((await picksIn(sam, openCode)).sort()).toEqual(['Curry', 'Pizza']);
});

test('someone signed in goes straight in, and a wrong link invites nobody', async ({
  page,
  signUp,
  newDevice,
}) => {
  const sam = await signUp('Sam');
  const { code, inviteUrl } = await sam.call('POST', '/groups', { title: 'Friday lunch' });
  const alex = await newDevice(await signUp('Alex'));
  await alex.goto(inviteUrl);
  await expect.poll(async () => (await sam.call('GET', `/groups/${code}`)).members).toHaveLength(2);
  await expect(alex.locator('#invitation')).toHaveCount(0);

  await page.goto(inviteUrl.replace(/key=.*/, `key=${'0'.repeat(32)}`));
  await expect(heading(page, 'This link doesn’t work')).toBeVisible();
  await page.getByRole('link', { name: 'Already in the group? Sign in' }).click();
  await expect(field(page, 'Your name')).toBeVisible();
  await expect(page.getByText(/invited|Friday lunch/)).toHaveCount(0);
});
