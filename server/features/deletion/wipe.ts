import { stat } from 'node:fs/promises';

import type { Db } from '../../platform/database/tables';
import { DAY, HOUR } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { updateDeletion } from './receipts';
import { vacuum } from './vacuum';

/** Up to this size a wipe holds writes for well under a second, so it runs at once. */
export const SMALL_DATABASE_BYTES = 64 * 1024 * 1024;
const NIGHTLY_AT_MS = 3 * HOUR;
/** Time for the nightly run itself, which may start a whole day after a deletion. */
const RUN_ALLOWANCE_MS = HOUR;

/** A large database is wiped once a day, at 03:00 UTC, for all of that day's deletions. */
export function wipeTimeFor(databaseBytes: number, now: number): number {
  if (databaseBytes <= SMALL_DATABASE_BYTES) return now;
  const nightly = Math.ceil((now - NIGHTLY_AT_MS) / DAY) * DAY + NIGHTLY_AT_MS;
  return Math.min(nightly, now + DAY - RUN_ALLOWANCE_MS);
}

export const wipeStorage: Job = {
  kind: 'wipe-storage',
  async run({ db, sqlite }) {
    // Read before the wipe: a deletion that ends after this is left to the next one.
    const waiting = await db
      .selectFrom('deletions')
      .select('receipt_id')
      .where('wipe_by', 'is not', null)
      .where('wiped_at', 'is', null)
      .execute();
    if (!sqlite || waiting.length === 0) return;
    await vacuum(sqlite);
    for (const { receipt_id } of waiting) {
      await updateDeletion(db, receipt_id).set({ wiped_at: Date.now() }).execute();
    }
  },
};

/** Drops the last thing known of a person, and on SQLite queues the wipe. */
export async function dropAddress(platform: Platform, trx: Db, receiptId: string): Promise<void> {
  const { sqlite, jobs } = platform;
  const now = Date.now();
  await updateDeletion(trx, receiptId)
    .set({ email: null, wipe_by: sqlite ? now + DAY : null })
    .execute();
  if (!sqlite) return;
  const { size } = await stat(sqlite.path);
  await jobs.enqueue(trx, wipeStorage, null, { key: 'next', runAt: wipeTimeFor(size, now) });
}
