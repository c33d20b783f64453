import { tierAllows } from '@meal-decider/core/billing/tier';
import { cuisinesIn } from '@meal-decider/core/places/place';
import { DEFAULT_RADIUS_KM, type PlaceFilters } from '@meal-decider/core/places/search';
import { useState } from 'react';

import { useTier } from '~/hooks/billing/useTier';

export const NO_FILTERS: PlaceFilters = { radius: DEFAULT_RADIUS_KM };

export function countFilters({ radius, cuisine, price, minRating, openNow }: PlaceFilters): number {
  return [radius !== NO_FILTERS.radius, cuisine?.length, price?.length, minRating, openNow].filter(
    Boolean
  ).length;
}

/** The chosen filters, less those that the tier no longer has. A link's cuisine replaces them. */
export function useNearbyFilters(
  link: { cuisine?: string } | undefined
): [PlaceFilters, (filters: PlaceFilters) => void] {
  const tier = useTier();
  const [chosen, setChosen] = useState(NO_FILTERS);
  const [followed, setFollowed] = useState<typeof link>();
  if (link !== followed) {
    setFollowed(link);
    if (link?.cuisine) setChosen({ radius: chosen.radius, cuisine: cuisinesIn(link.cuisine) });
  }
  const isAllowed = tierAllows(tier, {
    to: 'filter',
    cuisines: chosen.cuisine?.length,
    openNow: chosen.openNow,
  });
  return [
    isAllowed ? chosen : { ...chosen, cuisine: chosen.cuisine?.slice(0, 1), openNow: undefined },
    setChosen,
  ];
}
