import { useEffect, useId } from 'react';

import { offerUndo, withdrawUndo, type UndoOffer } from './undo';

/** Offers Undo for a part of a form, for no longer than the form is open. */
export function useFormUndo(): (message: string, revert: UndoOffer['revert']) => void {
  const kind = useId();
  useEffect(() => () => withdrawUndo(kind), [kind]);
  return (message, revert) => offerUndo({ message, kind, revert });
}
