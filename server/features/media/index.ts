import type { Feature } from '../../platform/feature';
import { sweepPhotos } from './files';
import { personalData } from './personal-data';
import { routes } from './routes';
import { migrations } from './tables';

export const media: Feature = {
  name: 'media',
  migrations,
  routes,
  jobs: [sweepPhotos],
  data: personalData,
};
