import type { FoundRecipes, RecipePage } from '@meal-decider/core/recipes/api';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import type { RecipeSearch } from '@meal-decider/core/recipes/filter';

import { http } from './http';

export async function fetchRecipePage(
  { q, cuisines, diets, maxMinutes }: RecipeSearch,
  cursor: string | null,
  signal: AbortSignal
): Promise<RecipePage> {
  const params = { q, cuisine: cuisines.join(), diet: diets.join(), maxMinutes, cursor };
  return (await http.get<RecipePage>('/recipes', { params, signal })).data;
}

export async function fetchPublicRecipes(ids: string[]): Promise<Recipe[]> {
  return (await http.post<FoundRecipes>('/recipes/lookup', { ids })).data.recipes;
}
