import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { photosOf } from '@meal-decider/core/sync/collection';

import { releasePhoto } from '../media/photos';
import { onWrite } from '../sync/hooks';

export const releaseDroppedPhotos = onWrite(ownRecipes, {
  async react({ trx, userId, before, after }) {
    const kept = after ? photosOf(ownRecipes, after) : [];
    for (const url of before ? photosOf(ownRecipes, before) : []) {
      if (!kept.includes(url)) await releasePhoto(trx, userId, url);
    }
  },
});
