// A new scope has new screens. These say which: only names and parameters ever carry over.
import {
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';

import type { SessionEnding } from '~/store/scope';

import { navigationRef } from './navigationRef';
import type { StackParams } from './params';

type Route = InitialState['routes'][number];
type LinkConfig = LinkingOptions<StackParams>['config'];

export interface Destination {
  /** One of the app's own addresses, such as `/join/K7M4PX`. Any other leads to the wheel. */
  path?: string;
  /** A screen to show on top, such as a last step of signing in. */
  above?: { name: keyof StackParams; params?: object };
}

export interface Landing extends Destination {
  /** The screens to open again, where there is no `path`. */
  routes?: Route[];
}

const TABS: Route = { name: 'Tabs' };

function openRoutes(): Route[] {
  const routes = navigationRef.isReady() ? (navigationRef.getRootState()?.routes ?? []) : [];
  return routes
    .filter(({ name }) => name !== 'SignIn')
    .map(({ name, params, path, state }) => {
      const tab = state?.routes[state.index ?? 0]?.name;
      return tab ? { name, state: { routes: [{ name: tab }] } } : { name, params, path };
    });
}

export function landingOnSignIn(destination?: Destination): Landing {
  return { routes: openRoutes(), ...destination };
}

export function landingAfter(ending: SessionEnding): Landing {
  const [tabs = TABS, ...stacked] = openRoutes();
  switch (ending) {
    case 'signedOut':
      return { routes: [tabs, ...stacked.filter(({ name }) => name === 'Settings')] };
    case 'expired':
    case 'revoked':
      // A link may be what opened the app, and is still where its reader wants to go.
      return { routes: [TABS, ...stacked.filter(({ path }) => path)], above: { name: 'SignIn' } };
    case 'deleted':
      return {};
  }
}

export function landsOnDeletion({ path, routes }: Landing): boolean {
  return path ? path.startsWith('/delete-account') : routes?.at(-1)?.name === 'EraseAccount';
}

/** The address of the screen from which the person went to sign in. */
export function pathBehindSignIn(config: LinkConfig): string {
  return getPathFromState({ routes: openRoutes().slice(-1) }, config);
}

export function stateFor({ path, routes, above }: Landing, config: LinkConfig): InitialState {
  const below = path ? getStateFromPath(path, config)?.routes : routes;
  const all = [...(below?.length ? below : [TABS]), ...(above ? [above] : [])];
  return { index: all.length - 1, routes: all };
}
