import { ERASE_WITHIN_DAYS, RECEIPT_DAYS, type Receipt } from '@meal-decider/core/deletion/receipt';
import type { UpdateQueryBuilder, UpdateResult } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';
import { DAY, HOUR } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import type { DeletionRow } from './tables';

const RECEIPT_MS = RECEIPT_DAYS * DAY;
/** A day of tries to send the mail, and a day until the wipe that follows. */
const WIPE_AFTER_MAIL_MS = 2 * DAY;

export function findDeletion(db: Db, receiptId: string): Promise<DeletionRow | undefined> {
  return db
    .selectFrom('deletions')
    .selectAll()
    .where('receipt_id', '=', receiptId)
    .executeTakeFirst();
}

export function updateDeletion(
  db: Db,
  receiptId: string
): UpdateQueryBuilder<Tables, 'deletions', 'deletions', UpdateResult> {
  return db.updateTable('deletions').where('receipt_id', '=', receiptId);
}

const iso = (time: number): string => new Date(time).toISOString();
const isoAfter = (time: number | null, laterMs = 0): string | null =>
  time === null ? null : iso(time + laterMs);

/** Copies are owed the erasure from the moment that the wipe is. */
async function backupsOf(db: Db, row: DeletionRow): Promise<NonNullable<Receipt['backups']>> {
  const copies = await db
    .selectFrom('backup_erasures')
    .select(['state', 'at'])
    .where('receipt_id', '=', row.receipt_id)
    .execute();
  const erased = copies.filter(({ state }) => state === 'erased');
  const isDone = row.wipe_by !== null && copies.every(({ state }) => state !== 'owed');
  return {
    erased: erased.length,
    outOfReach: copies.filter(({ state }) => state === 'out-of-reach').length,
    doneAt: isDone ? iso(Math.max(row.erased_at ?? 0, ...erased.map(({ at }) => at))) : null,
  };
}

export async function findReceipt(
  { db, engine }: Platform,
  receiptId: string
): Promise<Receipt | undefined> {
  const row = await findDeletion(db, receiptId);
  if (!row || (row.erased_at !== null && row.erased_at + RECEIPT_MS <= Date.now())) return;
  const wipes = engine === 'sqlite' || row.wiped_at !== null;
  const backups = engine === 'sqlite' ? await backupsOf(db, row) : undefined;
  const isWiped = row.wiped_at !== null && backups?.doneAt !== null;
  return {
    status: isWiped ? 'wiped' : row.erased_at ? 'erased' : 'hidden',
    part: row.part ?? undefined,
    hiddenAt: iso(row.hidden_at),
    photos: row.photos,
    records: row.records,
    photosErasedAt: isoAfter(row.photos_erased_at),
    erasedAt: isoAfter(row.erased_at),
    eraseBy: iso(row.hidden_at + ERASE_WITHIN_DAYS * DAY),
    wipes,
    wipeBy: wipes ? (isoAfter(row.wipe_by) ?? isoAfter(row.erased_at, WIPE_AFTER_MAIL_MS)) : null,
    wipedAt: isoAfter(row.wiped_at),
    backups,
    expiresAt: isoAfter(row.erased_at, RECEIPT_MS),
  };
}

export const expireReceipts: Job = {
  kind: 'expire-receipts',
  everyMs: HOUR,
  async run({ db }) {
    await db
      .deleteFrom('deletions')
      .where('erased_at', '<=', Date.now() - RECEIPT_MS)
      .where('email', 'is', null)
      .where(({ or, eb }) => or([eb('wipe_by', 'is', null), eb('wiped_at', 'is not', null)]))
      .execute();
  },
};
