import type { ReactElement, ReactNode } from 'react';

// The library draws each box as a nameless button, afresh whenever its character changes.
function keepBoxesInert(field: HTMLDivElement): () => void {
  const mark = (): void =>
    field.querySelectorAll<HTMLElement>('[data-testid="otp-input"]').forEach((box) => {
      box.inert = true;
    });
  const redraws = new MutationObserver(mark);
  redraws.observe(field, { childList: true, subtree: true });
  mark();
  return () => redraws.disconnect();
}

/** Makes the code field one tab stop. Its text input covers the boxes, and takes their taps. */
export function CodeBoxes({ children }: { children: ReactNode }): ReactElement {
  return <div ref={keepBoxesInert}>{children}</div>;
}
