import { deferred } from '~/components/kit/deferred';

import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface RecipesParams {
  RecipeDetail: { id: string; servings?: number };
  RecipeEditor: { id?: string } | undefined;
}

export const recipesTab: ScreenEntry<'Recipes'> = {
  component: deferred(async () => (await import('~/screens/recipes/RecipesScreen')).RecipesScreen),
  link: 'recipes',
};

export const recipesScreens: ScreenTable<RecipesParams> = {
  RecipeDetail: {
    component: deferred(async () => (await import('~/screens/recipes/RecipeScreen')).RecipeScreen),
    link: { path: 'recipes/:id', parse: { servings: Number } },
  },
  RecipeEditor: {
    component: deferred(
      async () => (await import('~/screens/recipes/RecipeEditorScreen')).RecipeEditorScreen
    ),
    link: 'recipe-editor',
  },
};
