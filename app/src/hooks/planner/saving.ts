import type { RecordEdit } from '@meal-decider/core/sync/replica';
import { t } from 'i18next';

import { showFailure, showNotice } from '~/hooks/kit/notices';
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

/** Saves, then shows `message` with an Undo that puts each record back as it was. */
export async function saveWithUndo(edits: RecordEdit[], message: string): Promise<boolean> {
  const undo: RecordEdit[] = [];
  const remembering = edits.map((edit) => ({
    ...edit,
    next: (before: unknown) => {
      undo.unshift({ ...edit, next: () => before });
      return edit.next(before);
    },
  }));
  const isSaved = await saveOrExplain(remembering);
  if (isSaved)
    showNotice(message, { label: t('kit:undo'), onPress: () => void saveOrExplain(undo) });
  return isSaved;
}
