import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

// Given as text, so that it needs no file of its own in the release bundle.
const VACUUM = `
  import('node:worker_threads').then(async ({ workerData }) => {
    const { createRequire } = await import('node:module');
    const Database = createRequire(workerData.driver)(workerData.driver);
    const database = new Database(workerData.file, { fileMustExist: true, timeout: 500 });
    try {
      // The checkpoint flushes both files, so the commit before it need not.
      database.pragma('synchronous = NORMAL');
      database.exec('VACUUM');
      const [{ busy }] = database.pragma('wal_checkpoint(TRUNCATE)');
      if (busy) throw new Error('A reader kept the write-ahead log from being emptied');
    } catch (error) {
      // The driver's own error class loses its message on the way out of a thread.
      throw Object.assign(new Error(error.message), { code: error.code });
    } finally {
      database.close();
    }
  });
`;

/**
 * Rewrites a SQLite file from its live rows and empties its write-ahead log, on another thread.
 * `secure_delete` alone is not enough: pages that were split or merged keep stale copies of rows.
 */
export async function vacuum(file: string): Promise<void> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const worker = new Worker(VACUUM, { eval: true, execArgv: [], workerData: { driver, file } });
  await once(worker, 'exit');
}
