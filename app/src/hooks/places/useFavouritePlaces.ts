import { favourites } from '@meal-decider/core/places/collections';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useMemo } from 'react';

import { useRecords } from '~/hooks/records/useRecords';

/** The person's favourite places, the latest first. */
export function useFavouritePlaces(): { places: PlaceSnapshot[]; loading: boolean } {
  const { records, loading } = useRecords(favourites);
  const places = useMemo(
    () =>
      records
        .map(({ data }) => data)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .map(({ placeSnapshot }) => placeSnapshot),
    [records]
  );
  return { places, loading };
}
