import type { Feature } from '../../platform/feature';
import { eraseOldGroups } from './expiry';
import { LiveGroups } from './live';
import { lobbyRoutes } from './lobby-routes';
import { data } from './personal-data';
import { entryRoutes } from './routes';
import { migrations } from './tables';

export const groups: Feature = {
  name: 'groups',
  migrations,
  data,
  jobs: [eraseOldGroups],
  routes(api, platform) {
    const live = new LiveGroups(platform);
    entryRoutes(api, platform, live);
    lobbyRoutes(api, platform, live);
  },
};
