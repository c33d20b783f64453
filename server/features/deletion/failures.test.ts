import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { DAY } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';
import { startSmtp } from '../../testing/mail';
import { keysIn } from '../media/testing/pictures';
import { newReceiptId } from './hide';
import {
  expectOnlyLedgerKnows,
  FINAL_STATUS,
  leave,
  receiptOf,
  runJobsNow,
  signUpLeaver,
} from './testing/leaver';
import { tracesOf } from './testing/traces';
import { listUnfinished } from './unfinished';

const smtp = await startSmtp();
const server = await serverForFile({ env: { SMTP_URL: smtp.url }, runJobs: false });
const { platform, db } = server;

afterAll(smtp.stop);
afterEach(() => {
  vi.restoreAllMocks();
  smtp.refusing = false;
});

test('while files cannot be removed their rows stay, and erasure ends once they can', async () => {
  const ana = await signUpLeaver(server);
  const outage = vi.spyOn(platform.files, 'delete').mockRejectedValue(new Error('down'));
  const receiptId = await leave(ana);
  await runJobsNow(server);

  expect(await receiptOf(server, receiptId)).toMatchObject({
    status: 'hidden',
    photosErasedAt: null,
  });
  expect(await keysIn(platform.files, 'photos')).toHaveLength(4);
  expect(await db.selectFrom('photos').selectAll().execute()).toHaveLength(2);
  expect(await listUnfinished(platform)).toMatchObject([{ waitsFor: 'erasure', overdue: false }]);
  expect(smtp.mailsTo(ana.email)).toEqual([]);

  outage.mockRestore();
  skipAhead(2000);
  await platform.jobs.runDue();
  expect((await receiptOf(server, receiptId)).status).toBe(FINAL_STATUS);
  await expectOnlyLedgerKnows(server, ana);
});

test('without the ledger there is no 202, and the hidden account is erased once it is back', async () => {
  const ana = await signUpLeaver(server);
  const outage = vi.spyOn(platform.files, 'put').mockRejectedValue(new Error('down'));
  const receiptId = newReceiptId();
  const answer = await ana.delete('/account', { password: ana.password, receiptId });
  await runJobsNow(server);

  expect(answer).toMatchObject({ status: 503, body: { code: 'erasure_delayed' } });
  expect((await receiptOf(server, receiptId)).status).toBe('hidden');
  expect((await ana.get('/account')).body.code).toBe('account_deleted');

  outage.mockRestore();
  await runJobsNow(server);
  await expectOnlyLedgerKnows(server, ana);
});

test('mail being down delays only the mail, which then goes once', async () => {
  const ana = await signUpLeaver(server);
  smtp.refusing = true;
  const receiptId = await leave(ana);
  await runJobsNow(server);

  expect((await receiptOf(server, receiptId)).status).toBe('erased');
  const tables = (await tracesOf(server, [ana.marker])).filter((place) =>
    place.startsWith('table')
  );
  expect(tables).toEqual(['table deletions']);

  smtp.refusing = false;
  await runJobsNow(server);
  await runJobsNow(server);
  expect(smtp.mailsTo(ana.email)).toMatchObject([{ link: `${server.url}/deletions/${receiptId}` }]);
  expect((await receiptOf(server, receiptId)).status).toBe(FINAL_STATUS);
  await expectOnlyLedgerKnows(server, ana);
});

test('an address that takes no mail is dropped within a day', async () => {
  const ana = await signUpLeaver(server);
  smtp.refusing = true;
  const receiptId = await leave(ana);
  await runJobsNow(server);

  skipAhead(DAY * 0.99);
  await platform.jobs.runDue();

  expect((await receiptOf(server, receiptId)).status).toBe(FINAL_STATUS);
  await expectOnlyLedgerKnows(server, ana);
});
