import { useRecipesById, type RecipeLookup } from './useRecipesById';

const NO_RECIPE: RecipeLookup = { status: 'gone' };

/** Without an id, the recipe is `gone`. */
export function useRecipe(id: string | null | undefined): RecipeLookup {
  return useRecipesById(id ? [id] : []).get(id ?? '') ?? NO_RECIPE;
}
