import type { DeletionPreview, PrivacyNotice } from '@meal-decider/core/deletion/request';

import type { Feature } from '../../platform/feature';
import type { Holding, PersonalData, Subject } from '../../platform/personal-data';

export function personalDataOf(features: readonly Feature[]): PersonalData[] {
  return features.flatMap(({ data = [] }) => data.filter((declared) => declared.personal));
}

/** Later features refer to earlier ones, so they go first, and the account's own row goes last. */
export const inErasureOrder = (features: readonly Feature[]): PersonalData[] =>
  personalDataOf(features.toReversed());

export const holdingsOf = (features: readonly Feature[]): Holding[] =>
  personalDataOf(features).flatMap(({ holdings }) => holdings);

export async function countHoldings(subject: Subject): Promise<DeletionPreview['erased']> {
  const counts = [];
  for (const holding of holdingsOf(subject.platform.features)) {
    counts.push({ key: holding.key, label: holding.label, count: await holding.count(subject) });
  }
  return counts;
}

export function privacyNoticeOf(features: readonly Feature[]): PrivacyNotice {
  // What a feature erases last is its main table, which a reader wants first.
  const personal = inErasureOrder(features).toReversed();
  return {
    stored: personal.map(({ name, what, why, keptFor }) => ({ name, what, why, keptFor })),
    stays: [...new Set(personal.flatMap(({ stays }) => stays ?? []))],
  };
}
