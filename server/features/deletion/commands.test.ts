import { expect, test } from 'vitest';

import { DAY } from '../../platform/durations';
import { serverForTest } from '../../testing/fixtures';
import { runCommand } from '../../testing/process';
import {
  expectOnlyLedgerKnows,
  FINAL_STATUS,
  leave,
  receiptOf,
  signUpLeaver,
} from './testing/leaver';

test('`deletions` fails while one is overdue, and finishes it on a retry', async () => {
  const server = await serverForTest({ runJobs: false });
  const ana = await signUpLeaver(server);
  const receiptId = await leave(ana);
  await server.db.deleteFrom('jobs').execute();
  await server.db
    .updateTable('deletions')
    .set({ hidden_at: Date.now() - 2 * DAY })
    .execute();

  const listed = await runCommand(['deletions'], server.storage.env);
  expect(listed.code).toBe(1);
  expect(listed.output).toMatch(new RegExp(`${receiptId} .* waits for the erasure +OVERDUE`));
  expect(listed.output).not.toContain(ana.id);

  const retried = await runCommand(['deletions', '--retry'], server.storage.env);
  expect(retried).toEqual({ code: 0, output: 'No deletion is unfinished.\n' });
  await expectOnlyLedgerKnows(server, ana);
});

test('`deletions --delete` deletes by address, beside a running server', async () => {
  const server = await serverForTest({ runJobs: false });
  const ana = await signUpLeaver(server);
  const command = ['deletions', '--delete', ` ${ana.email.toUpperCase()} `];

  const { code, output } = await runCommand(command, server.storage.env);

  expect(code).toBe(0);
  const receiptId = /\/deletions\/(\w+)/.exec(output)![1];
  expect((await receiptOf(server, receiptId)).status).toBe(FINAL_STATUS);
  await expectOnlyLedgerKnows(server, ana);
  expect(await runCommand(command, server.storage.env)).toEqual({
    code: 1,
    output: 'No account has that email address.\n',
  });
});
