import { favourites } from '@meal-decider/core/places/collections';
import type { PlaceDetail } from '@meal-decider/core/places/place';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPlace } from '~/api/places';
import { useRecord } from '~/hooks/records/useRecords';
import { useStored } from '~/hooks/records/useStored';
import { lastResults } from '~/services/places/lastResults';

/** A snapshot at least, and as much more as is known. */
export type KnownPlace = PlaceSnapshot & Partial<PlaceDetail>;

/** A place from the server or, until it answers, from what the device holds of it. */
export function usePlace(
  id: string,
  snapshot?: PlaceSnapshot
): { place: KnownPlace | undefined; query: UseQueryResult<PlaceDetail> } {
  const query = useQuery({ queryKey: ['places', 'one', id], queryFn: () => fetchPlace(id) });
  const favourite = useRecord(favourites, id).data?.placeSnapshot;
  const lastSeen = useStored(lastResults).value?.places.find((place) => place.id === id);
  return { query, place: query.data ?? lastSeen ?? snapshot ?? favourite };
}
