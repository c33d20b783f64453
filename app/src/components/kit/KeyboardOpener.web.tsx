import { useState, type ReactElement } from 'react';

/**
 * Safari raises its keyboard only for a focus within a tap, and then keeps it up. This unseen field
 * takes that focus, so that the sheet and its own field can be built after the tap has been answered.
 */
export function KeyboardOpener(): ReactElement | null {
  const [isDone, setDone] = useState(false);
  if (isDone) return null;
  return (
    <input
      aria-hidden
      autoFocus
      tabIndex={-1}
      onBlur={({ relatedTarget }) => setDone(relatedTarget?.matches('input, textarea') ?? false)}
      style={{ position: 'absolute', opacity: 0, fontSize: 16, pointerEvents: 'none' }}
    />
  );
}
