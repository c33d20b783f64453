'use no memo';

import type { RecipeDraft } from '@meal-decider/core/recipes/draft';
import type { RecipeForm } from '@meal-decider/core/recipes/form';
import { sameData } from '@meal-decider/core/sync/version';
import { useEffect, useState } from 'react';

import { recipeDrafts } from '~/services/recipes/drafts';
import { logged } from '~/utils/log';

import type { EditorForm } from './useEditorRows';

function changedFields(opened: RecipeForm, now: RecipeForm): RecipeDraft | null {
  const changed = Object.entries(now).filter(
    ([field, value]) => !sameData(value, opened[field as keyof RecipeForm])
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

/**
 * Keeps what is changed in the editor on the device, and brings it back after the app has closed.
 * Only changes are kept, so that an old draft does not undo edits made elsewhere.
 */
export function useRecipeDraft(
  { reset, subscribe }: EditorForm,
  opened: RecipeForm,
  recipeId: string | undefined
): { isRestored: boolean; startAfresh(): void; drop(): Promise<void> } {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    recipeDrafts.get(recipeId).then((draft) => {
      if (!draft) return;
      reset({ ...opened, ...draft }, { keepDefaultValues: true });
      setRestored(true);
    }, logged('read a draft'));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        void recipeDrafts
          .update(() => changedFields(opened, values), recipeId)
          .catch(logged('keep a draft')),
    });
  }, [opened, recipeId, reset, subscribe]);

  return {
    isRestored,
    startAfresh() {
      reset(opened);
      setRestored(false);
    },
    drop: () => recipeDrafts.remove(recipeId),
  };
}
