import { spinResults } from '@meal-decider/core/wheel/collections';
import { historyByDay, type HistoryDay } from '@meal-decider/core/wheel/history';
import { useState } from 'react';

import { deleting, editRecords } from '~/hooks/records/edits';
import { usePartitions, useRecords } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';

const MONTHS_PER_PAGE = 2;

interface SpinHistory {
  days: HistoryDay[];
  loading: boolean;
  /** Undefined once everything is shown. */
  showEarlier?: () => void;
}

/** Past results, a couple of months at a time. */
export function useSpinHistory(): SpinHistory {
  const [months, setMonths] = useState(MONTHS_PER_PAGE);
  const stored = usePartitions(spinResults);
  const { records, loading } = useRecords(spinResults, stored.partitions.slice(-months));
  // What is shown stays while more is read, so that the list keeps its place.
  const [shown, setShown] = useState(records);
  if (!loading && shown !== records) setShown(records);

  return {
    days: historyByDay(shown),
    loading: stored.loading || (loading && shown.length === 0),
    showEarlier:
      months < stored.partitions.length ? () => setMonths(months + MONTHS_PER_PAGE) : undefined,
  };
}

export async function clearHistory(): Promise<void> {
  const results = await replica.list(spinResults);
  await editRecords(results.map(({ id }) => deleting(spinResults, id)));
}
