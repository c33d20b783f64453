// Installs the package outside the checkout, from its tarball and from its last commit, and spins
// in a group on each. It compiles SQLite's driver three times, so `npm test` leaves it out.
import { chromium, expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { LAUNCH_OPTIONS } from '../scripts/chromium';
import { ROOT } from '../scripts/paths';
import { PHONE, signIn, signUp } from './support/browser';
import { startBuiltServer } from './support/server';

const npm = (args, cwd) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

async function spinTogether(url) {
  const [host, guest] = [await signUp(url, 'Sam'), await signUp(url, 'Alex')];
  const { code } = await host.call('POST', '/groups', { title: 'Supper' });
  await guest.call('POST', `/groups/${code}/join`);
  await host.call('PUT', `/groups/${code}/pick`, { label: 'Tacos' });
  await guest.call('PUT', `/groups/${code}/pick`, { label: 'Sushi' });
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ ...PHONE, baseURL: url });
    await signIn(page, guest);
    await page.goto(`/join/${code}`);
    const { picks, resultPickId } = await host.call('POST', `/groups/${code}/spin`);
    const { label } = picks.find(({ id }) => id === resultPickId);
    await expect(page.getByTestId('spin-result')).toHaveText(label, { timeout: 20_000 });
  } finally {
    await browser.close();
  }
  expect((await host.call('GET', '/geocode?q=munich')).results).not.toHaveLength(0);
}

async function check(name, sourceIn) {
  const folder = mkdtempSync(path.join(tmpdir(), 'meal-decider-install-'));
  try {
    writeFileSync(path.join(folder, 'package.json'), '{ "private": true }');
    npm(['install', sourceIn(folder)], folder);
    const server = await startBuiltServer({}, path.join(folder, 'node_modules/.bin/meal-decider'));
    await spinTogether(server.url).finally(() => server.dispose());
    console.log(`Installed from ${name}, it ran a group spin.`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

await check('the tarball', (folder) => {
  npm(['pack', '--silent', '--pack-destination', folder], ROOT);
  return `./${readdirSync(folder).find((file) => file.endsWith('.tgz'))}`;
});
await check('git', () => `git+${pathToFileURL(ROOT)}`);
