import { afterAll, describe, expect, test } from 'vitest';

import { detailsFor, PASSWORD, signUpAt } from '../../testing/client';
import { serverForFile, serverForTest, storageForTest } from '../../testing/fixtures';
import { outboxOf, startSmtp } from '../../testing/mail';

const smtp = await startSmtp();
afterAll(smtp.stop);
const env = { SMTP_URL: smtp.url };
const [plain, mailing] = [await serverForFile(), await serverForFile({ env })];
const proxied = await serverForFile({ env: { ...env, TRUST_PROXY: '1' } });

const MINE = 'the owner’s password';
const THEIRS = 'a stranger’s password';

const opens = async (server, email, password) =>
  (await server.post('/auth/login', { email, password })).status === 200;

describe('an account made without mail', () => {
  async function proveWith(email, extra = {}) {
    await plain.post('/auth/magic-link', { email });
    const { token } = (await outboxOf(plain.dataDir, email)).at(-1)!;
    return { token, ...(await plain.post('/auth/verify', { token, ...extra })) };
  }

  test('loses its password and sign-ins at the first proof, and only the first', async () => {
    const stranger = await signUpAt(plain.url);
    const first = await proveWith(stranger.email);
    expect(first.body).toMatchObject({
      user: { id: stranger.id, hasPassword: false },
      notice: 'older_access_ended',
    });
    expect((await stranger.get('/account/export')).status).toBe(401);
    expect(await opens(plain, stranger.email, PASSWORD)).toBe(false);

    expect((await proveWith(stranger.email)).body.notice).toBeUndefined();
    expect((await plain.as(first.body.token).get('/account')).status).toBe(200);
  });

  test('keeps both for someone who knows the password, and asking uses nothing up', async () => {
    const owner = await signUpAt(plain.url);
    const { token, status, body } = await proveWith(owner.email, { checkPassword: true });
    expect([status, body.code]).toEqual([409, 'password_check']);
    const verify = (password) => plain.post('/auth/verify', { token, password });
    expect((await verify('a typo')).body.code).toBe('wrong_password');

    expect((await verify(PASSWORD)).body).not.toHaveProperty('notice');
    expect((await owner.get('/account')).status).toBe(200);
    expect((await proveWith(owner.email, { checkPassword: true })).status).toBe(200);
    expect(await opens(plain, owner.email, PASSWORD)).toBe(true);
  });

  test('takes the password of its real owner’s sign-up, once mail is set up', async () => {
    const storage = await storageForTest();
    const before = await serverForTest({ storage });
    const { email, token: older } = await signUpAt(before.url, { password: THEIRS });
    await before.stop();

    const after = await serverForTest({ storage, env });
    await after.post('/auth/register', detailsFor({ email, password: MINE }));
    const [{ token }] = smtp.mailsTo(email);
    const { body } = await after.post('/auth/verify', { token, password: MINE });
    expect(body.notice).toBe('older_access_ended');
    expect((await after.as(older).get('/account')).status).toBe(401);
    expect([await opens(after, email, MINE), await opens(after, email, THEIRS)]).toEqual([
      true,
      false,
    ]);
  });
});

describe('when a stranger signs up with the same address', () => {
  const register = (email, password, displayName) =>
    mailing.post('/auth/register', { email, password, displayName });

  const cases = ['before', 'after'].flatMap((when) =>
    [0, 1].flatMap((mail) =>
      ['link', 'code'].flatMap((by) => [true, false].map((gives) => ({ when, mail, by, gives })))
    )
  );
  test.each(cases)(
    '$when me, mail $mail by $by sets my password only if I give it ($gives), and never theirs',
    async ({ when, mail, by, gives }) => {
      const { email } = detailsFor();
      if (when === 'before') await register(email, THEIRS, 'Stranger');
      await register(email, MINE, 'Me');
      if (when === 'after') await register(email, THEIRS, 'Stranger');

      const { token, code } = smtp.mailsTo(email)[mail];
      const proof = by === 'link' ? { token } : { email, code };
      const { body } = await mailing.post('/auth/verify', {
        ...proof,
        password: gives ? MINE : undefined,
      });
      expect(body.user.displayName).toBe(gives ? 'Me' : 'Guest');
      expect(await opens(mailing, email, MINE)).toBe(gives);
      expect(await opens(mailing, email, THEIRS)).toBe(false);
    }
  );

  test.each([
    ['my own', {}, true],
    ['another network’s', { 'x-forwarded-for': '203.0.113.9' }, false],
    ['another kind of device’s', { 'user-agent': 'okhttp/4.12.0' }, false],
  ])(
    'a code alone keeps a password only for whoever typed it: %s',
    async (_whose, headers, isKept) => {
      const { email, ...details } = detailsFor();
      await proxied.call('POST', '/auth/register', { email, ...details }, headers);
      const [{ code }] = smtp.mailsTo(email);
      const { body } = await proxied.post('/auth/verify', { email, code });
      expect(body.notice).toBe(isKept ? undefined : 'password_not_set');
      expect(await opens(proxied, email, PASSWORD)).toBe(isKept);
    }
  );

  test('and I never did, their mail sets no password, and says so', async () => {
    for (const proofIn of [
      ({ token }) => ({ token }),
      ({ to, code }) => ({ email: to, code, password: null }),
    ]) {
      const { email } = detailsFor();
      await register(email, THEIRS, 'Stranger');
      const { body } = await mailing.post('/auth/verify', proofIn(smtp.mailsTo(email)[0]));
      expect(body).toMatchObject({ user: { hasPassword: false }, notice: 'password_not_set' });
    }
  });
});
