import type { Tier } from '@meal-decider/core/billing/tier';

import { useEntitlement } from '~/store/entitlement';

export function useTier(): Tier {
  return useEntitlement(({ tier }) => tier);
}
