// Deleting a hidden tip and writing it again must not get round its review.
import { createHash } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import type { TipRow } from './tables';

type Author = Pick<TipRow, 'author_id' | 'place_id'>;

const keyOf = ({ author_id, place_id }: Author): { author_id: string; place_key: string } => ({
  author_id,
  place_key: createHash('sha256').update(`${author_id} ${place_id}`).digest('hex'),
});

export async function releaseHold(db: Db, tipId: string): Promise<void> {
  await db.deleteFrom('tip_holds').where('tip_id', '=', tipId).execute();
}

/** Holds a tip that is hidden, and releases one that is not. */
export async function updateHold(db: Db, tip: TipRow): Promise<void> {
  await releaseHold(db, tip.id);
  if (tip.hidden_at === null) return;
  await db
    .insertInto('tip_holds')
    .values({ ...keyOf(tip), tip_id: tip.id, hidden_at: tip.hidden_at })
    .execute();
}

/** What a new tip takes over from a hidden one that its author deleted, and so its reports too. */
export function heldTip(
  db: Db,
  author: Author
): Promise<Pick<TipRow, 'id' | 'hidden_at'> | undefined> {
  return db
    .selectFrom('tip_holds')
    .select(['tip_id as id', 'hidden_at'])
    .where((eb) => eb.and(keyOf(author)))
    .executeTakeFirst();
}
