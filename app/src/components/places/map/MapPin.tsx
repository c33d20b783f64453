import type { Spot } from '@meal-decider/core/places/map-view';
import { markedName, type PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { MIN_TARGET } from '~/theme/tokens';

export const NAME_WIDTH = 96;

interface MapPinProps extends Spot {
  place: PlaceSnapshot;
  /** Undefined unless places are being selected. */
  isSelected: boolean | undefined;
  showsName: boolean;
  onPress: () => void;
}

export function MapPin({ place, x, y, isSelected, showsName, onPress }: MapPinProps): ReactElement {
  const picture = useMemo(() => pictureFor({ label: '', place }), [place]);
  const width = showsName ? NAME_WIDTH : MIN_TARGET;
  return (
    // East is to the right in every language, so this is placed by `left`.
    <View
      className="absolute items-center"
      style={{ left: x - width / 2, top: y - MIN_TARGET / 2, width }}>
      <Tappable
        testID="map-pin"
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={markedName(place)}
        onPress={onPress}
        className="items-center justify-center">
        <View
          className={`h-9 w-9 items-center justify-center rounded-full border-2 ${isSelected ? 'border-ink bg-ink' : 'border-primary bg-accentTint'}`}
          style={{ pointerEvents: 'none' }}>
          {isSelected ? (
            <Icon icon={Check} tone="onDark" />
          ) : (
            <FoodPicture picture={picture} size={22} />
          )}
        </View>
      </Tappable>
      {showsName && (
        <Text
          variant="captionLabel"
          numberOfLines={1}
          aria-hidden
          className="-mt-1 max-w-full select-none">
          {place.name}
        </Text>
      )}
    </View>
  );
}
