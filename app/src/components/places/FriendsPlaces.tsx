import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { useOpenPlace } from '~/hooks/places/useOpenPlace';

import { FavouriteButton } from './FavouriteButton';
import { PlaceMap } from './map/PlaceMap';
import { MapCredit } from './MapCredit';
import { PlaceRow } from './PlaceRow';

const ROWS_AT_A_TIME = 20;

/** Someone's favourite places as a map and a list, for a page that scrolls. */
export function FriendsPlaces({ places }: { places: readonly PlaceSnapshot[] }): ReactElement {
  const { t } = useTranslation('places');
  const openPlace = useOpenPlace();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <View>
      <View className="h-56 overflow-hidden rounded-card">
        <PlaceMap places={places} onPressPlace={openPlace} />
      </View>
      {places.slice(0, shown).map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => openPlace(place)}
          trailing={<FavouriteButton place={place} />}
        />
      ))}
      {places.length > shown && (
        <Button
          variant="text"
          label={t('favourites.more')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
      <MapCredit />
    </View>
  );
}
