import { navigationRef } from './navigationRef';
import type { TabParams } from './params';

/** Shows a tab from anywhere, closing the screens above the tabs. */
export function openTab<Name extends keyof TabParams>(
  screen: Name,
  params?: TabParams[Name]
): void {
  navigationRef.navigate('Tabs', { screen, params } as never, { pop: true });
}
