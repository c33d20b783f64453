import type { Feature } from '../../platform/feature';
import { impersonalTable } from '../../platform/personal-data';
import { commands } from './importing/command';
import { releaseDroppedPhotos } from './photos';
import { routes } from './routes';
import { sharedRecipesData, shareOnWrite } from './sharing';
import { migrations } from './tables';

export const recipes: Feature = {
  name: 'recipes',
  migrations,
  routes,
  commands,
  recordHooks: [shareOnWrite, releaseDroppedPhotos],
  data: [
    sharedRecipesData,
    impersonalTable('imported_recipes', 'The recipes that the operator added to the catalogue.'),
    impersonalTable('catalogue_state', 'How often the catalogue has changed.'),
  ],
};
