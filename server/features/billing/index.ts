import type { Feature } from '../../platform/feature';
import { ownedTable } from '../../platform/personal-data';
import { tierRules } from '../sync/rules';
import { entitlementOf, tierOfUser } from './queries';
import { routes } from './routes';
import { migrations, type EntitlementRow } from './tables';

export const billing: Feature = {
  name: 'billing',
  migrations,
  routes,
  recordHooks: tierRules(tierOfUser),
  data: [
    ownedTable<EntitlementRow>({
      name: 'entitlements',
      owner: 'user_id',
      orderBy: ['user_id'],
      key: 'premium',
      label: 'Premium status',
      noun: ['Premium status', 'Premium statuses'],
      part: 'account',
      what: 'When your Premium ends, and where you got it',
      why: 'So that each of your devices has Premium',
      keptFor: 'Until you end Premium or delete your account',
      exportAs: entitlementOf,
    }),
  ],
};
