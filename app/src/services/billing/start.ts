import { NO_ENTITLEMENT } from '@meal-decider/core/billing/tier';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { onStorageEvent } from '~/services/storage';
import { followEntitlement, storedEntitlement } from '~/store/entitlement';
import { useSession } from '~/store/session';

import { billing } from './billing';

const CHECK_EVERY_MS = 10_000;

async function showWhatIsHeld(): Promise<void> {
  // A storage failure is announced by the store.
  const held = await billing.entitlement().catch(() => NO_ENTITLEMENT);
  followEntitlement(useSession.getState().token ? held : NO_ENTITLEMENT);
}

let nextCheck: ReturnType<typeof setTimeout> | undefined;

/** Asks now, and again and again for as long as the app is in front and signed in. */
async function askServer(): Promise<void> {
  // Offline, what the device holds stands until the next occasion.
  await billing.restore().catch(() => undefined);
  clearTimeout(nextCheck);
  if (useSession.getState().token && focusManager.isFocused())
    nextCheck = setTimeout(() => void askServer(), CHECK_EVERY_MS);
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
    void askServer();
  });
  for (const manager of [onlineManager, focusManager]) {
    manager.subscribe((isBack) => isBack && void askServer());
  }
  void askServer();
  return showWhatIsHeld();
}
