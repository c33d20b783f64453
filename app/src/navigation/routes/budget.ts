import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface BudgetParams {
  Budget: undefined;
}

export const budgetScreens: ScreenTable<BudgetParams> = {
  Budget: { component: StillToCome, link: 'budget' },
};
