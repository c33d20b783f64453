import type { Feature } from '../../platform/feature';
import { keepTime } from './clockwork';
import { eraseOldGroups } from './expiry';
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
    entryRoutes(api, platform);
    lobbyRoutes(api, platform);

    let clockwork: Promise<void> | undefined;
    api.addHook('onListen', () => void (clockwork = keepTime(platform)));
    api.addHook('onClose', async () => clockwork);
  },
};
