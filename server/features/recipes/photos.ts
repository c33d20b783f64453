import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { photosOf } from '@meal-decider/core/sync/collection';

import { releasePhoto } from '../media/photos';
import { onWrite } from '../sync/hooks';
import { readRecords } from '../sync/queries';

/** A photo goes once none of its owner's recipes holds it. */
export const releaseDroppedPhotos = onWrite(ownRecipes, {
  async react({ trx, userId, before, after }) {
    const dropped = new Set(before ? photosOf(ownRecipes, before) : []);
    for (const url of after ? photosOf(ownRecipes, after) : []) dropped.delete(url);
    if (dropped.size === 0) return;
    for await (const { data } of readRecords(trx, userId, ownRecipes)) {
      for (const url of photosOf(ownRecipes, data)) dropped.delete(url);
    }
    for (const url of dropped) await releasePhoto(trx, userId, url);
  },
});
