import { describe, expect, test } from 'vitest';

import { detailsFor, PASSWORD, signUpAt } from '../../testing/client';
import { serverForFile, serverForTest } from '../../testing/fixtures';

const server = await serverForFile();

describe('signing up without SMTP', () => {
  test('works at once, and suggests a handle from the name', async () => {
    const zoe = await signUpAt(server.url, {
      email: ' Zoe@Example.COM ',
      displayName: ' Zoë  Ray',
    });
    expect((await zoe.get('/account')).body).toEqual({
      id: zoe.id,
      email: 'zoe@example.com',
      displayName: 'Zoë Ray',
      handle: 'zoeray',
      avatarUrl: null,
      hasPassword: true,
      dietPrefs: [],
      currency: null,
      createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    });
  });

  test('lets twenty namesakes on one network sign up at once', async () => {
    const crowd = await Promise.all(
      Array.from({ length: 20 }, () => signUpAt(server.url, { displayName: 'Sam' }))
    );
    expect(new Set(crowd.map(({ user }) => user.handle)).size).toBe(20);
  });

  test('makes one account when an address signs up several times at once', async () => {
    const details = detailsFor();
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => server.post('/auth/register', details))
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(answers.find(({ status }) => status === 409)!.body.code).toBe('email_taken');
  });

  test('refuses a handle that is taken in another case, and makes no account', async () => {
    await signUpAt(server.url, { handle: 'Chef_Ana' });
    const details = detailsFor({ handle: '@chef_ANA' });
    expect(await server.post('/auth/register', details)).toMatchObject({
      status: 409,
      body: { code: 'handle_taken' },
    });
    expect((await server.post('/auth/login', details)).status).toBe(403);
  });

  test.each([
    [{ email: 'nobody' }, 'Enter an email address such as name@example.com.'],
    [
      { email: 'a@example.com\r\nBcc: b@example.com' },
      'Enter an email address such as name@example.com.',
    ],
    [{ password: 'short' }, 'Use at least 8 characters for your password.'],
    [{ displayName: ' \u200b ' }, 'Enter your name.'],
    [{ handle: 'no spaces' }, 'A handle has only the letters a to z, digits and underscores.'],
  ])('refuses %j', async (fault, message) => {
    expect(await server.post('/auth/register', detailsFor(fault))).toMatchObject({
      status: 400,
      body: { message },
    });
  });
});

describe('signing in by password', () => {
  test('ignores the case of the address and how accents are composed', async () => {
    const { email, id } = await signUpAt(server.url, { password: 'cr\u00e8me fra\u00eeche' });
    const { body } = await server.post('/auth/login', {
      email: ` ${email.toUpperCase()}`,
      password: 'cre\u0300me frai\u0302che',
    });
    expect((await server.as(body.token).get('/account')).body.id).toBe(id);
  });

  test('answers a wrong password and an unknown address alike, and not with 401', async () => {
    const { email } = await server.signUp();
    const wrong = await server.post('/auth/login', { email, password: 'not my password' });
    const unknown = await server.post('/auth/login', detailsFor());
    expect(wrong.status).toBe(403);
    expect([unknown.status, unknown.body]).toEqual([403, wrong.body]);
  });

  test('allows ten wrong guesses however they are sent, and other networks stay open', async () => {
    const proxied = await serverForTest({ env: { TRUST_PROXY: '1' } });
    const { email } = await proxied.signUp();
    const logIn = (password, from) =>
      proxied.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': from });

    const guesses = await Promise.all(
      Array.from({ length: 16 }, (_, n) => logIn(`guess ${n}`, `192.0.2.${n}, 203.0.113.5`))
    );
    expect(guesses.filter(({ status }) => status === 403)).toHaveLength(10);
    const limited = await logIn(PASSWORD, '203.0.113.5');
    expect(limited.status).toBe(429);
    expect(Number(limited.headers.get('retry-after'))).toBeGreaterThan(800);
    for (let n = 0; n < 12; n += 1) expect((await logIn(PASSWORD, '203.0.113.6')).status).toBe(200);
  });

  test('signing out ends that token alone', async () => {
    const phone = await server.signUp();
    const laptop = server.as(
      (await server.post('/auth/login', { email: phone.email, password: PASSWORD })).body.token
    );
    expect((await phone.post('/auth/logout')).status).toBe(204);
    expect(await phone.get('/account')).toMatchObject({
      status: 401,
      body: { code: 'session_ended' },
    });
    expect((await laptop.get('/account')).status).toBe(200);
  });

  test('stores neither the token nor the password', async () => {
    const { token } = await signUpAt(server.url);
    const users = await server.db.selectFrom('users').selectAll().execute();
    const stored = JSON.stringify([
      users,
      await server.db.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).not.toContain(token.split('.')[1]);
    expect(stored).not.toContain(PASSWORD);
    expect(users[0].password_hash).toMatch(/^\$argon2id\$/);
  });
});
