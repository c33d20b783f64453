'use no memo';

import type { RecipeDraft } from '@meal-decider/core/recipes/draft';
import type { RecipeForm } from '@meal-decider/core/recipes/form';
import { sameData } from '@meal-decider/core/sync/version';
import { useEffect, useState } from 'react';

import { askToDiscard } from '~/hooks/kit/useDiscardGuard';
import { recipeDrafts } from '~/services/recipes/drafts';
import { logged } from '~/utils/log';

import type { EditorForm } from './useEditorRows';

function changedFields(opened: RecipeForm, now: RecipeForm): RecipeDraft | null {
  const changed = Object.entries(now).filter(
    ([field, value]) => !sameData(value, opened[field as keyof RecipeForm])
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

export interface KeptDraft {
  recipeId: string | undefined;
  /** What an editor that was closed unsaved had changed. Undefined while it is read. */
  fields: RecipeDraft | null | undefined;
  drop(): Promise<void>;
  /** Asks first, and then drops it and forgets it. */
  startAfresh(): Promise<void>;
}

/** The draft as it was when the editor opened. A new recipe has no id. */
export function useKeptDraft(recipeId: string | undefined): KeptDraft {
  const [fields, setFields] = useState<RecipeDraft | null>();
  useEffect(() => {
    void recipeDrafts
      .get(recipeId)
      .catch(logged('read a draft'))
      .then((draft) => setFields(draft ?? null));
  }, [recipeId]);
  const drop = (): Promise<void> => recipeDrafts.remove(recipeId);
  async function startAfresh(): Promise<void> {
    if (!(await askToDiscard())) return;
    await drop();
    setFields(null);
  }
  return { recipeId, fields, drop, startAfresh };
}

/** Only what is changed is kept, so that an old draft does not undo edits made elsewhere. */
export function useDraftKeeping(
  { subscribe }: EditorForm,
  saved: RecipeForm,
  recipeId: string | undefined
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void recipeDrafts
            .update(() => changedFields(saved, values), recipeId)
            .catch(logged('keep a draft')),
      }),
    [saved, recipeId, subscribe]
  );
}
