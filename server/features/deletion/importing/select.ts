import { TIER_REFUSALS, tierAllows } from '@meal-decider/core/billing/tier';
import { withIdsReplaced } from '@meal-decider/core/deletion/import-rules';
import { settings } from '@meal-decider/core/settings/collections';
import type { AnyCollection } from '@meal-decider/core/sync/collection';

import type { Subject } from '../../../platform/personal-data';
import type { CheckedChange } from '../../sync/batch';
import { erasedAtOf } from '../../sync/erasure';
import { isFirstWheelStandIn } from '../../sync/first-wheel';
import { countRecords, updateTimesOf } from '../../sync/queries';
import type { ExportArchive } from './archive';
import { recordsIn } from './records';
import type { Tally } from './tally';
import type { Terms } from './terms';

export const ALREADY_HERE = 'Already in your account.';
export const CHANGED_SINCE = 'Changed or deleted in your account since the download.';

export interface Importing extends Subject {
  archive: ExportArchive;
  terms: Terms;
  tally: Tally;
}

const isMoney = ({ collection, id }: CheckedChange): boolean =>
  collection.part === 'budget' || (collection === settings && /^(currency|amountsIn)$/.test(id));

/** The records of a collection that the account should take, with their ids and times there. */
export async function* selectRecords(
  { db, userId, archive, terms, tally }: Importing,
  collection: AnyCollection
): AsyncIterable<CheckedChange[]> {
  const { name, tierLimit } = collection;
  // An import is asked for after any erasure, so its records count as made no earlier than that.
  const earliest = erasedAtOf(collection, terms.erased);
  let held = tierLimit ? await countRecords(db, userId, collection) : 0;

  function whyNot(
    record: CheckedChange,
    existing?: { updatedAt: number; isLive: boolean }
  ): string | undefined {
    if (terms.currency.refusal && isMoney(record)) return terms.currency.refusal;
    if (terms.hasFirstWheel && isFirstWheelStandIn(record)) return ALREADY_HERE;
    // A time in the future cannot be kept, and so cannot be shown to be the newer one.
    const time = record.updatedAt > Date.now() ? 0 : Math.max(record.updatedAt, earliest);
    if (existing && existing.updatedAt >= time) {
      return existing.isLive && existing.updatedAt === time ? ALREADY_HERE : CHANGED_SINCE;
    }
    if (!tierLimit || existing?.isLive) return undefined;
    if (!tierAllows(terms.tier, { to: tierLimit, held })) return TIER_REFUSALS[tierLimit];
    held += 1;
    return undefined;
  }

  for await (const page of recordsIn(archive, collection, (why) => tally.leave(name, why))) {
    const records = page.map(({ id, data, updatedAt }) => ({
      ...withIdsReplaced({ id, data }, terms.newRecipeIds),
      collection,
      updatedAt,
    }));
    const existing = await updateTimesOf(
      db,
      userId,
      collection,
      records.map(({ id }) => id)
    );
    const selected = [];
    for (const record of records) {
      const why = whyNot(record, existing.get(record.id));
      const updatedAt = Math.max(Math.min(record.updatedAt, Date.now()), earliest);
      if (why) tally.leave(name, why);
      else selected.push({ ...record, updatedAt });
    }
    yield selected;
  }
}
