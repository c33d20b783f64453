import { signedIdIn } from '@meal-decider/core/deletion/signed-id';
import { expect, test } from 'vitest';

import { serverForTest } from '../../testing/fixtures';
import { expectOnlyLedgerKnows, leave, runJobsNow, signUpLeaver } from './testing/leaver';

const lookUp = async (server, sealedId: string) =>
  (await server.post('/deletions/lookup', { sealedId })).body;

test('a device without a token learns whether its account was deleted, and leaves no trace', async () => {
  const server = await serverForTest({ runJobs: false });
  const ana = await signUpLeaver(server);
  const sealedId = signedIdIn(ana.token);
  expect(await lookUp(server, sealedId)).toEqual({ deleted: false });
  expect((await server.as(sealedId).get('/account')).body.code).toBe('session_ended');

  await leave(ana);
  expect(await lookUp(server, sealedId)).toEqual({ deleted: true });
  await runJobsNow(server);

  expect(await lookUp(server, sealedId)).toEqual({ deleted: true });
  await expectOnlyLedgerKnows(server, ana);
});

test('someone who knows only an account’s id gets the same answers before and after', async () => {
  const server = await serverForTest({ runJobs: false });
  const [ana, ben] = [await signUpLeaver(server), await server.signUp()];
  const borrowed = ben.token.replace(ben.id, ana.id);
  const answers = async () => [
    await lookUp(server, ana.id),
    await lookUp(server, signedIdIn(borrowed)),
    (await server.as(borrowed).get('/account')).body,
  ];
  const before = await answers();
  expect(before).toMatchObject([{ deleted: false }, { deleted: false }, { code: 'session_ended' }]);

  await leave(ana);
  expect(await answers()).toEqual(before);
  await runJobsNow(server);
  expect(await answers()).toEqual(before);
});
