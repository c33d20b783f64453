import { directionsLink } from '@meal-decider/core/places/directions';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import { showNotice } from '~/hooks/kit/notices';

function openDirections(place: PlaceSnapshot): void {
  Linking.openURL(directionsLink(place, Platform.OS))
    // Some Android phones have nothing that opens a geo: link, but they do have a browser.
    .catch(() => Linking.openURL(directionsLink(place, 'web')))
    .catch(() => showNotice(t('places:noMapsApp')));
}

/** Opens the device's maps app at a place. It needs no connection. */
export function useDirections(): (place: PlaceSnapshot) => void {
  return openDirections;
}
