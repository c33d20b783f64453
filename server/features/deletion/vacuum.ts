import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import type { SqliteFile } from '../../platform/database/sqlite';

// Given as text, so that it needs no file of its own in the release bundle.
const RUN_STATEMENTS = `
  import('node:worker_threads').then(async ({ parentPort, workerData }) => {
    const { createRequire } = await import('node:module');
    const Database = createRequire(workerData.driver)(workerData.driver);
    const database = new Database(workerData.file, { fileMustExist: true, timeout: 500 });
    database.exec('pragma synchronous = FULL; pragma wal_autocheckpoint = 0');
    parentPort.on('message', (sql) => {
      try {
        const statement = database.prepare(sql);
        parentPort.postMessage(statement.reader ? statement.get() : statement.run());
      } catch (error) {
        // The driver's own error class loses its message on the way out of a thread.
        throw Object.assign(new Error(error.message), { code: error.code });
      }
    });
    parentPort.postMessage({});
  });
`;

const FLUSH_EVERY_MS = 20;

/** Keeps the disk busy while `work` writes to the file, so that its own flush finds little left. */
async function flushingMeanwhile(file: string, work: () => Promise<unknown>): Promise<void> {
  const handle = await open(file, 'r+');
  let isWorking = true;
  async function flush(): Promise<void> {
    while (isWorking) await Promise.all([handle.datasync(), sleep(FLUSH_EVERY_MS)]);
  }
  const outcomes = await Promise.allSettled([work().finally(() => (isWorking = false)), flush()]);
  await handle.close();
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/**
 * Rewrites a SQLite file from its live rows and empties its write-ahead log, on another thread.
 * `secure_delete` alone is not enough: pages that were split or merged keep stale copies of rows.
 */
export async function vacuum(sqlite: SqliteFile): Promise<void> {
  const workerData = {
    driver: createRequire(import.meta.url).resolve('better-sqlite3'),
    file: sqlite.path,
  };
  const worker = new Worker(RUN_STATEMENTS, { eval: true, execArgv: [], workerData });
  async function run(sql: string): Promise<{ busy?: number }> {
    worker.postMessage(sql);
    return (await once(worker, 'message'))[0];
  }

  try {
    await once(worker, 'message');
    await sqlite.withoutCheckpoints(async () => {
      await sqlite.withWritesPaused(() =>
        flushingMeanwhile(`${sqlite.path}-wal`, () => run('vacuum'))
      );
      // Writes go on while the log is copied back, which leaves the last step little to do.
      await run('pragma wal_checkpoint(PASSIVE)');
      const { busy } = await sqlite.withWritesPaused(() => run('pragma wal_checkpoint(TRUNCATE)'));
      if (busy) throw new Error('A reader kept the write-ahead log from being emptied');
    });
  } finally {
    await worker.terminate();
  }
}
