import { sql } from 'kysely';
import { statfs } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';

import { FEATURES } from '../../features';
import { wheelsNamed } from '../../features/deletion/testing/leaver';
import { skipAhead } from '../../testing/clock';
import { serverForTest } from '../../testing/fixtures';
import { ENGINE } from '../../testing/storage';
import { MINUTE } from '../durations';
import { PRESSURE_SAMPLE_MS } from './overload';

vi.mock('node:fs/promises', { spy: true });

const from = (address: string) => ({ 'x-forwarded-for': address });

test('a server whose event loop stands still refuses, until it turns again', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const { app } = await serverForTest({ runJobs: false });
  expect((await app.inject('/api/health')).statusCode).toBe(200);

  vi.advanceTimersByTime(2 * PRESSURE_SAMPLE_MS);
  const refused = await app.inject('/api/health');
  expect([refused.statusCode, refused.json().code]).toEqual([503, 'unavailable']);
  expect(refused.headers).toMatchObject({ 'retry-after': '1', 'access-control-allow-origin': '*' });
  await expect.poll(async () => (await app.inject('/api/health')).statusCode).toBe(200);
});

test('one network gets a quarter of the slots, and a full server refuses everyone', async () => {
  const waiting = [];
  const routes = (api) =>
    api.get('/slow', { config: { access: 'anyone' } }, () => new Promise((r) => waiting.push(r)));
  const server = await serverForTest({
    env: { MAX_REQUESTS: '8', TRUST_PROXY: '1' },
    features: [...FEATURES, { name: 'probe', routes }],
  });
  const held = [];
  async function hold(...addresses) {
    held.push(...addresses.map((ip) => server.call('GET', '/slow', undefined, from(ip))));
    await expect.poll(() => waiting.length).toBe(held.length);
  }
  const healthFrom = (address) => server.call('GET', '/health', undefined, from(address));

  await hold('2001:db8::1', '2001:db8::2');
  const refused = await healthFrom('2001:db8::3');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '1']);
  expect((await healthFrom('203.0.113.9')).status).toBe(200);

  await hold(...[1, 2, 3, 4, 5, 6].map((host) => `203.0.113.${host}`));
  expect((await healthFrom('203.0.113.9')).status).toBe(503);

  for (const answer of waiting) answer({});
  await Promise.all(held);
  expect((await healthFrom('2001:db8::3')).status).toBe(200);
});

test('health fails while the disk is full', async () => {
  const server = await serverForTest({ runJobs: false });
  vi.mocked(statfs).mockResolvedValueOnce({ ...(await statfs(server.dataDir)), bavail: 3 });
  expect(await server.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'storage_full' },
  });
  expect((await server.get('/health')).status).toBe(200);
});

if (ENGINE === 'sqlite')
  test('health also fails after a write found no room', async () => {
    const server = await serverForTest({ runJobs: false });
    const ana = await server.signUp();
    await sql`pragma max_page_count = 1`.execute(server.db);

    expect((await ana.post('/sync', wheelsNamed('Too many', 500))).status).toBe(503);
    expect((await server.get('/health')).status).toBe(503);
    skipAhead(MINUTE);
    expect((await server.get('/health')).status).toBe(200);
  });

test.each([
  [{}, {}, []],
  [{}, from('203.0.113.9'), ['TRUST_PROXY', 'PUBLIC_URL']],
  [{}, { host: 'meals.example.org' }, ['PUBLIC_URL']],
  [{ TRUST_PROXY: '1', PUBLIC_URL: 'https://meals.example.org' }, from('203.0.113.9'), []],
])('with %j, requests with %j log that %j is missing, once', async (env, headers, missing) => {
  const { app, logs } = await serverForTest({ env, runJobs: false });
  for (const url of ['/api/health', '/api/privacy']) await app.inject({ url, headers });
  expect(logs.flatMap((line) => /(\w+) is not set/.exec(line)?.[1] ?? [])).toEqual(missing);
  expect(logs.join()).not.toContain('203.0.113.9');
});
