import { expect, test, vi } from 'vitest';

import { skipAhead } from '../../testing/clock';
import { serverForTest } from '../../testing/fixtures';
import { gate } from '../../testing/gate';
import { DAY, HOUR, MINUTE, SECOND } from '../durations';

async function setUp(options = {}, runJobs = false) {
  const job = { kind: 'chore', run: vi.fn(async (_platform, _payload) => undefined), ...options };
  const { platform, db, logs, stop } = await serverForTest({
    features: [{ name: 'chores', jobs: [job] }],
    runJobs,
  });
  return {
    ...{ platform, job, logs, stop },
    rows: () => db.selectFrom('jobs').selectAll().where('kind', '=', 'chore').execute(),
    enqueue: (payload, queueOptions?) => platform.jobs.enqueue(db, job, payload, queueOptions),
    async runsAfter(ms) {
      skipAhead(ms);
      await platform.jobs.runDue();
      return job.run.mock.calls.map(([, payload]) => payload);
    },
  };
}

test('a job exists only if its transaction commits, and then runs by itself', async () => {
  const { platform, job, rows } = await setUp({}, true);
  const undone = platform.transact(async (trx) => {
    await platform.jobs.enqueue(trx, job, 'undone');
    throw new Error('undo');
  });
  await expect(undone).rejects.toThrow('undo');
  await platform.transact((trx) => platform.jobs.enqueue(trx, job, 'kept'));
  await expect.poll(rows).toEqual([]);
  expect(job.run.mock.calls.map(([, payload]) => payload)).toEqual(['kept']);
});

test('a failing job backs off, keeps its words out of logs and rows, and is given up on', async () => {
  const { job, enqueue, rows, runsAfter, logs } = await setUp({ giveUpAfterMs: DAY });
  job.run.mockRejectedValue(new TypeError('ana@example.com'));
  await enqueue(1);
  expect(await runsAfter(0)).toHaveLength(1);
  expect(await runsAfter(SECOND)).toHaveLength(2);
  expect(await runsAfter(SECOND)).toHaveLength(2);
  expect(await rows()).toMatchObject([{ failures: 2, last_error: 'TypeError' }]);
  expect(await runsAfter(DAY)).toHaveLength(3);
  expect(await rows()).toEqual([]);
  expect(logs.join()).toContain('a job failed');
  expect(logs.join()).not.toContain('ana@');
});

test('jobs with one key are one job, at the earliest time', async () => {
  const { enqueue, runsAfter } = await setUp();
  await enqueue('first', { key: 'k', runAt: Date.now() + MINUTE });
  await enqueue('second', { key: 'k', runAt: Date.now() + HOUR });
  expect(await runsAfter(0)).toEqual([]);
  expect(await runsAfter(MINUTE)).toEqual(['second']);
  expect(await runsAfter(HOUR)).toEqual(['second']);
});

test('a job queued again while it runs, runs again', async () => {
  const { job, enqueue, runsAfter } = await setUp();
  job.run.mockImplementationOnce(() => enqueue('again', { key: 'k', runAt: Date.now() + MINUTE }));
  await enqueue('once', { key: 'k' });
  expect(await runsAfter(0)).toEqual(['once']);
  expect(await runsAfter(MINUTE)).toEqual(['once', 'again']);
});

test('a recurring job runs at the start and then at its interval', async () => {
  const { runsAfter } = await setUp({ everyMs: HOUR });
  expect(await runsAfter(0)).toHaveLength(1);
  expect(await runsAfter(HOUR - 1)).toHaveLength(1);
  expect(await runsAfter(1)).toHaveLength(2);
});

test('a job whose server died is taken over when its lease ends', async () => {
  const { platform, enqueue, runsAfter } = await setUp();
  await enqueue('orphan');
  await platform.db
    .updateTable('jobs')
    .set({ lease: 'dead', leased_until: Date.now() + MINUTE })
    .execute();
  expect(await runsAfter(0)).toEqual([]);
  expect(await runsAfter(MINUTE)).toEqual(['orphan']);
});

test('stopping waits for a job under way', async () => {
  const { platform, job, enqueue, stop } = await setUp({}, true);
  const held = gate();
  let seen;
  job.run.mockImplementation(async () => {
    await held.pass();
    seen = await platform.db.selectFrom('users').select('id').execute();
  });
  await enqueue(1);
  await held.reached;
  setTimeout(held.open, 100);
  await stop();
  expect(seen).toEqual([]);
});
