import { instantSchema } from '../common/calendar';
import * as z from '../z';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.nullable(instantSchema),
  source: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = 'free' | 'premium';

export const NO_ENTITLEMENT: Entitlement = { premium: false, expiresAt: null, source: 'none' };
export const FREE_KEEP_LIMIT = 25;

export function tierOf({ premium, expiresAt }: Entitlement, now: number): Tier {
  return premium && (expiresAt === null || Date.parse(expiresAt) > now) ? 'premium' : 'free';
}

/** Everything that depends on the tier. */
export type TierWish =
  | { to: 'addFavourite' | 'saveRecipe'; held: number }
  | { to: 'filter'; cuisines?: number; diets?: number; openNow?: boolean; maxCookTime?: boolean }
  | { to: 'hideAds' };

export function tierAllows(tier: Tier, wish: TierWish): boolean {
  if (tier === 'premium') return true;
  switch (wish.to) {
    case 'addFavourite':
    case 'saveRecipe':
      return wish.held < FREE_KEEP_LIMIT;
    case 'filter':
      return (
        (wish.cuisines ?? 0) <= 1 && (wish.diets ?? 0) <= 1 && !wish.openNow && !wish.maxCookTime
      );
    case 'hideAds':
      return false;
  }
}

/** Why the free tier was refused, in words for a person. */
export const TIER_REFUSALS: Record<TierWish['to'], string> = {
  addFavourite: `The free tier keeps ${FREE_KEEP_LIMIT} favourite places. Premium has no limit.`,
  saveRecipe: `The free tier saves ${FREE_KEEP_LIMIT} recipes. Premium has no limit.`,
  filter: 'That filter is part of Premium.',
  hideAds: 'Premium removes ads.',
};
