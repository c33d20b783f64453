import { stat } from 'node:fs/promises';

import { isDamage } from '../../../platform/database/sqlite-thread';
import { MEGABYTE } from '../../../platform/disk-space';
import { HOUR } from '../../../platform/durations';
import type { Job } from '../../../platform/jobs/job';
import { codeOf } from '../../../platform/log';
import { sqlitePathIn, type Platform } from '../../../platform/platform';
import { OperatorError } from '../../../platform/settings';
import { addAllToLedger, missingFrom, readLedger } from '../ledger';
import { expiryOf, makeBackup, removeExpiredCopies, removeUnfinishedCopies } from './backup';
import { DEFAULT_FOLDER, filesOf } from './copy';
import { eraseFromCopy } from './erase-from-copy';
import {
  discoverCopies,
  knownCopies,
  TEND_BACKUPS,
  updateCopy,
  withCopiesLocked,
} from './registry';
import type { CopyRow } from './tables';

export const SMALL_COPY_BYTES = 64 * MEGABYTE;
/** A larger copy gathers erasures this long, so that it is rewritten twice a day at most. */
const GATHER_MS = 12 * HOUR;

function causeOf(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  if (isDamage(error)) return 'Its database is damaged.';
  const code = codeOf(error);
  return code === 'ENOENT' ? 'It is not there.' : `It cannot be changed (${code ?? 'no code'}).`;
}

/** Records the ledger in a copy at once, and erases from it when that is due. */
async function bringUpToDate(platform: Platform, copy: CopyRow, hurry: boolean): Promise<void> {
  const { db } = platform;
  const erasures = db.updateTable('backup_erasures').where('path', '=', copy.path);
  // Read before the ledger, which therefore lists all of these.
  const owed = await db
    .selectFrom('backup_erasures')
    .select(['receipt_id', 'at'])
    .where('path', '=', copy.path)
    .where('state', '!=', 'erased')
    .orderBy('at')
    .execute();
  const ledger = await readLedger(platform.files);
  const receiptIds = owed.map(({ receipt_id }) => receipt_id);
  const ofOwed = erasures.where('receipt_id', 'in', receiptIds);

  try {
    const { size } = await stat(sqlitePathIn(copy.path));
    const unrecorded = await missingFrom(filesOf(copy.path), ledger);
    const since = copy.behind_since ?? owed[0]?.at ?? (unrecorded[0] && Date.now()) ?? null;
    if (since !== copy.behind_since) await updateCopy(db, copy.path, { behind_since: since });
    await addAllToLedger(filesOf(copy.path), unrecorded);

    if (since !== null && (hurry || size <= SMALL_COPY_BYTES || since + GATHER_MS <= Date.now())) {
      await eraseFromCopy(platform, copy.path);
      await ofOwed.set({ state: 'erased', at: Date.now() }).execute();
      await updateCopy(db, copy.path, { behind_since: null, problem: null });
    } else if (copy.problem) {
      await ofOwed.set({ state: 'owed' }).execute();
      await updateCopy(db, copy.path, { problem: null });
    }
  } catch (err) {
    platform.stopping.throwIfAborted();
    if (!copy.problem) platform.log.warn({ err }, 'a backup is out of reach; see `deletions`');
    await updateCopy(db, copy.path, { problem: causeOf(err) });
    await ofOwed.set({ state: 'out-of-reach' }).execute();
  }
}

async function removeExpiredOrSayWhy(platform: Platform): Promise<string | undefined> {
  try {
    await removeExpiredCopies(platform);
    return undefined;
  } catch (err) {
    platform.stopping.throwIfAborted();
    platform.log.error({ err }, 'an expired backup could not be replaced; see `deletions`');
    return `It is past its days, and could not be replaced. ${causeOf(err)}`;
  }
}

/** Finds copies, removes the expired ones and erases from the rest. `hurry` leaves none for later. */
export async function tendCopies(platform: Platform, { hurry = false } = {}): Promise<void> {
  if (!platform.sqlite) return;
  await withCopiesLocked(platform, async () => {
    await removeUnfinishedCopies(platform);
    await discoverCopies(platform, [DEFAULT_FOLDER]);
    const problem = await removeExpiredOrSayWhy(platform);
    for (const copy of await knownCopies(platform.db)) {
      platform.stopping.throwIfAborted();
      // A backup may be served as it is, and is then no longer a copy.
      if (copy.path === platform.settings.dataDir) continue;
      await bringUpToDate(platform, copy, hurry);
      if (problem && expiryOf(copy) <= Date.now()) {
        await updateCopy(platform.db, copy.path, { problem });
      }
    }
  });
}

export const tendBackups: Job = {
  kind: TEND_BACKUPS,
  everyMs: HOUR,
  run: (platform) => tendCopies(platform),
};

/** The `backup` command. Gives the new copy's path, and those of the copies that it removed. */
export async function backUp(
  platform: Platform,
  folder: string
): Promise<{ made: string; removed: string[] }> {
  const outcome = await withCopiesLocked(platform, async () => {
    await removeUnfinishedCopies(platform);
    const made = await makeBackup(platform, folder);
    await discoverCopies(platform, []);
    return { made, removed: await removeExpiredCopies(platform) };
  });
  await tendCopies(platform);
  return outcome;
}
