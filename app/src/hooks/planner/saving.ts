import type { RecordEdit } from '@meal-decider/core/sync/replica';

import { showFailure } from '~/hooks/kit/notices';
import { editRecords } from '~/hooks/records/edits';

/** Saves, and resolves to whether that worked. A failure is shown. */
export async function saveOrExplain(edits: RecordEdit[]): Promise<boolean> {
  try {
    await editRecords(edits);
    return true;
  } catch (failure) {
    showFailure(failure);
    return false;
  }
}
