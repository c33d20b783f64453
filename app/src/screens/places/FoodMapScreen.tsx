import { FREE_KEEP_LIMIT } from '@meal-decider/core/billing/tier';
import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';
import { SectionTitle } from '~/components/kit/Card';
import { EmptyState } from '~/components/kit/EmptyState';
import { Skeleton } from '~/components/kit/Skeleton';
import { FavouriteButton } from '~/components/places/FavouriteButton';
import { PlaceMap } from '~/components/places/map/PlaceMap';
import { MapCredit } from '~/components/places/MapCredit';
import { PlaceRow } from '~/components/places/PlaceRow';
import { useTier } from '~/hooks/billing/useTier';
import { useFavouritePlaces } from '~/hooks/places/useFavouritePlaces';
import { useOpenPlace } from '~/hooks/places/useOpenPlace';
import { useOrigin } from '~/hooks/places/useOrigin';
import { InnerFrame } from '~/layouts/InnerFrame';
import { openTab } from '~/navigation/openTab';

export function FoodMapScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { places, loading } = useFavouritePlaces();
  const { from } = useOrigin();
  const openPlace = useOpenPlace();
  const count = places.length;
  const isLimited = useTier() === 'free' && count <= FREE_KEEP_LIMIT;

  if (count === 0) {
    return (
      <InnerFrame title={t('favourites.title')}>
        {loading ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon={Heart}
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyMessage')}
            action={{ label: t('favourites.findPlaces'), onPress: () => openTab('Nearby') }}
          />
        )}
      </InnerFrame>
    );
  }
  return (
    <InnerFrame title={t('favourites.title')} scroll={false}>
      <AfterPaint>
        <View className="mx-4 my-3 h-[38%] overflow-hidden rounded-card">
          <PlaceMap places={places} onPressPlace={openPlace} />
        </View>
        <FlashList
          data={places}
          extraData={from}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingHorizontal: 16 }}
          ListHeaderComponent={
            <SectionTitle
              title={
                isLimited
                  ? t('favourites.countOfLimit', { count, limit: FREE_KEEP_LIMIT })
                  : t('favourites.count', { count })
              }
            />
          }
          ListFooterComponent={MapCredit}
          renderItem={({ item: place }) => (
            <PlaceRow
              place={place}
              from={from}
              onPress={() => openPlace(place)}
              trailing={<FavouriteButton place={place} />}
            />
          )}
        />
      </AfterPaint>
    </InnerFrame>
  );
}
