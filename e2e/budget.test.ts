import { accessFaults, expect, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openBudget(page) {
  await page.goto('/budget');
  await button(page, 'Add entry').waitFor();
}

async function addEntry(page, amount, category) {
  await button(page, 'Add entry').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await button(page, category).click();
  await button(page, 'Save').click();
}

test('gives a heads-up at 80% and asks before going over', async ({ page, signUp }) => {
  await signIn(page, await signUp());
  await openBudget(page);
  await expect(page.getByText('Set a monthly budget')).toBeVisible();
  await button(page, 'Set budget').click();
  const limit = page.getByRole('textbox', { name: 'Limit' });
  await limit.fill('2,000,000');
  await button(page, 'Save').click();
  await expect(page.getByText('The limit can be at most 1,000,000.')).toBeVisible();
  await expect(limit).toHaveValue('2,000,000');
  await limit.fill('300');
  await expect(page.getByText('Will be saved as £300.00')).toBeVisible();
  await button(page, 'Save').click();

  const headsUp = page.getByText(/^Heads-up: \d+% of your budget reached/);
  await addEntry(page, '230', 'Groceries');
  await expect(page.getByText('£230.00 spent of £300.00')).toBeVisible();
  await expect(headsUp).toBeHidden();
  await addEntry(page, '20,00', 'Coffee');
  await expect(headsUp).toContainText('83%');
  await button(page, 'Next month').click();
  await expect(headsUp).toBeHidden();
  await button(page, 'Previous month').click();
  await button(page, 'OK').click();
  expect(await accessFaults(page)).toEqual([]);

  await addEntry(page, '60', 'Dining out');
  await expect(page.getByText('£10.00 over your £300.00 limit')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('60');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(page.getByText('£310.00 spent of £300.00')).toBeVisible();
  await expect(headsUp).toBeHidden();

  await button(page, 'Delete £20.00, Coffee').click();
  await expect(page.getByText('£290.00 spent of £300.00')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('£310.00 spent of £300.00')).toBeVisible();

  const row = page.getByText('£60.00 · Dining out');
  await row.scrollIntoViewIfNeeded();
  const { y } = await row.boundingBox();
  await page.mouse.move(280, y + 10);
  await page.mouse.down();
  await page.mouse.move(80, y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('£250.00 spent of £300.00')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeHidden();
});

test('two tabs keep and show each other’s offline entries', async ({ page, context, signUp }) => {
  await signIn(page, await signUp());
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) await openBudget(tab);
  await context.setOffline(true);
  await Promise.all(tabs.map((tab, n) => addEntry(tab, `${n + 1}`, 'Coffee')));
  for (const tab of tabs) await expect(tab.getByTestId('budget-total')).toHaveText('£3.00');
});

test('a device of another region shows amounts in the currency that they were saved in', async ({
  signUp,
  newDevice,
}) => {
  const sam = await signUp();
  const phone = await newDevice(sam, { locale: 'ko-KR' });
  await phone.goto('/settings');
  await expect(phone.getByText(/^Last sync/)).toBeVisible();
  await openBudget(phone);
  await addEntry(phone, '9000', 'Coffee');
  const laptop = await newDevice(sam, { locale: 'en-US' });
  await openBudget(laptop);
  await expect(laptop.getByText('₩9,000 · Coffee')).toBeVisible();

  // A device that has yet to fetch the account cannot relabel it.
  const tablet = await newDevice(null, { locale: 'en-US' });
  await tablet.route('**/api/sync**', (route) => route.abort());
  await signIn(tablet, sam);
  await openBudget(tablet);
  await addEntry(tablet, '5000', 'Delivery');
  await expect(tablet.getByText('$5,000.00 · Delivery')).toBeVisible();
  await tablet.unrouteAll();
  await openBudget(tablet);
  await expect(phone.getByText('₩5,000 · Delivery')).toBeVisible();
});
