import { REVEAL_DELAY_MS } from '@meal-decider/core/groups/limits';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { decodeHTML } from 'entities';
import fc from 'fast-check';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';

import { bundleInvitationPage } from '../../../scripts/build/invitation-page';
import { DAY, HOUR } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForFile, serverForTest } from '../../testing/fixtures';
import { createStorage } from '../../testing/storage';
import { leave } from '../deletion/testing/leaver';
import { lobbyOf, ok, signUpAll } from '../groups/testing/lobby';

const SHELL = '<html><head><title>App</title></head><body><div id="root"></div></body></html>';
const PRIVATE = /Friday dinner|Sam\b|Alexa|Ramen|Falafel|invit(ed|es) /;

const storage = await createStorage();
afterAll(storage.remove);
const WEB_DIR = path.join(storage.dataDir, 'web');
mkdirSync(path.join(WEB_DIR, 'assets/generated'), { recursive: true });
writeFileSync(path.join(WEB_DIR, 'index.html'), SHELL);
await bundleInvitationPage(WEB_DIR);
const server = await serverForFile({ storage, env: { WEB_DIR } });

/** A link's page and its data, as a stranger gets them. */
async function open(url, on = server, headers = {}) {
  const { pathname, search } = new URL(url, on.url);
  const response = await fetch(on.url + pathname + search, { headers });
  const page = await response.text();
  const { body: data } = await on.get(`/invitations${pathname}${search}`);
  const words = decodeHTML(page.replace(/<(script|style)>.*?<\/\1>|<[^>]*>/gs, ' '));
  return { page, words, data, headers: Object.fromEntries(response.headers) };
}

async function expectNothingAt(url) {
  const { page, words, data } = await open(url);
  expect(data).toEqual({ stage: 'unavailable' });
  expect(page).not.toMatch(PRIVATE);
  expect(words).toContain('This link doesn’t work');
}

async function fridayDinner(labels = ['Ramen', 'Falafel']) {
  const [sam, alexa] = await signUpAll(server, 'Sam', 'Alexa');
  const { at, state } = await lobbyOf([sam, alexa], labels);
  return { sam, alexa, at, code: state.code, link: state.inviteUrl };
}

