import { addPick, button, catchShares, fromOptions, lastShared, openPicker } from './support/lobby';
import { resultOn, rowOf, shown, slicesOn, typePick } from './support/lobby';
import { accessFaults, expect, test } from './support/test';

async function startGroup(page, { vetoes = false } = {}) {
  await page.getByRole('button', { name: /^Group spin/ }).click();
  await button(page, 'Start a group spin').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Supper');
  if (vetoes) await page.getByRole('checkbox', { name: /One veto each/ }).click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Create group').dblclick();
  return (await page.getByTestId('group-code').innerText()).replace(' ', '');
}

/** A lobby made through the API, with a pick for each label. */
async function lobbyOf([host, ...guests], labels = []) {
  const { code } = await host.call('POST', '/groups', { title: 'Supper' });
  for (const guest of guests) await guest.call('POST', `/groups/${code}/join`);
  for (const [index, label] of labels.entries()) {
    await [host, ...guests][index].call('PUT', `/groups/${code}/pick`, { label });
  }
  return code;
}

test('a couple joins one code, picks, and sees one result', async ({ signUp, newDevice }) => {
  const account = await signUp('Sam');
  const sam = await newDevice(account);
  const alex = await newDevice(await signUp('Alex'), { reducedMotion: 'reduce' });
  // Alex's phone is an hour slow, and under Reduce Motion.
  await alex.addInitScript('{ const now = Date.now; Date.now = () => now() - 3600000; }');
  await catchShares(alex);
  const code = await startGroup(sam);
  expect((await account.call('GET', '/groups')).open).toHaveLength(1);

  await alex.goto('/groups');
  const codeField = alex.getByRole('textbox', { name: 'Group code' });
  await codeField.fill('000 000');
  await expect(alex.getByText('No group has that code.')).toBeVisible();
  expect(await accessFaults(alex)).toEqual([]);
  await alex.keyboard.press('Shift+Tab');
  await expect(button(alex, 'Start a group spin')).toBeFocused();
  await codeField.click();
  await alex.keyboard.insertText(`code ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await expect(sam.getByTestId('group-code')).toBeHidden();

  await addPick(sam, 'Tacos');
  await expect(button(sam, 'Spin for everyone')).toBeDisabled();
  await addPick(alex, 'Sushi');
  await expect(alex.getByText('Everyone is in')).toBeVisible();
  await expect(alex.getByTestId('slice-owner')).toHaveText(['S', 'A']);
  await button(sam, 'Spin for everyone').click();

  await expect(alex.getByText('Sam is spinning')).toBeVisible();
  await expect(resultOn(alex)).toBeHidden();
  const { picks, resultPickId, revealAt, askedAt, inviteUrl } = await account.call(
    'GET',
    `/groups/${code}`
  );
  expect(Date.parse(revealAt) - Date.parse(askedAt)).toBeLessThanOrEqual(2500);
  const { label } = picks.find(({ id }) => id === resultPickId);
  for (const page of [sam, alex]) {
    await expect(resultOn(page)).toHaveText(label);
    expect(await slicesOn(page)).toEqual(['Tacos', 'Sushi']);
  }
  await expect(shown(sam, label === 'Tacos' ? /^You win$/ : /^Alex wins$/)).toBeVisible();
  await button(alex, 'Share result').click();
  await lastShared(alex).toMatch(`it’s ${label}!`);
  await lastShared(alex).toContain(inviteUrl);
  expect(await accessFaults(alex)).toEqual([]);

  await button(sam, 'Same people again').click();
  await button(alex, 'Join the next spin').click();
  for (const page of [sam, alex]) {
    await expect(page.getByRole('heading', { name: '0 of 2 have picked' })).toBeVisible();
    await expect(page.getByTestId('tally')).toBeInViewport();
    await expect(page.getByText('Second spin of the day').filter({ visible: true })).toBeVisible();
  }
});

test('a family of five spins, with a vegan, a veto and a grandmother', async ({
  signUp,
  newDevice,
}) => {
  test.slow();
  const [samAccount, alexAccount, joAccount, max] = await Promise.all(
    ['Sam', 'Alex', 'Jo', 'Max'].map((name) => signUp(name))
  );
  const sam = await newDevice(samAccount);
  const alex = await newDevice(alexAccount);
  const code = await startGroup(sam, { vetoes: true });
  await max.call('POST', `/groups/${code}/join`);
  await alex.goto(`/join/${code}`);

  const jo = await newDevice(joAccount);
  await jo.goto(`/join/${code.toLowerCase()}`);
  await fromOptions(jo, 'Share my diet');
  await button(jo, 'Vegan').click();
  await button(jo, 'Share with this group').click();
  await addPick(jo, 'Dal');

  await button(sam, 'Add someone here').click();
  await sam.getByRole('textbox', { name: 'Their name' }).fill('Nana');
  await sam.keyboard.press('Enter');
  await expect(sam.getByRole('heading', { name: 'Pick for Nana' })).toBeVisible();
  await sam.getByRole('dialog').getByRole('button', { name: 'Tacos' }).click();
  await expect(rowOf(jo, 'Nana, with Sam')).toContainText('Tacos');
  await openPicker(sam);
  await button(sam, 'Same as Nana: Tacos').click();
  await expect(rowOf(jo, 'Nana')).toContainText('2 in 3');

  await rowOf(sam, 'Nana').getByRole('button', { name: 'Veto Tacos' }).click();
  await expect(sam.getByText('Your own pick is the same, so it is struck too.')).toBeVisible();
  await button(sam, 'Cancel').click();

  await alexAccount.call('PUT', `/groups/${code}/pick`, {
    label: 'Nine Seats',
    placeId: 'sample-nine-seats',
  });
  await expect(rowOf(sam, 'Nine Seats')).toContainText('Not vegan');
  expect(await accessFaults(sam)).toEqual([]);
  await button(jo, 'Veto Nine Seats').click();
  await button(jo, 'Use my veto').click();
  await expect(alex.getByText('Jo vetoed Nine Seats. Pick something else.')).toBeVisible();
  await openPicker(alex);
  await typePick(alex, 'nine seats!');
  await expect(alex.getByText('That was vetoed, so it cannot come back.')).toBeVisible();
  expect(await accessFaults(alex)).toEqual([]);
  await typePick(alex, 'Pizza');

  await expect(shown(sam, '4 of 5 have picked')).toBeVisible();
  await button(sam, 'Spin without Max').click();
  const result = await resultOn(sam).innerText();
  for (const page of [alex, jo]) {
    await expect(resultOn(page)).toHaveText(result);
    expect(await slicesOn(page)).toEqual(await slicesOn(sam));
  }

  await sam.getByRole('checkbox', { name: /last winner sits out/ }).click();
  await button(sam, 'Same people again').click();
  await expect(rowOf(sam, 'Nana, with you')).toBeVisible();
  await jo.goto('/groups');
  await expect(jo.getByText('Sam invited you · Second spin of the day')).toBeVisible();
  await button(jo, 'Join Supper').click();
  await expect(jo.getByText('One veto each')).toBeInViewport();
  await expect(jo.getByTestId('tally')).toContainText(/\s1/);
});

test('a lobby catches up after a lost connection, a server restart and a reload', async ({
  server,
  signUp,
  newDevice,
}) => {
  const [sam, alexAccount] = [await signUp('Sam'), await signUp('Alex')];
  const code = await lobbyOf([sam, alexAccount], ['Tacos', 'Sushi']);
  const alex = await newDevice(alexAccount);
  await alex.goto(`/join/${code}`);
  await expect(rowOf(alex, 'Sam')).toContainText('Tacos');
  const noConnection = alex.getByText('No connection', { exact: true }).filter({ visible: true });

  await alex.context().setOffline(true);
  await expect(noConnection).toBeVisible();
  await sam.call('PUT', `/groups/${code}/pick`, { label: 'Ramen' });
  await alex.context().setOffline(false);
  await expect(rowOf(alex, 'Sam')).toContainText('Ramen');
  await expect(noConnection).toBeHidden();

  await server.stop('SIGKILL');
  await expect(noConnection).toBeVisible();
  await server.start();
  await sam.call('POST', `/groups/${code}/spin`);
  const result = await resultOn(alex).innerText();

  await alex.reload();
  await expect(resultOn(alex)).toHaveText(result);
  await expect(alex.getByTestId('confetti')).toHaveCount(0);
});

test('a host locks, removes and leaves, and each person is told', async ({ signUp, newDevice }) => {
  const accounts = await Promise.all(['Sam', 'Alex', 'Jo'].map((name) => signUp(name)));
  const code = await lobbyOf(accounts.slice(0, 2));
  const [sam, alex, jo] = await Promise.all(accounts.map((account) => newDevice(account)));
  for (const page of [sam, alex]) await page.goto(`/join/${code}`);

  await fromOptions(sam, 'Lock the group');
  await expect(shown(alex, /^Locked$/)).toBeVisible();
  await jo.goto(`/join/${code}`);
  await expect(jo.getByText('This group is locked.')).toBeVisible();
  expect(await accessFaults(jo)).toEqual([]);
  await fromOptions(sam, 'Unlock the group');
  await expect(shown(alex, /^Locked$/)).toBeHidden();
  await button(jo, 'Try again').click();

  await button(sam, 'Options for Alex').click();
  await button(sam, 'Remove Alex').click();
  await button(sam, 'Remove').click();
  await expect(alex.getByText('The host removed you from this group.')).toBeVisible();

  await expect(rowOf(sam, 'Jo')).toBeVisible();
  await fromOptions(sam, 'Leave the group');
  await expect(sam.getByText('the longest-standing member becomes the host')).toBeVisible();
  await button(sam, 'Leave the group').click();
  await expect(rowOf(jo, 'You')).toContainText('host');
  await fromOptions(jo, 'Cancel the group');
  await expect(jo.getByText('It closes for everyone')).toBeVisible();
  await button(jo, 'Cancel the group').click();
  await expect(jo.getByText('This group was cancelled')).toBeVisible();
});

test('a host picks a recipe for a seat, hears of its veto, and sees the result on a small screen', async ({
  signUp,
  newDevice,
}) => {
  const [account, jo] = [await signUp('Sam'), await signUp('Jo')];
  const { code } = await account.call('POST', '/groups', { title: 'Supper', oneVetoEach: true });
  const at = `/groups/${code}`;
  await jo.call('POST', `${at}/join`);
  await jo.call('PUT', `${at}/diets`, { diets: ['vegan'] });
  for (const each of [account, jo]) await each.call('PUT', `${at}/pick`, { label: 'Dal' });
  await account.call('POST', `${at}/seats`, { name: 'Nana' });
  const sam = await newDevice(account, { viewport: { width: 320, height: 568 } });
  await sam.goto(`/join/${code}`);

  await button(sam, 'Pick for Nana').click();
  await sam.getByRole('tab', { name: 'Recipe', exact: true }).click();
  await sam.getByRole('textbox', { name: 'Search recipes' }).fill('beef tibs');
  await sam.getByRole('button', { name: /^Beef tibs/ }).click();
  await expect(rowOf(sam, 'Nana')).toContainText('Not vegan');
  await jo.call('POST', `${at}/veto`, { pickId: (await jo.call('GET', at)).picks[2].id });
  await button(sam, 'Pick again for Nana').click();
  await typePick(sam, 'Soup');
  await expect(shown(sam, '3 of 3 have picked')).toBeVisible();

  await sam.evaluate("document.documentElement.style.fontSize = '200%'");
  await button(sam, 'Spin for everyone').click();
  await resultOn(sam).waitFor();
  await expect(resultOn(sam)).toBeInViewport({ ratio: 1 });
});

test('agreement ends a spin, and a private recipe is shared before it is picked', async ({
  signUp,
  newDevice,
}) => {
  const [account, alex] = [await signUp('Sam'), await signUp('Alex')];
  const recipe = {
    title: 'Our ramen',
    isPublic: false,
    cuisine: 'japanese',
    dietTags: [],
    cookMinutes: 20,
    servings: 2,
    photoUrls: [],
    ingredients: [{ name: 'noodles', quantity: null, unit: null, aisle: 'pantry' }],
    steps: [{ order: 1, text: 'Boil.', photoUrl: null }],
  };
  const id = crypto.randomUUID();
  const change = {
    collection: 'ownRecipes',
    id,
    updatedAt: new Date().toISOString(),
    data: recipe,
  };
  await account.call('POST', '/sync', { changes: [change] });
  const lone = await lobbyOf([account, alex]);
  await alex.call('POST', `/groups/${lone}/pass`, {});
  const sam = await newDevice(account);

  await sam.goto(`/join/${lone}`);
  await openPicker(sam);
  await sam.getByRole('tab', { name: 'Recipe', exact: true }).click();
  await sam.getByRole('textbox', { name: 'Search recipes' }).fill('our ramen');
  await sam.getByRole('button', { name: /^Our ramen/ }).click();
  await expect(button(sam, 'Pick only its name')).toBeVisible();
  await button(sam, 'Share it').click();
  await button(sam, 'Go with Our ramen').click();
  await expect(resultOn(sam)).toHaveText('Our ramen');
  expect(await slicesOn(sam)).toEqual([]);
  expect(await alex.call('GET', `/groups/${lone}`)).toMatchObject({
    status: 'spun',
    winnerIds: [],
    picks: [{ recipeId: id }],
  });

  const equal = await lobbyOf([account, alex], ['Tacos', 'taco']);
  await sam.goto(`/join/${equal}`);
  await expect(shown(sam, 'You agree!')).toBeVisible();
  await expect(sam.getByText(/2\sin\s2/)).toHaveCount(0);
  await button(sam, 'Go with Tacos').click();
  await expect(resultOn(sam)).toHaveText(/^tacos?$/i);
  await expect(sam.getByText(/2\sin\s2/)).toHaveCount(0);
});

test('a former member’s winning pick leads nowhere', async ({ signUp, newDevice }) => {
  const [account, alex] = [await signUp('Sam'), await signUp('Alex')];
  const code = await lobbyOf([account, alex]);
  const { picks } = await alex.call('PUT', `/groups/${code}/pick`, { label: 'Pho' });
  await account.call('POST', `/groups/${code}/go-with`, { pickId: picks[0].id });
  await alex.call('DELETE', '/account', { password: alex.password });

  const sam = await newDevice(account);
  await sam.goto(`/join/${code}`);
  await expect(resultOn(sam)).toHaveText('Pick of a former member');
  await expect(shown(sam, /former member/)).toHaveCount(1);
  await expect(button(sam, 'Same people again')).toBeVisible();
  await expect(button(sam, 'Add to planner')).toBeHidden();
});

test('a lobby of eleven leads with its people', async ({ signUp, newDevice }) => {
  const names = 'Sam Alex Jo Max Priya Wen Ines Omar Kit Lu Bo'.split(' ');
  const accounts = await Promise.all(names.map((name) => signUp(name)));
  const code = await lobbyOf(accounts, ['Ramen', 'Dal', 'Pho', 'Pizza', 'Sushi', 'Salad']);
  const sam = await newDevice(accounts[0]);
  await sam.goto(`/join/${code}`);

  await expect(rowOf(sam, 'Wen')).toBeInViewport();
  await expect(rowOf(sam, 'Omar')).toContainText('OmarStill choosing');
  await button(sam, 'Ramen: change your pick').click();
  await button(sam, 'Anything is fine').click();
  await expect(rowOf(sam, 'You')).toContainText('Anything is fine');
  await button(sam, 'Share').click();
  await expect(sam.getByTestId('group-code')).toHaveText(`${code.slice(0, 3)} ${code.slice(3)}`);
});

test('twelve colleagues see who has picked, and a tally that fits, at large text', async ({
  signUp,
  newDevice,
}) => {
  const names = [
    'Alexandra Papadopoulou',
    ...'Sam Jo Max Priya Wen Ines Omar Kit Lu Bo Al'.split(' '),
  ];
  const [host, viewer, ...others] = await Promise.all(names.map((name) => signUp(name)));
  const circle = await host.call('POST', '/circles', { name: 'Lunch', timeZone: 'Europe/London' });
  for (const member of [viewer, ...others])
    await member.call('POST', '/circles/join', { inviteUrl: circle.inviteUrl });
  async function allPickDal(members) {
    const { code } = await host.call('POST', `/circles/${circle.id}/spins`);
    for (const member of members)
      await member.call('PUT', `/groups/${code}/pick`, { label: 'Dal' });
    return code;
  }
  for (const winners of [others, others.slice(0, 1), others.slice(1, 2)])
    await host.call('POST', `/groups/${await allPickDal([host, ...winners])}/spin`);
  await allPickDal([host, viewer]);

  const page = await newDevice(viewer, { viewport: { width: 320, height: 568 } });
  await page.evaluate("document.documentElement.style.fontSize = '200%'");
  await page
    .getByTestId('tonight')
    .getByText(/^You and Alexandra Papadopoulou have picked/)
    .click();
  const tally = page.getByTestId('tally');
  await expect(tally).toHaveText(/^Wins: Alexandra Papadopoulou\s3( · (Jo|Max)\s2){2} · You\s0$/);
  expect(await tally.evaluate((row) => row.scrollWidth - row.clientWidth)).toBe(0);
});

test('a wheel counts down and spins once everyone has picked', async ({ signUp, newDevice }) => {
  const [account, alex] = [await signUp('Sam'), await signUp('Alex')];
  const code = await lobbyOf([account, alex], ['Tacos']);
  const sam = await newDevice(account);
  await sam.goto(`/join/${code}`);
  await fromOptions(sam, 'Spin by itself');
  await sam.getByRole('checkbox', { name: /^When everyone has picked/ }).click();
  await button(sam, 'Save').click();
  await expect(sam.getByText('Spins when everyone has picked', { exact: true })).toBeVisible();

  await alex.call('PUT', `/groups/${code}/pick`, { label: 'Sushi' });
  await expect(sam.getByRole('timer')).toHaveText(/^(10|\d) s left$/);
  await expect(resultOn(sam)).toHaveText(/^(Tacos|Sushi)$/);
});
