import type { RecordEdit } from '@meal-decider/core/sync/replica';

import { offerUndo, removeWithUndo } from '~/hooks/kit/undo';
import { useStored } from '~/hooks/records/useStored';
import {
  dropPostponed,
  postpone,
  postponedRemovals,
  sendPostponed,
} from '~/services/sync/postponed';
import type { Removal } from '~/services/sync/removers';

/** `removeWithUndo` for what only the server holds. Its screen hides it by `useRemovedIds`. */
export async function removeFromServerWithUndo(message: string, removal: Removal): Promise<void> {
  await postpone(removal);
  offerUndo({
    message,
    kind: removal.kind,
    revert: () => dropPostponed(removal),
    onLapse: () => sendPostponed(removal),
  });
}

/** `removeWithUndo` for a recipe, whose photos may be on the server. */
export async function removeRecipeWithUndo(
  message: string,
  id: string,
  edits: RecordEdit[]
): Promise<void> {
  const removal: Removal = { kind: 'recipe', id };
  await postpone(removal);
  await removeWithUndo(message, edits, {
    afterUndo: () => dropPostponed(removal),
    onLapse: () => sendPostponed(removal),
  });
}

/** What the person has removed, and the server may still list. */
export function useRemovedIds(kind: Removal['kind']): string[] {
  const removals = useStored(postponedRemovals).value ?? [];
  return removals.filter((removal) => removal.kind === kind).map(({ id }) => id);
}
