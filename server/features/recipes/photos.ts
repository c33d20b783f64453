import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { photosOf } from '@meal-decider/core/sync/collection';

import { releaseUnusedPhotos } from '../media/unused';
import { onWrite } from '../sync/hooks';

export const releaseDroppedPhotos = onWrite(ownRecipes, {
  async react({ trx, userId, before, after }) {
    const dropped = new Set(before ? photosOf(ownRecipes, before) : []);
    for (const url of after ? photosOf(ownRecipes, after) : []) dropped.delete(url);
    await releaseUnusedPhotos(trx, userId, [...dropped]);
  },
});
