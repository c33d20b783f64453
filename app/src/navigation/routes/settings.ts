import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface SettingsParams {
  Settings: undefined;
}

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: { component: StillToCome, link: 'settings' },
};
