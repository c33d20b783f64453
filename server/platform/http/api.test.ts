import { expect, test } from 'vitest';

import { FEATURES } from '../../features';
import { skipAhead } from '../../testing/clock';
import { serverForFile, serverForTest } from '../../testing/fixtures';
import { DAY } from '../durations';
import { SESSION_IDLE_DAYS } from '../sessions';

const anyone = { config: { access: 'anyone' } } as const;
const withRoutes = (routes) => [...FEATURES, { name: 'probe', routes }];

const server = await serverForFile({
  features: withRoutes((api) =>
    api.get('/broken/:name', anyone, ({ params }) => {
      throw new Error(`no such\n    at ${params.name}`);
    })
  ),
});

async function send(body, type = 'application/json') {
  const response = await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  return [response.status, (await response.json()).code];
}

test('a body that is malformed, oversized or of another type gets a refusal', async () => {
  expect(await send('{"email":')).toEqual([400, 'malformed']);
  expect(await send('{"__proto__":{}}')).toEqual([400, 'malformed']);
  expect(await send('')).toEqual([400, 'invalid']);
  expect(await send('['.repeat(30_000) + ']'.repeat(30_000))).toEqual([400, 'invalid']);
  expect(await send(JSON.stringify({ email: 'x'.repeat(70_000) }))).toEqual([413, 'too_large']);
  expect(await send('<a/>', 'text/xml')).toEqual([415, 'malformed']);
});

test('an unknown or unreadable API address gets a refusal, not the web page', async () => {
  for (const method of ['GET', 'POST']) {
    expect(await server.call(method, '/nothing')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  }
  expect(await server.get('/broken/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'malformed' },
  });
});

test('a fault is logged by its route, and neither log nor answer holds what was sent', async () => {
  const { status, body } = await server.get('/broken/rosalind?lat=60.1699');
  const logged = server.logs.join();
  expect([status, body.code]).toEqual([500, 'server_error']);
  expect(logged).toContain('GET /api/broken/:name');
  expect(logged + body.message).not.toMatch(/rosalind|60\.1699|127\.0\.0\.1/);
});

test('answers are not cached, large ones are compressed, and any origin may call', async () => {
  const { headers, body } = await server.get('/openapi.json');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-encoding': 'gzip',
    'x-content-type-options': 'nosniff',
  });
  expect(body.paths['/api/account'].patch).toMatchObject({
    'x-access': 'self',
    security: [{ bearer: [] }],
  });

  const preflight = await server.call('OPTIONS', '/account', undefined, {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PATCH',
  });
  expect(preflight.headers.get('access-control-allow-methods')).toContain('PATCH');
});

test('a route without an access rule stops the server from starting', async () => {
  const features = withRoutes((api) => api.get('/open', () => 'oops'));
  await expect(serverForTest({ features })).rejects.toThrow('GET /api/open states no access rule');
});

test('a sign-in lasts while it is used, and ends when it is not', async () => {
  const [busy, idle] = [await server.signUp(), await server.signUp()];
  skipAhead((SESSION_IDLE_DAYS - 1) * DAY);
  await busy.get('/account');
  await expect
    .poll(async () => (await server.platform.sessions.find(busy.token))!.expiresAt)
    .toBeGreaterThan(Date.now() + 2 * DAY);
  skipAhead(2 * DAY);
  expect((await busy.get('/account')).status).toBe(200);
  expect((await idle.get('/account')).body.code).toBe('session_ended');
});
