import type { Feature } from '../../platform/feature';
import { dropExpiredProofs } from './proofs';
import { accountRoutes, signInRoutes } from './routes';
import { migrations } from './tables';

export const accounts: Feature = {
  name: 'accounts',
  migrations,
  jobs: [dropExpiredProofs],
  routes(api, platform) {
    signInRoutes(api, platform);
    accountRoutes(api, platform);
  },
};
