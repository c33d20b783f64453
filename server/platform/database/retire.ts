import type Sqlite from 'better-sqlite3';
import { closeSync, fstatSync, ftruncate } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { MEGABYTE } from '../disk-space';
import { SECOND } from '../durations';

/** Longer than the 5 s for which a process that is opening the file waits for its lock. */
const LOCKED_MS = 6 * SECOND;
const STEP_BYTES = 32 * MEGABYTE;
const STEP_MS = 100;

const pause = (ms: number): Promise<void> => sleep(ms, undefined, { ref: false });

/**
 * Lets go of a database file that has been replaced. A process that opened it just before must
 * never get to use it, so its lock is kept for a while. Its space is then freed in steps, since
 * freeing a large file at once holds up every other flush on the disk.
 */
export async function retire(old: Sqlite.Database, descriptor: number): Promise<void> {
  try {
    await pause(LOCKED_MS);
    const { size, nlink } = fstatSync(descriptor);
    // A file that still has a name is somebody's snapshot.
    for (let left = size - STEP_BYTES; nlink === 0 && left > 0; left -= STEP_BYTES) {
      await promisify(ftruncate)(descriptor, left);
      await pause(STEP_MS);
    }
  } catch {
    // Closing frees whatever is left.
  }
  old.close();
  closeSync(descriptor);
}
