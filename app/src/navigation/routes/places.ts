import { StillToCome } from '~/screens/StillToCome';

import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface PlacesParams {
  PlaceDetail: { id: string };
  FoodMap: undefined;
}

export const nearbyTab: ScreenEntry<'Nearby'> = { component: StillToCome, link: 'nearby' };

export const placesScreens: ScreenTable<PlacesParams> = {
  PlaceDetail: { component: StillToCome, link: 'places/:id' },
  FoodMap: { component: StillToCome, link: 'favourites' },
};
