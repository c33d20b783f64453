import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { FEATURES } from '../..';
import { readSettings } from '../../../platform/settings';
import { accountAt, type Account } from '../../../testing/client';
import { serverForTest, storageForTest } from '../../../testing/fixtures';
import { bodyOf } from '../../../testing/household';
import type { TestServer } from '../../../testing/server';
import type { Storage } from '../../../testing/storage';
import { describeRestore } from '../backups/report';
import { restoreBackup } from '../backups/restore';
import { backUp } from '../backups/tend';
import { runJobsNow, signUpLeaver } from './leaver';

export async function serverWithTwo() {
  const storage = await storageForTest();
  const folder = (await storageForTest()).dataDir;
  const server = await serverForTest({ storage, runJobs: false });
  const [ana, ben] = [await signUpLeaver(server), await signUpLeaver(server)];
  const backUpNow = async () => (await backUp(server.platform, folder)).made;
  return { storage, folder, server, ana, ben, backUpNow };
}

export function restoreInto({ env }: Storage, backup: string) {
  return restoreBackup({ settings: () => readSettings(env), features: FEATURES }, backup);
}

/** Restores, by default onto a new disk, and serves the result. */
export async function restoreAndServe(backup: string, storage?: Storage) {
  storage ??= await storageForTest();
  const said = describeRestore(await restoreInto(storage, backup), backup);
  const restored = await serverForTest({ storage, runJobs: false });
  await runJobsNow(restored);
  return { restored, said, storage };
}

export async function signInAgain(
  server: TestServer,
  { email, password }: Pick<Account, 'email' | 'password'>
) {
  return accountAt(server.url, await bodyOf(server.post('/auth/login', { email, password })));
}

/** The files in a folder whose name or bytes hold the text. */
export async function filesHolding(folder: string, text: string) {
  const found = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    const content = entry.name + (entry.isFile() ? await readFile(file, 'latin1') : '');
    if (content.includes(text)) found.push(path.relative(folder, file));
  }
  return found;
}
