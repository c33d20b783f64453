import { OFFER_IDS } from '@meal-decider/core/billing/offers';
import { NO_ENTITLEMENT, type Entitlement } from '@meal-decider/core/billing/tier';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';

import { endPremium, fetchEntitlement, startPremium } from '~/api/entitlement';
import { ask } from '~/hooks/kit/questions';
import { storedEntitlement } from '~/store/entitlement';
import { currentScope, perScope } from '~/store/scope';

import type { Billing } from './types';

const lock = perScope(() => new Mutex());

/** Calls take turns, so that a slow check cannot overwrite a purchase made after it. */
function keepAnswer(call: () => Promise<Entitlement>): Promise<Entitlement> {
  return lock().runExclusive(async () => {
    if (!currentScope().session) return NO_ENTITLEMENT;
    const entitlement = await call();
    await storedEntitlement.update((held) =>
      JSON.stringify(held) === JSON.stringify(entitlement) ? held : entitlement
    );
    return entitlement;
  });
}

/** The local version: the server grants Premium for nothing, and a dialog is the checkout. */
export const billing: Billing = {
  getOffers: async () => OFFER_IDS.map((id) => ({ id, price: t('billing:noCharge') })),

  async purchase(offerId) {
    const isConfirmed = await ask({
      title: t(`billing:offers.${offerId}.question`),
      message: t('billing:confirmMessage'),
      yes: t('billing:confirm'),
    });
    return isConfirmed ? keepAnswer(() => startPremium(offerId)) : 'cancelled';
  },

  restore: () => keepAnswer(fetchEntitlement),

  entitlement: async () => (await storedEntitlement.get()) ?? NO_ENTITLEMENT,

  async cancel() {
    const isConfirmed = await ask({
      title: t('billing:endQuestion'),
      message: t('billing:endMessage'),
      yes: t('billing:endNow'),
      no: t('billing:keep'),
    });
    if (isConfirmed) await keepAnswer(endPremium);
  },
};
