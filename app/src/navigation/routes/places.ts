import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';

import { deferred } from '~/components/kit/deferred';

import { outOfAddress } from '../outOfAddress';
import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface PlacesParams {
  /** The snapshot lets the screen open offline. It stays out of the web address. */
  PlaceDetail: { id: string; snapshot?: PlaceSnapshot };
  FoodMap: undefined;
}

export const nearbyTab: ScreenEntry<'Nearby'> = {
  component: deferred(async () => (await import('~/screens/places/NearbyScreen')).NearbyScreen),
  link: 'nearby',
};

export const placesScreens: ScreenTable<PlacesParams> = {
  PlaceDetail: {
    component: deferred(async () => (await import('~/screens/places/PlaceScreen')).PlaceScreen),
    link: { path: 'places/:id', ...outOfAddress('snapshot') },
  },
  FoodMap: {
    component: deferred(async () => (await import('~/screens/places/FoodMapScreen')).FoodMapScreen),
    link: 'favourites',
  },
};
