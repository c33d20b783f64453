import { expiryOf, type OfferId } from '@meal-decider/core/billing/offers';
import {
  NO_ENTITLEMENT,
  TIER_REFUSALS,
  tierAllows,
  tierOf,
  type Entitlement,
  type Tier,
  type TierWish,
} from '@meal-decider/core/billing/tier';
import { Refusal } from '@meal-decider/core/common/refusal';

import type { Db } from '../../platform/database/tables';
import type { EntitlementRow } from './tables';

export function entitlementOf({ expires_at, source }: EntitlementRow): Entitlement {
  return {
    premium: expires_at > Date.now(),
    expiresAt: new Date(expires_at).toISOString(),
    source,
  };
}

function findRow(db: Db, userId: string): Promise<EntitlementRow | undefined> {
  return db.selectFrom('entitlements').selectAll().where('user_id', '=', userId).executeTakeFirst();
}

export async function findEntitlement(db: Db, userId: string): Promise<Entitlement> {
  const row = await findRow(db, userId);
  return row ? entitlementOf(row) : NO_ENTITLEMENT;
}

export async function tierOfUser(db: Db, userId: string): Promise<Tier> {
  return tierOf(await findEntitlement(db, userId), Date.now());
}

/** Refuses what the caller's tier does not allow. What is free for everyone costs no query. */
export async function assertTierAllows(
  db: Db,
  userId: string | undefined,
  wish: TierWish
): Promise<void> {
  if (tierAllows('free', wish)) return;
  if (userId && tierAllows(await tierOfUser(db, userId), wish)) return;
  throw new Refusal(403, 'premium_required', TIER_REFUSALS[wish.to]);
}

/** Counts from now and never shortens what is held, so a request that is sent twice is harmless. */
export async function grantPremium(
  trx: Db,
  userId: string,
  offerId: OfferId
): Promise<Entitlement> {
  const held = await findRow(trx, userId);
  const expires_at = Math.max(held?.expires_at ?? 0, expiryOf(offerId, Date.now()));
  const row = { user_id: userId, expires_at, source: 'local' };
  await trx
    .insertInto('entitlements')
    .values(row)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ expires_at }))
    .execute();
  return entitlementOf(row);
}

export async function endPremium(trx: Db, userId: string): Promise<Entitlement> {
  await trx.deleteFrom('entitlements').where('user_id', '=', userId).execute();
  return NO_ENTITLEMENT;
}
