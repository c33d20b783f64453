import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CommandContext } from '../../../platform/feature';
import { diskStore } from '../../../platform/files/disk';
import { codeOf } from '../../../platform/log';
import { filesPathIn, sqlitePathIn, type Platform } from '../../../platform/platform';
import { OperatorError } from '../../../platform/settings';
import { adoptStrayPhotos, photoNamedBy } from '../../media/files';
import { renewEpoch } from '../../sync/queries';
import { applyLedger } from '../hide';
import { addToLedger, erasureOf, readLedger } from '../ledger';
import type { DeletionRow } from '../tables';
import { retryUnfinished } from '../unfinished';
import { dropAddress } from '../wipe';
import { copyFiles } from './backup';

const flagIn = (dataDir: string): string => path.join(dataDir, 'restore-unfinished');

export function refuseHalfRestored({ settings }: Platform): void {
  if (!existsSync(flagIn(settings.dataDir))) return;
  throw new OperatorError('A restore did not finish. Run it again before you start the server.');
}

function checkBackup(backup: string): void {
  let database: Sqlite.Database | undefined;
  let isSound = false;
  try {
    database = new Sqlite(sqlitePathIn(backup), { readonly: true });
    database.prepare('select name from migrations').get();
    isSound =
      !backup.endsWith('.partial') && database.pragma('quick_check', { simple: true }) === 'ok';
  } catch {
    // Told below, in the same words as any other damage.
  } finally {
    database?.close();
  }
  if (!isSound) throw new OperatorError(`${backup} is not a whole backup. Nothing was changed.`);
}

/** The receipts of the database that is about to be replaced, if it can still be read. */
function rescueDeletions(file: string): DeletionRow[] {
  const database = new Sqlite(file, { timeout: 0 });
  try {
    // This lock cannot be had while any other process has the file open.
    database.exec('pragma locking_mode = exclusive; begin exclusive');
    return database.prepare<[], DeletionRow>('select * from deletions').all();
  } catch (error) {
    if (codeOf(error) !== 'SQLITE_BUSY') return [];
    throw new OperatorError('The server is running. Stop it first. Nothing was changed.');
  } finally {
    database.close();
  }
}

async function settle(platform: Platform, backup: string, rescued: DeletionRow[]): Promise<void> {
  const { db, files } = platform;
  const saved = diskStore(filesPathIn(backup));
  for (const erasure of rescued.flatMap((row) => erasureOf(row) ?? []))
    await addToLedger(files, erasure);
  const erased = new Set<string | null | undefined>(
    (await readLedger(files)).filter(({ only }) => !only).map(({ userId }) => userId)
  );
  await copyFiles(saved, files, (key) => !erased.has(photoNamedBy(key)?.owner_id));
  await adoptStrayPhotos(platform);
  await renewEpoch(db);
  await applyLedger(platform);

  for (const deletion of rescued) {
    // A request that was under way keeps its receipt, in place of the one that it was just given.
    await db
      .deleteFrom('deletions')
      .where('user_id', '=', deletion.user_id)
      .where(({ eb }) => eb.and({ part: deletion.part ?? null }))
      .execute();
    await db
      .insertInto('deletions')
      .values(deletion)
      .onConflict((conflict) =>
        conflict.column('receipt_id').doUpdateSet({ email: deletion.email })
      )
      .execute();
  }
  // The backup still held the address of anyone who was mailed since, so their wipe is owed again.
  const mailed = await db
    .selectFrom('deletions')
    .select('receipt_id')
    .where('erased_at', 'is not', null)
    .where('email', 'is', null)
    .where('wipe_by', 'is', null)
    .execute();
  for (const { receipt_id } of mailed) await dropAddress(platform, db, receipt_id);
  await retryUnfinished(platform);
}

/** Replaces the database with a backup's. The ledger is only ever added to. */
export async function restoreBackup(context: CommandContext, backup: string): Promise<void> {
  const { dataDir } = context.settings();
  const file = sqlitePathIn(dataDir);
  if (backup === dataDir) throw new OperatorError('That is DATA_DIR itself, and not a backup.');
  checkBackup(backup);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const rescued = rescueDeletions(file);

  await writeFile(flagIn(dataDir), '', { flush: true });
  for (const suffix of ['-wal', '-shm', '']) await rm(file + suffix, { force: true });
  await copyFile(sqlitePathIn(backup), file);
  await context.withPlatform(async (platform) => {
    await settle(platform, backup, rescued);
    await rm(flagIn(dataDir));
    await platform.jobs.runDue();
  });
}
