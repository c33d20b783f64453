import { ownRecipes, recipeOfRecord } from '@meal-decider/core/recipes/collections';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { serverCache } from '~/api/serverCache';
import { useRecords } from '~/hooks/records/useRecords';
import { publicRecipeQuery, recipeCopies, seedQuery } from '~/services/recipes/sources';
import { deviceCache } from '~/services/records/deviceCache';

export type RecipeLookup =
  | { status: 'ready'; recipe: Recipe }
  | { status: 'loading' | 'gone' | 'offline'; recipe?: undefined };

/** Undefined while it is awaited, and null if it could not be had. */
function answersOf<Data>(results: UseQueryResult<Data>[]): ({ data: Data } | null | undefined)[] {
  return results.map(({ data, isError }) =>
    data !== undefined ? { data } : isError ? null : undefined
  );
}

const lookupOf = (recipe: Recipe | null): RecipeLookup =>
  recipe ? { status: 'ready', recipe } : { status: 'gone' };

/** Finds each recipe among your own, in the seed, on the server or in the device's copies. */
export function useRecipesById(ids: readonly string[]): ReadonlyMap<string, RecipeLookup> {
  const key = [...new Set(ids)].sort().join();
  const own = useRecords(ownRecipes);
  const { data: seed, isPending } = useQuery({ ...seedQuery, enabled: key !== '' });
  const isLoading = own.loading || isPending;

  const { here, elsewhere } = useMemo(() => {
    const records = new Map(own.records.map((record) => [record.id, record]));
    const here = new Map<string, RecipeLookup>();
    const elsewhere: string[] = [];
    for (const id of key.split(',').filter(Boolean)) {
      const record = records.get(id);
      const recipe = record ? recipeOfRecord(record) : seed?.byId.get(id);
      if (recipe) here.set(id, lookupOf(recipe));
      else if (isLoading) here.set(id, { status: 'loading' });
      else elsewhere.push(id);
    }
    return { here, elsewhere };
  }, [key, own.records, seed, isLoading]);

  const fetched = useQueries({
    queries: elsewhere.map(publicRecipeQuery),
    combine: answersOf<Recipe | null>,
  });
  const copies = useQueries(
    {
      queries: elsewhere.map((id) => ({
        queryKey: [recipeCopies.storageKey(id)],
        queryFn: () => recipeCopies.get(id),
      })),
      combine: answersOf<{ recipe: Recipe | null } | null>,
    },
    deviceCache()
  );

  return useMemo(() => {
    const found = new Map(here);
    elsewhere.forEach((id, index) => {
      const [answer, copy] = [fetched[index], copies[index]];
      if (answer) found.set(id, lookupOf(answer.data));
      else if (copy?.data) found.set(id, lookupOf(copy.data.recipe));
      else found.set(id, { status: answer === null && copy !== undefined ? 'offline' : 'loading' });
    });
    return found;
  }, [here, elsewhere, fetched, copies]);
}

/** Asks again for the recipes on screen, after `offline`. */
export function retryRecipes(): void {
  void serverCache().refetchQueries({ queryKey: ['recipes'], type: 'active' });
}
