import { useSyncExternalStore } from 'react';

import { once } from '~/utils/once';

/** A browser's own bars take less of the window than this. */
const LOWEST_KEYBOARD = 120;

/** Safari lays its keyboard over the page, and tells of it only by what stays in view. */
function measure(): number | undefined {
  if (!visualViewport) return undefined;
  const { height, offsetTop, scale } = visualViewport;
  const isCovered = innerHeight - height * scale > LOWEST_KEYBOARD;
  return isCovered ? Math.round(offsetTop + height) : undefined;
}

/** The browser showed it when the keyboard came, but the app has made its room smaller since. */
function showFocusedField(): void {
  document.activeElement?.scrollIntoView({ block: 'nearest' });
}

// Measured only when it changes, since measuring in a render would force a layout.
const keyboard = once<{ top?: number }>(() => ({}));

function subscribe(onChange: () => void): () => void {
  const follow = (): void => {
    const top = measure();
    if (top && !keyboard().top) requestAnimationFrame(showFocusedField);
    keyboard().top = top;
    onChange();
  };
  const events = ['resize', 'scroll'];
  for (const name of events) visualViewport?.addEventListener(name, follow);
  return () => events.forEach((name) => visualViewport?.removeEventListener(name, follow));
}

/** In a browser, how far down the window the keyboard starts; undefined while there is none. */
export function useKeyboardTop(): number | undefined {
  return useSyncExternalStore(subscribe, () => keyboard().top);
}
