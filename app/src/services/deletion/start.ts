import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';

import { sweepPickedPhotos } from '~/services/photos/unusedPhotos';
import { onStorageEvent } from '~/services/storage';
import { onReconnect } from '~/services/sync/reconnection';
import { onSessionEvent, useSession } from '~/store/session';

import { dropDeletedParked, settleExpiredOwner } from './formerAccounts';
import { leaveDeletedAccount, resumeDeletion } from './leave';
import { heldReceipt } from './request';
import { removeUnparkedFiles } from './wipeDevice';

const lock = new Mutex();

/** Asks after the accounts that left data here and have no token. Offline, the next occasion does. */
export function checkFormerAccounts(): Promise<void> {
  return lock
    .runExclusive(async () => {
      await settleExpiredOwner();
      await dropDeletedParked();
    })
    .catch(() => undefined);
}

export function startDeletionWatch(): void {
  onSessionEvent(async (event) => {
    // A request whose answer never came must not wipe what the device's next user makes.
    if (event.type === 'starting' || event.reason === 'signedOut') await heldReceipt.remove();
    else if (event.reason === 'deleted') await leaveDeletedAccount(event.user.id);
    else void checkFormerAccounts();
  });
  // Signing out clears the stores, and the files that they pointed at go with them.
  onStorageEvent(({ type }) => type === 'cleared' && removeUnparkedFiles().catch(() => undefined));
  sweepPickedPhotos().catch(() => undefined);
  // Offline, this waits for the next start, or for the 401 that the next call brings.
  lock.runExclusive(resumeDeletion).catch(() => undefined);

  const check = (): void => void checkFormerAccounts();
  check();
  AppState.addEventListener('change', (state) => state === 'active' && check());
  onReconnect(check);
  useSession.subscribe(({ token }, before) => token && !before.token && check());
}
