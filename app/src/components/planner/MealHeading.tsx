import type { Choice } from '@meal-decider/core/food/choice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Text } from '~/components/kit/Text';
import { useMealFace } from '~/hooks/planner/useMealFace';
import { dotted } from '~/utils/dotted';

export function MealHeading({ choice }: { choice: Choice }): ReactElement {
  const { t } = useTranslation('planner');
  const { label, picture } = useMealFace(choice);
  return (
    <View className="flex-row items-center gap-3">
      <FoodPicture picture={picture} size={48} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {choice.kind === 'place' && (
          <Text variant="small" tone="muted">
            {dotted(t('eatOut'), choice.place?.sample ? t('samplePlace') : choice.place?.address)}
          </Text>
        )}
      </View>
    </View>
  );
}
