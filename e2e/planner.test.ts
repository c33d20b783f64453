import { timesOfWeek } from '@meal-decider/core/planner/plan';

import { accessFaults, expect, test } from './support/test';

const WEDNESDAY_NOON = '2027-01-06T10:00:00Z';
const PASTA = 'Tomato and basil pasta';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const item = (page, name) => page.getByRole('checkbox', { name });

async function openPlanner(page, moment = WEDNESDAY_NOON) {
  await page.clock.setSystemTime(moment);
  await page.goto('/planner');
}

async function planRecipe(page, slot, title, extraServings = 0) {
  await button(page, new RegExp(`^Add ${slot}`)).click();
  await page
    .getByRole('dialog')
    .getByLabel(/search/i)
    .first()
    .fill(title);
  await page.getByRole('dialog').getByText(title).click();
  for (let more = 0; more < extraServings; more++) await button(page, /more servings/i).click();
  await button(page, 'Add to planner').click();
  await expect(button(page, new RegExp(`^${slot}.*: ${title}`))).toBeVisible();
}

async function typeMeal(page, label) {
  await page.getByRole('dialog').getByRole('tab').nth(1).click();
  await page.getByRole('dialog').getByRole('textbox').fill(label);
  await page.keyboard.press('Enter');
}

async function planText(page, slot, label) {
  await button(page, new RegExp(`^Add ${slot}`))
    .first()
    .click();
  await typeMeal(page, label);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('two pasta dinners make one line of 800 g, and the list follows the plan', async ({
  page,
}) => {
  await openPlanner(page);
  await planRecipe(page, 'Dinner, Monday', PASTA);
  await planRecipe(page, 'Dinner, Tuesday', PASTA);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Grocery').click();
  await expect(item(page, 'pasta')).toHaveText('pasta 800 g');

  await item(page, 'pasta').click();
  await button(page, 'Remove salt').click();
  await button(page, 'Add item').click();
  await page.getByRole('textbox', { name: 'Item' }).fill('5 spice powder');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,5');
  await page.getByRole('textbox', { name: 'Unit' }).fill('teaspoons');
  await button(page, 'Add to list').click();
  await expect(item(page, 'spice')).toHaveText('5 spice powder 1½ tsp');
  await expect(item(page, 'salt')).toHaveCount(0);
  await button(page, 'Regenerate').click();
  await expect(item(page, 'salt')).toBeVisible();
  await expect(item(page, 'pasta')).toBeChecked();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Back').click();
  await planRecipe(page, 'Lunch, Friday', PASTA, 2);
  await button(page, 'Grocery').click();
  await expect(item(page, 'pasta 600 g. Still to buy')).not.toBeChecked();

  await page.clock.setSystemTime('2027-01-11T10:00:00Z');
  await page.reload();
  await button(page, 'Next week').click();
  await expect(page.getByRole('checkbox')).toHaveText(['5 spice powder 1½ tsp']);
});

test('a saved week fills all 21 slots of the next', async ({ page }) => {
  await openPlanner(page);
  await planRecipe(page, 'Dinner, Sunday', PASTA, 1);
  const labels = timesOfWeek('2027-01-04').map((_, index) =>
    index < 20 ? `Meal ${index}` : PASTA
  );
  for (const label of labels.slice(0, 20)) await planText(page, '\\w+, ', label);
  await button(page, 'Save week as menu').click();
  await page.getByRole('textbox', { name: 'Menu name' }).fill('Usual');
  await button(page, 'Save').click();

  await button(page, 'Next week').click();
  await expect(button(page, /^Add \w+, /)).toHaveCount(21);
  await button(page, 'Apply saved menu').click();
  await button(page, /^Usual/).click();
  await expect(button(page, /^(Breakfast|Lunch|Dinner), /)).toHaveText(labels);
  await button(page, 'Grocery').click();
  await expect(item(page, 'pasta')).toHaveText('pasta 500 g');
});

for (const [timezoneId, moment] of [
  ['America/Denver', '2027-01-05T05:30:00Z'],
  ['Pacific/Auckland', '2027-01-03T11:30:00Z'],
]) {
  test(`Monday's dinner stays on Monday in ${timezoneId}`, async ({ newDevice }) => {
    const page = await newDevice(undefined, { timezoneId });
    await openPlanner(page, moment);
    await planText(page, 'Dinner, Monday', 'Soup');
    await page.reload();
    await expect(button(page, 'Dinner, Monday 4 Jan: Soup')).toBeVisible();
  });
}

test('a recipe for 2 planned for 5 is 2.5 times as much, and a taken slot asks', async ({
  page,
}) => {
  await openPlanner(page);
  await planRecipe(page, 'Dinner, Wednesday', 'Garlic prawns', 3);
  await button(page, 'Grocery').click();
  await expect(item(page, 'prawns')).toHaveText('raw prawns 1000 g');
  await button(page, 'Back').click();
  await button(page, /^Dinner, Wednesday/).click();
  await button(page, 'View recipe').click();
  await expect(page.getByText('1000 g raw prawns')).toBeVisible();

  await page.goto('/recipes/chickpea-curry');
  await button(page, 'Add to planner').click();
  await button(page.getByRole('dialog'), 'Add to planner').click();
  await expect(page.getByText('Replace “Garlic prawns”?')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(page.getByText('Planned: Dinner, Wednesday')).toBeVisible();
  await page.goto('/planner');
  await expect(button(page, /^Dinner, Wednesday/)).toHaveText('Chickpea curry');
});

test('two devices share a list without duplicates, and a deleted recipe keeps its label', async ({
  signUp,
  newDevice,
}) => {
  const sam = await signUp('Sam');
  const [a, b] = await Promise.all([newDevice(sam), newDevice(sam)]);
  const changes = [
    ['breakfast', crypto.randomUUID(), 'Nana’s porridge'],
    ['dinner', 'tomato-and-basil-pasta', PASTA],
  ].map(([meal, refId, label]) => ({
    collection: 'planSlots',
    id: `2027-01-04:${meal}`,
    updatedAt: new Date().toISOString(),
    data: { date: '2027-01-04', meal, kind: 'recipe', refId, label, servings: 4 },
  }));
  await sam.call('POST', '/sync', { changes });
  for (const page of [a, b]) {
    await page.goto('/grocery/2027-01-04');
    await expect(page.getByText('ingredients are missing: Nana’s porridge')).toBeVisible();
    await page.context().setOffline(true);
    await item(page, 'garlic').click();
  }
  await item(a, 'pasta').click();
  await button(b, 'Regenerate').click();
  for (const page of [a, b]) await page.context().setOffline(false);

  for (const page of [a, b]) {
    await expect(page.getByText('2 of 6 checked')).toBeVisible({ timeout: 15_000 });
  }
});
