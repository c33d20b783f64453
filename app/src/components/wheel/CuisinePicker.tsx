import { cuisineChoice, type Choice } from '@meal-decider/core/food/choice';
import { CUISINES } from '@meal-decider/core/food/cuisines';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';

import { ChoicePicture } from './ChoicePicture';

const NARROWEST_TILE = 132;
const CHOICES = CUISINES.map(cuisineChoice);

interface CuisinePickerProps {
  held?: readonly Choice[];
  onPick: (choice: Choice) => void;
}

export function CuisinePicker({ held = [], onPick }: CuisinePickerProps): ReactElement {
  const { t } = useTranslation('wheel');
  // Large text means fewer columns: by the font scale on phones, and by the rem width on the web.
  const flexBasis = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-2">
      {CHOICES.map((choice) => {
        const { label, refId } = choice;
        const isHeld = held.some((other) => other.kind === 'cuisine' && other.refId === refId);
        return (
          <Tappable
            key={refId}
            aria-label={isHeld ? t('heldNamed', { label }) : label}
            onPress={() => onPick(choice)}
            style={{ flexBasis }}
            className={`max-w-full grow flex-row items-center gap-1.5 rounded-field border p-2 web:!min-w-[8.25rem] ${isHeld ? 'border-onPrimaryTint bg-primaryTint' : 'border-line'}`}>
            <View className="h-8 w-8 items-center justify-center">
              {isHeld ? (
                <Icon icon={Check} tone="onPrimaryTint" />
              ) : (
                <ChoicePicture choice={choice} />
              )}
            </View>
            <Text variant="smallLabel" className="shrink">
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
