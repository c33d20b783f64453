import type { Tier } from '@meal-decider/core/billing/tier';
import { budgets, expenses } from '@meal-decider/core/budget/collections';
import {
  idOfCopy,
  judgeCurrency,
  type CurrencyVerdict,
  type Money,
} from '@meal-decider/core/deletion/import-rules';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { settings, settledBy, type Setting } from '@meal-decider/core/settings/collections';

import type { Subject } from '../../../platform/personal-data';
import { tierOfUser } from '../../billing/queries';
import { erasureTimes, type ErasureTimes } from '../../sync/erasure';
import { countRecords, settingsOf, updateTimesOf } from '../../sync/queries';
import { hasUnrecordedFirstWheel } from '../../sync/first-wheel';
import type { ExportArchive } from './archive';
import { recordsIn } from './records';

/** What is settled once for a whole import, from the file and the account together. */
export interface Terms {
  tier: Tier;
  erased: ErasureTimes;
  currency: CurrencyVerdict;
  newRecipeIds: Map<string, string>;
  hasFirstWheel: boolean;
}

const AMOUNTS = [budgets, expenses];

async function moneyInFile(archive: ExportArchive): Promise<Money> {
  const chosen: Setting[] = [];
  for await (const page of recordsIn(archive, settings)) {
    chosen.push(...page.map(({ data }) => data as Setting));
  }
  const { currency } = settledBy(chosen);
  for (const collection of AMOUNTS) {
    for await (const _page of recordsIn(archive, collection)) return { currency, hasAmounts: true };
  }
  return { currency, hasAmounts: false };
}

async function moneyInAccount({ db, userId }: Subject): Promise<Money> {
  const counts = await Promise.all(AMOUNTS.map((each) => countRecords(db, userId, each)));
  return { currency: (await settingsOf(db, userId)).currency, hasAmounts: counts.some(Boolean) };
}

/** A shared recipe's id is its link, so a copy in another account needs an id of its own. */
async function newRecipeIds(
  archive: ExportArchive,
  { db, userId }: Subject
): Promise<Terms['newRecipeIds']> {
  const newIds = new Map<string, string>();
  for await (const page of recordsIn(archive, ownRecipes)) {
    const copies = new Map(page.map(({ id }) => [id, idOfCopy(id, userId)]));
    const held = await updateTimesOf(db, userId, ownRecipes, [...copies].flat());
    const shared = await db
      .selectFrom('shared_recipes')
      .select('id')
      .where('id', 'in', [...copies.keys()])
      .where('author_id', '!=', userId)
      .execute();
    for (const [id, copy] of copies) {
      const needsCopy = held.has(copy) || shared.some((recipe) => recipe.id === id);
      if (needsCopy && !held.has(id)) newIds.set(id, copy);
    }
  }
  return newIds;
}

export async function termsOf(archive: ExportArchive, subject: Subject): Promise<Terms> {
  const { db, userId } = subject;
  return {
    tier: await tierOfUser(db, userId),
    erased: await erasureTimes(db, userId),
    currency: judgeCurrency(await moneyInFile(archive), await moneyInAccount(subject)),
    newRecipeIds: await newRecipeIds(archive, subject),
    hasFirstWheel: await hasUnrecordedFirstWheel(db, userId),
  };
}
