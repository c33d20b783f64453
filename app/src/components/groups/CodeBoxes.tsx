import type { ReactElement, ReactNode } from 'react';

/** Holds the code field. Its web twin keeps the boxes out of the keyboard's way. */
export function CodeBoxes({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
