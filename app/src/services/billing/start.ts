import { isInFront, onReturn } from '~/services/connectivity';
import { onStorageChange } from '~/services/storage';
import { followEntitlement, storedEntitlement } from '~/store/entitlement';
import { currentScope } from '~/store/scope';
import { logged } from '~/utils/log';

import { billing } from './billing';

const CHECK_EVERY_MS = 10_000;

async function showWhatIsHeld(): Promise<void> {
  followEntitlement(await billing.entitlement());
}

/** Shows the account's tier, and picks up what was bought or ended on another device. */
export async function keepEntitlementCurrent(): Promise<void> {
  if (!currentScope().session) return;
  const nextCheck = currentScope().timer();
  async function askServer(): Promise<void> {
    // Offline, what the device holds stands until the next occasion.
    await billing.restore().catch(logged('check for Premium'));
    if (isInFront()) nextCheck.start(CHECK_EVERY_MS, askServer);
  }
  onStorageChange(async (change) => {
    if (change.type === 'value' && change.key === storedEntitlement.storageKey()) {
      await showWhatIsHeld();
    }
  });
  onReturn(askServer);
  void askServer();
  await showWhatIsHeld();
}
