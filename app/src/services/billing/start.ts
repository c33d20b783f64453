import { NO_ENTITLEMENT } from '@meal-decider/core/billing/tier';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { onStorageEvent } from '~/services/storage';
import { followEntitlement, storedEntitlement } from '~/store/entitlement';
import { useSession } from '~/store/session';

import { billing } from './billing';

async function showWhatIsHeld(): Promise<void> {
  // A storage failure is announced by the store.
  const held = await billing.entitlement().catch(() => NO_ENTITLEMENT);
  followEntitlement(useSession.getState().token ? held : NO_ENTITLEMENT);
}

function askServer(): void {
  // Offline, what the device holds stands until the next occasion.
  billing.restore().catch(() => undefined);
}

/** Ties the tier to the session, and picks up what was bought or ended on another device. */
export function keepEntitlementCurrent(): Promise<void> {
  onStorageEvent(async (event) => {
    const mayHaveChanged =
      event.type === 'cleared' ||
      (event.type === 'value' && event.key === storedEntitlement.storageKey());
    if (mayHaveChanged) await showWhatIsHeld();
  });
  useSession.subscribe(({ token }, before) => {
    if (token === before.token) return;
    void showWhatIsHeld();
    askServer();
  });
  for (const manager of [onlineManager, focusManager]) {
    manager.subscribe((isBack) => isBack && askServer());
  }
  askServer();
  return showWhatIsHeld();
}
