import type { Feature } from '../../platform/feature';
import { personalData } from './personal-data';
import { dropExpiredProofs } from './proofs';
import { accountRoutes, signInRoutes } from './routes';
import { migrations } from './tables';

export const accounts: Feature = {
  name: 'accounts',
  migrations,
  data: personalData,
  jobs: [dropExpiredProofs],
  routes(api, platform) {
    signInRoutes(api, platform);
    accountRoutes(api, platform);
  },
};
