import { TIER_REFUSALS } from '@meal-decider/core/billing/tier';
import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Benefits } from '~/components/billing/Benefits';
import { ManageSubscription } from '~/components/billing/ManageSubscription';
import { Offers } from '~/components/billing/Offers';
import { Callout } from '~/components/kit/Callout';
import { useExpiry } from '~/hooks/billing/useBilling';
import { useSaveOnUpgrade } from '~/hooks/billing/useSaveOnUpgrade';
import { useTier } from '~/hooks/billing/useTier';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { dateOf } from '~/utils/moments';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('billing');
  const isPremium = useTier() === 'premium';
  useSaveOnUpgrade(route.params?.wanted);
  const expiresAt = useExpiry();
  const date = expiresAt && dateOf(expiresAt);
  // On the web the reason comes from the address, so it can be any text.
  const refusal = Object.entries(TIER_REFUSALS).find(([to]) => to === route.params?.reason)?.[1];

  return (
    <InnerFrame title={t('title')}>
      {isPremium ? (
        <Callout
          icon={Crown}
          title={t('active')}
          message={date ? t('until', { date }) : t('noEnd')}
        />
      ) : (
        <>
          {refusal ? <Callout icon={Crown} message={refusal} /> : null}
          {date ? <Callout kind="quiet" message={t('lapsed', { date })} /> : null}
        </>
      )}
      <Benefits />
      <Callout kind="quiet" icon={Info} message={t('chargesNothing')} />
      {isPremium ? <ManageSubscription /> : <Offers />}
    </InnerFrame>
  );
}
