import { t } from 'i18next';

import { fetchReceipt } from '~/api/deletion';
import { inform } from '~/hooks/kit/questions';
import type { Destination } from '~/navigation/landing';
import { navigationRef } from '~/navigation/navigationRef';
import { currentScope } from '~/store/scope';
import { endSession } from '~/store/session';
import { logError } from '~/utils/log';

import { heldReceipt } from './request';
import { forgetAccount } from './wipeDevice';

/** The receipt of this device's own request, if that is what deleted the account. */
async function ownReceiptFor(accountId: string): Promise<string | undefined> {
  const held = await heldReceipt.get();
  // Without an account named, another tab has already found the receipt.
  if (!held?.askedFor) return held?.receiptId;
  if (held.askedFor !== accountId) return undefined;
  try {
    // This device may have asked in vain before another one deleted the account.
    return (await fetchReceipt(held.receiptId)) ? held.receiptId : undefined;
  } catch (error) {
    logError('find a receipt', error);
    return held.receiptId;
  }
}

/** Gives the receipt to open after a deletion, or says that another device asked for it. */
export async function explainDeletion(accountId: string): Promise<Destination> {
  const receiptId = await ownReceiptFor(accountId);
  if (receiptId) {
    await heldReceipt.set({ receiptId, askedFor: null });
    return { above: { name: 'Receipt', params: { receiptId } } };
  }
  await heldReceipt.remove();
  void inform(t('deletion:deletedElsewhereTitle'), t('deletion:deletedElsewhere'));
  return {};
}

/** Runs once the first screen is open: the app may have been closed during a deletion. */
export async function resumeDeletion(): Promise<void> {
  const held = await heldReceipt.get();
  if (!held) return;
  const { receiptId, askedFor } = held;
  const openScreen = (): string | undefined => navigationRef.getCurrentRoute()?.name;
  // A receipt that was shown is not shown again, since the next reader may be somebody else.
  if (!askedFor) return openScreen() === 'Receipt' ? undefined : heldReceipt.remove();
  if (!(await fetchReceipt(receiptId))) return heldReceipt.remove();

  const scope = currentScope();
  if (scope.session?.user.id === askedFor) return endSession('deleted');
  await scope.guard(forgetAccount(askedFor));
  if (scope.session || openScreen() !== 'Wheel') return heldReceipt.remove();
  await heldReceipt.set({ receiptId, askedFor: null });
  navigationRef.navigate('Receipt', { receiptId });
}
