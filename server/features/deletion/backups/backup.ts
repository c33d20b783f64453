import { BACKUP_DAYS } from '@meal-decider/core/deletion/receipt';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { copyDatabase, isSound } from '../../../platform/database/sqlite-thread';
import { DAY } from '../../../platform/durations';
import { replaceFile } from '../../../platform/files/replace';
import { sqlitePathIn, type Platform } from '../../../platform/platform';
import { OperatorError, type Settings } from '../../../platform/settings';
import { copiesIn, copyFile, filesOf, nameForTime, partialOf, removeUnlistedPhotos } from './copy';
import { forgetCopy, knownCopies } from './registry';
import type { CopyRow } from './tables';

export const expiryOf = ({ made_at }: CopyRow): number => made_at + BACKUP_DAYS * DAY;

export function requireEmbeddedDatabase({ databaseUrl }: Settings): void {
  if (!databaseUrl) return;
  throw new OperatorError('This covers the embedded database only. On PostgreSQL, use pg_dump.');
}

/** Copies the database, the photos and the ledger while the server runs. Gives the copy's path. */
export async function makeBackup(platform: Platform, folder: string): Promise<string> {
  const { db, files, settings, stopping } = platform;
  if ((path.resolve(folder) + path.sep).startsWith(settings.dataDir + path.sep)) {
    throw new OperatorError('Choose a folder outside DATA_DIR, which must hold nothing erased.');
  }
  const madeAt = Date.now();
  const copy = path.resolve(folder, nameForTime(madeAt));
  const partial = partialOf(copy);
  await mkdir(partial, { recursive: true, mode: 0o700 });
  try {
    // Known before the snapshot, so that an erasure that ends after it is owed to it.
    await db.insertInto('backup_copies').values({ path: copy, made_at: madeAt }).execute();
    await copyDatabase(sqlitePathIn(settings.dataDir), sqlitePathIn(partial));
    if (!(await isSound(sqlitePathIn(partial)))) {
      throw new OperatorError('The database is damaged, so no backup was made or removed.');
    }
    for await (const key of files.keys()) {
      stopping.throwIfAborted();
      await copyFile(files, filesOf(partial), key);
    }
    await removeUnlistedPhotos(partial);
    replaceFile(partial, copy);
    return copy;
  } catch (error) {
    await rm(partial, { recursive: true, force: true });
    // A database that failed the backup may fail this too, and the first cause is the one to tell.
    await forgetCopy(db, copy).catch(() => undefined);
    throw error;
  }
}

/** Clears away what a crashed `backup` left. Call it with the copies locked. */
export async function removeUnfinishedCopies({ db }: Platform): Promise<void> {
  for (const { path: copy } of await knownCopies(db)) {
    if (!existsSync(partialOf(copy))) continue;
    await rm(partialOf(copy), { recursive: true });
    if (!existsSync(copy)) await forgetCopy(db, copy);
  }
}

async function hasSound(copies: CopyRow[]): Promise<boolean> {
  for (const copy of copies) {
    if (await isSound(sqlitePathIn(copy.path)).catch(() => false)) return true;
  }
  return false;
}

/**
 * Removes the copies that have had their days, and gives their paths. If no younger one is sound,
 * it first makes one, and removes nothing if that fails.
 */
export async function removeExpiredCopies(platform: Platform): Promise<string[]> {
  const copies = await knownCopies(platform.db);
  const expired = [];
  for (const copy of copies.filter((copy) => expiryOf(copy) <= Date.now())) {
    // A folder with no copy in it may be a disk that is not mounted, and stays on the list.
    if ((await copiesIn(path.dirname(copy.path))).length > 0) expired.push(copy.path);
  }
  if (!expired[0]) return [];

  const younger = copies.filter((copy) => expiryOf(copy) > Date.now());
  if (!(await hasSound(younger))) await makeBackup(platform, path.dirname(expired[0]));
  const removed = expired.filter((copy) => existsSync(copy));
  for (const copy of expired) {
    // Renamed first, so that a crash leaves nothing that could pass for a whole backup.
    if (removed.includes(copy)) replaceFile(copy, partialOf(copy));
    await rm(partialOf(copy), { recursive: true, force: true });
    await forgetCopy(platform.db, copy);
  }
  return removed;
}
