import { deferred } from '~/components/kit/deferred';

import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface PlannerParams {
  Grocery: { weekStart: string };
}

export const plannerTab: ScreenEntry<'Planner'> = {
  component: deferred(async () => (await import('~/screens/planner/PlannerScreen')).PlannerScreen),
  link: 'planner',
};

export const plannerScreens: ScreenTable<PlannerParams> = {
  Grocery: {
    component: deferred(
      async () => (await import('~/screens/grocery/GroceryScreen')).GroceryScreen
    ),
    link: 'grocery/:weekStart',
  },
};
