import type { Point } from '@meal-decider/core/places/geometry';
import type { Area } from '@meal-decider/core/places/search';
import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';
import { AppState, Linking, Platform } from 'react-native';

import { showNotice } from '~/hooks/kit/notices';
import type { NoPosition } from '~/services/places/position';
import { chooseArea, locate, useWhereabouts } from '~/store/whereabouts';

export { chooseArea };

export interface Origin {
  /** Where to search: the chosen area, or else the device. */
  point: Point | null;
  /** Where distances are measured from: the device, or else the chosen area. */
  from: Point | null;
  area: Area | null;
  device: Point | null;
  whyNoDevice: NoPosition | null;
}

/** Goes back to the device's position, asking for permission if need be. */
export async function searchFromDevice(): Promise<void> {
  const { whyNoDevice, area } = useWhereabouts.getState();
  const found = await locate(true);
  if (typeof found !== 'string') return chooseArea(null);
  // The screen itself then changes to say so.
  if (!area && found !== whyNoDevice) return;
  const canOpenSettings = found === 'denied' && Platform.OS !== 'web';
  showNotice(
    t(found === 'denied' ? 'places:denied.advice' : 'places:unavailable.title'),
    canOpenSettings
      ? { label: t('places:openSettings'), onPress: () => void Linking.openSettings() }
      : undefined
  );
}

/** Where the person is searching from, kept current while the screen is in front. It never asks. */
export function useOrigin(): Origin {
  const area = useWhereabouts((state) => state.area);
  const device = useWhereabouts((state) => state.device);
  const whyNoDevice = useWhereabouts((state) => state.whyNoDevice);
  useFocusEffect(
    useCallback(() => {
      // The system's own prompt sends the app to the back and front again, mid-look.
      const look = (): unknown => useWhereabouts.getState().isLocating || locate(false);
      look();
      const watch = AppState.addEventListener('change', (state) => state === 'active' && look());
      return () => watch.remove();
    }, [])
  );
  return { area, device, whyNoDevice, point: area ?? device, from: device ?? area };
}

/** Apart from `useOrigin`, so that a look from one screen does not redraw the lists behind it. */
export function useIsLocating(): boolean {
  return useWhereabouts((state) => state.isLocating);
}
