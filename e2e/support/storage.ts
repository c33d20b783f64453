/** Every key and value that the browser keeps for the site, as one text. */
export async function storageOf(page) {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify([cookies, origins, await page.evaluate(() => ({ ...sessionStorage }))]);
}
