import { expect } from '@playwright/test';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
/** By whole words, since a pick such as “Jollof rice” can hold a name. */
export const rowOf = (page, words) =>
  page.getByTestId('lobby-person').filter({ hasText: new RegExp(`${words}(?![a-z])`) });
export const resultOn = (page) => page.getByTestId('spin-result');
export const slicesOn = (page) =>
  page
    .getByTestId('wheel-slice')
    .filter({ visible: true })
    .evaluateAll((slices) => slices.map((slice) => slice.getAttribute('aria-label')));

/** Types into the open picker. */
export async function typePick(page, label) {
  await page.getByRole('textbox', { name: 'Something else…' }).fill(label);
  await page.keyboard.press('Enter');
}

export async function openPicker(page) {
  await page.getByTestId('own-pick').getByRole('button', { name: 'Other picks' }).click();
}

export async function addPick(page, label) {
  await openPicker(page);
  await typePick(page, label);
  await expect(rowOf(page, 'You').first()).toContainText(label);
}

export async function fromOptions(page, action) {
  await button(page, 'Group options').click();
  await page.getByRole('button', { name: action }).click();
}

/** Stands in for the share sheet. `lastShared` then gives what it was handed. */
export function catchShares(page) {
  return page.addInitScript('navigator.share = async ({ text }) => void (window.shared = text)');
}
export const lastShared = (page) => expect.poll(() => page.evaluate('window.shared'));
