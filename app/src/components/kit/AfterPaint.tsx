import { useDeferredValue, type ReactNode } from 'react';

/** Leaves its content out of the first paint, so that the tap which brought it is answered at once. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
