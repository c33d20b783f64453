// One backup on disk: a folder laid out like DATA_DIR, under a name that says when it was made.
import Sqlite from 'better-sqlite3';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { isDamage, onOwnThread } from '../../../platform/database/sqlite-thread';
import { diskStore } from '../../../platform/files/disk';
import type { FileStore } from '../../../platform/files/file-store';
import { codeOf } from '../../../platform/log';
import { filesPathIn, sqlitePathIn } from '../../../platform/platform';
import { photoNamedBy } from '../../media/files';

export const DEFAULT_FOLDER = 'backups';

const NAME = /^meal-decider-(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d)-(\d{3})Z(?:\.partial)?$/;

export const nameForTime = (time: number): string =>
  `meal-decider-${new Date(time).toISOString().replace(/[:.]/g, '-')}`;

/** Undefined for a name that `backup` did not give. */
export function madeAtOf(copy: string): number | undefined {
  const [, day, hour, minute, second, ms] = NAME.exec(path.basename(copy)) ?? [];
  return Date.parse(`${day}T${hour}:${minute}:${second}.${ms}Z`) || undefined;
}

/** A copy has this name until it is whole and verified. */
export const partialOf = (copy: string): string => `${copy}.partial`;
export const isPartial = (copy: string): boolean => copy.endsWith(partialOf(''));

export const filesOf = (copy: string): FileStore => diskStore(filesPathIn(copy));

/** The paths of the copies in a folder, whole or not. A folder that cannot be read has none. */
export async function copiesIn(folder: string): Promise<string[]> {
  const names = await readdir(folder).catch(() => []);
  return names.filter(madeAtOf).map((name) => path.join(folder, name));
}

/** Each installation has a signing key of its own, which tells its copies from another's. */
export const INSTALLATION_KEY = 'select secret from seal_key';

/** Undefined for a copy too damaged to tell, and null for one that cannot be opened just now. */
export async function installationOf(copy: string): Promise<unknown> {
  try {
    await stat(sqlitePathIn(copy));
    return (await onOwnThread(sqlitePathIn(copy), (run) => run(INSTALLATION_KEY)))?.secret;
  } catch (error) {
    const isRuined = isDamage(error) || ['ENOENT', 'SQLITE_ERROR'].includes(codeOf(error) ?? '');
    return isRuined ? undefined : null;
  }
}

export async function copyFile(from: FileStore, to: FileStore, key: string): Promise<void> {
  const bytes = await from.get(key);
  if (bytes) await to.put(key, bytes, key.endsWith('.jpg') ? 'image/jpeg' : 'text/plain');
}

/** Removes the photos that the copy's database does not show, which no erasure would find. */
export async function removeUnlistedPhotos(copy: string): Promise<void> {
  const files = filesOf(copy);
  const database = new Sqlite(sqlitePathIn(copy), { fileMustExist: true });
  try {
    const listed = database.prepare(`select 1 from photos where id = ? and state = 'ready'`);
    for await (const key of files.keys('photos')) {
      const photo = photoNamedBy(key);
      if (photo && !listed.get(photo.id)) await files.delete(key);
    }
  } finally {
    database.close();
  }
}
