import { Refusal } from '@meal-decider/core/common/refusal';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';

import type { Db } from '../../platform/database/tables';
import { snapshotOf, type PlaceRow } from './rows';

export const unknownPlace = (): Refusal =>
  new Refusal(404, 'place_not_found', 'This server does not know that place.');

export function findPlace(db: Db, id: string): Promise<PlaceRow | undefined> {
  return db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
}

/** What another record may keep of a place. One that has left the map is still found. */
export async function findPlaceSnapshot(db: Db, id: string): Promise<PlaceSnapshot | undefined> {
  const row = await findPlace(db, id);
  return row && snapshotOf(row);
}
