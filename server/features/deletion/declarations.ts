import { SEEN_ONLY_BY_YOU, type DataPart } from '@meal-decider/core/deletion/parts';
import type { HoldingCount, PrivacyNotice } from '@meal-decider/core/deletion/request';

import type { Engine } from '../../platform/database/migrate';
import type { Feature } from '../../platform/feature';
import type { Holding, PersonalData, Subject } from '../../platform/personal-data';

export function personalDataOf(features: readonly Feature[]): PersonalData[] {
  return features.flatMap(({ data = [] }) => data.filter((declared) => declared.personal));
}

/** Later features refer to earlier ones, so they go first, and the account's own row goes last. */
export const inErasureOrder = (features: readonly Feature[], only?: DataPart): PersonalData[] =>
  personalDataOf(features.toReversed()).filter(
    ({ part }) => !only || part === only || part === 'several'
  );

export type DeclaredHolding = Holding & Pick<HoldingCount, 'part' | 'seenBy' | 'keptFor'>;

export function holdingsOf(features: readonly Feature[]): DeclaredHolding[] {
  return personalDataOf(features).flatMap(({ name, holdings, keptFor, part: tablePart }) =>
    holdings.map(({ part = tablePart, seenBy = SEEN_ONLY_BY_YOU, ...holding }) => {
      if (part === 'several') throw new Error(`${holding.key} in ${name} belongs to no part`);
      return { ...holding, part, seenBy, keptFor };
    })
  );
}

export const countInWords = (count: number, [one, many]: Holding['noun']): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export async function countHoldings(subject: Subject, only?: DataPart): Promise<HoldingCount[]> {
  const counts = [];
  for (const holding of holdingsOf(subject.platform.features)) {
    const { key, label, noun, part, seenBy, keptFor } = holding;
    if (only && part !== only) continue;
    const count = await holding.count(subject);
    const inWords = countInWords(count, noun);
    counts.push({ key, label, count, inWords, part, seenBy, keptFor });
  }
  return counts;
}

export function staysOf(features: readonly Feature[], only?: DataPart): string[] {
  const erased = inErasureOrder(features, only).toReversed();
  return [...new Set(erased.flatMap(({ stays }) => stays ?? []))];
}

export function privacyNoticeOf(
  features: readonly Feature[],
  engine: Engine = 'sqlite'
): PrivacyNotice {
  // What a feature erases last is its main table, which a reader wants first.
  const personal = inErasureOrder(features)
    .filter((data) => (data.engine ?? engine) === engine)
    .toReversed();
  return {
    stored: personal.map(({ name, what, why, keptFor }) => ({ name, what, why, keptFor })),
    stays: staysOf(features),
  };
}
