import { StillToCome } from '~/screens/StillToCome';

import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface RecipesParams {
  RecipeDetail: { id: string; servings?: number };
}

export const recipesTab: ScreenEntry<'Recipes'> = { component: StillToCome, link: 'recipes' };

export const recipesScreens: ScreenTable<RecipesParams> = {
  RecipeDetail: { component: StillToCome, link: 'recipes/:id' },
};
