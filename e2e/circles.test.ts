import { readFile } from 'node:fs/promises';

import { button, catchShares, fromOptions, lastShared, openPicker } from './support/lobby';
import { resultOn, rowOf, typePick } from './support/lobby';
import { accessFaults, expect, test } from './support/test';

const cardOn = (page) => page.getByTestId('tonight');
const inDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

/** A circle that the first account owns and the others have joined. */
async function circleOf([owner, ...members], rules = {}) {
  const request = { name: 'Home', timeZone: 'Europe/Helsinki', ...rules };
  const circle = await owner.call('POST', '/circles', request);
  for (const member of members) {
    await member.call('POST', '/circles/join', { inviteUrl: circle.inviteUrl });
  }
  return { ...circle, at: `/circles/${circle.id}` };
}

/** Opens the app afresh. What it gives reads how many taps and keys the page has had since. */
async function openCounting(page) {
  await page.addInitScript(`
    window.inputs = { taps: 0, keys: 0 };
    addEventListener('pointerdown', () => (inputs.taps += 1), true);
    addEventListener('keydown', () => (inputs.keys += 1), true);
  `);
  await page.goto('/');
  return () => page.evaluate('inputs');
}

test('a host starts and picks in two taps, a member picks in one, and watches the spin later', async ({
  signUp,
  newDevice,
}) => {
  const [samAccount, alexAccount] = [await signUp('Sam'), await signUp('Alex')];
  const { at } = await circleOf([samAccount, alexAccount]);
  await samAccount.call('PUT', `${at}/usuals`, { usuals: [{ label: 'Dal' }], standIn: false });
  const first = await alexAccount.call('POST', `${at}/spins`);
  const { picks } = await alexAccount.call('PUT', `/groups/${first.code}/pick`, { label: 'Pho' });
  await alexAccount.call('POST', `/groups/${first.code}/go-with`, { pickId: picks[0].id });
  const [sam, alex] = [await newDevice(samAccount), await newDevice(alexAccount)];

  const samsInputs = await openCounting(sam);
  await expect(cardOn(sam)).toContainText('Alex’s pick');
  await button(sam, 'New spin').click();
  await button(cardOn(sam), 'Dal').click();
  await expect(cardOn(sam)).toContainText('You have picked');
  expect(await samsInputs()).toEqual({ taps: 2, keys: 0 });

  const alexsInputs = await openCounting(alex);
  await expect(cardOn(alex)).toContainText('1 of 2 have picked');
  expect(await accessFaults(alex)).toEqual([]);
  await button(cardOn(alex), 'Pho').click();
  await expect(cardOn(alex)).toContainText('Everyone has picked · Sam spins');
  expect(await alexsInputs()).toEqual({ taps: 1, keys: 0 });

  await button(sam, 'Spin for everyone').click();
  const result = await resultOn(sam).innerText();
  await button(alex, 'Decided: watch').waitFor();
  await expect(cardOn(alex)).not.toContainText(result);
  await button(alex, 'Decided: watch').click();
  await expect(alex.getByText('Here is how it went')).toBeVisible();
  await expect(resultOn(alex)).toHaveText(result);
  await button(alex, 'Close').click();
  await expect(cardOn(alex)).toContainText(result);
  await alex.reload();
  await expect(cardOn(alex)).toContainText(
    `${result}Home · ${result === 'Pho' ? 'You' : 'Sam'} win`
  );

  // While nothing changes, sync is the only poll.
  const asked = new Set();
  await alex.waitForResponse(/\/api\/sync/);
  alex.on('request', (request) => asked.add(new URL(request.url()).pathname));
  await alex.waitForResponse(/\/api\/sync/);
  expect([...asked].filter((path) => path.startsWith('/api'))).toEqual(['/api/sync']);

  await button(alex, 'History').click();
  const rows = alex.getByRole('dialog').getByRole('button', { name: /Home · / });
  await expect(rows).toHaveCount(2);
  await rows.last().click();
  await expect(resultOn(alex)).toHaveText('Pho');
});

