import { spinResults } from '@meal-decider/core/wheel/collections';
import { historyByDay, type HistoryDay } from '@meal-decider/core/wheel/history';
import { t } from 'i18next';
import { useState } from 'react';

import { editWithUndo } from '~/hooks/kit/undo';
import { deleting } from '~/hooks/records/edits';
import { usePartitions, useRecords } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';
import { outings } from '~/store/wheel/outings';

const MONTHS_PER_READ = 2;
const DAYS_PER_PAGE = 10;

interface SpinHistory {
  days: HistoryDay[];
  loading: boolean;
  /** Undefined once everything is shown. */
  showEarlier?: () => void;
}

/** Past results, a few days at a time. */
export function useSpinHistory(): SpinHistory {
  const [months, setMonths] = useState(MONTHS_PER_READ);
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const stored = usePartitions(spinResults);
  const { records, loading } = useRecords(spinResults, stored.partitions.slice(-months));
  // What is shown stays while more is read, so that the list keeps its place.
  const [shown, setShown] = useState(records);
  if (!loading && shown !== records) setShown(records);

  const days = historyByDay(shown);
  const hasUnread = months < stored.partitions.length;
  function showEarlier(): void {
    const wanted = Math.min(dayCount, days.length) + DAYS_PER_PAGE;
    setDayCount(wanted);
    if (days.length < wanted) setMonths(months + MONTHS_PER_READ);
  }

  return {
    days: days.slice(0, dayCount),
    loading: stored.loading || (loading && shown.length === 0),
    showEarlier: hasUnread || days.length > dayCount ? showEarlier : undefined,
  };
}

export async function clearHistory(): Promise<void> {
  const results = await replica.list(spinResults);
  const earlier = (await outings.get()) ?? [];
  await editWithUndo(
    t('wheel:historyCleared'),
    results.map(({ id }) => deleting(spinResults, id)),
    { afterUndo: () => outings.update((since) => [...(since ?? []), ...earlier]) }
  );
  await outings.remove();
}
