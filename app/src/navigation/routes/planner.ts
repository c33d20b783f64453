import { StillToCome } from '~/screens/StillToCome';

import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface PlannerParams {
  Grocery: { weekStart: string };
}

export const plannerTab: ScreenEntry<'Planner'> = { component: StillToCome, link: 'planner' };

export const plannerScreens: ScreenTable<PlannerParams> = {
  Grocery: { component: StillToCome, link: 'grocery/:weekStart' },
};
