import { budgets, expenses } from '@meal-decider/core/budget/collections';
import type { Month } from '@meal-decider/core/budget/month';
import { readMonth, type MonthSpending } from '@meal-decider/core/budget/spending';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { replica } from '~/services/records/replica';
import { deviceCache } from '~/services/records/deviceCache';

export function useMonthSpending(month: Month): UseQueryResult<MonthSpending> {
  return useQuery(
    { queryKey: [[expenses.name, budgets.name], month], queryFn: () => readMonth(replica, month) },
    deviceCache()
  );
}
