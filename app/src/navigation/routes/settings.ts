import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export interface SettingsParams {
  Settings: undefined;
}

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: {
    component: deferred(
      async () => (await import('~/screens/settings/SettingsScreen')).SettingsScreen
    ),
    link: 'settings',
  },
};
