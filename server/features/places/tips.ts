import type { Place } from '@meal-decider/core/places/place';
import { sampleTips } from '@meal-decider/core/places/sample/district';
import {
  summariseTips,
  type OwnTip,
  type Tip,
  type TipDraft,
  type TipPage,
} from '@meal-decider/core/places/tips';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Db, Trx } from '../../platform/database/tables';
import { assertUsablePhotos } from '../media/photos';
import { releaseUnusedPhotos } from '../media/unused';
import type { Reportable } from '../moderation/reportable';
import { reportedAmong } from '../moderation/reports';
import { blockedEitherWay } from '../social/blocks';
import { findPlace, unknownPlace } from './queries';
import { heldTip, releaseHold, updateHold } from './tip-holds';

const TIPS_PER_PAGE = 20;

/** A place's tips, newest first, but for those of accounts that are being deleted. */
const tipsOn = (db: Db, placeId: string) =>
  db
    .selectFrom('tips')
    .innerJoin('users', 'users.id', 'tips.author_id')
    .selectAll('tips')
    .select(['users.handle', 'users.display_name', 'users.avatar_url'])
    .where('tips.place_id', '=', placeId)
    .where('users.deleting_at', 'is', null)
    .orderBy('tips.created_at', 'desc')
    .orderBy('tips.id', 'desc');

type AuthoredTip = Awaited<ReturnType<ReturnType<typeof tipsOn>['executeTakeFirstOrThrow']>>;

function tipOf(row: AuthoredTip): Tip {
  return {
    id: row.id,
    author: {
      id: row.author_id,
      handle: row.handle,
      displayName: row.display_name,
      avatarUrl: row.avatar_url,
    },
    text: row.text,
    rating: row.rating,
    price: row.price,
    photoUrl: row.photo_url,
    createdAt: new Date(row.created_at).toISOString(),
  };
}

const ownTipOf = (row: AuthoredTip): OwnTip => ({ ...tipOf(row), hidden: row.hidden_at !== null });

/** Works out a place's rating, price and photos again, after any change to its tips. */
export async function refreshSummary(trx: Db, placeId: string): Promise<void> {
  const place = trx.updateTable('places').where('id', '=', placeId);
  // Holding the row first makes tips that arrive together take turns, so none is left out.
  await place.set((row) => ({ listed: row.ref('listed') })).execute();
  const shown = await tipsOn(trx, placeId)
    .clearSelect()
    .select(['tips.rating', 'tips.price', 'tips.photo_url as photoUrl'])
    .where('tips.hidden_at', 'is', null)
    .execute();
  const { rating, price, photoUrls } = summariseTips([...shown, ...sampleTips(placeId)]);
  await place.set({ rating, price, photo_urls: JSON.stringify(photoUrls) }).execute();
}

export async function listTips(
  db: Db,
  placeId: string,
  viewerId = '',
  cursor?: string
): Promise<TipPage> {
  if (!(await findPlace(db, placeId))) throw unknownPlace();
  const [before, beforeId] = cursor?.split('_') ?? [];
  const rows = await tipsOn(db, placeId)
    .where('tips.hidden_at', 'is', null)
    .where('tips.author_id', '!=', viewerId)
    .where('tips.author_id', 'not in', blockedEitherWay(db, viewerId))
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(tips.created_at, tips.id) < (${Number(before)}, ${beforeId})`)
    )
    .limit(TIPS_PER_PAGE + 1)
    .execute();
  const mine = await tipsOn(db, placeId).where('tips.author_id', '=', viewerId).executeTakeFirst();
  const last = rows.length > TIPS_PER_PAGE ? rows[TIPS_PER_PAGE - 1] : undefined;
  const reported = await reportedAmong(db, viewerId, rows);
  const shown = rows
    .slice(0, TIPS_PER_PAGE)
    .map((row) => ({ ...tipOf(row), reported: reported.has(row.id) }));
  return {
    tips: [...shown, ...(last ? [] : sampleTips(placeId))],
    mine: mine ? ownTipOf(mine) : null,
    cursor: last ? `${last.created_at}_${last.id}` : null,
  };
}

/** A place's photos come from tips, so a block takes those out too. */
export async function withoutBlockedPhotos<Shown extends Place>(
  db: Db,
  viewerId: string | undefined,
  places: Shown[]
): Promise<Shown[]> {
  const pictured = places.filter(({ photoUrls }) => photoUrls.length > 0).map(({ id }) => id);
  if (!viewerId || pictured.length === 0) return places;
  const tips = await db
    .selectFrom('tips')
    .select('photo_url')
    .where('author_id', 'in', blockedEitherWay(db, viewerId))
    .where('place_id', 'in', pictured)
    .execute();
  const blocked = new Set(tips.map(({ photo_url }) => photo_url));
  return places.map((place) => ({
    ...place,
    photoUrls: place.photoUrls.filter((url) => !blocked.has(url)),
  }));
}

/** Writes the author's one tip on a place. A hidden tip stays hidden, edited or written anew. */
export async function saveTip(
  trx: Trx,
  authorId: string,
  placeId: string,
  draft: TipDraft
): Promise<OwnTip> {
  if (!(await findPlace(trx, placeId))) throw unknownPlace();
  const { text, rating, price, photoUrl } = draft;
  if (photoUrl) await assertUsablePhotos(trx, authorId, [photoUrl]);
  const own = tipsOn(trx, placeId).where('tips.author_id', '=', authorId);
  const oldPhoto = (await own.executeTakeFirst())?.photo_url;

  const content = { text, rating, price, photo_url: photoUrl };
  await trx
    .insertInto('tips')
    .values({
      id: randomUUID(),
      author_id: authorId,
      place_id: placeId,
      created_at: Date.now(),
      ...content,
      ...(await heldTip(trx, { author_id: authorId, place_id: placeId })),
    })
    .onConflict((conflict) => conflict.columns(['author_id', 'place_id']).doUpdateSet(content))
    .execute();
  if (oldPhoto) await releaseUnusedPhotos(trx, authorId, [oldPhoto]);
  await refreshSummary(trx, placeId);
  return ownTipOf(await own.executeTakeFirstOrThrow());
}

export async function deleteTip(
  trx: Trx,
  which: { id: string } | { author_id: string; place_id: string }
): Promise<void> {
  const tip = await trx
    .deleteFrom('tips')
    .where((eb) => eb.and(which))
    .returningAll()
    .executeTakeFirst();
  if (!tip) return;
  if (tip.photo_url) await releaseUnusedPhotos(trx, tip.author_id, [tip.photo_url]);
  await refreshSummary(trx, tip.place_id);
}

export const reportableTips: Reportable = {
  kind: 'tip',
  table: 'tips',
  textColumn: 'text',
  async afterHiddenChange(trx, { id }) {
    const tip = await trx
      .selectFrom('tips')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await updateHold(trx, tip);
    await refreshSummary(trx, tip.place_id);
  },
  async remove(trx, { id }) {
    await deleteTip(trx, { id });
    await releaseHold(trx, id);
  },
};
