import type { Point } from '@meal-decider/core/places/geometry';
import {
  NEARBY_RESULTS,
  type PlaceFilters,
  type PlaceResults,
} from '@meal-decider/core/places/search';
import { useNetInfo } from '@react-native-community/netinfo';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStored } from '~/hooks/records/useStored';
import { lastResults, type LastResults } from '~/services/places/lastResults';
import { isNoConnection } from '~/utils/failure';

import { usePlaceSearch } from './usePlaceSearch';

export interface Nearby {
  search: UseQueryResult<PlaceResults>;
  /** The last results, set only while there is no connection. */
  stale: LastResults | null;
}

export function useNearby(point: Point | null, filters: PlaceFilters): Nearby {
  const search = usePlaceSearch(point, filters, NEARBY_RESULTS);
  const { isConnected } = useNetInfo();
  const { value: last } = useStored(lastResults);
  const { data, dataUpdatedAt, error } = search;

  useEffect(() => {
    if (!data?.places.length) return;
    // Distances would give the position away, and so would their order.
    const places = data.places
      .map(({ distanceKm, ...place }) => place)
      .sort((a, b) => (a.name + a.id < b.name + b.id ? -1 : 1));
    // A storage failure is announced by the storage itself.
    lastResults.set({ places, savedAt: dataUpdatedAt }).catch(() => undefined);
  }, [data, dataUpdatedAt]);

  const isOffline = point ? isNoConnection(error) : isConnected === false;
  if (!isOffline) return { search, stale: null };
  return { search, stale: data ? { places: data.places, savedAt: dataUpdatedAt } : last };
}
