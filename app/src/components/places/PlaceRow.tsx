import { haversineKm, type Point } from '@meal-decider/core/places/geometry';
import { describeCategories, type Place } from '@meal-decider/core/places/place';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { thumbnailOf } from '@meal-decider/core/media/photo';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Badge } from '~/components/kit/Badge';
import { Icon } from '~/components/kit/Icon';
import { Photo } from '~/components/kit/Photo';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useDistanceWords } from '~/hooks/places/useDistanceWords';
import { usePriceSigns } from '~/hooks/places/usePriceSigns';
import { colorFor } from '~/theme/colorFor';
import { pastelColors, radii } from '~/theme/tokens';
import { dotted } from '~/utils/dotted';

/** A snapshot, with what its tips say where that is known. */
export type ShownPlace = PlaceSnapshot & Partial<Pick<Place, 'price' | 'rating' | 'photoUrls'>>;

interface PlaceSummaryProps {
  place: ShownPlace;
  /** Where its distance is measured from. */
  from?: Point | null;
}

const TILE = { width: 56, height: 56, borderRadius: radii.field };

export function PlaceSummary({ place, from }: PlaceSummaryProps): ReactElement {
  const { t } = useTranslation('places');
  const priceSigns = usePriceSigns();
  const distanceWords = useDistanceWords();
  const photo = place.photoUrls?.[0];
  const facts = dotted(
    describeCategories(place.categories),
    place.price && priceSigns(place.price),
    from && distanceWords(haversineKm(from, place))
  );
  return (
    <View className="flex-row items-center gap-3">
      {photo ? (
        <Photo url={thumbnailOf(photo)} style={TILE} />
      ) : (
        <View
          className="items-center justify-center"
          style={[TILE, { backgroundColor: colorFor(place.id, pastelColors) }]}>
          <FoodPicture picture={pictureFor({ label: '', place })} size={36} />
        </View>
      )}
      <View className="flex-1 items-start">
        <Text variant="label" numberOfLines={2} className="max-w-full">
          {place.name}
        </Text>
        <Text variant="small" tone="muted" className="max-w-full">
          {facts}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {place.rating !== undefined && (
            <View className="flex-row items-center gap-1">
              <Icon
                icon={Star}
                size={14}
                tone={place.rating === null ? 'muted' : 'accent'}
                filled={place.rating !== null}
              />
              <Text variant="captionLabel" tone={place.rating === null ? 'muted' : 'ink'}>
                {place.rating === null ? t('unrated') : t('outOfTen', { rating: place.rating })}
              </Text>
            </View>
          )}
          {place.sample && <Badge label={t('sample')} />}
        </View>
      </View>
    </View>
  );
}

export function PlaceRow({
  onPress,
  trailing,
  ...summary
}: PlaceSummaryProps & { onPress: () => void; trailing?: ReactNode }): ReactElement {
  return (
    <View testID="place-row" className="flex-row items-center border-b border-line">
      <Tappable onPress={() => onPress()} className="flex-1 py-2.5">
        <PlaceSummary {...summary} />
      </Tappable>
      {trailing}
    </View>
  );
}
