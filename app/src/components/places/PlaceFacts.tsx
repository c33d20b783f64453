import { haversineKm } from '@meal-decider/core/places/geometry';
import { describeCategories } from '@meal-decider/core/places/place';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Badge } from '~/components/kit/Badge';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Text } from '~/components/kit/Text';
import { OpenablePhoto } from '~/components/photos/OpenablePhoto';
import { useDistanceWords } from '~/hooks/places/useDistanceWords';
import { useOrigin } from '~/hooks/places/useOrigin';
import type { KnownPlace } from '~/hooks/places/usePlace';
import { usePriceSigns } from '~/hooks/places/usePriceSigns';
import { colorFor } from '~/theme/colorFor';
import { scaled, useColumnWidth } from '~/theme/sizes';
import { pastelColors, radii } from '~/theme/tokens';

/** Its tips' photos, or the picture of its cuisine while there are none. */
export function PlacePhotos({ place }: { place: KnownPlace }): ReactElement {
  const { t } = useTranslation('places');
  const { photoUrls = [] } = place;
  const frame = { height: scaled(160), borderRadius: radii.card };
  // The next photo peeks in, to show that there are more.
  const width = useColumnWidth() - (photoUrls.length > 1 ? 72 : 32);

  if (photoUrls.length === 0) {
    return (
      <View
        className="items-center justify-center"
        style={[frame, { backgroundColor: colorFor(place.id, pastelColors) }]}>
        <FoodPicture picture={pictureFor({ label: '', place })} size={scaled(96)} />
      </View>
    );
  }
  return (
    <ScrollView horizontal tabIndex={0} className="grow-0" contentContainerClassName="gap-2">
      {photoUrls.map((url, index) => (
        <OpenablePhoto
          key={index}
          url={url}
          alt={t('detail.photo', { name: place.name })}
          style={[frame, { width }]}
        />
      ))}
    </ScrollView>
  );
}

export function PlaceHeading({ place }: { place: KnownPlace }): ReactElement {
  const { t } = useTranslation(['places', 'kit']);
  const priceSigns = usePriceSigns();
  const { from } = useOrigin();
  const distanceWords = useDistanceWords();
  const { rating = null, price = null, diets = [] } = place;
  const figures = {
    rating: rating === null ? null : t('outOfTen', { rating }),
    price: price === null ? null : priceSigns(price),
    distance: from && distanceWords(haversineKm(from, place)),
  };
  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text variant="title" role="heading" aria-level={2}>
          {place.name}
        </Text>
        <Text tone="muted">{describeCategories(place.categories)}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          {place.sample && <Badge label={t('detail.invented')} />}
          {diets.map((diet) => (
            <Badge key={diet} ground="surfaceDim" label={t(`kit:diets.${diet}`)} />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {(['rating', 'price', 'distance'] as const).map((name) => (
          <View
            key={name}
            accessible
            className="min-w-20 grow items-center rounded-field bg-surfaceDim p-2">
            <Text variant="caption" tone="mutedOnTint">
              {t(`detail.${name}`)}
            </Text>
            <Text
              variant={figures[name] ? 'strong' : 'body'}
              tone={figures[name] ? 'ink' : 'mutedOnTint'}>
              {figures[name] ?? t('detail.unknown')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function AddressAndHours({
  place: { address, hours, openNow = null },
}: {
  place: KnownPlace;
}): ReactElement {
  const { t } = useTranslation('places');
  const state = openNow === null ? (hours ? 'hours' : 'noHours') : openNow ? 'open' : 'closed';
  return (
    <Card>
      <ListRow
        icon={MapPin}
        title={address || t('detail.noAddress')}
        tone={address ? 'ink' : 'muted'}
      />
      <ListRow
        last
        icon={Clock}
        title={t(`detail.${state}`)}
        tone={
          ({ open: 'success', closed: 'onPrimaryTint', hours: 'ink', noHours: 'muted' } as const)[
            state
          ]
        }
        detail={hours?.replace(/;\s*/g, '\n')}
      />
    </Card>
  );
}
