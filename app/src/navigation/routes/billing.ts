import type { TierWish } from '@meal-decider/core/billing/tier';

import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface BillingParams {
  Paywall: { reason?: TierWish['to'] } | undefined;
}

export const billingScreens: ScreenTable<BillingParams> = {
  Paywall: { component: StillToCome, link: 'premium' },
};