describe('a spin’s link', () => {
  test('says who invites, to what, how many are in and when, unfurls, and is not to be kept', async () => {
    const { sam, at, link } = await fridayDinner();
    const spinAt = new Date(Date.now() + HOUR).toISOString();
    await ok(sam.put(`${at}/timer`, { spinAt }));

    const { page, words, data, headers } = await open(link);
    expect(data).toEqual({
      stage: 'open',
      title: 'Friday dinner',
      inviter: 'Sam',
      people: 2,
      spinAt,
    });
    expect(words).toMatch(/Sam invites you to\s+Friday dinner\s+2 people are in · spins at/);
    expect(page).toContain(`<time datetime="${spinAt}">`);
    expect(page).toContain('<meta property="og:title" content="Friday dinner"');
    expect(page).not.toMatch(/Alexa|Ramen|Falafel/);
    expect(page.length).toBeLessThan(10_000);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  test('is read as chats and people mangle it', async () => {
    const { link, code } = await fridayDinner();
    for (const url of [`${link}.`, `${link}&fbclid=1`, link.replace(code, code.toLowerCase())]) {
      expect((await open(url)).words).toContain('Friday dinner');
    }
  });

  test('keeps any title and name as text', async () => {
    const pieces = [
      '<script>',
      '</title>',
      '">',
      "'",
      '&amp;',
      '$&',
      "$'",
      '{{name}}',
      '$t(pick)',
      '<!--',
      'é',
    ];
    const text = fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 5 });
    const tagsOf = (page) => page.match(/<[!/]?[\w-]+/g);
    const plain = await open((await lobbyOf([await server.signUp()])).state.inviteUrl);
    for (const parts of fc.sample(text, { seed: 16, numRuns: 25 })) {
      const typed = parts.join('');
      const host = await server.signUp({ displayName: typed });
      const { page, words } = await open(
        (await lobbyOf([host], [], { title: typed })).state.inviteUrl
      );
      expect(tagsOf(page)).toEqual(tagsOf(plain.page));
      expect(words).toContain(`${typed} invites you to`);
      expect(decodeHTML(/og:title" content="([^"]*)"/.exec(page)![1])).toBe(typed);
    }
  });

  test('shows nothing with a wrong key, or once the group is locked, cancelled or a day old', async () => {
    const [one, other, third] = [await fridayDinner(), await fridayDinner(), await fridayDinner()];
    await expectNothingAt(other.link.replace(other.code, one.code));
    await expectNothingAt(one.link.slice(0, -1));
    await expectNothingAt(one.link.replace(one.code, 'AAAAAA'));
    await ok(one.sam.put(`${one.at}/lock`, { locked: true }));
    await expectNothingAt(one.link);
    await ok(other.sam.post(`${other.at}/cancel`));
    await expectNothingAt(other.link);
    skipAhead(DAY);
    await expectNothingAt(third.link);
  });

  test('without its key is the plain app, whether or not the code exists', async () => {
    for (const code of [(await fridayDinner()).code, 'AAAAAA']) {
      expect(await open(`/join/${code}`)).toMatchObject({
        page: SHELL,
        data: { stage: 'unavailable' },
      });
    }
  });

  test('shows the result alone, from the moment that the wheels stop until a day later', async () => {
    skipAhead(0);
    const { sam, at, link } = await fridayDinner();
    const { picks, resultPickId, revealAt } = await ok(sam.post(`${at}/spin`));
    expect((await open(link)).data).toEqual({ stage: 'spinning', title: 'Friday dinner' });

    skipAhead(Date.parse(revealAt!) - Date.now());
    const [winner, loser] = picks.toSorted((pick) => (pick.id === resultPickId ? -1 : 1));
    const { page, words, data } = await open(link);
    expect(data).toMatchObject({
      stage: 'decided',
      choice: { label: winner.label },
      decidedAt: revealAt,
    });
    expect(words).toContain(winner.label);
    expect(page).not.toMatch(new RegExp(`Sam\\b|Alexa|${loser.label}`));
    skipAhead(DAY);
    await expectNothingAt(link);
  });

  test('leads to the place or the recipe that won', async () => {
    const [place] = SAMPLE_PLACES;
    const [recipe] = (await server.get('/recipes')).body.recipes;
    for (const [pick, href] of [
      [{ label: place.name, placeId: place.id }, 'https://www.google.com/maps/dir/'],
      [{ label: recipe.title, recipeId: recipe.id }, `/recipes/${recipe.id}`],
    ] as const) {
      const { sam, at, link } = await fridayDinner([]);
      const { picks } = await ok(sam.put(`${at}/pick`, pick));
      await ok(sam.post(`${at}/go-with`, { pickId: picks[0].id }));
      expect((await open(link)).page).toContain(`href="${href}`);
    }
  });

  test('loses a deleted account’s name, title and winning pick at once', async () => {
    const paused = await serverForTest({ env: { WEB_DIR }, runJobs: false });
    const [sam, alexa] = await signUpAll(paused, 'Sam', 'Alexa');
    const waiting = await lobbyOf([sam, alexa]);
    const over = await lobbyOf([sam, alexa], ['Ramen']);
    await ok(sam.post(`${over.at}/go-with`, { pickId: over.state.picks[0].id }));
    skipAhead(REVEAL_DELAY_MS);
    await leave(sam);

    const pages = [
      await open(waiting.state.inviteUrl, paused),
      await open(over.state.inviteUrl, paused),
    ];
    expect(pages.map(({ data }) => data)).toMatchObject([{ inviter: 'Alexa' }, { choice: null }]);
    for (const { page } of pages) expect(page).not.toMatch(/Friday dinner|Sam\b|Ramen/);
  });
});

test('a circle’s link shows its name and who invites, never a result, and nothing once reset', async () => {
  const sam = await server.signUp({ displayName: 'Sam' });
  const { body: circle } = await sam.post('/circles', { name: 'Friday dinner', timeZone: 'UTC' });
  const { code } = await ok(sam.post(`/circles/${circle.id}/spins`));
  const { picks } = await ok(sam.put(`/groups/${code}/pick`, { label: 'Ramen' }));
  await ok(sam.post(`/groups/${code}/go-with`, { pickId: picks[0].id }));

  const { words, page } = await open(circle.inviteUrl);
  expect(words).toMatch(/Sam invites you to\s+Friday dinner\s+1 person is in/);
  expect(page).not.toContain('Ramen');
  await sam.post(`/circles/${circle.id}/reset-link`);
  await expectNothingAt(circle.inviteUrl);
});

describe('the phone apps', () => {
  const FILES = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
  const ANDROID = { 'user-agent': 'Mozilla/5.0 (Linux; Android 14) Chrome/130' };

  test('are not offered or vouched for where none is set', async () => {
    for (const file of [...FILES, '/apple-app-site-association', '/.well-known/anything']) {
      expect((await fetch(server.url + file)).status).toBe(404);
    }
    expect((await open((await fridayDinner()).link, server, ANDROID)).words).not.toContain(
      'phone app'
    );
  });

  test('open the links of a server that names them', async () => {
    const fingerprint = Array(32).fill('A7').join(':');
    const env = {
      WEB_DIR,
      PUBLIC_URL: 'https://meals.example.org',
      IOS_APP_ID: 'ABCDE12345.app.mealdecider',
      ANDROID_APP_FINGERPRINTS: `${fingerprint.toLowerCase()}, ${fingerprint}`,
    };
    const linked = await serverForTest({ env });
    const [apple, google] = await Promise.all(
      FILES.map(async (file) => (await fetch(linked.url + file)).json())
    );
    expect(apple.applinks.details).toEqual([
      {
        appIDs: [env.IOS_APP_ID],
        components: [{ '/': '/join/*' }, { '/': '/circle/*' }, { '/': '/sign-in*' }],
      },
    ]);
    expect(google[0].target).toMatchObject({
      package_name: 'app.mealdecider',
      sha256_cert_fingerprints: [fingerprint, fingerprint],
    });

    const { inviteUrl } = (await lobbyOf([await linked.signUp()])).state;
    expect((await open(inviteUrl, linked, ANDROID)).page).toContain(
      `${inviteUrl.replace('https', 'intent')}#Intent;scheme=https;package=app.mealdecider;`
    );
    expect((await open(inviteUrl, linked)).words).not.toContain('phone app');
  });
});
