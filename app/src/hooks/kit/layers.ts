import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useSyncExternalStore } from 'react';

import { createScoped } from '~/store/scope';

const useLayers = createScoped<{ ids: string[] }>(() => ({ ids: [] }));

/** The sheet or dialog that a component stands in, if any. */
export const LayerContext = createContext<string | undefined>(undefined);

/** The uppermost open sheet or dialog, if any. */
export function useTopLayer(): string | undefined {
  return useLayers(({ ids }) => ids.at(-1));
}

/** Like `useIsFocused`, but also for parts that belong to no screen. */
export function useIsInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Lists a layer as open while its screen is in front, and tells whether it is. */
export function useLayerEntry(id: string): boolean {
  const isShown = useIsInFront();
  useEffect(() => {
    if (!isShown) return;
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isShown]);
  return isShown;
}
