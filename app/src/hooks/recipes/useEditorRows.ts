'use no memo';

import type { CheckedRecipeForm, RecipeForm } from '@meal-decider/core/recipes/form';
import { t } from 'i18next';
import {
  useFieldArray,
  type FieldArray,
  type UseFieldArrayReturn,
  type UseFormReturn,
} from 'react-hook-form';

import { useFormUndo } from '~/hooks/kit/useFormUndo';

export type EditorForm = UseFormReturn<RecipeForm, unknown, CheckedRecipeForm>;

/** The editor's ingredients or steps. Removing one offers Undo. */
export function useEditorRows<Name extends 'ingredients' | 'steps'>(
  { control, getValues }: EditorForm,
  name: Name
): UseFieldArrayReturn<RecipeForm, Name> & { removeWithUndo: (index: number) => void } {
  const rows = useFieldArray({ control, name });
  const offerUndo = useFormUndo();
  return {
    ...rows,
    removeWithUndo(index) {
      const row = getValues()[name][index] as FieldArray<RecipeForm, Name>;
      rows.remove(index);
      offerUndo(t('recipes:editor.removed'), () => rows.insert(index, row));
    },
  };
}
