import { useEffect } from 'react';

import { createScoped } from '~/store/scope';

const useSpins = createScoped(() => ({ running: 0 }));

/** Whether any wheel is spinning, on this screen or behind it. */
export function useIsSpinning(): boolean {
  return useSpins(({ running }) => running > 0);
}

export function useCountAsSpinning(isSpinning: boolean): void {
  useEffect(() => {
    if (!isSpinning) return;
    useSpins.setState(({ running }) => ({ running: running + 1 }));
    return () => useSpins.setState(({ running }) => ({ running: running - 1 }));
  }, [isSpinning]);
}
