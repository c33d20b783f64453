import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';

import { usePlace, type KnownPlace } from '~/hooks/places/usePlace';
import { isRefusal } from '~/utils/failure';

/** The most that is known of a place, or null once the server says that it has been deleted. */
export function useLivePlace(snapshot: PlaceSnapshot): KnownPlace | null {
  const { place, query } = usePlace(snapshot.id, snapshot);
  const isGone = !snapshot.sample && isRefusal(query.error, 'place_not_found');
  return isGone ? null : (place ?? snapshot);
}
