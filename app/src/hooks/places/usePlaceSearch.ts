import type { Point } from '@meal-decider/core/places/geometry';
import type { PlaceFilters, PlaceResults } from '@meal-decider/core/places/search';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { searchPlaces } from '~/services/places/search';

/** The nearest places that pass the filters. Nothing is asked until there is a point. */
export function usePlaceSearch(
  point: Point | null,
  filters: PlaceFilters,
  limit: number
): UseQueryResult<PlaceResults> {
  const search = point && { ...filters, lat: point.lat, lng: point.lng, limit };
  return useQuery({
    queryKey: ['places', 'search', search],
    queryFn: search ? ({ signal }) => searchPlaces(search, signal) : skipToken,
  });
}
