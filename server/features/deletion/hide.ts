import { Refusal } from '@meal-decider/core/common/refusal';
import type { DeletionVerdict } from '@meal-decider/core/deletion/request';
import { randomBytes } from 'node:crypto';

import type { Platform } from '../../platform/platform';
import { inErasureOrder } from './declarations';
import { eraseAccount } from './erase';
import { addToLedger, isInLedger, readLedger } from './ledger';

const LEDGER_PAGE = 500;

export const newReceiptId = (): string => randomBytes(16).toString('hex');

/** The one short transaction that makes an account vanish and queues its erasure. */
async function hide(
  platform: Platform,
  userId: string,
  receiptId: string,
  confirmByMail: boolean
): Promise<void> {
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
        email: confirmByMail ? email : null,
        hidden_at: Date.now(),
        records: 0,
      })
      .onConflict((conflict) => conflict.column('receipt_id').doNothing())
      .returning('receipt_id')
      .executeTakeFirst();
    if (!recorded) {
      throw new Refusal(409, 'receipt_taken', 'That receipt id is in use. Nothing was deleted.');
    }
    for (const data of inErasureOrder(platform.features)) {
      await data.hide?.({ db, userId, platform });
    }
    await platform.jobs.enqueue(db, eraseAccount, receiptId, { key: receiptId });
  });
}

/**
 * The commit decides, and the ledger follows it. The other way round, a request that then failed
 * would be answered "nothing was deleted" and still delete the account at the next start.
 */
export async function deleteAccount(
  platform: Platform,
  userId: string,
  receiptId: string
): Promise<void> {
  await hide(platform, userId, receiptId, platform.mail.delivery === 'smtp');
  try {
    await addToLedger(platform.files, userId);
  } catch (err) {
    platform.log.error({ err }, 'cannot write the ledger; the erasure will retry');
    const message = 'Your account is hidden, and will be erased when the server’s storage is back.';
    throw new Refusal(503, 'erasure_delayed', message);
  }
}

/** Deletes again every account that an older copy of the database has brought back. */
export async function applyLedger(platform: Platform): Promise<void> {
  const ids = await readLedger(platform.files);
  for (let from = 0; from < ids.length; from += LEDGER_PAGE) {
    const revived = await platform.db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', ids.slice(from, from + LEDGER_PAGE))
      .where('deleting_at', 'is', null)
      .execute();
    for (const { id } of revived) {
      await hide(platform, id, newReceiptId(), false).catch((error: unknown) => {
        // Another server that is starting may have got there first.
        if (!(error instanceof Refusal)) throw error;
      });
    }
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
