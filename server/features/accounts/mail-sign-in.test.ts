import { readdir } from 'node:fs/promises';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { MINUTE } from '../../platform/durations';
import { digest } from '../../platform/secrets';
import { detailsFor } from '../../testing/client';
import { skipAhead } from '../../testing/clock';
import { serverForFile, serverForTest } from '../../testing/fixtures';
import { outboxOf, startSmtp } from '../../testing/mail';

const smtp = await startSmtp();
afterAll(smtp.stop);
const env = { SMTP_URL: smtp.url, PUBLIC_URL: 'https://meals.example.org' };
const server = await serverForFile({ env });

const lastMail = (email) => smtp.mailsTo(email).at(-1)!;
const verify = (body, on = server) => on.post('/auth/verify', body);
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function askForMail(email = detailsFor().email, on = server) {
  const answer = await on.post('/auth/magic-link', { email });
  expect([answer.status, answer.body]).toEqual([202, { delivery: 'smtp' }]);
  return { email, ...lastMail(email) };
}

describe('signing up with SMTP', () => {
  test('makes the account only when the mailed code comes back', async () => {
    const details = detailsFor({ displayName: 'Visit evil.example', handle: 'Maija' });
    const answer = await server.post('/auth/register', details);
    expect([answer.status, answer.body]).toEqual([202, { delivery: 'smtp' }]);
    expect((await server.post('/auth/login', details)).status).toBe(403);

    const { code, text, from } = lastMail(details.email);
    expect(text).not.toContain('evil');
    expect(from).toContain('no-reply@meals.example.org');
    const { body } = await verify({
      email: details.email.toUpperCase(),
      code: code.replace(/.../, ' $& '),
    });
    expect(body).toEqual({
      user: expect.objectContaining({ handle: 'Maija' }),
      token: expect.any(String),
    });
    expect((await server.post('/auth/login', details)).status).toBe(200);
  });

  test('needs no password, which a server without mail does', async () => {
    const details = { displayName: 'Noor', email: detailsFor().email };
    await server.post('/auth/register', details);
    const { body } = await verify({ token: lastMail(details.email).token });
    expect(body.user).toMatchObject({ displayName: 'Noor', hasPassword: false });
    expect(body.notice).toBeUndefined();
    expect(await (await serverForTest()).post('/auth/register', details)).toMatchObject({
      status: 400,
      body: { message: 'Choose a password.' },
    });
  });

  test('does not tell that an address has an account, and cannot change its password', async () => {
    const { email, id } = await server.signUp();
    const details = detailsFor({ email, password: 'another password' });
    expect((await server.post('/auth/register', details)).status).toBe(202);
    expect(lastMail(email).subject).toContain('already have');
    expect((await verify({ token: lastMail(email).token })).body).toMatchObject({
      user: { id },
      notice: 'already_registered',
    });
    expect((await server.post('/auth/login', details)).status).toBe(403);
  });

  test('gives a stranger’s unfinished sign-up no hold on the account', async () => {
    const stranger = detailsFor();
    await server.post('/auth/register', stranger);
    const theirs = lastMail(stranger.email);
    const { token } = await askForMail(stranger.email);
    expect((await verify({ token })).body).toMatchObject({
      user: { hasPassword: false },
      notice: 'needs_name',
    });
    expect((await verify({ token: theirs.token })).status).toBe(403);
  });
});

