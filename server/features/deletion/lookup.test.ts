import { expect, test } from 'vitest';

import { serverForTest } from '../../testing/fixtures';
import { expectOnlyLedgerKnows, leave, runJobsNow, signUpLeaver } from './testing/leaver';

test('a device without a token learns whether its account was deleted, and leaves no trace', async () => {
  const server = await serverForTest({ runJobs: false });
  const ana = await signUpLeaver(server);
  const lookUp = async (accountId: string) =>
    (await server.post('/deletions/lookup', { accountId })).body;
  expect(await lookUp(ana.id)).toEqual({ deleted: false });

  await leave(ana);
  await runJobsNow(server);

  expect(await lookUp(ana.id)).toEqual({ deleted: true });
  expect(await lookUp(`../ledger/${ana.id}`)).toEqual({ deleted: false });
  await expectOnlyLedgerKnows(server, ana);
});
