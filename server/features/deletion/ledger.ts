import type { FileStore } from '../../platform/files/file-store';

// The ids of deleted accounts, as one empty file each. It lives beside the photos and outside the
// database, so that every server sees it and no restore of the database can roll it back.
const LEDGER_FOLDER = 'ledger';

const keyOf = (userId: string): string => `${LEDGER_FOLDER}/${userId}`;

export function addToLedger(files: FileStore, userId: string): Promise<void> {
  return files.put(keyOf(userId), Buffer.alloc(0), 'text/plain');
}

export async function isInLedger(files: FileStore, userId: string): Promise<boolean> {
  return (await files.get(keyOf(userId))) !== undefined;
}

export async function readLedger(files: FileStore): Promise<string[]> {
  const ids = [];
  for await (const key of files.keys(LEDGER_FOLDER)) ids.push(key.slice(keyOf('').length));
  return ids;
}
