import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import {
  copyDatabase,
  isSound,
  removeDatabase,
  removeJournals,
} from '../../../platform/database/sqlite-thread';
import { isDiskFull } from '../../../platform/disk-space';
import type { CommandContext } from '../../../platform/feature';
import { adoptFileStore, isOwnFileStore } from '../../../platform/files/identity';
import { replaceFile } from '../../../platform/files/replace';
import { Platform, sqlitePathIn } from '../../../platform/platform';
import { tryLock } from '../../../platform/process-lock';
import { OperatorError } from '../../../platform/settings';
import { adoptStrayPhotos, keyOf } from '../../media/files';
import { renewEpoch } from '../../sync/queries';
import { applyLedger } from '../hide';
import { addAllToLedger, erasureOf, missingFrom, readLedger } from '../ledger';
import { retryUnfinished } from '../unfinished';
import { dropAddress } from '../wipe';
import { CARRIED_OVER } from './carry-over';
import { copyFile, filesOf, isPartial, madeAtOf } from './copy';
import { discoverCopies, knownCopies } from './registry';
import {
  holdDatabase,
  OLDER_THAN_THE_BACKUP,
  readReplaced,
  rowsIfAny,
  serverIsRunning,
  type Replaced,
} from './replaced';

type RestoreContext = Pick<CommandContext, 'settings' | 'features'>;

export interface RestoreReport {
  backupMadeAt: number;
  /** Why nothing could be read from the database that was replaced. */
  oldDataUnusable?: string;
  carried: string[];
  notCarried: string[];
  /** False where only the backups' ledgers could say who has been deleted since. */
  hadOwnLedger: boolean;
  lostAccounts?: number;
  missingPhotos: number;
}

export const stagedPathIn = (dataDir: string): string => `${sqlitePathIn(dataDir)}.restoring`;

/** Receipts, and the list of backups with what each is owed. */
async function carryReceipts(platform: Platform, { old }: Replaced): Promise<void> {
  const [deletions, copies, owed] = [
    await rowsIfAny(old, 'deletions'),
    await rowsIfAny(old, 'backup_copies'),
    await rowsIfAny(old, 'backup_erasures'),
  ];
  const underWay = deletions.flatMap((row) => erasureOf(row) ?? []);
  await addAllToLedger(platform.files, underWay);
  await applyLedger(platform);

  await platform.transact(async (trx) => {
    if (copies.length > 0) await trx.deleteFrom('backup_copies').execute();
    for (const row of copies) await trx.insertInto('backup_copies').values(row).execute();
    for (const row of owed) await trx.insertInto('backup_erasures').values(row).execute();
    for (const row of deletions) {
      // A request that was under way keeps its receipt, in place of the one that it was just given.
      await trx
        .deleteFrom('deletions')
        .where('user_id', '=', row.user_id)
        .where((eb) => eb.and({ part: row.part ?? null }))
        .execute();
      await trx
        .insertInto('deletions')
        .values(row)
        .onConflict((conflict) => conflict.column('receipt_id').doUpdateSet({ email: row.email }))
        .execute();
    }
  });
}

/** Every copy within reach has a ledger, and a later one may know of more erasures. */
async function gatherLedgers(platform: Platform, backup: string): Promise<void> {
  await discoverCopies(platform, [path.dirname(backup)]);
  const others = (await knownCopies(platform.db)).map((copy) => copy.path);
  const ledgers = [await readLedger(filesOf(backup))];
  for (const copy of others) ledgers.push(await readLedger(filesOf(copy)).catch(() => []));
  for (const ledger of ledgers) {
    await addAllToLedger(platform.files, await missingFrom(platform.files, ledger));
  }
}

/** Adds the photos that the store lacks, noting each key in `added`. Says how many are nowhere. */
async function restorePhotos(
  { db, files }: Platform,
  backup: string,
  added: string[]
): Promise<number> {
  const photos = await db
    .selectFrom('photos')
    .leftJoin('users', 'users.id', 'photos.owner_id')
    .select(['photos.id', 'owner_id'])
    .where('state', '=', 'ready')
    .where('deleting_at', 'is', null)
    .execute();
  const saved = filesOf(backup);
  let missing = 0;
  for (const photo of photos) {
    for (const size of ['full', 'thumbnail'] as const) {
      const key = keyOf(photo, size);
      const [there, kept] = [await files.get(key), await saved.get(key)];
      if (!there && !kept && size === 'full') missing += 1;
      // A crash may have left part of a file.
      if (!kept || (there && there.length >= kept.length)) continue;
      if (!there) added.push(key);
      await copyFile(saved, files, key);
    }
  }
  return missing;
}

