import { once } from 'node:events';
import { open, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { requireSpace } from '../disk-space';
import { codeOf } from '../log';

// Given as text, so that it needs no file of its own in the release bundle.
const RUN_STATEMENTS = `
  import('node:worker_threads').then(async ({ parentPort, workerData }) => {
    const { createRequire } = await import('node:module');
    const Database = createRequire(workerData.driver)(workerData.driver);
    let database;
    parentPort.on('message', ([sql, ...parameters]) => {
      try {
        database ??= new Database(workerData.file, { fileMustExist: true, timeout: 500 })
          .exec('pragma synchronous = FULL; pragma wal_autocheckpoint = 0');
        const statement = database.prepare(sql);
        parentPort.postMessage({ row: statement[statement.reader ? 'get' : 'run'](parameters) });
      } catch ({ message, code }) {
        // The driver's own error class loses its message on the way out of a thread.
        parentPort.postMessage({ failure: { message, code } });
      }
    });
  });
`;

const FLUSH_EVERY_MS = 20;

/** Runs one statement, and gives its first row. */
export type RunStatement = (sql: string, ...parameters: string[]) => Promise<Row | undefined>;
type Row = Record<string, unknown>;

/** Opens a SQLite file on another thread, for statements that read or write all of it. */
export async function onOwnThread<T>(
  file: string,
  work: (run: RunStatement) => Promise<T>
): Promise<T> {
  const workerData = { driver: createRequire(import.meta.url).resolve('better-sqlite3'), file };
  const worker = new Worker(RUN_STATEMENTS, { eval: true, execArgv: [], workerData });
  try {
    return await work(async (...statement) => {
      worker.postMessage(statement);
      const [{ row, failure }] = await once(worker, 'message');
      if (failure) throw Object.assign(new Error(failure.message), { code: failure.code });
      return row;
    });
  } finally {
    await worker.terminate();
  }
}

/** Keeps the disk busy while `work` writes to the file, so that no one flush is long. */
export async function flushingMeanwhile(file: string, work: () => Promise<unknown>): Promise<void> {
  const handle = await open(file, 'a');
  let isWorking = true;
  async function flush(): Promise<void> {
    while (isWorking) await Promise.all([handle.datasync(), sleep(FLUSH_EVERY_MS)]);
    await handle.sync();
  }
  const outcomes = await Promise.allSettled([work().finally(() => (isWorking = false)), flush()]);
  await handle.close();
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

export async function bytesInUse(run: RunStatement): Promise<number> {
  const row = await run(`
    select (page_count - freelist_count) * page_size as bytes
    from pragma_page_count, pragma_freelist_count, pragma_page_size`);
  return Number(row?.bytes);
}

export async function removeJournals(file: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal']) await rm(file + suffix, { force: true });
}

export async function removeDatabase(file: string): Promise<void> {
  await rm(file, { force: true });
  await removeJournals(file);
}

/** Unlike a copy of the file, this takes only live rows, and all from one moment. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  await removeDatabase(to);
  try {
    await onOwnThread(from, async (run) => {
      await requireSpace(path.dirname(to), await bytesInUse(run));
      await flushingMeanwhile(to, () => run('vacuum into ?', to));
    });
  } catch (error) {
    await removeDatabase(to);
    throw error;
  }
}

export function isDamage(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error) ?? '');
}

/** Whether the file is a database of this product, whole from end to end. */
export async function isSound(file: string): Promise<boolean> {
  if (!(await stat(file).catch(() => undefined))?.isFile()) return false;
  try {
    return await onOwnThread(file, async (run) => {
      const isOurs = await run(`select 1 from sqlite_schema where name = 'migrations'`);
      return Boolean(isOurs) && (await run('pragma integrity_check(1)'))?.integrity_check === 'ok';
    });
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}
