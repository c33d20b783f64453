import { setTimeout as sleep } from 'node:timers/promises';

import type { Job } from '../../platform/jobs/job';
import type { PersonalData, Subject } from '../../platform/personal-data';
import { PHOTOS_KEY } from '../media/personal-data';
import { confirmErasure } from './confirm';
import { inErasureOrder } from './declarations';
import { addToLedger } from './ledger';
import { findDeletion, updateDeletion } from './receipts';
import { dropAddress } from './wipe';

// A batch holds the write lock, and on SQLite the thread, for a few milliseconds. The rest after
// it leaves most of the server to other people.
const BATCH_ROWS = 50;
const REST_MS = 10;

function eraseBatch(data: PersonalData, subject: Subject, receiptId: string): Promise<number> {
  if (data.outsideDatabase || data.usesFiles) return data.erase(subject, BATCH_ROWS);
  return subject.platform.transact(async (db) => {
    const erased = await data.erase({ ...subject, db }, BATCH_ROWS);
    if (erased === 0) return 0;
    await updateDeletion(db, receiptId)
      .set((row) => ({ records: row('records', '+', erased) }))
      .execute();
    return erased;
  });
}

async function eraseAll(data: PersonalData, subject: Subject, receiptId: string): Promise<void> {
  const { db, platform } = subject;
  const receipt = updateDeletion(db, receiptId).where('photos_erased_at', 'is', null);
  const photos = await data.holdings.find(({ key }) => key === PHOTOS_KEY)?.count(subject);
  if (photos !== undefined) await receipt.set({ photos }).where('photos', 'is', null).execute();

  while ((await eraseBatch(data, subject, receiptId)) > 0) {
    await sleep(REST_MS);
    platform.stopping.throwIfAborted();
  }
  if (photos !== undefined) await receipt.set({ photos_erased_at: Date.now() }).execute();
}

/** It keeps no position: after a crash it starts over, and finds less to do. */
export const eraseAccount: Job<string> = {
  kind: 'erase-account',
  async run(platform, receiptId) {
    const { db } = platform;
    const deletion = await findDeletion(db, receiptId);
    if (!deletion?.user_id) return;
    const subject = { db, platform, userId: deletion.user_id };

    await addToLedger(platform.files, subject.userId);
    for (const data of inErasureOrder(platform.features)) await eraseAll(data, subject, receiptId);

    await platform.transact(async (trx) => {
      await updateDeletion(trx, receiptId).set({ user_id: null, erased_at: Date.now() }).execute();
      if (!deletion.email) return dropAddress(platform, trx, receiptId);
      return platform.jobs.enqueue(trx, confirmErasure, receiptId, { key: receiptId });
    });
  },
};
