import type { AnyCollection } from '@meal-decider/core/sync/collection';
import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import { COLLECTIONS } from '@meal-decider/core/sync/registry';
import { wheels } from '@meal-decider/core/wheel/collections';

import {
  eraseOwned,
  impersonalTable,
  UNTIL_DELETED,
  type DataDeclaration,
  type Holding,
  type Subject,
} from '../../platform/personal-data';
import { eraseRecords, recordErasure } from './erasure';
import { FIRST_WHEEL_STAND_IN, hasUnrecordedFirstWheel } from './first-wheel';
import { countRecords, readRecords } from './queries';

function holdingOf(collection: AnyCollection): Holding {
  const {
    name,
    noun: [one, many],
    part,
    seenBy,
  } = collection;
  const standIns = async ({ db, userId }: Subject): Promise<unknown[]> =>
    collection === wheels && (await hasUnrecordedFirstWheel(db, userId))
      ? [FIRST_WHEEL_STAND_IN]
      : [];
  return {
    key: name,
    label: many,
    noun: [one.toLowerCase(), many.toLowerCase()],
    part,
    seenBy,
    count: async (subject) =>
      (await standIns(subject)).length +
      (await countRecords(subject.db, subject.userId, collection)),
    async *export(subject) {
      const { db, userId } = subject;
      yield* await standIns(subject);
      for await (const { id, updatedAt, data } of readRecords(db, userId, collection)) {
        // The id comes first, and no field of a later release can take its place.
        yield Object.assign({ id, updatedAt }, data, { id, updatedAt });
      }
    },
  };
}

export const syncData: DataDeclaration[] = [
  {
    name: 'sync_records',
    personal: true,
    part: 'several',
    what: `Your ${COLLECTIONS.map(({ noun }) => noun[1].toLowerCase()).join(', ')}. Of one that you delete, only its id and the time stay, for ${SYNC_LIMITS.markerDays} days`,
    why: 'To keep them the same on all your devices',
    keptFor: UNTIL_DELETED,
    holdings: COLLECTIONS.map(holdingOf),
    hide: recordErasure,
    erase: eraseRecords,
  },
  {
    name: 'erased_parts',
    personal: true,
    part: 'account',
    what: 'When you last erased each part of your data',
    why: 'So that your devices drop it too, and none that was offline brings it back',
    keptFor: 'Until you delete your account',
    holdings: [],
    erase: (subject, limit) =>
      eraseOwned({ name: 'erased_parts', owner: 'user_id', orderBy: ['part'] }, subject, limit),
  },
  {
    name: 'sync_totals',
    personal: true,
    part: 'account',
    what: 'How many changes and records your account has',
    why: 'To tell each device what is new, and to apply the storage limits',
    keptFor: 'Until you delete your account',
    holdings: [],
    erase: (subject, limit) =>
      eraseOwned({ name: 'sync_totals', owner: 'user_id', orderBy: ['user_id'] }, subject, limit),
  },
  impersonalTable('sync_state', 'The format of the records, and a value that changes on a restore'),
];
