import { purchaseSchema } from '@meal-decider/core/billing/offers';
import { entitlementSchema } from '@meal-decider/core/billing/tier';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { endPremium, findEntitlement, grantPremium } from './queries';

const config = { access: 'self' } as const;
const response = { 200: entitlementSchema };

export function routes(api: Api, platform: Platform): void {
  api.get(
    '/entitlement',
    { config, schema: { summary: 'Whether you have Premium, and until when', response } },
    ({ userId }) => findEntitlement(platform.db, userId)
  );

  api.post(
    '/entitlement',
    {
      config,
      schema: {
        summary: 'Start Premium for a month or a year. Nothing is charged',
        body: purchaseSchema,
        response,
      },
    },
    ({ userId, body }) => platform.writeAs(userId, (trx) => grantPremium(trx, userId, body.offerId))
  );

  api.delete(
    '/entitlement',
    { config, schema: { summary: 'End Premium now', response } },
    ({ userId }) => platform.writeAs(userId, (trx) => endPremium(trx, userId))
  );
}
