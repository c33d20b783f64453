import { photosOf, type AnyCollection } from '@meal-decider/core/sync/collection';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';

import { assertUsablePhotos } from '../media/photos';
import { onWrite, type RecordHook } from './hooks';

const photosIn = (collection: AnyCollection, data: unknown): string[] =>
  data === null ? [] : photosOf(collection, data);

function ownPhotosOnly(collection: AnyCollection): RecordHook {
  return onWrite(collection, {
    check({ trx, userId, before, after }) {
      const held = photosIn(collection, before);
      const added = photosIn(collection, after).filter((url) => !held.includes(url));
      return assertUsablePhotos(trx, userId, added);
    },
  });
}

/** The checks that follow from what a collection declares. */
export const declaredRules: RecordHook[] = [
  ...COLLECTIONS.filter(({ mapPhotos }) => mapPhotos).map(ownPhotosOnly),
];
