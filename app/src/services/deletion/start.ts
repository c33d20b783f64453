import { Mutex } from 'async-mutex';

import { serverCache } from '~/api/serverCache';
import { onReturn } from '~/services/connectivity';
import { sweepPickedPhotos } from '~/services/photos/unusedPhotos';
import { onStorageChange } from '~/services/storage';
import { perScope } from '~/store/scope';
import { logged } from '~/utils/log';

import { removeExport } from './exportFile';
import { settleFormerAccounts } from './formerAccounts';
import { resumeDeletion } from './leave';
import { attemptAll, removeUnusedFiles } from './wipeDevice';

const lock = perScope(() => new Mutex());

/** Offline, the next occasion does it. */
export function checkFormerAccounts(): Promise<void> {
  return lock().runExclusive(settleFormerAccounts).catch(logged('ask after former accounts'));
}

/** Sync has dropped the part's records and stores. This drops what lies outside them. */
function dropCopies(): Promise<void> {
  void serverCache().invalidateQueries();
  return attemptAll([sweepPickedPhotos, removeUnusedFiles, removeExport]);
}

export function startDeletionWatch(): void {
  onStorageChange(({ type }) => {
    if (type === 'erased') dropCopies().catch(logged('remove what was erased'));
  });
  sweepPickedPhotos().catch(logged('remove unused photos'));
  // Offline, this waits for the next start, or for the 401 that the next call brings.
  lock().runExclusive(resumeDeletion).catch(logged('resume a deletion'));
  onReturn(checkFormerAccounts);
  void checkFormerAccounts();
}
