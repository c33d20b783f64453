import { sql } from 'kysely';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Db } from '../../../platform/database/tables';
import { DAY } from '../../../platform/durations';
import { queueJob } from '../../../platform/jobs/job';
import type { Platform } from '../../../platform/platform';
import { tryLock } from '../../../platform/process-lock';
import { copiesIn, INSTALLATION_KEY, installationOf, isPartial, madeAtOf } from './copy';
import type { CopyRow } from './tables';

export const TEND_BACKUPS = 'tend-backups';

const LOCK_POLL_MS = 100;

/** One process at a time makes, changes or removes copies. */
export async function withCopiesLocked<T>(
  { settings, stopping }: Platform,
  work: () => Promise<T>
): Promise<T> {
  for (;;) {
    const lock = tryLock(settings.dataDir, 'backups');
    if (lock) return work().finally(lock.release);
    await sleep(LOCK_POLL_MS, undefined, { signal: stopping });
  }
}

/** Newest first. */
export function knownCopies(db: Db): Promise<CopyRow[]> {
  return db.selectFrom('backup_copies').selectAll().orderBy('made_at', 'desc').execute();
}

export async function updateCopy(db: Db, copy: string, values: Partial<CopyRow>): Promise<void> {
  await db.updateTable('backup_copies').set(values).where('path', '=', copy).execute();
}

export async function forgetCopy(db: Db, copy: string): Promise<void> {
  await db.deleteFrom('backup_copies').where('path', '=', copy).execute();
}

/** Notes that every known copy still holds what a request has just erased. */
export async function oweErasure(platform: Platform, db: Db, receiptId: string): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into backup_erasures (receipt_id, path, state, at)
    select ${receiptId}, path, 'owed', ${Date.now()} from backup_copies where true
    on conflict do nothing`.execute(db);
  if (numAffectedRows)
    await queueJob(platform, db, { kind: TEND_BACKUPS }, null, { key: 'recurring' });
}

/** Takes on a copy that was made without this database's knowledge, and may hold anything. */
function adoptCopy(platform: Platform, copy: string, madeAt: number): Promise<void> {
  return platform.transact(async (trx) => {
    // It has waited long enough, whatever its size.
    const row = { path: copy, made_at: madeAt, behind_since: 0 };
    await trx.insertInto('backup_copies').values(row).execute();
    await sql`
      insert into backup_erasures (receipt_id, path, state, at)
      select receipt_id, ${copy}, 'owed', ${Date.now()} from deletions
      where erased_at >= ${madeAt} and wipe_by is not null`.execute(trx);
  });
}

/**
 * Finds this installation's copies in these folders and the known ones. Another's are left alone.
 * A ruined one counts as ours only in a folder that is.
 */
export async function discoverCopies(platform: Platform, folders: string[]): Promise<void> {
  const { db, settings } = platform;
  const known = (await knownCopies(db)).map((row) => row.path);
  const knownFolders = known.map((copy) => path.dirname(copy));
  const ours = (await sql.raw<{ secret: string }>(INSTALLATION_KEY).execute(db)).rows[0]?.secret;

  for (const folder of new Set([...folders.map((name) => path.resolve(name)), ...knownFolders])) {
    const isOurFolder = knownFolders.includes(folder);
    for (const copy of await copiesIn(folder)) {
      const madeAt = madeAtOf(copy) ?? 0;
      if (known.includes(copy) || copy === settings.dataDir) continue;
      if (isPartial(copy)) {
        if (isOurFolder && madeAt < Date.now() - DAY) await rm(copy, { recursive: true });
        continue;
      }
      const installation = await installationOf(copy);
      if (installation === undefined ? isOurFolder : installation === ours)
        await adoptCopy(platform, copy, madeAt);
    }
  }
}
