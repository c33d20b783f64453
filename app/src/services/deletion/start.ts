import { Mutex } from 'async-mutex';

import { onReturn } from '~/services/connectivity';
import { sweepPickedPhotos } from '~/services/photos/unusedPhotos';
import { perScope } from '~/store/scope';
import { logged } from '~/utils/log';

import { settleFormerAccounts } from './formerAccounts';
import { resumeDeletion } from './leave';

const lock = perScope(() => new Mutex());

/** Offline, the next occasion does it. */
export function checkFormerAccounts(): Promise<void> {
  return lock().runExclusive(settleFormerAccounts).catch(logged('ask after former accounts'));
}

export function startDeletionWatch(): void {
  sweepPickedPhotos().catch(logged('remove unused photos'));
  // Offline, this waits for the next start, or for the 401 that the next call brings.
  lock().runExclusive(resumeDeletion).catch(logged('resume a deletion'));
  onReturn(checkFormerAccounts);
  void checkFormerAccounts();
}
