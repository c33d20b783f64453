import { Refusal } from '@meal-decider/core/common/refusal';
import type { DataPart } from '@meal-decider/core/deletion/parts';
import type { DeletionVerdict } from '@meal-decider/core/deletion/request';
import { randomBytes } from 'node:crypto';

import type { Platform } from '../../platform/platform';
import { PHOTOS_KEY } from '../media/personal-data';
import { countHoldings } from './declarations';
import { beginErasure, notYetBegun, runErasure } from './erase';
import { addToLedger, isInLedger, readLedger, type Erasure } from './ledger';

export const newReceiptId = (): string => randomBytes(16).toString('hex');

/** The one short transaction that makes an account or a part vanish, and queues its erasure. */
async function hide(
  platform: Platform,
  erasure: Erasure,
  receiptId: string,
  confirmByMail = false
): Promise<void> {
  const { userId, only } = erasure;
  // Counted as the preview counts, and before anything is hidden, so that the two agree.
  const held = await countHoldings({ db: platform.db, platform, userId }, only?.part);
  const photos = held.find(({ key }) => key === PHOTOS_KEY);
  const records = held.reduce((sum, holding) => sum + (holding === photos ? 0 : holding.count), 0);

  await platform.writeAs(userId, async (db) => {
    const { email } = await db
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    const recorded = await db
      .insertInto('deletions')
      .values({
        receipt_id: receiptId,
        user_id: userId,
        part: only?.part,
        email: confirmByMail ? email : null,
        hidden_at: only?.at ?? Date.now(),
        photos: photos?.count,
        records,
      })
      .onConflict((conflict) => conflict.column('receipt_id').doNothing())
      .returning('receipt_id')
      .executeTakeFirst();
    if (!recorded) {
      throw new Refusal(409, 'receipt_taken', 'That receipt id is in use. Nothing was deleted.');
    }
    await beginErasure({ db, platform, ...erasure });
    await platform.jobs.enqueue(db, runErasure, receiptId, { key: receiptId });
  });
}

/**
 * The commit decides, and the ledger follows it. The other way round, a request that then failed
 * would be answered "nothing was deleted" and still take effect at the next start.
 */
async function recordInLedger(platform: Platform, erasure: Erasure): Promise<void> {
  try {
    await addToLedger(platform.files, erasure);
  } catch (err) {
    platform.log.error({ err }, 'cannot write the ledger; the erasure will retry');
    const what = erasure.only ? 'This part' : 'Your account is hidden, and';
    const message = `${what} will be erased when the server’s storage is back.`;
    throw new Refusal(503, 'erasure_delayed', message);
  }
}

export async function deleteAccount(
  platform: Platform,
  userId: string,
  receiptId: string
): Promise<void> {
  await hide(platform, { userId }, receiptId, platform.mail.delivery === 'smtp');
  await recordInLedger(platform, { userId });
}

export async function erasePart(
  platform: Platform,
  userId: string,
  part: DataPart,
  receiptId: string
): Promise<void> {
  const erasure = { userId, only: { part, at: Date.now() } };
  await hide(platform, erasure, receiptId);
  await recordInLedger(platform, erasure);
}

/** Erases again every account and part that an older copy of the database has brought back. */
export async function applyLedger(platform: Platform): Promise<void> {
  for (const erasure of await notYetBegun(platform.db, await readLedger(platform.files))) {
    await hide(platform, erasure, newReceiptId()).catch((error: unknown) => {
      // The account is being deleted: by an earlier entry, or by another server that is starting.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}

export async function fateOf({ db, files }: Platform, userId: string): Promise<DeletionVerdict> {
  const user = await db
    .selectFrom('users')
    .select('deleting_at')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user) return { deleted: user.deleting_at !== null };
  return (await isInLedger(files, userId)) ? { deleted: true } : { deleted: false, lost: true };
}
