import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { MAX_LOOKUP_IDS } from '@meal-decider/core/recipes/api';
import { recipeSchema, type Recipe } from '@meal-decider/core/recipes/recipe';
import * as z from '@meal-decider/core/z';
import type { FetchQueryOptions } from '@tanstack/react-query';

import { fetchPublicRecipes } from '~/api/recipes';
import { defineStore } from '~/services/storage';
import { currentScope, perScope } from '~/store/scope';
import { NoConnectionError } from '~/utils/failure';
import { fetchAhead } from '~/utils/fetchAhead';

import type { builtInRecipes } from './builtIn';

const FRESH_MS = 10_000;

export type BuiltInRecipes = typeof builtInRecipes;

const loadSeed = (): Promise<BuiltInRecipes> =>
  import('./builtIn').then(
    (loaded) => loaded.builtInRecipes,
    () => Promise.reject(new NoConnectionError())
  );
fetchAhead(loadSeed);

export const seedQuery = {
  queryKey: ['recipes', 'seed'],
  queryFn: loadSeed,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
};

/** By recipe id. A null recipe is known to be gone. */
export const recipeCopies = defineStore({
  ...DEVICE_STORES.recipes,
  schema: z.object({ recipe: z.nullable(recipeSchema) }),
});

const lookups = perScope<{ gathering?: { ids: string[]; answer: Promise<Recipe[]> } }>(() => ({}));

/** Recipes that are asked for together share one call. Null means gone. */
async function fetchPublicRecipe(id: string): Promise<Recipe | null> {
  const own = lookups();
  if (!own.gathering || own.gathering.ids.length === MAX_LOOKUP_IDS) {
    const ids: string[] = [];
    const answer = currentScope()
      .sleep(0)
      .then(() => {
        if (own.gathering?.ids === ids) own.gathering = undefined;
        return fetchPublicRecipes(ids);
      });
    own.gathering = { ids, answer };
  }
  own.gathering.ids.push(id);
  return (await own.gathering.answer).find((recipe) => recipe.id === id) ?? null;
}

export function publicRecipeQuery(id: string): FetchQueryOptions<Recipe | null> {
  return {
    queryKey: ['recipes', 'public', id],
    queryFn: () => fetchPublicRecipe(id),
    staleTime: FRESH_MS,
  };
}
