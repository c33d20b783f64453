import type { Point } from '@meal-decider/core/places/geometry';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import {
  NEARBY_RESULTS,
  type PlaceFilters,
  type PlaceResults,
} from '@meal-decider/core/places/search';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchPlaces } from '~/api/places';
import { useStored } from '~/hooks/records/useStored';
import { useIsOnline } from '~/hooks/sync/useIsOnline';
import { lastResults, type LastResults } from '~/services/places/lastResults';
import { searchPlaces } from '~/services/places/search';
import { isOutOfReach } from '~/utils/failure';
import { logged } from '~/utils/log';

export interface Nearby {
  search: UseInfiniteQueryResult<InfiniteData<PlaceResults>>;
  found: PlaceResults['places'];
  /** The last results, set only while the server is out of reach. */
  stale: (LastResults & { error: unknown }) | null;
}

export function useNearby(point: Point | null, filters: PlaceFilters): Nearby {
  const asked = point && { ...filters, lat: point.lat, lng: point.lng, limit: NEARBY_RESULTS };
  const search = useInfiniteQuery({
    queryKey: ['places', 'pages', asked],
    queryFn: asked
      ? ({ pageParam, signal }) => searchPlaces({ ...asked, cursor: pageParam }, signal)
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cursor }) => cursor,
  });
  const isOnline = useIsOnline();
  const { value: last } = useStored(lastResults);
  // With nowhere to search from, only this shows that the server is down.
  const probe = useQuery({
    queryKey: ['places', 'reachable'],
    queryFn: () => fetchPlaces({ ...SAMPLE_AREA, name: undefined, radius: 1, limit: 1 }),
    enabled: !point && last !== null,
  });
  const { data, dataUpdatedAt, error } = search;
  const found = data?.pages.flatMap(({ places }) => places) ?? [];
  const nearest = filters.name ? undefined : data?.pages[0]?.places;

  useEffect(() => {
    if (!nearest?.length) return;
    // Distances would give the position away, and so would their order.
    const places = nearest
      .map(({ distanceKm, ...place }) => place)
      .sort((a, b) => (a.name + a.id < b.name + b.id ? -1 : 1));
    lastResults.set({ places, savedAt: dataUpdatedAt }).catch(logged('keep the last results'));
  }, [nearest, dataUpdatedAt]);

  const cause = point ? error : probe.error;
  const isCutOff = !isOnline || isOutOfReach(cause);
  if (!isCutOff) return { search, found, stale: null };
  const kept = data ? { places: found, savedAt: dataUpdatedAt } : last;
  return { search, found, stale: kept && { ...kept, error: cause } };
}
