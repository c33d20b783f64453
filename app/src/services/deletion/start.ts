import { oneAtATime } from '@meal-decider/core/common/turns';
import { t } from 'i18next';
import { AppState } from 'react-native';

import { fetchReceipt } from '~/api/deletion';
import { inform } from '~/hooks/kit/questions';
import { navigationRef } from '~/navigation/navigationRef';
import { sweepPickedPhotos } from '~/services/photos/unusedPhotos';
import { onStorageEvent } from '~/services/storage';
import { onReconnect } from '~/services/sync/reconnection';
import { endSession, onSessionEvent, useSession } from '~/store/session';

import { dropDeletedParked, findDeletedOwner } from './formerAccounts';
import { heldReceipt } from './request';
import { removeUnparkedFiles, wipeDevice } from './wipeDevice';

/** Drops every open screen, with whatever it still shows or holds. */
function startAfresh(receiptId?: string): void {
  const receipt = receiptId ? [{ name: 'Receipt', params: { receiptId } }] : [];
  const reset = (): void => navigationRef.resetRoot({ routes: [{ name: 'Tabs' }, ...receipt] });
  if (navigationRef.isReady()) reset();
  else navigationRef.addListener('ready', reset);
}

async function leaveDeletedAccount(accountId: string): Promise<void> {
  const isWiped = await wipeDevice(accountId).then(
    () => true,
    () => false
  );
  const held = await heldReceipt.get().catch(() => null);
  // This device may have asked in vain before another one deleted the account.
  const hasReceipt =
    held?.askedFor === accountId && (await fetchReceipt(held.receiptId).catch(() => true));
  startAfresh(hasReceipt ? held.receiptId : undefined);

  if (!isWiped) return void inform(t('deletion:wipeFailedTitle'), t('deletion:wipeFailed'));
  if (hasReceipt) return heldReceipt.set({ ...held, askedFor: null });
  await heldReceipt.remove();
  void inform(t('deletion:deletedElsewhereTitle'), t('deletion:deletedElsewhere'));
}

/** The app may have been closed before the server's answer, during the wipe, or before Done. */
async function resumeDeletion(): Promise<void> {
  const held = await heldReceipt.get();
  if (!held) return;
  if (!held.askedFor) return startAfresh(held.receiptId);
  if (!(await fetchReceipt(held.receiptId))) return heldReceipt.remove();
  const signedInAs = useSession.getState().user?.id;
  if (signedInAs === held.askedFor) await endSession('deleted');
  else if (!signedInAs) await leaveDeletedAccount(held.askedFor);
}

const inTurn = oneAtATime();

/** Asks after the accounts that left data here and have no token. Offline, the next occasion does. */
export function checkFormerAccounts(): Promise<void> {
  return inTurn(async () => {
    const deleted = await findDeletedOwner();
    await (deleted ? leaveDeletedAccount(deleted) : dropDeletedParked());
  }).catch(() => undefined);
}

export function startDeletionWatch(): void {
  onSessionEvent(async (event) => {
    // A request whose answer never came must not wipe what the device's next user makes.
    if (event.type === 'starting' || event.reason === 'signedOut') await heldReceipt.remove();
    else if (event.reason === 'deleted') await leaveDeletedAccount(event.user.id);
  });
  // Signing out clears the stores, and the files that they pointed at go with them.
  onStorageEvent(({ type }) => type === 'cleared' && removeUnparkedFiles().catch(() => undefined));
  sweepPickedPhotos().catch(() => undefined);
  // Offline, this waits for the next start, or for the 401 that the next call brings.
  inTurn(resumeDeletion).catch(() => undefined);

  const check = (): void => void checkFormerAccounts();
  check();
  AppState.addEventListener('change', (state) => state === 'active' && check());
  onReconnect(check);
  useSession.subscribe(({ token }, before) => token && !before.token && check());
}
