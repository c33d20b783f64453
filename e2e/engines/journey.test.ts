import { expect, onTestFinished, test, vi } from 'vitest';

import { PASSWORD, signUp } from '../support/browser';
import { startBuiltServer } from '../support/server';
import { openBrowser } from './webdriver';

test.each(['WebKit', 'Firefox'])(
  'in %s, a newcomer spins, takes an invitation, comes back, and deletes the account',
  async (engine) => {
    const server = await startBuiltServer();
    onTestFinished(() => server.dispose());
    const sam = await signUp(server.url, 'Sam');
    const { code, inviteUrl } = await sam.call('POST', '/groups', { title: 'Friday lunch' });
    const group = `/groups/${code}`;
    await sam.call('PUT', `${group}/pick`, { label: 'Falafel' });
    const page = await openBrowser(engine);

    await page.visit(server.url);
    await page.press('Quick idea');
    await page.press('Spin');
    await page.sees('The wheel says');

    await page.visit(inviteUrl);
    await page.sees('Sam invites you to');
    await page.press('Sushi');
    await page.press('Continue');
    await page.type('Your name', 'Noor');
    await page.type('Email', 'noor@example.com');
    await page.type('Password', PASSWORD);
    await page.press('Create account');
    await page.sees('2 of 2 have picked');
    const { picks, resultPickId } = await sam.call('POST', `${group}/spin`);
    const shownResult = () =>
      page.run('return document.querySelector("[data-testid=spin-result]")?.innerText');
    const { label } = picks.find(({ id }) => id === resultPickId);
    await vi.waitFor(async () => expect(await shownResult()).toBe(label), { timeout: 40_000 });

    // WebKit keeps the page that was left, along with any storage lock that it holds.
    await page.visit(`${server.url}/planner`);
    await page.sees('Save week as menu');
    await page.run('history.back()');
    await page.sees('Add to planner');

    await page.visit(`${server.url}/delete-account`);
    await page.type('Password', PASSWORD);
    await page.press('I understand that this is permanent');
    await page.press('Delete my account');
    await page.sees('Your account is gone');
    expect(JSON.stringify(await sam.call('GET', group))).not.toContain('Noor');
  }
);
