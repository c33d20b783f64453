import {
  impersonalTable,
  ownedTable,
  type DataDeclaration,
  type Subject,
} from '../../platform/personal-data';
import { releaseUnusedPhotos } from '../media/unused';
import { findPlace } from './queries';
import type { TipHoldRow, TipRow } from './tables';
import { refreshSummary } from './tips';

// Each tip costs a recount of its place, so fewer go in one transaction than plain rows do.
const MAX_TIPS_PER_BATCH = 50;

async function eraseTips({ db: trx, userId, only }: Subject, limit: number): Promise<number> {
  const tips = await trx
    .selectFrom('tips')
    .select(['id', 'place_id', 'photo_url'])
    .where('author_id', '=', userId)
    .where('created_at', '<=', only?.at ?? Number.MAX_SAFE_INTEGER)
    .orderBy('place_id')
    .limit(Math.min(limit, MAX_TIPS_PER_BATCH))
    .execute();
  for (const tip of tips) {
    await trx.deleteFrom('tips').where('id', '=', tip.id).execute();
    await refreshSummary(trx, tip.place_id);
  }
  const photos = tips.flatMap(({ photo_url }) => photo_url ?? []);
  if (only) await releaseUnusedPhotos(trx, userId, photos);
  return tips.length;
}

export const personalData: DataDeclaration[] = [
  {
    ...ownedTable<TipRow>({
      name: 'tips',
      owner: 'author_id',
      orderBy: ['place_id'],
      key: 'tips',
      label: 'Tips on places',
      noun: ['tip', 'tips'],
      seenBy: 'Seen by anyone who opens the place',
      part: 'places',
      what: 'Your tips on places: text, rating, price level and photo',
      why: 'To show them to anyone who opens the place, and to work out its rating and price',
      exportAs: async (tip, { db }) => ({
        placeId: tip.place_id,
        placeName: (await findPlace(db, tip.place_id))?.name,
        text: tip.text,
        rating: tip.rating,
        price: tip.price,
        photoUrl: tip.photo_url,
        createdAt: new Date(tip.created_at).toISOString(),
      }),
    }),
    erase: eraseTips,
  },
  ownedTable<TipHoldRow>({
    name: 'tip_holds',
    owner: 'author_id',
    orderBy: ['place_key'],
    key: 'tipHolds',
    label: 'Tips that await review',
    noun: ['tip held for review', 'tips held for review'],
    part: 'account',
    what: 'That reports have hidden a tip of yours, and when, without its text or place',
    why: 'So that the tip stays hidden if it is deleted and written again',
    keptFor: 'Until the tip is reviewed, or you delete your account',
    exportAs: ({ hidden_at }) => ({ hiddenAt: new Date(hidden_at).toISOString() }),
  }),
  impersonalTable('places', 'Restaurants and cafes from map data, with the average of their tips'),
  impersonalTable('areas', 'Streets and districts from map data'),
];