test('an owner makes a circle, schedules it, and removes a member, who is told', async ({
  signUp,
  newDevice,
}) => {
  test.slow();
  const [samAccount, joAccount] = [await signUp('Sam'), await signUp('Jo')];
  const sam = await newDevice(samAccount);
  await catchShares(sam);
  await sam.goto('/groups');
  await button(sam, 'New circle').click();
  await sam.getByRole('textbox', { name: 'Name' }).fill('Home');
  await button(sam, 'Create circle').dblclick();
  await button(sam, 'Invite people').click();
  await button(sam, 'Share invite').click();
  const { circles } = await samAccount.call('GET', '/circles');
  expect(circles).toMatchObject([{ name: 'Home', timeZone: 'Europe/Helsinki' }]);
  const [{ id, inviteUrl }] = circles;
  await lastShared(sam).toContain(inviteUrl);
  await button(sam, 'Close').click();
  await joAccount.call('POST', '/circles/join', { inviteUrl });
  await expect(sam.getByTestId('wins')).toHaveCount(2);

  await sam.getByRole('button', { name: /^Set a schedule/ }).click();
  await sam.getByLabel('Time', { exact: true }).fill('01:30');
  expect(await accessFaults(sam)).toEqual([]);
  await button(sam, 'Save the schedule').click();
  await sam.getByRole('button', { name: /^Spins itself on weekdays at 0?1:30/ }).click();
  const downloading = sam.waitForEvent('download');
  await sam.getByRole('button', { name: /^Add to my calendar/ }).click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('Home.ics');
  expect(await readFile(await file.path(), 'utf8')).toMatch(/RRULE:.*BYDAY=MO,TU,WE,TH,FR/);
  await button(sam, 'Close').click();

  await button(sam, 'Edit your usuals').click();
  await typePick(sam, 'Dal');
  await inDialog(sam, 'Pizza').click();
  await sam.getByRole('checkbox', { name: /^Let a usual stand in/ }).click();
  await button(sam, 'Save').click();
  await expect(sam.getByText('One of these stands in')).toBeVisible();
  expect(await samAccount.call('GET', `/circles/${id}/usuals`)).toMatchObject({
    pinned: [{ label: 'Dal' }, { label: 'Pizza' }],
    standIn: true,
  });
  expect(await accessFaults(sam)).toEqual([]);

  const jo = await newDevice(joAccount, { timezoneId: 'Europe/London' });
  await jo.goto(`/circles/${id}`);
  await expect(jo.getByText('Spins itself on Mon, Tue, Wed, Thu and Sun at 23:30')).toBeVisible();

  await button(sam, 'Circle settings').click();
  await button(sam, 'Options for Jo').click();
  await button(sam, 'Remove Jo').click();
  await button(sam, 'Remove').click();
  await expect(jo.getByText('You are not in this circle')).toBeVisible();
  expect(await accessFaults(sam)).toEqual([]);
  await button(sam, 'Delete the circle').click();
  await sam
    .getByRole('alertdialog')
    .or(sam.getByRole('dialog'))
    .getByText('Delete the circle')
    .click();
  await expect(button(sam, 'New circle')).toBeVisible();
  expect(await samAccount.call('GET', '/circles')).toEqual({ circles: [] });
});

test('a partner picks on the host’s phone, and a set time spins with a stand-in', async ({
  signUp,
  newDevice,
}) => {
  const accounts = await Promise.all(['Sam', 'Alex', 'Jo'].map((name) => signUp(name)));
  const [samAccount, alexAccount, jo] = accounts;
  const { at, inviteUrl: circleLink } = await circleOf(accounts);
  await jo.call('PUT', `${at}/usuals`, { usuals: [{ label: 'Soup' }], standIn: true });
  const earlier = await samAccount.call('POST', `${at}/spins`);
  const { picks } = await jo.call('PUT', `/groups/${earlier.code}/pick`, { label: 'Luigi’s' });
  await samAccount.call('POST', `/groups/${earlier.code}/go-with`, { pickId: picks[0].id });
  const { code, inviteUrl } = await samAccount.call('POST', `${at}/spins`);
  const [sam, alex] = [await newDevice(samAccount), await newDevice(alexAccount)];
  await catchShares(sam);
  for (const page of [sam, alex]) await page.goto(`/join/${code}`);

  await rowOf(sam, 'Alex')
    .getByRole('button', { name: /^They’re here/ })
    .click();
  await sam.getByRole('textbox', { name: 'Something else…' }).fill('lui');
  await inDialog(sam, 'Luigi’s').click();
  await expect(rowOf(alex, 'You')).toContainText('Luigi’sYou · entered on Sam’s phone');
  await openPicker(alex);
  await button(alex, 'Surprise me').click();
  await expect(rowOf(sam, 'Alex')).not.toContainText('entered on');
  await expect(button(sam, 'Pick for Alex')).toBeHidden();

  await fromOptions(sam, 'Spin by itself');
  await sam.getByRole('checkbox', { name: /^At a time/ }).click();
  await button(sam, 'Save').click();
  await expect(alex.getByRole('timer')).toHaveText(/^(1[5-9]|2\d|30) min left$/);
  await expect(rowOf(alex, 'Jo')).toContainText('a usual stands in at');
  await button(sam, 'Nudge').click();
  await lastShared(sam).toContain(inviteUrl);
  await lastShared(sam).not.toContain(circleLink);
  await sam.close();

  const spinAt = new Date(Date.now() + 1500).toISOString();
  await samAccount.call('PUT', `/groups/${code}/timer`, { spinAt });
  await resultOn(alex).waitFor();
  await expect(alex.getByTestId('stand-in')).toHaveCount(1);
});
