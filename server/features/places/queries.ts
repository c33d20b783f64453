import { Refusal } from '@meal-decider/core/common/refusal';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';

import type { Db } from '../../platform/database/tables';
import { SHOWN_COLUMNS, snapshotOf, type PlaceRow } from './rows';

export const unknownPlace = (): Refusal =>
  new Refusal(404, 'place_not_found', 'This server does not know that place.');

export function findPlace(db: Db, id: string): Promise<PlaceRow | undefined> {
  return db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
}

/** What another record may keep of these places. One that has left the map is still found. */
export async function findPlaceSnapshots(db: Db, ids: string[]): Promise<PlaceSnapshot[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('places').select(SHOWN_COLUMNS).where('id', 'in', ids).execute();
  return rows.map(snapshotOf);
}

export async function findPlaceSnapshot(db: Db, id: string): Promise<PlaceSnapshot | undefined> {
  return (await findPlaceSnapshots(db, [id]))[0];
}
