import { afterAll, expect, onTestFinished, test } from 'vitest';

import { serverForTest, storageForTest } from '../../testing/fixtures';
import { startSmtp } from '../../testing/mail';
import { spawnServer } from '../../testing/process';
import { ENGINE } from '../../testing/storage';
import { newReceiptId } from './hide';
import {
  expectOnlyLedgerKnows,
  FINAL_STATUS,
  receiptOf,
  runJobsNow,
  signUpLeaver,
} from './testing/leaver';

const CRASHING = ['--import', 'tsx', 'server/features/deletion/testing/crashing-server.ts'];
const smtp = await startSmtp();
afterAll(smtp.stop);

async function deleteUntilKilled(point: string) {
  const storage = await storageForTest();
  const env = { SMTP_URL: smtp.url };
  const first = await serverForTest({ storage, env, runJobs: false });
  const leaver = await signUpLeaver(first, 250);
  await first.stop();

  const doomed = await spawnServer({ ...storage.env, ...env, CRASH_AT: point }, CRASHING);
  onTestFinished(() => void doomed.stop('SIGKILL'));
  const receiptId = newReceiptId();
  const request = { password: leaver.password, receiptId };
  await doomed
    .as(leaver.token)
    .delete('/account', request)
    .catch(() => undefined);
  expect(await doomed.exited).toBeNull();

  const server = await serverForTest({ storage, env, runJobs: false });
  return { server, leaver, receiptId };
}

test('SIGKILL while hiding deletes nothing', async () => {
  const { server, leaver, receiptId } = await deleteUntilKilled('hiding');
  await runJobsNow(server);

  expect((await server.get(`/deletions/${receiptId}`)).status).toBe(404);
  expect((await server.as(leaver.token).get('/account')).body).toMatchObject({
    email: leaver.email,
  });
});

test.each([
  ['writing the ledger', 'hidden'],
  ['erasing records', 'hidden'],
  ['erasing a photo', 'hidden'],
  ['erasing the account row', 'hidden'],
  ['mailing', 'erased'],
  ...(ENGINE === 'sqlite' ? [['wiping', 'erased']] : []),
])('after SIGKILL while %s, the deletion is finished', async (point, statusLeft) => {
  const { server, leaver, receiptId } = await deleteUntilKilled(point);
  expect((await receiptOf(server, receiptId)).status).toBe(statusLeft);
  expect((await server.as(leaver.token).get('/account')).body.code).toBe('account_deleted');

  await runJobsNow(server);

  const receipt = await receiptOf(server, receiptId);
  expect(receipt).toMatchObject({ status: FINAL_STATUS, photos: 2 });
  expect(receipt.records).toBeGreaterThanOrEqual(250);
  expect(smtp.mailsTo(leaver.email)).toHaveLength(1);
  await expectOnlyLedgerKnows(server, leaver);
});
