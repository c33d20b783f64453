import { randomHex128 } from '@meal-decider/core/common/random';
import { Refusal } from '@meal-decider/core/common/refusal';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import type { DeletionRequest } from '@meal-decider/core/deletion/request';
import * as z from '@meal-decider/core/z';
import { t } from 'i18next';

import { fetchReceipt, sendDeletionRequest } from '~/api/deletion';
import { defineStore } from '~/services/storage';
import { endSession } from '~/store/session';
import { isRefusal } from '~/utils/failure';
import { logged } from '~/utils/log';
import { fillSecurely } from '~/utils/secureRandom';

export const heldReceipt = defineStore({
  ...DEVICE_STORES.receipt,
  // The account is named only until the deletion is known to have happened and the device is wiped.
  schema: z.object({ receiptId: z.string(), askedFor: z.nullable(z.string()) }),
});

const failure = (code: 'notDeleted' | 'outcomeUnknown'): Refusal =>
  new Refusal(503, code, t(`deletion:${code}`));

/** Resolves once the server has taken the request, and throws if it has not or may not have. */
async function sendOnce(accountId: string, proof: DeletionRequest): Promise<void> {
  const held = await heldReceipt.get();
  const wasAsked = held?.askedFor === accountId;
  const receiptId = wasAsked ? held.receiptId : randomHex128(fillSecurely);
  // Looking first is what lets "nothing was deleted" be said for certain when there is no answer.
  const earlier = await fetchReceipt(receiptId).catch((error: unknown) => {
    if (!wasAsked && isRefusal(error)) throw error;
    throw failure(wasAsked ? 'outcomeUnknown' : 'notDeleted');
  });
  if (earlier) return;

  await heldReceipt.set({ receiptId, askedFor: accountId });
  try {
    await sendDeletionRequest({ ...proof, receiptId });
  } catch (error) {
    if (isRefusal(error, 'account_deleted')) return;
    if (isRefusal(error) && error.status < 500) {
      if (!wasAsked) await heldReceipt.remove();
      throw error;
    }
    // The answer may have been lost after the deletion. Without a receipt, it may yet come.
    if (!(await fetchReceipt(receiptId).catch(logged('find a receipt'))))
      throw failure('outcomeUnknown');
  }
}

/** Deletes the account. Ending the session is what wipes the device and opens the receipt. */
export async function requestDeletion(accountId: string, proof: DeletionRequest): Promise<void> {
  await sendOnce(accountId, proof);
  await endSession('deleted');
}
