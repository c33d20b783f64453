import type { Day } from '@meal-decider/core/common/calendar';
import { planSlots } from '@meal-decider/core/planner/collections';
import type { PlanSlot } from '@meal-decider/core/planner/plan';
import { useMemo } from 'react';

import { useRecords } from '~/hooks/records/useRecords';

export function useWeekPlan(monday: Day): { slots: PlanSlot[]; loading: boolean } {
  const { records, loading } = useRecords(planSlots, monday);
  return { slots: useMemo(() => records.map(({ data }) => data), [records]), loading };
}
