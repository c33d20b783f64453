import { TIER_REFUSALS, tierAllows, type Tier } from '@meal-decider/core/billing/tier';
import { Refusal } from '@meal-decider/core/common/refusal';
import { photosOf, type AnyCollection } from '@meal-decider/core/sync/collection';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';

import type { Db } from '../../platform/database/tables';
import { assertUsablePhotos } from '../media/photos';
import { onWrite, type RecordHook } from './hooks';
import { countRecords } from './queries';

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

export const photoRules = COLLECTIONS.filter(({ mapPhotos }) => mapPhotos).map(ownPhotosOnly);

/** Hooks for the feature that knows each account's tier. What is already held can be edited. */
export function tierRules(tierOfUser: (db: Db, userId: string) => Promise<Tier>): RecordHook[] {
  return COLLECTIONS.flatMap((collection) => {
    const to = collection.tierLimit;
    if (!to) return [];
    return onWrite(collection, {
      async check({ trx, userId, before, after }) {
        if (before !== null || after === null) return;
        const held = await countRecords(trx, userId, collection);
        if (tierAllows(await tierOfUser(trx, userId), { to, held })) return;
        throw new Refusal(403, 'premium_required', TIER_REFUSALS[to]);
      },
    });
  });
}
