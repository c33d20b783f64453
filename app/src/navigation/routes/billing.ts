import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface BillingParams {
  Paywall: undefined;
}

export const billingScreens: ScreenTable<BillingParams> = {
  Paywall: { component: StillToCome, link: 'premium' },
};
