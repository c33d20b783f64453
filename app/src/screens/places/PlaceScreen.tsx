import { placeChoice } from '@meal-decider/core/food/choice';
import { useNavigation } from '@react-navigation/native';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { EmptyState } from '~/components/kit/EmptyState';
import { NoConnection } from '~/components/kit/Failure';
import { Loaded } from '~/components/kit/Loaded';
import { FavouriteButton } from '~/components/places/FavouriteButton';
import { MapCredit } from '~/components/places/MapCredit';
import { AddressAndHours, PlaceHeading, PlacePhotos } from '~/components/places/PlaceFacts';
import { TipList } from '~/components/places/TipList';
import { openDirections } from '~/hooks/places/mapsApp';
import { usePlace } from '~/hooks/places/usePlace';
import { useAddToWheel } from '~/hooks/wheel/useAddToWheel';
import { InnerFrame } from '~/layouts/InnerFrame';
import { openTab } from '~/navigation/openTab';
import type { ScreenProps } from '~/navigation/screenTable';
import { isOutOfReach, isRefusal } from '~/utils/failure';

export function PlaceScreen({ route: { params } }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { place, query } = usePlace(params.id, params.snapshot);
  const addToWheel = useAddToWheel();
  const isUnknown = isRefusal(query.error, 'place_not_found');

  if (!place) {
    return (
      <InnerFrame title={t('detail.title')}>
        {isUnknown ? (
          <EmptyState
            icon={MapPinOff}
            title={t('detail.goneTitle')}
            message={t('detail.goneMessage')}
            action={{ label: t('favourites.findPlaces'), onPress: () => openTab('Nearby') }}
          />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </InnerFrame>
    );
  }
  return (
    <InnerFrame
      title={t('detail.title')}
      action={<FavouriteButton place={place} />}
      footer={
        <Button
          icon={Navigation}
          label={t('detail.directions')}
          onPress={() => openDirections(place)}
        />
      }>
      {isOutOfReach(query.error) && (
        <NoConnection error={query.error} detail={t('detail.offline')} />
      )}
      {(isUnknown || place.listed === false) && !place.sample && (
        <Callout message={t('detail.delisted')} />
      )}
      <PlacePhotos place={place} />
      <PlaceHeading place={place} />
      <ChipRow>
        <Chip
          accent
          icon={FerrisWheel}
          label={t('detail.addToWheel')}
          onPress={() => void addToWheel([placeChoice(place)])}
        />
        {!isUnknown && (
          <Chip
            icon={Share2}
            label={t('detail.share')}
            onPress={() => navigation.navigate('Compose', { placeId: place.id })}
          />
        )}
      </ChipRow>
      <AddressAndHours place={place} />
      {(query.data ?? !(isOutOfReach(query.error) || isUnknown)) && <TipList placeId={place.id} />}
      {!place.sample && <MapCredit />}
    </InnerFrame>
  );
}
