import type { RecordEdit } from '@meal-decider/core/sync/replica';
import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { editRecords } from '~/hooks/records/edits';
import { describeFailure } from '~/utils/failure';

/** Saves, and resolves to whether that worked. A failure is shown. */
export async function attempt(edits: RecordEdit[]): Promise<boolean> {
  try {
    await editRecords(edits);
    return true;
  } catch (failure) {
    showNotice(describeFailure(failure));
    return false;
  }
}

/** Saves, then shows `message` with an Undo that puts each record back as it was. */
export async function attemptWithUndo(edits: RecordEdit[], message: string): Promise<boolean> {
  const undo: RecordEdit[] = [];
  const remembering = edits.map((edit) => ({
    ...edit,
    next: (before: unknown) => {
      undo.unshift({ ...edit, next: () => before });
      return edit.next(before);
    },
  }));
  const isSaved = await attempt(remembering);
  if (isSaved) showNotice(message, { label: t('kit:undo'), onPress: () => void attempt(undo) });
  return isSaved;
}
