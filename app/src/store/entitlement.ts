import {
  entitlementSchema,
  NO_ENTITLEMENT,
  tierOf,
  type Entitlement,
  type Tier,
} from '@meal-decider/core/billing/tier';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';

import { defineStore } from '~/services/storage';

import { createScoped, perScope } from './scope';

/** Timers stand still while a phone sleeps and overflow after 24 days, so waits are kept short. */
const LONGEST_WAIT_MS = 60_000;

export const storedEntitlement = defineStore({
  ...DEVICE_STORES.entitlement,
  schema: entitlementSchema,
});

export const useEntitlement = createScoped<{ entitlement: Entitlement; tier: Tier }>(() => ({
  entitlement: NO_ENTITLEMENT,
  tier: 'free',
}));

const expiryCheck = perScope((scope) => scope.timer());

/** Shows an entitlement to the app, and turns the tier to free when it expires. */
export function followEntitlement(entitlement: Entitlement): void {
  expiryCheck().stop();
  const tier = tierOf(entitlement, Date.now());
  useEntitlement.setState({ entitlement, tier });
  if (tier === 'free' || entitlement.expiresAt === null) return;
  const leftMs = Date.parse(entitlement.expiresAt) - Date.now();
  expiryCheck().start(Math.min(leftMs, LONGEST_WAIT_MS), () => followEntitlement(entitlement));
}
