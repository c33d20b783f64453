import { useRef } from 'react';

import { showFailure } from './notices';

/** Wraps an action so that it does not start again while its promise is pending. A failure shows. */
export function useRunOnce<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | null | undefined
): (...args: Args) => void {
  const isRunning = useRef(false);
  return (...args) => {
    if (isRunning.current) return;
    const result = action?.(...args);
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    void result.catch(showFailure).finally(() => (isRunning.current = false));
  };
}
