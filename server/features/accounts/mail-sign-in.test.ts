import { readdir } from 'node:fs/promises';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { MINUTE } from '../../platform/durations';
import { detailsFor, PASSWORD, signUpAt } from '../../testing/client';
import { skipAhead } from '../../testing/clock';
import { serverForFile, serverForTest, storageForTest } from '../../testing/fixtures';
import { outboxOf, startSmtp } from '../../testing/mail';

const smtp = await startSmtp();
afterAll(smtp.stop);
const env = { SMTP_URL: smtp.url, PUBLIC_URL: 'https://meals.example.org' };
const server = await serverForFile({ env });

const lastLetter = (email) => smtp.lettersTo(email).at(-1)!;
const verify = (body, on = server) => on.post('/auth/verify', body);
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function askForMail(email = detailsFor().email, on = server) {
  const answer = await on.post('/auth/magic-link', { email });
  expect([answer.status, answer.body]).toEqual([202, { delivery: 'smtp' }]);
  return { email, ...lastLetter(email) };
}

describe('signing up with SMTP', () => {
  test('makes the account only when the mailed code comes back', async () => {
    const details = detailsFor({ displayName: 'Visit evil.example', handle: 'Maija' });
    const answer = await server.post('/auth/register', details);
    expect([answer.status, answer.body]).toEqual([202, { delivery: 'smtp' }]);
    expect((await server.post('/auth/login', details)).status).toBe(403);

    const { code, text, from } = lastLetter(details.email);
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

  test('does not tell that an address has an account, and cannot change its password', async () => {
    const { email, id } = await server.signUp();
    const details = detailsFor({ email, password: 'another password' });
    expect((await server.post('/auth/register', details)).status).toBe(202);
    expect(lastLetter(email).subject).toContain('already have');
    expect((await verify({ token: lastLetter(email).token })).body).toMatchObject({
      user: { id },
      notice: 'already_registered',
    });
    expect((await server.post('/auth/login', details)).status).toBe(403);
  });

  test('gives a stranger’s unfinished sign-up no hold on the account', async () => {
    const stranger = detailsFor();
    await server.post('/auth/register', stranger);
    const theirs = lastLetter(stranger.email);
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

describe('without SMTP', () => {
  test('a letter waits in the outbox until it is used or expires', async () => {
    const plain = await serverForTest({ runJobs: false });
    const { email, id } = await plain.signUp();
    const letters = () => readdir(plain.platform.mail.outbox);
    expect((await plain.post('/auth/magic-link', { email })).body).toEqual({ delivery: 'outbox' });
    await plain.post('/auth/magic-link', detailsFor());
    for (const name of await letters()) expect(plain.logs.join()).toContain(name);

    const [{ token }] = await outboxOf(plain.dataDir, email);
    expect((await verify({ token }, plain)).body.user).toMatchObject({ id, hasPassword: true });
    expect(await letters()).toHaveLength(1);
    skipAhead(15 * MINUTE);
    await plain.platform.jobs.runDue();
    expect(await letters()).toEqual([]);
    expect(await plain.db.selectFrom('sign_in_proofs').selectAll().execute()).toEqual([]);
  });

  test('once mail is set up, the first proof ends the older password and sign-ins', async () => {
    const storage = await storageForTest();
    const before = await serverForTest({ storage });
    const { email, token: older, id } = await signUpAt(before.url);
    await before.stop();

    const after = await serverForTest({ storage, env });
    const first = await verify({ token: (await askForMail(email, after)).token }, after);
    expect(first.body).toMatchObject({
      user: { id, hasPassword: false },
      notice: 'older_access_ended',
    });
    expect((await after.as(older).get('/account')).status).toBe(401);
    expect((await after.post('/auth/login', { email, password: PASSWORD })).status).toBe(403);

    const second = await verify({ token: (await askForMail(email, after)).token }, after);
    expect(second.body.notice).toBeUndefined();
    expect((await after.as(first.body.token).get('/account')).status).toBe(200);
  });
});
