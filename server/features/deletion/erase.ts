import { setTimeout as sleep } from 'node:timers/promises';

import type { Db } from '../../platform/database/tables';
import { lockAccount } from '../../platform/database/transactions';
import type { Job } from '../../platform/jobs/job';
import type { PersonalData, Subject } from '../../platform/personal-data';
import type { Platform } from '../../platform/platform';
import { confirmErasure } from './confirm';
import { inErasureOrder } from './declarations';
import { addToLedger, dropSuperseded, erasureOf, isInLedger, type Erasure } from './ledger';
import { findDeletion, updateDeletion } from './receipts';
import { dropAddress } from './wipe';

// A batch holds the write lock, and on SQLite the thread, for a few milliseconds. The rest after
// it leaves most of the server to other people.
const BATCH_ROWS = 50;
const REST_MS = 10;
const LOOKUP_PAGE = 500;

/** Those of the erasures that this database has not heard of, and whose account it holds. */
export async function notYetBegun(db: Db, erasures: Erasure[]): Promise<Erasure[]> {
  const owed = [];
  for (let from = 0; from < erasures.length; from += LOOKUP_PAGE) {
    const page = erasures.slice(from, from + LOOKUP_PAGE);
    const ids = page.map(({ userId }) => userId);
    const living = await db
      .selectFrom('users')
      .leftJoin('erased_parts', 'erased_parts.user_id', 'users.id')
      .select(['id', 'part', 'erased_at'])
      .where('id', 'in', ids)
      .where('deleting_at', 'is', null)
      .execute();
    for (const { userId, only } of page) {
      const rows = living.filter(({ id }) => id === userId);
      const erasedAt = rows.find(({ part }) => part === only?.part)?.erased_at ?? 0;
      if (rows.length > 0 && (!only || erasedAt < only.at)) owed.push({ userId, only });
    }
  }
  return owed;
}

/** The first step, in a transaction that holds the account's row. */
export async function beginErasure(subject: Subject): Promise<void> {
  for (const data of inErasureOrder(subject.platform.features, subject.only?.part)) {
    await data.hide?.(subject);
  }
}

function eraseBatch(data: PersonalData, subject: Subject): Promise<number> {
  if (data.outsideDatabase || data.usesFiles) return data.erase(subject, BATCH_ROWS);
  return subject.platform.transact(async (db) => {
    // The account goes on writing while a part is erased, so the two take turns.
    if (subject.only) await lockAccount(db, subject.userId);
    return data.erase({ ...subject, db }, BATCH_ROWS);
  });
}

async function isFinished(db: Db, { userId, only }: Erasure): Promise<boolean> {
  if (!only) return false;
  const row = await db
    .selectFrom('erased_parts')
    .select(['erased_at', 'finished'])
    .where((eb) => eb.and({ user_id: userId, part: only.part }))
    .executeTakeFirst();
  return row?.finished === 1 && row.erased_at >= only.at;
}

/**
 * Erases an account or a part from a platform's database and files, and records it in their
 * ledger. The platform may be the live one or an opened copy. It keeps no position: after a crash
 * it starts over, and finds less to do. Freed bytes are left to a wipe.
 */
export async function eraseFrom(
  platform: Platform,
  erasure: Erasure,
  afterEach?: (erased: PersonalData) => Promise<unknown>
): Promise<void> {
  const { db, files, features } = platform;
  const { userId, only } = erasure;
  await addToLedger(files, erasure);
  if ((await notYetBegun(db, [erasure])).length > 0) {
    await platform.writeAs(userId, (trx) => beginErasure({ db: trx, platform, ...erasure }));
  }

  const remaining = (await isFinished(db, erasure)) ? [] : inErasureOrder(features, only?.part);
  for (const data of remaining) {
    while ((await eraseBatch(data, { db, platform, ...erasure })) > 0) {
      await sleep(REST_MS);
      platform.stopping.throwIfAborted();
    }
    await afterEach?.(data);
  }

  if (only) {
    await db
      .updateTable('erased_parts')
      .set({ finished: 1 })
      .where((eb) => eb.and({ user_id: userId, part: only.part, erased_at: only.at }))
      .execute();
  }
  await dropSuperseded(files, (await isInLedger(files, userId)) ? { userId } : erasure);
}

export const runErasure: Job<string> = {
  kind: 'erase-account',
  async run(platform, receiptId) {
    const deletion = await findDeletion(platform.db, receiptId);
    const erasure = deletion && erasureOf(deletion);
    if (!erasure) return;

    const receipt = updateDeletion(platform.db, receiptId).where('photos_erased_at', 'is', null);
    await eraseFrom(platform, erasure, async ({ usesFiles }) => {
      if (usesFiles) await receipt.set({ photos_erased_at: Date.now() }).execute();
    });

    await platform.transact(async (trx) => {
      await updateDeletion(trx, receiptId).set({ user_id: null, erased_at: Date.now() }).execute();
      if (!deletion.email) return dropAddress(platform, trx, receiptId);
      return platform.jobs.enqueue(trx, confirmErasure, receiptId, { key: receiptId });
    });
  },
};
