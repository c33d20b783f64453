import { Refusal } from '@meal-decider/core/common/refusal';
import type { DataPart } from '@meal-decider/core/deletion/parts';
import type { DeletionRequest } from '@meal-decider/core/deletion/request';
import { t } from 'i18next';

import { fetchReceipt, sendErasureRequest } from '~/api/deletion';
import { isRefusal } from '~/utils/failure';
import { logged } from '~/utils/log';

/** A second try with the same receipt id finds the first one's receipt, and so erases nothing new. */
export async function erasePart(
  part: DataPart,
  request: DeletionRequest & { receiptId: string }
): Promise<void> {
  if (await fetchReceipt(request.receiptId)) return;
  try {
    await sendErasureRequest(part, request);
  } catch (error) {
    if (isRefusal(error) && error.status < 500) throw error;
    // The answer may have been lost after the erasure.
    if (await fetchReceipt(request.receiptId).catch(logged('find a receipt'))) return;
    throw new Refusal(503, 'outcomeUnknown', t('deletion:part.outcomeUnknown'));
  }
}
