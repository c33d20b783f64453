import type { Feature } from '../../platform/feature';
import { deviceRoutes } from './devices';
import { notifyOldAddress } from './email-change';
import { personalData } from './personal-data';
import { dropExpiredProofs } from './proofs';
import { accountRoutes, signInRoutes } from './routes';
import { migrations } from './tables';

export const accounts: Feature = {
  name: 'accounts',
  migrations,
  data: personalData,
  jobs: [dropExpiredProofs, notifyOldAddress],
  routes(api, platform) {
    signInRoutes(api, platform);
    accountRoutes(api, platform);
    deviceRoutes(api, platform);
  },
};
