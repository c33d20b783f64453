import type { ExpenseDraft } from '@meal-decider/core/budget/forms';

import { deferred } from '~/components/kit/deferred';

import { outOfAddress } from '../outOfAddress';
import type { ScreenTable } from '../screenTable';

export interface BudgetParams {
  /** With a draft, it opens on a new entry that lacks only its amount. */
  Budget: { draft: ExpenseDraft } | undefined;
}

export const budgetScreens: ScreenTable<BudgetParams> = {
  Budget: {
    component: deferred(async () => (await import('~/screens/budget/BudgetScreen')).BudgetScreen),
    link: { path: 'budget', ...outOfAddress('draft') },
  },
};
