import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PremiumHint } from './PremiumHint';

/** Names the filters that were asked for and that the free tier does not apply. */
export function LeftOutFilters({ names }: { names: string[] }): ReactElement | null {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  if (names.length === 0) return null;
  return (
    <View role="alert" className="px-2">
      <PremiumHint
        label={t('leftOut', { filters: names.join(', ') })}
        onPress={() => navigation.navigate('Paywall', { reason: 'filter' })}
      />
    </View>
  );
}
