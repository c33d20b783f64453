import { sql } from 'kysely';

import { rebuild, rebuildPathOf } from '../../platform/database/rebuild';
import type { SqliteFile } from '../../platform/database/sqlite';
import { removeDatabase } from '../../platform/database/sqlite-thread';
import type { Db } from '../../platform/database/tables';
import { MEGABYTE } from '../../platform/disk-space';
import { DAY, HOUR, MINUTE, SECOND } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { tryLock } from '../../platform/process-lock';
import { oweErasure } from './backups/registry';
import { updateDeletion } from './receipts';
import { vacuum } from './vacuum';

/** Up to this size, rewriting the file in place holds writes for well under a second. */
export const SMALL_DATABASE_BYTES = 32 * MEGABYTE;
/** A large file is rewritten at most this often, for all the erasures since. */
const LARGE_EVERY_MS = HOUR;
const IN_USE_RETRY_MS = 15 * MINUTE;
/** If another process keeps the file open this long past a wipe's day, writes wait after all. */
const IN_PLACE_AFTER_MS = 6 * DAY;

async function isLarge(db: Db): Promise<boolean> {
  const { rows } = await sql<{ bytes: number }>`
    select page_count * page_size as bytes from pragma_page_count, pragma_page_size`.execute(db);
  return Number(rows[0]?.bytes) > SMALL_DATABASE_BYTES;
}

function runsBesideServer({ serving, settings }: Platform): boolean {
  if (serving) return false;
  const lock = tryLock(settings.dataDir, 'server');
  lock?.release();
  return !lock;
}

/** Rewrites the file, or says how long to wait before the next try. */
async function rewrite(
  platform: Platform,
  sqlite: SqliteFile,
  dueBy: number
): Promise<number | undefined> {
  await removeDatabase(rebuildPathOf(sqlite));
  // Windows cannot replace a file that is open.
  if (process.platform !== 'win32' && (await isLarge(platform.db))) {
    // Only the server sees its own writes, so a command leaves the job to it.
    if (runsBesideServer(platform)) return 2 * SECOND;
    if (await rebuild(sqlite, platform.stopping)) return undefined;
    platform.log.warn('the wipe is held up by another process that has the database open');
    if (Date.now() < dueBy + IN_PLACE_AFTER_MS) return IN_USE_RETRY_MS;
  }
  await vacuum(sqlite);
  return undefined;
}

const queueWipe = ({ jobs }: Platform, db: Db, runAt: number): Promise<void> =>
  jobs.enqueue(db, wipeStorage, null, { key: 'next', runAt });

export const wipeStorage: Job = {
  kind: 'wipe-storage',
  async run(platform) {
    const { db, sqlite } = platform;
    // Read before the wipe: a deletion that ends after this is left to the next one.
    const waiting = await db
      .selectFrom('deletions')
      .select(['receipt_id', 'wipe_by'])
      .where('wipe_by', 'is not', null)
      .where('wiped_at', 'is', null)
      .orderBy('wipe_by')
      .execute();
    const dueBy = waiting[0]?.wipe_by;
    if (!sqlite || !dueBy) return;

    const waitMs = await rewrite(platform, sqlite, dueBy);
    if (waitMs !== undefined) return queueWipe(platform, db, Date.now() + waitMs);
    for (const { receipt_id } of waiting) {
      await updateDeletion(db, receipt_id).set({ wiped_at: Date.now() }).execute();
    }
  },
};

/** Drops the last thing known of a person, and on SQLite queues the wipe and the backups' erasure. */
export async function dropAddress(platform: Platform, trx: Db, receiptId: string): Promise<void> {
  const now = Date.now();
  await updateDeletion(trx, receiptId)
    .set({ email: null, wipe_by: platform.sqlite ? now + DAY : null })
    .execute();
  if (!platform.sqlite) return;

  const { last } = await trx
    .selectFrom('deletions')
    .select(({ fn }) => fn.max('wiped_at').as('last'))
    .executeTakeFirstOrThrow();
  const rested = (await isLarge(trx)) ? Math.min(last ?? 0, now) + LARGE_EVERY_MS : now;
  await queueWipe(platform, trx, Math.max(now, rested));
  await oweErasure(platform, trx, receiptId);
}
