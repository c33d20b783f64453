import { Refusal } from '@meal-decider/core/common/refusal';
import { checkId, checkIdFits } from '@meal-decider/core/sync/collection';
import {
  FUTURE_TIME,
  PART_ERASED,
  SYNC_LIMITS,
  type ChangeResult,
  type SentChange,
} from '@meal-decider/core/sync/protocol';
import { collectionNamed } from '@meal-decider/core/sync/registry';
import { checkKeepingUnknown } from '@meal-decider/core/sync/unknown-fields';
import { compareVersions } from '@meal-decider/core/sync/version';
import * as z from 'zod';

import type { Trx } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { MissingPhotos } from '../media/photos';
import { Batch, type CheckedChange } from './batch';
import { erasedAtOf, erasureTimes, type ErasureTimes } from './erasure';
import type { RecordHook } from './hooks';

const timeSchema = z.iso.datetime({ offset: true });

export function checkChange(change: SentChange): CheckedChange {
  const collection = collectionNamed(change.collection);
  if (!collection) {
    throw new Refusal(400, 'unknown_collection', 'This server does not keep that kind of record.');
  }
  const updatedAt = timeSchema.safeParse(change.updatedAt).success && Date.parse(change.updatedAt);
  if (updatedAt === false || updatedAt < 0) {
    throw new Refusal(400, 'invalid_record', 'Give updatedAt in ISO 8601 form, from 1970 on.');
  }
  const id = checkId(collection, change.id);
  const data = change.data === null ? null : checkKeepingUnknown(collection, change.data);
  if (data !== null) checkIdFits(collection, id, data);
  return { collection, id, updatedAt, data };
}

function refused(error: unknown): ChangeResult {
  if (!(error instanceof Refusal) || error.status >= 500) throw error;
  const missingPhotos = error instanceof MissingPhotos ? error.urls : undefined;
  return { status: 'refused', code: error.code, message: error.message, missingPhotos };
}

interface Pushing {
  platform: Platform;
  trx: Trx;
  userId: string;
  batch: Batch;
  hooks: RecordHook[];
  erased: ErasureTimes;
}

async function apply(change: CheckedChange, pushing: Pushing): Promise<ChangeResult> {
  const { batch, hooks: allHooks, erased, ...context } = pushing;
  const erasedAt = erasedAtOf(change.collection, erased);
  if (change.updatedAt < erasedAt) {
    return {
      status: 'refused',
      code: PART_ERASED,
      message: 'That was made before you erased this part of your data.',
      erasedAt: new Date(erasedAt).toISOString(),
    };
  }
  const held = batch.held(change);
  const order = held ? compareVersions(change, held) : 1;
  if (order === 0) return { status: 'applied' };
  if (held && order < 0) {
    return {
      status: 'stale',
      current: { ...held, updatedAt: new Date(held.updatedAt).toISOString() },
    };
  }

  const hooks = allHooks.filter(({ collection }) => collection === change.collection);
  const write = { ...context, id: change.id, before: held?.data ?? null, after: change.data };
  try {
    // Just after the held time is always allowed, or a server whose clock went back would lock it.
    if (
      change.updatedAt > Math.max(Date.now() + SYNC_LIMITS.futureMs, (held?.updatedAt ?? 0) + 1)
    ) {
      throw new Refusal(400, FUTURE_TIME, 'That time is in the future. Check this device’s clock.');
    }
    if (hooks.length > 0) await batch.write();
    for (const hook of hooks) await hook.check?.(write);
    batch.put(change);
  } catch (error) {
    return refused(error);
  }
  if (hooks.length > 0) await batch.write();
  for (const hook of hooks) await hook.react?.(write);
  return { status: 'applied' };
}

/** Applies an account's changes in one transaction, and answers for each one, in order. */
export function pushChanges(
  platform: Platform,
  userId: string,
  sent: SentChange[]
): Promise<ChangeResult[]> {
  const checked = sent.map((change) => {
    try {
      return checkChange(change);
    } catch (error) {
      return refused(error);
    }
  });
  return applyChanges(platform, userId, checked);
}

/** The same for changes that have been checked. Those that failed keep their answer. */
export function applyChanges(
  platform: Platform,
  userId: string,
  checked: (CheckedChange | ChangeResult)[]
): Promise<ChangeResult[]> {
  const valid = checked.filter((change) => 'collection' in change);
  const hooks = platform.features.flatMap(({ recordHooks = [] }) => recordHooks);

  return platform.writeAs(userId, async (trx) => {
    const batch = await Batch.open(trx, userId, valid);
    const pushing = {
      platform,
      trx,
      userId,
      batch,
      hooks,
      erased: await erasureTimes(trx, userId),
    };
    const results: ChangeResult[] = [];
    for (const change of checked) {
      results.push('status' in change ? change : await apply(change, pushing));
    }
    await batch.write();
    return results;
  });
}
