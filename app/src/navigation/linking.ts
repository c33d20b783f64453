import type { LinkingOptions } from '@react-navigation/native';

import { serverUrl } from '~/utils/serverUrl';

import { pathBehindSignIn } from './landing';
import type { StackParams } from './params';
import { stackScreens, tabScreens } from './screens';

const linksOf = (screens: Record<string, { link: unknown }>): Record<string, unknown> =>
  Object.fromEntries(Object.entries(screens).map(([name, { link }]) => [name, link]));

export const linking = {
  prefixes: ['mealdecider://', serverUrl('')],
  config: {
    // A link opens its screen above the tabs, so Back always leads into the app.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: linksOf(tabScreens) }, ...linksOf(stackScreens) },
  },
} as LinkingOptions<StackParams>;

/** Where a mailed link should lead once its reader is signed in. */
export function wantedPath(): string {
  return pathBehindSignIn(linking.config);
}
