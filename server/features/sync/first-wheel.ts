import { wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { BUILT_IN_WHEELS } from '@meal-decider/core/wheel/wheel-list';

import type { Db } from '../../platform/database/tables';
import type { CheckedChange } from './batch';
import { findRecord, liveRecords } from './queries';

/**
 * The wheel that everyone starts with has no record until it is renamed. This stands in for one in
 * counts and exports, and is older than any name that a person gave.
 */
export const FIRST_WHEEL_STAND_IN = {
  id: BUILT_IN_WHEELS.first,
  updatedAt: new Date(0).toISOString(),
  name: 'My wheel',
};

export const isFirstWheelStandIn = ({ collection, id, updatedAt }: CheckedChange): boolean =>
  collection === wheels && id === BUILT_IN_WHEELS.first && updatedAt === 0;

export async function hasUnrecordedFirstWheel(db: Db, userId: string): Promise<boolean> {
  if (await findRecord(db, userId, wheels, BUILT_IN_WHEELS.first)) return false;
  const option = await liveRecords(db, userId, wheelOptions)
    .select('id')
    .where('data', 'like', `%"wheelId":"${BUILT_IN_WHEELS.first}"%`)
    .limit(1)
    .executeTakeFirst();
  return option !== undefined;
}
