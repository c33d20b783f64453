import type { Choice } from '@meal-decider/core/food/choice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/kit/Text';

import { MealPicture } from './MealPicture';

export function MealHeading({ choice }: { choice: Choice }): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <View className="flex-row items-center gap-3">
      <MealPicture choice={choice} size={48} />
      <View className="flex-1">
        <Text variant="strong">{choice.label}</Text>
        {choice.kind === 'place' && (
          <Text variant="small" tone="grey">
            {choice.place?.sample ? t('samplePlace') : choice.place?.address || t('eatOut')}
          </Text>
        )}
      </View>
    </View>
  );
}
