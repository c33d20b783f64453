import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';

import { serverForFile, serverForTest } from '../../testing/fixtures';
import { createStorage } from '../../testing/storage';

const PAGE = '<!doctype html><title>Meal Decider</title>';
const SCRIPT = `app-${'0a'.repeat(16)}.js`;

const storage = await createStorage();
afterAll(storage.remove);
const WEB_DIR = path.join(storage.dataDir, '.web');
mkdirSync(path.join(WEB_DIR, 'assets/.pnpm'), { recursive: true });
for (const [name, text] of [
  ['index.html', PAGE],
  [SCRIPT, 'spin()'],
  ['assets/.pnpm/font.ttf', 'font'],
]) {
  writeFileSync(path.join(WEB_DIR, name), text);
  writeFileSync(path.join(WEB_DIR, `${name}.br`), brotliCompressSync(text));
  writeFileSync(path.join(WEB_DIR, `${name}.gz`), gzipSync(text));
}
const server = await serverForFile({ storage, env: { WEB_DIR } });

async function open(address, encoding = 'identity', url = server.url) {
  const response = await fetch(url + address, { headers: { 'accept-encoding': encoding } });
  return {
    status: response.status,
    text: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

test.each([
  '/',
  '/circles/1',
  '/sign-in?token=a.b',
  '/deletions/abc',
  '/recipes/seed:dal.v2',
  '/places/osm:node%2F1',
  '/assets',
])('%s gets the app’s page, to be checked on each visit', async (address) => {
  expect(await open(address)).toMatchObject({
    status: 200,
    text: PAGE,
    'cache-control': 'no-cache',
  });
});

test.each(['br', 'gzip'])(
  'a file named by its content is sent as %s and cached for good',
  async (encoding) => {
    expect(await open(`/${SCRIPT}`, encoding)).toMatchObject({
      text: 'spin()',
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });
  }
);

test('a missing script is a 404, and nothing outside the build is served', async () => {
  expect((await open('/gone.js')).status).toBe(404);
  expect((await open('/..%2fmeal-decider.sqlite')).text).not.toContain('SQLite');
  expect((await open('/assets/.pnpm/font.ttf')).text).toBe('font');
});

test('pages carry security headers, and insist on HTTPS only where the address has it', async () => {
  const plain = await open('/');
  expect(plain).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'SAMEORIGIN',
  });
  expect(plain['content-security-policy']).toContain("script-src 'self';");
  expect(JSON.stringify(plain)).not.toMatch(/upgrade-insecure|strict-transport/);

  const secure = await serverForTest({ env: { WEB_DIR, PUBLIC_URL: 'https://meals.example.org' } });
  expect(await open('/', 'br', secure.url)).toHaveProperty('strict-transport-security');
});
