import { expect, test, vi } from 'vitest';

import { DAY } from '../../platform/durations';
import { PASSWORD } from '../../testing/client';
import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';

const server = await serverForFile();

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.4 Mobile/15E148 Safari/604.1';

async function deviceOf({ email }, userAgent = IPHONE) {
  const login = { email, password: PASSWORD };
  const { body } = await server.call('POST', '/auth/login', login, { 'user-agent': userAgent });
  return server.as(body.token);
}

const devicesOf = async (client) => (await client.get('/account/devices')).body.devices;
const verdictOn = async (client) => (await client.get('/account')).body.code ?? 'signed in';

test.each([
  [IPHONE, 'Safari on iOS'],
  ['Mozilla/5.0 (Windows NT 10.0; rv:128.0) Gecko/20100101 Firefox/128.0', 'Firefox on Windows'],
  ['okhttp/4.12.0', 'Android app'],
  ['MealDecider/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'iPhone or iPad app'],
  ['Call 0123 to keep your account/1.0 now', 'Unknown device'],
])('%s is listed as %s, and nothing more of it is stored', async (userAgent, name) => {
  const device = await deviceOf(await server.signUp(), userAgent);
  expect((await devicesOf(device))[0]).toEqual({
    id: expect.any(String),
    name,
    current: true,
    lastUsedAt: expect.any(String),
  });
  const stored = JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute());
  expect(stored).not.toMatch(/127\.0\.0\.1|Mozilla|okhttp|Darwin|Call/);
});

test('the list follows each device’s last use', async () => {
  skipAhead(0);
  const ana = await server.signUp();
  const phone = await deviceOf(ana);
  const lastUse = async () => Date.parse((await devicesOf(ana))[1].lastUsedAt);
  skipAhead(3 * DAY);
  expect(await lastUse()).toBe(Date.now() - 3 * DAY);
  await phone.get('/account');
  await vi.waitFor(async () => expect(await lastUse()).toBe(Date.now()));
});

test('one device is signed out by its owner only, and is told so even after a new password', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const [lost, laptop] = [await deviceOf(ana), await deviceOf(ana)];
  const at = `/account/devices/${(await devicesOf(lost))[0].id}`;
  expect((await ben.delete(at)).status).toBe(404);
  expect([(await ana.delete(at)).status, (await ana.delete(at)).status]).toEqual([204, 404]);
  expect(await devicesOf(laptop)).toHaveLength(2);

  await ana.put('/account/password', { password: 'a new password', currentPassword: PASSWORD });
  expect((await lost.get('/sync')).status).toBe(401);
  expect([await verdictOn(lost), await verdictOn(laptop)]).toEqual([
    'device_signed_out',
    'session_ended',
  ]);

  await ana.delete('/account', { password: 'a new password' });
  expect(await verdictOn(lost)).toBe('account_deleted');
});

test('of two devices that sign out all the others at once, one stays', async () => {
  const ana = await server.signUp();
  const devices = [ana, await deviceOf(ana), await deviceOf(ana)];
  await Promise.all(devices.slice(0, 2).map((device) => device.delete('/account/devices')));
  expect((await Promise.all(devices.map(verdictOn))).sort()).toEqual([
    'device_signed_out',
    'device_signed_out',
    'signed in',
  ]);
});
