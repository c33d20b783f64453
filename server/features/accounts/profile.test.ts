import { settings } from '@meal-decider/core/settings/collections';
import { describe, expect, test } from 'vitest';

import { MINUTE } from '../../platform/durations';
import { PASSWORD } from '../../testing/client';
import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';
import { outboxOf } from '../../testing/mail';
import { fetchPhoto, uploadPhoto } from '../media/testing/pictures';
import { change } from '../sync/testing/changes';

const server = await serverForFile();
const NEW_PASSWORD = 'a whole new password';

const logIn = ({ email }, password) => server.post('/auth/login', { email, password });

async function mailedCode({ email }) {
  await server.post('/auth/magic-link', { email });
  return (await outboxOf(server.dataDir, email)).at(-1)!.code;
}

async function signInByMail({ email }) {
  const { body } = await server.post('/auth/verify', { email, code: await mailedCode({ email }) });
  return server.as(body.token);
}

describe('the profile', () => {
  test('a handle can change its own case, but cannot be another’s in any case', async () => {
    const [ana, ben] = [await server.signUp({ handle: 'ana_b' }), await server.signUp()];
    expect((await ana.patch('/account', { handle: ' @Ana_B' })).body.handle).toBe('Ana_B');
    const refused = await ben.patch('/account', { handle: 'ANA_b', displayName: 'Not saved' });
    expect([refused.status, refused.body.code]).toEqual([409, 'handle_taken']);
    expect((await ben.get('/account')).body).toEqual(ben.user);
  });

  test('a free handle is made from the name on request', async () => {
    await server.signUp({ handle: 'Noor' });
    const { body } = await (
      await server.signUp()
    ).patch('/account', { displayName: 'Noor', handle: null });
    expect(body.handle).toMatch(/^noor\d+$/);
  });

  test('the picture is one’s own upload, and goes when it is replaced or removed', async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    const [first, second] = [await uploadPhoto(ana), await uploadPhoto(ana)];
    for (const avatarUrl of [first, 'https://example.com/a.jpg', '']) {
      expect((await ben.patch('/account', { avatarUrl })).status).toBe(400);
    }
    await ana.patch('/account', { avatarUrl: first });
    expect((await ana.patch('/account', { displayName: 'Ana' })).body.avatarUrl).toBe(first);
    await ana.patch('/account', { avatarUrl: second });
    expect((await fetchPhoto(server, first)).status).toBe(404);
    expect((await fetchPhoto(server, second)).status).toBe(200);
    expect((await ana.patch('/account', { avatarUrl: null })).body.avatarUrl).toBeNull();
    expect((await fetchPhoto(server, second)).status).toBe(404);
  });

  test('diets and currency are the synced settings', async () => {
    const ana = await server.signUp();
    const changes = [
      change(settings, { key: 'diets', value: ['vegan'] }),
      change(settings, { key: 'currency', value: 'KRW' }),
    ];
    await ana.post('/sync', { changes });
    expect((await logIn(ana, PASSWORD)).body.user).toMatchObject({
      dietPrefs: ['vegan'],
      currency: 'KRW',
    });
  });
});

describe('a new password', () => {
  test('needs the current one, and ends other sign-ins and mailed codes', async () => {
    const ana = await server.signUp();
    const laptop = server.as((await logIn(ana, PASSWORD)).body.token);
    const code = await mailedCode(ana);
    const set = (currentPassword?) =>
      ana.put('/account/password', { password: NEW_PASSWORD, currentPassword });

    expect([(await set()).status, (await set('wrong')).status]).toEqual([403, 403]);
    expect((await set(PASSWORD)).status).toBe(200);
    expect((await ana.get('/account')).status).toBe(200);
    expect((await laptop.get('/account')).status).toBe(401);
    expect((await server.post('/auth/verify', { email: ana.email, code })).status).toBe(403);
    expect((await logIn(ana, PASSWORD)).status).toBe(403);
    expect((await logIn(ana, NEW_PASSWORD)).status).toBe(200);
  });

  test('needs nothing more just after signing in by mail, and later a code', async () => {
    const ana = await server.signUp();
    const phone = await signInByMail(ana);
    const set = (code?) => phone.put('/account/password', { password: NEW_PASSWORD, code });
    expect((await set()).status).toBe(200);

    skipAhead(15 * MINUTE);
    expect((await set()).body.code).toBe('confirmation_needed');
    expect((await set(await mailedCode(await server.signUp()))).status).toBe(403);
    const code = await mailedCode(ana);
    expect([(await set(code)).status, (await set(code)).status]).toEqual([200, 403]);
  });
});
