import { setTimeout as sleep } from 'node:timers/promises';

import type { Job } from '../../platform/jobs/job';
import type { PersonalData, Subject } from '../../platform/personal-data';
import { PHOTOS_KEY } from '../media/personal-data';
import { confirmErasure } from './confirm';
import { countHoldings, inErasureOrder } from './declarations';
import { addToLedger } from './ledger';
import { findDeletion, updateDeletion } from './receipts';
import { dropAddress } from './wipe';

// A batch holds the write lock, and on SQLite the thread, so it is kept to about a millisecond.
const BATCH_ROWS = 100;
const MAX_REST_MS = 20;

async function countWhatGoes(subject: Subject, receiptId: string): Promise<void> {
  const totals = { photos: 0, records: 0 };
  for (const { key, count } of await countHoldings(subject)) {
    totals[key === PHOTOS_KEY ? 'photos' : 'records'] += count;
  }
  await updateDeletion(subject.db, receiptId).set(totals).where('records', 'is', null).execute();
}

async function eraseAll(data: PersonalData, subject: Subject): Promise<void> {
  const { platform } = subject;
  for (let erased = 1; erased > 0;) {
    platform.stopping.throwIfAborted();
    const started = performance.now();
    erased = await (data.outsideDatabase || data.usesFiles
      ? data.erase(subject, BATCH_ROWS)
      : platform.transact((db) => data.erase({ ...subject, db }, BATCH_ROWS)));
    // Resting as long as it worked leaves other people at least half of the server.
    await sleep(Math.min(performance.now() - started, MAX_REST_MS));
  }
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
    if (deletion.records === null) await countWhatGoes(subject, receiptId);
    for (const data of inErasureOrder(platform.features)) {
      await eraseAll(data, subject);
      if (deletion.photos_erased_at === null && data.holdings[0]?.key === PHOTOS_KEY) {
        await updateDeletion(db, receiptId).set({ photos_erased_at: Date.now() }).execute();
      }
    }

    await platform.transact(async (trx) => {
      await updateDeletion(trx, receiptId).set({ user_id: null, erased_at: Date.now() }).execute();
      if (!deletion.email) return dropAddress(platform, trx, receiptId);
      return platform.jobs.enqueue(trx, confirmErasure, receiptId, { key: receiptId });
    });
  },
};
