import type { Feature } from '../../platform/feature';
import { impersonalTable } from '../../platform/personal-data';
import { adoptStrayPhotos, sweepPhotos } from './files';
import { personalData } from './personal-data';
import { routes } from './routes';
import { migrations } from './tables';

export const media: Feature = {
  name: 'media',
  migrations,
  routes,
  jobs: [sweepPhotos, adoptStrayPhotos],
  data: [...personalData, impersonalTable('file_store', 'Which file store holds the photos')],
};
