import { deferred } from '~/components/kit/deferred';
import { WheelScreen } from '~/screens/wheel/WheelScreen';

import type { ScreenEntry, ScreenTable } from '../screenTable';

export interface WheelParams {
  PassThePhone: undefined;
  CookIt: { label?: string; cuisine?: string } | undefined;
}

export const wheelTab: ScreenEntry<'Wheel'> = { component: WheelScreen, link: '' };

export const wheelScreens: ScreenTable<WheelParams> = {
  PassThePhone: {
    component: deferred(
      async () => (await import('~/screens/wheel/PassThePhoneScreen')).PassThePhoneScreen
    ),
    link: 'pass-the-phone',
  },
  CookIt: {
    component: deferred(async () => (await import('~/screens/wheel/CookItScreen')).CookItScreen),
    link: 'cook',
  },
};
