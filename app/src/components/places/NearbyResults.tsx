import type { Place } from '@meal-decider/core/places/place';
import { markedName } from '@meal-decider/core/places/snapshot';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';
import { Button } from '~/components/kit/Button';
import { Tick } from '~/components/kit/Tick';
import { useOpenPlace } from '~/hooks/places/useOpenPlace';
import type { Origin } from '~/hooks/places/useOrigin';
import type { Selection } from '~/hooks/places/useSelection';

import { FavouriteButton } from './FavouriteButton';
import { PlaceMap } from './map/PlaceMap';
import { MapCredit } from './MapCredit';
import { PlaceRow, PlaceSummary } from './PlaceRow';

interface NearbyResultsProps {
  places: Place[];
  origin: Origin;
  asMap: boolean;
  selection: Selection;
  /** What is said about the results, above them. */
  notes: ReactNode;
  /** Set while there are places further out to fetch. */
  onMore?: () => void;
}

export function NearbyResults({
  places,
  origin: { point, from },
  asMap,
  selection,
  notes,
  onMore,
}: NearbyResultsProps): ReactElement {
  const { t } = useTranslation('places');
  const openPlace = useOpenPlace();
  const { ids, toggle } = selection;
  const footer = (
    <>
      {onMore && <Button variant="text" label={t('showMore')} onPress={onMore} />}
      <MapCredit />
    </>
  );

  if (asMap) {
    return (
      // It scrolls only where large text would otherwise squeeze the map away.
      <ScrollView contentContainerClassName="grow px-4">
        {notes}
        <View className="min-h-48 flex-1 overflow-hidden rounded-card">
          <AfterPaint>
            <PlaceMap
              places={places}
              origin={point}
              selectedIds={ids}
              onPressPlace={ids ? toggle : openPlace}
            />
          </AfterPaint>
        </View>
        {footer}
      </ScrollView>
    );
  }
  return (
    <AfterPaint>
      <FlashList
        data={places}
        extraData={[ids, from]}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListHeaderComponent={<>{notes}</>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={onMore}
        onEndReachedThreshold={2}
        ListFooterComponent={footer}
        renderItem={({ item: place }) =>
          ids ? (
            <Tick
              label={markedName(place)}
              checked={ids.has(place.id)}
              onChange={() => toggle(place)}
              className="border-b border-line">
              <View className="py-1">
                <PlaceSummary place={place} from={from} />
              </View>
            </Tick>
          ) : (
            <PlaceRow
              place={place}
              from={from}
              onPress={() => openPlace(place)}
              trailing={<FavouriteButton place={place} />}
            />
          )
        }
      />
    </AfterPaint>
  );
}
