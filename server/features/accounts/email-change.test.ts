import { expect, test } from 'vitest';

import { detailsFor, PASSWORD } from '../../testing/client';
import { serverForFile } from '../../testing/fixtures';
import { outboxOf } from '../../testing/mail';
import { leave } from '../deletion/testing/leaver';

const server = await serverForFile({ runJobs: false });

const mailsTo = (email) => outboxOf(server.dataDir, email);
const logIn = async (email) =>
  (await server.post('/auth/login', { email, password: PASSWORD })).status;

async function askToMove(account, email = detailsFor().email) {
  expect((await account.post('/account/email', { email, password: PASSWORD })).status).toBe(202);
  return { email, code: (await mailsTo(email)).at(-1)!.code };
}

test('a move needs proof of the account and of the new address, and the old one is told', async () => {
  const ana = await server.signUp();
  const { email } = detailsFor();
  expect((await ana.patch('/account', { email })).status).toBe(400);
  for (const password of [undefined, 'wrong']) {
    expect((await ana.post('/account/email', { email, password })).status).toBe(403);
  }
  expect(await mailsTo(email)).toEqual([]);
  await server.post('/auth/magic-link', { email: ana.email });
  const [oldLink] = await mailsTo(ana.email);

  const proof = await askToMove(ana, email);
  expect((await ana.post('/account/email', { email })).status).toBe(202);
  expect((await ana.get('/account')).body.email).toBe(ana.email);
  expect((await ana.put('/account/email', proof)).body).toMatchObject({ id: ana.id, email });
  expect([await logIn(email), await logIn(ana.email)]).toEqual([200, 403]);
  expect((await server.post('/auth/verify', { token: oldLink.token })).status).toBe(403);

  await server.platform.jobs.runDue();
  expect(await mailsTo(ana.email)).toMatchObject([{ text: expect.stringContaining('has moved') }]);
  await leave(ana);
  expect(await mailsTo(ana.email)).toEqual([]);
});

test('the code moves only the account that asked, and signs nobody in', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const proof = await askToMove(ana);
  expect((await ben.put('/account/email', proof)).status).toBe(403);
  expect((await ben.post('/account/email', { email: proof.email })).status).toBe(403);
  expect((await server.post('/auth/verify', proof)).status).toBe(403);
  expect((await ana.put('/account/email', proof)).status).toBe(200);
});

test('an address that is taken gets no code, and one taken meanwhile is refused', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  expect((await askToMove(ana, ben.email)).code).toBeUndefined();
  const proof = await askToMove(ana);
  await server.signUp({ email: proof.email });
  expect((await ana.put('/account/email', proof)).body.code).toBe('email_taken');
  expect((await ana.get('/account')).body.email).toBe(ana.email);
});

test('a new password or a deletion ends a move that is waiting', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const [hers, his] = [await askToMove(ana), await askToMove(ben)];
  await ana.put('/account/password', { password: 'a new password', currentPassword: PASSWORD });
  expect((await ana.put('/account/email', hers)).status).toBe(403);

  await leave(ben);
  expect(await mailsTo(his.email)).toEqual([]);
  const proofs = server.db.selectFrom('sign_in_proofs').selectAll().where('email', '=', his.email);
  expect(await proofs.execute()).toEqual([]);
});
