import { rm } from 'node:fs/promises';

import {
  copyDatabase,
  isSound,
  removeDatabase,
  removeJournals,
} from '../../../platform/database/sqlite-thread';
import { replaceFile } from '../../../platform/files/replace';
import { Platform, sqlitePathIn } from '../../../platform/platform';
import { OperatorError } from '../../../platform/settings';
import { sweepPhotos } from '../../media/files';
import { eraseFrom, notYetBegun, runErasure } from '../erase';
import { readLedger } from '../ledger';
import { dropAddress } from '../wipe';
import { removeUnlistedPhotos } from './copy';

/** Carries out all that the copy's ledger lists, and says whether there was anything to do. */
async function finishErasures(copy: Platform): Promise<boolean> {
  const { db } = copy;
  // Requests that were under way when the copy was made.
  const unfinished = await db
    .selectFrom('deletions')
    .select('receipt_id')
    .where(({ or, eb }) => or([eb('user_id', 'is not', null), eb('email', 'is not', null)]))
    .execute();
  for (const { receipt_id } of unfinished) {
    await runErasure.run(copy, receipt_id);
    await dropAddress(copy, db, receipt_id);
  }
  const later = await notYetBegun(db, await readLedger(copy.files));
  for (const erasure of later) await eraseFrom(copy, erasure);
  await sweepPhotos.run(copy, null);
  return unfinished.length + later.length > 0;
}

async function eraseInScratch(live: Platform, copy: string, scratchFile: string): Promise<boolean> {
  const settings = { ...live.settings, dataDir: copy, s3: undefined, smtpUrl: undefined };
  const opened = await Platform.open(settings, live.features, process.stderr, { scratchFile });
  const stop = (): void => opened.beginStopping();
  live.stopping.addEventListener('abort', stop);
  try {
    return await finishErasures(opened);
  } finally {
    live.stopping.removeEventListener('abort', stop);
    await opened.close();
    await rm(opened.mail.outbox, { recursive: true, force: true });
  }
}

/**
 * Erases from a backup whatever its ledger lists, bytes and photos included. The work is done on a
 * scratch database, which replaces the backup's once it is verified. After a crash the backup still
 * restores, and its ledger then finishes the job.
 */
export async function eraseFromCopy(live: Platform, copy: string): Promise<void> {
  const file = sqlitePathIn(copy);
  const [scratch, rewritten] = [`${file}.scratch`, `${file}.rewritten`];
  try {
    await copyDatabase(file, scratch);
    if (await eraseInScratch(live, copy, scratch)) {
      await copyDatabase(scratch, rewritten);
      if (!(await isSound(rewritten))) throw new OperatorError('Its database is damaged.');
      await removeJournals(file);
      replaceFile(rewritten, file);
    }
  } finally {
    await removeDatabase(scratch);
    await removeDatabase(rewritten);
  }
  await removeUnlistedPhotos(copy);
}
