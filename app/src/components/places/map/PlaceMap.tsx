import { frameOf } from '@meal-decider/core/places/geometry';
import { markedName } from '@meal-decider/core/places/snapshot';
import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { colors } from '~/theme/tokens';

import { DrawnMap } from './DrawnMap';
import type { PlaceMapProps } from './mapProps';

const MARGIN = 1.3;
const MIN_SPAN_DEGREES = 0.008;

function PhoneMap({ places, onPressPlace, origin, selectedIds }: PlaceMapProps): ReactElement {
  const { t } = useTranslation('places');
  const map = useRef<MapView>(null);
  const {
    lat = 0,
    lng = 0,
    latSpan = 0,
    lngSpan = 0,
  } = frameOf(origin ? [origin, ...places] : places) ?? {};
  const region = useMemo<Region>(
    () => ({
      latitude: lat,
      longitude: lng,
      // The native maps throw on a span that runs past a pole or round the world.
      latitudeDelta: Math.min(
        180 - 2 * Math.abs(lat),
        Math.max(MIN_SPAN_DEGREES, latSpan * MARGIN)
      ),
      longitudeDelta: Math.min(340, Math.max(MIN_SPAN_DEGREES, lngSpan * MARGIN)),
    }),
    [lat, lng, latSpan, lngSpan]
  );
  const shownRegion = useRef(region);
  useEffect(() => {
    if (shownRegion.current !== region) map.current?.animateToRegion(region);
    shownRegion.current = region;
  }, [region]);

  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      initialRegion={region}
      accessibilityLabel={t('map.label')}
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      {places.map((place) => {
        const isSelected = selectedIds?.has(place.id) ?? false;
        return (
          // Android does not repaint a pin whose colour changes, so the colour is part of the key.
          <Marker
            key={`${place.id} ${isSelected}`}
            coordinate={{ latitude: place.lat, longitude: place.lng }}
            title={markedName(place)}
            accessibilityLabel={markedName(place)}
            pinColor={isSelected ? colors.yellow : colors.red}
            onPress={() => onPressPlace(place)}
          />
        );
      })}
    </MapView>
  );
}

export function PlaceMap(props: PlaceMapProps): ReactElement {
  // Google's map crashes an Android release that was built without a key.
  const hasPhoneMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapKey === true;
  return hasPhoneMap ? <PhoneMap {...props} /> : <DrawnMap {...props} />;
}
