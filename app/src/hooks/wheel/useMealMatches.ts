import type { Choice } from '@meal-decider/core/food/choice';
import { nearestRadiusStep } from '@meal-decider/core/places/distance';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@meal-decider/core/places/search';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { NO_FILTER } from '@meal-decider/core/recipes/filter';
import { placeSearchFor, recipeSearchFor } from '@meal-decider/core/wheel/leads';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOrigin } from '~/hooks/places/useOrigin';
import { usePlaceSearch } from '~/hooks/places/usePlaceSearch';
import { useBook } from '~/hooks/recipes/useBook';
import { useSettings } from '~/hooks/settings/useSettings';
import { openTab } from '~/navigation/openTab';
import { seedQuery } from '~/services/recipes/sources';

const PLACES_COUNTED = 20;
const ANY_RECIPE = { ...NO_FILTER, q: '' };

/** The recipes of the person's book and of the app that match and suit all of their diets. */
export function useMatchingRecipes(choice: Choice): { recipes: Recipe[]; loading: boolean } {
  const { diets, loading } = useSettings();
  const { data: seed, isPending } = useQuery(seedQuery);
  const search = useMemo(
    () => (seed && !loading ? recipeSearchFor(choice, diets, seed.cuisines) : undefined),
    [seed, loading, choice, diets]
  );
  const own = useBook(search ?? ANY_RECIPE).recipes;
  if (!seed || !search) return { recipes: [], loading: loading || isPending };
  const others = seed.search(search).filter(({ id }) => !own.some((recipe) => recipe.id === id));
  return { recipes: [...own, ...others], loading: false };
}

interface MatchingPlaces {
  /** 0 too while the position or the answer is not known. It never asks for the position. */
  count: number;
  hasMore: boolean;
  show: () => void;
}

export function useMatchingPlaces(choice: Choice): MatchingPlaces {
  const wanted = placeSearchFor(choice);
  // The distances that Nearby will search, so that the count is the length of its list.
  const { units } = useSettings();
  const filters =
    'cuisine' in wanted
      ? { radius: nearestRadiusStep(DEFAULT_RADIUS_KM, units), cuisine: [wanted.cuisine] }
      : { radius: nearestRadiusStep(MAX_RADIUS_KM, units), name: wanted.name };
  const { data } = usePlaceSearch(useOrigin().point, filters, PLACES_COUNTED);
  const count = data?.places.length ?? 0;
  return {
    count,
    hasMore: count === PLACES_COUNTED && data?.more === true,
    show: () => openTab('Nearby', wanted),
  };
}
