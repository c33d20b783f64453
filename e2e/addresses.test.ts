import { FOR_MEMBERS, OPEN_TO_ALL } from './support/screens';
import { expect, signIn, test } from './support/test';

// A screen's code is fetched late, and only a fresh page shows whether all that it needs comes too.
test('every address opens on a fresh page', async ({ page, signUp }) => {
  await signIn(page, await signUp('Ana'));
  for (const [address, words] of Object.entries({ ...OPEN_TO_ALL, ...FOR_MEMBERS })) {
    await page.goto(address);
    await expect(page.getByText(words).filter({ visible: true }).first(), address).toBeVisible();
  }
});
