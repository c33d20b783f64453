import { BACKUP_DAYS } from '@meal-decider/core/deletion/receipt';
import { sql } from 'kysely';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { DAY } from '../../../platform/durations';
import { diskStore } from '../../../platform/files/disk';
import type { FileStore } from '../../../platform/files/file-store';
import { filesPathIn, sqlitePathIn, type Platform } from '../../../platform/platform';
import { OperatorError, type Settings } from '../../../platform/settings';

/** A backup is laid out like DATA_DIR, under a name that says when it was made. */
const NAME = /^meal-decider-(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d)-\d{3}Z(\.partial)?$/;

export function requireEmbeddedDatabase({ databaseUrl }: Settings): void {
  if (!databaseUrl) return;
  throw new OperatorError('This covers the embedded database only. On PostgreSQL, use pg_dump.');
}

export async function copyFiles(
  from: FileStore,
  to: FileStore,
  wanted: (key: string) => boolean = () => true
): Promise<void> {
  for await (const key of from.keys()) {
    const bytes = wanted(key) ? await from.get(key) : undefined;
    if (bytes) await to.put(key, bytes, key.endsWith('.jpg') ? 'image/jpeg' : 'text/plain');
  }
}

/** Removes this command's own copies once they are old, and gives their names. */
export async function removeOldBackups(folder: string): Promise<string[]> {
  const old = (await readdir(folder).catch(() => [])).filter((name) => {
    const [, day, ...time] = NAME.exec(name) ?? [];
    return Date.parse(`${day}T${time.slice(0, 3).join(':')}Z`) <= Date.now() - BACKUP_DAYS * DAY;
  });
  for (const name of old) await rm(path.join(folder, name), { recursive: true });
  return old;
}

/** Copies the database, the photos and the ledger while the server runs. Gives the copy's path. */
export async function makeBackup(platform: Platform, folder: string): Promise<string> {
  const { dataDir } = platform.settings;
  if ((path.resolve(folder) + path.sep).startsWith(dataDir + path.sep)) {
    throw new OperatorError('Choose a folder outside DATA_DIR, which must hold nothing erased.');
  }
  const name = `meal-decider-${new Date().toISOString().replace(/[:.]/g, '-')}`;
  const whole = path.resolve(folder, name);
  const partial = `${whole}.partial`;
  await mkdir(partial, { recursive: true, mode: 0o700 });
  try {
    // Unlike a copy of the file, this takes only live rows, and all from one moment.
    await sql`vacuum into ${sqlitePathIn(partial)}`.execute(platform.db);
    await copyFiles(platform.files, diskStore(filesPathIn(partial)));
    await rename(partial, whole);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
  return whole;
}
