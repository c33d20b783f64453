import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import type { Point } from '@meal-decider/core/places/geometry';
import type { Place } from '@meal-decider/core/places/place';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import {
  nearestFirst,
  passesFilters,
  type PlaceResults,
  type PlaceSearch,
} from '@meal-decider/core/places/search';
import * as z from '@meal-decider/core/z';

import { fetchPlaces } from '~/api/places';
import { defineStore } from '~/services/storage';
import { isOutOfReach } from '~/utils/failure';
import { fetchAhead } from '~/utils/fetchAhead';
import { logged } from '~/utils/log';

const sampleRetired = defineStore({
  ...DEVICE_STORES.sampleRetired,
  schema: z.boolean(),
});

const loadSample = () => import('@meal-decider/core/places/sample/district');
fetchAhead(loadSample);

function isSampleArea({ lat, lng }: Point): boolean {
  return lat === SAMPLE_AREA.lat && lng === SAMPLE_AREA.lng;
}

/** Asks the server. The sample district is part of the app, so it is found offline too. */
export async function searchPlaces(
  search: PlaceSearch,
  signal?: AbortSignal
): Promise<PlaceResults> {
  try {
    const results = await fetchPlaces(search, signal);
    sampleRetired
      .update(() => (results.sampleArea ? null : true))
      .catch(logged('note the sample district'));
    return results;
  } catch (error) {
    const isLocal = isOutOfReach(error) && isSampleArea(search) && !search.openNow;
    if (!isLocal || (await sampleRetired.get())) throw error;
    const matching = (await loadSample()).SAMPLE_PLACES.filter((place: Place) =>
      passesFilters(place, search)
    );
    const places = nearestFirst(matching, search, search.radius);
    return {
      places: places.slice(0, search.limit),
      more: false,
      cursor: null,
      covered: true,
      sampleArea: SAMPLE_AREA,
    };
  }
}

/** Whether to offer the sample district: until the server is known to have real places. */
export async function isSampleOffered(): Promise<boolean> {
  const { lat, lng } = SAMPLE_AREA;
  const results = await searchPlaces({ lat, lng, radius: 1, limit: 1 }).catch(
    logged('look for the sample district')
  );
  return Boolean(results?.sampleArea);
}
