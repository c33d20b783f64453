import { personSchema } from '../accounts/user';
import { typedText } from '../common/text';
import * as z from '../z';
import { priceSchema, ratingSchema } from './snapshot';

const MAX_TIP_LENGTH = 500;
const MAX_PLACE_PHOTOS = 6;

/** What a person writes. Every part is optional, but a tip says something. */
export const tipDraftSchema = z
  .object({
    text: z._default(
      typedText({ what: 'a tip', max: MAX_TIP_LENGTH, mayBeEmpty: true, multiline: true }),
      ''
    ),
    rating: z._default(z.nullable(ratingSchema), null),
    price: z._default(z.nullable(priceSchema), null),
    /** In the form, a photo on the device. The server takes only the author's uploads. */
    photoUrl: z._default(z.nullable(z.string().check(z.minLength(1), z.maxLength(300))), null),
  })
  .check(
    z.refine(
      ({ text, rating, price, photoUrl }) =>
        text !== '' || rating !== null || price !== null || photoUrl !== null,
      { error: 'Write a few words, or add a rating, a price or a photo.', path: ['text'] }
    )
  );

const tipSchema = z.object({
  id: z.string(),
  /** Null on the invented tips of a sample place. */
  author: z.nullable(personSchema),
  text: z.string(),
  rating: z.nullable(z.number()),
  price: z.nullable(z.number()),
  photoUrl: z.nullable(z.string()),
  createdAt: z.nullable(z.string()),
  /** Whether the viewer has reported it. */
  reported: z.optional(z.boolean()),
});

export const ownTipSchema = z.extend(tipSchema, {
  /** Reports have hidden it from others until it is reviewed. */
  hidden: z.boolean(),
});

export const tipPageQuerySchema = z.object({
  cursor: z.optional(
    z.string().check(z.regex(/^\d{1,15}_[\w-]{36}$/, 'That is not a page of tips.'))
  ),
});

export const tipPageSchema = z.object({
  /** Other people's, newest first. */
  tips: z.array(tipSchema),
  mine: z.nullable(ownTipSchema),
  cursor: z.nullable(z.string()),
});

export type TipDraft = z.infer<typeof tipDraftSchema>;
export type Tip = z.infer<typeof tipSchema>;
export type OwnTip = z.infer<typeof ownTipSchema>;
export type TipPage = z.infer<typeof tipPageSchema>;

export function draftOfTip(tip: Tip | null): TipDraft {
  const { text = '', rating = null, price = null, photoUrl = null } = tip ?? {};
  return { text, rating, price, photoUrl };
}

export interface TipSummary {
  rating: number | null;
  price: number | null;
  photoUrls: string[];
}

function mean(values: (number | null)[], decimals: number): number | null {
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return null;
  const scale = 10 ** decimals;
  return Math.round((known.reduce((sum, value) => sum + value) * scale) / known.length) / scale;
}

/** What a place's tips, newest first, say about it. */
export function summariseTips(tips: readonly Omit<TipDraft, 'text'>[]): TipSummary {
  return {
    rating: mean(
      tips.map(({ rating }) => rating),
      1
    ),
    price: mean(
      tips.map(({ price }) => price),
      0
    ),
    photoUrls: tips.flatMap(({ photoUrl }) => photoUrl ?? []).slice(0, MAX_PLACE_PHOTOS),
  };
}
