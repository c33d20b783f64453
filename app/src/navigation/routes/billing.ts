import type { TierWish } from '@meal-decider/core/billing/tier';
import type { Favourite } from '@meal-decider/core/places/collections';
import type { SavedRecipe } from '@meal-decider/core/recipes/collections';

import { deferred } from '~/components/kit/deferred';

import { outOfAddress } from '../outOfAddress';
import type { ScreenTable } from '../screenTable';

export type WantedRecord = { favourite: Favourite } | { recipe: SavedRecipe };

export interface BillingParams {
  /** What is `wanted` is saved as soon as Premium allows it. */
  Paywall: { reason?: TierWish['to']; wanted?: WantedRecord } | undefined;
}

export const billingScreens: ScreenTable<BillingParams> = {
  Paywall: {
    component: deferred(
      async () => (await import('~/screens/billing/PaywallScreen')).PaywallScreen
    ),
    link: { path: 'premium', ...outOfAddress('wanted') },
  },
};
