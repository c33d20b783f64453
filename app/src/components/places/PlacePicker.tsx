import { cleanLine } from '@meal-decider/core/common/text';
import { placeChoice, type Choice } from '@meal-decider/core/food/choice';
import { MAX_RADIUS_KM, nameMatches } from '@meal-decider/core/places/search';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SearchField } from '~/components/filters/SearchField';
import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { Loaded } from '~/components/kit/Loaded';
import { Text } from '~/components/kit/Text';
import { useSettledValue } from '~/hooks/kit/useSettledValue';
import { useFavouritePlaces } from '~/hooks/places/useFavouritePlaces';
import { useOrigin } from '~/hooks/places/useOrigin';
import { usePlaceSearch } from '~/hooks/places/usePlaceSearch';

import { AreaSheet } from './AreaSheet';
import { MapCredit } from './MapCredit';
import { NoOrigin } from './NoOrigin';
import { NothingLoaded } from './NothingLoaded';
import { PlaceRow, type ShownPlace } from './PlaceRow';

const SHOWN = 30;

/** Picks a favourite or nearby place. It fills its parent and scrolls by itself. */
export function PlacePicker({ onPick }: { onPick: (choice: Choice) => void }): ReactElement {
  const { t } = useTranslation('places');
  const [typed, setTyped] = useState('');
  const [isChoosingArea, setChoosingArea] = useState(false);
  const origin = useOrigin();
  const name = useSettledValue(cleanLine(typed));
  const search = usePlaceSearch(origin.point, { radius: MAX_RADIUS_KM, name }, SHOWN);
  const favourites = useFavouritePlaces().places.filter((place) => nameMatches(place, typed));
  const searchArea = (): void => setChoosingArea(true);

  const rowsOf = (places: ShownPlace[]): ReactElement => (
    <View>
      {places.slice(0, SHOWN).map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          from={origin.from}
          onPress={() => onPick(placeChoice(place))}
        />
      ))}
    </View>
  );

  return (
    <View className="flex-1 gap-2">
      <SearchField label={t('picker.field')} maxLength={100} value={typed} onChange={setTyped} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 pb-4 pt-1">
        {favourites.length > 0 && (
          <>
            <SectionTitle title={t('favourites.title')} />
            {rowsOf(favourites)}
          </>
        )}
        {origin.point ? (
          <>
            <SectionTitle
              title={origin.area?.name ?? t('nearYou')}
              action={
                <Button
                  variant="text"
                  icon={MapPin}
                  label={t('area.change')}
                  onPress={searchArea}
                />
              }
            />
            <Loaded query={search}>
              {({ places, covered }) => {
                if (!covered)
                  return (
                    <NothingLoaded wanted={name} area={origin.area} onSearchArea={searchArea} />
                  );
                return places.length > 0 ? (
                  rowsOf(places.filter(({ id }) => !favourites.some((kept) => kept.id === id)))
                ) : (
                  <Text tone="muted">{t('picker.none')}</Text>
                );
              }}
            </Loaded>
            <MapCredit />
          </>
        ) : (
          <NoOrigin origin={origin} onSearchArea={searchArea} />
        )}
      </ScrollView>
      {isChoosingArea && <AreaSheet onClose={() => setChoosingArea(false)} />}
    </View>
  );
}
