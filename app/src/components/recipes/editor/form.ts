import type { CheckedRecipeForm, RecipeForm } from '@meal-decider/core/recipes/form';
import type { UseFormReturn } from 'react-hook-form';

export interface EditorPartProps {
  form: UseFormReturn<RecipeForm, unknown, CheckedRecipeForm>;
}
