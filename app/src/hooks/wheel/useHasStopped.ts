import { useMemo, useSyncExternalStore } from 'react';

interface Moment {
  subscribe: (onPass: () => void) => () => void;
  hasPassed: () => boolean;
}

function momentAt(time: number | undefined): Moment {
  let hasPassed = time !== undefined && time <= Date.now();
  return {
    hasPassed: () => hasPassed,
    subscribe(onPass) {
      if (time === undefined || hasPassed) return () => undefined;
      const timer = setTimeout(() => {
        hasPassed = true;
        onPass();
      }, time - Date.now());
      return () => clearTimeout(timer);
    },
  };
}

/**
 * Whether a spin's moment, by this device's clock, has come. It runs on a timer, so it holds under
 * Reduce Motion and in a tab that draws no frames.
 */
export function useHasStopped(stopsAt: number | undefined): boolean {
  const { subscribe, hasPassed } = useMemo(() => momentAt(stopsAt), [stopsAt]);
  return useSyncExternalStore(subscribe, hasPassed);
}