async function countLostAccounts({ db }: Platform, { old }: Replaced): Promise<number> {
  const restored = new Set(
    (await db.selectFrom('users').select('id').execute()).map(({ id }) => id)
  );
  const living = await old
    .selectFrom('users')
    .select('id')
    .where('deleting_at', 'is', null)
    .execute();
  return living.filter(({ id }) => !restored.has(id)).length;
}

/** Makes the staged database fit to serve. What is left to erase is queued in it as jobs. */
async function prepare(
  staged: Platform,
  backup: string,
  held: Sqlite.Database | undefined
): Promise<Omit<RestoreReport, 'missingPhotos'>> {
  const { db, files } = staged;
  const backupMadeAt = madeAtOf(backup) ?? Math.floor((await stat(sqlitePathIn(backup))).mtimeMs);
  const found = await readReplaced(held, db, backupMadeAt);
  const replaced = typeof found === 'string' ? undefined : found;
  const hadOwnLedger =
    Boolean(replaced) || (found !== OLDER_THAN_THE_BACKUP && (await isOwnFileStore(db, files)));
  const carried: string[] = [];
  const notCarried: string[] = [];

  async function carry(what: string, step: (from: Replaced) => Promise<void>): Promise<void> {
    try {
      if (replaced) await step(replaced);
      (replaced ? carried : notCarried).push(what);
    } catch (error) {
      if (isDiskFull(error)) throw error;
      notCarried.push(what);
    }
  }

  await carry('receipts', (from) => carryReceipts(staged, from));
  await gatherLedgers(staged, backup);
  await applyLedger(staged);
  for (const { what, apply } of CARRIED_OVER) {
    await carry(what, (from) => staged.transact((trx) => apply(trx, from, staged)));
  }

  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('sign_in_proofs').execute();
  await db.updateTable('jobs').set({ lease: null, leased_until: 0 }).execute();
  await db
    .insertInto('restore_gaps')
    .values({ from_at: backupMadeAt, to_at: Date.now() })
    .execute();
  await renewEpoch(db);
  await staged.jobs.enqueue(db, adoptStrayPhotos, null, { key: 'restore' });

  // The backup still held the address of anyone who was mailed since, so their wipe is owed again.
  const mailed = await db
    .selectFrom('deletions')
    .select('receipt_id')
    .where('erased_at', 'is not', null)
    .where('email', 'is', null)
    .where('wipe_by', 'is', null)
    .execute();
  for (const { receipt_id } of mailed) await dropAddress(staged, db, receipt_id);
  await retryUnfinished(staged);
  await adoptFileStore(db, files);

  return {
    ...{ backupMadeAt, carried, notCarried, hadOwnLedger },
    oldDataUnusable: typeof found === 'string' ? found : undefined,
    lostAccounts: replaced && (await countLostAccounts(staged, replaced).catch(() => undefined)),
  };
}

async function stageAndSwap(context: RestoreContext, backup: string): Promise<RestoreReport> {
  const settings = context.settings();
  const [file, scratchFile] = [sqlitePathIn(settings.dataDir), stagedPathIn(settings.dataDir)];
  const held = holdDatabase(file);
  const added: string[] = [];
  let staged: Platform | undefined;
  try {
    await copyDatabase(sqlitePathIn(backup), scratchFile);
    staged = await Platform.open(settings, context.features, process.stderr, { scratchFile });
    const report = await prepare(staged, backup, held);
    const missingPhotos = await restorePhotos(staged, backup, added);
    // Closing hides a failure to empty the log, which must not be left behind.
    await sql`pragma wal_checkpoint(TRUNCATE)`.execute(staged.db);
    await staged.close();

    held?.close();
    await removeJournals(file);
    replaceFile(scratchFile, file);
    return { ...report, missingPhotos };
  } catch (error) {
    await staged?.close();
    for (const key of added) await staged?.files.delete(key);
    throw error;
  } finally {
    held?.close();
    await removeDatabase(scratchFile);
  }
}

/** Replaces the database with a backup's, in one last step. Any failure leaves the old one. */
export async function restoreBackup(
  context: RestoreContext,
  backup: string
): Promise<RestoreReport> {
  const { dataDir } = context.settings();
  if (backup === dataDir) throw new OperatorError('That is DATA_DIR itself, and not a backup.');
  if (isPartial(backup) || !(await isSound(sqlitePathIn(backup)))) {
    throw new OperatorError(`${backup} is not a whole backup.`);
  }
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const lock = tryLock(dataDir, 'server');
  if (!lock) throw serverIsRunning();
  return stageAndSwap(context, backup).finally(lock.release);
}
