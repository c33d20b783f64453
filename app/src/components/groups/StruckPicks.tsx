import type { UntimedState } from '@meal-decider/core/groups/state';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '~/components/kit/Card';
import { Icon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';

export function StruckPicks({ struck }: Pick<UntimedState, 'struck'>): ReactElement | null {
  const { t } = useTranslation('groups');
  if (struck.length === 0) return null;
  return (
    <View className="gap-1.5">
      <SectionTitle title={t('vetoed')} />
      {struck.map(({ id, label, struckBy }) => (
        <View key={id} accessible className="flex-row flex-wrap items-center gap-x-2">
          <Icon icon={Ban} size={16} tone="primary" />
          <Text variant="smallLabel" className="max-w-full line-through">
            {label}
          </Text>
          <Text variant="small" tone="muted" className="max-w-full">
            {t('vetoedBy', { name: struckBy ?? t('formerMember') })}
          </Text>
        </View>
      ))}
    </View>
  );
}
