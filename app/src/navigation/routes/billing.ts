import type { TierWish } from '@meal-decider/core/billing/tier';

import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export interface BillingParams {
  Paywall: { reason?: TierWish['to'] } | undefined;
}

export const billingScreens: ScreenTable<BillingParams> = {
  Paywall: {
    component: deferred(
      async () => (await import('~/screens/billing/PaywallScreen')).PaywallScreen
    ),
    link: 'premium',
  },
};
