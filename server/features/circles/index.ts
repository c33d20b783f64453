import type { Feature } from '../../platform/feature';
import { eraseUnusedCircles } from './expiry';
import { nightlyRoutes } from './nightly-routes';
import { data } from './personal-data';
import { circleRoutes } from './routes';
import { migrations } from './tables';

export const circles: Feature = {
  name: 'circles',
  migrations,
  data,
  jobs: [eraseUnusedCircles],
  routes(api, platform) {
    circleRoutes(api, platform);
    nightlyRoutes(api, platform);
  },
};
