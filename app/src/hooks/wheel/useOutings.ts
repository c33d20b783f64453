import { expenses } from '@meal-decider/core/budget/collections';
import type { ExpenseDraft } from '@meal-decider/core/budget/forms';
import { monthOf } from '@meal-decider/core/budget/month';
import { dayOf } from '@meal-decider/core/common/calendar';
import type { Choice } from '@meal-decider/core/food/choice';

import { useRecords } from '~/hooks/records/useRecords';
import { useStored } from '~/hooks/records/useStored';
import { outings, type Outing } from '~/store/wheel/outings';

const OUTINGS_KEPT = 30;

export type OutingKind = Outing['category'];

/** Notes that the person went out or ordered in for a result. Their last word counts. */
export async function noteOuting(resultId: string, category: OutingKind): Promise<void> {
  const outing = { resultId, category, date: dayOf(new Date()) };
  await outings.update((known) =>
    [outing, ...(known ?? []).filter((other) => other.resultId !== resultId)].slice(0, OUTINGS_KEPT)
  );
}

/** The expense that a result led to, for as long as the budget lacks it. */
export function useMissingCost(
  resultId: string,
  { label, place }: Choice
): ExpenseDraft | undefined {
  const outing = useStored(outings).value?.find((other) => other.resultId === resultId);
  const spent = useRecords(expenses, outing ? [monthOf(outing.date)] : []);
  if (!outing || spent.loading) return undefined;
  const { date, category } = outing;
  const placeName = place?.name ?? label;
  const isLogged = spent.records.some(
    ({ data }) => data.date === date && data.placeName === placeName
  );
  return isLogged ? undefined : { date, category, placeId: place?.id, placeName };
}
