import { MoreScreen } from '~/screens/MoreScreen';

import type { StackParams, TabParams } from './params';
import { accountsScreens } from './routes/accounts';
import { billingScreens } from './routes/billing';
import { budgetScreens } from './routes/budget';
import { deletionScreens } from './routes/deletion';
import { groupsScreens } from './routes/groups';
import { nearbyTab, placesScreens } from './routes/places';
import { plannerTab, plannerScreens } from './routes/planner';
import { recipesTab, recipesScreens } from './routes/recipes';
import { settingsScreens } from './routes/settings';
import { socialScreens } from './routes/social';
import { wheelScreens, wheelTab } from './routes/wheel';
import type { ScreenTable } from './screenTable';

export const tabScreens: ScreenTable<TabParams> = {
  Wheel: wheelTab,
  Nearby: nearbyTab,
  Planner: plannerTab,
  Recipes: recipesTab,
  More: { component: MoreScreen, link: 'more' },
};

export const stackScreens: ScreenTable<Omit<StackParams, 'Tabs'>> = {
  ...accountsScreens,
  ...billingScreens,
  ...budgetScreens,
  ...deletionScreens,
  ...groupsScreens,
  ...placesScreens,
  ...plannerScreens,
  ...recipesScreens,
  ...settingsScreens,
  ...socialScreens,
  ...wheelScreens,
};
