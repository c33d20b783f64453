import { checkData } from './collection';
import type { RecordEdit } from './replica';
import { keepingUnknownFields } from './unknown-fields';
import { sameData } from './version';

interface Step {
  edit: RecordEdit;
  before: unknown;
  after: unknown;
}

export interface UndoableEdits {
  /** The same edits, which note what they replace as they are applied. */
  edits: RecordEdit[];
  changedAnything(): boolean;
  /** Edits that put each record back, but leave one that has changed since and report it. */
  inverse(onNewer: () => void): RecordEdit[];
}

export function undoable(edits: readonly RecordEdit[]): UndoableEdits {
  // By edit, since a transaction may run twice.
  const steps = new Map<RecordEdit, Step>();
  return {
    edits: edits.map((edit) => ({
      ...edit,
      next(before) {
        const wanted = edit.next(before);
        const { collection } = edit;
        const after =
          wanted && keepingUnknownFields(collection, checkData(collection, wanted), before);
        if (after === undefined || sameData(before, after)) steps.delete(edit);
        else steps.set(edit, { edit, before, after });
        return wanted;
      },
    })),

    changedAnything: () => steps.size > 0,

    inverse: (onNewer) =>
      [...steps.values()].reverse().map(({ edit, before, after }) => ({
        ...edit,
        fills: false,
        restores: true,
        next(current) {
          if (sameData(current, after)) return before;
          if (!sameData(current, before)) onNewer();
          return undefined;
        },
      })),
  };
}