describe('a mailed link and code', () => {
  test('point at PUBLIC_URL, survive being fetched, work once, and are not stored or logged', async () => {
    const { email, link, token, code } = await askForMail();
    expect(link).toBe(`https://meals.example.org/sign-in?token=${token}`);
    await fetch(link.replace(env.PUBLIC_URL, server.url));
    const stored = await server.db.selectFrom('sign_in_proofs').selectAll().execute();
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${token}|"${code}"`));

    const answers = await Promise.all(
      [{ token }, { token }, { email, code }].map((body) => verify(body))
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
    expect(server.logs.join()).not.toMatch(new RegExp(`${token}|${email}`));
  });

  test('work for 15 minutes', async () => {
    skipAhead(0);
    const [early, late] = [await askForMail(), await askForMail()];
    skipAhead(15 * MINUTE - 1);
    expect((await verify({ token: early.token })).status).toBe(200);
    skipAhead(1);
    for (const body of [{ token: late.token }, { email: late.email, code: late.code }]) {
      expect((await verify(body)).body.code).toBe('proof_expired');
    }
  });

  test('allow five tries at the code, even at once, after which the link still works', async () => {
    const { email, code, token } = await askForMail();
    const guesses = await Promise.all(
      Array.from({ length: 9 }, () => verify({ email, code: otherThan(code) }))
    );
    expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
    expect((await verify({ email, code })).status).toBe(403);
    expect((await verify({ token })).status).toBe(200);
  });

  test('go to one address five times in a quarter of an hour, and the first stays good', async () => {
    const { email, code } = await askForMail();
    for (let n = 0; n < 4; n += 1) await askForMail(email);
    expect(await server.post('/auth/magic-link', { email })).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('Try again in 15 minutes') },
    });
    expect((await verify({ email, code })).status).toBe(200);
  });

  test('that cannot be sent say so, and use up no tries', async () => {
    const { email } = detailsFor();
    smtp.refusing = true;
    onTestFinished(() => void (smtp.refusing = false));
    for (let n = 0; n < 6; n += 1) {
      expect(await server.post('/auth/magic-link', { email })).toMatchObject({
        status: 503,
        body: { code: 'mail_failed' },
      });
    }
    smtp.refusing = false;
    await askForMail(email);
  });
});

describe('an address with no account', () => {
  test.each(['reset', 'delete', 'confirm'])('gets none from a %s mail', async (purpose) => {
    const answersFor = async (email) => [
      (await server.post('/auth/magic-link', { email, purpose })).body,
      (await verify({ email, code: otherThan(lastMail(email).code ?? '0') })).body,
    ];
    const { email } = detailsFor();
    expect(await answersFor(email)).toEqual(await answersFor((await server.signUp()).email));
    expect(lastMail(email)).toMatchObject({ link: undefined, code: undefined });
    expect(lastMail(email).subject).toContain('No Meal Decider account');
    const users = server.db.selectFrom('users').select('id').where('email', '=', email);
    expect(await users.execute()).toEqual([]);
  });
});

describe('where a link lands', () => {
  test('is kept out of the mail, and comes back with the sign-in', async () => {
    const { email } = detailsFor();
    const destination = { path: '/join/K7M4PX?key=a_b-C', pick: 'Evil ramen' };
    await server.post('/auth/magic-link', { email, destination });
    expect(lastMail(email).text).not.toMatch(/K7M4PX|Evil/);
    expect((await verify({ token: lastMail(email).token })).body.destination).toEqual(destination);
  });

  test.each([
    'https://example.com',
    '//example.com',
    '/\\example.com',
    '/\t/example.com',
    'javascript:alert(1)',
    'join/K7M4PX',
    '',
  ])('cannot be %j', async (path) => {
    const request = { email: detailsFor().email, destination: { path } };
    expect((await server.post('/auth/magic-link', request)).status).toBe(400);
  });
});

test('after 20 wrong codes, only a mail that has a link points to it', async () => {
  const own = await serverForTest({ env });
  const ana = await own.signUp();
  const messageAfter20 = async (guess) => {
    for (let n = 0; n < 20; n += 1) await guess();
    return (await guess()).body.message;
  };
  const signIn = () => verify({ email: ana.email, code: '000000' }, own);
  expect(await messageAfter20(signIn)).toContain('link still works');

  await own.post('/auth/magic-link', { email: ana.email, purpose: 'confirm' });
  const confirm = (code) => ana.put('/account/password', { password: 'a new password', code });
  expect((await confirm(lastMail(ana.email).code)).status).toBe(200);
  expect(await messageAfter20(() => confirm('000000'))).toBe(
    'There have been too many wrong codes. Try again in 24 hours.'
  );
});

test('STARTTLS sends nothing to a server whose certificate is not trusted', async () => {
  const secure = await startSmtp({ starttls: true });
  onTestFinished(secure.stop);
  const statusWith = async (SMTP_URL) =>
    (await (await serverForTest({ env: { SMTP_URL } })).post('/auth/magic-link', detailsFor()))
      .status;
  expect(await statusWith(secure.url.replace('&tls.rejectUnauthorized=false', ''))).toBe(503);
  expect(secure.received).toEqual([]);
  expect(await statusWith(secure.url)).toBe(202);
});

describe('without SMTP', () => {
  test('a mail waits in the outbox until it is used or expires', async () => {
    const plain = await serverForTest({ runJobs: false });
    const { email, id } = await plain.signUp();
    const waiting = () => readdir(plain.platform.mail.outbox);
    expect((await plain.post('/auth/magic-link', { email })).body).toEqual({ delivery: 'outbox' });
    await plain.post('/auth/magic-link', detailsFor());
    for (const name of await waiting()) expect(plain.logs.join()).toContain(name);
    expect(plain.logs.join()).not.toContain(digest(email).slice(0, 8));

    const [{ token }] = await outboxOf(plain.dataDir, email);
    expect((await verify({ token }, plain)).body.user).toMatchObject({ id });
    expect(await waiting()).toHaveLength(1);
    skipAhead(15 * MINUTE);
    await plain.platform.jobs.runDue();
    expect(await waiting()).toEqual([]);
    expect(await plain.db.selectFrom('sign_in_proofs').selectAll().execute()).toEqual([]);
  });
});
