import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AccountsParams } from './routes/accounts';
import type { BillingParams } from './routes/billing';
import type { BudgetParams } from './routes/budget';
import type { DeletionParams } from './routes/deletion';
import type { GroupsParams } from './routes/groups';
import type { PlacesParams } from './routes/places';
import type { PlannerParams } from './routes/planner';
import type { RecipesParams } from './routes/recipes';
import type { SettingsParams } from './routes/settings';
import type { SocialParams } from './routes/social';
import type { WheelParams } from './routes/wheel';

// React Navigation wants types, which the compiler checks against an index signature.
type Flat<Params> = { [Name in keyof Params]: Params[Name] };

export type TabParams = Flat<{
  Wheel: undefined;
  Nearby: { cuisine?: string; name?: string } | undefined;
  Planner: undefined;
  Recipes: { cuisine?: string } | undefined;
  More: undefined;
}>;

export type StackParams = Flat<
  { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountsParams &
    BillingParams &
    BudgetParams &
    DeletionParams &
    GroupsParams &
    PlacesParams &
    PlannerParams &
    RecipesParams &
    SettingsParams &
    SocialParams &
    WheelParams
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
