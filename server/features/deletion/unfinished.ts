import { DAY } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { tendBackups } from './backups/tend';
import { confirmErasure } from './confirm';
import { runErasure } from './erase';
import type { DeletionRow } from './tables';
import { wipeStorage } from './wipe';

export interface UnfinishedDeletion {
  receiptId: string;
  askedAt: number;
  waitsFor: 'erasure' | 'mail' | 'wipe' | 'backups';
  /** Each step gets a day, which leaves the operator most of the 30 that were promised. */
  overdue: boolean;
  job: Job<string>;
  jobKey: string;
}

function describe(row: DeletionRow): UnfinishedDeletion {
  const step = (
    waitsFor: UnfinishedDeletion['waitsFor'],
    dueAt: number,
    job: Job<string>,
    jobKey = row.receipt_id
  ): UnfinishedDeletion => ({
    ...{ receiptId: row.receipt_id, askedAt: row.hidden_at, waitsFor, job, jobKey },
    overdue: Date.now() > dueAt,
  });
  if (row.erased_at === null) return step('erasure', row.hidden_at + DAY, runErasure);
  if (row.wipe_by === null) return step('mail', row.erased_at + DAY, confirmErasure);
  if (row.wiped_at === null) return step('wipe', row.wipe_by, wipeStorage, 'next');
  return step('backups', row.wipe_by, tendBackups, 'recurring');
}

export async function listUnfinished({ db }: Platform): Promise<UnfinishedDeletion[]> {
  const owedToBackups = db
    .selectFrom('backup_erasures')
    .select('receipt_id')
    .where('state', '=', 'owed');
  const rows = await db
    .selectFrom('deletions')
    .selectAll()
    .where(({ or, and, eb }) =>
      or([
        eb('erased_at', 'is', null),
        eb('email', 'is not', null),
        and([eb('wipe_by', 'is not', null), eb('wiped_at', 'is', null)]),
        eb('receipt_id', 'in', owedToBackups),
      ])
    )
    .orderBy('hidden_at')
    .execute();
  return rows.map(describe);
}

/** Makes the next step of every unfinished deletion due now. */
export async function retryUnfinished(platform: Platform): Promise<void> {
  for (const { job, jobKey, receiptId } of await listUnfinished(platform)) {
    await platform.jobs.enqueue(platform.db, job, receiptId, { key: jobKey });
  }
}
