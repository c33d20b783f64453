import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export interface BudgetParams {
  Budget: undefined;
}

export const budgetScreens: ScreenTable<BudgetParams> = {
  Budget: {
    component: deferred(async () => (await import('~/screens/budget/BudgetScreen')).BudgetScreen),
    link: 'budget',
  },
};
