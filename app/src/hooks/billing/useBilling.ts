import type { OfferId } from '@meal-decider/core/billing/offers';
import { tierOf } from '@meal-decider/core/billing/tier';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { billing } from '~/services/billing/billing';
import type { Offer } from '~/services/billing/types';
import { useEntitlement } from '~/store/entitlement';

export function useOffers(): UseQueryResult<Offer[]> {
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
}

/** When Premium ends, or ended. */
export function useExpiry(): string | null {
  return useEntitlement(({ entitlement }) => entitlement.expiresAt);
}

export function usePurchase(): UseMutationResult<unknown, Error, OfferId> {
  return useMutation({ mutationFn: (offerId: OfferId) => billing.purchase(offerId) });
}

export function useRestore(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    async mutationFn() {
      const isPremium = tierOf(await billing.restore(), Date.now()) === 'premium';
      showNotice(t(isPremium ? 'billing:restored' : 'billing:nothingToRestore'));
    },
  });
}

export function useCancelPremium(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => billing.cancel() });
}
