import type { Feature } from '../../platform/feature';
import { commands } from './import/command';
import { personalData } from './personal-data';
import { routes } from './routes';
import { migrations } from './tables';
import { reportableTips } from './tips';

export const places: Feature = {
  name: 'places',
  migrations,
  routes,
  commands,
  data: personalData,
  reportable: reportableTips,
};
