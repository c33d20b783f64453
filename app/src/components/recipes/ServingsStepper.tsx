import { MAX_SERVINGS } from '@meal-decider/core/recipes/recipe';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';

export function ServingsStepper({
  servings,
  onChange,
}: {
  servings: number;
  onChange: (servings: number) => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <View className="max-w-full flex-row items-center">
      <IconButton
        icon={Minus}
        tone="primary"
        label={t('fewerServings')}
        disabled={servings <= 1}
        onPress={() => onChange(servings - 1)}
      />
      <Text variant="smallLabel" aria-live="polite" className="shrink text-center">
        {t('servings', { count: servings })}
      </Text>
      <IconButton
        icon={Plus}
        tone="primary"
        label={t('moreServings')}
        disabled={servings >= MAX_SERVINGS}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
}
