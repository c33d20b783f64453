import AxeBuilder from '@axe-core/playwright';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Helsinki',
  // It would fetch the whole build in each test. web-app.test.ts allows it.
  serviceWorkers: 'block',
} as const;

export const PASSWORD = 'correct horse battery';

/** Registers an account through the API. */
export async function signUp(serverUrl, displayName = 'Sam') {
  const email = `${crypto.randomUUID()}@example.com`;
  const answer = await fetch(`${serverUrl}/api/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password: PASSWORD, displayName }),
  });
  if (!answer.ok) throw new Error(`Sign-up was refused: ${await answer.text()}`);
  const { user, token } = await answer.json();

  /** Calls the API as this account, and returns the parsed answer. */
  const call = async (method, path, body?) => {
    const isForm = body instanceof FormData;
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return { user, token, email, password: PASSWORD, call };
}

/** Signs in on the app's own screen, which leaves the page on the wheel. */
export async function signIn(page, { email, password }) {
  await page.goto('/sign-in?step=password');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'More' }).waitFor();
}

/** The serious and critical faults that axe finds on the page, one line each. */
export async function accessFaults(page) {
  // Half-way through a fade, a button has colours that nobody reads it in.
  await page.evaluate(() => {
    for (const change of document.getAnimations())
      if ('transitionProperty' in change) change.finish();
  });
  // The other mode opens a second page, for frames from other sites. The app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
