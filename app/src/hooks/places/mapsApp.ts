import { directionsLink, mapsSearchLink } from '@meal-decider/core/places/directions';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import { showNotice } from '~/hooks/kit/notices';

function openMaps(linkFor: (platform: string) => string): void {
  Linking.openURL(linkFor(Platform.OS))
    // Some Android phones have nothing that opens a geo: link, but they do have a browser.
    .catch(() => Linking.openURL(linkFor('web')))
    .catch(() => showNotice(t('places:noMapsApp')));
}

/** Opens the device's maps app at a place. It needs no connection. */
export function openDirections(place: PlaceSnapshot): void {
  openMaps((platform) => directionsLink(place, platform));
}

export function searchMaps(text: string): void {
  openMaps((platform) => mapsSearchLink(text, platform));
}
