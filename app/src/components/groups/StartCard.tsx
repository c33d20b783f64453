import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';

const RIVALS = ['taco', 'sushi', 'pizza', 'green-salad'] as const;

/** Four meals side by side, as four people's picks. */
function RivalMeals(): ReactElement {
  return (
    <View aria-hidden className="flex-row ps-2">
      {RIVALS.map((picture) => (
        <View key={picture} className="-ms-2 rounded-full border-2 border-ink bg-surface p-2">
          <FoodPicture picture={picture} size={30} />
        </View>
      ))}
    </View>
  );
}

export function StartCard({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <View className="gap-1 rounded-card bg-ink p-4">
      <RivalMeals />
      <Text variant="title" tone="onDark" role="heading" aria-level={2} className="pt-2">
        {t('heroTitle')}
      </Text>
      <Text variant="small" tone="line">
        {t('heroMessage')}
      </Text>
      <Button className="mt-3" icon={Plus} label={t('start')} onPress={onStart} />
    </View>
  );
}
