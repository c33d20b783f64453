import { t } from 'i18next';

import { fetchReceipt } from '~/api/deletion';
import { inform } from '~/hooks/kit/questions';
import { navigationRef } from '~/navigation/navigationRef';
import { endSession, useSession } from '~/store/session';

import { heldReceipt } from './request';
import { wipeDevice } from './wipeDevice';

/** Drops every open screen, with whatever it still shows or holds. */
function startAfresh(receiptId?: string): void {
  const receipt = receiptId ? [{ name: 'Receipt', params: { receiptId } }] : [];
  const reset = (): void => navigationRef.resetRoot({ routes: [{ name: 'Tabs' }, ...receipt] });
  if (navigationRef.isReady()) reset();
  else navigationRef.addListener('ready', reset);
}

/** The receipt of this device's own request, if that is what deleted the account. */
async function ownReceiptFor(accountId: string): Promise<string | undefined> {
  const held = await heldReceipt.get().catch(() => null);
  // Without an account named, another tab has already found the receipt.
  if (!held?.askedFor) return held?.receiptId;
  if (held.askedFor !== accountId) return undefined;
  // This device may have asked in vain before another one deleted the account.
  return (await fetchReceipt(held.receiptId).catch(() => true)) ? held.receiptId : undefined;
}

async function wipeAndExplain(accountId: string): Promise<void> {
  const [wipe] = await Promise.allSettled([wipeDevice(accountId)]);
  const receiptId = await ownReceiptFor(accountId);
  startAfresh(receiptId);

  if (wipe.status === 'rejected') {
    return void inform(t('deletion:wipeFailedTitle'), t('deletion:wipeFailed'));
  }
  if (receiptId) return heldReceipt.set({ receiptId, askedFor: null });
  await heldReceipt.remove();
  void inform(t('deletion:deletedElsewhereTitle'), t('deletion:deletedElsewhere'));
}

let leaving: Promise<void> | undefined;
useSession.subscribe(({ token }) => token && (leaving = undefined));

/** Runs once for a sign-in, though a 401, a lookup and a resumed request may each find out. */
export function leaveDeletedAccount(accountId: string): Promise<void> {
  return (leaving ??= wipeAndExplain(accountId));
}

/** The app may have been closed before the server's answer, during the wipe, or before Done. */
export async function resumeDeletion(): Promise<void> {
  const held = await heldReceipt.get();
  if (!held) return;
  if (!held.askedFor) return startAfresh(held.receiptId);
  if (!(await fetchReceipt(held.receiptId))) return heldReceipt.remove();
  const signedInAs = useSession.getState().user?.id;
  if (signedInAs === held.askedFor) await endSession('deleted');
  else if (!signedInAs) await leaveDeletedAccount(held.askedFor);
}
