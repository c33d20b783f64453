import { FREE_KEEP_LIMIT } from '@meal-decider/core/billing/tier';
import Heart from 'lucide-react-native/icons/heart';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';

export function Benefits(): ReactElement {
  const { t } = useTranslation('billing');
  return (
    <Card title={t('included')}>
      <ListRow
        icon={Heart}
        title={t('benefits.favourites')}
        detail={t('benefits.favouritesDetail', { limit: FREE_KEEP_LIMIT })}
      />
      <ListRow
        icon={SlidersHorizontal}
        title={t('benefits.filters')}
        detail={t('benefits.filtersDetail')}
      />
      <ListRow
        last
        icon={MegaphoneOff}
        title={t('benefits.ads')}
        detail={t('benefits.adsDetail')}
      />
    </Card>
  );
}
