import { tierAllows } from '@meal-decider/core/billing/tier';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useTier } from '~/hooks/billing/useTier';
import { useIsSpinning } from '~/hooks/wheel/useIsSpinning';

/** The house banner: it advertises Premium and loads nothing from anyone else. */
export function BannerSlot(): ReactElement | null {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const tier = useTier();
  const isSpinning = useIsSpinning();
  if (isSpinning || tierAllows(tier, { to: 'hideAds' })) return null;

  return (
    <Tappable
      className="mx-4 my-2 flex-row items-center gap-2 rounded-card bg-surfaceDim px-4 py-1"
      onPress={() => navigation.navigate('Paywall', { reason: 'hideAds' })}>
      <Text variant="caption" tone="mutedOnTint">
        {t('banner.label')}
      </Text>
      <Text variant="small" numberOfLines={1} className="flex-1">
        <Text variant="smallStrong" tone="onPrimaryTint">
          {t('banner.action')}
        </Text>
        {` · ${t('banner.pitch')}`}
      </Text>
    </Tappable>
  );
}
