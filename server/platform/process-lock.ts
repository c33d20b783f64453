import Sqlite from 'better-sqlite3';
import path from 'node:path';

import { codeOf } from './log';

export interface ProcessLock {
  release(): void;
}

/**
 * Takes a lock that the system drops when its process dies, or gives undefined if it is held.
 * Node has no file locks, so this is an open transaction on an empty SQLite file.
 */
export function tryLock(dataDir: string, name: 'server' | 'backups'): ProcessLock | undefined {
  const file = new Sqlite(path.join(dataDir, `${name}.lock`), { timeout: 0 });
  try {
    file.exec('pragma journal_mode = memory; begin exclusive');
    return { release: () => void file.close() };
  } catch (error) {
    file.close();
    if (codeOf(error) === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
