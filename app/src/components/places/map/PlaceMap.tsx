import { frameOf, type Point } from '@meal-decider/core/places/geometry';
import { markedName } from '@meal-decider/core/places/snapshot';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { colors } from '~/theme/tokens';

import { DrawnMap } from './DrawnMap';
import type { PlaceMapProps } from './mapProps';

const MARGIN = 1.3;
const MIN_SPAN_DEGREES = 0.008;

function regionAround(points: readonly Point[]): Region {
  const { lat = 0, lng = 0, latSpan = 0, lngSpan = 0 } = frameOf(points) ?? {};
  return {
    latitude: lat,
    longitude: lng,
    // The native maps throw on a span that runs past a pole or round the world.
    latitudeDelta: Math.min(180 - 2 * Math.abs(lat), Math.max(MIN_SPAN_DEGREES, latSpan * MARGIN)),
    longitudeDelta: Math.min(340, Math.max(MIN_SPAN_DEGREES, lngSpan * MARGIN)),
  };
}

function PhoneMap({ places, onPressPlace, origin, selectedIds }: PlaceMapProps): ReactElement {
  const { t } = useTranslation('places');
  const pinned = [...places].sort((a, b) => (a.id < b.id ? -1 : 1));
  return (
    // Android's map loses track of its pins when one is inserted among them, or removed while
    // another screen is in front. So a map keeps its pins, and other places get a new map.
    <MapView
      key={pinned.map(({ id }) => id).join()}
      style={{ flex: 1 }}
      initialRegion={regionAround(origin ? [origin, ...places] : places)}
      accessibilityLabel={t('map.label')}
      userInterfaceStyle="light"
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      {pinned.map((place) => (
        <Marker
          key={place.id}
          coordinate={{ latitude: place.lat, longitude: place.lng }}
          title={markedName(place)}
          accessibilityLabel={markedName(place)}
          pinColor={selectedIds?.has(place.id) ? colors.accent : colors.primary}
          onPress={() => onPressPlace(place)}
        />
      ))}
    </MapView>
  );
}

export function PlaceMap(props: PlaceMapProps): ReactElement {
  // Google's map crashes an Android release that was built without a key.
  const hasPhoneMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapKey === true;
  return hasPhoneMap ? <PhoneMap {...props} /> : <DrawnMap {...props} />;
}
