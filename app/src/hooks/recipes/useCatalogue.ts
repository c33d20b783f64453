import type { Recipe } from '@meal-decider/core/recipes/recipe';
import type { RecipeSearch } from '@meal-decider/core/recipes/filter';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchRecipePage } from '~/api/recipes';
import { serverCache } from '~/api/serverCache';
import { useTier } from '~/hooks/billing/useTier';
import { useSettledValue } from '~/hooks/kit/useSettledValue';
import { publicRecipeQuery, seedQuery } from '~/services/recipes/sources';

const FRESH_MS = 60_000;

export interface CatalogueView {
  /** Undefined until there is something to show. */
  recipes: Recipe[] | undefined;
  cuisines: string[];
  /** Whether the server may yet add to what is shown. */
  isSearching: boolean;
  /** Why the server's part is missing. */
  error: Error | null;
  loadMore(): void;
}

/** The seed's matches at once, and the whole catalogue's as soon as the server has answered. */
export function useCatalogue(search: RecipeSearch): CatalogueView {
  const tier = useTier();
  const isSettled = useSettledValue(search.q) === search.q;
  const seed = useQuery(seedQuery);
  const { data, error, isPending, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['recipes', 'catalogue', search, tier],
    async queryFn({ pageParam, signal }) {
      const page = await fetchRecipePage(search, pageParam, signal);
      for (const recipe of page.recipes) {
        serverCache().setQueryData(publicRecipeQuery(recipe.id).queryKey, recipe);
      }
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ cursor }) => cursor,
    enabled: isSettled,
    staleTime: FRESH_MS,
  });

  const isCutShort = Boolean(error) && hasNextPage;
  const recipes = useMemo(() => {
    const served = data?.pages.flatMap((page) => page.recipes);
    if (served && !isCutShort) return [...new Map(served.map((r) => [r.id, r])).values()];
    const bundled = seed.data?.search(search);
    if (!served) return bundled;
    return [...new Map([...served, ...(bundled ?? [])].map((r) => [r.id, r])).values()];
  }, [data, isCutShort, seed.data, search]);

  const served = serverCache().getQueriesData<typeof data>({ queryKey: ['recipes', 'catalogue'] });
  return {
    recipes,
    cuisines: served.find(([, held]) => held)?.[1]?.pages[0]?.cuisines ?? seed.data?.cuisines ?? [],
    isSearching: isPending,
    error: data && !isCutShort ? null : error,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}
