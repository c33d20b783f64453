import { v5 as uuidFromName } from 'uuid';

/** One side of an import. Amounts carry no currency of their own: the account's setting names it. */
export interface Money {
  currency?: string;
  hasAmounts: boolean;
}

export interface CurrencyVerdict {
  /** Why the file's budget and currency stay out, if they must. */
  refusal?: string;
  note?: string;
}

/** An import may relabel neither the file's amounts nor those that the account holds. */
export function judgeCurrency(file: Money, account: Money): CurrencyVerdict {
  if (file.currency === account.currency) return {};
  if (!file.currency) {
    const note = `The file names no currency, so its amounts will show in ${account.currency}.`;
    return file.hasAmounts ? { note } : {};
  }
  const relabelsFile = file.hasAmounts && account.currency !== undefined;
  if (!relabelsFile && !account.hasAmounts) return {};
  const yours = account.currency ?? 'your device’s currency';
  return {
    refusal: `The file is in ${file.currency} and your budget is in ${yours}. Amounts are never converted: to bring these in, choose ${file.currency} in Settings and import again.`,
  };
}

/** The id of an account's own copy of a recipe that someone else shares. It never varies. */
export const idOfCopy = (recipeId: string, accountId: string): string =>
  uuidFromName(`${accountId} ${recipeId}`, uuidFromName.URL);

/** A copy in which every reference to one of the old ids names its new one. */
export function withIdsReplaced<Value>(value: Value, newIds: ReadonlyMap<string, string>): Value {
  if (newIds.size === 0) return value;
  return JSON.parse(JSON.stringify(value), (_key, field: unknown) =>
    typeof field === 'string' ? (newIds.get(field) ?? field) : field
  ) as Value;
}
