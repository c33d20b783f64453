import path from 'node:path';

import type { SqliteFile } from '../../platform/database/sqlite';
import { bytesInUse, flushingMeanwhile, onOwnThread } from '../../platform/database/sqlite-thread';
import { requireSpace } from '../../platform/disk-space';

/**
 * Rewrites a SQLite file in place from its live rows and empties its write-ahead log. Writes wait.
 * `secure_delete` alone is not enough: pages that were split or merged keep stale copies of rows.
 */
export function vacuum(sqlite: SqliteFile): Promise<void> {
  return onOwnThread(sqlite.path, async (run) => {
    // Once for SQLite's temporary copy, and once for the log.
    await requireSpace(path.dirname(sqlite.path), 2 * (await bytesInUse(run)));
    await sqlite.withoutCheckpoints(async () => {
      await sqlite.withWritesPaused(() =>
        flushingMeanwhile(`${sqlite.path}-wal`, () => run('vacuum'))
      );
      // Writes go on while the log is copied back, which leaves the last step little to do.
      await run('pragma wal_checkpoint(PASSIVE)');
      const emptied = await sqlite.withWritesPaused(() => run('pragma wal_checkpoint(TRUNCATE)'));
      if (emptied?.busy) throw new Error('A reader kept the write-ahead log from being emptied');
    });
  });
}
