import type { Feature } from '../../platform/feature';
import { peopleRoutes } from './people-routes';
import { personalData } from './personal-data';
import { postRoutes } from './post-routes';
import { reportablePosts } from './posts';
import { migrations } from './tables';

export const social: Feature = {
  name: 'social',
  migrations,
  routes(api, platform) {
    peopleRoutes(api, platform);
    postRoutes(api, platform);
  },
  data: personalData,
  reportable: reportablePosts,
};
