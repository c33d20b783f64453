import { WheelScreen } from '~/screens/wheel/WheelScreen';

import type { ScreenEntry } from '../screenTable';

export const wheelTab: ScreenEntry<'Wheel'> = { component: WheelScreen, link: '' };
