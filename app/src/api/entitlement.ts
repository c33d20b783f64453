import type { OfferId } from '@meal-decider/core/billing/offers';
import type { Entitlement } from '@meal-decider/core/billing/tier';

import { http } from './http';

export async function fetchEntitlement(): Promise<Entitlement> {
  return (await http.get<Entitlement>('/entitlement')).data;
}

export async function startPremium(offerId: OfferId): Promise<Entitlement> {
  return (await http.post<Entitlement>('/entitlement', { offerId })).data;
}

export async function endPremium(): Promise<Entitlement> {
  return (await http.delete<Entitlement>('/entitlement')).data;
}
